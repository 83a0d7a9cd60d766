// Package audit reads the audit trail.
package audit

import (
	"taktline/server/internal/audit/auditapi"
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/module"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package auditapi -o auditapi/api.gen.go ../../api/audit.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	server := auditapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	auditapi.HandlerWithOptions(server, auditapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
