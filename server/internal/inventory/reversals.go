package inventory

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/inventory/internal/db"
	"taktline/server/internal/inventory/internal/ledger"
	"taktline/server/internal/inventory/inventoryapi"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
)

// ReverseMoves posts the opposite of each move of refID that is not reversed yet, or only of those of lineID unless
// that is uuid.Nil. It returns a 409 reversal_blocked if stock that they brought has moved out since.
// The caller must hold a lock on the record.
func ReverseMoves(ctx context.Context, tx *database.Tx, refID, lineID uuid.UUID) ([]Move, error) {
	originals, err := db.New(tx).ListReversibleMoves(ctx, db.ListReversibleMovesParams{
		CompanyID: tx.Actor.CompanyID, RefID: refID, LineID: optional.OmitZero(lineID),
	})
	if err != nil {
		return nil, err
	}
	set, err := lockMovedStock(ctx, tx, originals)
	if err != nil {
		return nil, err
	}
	if err := set.checkNotMovedOut(ctx, originals); err != nil {
		return nil, err
	}
	// Stock comes back before any leaves, so that moves which cancel each other never pass below 0.
	isInbound := func(row db.StockMove) bool { return row.ToLocation != nil }
	isOutbound := func(row db.StockMove) bool { return row.ToLocation == nil }
	ordered := slices.Concat(slices.DeleteFunc(slices.Clone(originals), isInbound), slices.DeleteFunc(originals, isOutbound))
	var shortages shortageList
	for _, row := range ordered {
		move := restoreMove(row)
		move.At = tx.Now
		presentQty := set.Reverse(move, set.getPosition(move.ItemID, move.To.SiteID), set.getPosition(move.ItemID, move.From.SiteID))
		if presentQty.LessThan(move.Qty) {
			shortages.add(set.itemsByID[move.ItemID], move.Lot, "", move.Qty, presentQty)
		}
	}
	if err := shortages.buildError(); err != nil {
		return nil, err
	}
	return set.saveAndListMoves(ctx, refID)
}

func lockMovedStock(ctx context.Context, tx *database.Tx, moves []db.StockMove) (*workingSet, error) {
	var siteIDs []uuid.UUID
	for _, move := range moves {
		siteIDs = append(siteIDs, optional.Get(move.FromSiteID), optional.Get(move.ToSiteID))
	}
	for _, siteID := range removeRepeats(siteIDs) {
		if _, err := tx.Actor.GetSite(siteID); err != nil {
			return nil, err
		}
	}
	return lockStock(ctx, tx, collectIDs(moves, func(move db.StockMove) uuid.UUID { return move.ItemID }), siteIDs, tx.Now)
}

func (s *workingSet) checkNotMovedOut(ctx context.Context, moves []db.StockMove) error {
	blockers, err := db.New(s.tx).FindBlockingMove(ctx, db.FindBlockingMoveParams{
		CompanyID: s.tx.Actor.CompanyID, MoveIds: collectIDs(moves, func(move db.StockMove) uuid.UUID { return move.ID }),
	})
	if err != nil || len(blockers) == 0 {
		return err
	}
	blocker := blockers[0]
	sku := s.itemsByID[blocker.ItemID].Sku
	return apperror.Conflict("reversal_blocked", "lot %s of item %s has moved out with %s %s", blocker.Lot, sku, blocker.RefType, blocker.RefLabel).
		WithValue("blocking_type", blocker.RefType).WithValue("blocking_id", blocker.RefID).
		WithValue("blocking_label", blocker.RefLabel).WithValue("sku", sku).WithValue("lot", blocker.Lot)
}

func restoreMove(row db.StockMove) ledger.Move {
	return ledger.Move{
		Origin: ledger.Origin{
			Reason: row.Reason, RefType: commonapi.RecordType(row.RefType), RefID: row.RefID, RefLabel: row.RefLabel,
			LineID: optional.Get(row.RefLineID), At: row.At,
		},
		ID: row.ID, ItemID: row.ItemID, Lot: row.Lot, Qty: row.Qty, Value: row.Value,
		From: ledger.Endpoint{SiteID: optional.Get(row.FromSiteID), LocationID: optional.Get(row.FromLocation)},
		To:   ledger.Endpoint{SiteID: optional.Get(row.ToSiteID), LocationID: optional.Get(row.ToLocation)},
	}
}

// reverseRecord reverses the moves of a transfer or count. markedRowCount is the result of the update that marks
// the record as reversed, which also locks it.
func reverseRecord(ctx context.Context, tx *database.Tx, recordType commonapi.RecordType, id, siteID uuid.UUID, markedRowCount int64) error {
	if markedRowCount == 0 {
		return apperror.Conflict("already_reversed", "%s %s is already reversed", recordType, id)
	}
	tx.Publish(recordType, "reversed", id, siteID)
	_, err := ReverseMoves(ctx, tx, id, uuid.Nil)
	return err
}

func listPostingActions(actor *access.Actor, isReversible bool) []inventoryapi.StockPostingAction {
	return access.ListActions(access.AllowIf(inventoryapi.StockPostingActionReverse, isReversible && actor.Can(commonapi.PermissionStockReverse)))
}

// ReturnLine is a quantity of issued material that goes back to stock.
type ReturnLine struct {
	LineID, ItemID uuid.UUID
	Qty            decimal.Decimal
	// MaxValue caps the line's total value, if it is set.
	MaxValue *decimal.Decimal
}

// ReturnIssuedStock puts material back into the lots that posting.RefID issued it from, last issued lot first,
// at the value that it left with. A quantity above what is still issued is a 409 over_return.
func ReturnIssuedStock(ctx context.Context, tx *database.Tx, posting Posting, lines []ReturnLine) ([]Move, error) {
	itemIDs := collectIDs(lines, func(line ReturnLine) uuid.UUID { return line.ItemID })
	set, err := lockSiteStock(ctx, tx, posting.SiteID, itemIDs, posting.At)
	if err != nil {
		return nil, err
	}
	issuedLots, err := db.New(tx).ListIssuedLots(ctx, db.ListIssuedLotsParams{CompanyID: tx.Actor.CompanyID, RefID: posting.RefID, ItemIds: itemIDs})
	if err != nil {
		return nil, err
	}
	for _, line := range lines {
		position := set.getPosition(line.ItemID, posting.SiteID)
		if position == nil {
			continue
		}
		remainingQty, returnedValue := line.Qty, decimal.Zero
		for index := range issuedLots {
			issued := &issuedLots[index]
			qty := decimal.Min(remainingQty, issued.Qty)
			if issued.ItemID != line.ItemID || !qty.IsPositive() {
				continue
			}
			value := position.Prorate(decimal.Max(issued.Value, decimal.Zero), qty, issued.Qty)
			if line.MaxValue != nil {
				value = decimal.Min(value, line.MaxValue.Sub(returnedValue))
			}
			returnedValue = returnedValue.Add(value)
			set.Receive(posting.buildOrigin(line.LineID), position, position.EnsureLot(issued.LocationID, issued.Lot, posting.At), qty, &value)
			issued.Qty, issued.Value, remainingQty = issued.Qty.Sub(qty), issued.Value.Sub(value), remainingQty.Sub(qty)
		}
		if remainingQty.IsPositive() {
			sku, issuedQty := set.itemsByID[line.ItemID].Sku, line.Qty.Sub(remainingQty)
			return nil, apperror.Conflict("over_return", "cannot return %s of item %s; %s is issued", line.Qty, sku, issuedQty).
				WithValue("sku", sku).WithValue("issued_qty", issuedQty)
		}
	}
	return set.saveAndListMoves(ctx, posting.RefID)
}
