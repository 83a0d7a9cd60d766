package inventory

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"taktline/server/internal/catalog"
	"taktline/server/internal/inventory/internal/db"
	"taktline/server/internal/inventory/internal/ledger"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
)

type positionKey struct{ itemID, siteID uuid.UUID }

// workingSet is the locked stock that one posting works on: load it, change it through the journal, then save it.
type workingSet struct {
	ledger.Journal
	tx *database.Tx
	// positions is in lock order. Service items have no position.
	positions      []*ledger.Position
	positionsByKey map[positionKey]*ledger.Position
	itemsByID      map[uuid.UUID]catalog.Item
	// countedAt is set if the posting is a count.
	countedAt *time.Time
}

// lockStock locks and loads every item of itemIDs at every site of siteIDs, for a posting at the given time.
// An unknown item is a 404 on the line with its index in itemIDs.
func lockStock(ctx context.Context, tx *database.Tx, itemIDs, siteIDs []uuid.UUID, at time.Time) (*workingSet, error) {
	set := &workingSet{tx: tx, positionsByKey: map[positionKey]*ledger.Position{}, itemsByID: map[uuid.UUID]catalog.Item{}}
	if len(itemIDs) == 0 {
		return set, nil
	}
	items, err := catalog.LoadItems(ctx, tx, itemIDs, "lines.%d.item_id")
	if err != nil {
		return nil, err
	}
	keys := db.LockTotalsParams{CompanyID: tx.Actor.CompanyID}
	scope := db.ListStockedLotsParams{CompanyID: tx.Actor.CompanyID, SiteIds: listDistinctIDs(siteIDs)}
	for _, item := range items {
		if _, isRepeat := set.itemsByID[item.ID]; !isRepeat && !item.IsService() {
			scope.ItemIds = append(scope.ItemIds, item.ID)
			keys.ItemIds = append(keys.ItemIds, slices.Repeat([]uuid.UUID{item.ID}, len(scope.SiteIds))...)
			keys.SiteIds = append(keys.SiteIds, scope.SiteIds...)
		}
		set.itemsByID[item.ID] = item
	}
	totals, err := db.New(tx).LockTotals(ctx, keys)
	if err != nil {
		return nil, err
	}
	for _, row := range totals {
		position := &ledger.Position{
			ItemID: row.ItemID, SiteID: row.SiteID, Qty: row.Qty, Value: row.Value,
			Currency: tx.Actor.Currency, FallbackCost: set.itemsByID[row.ItemID].Cost,
		}
		set.positions = append(set.positions, position)
		set.positionsByKey[positionKey{row.ItemID, row.SiteID}] = position
	}
	return set, set.loadDetails(ctx, scope, totals, at)
}

// getPosition returns nil for a service item.
func (s *workingSet) getPosition(itemID, siteID uuid.UUID) *ledger.Position {
	return s.positionsByKey[positionKey{itemID, siteID}]
}

// loadDetails skips each query that the totals show to be empty.
func (s *workingSet) loadDetails(ctx context.Context, scope db.ListStockedLotsParams, totals []db.StockTotal, at time.Time) error {
	if slices.ContainsFunc(totals, func(row db.StockTotal) bool { return row.Qty.IsPositive() }) {
		if err := s.loadLots(ctx, scope); err != nil {
			return err
		}
	}
	if slices.ContainsFunc(totals, func(row db.StockTotal) bool { return row.ReservedQty.IsPositive() }) {
		if err := s.loadReservations(ctx, scope); err != nil {
			return err
		}
	}
	isCountedLater := func(row db.StockTotal) bool { return row.LastCountedAt != nil && row.LastCountedAt.After(at) }
	if at.Before(s.tx.Now) && slices.ContainsFunc(totals, isCountedLater) {
		if err := s.loadLaterCounts(ctx, scope, at); err != nil {
			return err
		}
	}
	return s.loadHolds(ctx, scope)
}

func (s *workingSet) loadLots(ctx context.Context, scope db.ListStockedLotsParams) error {
	rows, err := db.New(s.tx).ListStockedLots(ctx, scope)
	for _, row := range rows {
		position := s.getPosition(row.ItemID, row.SiteID)
		position.Lots = append(position.Lots, &ledger.Lot{
			LocationID: row.LocationID, Code: row.Lot, Qty: row.Qty, QuarantineQty: row.QuarantineQty, ReceivedAt: row.ReceivedAt,
		})
	}
	return err
}

func (s *workingSet) loadReservations(ctx context.Context, scope db.ListStockedLotsParams) error {
	rows, err := db.New(s.tx).ListReservations(ctx, db.ListReservationsParams(scope))
	for _, row := range rows {
		position := s.getPosition(row.ItemID, row.SiteID)
		position.Reservations = append(position.Reservations, &ledger.Reservation{
			OrderID: row.SalesOrderID, LineID: row.SalesOrderLineID, Qty: row.Qty, StoredQty: row.Qty,
		})
	}
	return err
}

func (s *workingSet) loadHolds(ctx context.Context, scope db.ListStockedLotsParams) error {
	rows, err := db.New(s.tx).ListHolds(ctx, db.ListHoldsParams(scope))
	for _, row := range rows {
		position := s.getPosition(row.ItemID, row.SiteID)
		key := ledger.HoldKey{Ref: HoldRef{Type: commonapi.RecordType(row.RefType), ID: row.RefID}, Lot: row.Lot}
		if row.IsWholeLot {
			position.WholeLotHolds = append(position.WholeLotHolds, key)
		} else {
			state := ledger.HoldState{Qty: row.Qty, MissingQty: row.MissingQty, SuspectQty: row.SuspectQty}
			position.Holds = append(position.Holds, &ledger.Hold{HoldKey: key, LocationID: row.LocationID, HoldState: state, Stored: state})
		}
	}
	return err
}

func (s *workingSet) loadLaterCounts(ctx context.Context, scope db.ListStockedLotsParams, at time.Time) error {
	rows, err := db.New(s.tx).ListLaterCounts(ctx, db.ListLaterCountsParams{
		CompanyID: scope.CompanyID, ItemIds: scope.ItemIds, SiteIds: scope.SiteIds, At: at,
	})
	for _, row := range rows {
		lot := s.getPosition(row.ItemID, row.SiteID).EnsureLot(row.LocationID, row.Lot, row.ReceivedAt)
		lot.LaterCount = &ledger.LaterCount{
			Origin: buildCountOrigin(row.CountID, row.LineID, row.LocationCode, row.At), NetQty: row.NetQty, NetValue: row.NetValue,
		}
	}
	return err
}
