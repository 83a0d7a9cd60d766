// Package apptest runs the real server on its own database for integration tests.
// It validates every response against the OpenAPI document and checks the invariants after each test.
package apptest

import (
	"context"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"taktline/server/internal/app"
	"taktline/server/internal/invariants"
	"taktline/server/internal/platform/clock"
	"taktline/server/internal/platform/config"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/mail"
	"taktline/server/internal/platform/testdb"
)

// StartTime is where every test's clock starts: noon UTC on a Wednesday.
var StartTime = time.Date(2027, time.March, 10, 12, 0, 0, 0, time.UTC)

// Server is one server process, without a listener.
type Server struct {
	*app.App
	Config config.Config
	DB     *database.DB
	Clock  *clock.Adjustable
	t      testing.TB
	// accessTokens maps a tokenKey to a token.
	accessTokens sync.Map
}

// Options are what an Option may change before the server is assembled.
type Options struct {
	Config config.Config
	Mailer mail.Mailer
}

// Option changes a server's settings. Setting Config.DatabaseURL gives a second process on one database.
type Option func(*Options)

// NewServer assembles a server with open sign-up and no mail.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	chosen := Options{Config: config.Config{
		JWTSecret:        []byte("a test secret of at least 32 bytes"),
		StorageDirectory: t.TempDir(),
		PublicURL:        "https://taktline.example",
		IsSignupOpen:     true,
		PasswordHashCost: bcrypt.MinCost,
	}}
	for _, option := range options {
		option(&chosen)
	}
	if chosen.Config.DatabaseURL == "" {
		chosen.Config.DatabaseURL = testdb.Create(t)
	}

	server := &Server{Config: chosen.Config, Clock: &clock.Adjustable{}, t: t}
	server.Clock.Set(StartTime)
	var err error
	server.DB, err = database.Open(t.Context(), chosen.Config.DatabaseURL, server.Clock)
	require.NoError(t, err)
	t.Cleanup(func() {
		defer server.DB.Close()
		violations, err := invariants.ListViolations(context.Background(), server.DB)
		require.NoError(t, err)
		assert.Empty(t, violations)
	})
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}))
	server.App, err = app.New(chosen.Config, server.DB, chosen.Mailer, logger)
	require.NoError(t, err)
	return server
}

// StartBackground runs the job queue and the modules' processes until the test ends.
func (s *Server) StartBackground() {
	result := make(chan error, 1)
	go func() { result <- s.RunBackground(s.t.Context()) }()
	s.t.Cleanup(func() { assert.NoError(s.t, <-result) })
}
