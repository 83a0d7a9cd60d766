package documents_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/documents/documentsapi"
)

func getFilePath(document documentsapi.Document) string {
	return "/documents/" + document.ID.String() + "/file"
}

func TestDownloadDocument_SupersededRevision_ReturnsItsOwnContent(t *testing.T) {
	company := apptest.NewCompany(t)
	first := uploadPDF(company.Client, linkToNewItem(company))
	company.UploadDocument("next.txt", []byte("next"), apptest.JSON{"document_id": first.ID}).RequireSuccess()

	actual := company.CreateUser("Operator").Get(getFilePath(first))

	assert.Equal(t, pdfContent, actual.Body)
	assert.Equal(t, "application/pdf", actual.Header.Get("Content-Type"))
}

func TestDownloadDocument_WebPage_IsAnInertAttachment(t *testing.T) {
	company := apptest.NewCompany(t)
	page := apptest.Decode[documentsapi.Document](company.UploadDocument("page.html", []byte("<html><script></script>"), linkToNewItem(company)))

	actual := company.Get(getFilePath(page)).Header

	assert.Equal(t, "application/octet-stream", actual.Get("Content-Type"))
	assert.Equal(t, "attachment; filename=page.html", actual.Get("Content-Disposition"))
	assert.Equal(t, "nosniff", actual.Get("X-Content-Type-Options"))
	assert.Contains(t, actual.Get("Content-Security-Policy"), "sandbox")
}

func TestDownloadDocument_RecordThatTheRoleCannotRead_IsForbidden(t *testing.T) {
	company := apptest.NewCompany(t)
	contract := uploadPDF(company.Client, linkTo("partner", company.CreatePartner("Acme").ID))

	company.CreateUser("Operator").Get(getFilePath(contract)).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestDownloadDocument_RecordOfAnotherSite_IsNotFound(t *testing.T) {
	company := apptest.NewCompany(t)
	plan := uploadPDF(company.Client, linkTo("location", company.CreateSite("Second plant").DefaultLocationID))

	company.CreateUser("Operator").Get(getFilePath(plan)).RequireProblem(http.StatusNotFound, "not_found")
}

func TestListDocuments_OmitsThoseOfUnreadableRecords(t *testing.T) {
	company := apptest.NewCompany(t)
	drawing := uploadPDF(company.Client, linkToNewItem(company))
	uploadPDF(company.Client, linkTo("partner", company.CreatePartner("Acme").ID))
	uploadPDF(company.Client, linkTo("location", company.CreateSite("Second plant").DefaultLocationID))

	actual := listDocuments(company.CreateUser("Operator"), "/documents")

	drawing.AllowedActions = []documentsapi.DocumentAction{}
	assert.Equal(t, []documentsapi.Document{drawing}, actual)
}

func TestListDocuments_Search_MatchesTheRecordLabel(t *testing.T) {
	company := apptest.NewCompany(t)
	expected := uploadPDF(company.Client, linkTo("item", company.CreateItem("WHEEL").ID))
	uploadPDF(company.Client, linkTo("item", company.CreateItem("FRAME").ID))

	assert.Equal(t, []documentsapi.Document{expected}, listDocuments(company.Client, "/documents?q=whe"))
}

// uploadToUserOfAnotherSite returns a document, and a user manager who shares no site with the user it is linked to.
func uploadToUserOfAnotherSite(company *apptest.Company) (documentsapi.Document, *apptest.Client) {
	employee := company.CreateUser("Operator", company.CreateSite("Second plant").ID)
	return uploadPDF(company.Client, linkTo("user", employee.UserID)), company.CreateUserWithPermissions("user.manage")
}

func TestDownloadDocument_UserOfAnotherSite_IsNotFound(t *testing.T) {
	contract, manager := uploadToUserOfAnotherSite(apptest.NewCompany(t))

	manager.Get(getFilePath(contract)).RequireProblem(http.StatusNotFound, "not_found")
}

func TestListDocuments_UserOfAnotherSite_IsOmitted(t *testing.T) {
	company := apptest.NewCompany(t)
	_, manager := uploadToUserOfAnotherSite(company)

	assert.Empty(t, listDocuments(manager, "/documents"))
	assert.Len(t, listDocuments(company.Client, "/documents"), 1)
}
