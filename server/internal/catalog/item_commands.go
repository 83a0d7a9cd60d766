package catalog

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/catalog/catalogapi"
	"taktline/server/internal/catalog/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
)

var integerUnits = []string{"ea", "each", "pc", "pcs", "piece", "set"}

// IsIntegerUnit returns the default of has_integer_qty for unit.
func IsIntegerUnit(unit string) bool {
	return slices.Contains(integerUnits, strings.ToLower(strings.TrimSpace(unit)))
}

func createItem(ctx context.Context, tx *database.Tx, input catalogapi.ItemInput) (catalogapi.Item, error) {
	id := uuid.Must(uuid.NewV7())
	if err := db.New(tx).InsertItem(ctx, buildItemRow(tx, id, input)); err != nil {
		return catalogapi.Item{}, err
	}
	tx.Publish(commonapi.RecordTypeItem, event.Created, id, uuid.Nil)
	return getItem(ctx, tx, id, nil)
}

func updateItem(ctx context.Context, tx *database.Tx, id uuid.UUID, input catalogapi.ItemInput) (catalogapi.Item, error) {
	queries := db.New(tx)
	stored, err := queries.LockItem(ctx, db.LockItemParams{ID: id, CompanyID: tx.Actor.CompanyID})
	if err != nil {
		return catalogapi.Item{}, database.MapNoRows(err, commonapi.RecordTypeItem, id)
	}
	if err := apperror.CheckVersion(input.Version, stored.Version); err != nil {
		return catalogapi.Item{}, err
	}
	if err := checkTypeChange(ctx, tx, stored, input.Type); err != nil {
		return catalogapi.Item{}, err
	}
	// A user who cannot read the cost cannot send it back, and must not erase it.
	if !tx.Actor.Can(commonapi.PermissionCostRead) {
		input.Cost = &stored.Cost
	}
	if err := queries.UpdateItem(ctx, db.UpdateItemParams(buildItemRow(tx, id, input))); err != nil {
		return catalogapi.Item{}, err
	}
	tx.Publish(commonapi.RecordTypeItem, event.Updated, id, uuid.Nil)
	return getItem(ctx, tx, id, nil)
}

func checkTypeChange(ctx context.Context, tx *database.Tx, stored db.Item, newType catalogapi.ItemType) error {
	if newType != catalogapi.ItemTypeService || stored.Type == string(newType) {
		return nil
	}
	refusals, err := ListServiceRefusals(ctx, tx, []uuid.UUID{stored.ID})
	if len(refusals) > 0 {
		return refusals[0].Reason.WithField("type")
	}
	return err
}

func setItemArchived(ctx context.Context, tx *database.Tx, id uuid.UUID, isArchived bool) (catalogapi.Item, error) {
	err := db.New(tx).SetItemArchived(ctx, db.SetItemArchivedParams{ID: id, CompanyID: tx.Actor.CompanyID, Archived: isArchived})
	if err != nil {
		return catalogapi.Item{}, err
	}
	tx.Publish(commonapi.RecordTypeItem, event.Updated, id, uuid.Nil)
	return getItem(ctx, tx, id, nil)
}

func deleteItem(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	if _, err := db.New(tx).DeleteItem(ctx, db.DeleteItemParams{ID: id, CompanyID: tx.Actor.CompanyID}); err != nil {
		return database.MapInUse(database.MapNoRows(err, commonapi.RecordTypeItem, id), commonapi.RecordTypeItem, id)
	}
	tx.Publish(commonapi.RecordTypeItem, event.Deleted, id, uuid.Nil)
	return nil
}

func buildItemRow(tx *database.Tx, id uuid.UUID, input catalogapi.ItemInput) db.InsertItemParams {
	return db.InsertItemParams{
		ID:            id,
		CompanyID:     tx.Actor.CompanyID,
		Sku:           strings.TrimSpace(input.Sku),
		Name:          strings.TrimSpace(input.Name),
		Type:          string(input.Type),
		Unit:          strings.TrimSpace(input.Unit),
		HasIntegerQty: optional.GetOr(input.HasIntegerQty, IsIntegerUnit(input.Unit)),
		ReorderPoint:  optional.Get(input.ReorderPoint),
		SafetyStock:   optional.Get(input.SafetyStock),
		LeadTimeDays:  optional.Get(input.LeadTimeDays),
		Barcode:       optional.OmitZero(optional.TrimText(input.Barcode)),
		Cost:          optional.Get(input.Cost),
		Price:         optional.Get(input.Price),
		SupplierID:    input.SupplierID,
		MinOrderQty:   optional.Get(input.MinOrderQty),
		OrderMultiple: optional.Get(input.OrderMultiple),
	}
}
