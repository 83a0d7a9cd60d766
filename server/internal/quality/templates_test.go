package quality_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/quality/qualityapi"
)

func TestUpdateTemplate_KeepsTheLimitsOfExistingInspections(t *testing.T) {
	company := apptest.NewCompany(t)
	inspection := startDiameterInspection(company)

	checks := []JSON{buildDiameterCheck().With(JSON{"max": "11"})}
	company.Put(buildTemplatePath(inspection.ItemID), JSON{"version": 2, "checks": checks}).RequireSuccess()

	assert.Equal(t, "10.2", listInspections(company, "")[0].Results[0].Max.String())
}

func TestUpdateTemplate_StaleVersion_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	inspection := startDiameterInspection(company)

	response := company.Put(buildTemplatePath(inspection.ItemID), JSON{"version": 1, "checks": []JSON{}})

	response.RequireProblem(http.StatusConflict, "version_conflict")
}

func TestUpdateTemplate_InvalidCheck_NamesTheField(t *testing.T) {
	company := apptest.NewCompany(t)
	path := buildTemplatePath(company.CreateItem("HUB").ID)
	checksByField := map[string][]JSON{
		"checks.0.max":  {buildDiameterCheck().With(JSON{"max": "9"})},
		"checks.0.kind": {buildDiameterCheck().With(JSON{"kind": "pass_fail"})},
		"checks.1.name": {buildDiameterCheck(), buildDiameterCheck().With(JSON{"name": " diameter"})},
	}

	for field, checks := range checksByField {
		company.Put(path, JSON{"version": 1, "checks": checks}).RequireInvalidField(field)
	}
}

func TestListTemplates_ListsOnlyItemsWithChecks(t *testing.T) {
	company := apptest.NewCompany(t)
	inspection := startDiameterInspection(company)
	company.Put(buildTemplatePath(company.CreateItem("RIM").ID), JSON{"version": 1, "checks": []JSON{}}).RequireSuccess()

	templates := apptest.Decode[qualityapi.InspectionTemplatePage](company.Get("/inspection-templates")).Data

	require.Len(t, templates, 1)
	assert.Equal(t, inspection.ItemID, templates[0].ItemID)
}
