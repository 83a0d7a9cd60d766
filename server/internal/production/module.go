// Package production manages work orders and shop floor bookings.
package production

import (
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/module"
	"taktline/server/internal/production/productionapi"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package productionapi -o productionapi/api.gen.go ../../api/production.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	host.DB.Subscribe(reserveAcceptedOutput)
	server := productionapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	productionapi.HandlerWithOptions(server, productionapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
