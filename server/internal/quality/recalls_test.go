package quality_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/production/productionapi"
	"taktline/server/internal/quality/qualityapi"
)

// twoLevelPlant made wheels W1 20 from hubs L1 at the first site, and bikes B1 8 from W1 at the second.
// It shipped 5 wheels from the first site and 3 bikes from the second, to different customers.
type twoLevelPlant struct {
	*apptest.Company
	hubID, wheelID, bikeID uuid.UUID
}

func createTwoLevelPlant(t *testing.T) twoLevelPlant {
	company := apptest.NewCompany(t)
	north := company.CreateSite("North")
	plant := twoLevelPlant{Company: company, hubID: createStockedItem(company)}
	plant.wheelID = createProduct(company, "WHEEL", plant.hubID)
	plant.bikeID = createProduct(company, "BIKE", plant.wheelID)
	produceLot(company, plant.wheelID, "20", "W1")
	transferLot(company, plant.wheelID, "10", "W1", company.LocationID, north.DefaultLocationID)
	produceLot(company, plant.bikeID, "8", "B1", JSON{"site_id": north.ID})
	shipLot(company, company.CreatePartner("Wheel shop").ID, plant.wheelID, "5", "W1")
	shipLot(company, company.CreatePartner("Bike shop").ID, plant.bikeID, "3", "B1", JSON{"site_id": north.ID})
	company.AddStock(plant.bikeID, "9", JSON{"lot": "UNRELATED"})
	return plant
}

func (p twoLevelPlant) listQuarantineQtys() []string {
	return []string{getQuarantineQty(p.Company, p.hubID), getQuarantineQty(p.Company, p.wheelID), getQuarantineQty(p.Company, p.bikeID)}
}

// releaseWheelOrder returns a released order for 10 wheels that holds hubs of lot L1.
func releaseWheelOrder(company *apptest.Company) (hubID uuid.UUID, workOrder productionapi.WorkOrder) {
	hubID = createStockedItem(company)
	return hubID, company.ReleaseWorkOrder(createProduct(company, "WHEEL", hubID), "10")
}

func TestRecall_RawLot_HoldsTwoLevelsAtBothSites(t *testing.T) {
	plant := createTwoLevelPlant(t)

	recall := recallFirstLot(plant.Client, plant.hubID)

	var actual []string
	for _, held := range *plant.GetNonConformance(recall.ID).HeldLots {
		actual = append(actual, fmt.Sprint(held.Lot, " ", held.SiteName, " ", held.Qty))
	}
	assert.Equal(t, []string{"B1 North 5", "L1 Main plant 10", "W1 Main plant 5", "W1 North 2"}, actual)
	assert.Equal(t, []string{"10", "7", "5"}, plant.listQuarantineQtys())
}

func TestRecall_RawLot_ListsTheCustomersAndQuantities(t *testing.T) {
	plant := createTwoLevelPlant(t)

	recall := recallFirstLot(plant.Client, plant.hubID)

	var actual []string
	for _, shipment := range recall.Scope.Shipments {
		actual = append(actual, fmt.Sprint(*shipment.CustomerName, " ", shipment.Lot, " ", shipment.Qty))
	}
	assert.Equal(t, []string{"Wheel shop W1 5", "Bike shop B1 3"}, actual)
}

func TestRecall_MatchesItsPreview(t *testing.T) {
	plant := createTwoLevelPlant(t)
	expected := getTrace(plant.Client, plant.hubID, "L1").RecallScope

	assert.Equal(t, expected, recallFirstLot(plant.Client, plant.hubID).Scope)
}

func TestRecall_ByAUserOfOneSite_AlsoHoldsTheOtherSite(t *testing.T) {
	plant := createTwoLevelPlant(t)

	recall := recallFirstLot(plant.CreateUser("Inspector"), plant.hubID)

	assert.Equal(t, []string{"10", "7", "5"}, plant.listQuarantineQtys())
	assert.Len(t, recall.Scope.Shipments, 1)
}

