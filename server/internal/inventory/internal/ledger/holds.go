package ledger

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/commonapi"
)

// HoldRef is the inspection or non-conformance that holds stock.
type HoldRef struct {
	Type commonapi.RecordType
	ID   uuid.UUID
}

// HoldKey is a record's claim on a lot code, at whichever locations.
type HoldKey struct {
	Ref HoldRef
	Lot string
}

// Hold quarantines a quantity of a lot code at one location. Holds overlap where they cover the same units, so a lot's
// quarantine is at least its largest hold and at most the sum of its holds.
type Hold struct {
	HoldKey
	LocationID uuid.UUID
	HoldState
	Stored HoldState
}

// HoldState is the part of a hold that changes.
type HoldState struct {
	// Qty is the stock that a disposition acts on.
	Qty decimal.Decimal
	// MissingQty is held stock that counts did not find.
	MissingQty decimal.Decimal
	// SuspectQty is a count gain that may be held stock of another location. It is quarantined in addition to Qty.
	SuspectQty decimal.Decimal
}

// IsChanged reports whether the hold differs from what is stored.
func (h *Hold) IsChanged() bool {
	return !h.Qty.Equal(h.Stored.Qty) || !h.MissingQty.Equal(h.Stored.MissingQty) || !h.SuspectQty.Equal(h.Stored.SuspectQty)
}

// GetQuarantineQty returns the quantity that the hold keeps in quarantine.
func (s *HoldState) GetQuarantineQty() decimal.Decimal { return s.Qty.Add(s.SuspectQty) }

func (s *HoldState) add(added HoldState) {
	s.Qty, s.MissingQty, s.SuspectQty = s.Qty.Add(added.Qty), s.MissingQty.Add(added.MissingQty), s.SuspectQty.Add(added.SuspectQty)
}

// take removes qty from the hold's quarantine, suspect stock first, and returns what it removed.
func (s *HoldState) take(qty decimal.Decimal) HoldState {
	suspectQty := decimal.Min(qty, s.SuspectQty)
	taken := HoldState{Qty: qty.Sub(suspectQty), SuspectQty: suspectQty}
	s.Qty, s.SuspectQty = s.Qty.Sub(taken.Qty), s.SuspectQty.Sub(taken.SuspectQty)
	return taken
}

// AddHold quarantines up to qty more of a lot code: first at locationID unless that is uuid.Nil, then the oldest
// stock that no other record holds, then the oldest stock that one does.
func (p *Position) AddHold(key HoldKey, qty decimal.Decimal, locationID uuid.UUID) {
	holdUpTo := func(lot *Lot, maxQty decimal.Decimal) {
		hold := p.ensureHold(key, lot.LocationID)
		addedQty := decimal.Min(qty, maxQty, lot.Qty.Sub(hold.GetQuarantineQty()))
		hold.Qty, qty = hold.Qty.Add(addedQty), qty.Sub(addedQty)
		lot.setQuarantineQty(decimal.Min(lot.Qty, lot.QuarantineQty.Add(addedQty)))
	}
	if lot := p.findLot(locationID, key.Lot); lot != nil {
		holdUpTo(lot, lot.Qty)
	}
	lots := p.listLots(uuid.Nil, key.Lot)
	for _, lot := range lots {
		holdUpTo(lot, lot.Qty.Sub(decimal.Min(lot.QuarantineQty, sumQuarantine(p.listPartialHoldsAt(lot)))))
	}
	for _, lot := range lots {
		holdUpTo(lot, lot.Qty)
	}
}

// EndHolds sets the holds of refID to 0, and returns them as they were. Settle releases their stock.
func (p *Position) EndHolds(refID uuid.UUID) []Hold {
	p.WholeLotHolds = slices.DeleteFunc(p.WholeLotHolds, func(key HoldKey) bool { return key.Ref.ID == refID })
	var ended []Hold
	for _, hold := range p.Holds {
		if hold.Ref.ID == refID {
			ended = append(ended, *hold)
			hold.HoldState = HoldState{}
		}
	}
	return ended
}

