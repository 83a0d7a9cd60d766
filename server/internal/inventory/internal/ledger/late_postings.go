package ledger

import "github.com/shopspring/decimal"

// LaterCount is the first count of a lot after the time of a posting. The count already saw the posting's effect,
// so the posting gets an opposite count move and the counted balance stands.
type LaterCount struct {
	Origin Origin
	// NetQty and NetValue are the sum of the moves of this count and later ones; a loss is negative.
	NetQty   decimal.Decimal
	NetValue decimal.Decimal
}

// getCancelledQty returns how much of the counts' net variance a further varianceQty cancels. It is never negative.
func (c *LaterCount) getCancelledQty(varianceQty decimal.Decimal) decimal.Decimal {
	if c.NetQty.Sign() == varianceQty.Sign() {
		return decimal.Zero
	}
	return decimal.Min(c.NetQty.Abs(), varianceQty.Abs())
}

// getIssuableQty returns how much may leave the lot outside quarantine while the site allows allowedQty.
// A late posting changes no balance, so it needs no allowance and may also take what later counts found missing.
func (l *Lot) getIssuableQty(allowedQty decimal.Decimal) decimal.Decimal {
	if l.LaterCount == nil {
		return clampToZero(decimal.Min(l.GetUsableQty(), allowedQty))
	}
	return l.GetUsableQty().Add(clampToZero(l.LaterCount.NetQty.Neg()))
}

// offsetLateOutbound runs before qty leaves lot.
func (j *Journal) offsetLateOutbound(position *Position, lot *Lot, qty decimal.Decimal) {
	j.offsetLatePosting(position, lot, qty)
}

// offsetLateTransfer is offsetLateOutbound for a transfer that needs usableQty outside quarantine. What the lot lacks
// of that explains where stock that a count missed has gone, so it is held again; the result is that quantity.
func (j *Journal) offsetLateTransfer(position *Position, lot *Lot, qty, usableQty decimal.Decimal) decimal.Decimal {
	lackingQty, qtyBefore := clampToZero(usableQty.Sub(lot.GetUsableQty())), lot.Qty
	j.offsetLateOutbound(position, lot, qty)
	return position.holdFoundStock(lot, decimal.Min(lackingQty, lot.Qty.Sub(qtyBefore)))
}

// offsetLateInbound runs after qty has entered lot.
func (j *Journal) offsetLateInbound(position *Position, lot *Lot, qty decimal.Decimal) {
	j.offsetLatePosting(position, lot, qty.Neg())
}

func (j *Journal) offsetLatePosting(position *Position, lot *Lot, varianceQty decimal.Decimal) {
	count := lot.LaterCount
	if count == nil {
		return
	}
	if j.Correction != nil {
		varianceQty = j.Correction.limitOffset(position, lot, varianceQty)
	}
	if varianceQty.IsNegative() {
		position.releaseSuspectStock(lot, count.getCancelledQty(varianceQty))
	}
	value := position.getAverageValue(varianceQty.Abs())
	// Cancelling a variance at its own unit value leaves no value behind in the count.
	if count.getCancelledQty(varianceQty).IsPositive() {
		value = position.Prorate(count.NetValue.Abs(), varianceQty.Abs(), count.NetQty.Abs())
	}
	valueBefore := position.Value
	j.adjustAtValue(count.Origin, position, lot, varianceQty, value)
	count.NetQty, count.NetValue = count.NetQty.Add(varianceQty), count.NetValue.Add(position.Value.Sub(valueBefore))
}
