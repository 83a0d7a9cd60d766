package purchasing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/purchasing/purchasingapi"
)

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
