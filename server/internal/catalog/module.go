// Package catalog manages items.
package catalog

import (
	"taktline/server/internal/catalog/catalogapi"
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/module"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package catalogapi -o catalogapi/api.gen.go ../../api/catalog.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	server := catalogapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	catalogapi.HandlerWithOptions(server, catalogapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
