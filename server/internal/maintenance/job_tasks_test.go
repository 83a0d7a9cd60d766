package maintenance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/maintenance"
	"taktline/server/internal/tasks/tasksapi"
)

func TestStartJob_TakesItsTaskFromTheOtherTechnicians(t *testing.T) {
	company := apptest.NewCompany(t)
	jobID := *createOverduePlan(company).OpenJobID
	starter, other := company.CreateUser("Maintenance technician"), company.CreateUser("Maintenance technician")

	starter.Post("/maintenance-jobs/"+jobID.String()+"/start", JSON{}).RequireSuccess()

	assert.Len(t, listOwnTasks(starter), 1)
	assert.Empty(t, listOwnTasks(other))
}

func TestReassignTask_OfAJob_ReassignsTheJob(t *testing.T) {
	company := apptest.NewCompany(t)
	createOverduePlan(company)
	technicianID := company.CreateUser("Maintenance technician").UserID

	company.Post("/tasks/"+listOpenTasks(company.Client)[0].ID.String()+"/reassign", JSON{"assignee_id": technicianID}).RequireSuccess()

	assert.Equal(t, &technicianID, listJobs(company, "status=open")[0].AssigneeID)
}

func TestUpdateJob_NewTitleAndDueDate_ChangesItsTask(t *testing.T) {
	company := apptest.NewCompany(t)
	path := "/maintenance-jobs/" + createOverduePlan(company).OpenJobID.String()

	company.Put(path, JSON{"version": 1, "title": "Align", "due_date": company.GetDate(3)}).RequireSuccess()

	task := listOpenTasks(company.Client)[0]
	assert.Equal(t, "Lathe: Align", task.Title)
	assert.Equal(t, company.GetDate(3), task.Due)
}

func TestCompleteTask_OfAJob_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	createOverduePlan(company)
	task := listOpenTasks(company.Client)[0]

	company.Post("/tasks/"+task.ID.String()+"/complete", nil).RequireProblem(http.StatusConflict, "completed_with_job")

	assert.NotContains(t, task.AllowedActions, tasksapi.TaskActionComplete)
}

func TestCompleteTask_ThatAUserLinkedToAJob_Succeeds(t *testing.T) {
	company := apptest.NewCompany(t)
	body := JSON{"title": "Order oil", "due": company.GetDate(0), "ref_type": "maintenance_job", "ref_id": createOverduePlan(company).OpenJobID}
	task := apptest.Decode[tasksapi.Task](company.Post("/tasks", body))

	company.Post("/tasks/"+task.ID.String()+"/complete", nil).RequireSuccess()
}

func TestEvaluatePlans_AssigneeWasDeactivated_LeavesTheJobUnassignedLikeItsTask(t *testing.T) {
	company := apptest.NewCompany(t)
	technicianID := company.CreateUser("Maintenance technician").UserID
	createOverduePlan(company, JSON{"interval_days": 32, "assignee_id": technicianID})
	company.Post("/users/"+technicianID.String()+"/deactivate", nil).RequireSuccess()
	company.Server.Clock.Advance(day)

	require.NoError(t, maintenance.EvaluatePlans(t.Context(), company.Server.DB))

	assert.Nil(t, listJobs(company, "")[0].AssigneeID)
}
