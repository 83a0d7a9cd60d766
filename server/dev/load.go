package main

import (
	"context"
	"fmt"
	"time"

	"taktline/server/dev/demo"
	"taktline/server/internal/platform/clock"
	"taktline/server/internal/platform/config"
	"taktline/server/internal/platform/database"
)

// loadDirectory imports a directory of CSV files into a new company, and prints its admin's login.
func loadDirectory(ctx context.Context, settings config.Config, password, directory string) error {
	serverClock := &clock.Adjustable{}
	db, err := database.Open(ctx, settings.DatabaseURL, serverClock)
	if err != nil {
		return err
	}
	defer db.Close()
	handler, err := newSeedHandler(settings, db)
	if err != nil {
		return err
	}
	email := "admin-" + time.Now().Format("0102-150405") + "@import.example"
	logins := demo.Logins{Password: password, Users: []demo.User{{Role: "Admin", Name: "Admin", Email: email}}}
	if err := demo.NewFactory(ctx, handler, serverClock, logins).LoadDirectory(directory); err != nil {
		return fmt.Errorf("load %s: %w", directory, err)
	}
	fmt.Printf("Loaded %s. Sign in as %s with the password %s\n", directory, email, password)
	_, err = db.Pool.Exec(ctx, "ANALYZE")
	return err
}
