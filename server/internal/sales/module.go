// Package sales manages quotes, sales orders and shipments.
package sales

import (
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/module"
	"taktline/server/internal/sales/salesapi"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package salesapi -o salesapi/api.gen.go ../../api/sales.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	server := salesapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	salesapi.HandlerWithOptions(server, salesapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
