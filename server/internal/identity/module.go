// Package identity manages the company, its sites, users, roles and sign-in.
package identity

import (
	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/jobs"
	"taktline/server/internal/platform/module"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package identityapi -o identityapi/api.gen.go ../../api/identity.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	jobs.AddWorker(host.Jobs, &linkMailWorker{host: host})
	host.Jobs.AddCleanup(deleteExpiredCredentials)

	server := identityapi.NewStrictHandlerWithOptions(handlers{host}, []identityapi.StrictMiddlewareFunc{addClientAddress}, httpserver.StrictOptions)
	identityapi.HandlerWithOptions(server, identityapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
