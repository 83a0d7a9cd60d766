package webhooks

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/webhooks/internal/db"
	"taktline/server/internal/webhooks/webhooksapi"
)

const (
	deliveryRetention = 30 * 24 * time.Hour
	// deliveryPriority is below the default of 1, so that a backlog of deliveries does not delay mail.
	deliveryPriority = 2
)

var retryDelays = []time.Duration{30 * time.Second, 5 * time.Minute, 30 * time.Minute}

type deliveryJob struct {
	DeliveryID uuid.UUID `json:"delivery_id"`
	CompanyID  uuid.UUID `json:"company_id"`
}

func (deliveryJob) Kind() string { return "deliver_webhook" }

func (deliveryJob) InsertOpts() river.InsertOpts {
	return river.InsertOpts{MaxAttempts: len(retryDelays) + 1, Priority: deliveryPriority}
}

type deliveryWorker struct {
	river.WorkerDefaults[deliveryJob]
	pool   *database.DB
	client *http.Client
}

func (*deliveryWorker) NextRetry(job *river.Job[deliveryJob]) time.Time {
	return time.Now().Add(retryDelays[min(job.Attempt, len(retryDelays))-1])
}

// Work makes one attempt, and returns an error to have it retried.
func (w *deliveryWorker) Work(ctx context.Context, job *river.Job[deliveryJob]) error {
	ctx = access.WithActor(ctx, &access.Actor{CompanyID: job.Args.CompanyID})
	reader := w.pool.Read(ctx)
	row, err := db.New(reader).GetPendingDelivery(ctx, db.GetPendingDeliveryParams{ID: job.Args.DeliveryID, CompanyID: job.Args.CompanyID})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil // The webhook was deleted.
	}
	if err != nil {
		return err
	}

	result := attemptResult{failure: webhooksapi.WebhookFailureWebhookInactive}
	isTest := row.WebhookDelivery.Event == testEventName
	if row.Webhook.Active || isTest {
		request, err := buildSignedRequest(ctx, row.Webhook, row.WebhookDelivery, reader.Now)
		if err != nil {
			return err
		}
		result = sendRequest(w.client, request)
	}
	// A test is not retried: the admin is waiting for its result.
	status := result.getStatus(row.Webhook.Active && !isTest && job.Attempt < job.MaxAttempts)
	err = w.pool.Transact(ctx, func(tx *database.Tx) error { return recordAttempt(ctx, tx, row.WebhookDelivery, status, result) })
	if err == nil && status == webhooksapi.WebhookDeliveryStatusPending {
		return fmt.Errorf("delivery %s failed: %s, response status %d", job.Args.DeliveryID, result.failure, result.responseStatus)
	}
	return err
}

func recordAttempt(ctx context.Context, tx *database.Tx, delivery db.WebhookDelivery, status webhooksapi.WebhookDeliveryStatus, result attemptResult) error {
	queries := db.New(tx)
	if status != webhooksapi.WebhookDeliveryStatusPending && result.failure != webhooksapi.WebhookFailureWebhookInactive {
		err := queries.SetLastStatus(ctx, db.SetLastStatusParams{ID: delivery.WebhookID, CompanyID: delivery.CompanyID, LastStatus: &result.responseStatus})
		if err != nil {
			return err
		}
	}
	tx.Publish(commonapi.RecordTypeWebhook, event.Updated, delivery.WebhookID, uuid.Nil)
	return queries.RecordAttempt(ctx, db.RecordAttemptParams{
		ID:             delivery.ID,
		CompanyID:      delivery.CompanyID,
		Status:         string(status),
		ResponseStatus: optional.OmitZero(result.responseStatus),
		Failure:        optional.OmitZero(string(result.failure)),
	})
}

func deleteOldDeliveries(ctx context.Context, tx *database.Tx) error {
	return db.New(tx).DeleteDeliveriesBefore(ctx, db.DeleteDeliveriesBeforeParams{CreatedBefore: tx.Now.Add(-deliveryRetention)})
}
