// Command dev runs the server for development. It creates and migrates the database, seeds the demo factory once,
// and prints mail to the console. Run it from the server directory.
package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"taktline/server/dev/demo"
	"taktline/server/internal/app"
	"taktline/server/internal/platform/clock"
	"taktline/server/internal/platform/config"
	"taktline/server/internal/platform/database"
)

const usage = `usage: go run ./dev [--reset] [command]

  --reset           drop the database first
  (no command)      seed the demo factory if it is missing, then serve the API
  seed              seed the demo factory if it is missing, and exit
  load <directory>  import the directory's seven CSV files into a new company, and exit`

const loginsPath = "../dev/logins.json"

var defaultVariables = map[string]string{
	"DATABASE_URL":      "postgres:///taktline_dev",
	"JWT_SECRET":        "a development secret that protects nothing",
	"STORAGE_DIRECTORY": "../build/storage",
	"SIGNUP_MODE":       "open",
	"BROWSER_ORIGINS":   "*",
	"PUBLIC_URL":        "http://localhost:8080",
	"MAIL_FROM":         "Taktline <taktline@localhost>",
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	settings, err := config.Load(func(name string) string { return cmp.Or(os.Getenv(name), defaultVariables[name]) })
	if err != nil {
		return err
	}
	logins, err := demo.ReadLogins(loginsPath)
	if err != nil {
		return err
	}
	isReset := len(arguments) > 0 && arguments[0] == "--reset"
	if isReset {
		arguments = arguments[1:]
	}
	var command func() error
	switch {
	case len(arguments) == 0:
		command = func() error { return serveAPI(ctx, settings) }
	case len(arguments) == 1 && arguments[0] == "seed":
		command = func() error { return nil }
	case len(arguments) == 2 && arguments[0] == "load":
		command = func() error { return loadDirectory(ctx, settings, logins.Password, arguments[1]) }
	default:
		return errors.New(usage)
	}
	if isReset {
		if err := dropDatabase(ctx, settings.DatabaseURL); err != nil {
			return err
		}
	}
	if err := prepareDatabase(ctx, settings, logins); err != nil {
		return err
	}
	return command()
}

func serveAPI(ctx context.Context, settings config.Config) error {
	db, err := database.Open(ctx, settings.DatabaseURL, clock.System{})
	if err != nil {
		return err
	}
	defer db.Close()
	server, err := app.New(settings, db, consoleMailer{os.Stdout}, newLogger(slog.LevelInfo))
	if err != nil {
		return err
	}
	return server.Serve(ctx)
}

func newLogger(level slog.Level) *slog.Logger {
	return slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: level}))
}
