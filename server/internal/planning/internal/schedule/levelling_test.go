package schedule

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"taktline/server/internal/platform/calendar"
)

var (
	monday   = calendar.DateOf(time.Date(2027, time.March, 8, 0, 0, 0, 0, time.UTC))
	weekdays = Calendar{WorkingWeekdays: []time.Weekday{time.Monday, time.Tuesday, time.Wednesday, time.Thursday, time.Friday}}
)

func newOrder(number string, dueDayOffset int) *Order {
	return &Order{Number: number, ItemID: uuid.New(), StartDate: monday, DueDate: monday.AddDays(dueDayOffset), UnfinishedQty: decimal.NewFromInt(10)}
}

func addOperation(order *Order, workCentre *WorkCentre, minutes int64) *Order {
	operation := &Operation{WorkCentre: workCentre, RemainingQty: decimal.NewFromInt(minutes), MinutesPerUnit: decimal.NewFromInt(1)}
	operation.Allocations = FitAllocations(nil, operation.GetMinutes(), order.StartDate)
	order.Operations = append(order.Operations, operation)
	return order
}

func describeAllocations(allocations []Allocation) (descriptions []string) {
	for _, allocation := range allocations {
		descriptions = append(descriptions, fmt.Sprintf("day %d: %s", allocation.Date.DaysSince(monday), allocation.Minutes))
	}
	return descriptions
}

func describePlacements(placements []Placement) map[string][]string {
	descriptions := map[string][]string{}
	for _, placement := range placements {
		for _, operation := range placement.Levelled.Operations {
			number := placement.Levelled.Number
			descriptions[number] = append(descriptions[number], describeAllocations(operation.Allocations)...)
		}
	}
	return descriptions
}

func levelOnWeekdays(stock map[uuid.UUID]decimal.Decimal, orders ...*Order) map[string][]string {
	return describePlacements(LevelOrders(orders, stock, NewLedger(weekdays, monday)))
}

func TestLevelOrders_EarlierDueDate_GoesFirst(t *testing.T) {
	saw := &WorkCentre{CapacityMinPerDay: 480}

	actual := levelOnWeekdays(nil, addOperation(newOrder("A", 9), saw, 480), addOperation(newOrder("B", 2), saw, 480))

	assert.Equal(t, map[string][]string{"B": {"day 0: 480"}, "A": {"day 1: 480"}}, actual)
}

func TestLevelOrders_SameDueDate_FollowsTheManualOrder(t *testing.T) {
	saw := &WorkCentre{CapacityMinPerDay: 480}
	first, second := addOperation(newOrder("A", 2), saw, 480), addOperation(newOrder("B", 2), saw, 480)
	second.Operations[0].Allocations[0].Position = 0

	assert.Equal(t, []string{"day 0: 480"}, levelOnWeekdays(nil, first, second)["B"])
}

func newSupplierAndConsumer() (supplier, consumer *Order) {
	supplier = addOperation(newOrder("supplier", 9), &WorkCentre{CapacityMinPerDay: 480}, 1200)
	consumer = addOperation(newOrder("consumer", 1), &WorkCentre{CapacityMinPerDay: 480}, 60)
	consumer.Components = []Component{{ItemID: supplier.ItemID, Qty: decimal.NewFromInt(10)}}
	return supplier, consumer
}

func TestLevelOrders_ComponentFromAnotherOrder_WaitsForIt(t *testing.T) {
	supplier, consumer := newSupplierAndConsumer()

	assert.Equal(t, []string{"day 2: 60"}, levelOnWeekdays(nil, supplier, consumer)["consumer"])
}

func TestLevelOrders_ComponentInStock_DoesNotWait(t *testing.T) {
	supplier, consumer := newSupplierAndConsumer()
	stock := map[uuid.UUID]decimal.Decimal{supplier.ItemID: decimal.NewFromInt(10)}

	assert.Equal(t, []string{"day 0: 60"}, levelOnWeekdays(stock, supplier, consumer)["consumer"])
}

func TestLevelOrders_SupplierWithoutCapacity_BlocksBothOrders(t *testing.T) {
	supplier, consumer := newSupplierAndConsumer()
	closed := supplier.Operations[0].WorkCentre
	closed.CapacityMinPerDay = 0

	actual := LevelOrders([]*Order{supplier, consumer}, nil, NewLedger(weekdays, monday))

	assert.Equal(t, []Placement{{supplier, supplier, closed}, {consumer, consumer, closed}}, actual)
}

func TestFitAllocations_AdaptsToTheRemainingMinutes(t *testing.T) {
	stored := []Allocation{{Date: monday, Minutes: decimal.NewFromInt(480)}, {Date: monday.AddDays(1), Minutes: decimal.NewFromInt(240)}}
	expectedByMinutes := map[int64][]string{
		200: {"day 1: 200"},
		600: {"day 0: 360", "day 1: 240"},
		800: {"day 0: 480", "day 1: 320"},
	}

	for minutes, expected := range expectedByMinutes {
		assert.Equal(t, expected, describeAllocations(FitAllocations(stored, decimal.NewFromInt(minutes), monday)))
	}
}

func TestSumDowntime_OverlappingIntervalsAcrossMidnight_CountEachMinuteOnce(t *testing.T) {
	timezone := time.FixedZone("UTC+11", 11*60*60)
	getHour := func(hour time.Duration) time.Time { return monday.StartIn(timezone).Add(hour * time.Hour) }

	actual := SumDowntime([]Interval{{getHour(23), getHour(26)}, {getHour(22), getHour(25)}}, timezone)

	assert.Equal(t, map[calendar.Date]int{monday: 120, monday.AddDays(1): 120}, actual)
}
