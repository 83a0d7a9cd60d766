package webhooks_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"sync/atomic"
	"testing"
	"time"

	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/webhooks/webhooksapi"
)

const (
	deliveryTimeout = 30 * time.Second
	pollInterval    = 20 * time.Millisecond
)

type receivedRequest struct {
	header http.Header
	body   []byte
}

// fixture is a company with a webhook for item.created, whose receiver listens on the loopback interface.
type fixture struct {
	*apptest.Company
	t              *testing.T
	webhook        webhooksapi.Webhook
	path           string
	requests       chan receivedRequest
	responseStatus atomic.Int32
}

func allowLoopback(options *apptest.Options) {
	options.Config.WebhookAllowedNetworks = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}
}

func newFixture(t *testing.T, responseStatus int32, options ...apptest.Option) *fixture {
	t.Parallel()
	f := &fixture{Company: apptest.NewServer(t, options...).CreateCompany(), t: t, requests: make(chan receivedRequest, 10)}
	f.responseStatus.Store(responseStatus)
	receiver := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		body, err := io.ReadAll(r.Body)
		assert.NoError(t, err)
		f.requests <- receivedRequest{header: r.Header, body: body}
		w.Header().Set("Location", "/moved")
		w.WriteHeader(int(f.responseStatus.Load()))
	}))
	t.Cleanup(receiver.Close)
	f.webhook = apptest.Decode[webhooksapi.Webhook](f.Post("/webhooks", apptest.JSON{"url": receiver.URL, "events": []string{"item.created"}}))
	f.path = "/webhooks/" + f.webhook.ID.String()
	f.Server.StartBackground()
	return f
}

func (f *fixture) listDeliveries() []webhooksapi.WebhookDelivery {
	return apptest.Decode[webhooksapi.WebhookDeliveryPage](f.Get("/webhook-deliveries?webhook_id=" + f.webhook.ID.String())).Data
}

func (f *fixture) getLastStatus() *int32 {
	return apptest.Decode[webhooksapi.Webhook](f.Get(f.path)).LastStatus
}

// waitForAttempts returns the newest delivery once it has attemptCount attempts.
func (f *fixture) waitForAttempts(attemptCount int32) webhooksapi.WebhookDelivery {
	require.Eventually(f.t, func() bool { return f.listDeliveries()[0].AttemptCount == attemptCount }, deliveryTimeout, pollInterval)
	return f.listDeliveries()[0]
}

// skipBackoff makes the next retry due now.
func (f *fixture) skipBackoff() {
	const sql = "UPDATE river_job SET state = 'available', scheduled_at = now() WHERE kind = 'deliver_webhook' AND state = 'retryable'"
	require.Eventually(f.t, func() bool {
		result, err := f.Server.DB.Pool.Exec(f.t.Context(), sql)
		return err == nil && result.RowsAffected() == 1
	}, deliveryTimeout, pollInterval)
}

func (f *fixture) deactivateWebhook() {
	f.Put(f.path, apptest.JSON{"url": f.webhook.URL, "events": f.webhook.Events, "active": false, "version": 1}).RequireSuccess()
}

func TestDelivery_NamesTheRecordUnderAValidSignature(t *testing.T) {
	f := newFixture(t, http.StatusNoContent, allowLoopback)
	verifier, err := standardwebhooks.NewWebhook(apptest.Decode[webhooksapi.WebhookSecret](f.Get(f.path + "/secret")).Secret)
	require.NoError(t, err)

	item := f.CreateItem("BOLT")

	delivery, request := f.waitForAttempts(1), <-f.requests
	require.NoError(t, verifier.VerifyIgnoringTimestamp(request.body, request.header))
	expectedBody := fmt.Sprintf(`{"type": "item.created", "timestamp": %q, "data": {"id": %q}}`, delivery.CreatedAt.UTC().Format(time.RFC3339Nano), item.ID)
	assert.JSONEq(t, expectedBody, string(request.body))
	assert.Equal(t, webhooksapi.WebhookDeliveryStatusDelivered, delivery.Status)
	assert.EqualValues(t, http.StatusNoContent, *f.getLastStatus())
}

