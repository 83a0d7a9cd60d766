package quality_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/quality/qualityapi"
)

// createMixedLots makes F1 10 from L1 6 and L2 4, and ships F1 7 together with 5 of the unrelated F2.
func createMixedLots(company *apptest.Company) (rimID, wheelID uuid.UUID) {
	rimID = company.CreateItem("RIM").ID
	wheelID = createProduct(company, "WHEEL", rimID)
	company.AddStock(rimID, "6", JSON{"lot": "L1"})
	company.AddStock(rimID, "4", JSON{"lot": "L2"})
	produceLot(company, wheelID, "10", "F1")
	company.AddStock(wheelID, "5", JSON{"lot": "F2"})
	order := company.CreateConfirmedSalesOrder(company.CreatePartner("=Cycles").ID, []JSON{apptest.BuildSalesLine(wheelID, "12", "5")})
	company.Post("/shipments", JSON{"sales_order_id": order.ID, "lines": []JSON{
		{"sales_order_line_id": order.Lines[0].ID, "qty": "7", "lot": "F1"},
		{"sales_order_line_id": order.Lines[0].ID, "qty": "5", "lot": "F2"},
	}}).RequireSuccess()
	return rimID, wheelID
}

func TestLotTrace_Forward_CountsOnlyTheLotsMadeFromIt(t *testing.T) {
	company := apptest.NewCompany(t)
	rimID, _ := createMixedLots(company)

	trace := getTrace(company.Client, rimID, "L2")

	assert.Equal(t, []string{"0 used_by L2 4", "1 output_lot F1 10", "2 shipment F1 7", "2 stock F1 3"}, formatSteps(trace.Forward))
}

func TestLotTrace_Backward_ListsEveryInputLot(t *testing.T) {
	company := apptest.NewCompany(t)
	_, wheelID := createMixedLots(company)

	trace := getTrace(company.Client, wheelID, "F1")

	expected := []string{"0 made_by F1 10", "1 input_lot L1 6", "2 count L1 6", "1 input_lot L2 4", "2 count L2 4"}
	assert.Equal(t, expected, formatSteps(trace.Backward))
}

func TestLotTrace_CancelledWorkOrder_IsNotListed(t *testing.T) {
	company := apptest.NewCompany(t)
	hubID := createStockedItem(company)
	workOrder := company.ReleaseWorkOrder(createProduct(company, "WHEEL", hubID), "10")
	company.Post("/work-orders/"+workOrder.ID.String()+"/cancel", nil).RequireSuccess()

	assert.Equal(t, []string{"0 stock L1 30"}, formatSteps(getTrace(company.Client, hubID, "L1").Forward))
}

func TestLotTrace_LotOfTwoWorkOrders_IsExpandedOnce(t *testing.T) {
	company := apptest.NewCompany(t)
	hubID := createStockedItem(company)
	wheelID := createProduct(company, "WHEEL", hubID)
	produceLot(company, wheelID, "10", "F1")
	produceLot(company, wheelID, "20", "F1")

	trace := getTrace(company.Client, hubID, "L1")

	expected := []string{"0 used_by L1 10", "1 output_lot F1 10", "2 stock F1 30", "0 used_by L1 20", "1 output_lot F1 20"}
	assert.Equal(t, expected, formatSteps(trace.Forward))
}

func TestLotTrace_ThroughAnInaccessibleSite_ListsOnlyWhatCameBack(t *testing.T) {
	company := apptest.NewCompany(t)
	north := company.CreateSite("North")
	hubID := createStockedItem(company)
	wheelID := createProduct(company, "WHEEL", hubID)
	transferLot(company, hubID, "30", "L1", company.LocationID, north.DefaultLocationID)
	produceLot(company, wheelID, "10", "F1", JSON{"site_id": north.ID})
	transferLot(company, wheelID, "4", "F1", north.DefaultLocationID, company.LocationID)

	trace := getTrace(company.CreateUser("Inspector"), hubID, "L1")

	assert.Equal(t, []string{"0 output_lot F1 4", "1 stock F1 4", "0 other_site L1 30"}, formatSteps(trace.Forward))
}

func TestLotTrace_LotOfAnotherSite_IsNotFound(t *testing.T) {
	company := apptest.NewCompany(t)
	hubID := createStockedItem(company)
	inspector := company.CreateUser("Inspector", company.CreateSite("North").ID)

	inspector.Get("/lot-traces"+formatLotQuery(hubID, "L1")).RequireProblem(http.StatusNotFound, "not_found")
}

func TestLotTrace_WithoutPartnerRead_NamesNoCustomer(t *testing.T) {
	company := apptest.NewCompany(t)
	rimID, _ := createMixedLots(company)

	response := company.CreateUser("Operator").Get("/lot-traces" + formatLotQuery(rimID, "L2"))

	response.RequireSuccess()
	assert.NotContains(t, string(response.Body), "Cycles")
}

func TestExportLotTrace_WritesEachStepAndEscapesFormulas(t *testing.T) {
	company := apptest.NewCompany(t)
	rimID, _ := createMixedLots(company)

	rows := strings.Split(string(company.Get("/lot-traces/export"+formatLotQuery(rimID, "L2")).Body), "\r\n")

	assert.Contains(t, rows, "backward,0,count,2027-03-10,Main plant,,,,RIM,RIM,L2,4,ea")
	assert.Contains(t, rows, "forward,2,shipment,2027-03-10,Main plant,DN-2027-0001,SO-2027-0001,'=Cycles,WHEEL,WHEEL,F1,7,ea")
}

func TestListTraceableLots_ListsAUsedUpLotOnce(t *testing.T) {
	company := apptest.NewCompany(t)
	hubID := createStockedItem(company)
	transferLot(company, hubID, "10", "L1", company.LocationID, company.CreateLocation("A-01").ID)
	produceLot(company, createProduct(company, "WHEEL", hubID), "30", "F1")

	lots := apptest.Decode[qualityapi.TraceableLotPage](company.Get("/traceable-lots?q=l1")).Data

	require.Len(t, lots, 1)
	assert.Equal(t, "0", lots[0].OnHandQty.String())
}
