package engineering

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/engineering/engineeringapi"
	"taktline/server/internal/engineering/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
)

func createWorkCentre(ctx context.Context, tx *database.Tx, input engineeringapi.WorkCentreInput) (engineeringapi.WorkCentre, error) {
	if _, err := tx.Actor.GetSite(input.SiteID); err != nil {
		return engineeringapi.WorkCentre{}, err
	}
	id := uuid.Must(uuid.NewV7())
	err := db.New(tx).InsertWorkCentre(ctx, db.InsertWorkCentreParams{
		ID:                id,
		CompanyID:         tx.Actor.CompanyID,
		SiteID:            input.SiteID,
		Name:              strings.TrimSpace(input.Name),
		CapacityMinPerDay: input.CapacityMinPerDay,
		HourlyRate:        optional.Get(input.HourlyRate),
	})
	if err != nil {
		return engineeringapi.WorkCentre{}, err
	}
	tx.Publish(commonapi.RecordTypeWorkCentre, event.Created, id, input.SiteID)
	return getWorkCentre(ctx, tx, id)
}

// updateWorkCentre replaces a work centre. Existing work orders keep the hourly rate that they copied.
func updateWorkCentre(ctx context.Context, tx *database.Tx, id uuid.UUID, input engineeringapi.WorkCentreInput) (engineeringapi.WorkCentre, error) {
	stored, err := lockWorkCentre(ctx, tx, id)
	if err != nil {
		return engineeringapi.WorkCentre{}, err
	}
	if err := apperror.CheckVersion(input.Version, stored.Version); err != nil {
		return engineeringapi.WorkCentre{}, err
	}
	if input.SiteID != stored.SiteID {
		return engineeringapi.WorkCentre{}, apperror.Invalid("site_id", "immutable", "site_id of a work centre cannot change")
	}
	// A user who cannot read the rate cannot send it back, and must not erase it.
	if !tx.Actor.Can(commonapi.PermissionCostRead) {
		input.HourlyRate = &stored.HourlyRate
	}
	err = db.New(tx).UpdateWorkCentre(ctx, db.UpdateWorkCentreParams{
		ID:                id,
		CompanyID:         tx.Actor.CompanyID,
		Name:              strings.TrimSpace(input.Name),
		CapacityMinPerDay: input.CapacityMinPerDay,
		HourlyRate:        optional.Get(input.HourlyRate),
	})
	if err != nil {
		return engineeringapi.WorkCentre{}, err
	}
	tx.Publish(commonapi.RecordTypeWorkCentre, event.Updated, id, stored.SiteID)
	return getWorkCentre(ctx, tx, id)
}

func setWorkCentreArchived(ctx context.Context, tx *database.Tx, id uuid.UUID, isArchived bool) (engineeringapi.WorkCentre, error) {
	stored, err := lockWorkCentre(ctx, tx, id)
	if err != nil {
		return engineeringapi.WorkCentre{}, err
	}
	err = db.New(tx).SetWorkCentreArchived(ctx, db.SetWorkCentreArchivedParams{ID: id, CompanyID: stored.CompanyID, Archived: isArchived})
	if err != nil {
		return engineeringapi.WorkCentre{}, err
	}
	tx.Publish(commonapi.RecordTypeWorkCentre, event.Updated, id, stored.SiteID)
	return getWorkCentre(ctx, tx, id)
}

func deleteWorkCentre(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	stored, err := lockWorkCentre(ctx, tx, id)
	if err != nil {
		return err
	}
	if err := db.New(tx).DeleteWorkCentre(ctx, db.DeleteWorkCentreParams{ID: id, CompanyID: stored.CompanyID}); err != nil {
		return database.MapInUse(err, commonapi.RecordTypeWorkCentre, id)
	}
	tx.Publish(commonapi.RecordTypeWorkCentre, event.Deleted, id, stored.SiteID)
	return nil
}

func lockWorkCentre(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.WorkCentre, error) {
	stored, err := db.New(tx).LockWorkCentre(ctx, db.LockWorkCentreParams{ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	return stored, database.MapNoRows(err, commonapi.RecordTypeWorkCentre, id)
}
