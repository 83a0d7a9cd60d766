// Package inventory is the only writer of stock: lots, moves, reservations and holds.
package inventory

import (
	"taktline/server/internal/inventory/inventoryapi"
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/module"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package inventoryapi -o inventoryapi/api.gen.go ../../api/inventory.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	server := inventoryapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	inventoryapi.HandlerWithOptions(server, inventoryapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
