package webhooks

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/jobs"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/platform/records"
	"taktline/server/internal/tasks/tasksapi"
	"taktline/server/internal/webhooks/internal/db"
	"taktline/server/internal/webhooks/webhooksapi"
)

const (
	testVerb      = "test"
	testEventName = string(commonapi.RecordTypeWebhook) + "." + testVerb
)

// queueEvents creates a delivery for each event and each active webhook that subscribes to it.
func queueEvents(ctx context.Context, tx *database.Tx, queue *jobs.Queue, events []event.Event) error {
	eventNames := tasksapi.ListEventNames(events)
	if len(eventNames) == 0 {
		return nil
	}
	webhooks, err := db.New(tx).ListSubscriptions(ctx, db.ListSubscriptionsParams{CompanyID: tx.Actor.CompanyID, EventNames: eventNames})
	if err != nil || len(webhooks) == 0 {
		return err
	}
	var deliveries []db.InsertDeliveriesParams
	for _, published := range events {
		for _, webhook := range webhooks {
			if slices.Contains(webhook.Events, published.Name()) {
				deliveries = append(deliveries, buildDelivery(tx, webhook.ID, published))
			}
		}
	}
	return queueDeliveries(ctx, tx, queue, deliveries)
}

func queueTestEvent(ctx context.Context, tx *database.Tx, queue *jobs.Queue, webhookID uuid.UUID) (webhooksapi.Webhook, error) {
	webhook, err := getWebhook(ctx, tx, webhookID)
	if err != nil {
		return webhooksapi.Webhook{}, err
	}
	delivery := buildDelivery(tx, webhookID, event.Event{RecordType: commonapi.RecordTypeWebhook, Verb: testVerb, RecordID: webhookID})
	return webhook, queueDeliveries(ctx, tx, queue, []db.InsertDeliveriesParams{delivery})
}

func queueRedelivery(ctx context.Context, tx *database.Tx, queue *jobs.Queue, id uuid.UUID) (webhooksapi.WebhookDelivery, error) {
	queries := db.New(tx)
	status, err := queries.LockDelivery(ctx, db.LockDeliveryParams{ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	if err != nil {
		return webhooksapi.WebhookDelivery{}, database.MapNoRows(err, "webhook_delivery", id)
	}
	if status == string(webhooksapi.WebhookDeliveryStatusPending) {
		return webhooksapi.WebhookDelivery{}, apperror.Conflict("delivery_pending", "delivery %s has attempts left", id)
	}
	row, err := queries.ResetDelivery(ctx, db.ResetDeliveryParams{ID: id, CompanyID: tx.Actor.CompanyID})
	if err != nil {
		return webhooksapi.WebhookDelivery{}, err
	}
	return convertDelivery(row), queue.Insert(ctx, tx, deliveryJob{DeliveryID: id, CompanyID: tx.Actor.CompanyID})
}

func listDeliveries(ctx context.Context, tx *database.Tx, filter webhooksapi.ListWebhookDeliveriesParams) (webhooksapi.WebhookDeliveryPage, error) {
	page, err := paging.ParsePage[struct{}](filter.Limit, filter.Cursor)
	if err != nil {
		return webhooksapi.WebhookDeliveryPage{}, err
	}
	rows, err := db.New(tx).ListDeliveries(ctx, db.ListDeliveriesParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), WebhookID: filter.WebhookID, AfterID: page.AfterID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return webhooksapi.WebhookDeliveryPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.WebhookDelivery) paging.Key[struct{}] {
		return paging.Key[struct{}]{ID: row.ID}
	})
	if err != nil {
		return webhooksapi.WebhookDeliveryPage{}, err
	}
	recordIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		recordIDs[index] = row.RecordID
	}
	recordsByID, err := records.FindByID(ctx, tx, recordIDs)
	deliveries := make([]webhooksapi.WebhookDelivery, len(rows))
	for index, row := range rows {
		deliveries[index] = convertDelivery(row)
		if record, exists := recordsByID[row.RecordID]; exists && row.Event != testEventName && tx.Actor.CanRead(record.Type) {
			deliveries[index].Record = new(record.GetLink())
		}
	}
	return webhooksapi.WebhookDeliveryPage{Data: deliveries, NextCursor: nextCursor}, err
}

func buildDelivery(tx *database.Tx, webhookID uuid.UUID, published event.Event) db.InsertDeliveriesParams {
	return db.InsertDeliveriesParams{
		ID:        uuid.Must(uuid.NewV7()),
		CompanyID: tx.Actor.CompanyID,
		WebhookID: webhookID,
		Event:     published.Name(),
		RecordID:  published.RecordID,
		SiteID:    optional.OmitZero(published.SiteID),
	}
}

func queueDeliveries(ctx context.Context, tx *database.Tx, queue *jobs.Queue, deliveries []db.InsertDeliveriesParams) error {
	if _, err := db.New(tx).InsertDeliveries(ctx, deliveries); err != nil {
		return err
	}
	deliveryJobs := make([]river.JobArgs, len(deliveries))
	for index, delivery := range deliveries {
		deliveryJobs[index] = deliveryJob{DeliveryID: delivery.ID, CompanyID: delivery.CompanyID}
	}
	return queue.Insert(ctx, tx, deliveryJobs...)
}

func convertDelivery(row db.WebhookDelivery) webhooksapi.WebhookDelivery {
	status := webhooksapi.WebhookDeliveryStatus(row.Status)
	return webhooksapi.WebhookDelivery{
		ID:             row.ID,
		WebhookID:      row.WebhookID,
		Event:          row.Event,
		Status:         status,
		AttemptCount:   row.AttemptCount,
		ResponseStatus: row.ResponseStatus,
		Failure:        (*webhooksapi.WebhookFailure)(row.Failure),
		CreatedAt:      row.CreatedAt,
		AllowedActions: access.ListActions(
			access.AllowIf(webhooksapi.WebhookDeliveryActionRedeliver, status != webhooksapi.WebhookDeliveryStatusPending),
		),
	}
}
