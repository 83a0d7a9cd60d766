package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/api"
	"taktline/server/internal/apptest"
)

func TestRecordsView_CoversEveryRecordType(t *testing.T) {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	var definition string
	row := apptest.NewServer(t).DB.Pool.QueryRow(t.Context(), "SELECT pg_get_viewdef('records')")
	require.NoError(t, row.Scan(&definition))

	for _, recordType := range document.Components.Schemas["RecordType"].Value.Enum {
		assert.Contains(t, definition, "SELECT '"+recordType.(string)+"'::text")
	}
}
