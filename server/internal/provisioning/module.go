// Package provisioning creates companies and sites with everything that they need.
package provisioning

import (
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/module"
	"taktline/server/internal/provisioning/provisioningapi"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package provisioningapi -o provisioningapi/api.gen.go ../../api/provisioning.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	server := provisioningapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	provisioningapi.HandlerWithOptions(server, provisioningapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
