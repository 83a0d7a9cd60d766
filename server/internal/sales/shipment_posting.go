package sales

import (
	"context"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/catalog"
	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/numbering"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/sales/internal/db"
	"taktline/server/internal/sales/salesapi"
)

// CreateShipment dispatches quantities of an order: all of them, or none.
func CreateShipment(ctx context.Context, tx *database.Tx, input salesapi.ShipmentInput) (salesapi.Shipment, error) {
	order, err := lockOrder(ctx, tx, input.SalesOrderID, "sales_order_id")
	if err != nil {
		return salesapi.Shipment{}, err
	}
	if order.isDraft() || order.Status == string(salesapi.SalesOrderStatusCancelled) {
		return salesapi.Shipment{}, apperror.InvalidStatus("dispatch", order.Number, order.Status)
	}
	site, err := tx.Actor.GetSite(order.SiteID)
	if err != nil {
		return salesapi.Shipment{}, err
	}
	shipment := db.InsertShipmentParams{
		ID:                uuid.Must(uuid.NewV7()),
		CompanyID:         order.CompanyID,
		SiteID:            order.SiteID,
		SalesOrderID:      order.ID,
		CustomerID:        order.CustomerID,
		Carrier:           optional.TrimText(input.Carrier),
		TrackingReference: optional.TrimText(input.TrackingReference),
		At:                inventory.ResolveOccurredAt(tx, input.OccurredAt),
	}
	stockLines, err := addShipmentLines(&shipment, order, input.Lines)
	if err != nil {
		return salesapi.Shipment{}, err
	}
	shipment.SiteDate = site.GetDate(shipment.At)
	if shipment.Number, err = numbering.TakeNumber(ctx, tx, numbering.Shipment, shipment.SiteDate); err != nil {
		return salesapi.Shipment{}, err
	}
	posting := inventory.Posting{
		SiteID: order.SiteID, Reason: inventory.ReasonDispatch, At: shipment.At,
		RefType: commonapi.RecordTypeShipment, RefID: shipment.ID, RefLabel: shipment.Number,
	}
	moves, err := inventory.PostStockOut(ctx, tx, posting, stockLines)
	if err != nil {
		return salesapi.Shipment{}, err
	}
	for _, move := range moves {
		shipment.DispatchValue = shipment.DispatchValue.Add(move.Value)
	}
	if err := db.New(tx).InsertShipment(ctx, shipment); err != nil {
		return salesapi.Shipment{}, err
	}
	if err := refreshOrderStatus(ctx, tx, order); err != nil {
		return salesapi.Shipment{}, err
	}
	tx.Publish(commonapi.RecordTypeShipment, event.Created, shipment.ID, order.SiteID)
	return getShipment(ctx, tx, shipment.ID)
}

// addShipmentLines gives shipment one line per order line, and returns one stock line per input.
func addShipmentLines(shipment *db.InsertShipmentParams, order lockedOrder, inputs []salesapi.ShipmentLineInput) ([]inventory.OutLine, error) {
	orderLines := order.indexLines()
	stockLines := make([]inventory.OutLine, len(inputs))
	for inputIndex, input := range inputs {
		orderLine, exists := orderLines[input.SalesOrderLineID]
		if !exists {
			return nil, apperror.New(http.StatusNotFound, "not_found", "%s is not a line of %s", input.SalesOrderLineID, order.Number).
				WithField(apperror.FormatLineField(inputIndex, "sales_order_line_id"))
		}
		if err := catalog.CheckIntegerQty(apperror.FormatLineField(inputIndex, "qty"), input.Qty, orderLine.HasIntegerQty, orderLine.Sku); err != nil {
			return nil, err
		}
		lineIndex := slices.Index(shipment.OrderLineIds, input.SalesOrderLineID)
		if lineIndex < 0 {
			lineIndex = len(shipment.LineIds)
			shipment.LineIds = append(shipment.LineIds, uuid.Must(uuid.NewV7()))
			shipment.OrderLineIds = append(shipment.OrderLineIds, input.SalesOrderLineID)
			shipment.Quantities = append(shipment.Quantities, decimal.Zero)
			shipment.ReservedQuantities = append(shipment.ReservedQuantities, decimal.Zero)
		}
		qty, openQty := shipment.Quantities[lineIndex].Add(input.Qty), orderLine.SalesOrderLine.QtyOpen
		if qty.GreaterThan(openQty) {
			return nil, apperror.Conflict("over_shipment", "qty of %s is %s, but %s is open", orderLine.Sku, qty, openQty).
				WithField(apperror.FormatLineField(inputIndex, "qty")).
				WithValue("item_name", orderLine.ItemName).WithValue("open_qty", openQty).WithValue("unit", orderLine.Unit)
		}
		shipment.Quantities[lineIndex] = qty
		shipment.ReservedQuantities[lineIndex] = decimal.Min(qty, orderLine.QtyReserved)
		stockLines[inputIndex] = inventory.OutLine{
			LineID:           shipment.LineIds[lineIndex],
			ItemID:           orderLine.SalesOrderLine.ItemID,
			Qty:              input.Qty,
			Lot:              optional.TrimText(input.Lot),
			LocationID:       optional.Get(input.LocationID),
			SalesOrderLineID: input.SalesOrderLineID,
		}
	}
	return stockLines, nil
}
