// Package scanning resolves scanned codes, posts queued events, and prints labels and travellers.
package scanning

import (
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/module"
	"taktline/server/internal/scanning/scanningapi"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package scanningapi -o scanningapi/api.gen.go ../../api/scanning.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	server := scanningapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	scanningapi.HandlerWithOptions(server, scanningapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
