package sales_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/mail"
	"taktline/server/internal/platform/pdf"
	"taktline/server/internal/sales"
	"taktline/server/internal/sales/salesapi"
)

const mailTimeout = 30 * time.Second

type channelMailer chan mail.Message

func (m channelMailer) Send(_ context.Context, message mail.Message) error {
	m <- message
	return nil
}

func (f fixture) buildDocument(t *testing.T, id uuid.UUID, build func(context.Context, *database.Tx, uuid.UUID) (pdf.Document, error)) pdf.Document {
	t.Helper()
	var document pdf.Document
	require.NoError(t, f.Transact(func(tx *database.Tx) (err error) {
		document, err = build(t.Context(), tx, id)
		return err
	}))
	return document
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

func TestBuildQuoteDocument_TaxedLines_TotalsEachRate(t *testing.T) {
	f := newFixture(t)
	lines := append(f.buildLines("200", apptest.JSON{"tax_rate_pct": "20"}), f.buildLines("1")...)

	actual := f.buildDocument(t, f.CreateQuote(f.customerID, lines).ID, sales.BuildQuoteDocument).Totals

	expected := []pdf.Field{
		{Label: "Subtotal", Value: "1,809.00"}, {Label: "Tax 20% on 1,800.00", Value: "360.00"}, {Label: "Total", Value: "USD 2,169.00"},
	}
	assert.Equal(t, expected, actual)
}

func TestBuildOrderDocument_Draft_IsStamped(t *testing.T) {
	f := newFixture(t)

	actual := f.buildDocument(t, f.CreateSalesOrder(f.customerID, f.buildLines("1")).ID, sales.BuildOrderDocument)

	assert.Equal(t, "Draft", actual.Stamp)
}

func TestBuildShipmentDocument_ListsLotsAndNoPrices(t *testing.T) {
	f := newFixture(t)
	f.addTwoLots()

	actual := f.buildDocument(t, f.ShipLine(f.confirmOrder("7"), 0, "7").ID, sales.BuildShipmentDocument)

	assert.Equal(t, []string{"OLD (5 ea)\nNEW (2 ea)", "7 ea"}, actual.Rows[0].Cells)
	assert.Empty(t, actual.Totals)
}

func TestSendQuote_WithEmail_MailsThePdf(t *testing.T) {
	t.Parallel()
	mailer := make(channelMailer, 1)
	server := apptest.NewServer(t, func(options *apptest.Options) { options.Mailer = mailer })
	server.StartBackground()
	f := buildFixture(server.CreateCompany())

	f.Post(f.createQuote()+"/send", apptest.JSON{"email": "buyer@acme.example"}).RequireSuccess()

	select {
	case message := <-mailer:
		assert.Equal(t, "buyer@acme.example", message.To)
		assert.Equal(t, "QT-2027-0001.pdf", message.Attachments[0].FileName)
	case <-time.After(mailTimeout):
		require.Fail(t, "no message was sent before mailTimeout")
	}
}

func TestSendQuote_WithEmailButNoMailer_StaysADraft(t *testing.T) {
	f := newFixture(t)
	path := f.createQuote()

	f.Post(path+"/send", apptest.JSON{"email": "buyer@acme.example"}).RequireProblem(http.StatusConflict, "mail_not_configured")

	assert.Equal(t, salesapi.QuoteStatusDraft, f.getQuote(path).Status)
}
