package hub

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
)

const (
	channelName = "taktline_changes"
	// maxPayloadBytes is PostgreSQL's limit for a NOTIFY payload.
	maxPayloadBytes = 7999
)

// change names a changed record. Without an id it stands for many records of its type, and
// without a site it is company-wide.
type change struct {
	RecordType commonapi.RecordType `json:"record_type"`
	ID         uuid.UUID            `json:"id,omitzero"`
	SiteID     uuid.UUID            `json:"site_id,omitzero"`
}

// notification holds the changes of one transaction.
type notification struct {
	CompanyID uuid.UUID `json:"company_id"`
	Changes   []change  `json:"changes"`
}

// sendNotification runs inside the transaction; PostgreSQL delivers the notification only if it commits.
func sendNotification(ctx context.Context, tx *database.Tx, events []event.Event) error {
	payload, err := encodeNotification(tx.Actor.CompanyID, events)
	if err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, "SELECT pg_notify($1, $2)", channelName, string(payload)); err != nil {
		return fmt.Errorf("notify %d events: %w", len(events), err)
	}
	return nil
}

// encodeNotification drops the ids, and then the sites, if the payload would not fit otherwise.
func encodeNotification(companyID uuid.UUID, events []event.Event) ([]byte, error) {
	conversions := []func(event.Event) change{
		func(e event.Event) change { return change{RecordType: e.RecordType, ID: e.RecordID, SiteID: e.SiteID} },
		func(e event.Event) change { return change{RecordType: e.RecordType, SiteID: e.SiteID} },
		func(e event.Event) change { return change{RecordType: e.RecordType} },
	}
	for _, convert := range conversions {
		payload, err := json.Marshal(notification{CompanyID: companyID, Changes: listDistinctChanges(events, convert)})
		if err != nil || len(payload) <= maxPayloadBytes {
			return payload, err
		}
	}
	return nil, fmt.Errorf("the record types of %d events exceed %d bytes", len(events), maxPayloadBytes)
}

func listDistinctChanges[Source any](sources []Source, convert func(Source) change) []change {
	var changes []change
	isSeen := map[change]bool{}
	for _, source := range sources {
		if converted := convert(source); !isSeen[converted] {
			isSeen[converted] = true
			changes = append(changes, converted)
		}
	}
	return changes
}

// changesAccess reports whether a change can alter a user's permissions, sites or active flag.
func changesAccess(changes []change) bool {
	return slices.ContainsFunc(changes, func(c change) bool { return slices.Contains(accessTypes, c.RecordType) })
}

var accessTypes = []commonapi.RecordType{
	commonapi.RecordTypeUser, commonapi.RecordTypeAPIKey, commonapi.RecordTypeRole, commonapi.RecordTypeSite,
}
