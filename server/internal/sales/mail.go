package sales

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/module"
	"taktline/server/internal/platform/pdf"
	"taktline/server/internal/sales/salesapi"
)

// sendAndMailQuote marks a quote as sent, and mails its PDF unless recipient is nil.
func sendAndMailQuote(ctx context.Context, tx *database.Tx, host *module.Host, id uuid.UUID, recipient *string) (salesapi.Quote, error) {
	quote, err := sendQuote(ctx, tx, id)
	if err != nil || recipient == nil {
		return quote, err
	}
	return quote, mailDocument(ctx, tx, host, id, *recipient, buildQuoteDocument)
}

func mailOrder(ctx context.Context, tx *database.Tx, host *module.Host, id uuid.UUID, recipient string) (salesapi.SalesOrder, error) {
	order, err := getOrder(ctx, tx, id)
	if err != nil {
		return order, err
	}
	if !slices.Contains(order.AllowedActions, salesapi.SalesOrderActionSend) {
		return order, apperror.InvalidStatus("send", order.Number, order.Status)
	}
	return order, mailDocument(ctx, tx, host, id, recipient, buildOrderDocument)
}

func mailShipment(ctx context.Context, tx *database.Tx, host *module.Host, id uuid.UUID, recipient string) (salesapi.Shipment, error) {
	shipment, err := getShipment(ctx, tx, id)
	if err != nil {
		return shipment, err
	}
	if shipment.ReversedAt != nil {
		return shipment, apperror.InvalidStatus("send", shipment.Number, "reversed")
	}
	return shipment, mailDocument(ctx, tx, host, id, recipient, buildShipmentDocument)
}

func mailDocument(ctx context.Context, tx *database.Tx, host *module.Host, id uuid.UUID, recipient string, build documentBuilder) error {
	document, err := build(ctx, tx, id)
	if err != nil {
		return err
	}
	return pdf.QueueMail(ctx, tx, host, id, recipient, document)
}
