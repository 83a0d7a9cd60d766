package purchasing

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/purchasing/internal/db"
	"taktline/server/internal/purchasing/purchasingapi"
	"taktline/server/internal/quality"
)

func reverseReceipt(ctx context.Context, tx *database.Tx, id uuid.UUID, input commonapi.StockReversalInput) (purchasingapi.Receipt, error) {
	queries := db.New(tx)
	order, err := queries.LockReceiptOrder(ctx, db.LockReceiptOrderParams{ReceiptID: id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	if err != nil {
		return purchasingapi.Receipt{}, database.MapNoRows(err, commonapi.RecordTypeReceipt, id)
	}
	receipt, err := getReceipt(ctx, tx, id)
	if err != nil {
		return purchasingapi.Receipt{}, err
	}
	if receipt.ReversedAt != nil {
		return purchasingapi.Receipt{}, apperror.Conflict("already_reversed", "%s is already reversed", receipt.Number).WithValue("number", receipt.Number)
	}
	var lineIDs, orderLineIDs []uuid.UUID
	for _, line := range receipt.Lines {
		lineIDs, orderLineIDs = append(lineIDs, line.ID), append(orderLineIDs, line.PurchaseOrderLineID)
	}
	if err := quality.CancelInspections(ctx, tx, lineIDs); err != nil {
		return purchasingapi.Receipt{}, err
	}
	if err := inventory.ReverseMoves(ctx, tx, id, uuid.Nil, inventory.Correction{KeepCountedQty: input.KeepCountedQty}); err != nil {
		return purchasingapi.Receipt{}, err
	}
	err = queries.MarkReceiptReversed(ctx, db.MarkReceiptReversedParams{ID: id, CompanyID: order.CompanyID, Reason: strings.TrimSpace(input.Reason)})
	if err != nil {
		return purchasingapi.Receipt{}, err
	}
	if err := refreshReceivedQty(ctx, tx, order, orderLineIDs); err != nil {
		return purchasingapi.Receipt{}, err
	}
	tx.Publish(commonapi.RecordTypeReceipt, "reversed", id, order.SiteID)
	return getReceipt(ctx, tx, id)
}

func createSupplierReturn(ctx context.Context, tx *database.Tx, input purchasingapi.SupplierReturnInput) (purchasingapi.SupplierReturn, error) {
	queries := db.New(tx)
	// The orders are locked before the stock, as a receipt does.
	orders, err := queries.LockOrdersOfNonConformance(ctx, db.LockOrdersOfNonConformanceParams{
		NonConformanceID: input.NonConformanceID, CompanyID: tx.Actor.CompanyID,
	})
	if err != nil {
		return purchasingapi.SupplierReturn{}, err
	}
	returnedLines, err := quality.ReturnToSupplier(ctx, tx, input.NonConformanceID, optional.TrimText(input.Note))
	if err != nil {
		return purchasingapi.SupplierReturn{}, err
	}
	result := purchasingapi.SupplierReturn{NonConformanceID: input.NonConformanceID, PurchaseOrderIds: []uuid.UUID{}}
	returned := db.AddReturnedQtyParams{CompanyID: tx.Actor.CompanyID}
	for _, line := range returnedLines {
		returned.Ids, returned.Qtys = append(returned.Ids, line.ReceiptLineID), append(returned.Qtys, line.Qty)
		result.Qty = result.Qty.Add(line.Qty)
	}
	receiptLines, err := queries.AddReturnedQty(ctx, returned)
	if err != nil {
		return purchasingapi.SupplierReturn{}, err
	}
	for _, order := range orders {
		var orderLineIDs []uuid.UUID
		for _, line := range receiptLines {
			if line.PurchaseOrderID == order.ID {
				orderLineIDs = append(orderLineIDs, line.PurchaseOrderLineID)
				tx.Publish(commonapi.RecordTypeReceipt, event.Updated, line.ReceiptID, order.SiteID)
			}
		}
		if len(orderLineIDs) == 0 {
			continue
		}
		if err := refreshReceivedQty(ctx, tx, order, orderLineIDs); err != nil {
			return purchasingapi.SupplierReturn{}, err
		}
		result.PurchaseOrderIds = append(result.PurchaseOrderIds, order.ID)
	}
	return result, nil
}
