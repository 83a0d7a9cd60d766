package inventory_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
)

func TestCreateLocation_CodeDiffersOnlyInCase_IsDuplicate(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateLocation("A-01")

	problem := company.Post("/locations", JSON{"site_id": company.SiteID, "code": "a-01"}).RequireProblem(http.StatusConflict, "duplicate")

	assert.Equal(t, "code", problem.Errors[0].Field)
}

func TestUpdateLocation_StaleVersion_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	path := "/locations/" + company.CreateLocation("A-01").ID.String()
	body := JSON{"site_id": company.SiteID, "code": "A-02", "version": 1}
	company.Put(path, body).RequireSuccess()

	company.Put(path, body).RequireProblem(http.StatusConflict, "version_conflict")
}

func TestArchiveLocation_WithStock_IsRefused(t *testing.T) {
	plant := newPlant(t)
	location := plant.CreateLocation("A-01")
	plant.AddStock(plant.itemID, "1", JSON{"location_id": location.ID})

	plant.Post("/locations/"+location.ID.String()+"/archive", nil).RequireProblem(http.StatusConflict, "location_not_empty")
}

func TestArchiveLocation_Empty_RefusesNewStock(t *testing.T) {
	plant := newPlant(t)
	plant.AddStock(plant.itemID, "1")
	location := plant.CreateLocation("A-01")

	plant.Post("/locations/"+location.ID.String()+"/archive", nil).RequireSuccess()

	plant.Post("/stock-transfers", plant.buildTransfer(location.ID, "1")).RequireProblem(http.StatusConflict, "location_archived")
}

func TestDeleteLocation_Default_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)

	company.Delete("/locations/"+company.LocationID.String()).RequireProblem(http.StatusConflict, "default_location")
}

func TestDeleteLocation_WithHistory_IsInUse(t *testing.T) {
	plant := newPlant(t)
	location := plant.CreateLocation("A-01")
	plant.count("L1", "0", JSON{"location_id": location.ID})

	plant.Delete("/locations/"+location.ID.String()).RequireProblem(http.StatusConflict, "in_use")
}
