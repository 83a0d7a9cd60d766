// Package testdb gives each test its own migrated database, cloned from a template.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/platform/clock"
	"taktline/server/internal/platform/database"
	"taktline/server/migrations"
)

var serverURL = cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres")

// Create returns the URL of a new database that is dropped after the test.
// It fails the test if PostgreSQL is unreachable.
func Create(t testing.TB) string {
	t.Helper()
	templateName, err := ensureTemplate()
	require.NoError(t, err)
	name := "taktline_test_" + strings.ToLower(rand.Text())
	require.NoError(t, executeStatement("CREATE DATABASE "+name+" TEMPLATE "+templateName))
	t.Cleanup(func() { require.NoError(t, executeStatement("DROP DATABASE "+name+" WITH (FORCE)")) })
	databaseURL, err := database.ReplaceDatabaseName(serverURL, name)
	require.NoError(t, err)
	return databaseURL
}

func executeStatement(sql string) error {
	return database.Administer(context.Background(), serverURL, func(connection *pgx.Conn) error {
		_, err := connection.Exec(context.Background(), sql)
		return err
	})
}

// ensureTemplate returns the name of the template for the current migrations, and creates it if needed.
var ensureTemplate = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	name, err := computeTemplateName()
	if err != nil {
		return "", err
	}
	return name, database.Administer(ctx, serverURL, func(connection *pgx.Conn) error {
		if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
			return err
		}
		var exists bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
		if err != nil || exists {
			return err
		}
		return createTemplate(ctx, name)
	})
})

// createTemplate migrates under a temporary name, so a failed migration leaves no usable template.
func createTemplate(ctx context.Context, name string) error {
	temporaryName := name + "_new"
	for _, sql := range []string{"DROP DATABASE IF EXISTS " + temporaryName, "CREATE DATABASE " + temporaryName} {
		if err := executeStatement(sql); err != nil {
			return err
		}
	}
	temporaryURL, err := database.ReplaceDatabaseName(serverURL, temporaryName)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, temporaryURL, clock.System{})
	if err != nil {
		return err
	}
	err = db.Migrate(ctx)
	db.Close()
	if err != nil {
		return err
	}
	return executeStatement("ALTER DATABASE " + temporaryName + " RENAME TO " + name)
}

func computeTemplateName() (string, error) {
	paths, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, path := range paths {
		content, err := migrations.Files.ReadFile(path)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("taktline_template_%x", hash.Sum(nil)[:8]), nil
}
