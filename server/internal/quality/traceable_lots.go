package quality

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/quality/internal/db"
	"taktline/server/internal/quality/qualityapi"
)

func listTraceableLots(ctx context.Context, tx *database.Tx, filter qualityapi.ListTraceableLotsParams) (qualityapi.TraceableLotPage, error) {
	loadRows := func(page paging.SitePage) ([]db.ListTraceableLotsRow, error) {
		return db.New(tx).ListTraceableLots(ctx, db.ListTraceableLotsParams{
			CompanyID: tx.Actor.CompanyID, SiteIds: page.SiteIDs, InStock: filter.InStock, Pattern: paging.BuildSearchPattern(filter.Q),
			AfterID: page.AfterID, RowLimit: page.RowLimit,
		})
	}
	rows, nextCursor, err := paging.LoadSitePage(tx.Actor, filter.SiteID, filter.Limit, filter.Cursor, loadRows,
		func(row db.ListTraceableLotsRow) uuid.UUID { return row.ID })
	lots := make([]qualityapi.TraceableLot, len(rows))
	for index, row := range rows {
		lots[index] = qualityapi.TraceableLot{
			ID: row.ID, SiteID: row.SiteID, ItemID: row.ItemID, Sku: row.Sku, ItemName: row.ItemName, Unit: row.Unit, Lot: row.Lot,
			OnHandQty: row.OnHandQty, QuarantineQty: row.QuarantineQty,
		}
	}
	return qualityapi.TraceableLotPage{Data: lots, NextCursor: nextCursor}, err
}
