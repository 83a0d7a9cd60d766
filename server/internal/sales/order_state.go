package sales

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/sales/internal/db"
	"taktline/server/internal/sales/salesapi"
)

// lockedOrder is an order as it is stored. Its row lock also guards its lines and shipments.
type lockedOrder struct {
	db.SalesOrder
	lines []db.ListStoredOrderLinesRow
}

// lockOrder locks an order and reads its lines. An unknown id is a 404 on field.
func lockOrder(ctx context.Context, tx *database.Tx, id uuid.UUID, field string) (lockedOrder, error) {
	queries := db.New(tx)
	order, err := queries.LockOrder(ctx, db.LockOrderParams{ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	if errors.Is(err, pgx.ErrNoRows) {
		return lockedOrder{}, apperror.NotFound(commonapi.RecordTypeSalesOrder, id).WithField(field)
	}
	if err != nil {
		return lockedOrder{}, err
	}
	lines, err := queries.ListStoredOrderLines(ctx, db.ListStoredOrderLinesParams{OrderID: id, CompanyID: order.CompanyID})
	return lockedOrder{SalesOrder: order, lines: lines}, err
}

// lockOpenOrder is lockOrder for a command that needs a confirmed order with open quantities.
func lockOpenOrder(ctx context.Context, tx *database.Tx, id uuid.UUID, command string) (lockedOrder, error) {
	order, err := lockOrder(ctx, tx, id, "id")
	if err == nil && !order.isOpen() {
		return order, apperror.InvalidStatus(command, order.Number, order.Status)
	}
	return order, err
}

func (o lockedOrder) isDraft() bool { return o.Status == string(salesapi.SalesOrderStatusDraft) }

func (o lockedOrder) isOpen() bool { return isOpenStatus(o.Status) }

func isOpenStatus(storedStatus string) bool {
	return storedStatus == string(salesapi.SalesOrderStatusConfirmed) || storedStatus == string(salesapi.SalesOrderStatusPartiallyShipped)
}

// isEditableStatus includes shipped, so that a price or tax rate can be corrected until all is invoiced.
func isEditableStatus(storedStatus string) bool {
	status := salesapi.SalesOrderStatus(storedStatus)
	return status != salesapi.SalesOrderStatusInvoiced && status != salesapi.SalesOrderStatusCancelled
}

func (o lockedOrder) indexLines() map[uuid.UUID]db.ListStoredOrderLinesRow {
	linesByID := make(map[uuid.UUID]db.ListStoredOrderLinesRow, len(o.lines))
	for _, line := range o.lines {
		linesByID[line.SalesOrderLine.ID] = line
	}
	return linesByID
}

// refreshOrderStatus stores the status that the order's lines now imply, and publishes the change.
func refreshOrderStatus(ctx context.Context, tx *database.Tx, order lockedOrder) error {
	status, err := db.New(tx).RefreshOrderStatus(ctx, db.RefreshOrderStatusParams{ID: order.ID, CompanyID: order.CompanyID})
	if err != nil {
		return err
	}
	tx.Publish(commonapi.RecordTypeSalesOrder, getStatusVerb(order.Status, status), order.ID, order.SiteID)
	return nil
}

// getStatusVerb names a step forward after the new status. A step back, such as a reversal, is an update.
func getStatusVerb(oldStatus, newStatus string) string {
	switch salesapi.SalesOrderStatus(newStatus) {
	case salesapi.SalesOrderStatusConfirmed:
		if oldStatus == string(salesapi.SalesOrderStatusDraft) {
			return newStatus
		}
	case salesapi.SalesOrderStatusShipped:
		if isOpenStatus(oldStatus) {
			return newStatus
		}
	case salesapi.SalesOrderStatusInvoiced, salesapi.SalesOrderStatusCancelled:
		if newStatus != oldStatus {
			return newStatus
		}
	}
	return event.Updated
}
