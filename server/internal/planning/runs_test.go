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

func TestCreateMrpRun_OrderForFiveAndFourComponentsOnHand_MakesFiveAndBuysSix(t *testing.T) {
	plant := newPlant(t)
	plant.AddStock(plant.componentID, "4")
	plant.sellItem(plant.productID, "5", 10)

	assert.Equal(t, []string{"buy 6 A", "make 5 PRODUCT"}, describeSuggestions(plant.runMrp()))
}

func TestCreateMrpRun_AfterAcceptingOnlyTheMake_StillBuysSix(t *testing.T) {
	plant := newPlant(t)
	plant.AddStock(plant.componentID, "4")
	plant.sellItem(plant.productID, "5", 10)
	plant.acceptSuggestions(plant.runMrp().Data[1]).RequireSuccess()

	assert.Equal(t, []string{"buy 6 A"}, describeSuggestions(plant.runMrp()))
}

func TestCreateMrpRun_ReleasedWorkOrderHasIssuedItsMaterial_BuysNothing(t *testing.T) {
	plant := newPlant(t)
	plant.AddStock(plant.componentID, "10")
	plant.ReleaseWorkOrder(plant.productID, "5")

	assert.Empty(t, plant.runMrp().Data)
}

func TestCreateMrpRun_StockReservedForTheOrder_SuggestsNothing(t *testing.T) {
	plant := newPlant(t)
	plant.AddStock(plant.componentID, "10")
	plant.RunSalesOrderCommand(plant.sellItem(plant.componentID, "10", 5).ID, "reserve")

	assert.Empty(t, plant.runMrp().Data)
}

func TestCreateMrpRun_StockReservedBeyondTheHorizon_IsNotAvailable(t *testing.T) {
	plant := newPlant(t)
	plant.AddStock(plant.componentID, "10")
	plant.RunSalesOrderCommand(plant.sellItem(plant.componentID, "10", 31).ID, "reserve")
	plant.sellItem(plant.componentID, "4", 30)

	actual := plant.runMrp()

	assert.Equal(t, []string{"buy 4 A"}, describeSuggestions(actual))
	assert.Equal(t, 1, actual.Run.BeyondHorizonLineCount)
}

func TestCreateMrpRun_StockAwaitingInspection_CountsAsSupply(t *testing.T) {
	plant := newPlant(t)
	plant.ReceiveLine(plant.GetPurchaseOrder(plant.buyComponent("8", 1)), 0, "8", JSON{"request_inspection": true})
	plant.sellItem(plant.componentID, "10", 5)

	actual := plant.runMrp().Data[0]

	assert.Equal(t, "stock 0, supply 8, buy 2", fmt.Sprintf("stock %s, supply %s, buy %s", actual.StockQty, actual.SupplyQty, actual.Qty))
}

func TestCreateMrpRun_RejectedStock_IsNeitherStockNorSupply(t *testing.T) {
	plant := newPlant(t)
	plant.AddStock(plant.componentID, "10")
	plant.FailInspection(plant.StartInspection(plant.componentID, "L1").ID, JSON{"rejected_qty": "4"})
	plant.sellItem(plant.componentID, "10", 5)

	assert.Equal(t, []string{"buy 4 A"}, describeSuggestions(plant.runMrp()))
}

func TestCreateMrpRun_MoreIssuedThanRequired_DoesNotCoverOtherDemand(t *testing.T) {
	plant := newPlant(t)
	plant.AddStock(plant.componentID, "13")
	order := plant.ReleaseWorkOrder(plant.productID, "5")
	plant.Post("/work-orders/"+order.ID.String()+"/issue", JSON{"lines": []JSON{{"item_id": plant.componentID, "qty": "3"}}}).RequireSuccess()
	plant.sellItem(plant.componentID, "4", 5)

	assert.Equal(t, []string{"buy 4 A"}, describeSuggestions(plant.runMrp()))
}

func TestCreateMrpRun_DraftOrderAndServiceLine_AreNoDemand(t *testing.T) {
	plant := newPlant(t)
	plant.CreateSalesOrder(plant.partnerID, []JSON{apptest.BuildSalesLine(plant.productID, "5", "1")})
	plant.sellItem(plant.CreateItem("FITTING", JSON{"type": "service"}).ID, "5", 5)

	assert.Empty(t, plant.runMrp().Data)
}

func TestCreateMrpRun_ScrapOnAWorkOrder_IsMadeAgain(t *testing.T) {
	plant := newPlant(t)
	plant.AddStock(plant.componentID, "30")
	plant.sellItem(plant.productID, "10", 10)
	plant.BookOperation(plant.ReleaseWorkOrder(plant.productID, "10"), "pause", "3", JSON{"scrap_qty": "2", "scrap_reason": "Dent"})

	assert.Equal(t, []string{"make 2 PRODUCT"}, describeSuggestions(plant.runMrp()))
}

func TestCreateMrpRun_FinishedItemWithOnlyADraftBom_Warns(t *testing.T) {
	plant := newPlant(t)
	plant.CreateBom(plant.CreateItem("NEW", JSON{"type": "finished"}).ID, []JSON{apptest.BuildBomLine(plant.componentID, "1")})

	actual := plant.runMrp().Run.DraftBomItems

	require.Len(t, actual, 1)
	assert.Equal(t, "NEW", actual[0].Label)
}

