package documents_test

import (
	"io/fs"
	"net/http"
	"os"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/documents/documentsapi"
)

const fileLimitBytes = 50 << 20

var pdfContent = []byte("%PDF-1.7 drawing")

func linkTo(refType string, refID uuid.UUID) apptest.JSON {
	return apptest.JSON{"title": "Drawing", "ref_type": refType, "ref_id": refID}
}

func linkToNewItem(company *apptest.Company) apptest.JSON {
	return linkTo("item", company.CreateItem(uuid.NewString()).ID)
}

func uploadPDF(client *apptest.Client, fields apptest.JSON) documentsapi.Document {
	return apptest.Decode[documentsapi.Document](client.UploadDocument("drawing.pdf", pdfContent, fields))
}

func listDocuments(client *apptest.Client, path string) []documentsapi.Document {
	return apptest.Decode[documentsapi.DocumentPage](client.Get(path)).Data
}

func listStoredFiles(t *testing.T, company *apptest.Company) []string {
	var paths []string
	require.NoError(t, fs.WalkDir(os.DirFS(company.Server.Config.StorageDirectory), ".", func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}

func TestUploadDocument_SecondFile_SupersedesRevisionOne(t *testing.T) {
	company := apptest.NewCompany(t)
	first := uploadPDF(company.Client, linkToNewItem(company))

	uploadPDF(company.Client, apptest.JSON{"document_id": first.ID})

	actual := listDocuments(company.Client, "/documents/"+first.ID.String()+"/revisions")
	require.Len(t, actual, 2)
	assert.Equal(t, []any{int32(2), documentsapi.DocumentStatusCurrent, "Drawing"}, []any{actual[0].Revision, actual[0].Status, actual[0].Title})
	assert.Equal(t, []any{int32(1), documentsapi.DocumentStatusSuperseded}, []any{actual[1].Revision, actual[1].Status})
}

func TestUploadDocument_ConcurrentUploads_TakeConsecutiveRevisions(t *testing.T) {
	company := apptest.NewCompany(t)
	first := uploadPDF(company.Client, linkToNewItem(company))

	responses := make([]*apptest.Response, 6)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() {
			responses[index] = company.UploadDocument("next.pdf", pdfContent, apptest.JSON{"document_id": first.ID})
		})
	}
	group.Wait()

	var actual []int32
	for _, response := range responses {
		actual = append(actual, apptest.Decode[documentsapi.Document](response).Revision)
	}
	assert.ElementsMatch(t, []int32{2, 3, 4, 5, 6, 7}, actual)
	assert.Len(t, listDocuments(company.Client, "/documents"), 1)
}

func TestUploadDocument_FileNameWithDirectories_IsNotUsedAsPath(t *testing.T) {
	company := apptest.NewCompany(t)

	actual := apptest.Decode[documentsapi.Document](company.UploadDocument(`../..\plans/wheel.pdf`, pdfContent, linkToNewItem(company)))

	assert.Equal(t, "wheel.pdf", actual.FileName)
	storedFiles := listStoredFiles(t, company)
	require.Len(t, storedFiles, 1)
	assert.NotContains(t, storedFiles[0], "wheel")
}

func TestUploadDocument_FileAtTheLimit_IsAccepted(t *testing.T) {
	company := apptest.NewCompany(t)

	response := company.UploadDocument("scan.bin", make([]byte, fileLimitBytes), linkToNewItem(company))

	assert.EqualValues(t, fileLimitBytes, apptest.Decode[documentsapi.Document](response).SizeBytes)
}

func TestUploadDocument_FileOneByteOverTheLimit_LeavesNoFile(t *testing.T) {
	company := apptest.NewCompany(t)

	response := company.UploadDocument("scan.bin", make([]byte, fileLimitBytes+1), linkToNewItem(company))

	response.RequireProblem(http.StatusRequestEntityTooLarge, "too_large")
	assert.Empty(t, listStoredFiles(t, company))
}

func TestUploadDocument_TruncatedBody_LeavesNoRevisionAndNoFile(t *testing.T) {
	company := apptest.NewCompany(t)
	first := uploadPDF(company.Client, linkToNewItem(company))
	body := "--b\r\nContent-Disposition: form-data; name=\"document_id\"\r\n\r\n" + first.ID.String() +
		"\r\n--b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a.pdf\"\r\n\r\n" + string(make([]byte, 9000))

	company.Send(http.MethodPost, "/documents", "multipart/form-data; boundary=b", []byte(body)).RequireInvalidField("body")

	assert.Equal(t, []documentsapi.Document{first}, listDocuments(company.Client, "/documents"))
	assert.Len(t, listStoredFiles(t, company), 1)
}

func TestUploadDocument_UnknownRecord_LeavesNoFile(t *testing.T) {
	company := apptest.NewCompany(t)

	company.UploadDocument("a.pdf", pdfContent, linkTo("item", uuid.New())).RequireProblem(http.StatusNotFound, "not_found")

	assert.Empty(t, listStoredFiles(t, company))
}

func TestUploadDocument_RecordThatTheRoleCannotRead_IsForbidden(t *testing.T) {
	company := apptest.NewCompany(t)
	link := linkTo("partner", company.CreatePartner("Acme").ID)

	response := company.CreateUser("Maintenance technician").UploadDocument("a.pdf", pdfContent, link)

	response.RequireProblem(http.StatusForbidden, "forbidden")
}

func TestUploadDocument_InvalidField_IsNamed(t *testing.T) {
	company := apptest.NewCompany(t)
	link := linkToNewItem(company)

	for field, value := range map[string]string{"title": "a\x00", "ref_type": "planet", "ref_id": "7", "document_id": "7"} {
		company.UploadDocument("a.pdf", pdfContent, link.With(apptest.JSON{field: value})).RequireInvalidField(field)
	}
}

func TestUploadDocument_EmptyFile_IsInvalid(t *testing.T) {
	company := apptest.NewCompany(t)

	company.UploadDocument("a.pdf", nil, linkToNewItem(company)).RequireInvalidField("file")
}
