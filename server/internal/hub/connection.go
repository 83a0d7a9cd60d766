package hub

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/golang-jwt/jwt/v5"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/httpserver"
)

const (
	statusUnauthenticated websocket.StatusCode = 4401

	exchangeTimeout = 10 * time.Second
	pingInterval    = 30 * time.Second
	// maxPendingCount is the number of batches that a client may fall behind.
	maxPendingCount = 256
)

var errDropped = errors.New("the client may have missed a change")

// client is one connection. Only its own goroutine reads and writes actor.
type client struct {
	hub        *hub
	connection *websocket.Conn
	token      string
	actor      *access.Actor
	// expiresAt is zero for a token that does not expire.
	expiresAt time.Time
	pending   chan []change
	dropped   chan struct{}
}

func (h *hub) serveConnection(w http.ResponseWriter, r *http.Request) {
	if !strings.EqualFold(r.Header.Get("Upgrade"), "websocket") {
		httpserver.WriteError(w, r, apperror.New(http.StatusUpgradeRequired, "upgrade_required", "/hub is a WebSocket"))
		return
	}
	connection, err := websocket.Accept(w, r, &websocket.AcceptOptions{OriginPatterns: h.Config.BrowserOrigins})
	if err != nil {
		return // Accept has written the response.
	}
	connected := &client{hub: h, connection: connection, pending: make(chan []change, maxPendingCount), dropped: make(chan struct{})}
	status := websocket.StatusTryAgainLater
	if refusal, ok := errors.AsType[*apperror.Error](connected.serve(r.Context())); ok && refusal.Status == http.StatusUnauthorized {
		status = statusUnauthenticated
	}
	_ = connection.Close(status, "") // Fails only if the client has disconnected.
}

// serve returns the reason why the connection must close.
func (c *client) serve(ctx context.Context) error {
	greetingContext, cancel := context.WithTimeout(ctx, exchangeTimeout)
	defer cancel()
	if err := c.readGreeting(greetingContext); err != nil {
		return err
	}
	if err := c.hub.addClient(greetingContext, c.actor.CompanyID, c); err != nil {
		return err
	}
	defer c.hub.removeClient(c.actor.CompanyID, c)

	ctx = c.connection.CloseRead(ctx)
	ticker := time.NewTicker(pingInterval)
	defer ticker.Stop()
	var expired <-chan time.Time
	if !c.expiresAt.IsZero() {
		expired = time.After(c.expiresAt.Sub(c.hub.DB.Clock.Now()))
	}
	err := c.sendMessages(ctx, message{Type: typeReady})
	for err == nil {
		select {
		case changes := <-c.pending:
			err = c.announceChanges(ctx, changes)
		case <-ticker.C:
			err = c.checkConnection(ctx)
		case <-expired:
			err = apperror.Unauthenticated("unauthenticated", "the access token has expired")
		case <-c.dropped:
			err = errDropped
		case <-ctx.Done():
			err = ctx.Err()
		}
	}
	return err
}

func (c *client) readGreeting(ctx context.Context) error {
	var greeting struct {
		AccessToken string `json:"access_token"`
	}
	if err := wsjson.Read(ctx, c.connection, &greeting); err != nil {
		return err
	}
	c.token = greeting.AccessToken
	if err := c.reloadActor(ctx); err != nil {
		return err
	}
	// reloadActor has verified the token. An API key is not a JWT and does not expire.
	var claims jwt.RegisteredClaims
	if _, _, err := jwt.NewParser().ParseUnverified(c.token, &claims); err == nil && claims.ExpiresAt != nil {
		c.expiresAt = claims.ExpiresAt.Time
	}
	return nil
}

func (c *client) reloadActor(ctx context.Context) error {
	actor, err := c.hub.Router.Authenticate(ctx, c.token)
	if err == nil {
		c.actor = actor
	}
	return err
}

func (c *client) checkConnection(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, exchangeTimeout)
	defer cancel()
	if err := c.reloadActor(ctx); err != nil {
		return err
	}
	return c.connection.Ping(ctx)
}

func (c *client) announceChanges(ctx context.Context, changes []change) error {
	isExpired := !c.expiresAt.IsZero() && c.hub.DB.Clock.Now().After(c.expiresAt)
	if isExpired || changesAccess(changes) {
		if err := c.reloadActor(ctx); err != nil {
			return err
		}
	}
	messages, err := listMessages(ctx, c.hub.DB.Read(access.WithActor(ctx, c.actor)), changes)
	if err != nil {
		return err
	}
	return c.sendMessages(ctx, messages...)
}

func (c *client) sendMessages(ctx context.Context, messages ...message) error {
	ctx, cancel := context.WithTimeout(ctx, exchangeTimeout)
	defer cancel()
	for _, outgoing := range messages {
		if err := wsjson.Write(ctx, c.connection, outgoing); err != nil {
			return err
		}
	}
	return nil
}
