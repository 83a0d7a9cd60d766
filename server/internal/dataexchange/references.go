package dataexchange

import (
	"context"
	"strings"

	"taktline/server/internal/dataexchange/internal/db"
	"taktline/server/internal/partners/partnersapi"
	"taktline/server/internal/platform/database"
)

var errServiceItem = newRowError("service_item", "the item is a service")

// indexByKey indexes rows by their lower-case name, which is what record.getKey returns.
func indexByKey[Row any](rows []Row, getName func(Row) string) map[string]Row {
	rowsByKey := make(map[string]Row, len(rows))
	for _, row := range rows {
		rowsByKey[strings.ToLower(getName(row))] = row
	}
	return rowsByKey
}

type referencedItem = db.ListItemsBySkuRow

// resolveItems returns the items that some fields name, by key, and reports each unknown SKU.
func resolveItems(ctx context.Context, tx *database.Tx, job *importJob, fieldNames ...string) (map[string]referencedItem, error) {
	rows, err := db.New(tx).ListItemsBySku(ctx, db.ListItemsBySkuParams{CompanyID: tx.Actor.CompanyID, Skus: job.listTexts(fieldNames...)})
	if err != nil {
		return nil, err
	}
	items := indexByKey(rows, func(row referencedItem) string { return row.Sku })
	for _, parsed := range job.records {
		for _, fieldName := range fieldNames {
			if _, exists := items[parsed.getKey(fieldName)]; !exists {
				job.addError(parsed.row, fieldName, newRowError("unknown_item", "no item has this SKU"))
			}
		}
	}
	return items, nil
}

// resolvePartners returns the partners that a field names, by key, and reports each name of no partner of kind.
func resolvePartners(ctx context.Context, tx *database.Tx, job *importJob, fieldName string, kind partnersapi.PartnerKind) (map[string]db.ListPartnersByNameRow, error) {
	rows, err := db.New(tx).ListPartnersByName(ctx, db.ListPartnersByNameParams{
		CompanyID: tx.Actor.CompanyID, Kind: string(kind), Names: job.listTexts(fieldName),
	})
	if err != nil {
		return nil, err
	}
	partnersByKey := indexByKey(rows, func(row db.ListPartnersByNameRow) string { return row.Name })
	for _, parsed := range job.records {
		if _, exists := partnersByKey[parsed.getKey(fieldName)]; !exists && parsed.hasValue(fieldName) {
			job.addError(parsed.row, fieldName, newRowError("unknown_"+string(kind), "no %s has this name", kind))
		}
	}
	return partnersByKey, nil
}

func (j *importJob) checkIntegerQty(parsed *record, item referencedItem) {
	if item.HasIntegerQty && !parsed.getNumber("qty").IsInteger() {
		j.addError(parsed.row, "qty", newRowError("not_integer", "item %s has integer quantities", item.Sku))
	}
}

// checkGroupSize reports the first row beyond the maxRowCount rows that one record may have.
func (j *importJob) checkGroupSize(group []*record, fieldName string, maxRowCount int) {
	if len(group) > maxRowCount {
		j.addError(group[maxRowCount].row, fieldName,
			newRowError("too_many_lines", "a record has at most %d lines", maxRowCount).WithValue("maximum", maxRowCount))
	}
}
