package inventory

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/catalog"
	"taktline/server/internal/inventory/internal/ledger"
	"taktline/server/internal/platform/apperror"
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

// checkStockQty refuses a service item, and a fraction of an item that has_integer_qty.
func checkStockQty(item catalog.Item, qty decimal.Decimal, itemField, qtyField string) error {
	if item.IsService() {
		return apperror.Invalid(itemField, "service_item", "item %s is a service and has no stock", item.Sku)
	}
	return item.CheckQty(qtyField, qty)
}
