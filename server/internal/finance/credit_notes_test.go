package finance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/sales/salesapi"
)

// reopenOrder credits the whole invoice, or the lines that overrides set, and makes those quantities uninvoiced.
func (f fixture) reopenOrder(invoice financeapi.Invoice, overrides ...apptest.JSON) {
	f.Post("/credit-notes", buildCreditNote(invoice).With(apptest.JSON{"reopens_order": true}).With(overrides...)).RequireSuccess()
}

func (f fixture) reverseShipment(shipment salesapi.Shipment) *apptest.Response {
	return f.Post("/shipments/"+shipment.ID.String()+"/reverse", apptest.JSON{"reason": "Wrong order"})
}

func TestCreateCreditNote_PartOfALine_ReducesTheBalanceWithTax(t *testing.T) {
	f := newFixture(t)
	invoice := f.invoiceLines(f.buildLine("10", "10", apptest.JSON{"tax_rate_pct": "20"}))

	actual := apptest.Decode[financeapi.CreditNote](f.creditFirstLine(invoice, apptest.JSON{"qty": "2"}))

	assert.Equal(t, []string{"CN-2027-0001", "24"}, []string{actual.Number, actual.Amount.String()})
	assert.Equal(t, balance{"open", "0", "96", "0"}, f.getBalance(invoice))
}

func TestCreateCreditNote_PriceReduction_LowersTheMargin(t *testing.T) {
	f := newFixture(t)
	invoice := f.invoiceLines(f.buildLine("10", "9"))

	f.creditFirstLine(invoice, apptest.JSON{"net_amount": "15"}).RequireSuccess()

	assert.Equal(t, "35", f.reloadInvoice(invoice).OrderMargin.Margin.String())
}

func TestCreateCreditNote_PaidInvoice_BecomesCustomerCredit(t *testing.T) {
	f := newFixture(t)
	invoice := f.invoiceLines(f.buildLine("10", "10"))
	f.createPayment("90", buildAllocation(invoice, "90"))

	f.creditFirstLine(invoice, apptest.JSON{"qty": "3"}).RequireSuccess()

	assert.Equal(t, balance{"paid", "70", "0", "20"}, f.getBalance(invoice))
}

func TestReversePayment_AfterACreditNote_ReopensOnlyTheUncreditedAmount(t *testing.T) {
	f := newFixture(t)
	invoice := f.invoiceLines(f.buildLine("10", "10"))
	payment := f.createPayment("100", buildAllocation(invoice, "100"))
	f.creditFirstLine(invoice, apptest.JSON{"qty": "3"}).RequireSuccess()

	f.reversePayment(payment).RequireSuccess()

	assert.Equal(t, balance{"open", "0", "70", "0"}, f.getBalance(invoice))
}

func TestCreateCreditNote_MoreThanRemains_IsRefused(t *testing.T) {
	f := newFixture(t)
	invoice := f.invoiceLines(f.buildLine("10", "10"))
	f.creditFirstLine(invoice, apptest.JSON{"qty": "6"}).RequireSuccess()

	for field, excess := range map[string]string{"qty": "5", "net_amount": "40.01"} {
		problem := f.creditFirstLine(invoice, apptest.JSON{field: excess}).RequireProblem(http.StatusConflict, "over_credit")

		assert.Equal(t, "lines.0."+field, problem.Errors[0].Field)
	}
}

func TestCreateCreditNote_BothQtyAndAmount_NamesTheField(t *testing.T) {
	f := newFixture(t)

	f.creditFirstLine(f.invoiceAmount("10"), apptest.JSON{"qty": "1", "net_amount": "1"}).RequireInvalidField("lines.0.qty")
}

func TestCreateCreditNote_FullyCreditedInvoice_IsRefused(t *testing.T) {
	f := newFixture(t)
	body := buildCreditNote(f.invoiceAmount("10"))
	f.Post("/credit-notes", body).RequireSuccess()

	f.Post("/credit-notes", body).RequireProblem(http.StatusConflict, "nothing_to_credit")
}

func TestCreateCreditNote_ByDefault_LeavesTheOrderInvoiced(t *testing.T) {
	f := newFixture(t)
	invoice := f.invoiceAmount("10")

	f.Post("/credit-notes", buildCreditNote(invoice)).RequireSuccess()

	assert.Equal(t, salesapi.SalesOrderStatusInvoiced, f.GetSalesOrder(invoice.SoID).Status)
}

func TestCreateCreditNote_ReopensOrder_AllowsANewInvoice(t *testing.T) {
	f := newFixture(t)
	invoice := f.invoiceAmount("10")

	f.reopenOrder(invoice)

	assert.Equal(t, "10", f.invoiceOrder(invoice.SoID).Amount.String())
}

func TestReverseShipment_Invoiced_IsRefusedUntilACreditNoteReopensTheOrder(t *testing.T) {
	f := newFixture(t)
	order := f.confirmOrder(f.buildLine("1", "10"))
	shipment := f.ShipLine(order, 0, "1")
	invoice := f.invoiceOrder(order.ID)
	f.reverseShipment(shipment).RequireProblem(http.StatusConflict, "reversal_blocked")

	f.reopenOrder(invoice)

	f.reverseShipment(shipment).RequireSuccess()
}

func TestReverseShipment_InvoicedAgainBeforeAnEqualShipment_IsRefused(t *testing.T) {
	f := newFixture(t)
	order := f.confirmOrder(f.buildLine("10", "10"))
	invoiced := f.ShipLine(order, 0, "5")
	f.reopenOrder(f.invoiceOrder(order.ID))
	f.invoiceOrder(order.ID)
	f.ShipLine(order, 0, "5")

	f.reverseShipment(invoiced).RequireProblem(http.StatusConflict, "reversal_blocked")
}

func TestReverseShipment_PartlyReopenedBeforeAnotherShipment_IsRefused(t *testing.T) {
	f := newFixture(t)
	order := f.confirmOrder(f.buildLine("10", "10"))
	invoiced := f.ShipLine(order, 0, "5")
	invoice := f.invoiceOrder(order.ID)
	f.reopenOrder(invoice, apptest.JSON{"lines": []apptest.JSON{{"invoice_line_id": invoice.Lines[0].ID, "qty": "1"}}})
	f.ShipLine(order, 0, "5")

	f.reverseShipment(invoiced).RequireProblem(http.StatusConflict, "reversal_blocked")
}

func TestCreateInvoice_ReopenedOrderWithAnAmendedPrice_UsesThatPrice(t *testing.T) {
	f := newFixture(t)
	invoice := f.invoiceAmount("10")
	f.reopenOrder(invoice)
	order := f.GetSalesOrder(invoice.SoID)
	body := f.BuildSalesOrder(f.customerID, []apptest.JSON{f.buildLine("1", "8", apptest.JSON{"id": order.Lines[0].ID})})

	f.Put("/sales-orders/"+order.ID.String(), body.With(apptest.JSON{"version": order.Version})).RequireSuccess()

	assert.Equal(t, "8", f.invoiceOrder(order.ID).Amount.String())
}
