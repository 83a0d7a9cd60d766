package inventory

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/inventory/internal/db"
	"taktline/server/internal/inventory/inventoryapi"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
)

func getStockTransfer(ctx context.Context, tx *database.Tx, id uuid.UUID) (inventoryapi.StockTransfer, error) {
	queries, siteIDs := db.New(tx), tx.Actor.GetSiteIDs()
	row, err := queries.GetTransfer(ctx, db.GetTransferParams{ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs})
	if err != nil {
		return inventoryapi.StockTransfer{}, database.MapNoRows(err, commonapi.RecordTypeStockTransfer, id)
	}
	lotRows, err := queries.ListTransferLots(ctx, db.ListTransferLotsParams{ID: id, CompanyID: tx.Actor.CompanyID})
	lots := make([]inventoryapi.StockTransferLot, len(lotRows))
	for index, lot := range lotRows {
		lots[index] = inventoryapi.StockTransferLot(lot)
	}
	transfer := row.StockTransfer
	hasBothSites := slices.Contains(siteIDs, transfer.SiteID) && slices.Contains(siteIDs, transfer.ToSiteID)
	return inventoryapi.StockTransfer{
		ID: id, ItemID: transfer.ItemID, Sku: row.Sku, ItemName: row.ItemName, Unit: row.Unit, Qty: transfer.Qty, Lots: lots,
		SiteID: transfer.SiteID, SiteName: row.SiteName, FromLocationID: transfer.FromLocationID, FromLocationCode: row.FromLocationCode,
		ToSiteID: transfer.ToSiteID, ToSiteName: row.ToSiteName, ToLocationID: transfer.ToLocationID, ToLocationCode: row.ToLocationCode,
		At: transfer.At, UserName: row.UserName, ReversedAt: transfer.ReversedAt, ReversalReason: optional.OmitZero(transfer.ReversalReason),
		AllowedActions: listPostingActions(tx.Actor, transfer.ReversedAt == nil && hasBothSites),
	}, err
}
