package purchasing

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/partners"
	"taktline/server/internal/partners/partnersapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/purchasing/internal/db"
	"taktline/server/internal/purchasing/purchasingapi"
)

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

func updateOrder(ctx context.Context, tx *database.Tx, id uuid.UUID, input purchasingapi.PurchaseOrderInput) (purchasingapi.PurchaseOrder, error) {
	order, err := lockOrder(ctx, tx, id, "edit", statusDraft, statusSent, statusPartial, statusReceived)
	if err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	if err := apperror.CheckVersion(input.Version, order.Version); err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	if err := checkSiteAndSupplier(ctx, tx, order, input); err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	storedLines, err := listStoredLines(ctx, tx, order)
	if err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	lines, err := resolveLines(ctx, tx, input, storedLines)
	if err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	if err := db.New(tx).UpdateOrder(ctx, db.UpdateOrderParams{
		ID:           id,
		CompanyID:    order.CompanyID,
		SupplierID:   input.SupplierID,
		ExpectedDate: input.ExpectedDate,
		Notes:        optional.TrimText(input.Notes),
		Total:        computeTotal(tx.Actor.Currency, lines),
	}); err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	if err := replaceLines(ctx, tx, order, lines); err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	return getOrder(ctx, tx, id)
}

// checkSiteAndSupplier keeps the site, which decides who sees the order's history. Only a draft can change its supplier.
func checkSiteAndSupplier(ctx context.Context, tx *database.Tx, order db.PurchaseOrder, input purchasingapi.PurchaseOrderInput) error {
	switch {
	case input.SiteID != order.SiteID:
		return apperror.Invalid("site_id", "immutable", "site_id is %s, but %s belongs to site %s", input.SiteID, order.Number, order.SiteID)
	case input.SupplierID == order.SupplierID:
		return nil
	case order.Status != statusDraft:
		return apperror.InvalidStatus("change the supplier of", order.Number, order.Status).WithField("supplier_id")
	}
	_, err := partners.LoadActivePartner(ctx, tx, input.SupplierID, partnersapi.PartnerKindSupplier)
	return err
}

func replaceLines(ctx context.Context, tx *database.Tx, order db.PurchaseOrder, lines []orderLine) error {
	queries, rows := db.New(tx), db.UpsertOrderLinesParams{CompanyID: order.CompanyID}
	appendLineRows(&rows, order.ID, lines)
	err := queries.DeleteOtherOrderLines(ctx, db.DeleteOtherOrderLinesParams{OrderID: order.ID, CompanyID: order.CompanyID, KeptIds: rows.Ids})
	if err != nil {
		return err
	}
	if err := queries.UpsertOrderLines(ctx, rows); err != nil {
		return err
	}
	if order.Status != statusDraft {
		if err := queries.SetFirstExpectedDates(ctx, db.SetFirstExpectedDatesParams{OrderID: order.ID, CompanyID: order.CompanyID}); err != nil {
			return err
		}
	}
	return refreshOrderStatus(ctx, tx, order)
}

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
