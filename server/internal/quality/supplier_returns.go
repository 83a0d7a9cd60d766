package quality

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/quality/internal/db"
	"taktline/server/internal/quality/qualityapi"
)

// ReturnedLine is the part of a supplier return that one receipt line had brought in.
type ReturnedLine struct {
	ReceiptLineID uuid.UUID
	Qty           decimal.Decimal
}

// ReturnToSupplier moves a non-conformance's held stock out at the order price, and closes it.
// The caller records the returned quantities on the receipt lines and reopens their purchase lines.
func ReturnToSupplier(ctx context.Context, tx *database.Tx, nonConformanceID uuid.UUID, note string) ([]ReturnedLine, error) {
	finding, _, err := lockUndecided(ctx, tx, nonConformanceID, "return")
	if err != nil {
		return nil, err
	}
	// The receipt lines must record the quantity that leaves, so it is read with the stock locked.
	if err := inventory.LockHeldStock(ctx, tx, finding.ID); err != nil {
		return nil, err
	}
	held, err := loadHeldStock(ctx, tx, finding.ID)
	if err != nil {
		return nil, err
	}
	receiptLines, err := listReturnableLines(ctx, tx, finding, held)
	if err != nil {
		return nil, err
	}
	if len(receiptLines) == 0 {
		return nil, apperror.Conflict("not_returnable", "the stock that %s holds is not one lot that one supplier delivered", finding.Number)
	}
	returned := make([]ReturnedLine, len(receiptLines))
	value := decimal.Zero
	for index, line := range receiptLines {
		returned[index] = ReturnedLine{ReceiptLineID: line.ID, Qty: line.ReturnableQty}
		value = value.Add(line.ReturnableQty.Mul(line.Price))
	}
	posting := buildPosting(tx, finding, inventory.ReasonReturn)
	if _, err := inventory.RemoveHeldStock(ctx, tx, posting, finding.ID, new(value.Div(held.sumQty()))); err != nil {
		return nil, err
	}
	return returned, closeNonConformance(ctx, tx, finding, qualityapi.DispositionReturn, note)
}

// listReturnableLines allocates the held quantity to the receipt lines of one supplier; ReturnableQty is each
// line's share. It returns no lines unless exactly one lot is held and those receipts cover all of it.
func listReturnableLines(ctx context.Context, tx *database.Tx, finding db.NonConformance, held heldStock) ([]db.ListReturnableReceiptLinesRow, error) {
	if held.countLots() != 1 {
		return nil, nil
	}
	candidates, err := db.New(tx).ListReturnableReceiptLines(ctx, db.ListReturnableReceiptLinesParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), ItemID: held[0].ItemID, Lot: held[0].Lot, InspectionID: finding.InspectionID,
	})
	var lines []db.ListReturnableReceiptLinesRow
	remainingQty := held.sumQty()
	for _, line := range candidates {
		if line.SupplierID != candidates[0].SupplierID {
			continue
		}
		line.ReturnableQty = decimal.Min(line.ReturnableQty, remainingQty)
		lines = append(lines, line)
		if remainingQty = remainingQty.Sub(line.ReturnableQty); remainingQty.IsZero() {
			return lines, nil
		}
	}
	return nil, err
}
