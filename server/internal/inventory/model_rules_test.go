package inventory_test

import (
	"slices"
	"time"
)

// laterCounts sums the variances of the counts of a lot after some time. first is nil if there are none.
type laterCounts struct {
	first            *modelPosting
	netQty, netValue int
}

func (m *stockModel) sumLaterCounts(lot modelLot, at time.Time) (later laterCounts) {
	counts := slices.DeleteFunc(m.listCounts(lot), func(count *modelPosting) bool { return !count.at.After(at) })
	for _, move := range m.moves {
		if qty, value := move.getChange(lot); slices.Contains(counts, move.posting) {
			later.netQty, later.netValue = later.netQty+qty, later.netValue+value
		}
	}
	if len(counts) > 0 {
		later.first = counts[0]
	}
	return later
}

// modelCommand applies one posting, or its reversal, to the model.
type modelCommand struct {
	*stockModel
	posting *modelPosting
	// repostAt is the time of a reversal whose posting will be made again.
	repostAt time.Time
	// isConfirmed becomes true if a later count does not explain all of a move.
	isConfirmed bool
}

func (c *modelCommand) move(from, to modelLot, qty, heldQty, value int) int {
	return c.applyMove(modelMove{c.posting, from, to, qty, heldQty, value, c.resolveTime(c.posting)})
}

func (c *modelCommand) resolveTime(posting *modelPosting) time.Time {
	if c.repostAt.IsZero() {
		return posting.at
	}
	return c.repostAt
}

// postVariance takes a loss from usable stock first. What it takes from quarantine is missing.
func (c *modelCommand) postVariance(count *modelPosting, qty, value int) {
	lot := count.countedLot
	move := modelMove{posting: count, to: lot, qty: qty, value: value, at: c.resolveTime(count)}
	if qty < 0 {
		move.from, move.to, move.qty, move.heldQty = lot, outside, -qty, max(0, -qty-c.getUsableQty(lot))
		c.markMissing(lot, move.heldQty)
	}
	if qty != 0 {
		c.applyMove(move)
	}
}

// offset keeps the counted balance of lot against a move that changes it by -qty.
func (c *modelCommand) offset(lot modelLot, qty int) {
	later := c.sumLaterCounts(lot, c.posting.at)
	if later.first == nil {
		return
	}
	sign := qty / max(qty, -qty)
	size, cancelledQty := sign*qty, max(0, min(sign*qty, -sign*later.netQty))
	c.isConfirmed = c.isConfirmed || cancelledQty < size
	if !c.repostAt.IsZero() {
		size = cancelledQty
	}
	if sign < 0 {
		c.releaseSuspects(lot, cancelledQty)
	}
	value := c.computeAverageValue(lot, size)
	if cancelledQty > 0 {
		value = prorate(max(later.netValue, -later.netValue), size, -sign*later.netQty)
	}
	c.postVariance(later.first, sign*size, value)
}

func (c *modelCommand) receive(lot modelLot, qty, value int) bool {
	c.move(outside, lot, qty, 0, value)
	c.offset(lot, -qty)
	return true
}

func (c *modelCommand) dispatch(lot modelLot, qty int, order *modelOrder) bool {
	issuableQty := min(c.getUsableQty(lot), c.sumAvailableQty(order.total)+order.reservedQty)
	if later := c.sumLaterCounts(lot, c.posting.at); later.first != nil {
		issuableQty = c.getUsableQty(lot) + max(0, -later.netQty-c.missingQtys[c.getSiteLot(lot)])
	}
	if qty > issuableQty {
		return false
	}
	c.offset(lot, qty)
	c.move(lot, outside, qty, 0, c.computeAverageValue(lot, qty))
	c.posting.order, c.posting.shippedQty, c.posting.reservedQty = order, qty, min(qty, order.reservedQty)
	order.openQty, order.reservedQty = order.openQty-qty, order.reservedQty-c.posting.reservedQty
	return true
}

