package faults

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/dev/blackbox"
	"taktline/server/internal/apptest"
)

const (
	phoneCount    = 6
	faultCount    = 20
	retryInterval = 20 * time.Millisecond
)

type json = apptest.JSON

func createStockedItem(client *blackbox.Client, qty string) string {
	itemID := client.Create("/items", apptest.BuildItem(uuid.NewString()).With(json{"cost": "3"}))
	client.Post("/stock-counts", json{
		"location_id": client.GetLocationID(),
		"occurred_at": time.Now().Add(-time.Hour),
		"lines":       []json{{"item_id": itemID, "lot": "L1", "counted_qty": qty}},
	})
	return itemID
}

// sendUntilAcknowledged repeats one event as a phone's queue does, and reports whether it was posted.
func sendUntilAcknowledged(t *testing.T, client *blackbox.Client, payload json) bool {
	event := json{"client_uuid": uuid.New(), "occurred_at": time.Now(), "type": "stock_transfer", "payload": payload}
	for retry := time.Tick(retryInterval); t.Context().Err() == nil; <-retry {
		response, err := client.TrySend(http.MethodPost, "/scan-events", event)
		if err == nil && response.Status < http.StatusInternalServerError {
			return assert.Less(t, response.Status, http.StatusMultipleChoices, "%s", response.Body)
		}
	}
	return false
}

// requireExactlyOnce transfers single units from several clients, and calls injectFault after each few acknowledgements.
func requireExactlyOnce(t *testing.T, installation *blackbox.Installation, client *blackbox.Client, injectFault func()) {
	targetID := client.Create("/locations", json{"site_id": client.GetSiteID(), "code": "TARGET"})
	payload := json{
		"item_id": createStockedItem(client, "1000000"), "qty": "1",
		"from_location_id": client.GetLocationID(), "to_location_id": targetID,
	}
	ctx, stopPhones := context.WithCancel(t.Context())
	defer stopPhones()
	acknowledgements := make(chan struct{})
	var phones sync.WaitGroup
	for range phoneCount {
		phones.Go(func() {
			for ctx.Err() == nil && sendUntilAcknowledged(t, client, payload) {
				acknowledgements <- struct{}{}
			}
		})
	}
	go func() {
		phones.Wait()
		close(acknowledgements)
	}()

	const acknowledgementsPerFault = 2 * phoneCount
	var acknowledgedCount int64
	for range acknowledgements {
		acknowledgedCount++
		switch {
		case acknowledgedCount > faultCount*acknowledgementsPerFault:
			stopPhones()
		case acknowledgedCount%acknowledgementsPerFault == 0:
			injectFault()
		}
	}

	require.Greater(t, acknowledgedCount, int64(faultCount*acknowledgementsPerFault))
	assert.Equal(t, acknowledgedCount, countTransfers(t, installation))
	installation.RequireInvariants()
}

func connectDatabase(t *testing.T, databaseURL string) *pgx.Conn {
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, connection.Close(context.Background())) })
	return connection
}

func countTransfers(t *testing.T, installation *blackbox.Installation) (moveCount int64) {
	const sql = "SELECT count(*) FROM stock_moves WHERE reason = 'transfer'"
	require.NoError(t, connectDatabase(t, installation.DatabaseURL).QueryRow(t.Context(), sql).Scan(&moveCount))
	return moveCount
}

func TestKilledServer_EveryAcknowledgedPostingExistsOnce(t *testing.T) {
	t.Parallel()
	installation := blackbox.Install(t)
	process := installation.Start()

	requireExactlyOnce(t, installation, blackbox.Onboard(t, process), func() {
		process.Kill()
		process = installation.StartAt(process.Address)
	})
}

func TestDroppedDatabaseConnections_EveryAcknowledgedPostingExistsOnce(t *testing.T) {
	t.Parallel()
	installation := blackbox.Install(t)
	connection := connectDatabase(t, installation.DatabaseURL)

	requireExactlyOnce(t, installation, blackbox.Onboard(t, installation.Start()), func() {
		_, err := connection.Exec(t.Context(), `
			SELECT pg_terminate_backend(pid) FROM pg_stat_activity
			WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'`)
		require.NoError(t, err)
	})
}
