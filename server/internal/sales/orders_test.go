package sales_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/partners/partnersapi"
	"taktline/server/internal/sales/salesapi"
)

func TestCreateSalesOrder_TaxRate_ComesFromTheLineThenTheCustomer(t *testing.T) {
	f := newFixture(t)
	customer := f.CreatePartner("Taxed", apptest.JSON{"tax_rate_pct": "20"})

	order := f.CreateSalesOrder(customer.ID, append(f.buildLines("1"), f.buildLines("1", apptest.JSON{"tax_rate_pct": "0"})...))

	assert.Equal(t, "20", order.Lines[0].TaxRatePct.String())
	assert.Equal(t, "0", order.Lines[1].TaxRatePct.String())
	assert.Equal(t, "19.8", order.GrossTotal.String())
}

func TestCreateSalesOrder_CustomerWithoutATaxRate_TakesTheCompanyRate(t *testing.T) {
	f := newFixture(t)
	_, err := f.Server.DB.Pool.Exec(t.Context(), "UPDATE companies SET tax_rate_pct = 7.5")
	require.NoError(t, err)

	assert.Equal(t, "7.5", f.confirmOrder("1").Lines[0].TaxRatePct.String())
}

func TestCreateSalesOrder_FractionOfAPiece_NamesTheField(t *testing.T) {
	f := newFixture(t)

	f.Post("/sales-orders", f.BuildSalesOrder(f.customerID, f.buildLines("1.5"))).RequireInvalidField("lines.0.qty")
}

func TestCreateSalesOrder_Supplier_NamesTheField(t *testing.T) {
	f := newFixture(t)
	supplier := f.CreatePartner("Mill", apptest.JSON{"kind": "supplier"})

	f.Post("/sales-orders", f.BuildSalesOrder(supplier.ID, f.buildLines("1"))).RequireInvalidField("customer_id")
}

func TestCreateSalesOrder_ArchivedItem_NamesTheField(t *testing.T) {
	f := newFixture(t)
	f.Post("/items/"+f.itemID.String()+"/archive", nil).RequireSuccess()

	f.Post("/sales-orders", f.BuildSalesOrder(f.customerID, f.buildLines("1"))).RequireInvalidField("lines.0.item_id")
}

func TestCreateSalesOrder_ConcurrentRequests_GetDistinctNumbers(t *testing.T) {
	f := newFixture(t)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { f.Post("/sales-orders", f.BuildSalesOrder(f.customerID, f.buildLines("1"))) })
	}
	group.Wait()

	assert.ElementsMatch(t, []string{"SO-2027-0001", "SO-2027-0002", "SO-2027-0003", "SO-2027-0004"}, listNumbers(f.listOrders("")))
}

func TestDeleteSalesOrder_Confirmed_IsRefused(t *testing.T) {
	f := newFixture(t)

	f.Delete(formatOrderPath(f.confirmOrder("1").ID)).RequireProblem(http.StatusConflict, "invalid_status")
}

func TestReserveSalesOrder_EnoughStock_MakesItReady(t *testing.T) {
	order := newFixture(t).reserveOrder("10")

	assert.Equal(t, salesapi.SalesOrderStatusReady, order.Status)
	assert.Equal(t, "10", order.Lines[0].QtyReserved.String())
}

func TestReserveSalesOrder_ShortStock_ReservesWhatThereIs(t *testing.T) {
	f := newFixture(t)
	f.AddStock(f.itemID, "4")

	order := f.RunSalesOrderCommand(f.confirmOrder("10").ID, "reserve")

	assert.Equal(t, salesapi.SalesOrderStatusConfirmed, order.Status)
	assert.Equal(t, "4", order.Lines[0].QtyReserved.String())
}

func TestReserveSalesOrder_ServiceLine_DoesNotKeepItFromBeingReady(t *testing.T) {
	f := newFixture(t)
	f.AddStock(f.itemID, "1")
	service := f.CreateItem("FITTING", apptest.JSON{"type": "service"})
	order := f.CreateConfirmedSalesOrder(f.customerID, append(f.buildLines("1"), apptest.BuildSalesLine(service.ID, "1", "30")))

	assert.Equal(t, salesapi.SalesOrderStatusReady, f.RunSalesOrderCommand(order.ID, "reserve").Status)
}

