package documents_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
)

func TestUploadDocument_UnwritableStorage_NamesTheCauseAndLeavesNoRevision(t *testing.T) {
	company := apptest.NewCompany(t)
	// A file in place of the company's directory blocks writes for any user, root included.
	require.NoError(t, os.WriteFile(filepath.Join(company.Server.Config.StorageDirectory, company.ID.String()), nil, 0o600))

	response := company.UploadDocument("a.pdf", pdfContent, linkTo("item", company.CreateItem("BOLT").ID))

	response.RequireProblem(http.StatusInsufficientStorage, "storage_unavailable")
	assert.Empty(t, apptest.Decode[struct{ Data []any }](company.Get("/documents")).Data)
}

func TestUploadDocument_ConnectionLostDuringTheCommit_KeepsTheFile(t *testing.T) {
	company := apptest.NewCompany(t)
	_, err := company.Server.DB.Pool.Exec(t.Context(), `
		CREATE FUNCTION disconnect() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); END';
		CREATE CONSTRAINT TRIGGER disconnect AFTER INSERT ON documents INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION disconnect()`)
	require.NoError(t, err)

	company.UploadDocument("a.pdf", pdfContent, linkToNewItem(company)).RequireProblem(http.StatusInternalServerError, "internal_error")

	assert.Len(t, listStoredFiles(t, company), 1)
}
