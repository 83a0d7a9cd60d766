package identity_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/identity/identityapi"
)

// updateUser replaces a user with its stored fields and overrides.
func updateUser(client *apptest.Client, id uuid.UUID, overrides apptest.JSON) *apptest.Response {
	path := "/users/" + id.String()
	user := apptest.Decode[identityapi.User](client.Get(path))
	return client.Put(path, apptest.JSON{
		"email": user.Email, "name": user.Name, "role_id": user.RoleID, "site_ids": user.SiteIds, "version": user.Version,
	}.With(overrides))
}

func signIn(server *apptest.Server, email, password string) *apptest.Response {
	return server.NewAnonymousClient().Post("/auth/login", apptest.JSON{"email": email, "password": password})
}

func withToken(server *apptest.Server, token string) *apptest.Client {
	return server.NewAnonymousClient().WithHeader("Authorization", "Bearer "+token)
}

func TestCreateUser_WithPassword_SignsInWithTheRole(t *testing.T) {
	company := apptest.NewCompany(t)
	user := apptest.Decode[identityapi.User](company.Post("/users", company.BuildUser("Operator")))

	tokens := apptest.Decode[identityapi.Tokens](signIn(company.Server, user.Email, apptest.Password))

	me := apptest.Decode[identityapi.Me](withToken(company.Server, tokens.AccessToken).Get("/me"))
	assert.Equal(t, company.FindRole("Operator").Permissions, me.Permissions)
}

func TestCreateUser_WithoutRole_HasNoPermissions(t *testing.T) {
	company := apptest.NewCompany(t)

	user := apptest.Decode[identityapi.User](company.Post("/users", apptest.JSON{
		"email": apptest.GenerateEmail(), "name": "New", "site_ids": []uuid.UUID{company.SiteID},
	}))

	assert.Empty(t, apptest.Decode[identityapi.Me](company.Server.NewClient(user.ID).Get("/me")).Permissions)
}

func TestCreateUser_DuplicateEmail_NamesTheField(t *testing.T) {
	company := apptest.NewCompany(t)

	response := company.Post("/users", company.BuildUser("Sales").With(apptest.JSON{"email": company.AdminEmail}))

	assert.Equal(t, "email", response.RequireProblem(http.StatusConflict, "duplicate").Errors[0].Field)
}

func TestCreateUser_RoleBeyondTheCallersPermissions_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	manager := company.CreateUserWithPermissions("user.manage")

	manager.Post("/users", company.BuildUser("Finance")).RequireProblem(http.StatusForbidden, "exceeds_own_access")
}

func TestCreateUser_SiteThatTheCallerLacks_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	otherSite := company.CreateSite("North")
	body := company.BuildUser("Sales").With(apptest.JSON{"site_ids": []uuid.UUID{otherSite.ID}})

	company.CreateUser("Admin").Post("/users", body).RequireProblem(http.StatusNotFound, "not_found")
}

func TestUpdateUser_UserWithMorePermissions_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	manager := company.CreateUserWithPermissions("user.manage")

	response := updateUser(manager, company.UserID, apptest.JSON{"password": "another password"})

	response.RequireProblem(http.StatusForbidden, "exceeds_own_access")
}

func TestUpdateUser_StaleVersion_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	userID := company.CreateUser("Sales").UserID
	updateUser(company.Client, userID, apptest.JSON{"name": "First"}).RequireSuccess()

	updateUser(company.Client, userID, apptest.JSON{"version": 1}).RequireProblem(http.StatusConflict, "version_conflict")
}

func TestUpdateUser_NewPassword_EndsTheirSignIns(t *testing.T) {
	company := apptest.NewCompany(t)
	user := apptest.Decode[identityapi.User](company.Post("/users", company.BuildUser("Sales")))
	tokens := apptest.Decode[identityapi.Tokens](signIn(company.Server, user.Email, apptest.Password))

	updateUser(company.Client, user.ID, apptest.JSON{"password": "another password"}).RequireSuccess()

	company.Post("/auth/refresh", apptest.JSON{"refresh_token": tokens.RefreshToken}).
		RequireProblem(http.StatusUnauthorized, "invalid_refresh_token")
}

func TestUpdateUser_LastAdminGetsAnotherRole_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)

	response := updateUser(company.Client, company.UserID, apptest.JSON{"role_id": company.FindRole("Sales").ID})

	response.RequireProblem(http.StatusConflict, "last_admin")
}

func TestUpdateUser_LastAdminOfASiteLeavesIt_NamesTheSite(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateSite("North")

	response := updateUser(company.Client, company.UserID, apptest.JSON{"site_ids": []uuid.UUID{company.SiteID}})

	assert.Equal(t, "North", response.RequireProblem(http.StatusConflict, "last_admin").Values["site_name"])
}

func TestDeactivateUser_RefusesTheirNextRequest(t *testing.T) {
	company := apptest.NewCompany(t)
	operator := company.CreateUser("Operator")
	operator.Get("/me").RequireSuccess()

	company.Post("/users/"+operator.UserID.String()+"/deactivate", nil).RequireSuccess()

	operator.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestDeactivateUser_TwoAdminsAtOnce_LeavesOne(t *testing.T) {
	company := apptest.NewCompany(t)
	admins := []*apptest.Client{company.Client, company.CreateUser("Admin")}
	statuses := make([]int, len(admins))

	var group sync.WaitGroup
	for index, admin := range admins {
		group.Go(func() { statuses[index] = admin.Post("/users/"+admin.UserID.String()+"/deactivate", nil).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestListColleagues_OmitsDeactivatedUsersAndOtherSites(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateUser("Buyer", company.CreateSite("North").ID)
	company.Post("/users/"+company.CreateUser("Sales").UserID.String()+"/deactivate", nil).RequireSuccess()

	colleagues := apptest.Decode[identityapi.ColleaguePage](company.CreateUser("Operator").Get("/colleagues")).Data

	require.Len(t, colleagues, 2)
	assert.Equal(t, []string{"Admin", "Operator"}, []string{colleagues[0].Name, colleagues[1].Name})
}
