package inventory

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/inventory/internal/ledger"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
)

// Reason says why stock moves.
type Reason string

// The reasons that other modules post with.
const (
	ReasonReceipt  Reason = "receipt"
	ReasonIssue    Reason = "issue"
	ReasonOutput   Reason = "output"
	ReasonDispatch Reason = "dispatch"
	ReasonScrap    Reason = "scrap"
	ReasonReturn   Reason = "return"
)

// Posting is what all moves of one command share. Lines of service items post nothing.
type Posting struct {
	SiteID  uuid.UUID
	Reason  Reason
	RefType commonapi.RecordType
	RefID   uuid.UUID
	// RefLabel is the record's number, which the move history shows.
	RefLabel string
	// At is when the work happened; see ResolveOccurredAt.
	At time.Time
	// Correction is set on a return that takes back what a wrong booking issued at At.
	Correction *Correction
}

func (p Posting) buildOrigin(lineID uuid.UUID) ledger.Origin {
	return ledger.Origin{Reason: string(p.Reason), RefType: p.RefType, RefID: p.RefID, RefLabel: p.RefLabel, LineID: lineID, At: p.At}
}

// ResolveOccurredAt returns a request's occurred_at, or tx.Now if it is absent or in the future.
func ResolveOccurredAt(tx *database.Tx, occurredAt *time.Time) time.Time {
	if occurredAt == nil || occurredAt.After(tx.Now) {
		return tx.Now
	}
	return occurredAt.UTC().Truncate(time.Microsecond)
}

// Move is a posted move. Qty and Value are never negative.
type Move struct {
	ID, LineID, ItemID, LocationID uuid.UUID
	Lot                            string
	Qty, Value, ValuationVariance  decimal.Decimal
	IsInbound                      bool
}

// SumValue returns the sum of the moves' values, whatever their direction.
func SumValue(moves []Move) decimal.Decimal {
	var value decimal.Decimal
	for _, move := range moves {
		value = value.Add(move.Value)
	}
	return value
}

// saveAndListMoves returns the moves of refID, without those that only keep a later count's balance.
func (s *workingSet) saveAndListMoves(ctx context.Context, refID uuid.UUID) ([]Move, error) {
	var moves []Move
	for _, move := range s.Moves {
		if move.RefID == refID {
			moves = append(moves, Move{
				ID: move.ID, LineID: move.LineID, ItemID: move.ItemID, Lot: move.Lot,
				LocationID: cmp.Or(move.To.LocationID, move.From.LocationID), IsInbound: move.To.LocationID != uuid.Nil,
				Qty: move.Qty, Value: move.Value, ValuationVariance: move.ValuationVariance,
			})
		}
	}
	return moves, s.save(ctx)
}

// lockSiteStock is lockStock for one of the actor's sites.
func lockSiteStock(ctx context.Context, tx *database.Tx, siteID uuid.UUID, itemIDs []uuid.UUID, at time.Time) (*workingSet, error) {
	if _, err := tx.Actor.GetSite(siteID); err != nil {
		return nil, err
	}
	return lockStock(ctx, tx, itemIDs, []uuid.UUID{siteID}, at)
}

// InLine is a quantity that enters stock.
type InLine struct {
	// LocationID defaults to the site's default location, and Lot to the posting's RefLabel.
	LineID, ItemID, LocationID uuid.UUID
	Lot                        string
	Qty                        decimal.Decimal
	// Value is the line's total. Without it, stock enters at the moving average, else at the item's cost.
	Value *decimal.Decimal
	// ReserveFor reserves the line's quantity for a sales order line.
	ReserveFor *Reservation
}

