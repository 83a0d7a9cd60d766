package ledger

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/commonapi"
)

// ReasonCount is the reason of a count's variance, and of the moves that keep a counted balance.
const ReasonCount = "count"

// Origin says why and when stock moves.
type Origin struct {
	Reason   string
	RefType  commonapi.RecordType
	RefID    uuid.UUID
	RefLabel string
	LineID   uuid.UUID
	At       time.Time
}

// Endpoint is one side of a move. Its zero value is the world outside the company's stock.
type Endpoint struct {
	SiteID     uuid.UUID
	LocationID uuid.UUID
}

// Move is one entry of the ledger.
type Move struct {
	Origin
	ID                uuid.UUID
	ItemID            uuid.UUID
	Lot               string
	From, To          Endpoint
	Qty               decimal.Decimal
	Value             decimal.Decimal
	ValuationVariance decimal.Decimal
	ReversedMoveID    uuid.UUID
	// CorrectedAt is the time of the posting that the move takes back, if counts must treat the move as made then.
	CorrectedAt time.Time
}

// Journal changes positions and collects the moves that explain each change.
type Journal struct {
	Moves []Move
	// Correction is set while the journal takes back an earlier posting.
	Correction *Correction
}

// Receive adds qty to a lot at value, or at the moving average if value is nil.
func (j *Journal) Receive(origin Origin, position *Position, lot *Lot, qty decimal.Decimal, value *decimal.Decimal) {
	addedValue := position.getAverageValue(qty)
	if value != nil {
		addedValue = position.Currency.Round(*value)
	}
	position.add(lot, qty, addedValue)
	lot.limitReceivedAt(origin.At)
	j.record(position, lot, Move{Origin: origin, To: locate(position, lot), Qty: qty, Value: addedValue})
	j.offsetLateInbound(position, lot, qty)
}

// Demand is a quantity to take from a position. The zero value of any other field means no restriction.
type Demand struct {
	Qty        decimal.Decimal
	LocationID uuid.UUID
	Lot        string
	// OrderLineID is the sales order line whose reservation the demand may use.
	OrderLineID uuid.UUID
}

// Issue takes as much of demand as it can from the oldest usable lots, and returns that quantity.
func (j *Journal) Issue(origin Origin, position *Position, demand Demand) decimal.Decimal {
	reservedQty := position.GetLineReservedQty(demand.OrderLineID)
	allowedQty := position.getAvailableQty().Add(reservedQty)
	var issuedQty decimal.Decimal
	for _, lot := range position.listLots(demand.LocationID, demand.Lot) {
		qty := decimal.Min(demand.Qty.Sub(issuedQty), lot.getIssuableQty(allowedQty).Sub(position.getLateMissingQty(lot)))
		if !qty.IsPositive() {
			continue
		}
		if lot.LaterCount == nil {
			allowedQty = allowedQty.Sub(qty)
		}
		j.offsetLateOutbound(position, lot, qty)
		value := position.remove(lot, qty, decimal.Zero, position.getAverageValue(qty))
		j.record(position, lot, Move{Origin: origin, From: locate(position, lot), Qty: qty, Value: value})
		issuedQty = issuedQty.Add(qty)
	}
	position.LimitReservation(demand.OrderLineID, reservedQty.Sub(issuedQty))
	return issuedQty
}

// Adjust posts a count's variance at the moving average. A loss must not exceed the lot's quantity.
func (j *Journal) Adjust(origin Origin, position *Position, lot *Lot, varianceQty decimal.Decimal) {
	gainQty, lossQty := clampToZero(varianceQty), clampToZero(varianceQty.Neg())
	position.releaseSuspectStock(lot, lossQty)
	j.adjustAtValue(origin, position, lot, varianceQty, position.getAverageValue(varianceQty.Abs()))
	foundQty := position.holdFoundStock(lot, gainQty)
	position.holdSuspectStock(lot, gainQty.Sub(foundQty))
	position.limitSuspectStock(lot)
}

func (j *Journal) adjustAtValue(origin Origin, position *Position, lot *Lot, varianceQty, value decimal.Decimal) {
	move := Move{Origin: origin, Qty: varianceQty.Abs(), Value: value}
	switch varianceQty.Sign() {
	case 0:
		return
	case 1:
		move.To = locate(position, lot)
		position.add(lot, move.Qty, value)
	default:
		move.From = locate(position, lot)
		move.Value = position.removeUsableFirst(origin.Reason, lot, move.Qty, value)
	}
	j.record(position, lot, move)
}

// RemoveHeld moves out the stock that refID holds and ends those holds.
// It leaves at unitValue, or at the moving average if unitValue is nil.
func (j *Journal) RemoveHeld(origin Origin, position *Position, refID uuid.UUID, unitValue *decimal.Decimal) {
	for _, hold := range position.EndHolds(refID) {
		if hold.Qty.IsZero() {
			continue
		}
		originalValue := position.getAverageValue(hold.Qty)
		if unitValue != nil {
			originalValue = position.Currency.Round(hold.Qty.Mul(*unitValue))
		}
		lot := position.findLot(hold.LocationID, hold.Lot)
		value := position.remove(lot, hold.Qty, hold.Qty, originalValue)
		position.limitHolds(lot)
		j.record(position, lot, Move{
			Origin: origin, From: locate(position, lot), Qty: hold.Qty, Value: value, ValuationVariance: originalValue.Sub(value),
		})
	}
}

func (j *Journal) record(position *Position, lot *Lot, move Move) {
	move.ID, move.ItemID, move.Lot = uuid.Must(uuid.NewV7()), position.ItemID, lot.Code
	if j.Correction != nil {
		j.Correction.setTimes(&move)
	}
	j.Moves = append(j.Moves, move)
}

func locate(position *Position, lot *Lot) Endpoint {
	return Endpoint{SiteID: position.SiteID, LocationID: lot.LocationID}
}
