package production_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/maintenance/maintenanceapi"
	"taktline/server/internal/production/productionapi"
)

func buildTimeAgo(minutes time.Duration) apptest.JSON {
	return apptest.JSON{"occurred_at": apptest.StartTime.Add(-minutes * time.Minute)}
}

func TestCreateOperationLog_StartAndPause_CountsOnlyTheRunningTime(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")

	plant.BookOperation(released, "start", "0", buildTimeAgo(60))
	plant.BookOperation(released, "pause", "0", buildTimeAgo(45))
	plant.BookOperation(released, "start", "0", buildTimeAgo(10))

	actual := plant.GetWorkOrder(released.ID)
	assert.EqualValues(t, 15*60, actual.Operations[1].WorkedSeconds)
	assert.WithinDuration(t, apptest.StartTime.Add(-10*time.Minute), *actual.Operations[1].RunningSince, 0)
	assert.Equal(t, "15", actual.ActualRoutingCost.String())
}

func TestCreateOperationLog_SecondStart_KeepsTheRunningTime(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")

	plant.BookOperation(released, "start", "0", buildTimeAgo(60))
	plant.BookOperation(released, "start", "0", buildTimeAgo(50))
	plant.BookOperation(released, "pause", "0", buildTimeAgo(45))

	assert.EqualValues(t, 15*60, plant.GetWorkOrder(released.ID).Operations[1].WorkedSeconds)
}

func TestCreateOperationLog_StartArrivesAfterItsPause_GivesTheSameTime(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")

	plant.BookOperation(released, "pause", "0", buildTimeAgo(45))
	plant.BookOperation(released, "start", "0", buildTimeAgo(60))

	actual := plant.GetWorkOrder(released.ID).Operations[1]
	assert.Equal(t, productionapi.OperationStatusPaused, actual.Status)
	assert.EqualValues(t, 15*60, actual.WorkedSeconds)
}

func TestCreateOperationLog_CompletingTheOrder_StopsOtherRunningOperations(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")
	plant.BookOperation(released, "start", "0", firstOperation, buildTimeAgo(30))

	plant.BookOperation(released, "complete", "10", buildTimeAgo(10))

	actual := plant.GetWorkOrder(released.ID).Operations[0]
	assert.Nil(t, actual.RunningSince)
	assert.EqualValues(t, 20*60, actual.WorkedSeconds)
}

func TestCreateOperationLog_EarlierWorkArrivesAfterCompletion_IsAccepted(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")
	plant.BookOperation(released, "complete", "9")

	log := plant.BookOperation(released, "complete", "9", firstOperation, buildTimeAgo(30), apptest.JSON{"scrap_qty": "1"})

	assert.Equal(t, productionapi.WorkOrderStatusCompleted, log.WoStatus)
	assert.Equal(t, "1", plant.GetWorkOrder(released.ID).ScrapQty.String())
}

func TestCreateOperationLog_WorkAfterCompletion_IsRefused(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")
	plant.BookOperation(released, "complete", "10", buildTimeAgo(5))

	plant.Post("/operation-logs", apptest.BuildOperationLog(released, "start", "0").With(firstOperation)).
		RequireProblem(http.StatusConflict, "invalid_status")
}

func TestListQueuedOperations_ListsUnfinishedOperationsOfReleasedOrders(t *testing.T) {
	plant := newPlant(t, "20")
	plant.CreateWorkOrder(plant.wheelID, "1")
	untouched := plant.ReleaseWorkOrder(plant.wheelID, "1", apptest.JSON{"start_date": plant.GetDate(1)})
	halfDone := plant.ReleaseWorkOrder(plant.wheelID, "1")
	plant.BookOperation(halfDone, "complete", "1", firstOperation)

	queue := apptest.Decode[productionapi.QueuedOperationPage](plant.Get("/work-order-operations?work_centre_id=" + plant.bench.ID.String())).Data

	require.Len(t, queue, 3)
	assert.Equal(t, []string{halfDone.Number, untouched.Number, untouched.Number}, []string{queue[0].Number, queue[1].Number, queue[2].Number})
	assert.Equal(t, []bool{true, true, false}, []bool{queue[0].IsReady, queue[1].IsReady, queue[2].IsReady})
}

