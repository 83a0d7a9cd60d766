// Package reporting computes the dashboard, the reports and search.
package reporting

import (
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/module"
	"taktline/server/internal/reporting/reportingapi"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package reportingapi -o reportingapi/api.gen.go ../../api/reporting.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	server := reportingapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	reportingapi.HandlerWithOptions(server, reportingapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
