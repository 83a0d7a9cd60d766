package inventory_test

import (
	"cmp"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
)

// stockModel is an independent implementation of the stock rules, in integers: quantities in units, values in cents.
// A lot code has at most one hold at a time.
type stockModel struct {
	modelState
	siteIDsByLocation map[uuid.UUID]uuid.UUID
	itemCost          int
	reservations      []*modelOrder
	postings          []*modelPosting
}

// modelState is the part of the model that a refused command rolls back.
type modelState struct {
	// heldQtys is the quarantine, which includes suspectQtys.
	qtys, heldQtys, suspectQtys map[modelLot]int
	missingQtys                 map[modelSiteLot]int
	values                      map[modelTotal]int
	receivedAts                 map[modelLot]time.Time
	moves                       []modelMove
}

type modelLot struct {
	itemID, locationID uuid.UUID
	code               string
}

// outside is the other end of a move that enters or leaves stock.
var outside modelLot

type modelTotal struct{ itemID, siteID uuid.UUID }

type modelSiteLot struct {
	modelTotal
	code string
}

type modelOrder struct {
	id, lineID           uuid.UUID
	total                modelTotal
	openQty, reservedQty int
}

type modelPosting struct {
	at           time.Time
	reversalPath string
	isReversed   bool
	// order is a shipment's order, and reservedQty what the shipment took from its reservation.
	order                   *modelOrder
	shippedQty, reservedQty int
	// countedLot is outside unless the posting is a count.
	countedLot modelLot
	countedQty int
}

type modelMove struct {
	posting             *modelPosting
	from, to            modelLot
	qty, heldQty, value int
	// at is when counts take the move to have happened.
	at time.Time
}

func newStockModel(siteIDsByLocation map[uuid.UUID]uuid.UUID, itemCost int) *stockModel {
	return &stockModel{siteIDsByLocation: siteIDsByLocation, itemCost: itemCost, modelState: modelState{
		qtys: map[modelLot]int{}, heldQtys: map[modelLot]int{}, suspectQtys: map[modelLot]int{}, missingQtys: map[modelSiteLot]int{},
		values: map[modelTotal]int{}, receivedAts: map[modelLot]time.Time{},
	}}
}

// transact runs command, and restores the state if it reports a refusal.
func (m *stockModel) transact(command func() bool) bool {
	before := modelState{
		maps.Clone(m.qtys), maps.Clone(m.heldQtys), maps.Clone(m.suspectQtys), maps.Clone(m.missingQtys),
		maps.Clone(m.values), maps.Clone(m.receivedAts), m.moves,
	}
	if !command() {
		m.modelState = before
		return false
	}
	m.matchMissingWithSuspects()
	for _, order := range slices.Backward(m.reservations) {
		order.reservedQty = max(0, order.reservedQty+min(0, m.sumAvailableQty(order.total)))
	}
	m.reservations = slices.DeleteFunc(m.reservations, func(order *modelOrder) bool { return order.reservedQty == 0 })
	return true
}

func (m *stockModel) getTotal(lot modelLot) modelTotal {
	return modelTotal{lot.itemID, m.siteIDsByLocation[lot.locationID]}
}

func (m *stockModel) getSiteLot(lot modelLot) modelSiteLot {
	return modelSiteLot{m.getTotal(lot), lot.code}
}

func (m *stockModel) getUsableQty(lot modelLot) int { return m.qtys[lot] - m.heldQtys[lot] }

// listLots returns the lots of an item at a site, oldest first. An empty code matches any.
func (m *stockModel) listLots(total modelTotal, code string) []modelLot {
	lots := slices.SortedFunc(maps.Keys(m.qtys), func(first, second modelLot) int {
		return cmp.Or(m.receivedAts[first].Compare(m.receivedAts[second]), strings.Compare(first.code, second.code),
			slices.Compare(first.locationID[:], second.locationID[:]))
	})
	return slices.DeleteFunc(lots, func(lot modelLot) bool { return m.getTotal(lot) != total || (code != "" && lot.code != code) })
}

func (m *stockModel) sumQtys(qtys map[modelLot]int, total modelTotal) (qty int) {
	for _, lot := range m.listLots(total, "") {
		qty += qtys[lot]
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
	return m.sumQtys(m.qtys, total) - m.sumQtys(m.heldQtys, total) - m.sumReservedQty(total)
}

func (m *stockModel) computeAverageValue(lot modelLot, qty int) int {
	total := m.getTotal(lot)
	if totalQty := m.sumQtys(m.qtys, total); totalQty > 0 {
		return prorate(m.values[total], qty, totalQty)
	}
	return qty * m.itemCost
}

func prorate(value, partQty, totalQty int) int { return (2*value*partQty + totalQty) / (2 * totalQty) }

// applyMove returns the value that moved.
func (m *stockModel) applyMove(move modelMove) int {
	receivedAt, suspectQty := move.posting.at, min(move.heldQty, m.suspectQtys[move.from])
	if move.from != outside {
		total := m.getTotal(move.from)
		m.qtys[move.from] -= move.qty
		m.heldQtys[move.from] -= move.heldQty
		m.suspectQtys[move.from] -= suspectQty
		if m.sumQtys(m.qtys, total) == 0 || move.value > m.values[total] {
			move.value = m.values[total]
		}
		m.values[total] -= move.value
		receivedAt = m.receivedAts[move.from]
	}
	if move.to != outside {
		m.qtys[move.to] += move.qty
		m.heldQtys[move.to] += move.heldQty
		m.suspectQtys[move.to] += suspectQty
		m.values[m.getTotal(move.to)] += move.value
		if known, exists := m.receivedAts[move.to]; !exists || receivedAt.Before(known) {
			m.receivedAts[move.to] = receivedAt
		}
	}
	m.moves = append(m.moves, move)
	return move.value
}

// getChange returns the quantity and value that the move adds to lot.
func (m modelMove) getChange(lot modelLot) (qty, value int) {
	switch lot {
	case m.to:
		return m.qty, m.value
	case m.from:
		return -m.qty, -m.value
	}
	return 0, 0
}

// listCounts returns the counts of lot that stand, in the order of their times.
func (m *stockModel) listCounts(lot modelLot) []*modelPosting {
	return slices.DeleteFunc(slices.Clone(m.postings), func(posting *modelPosting) bool { return posting.countedLot != lot || posting.isReversed })
}

// replayQty returns lot's quantity at a time as its last count plus what has moved since. It reads neither balances
// nor variances, so it is the reference for "the counted balance stands".
func (m *stockModel) replayQty(lot modelLot, until time.Time) (qty int) {
	var since time.Time
	for _, count := range m.listCounts(lot) {
		if count.at.Before(until) {
			qty, since = count.countedQty, count.at
		}
	}
	for _, move := range m.moves {
		isVoid := move.posting.countedLot != outside && move.posting.isReversed
		if changeQty, _ := move.getChange(lot); !isVoid && move.at.After(since) && move.at.Before(until) {
			qty += changeQty
		}
	}
	return qty
}
