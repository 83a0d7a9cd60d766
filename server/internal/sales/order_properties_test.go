package sales_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"taktline/server/internal/apptest"
	"taktline/server/internal/sales/salesapi"
)

// sendRandomCommand acts on an order with one line. The server may refuse the command.
func (f fixture) sendRandomCommand(t *rapid.T, order salesapi.SalesOrder) *apptest.Response {
	qty := strconv.Itoa(rapid.IntRange(1, 8).Draw(t, "qty"))
	commands := []string{"ship", "ship", "reverse", "amend", "invoice", "reserve", "unreserve", "close", "cancel"}
	switch command := rapid.SampledFrom(commands).Draw(t, "command"); command {
	case "ship":
		return f.Post("/shipments", apptest.BuildShipment(order, 0, qty))
	case "amend":
		return f.amendQty(order, qty)
	case "invoice":
		return f.Post("/invoices", apptest.JSON{"so_id": order.ID})
	case "reverse":
		response := f.Get("/shipments?sales_order_id=" + order.ID.String())
		shipments := apptest.Decode[salesapi.ShipmentPage](response).Data
		if len(shipments) == 0 {
			return response
		}
		return f.reverseShipment(rapid.SampledFrom(shipments).Draw(t, "shipment").ID)
	default:
		return f.Post(formatOrderPath(order.ID)+"/"+command, nil)
	}
}

func deriveStatus(line salesapi.SalesOrderLine) salesapi.SalesOrderStatus {
	switch {
	case line.QtyOpen.IsZero() && line.QtyShipped.IsZero():
		return salesapi.SalesOrderStatusCancelled
	case line.QtyOpen.IsZero() && line.QtyInvoiced.Equal(line.QtyShipped):
		return salesapi.SalesOrderStatusInvoiced
	case line.QtyOpen.IsZero():
		return salesapi.SalesOrderStatusShipped
	case line.QtyShipped.IsPositive():
		return salesapi.SalesOrderStatusPartiallyShipped
	case line.QtyReserved.Equal(line.QtyOpen):
		return salesapi.SalesOrderStatusReady
	}
	return salesapi.SalesOrderStatusConfirmed
}

// The invariants that run after the test check the quantities against shipments, moves, invoices and reservations.
func TestSalesOrder_AnyCommandSequence_HasTheStatusOfItsQuantities(t *testing.T) {
	f := newFixture(t)
	f.AddStock(f.itemID, "100000")

	rapid.Check(t, func(t *rapid.T) {
		order := f.confirmOrder("6")
		for range rapid.IntRange(2, 8).Draw(t, "command count") {
			response := f.sendRandomCommand(t, order)
			require.Less(t, response.Status, http.StatusInternalServerError, "%s", response.Body)
		}

		actual := f.GetSalesOrder(order.ID)
		require.Equal(t, deriveStatus(actual.Lines[0]), actual.Status)
	})
}
