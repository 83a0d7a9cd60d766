package maintenance_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/maintenance/maintenanceapi"
)

func TestCompleteJob_ResetsBothBaselinesAndCompletesTheTask(t *testing.T) {
	company := apptest.NewCompany(t)
	plan := createOverduePlan(company, JSON{"interval_hours": "500"})
	postReading(company, plan.AssetID, "120").RequireSuccess()

	runJobCommand(company, *plan.OpenJobID, "complete", JSON{}).RequireSuccess()

	actual := getPlan(company, plan.ID)
	assert.Equal(t, "120", actual.LastDoneRunHours.String())
	assert.Equal(t, company.GetDate(30), *actual.NextDueDate)
	assert.Empty(t, listOpenTasks(company.Client))
}

func TestCompleteJob_IssuesThePartsOnce(t *testing.T) {
	company := apptest.NewCompany(t)
	jobID, filterID := *createOverduePlan(company).OpenJobID, company.CreateItem("FILTER").ID
	company.AddStock(filterID, "5")
	body := JSON{"parts": []JSON{{"item_id": filterID, "qty": "2"}}}

	runJobCommand(company, jobID, "complete", body).RequireSuccess()
	runJobCommand(company, jobID, "complete", body).RequireProblem(http.StatusConflict, "invalid_status")

	assert.Equal(t, "3", company.GetItem(filterID).OnHandQty.String())
}

func TestCompleteJob_PartShortage_LeavesTheJobOpen(t *testing.T) {
	company := apptest.NewCompany(t)
	jobID := *createOverduePlan(company).OpenJobID
	body := JSON{"parts": []JSON{{"item_id": company.CreateItem("FILTER").ID, "qty": "2"}}}

	runJobCommand(company, jobID, "complete", body).RequireProblem(http.StatusConflict, "insufficient_stock")

	assert.Len(t, listJobs(company, "status=open"), 1)
}

func TestUpdateJob_ReplacesThePartsWithoutIssuingThem(t *testing.T) {
	company := apptest.NewCompany(t)
	path := "/maintenance-jobs/" + createOverduePlan(company).OpenJobID.String()
	filter, belt := JSON{"item_id": company.CreateItem("FILTER").ID, "qty": "2"}, JSON{"item_id": company.CreateItem("BELT").ID, "qty": "1"}
	company.Put(path, JSON{"version": 1, "parts": []JSON{filter, belt}}).RequireSuccess()

	job := apptest.Decode[maintenanceapi.MaintenanceJob](company.Put(path, JSON{"version": 2, "parts": []JSON{belt}}))

	require.Len(t, job.Parts, 1)
	assert.Equal(t, "BELT", job.Parts[0].Sku)
}

func TestStartJob_StoppingTheAsset_MarksItDown(t *testing.T) {
	company := apptest.NewCompany(t)
	plan := createOverduePlan(company)

	runJobCommand(company, *plan.OpenJobID, "start", JSON{"is_down": true}).RequireSuccess()

	assert.Equal(t, maintenanceapi.AssetStatusDown, getAsset(company, plan.AssetID).Status)
}

func TestUpdateJob_WithoutExpectedUpDate_ClearsIt(t *testing.T) {
	company := apptest.NewCompany(t)
	path := "/maintenance-jobs/" + createOverduePlan(company).OpenJobID.String()
	company.Put(path, JSON{"version": 1, "expected_up_date": company.GetDate(3)}).RequireSuccess()

	job := apptest.Decode[maintenanceapi.MaintenanceJob](company.Put(path, JSON{"version": 2}))

	assert.Nil(t, job.ExpectedUpDate)
}

func TestCompleteJob_WithoutDowntime_KeepsTheSavedValue(t *testing.T) {
	company := apptest.NewCompany(t)
	jobID := *createOverduePlan(company).OpenJobID
	runJobCommand(company, jobID, "start", JSON{"is_down": true}).RequireSuccess()
	company.Put("/maintenance-jobs/"+jobID.String(), JSON{"version": 2, "downtime_min": 45}).RequireSuccess()

	job := apptest.Decode[maintenanceapi.MaintenanceJob](runJobCommand(company, jobID, "complete", JSON{}))

	assert.EqualValues(t, 45, job.DowntimeMin)
}

func TestCancelJob_OfADuePlan_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)

	runJobCommand(company, *createOverduePlan(company).OpenJobID, "cancel", nil).RequireProblem(http.StatusConflict, "plan_is_due")
}

func TestCreateJob_ForAPlanWithAnOpenJob_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	plan := createOverduePlan(company)

	response := company.Post("/maintenance-jobs", JSON{"asset_id": plan.AssetID, "plan_id": plan.ID})

	response.RequireProblem(http.StatusConflict, "has_open_jobs")
}

func TestListJobs_Overdue_UsesTheSiteTimezone(t *testing.T) {
	company := apptest.NewCompany(t, JSON{"timezone": "Pacific/Kiritimati"})
	body := JSON{"asset_id": company.CreateAsset("Lathe").ID, "title": "Align", "due_date": company.GetDate(0)}
	company.Post("/maintenance-jobs", body).RequireSuccess()

	page := apptest.Decode[maintenanceapi.MaintenanceJobPage](company.Get("/maintenance-jobs?status=overdue"))

	assert.Len(t, page.Data, 1)
	assert.Equal(t, &maintenanceapi.MaintenanceJobSummary{ActiveCount: 1, OverdueCount: 1}, page.Summary)
}

func TestListJobs_PagesByUrgency(t *testing.T) {
	company := apptest.NewCompany(t)
	assetID := company.CreateAsset("Lathe").ID
	createJob := func(title string, dayOffset int) uuid.UUID {
		body := JSON{"asset_id": assetID, "title": title, "due_date": company.GetDate(dayOffset)}
		return apptest.Decode[maintenanceapi.MaintenanceJob](company.Post("/maintenance-jobs", body)).ID
	}
	runJobCommand(company, createJob("Stopped", 9), "start", JSON{"is_down": true}).RequireSuccess()
	createJob("Overdue", -2)
	createJob("Later", 5)
	runJobCommand(company, createJob("Cancelled", -9), "cancel", nil).RequireSuccess()

	firstPage := apptest.Decode[maintenanceapi.MaintenanceJobPage](company.Get("/maintenance-jobs?limit=2"))

	var titles []string
	for _, job := range append(firstPage.Data, listJobs(company, "cursor="+*firstPage.NextCursor)...) {
		titles = append(titles, job.Title)
	}
	assert.Equal(t, []string{"Stopped", "Overdue", "Later", "Cancelled"}, titles)
}

func TestUpdateJob_NewTitleAndDueDate_ChangesTheJob(t *testing.T) {
	company := apptest.NewCompany(t)
	path := "/maintenance-jobs/" + createOverduePlan(company).OpenJobID.String()

	job := apptest.Decode[maintenanceapi.MaintenanceJob](company.Put(path, JSON{"version": 1, "title": " Align ", "due_date": company.GetDate(3)}))

	assert.Equal(t, "Align", job.Title)
	assert.Equal(t, company.GetDate(3), job.DueDate)
}

func TestUpdateJob_WithoutTitleAndDueDate_KeepsThem(t *testing.T) {
	company := apptest.NewCompany(t)
	path := "/maintenance-jobs/" + createOverduePlan(company, JSON{"title": "Grease"}).OpenJobID.String()

	job := apptest.Decode[maintenanceapi.MaintenanceJob](company.Put(path, JSON{"version": 1}))

	assert.Equal(t, "Grease", job.Title)
	assert.Equal(t, company.GetDate(-1), job.DueDate)
}
