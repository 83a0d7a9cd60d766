package inventory

import (
	"cmp"
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/inventory/internal/db"
	"taktline/server/internal/inventory/internal/ledger"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
)

// openingLot is the lot of counted stock that has no lot code.
const openingLot = "OPENING"

// CountLine is the counted quantity of a lot at a location. A blank Lot is the lot OPENING.
type CountLine struct {
	ItemID, LocationID uuid.UUID
	Lot                string
	CountedQty         decimal.Decimal
}

type balanceKey struct {
	itemID, locationID uuid.UUID
	lot                string
}

func (l CountLine) buildKey() balanceKey {
	return balanceKey{l.ItemID, l.LocationID, cmp.Or(strings.TrimSpace(l.Lot), openingLot)}
}

// PostCounts posts each line's counted quantity minus its book quantity at the given time.
// It creates one stock count per location, and returns their ids in the order of lines.
func PostCounts(ctx context.Context, tx *database.Tx, siteID uuid.UUID, at time.Time, lines []CountLine) ([]uuid.UUID, error) {
	if err := checkCountLinesDiffer(lines); err != nil {
		return nil, err
	}
	locationIDs := collectIDs(lines, func(line CountLine) uuid.UUID { return line.LocationID })
	locations, err := loadLineLocations(ctx, tx, siteID, locationIDs)
	if err != nil {
		return nil, err
	}
	itemIDs := collectIDs(lines, func(line CountLine) uuid.UUID { return line.ItemID })
	set, err := lockSiteStock(ctx, tx, siteID, itemIDs, at)
	if err != nil {
		return nil, err
	}
	laterQtys, err := sumLaterMoves(ctx, tx, itemIDs, at)
	if err != nil {
		return nil, err
	}

	counts := db.InsertCountsParams{
		CompanyID: tx.Actor.CompanyID, SiteID: siteID, At: at, UserID: optional.OmitZero(tx.Actor.UserID), LocationIds: listDistinctIDs(locationIDs),
	}
	countIDsByLocation := map[uuid.UUID]uuid.UUID{}
	for _, locationID := range counts.LocationIds {
		countID := uuid.Must(uuid.NewV7())
		counts.Ids, countIDsByLocation[locationID] = append(counts.Ids, countID), countID
		tx.Publish(commonapi.RecordTypeStockCount, event.Created, countID, siteID)
	}
	rows := make([]db.InsertCountLinesParams, 0, len(lines))
	for _, line := range lines {
		position, key := set.getPosition(line.ItemID, siteID), line.buildKey()
		if position == nil {
			continue
		}
		origin := buildCountOrigin(countIDsByLocation[key.locationID], uuid.Must(uuid.NewV7()), locations[key.locationID].Code, at)
		lot := position.EnsureLot(key.locationID, key.lot, at)
		bookQty := lot.Qty.Sub(laterQtys[key])
		if err := set.postVariance(origin, position, lot, line.CountedQty.Sub(bookQty)); err != nil {
			return nil, err
		}
		rows = append(rows, db.InsertCountLinesParams{
			ID: origin.LineID, CompanyID: tx.Actor.CompanyID, StockCountID: origin.RefID, ItemID: key.itemID, Lot: key.lot,
			BookQty: bookQty, CountedQty: line.CountedQty, At: at,
		})
	}

	if err := insertCounts(ctx, tx, counts, rows); err != nil {
		return nil, err
	}
	set.countedAt = &at
	return counts.Ids, set.save(ctx)
}

// insertCounts fills in each count's numbers of lines.
func insertCounts(ctx context.Context, tx *database.Tx, counts db.InsertCountsParams, lines []db.InsertCountLinesParams) error {
	lineCounts, varianceLineCounts := map[uuid.UUID]int32{}, map[uuid.UUID]int32{}
	for _, line := range lines {
		lineCounts[line.StockCountID]++
		if !line.CountedQty.Equal(line.BookQty) {
			varianceLineCounts[line.StockCountID]++
		}
	}
	for _, id := range counts.Ids {
		counts.LineCounts = append(counts.LineCounts, lineCounts[id])
		counts.VarianceLineCounts = append(counts.VarianceLineCounts, varianceLineCounts[id])
	}
	if err := db.New(tx).InsertCounts(ctx, counts); err != nil {
		return err
	}
	_, err := db.New(tx).InsertCountLines(ctx, lines)
	return err
}

func (s *workingSet) postVariance(origin ledger.Origin, position *ledger.Position, lot *ledger.Lot, varianceQty decimal.Decimal) error {
	item := s.itemsByID[position.ItemID]
	if later := lot.LaterCount; later != nil {
		return buildSupersededError(item.Sku, lot.Code, later.Origin.RefID, later.Origin.At)
	}
	// More has left the lot since the count than the count found in it.
	if err := checkShortage(item, lot.Code, origin.RefLabel, varianceQty.Neg(), lot.Qty); err != nil {
		return err
	}
	s.Adjust(origin, position, lot, varianceQty)
	return nil
}

func buildSupersededError(sku, lot string, laterCountID uuid.UUID, at time.Time) error {
	countedAt := at.UTC().Format(time.RFC3339)
	return apperror.Conflict("superseded_by_count", "lot %s of item %s was counted again at %s", lot, sku, countedAt).
		WithValue("sku", sku).WithValue("lot", lot).WithValue("counted_at", countedAt).WithValue("count_id", laterCountID)
}

func buildCountOrigin(countID, lineID uuid.UUID, locationCode string, at time.Time) ledger.Origin {
	return ledger.Origin{
		Reason: ledger.ReasonCount, RefType: commonapi.RecordTypeStockCount, RefID: countID, RefLabel: locationCode, LineID: lineID, At: at,
	}
}

func checkCountLinesDiffer(lines []CountLine) error {
	isSeen := make(map[balanceKey]bool, len(lines))
	for index, line := range lines {
		key := line.buildKey()
		if isSeen[key] {
			return apperror.Invalid(apperror.FormatLineField(index, "lot"), "duplicate", "lot %s of this item is on an earlier line", key.lot)
		}
		isSeen[key] = true
	}
	return nil
}

// sumLaterMoves returns the net quantity that entered each lot after at. A count at tx.Now follows every committed
// move, even one whose transaction began later.
func sumLaterMoves(ctx context.Context, tx *database.Tx, itemIDs []uuid.UUID, at time.Time) (map[balanceKey]decimal.Decimal, error) {
	qtys := map[balanceKey]decimal.Decimal{}
	if !at.Before(tx.Now) {
		return qtys, nil
	}
	rows, err := db.New(tx).SumLaterMoves(ctx, db.SumLaterMovesParams{CompanyID: tx.Actor.CompanyID, ItemIds: itemIDs, At: at})
	for _, row := range rows {
		source, target := balanceKey{row.ItemID, optional.Get(row.FromLocation), row.Lot}, balanceKey{row.ItemID, optional.Get(row.ToLocation), row.Lot}
		qtys[source], qtys[target] = qtys[source].Sub(row.Qty), qtys[target].Add(row.Qty)
	}
	return qtys, err
}
