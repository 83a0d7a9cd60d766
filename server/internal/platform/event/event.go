// Package event describes the changes that a transaction announces to workflows, webhooks and the hub.
package event

import (
	"github.com/google/uuid"

	"taktline/server/internal/platform/commonapi"
)

// Verbs that apply to any record. A command uses its own past participle, such as "confirmed".
const (
	Created = "created"
	Updated = "updated"
	Deleted = "deleted"
)

// Event says that something happened to a record.
type Event struct {
	RecordType commonapi.RecordType
	Verb       string
	RecordID   uuid.UUID
	// SiteID is uuid.Nil for a company-wide record.
	SiteID uuid.UUID
}

// Name returns the event's public name, such as sales_order.confirmed.
func (e Event) Name() string { return string(e.RecordType) + "." + e.Verb }