func TestCreateMrpRun_RepeatedIdempotencyKey_ReturnsTheFirstRun(t *testing.T) {
	plant := newPlant(t)
	client, body := plant.WithHeader("Idempotency-Key", uuid.NewString()), JSON{"site_id": plant.SiteID, "horizon_days": 30}
	expected := apptest.Decode[planningapi.MrpRun](client.Post("/mrp-runs", body))

	assert.Equal(t, expected.ID, apptest.Decode[planningapi.MrpRun](client.Post("/mrp-runs", body)).ID)
}

func TestCreateMrpRun_EleventhRun_DeletesTheFirst(t *testing.T) {
	plant := newPlant(t, JSON{"safety_stock": "1"})
	first := plant.runMrp()
	for range 10 {
		plant.runMrp()
	}

	plant.Get("/mrp-suggestions/"+first.Data[0].ID.String()).RequireProblem(http.StatusNotFound, "not_found")
	assert.Len(t, apptest.Decode[planningapi.MrpRunPage](plant.Get("/mrp-runs")).Data, 10)
}

func TestListMrpSuggestions_FollowsTheCursorFromBuysToMakes(t *testing.T) {
	plant := newPlant(t)
	plant.sellItem(plant.productID, "5", 10)
	plant.runMrp()

	first := apptest.Decode[planningapi.MrpSuggestionPage](plant.Get("/mrp-suggestions?limit=1"))
	second := apptest.Decode[planningapi.MrpSuggestionPage](plant.Get("/mrp-suggestions?limit=1&cursor=" + *first.NextCursor))

	assert.Equal(t, []string{"buy 10 A"}, describeSuggestions(first))
	assert.Equal(t, []string{"make 5 PRODUCT"}, describeSuggestions(second))
}

func TestListMrpSuggestions_SupplierHasALastPrice_CostsTheBuyWithIt(t *testing.T) {
	plant := newPlant(t, JSON{"cost": "9", "safety_stock": "5"})
	plant.buyComponent("1", 1)

	assert.Equal(t, "12", plant.runMrp().Data[0].TotalCost.String())
}

func TestListExpediteNotices_PurchaseArrivesAfterTheNeed_NamesTheOrderAtRiskAndBuysNothing(t *testing.T) {
	plant := newPlant(t)
	atRisk := plant.sellItem(plant.productID, "25", 10)
	purchaseOrderID := plant.buyComponent("50", 25)
	page := plant.runMrp()

	actual := apptest.Decode[planningapi.ExpediteNoticePage](plant.Get("/mrp-runs/" + page.Run.ID.String() + "/expedite-notices")).Data

	assert.Equal(t, []string{"make 25 PRODUCT"}, describeSuggestions(page))
	require.Len(t, actual, 1)
	assert.Equal(t, &purchaseOrderID, actual[0].Supply.ID)
	assert.Equal(t, plant.GetDate(10), actual[0].NeedDate)
	assert.Equal(t, atRisk.Number, actual[0].CustomerOrders[0].Number)
}

func TestGetMrpSuggestion_ComponentOfAMakeSuggestion_LinksToItsParent(t *testing.T) {
	plant := newPlant(t)
	plant.sellItem(plant.productID, "5", 10)
	suggestions := plant.runMrp().Data

	assert.Equal(t, &suggestions[1].ID, plant.explainSuggestion(suggestions[0]).Demands[0].ID)
}

func TestGetMrpSuggestion_ComponentOfAnUnlinkedWorkOrder_TracesToTheCustomerOrder(t *testing.T) {
	plant := newPlant(t)
	order := plant.sellItem(plant.productID, "5", 10)
	plant.CreateWorkOrder(plant.productID, "5")

	actual := plant.explainSuggestion(plant.runMrp().Data[0]).CustomerOrders

	expected := planningapi.MrpCustomerOrder{ID: order.ID, Number: order.Number, CustomerName: "Acme", PromisedDate: plant.GetDate(10), Path: []string{"PRODUCT"}}
	assert.Equal(t, []planningapi.MrpCustomerOrder{expected}, actual)
}

func TestListMrpSuggestions_Filters_SelectTheMatchingRows(t *testing.T) {
	plant := newPlant(t, JSON{"lead_time_days": 20})
	plant.sellItem(plant.productID, "5", 10)
	plant.runMrp()
	expectedByQuery := map[string][]string{
		"action=make":      {"make 5 PRODUCT"},
		"is_overdue=true":  {"buy 10 A"},
		"q=acme":           {"buy 10 A"},
		"q=prod":           {"make 5 PRODUCT"},
		"status=open":      {"buy 10 A", "make 5 PRODUCT"},
		"status=dismissed": nil,
	}

	for query, expected := range expectedByQuery {
		assert.Equal(t, expected, describeSuggestions(apptest.Decode[planningapi.MrpSuggestionPage](plant.Get("/mrp-suggestions?"+query))), query)
	}
}
