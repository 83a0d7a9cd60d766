package purchasing

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/purchasing/internal/db"
	"taktline/server/internal/purchasing/purchasingapi"
	"taktline/server/internal/quality/qualityapi"
)

func listReceipts(ctx context.Context, tx *database.Tx, filter purchasingapi.ListReceiptsParams) (purchasingapi.ReceiptPage, error) {
	loadRows := func(page paging.SitePage) ([]uuid.UUID, error) {
		return db.New(tx).ListReceiptIDs(ctx, db.ListReceiptIDsParams{
			CompanyID: tx.Actor.CompanyID,
			SiteIds:   page.SiteIDs,
			OrderID:   filter.PurchaseOrderID,
			Pattern:   paging.BuildSearchPattern(filter.Q),
			AfterID:   page.AfterID,
			RowLimit:  page.RowLimit,
		})
	}
	ids, nextCursor, err := paging.LoadSitePage(tx.Actor, filter.SiteID, filter.Limit, filter.Cursor, loadRows,
		func(id uuid.UUID) uuid.UUID { return id })
	if err != nil {
		return purchasingapi.ReceiptPage{}, err
	}
	receipts, err := loadReceipts(ctx, tx, ids)
	return purchasingapi.ReceiptPage{Data: receipts, NextCursor: nextCursor}, err
}

func getReceipt(ctx context.Context, tx *database.Tx, id uuid.UUID) (purchasingapi.Receipt, error) {
	receipts, err := loadReceipts(ctx, tx, []uuid.UUID{id})
	if err := database.RequireRow(receipts, err, commonapi.RecordTypeReceipt, id); err != nil {
		return purchasingapi.Receipt{}, err
	}
	return receipts[0], nil
}

func loadOrderReceipts(ctx context.Context, tx *database.Tx, orderID uuid.UUID) ([]purchasingapi.Receipt, error) {
	ids, err := db.New(tx).ListOrderReceiptIDs(ctx, db.ListOrderReceiptIDsParams{OrderID: orderID, CompanyID: tx.Actor.CompanyID})
	if err != nil {
		return nil, err
	}
	return loadReceipts(ctx, tx, ids)
}

// loadReceipts returns the receipts that the actor may read, newest first.
func loadReceipts(ctx context.Context, tx *database.Tx, ids []uuid.UUID) ([]purchasingapi.Receipt, error) {
	queries := db.New(tx)
	rows, err := queries.ListReceipts(ctx, db.ListReceiptsParams{Ids: ids, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	if err != nil {
		return nil, err
	}
	lineRows, err := queries.ListReceiptLines(ctx, db.ListReceiptLinesParams{ReceiptIds: ids, CompanyID: tx.Actor.CompanyID})
	if err != nil {
		return nil, err
	}
	linesByReceiptID := make(map[uuid.UUID][]purchasingapi.ReceiptLine, len(rows))
	for _, row := range lineRows {
		receiptID := row.ReceiptLine.ReceiptID
		linesByReceiptID[receiptID] = append(linesByReceiptID[receiptID], convertReceiptLine(row))
	}
	canReverse := tx.Actor.Can(commonapi.PermissionStockReverse)
	receipts := make([]purchasingapi.Receipt, len(rows))
	for index, row := range rows {
		receipt := row.Receipt
		receipts[index] = purchasingapi.Receipt{
			ID:                  receipt.ID,
			Number:              receipt.Number,
			SiteID:              receipt.SiteID,
			PurchaseOrderID:     receipt.PurchaseOrderID,
			PurchaseOrderNumber: row.PurchaseOrderNumber,
			SupplierID:          row.SupplierID,
			SupplierName:        row.SupplierName,
			At:                  receipt.At,
			UserName:            row.UserName,
			ReversedAt:          receipt.ReversedAt,
			ReversalReason:      optional.OmitZero(receipt.ReversalReason),
			Lines:               linesByReceiptID[receipt.ID],
			AllowedActions:      access.ListActions(access.AllowIf(purchasingapi.ReceiptActionReverse, canReverse && receipt.ReversedAt == nil)),
		}
	}
	return receipts, nil
}

func convertReceiptLine(row db.ListReceiptLinesRow) purchasingapi.ReceiptLine {
	line := row.ReceiptLine
	return purchasingapi.ReceiptLine{
		ID:                  line.ID,
		PurchaseOrderLineID: line.PurchaseOrderLineID,
		ItemID:              row.ItemID,
		Sku:                 row.Sku,
		ItemName:            row.ItemName,
		Unit:                row.Unit,
		Qty:                 line.Qty,
		QtyReturned:         line.QtyReturned,
		Lot:                 optional.OmitZero(line.Lot),
		LocationID:          line.LocationID,
		LocationCode:        row.LocationCode,
		InspectionID:        row.InspectionID,
		InspectionStatus:    (*qualityapi.InspectionStatus)(row.InspectionStatus),
	}
}
