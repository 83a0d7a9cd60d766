package sales_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/sales/salesapi"
)

func listLots(line salesapi.ShipmentLine) []string {
	lots := make([]string, len(line.Lots))
	for index, lot := range line.Lots {
		lots[index] = lot.Lot + ":" + lot.Qty.String()
	}
	return lots
}

// addTwoLots adds 5 of lot OLD, and a day later 5 of lot NEW.
func (f fixture) addTwoLots() {
	f.AddStock(f.itemID, "5", apptest.JSON{"lot": "OLD"})
	f.Server.Clock.Set(apptest.StartTime.AddDate(0, 0, 1))
	f.AddStock(f.itemID, "5", apptest.JSON{"lot": "NEW"})
}

func TestCreateShipment_WholeOrder_PostsStockOutAndMarksItShipped(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")

	shipment := f.ShipLine(order, 0, "10")

	assert.Equal(t, "DN-2027-0001", shipment.Number)
	assert.Equal(t, "0", f.getOnHandQty())
	assert.Equal(t, salesapi.SalesOrderStatusShipped, f.GetSalesOrder(order.ID).Status)
}

func TestCreateShipment_MoreThanTheStock_ListsTheShortageAndChangesNothing(t *testing.T) {
	f := newFixture(t)
	f.AddStock(f.itemID, "10")

	problem := f.Post("/shipments", apptest.BuildShipment(f.confirmOrder("12"), 0, "12")).RequireProblem(http.StatusConflict, "insufficient_stock")

	assert.Equal(t, "10", problem.Shortages[0].AvailableQty.String())
	assert.Equal(t, "10", f.getOnHandQty())
}