// issueOldest takes qty from the oldest usable lots of a site, and returns its value.
func (c *modelCommand) issueOldest(total modelTotal, qty int) (value int) {
	for _, lot := range c.listLots(total, "") {
		if takenQty := min(qty, c.getUsableQty(lot)); takenQty > 0 {
			value += c.move(lot, outside, takenQty, 0, c.computeAverageValue(lot, takenQty))
			qty -= takenQty
		}
	}
	return value
}

// getMovableQty returns the usable quantity of from that may go to another lot: reserved stock stays at its site.
func (m *stockModel) getMovableQty(from, to modelLot) int {
	if m.getTotal(from) == m.getTotal(to) {
		return m.getUsableQty(from)
	}
	return min(m.getUsableQty(from), m.sumAvailableQty(m.getTotal(from)))
}

func (c *modelCommand) transfer(from, to modelLot, qty int) bool {
	usableQty := min(qty, c.getMovableQty(from, to))
	if later := c.sumLaterCounts(from, c.posting.at); later.first != nil {
		usableQty = min(qty, c.getUsableQty(from)+max(0, -later.netQty))
	}
	if qty-usableQty > c.heldQtys[from] {
		return false
	}
	lackingQty := max(0, usableQty-c.getUsableQty(from))
	c.offset(from, qty)
	c.move(from, to, qty, qty-usableQty+c.holdFound(from, lackingQty), c.computeAverageValue(from, qty))
	c.offset(to, -qty)
	return true
}

func (c *modelCommand) count(lot modelLot, countedQty int) bool {
	varianceQty := countedQty - c.replayQty(lot, c.posting.at)
	if c.sumLaterCounts(lot, c.posting.at).first != nil || c.qtys[lot]+varianceQty < 0 {
		return false
	}
	c.posting.countedLot, c.posting.countedQty = lot, countedQty
	c.releaseSuspects(lot, max(0, -varianceQty))
	c.postVariance(c.posting, varianceQty, c.computeAverageValue(lot, max(varianceQty, -varianceQty)))
	c.holdCountGain(lot, max(0, varianceQty))
	return true
}

func (m *stockModel) reserve(order *modelOrder, maxQty int) {
	addedQty := min(maxQty-order.reservedQty, m.sumAvailableQty(order.total))
	if addedQty > 0 && order.reservedQty == 0 {
		m.reservations = append(m.reservations, order)
	}
	order.reservedQty += max(0, addedQty)
}

func (c *modelCommand) reverse() bool {
	isSuperseded := c.posting.countedLot != outside && c.sumLaterCounts(c.posting.countedLot, c.posting.at).first != nil
	if c.posting.isReversed || isSuperseded {
		return false
	}
	var outbound, others []modelMove
	for index, move := range c.moves {
		switch {
		case move.posting != c.posting:
		case move.to == outside:
			outbound = append(outbound, move)
		case hasMovedOut(move.to, c.moves[index+1:]):
			return false
		default:
			others = append(others, move)
		}
	}
	return !slices.ContainsFunc(append(outbound, others...), func(move modelMove) bool { return !c.reverseMove(move) })
}

func hasMovedOut(lot modelLot, laterMoves []modelMove) bool {
	return slices.ContainsFunc(laterMoves, func(later modelMove) bool {
		return later.from == lot && later.posting.countedLot == outside && !later.posting.isReversed
	})
}

func (c *modelCommand) reverseMove(original modelMove) bool {
	from, to, qty, isCount := original.to, original.from, original.qty, c.posting.countedLot != outside
	if from == outside {
		c.receive(to, qty, original.value)
		if isCount {
			c.holdFound(to, qty)
		}
		return true
	}
	qtyBefore := c.qtys[from]
	c.offset(from, qty)
	if isCount {
		c.releaseSuspects(from, qty)
	}
	usableQty := min(qty, c.getUsableQty(from))
	if to != outside {
		c.holdFound(from, max(0, min(qty, c.qtys[from])-qtyBefore))
		usableQty = min(qty, c.getMovableQty(from, to))
	}
	if qty-usableQty > c.heldQtys[from] {
		return false
	}
	if isCount {
		c.markMissing(from, qty-usableQty)
	}
	c.move(from, to, qty, qty-usableQty, original.value)
	if to != outside {
		c.offset(to, -qty)
	}
	return true
}
