package production_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/production/productionapi"
)

func TestCreateOperationLog_NineGoodOneScrapOnTheLastOperation_CompletesTheOrder(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")

	log := plant.BookOperation(released, "complete", "9", apptest.JSON{"scrap_qty": "1", "scrap_reason": "Bent"})

	assert.Equal(t, productionapi.WorkOrderStatusCompleted, log.WoStatus)
	assert.Equal(t, map[string]string{released.Number: "9"}, plant.listLotQtys(plant.wheelID))
	assert.Equal(t, "130", plant.GetStockValue(plant.wheelID))
}

func TestCreateOperationLog_PauseWith18ThenCompleteWith12_PostsBothOutputs(t *testing.T) {
	plant := newPlant(t, "60")
	released := plant.ReleaseWorkOrder(plant.wheelID, "30")

	assert.Equal(t, productionapi.WorkOrderStatusPaused, plant.BookOperation(released, "pause", "18").WoStatus)
	assert.Equal(t, "18", plant.getStock(plant.wheelID))
	assert.Equal(t, "234", plant.GetStockValue(plant.wheelID))

	assert.Equal(t, productionapi.WorkOrderStatusCompleted, plant.BookOperation(released, "complete", "12").WoStatus)
	assert.Equal(t, "30", plant.getStock(plant.wheelID))
	assert.Equal(t, "390", plant.GetStockValue(plant.wheelID))
}

func TestCreateOperationLog_ScrapOnTwoOperations_PostsOnlyTheLastGoodQty(t *testing.T) {
	plant := newPlant(t, "80")
	released := plant.ReleaseWorkOrder(plant.wheelID, "40")

	plant.BookOperation(released, "complete", "37", firstOperation, apptest.JSON{"scrap_qty": "3"})
	plant.BookOperation(released, "complete", "36", apptest.JSON{"scrap_qty": "1"})

	assert.Equal(t, "36", plant.getStock(plant.wheelID))
	assert.Equal(t, "4", plant.GetWorkOrder(released.ID).ScrapQty.String())
	// 400 of material, 40 units of 2 minutes and 37 units of 1 minute.
	assert.Equal(t, "517", plant.GetStockValue(plant.wheelID))
}

func TestCreateOperationLog_CompleteWithoutAnyQty_IsRefused(t *testing.T) {
	plant := newPlant(t, "20")

	plant.Post("/operation-logs", apptest.BuildOperationLog(plant.ReleaseWorkOrder(plant.wheelID, "10"), "complete", "0")).RequireInvalidField("good_qty")
}

func TestCreateOperationLog_CompleteWithZeroAfterAPause_StoresTheRemainderAsScrapCost(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")
	plant.BookOperation(released, "pause", "6")

	plant.BookOperation(released, "complete", "0")

	assert.Equal(t, "40", plant.GetWorkOrder(released.ID).ScrapCost.String())
	assert.Equal(t, "78", plant.GetStockValue(plant.wheelID))
}

func TestCreateOperationLog_EndingShortWithReturn_ReturnsTheUnusedMaterial(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")

	plant.BookOperation(released, "complete", "6", apptest.JSON{"return_unused_material": true})

	assert.Equal(t, "8", plant.getStock(plant.rimID))
	assert.Equal(t, "78", plant.GetStockValue(plant.wheelID))
}

func TestCreateOperationLog_CumulativeGoodAbove110Percent_IsRefused(t *testing.T) {
	plant := newPlant(t, "40")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")
	plant.BookOperation(released, "pause", "6")

	problem := plant.Post("/operation-logs", apptest.BuildOperationLog(released, "complete", "6")).RequireProblem(http.StatusConflict, "over_production")

	assert.Equal(t, "11", problem.Values["max_qty"])
}

func TestCreateOperationLog_OutputBeyondTheIssuedMaterial_IssuesTheRest(t *testing.T) {
	plant := newPlant(t, "40")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")

	plant.BookOperation(released, "complete", "11")

	assert.Equal(t, "18", plant.getStock(plant.rimID))
}

func TestCreateOperationLog_OutputWithoutMaterial_IsRefusedAndBooksNothing(t *testing.T) {
	plant := newPlant(t, "14")
	released := plant.releaseWithShortage("10")

	plant.Post("/operation-logs", apptest.BuildOperationLog(released, "complete", "8")).RequireProblem(http.StatusConflict, "insufficient_stock")

	assert.Equal(t, productionapi.OperationStatusWaiting, plant.GetWorkOrder(released.ID).Operations[1].Status)
}

func TestCreateOperationLog_PartialOutputOfAnOrderReleasedShort_TakesItsFullMaterialValue(t *testing.T) {
	plant := newPlant(t, "8")
	released := plant.releaseWithShortage("10")

	plant.BookOperation(released, "pause", "4")

	assert.Equal(t, "52", plant.GetStockValue(plant.wheelID))
}

func TestCreateOperationLog_PlannedOrder_IsRefused(t *testing.T) {
	plant := newPlant(t, "20")

	plant.Post("/operation-logs", apptest.BuildOperationLog(plant.CreateWorkOrder(plant.wheelID, "10"), "start", "0")).
		RequireProblem(http.StatusConflict, "invalid_status")
}

func TestCreateOperationLog_CompletedOperation_IsRefused(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")
	plant.BookOperation(released, "complete", "5", firstOperation)

	plant.Post("/operation-logs", apptest.BuildOperationLog(released, "complete", "5").With(firstOperation)).
		RequireProblem(http.StatusConflict, "operation_done")
}

func TestCreateOperationLog_RequestInspection_QuarantinesTheOutput(t *testing.T) {
	plant := newPlant(t, "20")

	plant.BookOperation(plant.ReleaseWorkOrder(plant.wheelID, "10"), "complete", "10", apptest.JSON{"request_inspection": true})

	assert.Equal(t, "10", plant.GetItem(plant.wheelID).QuarantineQty.String())
}

func TestCreateOperationLog_InspectionOfLaterOutput_QuarantinesItAtItsOwnLocation(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")
	plant.BookOperation(released, "pause", "6", apptest.JSON{"location_id": plant.CreateLocation("SHELF").ID})

	plant.BookOperation(released, "complete", "4", apptest.JSON{"request_inspection": true})

	lots := plant.ListStockLots(plant.wheelID)
	assert.Len(t, lots, 2)
	assert.Equal(t, "DEFAULT quarantine", lots[1].LocationCode+" "+string(lots[1].Status))
}
