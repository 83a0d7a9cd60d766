package inventory

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/inventory/internal/db"
	"taktline/server/internal/inventory/inventoryapi"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
)

func listLocations(ctx context.Context, tx *database.Tx, filter inventoryapi.ListLocationsParams) (inventoryapi.LocationPage, error) {
	siteIDs, page, err := parseListFilter[string](tx, filter.SiteID, filter.Limit, filter.Cursor)
	if err != nil {
		return inventoryapi.LocationPage{}, err
	}
	rows, err := db.New(tx).ListLocations(ctx, db.ListLocationsParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, Pattern: paging.BuildSearchPattern(filter.Q),
		Archived:  new(optional.Get(filter.Status) == inventoryapi.LocationStatusFilterArchived),
		AfterCode: page.AfterValue, AfterID: page.AfterID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return inventoryapi.LocationPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListLocationsRow) paging.Key[string] {
		return paging.Key[string]{Value: row.SortCode, ID: row.Location.ID}
	})
	locations := make([]inventoryapi.Location, len(rows))
	for index, row := range rows {
		locations[index] = convertLocation(tx.Actor, row)
	}
	return inventoryapi.LocationPage{Data: locations, NextCursor: nextCursor}, err
}

func getLocation(ctx context.Context, tx *database.Tx, id uuid.UUID) (inventoryapi.Location, error) {
	rows, err := db.New(tx).ListLocations(ctx, db.ListLocationsParams{CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), ID: &id, RowLimit: 1})
	if err := database.RequireRow(rows, err, commonapi.RecordTypeLocation, id); err != nil {
		return inventoryapi.Location{}, err
	}
	return convertLocation(tx.Actor, rows[0]), nil
}

func convertLocation(actor *access.Actor, row db.ListLocationsRow) inventoryapi.Location {
	location := row.Location
	canWrite, canPost := actor.Can(commonapi.PermissionLocationWrite), actor.Can(commonapi.PermissionStockWrite)
	isRemovable := canWrite && !location.IsDefault && row.LotCount == 0
	return inventoryapi.Location{
		ID: location.ID, SiteID: location.SiteID, SiteName: getSiteName(actor, location.SiteID), Code: location.Code,
		Barcode: location.Barcode, IsDefault: location.IsDefault, Archived: location.Archived, Version: location.Version,
		ItemCount: row.ItemCount, LotCount: row.LotCount, LastCountedAt: row.LastCountedAt,
		AllowedActions: access.ListActions(
			access.AllowIf(inventoryapi.LocationActionEdit, canWrite),
			access.AllowIf(inventoryapi.LocationActionArchive, isRemovable && !location.Archived),
			access.AllowIf(inventoryapi.LocationActionRestore, canWrite && location.Archived),
			access.AllowIf(inventoryapi.LocationActionDelete, isRemovable && row.LastCountedAt == nil),
			access.AllowIf(inventoryapi.LocationActionCount, canPost && !location.Archived),
			access.AllowIf(inventoryapi.LocationActionTransfer, canPost && row.LotCount > 0),
		),
	}
}

// loadLocation returns a location at one of the actor's sites, or a 404 on field.
func loadLocation(ctx context.Context, tx *database.Tx, id uuid.UUID, field string) (db.Location, error) {
	rows, err := db.New(tx).ListLocationsByID(ctx, db.ListLocationsByIDParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), Ids: []uuid.UUID{id},
	})
	if err != nil {
		return db.Location{}, err
	}
	if len(rows) == 0 {
		return db.Location{}, apperror.NotFound(commonapi.RecordTypeLocation, id).WithField(field)
	}
	return rows[0], nil
}

func loadActiveLocation(ctx context.Context, tx *database.Tx, id uuid.UUID, field string) (db.Location, error) {
	location, err := loadLocation(ctx, tx, id, field)
	if err != nil {
		return location, err
	}
	return location, checkActive(location, field)
}

// loadLineLocations returns the active locations of siteID that a posting's lines name. ids has one entry per line,
// and uuid.Nil for a line that names none.
func loadLineLocations(ctx context.Context, tx *database.Tx, siteID uuid.UUID, ids []uuid.UUID) (map[uuid.UUID]db.Location, error) {
	locations := map[uuid.UUID]db.Location{}
	namedIDs := listDistinctIDs(ids)
	if len(namedIDs) == 0 {
		return locations, nil
	}
	rows, err := db.New(tx).ListLocationsByID(ctx, db.ListLocationsByIDParams{CompanyID: tx.Actor.CompanyID, SiteIds: []uuid.UUID{siteID}, Ids: namedIDs})
	if err != nil {
		return nil, err
	}
	for _, row := range rows {
		locations[row.ID] = row
	}
	for index, id := range ids {
		location, exists := locations[id]
		field := apperror.FormatLineField(index, "location_id")
		if !exists && id != uuid.Nil {
			return nil, apperror.NotFound(commonapi.RecordTypeLocation, id).WithField(field)
		}
		if err := checkActive(location, field); err != nil {
			return nil, err
		}
	}
	return locations, nil
}

func checkActive(location db.Location, field string) error {
	if location.Archived {
		return apperror.Conflict("location_archived", "location %s is archived", location.Code).WithValue("code", location.Code).WithField(field)
	}
	return nil
}
