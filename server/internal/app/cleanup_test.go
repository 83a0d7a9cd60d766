package app_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/webhooks/webhooksapi"
)

const day = 24 * time.Hour

func runCleanup(company *apptest.Company) {
	company.Server.StartBackground()
	company.Server.WaitForJob("delete_expired_rows", "state = 'completed'")
}

func countRows(t *testing.T, company *apptest.Company, table string) (rowCount int) {
	require.NoError(t, company.Server.DB.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

func TestCleanup_IdempotencyKeys_KeepsThoseOfThe90DaysBefore(t *testing.T) {
	company := apptest.NewCompany(t)
	recentClient := company.WithHeader("Idempotency-Key", uuid.NewString())
	company.WithHeader("Idempotency-Key", uuid.NewString()).Post("/items", apptest.BuildItem("OLD")).RequireSuccess()
	company.Server.Clock.Advance(2 * day)
	recentClient.Post("/items", apptest.BuildItem("RECENT")).RequireSuccess()
	company.Server.Clock.Advance(89 * day)

	runCleanup(company)

	assert.Equal(t, 1, countRows(t, company, "idempotency_keys"))
	assert.Equal(t, http.StatusCreated, recentClient.Post("/items", apptest.BuildItem("RECENT")).Status)
}

func TestCleanup_ScanEventReplayedAfterAYear_PostsOnce(t *testing.T) {
	company := apptest.NewCompany(t)
	itemID := company.CreateItem("BOLT").ID
	company.AddStock(itemID, "30")
	event := apptest.JSON{"client_uuid": uuid.New(), "occurred_at": company.Server.Clock.Now(), "type": "stock_transfer", "payload": apptest.JSON{
		"item_id": itemID, "from_location_id": company.LocationID, "to_location_id": company.CreateLocation("SHELF").ID, "qty": "10",
	}}
	company.Post("/scan-events", event).RequireSuccess()
	company.Server.Clock.Advance(365 * day)

	runCleanup(company)

	company.Post("/scan-events", event).RequireSuccess()
	assert.Equal(t, 1, countRows(t, company, "stock_transfers"))
}

func TestCleanup_Credentials_KeepsOnlyTheUnexpired(t *testing.T) {
	company := apptest.NewCompany(t)
	anonymous := company.Server.NewAnonymousClient()
	anonymous.Post("/auth/login", apptest.JSON{"email": apptest.GenerateEmail(), "password": "wrong"})
	require.Positive(t, countRows(t, company, "rate_limit_counters"))
	company.Server.Clock.Advance(61 * day)
	tokens := apptest.Decode[identityapi.Tokens](anonymous.Post("/auth/login", apptest.JSON{"email": company.AdminEmail, "password": apptest.Password}))

	runCleanup(company)

	assert.Zero(t, countRows(t, company, "rate_limit_counters"))
	assert.Equal(t, 1, countRows(t, company, "refresh_tokens"))
	anonymous.Post("/auth/refresh", apptest.JSON{"refresh_token": tokens.RefreshToken}).RequireSuccess()
}

func TestCleanup_WebhookDeliveries_KeepsThoseOfThe30DaysBefore(t *testing.T) {
	company := apptest.NewCompany(t)
	body := apptest.JSON{"url": "https://receiver.example", "events": []string{"item.created"}}
	webhook := apptest.Decode[webhooksapi.Webhook](company.Post("/webhooks", body))
	company.CreateItem("OLD")
	company.Server.Clock.Advance(2 * day)
	company.CreateItem("RECENT")
	company.Server.Clock.Advance(29 * day)
	// An inactive webhook sends no request.
	company.Put("/webhooks/"+webhook.ID.String(), body.With(apptest.JSON{"active": false, "version": webhook.Version})).RequireSuccess()

	runCleanup(company)

	assert.Equal(t, 1, countRows(t, company, "webhook_deliveries"))
}
