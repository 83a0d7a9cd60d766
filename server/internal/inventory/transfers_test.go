package inventory_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/inventory/inventoryapi"
)

func TestCreateStockTransfer_SentThreeTimesWithOneKey_PostsOneMove(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")
	body := plant.buildTransfer(plant.CreateLocation("SHELF").ID, "10")
	client := plant.WithHeader("Idempotency-Key", uuid.NewString())

	for range 3 {
		client.Post("/stock-transfers", body).RequireSuccess()
	}

	assert.ElementsMatch(t, []string{"DEFAULT L1 available 40", "SHELF L1 available 10"}, plant.describeStock())
}

func TestCreateStockTransfer_BetweenSites_CarriesValue(t *testing.T) {
	plant := newPlant(t)
	site := plant.CreateSite("Second")
	plant.receive("L1", "10", "4")

	plant.transfer(site.DefaultLocationID, "3")

	assert.Equal(t, "28", plant.GetStockValue(plant.itemID, plant.SiteID))
	assert.Equal(t, "12", plant.GetStockValue(plant.itemID, site.ID))
}

func TestCreateStockTransfer_TargetSiteNotAssigned_IsNotFound(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "4")
	body := plant.buildTransfer(plant.CreateSite("Second").DefaultLocationID, "3")

	problem := plant.CreateUser("Storekeeper").Post("/stock-transfers", body).RequireProblem(http.StatusNotFound, "not_found")

	assert.Equal(t, "to_location_id", problem.Errors[0].Field)
}

func TestCreateStockTransfer_HeldStockToAnotherSite_StaysHeldUntilReleased(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "4")
	inspection := plant.hold("L1", "10")

	plant.transfer(plant.CreateSite("Second").DefaultLocationID, "10")

	assert.Equal(t, []string{"DEFAULT L1 quarantine 10"}, plant.describeStock())
	plant.release(inspection)
	assert.Equal(t, []string{"DEFAULT L1 available 10"}, plant.describeStock())
}

func TestCreateStockTransfer_MoreThanTheLocationHas_ReportsShortage(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "4")

	response := plant.Post("/stock-transfers", plant.buildTransfer(plant.CreateLocation("SHELF").ID, "12"))

	assert.Equal(t, "10", response.RequireProblem(http.StatusConflict, "insufficient_stock").Shortages[0].AvailableQty.String())
}

func TestCreateStockTransfer_SameLocation_IsInvalid(t *testing.T) {
	plant := newPlant(t)

	plant.Post("/stock-transfers", plant.buildTransfer(plant.LocationID, "1")).RequireInvalidField("to_location_id")
}

func TestCreateStockTransfer_FractionOfIntegerItem_IsInvalid(t *testing.T) {
	plant := newPlant(t)

	plant.Post("/stock-transfers", plant.buildTransfer(plant.CreateLocation("SHELF").ID, "1.5")).RequireInvalidField("qty")
}

func TestCreateStockTransfer_OldLotMoved_KeepsItsAge(t *testing.T) {
	plant := newPlant(t)
	plant.receive("OLD", "5", "1")
	plant.receive("NEW", "5", "1")
	plant.transfer(plant.CreateLocation("SHELF").ID, "5", JSON{"lot": "OLD"})

	plant.dispatch("", "5")

	assert.Equal(t, []string{"DEFAULT NEW available 5"}, plant.describeStock())
}

func TestReverseStockTransfer_BetweenSites_RestoresStockAndValue(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "4")
	transfer := plant.transfer(plant.CreateSite("Second").DefaultLocationID, "3")

	reversed := apptest.Decode[inventoryapi.StockTransfer](plant.Post("/stock-transfers/"+transfer.ID.String()+"/reverse", JSON{"reason": "Wrong site"}))

	assert.Empty(t, reversed.AllowedActions)
	assert.Equal(t, []string{"DEFAULT L1 available 10"}, plant.describeStock())
	assert.Equal(t, "40", plant.GetStockValue(plant.itemID, plant.SiteID))
}

func TestReverseStockTransfer_Twice_IsRefused(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "4")
	path := "/stock-transfers/" + plant.transfer(plant.CreateLocation("SHELF").ID, "3").ID.String() + "/reverse"
	plant.Post(path, JSON{"reason": "Wrong shelf"}).RequireSuccess()

	plant.Post(path, JSON{"reason": "Wrong shelf"}).RequireProblem(http.StatusConflict, "already_reversed")
}
