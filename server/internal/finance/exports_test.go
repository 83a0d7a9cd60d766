package finance_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
)

// exportRows returns the rows of a CSV export, without its header.
func (f fixture) exportRows(query string) []string {
	response := f.Get("/finance-exports?" + query)
	response.RequireSuccess()
	return strings.Split(strings.TrimSpace(string(response.Body)), "\r\n")[1:]
}

func TestExportFinance_Invoices_ListsCreditNotesAsNegativeRows(t *testing.T) {
	f := newFixture(t)
	f.creditFirstLine(f.invoiceLines(f.buildLine("10", "10", apptest.JSON{"tax_rate_pct": "20"})), apptest.JSON{"qty": "1"}).RequireSuccess()

	expected := []string{
		"invoice,INV-2027-0001,2027-03-10,2027-04-09,,Acme,,,SO-2027-0001,Main plant,USD,20,100.00,20.00,120.00",
		"credit_note,CN-2027-0001,2027-03-10,,INV-2027-0001,Acme,,,SO-2027-0001,Main plant,USD,20,-10.00,-2.00,-12.00",
	}
	assert.Equal(t, expected, f.exportRows("type=invoices"))
}

func TestExportFinance_ReversedPayment_AppearsInThePeriodOfEachEvent(t *testing.T) {
	f := newFixture(t)
	payment := f.createPayment("10", buildAllocation(f.invoiceAmount("10"), "10"))
	f.Server.Clock.Set(apptest.StartTime.AddDate(0, 1, 0))
	f.reversePayment(payment).RequireSuccess()

	assert.Equal(t, []string{"payment,2027-03-10,Acme,,INV-2027-0001,,Main plant,USD,10.00"}, f.exportRows("type=payments&to=2027-03-31"))
	assert.Equal(t, []string{"reversal,2027-04-10,Acme,,INV-2027-0001,Bounced,Main plant,USD,-10.00"}, f.exportRows("type=payments&from=2027-04-01"))
}

func TestExportFinance_NameThatLooksLikeAFormula_IsEscaped(t *testing.T) {
	f := newFixture(t).withCustomer("=1+1")
	f.createPayment("10")

	assert.Contains(t, f.exportRows("type=payments")[0], ",'=1+1,")
}

func TestExportFinance_ReversedRefund_HasANegativeAndAPositiveRow(t *testing.T) {
	f := newFixture(t)
	refund := f.createRefund(f.createPayment("50", buildAllocation(f.invoiceAmount("20"), "20")), "30")
	f.Server.Clock.Set(apptest.StartTime.AddDate(0, 1, 0))
	f.reverseRefund(refund).RequireSuccess()

	expected := []string{
		"payment,2027-03-10,Acme,,INV-2027-0001,,Main plant,USD,50.00",
		"refund,2027-03-10,Acme,,,,Main plant,USD,-30.00",
		"refund_reversal,2027-04-10,Acme,,,Wrong account,Main plant,USD,30.00",
	}
	assert.Equal(t, expected, f.exportRows("type=payments"))
}
