package quality_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/quality/qualityapi"
)

// rejectEight returns the non-conformance of 8 rejected out of 30.
func rejectEight(company *apptest.Company) qualityapi.NonConformance {
	return company.FailInspection(company.StartInspection(createStockedItem(company), "L1").ID, JSON{"rejected_qty": "8"})
}

func TestCreateNonConformance_WithALot_QuarantinesTheQuantity(t *testing.T) {
	company := apptest.NewCompany(t)
	itemID := createStockedItem(company)
	body := JSON{"site_id": company.SiteID, "description": "Dented", "item_id": itemID, "lot": "L1", "qty": "4"}

	finding := apptest.Decode[qualityapi.NonConformance](company.Post("/non-conformances", body))

	assert.Equal(t, "NC-2027-0001", finding.Number)
	assert.Equal(t, "4", getQuarantineQty(company, itemID))
}

func TestCreateNonConformance_WithoutStock_ClosesAfterRework(t *testing.T) {
	company := apptest.NewCompany(t)
	finding := apptest.Decode[qualityapi.NonConformance](company.Post("/non-conformances", JSON{"site_id": company.SiteID, "description": "Gauge overdue"}))
	runDisposition(company.Client, finding.ID, "rework").RequireSuccess()

	company.Post("/non-conformances/"+finding.ID.String()+"/complete-rework", nil).RequireSuccess()

	assert.Empty(t, listNonConformances(company, "status=open"))
	assert.Empty(t, listInspections(company, ""))
}

func TestScrap_MovesTheHeldStockAndItsValueOut(t *testing.T) {
	company := apptest.NewCompany(t)
	finding := rejectEight(company)

	runDisposition(company.Client, finding.ID, "scrap").RequireSuccess()

	assert.Equal(t, "22", company.GetItem(*finding.ItemID).OnHandQty.String())
	assert.Equal(t, "44", company.GetStockValue(*finding.ItemID))
	assert.Len(t, listNonConformances(company, "status=closed"), 1)
}

func TestUseAsIs_ReleasesTheHeldStock(t *testing.T) {
	company := apptest.NewCompany(t)
	finding := rejectEight(company)

	runDisposition(company.Client, finding.ID, "use-as-is").RequireSuccess()

	assert.Equal(t, "30", company.GetItem(*finding.ItemID).AvailableQty.String())
}

func TestDisposition_SecondTime_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	finding := rejectEight(company)
	runDisposition(company.Client, finding.ID, "use-as-is").RequireSuccess()

	runDisposition(company.Client, finding.ID, "scrap").RequireProblem(http.StatusConflict, "invalid_status")
}

func TestDisposition_StockAtAnInaccessibleSite_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	itemID := createStockedItem(company)
	transferLot(company, itemID, "10", "L1", company.LocationID, company.CreateSite("North").DefaultLocationID)
	inspector := company.CreateUser("Inspector")
	recall := recallFirstLot(inspector, itemID)

	runDisposition(inspector, recall.ID, "scrap").RequireProblem(http.StatusConflict, "stock_at_other_site")
}

func TestRework_KeepsTheStockHeldAndTheRecordOpen(t *testing.T) {
	company := apptest.NewCompany(t)
	finding := rejectEight(company)

	actual := apptest.Decode[qualityapi.NonConformance](runDisposition(company.Client, finding.ID, "rework"))

	assert.NotNil(t, actual.ReworkTaskID)
	assert.Equal(t, qualityapi.NonConformanceStatusOpen, actual.Status)
	assert.Equal(t, "8", getQuarantineQty(company, *finding.ItemID))
}

func TestRework_OperatorCompletesTheTask_RequestsANewInspection(t *testing.T) {
	company := apptest.NewCompany(t)
	finding := rejectEight(company)
	operator := company.CreateUser("Operator")
	rework := apptest.Decode[qualityapi.NonConformance](
		company.Post("/non-conformances/"+finding.ID.String()+"/rework", JSON{"assignee_id": operator.UserID}))

	operator.Post("/tasks/"+rework.ReworkTaskID.String()+"/complete", nil).RequireSuccess()

	pending := listInspections(company, "status=pending")
	require.Len(t, pending, 1)
	assert.Equal(t, "8", pending[0].Qty.String())
	assert.Equal(t, "8", getQuarantineQty(company, *finding.ItemID))
}

func TestCompleteRework_RequestsOneInspection(t *testing.T) {
	company := apptest.NewCompany(t)
	finding := rejectEight(company)
	runDisposition(company.Client, finding.ID, "rework").RequireSuccess()

	actual := apptest.Decode[qualityapi.NonConformance](company.Post("/non-conformances/"+finding.ID.String()+"/complete-rework", nil))

	pending := listInspections(company, "status=pending")
	require.Len(t, pending, 1)
	assert.Equal(t, &pending[0].ID, actual.ReinspectionID)
}

func TestGetNonConformance_StockThatNoSupplierDelivered_OffersNoReturn(t *testing.T) {
	company := apptest.NewCompany(t)

	finding := rejectEight(company)

	assert.Equal(t, []qualityapi.NonConformanceAction{"rework", "scrap", "use_as_is"}, *finding.AllowedActions)
}
