package tasks_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/tasks"
	"taktline/server/internal/tasks/tasksapi"
)

func postTask(client *apptest.Client, overrides ...apptest.JSON) *apptest.Response {
	return client.Post("/tasks", apptest.JSON{"title": "Check stock", "due": "2027-03-12"}.With(overrides...))
}

func createTask(client *apptest.Client, overrides ...apptest.JSON) tasksapi.Task {
	return apptest.Decode[tasksapi.Task](postTask(client, overrides...))
}

func listTasks(client *apptest.Client, query string) tasksapi.TaskPage {
	return apptest.Decode[tasksapi.TaskPage](client.Get("/tasks?" + query))
}

func listTitles(client *apptest.Client, query string) []string {
	var titles []string
	for _, task := range listTasks(client, query).Data {
		titles = append(titles, task.Title)
	}
	return titles
}

func completeTask(client *apptest.Client, task tasksapi.Task) *apptest.Response {
	return client.Post("/tasks/"+task.ID.String()+"/complete", nil)
}

// createDepartment creates a department at the first site and returns it with its members, who are operators.
func createDepartment(company *apptest.Company, memberCount int) (uuid.UUID, []*apptest.Client) {
	department := apptest.Decode[identityapi.Department](company.Post("/departments", apptest.JSON{"site_id": company.SiteID, "name": "Assembly"}))
	members := make([]*apptest.Client, memberCount)
	for index := range members {
		body := company.BuildUser("Operator").With(apptest.JSON{"department_ids": []uuid.UUID{department.ID}})
		members[index] = company.Server.NewClient(apptest.Decode[identityapi.User](company.Post("/users", body)).ID)
	}
	return department.ID, members
}

func createSystemTask(t *testing.T, company *apptest.Company, task tasks.NewTask) uuid.UUID {
	task.Title, task.SiteID, task.Due = "Service", company.SiteID, company.GetDate(0)
	task.RefType, task.RefID = commonapi.RecordTypeItem, company.CreateItem("PRESS").ID
	require.NoError(t, company.Transact(func(tx *database.Tx) error { return tasks.CreateTask(t.Context(), tx, task) }))
	return task.RefID
}

func TestListTasks_PagesOpenTasksByDueDateBeforeDoneOnes(t *testing.T) {
	company := apptest.NewCompany(t)
	completeTask(company.Client, createTask(company.Client, apptest.JSON{"title": "Done", "due": "2027-01-01"})).RequireSuccess()
	createTask(company.Client, apptest.JSON{"title": "Later", "due": "2027-04-01"})
	createTask(company.Client, apptest.JSON{"title": "Sooner", "due": "2027-03-01"})

	cursor := *listTasks(company.Client, "limit=2").NextCursor

	assert.Equal(t, []string{"Sooner", "Later"}, listTitles(company.Client, "limit=2"))
	assert.Equal(t, []string{"Done"}, listTitles(company.Client, "cursor="+cursor))
}

func TestListTasks_SeparatesMineFromMyDepartments(t *testing.T) {
	company := apptest.NewCompany(t)
	departmentID, members := createDepartment(company, 2)
	createTask(company.Client, apptest.JSON{"title": "Colleague's", "assignee_id": members[1].UserID})
	createTask(company.Client, apptest.JSON{"title": "Shared", "department_id": departmentID})
	createTask(company.Client, apptest.JSON{"title": "Admin's"})

	assert.Equal(t, []string{"Shared"}, listTitles(members[0], "scope=mine"))
	assert.Equal(t, []string{"Colleague's", "Shared"}, listTitles(members[0], "scope=department"))
	assert.Equal(t, tasksapi.TaskSummary{MineCount: 1, DepartmentCount: 2}, *listTasks(members[0], "").Summary)
}

func TestGetTask_OfAnotherSite_IsNotFound(t *testing.T) {
	company := apptest.NewCompany(t)
	task := createTask(company.Client, apptest.JSON{"site_id": company.CreateSite("North").ID})

	company.CreateUser("Admin").Get("/tasks/"+task.ID.String()).RequireProblem(http.StatusNotFound, "not_found")
}

func TestGetTask_DueInDays_UsesTheSitesTimezone(t *testing.T) {
	company := apptest.NewCompany(t, apptest.JSON{"timezone": "Pacific/Auckland"})

	task := createTask(company.Client, apptest.JSON{"site_id": company.SiteID, "due": "2027-03-10"})

	assert.EqualValues(t, -1, task.DueInDays)
}

