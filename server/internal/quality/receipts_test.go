package quality_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/purchasing/purchasingapi"
	"taktline/server/internal/quality/qualityapi"
)

// receiveForInspection receives 30 of lot L1 against an order of 50 at 4, and requests its inspection.
func receiveForInspection(company *apptest.Company) (purchasingapi.PurchaseOrder, qualityapi.Inspection) {
	line := apptest.BuildPurchaseLine(company.CreateItem("HUB").ID, "50", "4")
	order := company.CreateSentPurchaseOrder(company.CreatePartner("Forge").ID, []JSON{line})
	company.ReceiveLine(order, 0, "30", JSON{"lot": "L1", "request_inspection": true})
	return order, listInspections(company, "status=pending")[0]
}

func returnToSupplier(company *apptest.Company, nonConformanceID uuid.UUID) *apptest.Response {
	return company.Post("/supplier-returns", JSON{"non_conformance_id": nonConformanceID})
}

func TestReturn_Ordered50Received30Rejected8_Leaves22ReceivedAnd28Open(t *testing.T) {
	company := apptest.NewCompany(t)
	order, inspection := receiveForInspection(company)

	returnToSupplier(company, company.FailInspection(inspection.ID, JSON{"rejected_qty": "8"}).ID).RequireSuccess()

	line := company.GetPurchaseOrder(order.ID).Lines[0]
	assert.Equal(t, "22", line.QtyReceived.String())
	assert.Equal(t, "28", line.QtyOpen.String())
	assert.Equal(t, "88", company.GetStockValue(inspection.ItemID))
}

func TestReturn_MoreThanTheSupplierDelivered_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	_, inspection := receiveForInspection(company)
	company.AddStock(inspection.ItemID, "1")

	returnToSupplier(company, recallFirstLot(company.Client, inspection.ItemID).ID).RequireProblem(http.StatusConflict, "not_returnable")
}

func TestCancelInspection_RequestedByAReceipt_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	_, inspection := receiveForInspection(company)

	company.Post("/inspections/"+inspection.ID.String()+"/cancel", nil).RequireProblem(http.StatusConflict, "inspection_required")
}

func TestReverseReceipt_CancelsItsPendingInspection(t *testing.T) {
	company := apptest.NewCompany(t)
	_, inspection := receiveForInspection(company)

	company.Post("/receipts/"+inspection.RefID.String()+"/reverse", JSON{"reason": "Wrong order"}).RequireSuccess()

	assert.Len(t, listInspections(company, "status=cancelled"), 1)
}

func TestLotTrace_ReceivedLot_NamesTheSupplierAndOrder(t *testing.T) {
	company := apptest.NewCompany(t)
	order, inspection := receiveForInspection(company)

	origins := getTrace(company.Client, inspection.ItemID, "L1").Backward

	require.Len(t, origins, 1)
	assert.Equal(t, "Forge", *origins[0].PartnerName)
	assert.Equal(t, order.Number, *origins[0].OrderNumber)
}

func TestGetNonConformance_WithoutPartnerRead_NamesNoSupplier(t *testing.T) {
	company := apptest.NewCompany(t)
	_, inspection := receiveForInspection(company)
	finding := company.FailInspection(inspection.ID)

	actual := apptest.Decode[qualityapi.NonConformance](company.CreateUserWithPermissions("quality.read").Get("/non-conformances/" + finding.ID.String()))

	assert.Equal(t, "Forge", *finding.SupplierName)
	assert.Nil(t, actual.SupplierName)
}

func TestReturn_DuringACountLoss_ReopensOnlyTheQtyThatLeft(t *testing.T) {
	company := apptest.NewCompany(t)
	order, inspection := receiveForInspection(company)
	finding := company.FailInspection(inspection.ID)
	lines := []inventory.CountLine{{ItemID: inspection.ItemID, LocationID: company.LocationID, Lot: "L1", CountedQty: decimal.NewFromInt(25)}}

	var group sync.WaitGroup
	require.NoError(t, company.Transact(func(tx *database.Tx) error {
		_, err := inventory.PostCounts(t.Context(), tx, company.SiteID, tx.Now, lines)
		group.Go(func() { returnToSupplier(company, finding.ID) })
		waitForBlockedQuery(t, company)
		return err
	}))
	group.Wait()

	assert.Equal(t, "5", company.GetPurchaseOrder(order.ID).Lines[0].QtyReceived.String())
}

func waitForBlockedQuery(t *testing.T, company *apptest.Company) {
	const sql = "SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')"
	require.Eventually(t, func() bool {
		var isBlocked bool
		return company.Server.DB.Pool.QueryRow(t.Context(), sql).Scan(&isBlocked) == nil && isBlocked
	}, time.Minute, 10*time.Millisecond)
}
