package sales_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/partners/partnersapi"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/sales/salesapi"
)

// createLinkedWorkOrder gives the item a BOM, and plans qty for the order's first line.
func (f fixture) createLinkedWorkOrder(order salesapi.SalesOrder, qty string) {
	f.ReleaseBom(f.itemID, []apptest.JSON{apptest.BuildBomLine(f.CreateItem("TUBE").ID, "1")})
	f.CreateWorkOrder(f.itemID, qty, apptest.JSON{"so_id": order.ID, "sales_order_line_id": order.Lines[0].ID})
}

func (f fixture) invoiceOrder(id uuid.UUID) {
	f.Post("/invoices", apptest.JSON{"so_id": id}).RequireSuccess()
}

func TestGetSalesOrder_OpenLinkedWorkOrder_IsInProduction(t *testing.T) {
	f := newFixture(t)
	order := f.confirmOrder("10")

	f.createLinkedWorkOrder(order, "6")

	actual := f.GetSalesOrder(order.ID)
	assert.Equal(t, salesapi.SalesOrderStatusInProduction, actual.Status)
	assert.Equal(t, "6", actual.Lines[0].QtyInProduction.String())
	assert.Equal(t, commonapi.RecordTypeWorkOrder, actual.LinkedRecords[0].Type)
}

func TestListSalesOrders_Progress_CapsProductionAndLeavesOutServices(t *testing.T) {
	f := newFixture(t)
	f.AddStock(f.itemID, "4")
	service := f.CreateItem("FITTING", apptest.JSON{"type": "service"})
	order := f.CreateConfirmedSalesOrder(f.customerID, append(f.buildLines("10"), apptest.BuildSalesLine(service.ID, "3", "30")))
	f.RunSalesOrderCommand(order.ID, "reserve")
	f.createLinkedWorkOrder(order, "20")

	actual := f.listOrders("").Data[0].Progress

	assert.Equal(t, "10", actual.Qty.String())
	assert.Equal(t, "6", actual.QtyInProduction.String())
}

func TestGetSalesOrder_ReservedAndInProduction_IsReady(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")

	f.createLinkedWorkOrder(order, "6")

	assert.Equal(t, salesapi.SalesOrderStatusReady, f.GetSalesOrder(order.ID).Status)
}

func TestGetSalesOrder_AllShipmentsInvoiced_IsInvoiced(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")
	f.ShipLine(order, 0, "10")

	f.invoiceOrder(order.ID)

	assert.Equal(t, salesapi.SalesOrderStatusInvoiced, f.GetSalesOrder(order.ID).Status)
}

func TestGetSalesOrder_WithoutInvoiceRead_LinksNoInvoice(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")
	f.ShipLine(order, 0, "10")
	f.invoiceOrder(order.ID)

	links := apptest.Decode[salesapi.SalesOrder](f.CreateUser("Sales").Get(formatOrderPath(order.ID))).LinkedRecords

	require.Len(t, links, 1)
	assert.Equal(t, commonapi.RecordTypeShipment, links[0].Type)
}

func TestReverseShipment_InvoicedBeforeAnEqualShipment_NamesTheInvoice(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")
	invoiced := f.ShipLine(order, 0, "5")
	f.invoiceOrder(order.ID)
	f.ShipLine(order, 0, "5")

	problem := f.reverseShipment(invoiced.ID).RequireProblem(http.StatusConflict, "reversal_blocked")

	assert.Equal(t, "INV-2027-0001", problem.Values["blocking_label"])
}

func TestUpdateSalesOrder_PriceOfAnInvoicedLine_IsRefused(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")
	f.ShipLine(order, 0, "5")
	f.invoiceOrder(order.ID)

	response := f.amendOrder(order.ID, f.buildLines("10", apptest.JSON{"id": order.Lines[0].ID, "price": "8"}))

	response.RequireProblem(http.StatusConflict, "line_invoiced")
}

func TestUpdateSalesOrder_DiscountOrTaxRateOfAnInvoicedLine_IsRefused(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")
	f.ShipLine(order, 0, "5")
	f.invoiceOrder(order.ID)

	for _, field := range []string{"discount_pct", "tax_rate_pct"} {
		response := f.amendOrder(order.ID, f.buildLines("10", apptest.JSON{"id": order.Lines[0].ID, field: "7"}))

		response.RequireProblem(http.StatusConflict, "line_invoiced")
	}
}

func TestGetPartner_Balance_IsOpenInvoicesLessCredit(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")
	f.ShipLine(order, 0, "10")
	f.invoiceOrder(order.ID)
	payment := apptest.JSON{"customer_id": f.customerID, "site_id": f.SiteID, "amount": "25", "allocations": []apptest.JSON{}}
	f.Post("/payments", payment).RequireSuccess()
	f.Server.Clock.Set(apptest.StartTime.AddDate(0, 0, 31))

	actual := apptest.Decode[partnersapi.Partner](f.Get("/partners/" + f.customerID.String()))

	assert.Equal(t, "65", actual.Balance.String())
	assert.Equal(t, "90", actual.OverdueBalance.String())
}

func TestGetPartner_WithoutInvoiceRead_HasNoBalance(t *testing.T) {
	f := newFixture(t)

	assert.Nil(t, apptest.Decode[partnersapi.Partner](f.CreateUser("Sales").Get("/partners/"+f.customerID.String())).Balance)
}
