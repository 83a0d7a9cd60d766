package purchasing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/platform/pdf/pdftest"
)

func TestGetPurchaseOrderPdf_PrintsTheSupplierLinesAndTotal(t *testing.T) {
	f := newFixture(t)

	actual := pdftest.ExtractPages(t, f.Get(formatOrderPath(f.sendOrder("1200"))+"/pdf").Body)[0]

	assert.Subset(t, actual, []string{"PO-2027-0001", "Acme", "BOLT", "1,200 ea", "4.00", "USD 4,800.00"})
}

func TestGetPurchaseOrderPdf_WithoutCostRead_HasNoPrices(t *testing.T) {
	f := newFixture(t)

	actual := pdftest.ExtractPages(t, f.CreateUser("Storekeeper").Get(formatOrderPath(f.sendOrder("1"))+"/pdf").Body)[0]

	assert.Contains(t, actual, "1 ea")
	assert.NotContains(t, actual, "4.00")
	assert.NotContains(t, actual, "USD 4.00")
}

func TestSendPurchaseOrder_WithEmail_MailsThePdfWithoutTheDraftStamp(t *testing.T) {
	company, mailbox := apptest.NewCompanyWithMailbox(t)
	f := buildFixture(company)

	f.runCommand(f.CreatePurchaseOrder(f.supplierID, f.buildLines("1")), "send", apptest.JSON{"email": "sales@acme.example"})

	message := mailbox.WaitForMessage(t)
	assert.Equal(t, "sales@acme.example", message.To)
	assert.Equal(t, "Purchase order PO-2027-0001 from Test Works", message.Subject)
	assert.NotContains(t, pdftest.ExtractPages(t, message.Attachments[0].Content)[0], "DRAFT")
}

func TestSendPurchaseOrder_WithEmailButNoMailer_StaysADraft(t *testing.T) {
	f := newFixture(t)
	order := f.CreatePurchaseOrder(f.supplierID, f.buildLines("1"))

	f.Post(formatOrderPath(order)+"/send", apptest.JSON{"email": "sales@acme.example"}).RequireProblem(http.StatusConflict, "mail_not_configured")

	assert.Equal(t, "draft", f.getState(order).status)
}
