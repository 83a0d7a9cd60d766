package production_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/production/productionapi"
)

func TestReverseOperationLog_Completion_ReopensTheOrderWithItsValue(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")

	plant.reverseLog(plant.BookOperation(released, "complete", "9", apptest.JSON{"scrap_qty": "1"})).RequireSuccess()

	actual := plant.GetWorkOrder(released.ID)
	assert.Equal(t, productionapi.WorkOrderStatusPaused, actual.Status)
	assert.Equal(t, "100", actual.WipValue.String())
	assert.Equal(t, "0", actual.ScrapQty.String())
	assert.Equal(t, "0", plant.getStock(plant.wheelID))
}

func TestReverseOperationLog_ThenBookingAgain_GivesTheSameValue(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")
	plant.reverseLog(plant.BookOperation(released, "complete", "1")).RequireSuccess()

	plant.BookOperation(released, "complete", "10")

	assert.Equal(t, "130", plant.GetStockValue(plant.wheelID))
}

func TestReverseOperationLog_ReturnsWhatTheBookingIssued(t *testing.T) {
	plant := newPlant(t, "40")
	log := plant.BookOperation(plant.ReleaseWorkOrder(plant.wheelID, "10"), "complete", "11")

	plant.reverseLog(log).RequireSuccess()

	assert.Equal(t, "20", plant.getStock(plant.rimID))
}

func TestReverseOperationLog_InspectedOutput_LeavesNothingInQuarantine(t *testing.T) {
	plant := newPlant(t, "20")
	log := plant.BookOperation(plant.ReleaseWorkOrder(plant.wheelID, "10"), "complete", "10", apptest.JSON{"request_inspection": true})

	plant.reverseLog(log).RequireSuccess()

	assert.Equal(t, "0", plant.GetItem(plant.wheelID).QuarantineQty.String())
}

func TestReverseOperationLog_Twice_IsRefused(t *testing.T) {
	plant := newPlant(t, "20")
	log := plant.BookOperation(plant.ReleaseWorkOrder(plant.wheelID, "10"), "pause", "4")
	plant.reverseLog(log).RequireSuccess()

	plant.reverseLog(log).RequireProblem(http.StatusConflict, "already_reversed")
}

func TestReverseOperationLog_OutputIssuedSince_NamesTheBlockingOrder(t *testing.T) {
	plant := newPlant(t, "20")
	log := plant.BookOperation(plant.ReleaseWorkOrder(plant.wheelID, "10"), "complete", "10")
	bike := plant.CreateItem("BIKE")
	plant.ReleaseBom(bike.ID, []apptest.JSON{apptest.BuildBomLine(plant.wheelID, "2")})
	bikeOrder := plant.ReleaseWorkOrder(bike.ID, "1")

	problem := plant.reverseLog(log).RequireProblem(http.StatusConflict, "reversal_blocked")

	assert.Equal(t, bikeOrder.Number, problem.Values["blocking_label"])
}

func TestReverseOperationLog_EarlierOutputOfACompletedOrder_AsksForTheCompletionFirst(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")
	pause := plant.BookOperation(released, "pause", "4")
	completion := plant.BookOperation(released, "complete", "6")

	plant.reverseLog(pause).RequireProblem(http.StatusConflict, "completion_not_reversed")

	plant.reverseLog(completion).RequireSuccess()
	plant.reverseLog(pause).RequireSuccess()
	assert.Equal(t, "0", plant.getStock(plant.wheelID))
}

func TestReverseOperationLog_ClosedOrder_IsRefused(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")
	log := plant.BookOperation(released, "complete", "10")
	plant.runCommand(released, "close", nil).RequireSuccess()

	plant.reverseLog(log).RequireProblem(http.StatusConflict, "invalid_status")
}

func TestReverseOperationLog_IssuedMaterialCountedSince_IsNotAddedTwice(t *testing.T) {
	plant := newPlant(t, "40")
	log := plant.BookOperation(plant.ReleaseWorkOrder(plant.wheelID, "10"), "complete", "11")
	plant.AddStock(plant.rimID, "2")

	plant.reverseLog(log).RequireSuccess()

	assert.Equal(t, "20", plant.getStock(plant.rimID))
}

func TestReverseOperationLog_IssuedMaterialCountedOfflineBefore_IsNotAddedTwice(t *testing.T) {
	plant := newPlant(t, "40")
	log := plant.BookOperation(plant.ReleaseWorkOrder(plant.wheelID, "10"), "complete", "11")
	countedAt := plant.Server.Clock.Now()
	plant.reverseLog(log).RequireSuccess()

	plant.Post("/stock-counts", apptest.JSON{"location_id": plant.LocationID, "occurred_at": countedAt, "lines": []apptest.JSON{
		{"item_id": plant.rimID, "lot": "L1", "counted_qty": "20"},
	}}).RequireSuccess()

	assert.Equal(t, "20", plant.getStock(plant.rimID))
}
