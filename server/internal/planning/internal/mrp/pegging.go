package mrp

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/calendar"
)

// assignSupplies covers the demands in date order, first from stock and then from the supplies in date order.
// Element i of the result holds the parts of the demands that Supplies[i] covers. One further element holds the
// parts that nothing covers. A negative stock is a deficit that the supplies fill first.
func (r *Requirement) assignSupplies(stock decimal.Decimal) [][]Entry {
	assigned := make([][]Entry, len(r.Supplies)+1)
	supplyIndex, available := -1, stock
	for _, demand := range r.Demands {
		for demand.Qty.IsPositive() {
			for !available.IsPositive() && supplyIndex < len(r.Supplies) {
				if supplyIndex++; supplyIndex < len(r.Supplies) {
					available = available.Add(r.Supplies[supplyIndex].Qty)
				}
			}
			part := demand
			if supplyIndex < len(r.Supplies) {
				part.Qty = decimal.Min(demand.Qty, available)
			}
			if supplyIndex >= 0 {
				assigned[supplyIndex] = append(assigned[supplyIndex], part)
			}
			available, demand.Qty = available.Sub(part.Qty), demand.Qty.Sub(part.Qty)
		}
	}
	return assigned
}

// LateSupply is an open order that arrives after some of the demands that it covers.
type LateSupply struct {
	Supply Entry
	// Demands holds the parts that the order covers late, in date order.
	Demands []Entry
}

// ListLateSupplies returns the orders to expedite. Safety stock may be used up, and a supply due today is never late.
func (r *Requirement) ListLateSupplies(today calendar.Date) []LateSupply {
	if len(r.Supplies) == 0 {
		return nil
	}
	assigned := r.assignSupplies(r.Stock)
	var lateSupplies []LateSupply
	for index, supply := range r.Supplies {
		demands := slices.DeleteFunc(assigned[index], func(demand Entry) bool {
			return !supply.Date.After(calendar.Later(demand.Date, today))
		})
		if len(demands) > 0 {
			lateSupplies = append(lateSupplies, LateSupply{Supply: supply, Demands: demands})
		}
	}
	return lateSupplies
}

// listDemandsServedBy returns the demands that a work order covers, or the item's suggestion if orderID is uuid.Nil.
func (r *Requirement) listDemandsServedBy(orderID uuid.UUID) []Entry {
	assigned := r.assignSupplies(r.Stock.Sub(r.SafetyStock))
	if orderID == uuid.Nil {
		return assigned[len(r.Supplies)]
	}
	if index := slices.IndexFunc(r.Supplies, func(supply Entry) bool { return supply.OrderID == orderID }); index >= 0 {
		return assigned[index]
	}
	return nil
}

// TracedOrder is a sales order that a demand leads to.
type TracedOrder struct {
	SalesOrderID uuid.UUID
	// Path holds the items from the direct parent up to the ordered item.
	Path []uuid.UUID
}

// TraceDemands follows demands up through work orders and suggestions, and returns each sales order that they
// lead to once, with its shortest path. requirements must hold every ancestor that has demand, by item id.
func TraceDemands(demands []Entry, requirements map[uuid.UUID]*Requirement) []TracedOrder {
	type step struct {
		demands []Entry
		path    []uuid.UUID
	}
	type parentOrder struct{ itemID, orderID uuid.UUID }
	isVisited := map[parentOrder]bool{}
	isTraced := map[uuid.UUID]bool{}
	var traced []TracedOrder
	addOrder := func(salesOrderID uuid.UUID, path []uuid.UUID) {
		if !isTraced[salesOrderID] {
			isTraced[salesOrderID] = true
			traced = append(traced, TracedOrder{SalesOrderID: salesOrderID, Path: path})
		}
	}

	for queue := []step{{demands: demands}}; len(queue) > 0; queue = queue[1:] {
		for _, demand := range queue[0].demands {
			if demand.Type == FromSalesOrder {
				addOrder(demand.OrderID, queue[0].path)
				continue
			}
			parent := parentOrder{demand.ParentItemID, demand.OrderID}
			if isVisited[parent] {
				continue
			}
			isVisited[parent] = true
			path := append(slices.Clone(queue[0].path), parent.itemID)
			if demand.SalesOrderID != uuid.Nil {
				addOrder(demand.SalesOrderID, path)
			} else if requirement := requirements[parent.itemID]; requirement != nil {
				queue = append(queue, step{demands: requirement.listDemandsServedBy(parent.orderID), path: path})
			}
		}
	}
	return traced
}

// Balance is the projected stock at the end of a day.
type Balance struct {
	Date          calendar.Date
	Qty           decimal.Decimal
	QtyIfAccepted decimal.Decimal
}

// ProjectStock returns the balance of today and of each later day on which it changes, without and with the
// suggested supply. Overdue entries count today.
func (r *Requirement) ProjectStock(today calendar.Date, suggested Entry) []Balance {
	changes := slices.Concat(r.Supplies, []Entry{{Date: suggested.Date}})
	for _, demand := range r.Demands {
		changes = append(changes, Entry{Date: demand.Date, Qty: demand.Qty.Neg()})
	}
	slices.SortFunc(changes, compareEntries)

	balances := []Balance{{Date: today, Qty: r.Stock}}
	for _, change := range changes {
		if last := balances[len(balances)-1]; change.Date.After(last.Date) {
			balances = append(balances, Balance{Date: change.Date, Qty: last.Qty})
		}
		last := &balances[len(balances)-1]
		last.Qty = last.Qty.Add(change.Qty)
	}
	for index, balance := range balances {
		balances[index].QtyIfAccepted = balance.Qty
		if !balance.Date.Before(suggested.Date) {
			balances[index].QtyIfAccepted = balance.Qty.Add(suggested.Qty)
		}
	}
	return balances
}

// TakeUncommitted covers qty from the stock and then from the supplies that remain after the Demands, and uses no
// supply due after latestDate. It records what it took as a demand, so that a later call cannot take it again.
// It returns the quantity that stays uncovered, and the date of the last supply used, if any.
func (r *Requirement) TakeUncommitted(qty decimal.Decimal, latestDate calendar.Date) (decimal.Decimal, *calendar.Date) {
	available := r.Stock.Sub(SumEntries(r.Demands))
	var supplyDate *calendar.Date
	for _, supply := range r.Supplies {
		if available.GreaterThanOrEqual(qty) || supply.Date.After(latestDate) {
			break
		}
		if available = available.Add(supply.Qty); available.IsPositive() {
			supplyDate = &supply.Date
		}
	}
	takenQty := decimal.Min(qty, decimal.Max(available, decimal.Zero))
	r.Demands = append(r.Demands, Entry{Qty: takenQty})
	return qty.Sub(takenQty), supplyDate
}
