package production_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/production"
	"taktline/server/internal/production/productionapi"
)

func listNumbers(page productionapi.WorkOrderPage) []string {
	numbers := make([]string, len(page.Data))
	for index, workOrder := range page.Data {
		numbers[index] = workOrder.Number
	}
	return numbers
}

func TestCreateWorkOrder_LaterRevision_DoesNotChangeIt(t *testing.T) {
	plant := newPlant(t, "0")
	planned := plant.CreateWorkOrder(plant.wheelID, "10")

	plant.ReleaseBom(plant.wheelID, []apptest.JSON{apptest.BuildBomLine(plant.rimID, "3")})

	actual := plant.GetWorkOrder(planned.ID)
	assert.Equal(t, "20", actual.Components[0].RequiredQty.String())
	assert.Len(t, actual.Operations, 2)
}

func TestCreateWorkOrder_BomWithoutOperations_HasOperation10WithoutWorkCentre(t *testing.T) {
	plant := newPlant(t, "0")
	plant.ReleaseBom(plant.wheelID, []apptest.JSON{apptest.BuildBomLine(plant.rimID, "1")})

	operations := plant.CreateWorkOrder(plant.wheelID, "1").Operations

	require.Len(t, operations, 1)
	assert.EqualValues(t, 10, operations[0].Seq)
	assert.Nil(t, operations[0].WorkCentreID)
}

func TestCreateWorkOrder_ItemOnTwoLines_RoundsEachLineAndMergesThem(t *testing.T) {
	plant := newPlant(t, "0")
	line := apptest.BuildBomLine(plant.rimID, "1").With(apptest.JSON{"scrap_pct": "5"})
	plant.ReleaseBom(plant.wheelID, []apptest.JSON{line, line})

	components := plant.CreateWorkOrder(plant.wheelID, "7").Components

	require.Len(t, components, 1)
	assert.Equal(t, "16", components[0].RequiredQty.String())
}

func TestCreateWorkOrder_ServiceLine_IsNotAComponent(t *testing.T) {
	plant := newPlant(t, "0")
	plating := plant.CreateItem("PLATING", apptest.JSON{"type": "service"})
	plant.ReleaseBom(plant.wheelID, []apptest.JSON{apptest.BuildBomLine(plating.ID, "1")})

	assert.Empty(t, plant.ReleaseWorkOrder(plant.wheelID, "1").Components)
}

func TestCreateWorkOrder_AtAnotherSite_UsesThatSitesWorkCentreOfTheSameName(t *testing.T) {
	plant := newPlant(t, "0")
	site := plant.CreateSite("Second plant")
	bench := plant.CreateWorkCentre("bench", apptest.JSON{"site_id": site.ID})

	actual := plant.CreateWorkOrder(plant.wheelID, "1", apptest.JSON{"site_id": site.ID})

	assert.Equal(t, &bench.ID, actual.Operations[0].WorkCentreID)
}

func TestCreateWorkOrder_WithoutReleasedBom_IsRefused(t *testing.T) {
	plant := newPlant(t, "0")

	plant.Post("/work-orders", plant.BuildWorkOrder(plant.rimID, "1")).RequireProblem(http.StatusConflict, "no_released_bom")
}

func TestCreateWorkOrder_InvalidValue_NamesTheField(t *testing.T) {
	plant := newPlant(t, "0")

	for field, value := range (apptest.JSON{"qty": "1.5", "due_date": plant.GetDate(-1)}) {
		plant.Post("/work-orders", plant.BuildWorkOrder(plant.wheelID, "1").With(apptest.JSON{field: value})).RequireInvalidField(field)
	}
}

func TestCreateWorkOrders_NumbersThemInInputOrder(t *testing.T) {
	plant := newPlant(t, "0")
	newOrder := production.NewWorkOrder{ItemID: plant.wheelID, Qty: decimal.NewFromInt(3), StartDate: plant.GetDate(0), DueDate: plant.GetDate(1)}

	var created []production.CreatedWorkOrder
	require.NoError(t, plant.Transact(func(tx *database.Tx) (err error) {
		created, err = production.CreateWorkOrders(t.Context(), tx, plant.SiteID, []production.NewWorkOrder{newOrder, newOrder})
		return err
	}))

	assert.Equal(t, []string{"WO-2027-0001", "WO-2027-0002"}, []string{created[0].Number, created[1].Number})
	assert.Equal(t, "6", plant.GetWorkOrder(created[1].ID).Components[0].RequiredQty.String())
}

