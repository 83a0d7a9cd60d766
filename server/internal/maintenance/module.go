// Package maintenance manages assets, maintenance plans and jobs.
package maintenance

import (
	"taktline/server/internal/maintenance/maintenanceapi"
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/jobs"
	"taktline/server/internal/platform/module"
)

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config ../../tools/oapi-codegen/module.yaml -package maintenanceapi -o maintenanceapi/api.gen.go ../../api/maintenance.yaml

// Event verbs.
const (
	verbBrokeDown = "broke_down"
	verbStarted   = "started"
	verbCompleted = "completed"
	verbCancelled = "cancelled"
)

type handlers struct{ *module.Host }

// Register adds the module to host.
func Register(host *module.Host) {
	host.DB.Subscribe(copyTaskAssignees)
	jobs.AddWorker(host.Jobs, &evaluationWorker{db: host.DB})
	host.Jobs.Schedule(evaluationInterval, evaluationArguments{})

	server := maintenanceapi.NewStrictHandlerWithOptions(handlers{host}, nil, httpserver.StrictOptions)
	maintenanceapi.HandlerWithOptions(server, maintenanceapi.StdHTTPServerOptions{BaseRouter: host.Router, ErrorHandlerFunc: httpserver.WriteDecodingError})
}
