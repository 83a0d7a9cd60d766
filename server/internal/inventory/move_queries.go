package inventory

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/inventory/internal/db"
	"taktline/server/internal/inventory/inventoryapi"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
)

func listStockMoves(ctx context.Context, tx *database.Tx, filter inventoryapi.ListStockMovesParams) (inventoryapi.StockMovePage, error) {
	loadRows := func(page paging.SitePage) ([]db.ListMovesRow, error) {
		return db.New(tx).ListMoves(ctx, db.ListMovesParams{
			CompanyID: tx.Actor.CompanyID, SiteIds: page.SiteIDs, ItemID: filter.ItemID, LocationID: filter.LocationID, RefID: filter.RefID,
			Lot: filter.Lot, Reason: (*string)(filter.Reason), Pattern: paging.BuildSearchPattern(filter.Q),
			AfterID: page.AfterID, RowLimit: page.RowLimit,
		})
	}
	rows, nextCursor, err := paging.LoadSitePage(tx.Actor, filter.SiteID, filter.Limit, filter.Cursor, loadRows,
		func(row db.ListMovesRow) uuid.UUID { return row.StockMove.ID })
	moves := make([]inventoryapi.StockMove, len(rows))
	for index, row := range rows {
		moves[index] = convertMove(tx.Actor, row)
	}
	return inventoryapi.StockMovePage{Data: moves, NextCursor: nextCursor}, err
}

func getStockMove(ctx context.Context, tx *database.Tx, id uuid.UUID) (inventoryapi.StockMove, error) {
	rows, err := db.New(tx).ListMoves(ctx, db.ListMovesParams{CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), ID: &id, RowLimit: 1})
	if err := database.RequireRow(rows, err, commonapi.RecordTypeStockMove, id); err != nil {
		return inventoryapi.StockMove{}, err
	}
	return convertMove(tx.Actor, rows[0]), nil
}

func convertMove(actor *access.Actor, row db.ListMovesRow) inventoryapi.StockMove {
	move := row.StockMove
	return inventoryapi.StockMove{
		ID: move.ID, ItemID: move.ItemID, Sku: row.Sku, ItemName: row.ItemName, Unit: row.Unit, Lot: move.Lot, Qty: move.Qty,
		FromLocation: move.FromLocation, FromLocationCode: optional.OmitZero(row.FromLocationCode),
		FromSiteID: move.FromSiteID, FromSiteName: optional.OmitZero(row.FromSiteName),
		ToLocation: move.ToLocation, ToLocationCode: optional.OmitZero(row.ToLocationCode),
		ToSiteID: move.ToSiteID, ToSiteName: optional.OmitZero(row.ToSiteName),
		Value: actor.RevealCost(move.Value), ValuationVariance: actor.RevealCost(move.ValuationVariance),
		Reason: inventoryapi.StockMoveReason(move.Reason), RefType: commonapi.RecordType(move.RefType), RefID: move.RefID, RefLabel: move.RefLabel,
		ReversedMoveID: move.ReversedMoveID, IsReversed: row.IsReversed,
		At: move.At, RecordedAt: move.RecordedAt, UserID: move.UserID, UserName: optional.OmitZero(row.UserName),
	}
}
