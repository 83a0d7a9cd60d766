// Package hub announces committed changes to the WebSocket clients that may read them.
// Changes travel through PostgreSQL's NOTIFY, so a client hears those of every server process.
package hub

import (
	"sync"

	"github.com/google/uuid"

	"taktline/server/internal/platform/module"
)

type hub struct {
	*module.Host
	coalescer *coalescer
	mutex     sync.Mutex
	// clientsByCompany is nil while this process is not listening, so that no client misses a change unawares.
	clientsByCompany map[uuid.UUID]map[*client]bool
	// listening is closed when the process starts to listen, and replaced when it stops.
	listening chan struct{}
}

// Register adds the module to host.
func Register(host *module.Host) {
	h := &hub{Host: host, listening: make(chan struct{})}
	h.coalescer = &coalescer{relay: h.relayChanges, waitingByCompany: map[uuid.UUID][][]change{}}
	host.DB.Subscribe(sendNotification)
	host.Router.HandleFunc("GET /hub", h.serveConnection)
	host.Processes = append(host.Processes, h.listenUntilCancelled)
}
