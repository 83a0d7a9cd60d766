package maintenance_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/maintenance/maintenanceapi"
)

func TestCreateAsset_WorkCentreOfAnotherSite_IsNotFound(t *testing.T) {
	company := apptest.NewCompany(t)
	body := JSON{"site_id": company.CreateSite("North").ID, "name": "Lathe", "work_centre_id": company.CreateWorkCentre("Turning").ID}

	company.Post("/assets", body).RequireProblem(http.StatusNotFound, "not_found")
}

func TestUpdateAsset_KeepsTheRunHours(t *testing.T) {
	company := apptest.NewCompany(t)
	asset := company.CreateAsset("Lathe")
	postReading(company, asset.ID, "40").RequireSuccess()
	body := JSON{"site_id": company.SiteID, "name": "Old lathe", "run_hours": "0", "version": asset.Version}

	actual := apptest.Decode[maintenanceapi.Asset](company.Put("/assets/"+asset.ID.String(), body))

	assert.Equal(t, "40", actual.RunHours.String())
}

func TestArchiveAsset_WithAnOpenJob_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)

	response := company.Post("/assets/"+createOverduePlan(company).AssetID.String()+"/archive", nil)

	response.RequireProblem(http.StatusConflict, "has_open_jobs")
}

func TestListAssets_CountsEachStatus(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateAsset("Saw")
	createOverduePlan(company)
	reportBreakdown(company.Client, company.CreateAsset("Press").ID, "Leaks")

	page := apptest.Decode[maintenanceapi.AssetPage](company.Get("/assets?status=down"))

	require.Len(t, page.Data, 1)
	assert.Equal(t, "Press", page.Data[0].Name)
	assert.Equal(t, &maintenanceapi.AssetSummary{RunningCount: 1, DueCount: 1, DownCount: 1}, page.Summary)
}

func TestReportBreakdown_ByAnOperator_StopsTheAssetAndTasksTheTechnicians(t *testing.T) {
	company := apptest.NewCompany(t)

	asset := reportBreakdown(company.CreateUser("Operator"), company.CreateAsset("Press").ID, "Leaks oil")

	assert.Equal(t, maintenanceapi.AssetStatusDown, asset.Status)
	assert.Equal(t, "Press: Leaks oil", listOpenTasks(company.CreateUser("Maintenance technician"))[0].Title)
}

func TestReportBreakdown_Twice_AddsToTheOpenJob(t *testing.T) {
	company := apptest.NewCompany(t)
	asset := reportBreakdown(company.Client, company.CreateAsset("Press").ID, "Leaks oil")

	reportBreakdown(company.Client, asset.ID, "Also smokes")

	listed := listJobs(company, "")
	require.Len(t, listed, 1)
	assert.Equal(t, "Also smokes", listed[0].Notes)
}

func TestCompleteJob_OfABreakdown_RecordsTheTimeSinceTheReport(t *testing.T) {
	company := apptest.NewCompany(t)
	asset := reportBreakdown(company.Client, company.CreateAsset("Press").ID, "Leaks oil")
	company.Server.Clock.Advance(95 * time.Minute)

	job := apptest.Decode[maintenanceapi.MaintenanceJob](runJobCommand(company, listJobs(company, "")[0].ID, "complete", JSON{}))

	assert.Equal(t, int32(95), job.DowntimeMin)
	assert.Equal(t, maintenanceapi.AssetStatusRunning, getAsset(company, asset.ID).Status)
}
