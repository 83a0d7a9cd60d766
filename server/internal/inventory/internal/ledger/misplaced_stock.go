package ledger

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// holdFoundStock quarantines as much of foundQty, which has just entered lot, as the holds of its lot code are missing,
// and returns that quantity. Without it, a wrong count and its correction would release stock without a disposition.
func (p *Position) holdFoundStock(lot *Lot, foundQty decimal.Decimal) decimal.Decimal {
	return p.claimGain(lot, foundQty, func(hold *Hold, maxQty decimal.Decimal) HoldState {
		qty := decimal.Min(hold.MissingQty, maxQty)
		hold.MissingQty = hold.MissingQty.Sub(qty)
		return HoldState{Qty: qty}
	})
}

// holdSuspectStock quarantines as much of gainQty, which a count has just added to lot, as other locations hold.
func (p *Position) holdSuspectStock(lot *Lot, gainQty decimal.Decimal) {
	p.claimGain(lot, gainQty, func(hold *Hold, maxQty decimal.Decimal) HoldState {
		if hold.LocationID == lot.LocationID {
			return HoldState{}
		}
		return HoldState{SuspectQty: decimal.Min(hold.Qty, maxQty)}
	})
}

// claimGain adds each hold's claim on gainQty to its record's hold at lot, and returns the quantity that it quarantined.
// Every record may claim the whole gain, because a count cannot tell whose stock it found.
func (p *Position) claimGain(lot *Lot, gainQty decimal.Decimal, getClaim func(hold *Hold, maxQty decimal.Decimal) HoldState) decimal.Decimal {
	var claimedQty decimal.Decimal
	claimedQtysByRef := map[HoldRef]decimal.Decimal{}
	for _, hold := range p.listPartialHolds(lot.Code) {
		claim := getClaim(hold, gainQty.Sub(claimedQtysByRef[hold.Ref]))
		p.ensureHold(hold.HoldKey, lot.LocationID).add(claim)
		claimedQtysByRef[hold.Ref] = claimedQtysByRef[hold.Ref].Add(claim.GetQuarantineQty())
		claimedQty = claimedQty.Add(claim.GetQuarantineQty())
	}
	if claimedQty.IsZero() {
		return claimedQty
	}
	// The claims on an earlier gain may have been for different units, so the quarantine grows toward the holds' sum.
	uncoveredQty := sumQuarantine(p.listPartialHoldsAt(lot)).Sub(lot.QuarantineQty)
	heldQty := decimal.Min(gainQty, decimal.Max(claimedQty, uncoveredQty))
	lot.setQuarantineQty(lot.QuarantineQty.Add(heldQty))
	return heldQty
}

// releaseSuspectStock runs before a count takes lossQty from lot, because that loss cancels the earlier gain.
func (p *Position) releaseSuspectStock(lot *Lot, lossQty decimal.Decimal) {
	for _, hold := range p.listPartialHoldsAt(lot) {
		qty := decimal.Min(lossQty, hold.SuspectQty)
		hold.SuspectQty, lossQty = hold.SuspectQty.Sub(qty), lossQty.Sub(qty)
		p.releaseUnheldStock(lot)
	}
}

// limitSuspectStock runs after a count of countedLot. The held stock that the count found is not at another location,
// so suspect stock can only be what is missing or held at a third location.
func (p *Position) limitSuspectStock(countedLot *Lot) {
	holds := p.listPartialHolds(countedLot.Code)
	for _, suspect := range holds {
		var maxQty decimal.Decimal
		for _, hold := range holds {
			if hold.Ref != suspect.Ref {
				continue
			}
			maxQty = maxQty.Add(hold.MissingQty)
			if hold != suspect && hold.LocationID != countedLot.LocationID {
				maxQty = maxQty.Add(hold.Qty)
			}
		}
		suspect.SuspectQty = decimal.Min(suspect.SuspectQty, maxQty)
	}
}

// matchMissingWithSuspectStock turns a record's suspect stock, oldest first, into the held stock that it is missing.
func (p *Position) matchMissingWithSuspectStock() {
	for _, hold := range p.Holds {
		if hold.MissingQty.IsZero() {
			continue
		}
		for _, lot := range p.listLots(uuid.Nil, hold.Lot) {
			suspect := p.ensureHold(hold.HoldKey, lot.LocationID)
			qty := decimal.Min(hold.MissingQty, suspect.SuspectQty)
			hold.MissingQty = hold.MissingQty.Sub(qty)
			suspect.Qty, suspect.SuspectQty = suspect.Qty.Add(qty), suspect.SuspectQty.Sub(qty)
		}
	}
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
