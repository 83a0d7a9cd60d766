package inventory

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/catalog"
	"taktline/server/internal/inventory/internal/db"
	"taktline/server/internal/inventory/inventoryapi"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
)

// CreateStockCount posts the counted quantities of one location. Lots that it does not list keep their quantity.
func CreateStockCount(ctx context.Context, tx *database.Tx, input inventoryapi.StockCountInput) (inventoryapi.StockCount, error) {
	location, err := loadActiveLocation(ctx, tx, input.LocationID, "location_id")
	if err != nil {
		return inventoryapi.StockCount{}, err
	}
	itemIDs := collectIDs(input.Lines, func(line inventoryapi.StockCountLineInput) uuid.UUID { return line.ItemID })
	items, err := catalog.LoadItems(ctx, tx, itemIDs, "lines.%d.item_id")
	if err != nil {
		return inventoryapi.StockCount{}, err
	}
	lines := make([]CountLine, len(input.Lines))
	for index, line := range input.Lines {
		prefix := fmt.Sprintf("lines.%d.", index)
		if err := checkStockQty(items[index], line.CountedQty, prefix+"item_id", prefix+"counted_qty"); err != nil {
			return inventoryapi.StockCount{}, err
		}
		lines[index] = CountLine{ItemID: line.ItemID, LocationID: location.ID, Lot: optional.Get(line.Lot), CountedQty: line.CountedQty}
	}
	ids, err := PostCounts(ctx, tx, location.SiteID, ResolveOccurredAt(tx, input.OccurredAt), lines)
	if err != nil {
		return inventoryapi.StockCount{}, err
	}
	return getStockCount(ctx, tx, ids[0])
}

func reverseStockCount(ctx context.Context, tx *database.Tx, id uuid.UUID, reason string) (inventoryapi.StockCount, error) {
	count, err := getStockCount(ctx, tx, id)
	if err != nil {
		return count, err
	}
	rowCount, err := db.New(tx).MarkCountReversed(ctx, db.MarkCountReversedParams{ID: id, CompanyID: tx.Actor.CompanyID, Reason: strings.TrimSpace(reason)})
	if err != nil {
		return count, err
	}
	if err := publishReversal(tx, commonapi.RecordTypeStockCount, id, count.SiteID, rowCount); err != nil {
		return count, err
	}
	// Keeping later counts cannot fail for lack of stock, so a superseded count gets the error below.
	if err := ReverseMoves(ctx, tx, id, uuid.Nil, Correction{KeepCountedQty: new(true)}); err != nil {
		return count, err
	}
	if err := checkNotSuperseded(ctx, tx, id); err != nil {
		return count, err
	}
	return getStockCount(ctx, tx, id)
}

// checkNotSuperseded refuses to reverse a count whose lot was counted again, because the later balance must stand.
// Call it with the stock locked.
func checkNotSuperseded(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	later, err := db.New(tx).FindSupersedingCount(ctx, db.FindSupersedingCountParams{ID: id, CompanyID: tx.Actor.CompanyID})
	if err != nil || len(later) == 0 {
		return err
	}
	return buildSupersededError(later[0].Sku, later[0].Lot, later[0].ID, later[0].At)
}
