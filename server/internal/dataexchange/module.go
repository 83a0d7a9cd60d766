// Package dataexchange imports and exports spreadsheets.
package dataexchange

import (
	"taktline/server/internal/dataexchange/dataexchangeapi"
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/module"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package dataexchangeapi -o dataexchangeapi/api.gen.go ../../api/dataexchange.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	server := dataexchangeapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	dataexchangeapi.HandlerWithOptions(server, dataexchangeapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
