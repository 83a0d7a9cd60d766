// Package partners manages customers and suppliers.
package partners

import (
	"taktline/server/internal/partners/partnersapi"
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/module"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package partnersapi -o partnersapi/api.gen.go ../../api/partners.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	server := partnersapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	partnersapi.HandlerWithOptions(server, partnersapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
