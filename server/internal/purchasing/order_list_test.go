package purchasing_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/purchasing/purchasingapi"
)

func (f fixture) listOrders(query string) purchasingapi.PurchaseOrderPage {
	return apptest.Decode[purchasingapi.PurchaseOrderPage](f.Get("/purchase-orders?" + query))
}

func (f fixture) sendOrderDueIn(dayCount int) purchasingapi.PurchaseOrder {
	return f.sendOrder("10", apptest.JSON{"expected_date": f.GetDate(dayCount)})
}

func listNumbers(orders ...purchasingapi.PurchaseOrder) []string {
	numbers := make([]string, len(orders))
	for index, order := range orders {
		numbers[index] = order.Number
	}
	return numbers
}

func TestListPurchaseOrders_Open_FollowsTheCursorInDateOrder(t *testing.T) {
	f := newFixture(t)
	last, first, second := f.sendOrderDueIn(9), f.sendOrderDueIn(-2), f.sendOrderDueIn(3)

	firstPage := f.listOrders("status=open&limit=2")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := f.listOrders("status=open&limit=2&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, listNumbers(first, second, last), listNumbers(append(firstPage.Data, secondPage.Data...)...))
}

func TestListPurchaseOrders_Late_ExcludesDraftsAndReceivedOrders(t *testing.T) {
	f := newFixture(t)
	late := f.sendOrderDueIn(-3)
	f.sendOrderDueIn(0)
	f.ReceiveLine(f.sendOrderDueIn(-3), 0, "10")
	f.CreatePurchaseOrder(f.supplierID, f.buildLines("1"), apptest.JSON{"expected_date": f.GetDate(-3)})

	actual := f.listOrders("status=late").Data

	require.Equal(t, listNumbers(late), listNumbers(actual...))
	assert.Equal(t, 3, actual[0].LateDays)
}

func TestListPurchaseOrders_Late_UsesTheSiteTimezone(t *testing.T) {
	f := newFixture(t, apptest.JSON{"timezone": "Pacific/Noumea"})
	order := f.sendOrderDueIn(0)

	f.Server.Clock.Set(apptest.StartTime.Add(2 * time.Hour))

	assert.Equal(t, listNumbers(order), listNumbers(f.listOrders("status=late").Data...))
}

func TestListPurchaseOrders_Summary_CountsWhatIsStillExpected(t *testing.T) {
	f := newFixture(t)
	f.ReceiveLine(f.sendOrderDueIn(-1), 0, "4")
	f.sendOrderDueIn(0)
	f.CreatePurchaseOrder(f.supplierID, f.buildLines("100"))

	actual := *f.listOrders("").Summary

	assert.Equal(t, "64", actual.OpenValue.String())
	actual.OpenValue = nil
	assert.Equal(t, purchasingapi.PurchaseOrderSummary{OpenCount: 3, DraftCount: 1, ReceivableCount: 2, PartialCount: 1, DueTodayCount: 1, LateCount: 1}, actual)
}

func TestListPurchaseOrders_Filters_ApplyToOpenAndFullLists(t *testing.T) {
	f := newFixture(t)
	f.sendOrder("1")
	supplier, item := f.CreatePartner("Zenith"), f.CreateItem("NUT")
	expected := f.CreateSentPurchaseOrder(supplier.ID, []apptest.JSON{apptest.BuildPurchaseLine(item.ID, "1", "1")})

	for _, filter := range []string{"q=zen", "q=0002", "supplier_id=" + supplier.ID.String(), "item_id=" + item.ID.String()} {
		assert.Equal(t, listNumbers(expected), listNumbers(f.listOrders(filter).Data...), filter)
		assert.Equal(t, listNumbers(expected), listNumbers(f.listOrders("status=open&"+filter).Data...), filter)
	}
}
