package webhooks

import (
	"context"

	"taktline/server/internal/platform/database"
	"taktline/server/internal/webhooks/webhooksapi"
)

func (h handlers) ListWebhooks(ctx context.Context, request webhooksapi.ListWebhooksRequestObject) (webhooksapi.ListWebhooksResponseObject, error) {
	page, err := listWebhooks(ctx, h.DB.Read(ctx), request.Params)
	return webhooksapi.ListWebhooks200JSONResponse(page), err
}

func (h handlers) GetWebhook(ctx context.Context, request webhooksapi.GetWebhookRequestObject) (webhooksapi.GetWebhookResponseObject, error) {
	webhook, err := getWebhook(ctx, h.DB.Read(ctx), request.ID)
	return webhooksapi.GetWebhook200JSONResponse(webhook), err
}

func (h handlers) GetWebhookSecret(ctx context.Context, request webhooksapi.GetWebhookSecretRequestObject) (webhooksapi.GetWebhookSecretResponseObject, error) {
	secret, err := getSecret(ctx, h.DB.Read(ctx), request.ID)
	return webhooksapi.GetWebhookSecret200JSONResponse(secret), err
}

func (h handlers) CreateWebhook(ctx context.Context, request webhooksapi.CreateWebhookRequestObject) (webhooksapi.CreateWebhookResponseObject, error) {
	webhook, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (webhooksapi.Webhook, error) {
		return createWebhook(ctx, tx, *request.Body)
	})
	return webhooksapi.CreateWebhook201JSONResponse(webhook), err
}

func (h handlers) UpdateWebhook(ctx context.Context, request webhooksapi.UpdateWebhookRequestObject) (webhooksapi.UpdateWebhookResponseObject, error) {
	webhook, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (webhooksapi.Webhook, error) {
		return updateWebhook(ctx, tx, request.ID, *request.Body)
	})
	return webhooksapi.UpdateWebhook200JSONResponse(webhook), err
}

func (h handlers) DeleteWebhook(ctx context.Context, request webhooksapi.DeleteWebhookRequestObject) (webhooksapi.DeleteWebhookResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return deleteWebhook(ctx, tx, request.ID) })
	return webhooksapi.DeleteWebhook204Response{}, err
}

func (h handlers) TestWebhook(ctx context.Context, request webhooksapi.TestWebhookRequestObject) (webhooksapi.TestWebhookResponseObject, error) {
	webhook, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (webhooksapi.Webhook, error) {
		return queueTestEvent(ctx, tx, h.Jobs, request.ID)
	})
	return webhooksapi.TestWebhook200JSONResponse(webhook), err
}

func (h handlers) ListWebhookDeliveries(ctx context.Context, request webhooksapi.ListWebhookDeliveriesRequestObject) (webhooksapi.ListWebhookDeliveriesResponseObject, error) {
	page, err := listDeliveries(ctx, h.DB.Read(ctx), request.Params)
	return webhooksapi.ListWebhookDeliveries200JSONResponse(page), err
}

func (h handlers) RedeliverWebhookDelivery(ctx context.Context, request webhooksapi.RedeliverWebhookDeliveryRequestObject) (webhooksapi.RedeliverWebhookDeliveryResponseObject, error) {
	delivery, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (webhooksapi.WebhookDelivery, error) {
		return queueRedelivery(ctx, tx, h.Jobs, request.ID)
	})
	return webhooksapi.RedeliverWebhookDelivery200JSONResponse(delivery), err
}
