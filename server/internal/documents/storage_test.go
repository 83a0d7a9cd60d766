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
