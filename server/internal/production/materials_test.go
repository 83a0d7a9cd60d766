package production_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/production/productionapi"
)

func TestGetWorkOrder_Planned_ShowsWhatIsShort(t *testing.T) {
	plant := newPlant(t, "14")

	component := plant.CreateWorkOrder(plant.wheelID, "10").Components[0]

	assert.Equal(t, "14", component.AvailableQty.String())
	assert.Equal(t, "6", component.ShortQty.String())
}

func TestReleaseWorkOrder_IssuesTheRequiredQtyWithScrap(t *testing.T) {
	plant := newPlant(t, "60")
	plant.ReleaseBom(plant.wheelID, []apptest.JSON{apptest.BuildBomLine(plant.rimID, "1").With(apptest.JSON{"scrap_pct": "10"})})

	released := plant.ReleaseWorkOrder(plant.wheelID, "50")

	assert.Equal(t, "55", released.Components[0].IssuedQty.String())
	assert.Equal(t, "5", plant.getStock(plant.rimID))
}

func TestReleaseWorkOrder_Shortages_ListsAllAndIssuesNothing(t *testing.T) {
	plant := newPlant(t, "100")
	hub, tyre := plant.CreateItem("HUB"), plant.CreateItem("TYRE")
	plant.ReleaseBom(plant.wheelID, []apptest.JSON{
		apptest.BuildBomLine(plant.rimID, "1"), apptest.BuildBomLine(hub.ID, "1"), apptest.BuildBomLine(tyre.ID, "1"),
	})

	problem := plant.runCommand(plant.CreateWorkOrder(plant.wheelID, "10"), "release", nil).RequireProblem(http.StatusConflict, "insufficient_stock")

	require.Len(t, problem.Shortages, 2)
	assert.ElementsMatch(t, []string{"HUB", "TYRE"}, []string{problem.Shortages[0].Sku, problem.Shortages[1].Sku})
	assert.Equal(t, "100", plant.getStock(plant.rimID))
}

func TestReleaseWorkOrder_AllowShortage_IssuesWhatIsThere(t *testing.T) {
	plant := newPlant(t, "14")

	component := plant.releaseWithShortage("10").Components[0]

	assert.Equal(t, "14", component.IssuedQty.String())
	assert.Equal(t, "6", component.ShortQty.String())
}

func TestReleaseWorkOrder_Concurrently_IssuesOnce(t *testing.T) {
	plant := newPlant(t, "100")
	planned := plant.CreateWorkOrder(plant.wheelID, "10")

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { plant.runCommand(planned, "release", nil) })
	}
	group.Wait()

	assert.Equal(t, "80", plant.getStock(plant.rimID))
}

func TestIssueMaterial_ChosenLot_OverridesTheOldest(t *testing.T) {
	plant := newPlant(t, "30")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")
	plant.AddStock(plant.rimID, "5", apptest.JSON{"lot": "L2"})

	response := plant.runCommand(released, "issue", apptest.JSON{"lines": []apptest.JSON{{"item_id": plant.rimID, "qty": "2", "lot": "L2"}}})

	assert.Equal(t, "22", apptest.Decode[productionapi.WorkOrder](response).Components[0].IssuedQty.String())
	assert.Equal(t, map[string]string{"L1": "10", "L2": "3"}, plant.listLotQtys(plant.rimID))
}

func TestReturnMaterial_RestoresStockAndValue(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")

	actual := apptest.Decode[productionapi.WorkOrder](plant.runCommand(released, "return", plant.buildRimLines("4")))

	assert.Equal(t, "80", actual.WipValue.String())
	assert.Equal(t, "20", plant.GetStockValue(plant.rimID))
}

func TestReturnMaterial_ConsumedByOutput_IsRefused(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")
	plant.BookOperation(released, "pause", "8")

	problem := plant.runCommand(released, "return", plant.buildRimLines("5")).RequireProblem(http.StatusConflict, "over_return")

	assert.Equal(t, "4", problem.Values["max_qty"])
}

func TestCancelWorkOrder_ReturnsMaterialToItsLots(t *testing.T) {
	plant := newPlant(t, "12")
	plant.AddStock(plant.rimID, "9", apptest.JSON{"lot": "L2"})

	plant.runCommand(plant.ReleaseWorkOrder(plant.wheelID, "10"), "cancel", nil).RequireSuccess()

	assert.Equal(t, map[string]string{"L1": "12", "L2": "9"}, plant.listLotQtys(plant.rimID))
}

func TestCancelWorkOrder_AfterOutputAndScrap_KeepsTheOutputAndWritesOffTheScrap(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")
	plant.BookOperation(released, "pause", "3", apptest.JSON{"scrap_qty": "1"})

	cancelled := apptest.Decode[productionapi.WorkOrder](plant.runCommand(released, "cancel", nil))

	assert.Equal(t, "3", plant.getStock(plant.wheelID))
	assert.Equal(t, "12", plant.getStock(plant.rimID))
	assert.Equal(t, "13", cancelled.ScrapCost.String())
}

func TestCancelWorkOrder_AfterOutput_KeepsTheScrapAllowanceOfTheStartedUnits(t *testing.T) {
	plant := newPlant(t, "55")
	plant.ReleaseBom(plant.wheelID, []apptest.JSON{apptest.BuildBomLine(plant.rimID, "1").With(apptest.JSON{"scrap_pct": "10"})})
	released := plant.ReleaseWorkOrder(plant.wheelID, "50")
	plant.BookOperation(released, "pause", "20")

	plant.runCommand(released, "cancel", nil).RequireSuccess()

	assert.Equal(t, "33", plant.getStock(plant.rimID))
}
