package sales_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/sales/salesapi"
)

func listNumbers(page salesapi.SalesOrderPage) []string {
	numbers := make([]string, len(page.Data))
	for index, order := range page.Data {
		numbers[index] = order.Number
	}
	return numbers
}

func TestListSalesOrders_Open_FollowsTheCursorByPromisedDate(t *testing.T) {
	f := newFixture(t)
	for _, dayOffset := range []int{9, 2, 5} {
		f.confirmOrder("1", apptest.JSON{"promised_date": f.GetDate(dayOffset)})
	}
	f.CreateSalesOrder(f.customerID, f.buildLines("1"))

	first := f.listOrders("?status=open&limit=2")
	require.NotNil(t, first.NextCursor)
	second := f.listOrders("?status=open&limit=2&cursor=" + *first.NextCursor)

	assert.Equal(t, []string{"SO-2027-0002", "SO-2027-0003"}, listNumbers(first))
	assert.Equal(t, []string{"SO-2027-0001"}, listNumbers(second))
}

func TestListSalesOrders_OpenValue_IsTheNetOfUnshippedConfirmedQuantities(t *testing.T) {
	f := newFixture(t)
	f.AddStock(f.itemID, "4")
	f.ShipLine(f.CreateConfirmedSalesOrder(f.customerID, f.buildLines("24", apptest.JSON{"price": "12.45", "discount_pct": "10"})), 0, "4")
	f.CreateSalesOrder(f.customerID, f.buildLines("100"))
	f.RunSalesOrderCommand(f.confirmOrder("100").ID, "cancel")

	summary := f.listOrders("").Summary

	assert.Equal(t, "224.1", summary.OpenValue.String())
	assert.EqualValues(t, 1, summary.OpenCount)
}

func TestListSalesOrders_DerivedStatus_SelectsWhatItsCounterCounts(t *testing.T) {
	f := newFixture(t)
	ready := f.reserveOrder("3")
	f.confirmOrder("1")

	page := f.listOrders("?status=ready")

	assert.Equal(t, []string{ready.Number}, listNumbers(page))
	assert.EqualValues(t, 1, page.Summary.ReadyCount)
	assert.Equal(t, "3", page.Data[0].Progress.QtyReserved.String())
}

func TestListSalesOrders_Late_UsesTheDateAtTheSite(t *testing.T) {
	f := newFixture(t, apptest.JSON{"timezone": "Pacific/Noumea"})
	late := f.confirmOrder("1", apptest.JSON{"promised_date": "2027-03-10"})
	f.confirmOrder("1", apptest.JSON{"promised_date": "2027-03-11"})
	f.Server.Clock.Set(time.Date(2027, time.March, 10, 21, 0, 0, 0, time.UTC))

	page := f.listOrders("?status=late")

	require.Equal(t, []string{late.Number}, listNumbers(page))
	assert.EqualValues(t, 1, page.Data[0].DaysLate)
	assert.EqualValues(t, 1, page.Summary.LateCount)
}

func TestListSalesOrders_Search_MatchesTheCustomerReference(t *testing.T) {
	f := newFixture(t)
	expected := f.confirmOrder("1", apptest.JSON{"customer_reference": "PO-7731"})
	f.confirmOrder("1")

	assert.Equal(t, []string{expected.Number}, listNumbers(f.listOrders("?q=po-77")))
}

func TestListOpenSalesOrders_ReturnsTheSameRecordsAsTheDetail(t *testing.T) {
	f := newFixture(t)
	first, second := f.reserveOrder("3"), f.confirmOrder("5")

	actual := apptest.Decode[salesapi.OpenSalesOrderPage](f.Get("/open-sales-orders")).Data

	assert.Equal(t, []salesapi.SalesOrder{f.GetSalesOrder(first.ID), f.GetSalesOrder(second.ID)}, actual)
}
