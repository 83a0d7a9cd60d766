package dataexchange

import (
	"cmp"
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/dataexchange/internal/db"
	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/database"
)

// openingLot is the lot of a row that names none.
const openingLot = "OPENING"

type stockKey struct {
	itemID, locationID uuid.UUID
	lot                string
}

// importOpeningStock posts a count for each row whose quantity differs from the book quantity.
func importOpeningStock(ctx context.Context, tx *database.Tx, job *importJob) error {
	items, err := resolveItems(ctx, tx, job, "sku")
	if err != nil {
		return err
	}
	for _, parsed := range job.records {
		item := items[parsed.getKey("sku")]
		if item.IsService {
			job.addError(parsed.row, "sku", errServiceItem)
		}
		job.checkIntegerQty(parsed, item)
	}
	if job.hasErrors() {
		return nil
	}
	locationIDs, err := inventory.EnsureLocations(ctx, tx, job.site.ID, job.listTexts("location"))
	if err != nil {
		return err
	}
	lots, err := loadStockLots(ctx, tx, job.site.ID)
	if err != nil {
		return err
	}
	buildKey := func(parsed *record) stockKey {
		return stockKey{
			itemID:     items[parsed.getKey("sku")].ID,
			locationID: cmp.Or(locationIDs[parsed.getKey("location")], job.site.DefaultLocationID),
			lot:        strings.ToLower(cmp.Or(parsed.getText("lot"), openingLot)),
		}
	}
	// A blank location or lot is the same as the default one, which the cells alone do not show.
	mergeRepeats(job, buildKey)
	if job.hasErrors() {
		return nil
	}
	var lines []inventory.CountLine
	for _, parsed := range job.records {
		key, qty := buildKey(parsed), parsed.getNumber("qty")
		stored := lots[key]
		isChanged := !stored.qty.Equal(qty)
		job.countRows(1, isChanged && stored.qty.IsZero(), isChanged)
		if isChanged {
			lot := cmp.Or(stored.lot, parsed.getText("lot"), openingLot)
			lines = append(lines, inventory.CountLine{ItemID: key.itemID, LocationID: key.locationID, Lot: lot, CountedQty: qty})
		}
	}
	if len(lines) == 0 {
		return nil
	}
	_, err = inventory.PostCounts(ctx, tx, job.site.ID, tx.Now, lines)
	return err
}

type storedLot struct {
	lot string
	qty decimal.Decimal
}

// loadStockLots returns the lots in stock, keyed by their lower-case code.
func loadStockLots(ctx context.Context, tx *database.Tx, siteID uuid.UUID) (map[stockKey]storedLot, error) {
	rows, err := db.New(tx).ListStock(ctx, db.ListStockParams{CompanyID: tx.Actor.CompanyID, SiteID: siteID})
	lots := make(map[stockKey]storedLot, len(rows))
	for _, row := range rows {
		lots[stockKey{row.ItemID, row.LocationID, strings.ToLower(row.Lot)}] = storedLot{row.Lot, row.Qty}
	}
	return lots, err
}
