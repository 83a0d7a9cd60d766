package identity_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/identity/identityapi"
)

func encodePNG(t *testing.T, source image.Image) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, source))
	return encoded.Bytes()
}

func createDepartment(company *apptest.Company, siteID uuid.UUID) identityapi.Department {
	return apptest.Decode[identityapi.Department](company.Post("/departments", apptest.JSON{"site_id": siteID, "name": "Assembly"}))
}

func TestUpdateCompany_ShowsInEveryUsersProfile(t *testing.T) {
	company := apptest.NewCompany(t)

	company.Put("/company", apptest.JSON{
		"name": "Acme", "tax_rate_pct": "19", "scrap_reasons": []string{" Burr", "Dent", "burr"}, "version": 1,
	}).RequireSuccess()

	actual := apptest.Decode[identityapi.Me](company.CreateUser("Operator").Get("/me")).Company
	assert.Equal(t, "19", actual.TaxRatePct.String())
	assert.Equal(t, []string{"Burr", "Dent"}, actual.ScrapReasons)
}

func TestUpdateCompany_StaleVersion_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	body := apptest.JSON{"name": "Acme", "scrap_reasons": []string{"Burr"}, "version": 1}
	company.Put("/company", body).RequireSuccess()

	company.Put("/company", body).RequireProblem(http.StatusConflict, "version_conflict")
}

func TestUpdateCompanyLogo_16BitImage_IsStoredWith8Bits(t *testing.T) {
	company := apptest.NewCompany(t)
	bounds := image.Rect(0, 0, 4, 2)

	company.Put("/company/logo", apptest.JSON{"png": encodePNG(t, image.NewNRGBA64(bounds))}).RequireSuccess()

	assert.Equal(t, encodePNG(t, image.NewNRGBA(bounds)), *apptest.Decode[identityapi.CompanyLogo](company.Get("/company/logo")).Png)
}

func TestUpdateCompanyLogo_NotAPNG_NamesTheField(t *testing.T) {
	apptest.NewCompany(t).Put("/company/logo", apptest.JSON{"png": []byte("GIF89a")}).RequireInvalidField("png")
}

func TestUpdateCompanyLogo_TooManyPixels_NamesTheField(t *testing.T) {
	content := encodePNG(t, image.NewGray(image.Rect(0, 0, 1201, 1)))

	apptest.NewCompany(t).Put("/company/logo", apptest.JSON{"png": content}).RequireInvalidField("png")
}

func TestUpdateSite_ChangesTheTimezone(t *testing.T) {
	company := apptest.NewCompany(t)

	company.Put("/sites/"+company.SiteID.String(), apptest.JSON{"name": "Main", "timezone": "Asia/Tokyo", "version": 1}).RequireSuccess()

	assert.Equal(t, "Asia/Tokyo", apptest.Decode[identityapi.Me](company.Get("/me")).Sites[0].Timezone)
}

func TestUpdateUser_DepartmentOfAnotherSite_NamesTheField(t *testing.T) {
	company := apptest.NewCompany(t)
	department := createDepartment(company, company.CreateSite("North").ID)

	updateUser(company.Client, company.CreateUser("Operator").UserID, apptest.JSON{"department_ids": []uuid.UUID{department.ID}}).
		RequireInvalidField("department_ids")
}

func TestDeleteDepartment_RemovesItFromItsUsers(t *testing.T) {
	company := apptest.NewCompany(t)
	department := createDepartment(company, company.SiteID)
	updateUser(company.Client, company.UserID, apptest.JSON{"department_ids": []uuid.UUID{department.ID}}).RequireSuccess()

	company.Delete("/departments/" + department.ID.String()).RequireSuccess()

	assert.Empty(t, apptest.Decode[identityapi.User](company.Get("/users/"+company.UserID.String())).DepartmentIds)
}
