package webhooks

import (
	"context"
	"crypto/rand"
	"encoding/base64"
	"net/url"
	"slices"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/tasks/tasksapi"
	"taktline/server/internal/webhooks/internal/db"
	"taktline/server/internal/webhooks/webhooksapi"
)

const (
	secretPrefix    = "whsec_"
	secretByteCount = 32
)

func listWebhooks(ctx context.Context, tx *database.Tx, filter webhooksapi.ListWebhooksParams) (webhooksapi.WebhookPage, error) {
	page, err := paging.ParsePage[struct{}](filter.Limit, filter.Cursor)
	if err != nil {
		return webhooksapi.WebhookPage{}, err
	}
	rows, err := db.New(tx).ListWebhooks(ctx, db.ListWebhooksParams{CompanyID: tx.Actor.CompanyID, AfterID: page.AfterID, RowLimit: page.RowLimit})
	if err != nil {
		return webhooksapi.WebhookPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.Webhook) paging.Key[struct{}] { return paging.Key[struct{}]{ID: row.ID} })
	webhooks := make([]webhooksapi.Webhook, len(rows))
	for index, row := range rows {
		webhooks[index] = convertWebhook(row)
	}
	return webhooksapi.WebhookPage{Data: webhooks, NextCursor: nextCursor}, err
}

func getWebhook(ctx context.Context, tx *database.Tx, id uuid.UUID) (webhooksapi.Webhook, error) {
	row, err := db.New(tx).GetWebhook(ctx, db.GetWebhookParams{ID: id, CompanyID: tx.Actor.CompanyID})
	return convertWebhook(row), database.MapNoRows(err, commonapi.RecordTypeWebhook, id)
}

// getSecret is apart from getWebhook, so that clients do not cache the secret with the webhook.
func getSecret(ctx context.Context, tx *database.Tx, id uuid.UUID) (webhooksapi.WebhookSecret, error) {
	row, err := db.New(tx).GetWebhook(ctx, db.GetWebhookParams{ID: id, CompanyID: tx.Actor.CompanyID})
	return webhooksapi.WebhookSecret{Secret: row.Secret}, database.MapNoRows(err, commonapi.RecordTypeWebhook, id)
}

func createWebhook(ctx context.Context, tx *database.Tx, input webhooksapi.WebhookInput) (webhooksapi.Webhook, error) {
	address, err := parseReceiverURL(input.URL)
	if err != nil {
		return webhooksapi.Webhook{}, err
	}
	row, err := db.New(tx).InsertWebhook(ctx, db.InsertWebhookParams{
		CompanyID: tx.Actor.CompanyID,
		Url:       address,
		Events:    normalizeEvents(input.Events),
		Active:    optional.GetOr(input.Active, true),
		Secret:    generateSecret(),
	})
	tx.Publish(commonapi.RecordTypeWebhook, event.Created, row.ID, uuid.Nil)
	return convertWebhook(row), err
}

func updateWebhook(ctx context.Context, tx *database.Tx, id uuid.UUID, input webhooksapi.WebhookInput) (webhooksapi.Webhook, error) {
	queries := db.New(tx)
	storedVersion, err := queries.LockWebhook(ctx, db.LockWebhookParams{ID: id, CompanyID: tx.Actor.CompanyID})
	if err != nil {
		return webhooksapi.Webhook{}, database.MapNoRows(err, commonapi.RecordTypeWebhook, id)
	}
	if err := apperror.CheckVersion(input.Version, storedVersion); err != nil {
		return webhooksapi.Webhook{}, err
	}
	address, err := parseReceiverURL(input.URL)
	if err != nil {
		return webhooksapi.Webhook{}, err
	}
	row, err := queries.UpdateWebhook(ctx, db.UpdateWebhookParams{
		ID: id, CompanyID: tx.Actor.CompanyID, Url: address, Events: normalizeEvents(input.Events), Active: optional.GetOr(input.Active, true),
	})
	tx.Publish(commonapi.RecordTypeWebhook, event.Updated, id, uuid.Nil)
	return convertWebhook(row), err
}

func deleteWebhook(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	if _, err := db.New(tx).DeleteWebhook(ctx, db.DeleteWebhookParams{ID: id, CompanyID: tx.Actor.CompanyID}); err != nil {
		return database.MapNoRows(err, commonapi.RecordTypeWebhook, id)
	}
	tx.Publish(commonapi.RecordTypeWebhook, event.Deleted, id, uuid.Nil)
	return nil
}

// parseReceiverURL checks only the form of text. The address is checked on each connection,
// because a host name can resolve differently later.
func parseReceiverURL(text string) (string, error) {
	address, err := url.Parse(strings.TrimSpace(text))
	if err != nil || address.Hostname() == "" || address.User != nil || (address.Scheme != "https" && address.Scheme != "http") {
		return "", apperror.Invalid("url", "url", "url must be an http or https URL without credentials")
	}
	return address.String(), nil
}

func generateSecret() string {
	key := make([]byte, secretByteCount)
	_, _ = rand.Read(key) // It never fails.
	return secretPrefix + base64.StdEncoding.EncodeToString(key)
}

func normalizeEvents(events []tasksapi.EventName) []string {
	names := make([]string, len(events))
	for index, name := range events {
		names[index] = string(name)
	}
	slices.Sort(names)
	return slices.Compact(names)
}

func convertWebhook(row db.Webhook) webhooksapi.Webhook {
	events := make([]tasksapi.EventName, len(row.Events))
	for index, name := range row.Events {
		events[index] = tasksapi.EventName(name)
	}
	return webhooksapi.Webhook{ID: row.ID, URL: row.Url, Events: events, Active: row.Active, LastStatus: row.LastStatus, Version: row.Version}
}
