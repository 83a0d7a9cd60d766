package ledger

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// Transfer moves Demand from Source to a location of Target. Within one site, Source and Target are the same position.
type Transfer struct {
	Demand
	Source, Target    *Position
	TargetLocationID  uuid.UUID
	IsQuarantineFirst bool
}

// portion is the quantity that a transfer takes from one lot.
type portion struct {
	lot                *Lot
	usableQty, heldQty decimal.Decimal
}

// Transfer moves as much as it can, oldest lots first, and returns that quantity.
// Quarantined stock keeps its holds. Reserved stock does not leave its site.
func (j *Journal) Transfer(origin Origin, transfer Transfer) decimal.Decimal {
	source, target := transfer.Source, transfer.Target
	var movedQty decimal.Decimal
	for _, part := range planTransfer(transfer) {
		qty := part.usableQty.Add(part.heldQty)
		if qty.IsZero() {
			continue
		}
		heldAgainQty := j.offsetLateTransfer(source, part.lot, qty, part.usableQty)
		part.usableQty, part.heldQty = part.usableQty.Sub(heldAgainQty), part.heldQty.Add(heldAgainQty)
		targetLot := target.EnsureLot(transfer.TargetLocationID, part.lot.Code, part.lot.ReceivedAt)
		value := carryStock(source, target, part, targetLot, source.getAverageValue(qty))
		j.record(source, part.lot, Move{
			Origin: origin, From: locate(source, part.lot), To: locate(target, targetLot), Qty: qty, Value: value,
		})
		j.offsetLateInbound(target, targetLot, qty)
		movedQty = movedQty.Add(qty)
	}
	return movedQty
}

func planTransfer(transfer Transfer) []portion {
	lots := transfer.Source.listLots(transfer.LocationID, transfer.Lot)
	portions := make([]portion, len(lots))
	remainingQty, allowedQty := transfer.Qty, transfer.Source.getAvailableQty()
	if transfer.Source == transfer.Target {
		allowedQty = transfer.Qty
	}
	for _, isHeldPass := range []bool{transfer.IsQuarantineFirst, !transfer.IsQuarantineFirst} {
		for index, lot := range lots {
			part := &portions[index]
			part.lot = lot
			if isHeldPass {
				part.heldQty = decimal.Min(remainingQty, lot.QuarantineQty)
				remainingQty = remainingQty.Sub(part.heldQty)
				continue
			}
			part.usableQty = decimal.Min(remainingQty, lot.getIssuableQty(allowedQty))
			remainingQty, allowedQty = remainingQty.Sub(part.usableQty), allowedQty.Sub(part.usableQty)
		}
	}
	return portions
}

// carryStock moves a portion with its age and its holds, and returns the value that changed sites.
func carryStock(source, target *Position, part portion, targetLot *Lot, value decimal.Decimal) decimal.Decimal {
	qty := part.usableQty.Add(part.heldQty)
	value = source.remove(part.lot, qty, part.heldQty, value)
	target.add(targetLot, qty, value)
	targetLot.limitReceivedAt(part.lot.ReceivedAt)
	targetLot.QuarantineQty = targetLot.QuarantineQty.Add(part.heldQty)
	for _, loss := range source.shrinkHolds(part.lot, part.heldQty) {
		target.ensureHold(loss.HoldKey, targetLot.LocationID).add(loss.HoldState)
	}
	if source == target {
		return decimal.Zero
	}
	return value
}
