package planning_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/sales/salesapi"
)

func (p *testPlant) postShortages(salesOrderID uuid.UUID) *apptest.Response {
	return p.Post("/sales-orders/"+salesOrderID.String()+"/work-orders", nil)
}

func (p *testPlant) createShortageQtys(salesOrderID uuid.UUID) (qtys []string) {
	for _, link := range apptest.Decode[planningapi.ShortageWorkOrders](p.postShortages(salesOrderID)).WorkOrders {
		qtys = append(qtys, p.GetWorkOrder(link.ID).Qty.String())
	}
	return qtys
}

func TestCreateShortageWorkOrders_StockCoversAPart_MakesTheRest(t *testing.T) {
	plant := newPlant(t)
	plant.AddStock(plant.productID, "4")

	assert.Equal(t, []string{"6"}, plant.createShortageQtys(plant.sellItem(plant.productID, "10", 10).ID))
}

func TestCreateShortageWorkOrders_PutsTheSalesOrderInProduction(t *testing.T) {
	plant := newPlant(t)
	order := plant.sellItem(plant.productID, "10", 10)

	plant.postShortages(order.ID).RequireSuccess()

	actual := apptest.Decode[salesapi.SalesOrder](plant.Get("/sales-orders/" + order.ID.String()))
	assert.Equal(t, salesapi.SalesOrderStatusInProduction, actual.Status)
}

func TestCreateShortageWorkOrders_EarlierOrderNeedsTheStock_MakesEverything(t *testing.T) {
	plant := newPlant(t)
	plant.AddStock(plant.productID, "4")
	plant.sellItem(plant.productID, "9", 5)

	assert.Equal(t, []string{"10"}, plant.createShortageQtys(plant.sellItem(plant.productID, "10", 10).ID))
}

func TestCreateShortageWorkOrders_RepeatWhileAnEarlierOrderIsShort_CreatesNothing(t *testing.T) {
	plant := newPlant(t)
	plant.sellItem(plant.productID, "9", 5)
	order := plant.sellItem(plant.productID, "10", 10)
	plant.postShortages(order.ID).RequireSuccess()

	assert.Empty(t, plant.createShortageQtys(order.ID))
}

func TestCreateShortageWorkOrders_MrpHasPlannedTheQuantity_CreatesNothing(t *testing.T) {
	plant := newPlant(t)
	order := plant.sellItem(plant.productID, "10", 10)
	plant.acceptSuggestions(plant.runMrp().Data...).RequireSuccess()

	assert.Empty(t, plant.createShortageQtys(order.ID))
}

func TestCreateShortageWorkOrders_ItemWithoutABom_IsNamed(t *testing.T) {
	plant := newPlant(t)

	actual := apptest.Decode[planningapi.ShortageWorkOrders](plant.postShortages(plant.sellItem(plant.componentID, "10", 10).ID))

	require.Len(t, actual.ItemsWithoutBom, 1)
	assert.Equal(t, plant.componentID, actual.ItemsWithoutBom[0].ID)
}

func TestCreateShortageWorkOrders_Draft_IsRefused(t *testing.T) {
	plant := newPlant(t)
	draft := plant.CreateSalesOrder(plant.partnerID, []JSON{apptest.BuildSalesLine(plant.productID, "5", "1")})

	plant.postShortages(draft.ID).RequireProblem(http.StatusConflict, "invalid_status")
}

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
