package maintenance_test

import (
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/maintenance"
	"taktline/server/internal/maintenance/maintenanceapi"
)

func TestCreatePlan_Every30DaysLastDone31DaysAgo_OpensAnOverdueJobAndATask(t *testing.T) {
	company := apptest.NewCompany(t)
	technician := company.CreateUser("Maintenance technician")

	plan := createOverduePlan(company, JSON{"title": "Grease", "checklist": []string{"Spindle"}})

	overdue := listJobs(company, "status=overdue")
	require.Len(t, overdue, 1)
	assert.Equal(t, &plan.ID, overdue[0].PlanID)
	assert.Equal(t, []maintenanceapi.ChecklistEntry{{Title: "Spindle"}}, overdue[0].Checklist)
	openTasks := listOpenTasks(technician)
	require.Len(t, openTasks, 1)
	assert.Equal(t, "Lathe: Grease", openTasks[0].Title)
}

func TestCreatePlan_WithAnAssignee_AssignsTheTask(t *testing.T) {
	company := apptest.NewCompany(t)
	technician := company.CreateUser("Maintenance technician")

	createOverduePlan(company, JSON{"assignee_id": technician.UserID})

	assert.Equal(t, &technician.UserID, listOpenTasks(technician)[0].AssigneeID)
}

func TestCreatePlan_NotDue_OpensNoJob(t *testing.T) {
	company := apptest.NewCompany(t)

	plan := createOverduePlan(company, JSON{"interval_days": 32})

	assert.Empty(t, listJobs(company, ""))
	assert.Equal(t, company.GetDate(1), *plan.NextDueDate)
}

func TestCreatePlan_WithoutAnInterval_IsInvalid(t *testing.T) {
	company := apptest.NewCompany(t)

	company.Post("/maintenance-plans", JSON{"asset_id": company.CreateAsset("Lathe").ID}).RequireInvalidField("interval_days")
}

func TestUpdatePlan_ShorterInterval_OpensTheJob(t *testing.T) {
	company := apptest.NewCompany(t)
	plan := createOverduePlan(company, JSON{"interval_days": 60})

	body := JSON{"asset_id": plan.AssetID, "interval_days": 31, "version": plan.Version}
	company.Put("/maintenance-plans/"+plan.ID.String(), body).RequireSuccess()

	assert.Len(t, listJobs(company, "status=open"), 1)
}

func TestArchivePlan_CancelsItsUnstartedJob(t *testing.T) {
	company := apptest.NewCompany(t)
	plan := createOverduePlan(company)

	company.Post("/maintenance-plans/"+plan.ID.String()+"/archive", nil).RequireSuccess()

	require.NoError(t, maintenance.EvaluatePlans(t.Context(), company.Server.DB))
	assert.Empty(t, listJobs(company, "status=active"))
}

func TestEvaluatePlans_TwoProcessesAtOnce_OpenOneJobAndOneTask(t *testing.T) {
	company := apptest.NewCompany(t)
	createOverduePlan(company, JSON{"interval_days": 32})
	second := apptest.NewServer(t, func(options *apptest.Options) { options.Config.DatabaseURL = company.Server.Config.DatabaseURL })
	company.Server.Clock.Advance(day)
	second.Clock.Advance(day)

	var group sync.WaitGroup
	for _, server := range slices.Repeat([]*apptest.Server{company.Server, second}, 4) {
		group.Go(func() { assert.NoError(t, maintenance.EvaluatePlans(t.Context(), server.DB)) })
	}
	group.Wait()

	assert.Len(t, listJobs(company, ""), 1)
	assert.Len(t, listOpenTasks(company.Client), 1)
}

func TestPeriodicEvaluation_OpensTheJobOfAPlanThatBecameDue(t *testing.T) {
	company := apptest.NewCompany(t)
	createOverduePlan(company, JSON{"interval_days": 32})
	company.Server.Clock.Advance(day)

	company.Server.StartBackground()

	assert.Eventually(t, func() bool { return len(listJobs(company, "")) == 1 }, time.Minute, 100*time.Millisecond)
}

func TestCreatePlan_LastDoneDate_IsADayAtTheSite(t *testing.T) {
	company := apptest.NewCompany(t, JSON{"timezone": "America/Chicago"})

	plan := createOverduePlan(company, JSON{"last_done_date": company.GetDate(-10)})

	assert.Equal(t, company.GetDate(20), *plan.NextDueDate)
}
