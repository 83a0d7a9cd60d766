package catalog

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/catalog/catalogapi"
	"taktline/server/internal/catalog/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
)

func listItems(ctx context.Context, tx *database.Tx, filter catalogapi.ListItemsParams) (catalogapi.ItemPage, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return catalogapi.ItemPage{}, err
	}
	page, err := paging.ParsePage[string](filter.Limit, filter.Cursor)
	if err != nil {
		return catalogapi.ItemPage{}, err
	}
	status := optional.Get(filter.Status)
	rows, err := db.New(tx).ListItems(ctx, db.ListItemsParams{
		CompanyID:             tx.Actor.CompanyID,
		SiteIds:               siteIDs,
		Archived:              status == catalogapi.ItemStatusFilterArchived,
		OnlyBelowReorderPoint: status == catalogapi.ItemStatusFilterBelowReorderPoint,
		Type:                  (*string)(filter.Type),
		HasBom:                filter.HasBom,
		Pattern:               paging.BuildSearchPattern(filter.Q),
		AfterName:             page.AfterValue,
		AfterID:               page.AfterID,
		RowLimit:              page.RowLimit,
	})
	if err != nil {
		return catalogapi.ItemPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListItemsRow) paging.Key[string] {
		return paging.Key[string]{Value: row.SortName, ID: row.Item.ID}
	})
	items := make([]catalogapi.Item, len(rows))
	for index, row := range rows {
		items[index] = convertItem(tx.Actor, row)
	}
	return catalogapi.ItemPage{Data: items, NextCursor: nextCursor}, err
}

// getItem returns an item with its stock at siteID, or at all of the actor's sites if siteID is nil.
func getItem(ctx context.Context, tx *database.Tx, id uuid.UUID, siteID *uuid.UUID) (catalogapi.Item, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(siteID)
	if err != nil {
		return catalogapi.Item{}, err
	}
	rows, err := db.New(tx).ListItems(ctx, db.ListItemsParams{CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, ID: &id, RowLimit: 1})
	if err := database.RequireRow(rows, err, commonapi.RecordTypeItem, id); err != nil {
		return catalogapi.Item{}, err
	}
	return convertItem(tx.Actor, rows[0]), nil
}

func convertItem(actor *access.Actor, row db.ListItemsRow) catalogapi.Item {
	item := row.Item
	return catalogapi.Item{
		ID:                  item.ID,
		Sku:                 item.Sku,
		Name:                item.Name,
		Type:                catalogapi.ItemType(item.Type),
		Unit:                item.Unit,
		HasIntegerQty:       item.HasIntegerQty,
		ReorderPoint:        item.ReorderPoint,
		SafetyStock:         item.SafetyStock,
		LeadTimeDays:        item.LeadTimeDays,
		Barcode:             item.Barcode,
		Cost:                actor.RevealCost(item.Cost),
		Price:               item.Price,
		SupplierID:          item.SupplierID,
		SupplierName:        row.SupplierName,
		MinOrderQty:         item.MinOrderQty,
		OrderMultiple:       item.OrderMultiple,
		Archived:            item.Archived,
		Version:             item.Version,
		BomID:               row.BomID,
		OnHandQty:           row.OnHandQty,
		ReservedQty:         row.ReservedQty,
		QuarantineQty:       row.QuarantineQty,
		AvailableQty:        row.OnHandQty.Sub(row.ReservedQty).Sub(row.QuarantineQty),
		IsBelowReorderPoint: row.IsBelowReorderPoint,
		AllowedActions:      listItemActions(actor, row),
	}
}

func listItemActions(actor *access.Actor, row db.ListItemsRow) []catalogapi.ItemAction {
	canWrite := actor.Can(commonapi.PermissionItemWrite)
	canPost := actor.Can(commonapi.PermissionStockWrite) && row.Item.Type != string(catalogapi.ItemTypeService)
	hasStock := row.OnHandQty.IsPositive()
	return access.ListActions(
		access.AllowIf(catalogapi.ItemActionEdit, canWrite),
		access.AllowIf(catalogapi.ItemActionArchive, canWrite && !row.Item.Archived),
		access.AllowIf(catalogapi.ItemActionRestore, canWrite && row.Item.Archived),
		access.AllowIf(catalogapi.ItemActionDelete, canWrite && !hasStock && row.BomID == nil),
		access.AllowIf(catalogapi.ItemActionCount, canPost),
		access.AllowIf(catalogapi.ItemActionTransfer, canPost && hasStock),
	)
}
