package purchasing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/purchasing/purchasingapi"
	"taktline/server/internal/quality/qualityapi"
)

// receiveAndReturn receives 30, rejects 8 at inspection and returns those.
func (f fixture) receiveAndReturn(t *testing.T, order purchasingapi.PurchaseOrder) purchasingapi.Receipt {
	t.Helper()
	receipt := f.ReceiveLine(order, 0, "30", apptest.JSON{"request_inspection": true})
	result := apptest.JSON{"results": []apptest.JSON{{"name": "Thread", "pass": false}}, "rejected_qty": "8"}
	f.Post("/inspections/"+receipt.Lines[0].InspectionID.String()+"/complete", result).RequireSuccess()
	nonConformances := apptest.Decode[qualityapi.NonConformancePage](f.Get("/non-conformances")).Data
	require.Len(t, nonConformances, 1)
	f.Post("/supplier-returns", apptest.JSON{"non_conformance_id": nonConformances[0].ID}).RequireSuccess()
	return receipt
}

func TestReverseReceipt_RestoresStockValueAndTheOrder(t *testing.T) {
	f := newFixture(t)
	order := f.sendOrder("50")

	f.reverseReceipt(f.ReceiveLine(order, 0, "50")).RequireSuccess()

	assert.Equal(t, "0", f.getOnHandQty())
	assert.Equal(t, "0", f.GetStockValue(f.itemID))
	assert.Equal(t, orderState{"sent", "0", "50"}, f.getState(order))
}

func TestReverseReceipt_Twice_IsRefused(t *testing.T) {
	f := newFixture(t)
	receipt := f.ReceiveLine(f.sendOrder("50"), 0, "10")
	f.reverseReceipt(receipt).RequireSuccess()

	f.reverseReceipt(receipt).RequireProblem(http.StatusConflict, "already_reversed")
}

func TestReverseReceipt_LotHasMovedOut_NamesTheShipment(t *testing.T) {
	f := newFixture(t)
	order := f.sendOrder("110")
	receipt := f.ReceiveLine(order, 0, "40", apptest.JSON{"lot": "L1"})
	f.ReceiveLine(order, 0, "70", apptest.JSON{"lot": "L2"})
	f.dispatchLot("L1", "5")

	problem := f.reverseReceipt(receipt).RequireProblem(http.StatusConflict, "reversal_blocked")

	assert.Equal(t, "DN-2027-0001", problem.Values["blocking_label"])
}

func TestReverseReceipt_MoreValueThanRemains_StoresTheVariance(t *testing.T) {
	f := newFixture(t)
	receipt := f.ReceiveLine(f.sendOrder("10", apptest.JSON{"price": "100"}), 0, "10", apptest.JSON{"lot": "L1"})
	f.ReceiveLine(f.sendOrder("10", apptest.JSON{"price": "2"}), 0, "10", apptest.JSON{"lot": "L2"})
	f.dispatchLot("L2", "10")

	f.reverseReceipt(receipt).RequireSuccess()

	assert.Equal(t, "0", f.GetStockValue(f.itemID))
	assert.Equal(t, "490", f.ListStockMoves(f.itemID)[0].ValuationVariance.String())
}

func TestReverseReceipt_PendingInspection_CancelsIt(t *testing.T) {
	f := newFixture(t)
	receipt := f.ReceiveLine(f.sendOrder("5"), 0, "5", apptest.JSON{"request_inspection": true})

	actual := apptest.Decode[purchasingapi.Receipt](f.reverseReceipt(receipt))

	assert.Equal(t, new(qualityapi.InspectionStatusCancelled), actual.Lines[0].InspectionStatus)
}

func TestReverseReceipt_CancelledOrder_StaysClosed(t *testing.T) {
	f := newFixture(t)
	order := f.sendTwoLineOrder()
	receipt := f.ReceiveLine(order, 0, "10")
	f.runCommand(order, "cancel", nil)

	f.reverseReceipt(receipt).RequireSuccess()

	assert.Equal(t, orderState{"cancelled", "0", "0"}, f.getState(order))
}

func TestReverseReceipt_PartlyReturned_IsRefused(t *testing.T) {
	f := newFixture(t)

	f.reverseReceipt(f.receiveAndReturn(t, f.sendOrder("50"))).RequireProblem(http.StatusConflict, "reversal_blocked")
}

func TestCreateSupplierReturn_ReopensThePurchaseLine(t *testing.T) {
	f := newFixture(t)
	order := f.sendOrder("50")

	f.receiveAndReturn(t, order)

	assert.Equal(t, orderState{"partial", "22", "28"}, f.getState(order))
}

func TestCreateSupplierReturn_RemovesTheStockAtTheOrderPrice(t *testing.T) {
	f := newFixture(t)

	f.receiveAndReturn(t, f.sendOrder("50"))

	assert.Equal(t, "22", f.getOnHandQty())
	assert.Equal(t, "88", f.GetStockValue(f.itemID))
}