func TestCreateShipment_TwoConcurrentDispatches_OneSucceeds(t *testing.T) {
	f := newFixture(t)
	f.AddStock(f.itemID, "9")
	orders := []salesapi.SalesOrder{f.confirmOrder("7"), f.confirmOrder("7")}

	actual := make([]int, len(orders))
	var group sync.WaitGroup
	for index, order := range orders {
		group.Go(func() { actual[index] = f.Post("/shipments", apptest.BuildShipment(order, 0, "7")).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, actual)
	assert.Equal(t, "2", f.getOnHandQty())
}

func TestCreateShipment_AboveTheOpenQuantity_IsRefusedAndNotClamped(t *testing.T) {
	f := newFixture(t)
	f.AddStock(f.itemID, "20")
	order := f.confirmOrder("10")
	f.ShipLine(order, 0, "6")

	problem := f.Post("/shipments", apptest.BuildShipment(order, 0, "5")).RequireProblem(http.StatusConflict, "over_shipment")

	assert.Equal(t, "4", problem.Values["open_qty"])
	assert.Equal(t, "14", f.getOnHandQty())
}

func TestCreateShipment_LotsOfOneLineExceedItTogether_IsRefused(t *testing.T) {
	f := newFixture(t)
	f.addTwoLots()
	order := f.confirmOrder("8")
	line := apptest.JSON{"sales_order_line_id": order.Lines[0].ID, "qty": "5"}
	lines := []apptest.JSON{line.With(apptest.JSON{"lot": "OLD"}), line.With(apptest.JSON{"lot": "NEW"})}

	f.Post("/shipments", apptest.JSON{"sales_order_id": order.ID, "lines": lines}).RequireProblem(http.StatusConflict, "over_shipment")
}

func TestCreateShipment_LargeLineShipped_LeavesTheSmallLineOpen(t *testing.T) {
	f := newFixture(t)
	wire := f.CreateItem("WIRE", apptest.JSON{"unit": "mm"})
	f.AddStock(wire.ID, "400000")
	order := f.CreateConfirmedSalesOrder(f.customerID, append([]apptest.JSON{apptest.BuildSalesLine(wire.ID, "400000", "0.01")}, f.buildLines("1")...))

	f.ShipLine(order, 0, "400000")

	actual := f.GetSalesOrder(order.ID)
	assert.Equal(t, salesapi.SalesOrderStatusPartiallyShipped, actual.Status)
	assert.Equal(t, "1", actual.Lines[1].QtyOpen.String())
}

func TestCreateShipment_StockReservedForAnotherOrder_IsRefused(t *testing.T) {
	f := newFixture(t)
	f.reserveOrder("10")

	f.Post("/shipments", apptest.BuildShipment(f.confirmOrder("1"), 0, "1")).RequireProblem(http.StatusConflict, "insufficient_stock")
}

func TestCreateShipment_WithoutALot_TakesTheOldestFirst(t *testing.T) {
	f := newFixture(t)
	f.addTwoLots()

	assert.Equal(t, []string{"OLD:5", "NEW:2"}, listLots(f.ShipLine(f.confirmOrder("7"), 0, "7").Lines[0]))
}

func TestCreateShipment_WithALot_TakesThatLot(t *testing.T) {
	f := newFixture(t)
	f.addTwoLots()

	assert.Equal(t, []string{"NEW:3"}, listLots(f.ShipLine(f.confirmOrder("3"), 0, "3", apptest.JSON{"lot": "NEW"}).Lines[0]))
}

func TestCreateShipment_Service_ShipsWithoutAMove(t *testing.T) {
	f := newFixture(t)
	service := f.CreateItem("FITTING", apptest.JSON{"type": "service"})
	order := f.CreateConfirmedSalesOrder(f.customerID, []apptest.JSON{apptest.BuildSalesLine(service.ID, "2", "30")})

	f.ShipLine(order, 0, "2")

	assert.Empty(t, f.ListStockMoves(service.ID))
	assert.Equal(t, salesapi.SalesOrderStatusShipped, f.GetSalesOrder(order.ID).Status)
}

func TestCreateShipment_Draft_IsRefused(t *testing.T) {
	f := newFixture(t)
	f.AddStock(f.itemID, "1")
	draft := f.CreateSalesOrder(f.customerID, f.buildLines("1"))

	f.Post("/shipments", apptest.BuildShipment(draft, 0, "1")).RequireProblem(http.StatusConflict, "invalid_status")
}

func TestCreateShipment_RepeatedIdempotencyKey_ShipsOnce(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")
	client := f.WithHeader("Idempotency-Key", uuid.NewString())

	for range 3 {
		client.Post("/shipments", apptest.BuildShipment(order, 0, "3")).RequireSuccess()
	}

	assert.Equal(t, "7", f.getOnHandQty())
}

func TestCreateShipment_SyncsAfterALaterCount_KeepsTheCountedBalance(t *testing.T) {
	f := newFixture(t)
	f.AddStock(f.itemID, "50")
	order := f.confirmOrder("10")
	f.Server.Clock.Set(apptest.StartTime.Add(2 * time.Hour))
	countLine := apptest.JSON{"item_id": f.itemID, "lot": "L1", "counted_qty": "40"}
	f.Post("/stock-counts", apptest.JSON{"location_id": f.LocationID, "lines": []apptest.JSON{countLine}}).RequireSuccess()

	f.Post("/shipments", apptest.BuildShipment(order, 0, "10").With(apptest.JSON{"occurred_at": apptest.StartTime.Add(time.Hour)})).RequireSuccess()

	assert.Equal(t, "40", f.getOnHandQty())
	assert.Equal(t, "10", f.GetSalesOrder(order.ID).Lines[0].QtyShipped.String())
}

func TestUpdateShipment_SetsTheTrackingReference(t *testing.T) {
	f := newFixture(t)
	shipment := f.ShipLine(f.reserveOrder("1"), 0, "1")

	response := f.Put("/shipments/"+shipment.ID.String(), apptest.JSON{"tracking_reference": " 1Z999 ", "version": shipment.Version})

	assert.Equal(t, "1Z999", apptest.Decode[salesapi.Shipment](response).TrackingReference)
}

func TestReverseShipment_RestoresStockValueAndTheReservation(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")

	f.reverseShipment(f.ShipLine(order, 0, "10").ID).RequireSuccess()

	assert.Equal(t, "10", f.getOnHandQty())
	assert.Equal(t, "40", f.GetStockValue(f.itemID))
	assert.Equal(t, salesapi.SalesOrderStatusReady, f.GetSalesOrder(order.ID).Status)
}

func TestReverseShipment_Twice_IsRefused(t *testing.T) {
	f := newFixture(t)
	shipment := f.ShipLine(f.reserveOrder("10"), 0, "4")
	f.reverseShipment(shipment.ID).RequireSuccess()

	f.reverseShipment(shipment.ID).RequireProblem(http.StatusConflict, "already_reversed")
}

func TestReverseShipment_LineClosedShort_ReopensIt(t *testing.T) {
	f := newFixture(t)
	order := f.reserveOrder("10")
	shipment := f.ShipLine(order, 0, "4")
	f.RunSalesOrderCommand(order.ID, "close")

	f.reverseShipment(shipment.ID).RequireSuccess()

	assert.Equal(t, "10", f.GetSalesOrder(order.ID).Lines[0].QtyOpen.String())
}
