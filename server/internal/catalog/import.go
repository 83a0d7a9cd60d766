package catalog

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"taktline/server/internal/catalog/internal/db"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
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

// SaveItems inserts created, whose ids it assigns, and replaces updated. The caller has validated both and locked updated.
func SaveItems(ctx context.Context, tx *database.Tx, created, updated []Item) error {
	inserts := make([]db.CopyItemsParams, len(created))
	for index, item := range created {
		item.ID = uuid.Must(uuid.NewV7())
		inserts[index] = buildImportedRow(tx, item)
		tx.Publish(commonapi.RecordTypeItem, event.Created, item.ID, uuid.Nil)
	}
	if _, err := db.New(tx).CopyItems(ctx, inserts); err != nil {
		return err
	}
	updates := make([]db.CopyItemsParams, len(updated))
	for index, item := range updated {
		updates[index] = buildImportedRow(tx, item)
		tx.Publish(commonapi.RecordTypeItem, event.Updated, item.ID, uuid.Nil)
	}
	rows, err := json.Marshal(updates)
	if err != nil {
		return err
	}
	return db.New(tx).UpdateImportedItems(ctx, db.UpdateImportedItemsParams{CompanyID: tx.Actor.CompanyID, Rows: rows})
}

func buildImportedRow(tx *database.Tx, item Item) db.CopyItemsParams {
	return db.CopyItemsParams{
		ID:            item.ID,
		CompanyID:     tx.Actor.CompanyID,
		Sku:           item.Sku,
		Name:          item.Name,
		Type:          item.Type,
		Unit:          item.Unit,
		HasIntegerQty: item.HasIntegerQty,
		ReorderPoint:  item.ReorderPoint,
		SafetyStock:   item.SafetyStock,
		LeadTimeDays:  item.LeadTimeDays,
		Barcode:       item.Barcode,
		Cost:          item.Cost,
		Price:         item.Price,
		SupplierID:    item.SupplierID,
		MinOrderQty:   item.MinOrderQty,
		OrderMultiple: item.OrderMultiple,
	}
}
