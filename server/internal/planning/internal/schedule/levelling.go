package schedule

import (
	"cmp"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/calendar"
)

// Placement is an order before and after levelling.
type Placement struct {
	Previous *Order
	Levelled *Order
	// BlockingWorkCentre has no capacity for the order or for one that supplies it. Levelled then equals Previous.
	BlockingWorkCentre *WorkCentre
}

// IsMoved reports whether levelling changes the start date or the minutes of any day.
func (p Placement) IsMoved() bool {
	isSameAllocation := func(first, second Allocation) bool {
		return first.Date == second.Date && first.Minutes.Equal(second.Minutes)
	}
	isSameOperation := func(first, second *Operation) bool {
		return slices.EqualFunc(first.Allocations, second.Allocations, isSameAllocation)
	}
	return p.Previous.StartDate != p.Levelled.StartDate ||
		!slices.EqualFunc(p.Previous.Operations, p.Levelled.Operations, isSameOperation)
}

// LevelOrders books orders into ledger by due date and then by their current order, each after the orders that
// supply it. Nothing starts before today or before its order's start date, and an operation starts no earlier than
// the day on which its predecessor ends. stock holds the available quantity of each component.
func LevelOrders(orders []*Order, stock map[uuid.UUID]decimal.Decimal, ledger *Ledger) []Placement {
	sorted := slices.SortedFunc(slices.Values(orders), comparePriority)
	suppliers := findSuppliers(sorted, stock)
	placements := make([]Placement, 0, len(orders))
	// An order that is being placed has a nil entry, which ends a cycle between orders of different BOM revisions.
	placed := make(map[*Order]*Placement, len(orders))

	var placeOrder func(order *Order) *Placement
	placeOrder = func(order *Order) *Placement {
		if placement, isVisited := placed[order]; isVisited {
			return placement
		}
		placed[order] = nil
		placement := &Placement{Previous: order, Levelled: order}
		earliestDate := calendar.Later(ledger.today, order.StartDate)
		for _, supplier := range suppliers[order] {
			if supply := placeOrder(supplier); supply != nil {
				earliestDate = calendar.Later(earliestDate, calendar.Later(supply.Levelled.GetEndDate(), ledger.today))
				placement.BlockingWorkCentre = cmp.Or(placement.BlockingWorkCentre, supply.BlockingWorkCentre)
			}
		}
		if placement.BlockingWorkCentre == nil {
			placement.Levelled, placement.BlockingWorkCentre = bookOrder(order, earliestDate, ledger)
		}
		placed[order] = placement
		placements = append(placements, *placement)
		return placement
	}
	for _, order := range sorted {
		placeOrder(order)
	}
	return placements
}

func comparePriority(first, second *Order) int {
	firstAllocation, secondAllocation := first.GetFirstAllocation(), second.GetFirstAllocation()
	return cmp.Or(
		first.DueDate.Compare(second.DueDate),
		firstAllocation.Date.Compare(secondAllocation.Date),
		cmp.Compare(firstAllocation.Position, secondAllocation.Position),
		cmp.Compare(first.Number, second.Number),
	)
}

// findSuppliers covers the components of orders, in their order, from stock and then from the orders that make them.
func findSuppliers(orders []*Order, stock map[uuid.UUID]decimal.Decimal) map[*Order][]*Order {
	unassigned := map[uuid.UUID][]*Order{}
	for _, order := range orders {
		unassigned[order.ItemID] = append(unassigned[order.ItemID], order)
	}
	available := map[uuid.UUID]decimal.Decimal{}
	maps.Copy(available, stock)
	// currentSupplier is the order that the available quantity of an item comes from, or nil for stock.
	currentSupplier := map[uuid.UUID]*Order{}
	suppliers := map[*Order][]*Order{}
	for _, order := range orders {
		for _, component := range order.Components {
			itemID := component.ItemID
			if currentSupplier[itemID] != nil && available[itemID].IsPositive() {
				suppliers[order] = append(suppliers[order], currentSupplier[itemID])
			}
			available[itemID] = available[itemID].Sub(component.Qty)
			for available[itemID].IsNegative() && len(unassigned[itemID]) > 0 {
				currentSupplier[itemID], unassigned[itemID] = unassigned[itemID][0], unassigned[itemID][1:]
				available[itemID] = available[itemID].Add(currentSupplier[itemID].UnfinishedQty)
				suppliers[order] = append(suppliers[order], currentSupplier[itemID])
			}
		}
	}
	return suppliers
}

// bookOrder returns a levelled copy of order, or order itself and the work centre that has no capacity for it.
func bookOrder(order *Order, earliestDate calendar.Date, ledger *Ledger) (*Order, *WorkCentre) {
	levelled := *order
	levelled.Operations = nil
	nextDate := earliestDate
	for _, operation := range order.Operations {
		booked := *operation
		booked.Allocations = ledger.Book(operation.WorkCentre, operation.GetMinutes(), nextDate)
		if booked.Allocations == nil {
			for _, earlier := range levelled.Operations {
				ledger.release(earlier.WorkCentre, earlier.Allocations)
			}
			return order, operation.WorkCentre
		}
		levelled.Operations = append(levelled.Operations, &booked)
		nextDate = booked.Allocations[len(booked.Allocations)-1].Date
	}
	if order.IsStarted {
		return &levelled, nil
	}
	if len(levelled.Operations) == 0 {
		levelled.StartDate = ledger.findWorkingDay(earliestDate)
	} else {
		levelled.StartDate = levelled.GetFirstAllocation().Date
	}
	return &levelled, nil
}

// findWorkingDay returns the first working day from date on. The calendar must have a working weekday.
func (l *Ledger) findWorkingDay(date calendar.Date) calendar.Date {
	for !l.calendar.IsWorkingDay(date) {
		date = date.AddDays(1)
	}
	return date
}
