package schedule

import (
	"fmt"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"taktline/server/internal/platform/calendar"
)

// drawOrders returns orders of which each may consume the whole output of the one before it.
func drawOrders(t *rapid.T) ([]*Order, Calendar) {
	drawDate := func(label string) calendar.Date { return monday.AddDays(rapid.IntRange(-5, 20).Draw(t, label)) }
	workCentres := make([]*WorkCentre, rapid.IntRange(1, 4).Draw(t, "work centre count"))
	for index := range workCentres {
		workCentres[index] = &WorkCentre{
			CapacityMinPerDay: rapid.IntRange(60, 960).Draw(t, "capacity"),
			DowntimeMinutes:   map[calendar.Date]int{drawDate("downtime date"): rapid.IntRange(0, 1440).Draw(t, "downtime")},
		}
	}
	orders := make([]*Order, rapid.IntRange(1, 15).Draw(t, "order count"))
	for index := range orders {
		order := newOrder(fmt.Sprint(index), rapid.IntRange(-5, 30).Draw(t, "due day"))
		order.StartDate = drawDate("start date")
		for range rapid.IntRange(0, 4).Draw(t, "operation count") {
			addOperation(order, rapid.SampledFrom(workCentres).Draw(t, "work centre"), rapid.Int64Range(1, 1500).Draw(t, "minutes"))
		}
		if index > 0 && rapid.Bool().Draw(t, "is supplied") {
			order.Components = []Component{{ItemID: orders[index-1].ItemID, Qty: orders[index-1].UnfinishedQty}}
		}
		orders[index] = order
	}
	return orders, Calendar{WorkingWeekdays: weekdays.WorkingWeekdays, HolidayNames: map[calendar.Date]string{drawDate("holiday"): "Holiday"}}
}

func drawLevelledOrders(t *rapid.T) (levelled []*Order, siteCalendar Calendar) {
	orders, siteCalendar := drawOrders(t)
	for _, placement := range LevelOrders(orders, nil, NewLedger(siteCalendar, monday)) {
		levelled = append(levelled, placement.Levelled)
	}
	require.Len(t, levelled, len(orders))
	return levelled, siteCalendar
}

func TestLevelOrders_NeverExceedsCapacity(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		require.Empty(t, ListOverloadDates(drawLevelledOrders(t)))
	})
}

func TestLevelOrders_KeepsRoutingOrderAndEveryMinute(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		orders, _ := drawLevelledOrders(t)
		for _, order := range orders {
			previousDate := calendar.Later(monday, order.StartDate)
			for _, operation := range order.Operations {
				var minutes decimal.Decimal
				for _, allocation := range operation.Allocations {
					require.False(t, allocation.Date.Before(previousDate))
					previousDate, minutes = allocation.Date, minutes.Add(allocation.Minutes)
				}
				require.Equal(t, operation.GetMinutes().String(), minutes.String())
			}
		}
	})
}

func TestLevelOrders_StartsNoOrderBeforeItsSupplierEnds(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		orders, _ := drawLevelledOrders(t)
		for _, consumer := range orders {
			for _, supplier := range orders {
				if len(consumer.Components) > 0 && consumer.Components[0].ItemID == supplier.ItemID {
					require.False(t, consumer.StartDate.Before(supplier.GetEndDate()))
				}
			}
		}
	})
}

func TestLevelOrders_InAnyInputOrder_GivesTheSamePlan(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		orders, siteCalendar := drawOrders(t)
		expected := describePlacements(LevelOrders(orders, nil, NewLedger(siteCalendar, monday)))

		actual := describePlacements(LevelOrders(rapid.Permutation(orders).Draw(t, "orders"), nil, NewLedger(siteCalendar, monday)))

		require.Equal(t, expected, actual)
	})
}
