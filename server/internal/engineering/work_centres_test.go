package engineering_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/engineering/engineeringapi"
)

func TestCreateWorkCentre_DuplicateName_NamesTheField(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateWorkCentre("Welding")

	response := company.Post("/work-centres", apptest.JSON{"site_id": company.SiteID, "name": "WELDING", "capacity_min_per_day": 60})

	assert.Equal(t, "name", response.RequireProblem(http.StatusConflict, "duplicate").Errors[0].Field)
}

func TestGetWorkCentre_WithoutCostRead_OmitsTheRate(t *testing.T) {
	company := apptest.NewCompany(t)
	workCentre := company.CreateWorkCentre("Welding", apptest.JSON{"hourly_rate": "25"})

	actual := apptest.Decode[engineeringapi.WorkCentre](company.CreateUser("Operator").Get("/work-centres/" + workCentre.ID.String()))

	assert.Nil(t, actual.HourlyRate)
}

func TestGetWorkCentre_WithoutBomWrite_AllowsNoAction(t *testing.T) {
	company := apptest.NewCompany(t)
	path := "/work-centres/" + company.CreateWorkCentre("Welding").ID.String()

	assert.Empty(t, apptest.Decode[engineeringapi.WorkCentre](company.CreateUser("Operator").Get(path)).AllowedActions)
}

func TestUpdateWorkCentre_WithoutCostRead_KeepsTheRate(t *testing.T) {
	company := apptest.NewCompany(t)
	path := "/work-centres/" + company.CreateWorkCentre("Welding", apptest.JSON{"hourly_rate": "25"}).ID.String()
	body := apptest.JSON{"site_id": company.SiteID, "name": "Welding", "capacity_min_per_day": 60, "version": 1}

	company.CreateUserWithPermissions("wo.read", "bom.write").Put(path, body).RequireSuccess()

	assert.Equal(t, "25", apptest.Decode[engineeringapi.WorkCentre](company.Get(path)).HourlyRate.String())
}

func TestUpdateWorkCentre_StaleVersion_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	path := "/work-centres/" + company.CreateWorkCentre("Welding").ID.String()
	body := apptest.JSON{"site_id": company.SiteID, "name": "Welding", "capacity_min_per_day": 960, "version": 1}
	require.EqualValues(t, 960, apptest.Decode[engineeringapi.WorkCentre](company.Put(path, body)).CapacityMinPerDay)

	company.Put(path, body).RequireProblem(http.StatusConflict, "version_conflict")
}

func TestArchiveWorkCentre_HidesItFromTheDefaultList(t *testing.T) {
	company := apptest.NewCompany(t)
	company.Post("/work-centres/"+company.CreateWorkCentre("Welding").ID.String()+"/archive", nil).RequireSuccess()

	assert.Empty(t, apptest.Decode[engineeringapi.WorkCentrePage](company.Get("/work-centres")).Data)
	assert.Len(t, apptest.Decode[engineeringapi.WorkCentrePage](company.Get("/work-centres?status=archived")).Data, 1)
}

func TestDeleteWorkCentre_UsedByARouting_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	workCentre := company.CreateWorkCentre("Welding")
	company.CreateBom(company.CreateItem("FRAME").ID, nil, apptest.BuildBomOperation(10, workCentre.ID, "5"))

	company.Delete("/work-centres/"+workCentre.ID.String()).RequireProblem(http.StatusConflict, "in_use")
}
