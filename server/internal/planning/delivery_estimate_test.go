package planning_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/planning/planningapi"
)

func (p *testPlant) estimateProduct(qty string, overrides ...JSON) planningapi.DeliveryEstimate {
	body := JSON{"site_id": p.SiteID, "lines": []JSON{{"item_id": p.productID, "qty": qty}}}.With(overrides...)
	return apptest.Decode[planningapi.DeliveryEstimate](p.Post("/delivery-estimates", body))
}

func (p *testPlant) buildComponentEstimate(constraint planningapi.DeliveryConstraintType, dayOffset int) planningapi.DeliveryEstimate {
	return planningapi.DeliveryEstimate{Date: new(p.GetDate(dayOffset)), Constraint: constraint, ItemID: &p.componentID, ItemName: new("A")}
}

func TestEstimateDelivery_FreeStock_IsToday(t *testing.T) {
	plant := newPlant(t, JSON{"lead_time_days": 14})
	plant.AddStock(plant.productID, "5")

	expected := planningapi.DeliveryEstimate{Date: new(plant.GetDate(0)), Constraint: planningapi.DeliveryConstraintTypeStock}
	assert.Equal(t, expected, plant.estimateProduct("5"))
}

func TestEstimateDelivery_StockIsPromisedToAnotherOrder_NamesTheComponentLeadTime(t *testing.T) {
	plant := newPlant(t, JSON{"lead_time_days": 14})
	plant.AddStock(plant.productID, "5")
	plant.sellItem(plant.productID, "5", 20)

	assert.Equal(t, plant.buildComponentEstimate(planningapi.DeliveryConstraintTypeLeadTime, 14), plant.estimateProduct("5"))
}

func TestEstimateDelivery_OwnReservation_IsToday(t *testing.T) {
	plant := newPlant(t, JSON{"lead_time_days": 14})
	plant.AddStock(plant.productID, "5")
	order := plant.RunSalesOrderCommand(plant.sellItem(plant.productID, "5", 20).ID, "reserve")
	plant.sellItem(plant.productID, "5", 2)

	assert.Equal(t, plant.GetDate(0), *plant.estimateProduct("5", JSON{"sales_order_id": order.ID}).Date)
}

func TestEstimateDelivery_PurchaseArrivesBeforeTheLeadTime_UsesIt(t *testing.T) {
	plant := newPlant(t, JSON{"lead_time_days": 14})
	plant.buyComponent("10", 6)

	assert.Equal(t, plant.buildComponentEstimate(planningapi.DeliveryConstraintTypeOpenOrder, 6), plant.estimateProduct("5"))
}

func TestEstimateDelivery_WorkCentreIsBookedUntilFriday_NamesItAndEndsOnMonday(t *testing.T) {
	plant, _ := newRoutedPlant(t)
	plant.AddStock(plant.componentID, "1000")
	order := plant.sellItem(plant.productID, "240", 0)
	plant.postShortages(order.ID).RequireSuccess()

	actual := plant.estimateProduct("10")

	assert.Equal(t, plant.GetDate(5), *actual.Date)
	assert.Equal(t, "Saw", *actual.WorkCentreName)
}

func TestEstimateDelivery_ComponentTwiceOnEachOfFortyLevels_AddsEachLeadTimeOnce(t *testing.T) {
	plant := newPlant(t)
	childID := plant.componentID
	for level := range 40 {
		parentID := plant.CreateItem(strconv.Itoa(level), JSON{"lead_time_days": 1, "unit": "kg"}).ID
		plant.ReleaseBom(parentID, []JSON{apptest.BuildBomLine(childID, "0.5"), apptest.BuildBomLine(childID, "0.5")})
		childID = parentID
	}

	actual := plant.estimateProduct("1", JSON{"lines": []JSON{{"item_id": childID, "qty": "1"}}})

	assert.Equal(t, plant.GetDate(40), *actual.Date)
}

func TestEstimateDelivery_ShortItemWithoutALeadTime_IsNamedAlthoughTheDateIsToday(t *testing.T) {
	plant := newPlant(t)

	actual := plant.estimateProduct("1", JSON{"lines": []JSON{{"item_id": plant.componentID, "qty": "1"}}})

	assert.Equal(t, plant.buildComponentEstimate(planningapi.DeliveryConstraintTypeLeadTime, 0), actual)
}
