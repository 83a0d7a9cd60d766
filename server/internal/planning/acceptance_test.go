package planning_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/dataexchange/dataexchangeapi"
	"taktline/server/internal/planning/planningapi"
)

func TestAcceptMrpRun_ThenRerun_SuggestsNothing(t *testing.T) {
	plant := newPlant(t, JSON{"safety_stock": "7", "min_order_qty": "12", "order_multiple": "5"})
	plant.sellItem(plant.productID, "5", 10)

	actual := apptest.Decode[planningapi.MrpAcceptance](plant.Post("/mrp-runs/"+plant.runMrp().Run.ID.String()+"/accept", nil))

	assert.Equal(t, 2, actual.AcceptedCount)
	assert.Empty(t, plant.runMrp().Data)
}

func TestAcceptMrpSuggestions_ConcurrentRepeats_CreateOneOrder(t *testing.T) {
	plant := newPlant(t, JSON{"safety_stock": "5"})
	suggestion := plant.runMrp().Data[0]
	responses := make([]*apptest.Response, 4)

	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() { responses[index] = plant.acceptSuggestions(suggestion) })
	}
	requests.Wait()

	expected := *plant.explainSuggestion(suggestion).Suggestion.Order
	for _, response := range responses {
		assert.Equal(t, expected, apptest.Decode[planningapi.MrpAcceptance](response).PurchaseOrders[0])
	}
	assert.Len(t, apptest.Decode[struct{ Data []any }](plant.Get("/purchase-orders")).Data, 1)
}

func TestAcceptMrpSuggestions_TwoBuysOfOneSupplier_ShareADraft(t *testing.T) {
	plant := newPlant(t, JSON{"safety_stock": "5"})
	plant.CreateItem("B", JSON{"safety_stock": "3", "supplier_id": plant.partnerID})

	actual := apptest.Decode[planningapi.MrpAcceptance](plant.acceptSuggestions(plant.runMrp().Data...)).PurchaseOrders

	require.Len(t, actual, 1)
	assert.Len(t, plant.GetPurchaseOrder(actual[0].ID).Lines, 2)
}

func TestAcceptMrpRun_MoreBuysOfOneSupplierThanAnOrderHolds_StartsASecondDraft(t *testing.T) {
	plant := newPlant(t)
	content := []byte("sku,name,safety_stock,supplier\n")
	for index := range 501 {
		content = fmt.Appendf(content, "I%d,Item,1,Acme\n", index)
	}
	importFile(t, plant.Company, dataexchangeapi.ImportTypeItems, content)

	actual := apptest.Decode[planningapi.MrpAcceptance](plant.Post("/mrp-runs/"+plant.runMrp().Run.ID.String()+"/accept", nil)).PurchaseOrders

	require.Len(t, actual, 2)
	assert.Len(t, plant.GetPurchaseOrder(actual[0].ID).Lines, 500)
	assert.Len(t, plant.GetPurchaseOrder(actual[1].ID).Lines, 1)
}

func TestAcceptMrpSuggestions_OverdueBuy_IsDueOneLeadTimeFromToday(t *testing.T) {
	plant := newPlant(t, JSON{"lead_time_days": 14})
	plant.sellItem(plant.componentID, "5", 3)

	actual := apptest.Decode[planningapi.MrpAcceptance](plant.acceptSuggestions(plant.runMrp().Data...))

	assert.Equal(t, plant.GetDate(14), plant.GetPurchaseOrder(actual.PurchaseOrders[0].ID).Lines[0].ExpectedDate)
}

func TestAcceptMrpSuggestions_BuyWithoutASupplier_AsksForOneAndAcceptsNothing(t *testing.T) {
	plant := newPlant(t, JSON{"safety_stock": "5"})
	plant.CreateItem("B", JSON{"safety_stock": "3"})

	plant.acceptSuggestions(plant.runMrp().Data...).RequireProblem(http.StatusConflict, "supplier_required")

	assert.Len(t, plant.runMrp().Data, 2)
}

func TestAcceptMrpSuggestions_WithADefaultSupplier_UsesItOnlyWhereNoneIsSet(t *testing.T) {
	plant := newPlant(t, JSON{"safety_stock": "5"})
	plant.CreateItem("B", JSON{"safety_stock": "3"})
	body := JSON{"ids": listIDs(plant.runMrp().Data), "supplier_id": plant.CreatePartner("Other").ID}

	assert.Len(t, apptest.Decode[planningapi.MrpAcceptance](plant.Post("/mrp-suggestions/accept", body)).PurchaseOrders, 2)
}

