package finance_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/finance/financeapi"
)

func (f fixture) postRefund(payment financeapi.Payment, amount string, overrides ...apptest.JSON) *apptest.Response {
	return f.Post("/payments/"+payment.ID.String()+"/refunds", apptest.JSON{"amount": amount}.With(overrides...))
}

func (f fixture) createRefund(payment financeapi.Payment, amount string) financeapi.Refund {
	refunds := apptest.Decode[financeapi.Payment](f.postRefund(payment, amount)).Refunds
	return refunds[len(refunds)-1]
}

func (f fixture) reverseRefund(refund financeapi.Refund) *apptest.Response {
	return f.Post("/refunds/"+refund.ID.String()+"/reverse", apptest.JSON{"reason": "Wrong account"})
}

func TestRefundPayment_LowersTheCreditAndLeavesTheInvoicePaid(t *testing.T) {
	f := newFixture(t)
	invoice := f.invoiceAmount("1200")

	f.createRefund(f.createPayment("1250", buildAllocation(invoice, "1200")), "30")

	assert.Equal(t, balance{"paid", "1200", "0", "20"}, f.getBalance(invoice))
}

func TestRefundPayment_CreditFromACreditNote_IsRefundable(t *testing.T) {
	f := newFixture(t)
	invoice := f.invoiceAmount("100")
	payment := f.createPayment("100", buildAllocation(invoice, "100"))
	f.creditFirstLine(invoice, apptest.JSON{"net_amount": "40"}).RequireSuccess()

	f.createRefund(payment, "40")

	assert.Equal(t, balance{"paid", "60", "0", "0"}, f.getBalance(invoice))
}

func TestRefundPayment_MoreThanTheCredit_IsRefused(t *testing.T) {
	f := newFixture(t)
	payment := f.createPayment("1250", buildAllocation(f.invoiceAmount("1200"), "1200"))

	f.postRefund(payment, "50.01").RequireProblem(http.StatusConflict, "over_refund")
}

func TestRefundPayment_ReversedPayment_IsRefused(t *testing.T) {
	f := newFixture(t)
	payment := f.createPayment("50")
	f.reversePayment(payment).RequireSuccess()

	f.postRefund(payment, "50").RequireProblem(http.StatusConflict, "over_refund")
}

func TestRefundPayment_InvalidInput_NamesTheField(t *testing.T) {
	f := newFixture(t)
	payment := f.createPayment("50")

	f.postRefund(payment, "10.005").RequireInvalidField("amount")
	f.postRefund(payment, "10", apptest.JSON{"paid_date": f.GetDate(1)}).RequireInvalidField("paid_date")
	f.postRefund(payment, "10", apptest.JSON{"paid_date": f.GetDate(-1)}).RequireInvalidField("paid_date")
}

func TestRefundPayment_ConcurrentWithApplyingCredit_SpendsTheCreditOnce(t *testing.T) {
	f := newFixture(t)
	payment, invoice := f.createPayment("50"), f.invoiceAmount("50")

	statuses := make([]int, 3)
	var group sync.WaitGroup
	group.Go(func() { statuses[0] = f.postRefund(payment, "50").Status })
	group.Go(func() { statuses[1] = f.postRefund(payment, "50").Status })
	group.Go(func() { statuses[2] = f.Post(formatInvoicePath(invoice)+"/apply-credit", nil).Status })
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict}, statuses)
}

func TestReverseRefund_RestoresTheCredit(t *testing.T) {
	f := newFixture(t)
	refund := f.createRefund(f.createPayment("50"), "30")

	actual := apptest.Decode[financeapi.Payment](f.reverseRefund(refund))

	assert.Equal(t, "50", actual.UnallocatedAmount.String())
}

func TestReverseRefund_Twice_IsRefused(t *testing.T) {
	f := newFixture(t)
	refund := f.createRefund(f.createPayment("50"), "30")
	f.reverseRefund(refund).RequireSuccess()

	f.reverseRefund(refund).RequireProblem(http.StatusConflict, "already_reversed")
}

func TestReverseRefund_UserOfAnotherSite_IsNotFound(t *testing.T) {
	f := newFixture(t)
	refund := f.createRefund(f.createPayment("50"), "30")
	otherSiteUser := f.CreateUser("Finance", f.CreateSite("North").ID)

	response := otherSiteUser.Post("/refunds/"+refund.ID.String()+"/reverse", apptest.JSON{"reason": "Wrong account"})

	response.RequireProblem(http.StatusNotFound, "not_found")
}

func TestReversePayment_WithARefund_IsRefusedUntilTheRefundIsReversed(t *testing.T) {
	f := newFixture(t)
	payment := f.createPayment("50")
	refund := f.createRefund(payment, "30")

	f.reversePayment(payment).RequireProblem(http.StatusConflict, "payment_refunded")
	f.reverseRefund(refund).RequireSuccess()
	f.reversePayment(payment).RequireSuccess()
}
