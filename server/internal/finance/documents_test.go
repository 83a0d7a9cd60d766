package finance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/platform/pdf/pdftest"
)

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
