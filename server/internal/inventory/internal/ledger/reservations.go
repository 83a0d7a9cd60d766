package ledger

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// Reservation claims a quantity of a position for a sales order line.
type Reservation struct {
	OrderID   uuid.UUID
	LineID    uuid.UUID
	Qty       decimal.Decimal
	StoredQty decimal.Decimal
}

// GetReservedQty returns the sum of the reservations.
func (p *Position) GetReservedQty() decimal.Decimal {
	var qty decimal.Decimal
	for _, reservation := range p.Reservations {
		qty = qty.Add(reservation.Qty)
	}
	return qty
}

// GetLineReservedQty returns the quantity reserved for one order line.
func (p *Position) GetLineReservedQty(lineID uuid.UUID) decimal.Decimal {
	if reservation := p.findReservation(lineID); reservation != nil {
		return reservation.Qty
	}
	return decimal.Zero
}

// Reserve raises a line's reservation toward maxQty, as far as available stock allows.
func (p *Position) Reserve(orderID, lineID uuid.UUID, maxQty decimal.Decimal) {
	reservation := p.findReservation(lineID)
	if reservation == nil {
		reservation = &Reservation{OrderID: orderID, LineID: lineID}
		p.Reservations = append(p.Reservations, reservation)
	}
	addedQty := decimal.Min(maxQty.Sub(reservation.Qty), p.getAvailableQty())
	reservation.Qty = reservation.Qty.Add(clampToZero(addedQty))
}

// LimitReservation lowers a line's reservation to maxQty.
func (p *Position) LimitReservation(lineID uuid.UUID, maxQty decimal.Decimal) {
	if reservation := p.findReservation(lineID); reservation != nil {
		reservation.Qty = decimal.Min(reservation.Qty, clampToZero(maxQty))
	}
}

func (p *Position) findReservation(lineID uuid.UUID) *Reservation {
	for _, reservation := range p.Reservations {
		if reservation.LineID == lineID {
			return reservation
		}
	}
	return nil
}

// settleReservations takes any deficit from the newest reservations.
func (p *Position) settleReservations() {
	deficitQty := clampToZero(p.getAvailableQty().Neg())
	for _, reservation := range slices.Backward(p.Reservations) {
		cutQty := decimal.Min(reservation.Qty, deficitQty)
		reservation.Qty, deficitQty = reservation.Qty.Sub(cutQty), deficitQty.Sub(cutQty)
	}
}
