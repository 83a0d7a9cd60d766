package quality

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/quality/internal/db"
	"taktline/server/internal/quality/qualityapi"
)

// heldStock is what one non-conformance holds at all sites, ordered by item and lot.
type heldStock []db.ListHeldLotsRow

func loadHeldStock(ctx context.Context, tx *database.Tx, nonConformanceID uuid.UUID) (heldStock, error) {
	return db.New(tx).ListHeldLots(ctx, db.ListHeldLotsParams{CompanyID: tx.Actor.CompanyID, RefID: nonConformanceID})
}

func buildHoldRef(nonConformanceID uuid.UUID) inventory.HoldRef {
	return inventory.HoldRef{Type: commonapi.RecordTypeNonConformance, ID: nonConformanceID}
}

func (h heldStock) countLots() int {
	lots := map[inventory.LotKey]bool{}
	for _, hold := range h {
		lots[inventory.LotKey{ItemID: hold.ItemID, Lot: hold.Lot}] = true
	}
	return len(lots)
}

func (h heldStock) filterLot(lot inventory.LotKey) heldStock {
	return slices.DeleteFunc(slices.Clone(h), func(hold db.ListHeldLotsRow) bool { return hold.ItemID != lot.ItemID || hold.Lot != lot.Lot })
}

func (h heldStock) sumQty() decimal.Decimal {
	total := decimal.Zero
	for _, hold := range h {
		total = total.Add(hold.Qty)
	}
	return total
}

func (h heldStock) listVisible(actor *access.Actor) []qualityapi.HeldLot {
	siteIDs := actor.GetSiteIDs()
	lots := []qualityapi.HeldLot{}
	for _, hold := range h {
		if slices.Contains(siteIDs, hold.SiteID) {
			lots = append(lots, qualityapi.HeldLot{
				ItemID: hold.ItemID, Sku: hold.Sku, ItemName: hold.ItemName, Unit: hold.Unit, Lot: hold.Lot,
				SiteID: hold.SiteID, SiteName: hold.SiteName, Qty: hold.Qty,
			})
		}
	}
	return lots
}

// requireAccess refuses a decision about stock that the actor cannot see.
func (h heldStock) requireAccess(actor *access.Actor) error {
	if len(h.listVisible(actor)) < len(h) {
		return apperror.Conflict("stock_at_other_site", "some of the held stock is at a site that the caller cannot access")
	}
	return nil
}
