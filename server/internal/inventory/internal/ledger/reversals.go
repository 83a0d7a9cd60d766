package ledger

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// Correction takes back the posting of OriginalAt. It moves no goods, so against later counts it is a late posting.
type Correction struct {
	At, OriginalAt time.Time
	// IsRepostExpected lets the correction change a counted balance by the quantity that the counts confirmed.
	IsRepostExpected bool
	// Confirmations is filled in by the journal.
	Confirmations []Confirmation
}

// Confirmation is the part of a posting that later counts of a lot did not correct, so its goods did move.
type Confirmation struct {
	ItemID uuid.UUID
	Lot    string
	Count  Origin
	Qty    decimal.Decimal
}

// limitOffset returns the count variance to post, given the varianceQty that would keep lot's counted balance.
func (c *Correction) limitOffset(position *Position, lot *Lot, varianceQty decimal.Decimal) decimal.Decimal {
	cancelledQty := lot.LaterCount.getCancelledQty(varianceQty)
	if confirmedQty := varianceQty.Abs().Sub(cancelledQty); confirmedQty.IsPositive() {
		c.Confirmations = append(c.Confirmations, Confirmation{position.ItemID, lot.Code, lot.LaterCount.Origin, confirmedQty})
	}
	if !c.IsRepostExpected {
		return varianceQty
	}
	if varianceQty.IsNegative() {
		return cancelledQty.Neg()
	}
	return cancelledQty
}

// setTimes dates move at the correction, so that the stock value of an earlier date does not change.
func (c *Correction) setTimes(move *Move) {
	move.At = c.At
	if !c.IsRepostExpected {
		move.CorrectedAt = c.OriginalAt
	}
}

// Reverse posts the opposite of original. filled and drained are the positions that original added to and took from,
// and nil where it crossed the company's boundary. Reverse returns how much of original's quantity is there to take
// back; if that is less than all, the positions must be discarded.
func (j *Journal) Reverse(original Move, filled, drained *Position) decimal.Decimal {
	reversal := original
	reversal.From, reversal.To, reversal.ReversedMoveID = original.To, original.From, original.ID
	switch {
	case filled == nil:
		j.reverseOutbound(reversal, drained)
		return reversal.Qty
	case drained == nil:
		return j.reverseInbound(reversal, filled)
	default:
		return j.reverseTransfer(reversal, filled, drained)
	}
}

func (j *Journal) reverseOutbound(reversal Move, position *Position) {
	lot := position.EnsureLot(reversal.To.LocationID, reversal.Lot, reversal.At)
	position.add(lot, reversal.Qty, reversal.Value)
	if reversal.Reason == ReasonCount {
		position.holdFoundStock(lot, reversal.Qty)
	}
	j.record(position, lot, reversal)
	j.offsetLateInbound(position, lot, reversal.Qty)
}

func (j *Journal) reverseInbound(reversal Move, position *Position) decimal.Decimal {
	lot := position.EnsureLot(reversal.From.LocationID, reversal.Lot, reversal.At)
	j.offsetLateOutbound(position, lot, reversal.Qty)
	if lot.Qty.LessThan(reversal.Qty) {
		return lot.Qty
	}
	if reversal.Reason == ReasonCount {
		position.releaseSuspectStock(lot, reversal.Qty)
	}
	j.record(position, lot, reversal.withValue(position.removeUsableFirst(reversal.Reason, lot, reversal.Qty, reversal.Value)))
	return reversal.Qty
}

func (j *Journal) reverseTransfer(reversal Move, source, target *Position) decimal.Decimal {
	lot := source.EnsureLot(reversal.From.LocationID, reversal.Lot, reversal.At)
	j.offsetLateTransfer(source, lot, reversal.Qty, reversal.Qty.Sub(lot.QuarantineQty))
	part := portion{lot: lot, usableQty: decimal.Min(reversal.Qty, lot.GetUsableQty())}
	if source != target {
		part.usableQty = decimal.Min(part.usableQty, source.getAvailableQty())
	}
	part.heldQty = decimal.Min(reversal.Qty.Sub(part.usableQty), lot.QuarantineQty)
	if presentQty := part.usableQty.Add(part.heldQty); presentQty.LessThan(reversal.Qty) {
		return presentQty
	}
	targetLot := target.EnsureLot(reversal.To.LocationID, reversal.Lot, lot.ReceivedAt)
	j.record(source, lot, reversal.withValue(carryStock(source, target, part, targetLot, reversal.Value)))
	j.offsetLateInbound(target, targetLot, reversal.Qty)
	return reversal.Qty
}

// withValue returns the move with the value that could be removed, and the rest as its valuation variance.
func (m Move) withValue(value decimal.Decimal) Move {
	m.Value, m.ValuationVariance = value, m.Value.Sub(value)
	return m
}
