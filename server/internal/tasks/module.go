// Package tasks manages tasks and the workflows that create them.
package tasks

import (
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/jobs"
	"taktline/server/internal/platform/module"
	"taktline/server/internal/tasks/tasksapi"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package tasksapi -o tasksapi/api.gen.go ../../api/tasks.yaml

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	host.DB.Subscribe(startWorkflows)
	host.DB.Subscribe(deleteOrphanedTasks)
	jobs.AddWorker(host.Jobs, &mailFailureWorker{pool: host.DB})

	server := tasksapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	tasksapi.HandlerWithOptions(server, tasksapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