// PostStockIn posts one move per line.
func PostStockIn(ctx context.Context, tx *database.Tx, posting Posting, lines []InLine) ([]Move, error) {
	site, err := tx.Actor.GetSite(posting.SiteID)
	if err != nil {
		return nil, err
	}
	if _, err := loadLineLocations(ctx, tx, site.ID, collectIDs(lines, func(line InLine) uuid.UUID { return line.LocationID })); err != nil {
		return nil, err
	}
	set, err := lockSiteStock(ctx, tx, site.ID, collectIDs(lines, func(line InLine) uuid.UUID { return line.ItemID }), posting.At)
	if err != nil {
		return nil, err
	}
	for _, line := range lines {
		position := set.getPosition(line.ItemID, site.ID)
		if position == nil || line.Qty.IsZero() {
			continue
		}
		code := cmp.Or(strings.TrimSpace(line.Lot), posting.RefLabel)
		lot := position.EnsureLot(cmp.Or(line.LocationID, site.DefaultLocationID), code, posting.At)
		set.Receive(posting.buildOrigin(line.LineID), position, lot, line.Qty, line.Value)
		if claim := line.ReserveFor; claim != nil {
			position.Settle()
			maxQty := decimal.Min(claim.MaxQty, position.GetLineReservedQty(claim.SalesOrderLineID).Add(line.Qty))
			position.Reserve(claim.SalesOrderID, claim.SalesOrderLineID, maxQty)
		}
	}
	return set.saveAndListMoves(ctx, posting.RefID)
}

// OutLine is a quantity that leaves stock. Without Lot or LocationID it comes from the oldest usable lots.
type OutLine struct {
	LineID, ItemID uuid.UUID
	Qty            decimal.Decimal
	Lot            string
	// SalesOrderLineID lets the line use, and consume, that order line's reservation.
	LocationID, SalesOrderLineID uuid.UUID
}

// PostStockOut posts every line in full, or returns a 409 insufficient_stock that lists every shortage.
func PostStockOut(ctx context.Context, tx *database.Tx, posting Posting, lines []OutLine) ([]Move, error) {
	set, shortages, err := issueLines(ctx, tx, posting, lines)
	if err != nil {
		return nil, err
	}
	if err := shortages.buildError(); err != nil {
		return nil, err
	}
	return set.saveAndListMoves(ctx, posting.RefID)
}

// PostAvailableStockOut posts as much of each line as there is.
func PostAvailableStockOut(ctx context.Context, tx *database.Tx, posting Posting, lines []OutLine) ([]Move, error) {
	set, _, err := issueLines(ctx, tx, posting, lines)
	if err != nil {
		return nil, err
	}
	return set.saveAndListMoves(ctx, posting.RefID)
}

func issueLines(ctx context.Context, tx *database.Tx, posting Posting, lines []OutLine) (*workingSet, shortageList, error) {
	locations, err := loadLineLocations(ctx, tx, posting.SiteID, collectIDs(lines, func(line OutLine) uuid.UUID { return line.LocationID }))
	if err != nil {
		return nil, nil, err
	}
	set, err := lockSiteStock(ctx, tx, posting.SiteID, collectIDs(lines, func(line OutLine) uuid.UUID { return line.ItemID }), posting.At)
	if err != nil {
		return nil, nil, err
	}
	// The most specific lines go first, so that a proposal does not take a lot that another line names.
	lines = slices.Clone(lines)
	slices.SortStableFunc(lines, func(first, second OutLine) int { return rankSpecificity(second) - rankSpecificity(first) })
	var shortages shortageList
	for _, line := range lines {
		position := set.getPosition(line.ItemID, posting.SiteID)
		if position == nil {
			continue
		}
		demand := ledger.Demand{Qty: line.Qty, LocationID: line.LocationID, Lot: strings.TrimSpace(line.Lot), OrderLineID: line.SalesOrderLineID}
		issuedQty := set.Issue(posting.buildOrigin(line.LineID), position, demand)
		shortages.add(set.itemsByID[line.ItemID], demand.Lot, locations[line.LocationID].Code, line.Qty, issuedQty)
	}
	return set, shortages, nil
}

func rankSpecificity(line OutLine) int {
	rank := 0
	if line.Lot != "" {
		rank += 2
	}
	if line.LocationID != uuid.Nil {
		rank++
	}
	return rank
}
