package planning_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/planning/planningapi"
)

// newRoutedPlant routes the product over a saw with 480 minutes a day, at 6 minutes a unit.
func newRoutedPlant(t *testing.T) (plant *testPlant, sawID uuid.UUID) {
	plant = newPlant(t)
	sawID = plant.CreateWorkCentre("Saw").ID
	plant.releaseBom(apptest.BuildBomOperation(10, sawID, "6"))
	return plant, sawID
}

func (p *testPlant) planOrder(qty string) uuid.UUID {
	return p.CreateWorkOrder(p.productID, qty, JSON{"start_date": p.GetDate(0), "due_date": p.GetDate(1)}).ID
}

func (p *testPlant) getWeek() []planningapi.ScheduleDay {
	return apptest.Decode[planningapi.Schedule](p.Get("/schedule?site_id=" + p.SiteID.String())).Days
}

func (p *testPlant) describeLoads() (descriptions []string) {
	for dayOffset, day := range p.getWeek() {
		if load := day.Loads[0]; load.IsOverloaded {
			descriptions = append(descriptions, fmt.Sprintf("day %d: %s, overloaded", dayOffset, load.LoadMin))
		} else if load.LoadMin.IsPositive() {
			descriptions = append(descriptions, fmt.Sprintf("day %d: %s", dayOffset, load.LoadMin))
		}
	}
	return descriptions
}

func (p *testPlant) previewLevelling() planningapi.LevellingPlan {
	return apptest.Decode[planningapi.LevellingPlan](p.Get("/schedule/levelling?site_id=" + p.SiteID.String()))
}

func (p *testPlant) applyLevelling(plan planningapi.LevellingPlan) *apptest.Response {
	return p.Post("/schedule/levelling", JSON{"site_id": p.SiteID, "fingerprint": plan.Fingerprint})
}

func TestGetSchedule_NewOrder_HasAllMinutesOnItsStartDate(t *testing.T) {
	plant, _ := newRoutedPlant(t)
	plant.planOrder("200")

	assert.Equal(t, []string{"day 0: 1200, overloaded"}, plant.describeLoads())
}

func TestGetSchedule_BookedQuantities_ReduceTheLoad(t *testing.T) {
	plant, _ := newRoutedPlant(t)
	plant.AddStock(plant.componentID, "100")
	order := plant.ReleaseWorkOrder(plant.productID, "50", JSON{"start_date": plant.GetDate(0)})
	plant.BookOperation(order, "pause", "18", JSON{"scrap_qty": "2", "scrap_reason": "Dent"})

	assert.Equal(t, []string{"day 0: 180"}, plant.describeLoads())
}

func TestGetSchedule_AssetDownSinceNoon_TakesTheCapacityOfToday(t *testing.T) {
	plant, sawID := newRoutedPlant(t)
	asset := apptest.Decode[struct{ ID string }](plant.Post("/assets", JSON{"site_id": plant.SiteID, "name": "Band saw", "work_centre_id": sawID}))
	plant.Post("/assets/"+asset.ID+"/report-breakdown", JSON{"description": "The blade broke"}).RequireSuccess()

	actual := plant.getWeek()

	assert.Zero(t, actual[0].Loads[0].CapacityMin)
	assert.Equal(t, 480, actual[1].Loads[0].CapacityMin)
}

func TestApplyLevelling_OverloadedDay_SpreadsItOverThreeDays(t *testing.T) {
	plant, _ := newRoutedPlant(t)
	plant.planOrder("200")

	plant.applyLevelling(plant.previewLevelling()).RequireSuccess()

	assert.Equal(t, []string{"day 0: 480", "day 1: 480", "day 2: 240"}, plant.describeLoads())
}

func TestApplyLevelling_HolidayAndWeekend_AreSkipped(t *testing.T) {
	plant, _ := newRoutedPlant(t)
	plant.planOrder("200")
	holidays := []JSON{{"date": plant.GetDate(1), "name": "Founders' day"}}
	plant.Put("/sites/"+plant.SiteID.String()+"/calendar", JSON{"working_weekdays": []int{1, 2, 3, 4, 5}, "holidays": holidays, "version": 1}).RequireSuccess()

	plant.applyLevelling(plant.previewLevelling()).RequireSuccess()

	assert.Equal(t, []string{"day 0: 480", "day 2: 480", "day 5: 240"}, plant.describeLoads())
}

func TestApplyLevelling_OrderAddedSinceThePreview_IsRefused(t *testing.T) {
	plant, _ := newRoutedPlant(t)
	preview := plant.previewLevelling()
	plant.planOrder("200")

	plant.applyLevelling(preview).RequireProblem(http.StatusConflict, "schedule_changed")
}

func TestPreviewLevelling_NamesTheLateOrderAndChangesNothing(t *testing.T) {
	plant, _ := newRoutedPlant(t)
	plant.planOrder("80")
	lateID := plant.planOrder("120")

	actual := plant.previewLevelling().Orders

	require.Len(t, actual, 1)
	assert.Equal(t, lateID, actual[0].WoID)
	assert.Equal(t, 1, actual[0].LateDays)
	assert.Equal(t, []string{"day 0: 1200, overloaded"}, plant.describeLoads())
}

func TestMoveScheduledOrder_LevelledOrder_PutsAllMinutesOnTheNewDate(t *testing.T) {
	plant, _ := newRoutedPlant(t)
	orderID := plant.planOrder("200")
	plant.applyLevelling(plant.previewLevelling()).RequireSuccess()

	plant.Post("/schedule/move", JSON{"wo_id": orderID, "start_date": plant.GetDate(5)}).RequireSuccess()

	assert.Equal(t, []string{"day 5: 1200, overloaded"}, plant.describeLoads())
}

func TestReorderSchedule_StoresTheOrderWithinTheDay(t *testing.T) {
	plant, sawID := newRoutedPlant(t)
	plant.planOrder("10")
	plant.planOrder("20")
	entries := plant.getWeek()[0].Loads[0].Entries
	body := JSON{"site_id": plant.SiteID, "work_centre_id": sawID, "date": plant.GetDate(0)}

	plant.Post("/schedule/reorder", body.With(JSON{"operation_ids": []uuid.UUID{entries[1].OperationID, entries[0].OperationID}})).RequireSuccess()

	assert.Equal(t, []planningapi.ScheduleEntry{entries[1], entries[0]}, plant.getWeek()[0].Loads[0].Entries)
}

func TestReorderSchedule_StaleList_IsRefused(t *testing.T) {
	plant, sawID := newRoutedPlant(t)
	plant.planOrder("10")
	body := JSON{"site_id": plant.SiteID, "work_centre_id": sawID, "date": plant.GetDate(0), "operation_ids": []uuid.UUID{uuid.New()}}

	plant.Post("/schedule/reorder", body).RequireProblem(http.StatusConflict, "schedule_changed")
}

func TestUpdateSiteCalendar_StaleVersion_IsRefused(t *testing.T) {
	plant := newPlant(t)
	path, body := "/sites/"+plant.SiteID.String()+"/calendar", JSON{"working_weekdays": []int{1}, "holidays": []JSON{}, "version": 1}
	plant.Put(path, body).RequireSuccess()

	plant.Put(path, body).RequireProblem(http.StatusConflict, "version_conflict")
}
