package purchasing

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/purchasing/internal/db"
	"taktline/server/internal/purchasing/purchasingapi"
)

// sendOrder marks a draft as sent, without mailing it.
func sendOrder(ctx context.Context, tx *database.Tx, id uuid.UUID) (purchasingapi.PurchaseOrder, error) {
	order, err := lockOrder(ctx, tx, id, "send", statusDraft)
	if err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	if err := markOrderSent(ctx, tx, order); err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	return getOrder(ctx, tx, id)
}

func markOrderSent(ctx context.Context, tx *database.Tx, order db.PurchaseOrder) error {
	queries := db.New(tx)
	if err := queries.MarkOrderSent(ctx, db.MarkOrderSentParams{ID: order.ID, CompanyID: order.CompanyID}); err != nil {
		return err
	}
	tx.Publish(commonapi.RecordTypePurchaseOrder, "sent", order.ID, order.SiteID)
	return queries.SetFirstExpectedDates(ctx, db.SetFirstExpectedDatesParams{OrderID: order.ID, CompanyID: order.CompanyID})
}

// closeOrderShort closes the lines with lineIDs, or every open line if lineIDs is nil.
func closeOrderShort(ctx context.Context, tx *database.Tx, id uuid.UUID, lineIDs []uuid.UUID) (purchasingapi.PurchaseOrder, error) {
	order, err := lockOrder(ctx, tx, id, "close", statusSent, statusPartial)
	if err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	storedLines, err := listStoredLines(ctx, tx, order)
	if err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	for index, lineID := range lineIDs {
		if !slices.ContainsFunc(storedLines, func(row db.ListOrderLinesRow) bool { return row.PurchaseOrderLine.ID == lineID }) {
			return purchasingapi.PurchaseOrder{}, apperror.Invalid(fmt.Sprintf("line_ids.%d", index), "invalid", "line %s is not on %s", lineID, order.Number)
		}
	}
	if err := closeLines(ctx, tx, order, lineIDs, order.Status); err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	if err := refreshOrderStatus(ctx, tx, order); err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	return getOrder(ctx, tx, id)
}

func cancelOrder(ctx context.Context, tx *database.Tx, id uuid.UUID) (purchasingapi.PurchaseOrder, error) {
	order, err := lockOrder(ctx, tx, id, "cancel", statusDraft, statusSent, statusPartial)
	if err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	if err := closeLines(ctx, tx, order, nil, statusCancelled); err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	tx.Publish(commonapi.RecordTypePurchaseOrder, "cancelled", id, order.SiteID)
	return getOrder(ctx, tx, id)
}

// closeLines also raises the order's version, so that an editor opened earlier does not overwrite the change.
func closeLines(ctx context.Context, tx *database.Tx, order db.PurchaseOrder, lineIDs []uuid.UUID, newStatus string) error {
	queries := db.New(tx)
	if err := queries.CloseOrderLines(ctx, db.CloseOrderLinesParams{OrderID: order.ID, CompanyID: order.CompanyID, LineIds: lineIDs}); err != nil {
		return err
	}
	return queries.SetOrderStatus(ctx, db.SetOrderStatusParams{ID: order.ID, CompanyID: order.CompanyID, Status: newStatus})
}

func deleteOrder(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	order, err := lockOrder(ctx, tx, id, "delete", statusDraft)
	if err != nil {
		return err
	}
	tx.Publish(commonapi.RecordTypePurchaseOrder, event.Deleted, id, order.SiteID)
	err = db.New(tx).DeleteOrder(ctx, db.DeleteOrderParams{ID: id, CompanyID: order.CompanyID})
	return database.MapInUse(err, commonapi.RecordTypePurchaseOrder, id)
}
