package quality_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/quality/qualityapi"
)

// receiveLotTwice has 30 of lot L1 await inspection at DEFAULT, then 20 at SHELF, and returns the second inspection.
func receiveLotTwice(company *apptest.Company) (second qualityapi.Inspection, shelfID uuid.UUID) {
	order, first := receiveForInspection(company)
	shelfID = company.CreateLocation("SHELF").ID
	company.ReceiveLine(order, 0, "20", JSON{"lot": "L1", "location_id": shelfID, "request_inspection": true})
	for _, inspection := range listInspections(company, "status=pending") {
		if inspection.ID != first.ID {
			second = inspection
		}
	}
	return second, shelfID
}

func passInspection(company *apptest.Company, id uuid.UUID) {
	completeInspection(company, id, JSON{"results": []JSON{{"name": "Surface", "pass": true}}}).RequireSuccess()
}

func describeLocations(company *apptest.Company, itemID uuid.UUID) []string {
	var rows []string
	for _, lot := range company.ListStockLots(itemID) {
		rows = append(rows, fmt.Sprint(lot.LocationCode, " ", lot.Status, " ", lot.Qty))
	}
	return rows
}

func TestReceiptInspection_LotAlreadyAtAnotherLocation_QuarantinesTheReceivedStock(t *testing.T) {
	company := apptest.NewCompany(t)
	order, first := receiveForInspection(company)
	passInspection(company, first.ID)

	company.ReceiveLine(order, 0, "20", JSON{"lot": "L1", "location_id": company.CreateLocation("SHELF").ID, "request_inspection": true})

	assert.Equal(t, []string{"DEFAULT available 30", "SHELF quarantine 20"}, describeLocations(company, first.ItemID))
}

func TestCompleteInspection_LotHeldAtTwoLocations_ReleasesItsOwn(t *testing.T) {
	company := apptest.NewCompany(t)
	second, _ := receiveLotTwice(company)

	passInspection(company, second.ID)

	assert.Equal(t, []string{"DEFAULT quarantine 30", "SHELF available 20"}, describeLocations(company, second.ItemID))
}

func TestCompleteInspection_ItsStockWasMoved_ReleasesItAtTheNewLocation(t *testing.T) {
	company := apptest.NewCompany(t)
	second, shelfID := receiveLotTwice(company)
	company.Post("/stock-transfers", JSON{
		"item_id": second.ItemID, "from_location_id": shelfID, "to_location_id": company.CreateLocation("LAB").ID, "qty": "20",
	}).RequireSuccess()

	passInspection(company, second.ID)

	assert.Equal(t, []string{"DEFAULT quarantine 30", "LAB available 20"}, describeLocations(company, second.ItemID))
}

func TestScrap_LotHeldAtTwoLocations_RemovesTheRejectedStock(t *testing.T) {
	company := apptest.NewCompany(t)
	second, _ := receiveLotTwice(company)
	finding := company.FailInspection(second.ID, JSON{"rejected_qty": "5"})

	runDisposition(company.Client, finding.ID, "scrap").RequireSuccess()

	assert.Equal(t, []string{"DEFAULT quarantine 30", "SHELF available 15"}, describeLocations(company, second.ItemID))
}

func TestReturn_CountGainAtAnotherLocation_ReturnsOnlyTheRejectedStock(t *testing.T) {
	company := apptest.NewCompany(t)
	_, inspection := receiveForInspection(company)
	finding := company.FailInspection(inspection.ID)
	company.AddStock(inspection.ItemID, "4", JSON{"location_id": company.CreateLocation("SHELF").ID})

	returnToSupplier(company, finding.ID).RequireSuccess()

	assert.Equal(t, []string{"SHELF available 4"}, describeLocations(company, inspection.ItemID))
}

func TestGetNonConformance_StockAtTwoLocations_ListsTheLotOnce(t *testing.T) {
	company := apptest.NewCompany(t)
	finding := rejectEight(company)
	transferLot(company, *finding.ItemID, "25", "L1", company.LocationID, company.CreateLocation("SHELF").ID)

	heldLots := *company.GetNonConformance(finding.ID).HeldLots

	require.Len(t, heldLots, 1)
	assert.Equal(t, "8", heldLots[0].Qty.String())
}
