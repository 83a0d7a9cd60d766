package tasks_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/tasks/tasksapi"
)

func buildWorkflow(company *apptest.Company) apptest.JSON {
	return apptest.JSON{"name": "New item", "trigger_event": "item.created", "steps": []apptest.JSON{
		{"title": "Review", "assignee_id": company.UserID, "days_allowed": 2},
		{"title": "Approve", "assignee_id": company.UserID, "days_allowed": 1},
	}}
}

// startWorkflow creates the workflow of buildWorkflow and triggers it.
func startWorkflow(company *apptest.Company, overrides ...apptest.JSON) tasksapi.Workflow {
	workflow := apptest.Decode[tasksapi.Workflow](company.Post("/workflows", buildWorkflow(company).With(overrides...)))
	company.CreateItem("BOLT")
	return workflow
}

func getOpenTask(company *apptest.Company) tasksapi.Task {
	return listTasks(company.Client, "status=open").Data[0]
}

func TestWorkflow_Trigger_CreatesTheFirstStepOnTheRecord(t *testing.T) {
	company := apptest.NewCompany(t)

	startWorkflow(company)

	task := getOpenTask(company)
	assert.Equal(t, []string{"Review"}, listTitles(company.Client, ""))
	assert.Equal(t, "BOLT", *task.RefLabel)
	assert.Equal(t, company.GetDate(2), task.Due)
}

func TestWorkflow_CompletingAStep_CreatesTheNextFromThatDay(t *testing.T) {
	company := apptest.NewCompany(t)
	startWorkflow(company)
	company.Server.Clock.Advance(5 * 24 * time.Hour)

	completeTask(company.Client, getOpenTask(company)).RequireSuccess()

	task := getOpenTask(company)
	assert.EqualValues(t, 2, *task.WorkflowStep)
	assert.Equal(t, company.GetDate(1), task.Due)
}

func TestWorkflow_CompletingTheLastStep_EndsIt(t *testing.T) {
	company := apptest.NewCompany(t)
	startWorkflow(company)
	completeTask(company.Client, getOpenTask(company)).RequireSuccess()

	completeTask(company.Client, getOpenTask(company)).RequireSuccess()

	assert.Empty(t, listTitles(company.Client, "status=open"))
}

func TestWorkflow_ConcurrentCompletions_CreateOneNextStep(t *testing.T) {
	company := apptest.NewCompany(t)
	startWorkflow(company)
	task := getOpenTask(company)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { completeTask(company.Client, task) })
	}
	group.Wait()

	assert.Equal(t, []string{"Approve"}, listTitles(company.Client, "status=open"))
}

func TestWorkflow_StepOfADepartment_GoesToItsMembers(t *testing.T) {
	company := apptest.NewCompany(t)
	departmentID, members := createDepartment(company, 1)

	startWorkflow(company, apptest.JSON{"steps": []apptest.JSON{{"title": "Label", "department_id": departmentID, "days_allowed": 0}}})

	assert.Equal(t, []string{"Label"}, listTitles(members[0], "scope=mine"))
}

func TestWorkflow_Inactive_CreatesNoTask(t *testing.T) {
	company := apptest.NewCompany(t)

	startWorkflow(company, apptest.JSON{"active": false})

	assert.Empty(t, listTitles(company.Client, ""))
}

func TestWorkflow_EventOfAnotherCompany_CreatesNoTask(t *testing.T) {
	company := apptest.NewCompany(t)
	company.Post("/workflows", buildWorkflow(company)).RequireSuccess()
	otherCompany := company.Server.CreateCompany()

	otherCompany.CreateItem("BOLT")

	assert.Empty(t, listTitles(company.Client, ""))
	assert.Empty(t, listTitles(otherCompany.Client, ""))
}

func TestDeleteWorkflow_KeepsItsOpenTaskCompletable(t *testing.T) {
	company := apptest.NewCompany(t)
	company.Delete("/workflows/" + startWorkflow(company).ID.String()).RequireSuccess()

	completeTask(company.Client, getOpenTask(company)).RequireSuccess()

	assert.Empty(t, listTitles(company.Client, "status=open"))
}

func TestUpdateWorkflow_FewerSteps_RemovesTheRest(t *testing.T) {
	company := apptest.NewCompany(t)
	path := "/workflows/" + startWorkflow(company).ID.String()
	steps := []apptest.JSON{{"title": "Only", "assignee_id": company.UserID, "days_allowed": 0}}

	actual := apptest.Decode[tasksapi.Workflow](company.Put(path, buildWorkflow(company).With(apptest.JSON{"steps": steps, "version": 1})))

	require.Len(t, actual.Steps, 1)
	assert.Equal(t, "Only", actual.Steps[0].Title)
}

func TestCreateWorkflow_StepWithoutAssignee_NamesTheField(t *testing.T) {
	company := apptest.NewCompany(t)
	steps := []apptest.JSON{{"title": "Review", "days_allowed": 0}}

	company.Post("/workflows", buildWorkflow(company).With(apptest.JSON{"steps": steps})).RequireInvalidField("steps.0.assignee_id")
}

func TestReopenTask_WorkflowStep_IsForbidden(t *testing.T) {
	company := apptest.NewCompany(t)
	startWorkflow(company)
	task := getOpenTask(company)
	completeTask(company.Client, task).RequireSuccess()

	company.Post("/tasks/"+task.ID.String()+"/reopen", nil).RequireProblem(http.StatusForbidden, "forbidden")
}
