package maintenance_test

import (
	"time"

	"github.com/google/uuid"

	"taktline/server/internal/apptest"
	"taktline/server/internal/maintenance/maintenanceapi"
	"taktline/server/internal/tasks/tasksapi"
)

type JSON = apptest.JSON

const day = 24 * time.Hour

// createOverduePlan returns a plan for every 30 days that was last done 31 days ago.
func createOverduePlan(company *apptest.Company, overrides ...JSON) maintenanceapi.MaintenancePlan {
	fields := JSON{"interval_days": 30, "last_done": apptest.StartTime.Add(-31 * day)}.With(overrides...)
	return company.CreateMaintenancePlan(company.CreateAsset("Lathe").ID, fields)
}

func getAsset(company *apptest.Company, id uuid.UUID) maintenanceapi.Asset {
	return apptest.Decode[maintenanceapi.Asset](company.Get("/assets/" + id.String()))
}

func getPlan(company *apptest.Company, id uuid.UUID) maintenanceapi.MaintenancePlan {
	return apptest.Decode[maintenanceapi.MaintenancePlan](company.Get("/maintenance-plans/" + id.String()))
}

func listJobs(company *apptest.Company, query string) []maintenanceapi.MaintenanceJob {
	return apptest.Decode[maintenanceapi.MaintenanceJobPage](company.Get("/maintenance-jobs?" + query)).Data
}

func listOpenTasks(client *apptest.Client) []tasksapi.Task {
	return apptest.Decode[tasksapi.TaskPage](client.Get("/tasks?status=open")).Data
}

func listOwnTasks(client *apptest.Client) []tasksapi.Task {
	return apptest.Decode[tasksapi.TaskPage](client.Get("/tasks?status=open&scope=mine")).Data
}

func postReading(company *apptest.Company, assetID uuid.UUID, runHours string, overrides ...JSON) *apptest.Response {
	return company.Post("/meter-readings", JSON{"asset_id": assetID, "run_hours": runHours}.With(overrides...))
}

func reportBreakdown(client *apptest.Client, assetID uuid.UUID, description string) maintenanceapi.Asset {
	return apptest.Decode[maintenanceapi.Asset](client.Post("/assets/"+assetID.String()+"/report-breakdown", JSON{"description": description}))
}

func runJobCommand(company *apptest.Company, id uuid.UUID, command string, body any) *apptest.Response {
	return company.Post("/maintenance-jobs/"+id.String()+"/"+command, body)
}
