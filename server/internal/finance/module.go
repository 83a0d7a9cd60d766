// Package finance manages invoices, credit notes and payments.
package finance

import (
	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/module"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package financeapi -o financeapi/api.gen.go ../../api/finance.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	server := financeapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	financeapi.HandlerWithOptions(server, financeapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
