package inventory

import (
	"cmp"
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/database"
)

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
