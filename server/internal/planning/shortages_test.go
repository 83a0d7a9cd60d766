package planning_test

import (
	"net/http"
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
