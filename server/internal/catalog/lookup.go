package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"taktline/server/internal/catalog/catalogapi"
	"taktline/server/internal/catalog/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
)

// Item is an item's stored master data.
type Item db.Item

// IsService reports whether the item has no stock.
func (i Item) IsService() bool { return i.Type == string(catalogapi.ItemTypeService) }

// LoadItems returns the items with the given ids in one query, in the order of ids.
// An unknown id is a 404 on the field that fieldFormat gives for its index, such as "lines.%d.item_id".
func LoadItems(ctx context.Context, tx *database.Tx, ids []uuid.UUID, fieldFormat string) ([]Item, error) {
	return loadItems(ctx, tx, ids, func(index int) string { return fmt.Sprintf(fieldFormat, index) })
}

// LoadItem returns one item. An unknown id is a 404 on the field item_id.
func LoadItem(ctx context.Context, tx *database.Tx, id uuid.UUID) (Item, error) {
	items, err := loadItems(ctx, tx, []uuid.UUID{id}, func(int) string { return "item_id" })
	if err != nil {
		return Item{}, err
	}
	return items[0], nil
}

func loadItems(ctx context.Context, tx *database.Tx, ids []uuid.UUID, getField func(index int) string) ([]Item, error) {
	rows, err := db.New(tx).ListItemsByID(ctx, db.ListItemsByIDParams{CompanyID: tx.Actor.CompanyID, Ids: ids})
	if err != nil {
		return nil, err
	}
	rowsByID := make(map[uuid.UUID]db.Item, len(rows))
	for _, row := range rows {
		rowsByID[row.ID] = row
	}
	items := make([]Item, len(ids))
	for index, id := range ids {
		row, exists := rowsByID[id]
		if !exists {
			return nil, apperror.NotFound(commonapi.RecordTypeItem, id).WithField(getField(index))
		}
		items[index] = Item(row)
	}
	return items, nil
}