func TestListQueuedOperations_Mine_ListsWhatTheCallerStarted(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")
	operator := plant.CreateUser("Operator")
	operator.Post("/operation-logs", apptest.BuildOperationLog(released, "start", "0")).RequireSuccess()
	plant.BookOperation(released, "start", "0", firstOperation)

	queue := apptest.Decode[productionapi.QueuedOperationPage](operator.Get("/work-order-operations?mine=true")).Data

	require.Len(t, queue, 1)
	assert.EqualValues(t, 20, queue[0].Operation.Seq)
}

func TestListQueuedOperations_OneWorkCentre_NamesEveryActiveWorkCentreOfTheSite(t *testing.T) {
	plant := newPlant(t, "20")
	anvil := plant.CreateWorkCentre("anvil")
	plant.Post("/work-centres/"+plant.CreateWorkCentre("Old lathe").ID.String()+"/archive", nil).RequireSuccess()
	plant.CreateWorkCentre("Press", apptest.JSON{"site_id": plant.CreateSite("Annex").ID})

	path := "/work-order-operations?site_id=" + plant.SiteID.String() + "&work_centre_id=" + anvil.ID.String()
	page := apptest.Decode[productionapi.QueuedOperationPage](plant.Get(path))

	assert.Equal(t, []productionapi.QueueWorkCentre{{ID: anvil.ID, Name: "anvil"}, {ID: plant.bench.ID, Name: "Bench"}}, page.WorkCentres)
}

func TestCreateOperationLog_WorkedTime_AddsToTheRunHoursOfTheWorkCentresAsset(t *testing.T) {
	plant := newPlant(t, "20")
	asset := apptest.Decode[maintenanceapi.Asset](plant.Post("/assets", apptest.JSON{"site_id": plant.SiteID, "name": "Jig", "work_centre_id": plant.bench.ID}))
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")

	plant.BookOperation(released, "start", "0", buildTimeAgo(100))
	plant.BookOperation(released, "complete", "10", buildTimeAgo(10))

	assert.Equal(t, "1.5", apptest.Decode[maintenanceapi.Asset](plant.Get("/assets/"+asset.ID.String())).RunHours.String())
}

func TestListQueuedOperations_ReorderedOnTheSchedule_FollowsThatOrder(t *testing.T) {
	plant := newPlant(t, "20")
	first, second := plant.ReleaseWorkOrder(plant.wheelID, "1"), plant.ReleaseWorkOrder(plant.wheelID, "1")
	operationIDs := []uuid.UUID{second.Operations[0].ID, first.Operations[0].ID, first.Operations[1].ID, second.Operations[1].ID}
	plant.Post("/schedule/reorder", apptest.JSON{
		"site_id": plant.SiteID, "work_centre_id": plant.bench.ID, "date": plant.GetDate(0), "operation_ids": operationIDs,
	}).RequireSuccess()

	firstPage := apptest.Decode[productionapi.QueuedOperationPage](plant.Get("/work-order-operations?limit=1"))
	secondPage := apptest.Decode[productionapi.QueuedOperationPage](plant.Get("/work-order-operations?limit=1&cursor=" + *firstPage.NextCursor))

	actual := []uuid.UUID{firstPage.Data[0].Operation.ID, secondPage.Data[0].Operation.ID}
	assert.Equal(t, operationIDs[:2], actual)
}

func TestGetWorkOrder_OperationWithoutMeasuredTime_CostsItsRoutingMinutes(t *testing.T) {
	plant := newPlant(t, "20")
	released := plant.ReleaseWorkOrder(plant.wheelID, "10")

	plant.BookOperation(released, "pause", "4", firstOperation)

	assert.Equal(t, "8", plant.GetWorkOrder(released.ID).ActualRoutingCost.String())
}
