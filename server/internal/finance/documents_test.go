package finance_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/platform/pdf/pdftest"
)

// exportRows returns the rows of a CSV export, without its header.
func (f fixture) exportRows(query string) []string {
	response := f.Get("/finance-exports?" + query)
	response.RequireSuccess()
	return strings.Split(strings.TrimSpace(string(response.Body)), "\r\n")[1:]
}

func TestGetInvoicePdf_PrintsTheTaxOfEachRate(t *testing.T) {
	f := newFixture(t)
	invoice := f.invoiceLines(f.buildLine("1", "1000", apptest.JSON{"tax_rate_pct": "20"}), f.buildLine("1", "100", apptest.JSON{"tax_rate_pct": "5"}))

	actual := pdftest.ExtractPages(t, f.Get(formatInvoicePath(invoice)+"/pdf").Body)[0]

	assert.Subset(t, actual, []string{"INV-2027-0001", "Acme", "9 Apr 2027", "Tax 5% on 100.00", "Tax 20% on 1,000.00", "USD 1,305.00"})
}

func TestGetCreditNotePdf_NamesTheInvoiceAndTheReason(t *testing.T) {
	f := newFixture(t)
	note := apptest.Decode[financeapi.CreditNote](f.Post("/credit-notes", buildCreditNote(f.invoiceAmount("10"))))

	actual := pdftest.ExtractPages(t, f.Get("/credit-notes/"+note.ID.String()+"/pdf").Body)[0]

	assert.Subset(t, actual, []string{"CN-2027-0001", "INV-2027-0001", "Damaged", "Total credit", "USD 10.00"})
}

func TestSendInvoice_MailsThePdf(t *testing.T) {
	company, mailbox := apptest.NewCompanyWithMailbox(t)
	f := buildFixture(company)

	f.Post(formatInvoicePath(f.invoiceAmount("10"))+"/send", apptest.JSON{"email": "ap@acme.example"}).RequireSuccess()

	assert.Equal(t, "INV-2027-0001.pdf", mailbox.WaitForMessage(t).Attachments[0].FileName)
}

func TestSendCreditNote_MailsThePdf(t *testing.T) {
	company, mailbox := apptest.NewCompanyWithMailbox(t)
	f := buildFixture(company)
	note := apptest.Decode[financeapi.CreditNote](f.Post("/credit-notes", buildCreditNote(f.invoiceAmount("10"))))

	f.Post("/credit-notes/"+note.ID.String()+"/send", apptest.JSON{"email": "ap@acme.example"}).RequireSuccess()

	assert.Equal(t, "CN-2027-0001.pdf", mailbox.WaitForMessage(t).Attachments[0].FileName)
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
	payment := f.createPayment("10", allocate(f.invoiceAmount("10"), "10"))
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