func TestReserveSalesOrder_Draft_IsRefused(t *testing.T) {
	f := newFixture(t)
	draft := f.CreateSalesOrder(f.customerID, f.buildLines("1"))

	f.Post(formatOrderPath(draft.ID)+"/reserve", nil).RequireProblem(http.StatusConflict, "invalid_status")
}

func TestUnreserveSalesOrder_MakesTheStockAvailable(t *testing.T) {
	f := newFixture(t)

	order := f.RunSalesOrderCommand(f.reserveOrder("10").ID, "unreserve")

	assert.Equal(t, salesapi.SalesOrderStatusConfirmed, order.Status)
	assert.Equal(t, "10", order.Lines[0].AvailableQty.String())
}

func TestCancelSalesOrder_AfterACountLoss_ReleasesWhatWasStillReserved(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("12")
	countLine := apptest.JSON{"item_id": f.itemID, "lot": "L1", "counted_qty": "9"}
	f.Post("/stock-counts", apptest.JSON{"location_id": f.LocationID, "lines": []apptest.JSON{countLine}}).RequireSuccess()
	require.Equal(t, "9", f.GetSalesOrder(order.ID).Lines[0].QtyReserved.String())

	cancelled := f.RunSalesOrderCommand(order.ID, "cancel")

	assert.Equal(t, salesapi.SalesOrderStatusCancelled, cancelled.Status)
	assert.Equal(t, "9", f.GetItem(f.itemID).AvailableQty.String())
}

func TestCancelSalesOrder_PartiallyShipped_IsRefused(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")
	f.ShipLine(order, 0, "4")

	f.Post(formatOrderPath(order.ID)+"/cancel", nil).RequireProblem(http.StatusConflict, "invalid_status")
}

func TestCloseSalesOrder_PartiallyShipped_IsShippedAndReleasesTheRest(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")
	f.ShipLine(order, 0, "4")

	closed := f.RunSalesOrderCommand(order.ID, "close")

	assert.Equal(t, salesapi.SalesOrderStatusShipped, closed.Status)
	assert.Equal(t, "6", closed.Lines[0].AvailableQty.String())
}

func TestCloseSalesOrder_OneLine_LeavesTheOtherOpen(t *testing.T) {
	f := newFixture(t)
	order := f.CreateConfirmedSalesOrder(f.customerID, append(f.buildLines("3"), f.buildLines("5")...))

	actual := apptest.Decode[salesapi.SalesOrder](f.Post(formatOrderPath(order.ID)+"/close", apptest.JSON{"line_ids": []uuid.UUID{order.Lines[0].ID}}))

	assert.Equal(t, "0", actual.Lines[0].QtyOpen.String())
	assert.Equal(t, "5", actual.Lines[1].QtyOpen.String())
}

func TestGetSalesOrder_ShippedLine_KeepsItsMarginWhenTheCostChanges(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")
	f.ShipLine(order, 0, "10")

	f.Put("/items/"+f.itemID.String(), apptest.BuildItem("BIKE").With(apptest.JSON{"cost": "7", "version": 1})).RequireSuccess()

	assert.Equal(t, "50", f.GetSalesOrder(order.ID).Margin.String())
}

func TestGetPartner_ListsItsOpenOrders(t *testing.T) {
	f := newFixture(t)
	late := f.confirmOrder("1", apptest.JSON{"promised_date": f.GetDate(-1)})
	f.CreateSalesOrder(f.customerID, f.buildLines("1"))

	orders := *apptest.Decode[partnersapi.Partner](f.Get("/partners/" + f.customerID.String())).OpenOrders

	require.Len(t, orders, 1)
	assert.Equal(t, late.Number, orders[0].Number)
	assert.True(t, orders[0].IsLate)
}

func TestDeleteSalesOrder_DraftOfAnotherSite_IsNotFound(t *testing.T) {
	f := newFixture(t)
	draft := f.CreateSalesOrder(f.customerID, f.buildLines("1"))
	otherSiteUser := f.CreateUser("Sales", f.CreateSite("North").ID)

	response := otherSiteUser.Delete(formatOrderPath(draft.ID))

	response.RequireProblem(http.StatusNotFound, "not_found")
}
