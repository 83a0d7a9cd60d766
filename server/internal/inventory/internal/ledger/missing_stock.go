package ledger

import "github.com/shopspring/decimal"

// AddMissingQty records that a count did not find qty of a hold's stock.
func (p *Position) AddMissingQty(key HoldKey, qty decimal.Decimal) {
	hold := p.ensureHold(key)
	hold.MissingQty = hold.MissingQty.Add(qty)
}

// holdFoundStock quarantines as much of foundQty, which has just entered lot, as the holds of its lot code are missing,
// and returns that quantity. Without it, a wrong count and its correction would release stock that nobody accepted.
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
