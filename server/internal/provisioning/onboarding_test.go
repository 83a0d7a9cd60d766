package provisioning_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/provisioning/provisioningapi"
)

func newSingleCompanyServer(t *testing.T) *apptest.Client {
	t.Parallel()
	return apptest.NewServer(t, func(options *apptest.Options) { options.Config.IsSignupOpen = false }).NewAnonymousClient()
}

func TestCreateCompany_GivesTheAdminASiteWithADefaultLocation(t *testing.T) {
	me := apptest.Decode[identityapi.Me](apptest.NewCompany(t, apptest.JSON{"currency": "JPY"}).Get("/me"))

	assert.Equal(t, "Admin", *me.RoleName)
	assert.Zero(t, me.Company.CurrencyDigits)
	require.Len(t, me.Sites, 1)
	assert.NotEqual(t, uuid.Nil, me.Sites[0].DefaultLocationID)
}

func TestCreateCompany_ConcurrentInFirstMode_CreatesOne(t *testing.T) {
	client := newSingleCompanyServer(t)
	statuses := make([]int, 3)

	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = client.Post("/onboarding", apptest.BuildOnboarding()).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusForbidden, http.StatusForbidden}, statuses)
}

func TestCreateCompany_EmailOfAnotherCompany_NamesTheField(t *testing.T) {
	company := apptest.NewCompany(t)

	response := company.Post("/onboarding", apptest.BuildOnboarding().With(apptest.JSON{"email": company.AdminEmail}))

	assert.Equal(t, "email", response.RequireProblem(http.StatusConflict, "duplicate").Errors[0].Field)
}

func TestCreateCompany_InvalidValue_NamesTheField(t *testing.T) {
	client := newSingleCompanyServer(t)
	invalidValues := map[string]string{
		"currency": "DEM", "timezone": "Mars/Olympus", "company_name": " ", "password": strings.Repeat("é", 40),
	}

	for field, value := range invalidValues {
		client.Post("/onboarding", apptest.BuildOnboarding().With(apptest.JSON{field: value})).RequireInvalidField(field)
	}
}

func TestCreateCompany_OnboardingClosed_IsRefusedBeforeThePasswordIsHashed(t *testing.T) {
	client := newSingleCompanyServer(t)
	client.Server.CreateCompany()
	unhashablePassword := strings.Repeat("é", 40)

	response := client.Post("/onboarding", apptest.BuildOnboarding().With(apptest.JSON{"password": unhashablePassword}))

	response.RequireProblem(http.StatusForbidden, "onboarding_closed")
}

func TestGetHealth_InFirstMode_ClosesOnboardingAfterTheFirstCompany(t *testing.T) {
	client := newSingleCompanyServer(t)
	assert.True(t, apptest.Decode[provisioningapi.Health](client.Get("/healthz")).IsOnboardingOpen)

	client.Server.CreateCompany()

	assert.False(t, apptest.Decode[provisioningapi.Health](client.Get("/healthz")).IsOnboardingOpen)
}

func TestCreateSite_ByAnAdmin_AssignsItOnlyToItsCreator(t *testing.T) {
	company := apptest.NewCompany(t)
	otherAdmin := company.CreateUser("Admin")

	company.CreateSite("North")

	assert.Len(t, apptest.Decode[identityapi.SitePage](company.Get("/sites")).Data, 2)
	assert.Len(t, apptest.Decode[identityapi.SitePage](otherAdmin.Get("/sites")).Data, 1)
}

func TestCreateSite_ByAUserWhoIsNoAdmin_AlsoAssignsItToTheAdmins(t *testing.T) {
	company := apptest.NewCompany(t)

	company.CreateUserWithPermissions("settings.manage").Post("/sites", apptest.JSON{"name": "North", "timezone": "UTC"}).RequireSuccess()

	assert.Len(t, apptest.Decode[identityapi.SitePage](company.Get("/sites")).Data, 2)
}
