package inventory

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"taktline/server/internal/inventory/internal/db"
	"taktline/server/internal/inventory/internal/ledger"
	"taktline/server/internal/inventory/inventoryapi"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
)

// Correction holds the user's decision about counts that were taken after a wrong posting.
type Correction struct {
	// KeepCountedQty is needed only if those counts confirm part of the posting. False moves that part back.
	KeepCountedQty *bool
}

// ReverseMoves posts the opposite of each move of one posting: those of refID, or only those of lineID unless that is
// uuid.Nil. It returns a 409 reversal_blocked if stock that they brought has moved out since, and a 409 counted_since
// if correction lacks a decision. The caller must hold a lock on the record.
func ReverseMoves(ctx context.Context, tx *database.Tx, refID, lineID uuid.UUID, correction Correction) error {
	originals, err := db.New(tx).ListReversibleMoves(ctx, db.ListReversibleMovesParams{
		CompanyID: tx.Actor.CompanyID, RefID: refID, LineID: optional.OmitZero(lineID),
	})
	if err != nil || len(originals) == 0 {
		return err
	}
	set, err := lockMovedStock(ctx, tx, originals)
	if err != nil {
		return err
	}
	set.startCorrection(originals[0].At, correction)
	if err := set.checkNotMovedOut(ctx, originals); err != nil {
		return err
	}
	// Stock comes back before any leaves, so that moves which cancel each other never pass below 0.
	isInbound := func(row db.StockMove) bool { return row.ToLocation != nil }
	isOutbound := func(row db.StockMove) bool { return row.ToLocation == nil }
	ordered := slices.Concat(slices.DeleteFunc(slices.Clone(originals), isInbound), slices.DeleteFunc(originals, isOutbound))
	var shortages shortageList
	for _, row := range ordered {
		move := restoreMove(row)
		presentQty := set.Reverse(move, set.getPosition(move.ItemID, move.To.SiteID), set.getPosition(move.ItemID, move.From.SiteID))
		if presentQty.LessThan(move.Qty) {
			shortages.add(set.itemsByID[move.ItemID], move.Lot, "", move.Qty, presentQty)
		}
	}
	if err := shortages.buildError(); err != nil {
		return err
	}
	if err := set.checkCorrection(&correction); err != nil {
		return err
	}
	return set.save(ctx)
}

func (s *workingSet) startCorrection(originalAt time.Time, correction Correction) {
	s.Correction = &ledger.Correction{At: s.tx.Now, OriginalAt: originalAt, IsRepostExpected: !optional.GetOr(correction.KeepCountedQty, true)}
}

// checkCorrection refuses to guess whether goods that a count saw will be posted again, because either guess can
// leave a wrong quantity. correction is nil for any other posting.
func (s *workingSet) checkCorrection(correction *Correction) error {
	if correction == nil || correction.KeepCountedQty != nil || len(s.Correction.Confirmations) == 0 {
		return nil
	}
	confirmed := s.Correction.Confirmations[0]
	item := s.itemsByID[confirmed.ItemID]
	return apperror.Conflict("counted_since", "a later count confirms %s of lot %s of item %s; set keep_counted_qty", confirmed.Qty, confirmed.Lot, item.Sku).
		WithValue("sku", item.Sku).WithValue("lot", confirmed.Lot).WithValue("qty", confirmed.Qty).WithValue("unit", item.Unit).
		WithValue("location_code", confirmed.Count.RefLabel).WithValue("count_id", confirmed.Count.RefID)
}

func lockMovedStock(ctx context.Context, tx *database.Tx, moves []db.StockMove) (*workingSet, error) {
	var siteIDs []uuid.UUID
	for _, move := range moves {
		siteIDs = append(siteIDs, optional.Get(move.FromSiteID), optional.Get(move.ToSiteID))
	}
	for _, siteID := range listDistinctIDs(siteIDs) {
		if _, err := tx.Actor.GetSite(siteID); err != nil {
			return nil, err
		}
	}
	return lockStock(ctx, tx, collectIDs(moves, func(move db.StockMove) uuid.UUID { return move.ItemID }), siteIDs, moves[0].At)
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

// publishReversal follows the update that marks a transfer or count as reversed, which also locks it.
func publishReversal(tx *database.Tx, recordType commonapi.RecordType, id, siteID uuid.UUID, markedRowCount int64) error {
	if markedRowCount == 0 {
		return apperror.Conflict("already_reversed", "%s %s is already reversed", recordType, id)
	}
	tx.Publish(recordType, "reversed", id, siteID)
	return nil
}

func listPostingActions(actor *access.Actor, isReversible bool) []inventoryapi.StockPostingAction {
	return access.ListActions(access.AllowIf(inventoryapi.StockPostingActionReverse, isReversible && actor.Can(commonapi.PermissionStockReverse)))
}
