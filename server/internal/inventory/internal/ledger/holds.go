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

// HoldKey identifies a hold within a position.
type HoldKey struct {
	Ref HoldRef
	Lot string
}

// Hold quarantines a quantity of a lot code. A lot's quarantine is the sum of its holds, capped at its quantity,
// so stock that two records hold stays quarantined until both release it.
type Hold struct {
	HoldKey
	HoldState
	Stored HoldState
}

// HoldState is the part of a hold that changes.
type HoldState struct {
	// LocationID is where the hold quarantines and releases stock first. It is uuid.Nil for the oldest stock.
	LocationID uuid.UUID
	Qty        decimal.Decimal
	// MissingQty is held stock that counts did not find.
	MissingQty decimal.Decimal
	// SurplusQty is the part of Qty that counts found before they missed it at its book location.
	SurplusQty decimal.Decimal
}

// IsChanged reports whether the hold differs from what is stored.
func (h *Hold) IsChanged() bool {
	return h.LocationID != h.Stored.LocationID ||
		!h.Qty.Equal(h.Stored.Qty) || !h.MissingQty.Equal(h.Stored.MissingQty) || !h.SurplusQty.Equal(h.Stored.SurplusQty)
}

// AddHold quarantines qty more of a lot code, at preferredLocationID first.
func (p *Position) AddHold(key HoldKey, qty decimal.Decimal, preferredLocationID uuid.UUID) {
	hold := p.ensureHold(key)
	hold.Qty, hold.LocationID = hold.Qty.Add(qty), preferredLocationID
	p.settleQuarantine(key.Lot, preferredLocationID)
}

// ReleaseHolds ends the holds of refID, and releases their stock.
func (p *Position) ReleaseHolds(refID uuid.UUID) {
	for _, hold := range p.EndHolds(refID) {
		p.settleQuarantine(hold.Lot, hold.LocationID)
	}
}

// EndHolds sets the holds of refID to 0, and returns them as they were. Their stock is still quarantined.
func (p *Position) EndHolds(refID uuid.UUID) []Hold {
	p.WholeLotHolds = slices.DeleteFunc(p.WholeLotHolds, func(key HoldKey) bool { return key.Ref.ID == refID })
	var ended []Hold
	for _, hold := range p.Holds {
		if hold.Ref.ID == refID && hold.Qty.Add(hold.MissingQty).IsPositive() {
			ended = append(ended, *hold)
			hold.HoldState = HoldState{}
		}
	}
	return ended
}

func (p *Position) ensureHold(key HoldKey) *Hold {
	for _, hold := range p.Holds {
		if hold.HoldKey == key {
			return hold
		}
	}
	hold := &Hold{HoldKey: key}
	p.Holds = append(p.Holds, hold)
	return hold
}

// listPartialHolds returns the holds of a lot code, without those that always cover the whole lot.
func (p *Position) listPartialHolds(code string) []*Hold {
	return slices.DeleteFunc(slices.Clone(p.Holds), func(hold *Hold) bool {
		return hold.Lot != code || slices.Contains(p.WholeLotHolds, hold.HoldKey)
	})
}

// shrinkHolds follows the removal of removedQty from a lot code's quarantine, and returns what each hold lost.
// The largest holds shrink first, and only as far as they exceed the quarantine that remains.
func (p *Position) shrinkHolds(code string, removedQty decimal.Decimal) []Hold {
	lotQty, quarantineQty := sumLots(p.listLots(uuid.Nil, code))
	holds := p.listPartialHolds(code)
	var heldQty decimal.Decimal
	for _, hold := range holds {
		heldQty = heldQty.Add(hold.Qty)
	}
	slices.SortStableFunc(holds, func(first, second *Hold) int { return second.Qty.Cmp(first.Qty) })

	excessQty := decimal.Min(removedQty, clampToZero(heldQty.Sub(quarantineQty)))
	var losses []Hold
	for _, hold := range holds {
		lostQty := decimal.Max(decimal.Min(hold.Qty, excessQty), hold.Qty.Sub(lotQty))
		hold.Qty, excessQty = hold.Qty.Sub(lostQty), clampToZero(excessQty.Sub(lostQty))
		hold.SurplusQty = decimal.Min(hold.SurplusQty, hold.Qty)
		losses = append(losses, Hold{HoldKey: hold.HoldKey, HoldState: HoldState{Qty: lostQty}})
	}
	return losses
}

// relocateHolds follows the last quarantined stock of source to another location of the site.
func (p *Position) relocateHolds(source *Lot, targetLocationID uuid.UUID) {
	for _, hold := range p.Holds {
		if hold.Lot == source.Code && hold.LocationID == source.LocationID && source.QuarantineQty.IsZero() {
			hold.LocationID = targetLocationID
		}
	}
}

func (p *Position) settleHolds() {
	for _, key := range p.WholeLotHolds {
		p.ensureHold(key).Qty, _ = sumLots(p.listLots(uuid.Nil, key.Lot))
	}
	for _, hold := range p.Holds {
		p.settleQuarantine(hold.Lot, uuid.Nil)
	}
}

// settleQuarantine caps the holds of a lot code and spreads their sum over its locations.
func (p *Position) settleQuarantine(code string, preferredLocationID uuid.UUID) {
	lotQty, quarantineQty := sumLots(p.listLots(uuid.Nil, code))
	var heldQty decimal.Decimal
	for _, hold := range p.Holds {
		if hold.Lot == code {
			hold.Qty = decimal.Min(hold.Qty, lotQty)
			hold.SurplusQty = decimal.Min(hold.SurplusQty, hold.Qty)
			heldQty = heldQty.Add(hold.Qty)
		}
	}
	changeQty := decimal.Min(heldQty, lotQty).Sub(quarantineQty)
	for _, lot := range p.listLotsPreferring(preferredLocationID, code) {
		stepQty := decimal.Max(decimal.Min(changeQty, lot.GetUsableQty()), lot.QuarantineQty.Neg())
		if !stepQty.IsZero() {
			lot.QuarantineQty, lot.IsChanged = lot.QuarantineQty.Add(stepQty), true
			changeQty = changeQty.Sub(stepQty)
		}
	}
}
