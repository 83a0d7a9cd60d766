package catalog

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"taktline/server/internal/catalog/internal/db"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
)

// LockItemsBySku locks and returns the items that have one of skus, in any letter case.
func LockItemsBySku(ctx context.Context, tx *database.Tx, skus []string) ([]Item, error) {
	rows, err := db.New(tx).LockItemsBySku(ctx, db.LockItemsBySkuParams{CompanyID: tx.Actor.CompanyID, Skus: skus})
	locked := make([]Item, len(rows))
	for index, row := range rows {
		locked[index] = Item(row)
	}
	return locked, err
}

// SaveItems inserts the rows without an ID and replaces the others. The caller has validated them and locked the stored ones.
func SaveItems(ctx context.Context, tx *database.Tx, rows []Item) error {
	for index, row := range rows {
		rows[index].ID = tx.PublishSave(commonapi.RecordTypeItem, row.ID, uuid.Nil)
	}
	encoded, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	return db.New(tx).SaveImportedItems(ctx, db.SaveImportedItemsParams{CompanyID: tx.Actor.CompanyID, Rows: encoded})
}
