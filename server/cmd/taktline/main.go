// Command taktline is the Taktline server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"taktline/server/internal/app"
	"taktline/server/internal/invariants"
	"taktline/server/internal/platform/clock"
	"taktline/server/internal/platform/config"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/mail"
)

const usage = `usage: taktline <command>

  serve             migrate the database, then serve the API
  migrate           migrate the database
  check-invariants  verify stock, order and invoice totals
  reset-password <email>
                    give a user a new random password and print it`

// defaultGCPercent suits a live heap of a few megabytes, which Go's default of 100 collects every 30 requests.
const defaultGCPercent = 200

type command func(ctx context.Context, settings config.Config, db *database.DB, arguments []string) error

var commands = map[string]command{
	"serve":            serveAPI,
	"migrate":          migrateDatabase,
	"check-invariants": checkInvariants,
	"reset-password":   resetPassword,
}

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	if len(arguments) == 0 || commands[arguments[0]] == nil {
		return errors.New(usage)
	}
	settings, err := config.Load(os.Getenv)
	if err != nil {
		return err
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	db, err := database.Open(ctx, settings.DatabaseURL, clock.System{})
	if err != nil {
		return err
	}
	defer db.Close()
	return commands[arguments[0]](ctx, settings, db, arguments[1:])
}

func serveAPI(ctx context.Context, settings config.Config, db *database.DB, _ []string) error {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	var mailer mail.Mailer
	if settings.SMTPURL != "" {
		smtp, err := mail.NewSMTP(settings.SMTPURL, settings.MailFrom)
		if err != nil {
			return err
		}
		mailer = smtp
	}
	if err := db.Migrate(ctx); err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	server, err := app.New(settings, db, mailer, slog.Default())
	if err != nil {
		return err
	}
	return server.Serve(ctx)
}

func migrateDatabase(ctx context.Context, _ config.Config, db *database.DB, _ []string) error {
	return db.Migrate(ctx)
}

func checkInvariants(ctx context.Context, _ config.Config, db *database.DB, _ []string) error {
	violations, err := invariants.ListViolations(ctx, db)
	if err != nil {
		return err
	}
	for _, violation := range violations {
		fmt.Println(violation)
	}
	if len(violations) > 0 {
		return fmt.Errorf("%d invariant violations", len(violations))
	}
	fmt.Println("all invariants hold")
	return nil
}
