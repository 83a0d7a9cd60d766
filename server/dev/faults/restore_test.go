package faults

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/dev/blackbox"
)

func runTool(t *testing.T, name string, arguments ...string) {
	output, err := exec.CommandContext(t.Context(), name, arguments...).CombinedOutput()
	require.NoError(t, err, "%s: %s", name, output)
}

// The test follows the backup and restore steps of docs/operations.md.
func TestRestoredBackup_AnswersAsTheOriginal(t *testing.T) {
	t.Parallel()
	original, restored := blackbox.Install(t), blackbox.Install(t)
	client := blackbox.Onboard(t, original.Start())
	itemID := createStockedItem(client, "12")
	fields := map[string]string{"title": "Drawing", "ref_type": "item", "ref_id": itemID}
	documentID := client.Upload("/documents", "drawing.json", []byte(`{"revision": 1}`), fields).Get("id").Str

	dumpPath := filepath.Join(t.TempDir(), "taktline.dump")
	runTool(t, "pg_dump", "--format=custom", "--file="+dumpPath, "--dbname="+original.DatabaseURL)
	_, err := connectDatabase(t, restored.DatabaseURL).Exec(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	require.NoError(t, err)
	runTool(t, "pg_restore", "--no-owner", "--single-transaction", "--dbname="+restored.DatabaseURL, dumpPath)
	require.NoError(t, os.CopyFS(restored.StorageDirectory, os.DirFS(original.StorageDirectory)))

	restoredClient := client.ConnectTo(restored.Start())
	for _, path := range []string{"/items", "/stock-moves", "/audit-entries", "/documents/" + documentID + "/file"} {
		assert.JSONEq(t, client.Get(path).Raw, restoredClient.Get(path).Raw, path)
	}
	restored.RequireInvariants()
}
