package finance_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/sales/salesapi"
)

func TestCreateInvoice_DiscountedLine_RoundsOnce(t *testing.T) {
	f := newFixture(t)

	actual := f.invoiceLines(f.buildLine("20", "12.45", apptest.JSON{"discount_pct": "10"}))

	assert.Equal(t, "224.1", actual.Amount.String())
}

func TestCreateInvoice_ComputesTaxOnTheSummedNet(t *testing.T) {
	f := newFixture(t)
	line := f.buildLine("1", "10.03", apptest.JSON{"tax_rate_pct": "20"})

	actual := f.invoiceLines(line, line, line)

	assert.Equal(t, "6.02", actual.TaxAmount.String())
	assert.Equal(t, "36.11", actual.Amount.String())
}

func TestCreateInvoice_CurrencyWithoutMinorUnit_RoundsToIntegers(t *testing.T) {
	f := newFixture(t, apptest.JSON{"currency": "JPY"})

	actual := f.invoiceLines(f.buildLine("3", "33.5", apptest.JSON{"tax_rate_pct": "10"}))

	assert.Equal(t, "111", actual.Amount.String())
}

func TestCreateInvoice_TwoShipments_CoversEachQuantityOnce(t *testing.T) {
	f := newFixture(t)
	order := f.confirmOrder(f.buildLine("10", "9"))

	f.ShipLine(order, 0, "4")
	first := f.invoiceOrder(order.ID)
	f.ShipLine(order, 0, "6")
	second := f.invoiceOrder(order.ID)

	assert.Equal(t, []string{"36", "54"}, []string{first.Amount.String(), second.Amount.String()})
	assert.Equal(t, salesapi.SalesOrderStatusInvoiced, f.GetSalesOrder(order.ID).Status)
}

func TestCreateInvoice_NothingShipped_IsRefusedAndLeavesNoGap(t *testing.T) {
	f := newFixture(t)

	f.postInvoice(f.confirmOrder(f.buildLine("1", "9")).ID).RequireProblem(http.StatusConflict, "nothing_to_invoice")

	assert.Equal(t, "INV-2027-0001", f.invoiceAmount("1").Number)
}

func TestCreateInvoice_Concurrent_CreatesOne(t *testing.T) {
	f := newFixture(t)
	order := f.shipOrder(f.buildLine("1", "9"))

	statuses := make([]int, 2)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = f.postInvoice(order.ID).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
}

func TestCreateInvoice_IsDueAfterTheTermsFromTheSiteDate(t *testing.T) {
	f := newFixture(t, apptest.JSON{"timezone": "Pacific/Noumea"}).withCustomer("Zenith", apptest.JSON{"terms_days": 14})
	f.Server.Clock.Set(apptest.StartTime.Add(2 * time.Hour))

	actual := f.invoiceAmount("1")

	assert.Equal(t, "2027-03-11", actual.IssueDate.String())
	assert.Equal(t, "2027-03-25", actual.DueDate.String())
}

func TestCreateInvoice_Operator_IsForbidden(t *testing.T) {
	f := newFixture(t)
	body := apptest.JSON{"so_id": f.shipOrder(f.buildLine("1", "9")).ID}

	f.CreateUser("Operator").Post("/invoices", body).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestGetInvoice_CustomerEditedLater_KeepsTheCopiedNameAndAddress(t *testing.T) {
	f := newFixture(t).withCustomer("Zenith", apptest.JSON{"billing_address": "1 Old Road"})
	invoice := f.invoiceAmount("1")

	edit := apptest.BuildPartner("Renamed").With(apptest.JSON{"billing_address": "2 New Road", "version": 1})
	f.Put("/partners/"+f.customerID.String(), edit).RequireSuccess()

	actual := f.reloadInvoice(invoice)
	assert.Equal(t, []string{"Zenith", "1 Old Road"}, []string{actual.CustomerName, actual.BillingAddress})
}

func TestListUninvoicedOrders_ReturnsTheShippedUninvoicedNet(t *testing.T) {
	f := newFixture(t)
	f.invoiceAmount("100")
	f.ShipLine(f.confirmOrder(f.buildLine("10", "9")), 0, "4")

	actual := apptest.Decode[financeapi.UninvoicedOrderPage](f.Get("/uninvoiced-orders")).Data

	require.Len(t, actual, 1)
	assert.Equal(t, "36", actual[0].NetAmount.String())
	assert.False(t, actual[0].IsFullyShipped)
}

func TestOrderMargin_LaterReceiptAtAHigherPrice_StaysTheSame(t *testing.T) {
	f := newFixture(t)
	f.itemID = f.CreateItem("VALVE").ID
	receive := func(price string) {
		f.ReceiveLine(f.CreateSentPurchaseOrder(f.customerID, []apptest.JSON{apptest.BuildPurchaseLine(f.itemID, "10", price)}), 0, "10")
	}

	receive("4")
	invoice := f.invoiceLines(f.buildLine("10", "9"))
	receive("7")

	actual := f.reloadInvoice(invoice).OrderMargin
	assert.Equal(t, "50", actual.Margin.String())
	assert.Equal(t, "55.6", actual.MarginPct.String())
}

func TestOrderMargin_UninvoicedShipment_IsLeftOut(t *testing.T) {
	f := newFixture(t)
	order := f.confirmOrder(f.buildLine("10", "9"))
	f.ShipLine(order, 0, "4")
	invoice := f.invoiceOrder(order.ID)

	f.ShipLine(order, 0, "6")

	assert.Equal(t, "20", f.reloadInvoice(invoice).OrderMargin.Margin.String())
}

func TestListOrderMargins_WithoutCostRead_HasNoCostOrMargin(t *testing.T) {
	f := newFixture(t)
	f.invoiceAmount("9")

	actual := apptest.Decode[financeapi.OrderMarginPage](f.CreateUserWithPermissions("invoice.read").Get("/order-margins")).Data[0]

	assert.Nil(t, actual.Cost)
	assert.Nil(t, actual.Margin)
	assert.Nil(t, actual.MarginPct)
}