func TestDelivery_FailingReceiver_RetriesThreeTimesThenSetsLastStatus(t *testing.T) {
	f := newFixture(t, http.StatusServiceUnavailable, allowLoopback)
	f.CreateItem("BOLT")

	for attemptCount := range int32(3) {
		f.waitForAttempts(attemptCount + 1)
		require.Nil(t, f.getLastStatus())
		f.skipBackoff()
	}

	assert.Equal(t, webhooksapi.WebhookDeliveryStatusFailed, f.waitForAttempts(4).Status)
	assert.Len(t, f.requests, 4)
	assert.EqualValues(t, http.StatusServiceUnavailable, *f.getLastStatus())
}

func TestDelivery_LoopbackReceiverThatIsNotAllowed_IsNotContacted(t *testing.T) {
	f := newFixture(t, http.StatusOK)

	f.Post(f.path+"/test", nil).RequireSuccess()

	assert.Equal(t, webhooksapi.WebhookFailureAddressRefused, *f.waitForAttempts(1).Failure)
	assert.Empty(t, f.requests)
}

func TestDelivery_Redirect_IsAFailure(t *testing.T) {
	f := newFixture(t, http.StatusTemporaryRedirect, allowLoopback)

	f.Post(f.path+"/test", nil).RequireSuccess()

	assert.Equal(t, webhooksapi.WebhookFailureRejected, *f.waitForAttempts(1).Failure)
	assert.Len(t, f.requests, 1)
}

func TestDelivery_WebhookDeactivatedBeforeARetry_IsNotSent(t *testing.T) {
	f := newFixture(t, http.StatusServiceUnavailable, allowLoopback)
	f.CreateItem("BOLT")
	f.waitForAttempts(1)

	f.deactivateWebhook()
	f.skipBackoff()

	assert.Equal(t, webhooksapi.WebhookFailureWebhookInactive, *f.waitForAttempts(2).Failure)
	assert.Len(t, f.requests, 1)
}

func TestRedeliver_SendsTheSameIDAndBody(t *testing.T) {
	f := newFixture(t, http.StatusInternalServerError, allowLoopback)
	f.Post(f.path+"/test", nil).RequireSuccess()
	failed := f.waitForAttempts(1)
	f.responseStatus.Store(http.StatusOK)

	f.Post("/webhook-deliveries/"+failed.ID.String()+"/redeliver", nil).RequireSuccess()

	require.Equal(t, webhooksapi.WebhookDeliveryStatusDelivered, f.waitForAttempts(1).Status)
	first, second := <-f.requests, <-f.requests
	assert.Equal(t, first.header.Get("webhook-id"), second.header.Get("webhook-id"))
	assert.Equal(t, first.body, second.body)
}

func TestQueueEvents_AnotherEventOrCompany_CreatesNoDelivery(t *testing.T) {
	f := newFixture(t, http.StatusOK, allowLoopback)

	f.CreatePartner("Acme")
	f.Server.CreateCompany().CreateItem("BOLT")

	assert.Empty(t, f.listDeliveries())
}

func TestQueueEvents_InactiveWebhook_CreatesNoDelivery(t *testing.T) {
	f := newFixture(t, http.StatusOK, allowLoopback)
	f.deactivateWebhook()

	f.CreateItem("BOLT")

	assert.Empty(t, f.listDeliveries())
}

func TestCreateWebhook_MalformedURL_NamesTheField(t *testing.T) {
	company := apptest.NewCompany(t)

	for _, address := range []string{"receiver.example", "ftp://receiver.example", "https://", "https://user:secret@receiver.example"} {
		company.Post("/webhooks", apptest.JSON{"url": address, "events": []string{"item.created"}}).RequireInvalidField("url")
	}
}
