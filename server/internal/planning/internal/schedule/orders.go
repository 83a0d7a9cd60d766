package schedule

import (
	"math"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/calendar"
)

// lastPosition is the position of an operation without a manual order.
const lastPosition = math.MaxInt32

// Order is an open work order.
type Order struct {
	ID        uuid.UUID
	Number    string
	ItemID    uuid.UUID
	ItemName  string
	StartDate calendar.Date
	DueDate   calendar.Date
	// IsStarted is true once work is booked. Levelling keeps the start date of such an order.
	IsStarted     bool
	UnfinishedQty decimal.Decimal
	// Operations holds the operations that still load a work centre, in routing order.
	Operations []*Operation
	// Components holds the material that is not issued yet.
	Components []Component
}

// Component is a quantity of an item that an order still needs.
type Component struct {
	ItemID uuid.UUID
	Qty    decimal.Decimal
}

// Operation is the remaining work of a routing step.
type Operation struct {
	ID             uuid.UUID
	Seq            int32
	Name           string
	WorkCentre     *WorkCentre
	RemainingQty   decimal.Decimal
	MinutesPerUnit decimal.Decimal
	// Allocations is in date order and sums to GetMinutes.
	Allocations []Allocation
}

// GetMinutes returns the remaining load.
func (o *Operation) GetMinutes() decimal.Decimal { return o.RemainingQty.Mul(o.MinutesPerUnit) }

// FitAllocations adapts stored allocations, in date order, to a positive number of remaining minutes. Finished work
// comes off the first days, and added work goes on the last. Without any, all minutes are on startDate.
func FitAllocations(stored []Allocation, minutes decimal.Decimal, startDate calendar.Date) []Allocation {
	if len(stored) == 0 {
		return []Allocation{{Date: startDate, Minutes: minutes, Position: lastPosition}}
	}
	fitted := slices.Clone(stored)
	for index := len(fitted) - 1; index >= 0; index-- {
		if minutes.LessThanOrEqual(fitted[index].Minutes) {
			fitted[index].Minutes = minutes
			return fitted[index:]
		}
		minutes = minutes.Sub(fitted[index].Minutes)
	}
	last := &fitted[len(fitted)-1]
	last.Minutes = last.Minutes.Add(minutes)
	return fitted
}

// GetEndDate returns the last day on which the order has work, or its start date if it has none.
func (o *Order) GetEndDate() calendar.Date {
	endDate := o.StartDate
	for _, operation := range o.Operations {
		endDate = calendar.Later(endDate, operation.Allocations[len(operation.Allocations)-1].Date)
	}
	return endDate
}

// GetFirstAllocation returns the first day's work of the order's next operation.
func (o *Order) GetFirstAllocation() Allocation {
	if len(o.Operations) == 0 {
		return Allocation{Date: o.StartDate, Position: lastPosition}
	}
	return o.Operations[0].Allocations[0]
}

// ListOverloadDates returns a date for each work centre and day whose load exceeds its capacity, in no order.
func ListOverloadDates(orders []*Order, siteCalendar Calendar) []calendar.Date {
	type workCentreDay struct {
		workCentre *WorkCentre
		date       calendar.Date
	}
	loads := map[workCentreDay]decimal.Decimal{}
	for _, order := range orders {
		for _, operation := range order.Operations {
			for _, allocation := range operation.Allocations {
				key := workCentreDay{operation.WorkCentre, allocation.Date}
				loads[key] = loads[key].Add(allocation.Minutes)
			}
		}
	}
	var dates []calendar.Date
	for key, load := range loads {
		if load.GreaterThan(decimal.NewFromInt(int64(key.workCentre.GetCapacity(siteCalendar, key.date)))) {
			dates = append(dates, key.date)
		}
	}
	return dates
}
