package purchasing_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/purchasing"
	"taktline/server/internal/purchasing/purchasingapi"
)

func TestCreatePurchaseOrder_RoundsEachLineOnce(t *testing.T) {
	f := newFixture(t)
	line := apptest.BuildPurchaseLine(f.itemID, "3", "0.335")

	actual := f.CreatePurchaseOrder(f.supplierID, []apptest.JSON{line, line})

	assert.Equal(t, "PO-2027-0001", actual.Number)
	assert.Equal(t, "2.02", actual.Total.String())
}

func TestCreatePurchaseOrder_NoPriceAndNoHistory_UsesTheItemCost(t *testing.T) {
	f := newFixture(t)
	f.CreateSentPurchaseOrder(f.CreatePartner("Other supplier").ID, f.buildLines("1"))

	actual := f.CreatePurchaseOrder(f.supplierID, []apptest.JSON{{"item_id": f.itemID, "qty": "1"}})

	assert.Equal(t, "3", actual.Lines[0].Price.String())
}

func TestCreatePurchaseOrder_NoPrice_UsesTheLastSentPrice(t *testing.T) {
	f := newFixture(t)
	f.sendOrder("1", apptest.JSON{"price": "5"})
	f.sendOrder("1", apptest.JSON{"price": "6"})
	f.runCommand(f.sendOrder("1", apptest.JSON{"price": "7"}), "cancel", nil)
	f.CreatePurchaseOrder(f.supplierID, f.buildLines("1", apptest.JSON{"price": "8"}))

	actual := f.CreatePurchaseOrder(f.supplierID, []apptest.JSON{{"item_id": f.itemID, "qty": "1"}})

	assert.Equal(t, "6", actual.Lines[0].Price.String())
}

func TestListSupplierPrices_ReturnsTheLastPrice(t *testing.T) {
	f := newFixture(t)
	f.sendOrder("1")

	actual := apptest.Decode[purchasingapi.SupplierPricePage](f.Get("/supplier-prices?supplier_id=" + f.supplierID.String())).Data

	require.Len(t, actual, 1)
	assert.Equal(t, "4", actual[0].Price.String())
}

func TestCreatePurchaseOrder_InvalidInput_NamesTheField(t *testing.T) {
	f := newFixture(t)
	customer := f.CreatePartner("Customer", apptest.JSON{"kind": "customer"})
	archived := f.CreateItem("OLD")
	f.Post("/items/"+archived.ID.String()+"/archive", nil).RequireSuccess()
	bodiesByField := map[string]apptest.JSON{
		"supplier_id":     f.BuildPurchaseOrder(customer.ID, f.buildLines("1")),
		"lines":           f.BuildPurchaseOrder(f.supplierID, []apptest.JSON{}),
		"lines.0.qty":     f.BuildPurchaseOrder(f.supplierID, f.buildLines("1.5")),
		"lines.0.item_id": f.BuildPurchaseOrder(f.supplierID, f.buildLines("1", apptest.JSON{"item_id": archived.ID})),
		"lines.0.id":      f.BuildPurchaseOrder(f.supplierID, f.buildLines("1", apptest.JSON{"id": uuid.New()})),
	}

	for field, body := range bodiesByField {
		f.Post("/purchase-orders", body).RequireInvalidField(field)
	}
}

func TestCreateDraftOrders_PricesEachSupplierSeparately(t *testing.T) {
	f := newFixture(t)
	f.sendOrder("1")
	lines := []purchasing.DraftLine{{ItemID: f.itemID, Qty: decimal.NewFromInt(10), ExpectedDate: f.GetDate(5)}}
	drafts := []purchasing.DraftOrder{{SupplierID: f.supplierID, Lines: lines}, {SupplierID: f.CreatePartner("New").ID, Lines: lines}}

	var created []purchasing.CreatedOrder
	require.NoError(t, f.Transact(func(tx *database.Tx) (err error) {
		created, err = purchasing.CreateDraftOrders(t.Context(), tx, f.SiteID, drafts)
		return err
	}))

	assert.Equal(t, "40", f.GetPurchaseOrder(created[0].ID).Total.String())
	assert.Equal(t, "30", f.GetPurchaseOrder(created[1].ID).Total.String())
}

