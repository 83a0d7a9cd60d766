package hub

import (
	"context"

	"github.com/google/uuid"
)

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
