package catalog

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/catalog/catalogapi"
	"taktline/server/internal/catalog/internal/db"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
)

const maxSupplyEntryCount = 20

var supplyPermissions = map[catalogapi.ItemSupplyType]commonapi.Permission{
	catalogapi.ItemSupplyTypePurchaseOrder:  commonapi.PermissionPoRead,
	catalogapi.ItemSupplyTypeWorkOrder:      commonapi.PermissionWoRead,
	catalogapi.ItemSupplyTypeBuySuggestion:  commonapi.PermissionMrpRead,
	catalogapi.ItemSupplyTypeMakeSuggestion: commonapi.PermissionMrpRead,
}

func getItemSupply(ctx context.Context, tx *database.Tx, id uuid.UUID, siteID *uuid.UUID) (catalogapi.ItemSupply, error) {
	supply := catalogapi.ItemSupply{Entries: []catalogapi.ItemSupplyEntry{}}
	siteIDs, err := tx.Actor.ResolveSiteFilter(siteID)
	if err != nil {
		return supply, err
	}
	if _, err := LoadItem(ctx, tx, id); err != nil {
		return supply, err
	}
	rows, err := db.New(tx).ListItemSupply(ctx, db.ListItemSupplyParams{CompanyID: tx.Actor.CompanyID, ItemID: id, SiteIds: siteIDs})
	for _, row := range rows {
		supplyType := catalogapi.ItemSupplyType(row.Type)
		if supplyType == catalogapi.ItemSupplyTypePurchaseOrder || supplyType == catalogapi.ItemSupplyTypeWorkOrder {
			supply.OnOrderQty = supply.OnOrderQty.Add(row.Qty)
		}
		if tx.Actor.Can(supplyPermissions[supplyType]) && len(supply.Entries) < maxSupplyEntryCount {
			supply.Entries = append(supply.Entries, catalogapi.ItemSupplyEntry{Type: supplyType, ID: row.ID, Label: row.Label, Date: row.Date, Qty: row.Qty})
		}
	}
	return supply, err
}