func TestGetPurchaseOrder_WithoutCostRead_HasNoPrices(t *testing.T) {
	f := newFixture(t)

	actual := apptest.Decode[purchasingapi.PurchaseOrder](f.CreateUser("Storekeeper").Get(formatOrderPath(f.sendOrder("1"))))

	assert.Nil(t, actual.Total)
	assert.Nil(t, actual.Lines[0].Price)
	assert.Nil(t, actual.Lines[0].NetAmount)
}

func TestGetPurchaseOrder_SuggestsTheLocationOfTheItemsStock(t *testing.T) {
	f := newFixture(t)
	f.AddStock(f.itemID, "1", apptest.JSON{"location_id": f.CreateLocation("B-02").ID})

	assert.Equal(t, new("B-02"), f.sendOrder("1").Lines[0].SuggestedLocationCode)
}

func TestUpdatePurchaseOrder_StaleVersion_KeepsTheFirstEdit(t *testing.T) {
	f := newFixture(t)
	order := f.sendOrder("10")
	f.amendFirstLine(order, apptest.JSON{"qty": "11"}).RequireSuccess()

	f.amendFirstLine(order, apptest.JSON{"qty": "12"}).RequireProblem(http.StatusConflict, "version_conflict")

	assert.Equal(t, "11", f.getState(order).qtyOpen)
}

func TestUpdatePurchaseOrder_BelowTheReceivedQty_IsRefused(t *testing.T) {
	f := newFixture(t)
	order := f.sendOrder("10")
	f.ReceiveLine(order, 0, "6")

	f.amendFirstLine(order, apptest.JSON{"qty": "5"}).RequireProblem(http.StatusConflict, "below_received_qty")
}

func TestUpdatePurchaseOrder_DownToTheReceivedQty_CompletesTheOrder(t *testing.T) {
	f := newFixture(t)
	order := f.sendOrder("10")
	f.ReceiveLine(order, 0, "6")

	f.amendFirstLine(order, apptest.JSON{"qty": "6"}).RequireSuccess()

	assert.Equal(t, orderState{"received", "6", "0"}, f.getState(order))
}

func TestUpdatePurchaseOrder_PriceOfAReceivedLine_IsRefused(t *testing.T) {
	f := newFixture(t)
	order := f.sendOrder("10")
	f.ReceiveLine(order, 0, "6")

	f.amendFirstLine(order, apptest.JSON{"price": "5"}).RequireProblem(http.StatusConflict, "line_has_receipts")
}

func TestUpdatePurchaseOrder_RemovingAReceivedLine_IsRefused(t *testing.T) {
	f := newFixture(t)
	order := f.sendTwoLineOrder()
	f.ReceiveLine(order, 1, "1")

	f.amendFirstLine(order, nil).RequireProblem(http.StatusConflict, "line_has_receipts")
}

func TestUpdatePurchaseOrder_RemovingAnUnreceivedLine_LowersTheTotal(t *testing.T) {
	f := newFixture(t)

	actual := apptest.Decode[purchasingapi.PurchaseOrder](f.amendFirstLine(f.sendTwoLineOrder(), nil))

	assert.Len(t, actual.Lines, 1)
	assert.Equal(t, "40", actual.Total.String())
}

func TestUpdatePurchaseOrder_NewDate_KeepsTheFirstExpectedDate(t *testing.T) {
	f := newFixture(t)
	order := f.sendOrder("10")

	f.amendFirstLine(order, apptest.JSON{"expected_date": f.GetDate(20)}).RequireSuccess()

	var actual string
	require.NoError(t, f.Server.DB.Pool.QueryRow(t.Context(), "SELECT first_expected_date::text FROM purchase_order_lines").Scan(&actual))
	assert.Equal(t, f.GetDate(7).String(), actual)
}

