package inventory_test

func (m *stockModel) hold(siteLot modelSiteLot, qty int) bool {
	for _, lot := range m.listLots(siteLot.modelTotal, siteLot.code) {
		m.heldQtys[lot] = min(qty, m.qtys[lot])
		qty -= m.heldQtys[lot]
	}
	return qty == 0
}

func (c *modelCommand) endHold(siteLot modelSiteLot, isScrapped bool) {
	for _, lot := range c.listLots(siteLot.modelTotal, siteLot.code) {
		if qty := c.getHoldQty(lot); isScrapped && qty > 0 {
			c.move(lot, outside, qty, qty, c.computeAverageValue(lot, qty))
		}
		c.heldQtys[lot], c.suspectQtys[lot] = 0, 0
	}
	c.missingQtys[siteLot] = 0
}

// getHoldQty returns the quarantine of lot that a disposition acts on.
func (m *stockModel) getHoldQty(lot modelLot) int { return m.heldQtys[lot] - m.suspectQtys[lot] }

// markMissing runs before a count takes qty from the quarantine of lot.
func (m *stockModel) markMissing(lot modelLot, qty int) {
	m.missingQtys[m.getSiteLot(lot)] += max(0, qty-m.suspectQtys[lot])
}

func (m *stockModel) holdFound(lot modelLot, foundQty int) int {
	qty := min(foundQty, m.missingQtys[m.getSiteLot(lot)])
	m.missingQtys[m.getSiteLot(lot)] -= qty
	m.heldQtys[lot] += qty
	return qty
}

func (m *stockModel) releaseSuspects(lot modelLot, maxQty int) {
	qty := min(maxQty, m.suspectQtys[lot])
	m.suspectQtys[lot] -= qty
	m.heldQtys[lot] -= qty
}

// holdCountGain follows every count of counted, and keeps as suspect only what can still be misplaced held stock.
func (m *stockModel) holdCountGain(counted modelLot, gainQty int) {
	suspectQty := gainQty - m.holdFound(counted, gainQty)
	m.suspectQtys[counted] += suspectQty
	m.heldQtys[counted] += suspectQty
	lots := m.listLots(m.getTotal(counted), counted.code)
	for _, lot := range lots {
		unseenQty := m.missingQtys[m.getSiteLot(counted)]
		for _, other := range lots {
			if other != lot && other != counted {
				unseenQty += m.getHoldQty(other)
			}
		}
		m.releaseSuspects(lot, max(0, m.suspectQtys[lot]-unseenQty))
	}
}

func (m *stockModel) matchMissingWithSuspects() {
	for siteLot := range m.missingQtys {
		for _, lot := range m.listLots(siteLot.modelTotal, siteLot.code) {
			qty := min(m.missingQtys[siteLot], m.suspectQtys[lot])
			m.missingQtys[siteLot] -= qty
			m.suspectQtys[lot] -= qty
		}
	}
}
