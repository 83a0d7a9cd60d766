package purchasing

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/catalog"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/purchasing/internal/db"
	"taktline/server/internal/purchasing/purchasingapi"
)

type priceKey struct{ supplierID, itemID uuid.UUID }

// lastPrices holds the price of each item on the last order sent to a supplier from the actor's sites.
type lastPrices map[priceKey]decimal.Decimal

func (p lastPrices) getDefaultPrice(supplierID uuid.UUID, item catalog.Item) decimal.Decimal {
	if price, exists := p[priceKey{supplierID, item.ID}]; exists {
		return price
	}
	return item.Cost
}

func listLastPriceRows(ctx context.Context, tx *database.Tx, supplierIDs ...uuid.UUID) ([]db.ListLastPricesRow, error) {
	return db.New(tx).ListLastPrices(ctx, db.ListLastPricesParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), SupplierIds: supplierIDs,
	})
}

func loadLastPrices(ctx context.Context, tx *database.Tx, supplierIDs ...uuid.UUID) (lastPrices, error) {
	rows, err := listLastPriceRows(ctx, tx, supplierIDs...)
	prices := make(lastPrices, len(rows))
	for _, row := range rows {
		prices[priceKey{row.SupplierID, row.ItemID}] = row.Price
	}
	return prices, err
}

func listSupplierPrices(ctx context.Context, tx *database.Tx, supplierID uuid.UUID) (purchasingapi.SupplierPricePage, error) {
	rows, err := listLastPriceRows(ctx, tx, supplierID)
	prices := make([]purchasingapi.SupplierPrice, len(rows))
	for index, row := range rows {
		prices[index] = purchasingapi.SupplierPrice{ItemID: row.ItemID, Price: tx.Actor.RevealCost(row.Price)}
	}
	return purchasingapi.SupplierPricePage{Data: prices}, err
}
