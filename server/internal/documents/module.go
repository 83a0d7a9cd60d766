// Package documents stores files and their revisions on records.
package documents

import (
	"taktline/server/internal/documents/documentsapi"
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/module"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package documentsapi -o documentsapi/api.gen.go ../../api/documents.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	server := documentsapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	documentsapi.HandlerWithOptions(server, documentsapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
