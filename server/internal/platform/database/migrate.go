package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"taktline/server/migrations"
)

// Migrate applies the pending schema and job queue migrations. Concurrent callers wait for each other.
func (db *DB) Migrate(ctx context.Context) (err error) {
	lockConnection, err := pgx.ConnectConfig(ctx, db.Pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for the migration lock: %w", err)
	}
	// Closing the connection releases the lock.
	defer func() { err = errors.Join(err, lockConnection.Close(ctx)) }()
	if _, err := lockConnection.Exec(ctx, "SELECT pg_advisory_lock(hashtext('taktline.migrate'))"); err != nil {
		return fmt.Errorf("take the migration lock: %w", err)
	}

	if err := db.RunSchemaMigrator((*migrate.Migrate).Up); err != nil {
		return fmt.Errorf("migrate the schema: %w", err)
	}
	jobMigrator, err := rivermigrate.New(riverpgxv5.New(db.Pool), &rivermigrate.Config{Logger: slog.New(slog.DiscardHandler)})
	if err != nil {
		return err
	}
	if _, err := jobMigrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("migrate the job queue: %w", err)
	}
	return nil
}

// RunSchemaMigrator applies step, such as Up or Down, to the embedded migrations.
func (db *DB) RunSchemaMigrator(step func(*migrate.Migrate) error) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDB(*db.Pool.Config().ConnConfig), &migratepgx.Config{})
	if err != nil {
		return err
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	if err = step(migrator); errors.Is(err, migrate.ErrNoChange) {
		err = nil
	}
	sourceError, driverError := migrator.Close()
	return errors.Join(err, sourceError, driverError)
}
