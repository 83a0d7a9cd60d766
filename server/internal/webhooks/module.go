// Package webhooks delivers events to other systems.
package webhooks

import (
	"context"

	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/jobs"
	"taktline/server/internal/platform/module"
	"taktline/server/internal/webhooks/webhooksapi"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package webhooksapi -o webhooksapi/api.gen.go ../../api/webhooks.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	host.DB.Subscribe(func(ctx context.Context, tx *database.Tx, events []event.Event) error {
		return queueEvents(ctx, tx, host.Jobs, events)
	})
	jobs.AddWorker(host.Jobs, &deliveryWorker{pool: host.DB, client: newHTTPClient(host.Config.WebhookAllowedNetworks)})
	host.Jobs.AddCleanup(deleteOldDeliveries)

	server := webhooksapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	webhooksapi.HandlerWithOptions(server, webhooksapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
