package identity_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/api"
	"taktline/server/internal/apptest"
	"taktline/server/internal/identity/identityapi"
)

func setPermissions(client *apptest.Client, role identityapi.Role, permissions ...string) *apptest.Response {
	return client.Put("/roles/"+role.ID.String(), apptest.JSON{"name": role.Name, "permissions": permissions, "version": role.Version})
}

func TestListRoles_NewCompany_HasTheNineDefaultRoles(t *testing.T) {
	var actual []string
	for _, role := range apptest.Decode[identityapi.RolePage](apptest.NewCompany(t).Get("/roles")).Data {
		actual = append(actual, role.Name)
	}

	assert.Equal(t, []string{
		"Admin", "Buyer", "Finance", "Inspector", "Maintenance technician", "Operator", "Planner", "Sales", "Storekeeper",
	}, actual)
}

func TestAdminRole_HasEveryPermissionOfTheAPI(t *testing.T) {
	document, err := api.LoadDocument()
	require.NoError(t, err)

	var actual []any
	for _, permission := range apptest.NewCompany(t).FindRole("Admin").Permissions {
		actual = append(actual, string(permission))
	}

	assert.ElementsMatch(t, document.Components.Schemas["Permission"].Value.Enum, actual)
}

func TestUpdateRole_AppliesToTheNextRequest(t *testing.T) {
	company := apptest.NewCompany(t)
	operator := company.CreateUser("Operator")
	operator.Get("/items").RequireSuccess()

	setPermissions(company.Client, company.FindRole("Operator"), "wo.read").RequireSuccess()

	operator.Get("/items").RequireProblem(http.StatusForbidden, "forbidden")
}

func TestUpdateRole_AddsAPermissionThatTheCallerLacks_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	manager := company.CreateUserWithPermissions("user.manage")
	ownRole := company.FindRole(*apptest.Decode[identityapi.Me](manager.Get("/me")).RoleName)

	setPermissions(manager, ownRole, "user.manage", "cost.read").RequireProblem(http.StatusForbidden, "exceeds_own_access")
}

func TestUpdateRole_ReducesTheOnlyAdminRole_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)

	setPermissions(company.Client, company.FindRole("Admin"), "user.manage").RequireProblem(http.StatusConflict, "last_admin")
}

func TestDeleteRole_WithAUser_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateUser("Buyer")

	company.Delete("/roles/"+company.FindRole("Buyer").ID.String()).RequireProblem(http.StatusConflict, "in_use")
}

func TestListRoles_RoleOfAnAPIKey_DoesNotOfferDelete(t *testing.T) {
	company := apptest.NewCompany(t)
	require.Contains(t, company.FindRole("Buyer").AllowedActions, identityapi.RoleActionDelete)

	createAPIKey(company, "Buyer")

	assert.NotContains(t, company.FindRole("Buyer").AllowedActions, identityapi.RoleActionDelete)
}
