// Package engineering manages bills of materials and work centres.
package engineering

import (
	"taktline/server/internal/engineering/engineeringapi"
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/module"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package engineeringapi -o engineeringapi/api.gen.go ../../api/engineering.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	server := engineeringapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	engineeringapi.HandlerWithOptions(server, engineeringapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
