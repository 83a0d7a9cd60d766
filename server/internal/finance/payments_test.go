package finance_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/finance/financeapi"
)

func TestCreatePayment_Overpayment_LeavesCustomerCredit(t *testing.T) {
	f := newFixture(t)
	invoice := f.invoiceAmount("1200")

	f.createPayment("1250", buildAllocation(invoice, "1200"))

	assert.Equal(t, balance{"paid", "1200", "0", "50"}, f.getBalance(invoice))
}

func TestCreatePayment_AllocationAboveTheOpenAmount_LeavesTheExcessAsCredit(t *testing.T) {
	f := newFixture(t)
	invoice := f.invoiceAmount("1200")

	f.createPayment("1250", buildAllocation(invoice, "1250"))

	assert.Equal(t, balance{"paid", "1200", "0", "50"}, f.getBalance(invoice))
}

func TestCreatePayment_SeveralInvoices_SettlesEach(t *testing.T) {
	f := newFixture(t)
	first, second := f.invoiceAmount("100"), f.invoiceAmount("200")

	f.createPayment("150", buildAllocation(first, "100"), buildAllocation(second, "50"))

	assert.Equal(t, balance{"paid", "100", "0", "0"}, f.getBalance(first))
	assert.Equal(t, balance{"partial", "50", "150", "0"}, f.getBalance(second))
}

func TestCreatePayment_Concurrent_NeverOverpaysTheInvoice(t *testing.T) {
	f := newFixture(t)
	invoice := f.invoiceAmount("100")

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { f.Post("/payments", f.buildPayment("60", buildAllocation(invoice, "60"))) })
	}
	group.Wait()

	assert.Equal(t, balance{"paid", "100", "0", "140"}, f.getBalance(invoice))
}

func TestCreatePayment_InvalidInput_NamesTheFieldAndCreatesNothing(t *testing.T) {
	f := newFixture(t)
	invoice := f.invoiceAmount("100")
	bodiesByField := map[string]apptest.JSON{
		"amount":                   f.buildPayment("10.005"),
		"received_date":            f.buildPayment("10").With(apptest.JSON{"received_date": f.GetDate(1)}),
		"allocations":              f.buildPayment("10", buildAllocation(invoice, "11")),
		"allocations.0.invoice_id": f.withCustomer("Zenith").buildPayment("10", buildAllocation(invoice, "10")),
		"allocations.1.invoice_id": f.buildPayment("10", buildAllocation(invoice, "5"), buildAllocation(invoice, "5")),
	}

	for field, body := range bodiesByField {
		f.Post("/payments", body).RequireInvalidField(field)
	}

	assert.Empty(t, apptest.Decode[financeapi.PaymentPage](f.Get("/payments")).Data)
}

func TestReversePayment_ReopensTheInvoiceAndRemovesTheCredit(t *testing.T) {
	f := newFixture(t)
	invoice := f.invoiceAmount("1200")

	f.reversePayment(f.createPayment("1250", buildAllocation(invoice, "1200"))).RequireSuccess()

	assert.Equal(t, balance{"open", "0", "1200", "0"}, f.getBalance(invoice))
}

func TestReversePayment_Twice_IsRefused(t *testing.T) {
	f := newFixture(t)
	payment := f.createPayment("10")
	f.reversePayment(payment).RequireSuccess()

	f.reversePayment(payment).RequireProblem(http.StatusConflict, "already_reversed")
}

func TestApplyCustomerCredit_TakesTheOldestPaymentFirst(t *testing.T) {
	f := newFixture(t)
	f.createPayment("30")
	newer := f.createPayment("100")
	invoice := f.invoiceAmount("50")

	f.Post(formatInvoicePath(invoice)+"/apply-credit", nil).RequireSuccess()

	actual := apptest.Decode[financeapi.PaymentPage](f.Get("/payments?status=unallocated")).Data
	require.Len(t, actual, 1)
	assert.Equal(t, newer.ID, actual[0].ID)
	assert.Equal(t, balance{"paid", "50", "0", "80"}, f.getBalance(invoice))
}

func TestApplyCustomerCredit_NoCredit_IsRefused(t *testing.T) {
	f := newFixture(t)
	f.withCustomer("Zenith").createPayment("30")

	f.Post(formatInvoicePath(f.invoiceAmount("50"))+"/apply-credit", nil).RequireProblem(http.StatusConflict, "no_customer_credit")
}

func TestApplyCustomerCredit_CreditAtAnotherSite_IsRefused(t *testing.T) {
	f := newFixture(t)
	f.Post("/payments", f.buildPayment("30").With(apptest.JSON{"site_id": f.CreateSite("North").ID})).RequireSuccess()

	f.Post(formatInvoicePath(f.invoiceAmount("50"))+"/apply-credit", nil).RequireProblem(http.StatusConflict, "no_customer_credit")
}

func TestCreatePayment_InvoiceOfAnotherSite_NamesTheField(t *testing.T) {
	f := newFixture(t)
	payment := f.buildPayment("50", buildAllocation(f.invoiceAmount("50"), "50")).With(apptest.JSON{"site_id": f.CreateSite("North").ID})

	f.Post("/payments", payment).RequireInvalidField("allocations.0.invoice_id")
}
