package inventory_test

import (
	"cmp"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
)

// stockModel is an independent implementation of the stock rules, in integers: quantities in units, values in cents.
// Each command returns whether it is accepted, and changes nothing if it is not.
type stockModel struct {
	siteIDsByLocation map[uuid.UUID]uuid.UUID
	itemCost          int
	qtys              map[modelLot]int
	// ages holds the step at which each lot first entered stock.
	ages         map[modelLot]int
	values       map[modelTotal]int
	reservations []*modelOrder
	postings     []*modelPosting
	step         int
}

type modelLot struct {
	itemID, locationID uuid.UUID
	code               string
}

type modelTotal struct{ itemID, siteID uuid.UUID }

type modelOrder struct {
	id, lineID           uuid.UUID
	total                modelTotal
	openQty, reservedQty int
}

// modelPosting is one movement. A zero from or to is outside stock.
type modelPosting struct {
	// reversalPath is empty for a posting that the test does not reverse.
	reversalPath string
	from, to     modelLot
	qty, value   int
	// order is a shipment's order, and reservedQty what the shipment took from its reservation.
	order       *modelOrder
	reservedQty int
	// countedLot is set for a count, whose qty may be 0.
	countedLot modelLot
	isReversed bool
}

func (m *stockModel) getTotal(lot modelLot) modelTotal {
	return modelTotal{lot.itemID, m.siteIDsByLocation[lot.locationID]}
}

func (m *stockModel) sumQty(total modelTotal) (qty int) {
	for lot, lotQty := range m.qtys {
		if m.getTotal(lot) == total {
			qty += lotQty
		}
	}
	return qty
}

func (m *stockModel) sumReservedQty(total modelTotal) (qty int) {
	for _, order := range m.reservations {
		if order.total == total {
			qty += order.reservedQty
		}
	}
	return qty
}

func (m *stockModel) sumAvailableQty(total modelTotal) int {
	return m.sumQty(total) - m.sumReservedQty(total)
}

func (m *stockModel) computeAverageValue(lot modelLot, qty int) int {
	total := m.getTotal(lot)
	totalQty := m.sumQty(total)
	if totalQty == 0 {
		return qty * m.itemCost
	}
	return (2*m.values[total]*qty + totalQty) / (2 * totalQty)
}

// move applies a movement, and returns the value that moved.
func (m *stockModel) move(from, to modelLot, qty, value int) int {
	age := m.step
	if from != (modelLot{}) {
		total := m.getTotal(from)
		m.qtys[from] -= qty
		if m.sumQty(total) == 0 {
			value = m.values[total]
		}
		value = min(value, m.values[total])
		m.values[total] -= value
		age = m.ages[from]
	}
	if to != (modelLot{}) {
		m.qtys[to] += qty
		m.values[m.getTotal(to)] += value
		m.ages[to] = min(cmp.Or(m.ages[to], age), age)
	}
	for _, order := range slices.Backward(m.reservations) {
		order.reservedQty = max(0, order.reservedQty+min(0, m.sumAvailableQty(order.total)))
	}
	m.reservations = slices.DeleteFunc(m.reservations, func(order *modelOrder) bool { return order.reservedQty == 0 })
	return value
}

func (m *stockModel) post(from, to modelLot, qty, value int) *modelPosting {
	posting := &modelPosting{from: from, to: to, qty: qty, value: m.move(from, to, qty, value)}
	m.postings = append(m.postings, posting)
	return posting
}

// canLeave reports whether qty can go from one lot to another, or out of stock, without taking reserved stock.
func (m *stockModel) canLeave(from, to modelLot, qty, ownReservedQty int) bool {
	isWithinSite := m.getTotal(from) == m.getTotal(to)
	return qty <= m.qtys[from] && (isWithinSite || qty <= m.sumAvailableQty(m.getTotal(from))+ownReservedQty)
}

func (m *stockModel) reserve(order *modelOrder, maxQty int) {
	addedQty := min(maxQty-order.reservedQty, m.sumAvailableQty(order.total))
	if addedQty > 0 && order.reservedQty == 0 {
		m.reservations = append(m.reservations, order)
	}
	order.reservedQty += max(0, addedQty)
}

// issueOldest takes qty from the oldest lots of a site, and returns its value.
func (m *stockModel) issueOldest(total modelTotal, qty int) (value int) {
	lots := slices.SortedFunc(maps.Keys(m.qtys), func(first, second modelLot) int {
		return cmp.Or(m.ages[first]-m.ages[second], strings.Compare(first.code, second.code), slices.Compare(first.locationID[:], second.locationID[:]))
	})
	for _, lot := range lots {
		if takenQty := min(qty, m.qtys[lot]); takenQty > 0 && m.getTotal(lot) == total {
			value += m.post(lot, modelLot{}, takenQty, m.computeAverageValue(lot, takenQty)).value
			qty -= takenQty
		}
	}
	return value
}

func (m *stockModel) canReverse(posting *modelPosting) bool {
	laterPostings := slices.DeleteFunc(slices.Clone(m.postings[slices.Index(m.postings, posting)+1:]), func(later *modelPosting) bool {
		return later.isReversed
	})
	isSuperseded := posting.countedLot != (modelLot{}) && slices.ContainsFunc(laterPostings, func(later *modelPosting) bool {
		return later.countedLot == posting.countedLot
	})
	if posting.isReversed || isSuperseded {
		return false
	}
	if posting.to == (modelLot{}) {
		return true
	}
	hasMovedOut := slices.ContainsFunc(laterPostings, func(later *modelPosting) bool { return later.from == posting.to })
	if posting.from == (modelLot{}) {
		return !hasMovedOut && posting.qty <= m.qtys[posting.to]
	}
	return !hasMovedOut && m.canLeave(posting.to, posting.from, posting.qty, 0)
}

func (m *stockModel) reverse(posting *modelPosting) {
	posting.isReversed = true
	m.move(posting.to, posting.from, posting.qty, posting.value)
	if posting.order != nil {
		posting.order.openQty += posting.qty
		m.reserve(posting.order, posting.order.reservedQty+posting.reservedQty)
	}
}
