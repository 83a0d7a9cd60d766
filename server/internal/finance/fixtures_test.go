package finance_test

import (
	"testing"

	"github.com/google/uuid"

	"taktline/server/internal/apptest"
	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/sales/salesapi"
)

// fixture is a company with one customer on 30 days' terms, and 1,000 of the item PUMP at a cost of 4.
type fixture struct {
	*apptest.Company
	customerID uuid.UUID
	itemID     uuid.UUID
}

func newFixture(t *testing.T, onboardingOverrides ...apptest.JSON) fixture {
	t.Helper()
	return buildFixture(apptest.NewCompany(t, onboardingOverrides...))
}

func buildFixture(company *apptest.Company) fixture {
	item := company.CreateItem("PUMP", apptest.JSON{"cost": "4"})
	company.AddStock(item.ID, "1000")
	return fixture{company, company.CreatePartner("Acme").ID, item.ID}
}

// withCustomer returns a fixture that sells to a new customer.
func (f fixture) withCustomer(name string, overrides ...apptest.JSON) fixture {
	f.customerID = f.CreatePartner(name, overrides...).ID
	return f
}

func (f fixture) buildLine(qty, price string, overrides ...apptest.JSON) apptest.JSON {
	return apptest.BuildSalesLine(f.itemID, qty, price).With(overrides...)
}

func (f fixture) confirmOrder(lines ...apptest.JSON) salesapi.SalesOrder {
	return f.CreateConfirmedSalesOrder(f.customerID, lines)
}

func (f fixture) shipOrder(lines ...apptest.JSON) salesapi.SalesOrder {
	order := f.confirmOrder(lines...)
	for index, line := range order.Lines {
		f.ShipLine(order, index, line.Qty.String())
	}
	return order
}

func (f fixture) postInvoice(orderID uuid.UUID) *apptest.Response {
	return f.Post("/invoices", apptest.JSON{"so_id": orderID})
}

func (f fixture) invoiceOrder(orderID uuid.UUID) financeapi.Invoice {
	return apptest.Decode[financeapi.Invoice](f.postInvoice(orderID))
}

func (f fixture) invoiceLines(lines ...apptest.JSON) financeapi.Invoice {
	return f.invoiceOrder(f.shipOrder(lines...).ID)
}

func (f fixture) invoiceAmount(amount string) financeapi.Invoice {
	return f.invoiceLines(f.buildLine("1", amount))
}

func formatInvoicePath(invoice financeapi.Invoice) string { return "/invoices/" + invoice.ID.String() }

func (f fixture) reloadInvoice(invoice financeapi.Invoice) financeapi.Invoice {
	return apptest.Decode[financeapi.Invoice](f.Get(formatInvoicePath(invoice)))
}

func buildAllocation(invoice financeapi.Invoice, amount string) apptest.JSON {
	return apptest.JSON{"invoice_id": invoice.ID, "amount": amount}
}

func (f fixture) buildPayment(amount string, allocations ...apptest.JSON) apptest.JSON {
	return apptest.JSON{"customer_id": f.customerID, "site_id": f.SiteID, "amount": amount, "allocations": append([]apptest.JSON{}, allocations...)}
}

func (f fixture) createPayment(amount string, allocations ...apptest.JSON) financeapi.Payment {
	return apptest.Decode[financeapi.Payment](f.Post("/payments", f.buildPayment(amount, allocations...)))
}

func (f fixture) reversePayment(payment financeapi.Payment) *apptest.Response {
	return f.Post("/payments/"+payment.ID.String()+"/reverse", apptest.JSON{"reason": "Bounced"})
}

// buildCreditNote credits the whole invoice.
func buildCreditNote(invoice financeapi.Invoice) apptest.JSON {
	return apptest.JSON{"invoice_id": invoice.ID, "reason": "Damaged"}
}

// creditFirstLine credits the qty or net_amount that line sets.
func (f fixture) creditFirstLine(invoice financeapi.Invoice, line apptest.JSON) *apptest.Response {
	lines := []apptest.JSON{line.With(apptest.JSON{"invoice_line_id": invoice.Lines[0].ID})}
	return f.Post("/credit-notes", buildCreditNote(invoice).With(apptest.JSON{"lines": lines}))
}

type balance struct{ status, paidAmount, openAmount, customerCredit string }

func (f fixture) getBalance(invoice financeapi.Invoice) balance {
	stored := f.reloadInvoice(invoice)
	return balance{string(stored.Status), stored.PaidAmount.String(), stored.OpenAmount.String(), stored.CustomerCredit.String()}
}
