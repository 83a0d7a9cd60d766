package app_test

import (
	"testing"

	"github.com/golang-migrate/migrate/v4"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
)

func TestSchema_EveryTableIsAuditedOrCommentedAsUnaudited(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	rows, err := server.DB.Pool.Query(t.Context(), `
		SELECT relname::text FROM pg_class
		WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace
		  AND relname NOT LIKE 'river%' AND relname <> 'schema_migrations'
		  AND coalesce(obj_description(oid), '') NOT LIKE 'unaudited: %'
		  AND NOT EXISTS (SELECT FROM pg_trigger WHERE tgrelid = pg_class.oid AND tgname = 'audit')`)
	require.NoError(t, err)
	unauditedTables, err := pgx.CollectRows(rows, pgx.RowTo[string])

	require.NoError(t, err)
	assert.Empty(t, unauditedTables)
}

func TestMigrations_RunDownAndUpAgain(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	require.NoError(t, server.DB.RunSchemaMigrator((*migrate.Migrate).Down))

	assert.NoError(t, server.DB.Migrate(t.Context()))
}
