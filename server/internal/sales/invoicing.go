package sales

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/sales/internal/db"
)

// UninvoicedOrder is an order with the quantities that have shipped but are not invoiced.
type UninvoicedOrder struct {
	ID                uuid.UUID
	SiteID            uuid.UUID
	CustomerID        uuid.UUID
	Number            string
	CustomerReference string
	// Lines is empty if there is nothing to invoice.
	Lines []UninvoicedLine
}

// UninvoicedLine is an order line whose Qty is its shipped less its invoiced quantity.
type UninvoicedLine struct {
	PricedLine
	ID       uuid.UUID
	ItemID   uuid.UUID
	Sku      string
	ItemName string
	Unit     string
}

// LockUninvoicedOrder locks an order against shipments, reversals and other invoices until tx ends.
// An unknown id is a 404 on so_id.
func LockUninvoicedOrder(ctx context.Context, tx *database.Tx, id uuid.UUID) (UninvoicedOrder, error) {
	order, err := lockOrder(ctx, tx, id, "so_id")
	if err != nil {
		return UninvoicedOrder{}, err
	}
	uninvoiced := UninvoicedOrder{
		ID: id, SiteID: order.SiteID, CustomerID: order.CustomerID, Number: order.Number, CustomerReference: order.CustomerReference,
	}
	for _, row := range order.lines {
		line := row.SalesOrderLine
		if qty := line.QtyShipped.Sub(line.QtyInvoiced); qty.IsPositive() {
			uninvoiced.Lines = append(uninvoiced.Lines, UninvoicedLine{
				PricedLine: PricedLine{Qty: qty, Price: line.Price, DiscountPct: line.DiscountPct, TaxRatePct: line.TaxRatePct},
				ID:         line.ID, ItemID: line.ItemID, Sku: row.Sku, ItemName: row.ItemName, Unit: row.Unit,
			})
		}
	}
	return uninvoiced, nil
}

// MarkShipmentsInvoiced records that invoiceID covers all the lines of LockUninvoicedOrder.
func MarkShipmentsInvoiced(ctx context.Context, tx *database.Tx, orderID, invoiceID uuid.UUID) error {
	order, err := lockOrder(ctx, tx, orderID, "so_id")
	if err != nil {
		return err
	}
	queries := db.New(tx)
	shipmentIDs, err := queries.LinkShipmentsToInvoice(ctx, db.LinkShipmentsToInvoiceParams{
		InvoiceID: invoiceID, OrderID: orderID, CompanyID: order.CompanyID,
	})
	if err != nil {
		return err
	}
	for _, shipmentID := range shipmentIDs {
		tx.Publish(commonapi.RecordTypeShipment, event.Updated, shipmentID, order.SiteID)
	}
	if err := queries.InvoiceShippedQuantities(ctx, db.InvoiceShippedQuantitiesParams{OrderID: orderID, CompanyID: order.CompanyID}); err != nil {
		return err
	}
	return refreshOrderStatus(ctx, tx, order)
}

// ReopenInvoicedQuantities makes credited quantities uninvoiced, so they can be invoiced again or their shipment reversed.
func ReopenInvoicedQuantities(ctx context.Context, tx *database.Tx, orderID uuid.UUID, qtyByLineID map[uuid.UUID]decimal.Decimal) error {
	order, err := lockOrder(ctx, tx, orderID, "so_id")
	if err != nil {
		return err
	}
	parameters := db.ReduceInvoicedQuantitiesParams{OrderID: orderID, CompanyID: order.CompanyID}
	for lineID, qty := range qtyByLineID {
		parameters.LineIds = append(parameters.LineIds, lineID)
		parameters.Quantities = append(parameters.Quantities, qty)
	}
	if err := db.New(tx).ReduceInvoicedQuantities(ctx, parameters); err != nil {
		return err
	}
	return refreshOrderStatus(ctx, tx, order)
}
