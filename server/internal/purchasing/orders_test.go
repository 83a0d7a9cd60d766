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

func TestCreatePurchaseOrder_TakesTheFirstNumberOfTheYear(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "PO-2027-0001", f.CreatePurchaseOrder(f.supplierID, f.buildLines("1")).Number)
}

func TestCreatePurchaseOrder_RoundsEachLineOnce(t *testing.T) {
	f := newFixture(t)
	line := apptest.BuildPurchaseLine(f.itemID, "3", "0.335")

	actual := f.CreatePurchaseOrder(f.supplierID, []apptest.JSON{line, line})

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