func TestUpdatePurchaseOrder_LineWithoutAPrice_KeepsItsPrice(t *testing.T) {
	f := newFixture(t)
	order := f.CreatePurchaseOrder(f.supplierID, f.buildLines("10"))
	lines := []apptest.JSON{{"id": order.Lines[0].ID, "item_id": f.itemID, "qty": "12"}}

	response := f.Put(formatOrderPath(order), f.BuildPurchaseOrder(f.supplierID, lines).With(apptest.JSON{"version": order.Version}))

	assert.Equal(t, "4", apptest.Decode[purchasingapi.PurchaseOrder](response).Lines[0].Price.String())
}

func TestUpdatePurchaseOrder_SupplierOfASentOrder_IsRefused(t *testing.T) {
	f := newFixture(t)
	order := f.sendOrder("1")
	body := f.BuildPurchaseOrder(f.CreatePartner("Other").ID, f.buildLines("1")).With(apptest.JSON{"version": order.Version})

	f.Put(formatOrderPath(order), body).RequireProblem(http.StatusConflict, "invalid_status")
}

func TestUpdatePurchaseOrder_DraftAtAnotherSite_NamesTheField(t *testing.T) {
	f := newFixture(t)
	order := f.CreatePurchaseOrder(f.supplierID, f.buildLines("1"))
	body := f.BuildPurchaseOrder(f.supplierID, f.buildLines("1")).With(apptest.JSON{"site_id": f.CreateSite("North").ID, "version": order.Version})

	f.Put(formatOrderPath(order), body).RequireInvalidField("site_id")
}

func TestUpdatePurchaseOrder_NewQtyOnAClosedLine_ReopensIt(t *testing.T) {
	f := newFixture(t)
	order := f.sendOrder("10")
	f.ReceiveLine(order, 0, "6")

	f.amendFirstLine(f.runCommand(order, "close-short", nil), apptest.JSON{"qty": "8"}).RequireSuccess()

	assert.Equal(t, orderState{"partial", "6", "2"}, f.getState(order))
}

func TestClosePurchaseOrderShort_PartlyReceived_CompletesTheOrder(t *testing.T) {
	f := newFixture(t)
	order := f.sendOrder("10")
	f.ReceiveLine(order, 0, "6")

	f.runCommand(order, "close-short", nil)

	assert.Equal(t, orderState{"received", "6", "0"}, f.getState(order))
}

func TestClosePurchaseOrderShort_OneLine_LeavesTheOthersOpen(t *testing.T) {
	f := newFixture(t)
	order := f.sendTwoLineOrder()

	actual := f.runCommand(order, "close-short", apptest.JSON{"line_ids": []uuid.UUID{order.Lines[0].ID}})

	assert.Equal(t, orderState{"sent", "0", "0"}, f.getState(order))
	assert.Equal(t, "20", actual.Lines[1].QtyOpen.String())
}

func TestCancelPurchaseOrder_KeepsWhatWasReceived(t *testing.T) {
	f := newFixture(t)
	order := f.sendOrder("10")
	f.ReceiveLine(order, 0, "6")

	f.runCommand(order, "cancel", nil)

	assert.Equal(t, orderState{"cancelled", "6", "0"}, f.getState(order))
	assert.Equal(t, "6", f.getOnHandQty())
}

func TestDeletePurchaseOrder_Draft_RemovesIt(t *testing.T) {
	f := newFixture(t)
	path := formatOrderPath(f.CreatePurchaseOrder(f.supplierID, f.buildLines("1")))

	f.Delete(path).RequireSuccess()

	f.Get(path).RequireProblem(http.StatusNotFound, "not_found")
}

func TestDeletePurchaseOrder_Sent_IsRefused(t *testing.T) {
	f := newFixture(t)

	f.Delete(formatOrderPath(f.sendOrder("1"))).RequireProblem(http.StatusConflict, "invalid_status")
}
