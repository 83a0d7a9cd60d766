// Package purchasing manages purchase orders, receipts and supplier returns.
package purchasing

import (
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/module"
	"taktline/server/internal/purchasing/purchasingapi"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package purchasingapi -o purchasingapi/api.gen.go ../../api/purchasing.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	server := purchasingapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	purchasingapi.HandlerWithOptions(server, purchasingapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
