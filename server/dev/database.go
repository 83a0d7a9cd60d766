package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"taktline/server/dev/demo"
	"taktline/server/internal/app"
	"taktline/server/internal/platform/clock"
	"taktline/server/internal/platform/config"
	"taktline/server/internal/platform/database"
)

// prepareDatabase creates, migrates and seeds the database as far as that is missing.
// If it created the database and then fails, it drops it, so that no half-seeded factory remains.
func prepareDatabase(ctx context.Context, settings config.Config, logins demo.Logins) error {
	isCreated, err := createDatabase(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	err = seedOnce(ctx, settings, logins)
	if err != nil && isCreated {
		return errors.Join(err, dropDatabase(context.WithoutCancel(ctx), settings.DatabaseURL))
	}
	return err
}

func createDatabase(ctx context.Context, databaseURL string) (isCreated bool, err error) {
	err = administerDatabase(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		const sql = "SELECT NOT EXISTS (SELECT FROM pg_database WHERE datname = $1)"
		if err := connection.QueryRow(ctx, sql, name).Scan(&isCreated); err != nil || !isCreated {
			return err
		}
		_, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
		return err
	})
	return isCreated, err
}

func dropDatabase(ctx context.Context, databaseURL string) error {
	return administerDatabase(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
		return err
	})
}

// administerDatabase is database.Administer with the name of databaseURL's database.
func administerDatabase(ctx context.Context, databaseURL string, work func(connection *pgx.Conn, name string) error) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	return database.Administer(ctx, databaseURL, func(connection *pgx.Conn) error { return work(connection, connectionConfig.Database) })
}

func seedOnce(ctx context.Context, settings config.Config, logins demo.Logins) error {
	seedClock := &clock.Adjustable{}
	db, err := database.Open(ctx, settings.DatabaseURL, seedClock)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.Migrate(ctx); err != nil {
		return err
	}
	var isSeeded bool
	err = db.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM users WHERE email = $1)", logins.Users[0].Email).Scan(&isSeeded)
	if err != nil || isSeeded {
		return err
	}
	handler, err := newSeedHandler(settings, db)
	if err != nil {
		return err
	}
	fmt.Println("Seeding the demo factory")
	start := time.Now()
	if err := demo.NewFactory(ctx, handler, seedClock, logins).Seed(); err != nil {
		return fmt.Errorf("seed the demo factory: %w", err)
	}
	fmt.Printf("Seeded in %.1f s\n", time.Since(start).Seconds())
	_, err = db.Pool.Exec(ctx, "ANALYZE")
	return err
}

// newSeedHandler returns the API without mail and with cheap password hashes, because the seed signs in often.
func newSeedHandler(settings config.Config, db *database.DB) (http.Handler, error) {
	settings.PasswordHashCost, settings.IsSignupOpen = bcrypt.MinCost, true
	server, err := app.New(settings, db, nil, newLogger(slog.LevelError))
	if err != nil {
		return nil, err
	}
	return server.Handler, nil
}
