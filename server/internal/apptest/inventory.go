package apptest

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/inventory/inventoryapi"
)

// CreateLocation creates a location at the first site.
func (c *Company) CreateLocation(code string, overrides ...JSON) inventoryapi.Location {
	c.Server.t.Helper()
	return Decode[inventoryapi.Location](c.Post("/locations", JSON{"site_id": c.SiteID, "code": code}.With(overrides...)))
}

// AddStock adds qty as a count gain, valued at the moving average or else at the item's cost.
// overrides may set "lot", which defaults to L1, and "location_id", which defaults to c.LocationID.
func (c *Company) AddStock(itemID uuid.UUID, qty string, overrides ...JSON) inventoryapi.StockCount {
	c.Server.t.Helper()
	target := JSON{"lot": "L1", "location_id": c.LocationID}.With(overrides...)
	countedQty := decimal.RequireFromString(qty)
	for _, lot := range c.ListStockLots(itemID) {
		if lot.Lot == target["lot"] && lot.LocationID.String() == fmt.Sprint(target["location_id"]) {
			countedQty = countedQty.Add(lot.Qty)
		}
	}
	return Decode[inventoryapi.StockCount](c.Post("/stock-counts", JSON{
		"location_id": target["location_id"],
		"lines":       []JSON{{"item_id": itemID, "lot": target["lot"], "counted_qty": countedQty}},
	}))
}

// ListStockLots returns an item's stock rows at all sites, oldest lot first.
func (c *Company) ListStockLots(itemID uuid.UUID) []inventoryapi.StockLot {
	c.Server.t.Helper()
	return Decode[inventoryapi.StockLotPage](c.Get("/stock-lots?limit=200&item_id=" + itemID.String())).Data
}

// ListStockMoves returns an item's moves at all sites, newest first.
func (c *Company) ListStockMoves(itemID uuid.UUID) []inventoryapi.StockMove {
	c.Server.t.Helper()
	return Decode[inventoryapi.StockMovePage](c.Get("/stock-moves?limit=200&item_id=" + itemID.String())).Data
}

// GetStockValue returns the value of an item's stock at siteIDs, or else at all sites.
func (c *Company) GetStockValue(itemID uuid.UUID, siteIDs ...uuid.UUID) string {
	const sql = "SELECT coalesce(sum(value), 0) FROM stock_totals WHERE item_id = $1 AND ($2::uuid[] IS NULL OR site_id = ANY ($2))"
	var value decimal.Decimal
	t := c.Server.t
	require.NoError(t, c.Server.DB.Pool.QueryRow(t.Context(), sql, itemID, siteIDs).Scan(&value))
	return value.String()
}
