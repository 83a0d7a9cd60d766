package database

import (
	"context"
	"errors"
	"fmt"
	"net/url"

	"github.com/jackc/pgx/v5"
)

// ReplaceDatabaseName returns databaseURL with another database of the same server.
func ReplaceDatabaseName(databaseURL, name string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}

// Administer runs work on the maintenance database of databaseURL's server, to create or drop databases.
func Administer(ctx context.Context, databaseURL string, work func(connection *pgx.Conn) error) error {
	maintenanceURL, err := ReplaceDatabaseName(databaseURL, "postgres")
	if err != nil {
		return err
	}
	connection, err := pgx.Connect(ctx, maintenanceURL)
	if err != nil {
		return fmt.Errorf(
			"PostgreSQL does not answer; start it, or set DATABASE_URL to postgres://user:password@host:5432/name: %w", err)
	}
	return errors.Join(work(connection), connection.Close(ctx))
}
