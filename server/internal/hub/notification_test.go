package hub

import (
	"encoding/json"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/event"
)

func encodeChanges(t *testing.T, eventCount int, getSiteID func() uuid.UUID) []change {
	events := make([]event.Event, eventCount)
	for index := range events {
		events[index] = event.Event{RecordType: commonapi.RecordTypeItem, RecordID: uuid.New(), SiteID: getSiteID()}
	}
	payload, err := encodeNotification(uuid.New(), events)
	require.NoError(t, err)
	var decoded notification
	require.NoError(t, json.Unmarshal(payload, &decoded))
	return decoded.Changes
}

func TestEncodeNotification_TooManyRecords_KeepsTypeAndSite(t *testing.T) {
	siteID := uuid.New()

	actual := encodeChanges(t, 20_000, func() uuid.UUID { return siteID })

	assert.Equal(t, []change{{RecordType: commonapi.RecordTypeItem, SiteID: siteID}}, actual)
}

func TestEncodeNotification_TooManySites_KeepsTheType(t *testing.T) {
	assert.Equal(t, []change{{RecordType: commonapi.RecordTypeItem}}, encodeChanges(t, 500, uuid.New))
}
