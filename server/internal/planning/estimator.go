package planning

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/planning/internal/mrp"
	"taktline/server/internal/planning/internal/schedule"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/calendar"
)

// availability is the date on which a quantity is available, and the constraint that sets it.
type availability struct {
	date       calendar.Date
	constraint planningapi.DeliveryConstraintType
	item       *plantItem
	workCentre *schedule.WorkCentre
	// isBlocked is true if workCentre has no capacity for the work before the horizon.
	isBlocked bool
}

// chooseLater keeps first on the same date, unless it says that stock is enough.
func chooseLater(first, second availability) availability {
	replacesStock := first.constraint == planningapi.DeliveryConstraintTypeStock && second.date == first.date
	if !first.isBlocked && (second.isBlocked || second.date.After(first.date) || replacesStock) {
		return second
	}
	return first
}

type routingStep struct {
	workCentre     *schedule.WorkCentre
	minutesPerUnit decimal.Decimal
}

// estimator consumes the uncommitted stock, supply and capacity of a site as it estimates.
type estimator struct {
	*plant
	routings map[uuid.UUID][]routingStep
	ledger   *schedule.Ledger
}

func (e *estimator) estimateLines(lines []planningapi.DeliveryEstimateLineInput, ownLines []lineCoverage) (availability, error) {
	result := e.describeSupply(nil, nil)
	requiredQtys := map[uuid.UUID]decimal.Decimal{}
	for _, line := range lines {
		requiredQtys[line.ItemID] = requiredQtys[line.ItemID].Add(line.Qty)
	}
	for _, own := range ownLines {
		itemID := own.line.ItemID
		if takenQty := decimal.Min(requiredQtys[itemID], own.coveredQty); takenQty.IsPositive() {
			requiredQtys[itemID] = requiredQtys[itemID].Sub(takenQty)
			result = chooseLater(result, e.describeSupply(e.items[itemID], own.coveredDate))
		}
	}
	availabilities, err := e.estimateItems(requiredQtys)
	for _, line := range lines {
		result = chooseLater(result, availabilities[line.ItemID])
	}
	return result, err
}

// estimateItems nets each item once from the top of the BOMs down, and then dates each once from the bottom up.
// It adds the components of the short items to requiredQtys.
func (e *estimator) estimateItems(requiredQtys map[uuid.UUID]decimal.Decimal) (map[uuid.UUID]availability, error) {
	items := e.listItems()
	slices.SortFunc(items, func(first, second *mrp.Item) int { return slices.Compare(first.ID[:], second.ID[:]) })
	items, err := mrp.SortParentsFirst(items)
	if err != nil {
		return nil, err
	}
	availabilities, orderQtys := map[uuid.UUID]availability{}, map[uuid.UUID]decimal.Decimal{}
	for _, item := range items {
		if !requiredQtys[item.ID].IsPositive() {
			continue
		}
		shortQty, supplyDate := item.TakeUncommitted(requiredQtys[item.ID], e.getLatestSupplyDate(item))
		availabilities[item.ID] = e.describeSupply(e.items[item.ID], supplyDate)
		if shortQty.IsPositive() {
			orderQtys[item.ID] = item.RoundOrderQty(shortQty)
			for _, component := range item.Components {
				requiredQtys[component.Item.ID] = requiredQtys[component.Item.ID].Add(component.ComputeRequiredQty(orderQtys[item.ID]))
			}
		}
	}
	for _, item := range slices.Backward(items) {
		if qty, isShort := orderQtys[item.ID]; isShort {
			availabilities[item.ID] = chooseLater(e.estimateNewOrder(e.items[item.ID], qty, availabilities), availabilities[item.ID])
		}
	}
	return availabilities, nil
}

// getLatestSupplyDate returns the latest due date of an open order that is used. For a bought item, a new order would arrive then.
func (e *estimator) getLatestSupplyDate(item *mrp.Item) calendar.Date {
	if item.HasBom {
		return e.getHorizonDate()
	}
	return e.today.AddDays(item.LeadTimeDays)
}

func (e *estimator) describeSupply(item *plantItem, supplyDate *calendar.Date) availability {
	if supplyDate == nil {
		return availability{date: e.today, constraint: planningapi.DeliveryConstraintTypeStock}
	}
	return availability{date: calendar.Later(e.today, *supplyDate), constraint: planningapi.DeliveryConstraintTypeOpenOrder, item: item}
}

// estimateNewOrder starts when the last component is available, and takes the lead time or the time that the routing
// needs in the free capacity, whichever is longer. A bought item has neither components nor a routing.
func (e *estimator) estimateNewOrder(item *plantItem, qty decimal.Decimal, availabilities map[uuid.UUID]availability) availability {
	material := availability{date: e.today, constraint: planningapi.DeliveryConstraintTypeLeadTime, item: item}
	for _, component := range item.Components {
		material = chooseLater(material, availabilities[component.Item.ID])
	}
	if material.isBlocked {
		return material
	}
	result := material
	result.date = material.date.AddDays(item.LeadTimeDays)

	work := availability{date: material.date, constraint: planningapi.DeliveryConstraintTypeWorkCentre, item: item}
	longestDayCount := -1
	for _, step := range e.routings[item.ID] {
		allocations := e.ledger.Book(step.workCentre, qty.Mul(step.minutesPerUnit), work.date)
		if allocations == nil {
			work.workCentre, work.isBlocked = step.workCentre, true
			return work
		}
		endDate := allocations[len(allocations)-1].Date
		if dayCount := endDate.DaysSince(work.date); dayCount > longestDayCount {
			longestDayCount, work.workCentre = dayCount, step.workCentre
		}
		work.date = endDate
	}
	// The constraint is whichever takes longer: waiting for material, or the work itself.
	if work.date.After(result.date) && work.date.DaysSince(material.date) > material.date.DaysSince(e.today) {
		return work
	}
	result.date = calendar.Later(result.date, work.date)
	return result
}