// InheritHold gives ref the stock of a hold that has ended since the last Settle.
func (p *Position) InheritHold(ref HoldRef, ended Hold) {
	p.ensureHold(HoldKey{Ref: ref, Lot: ended.Lot}, ended.LocationID).add(ended.HoldState)
}

func (p *Position) ensureHold(key HoldKey, locationID uuid.UUID) *Hold {
	for _, hold := range p.Holds {
		if hold.HoldKey == key && hold.LocationID == locationID {
			return hold
		}
	}
	hold := &Hold{HoldKey: key, LocationID: locationID}
	p.Holds = append(p.Holds, hold)
	return hold
}

func (p *Position) listHoldsAt(lot *Lot) []*Hold {
	return slices.DeleteFunc(slices.Clone(p.Holds), func(hold *Hold) bool { return hold.Lot != lot.Code || hold.LocationID != lot.LocationID })
}

// listPartialHolds returns the holds of a lot code, without those that always cover the whole lot.
func (p *Position) listPartialHolds(code string) []*Hold {
	return slices.DeleteFunc(slices.Clone(p.Holds), func(hold *Hold) bool {
		return hold.Lot != code || slices.Contains(p.WholeLotHolds, hold.HoldKey)
	})
}

func (p *Position) listPartialHoldsAt(lot *Lot) []*Hold {
	return slices.DeleteFunc(p.listPartialHolds(lot.Code), func(hold *Hold) bool { return hold.LocationID != lot.LocationID })
}

// shrinkHolds follows the removal of removedQty from lot's quarantine, and returns what each hold lost. A hold of
// exactly removedQty shrinks first, then the largest, and only as far as the holds exceed the quarantine that remains.
func (p *Position) shrinkHolds(lot *Lot, removedQty decimal.Decimal) []Hold {
	holds := p.listPartialHoldsAt(lot)
	slices.SortStableFunc(holds, func(first, second *Hold) int { return second.GetQuarantineQty().Cmp(first.GetQuarantineQty()) })
	if index := slices.IndexFunc(holds, func(hold *Hold) bool { return hold.GetQuarantineQty().Equal(removedQty) }); index > 0 {
		holds[0], holds[index] = holds[index], holds[0]
	}

	excessQty := decimal.Min(removedQty, clampToZero(sumQuarantine(holds).Sub(lot.QuarantineQty)))
	losses := make([]Hold, len(holds))
	for index, hold := range holds {
		holdQty := hold.GetQuarantineQty()
		lostQty := decimal.Max(decimal.Min(holdQty, excessQty), holdQty.Sub(lot.QuarantineQty))
		losses[index] = Hold{HoldKey: hold.HoldKey, HoldState: hold.take(lostQty)}
		excessQty = clampToZero(excessQty.Sub(lostQty))
	}
	return losses
}

// limitHolds cuts each hold at lot to the lot's quarantine.
func (p *Position) limitHolds(lot *Lot) {
	for _, hold := range p.listHoldsAt(lot) {
		hold.take(clampToZero(hold.GetQuarantineQty().Sub(lot.QuarantineQty)))
	}
}

// releaseUnheldStock cuts lot's quarantine to the sum of its holds.
func (p *Position) releaseUnheldStock(lot *Lot) {
	if lot.QuarantineQty.IsPositive() {
		lot.setQuarantineQty(decimal.Min(lot.QuarantineQty, sumQuarantine(p.listHoldsAt(lot))))
	}
}

func (p *Position) settleHolds() {
	for _, key := range p.WholeLotHolds {
		for _, lot := range p.listLots(uuid.Nil, key.Lot) {
			p.ensureHold(key, lot.LocationID).HoldState = HoldState{Qty: lot.Qty}
			lot.setQuarantineQty(lot.Qty)
		}
	}
	p.matchMissingWithSuspectStock()
	for _, lot := range p.Lots {
		p.releaseUnheldStock(lot)
	}
}

func sumQuarantine(holds []*Hold) decimal.Decimal {
	var qty decimal.Decimal
	for _, hold := range holds {
		qty = qty.Add(hold.GetQuarantineQty())
	}
	return qty
}
