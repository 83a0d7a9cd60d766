package inventory

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/inventory/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
)

// ReturnLine is a quantity of issued material that goes back to stock.
type ReturnLine struct {
	LineID, ItemID uuid.UUID
	Qty            decimal.Decimal
}

// ReturnIssuedStock puts material back into the lots that posting.RefID issued it from, last issued lot first,
// at the value that it left with. A quantity above what is still issued is a 409 over_return.
func ReturnIssuedStock(ctx context.Context, tx *database.Tx, posting Posting, lines []ReturnLine) ([]Move, error) {
	itemIDs := collectIDs(lines, func(line ReturnLine) uuid.UUID { return line.ItemID })
	set, err := lockSiteStock(ctx, tx, posting.SiteID, itemIDs, posting.At)
	if err != nil {
		return nil, err
	}
	if posting.Correction != nil {
		set.startCorrection(posting.At, *posting.Correction)
	}
	issuedLots, err := db.New(tx).ListIssuedLots(ctx, db.ListIssuedLotsParams{CompanyID: tx.Actor.CompanyID, RefID: posting.RefID, ItemIds: itemIDs})
	if err != nil {
		return nil, err
	}
	for _, line := range lines {
		position := set.getPosition(line.ItemID, posting.SiteID)
		if position == nil {
			continue
		}
		remainingQty := line.Qty
		for index := range issuedLots {
			issued := &issuedLots[index]
			qty := decimal.Min(remainingQty, issued.Qty)
			if issued.ItemID != line.ItemID || !qty.IsPositive() {
				continue
			}
			value := position.Prorate(decimal.Max(issued.Value, decimal.Zero), qty, issued.Qty)
			set.Receive(posting.buildOrigin(line.LineID), position, position.EnsureLot(issued.LocationID, issued.Lot, posting.At), qty, &value)
			issued.Qty, issued.Value, remainingQty = issued.Qty.Sub(qty), issued.Value.Sub(value), remainingQty.Sub(qty)
		}
		if remainingQty.IsPositive() {
			sku, issuedQty := set.itemsByID[line.ItemID].Sku, line.Qty.Sub(remainingQty)
			return nil, apperror.Conflict("over_return", "cannot return %s of item %s; %s is issued", line.Qty, sku, issuedQty).
				WithValue("sku", sku).WithValue("issued_qty", issuedQty)
		}
	}
	if err := set.checkCorrection(posting.Correction); err != nil {
		return nil, err
	}
	return set.saveAndListMoves(ctx, posting.RefID)
}
