package purchasing_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/purchasing/purchasingapi"
	"taktline/server/internal/quality/qualityapi"
)

func TestCreateReceipt_WholeOrder_AddsStockAndCompletesTheOrder(t *testing.T) {
	f := newFixture(t)
	order := f.sendOrder("50")

	f.CreateUser("Storekeeper").Post("/receipts", apptest.BuildReceipt(order, 0, "50")).RequireSuccess()

	assert.Equal(t, "50", f.getOnHandQty())
	assert.Equal(t, orderState{"received", "50", "0"}, f.getState(order))
}

func TestCreateReceipt_EntersAtTheOrderPrice(t *testing.T) {
	f := newFixture(t)

	f.ReceiveLine(f.sendOrder("50"), 0, "10")

	assert.Equal(t, "40", f.GetStockValue(f.itemID))
}

func TestCreateReceipt_NoLotOrLocation_UsesItsNumberAndTheDefaultLocation(t *testing.T) {
	f := newFixture(t)

	f.ReceiveLine(f.sendOrder("1"), 0, "1")

	actual := f.ListStockLots(f.itemID)[0]
	assert.Equal(t, "GR-2027-0001", actual.Lot)
	assert.Equal(t, f.LocationID, actual.LocationID)
}

func TestCreateReceipt_ExactlyTheLimit_NeedsNoConfirmation(t *testing.T) {
	f := newFixture(t)
	order := f.sendOrder("100")

	f.ReceiveLine(order, 0, "60")
	f.ReceiveLine(order, 0, "50")

	assert.Equal(t, orderState{"received", "110", "0"}, f.getState(order))
}

func TestCreateReceipt_AboveTheCumulativeLimit_AsksAndChangesNothing(t *testing.T) {
	f := newFixture(t)
	order := f.sendOrder("100")
	f.ReceiveLine(order, 0, "60")

	problem := f.Post("/receipts", apptest.BuildReceipt(order, 0, "51")).RequireProblem(http.StatusConflict, "over_receipt")

	assert.Equal(t, map[string]string{"item_name": "BOLT", "unit": "ea", "ordered_qty": "100", "total_qty": "111"}, problem.Values)
	assert.Equal(t, "60", f.getOnHandQty())
}

func TestCreateReceipt_AboveTheLimitAndConfirmed_Posts(t *testing.T) {
	f := newFixture(t)
	body := apptest.BuildReceipt(f.sendOrder("100"), 0, "111").With(apptest.JSON{"confirm_over_receipt": true})

	f.Post("/receipts", body).RequireSuccess()

	assert.Equal(t, "111", f.getOnHandQty())
}

func TestCreateReceipt_TwoLotsOfOneLine_CountTowardsOneLimit(t *testing.T) {
	f := newFixture(t)
	order := f.sendOrder("100")
	line := apptest.JSON{"purchase_order_line_id": order.Lines[0].ID, "qty": "60"}
	lines := []apptest.JSON{line.With(apptest.JSON{"lot": "L1"}), line.With(apptest.JSON{"lot": "L2"})}

	f.Post("/receipts", apptest.JSON{"purchase_order_id": order.ID, "lines": lines}).RequireProblem(http.StatusConflict, "over_receipt")
}

func TestCreateReceipt_Concurrent_OnlyOneStaysWithinTheLimit(t *testing.T) {
	f := newFixture(t)
	body := apptest.BuildReceipt(f.sendOrder("100"), 0, "60")

	statuses := make([]int, 2)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = f.Post("/receipts", body).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
}

func TestCreateReceipt_RepeatedIdempotencyKey_PostsOnce(t *testing.T) {
	f := newFixture(t)
	body := apptest.BuildReceipt(f.sendOrder("100"), 0, "10")
	client := f.WithHeader("Idempotency-Key", uuid.NewString())

	for range 3 {
		client.Post("/receipts", body).RequireSuccess()
	}

	assert.Equal(t, "10", f.getOnHandQty())
}

