package purchasing

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/purchasing/internal/db"
	"taktline/server/internal/purchasing/purchasingapi"
)

// The stored statuses of an order.
const (
	statusDraft     = string(purchasingapi.PurchaseOrderStatusDraft)
	statusSent      = string(purchasingapi.PurchaseOrderStatusSent)
	statusPartial   = string(purchasingapi.PurchaseOrderStatusPartial)
	statusReceived  = string(purchasingapi.PurchaseOrderStatusReceived)
	statusCancelled = string(purchasingapi.PurchaseOrderStatusCancelled)
)

// isAwaitingGoods reports whether the supplier has the order and still owes part of it.
func isAwaitingGoods(status string) bool { return status == statusSent || status == statusPartial }

// isPlaced reports whether the order is sent and not cancelled.
func isPlaced(status string) bool { return isAwaitingGoods(status) || status == statusReceived }

// lockOrder locks an order for command, which only the given statuses allow.
// The lock also covers the order's lines and receipts.
func lockOrder(ctx context.Context, tx *database.Tx, id uuid.UUID, command string, statuses ...string) (db.PurchaseOrder, error) {
	order, err := db.New(tx).LockOrder(ctx, db.LockOrderParams{ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	if err != nil {
		return order, database.MapNoRows(err, commonapi.RecordTypePurchaseOrder, id)
	}
	if !slices.Contains(statuses, order.Status) {
		return order, apperror.InvalidStatus(command, order.Number, order.Status)
	}
	return order, nil
}

func listStoredLines(ctx context.Context, tx *database.Tx, order db.PurchaseOrder) ([]db.ListOrderLinesRow, error) {
	return db.New(tx).ListOrderLines(ctx, db.ListOrderLinesParams{OrderIds: []uuid.UUID{order.ID}, CompanyID: order.CompanyID})
}

// refreshOrderStatus follows every change to the lines of an order, and publishes that change.
func refreshOrderStatus(ctx context.Context, tx *database.Tx, order db.PurchaseOrder) error {
	newStatuses, err := db.New(tx).RefreshOrderStatus(ctx, db.RefreshOrderStatusParams{ID: order.ID, CompanyID: order.CompanyID})
	verb := event.Updated
	if len(newStatuses) > 0 && !isAwaitingGoods(newStatuses[0]) {
		verb = newStatuses[0]
	}
	tx.Publish(commonapi.RecordTypePurchaseOrder, verb, order.ID, order.SiteID)
	return err
}

// refreshReceivedQty recomputes the received quantities of orderLineIDs from their receipts, and then the order's status.
func refreshReceivedQty(ctx context.Context, tx *database.Tx, order db.PurchaseOrder, orderLineIDs []uuid.UUID) error {
	err := db.New(tx).RefreshReceivedQty(ctx, db.RefreshReceivedQtyParams{
		OrderLineIds: orderLineIDs, CompanyID: order.CompanyID, IsOrderCancelled: order.Status == statusCancelled,
	})
	if err != nil {
		return err
	}
	return refreshOrderStatus(ctx, tx, order)
}
