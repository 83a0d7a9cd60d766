package inventory

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/inventory/internal/db"
	"taktline/server/internal/inventory/internal/ledger"
	"taktline/server/internal/platform/database"
)

// HoldRef is the inspection or non-conformance that holds stock.
type HoldRef = ledger.HoldRef

// HoldLine is a quantity of a lot to quarantine, at LocationID first if that is set.
type HoldLine struct {
	ItemID, LocationID uuid.UUID
	Lot                string
	Qty                decimal.Decimal
	Ref                HoldRef
}

// LotKey identifies a lot across locations and sites.
type LotKey struct {
	ItemID uuid.UUID
	Lot    string
}

// HoldStock quarantines each line, up to the lot's quantity at the site, and reduces reservations to what remains.
func HoldStock(ctx context.Context, tx *database.Tx, siteID uuid.UUID, lines []HoldLine) error {
	set, err := lockSiteStock(ctx, tx, siteID, collectIDs(lines, func(line HoldLine) uuid.UUID { return line.ItemID }), tx.Now)
	if err != nil {
		return err
	}
	for _, line := range lines {
		if position := set.getPosition(line.ItemID, siteID); position != nil && line.Lot != "" {
			position.AddHold(ledger.HoldKey{Ref: line.Ref, Lot: line.Lot}, line.Qty, line.LocationID)
		}
	}
	return set.save(ctx)
}

// HoldWholeLots quarantines lots at every site of the company, including any of their stock that arrives later.
func HoldWholeLots(ctx context.Context, tx *database.Tx, ref HoldRef, lots []LotKey) error {
	set, err := lockCompanyStock(ctx, tx, collectIDs(lots, func(lot LotKey) uuid.UUID { return lot.ItemID }))
	if err != nil {
		return err
	}
	if err := set.holdWholeLots(ctx, ref, lots); err != nil {
		return err
	}
	return set.save(ctx)
}

// ReleaseHolds ends the holds of refID at every site. Stock that another record holds stays quarantined.
func ReleaseHolds(ctx context.Context, tx *database.Tx, refID uuid.UUID) error {
	set, _, err := startEndingHolds(ctx, tx, refID)
	if err != nil {
		return err
	}
	for _, position := range set.positions {
		position.EndHolds(refID)
	}
	return set.save(ctx)
}

// ReassignHolds gives up to maxQty of what fromRefID holds to another record, and releases the rest.
// A nil maxQty reassigns everything, and keeps whole-lot holds whole.
func ReassignHolds(ctx context.Context, tx *database.Tx, fromRefID uuid.UUID, to HoldRef, maxQty *decimal.Decimal) error {
	set, wholeLots, err := startEndingHolds(ctx, tx, fromRefID)
	if err != nil {
		return err
	}
	var reassignedQty decimal.Decimal
	for _, position := range set.positions {
		for _, hold := range position.EndHolds(fromRefID) {
			if maxQty != nil {
				hold.HoldState = ledger.HoldState{Qty: decimal.Min(hold.Qty, maxQty.Sub(reassignedQty))}
			}
			position.InheritHold(to, hold)
			reassignedQty = reassignedQty.Add(hold.Qty)
		}
	}
	if maxQty == nil && len(wholeLots) > 0 {
		if err := set.holdWholeLots(ctx, to, wholeLots); err != nil {
			return err
		}
	}
	return set.save(ctx)
}

// RemoveHeldStock moves out all that holdRefID holds, at every site, and ends its holds. The stock leaves at
// unitValue, capped at the value that remains, or at the moving average if unitValue is nil.
func RemoveHeldStock(ctx context.Context, tx *database.Tx, posting Posting, holdRefID uuid.UUID, unitValue *decimal.Decimal) ([]Move, error) {
	set, _, err := startEndingHolds(ctx, tx, holdRefID)
	if err != nil {
		return nil, err
	}
	for _, position := range set.positions {
		set.RemoveHeld(posting.buildOrigin(uuid.Nil), position, holdRefID, unitValue)
	}
	return set.saveAndListMoves(ctx, posting.RefID)
}

func (s *workingSet) holdWholeLots(ctx context.Context, ref HoldRef, lots []LotKey) error {
	rows := db.InsertWholeLotHoldsParams{CompanyID: s.tx.Actor.CompanyID, RefType: string(ref.Type), RefID: ref.ID}
	keysByItemID := map[uuid.UUID][]ledger.HoldKey{}
	for _, lot := range lots {
		rows.ItemIds, rows.Lots = append(rows.ItemIds, lot.ItemID), append(rows.Lots, lot.Lot)
		keysByItemID[lot.ItemID] = append(keysByItemID[lot.ItemID], ledger.HoldKey{Ref: ref, Lot: lot.Lot})
	}
	for _, position := range s.positions {
		position.WholeLotHolds = append(position.WholeLotHolds, keysByItemID[position.ItemID]...)
	}
	return db.New(s.tx).InsertWholeLotHolds(ctx, rows)
}

// LockHeldStock keeps what refID holds from changing until the transaction ends.
func LockHeldStock(ctx context.Context, tx *database.Tx, refID uuid.UUID) error {
	_, err := lockHeldItems(ctx, tx, refID)
	return err
}

func lockHeldItems(ctx context.Context, tx *database.Tx, refID uuid.UUID) (*workingSet, error) {
	itemIDs, err := db.New(tx).ListHeldItemIDs(ctx, db.ListHeldItemIDsParams{CompanyID: tx.Actor.CompanyID, RefID: refID})
	if err != nil {
		return nil, err
	}
	return lockCompanyStock(ctx, tx, itemIDs)
}

// startEndingHolds locks the items that refID holds, and deletes and returns its whole-lot holds.
func startEndingHolds(ctx context.Context, tx *database.Tx, refID uuid.UUID) (*workingSet, []LotKey, error) {
	set, err := lockHeldItems(ctx, tx, refID)
	if err != nil {
		return nil, nil, err
	}
	rows, err := db.New(tx).DeleteWholeLotHolds(ctx, db.DeleteWholeLotHoldsParams{CompanyID: tx.Actor.CompanyID, RefID: refID})
	wholeLots := make([]LotKey, len(rows))
	for index, row := range rows {
		wholeLots[index] = LotKey(row)
	}
	return set, wholeLots, err
}

// lockCompanyStock locks items at every site, because held stock may have been transferred beyond the actor's sites.
func lockCompanyStock(ctx context.Context, tx *database.Tx, itemIDs []uuid.UUID) (*workingSet, error) {
	siteIDs, err := db.New(tx).ListCompanySiteIDs(ctx, db.ListCompanySiteIDsParams{CompanyID: tx.Actor.CompanyID})
	if err != nil {
		return nil, err
	}
	return lockStock(ctx, tx, itemIDs, siteIDs, tx.Now)
}