func TestAcceptMrpSuggestions_AfterANewRun_IsRefused(t *testing.T) {
	plant := newPlant(t, JSON{"safety_stock": "5"})
	superseded := plant.runMrp().Data[0]
	plant.runMrp()

	plant.acceptSuggestions(superseded).RequireProblem(http.StatusConflict, "run_superseded")
}

func TestAcceptMrpSuggestions_Dismissed_IsRefused(t *testing.T) {
	plant := newPlant(t, JSON{"safety_stock": "5"})
	suggestions := plant.runMrp().Data
	plant.Post("/mrp-suggestions/dismiss", JSON{"ids": listIDs(suggestions)}).RequireSuccess()

	plant.acceptSuggestions(suggestions...).RequireProblem(http.StatusConflict, "invalid_status")
}

func TestAcceptMrpSuggestions_UserOfAnotherSite_FindsNothing(t *testing.T) {
	plant := newPlant(t, JSON{"safety_stock": "5"})
	buyer := plant.CreateUser("Buyer", plant.CreateSite("Annex").ID)

	buyer.Post("/mrp-suggestions/accept", JSON{"ids": listIDs(plant.runMrp().Data)}).RequireProblem(http.StatusNotFound, "not_found")
}

func TestUpdateMrpSuggestion_ThenAccept_OrdersTheEditedQuantityFromTheChosenSupplier(t *testing.T) {
	plant := newPlant(t, JSON{"safety_stock": "5"})
	suggestion, supplierID := plant.runMrp().Data[0], plant.CreatePartner("Other").ID
	plant.Put("/mrp-suggestions/"+suggestion.ID.String(), JSON{"qty": "8", "supplier_id": supplierID, "version": suggestion.Version}).RequireSuccess()

	actual := plant.GetPurchaseOrder(apptest.Decode[planningapi.MrpAcceptance](plant.acceptSuggestions(suggestion)).PurchaseOrders[0].ID)

	assert.Equal(t, supplierID, actual.SupplierID)
	assert.Equal(t, "8", actual.Lines[0].Qty.String())
}

func TestUpdateMrpSuggestion_FractionOfAPiece_NamesTheField(t *testing.T) {
	plant := newPlant(t, JSON{"safety_stock": "5"})
	suggestion := plant.runMrp().Data[0]

	plant.Put("/mrp-suggestions/"+suggestion.ID.String(), JSON{"qty": "1.5", "version": suggestion.Version}).RequireInvalidField("qty")
}

// newPlannedPlant has a run that buys 10 of A at a cost of 2, and makes 5 of PRODUCT.
func newPlannedPlant(t *testing.T) (*testPlant, planningapi.MrpSuggestionPage) {
	plant := newPlant(t, JSON{"cost": "2"})
	plant.sellItem(plant.productID, "5", 10)
	return plant, plant.runMrp()
}

func (p *testPlant) describeRun(id uuid.UUID) string {
	run := apptest.Decode[planningapi.MrpRun](p.Get("/mrp-runs/" + id.String()))
	return fmt.Sprintf("%d buy for %s, %d make", run.OpenBuyCount, run.OpenBuyCost, run.OpenMakeCount)
}

func TestGetMrpRun_EditedBuy_CostsTheNewQuantity(t *testing.T) {
	plant, page := newPlannedPlant(t)

	plant.Put("/mrp-suggestions/"+page.Data[0].ID.String(), JSON{"qty": "12", "version": page.Data[0].Version}).RequireSuccess()

	assert.Equal(t, "1 buy for 24, 1 make", plant.describeRun(page.Run.ID))
}

func TestGetMrpRun_DismissedMake_IsNotCounted(t *testing.T) {
	plant, page := newPlannedPlant(t)

	plant.Post("/mrp-suggestions/dismiss", JSON{"ids": listIDs(page.Data[1:])}).RequireSuccess()

	assert.Equal(t, "1 buy for 20, 0 make", plant.describeRun(page.Run.ID))
}

func TestGetMrpRun_AcceptedBuy_IsNotCounted(t *testing.T) {
	plant, page := newPlannedPlant(t)

	plant.acceptSuggestions(page.Data[0]).RequireSuccess()

	assert.Equal(t, "0 buy for 0, 1 make", plant.describeRun(page.Run.ID))
}

func TestGetMrpRun_Superseded_HasNoOpenSuggestions(t *testing.T) {
	plant := newPlant(t, JSON{"safety_stock": "5"})
	supersededID := plant.runMrp().Run.ID
	plant.runMrp()

	assert.Zero(t, apptest.Decode[planningapi.MrpRun](plant.Get("/mrp-runs/"+supersededID.String())).OpenBuyCount)
}
