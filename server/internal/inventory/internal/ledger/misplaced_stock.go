package ledger

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// InheritCountDifferences gives the hold of key the missing and surplus quantities of an ended hold.
func (p *Position) InheritCountDifferences(key HoldKey, ended HoldState) {
	hold := p.ensureHold(key)
	hold.MissingQty, hold.SurplusQty = hold.MissingQty.Add(ended.MissingQty), hold.SurplusQty.Add(ended.SurplusQty)
}

// holdCountGain quarantines as much of gainQty, which has just entered lot, as may be misplaced held stock:
// first what the holds are missing, then as their surplus what the books show as held at other locations.
func (p *Position) holdCountGain(lot *Lot, gainQty decimal.Decimal) {
	gainQty = gainQty.Sub(p.holdFoundStock(lot, gainQty))
	if !gainQty.IsPositive() || len(p.Holds) == 0 {
		return
	}
	_, quarantineQty := sumLots(p.listLots(uuid.Nil, lot.Code))
	remainingQty := decimal.Min(gainQty, quarantineQty.Sub(lot.QuarantineQty))
	for _, hold := range p.listPartialHolds(lot.Code) {
		qty := decimal.Min(remainingQty, hold.Qty)
		hold.Qty, hold.SurplusQty = hold.Qty.Add(qty), hold.SurplusQty.Add(qty)
		lot.QuarantineQty, remainingQty = lot.QuarantineQty.Add(qty), remainingQty.Sub(qty)
	}
}

// releaseSurplus runs before a count takes lossQty from lot. The loss explains the holds' surplus, so it takes that
// much from quarantine, and none of it is missing.
func (p *Position) releaseSurplus(lot *Lot, lossQty decimal.Decimal) {
	for _, hold := range p.listPartialHolds(lot.Code) {
		qty := decimal.Min(lossQty, hold.SurplusQty, lot.QuarantineQty)
		hold.Qty, hold.SurplusQty = hold.Qty.Sub(qty), hold.SurplusQty.Sub(qty)
		lot.QuarantineQty, lossQty = lot.QuarantineQty.Sub(qty), lossQty.Sub(qty)
	}
}

// holdFoundStock quarantines as much of foundQty, which has just entered lot, as the holds of its lot code are missing,
// and returns that quantity. Without it, a wrong count and its correction would release stock without a disposition.
func (p *Position) holdFoundStock(lot *Lot, foundQty decimal.Decimal) decimal.Decimal {
	var heldQty decimal.Decimal
	for _, hold := range p.Holds {
		qty := decimal.Min(hold.MissingQty, foundQty.Sub(heldQty))
		if hold.Lot == lot.Code && qty.IsPositive() {
			hold.Qty, hold.MissingQty = hold.Qty.Add(qty), hold.MissingQty.Sub(qty)
			heldQty = heldQty.Add(qty)
		}
	}
	lot.QuarantineQty = lot.QuarantineQty.Add(heldQty)
	return heldQty
}

// getLateMissingQty returns how much of what later counts missed in lot was held, which a late posting cannot issue.
func (p *Position) getLateMissingQty(lot *Lot) decimal.Decimal {
	var missingQty decimal.Decimal
	if lot.LaterCount == nil {
		return missingQty
	}
	for _, hold := range p.Holds {
		if hold.Lot == lot.Code {
			missingQty = missingQty.Add(hold.MissingQty)
		}
	}
	return decimal.Min(missingQty, clampToZero(lot.LaterCount.NetQty.Neg()))
}
