package inventory

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/inventory/internal/ledger"
	"taktline/server/internal/platform/database"
)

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