func TestRecall_LotOfAnOpenRecall_IsRefused(t *testing.T) {
	plant := createTwoLevelPlant(t)
	recallFirstLot(plant.Client, plant.hubID)

	response := plant.Post("/recalls", JSON{"item_id": plant.wheelID, "lot": "W1", "reason": "Again"})

	response.RequireProblem(http.StatusConflict, "already_recalled")
}

func TestRecall_PendingInspectionPasses_KeepsTheLotHeld(t *testing.T) {
	company := apptest.NewCompany(t)
	inspection := startDiameterInspection(company)
	recallFirstLot(company.Client, inspection.ItemID)

	completeInspection(company, inspection.ID, buildDiameterResult("10")).RequireSuccess()

	assert.Equal(t, "30", getQuarantineQty(company, inspection.ItemID))
}

func TestRecall_LaterOutputOfAnAffectedOrder_IsQuarantined(t *testing.T) {
	company := apptest.NewCompany(t)
	hubID, workOrder := releaseWheelOrder(company)
	recallFirstLot(company.Client, hubID)

	company.BookOperation(workOrder, "pause", "4")
	company.BookOperation(workOrder, "complete", "6", JSON{"lot": "SECOND"})

	assert.Equal(t, "10", getQuarantineQty(company, workOrder.ItemID))
	assert.Len(t, listNonConformances(company, ""), 1)
}

func TestRecall_OutputAfterScrapping_OpensOneFollowUp(t *testing.T) {
	company := apptest.NewCompany(t)
	hubID, workOrder := releaseWheelOrder(company)
	runDisposition(company.Client, recallFirstLot(company.Client, hubID).ID, "scrap").RequireSuccess()

	company.BookOperation(workOrder, "pause", "4")
	company.BookOperation(workOrder, "complete", "6")

	assert.Equal(t, "10", getQuarantineQty(company, workOrder.ItemID))
	assert.Len(t, listNonConformances(company, "status=open"), 1)
}

func TestRecall_MaterialReturnedAfterScrapping_IsQuarantined(t *testing.T) {
	company := apptest.NewCompany(t)
	hubID, workOrder := releaseWheelOrder(company)
	runDisposition(company.Client, recallFirstLot(company.Client, hubID).ID, "scrap").RequireSuccess()

	company.Post("/work-orders/"+workOrder.ID.String()+"/cancel", nil).RequireSuccess()

	assert.Equal(t, "10", getQuarantineQty(company, hubID))
}

func TestRecall_OutputAfterUseAsIs_IsAvailable(t *testing.T) {
	company := apptest.NewCompany(t)
	hubID, workOrder := releaseWheelOrder(company)
	runDisposition(company.Client, recallFirstLot(company.Client, hubID).ID, "use-as-is").RequireSuccess()

	company.BookOperation(workOrder, "complete", "10")

	assert.Equal(t, "0", getQuarantineQty(company, workOrder.ItemID))
}

func TestRecall_DuringABooking_QuarantinesItsOutput(t *testing.T) {
	company := apptest.NewCompany(t)
	hubID, workOrder := releaseWheelOrder(company)

	var group sync.WaitGroup
	group.Go(func() { recallFirstLot(company.Client, hubID) })
	group.Go(func() { company.BookOperation(workOrder, "complete", "10") })
	group.Wait()

	assert.Equal(t, "10", getQuarantineQty(company, workOrder.ItemID))
}

func TestSeparateLot_GivesTheLotItsOwnDisposition(t *testing.T) {
	plant := createTwoLevelPlant(t)
	recall := recallFirstLot(plant.Client, plant.hubID)

	separated := apptest.Decode[qualityapi.NonConformance](
		plant.Post("/non-conformances/"+recall.ID.String()+"/separate-lot", JSON{"item_id": plant.wheelID, "lot": "W1"}))
	runDisposition(plant.Client, separated.ID, "use-as-is").RequireSuccess()

	assert.Equal(t, []string{"10", "0", "5"}, plant.listQuarantineQtys())
}