func TestCompleteTask_ByAReaderOfItsRecord_IsForbidden(t *testing.T) {
	company := apptest.NewCompany(t)
	task := createTask(company.Client, apptest.JSON{"ref_type": "item", "ref_id": company.CreateItem("BOLT").ID})
	operator := company.CreateUser("Operator")

	assert.Equal(t, "BOLT", *listTasks(operator, "ref_id="+task.RefID.String()).Data[0].RefLabel)
	completeTask(operator, task).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestCreateTask_OnARecordThatTheRoleCannotRead_IsForbidden(t *testing.T) {
	company := apptest.NewCompany(t)

	postTask(company.CreateUser("Operator"), apptest.JSON{"ref_type": "partner", "ref_id": company.CreatePartner("Acme").ID}).
		RequireProblem(http.StatusForbidden, "forbidden")
}

func TestCreateTask_AssigneeWithoutTheSite_NamesTheField(t *testing.T) {
	company := apptest.NewCompany(t)
	assignee := company.CreateUser("Operator", company.CreateSite("North").ID)

	postTask(company.Client, apptest.JSON{"site_id": company.SiteID, "assignee_id": assignee.UserID}).RequireInvalidField("assignee_id")
}

func TestReassignTask_MovesItBetweenLists(t *testing.T) {
	company := apptest.NewCompany(t)
	first, second := company.CreateUser("Operator"), company.CreateUser("Buyer")
	task := createTask(company.Client, apptest.JSON{"assignee_id": first.UserID})

	first.Post("/tasks/"+task.ID.String()+"/reassign", apptest.JSON{"assignee_id": second.UserID}).RequireSuccess()

	assert.Empty(t, listTitles(first, ""))
	assert.Equal(t, []string{task.Title}, listTitles(second, "scope=mine"))
}

func TestUpdateTask_ByItsAssignee_IsForbidden(t *testing.T) {
	company := apptest.NewCompany(t)
	assignee := company.CreateUser("Operator")
	task := createTask(company.Client, apptest.JSON{"assignee_id": assignee.UserID})

	assignee.Put("/tasks/"+task.ID.String(), apptest.JSON{"title": "Nothing", "due": "2030-01-01", "version": 1}).
		RequireProblem(http.StatusForbidden, "forbidden")
}

func TestDeleteRecord_DeletesItsOpenTasks(t *testing.T) {
	company := apptest.NewCompany(t)
	item := company.CreateItem("BOLT")
	createTask(company.Client, apptest.JSON{"ref_type": "item", "ref_id": item.ID})

	company.Delete("/items/" + item.ID.String()).RequireSuccess()

	assert.Empty(t, listTitles(company.Client, ""))
}

func TestCreateSystemTask_WithoutAssignee_GoesToThePermissionsPool(t *testing.T) {
	company := apptest.NewCompany(t)

	createSystemTask(t, company, tasks.NewTask{PoolPermission: commonapi.PermissionMaintenanceWrite})

	assert.Equal(t, []string{"Service"}, listTitles(company.CreateUser("Maintenance technician"), "scope=mine"))
	assert.Empty(t, listTitles(company.CreateUser("Operator"), "scope=mine"))
}

func TestCreateSystemTask_DeactivatedAssignee_GoesToTheAdmins(t *testing.T) {
	company := apptest.NewCompany(t)
	assigneeID := company.CreateUser("Operator").UserID
	company.Post("/users/"+assigneeID.String()+"/deactivate", nil).RequireSuccess()

	createSystemTask(t, company, tasks.NewTask{AssigneeID: &assigneeID})

	assert.Equal(t, []string{"Service"}, listTitles(company.Client, "scope=mine"))
}

func TestCompleteTasksOf_LeavesUsersOwnTasksOpen(t *testing.T) {
	company := apptest.NewCompany(t)
	itemID := createSystemTask(t, company, tasks.NewTask{})
	createTask(company.Client, apptest.JSON{"title": "Own", "ref_type": "item", "ref_id": itemID})

	require.NoError(t, company.Transact(func(tx *database.Tx) error {
		return tasks.CompleteTasksOf(t.Context(), tx, commonapi.RecordTypeItem, itemID)
	}))

	assert.Equal(t, []string{"Own"}, listTitles(company.Client, "status=open"))
}

func TestReopenTask_ReturnsItToTheOpenList(t *testing.T) {
	company := apptest.NewCompany(t)
	task := createTask(company.Client)
	completeTask(company.Client, task).RequireSuccess()

	company.Post("/tasks/"+task.ID.String()+"/reopen", nil).RequireSuccess()

	assert.Equal(t, []string{task.Title}, listTitles(company.Client, "status=open"))
}
