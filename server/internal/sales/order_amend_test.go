package sales_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/sales/salesapi"
)

func TestUpdateSalesOrder_StaleVersion_KeepsTheFirstEdit(t *testing.T) {
	f := newFixture(t)
	order := f.confirmOrder("10")
	f.amendQty(order, "12").RequireSuccess()

	response := f.amendOrder(order.ID, f.buildLines("7"), apptest.JSON{"version": order.Version})

	response.RequireProblem(http.StatusConflict, "version_conflict")
	assert.Equal(t, "12", f.GetSalesOrder(order.ID).Lines[0].Qty.String())
}

func TestUpdateSalesOrder_ReducedLine_ReleasesTheExcessReservation(t *testing.T) {
	f := newFixture(t)

	actual := apptest.Decode[salesapi.SalesOrder](f.amendQty(f.reserveOrder("10"), "6"))

	assert.Equal(t, "6", actual.Lines[0].QtyReserved.String())
	assert.Equal(t, "4", actual.Lines[0].AvailableQty.String())
}

func TestUpdateSalesOrder_RemovedLine_ReleasesItsReservation(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")

	f.amendOrder(order.ID, []apptest.JSON{apptest.BuildSalesLine(f.CreateItem("BELL").ID, "1", "2")}).RequireSuccess()

	assert.Equal(t, "10", f.GetItem(f.itemID).AvailableQty.String())
}

func TestUpdateSalesOrder_BelowTheShippedQuantity_IsRefused(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")
	f.ShipLine(order, 0, "4")

	problem := f.amendQty(order, "3").RequireProblem(http.StatusConflict, "below_shipped")

	assert.Equal(t, "lines.0.qty", problem.Errors[0].Field)
}

func TestUpdateSalesOrder_DownToTheShippedQuantity_IsShipped(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")
	f.ShipLine(order, 0, "4")

	actual := apptest.Decode[salesapi.SalesOrder](f.amendQty(order, "4"))

	assert.Equal(t, salesapi.SalesOrderStatusShipped, actual.Status)
}

func TestUpdateSalesOrder_RaisedQuantityOfAShippedOrder_ReopensIt(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")
	f.ShipLine(order, 0, "10")

	actual := apptest.Decode[salesapi.SalesOrder](f.amendQty(order, "12"))

	assert.Equal(t, salesapi.SalesOrderStatusPartiallyShipped, actual.Status)
}

func TestUpdateSalesOrder_Invoiced_IsRefused(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")
	f.ShipLine(order, 0, "10")
	f.invoiceOrder(order.ID)

	f.amendQty(order, "12").RequireProblem(http.StatusConflict, "invalid_status")
}

func TestUpdateSalesOrder_RemovedLineHasShipped_IsRefused(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")
	f.ShipLine(order, 0, "4")

	f.amendOrder(order.ID, f.buildLines("10")).RequireProblem(http.StatusConflict, "line_in_use")
}

func TestUpdateSalesOrder_LineOfAnotherOrder_NamesTheField(t *testing.T) {
	f := newFixture(t)
	other := f.confirmOrder("5")

	f.amendOrder(f.confirmOrder("1").ID, f.buildLines("1", apptest.JSON{"id": other.Lines[0].ID})).RequireInvalidField("lines.0.id")
}

func TestUpdateSalesOrder_OtherCustomerOnAConfirmedOrder_NamesTheField(t *testing.T) {
	f := newFixture(t)

	response := f.amendOrder(f.confirmOrder("1").ID, f.buildLines("1"), apptest.JSON{"customer_id": f.CreatePartner("Borg").ID})

	response.RequireInvalidField("customer_id")
}

func TestUpdateSalesOrder_ItemAndCustomerArchivedSince_IsAccepted(t *testing.T) {
	f := newFixture(t)
	order := f.confirmOrder("10")
	f.Post("/items/"+f.itemID.String()+"/archive", nil).RequireSuccess()
	f.Post("/partners/"+f.customerID.String()+"/archive", nil).RequireSuccess()

	actual := apptest.Decode[salesapi.SalesOrder](f.amendQty(order, "8"))

	assert.Equal(t, "72", actual.Total.String())
}

func TestUpdateSalesOrder_LaterDate_KeepsTheFirstPromisedDate(t *testing.T) {
	f := newFixture(t)
	order := f.confirmOrder("10")
	lines := f.buildLines("10", apptest.JSON{"id": order.Lines[0].ID})

	amended := apptest.Decode[salesapi.SalesOrder](f.amendOrder(order.ID, lines, apptest.JSON{"promised_date": f.GetDate(20)}))

	var actual string
	require.NoError(t, f.Server.DB.Pool.QueryRow(t.Context(), "SELECT first_promised_date::text FROM sales_order_lines").Scan(&actual))
	assert.Equal(t, order.PromisedDate.String(), actual)
	assert.Equal(t, f.GetDate(20), amended.Lines[0].PromisedDate)
}
