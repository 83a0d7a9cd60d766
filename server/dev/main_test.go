package main

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/platform/testdb"
)

func TestRunCommand_ResetWithAnUnknownCommand_KeepsTheDatabase(t *testing.T) {
	databaseURL := testdb.Create(t)
	t.Setenv("DATABASE_URL", databaseURL)
	t.Chdir("..")

	require.EqualError(t, runCommand(t.Context(), []string{"--reset", "help"}), usage)

	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	assert.NoError(t, connection.Close(t.Context()))
}
