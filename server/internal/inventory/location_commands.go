package inventory

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/inventory/internal/db"
	"taktline/server/internal/inventory/inventoryapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
)

// CreateDefaultLocation creates the location that a new site's postings use when they name none.
func CreateDefaultLocation(ctx context.Context, tx *database.Tx, siteID uuid.UUID) error {
	return db.New(tx).InsertDefaultLocation(ctx, db.InsertDefaultLocationParams{CompanyID: tx.Actor.CompanyID, SiteID: siteID})
}

// EnsureLocations creates the codes that a site lacks, and returns the ids of all its locations by lower-case code.
func EnsureLocations(ctx context.Context, tx *database.Tx, siteID uuid.UUID, codes []string) (map[string]uuid.UUID, error) {
	if _, err := tx.Actor.GetSite(siteID); err != nil {
		return nil, err
	}
	queries := db.New(tx)
	if err := queries.InsertMissingLocations(ctx, db.InsertMissingLocationsParams{CompanyID: tx.Actor.CompanyID, SiteID: siteID, Codes: codes}); err != nil {
		return nil, err
	}
	rows, err := queries.ListSiteLocations(ctx, db.ListSiteLocationsParams{CompanyID: tx.Actor.CompanyID, SiteID: siteID})
	idsByCode := make(map[string]uuid.UUID, len(rows))
	for _, row := range rows {
		idsByCode[strings.ToLower(row.Code)] = row.ID
	}
	return idsByCode, err
}

func createLocation(ctx context.Context, tx *database.Tx, input inventoryapi.LocationInput) (inventoryapi.Location, error) {
	if _, err := tx.Actor.GetSite(input.SiteID); err != nil {
		return inventoryapi.Location{}, err
	}
	id := uuid.Must(uuid.NewV7())
	err := db.New(tx).InsertLocation(ctx, db.InsertLocationParams{
		ID: id, CompanyID: tx.Actor.CompanyID, SiteID: input.SiteID,
		Code: strings.TrimSpace(input.Code), Barcode: optional.OmitZero(optional.TrimText(input.Barcode)),
	})
	if err != nil {
		return inventoryapi.Location{}, err
	}
	tx.Publish(commonapi.RecordTypeLocation, event.Created, id, input.SiteID)
	return getLocation(ctx, tx, id)
}

func updateLocation(ctx context.Context, tx *database.Tx, id uuid.UUID, input inventoryapi.LocationInput) (inventoryapi.Location, error) {
	location, err := lockLocation(ctx, tx, id)
	if err != nil {
		return inventoryapi.Location{}, err
	}
	if err := apperror.CheckVersion(input.Version, location.Version); err != nil {
		return inventoryapi.Location{}, err
	}
	if input.SiteID != location.SiteID {
		return inventoryapi.Location{}, apperror.Invalid("site_id", "immutable", "a location cannot change its site")
	}
	location.Code, location.Barcode = strings.TrimSpace(input.Code), optional.OmitZero(optional.TrimText(input.Barcode))
	return saveLocation(ctx, tx, location)
}

func setLocationArchived(ctx context.Context, tx *database.Tx, id uuid.UUID, isArchived bool) (inventoryapi.Location, error) {
	location, err := lockLocation(ctx, tx, id)
	if err != nil {
		return inventoryapi.Location{}, err
	}
	if isArchived {
		if err := checkRemovable(ctx, tx, location); err != nil {
			return inventoryapi.Location{}, err
		}
	}
	location.Archived = isArchived
	return saveLocation(ctx, tx, location)
}

func deleteLocation(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	location, err := lockLocation(ctx, tx, id)
	if err != nil {
		return err
	}
	if err := checkRemovable(ctx, tx, location); err != nil {
		return err
	}
	tx.Publish(commonapi.RecordTypeLocation, event.Deleted, id, location.SiteID)
	err = db.New(tx).DeleteLocation(ctx, db.DeleteLocationParams{ID: id, CompanyID: tx.Actor.CompanyID})
	return database.MapInUse(err, commonapi.RecordTypeLocation, id)
}

func lockLocation(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.Location, error) {
	location, err := db.New(tx).LockLocation(ctx, db.LockLocationParams{ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	return location, database.MapNoRows(err, commonapi.RecordTypeLocation, id)
}

func saveLocation(ctx context.Context, tx *database.Tx, location db.Location) (inventoryapi.Location, error) {
	err := db.New(tx).UpdateLocation(ctx, db.UpdateLocationParams{
		ID: location.ID, CompanyID: location.CompanyID, Code: location.Code, Barcode: location.Barcode, Archived: location.Archived,
	})
	if err != nil {
		return inventoryapi.Location{}, err
	}
	tx.Publish(commonapi.RecordTypeLocation, event.Updated, location.ID, location.SiteID)
	return getLocation(ctx, tx, location.ID)
}

func checkRemovable(ctx context.Context, tx *database.Tx, location db.Location) error {
	if location.IsDefault {
		return apperror.Conflict("default_location", "location %s is its site's default", location.Code).WithValue("code", location.Code)
	}
	itemIDs, err := db.New(tx).ListItemIDsAtLocation(ctx, db.ListItemIDsAtLocationParams{CompanyID: location.CompanyID, LocationID: location.ID})
	if err == nil && len(itemIDs) > 0 {
		return apperror.Conflict("location_not_empty", "location %s has stock", location.Code).WithValue("code", location.Code)
	}
	return err
}
