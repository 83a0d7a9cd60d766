package sales

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/sales/internal/db"
	"taktline/server/internal/sales/salesapi"
)

// reserveOrder reserves each line's open quantity as far as stock allows. A shortage is not an error.
func reserveOrder(ctx context.Context, tx *database.Tx, id uuid.UUID) (salesapi.SalesOrder, error) {
	order, err := lockOpenOrder(ctx, tx, id, "reserve")
	if err != nil {
		return salesapi.SalesOrder{}, err
	}
	reservations := make([]inventory.Reservation, len(order.lines))
	for index, line := range order.lines {
		reservations[index] = buildReservation(line.SalesOrderLine, line.SalesOrderLine.QtyOpen)
	}
	if err := inventory.ReserveStock(ctx, tx, order.SiteID, reservations); err != nil {
		return salesapi.SalesOrder{}, err
	}
	tx.Publish(commonapi.RecordTypeSalesOrder, event.Updated, id, order.SiteID)
	return getOrder(ctx, tx, id)
}

func unreserveOrder(ctx context.Context, tx *database.Tx, id uuid.UUID) (salesapi.SalesOrder, error) {
	order, err := lockOpenOrder(ctx, tx, id, "unreserve")
	if err != nil {
		return salesapi.SalesOrder{}, err
	}
	if err := releaseReservations(ctx, tx, order.SiteID, order.lines); err != nil {
		return salesapi.SalesOrder{}, err
	}
	tx.Publish(commonapi.RecordTypeSalesOrder, event.Updated, id, order.SiteID)
	return getOrder(ctx, tx, id)
}

func releaseReservations(ctx context.Context, tx *database.Tx, siteID uuid.UUID, lines []db.ListStoredOrderLinesRow) error {
	limits := make([]inventory.Reservation, len(lines))
	for index, line := range lines {
		limits[index] = buildReservation(line.SalesOrderLine, decimal.Zero)
	}
	return inventory.LimitReservations(ctx, tx, siteID, limits)
}

func buildReservation(line db.SalesOrderLine, maxQty decimal.Decimal) inventory.Reservation {
	return inventory.Reservation{SalesOrderID: line.SalesOrderID, SalesOrderLineID: line.ID, ItemID: line.ItemID, MaxQty: maxQty}
}
