package inventory

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/inventory/internal/db"
	"taktline/server/internal/inventory/inventoryapi"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
)

func listStockCounts(ctx context.Context, tx *database.Tx, filter inventoryapi.ListStockCountsParams) (inventoryapi.StockCountPage, error) {
	loadRows := func(page paging.SitePage) ([]db.ListCountsRow, error) {
		return db.New(tx).ListCounts(ctx, db.ListCountsParams{
			CompanyID: tx.Actor.CompanyID, SiteIds: page.SiteIDs, LocationID: filter.LocationID, AfterID: page.AfterID, RowLimit: page.RowLimit,
		})
	}
	rows, nextCursor, err := paging.LoadSitePage(tx.Actor, filter.SiteID, filter.Limit, filter.Cursor, loadRows,
		func(row db.ListCountsRow) uuid.UUID { return row.StockCount.ID })
	counts := make([]inventoryapi.StockCountSummary, len(rows))
	for index, row := range rows {
		count := row.StockCount
		counts[index] = inventoryapi.StockCountSummary{
			ID: count.ID, SiteID: count.SiteID, LocationID: count.LocationID, LocationCode: row.LocationCode, At: count.At,
			LineCount: count.LineCount, VarianceLineCount: count.VarianceLineCount, UserName: row.UserName, ReversedAt: count.ReversedAt,
		}
	}
	return inventoryapi.StockCountPage{Data: counts, NextCursor: nextCursor}, err
}

func getStockCount(ctx context.Context, tx *database.Tx, id uuid.UUID) (inventoryapi.StockCount, error) {
	queries := db.New(tx)
	rows, err := queries.ListCounts(ctx, db.ListCountsParams{CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), ID: &id, RowLimit: 1})
	if err := database.RequireRow(rows, err, commonapi.RecordTypeStockCount, id); err != nil {
		return inventoryapi.StockCount{}, err
	}
	lineRows, err := queries.ListCountLines(ctx, db.ListCountLinesParams{CompanyID: tx.Actor.CompanyID, ID: id})
	lines := make([]inventoryapi.StockCountLine, len(lineRows))
	for index, line := range lineRows {
		lines[index] = inventoryapi.StockCountLine{
			ID: line.ID, ItemID: line.ItemID, Sku: line.Sku, ItemName: line.ItemName, Unit: line.Unit, Lot: line.Lot,
			BookQty: line.BookQty, CountedQty: line.CountedQty, VarianceQty: line.CountedQty.Sub(line.BookQty),
		}
	}
	count := rows[0].StockCount
	return inventoryapi.StockCount{
		ID: id, SiteID: count.SiteID, LocationID: count.LocationID, LocationCode: rows[0].LocationCode, Lines: lines,
		At: count.At, UserName: rows[0].UserName, ReversedAt: count.ReversedAt, ReversalReason: optional.OmitZero(count.ReversalReason),
		AllowedActions: listPostingActions(tx.Actor, count.ReversedAt == nil),
	}, err
}
