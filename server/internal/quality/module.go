// Package quality manages inspections, non-conformances, lot traces and recalls.
package quality

import (
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/module"
	"taktline/server/internal/quality/qualityapi"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package qualityapi -o qualityapi/api.gen.go ../../api/quality.yaml

// Event verbs. A completed inspection publishes its status, passed or failed.
const (
	verbCancelled = "cancelled"
	verbClosed    = "closed"
)

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	host.DB.Subscribe(completeReworkOfTasks)
	server := qualityapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	qualityapi.HandlerWithOptions(server, qualityapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
