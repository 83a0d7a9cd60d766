package hub

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	relistenDelay = time.Second
	// idleCheckInterval bounds how long a broken database connection can go unnoticed.
	idleCheckInterval = 30 * time.Second
)

func (h *hub) listenUntilCancelled(ctx context.Context) error {
	for {
		err := h.listenOnce(ctx)
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(relistenDelay):
			h.Logger.Warn("the hub lost its database connection", "error", err)
		}
	}
}

// listenOnce relays notifications until its connection fails, and then drops every client.
func (h *hub) listenOnce(ctx context.Context) (err error) {
	connection, err := pgx.ConnectConfig(ctx, h.DB.Pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, connection.Close(context.WithoutCancel(ctx))) }()
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		return err
	}
	h.startAccepting()
	defer h.stopAccepting()
	for {
		if err := h.relayNextNotification(ctx, connection); err != nil {
			return err
		}
	}
}

func (h *hub) relayNextNotification(ctx context.Context, connection *pgx.Conn) error {
	waitContext, cancel := context.WithTimeout(ctx, idleCheckInterval)
	defer cancel()
	received, err := connection.WaitForNotification(waitContext)
	if errors.Is(err, context.DeadlineExceeded) {
		pingContext, cancelPing := context.WithTimeout(ctx, idleCheckInterval)
		defer cancelPing()
		return connection.Ping(pingContext)
	}
	if err != nil {
		return err
	}
	var decoded notification
	if err := json.Unmarshal([]byte(received.Payload), &decoded); err != nil {
		return err
	}
	h.coalescer.addNotification(decoded)
	return nil
}
