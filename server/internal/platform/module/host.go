// Package module defines what the application gives a business module when it registers.
package module

import (
	"context"
	"log/slog"

	"taktline/server/internal/platform/config"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/jobs"
	"taktline/server/internal/platform/mail"
)

// Host holds the shared services. A module's Register function adds its routes, workers and subscribers.
type Host struct {
	Config config.Config
	Logger *slog.Logger
	DB     *database.DB
	Router *httpserver.Router
	Jobs   *jobs.Queue
	// Mailer is nil when mail is not configured.
	Mailer mail.Mailer
	// Processes run beside the HTTP server until their context is cancelled.
	Processes []func(ctx context.Context) error
}
