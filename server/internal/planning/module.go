// Package planning runs MRP and schedules work orders.
package planning

import (
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/module"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package planningapi -o planningapi/api.gen.go ../../api/planning.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	server := planningapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	planningapi.HandlerWithOptions(server, planningapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
