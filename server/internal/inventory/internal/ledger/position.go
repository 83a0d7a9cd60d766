// Package ledger holds the stock rules as functions of in-memory state. It reads and writes no database.
package ledger

import (
	"bytes"
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/money"
)

// Position is the stock of one item at one site. Call Settle after changing it.
type Position struct {
	ItemID   uuid.UUID
	SiteID   uuid.UUID
	Currency money.Currency
	// FallbackCost is the unit value of stock that enters at the average while there is none.
	FallbackCost decimal.Decimal
	Qty          decimal.Decimal
	Value        decimal.Decimal
	Lots         []*Lot
	// Holds and Reservations are ordered oldest first.
	Holds         []*Hold
	Reservations  []*Reservation
	WholeLotHolds []HoldKey
}

// Lot is the quantity of one lot code at one location.
type Lot struct {
	LocationID    uuid.UUID
	Code          string
	Qty           decimal.Decimal
	QuarantineQty decimal.Decimal
	ReceivedAt    time.Time
	// LaterCount is set if the lot was counted after the time of the posting.
	LaterCount *LaterCount
	IsChanged  bool
}

// GetUsableQty returns the quantity outside quarantine.
func (l *Lot) GetUsableQty() decimal.Decimal { return l.Qty.Sub(l.QuarantineQty) }

// limitReceivedAt makes the lot at least as old as stock that was received at the given time.
func (l *Lot) limitReceivedAt(at time.Time) {
	if at.Before(l.ReceivedAt) {
		l.ReceivedAt = at
	}
}

func (l *Lot) setQuarantineQty(qty decimal.Decimal) {
	if !qty.Equal(l.QuarantineQty) {
		l.QuarantineQty, l.IsChanged = qty, true
	}
}

func (p *Position) findLot(locationID uuid.UUID, code string) *Lot {
	for _, lot := range p.Lots {
		if lot.LocationID == locationID && lot.Code == code {
			return lot
		}
	}
	return nil
}

// EnsureLot returns the lot at a location, and adds it empty if it does not exist.
func (p *Position) EnsureLot(locationID uuid.UUID, code string, receivedAt time.Time) *Lot {
	if lot := p.findLot(locationID, code); lot != nil {
		return lot
	}
	lot := &Lot{LocationID: locationID, Code: code, ReceivedAt: receivedAt}
	p.Lots = append(p.Lots, lot)
	return lot
}

// listLots returns the matching lots, oldest first. uuid.Nil and "" match any location and code.
func (p *Position) listLots(locationID uuid.UUID, code string) []*Lot {
	lots := slices.DeleteFunc(slices.Clone(p.Lots), func(lot *Lot) bool {
		return (locationID != uuid.Nil && lot.LocationID != locationID) || (code != "" && lot.Code != code)
	})
	slices.SortFunc(lots, func(first, second *Lot) int {
		return cmp.Or(
			first.ReceivedAt.Compare(second.ReceivedAt),
			cmp.Compare(first.Code, second.Code),
			bytes.Compare(first.LocationID[:], second.LocationID[:]))
	})
	return lots
}

// GetQuarantineQty returns the quarantined quantity of all lots.
func (p *Position) GetQuarantineQty() decimal.Decimal {
	var qty decimal.Decimal
	for _, lot := range p.Lots {
		qty = qty.Add(lot.QuarantineQty)
	}
	return qty
}

// getAvailableQty returns the quantity that is neither quarantined nor reserved.
func (p *Position) getAvailableQty() decimal.Decimal {
	return p.Qty.Sub(p.GetQuarantineQty()).Sub(p.GetReservedQty())
}

// Settle brings each lot's quarantine in line with its holds, then cuts reservations to the usable quantity.
func (p *Position) Settle() {
	p.settleHolds()
	p.settleReservations()
}

// getAverageValue returns the value of qty at the moving average.
func (p *Position) getAverageValue(qty decimal.Decimal) decimal.Decimal {
	if p.Qty.IsZero() {
		return p.Currency.Round(qty.Mul(p.FallbackCost))
	}
	return p.Prorate(p.Value, qty, p.Qty)
}

// Prorate returns the share of value that partQty has in totalQty, rounded to the currency.
func (p *Position) Prorate(value, partQty, totalQty decimal.Decimal) decimal.Decimal {
	return value.Mul(partQty).DivRound(totalQty, p.Currency.Digits)
}

func (p *Position) add(lot *Lot, qty, value decimal.Decimal) {
	lot.Qty, lot.IsChanged = lot.Qty.Add(qty), true
	p.Qty, p.Value = p.Qty.Add(qty), p.Value.Add(value)
}

// remove takes qty from lot, heldQty of it from quarantine, and returns the value that left: value, capped at
// what the position has, or all of it with the last unit.
func (p *Position) remove(lot *Lot, qty, heldQty, value decimal.Decimal) decimal.Decimal {
	lot.Qty, lot.QuarantineQty, lot.IsChanged = lot.Qty.Sub(qty), lot.QuarantineQty.Sub(heldQty), true
	p.Qty = p.Qty.Sub(qty)
	if p.Qty.IsZero() || value.GreaterThan(p.Value) {
		value = p.Value
	}
	p.Value = p.Value.Sub(value)
	return value
}

// removeUsableFirst is remove for a posting that may reach into quarantine, and shrinks the holds if it does.
// What a hold loses to a count becomes its MissingQty.
func (p *Position) removeUsableFirst(reason string, lot *Lot, qty, value decimal.Decimal) decimal.Decimal {
	heldQty := clampToZero(qty.Sub(lot.GetUsableQty()))
	removedValue := p.remove(lot, qty, heldQty, value)
	losses := p.shrinkHolds(lot, heldQty)
	if reason == ReasonCount {
		for _, loss := range losses {
			p.ensureHold(loss.HoldKey, lot.LocationID).add(HoldState{MissingQty: loss.Qty})
		}
	}
	return removedValue
}

func clampToZero(value decimal.Decimal) decimal.Decimal { return decimal.Max(value, decimal.Zero) }