func TestSetStartDates_KeepsTheDueDate(t *testing.T) {
	plant := newPlant(t, "0")
	planned := plant.CreateWorkOrder(plant.wheelID, "1")

	require.NoError(t, plant.Transact(func(tx *database.Tx) error {
		return production.SetStartDates(t.Context(), tx, []production.StartDateChange{{ID: planned.ID, StartDate: plant.GetDate(9)}})
	}))

	actual := plant.GetWorkOrder(planned.ID)
	assert.Equal(t, plant.GetDate(9), actual.StartDate)
	assert.Equal(t, planned.DueDate, actual.DueDate)
}

func TestUpdateWorkOrder_NewQtyWhilePlanned_RecomputesTheComponents(t *testing.T) {
	plant := newPlant(t, "0")
	planned := plant.CreateWorkOrder(plant.wheelID, "10")

	response := plant.Put("/work-orders/"+planned.ID.String(), plant.BuildWorkOrder(plant.wheelID, "15").With(apptest.JSON{"version": 1}))

	assert.Equal(t, "30", apptest.Decode[productionapi.WorkOrder](response).Components[0].RequiredQty.String())
}

func TestUpdateWorkOrder_NewQtyAfterRelease_IsRefused(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")

	response := plant.Put("/work-orders/"+released.ID.String(), plant.BuildWorkOrder(plant.wheelID, "15").With(apptest.JSON{"version": released.Version}))

	response.RequireProblem(http.StatusConflict, "invalid_status")
}

func TestDeleteWorkOrder_Released_IsRefused(t *testing.T) {
	plant := newPlant(t, "20")

	plant.Delete("/work-orders/"+plant.ReleaseWorkOrder(plant.wheelID, "10").ID.String()).RequireProblem(http.StatusConflict, "invalid_status")
}

func TestRerouteWorkOrder_ValuesOutputAtTheNewWorkCentresRate(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")
	robot := plant.CreateWorkCentre("Robot", apptest.JSON{"hourly_rate": "120"})

	plant.runCommand(released, "reroute", apptest.JSON{"seq": 20, "work_centre_id": robot.ID}).RequireSuccess()
	plant.BookOperation(released, "complete", "10")

	assert.Equal(t, "140", plant.GetStockValue(plant.wheelID))
}

func TestCloseWorkOrder_BeforeCompletion_IsRefused(t *testing.T) {
	plant := newPlant(t, "20")

	plant.runCommand(plant.ReleaseWorkOrder(plant.wheelID, "10"), "close", nil).RequireProblem(http.StatusConflict, "invalid_status")
}

func TestListWorkOrders_Late_UsesTheSitesDate(t *testing.T) {
	company := apptest.NewCompany(t, apptest.JSON{"timezone": "Pacific/Noumea"})
	wheel := company.CreateItem("WHEEL")
	company.ReleaseBom(wheel.ID, []apptest.JSON{apptest.BuildBomLine(company.CreateItem("RIM").ID, "1")})
	dueToday := company.CreateWorkOrder(wheel.ID, "1", apptest.JSON{"due_date": company.GetDate(0)})
	company.CreateWorkOrder(wheel.ID, "1", apptest.JSON{"due_date": company.GetDate(1)})

	// 14:00 UTC is 01:00 on the next day at UTC+11.
	company.Server.Clock.Advance(2 * time.Hour)

	page := apptest.Decode[productionapi.WorkOrderPage](company.Get("/work-orders?status=late"))
	assert.Equal(t, []string{dueToday.Number}, listNumbers(page))
	assert.EqualValues(t, 1, page.Data[0].DaysLate)
	assert.Equal(t, &productionapi.WorkOrderListSummary{OpenCount: 2, PlannedCount: 2, LateCount: 1}, page.Summary)
}

func TestListWorkOrders_Open_PagesByDueDate(t *testing.T) {
	plant := newPlant(t, "0")
	for _, dayOffset := range []int{9, 2, 5} {
		plant.CreateWorkOrder(plant.wheelID, "1", apptest.JSON{"due_date": plant.GetDate(dayOffset)})
	}
	plant.runCommand(plant.CreateWorkOrder(plant.wheelID, "1"), "cancel", nil).RequireSuccess()

	firstPage := apptest.Decode[productionapi.WorkOrderPage](plant.Get("/work-orders?status=open&limit=2"))
	secondPage := apptest.Decode[productionapi.WorkOrderPage](plant.Get("/work-orders?status=open&limit=2&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []string{"WO-2027-0002", "WO-2027-0003"}, listNumbers(firstPage))
	assert.Equal(t, []string{"WO-2027-0001"}, listNumbers(secondPage))
}

func TestGetWorkOrder_WithoutCostRead_HasNoCostField(t *testing.T) {
	plant := newPlant(t, "20")

	response := plant.CreateUser("Operator").Get("/work-orders/" + plant.ReleaseWorkOrder(plant.wheelID, "10").ID.String())

	response.RequireSuccess()
	assert.NotRegexp(t, "cost|value", string(response.Body))
}
