package sales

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
	"taktline/server/internal/sales/internal/db"
	"taktline/server/internal/sales/salesapi"
)

// lockShipment locks the order of a shipment that is not reversed, and returns both as they are under that lock.
func lockShipment(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.GetShipmentRow, lockedOrder, error) {
	unlocked, err := loadShipment(ctx, tx, id)
	if err != nil {
		return db.GetShipmentRow{}, lockedOrder{}, err
	}
	order, err := lockOrder(ctx, tx, unlocked.Shipment.SalesOrderID, "id")
	if err != nil {
		return db.GetShipmentRow{}, lockedOrder{}, err
	}
	shipment, err := loadShipment(ctx, tx, id)
	if err == nil && shipment.Shipment.ReversedAt != nil {
		err = apperror.Conflict("already_reversed", "shipment %s is reversed", shipment.Shipment.Number).WithValue("number", shipment.Shipment.Number)
	}
	return shipment, order, err
}

func updateShipment(ctx context.Context, tx *database.Tx, id uuid.UUID, input salesapi.ShipmentTrackingInput) (salesapi.Shipment, error) {
	row, order, err := lockShipment(ctx, tx, id)
	if err != nil {
		return salesapi.Shipment{}, err
	}
	if err := apperror.CheckVersion(input.Version, row.Shipment.Version); err != nil {
		return salesapi.Shipment{}, err
	}
	err = db.New(tx).UpdateShipmentTracking(ctx, db.UpdateShipmentTrackingParams{
		ID: id, CompanyID: order.CompanyID, Carrier: optional.TrimText(input.Carrier), TrackingReference: optional.TrimText(input.TrackingReference),
	})
	if err != nil {
		return salesapi.Shipment{}, err
	}
	tx.Publish(commonapi.RecordTypeShipment, event.Updated, id, order.SiteID)
	return getShipment(ctx, tx, id)
}

// reverseShipment restores the stock, its value, the order's open quantities and the reservations that the shipment used.
func reverseShipment(ctx context.Context, tx *database.Tx, id uuid.UUID, input commonapi.StockReversalInput) (salesapi.Shipment, error) {
	row, order, err := lockShipment(ctx, tx, id)
	if err != nil {
		return salesapi.Shipment{}, err
	}
	if row.IsInvoiced {
		return salesapi.Shipment{}, apperror.Conflict("reversal_blocked", "shipment %s is invoiced by %s", row.Shipment.Number, *row.InvoiceNumber).
			WithValue("blocking_type", commonapi.RecordTypeInvoice).
			WithValue("blocking_id", *row.Shipment.InvoiceID).WithValue("blocking_label", *row.InvoiceNumber)
	}
	if err := inventory.ReverseMoves(ctx, tx, id, uuid.Nil, inventory.Correction{KeepCountedQty: input.KeepCountedQty}); err != nil {
		return salesapi.Shipment{}, err
	}
	err = db.New(tx).ReverseShipment(ctx, db.ReverseShipmentParams{ID: id, CompanyID: order.CompanyID, Reason: strings.TrimSpace(input.Reason)})
	if err != nil {
		return salesapi.Shipment{}, err
	}
	if err := restoreReservations(ctx, tx, order, id); err != nil {
		return salesapi.Shipment{}, err
	}
	if err := refreshOrderStatus(ctx, tx, order); err != nil {
		return salesapi.Shipment{}, err
	}
	tx.Publish(commonapi.RecordTypeShipment, "reversed", id, order.SiteID)
	return getShipment(ctx, tx, id)
}

func restoreReservations(ctx context.Context, tx *database.Tx, order lockedOrder, shipmentID uuid.UUID) error {
	lines, err := db.New(tx).ListShipmentLines(ctx, db.ListShipmentLinesParams{ShipmentID: shipmentID, CompanyID: order.CompanyID})
	if err != nil {
		return err
	}
	orderLines := order.indexLines()
	reservations := make([]inventory.Reservation, len(lines))
	for index, line := range lines {
		orderLine := orderLines[line.SalesOrderLineID]
		reservations[index] = buildReservation(orderLine.SalesOrderLine, orderLine.QtyReserved.Add(line.QtyReserved))
	}
	return inventory.ReserveStock(ctx, tx, order.SiteID, reservations)
}