func TestCreateReceipt_Draft_IsRefused(t *testing.T) {
	f := newFixture(t)
	draft := f.CreatePurchaseOrder(f.supplierID, f.buildLines("1"))

	f.Post("/receipts", apptest.BuildReceipt(draft, 0, "1")).RequireProblem(http.StatusConflict, "invalid_status")
}

func TestCreateReceipt_ClosedLine_IsRefused(t *testing.T) {
	f := newFixture(t)
	order := f.sendTwoLineOrder()
	f.runCommand(order, "close-short", apptest.JSON{"line_ids": []uuid.UUID{order.Lines[0].ID}})

	f.Post("/receipts", apptest.BuildReceipt(order, 0, "1")).RequireProblem(http.StatusConflict, "purchase_line_closed")
}

func TestCreateReceipt_LineOfAnotherOrder_IsNotFound(t *testing.T) {
	f := newFixture(t)
	body := apptest.BuildReceipt(f.sendOrder("1"), 0, "1").With(apptest.JSON{"purchase_order_id": f.sendOrder("1").ID})

	problem := f.Post("/receipts", body).RequireProblem(http.StatusNotFound, "not_found")

	assert.Equal(t, "lines.0.purchase_order_line_id", problem.Errors[0].Field)
}

func TestCreateReceipt_FractionOfAnIntegerItem_NamesTheField(t *testing.T) {
	f := newFixture(t)

	f.Post("/receipts", apptest.BuildReceipt(f.sendOrder("2"), 0, "0.5")).RequireInvalidField("lines.0.qty")
}

func TestCreateReceipt_ServiceItem_CompletesTheOrderWithoutAMove(t *testing.T) {
	f := newFixture(t)
	service := f.CreateItem("PLATING", apptest.JSON{"type": "service"})
	order := f.sendOrder("2", apptest.JSON{"item_id": service.ID})

	f.ReceiveLine(order, 0, "2", apptest.JSON{"request_inspection": true})

	assert.Equal(t, "received", f.getState(order).status)
	assert.Empty(t, f.ListStockMoves(service.ID))
}

func TestCreateReceipt_RequestInspection_QuarantinesTheQuantity(t *testing.T) {
	f := newFixture(t)

	receipt := f.ReceiveLine(f.sendOrder("50"), 0, "30", apptest.JSON{"request_inspection": true})

	assert.Equal(t, new(qualityapi.InspectionStatusPending), receipt.Lines[0].InspectionStatus)
	assert.Equal(t, "30", f.GetItem(f.itemID).QuarantineQty.String())
}

func TestCreateReceipt_OccurredAt_DatesTheReceipt(t *testing.T) {
	f := newFixture(t)
	expected := apptest.StartTime.Add(-time.Hour)
	body := apptest.BuildReceipt(f.sendOrder("1"), 0, "1").With(apptest.JSON{"occurred_at": expected})

	assert.WithinDuration(t, expected, apptest.Decode[purchasingapi.Receipt](f.Post("/receipts", body)).At, 0)
}

func TestCreateReceipt_OccurredInTheSitesOldYear_TakesANumberOfThatYear(t *testing.T) {
	f := newFixture(t, apptest.JSON{"timezone": "America/Chicago"})
	body := apptest.BuildReceipt(f.sendOrder("1"), 0, "1").With(apptest.JSON{"occurred_at": "2027-01-01T03:00:00Z"})

	assert.Equal(t, "GR-2026-0001", apptest.Decode[purchasingapi.Receipt](f.Post("/receipts", body)).Number)
}

func TestListReceipts_ByOrder_ReturnsOnlyItsReceipts(t *testing.T) {
	f := newFixture(t)
	f.ReceiveLine(f.sendOrder("1"), 0, "1")
	expected := f.ReceiveLine(f.sendOrder("2"), 0, "2")

	actual := apptest.Decode[purchasingapi.ReceiptPage](f.Get("/receipts?purchase_order_id=" + expected.PurchaseOrderID.String())).Data

	require.Len(t, actual, 1)
	assert.Equal(t, expected.Number, actual[0].Number)
}
