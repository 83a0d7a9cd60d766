package webhooks

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"os"
	"strconv"
	"syscall"
	"time"

	"code.dny.dev/ssrf"
	"github.com/google/uuid"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"

	"taktline/server/internal/webhooks/internal/db"
	"taktline/server/internal/webhooks/webhooksapi"
)

const (
	requestTimeout        = 10 * time.Second
	idleConnectionTimeout = time.Minute
)

// payload names the record and holds none of its fields. The receiver reads them with an API key,
// so that a role decides what it may see.
type payload struct {
	Type      string      `json:"type"`
	Timestamp time.Time   `json:"timestamp"`
	Data      payloadData `json:"data"`
}

type payloadData struct {
	ID     uuid.UUID  `json:"id"`
	SiteID *uuid.UUID `json:"site_id,omitempty"`
}

type attemptResult struct {
	// responseStatus is 0 without a response.
	responseStatus int32
	// failure is empty after a 2xx response.
	failure webhooksapi.WebhookFailure
}

func (r attemptResult) getStatus(canRetry bool) webhooksapi.WebhookDeliveryStatus {
	switch {
	case r.failure == "":
		return webhooksapi.WebhookDeliveryStatusDelivered
	case canRetry:
		return webhooksapi.WebhookDeliveryStatusPending
	default:
		return webhooksapi.WebhookDeliveryStatusFailed
	}
}

// newAddressCheck returns a net.Dialer Control function that refuses every address that is
// neither public nor in allowedNetworks. It runs after name resolution.
func newAddressCheck(allowedNetworks []netip.Prefix) func(network, address string, connection syscall.RawConn) error {
	return ssrf.New(ssrf.WithAnyPort(), ssrf.WithAllowedV4Prefixes(allowedNetworks...), ssrf.WithAllowedV6Prefixes(allowedNetworks...)).Safe
}

// newHTTPClient uses no proxy and follows no redirect.
func newHTTPClient(allowedNetworks []netip.Prefix) *http.Client {
	dialer := &net.Dialer{Control: newAddressCheck(allowedNetworks)}
	return &http.Client{
		Timeout:       requestTimeout,
		Transport:     &http.Transport{DialContext: dialer.DialContext, IdleConnTimeout: idleConnectionTimeout, ForceAttemptHTTP2: true},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
}

func buildSignedRequest(ctx context.Context, webhook db.Webhook, delivery db.WebhookDelivery, now time.Time) (*http.Request, error) {
	body, err := json.Marshal(payload{
		Type: delivery.Event, Timestamp: delivery.CreatedAt.UTC(), Data: payloadData{ID: delivery.RecordID, SiteID: delivery.SiteID},
	})
	if err != nil {
		return nil, fmt.Errorf("encode delivery %s: %w", delivery.ID, err)
	}
	signer, err := standardwebhooks.NewWebhook(webhook.Secret)
	if err != nil {
		return nil, fmt.Errorf("parse the secret of webhook %s: %w", webhook.ID, err)
	}
	signature, err := signer.Sign(delivery.ID.String(), now, body)
	if err != nil {
		return nil, fmt.Errorf("sign delivery %s: %w", delivery.ID, err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, webhook.Url, bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("build the request of delivery %s: %w", delivery.ID, err)
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("User-Agent", "Taktline-Webhooks")
	request.Header.Set(standardwebhooks.HeaderWebhookID, delivery.ID.String())
	request.Header.Set(standardwebhooks.HeaderWebhookTimestamp, strconv.FormatInt(now.Unix(), 10))
	request.Header.Set(standardwebhooks.HeaderWebhookSignature, signature)
	return request, nil
}

// sendRequest discards the response body, so a webhook cannot be used to read another server's content.
func sendRequest(client *http.Client, request *http.Request) attemptResult {
	response, err := client.Do(request)
	switch {
	case errors.Is(err, ssrf.ErrProhibitedIP):
		return attemptResult{failure: webhooksapi.WebhookFailureAddressRefused}
	case os.IsTimeout(err):
		return attemptResult{failure: webhooksapi.WebhookFailureTimeout}
	case err != nil:
		return attemptResult{failure: webhooksapi.WebhookFailureUnreachable}
	}
	_ = response.Body.Close() // The status is the whole result.
	result := attemptResult{responseStatus: int32(response.StatusCode)}
	if response.StatusCode < http.StatusOK || response.StatusCode >= http.StatusMultipleChoices {
		result.failure = webhooksapi.WebhookFailureRejected
	}
	return result
}
