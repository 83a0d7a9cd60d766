package hub

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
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

func (h *hub) relayChanges(companyID uuid.UUID, changes []change) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	clients := h.clientsByCompany[companyID]
	for recipient := range clients {
		select {
		case recipient.pending <- changes:
		default:
			// A slow client must not delay the others. It refreshes everything when it reconnects.
			close(recipient.dropped)
			delete(clients, recipient)
		}
	}
}

func (h *hub) startAccepting() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.clientsByCompany = map[uuid.UUID]map[*client]bool{}
	close(h.listening)
}

func (h *hub) stopAccepting() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, clients := range h.clientsByCompany {
		for recipient := range clients {
			close(recipient.dropped)
		}
	}
	h.clientsByCompany = nil
	h.listening = make(chan struct{})
}

// addClient waits until the process is listening.
func (h *hub) addClient(ctx context.Context, companyID uuid.UUID, added *client) error {
	for {
		h.mutex.Lock()
		listening, isListening := h.listening, h.clientsByCompany != nil
		if isListening {
			if h.clientsByCompany[companyID] == nil {
				h.clientsByCompany[companyID] = map[*client]bool{}
			}
			h.clientsByCompany[companyID][added] = true
		}
		h.mutex.Unlock()
		if isListening {
			return nil
		}
		select {
		case <-listening:
		case <-ctx.Done():
			return ctx.Err()
		}
	}
}

func (h *hub) removeClient(companyID uuid.UUID, removed *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.clientsByCompany[companyID], removed)
}
