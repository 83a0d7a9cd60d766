package scanning

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"taktline/server/api"
	"taktline/server/internal/inventory"
	"taktline/server/internal/inventory/inventoryapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/idempotency"
	"taktline/server/internal/production"
	"taktline/server/internal/production/productionapi"
	"taktline/server/internal/purchasing"
	"taktline/server/internal/purchasing/purchasingapi"
	"taktline/server/internal/sales"
	"taktline/server/internal/sales/salesapi"
	"taktline/server/internal/scanning/scanningapi"
)

// posting is a type of event. Its payload has the schema and the permission of POST path.
type posting struct {
	path string
	post func(ctx context.Context, tx *database.Tx, payload []byte) (uuid.UUID, error)
}

var postings = map[scanningapi.ScanEventType]posting{
	scanningapi.ScanEventTypeOperationLog: definePosting("/operation-logs", production.CreateOperationLog,
		func(log productionapi.OperationLog) uuid.UUID { return log.ID }),
	scanningapi.ScanEventTypeReceipt: definePosting("/receipts", purchasing.CreateReceipt,
		func(receipt purchasingapi.Receipt) uuid.UUID { return receipt.ID }),
	scanningapi.ScanEventTypeShipment: definePosting("/shipments", sales.CreateShipment,
		func(shipment salesapi.Shipment) uuid.UUID { return shipment.ID }),
	scanningapi.ScanEventTypeStockTransfer: definePosting("/stock-transfers", inventory.CreateStockTransfer,
		func(transfer inventoryapi.StockTransfer) uuid.UUID { return transfer.ID }),
	scanningapi.ScanEventTypeStockCount: definePosting("/stock-counts", inventory.CreateStockCount,
		func(count inventoryapi.StockCount) uuid.UUID { return count.ID }),
}

func definePosting[Input, Record any](
	path string, create func(context.Context, *database.Tx, Input) (Record, error), getID func(Record) uuid.UUID,
) posting {
	return posting{path, func(ctx context.Context, tx *database.Tx, payload []byte) (uuid.UUID, error) {
		var input Input
		if err := json.Unmarshal(payload, &input); err != nil {
			return uuid.Nil, apperror.Invalid("payload", "invalid", "%v", err)
		}
		record, err := create(ctx, tx, input)
		return getID(record), err
	}}
}

// postEvent posts the event unless its client_uuid was posted before, and returns the first result either way.
func postEvent(ctx context.Context, tx *database.Tx, event scanningapi.ScanEventInput) (result scanningapi.ScanEvent, isRepeat bool, err error) {
	// Marshalling sorts the keys, so a repeat is recognized whatever their order.
	request, err := json.Marshal([]any{event.Type, event.Payload})
	if err != nil {
		return result, false, err
	}
	// A phone may replay its queue after any time offline, and the stored response is only three short fields.
	key := idempotency.Key{ID: event.ClientUUID, IsPermanent: true}
	response, err := idempotency.RunOnce(ctx, tx, key, request, func() (idempotency.Response, error) {
		id, err := postPayload(ctx, tx, event)
		if err != nil {
			return idempotency.Response{}, err
		}
		body, err := json.Marshal(scanningapi.ScanEvent{ClientUUID: event.ClientUUID, Type: event.Type, ID: id})
		return idempotency.Response{Status: http.StatusCreated, Body: body}, err
	})
	if err != nil {
		return result, false, err
	}
	err = json.Unmarshal(response.Body, &result)
	return result, response.IsRepeat, err
}

func postPayload(ctx context.Context, tx *database.Tx, event scanningapi.ScanEventInput) (uuid.UUID, error) {
	selected := postings[event.Type]
	operation, err := findPostOperation(selected.path)
	if err != nil {
		return uuid.Nil, err
	}
	permissions, err := httpserver.ParsePermissions(operation)
	if err != nil {
		return uuid.Nil, err
	}
	if !slices.ContainsFunc(permissions, tx.Actor.Can) {
		return uuid.Nil, apperror.Forbidden(permissions[0])
	}

	// The payload's own occurred_at, such as the moment of a count, takes precedence.
	fields := map[string]any{"occurred_at": event.OccurredAt}
	maps.Copy(fields, event.Payload)
	payload, err := json.Marshal(fields)
	if err != nil {
		return uuid.Nil, err
	}
	if err := httpserver.ValidateJSON(operation.RequestBody.Value.Content["application/json"].Schema.Value, payload); err != nil {
		return uuid.Nil, err
	}
	return selected.post(ctx, tx, payload)
}

func findPostOperation(path string) (*openapi3.Operation, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, fmt.Errorf("find POST %s: %w", path, err)
	}
	return document.Paths.Value(path).Post, nil
}
