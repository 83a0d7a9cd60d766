package inventory

import (
	"context"

	"taktline/server/internal/inventory/internal/db"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/optional"
)

// verbStockChanged is published for each item and site that a posting, reservation or hold touches.
const verbStockChanged = "stock_changed"

// save settles the positions and writes what changed, in one statement per table.
func (s *workingSet) save(ctx context.Context) error {
	if len(s.positions) == 0 {
		return nil
	}
	for _, position := range s.positions {
		position.Settle()
		s.tx.Publish(commonapi.RecordTypeItem, verbStockChanged, position.ItemID, position.SiteID)
	}
	for _, saveTable := range []func(context.Context) error{s.saveTotals, s.saveLots, s.saveMoves, s.saveReservations, s.saveHolds} {
		if err := saveTable(ctx); err != nil {
			return err
		}
	}
	return nil
}

func (s *workingSet) saveTotals(ctx context.Context) error {
	rows := db.UpdateTotalsParams{CompanyID: s.tx.Actor.CompanyID, CountedAt: s.countedAt}
	for _, position := range s.positions {
		rows.ItemIds = append(rows.ItemIds, position.ItemID)
		rows.SiteIds = append(rows.SiteIds, position.SiteID)
		rows.Qtys = append(rows.Qtys, position.Qty)
		rows.QuarantineQtys = append(rows.QuarantineQtys, position.GetQuarantineQty())
		rows.ReservedQtys = append(rows.ReservedQtys, position.GetReservedQty())
		rows.StockValues = append(rows.StockValues, position.Value)
	}
	return db.New(s.tx).UpdateTotals(ctx, rows)
}

func (s *workingSet) saveLots(ctx context.Context) error {
	rows := db.UpsertLotsParams{CompanyID: s.tx.Actor.CompanyID}
	for _, position := range s.positions {
		for _, lot := range position.Lots {
			if !lot.IsChanged {
				continue
			}
			rows.ItemIds = append(rows.ItemIds, position.ItemID)
			rows.SiteIds = append(rows.SiteIds, position.SiteID)
			rows.LocationIds = append(rows.LocationIds, lot.LocationID)
			rows.Lots = append(rows.Lots, lot.Code)
			rows.Qtys = append(rows.Qtys, lot.Qty)
			rows.QuarantineQtys = append(rows.QuarantineQtys, lot.QuarantineQty)
			rows.ReceivedAts = append(rows.ReceivedAts, lot.ReceivedAt)
		}
	}
	if len(rows.ItemIds) == 0 {
		return nil
	}
	return db.New(s.tx).UpsertLots(ctx, rows)
}

func (s *workingSet) saveMoves(ctx context.Context) error {
	if len(s.Moves) == 0 {
		return nil
	}
	rows := make([]db.InsertMovesParams, len(s.Moves))
	for index, move := range s.Moves {
		rows[index] = db.InsertMovesParams{
			ID:                move.ID,
			CompanyID:         s.tx.Actor.CompanyID,
			ItemID:            move.ItemID,
			Lot:               move.Lot,
			FromSiteID:        optional.OmitZero(move.From.SiteID),
			FromLocation:      optional.OmitZero(move.From.LocationID),
			ToSiteID:          optional.OmitZero(move.To.SiteID),
			ToLocation:        optional.OmitZero(move.To.LocationID),
			Qty:               move.Qty,
			Value:             move.Value,
			ValuationVariance: move.ValuationVariance,
			Reason:            move.Reason,
			RefType:           string(move.RefType),
			RefID:             move.RefID,
			RefLineID:         optional.OmitZero(move.LineID),
			RefLabel:          move.RefLabel,
			ReversedMoveID:    optional.OmitZero(move.ReversedMoveID),
			At:                move.At,
			CorrectedAt:       optional.OmitZero(move.CorrectedAt),
			RecordedAt:        s.tx.Now,
			UserID:            optional.OmitZero(s.tx.Actor.UserID),
		}
	}
	_, err := db.New(s.tx).InsertMoves(ctx, rows)
	return err
}

func (s *workingSet) saveReservations(ctx context.Context) error {
	rows := db.SaveReservationsParams{CompanyID: s.tx.Actor.CompanyID}
	for _, position := range s.positions {
		for _, reservation := range position.Reservations {
			if reservation.Qty.Equal(reservation.StoredQty) {
				continue
			}
			rows.ItemIds = append(rows.ItemIds, position.ItemID)
			rows.SiteIds = append(rows.SiteIds, position.SiteID)
			rows.OrderIds = append(rows.OrderIds, reservation.OrderID)
			rows.LineIds = append(rows.LineIds, reservation.LineID)
			rows.Qtys = append(rows.Qtys, reservation.Qty)
		}
	}
	if len(rows.ItemIds) == 0 {
		return nil
	}
	return db.New(s.tx).SaveReservations(ctx, rows)
}

func (s *workingSet) saveHolds(ctx context.Context) error {
	rows := db.SaveHoldsParams{CompanyID: s.tx.Actor.CompanyID}
	for _, position := range s.positions {
		for _, hold := range position.Holds {
			if !hold.IsChanged() {
				continue
			}
			rows.ItemIds = append(rows.ItemIds, position.ItemID)
			rows.SiteIds = append(rows.SiteIds, position.SiteID)
			rows.Lots = append(rows.Lots, hold.Lot)
			rows.RefTypes = append(rows.RefTypes, string(hold.Ref.Type))
			rows.RefIds = append(rows.RefIds, hold.Ref.ID)
			rows.Qtys = append(rows.Qtys, hold.Qty)
			rows.MissingQtys = append(rows.MissingQtys, hold.MissingQty)
			rows.SuspectQtys = append(rows.SuspectQtys, hold.SuspectQty)
			rows.LocationIds = append(rows.LocationIds, hold.LocationID)
		}
	}
	if len(rows.ItemIds) == 0 {
		return nil
	}
	return db.New(s.tx).SaveHolds(ctx, rows)
}
