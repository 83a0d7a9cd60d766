package quality

import (
	"context"

	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/quality/internal/db"
	"taktline/server/internal/quality/qualityapi"
)

func listTraceableLots(ctx context.Context, tx *database.Tx, filter qualityapi.ListTraceableLotsParams) (qualityapi.TraceableLotPage, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return qualityapi.TraceableLotPage{}, err
	}
	page, err := paging.ParsePage[struct{}](filter.Limit, filter.Cursor)
	if err != nil {
		return qualityapi.TraceableLotPage{}, err
	}
	rows, err := db.New(tx).ListTraceableLots(ctx, db.ListTraceableLotsParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, InStock: filter.InStock, Pattern: paging.BuildSearchPattern(filter.Q),
		AfterID: page.AfterID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return qualityapi.TraceableLotPage{}, err
	}
	lots := make([]qualityapi.TraceableLot, len(rows))
	for index, row := range rows {
		lots[index] = qualityapi.TraceableLot{
			ID: row.ID, SiteID: row.SiteID, ItemID: row.ItemID, Sku: row.Sku, ItemName: row.ItemName, Unit: row.Unit, Lot: row.Lot,
			OnHandQty: row.OnHandQty, QuarantineQty: row.QuarantineQty,
		}
	}
	lots, nextCursor, err := paging.CutPage(page, lots, func(lot qualityapi.TraceableLot) paging.Key[struct{}] { return paging.Key[struct{}]{ID: lot.ID} })
	return qualityapi.TraceableLotPage{Data: lots, NextCursor: nextCursor}, err
}
