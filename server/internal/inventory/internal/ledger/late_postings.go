package ledger

import "github.com/shopspring/decimal"

// LaterCount is the first count of a lot after the time of a posting. The count already saw the posting's effect,
// so the posting gets an opposite count move and the counted balance stands.
type LaterCount struct {
	Origin Origin
	// NetQty and NetValue are the sum of the lot's count moves since the posting's time; a loss is negative.
	NetQty   decimal.Decimal
	NetValue decimal.Decimal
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

// offsetLateInbound runs after qty has entered lot.
func (j *Journal) offsetLateInbound(position *Position, lot *Lot, qty decimal.Decimal) {
	j.offsetLatePosting(position, lot, qty.Neg())
}

func (j *Journal) offsetLatePosting(position *Position, lot *Lot, varianceQty decimal.Decimal) {
	count := lot.LaterCount
	if count == nil {
		return
	}
	value := position.getAverageValue(varianceQty.Abs())
	// Cancelling a variance at its own unit value leaves no value behind in the count.
	if count.NetQty.Sign() == -varianceQty.Sign() {
		value = position.Prorate(count.NetValue.Abs(), varianceQty.Abs(), count.NetQty.Abs())
	}
	valueBefore := position.Value
	j.adjustAtValue(count.Origin, position, lot, varianceQty, value)
	count.NetQty, count.NetValue = count.NetQty.Add(varianceQty), count.NetValue.Add(position.Value.Sub(valueBefore))
}
