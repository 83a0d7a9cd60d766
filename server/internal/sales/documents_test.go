package sales_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/platform/pdf/pdftest"
	"taktline/server/internal/sales/salesapi"
)

// readPdf returns the lines of text on the first page of the record at path.
func (f fixture) readPdf(t *testing.T, path string) []string {
	t.Helper()
	return pdftest.ExtractPages(t, f.Get(path+"/pdf").Body)[0]
}

func TestGetPdf_EachDocument_IsAPdfNamedAfterItsNumber(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("1")
	pathsByNumber := map[string]string{
		"QT-2027-0001": f.createQuote(),
		"SO-2027-0001": formatOrderPath(order.ID),
		"DN-2027-0001": "/shipments/" + f.ShipLine(order, 0, "1").ID.String(),
	}

	for number, path := range pathsByNumber {
		response := f.Get(path + "/pdf")

		response.RequireSuccess()
		assert.Equal(t, "%PDF-", string(response.Body[:5]))
		assert.Contains(t, response.Header.Get("Content-Disposition"), number+".pdf")
	}
}

func TestGetQuotePdf_TaxedLines_TotalsEachRate(t *testing.T) {
	f := newFixture(t)
	quote := f.CreateQuote(f.customerID, append(f.buildLines("200", apptest.JSON{"tax_rate_pct": "20"}), f.buildLines("1")...))

	actual := f.readPdf(t, "/quotes/"+quote.ID.String())

	assert.Subset(t, actual, []string{"1,809.00", "Tax 20% on 1,800.00", "360.00", "USD 2,169.00"})
}

func TestGetSalesOrderPdf_Draft_IsStamped(t *testing.T) {
	f := newFixture(t)

	actual := f.readPdf(t, formatOrderPath(f.CreateSalesOrder(f.customerID, f.buildLines("1")).ID))

	assert.Regexp(t, "(?i)draft", strings.Join(actual, " "))
}

func TestGetShipmentPdf_ListsLotsAndNoPrices(t *testing.T) {
	f := newFixture(t)
	f.addTwoLots()

	actual := f.readPdf(t, "/shipments/"+f.ShipLine(f.confirmOrder("7"), 0, "7").ID.String())

	assert.Subset(t, actual, []string{"OLD (5 ea)", "NEW (2 ea)", "7 ea"})
	assert.NotContains(t, actual, "9.00")
}

func TestSendQuote_WithEmail_MailsThePdf(t *testing.T) {
	company, mailbox := apptest.NewCompanyWithMailbox(t)
	f := buildFixture(company)

	f.Post(f.createQuote()+"/send", apptest.JSON{"email": "buyer@acme.example"}).RequireSuccess()

	message := mailbox.WaitForMessage(t)
	assert.Equal(t, "buyer@acme.example", message.To)
	assert.Equal(t, "QT-2027-0001.pdf", message.Attachments[0].FileName)
}

func TestSendQuote_WithEmailButNoMailer_StaysADraft(t *testing.T) {
	f := newFixture(t)
	path := f.createQuote()

	f.Post(path+"/send", apptest.JSON{"email": "buyer@acme.example"}).RequireProblem(http.StatusConflict, "mail_not_configured")

	assert.Equal(t, salesapi.QuoteStatusDraft, f.getQuote(path).Status)
}
