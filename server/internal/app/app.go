// Package app is the composition root: it joins the platform and the modules into one server.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/rs/cors"
	"golang.org/x/sync/errgroup"

	"taktline/server/api"
	"taktline/server/internal/identity"
	"taktline/server/internal/platform/config"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/jobs"
	"taktline/server/internal/platform/mail"
	"taktline/server/internal/platform/module"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
)

// App is the assembled server.
type App struct {
	Handler http.Handler
	host    *module.Host
}

// New assembles the server on a migrated database. mailer is nil when mail is not configured.
func New(settings config.Config, db *database.DB, mailer mail.Mailer, logger *slog.Logger) (*App, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	router, err := httpserver.NewRouter(document, db, identity.NewAuthenticator(db, settings.JWTSecret), settings.JWTSecret)
	if err != nil {
		return nil, err
	}
	queue, err := jobs.NewQueue(db, logger)
	if err != nil {
		return nil, err
	}
	host := &module.Host{Config: settings, Logger: logger, DB: db, Router: router, Jobs: queue, Mailer: mailer}
	registerModules(host)
	if err := router.CheckRoutes(); err != nil {
		return nil, err
	}
	return &App{Handler: httpserver.LogRequests(logger, allowOrigins(settings.BrowserOrigins, router)), host: host}, nil
}

// RunBackground runs the job queue and the modules' processes until ctx is cancelled.
func (a *App) RunBackground(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.host.Jobs.Run(ctx) })
	for _, process := range a.host.Processes {
		group.Go(func() error { return process(ctx) })
	}
	return group.Wait()
}

// Serve listens until ctx is cancelled, then lets running requests and jobs finish.
func (a *App) Serve(ctx context.Context) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.host.Config.ListenAddress)
	if err != nil {
		return err
	}
	a.host.Logger.Info("listening", "address", listener.Addr().String())
	server := &http.Server{Handler: a.Handler, ReadHeaderTimeout: readHeaderTimeout, IdleTimeout: idleTimeout}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.RunBackground(ctx) })
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	})
	return group.Wait()
}

func allowOrigins(origins []string, next http.Handler) http.Handler {
	if len(origins) == 0 {
		return next
	}
	return cors.New(cors.Options{
		AllowedOrigins: origins,
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Date", "Content-Disposition"},
		MaxAge:         int(time.Hour.Seconds()),
	}).Handler(next)
}
