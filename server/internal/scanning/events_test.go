package scanning_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/production/productionapi"
	"taktline/server/internal/scanning/scanningapi"
)

func buildEvent(company *apptest.Company, eventType string, payload apptest.JSON) apptest.JSON {
	return apptest.JSON{"client_uuid": uuid.New(), "occurred_at": company.Server.Clock.Now(), "type": eventType, "payload": payload}
}

// prepareTransfer returns an item with 50 in stock, and the payload that moves 10 of it.
func prepareTransfer(company *apptest.Company) (uuid.UUID, apptest.JSON) {
	itemID := company.CreateItem("RIM").ID
	company.AddStock(itemID, "50")
	targetID := company.CreateLocation("LINE-2").ID
	return itemID, apptest.JSON{"item_id": itemID, "from_location_id": company.LocationID, "to_location_id": targetID, "qty": "10"}
}

// releaseWheelOrder returns a released order for 10 wheels, with the operations 10 and 20.
func releaseWheelOrder(company *apptest.Company) productionapi.WorkOrder {
	rimID, wheelID := company.CreateItem("RIM").ID, company.CreateItem("WHEEL", apptest.JSON{"type": "finished"}).ID
	company.AddStock(rimID, "10")
	operation := apptest.JSON{"seq": 10, "work_centre_id": company.CreateWorkCentre("Truing").ID, "minutes_per_unit": "2"}
	company.ReleaseBom(wheelID, []apptest.JSON{{"item_id": rimID, "qty_per": "1"}}, operation, operation.With(apptest.JSON{"seq": 20}))
	return company.ReleaseWorkOrder(wheelID, "10")
}

func TestPostScanEvent_SentThreeTimesAtOnce_PostsOneMove(t *testing.T) {
	company := apptest.NewCompany(t)
	itemID, transfer := prepareTransfer(company)
	event := buildEvent(company, "stock_transfer", transfer)

	statuses := make([]int, 3)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = company.Post("/scan-events", event).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusOK, http.StatusOK}, statuses)
	assert.Len(t, company.ListStockMoves(itemID), 2, "the opening count and one transfer")
}

func TestPostScanEvent_Repeat_ReturnsTheFirstResult(t *testing.T) {
	company := apptest.NewCompany(t)
	_, transfer := prepareTransfer(company)
	event := buildEvent(company, "stock_transfer", transfer)
	expected := apptest.Decode[scanningapi.ScanEvent](company.Post("/scan-events", event))

	assert.Equal(t, expected, apptest.Decode[scanningapi.ScanEvent](company.Post("/scan-events", event)))
}

func TestPostScanEvent_PostedUUIDWithAnotherPayload_IsAConflict(t *testing.T) {
	company := apptest.NewCompany(t)
	_, transfer := prepareTransfer(company)
	event := buildEvent(company, "stock_transfer", transfer)
	company.Post("/scan-events", event).RequireSuccess()

	response := company.Post("/scan-events", event.With(apptest.JSON{"payload": transfer.With(apptest.JSON{"qty": "11"})}))

	response.RequireProblem(http.StatusConflict, "idempotency_key_reused")
}

func TestPostScanEvent_RefusedEvent_CanBeFixedUnderItsUUID(t *testing.T) {
	company := apptest.NewCompany(t)
	_, transfer := prepareTransfer(company)
	event := buildEvent(company, "stock_transfer", transfer.With(apptest.JSON{"qty": "80"}))
	company.Post("/scan-events", event).RequireProblem(http.StatusConflict, "insufficient_stock")

	actual := company.Post("/scan-events", event.With(apptest.JSON{"payload": transfer}))

	assert.Equal(t, http.StatusCreated, actual.Status)
}

func TestPostScanEvent_MoveHasTheTimeOfTheWork(t *testing.T) {
	company := apptest.NewCompany(t)
	itemID, transfer := prepareTransfer(company)
	expected := apptest.StartTime.Add(time.Hour)
	company.Server.Clock.Advance(3 * time.Hour)

	company.Post("/scan-events", buildEvent(company, "stock_transfer", transfer).With(apptest.JSON{"occurred_at": expected})).RequireSuccess()

	assert.WithinDuration(t, expected, company.ListStockMoves(itemID)[0].At, 0)
}

func TestPostScanEvent_TypeThatTheRoleMayNotPost_IsForbidden(t *testing.T) {
	company := apptest.NewCompany(t)
	_, transfer := prepareTransfer(company)

	response := company.CreateUser("Operator").Post("/scan-events", buildEvent(company, "stock_transfer", transfer))

	response.RequireProblem(http.StatusForbidden, "forbidden")
}

func TestPostScanEvent_InvalidPayload_NamesTheField(t *testing.T) {
	company := apptest.NewCompany(t)
	_, transfer := prepareTransfer(company)

	company.Post("/scan-events", buildEvent(company, "stock_transfer", transfer.With(apptest.JSON{"qty": "-1"}))).RequireInvalidField("qty")
}

func TestPostScanEvent_OperationLog_PostsOutput(t *testing.T) {
	company := apptest.NewCompany(t)
	workOrder := releaseWheelOrder(company)
	event := buildEvent(company, "operation_log", apptest.BuildOperationLog(workOrder, "complete", "9"))

	company.CreateUser("Operator").Post("/scan-events", event).RequireSuccess()

	assert.Equal(t, "9", company.GetItem(workOrder.ItemID).OnHandQty.String())
}

func TestPostScanEvent_Receipt_AddsStock(t *testing.T) {
	company := apptest.NewCompany(t)
	itemID := company.CreateItem("RIM").ID
	order := company.CreateSentPurchaseOrder(company.CreatePartner("Acme").ID, []apptest.JSON{apptest.BuildPurchaseLine(itemID, "50", "2")})

	company.Post("/scan-events", buildEvent(company, "receipt", apptest.BuildReceipt(order, 0, "50"))).RequireSuccess()

	assert.Equal(t, "50", company.GetItem(itemID).OnHandQty.String())
}

func TestPostScanEvent_CountThatSyncsAfterADispatch_KeepsTheDispatch(t *testing.T) {
	company := apptest.NewCompany(t)
	itemID := company.CreateItem("RIM").ID
	company.AddStock(itemID, "50")
	order := company.CreateConfirmedSalesOrder(company.CreatePartner("Acme").ID, []apptest.JSON{apptest.BuildSalesLine(itemID, "10", "5")})
	lines := []apptest.JSON{{"item_id": itemID, "lot": "L1", "counted_qty": "48"}}
	count := buildEvent(company, "stock_count", apptest.JSON{"location_id": company.LocationID, "lines": lines})
	company.Server.Clock.Advance(time.Minute)
	company.Post("/scan-events", buildEvent(company, "shipment", apptest.BuildShipment(order, 0, "10"))).RequireSuccess()

	company.Post("/scan-events", count).RequireSuccess()

	assert.Equal(t, "38", company.GetItem(itemID).OnHandQty.String())
}
