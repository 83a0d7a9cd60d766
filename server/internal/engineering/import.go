package engineering

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"taktline/server/internal/engineering/internal/db"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
)

// StoredWorkCentre is a work centre's stored master data.
type StoredWorkCentre db.WorkCentre

// LockSiteWorkCentres locks and returns the work centres of a site that the caller has checked.
func LockSiteWorkCentres(ctx context.Context, tx *database.Tx, siteID uuid.UUID) ([]StoredWorkCentre, error) {
	rows, err := db.New(tx).LockSiteWorkCentres(ctx, db.LockSiteWorkCentresParams{CompanyID: tx.Actor.CompanyID, SiteID: siteID})
	locked := make([]StoredWorkCentre, len(rows))
	for index, row := range rows {
		locked[index] = StoredWorkCentre(row)
	}
	return locked, err
}

// SaveWorkCentres inserts created, whose ids it assigns, and replaces updated. The caller has validated both and locked updated.
func SaveWorkCentres(ctx context.Context, tx *database.Tx, created, updated []StoredWorkCentre) error {
	inserts := make([]db.CopyWorkCentresParams, len(created))
	for index, workCentre := range created {
		workCentre.ID = uuid.Must(uuid.NewV7())
		inserts[index] = buildImportedRow(tx, workCentre)
		tx.Publish(commonapi.RecordTypeWorkCentre, event.Created, workCentre.ID, workCentre.SiteID)
	}
	if _, err := db.New(tx).CopyWorkCentres(ctx, inserts); err != nil {
		return err
	}
	updates := make([]db.CopyWorkCentresParams, len(updated))
	for index, workCentre := range updated {
		updates[index] = buildImportedRow(tx, workCentre)
		tx.Publish(commonapi.RecordTypeWorkCentre, event.Updated, workCentre.ID, workCentre.SiteID)
	}
	rows, err := json.Marshal(updates)
	if err != nil {
		return err
	}
	return db.New(tx).UpdateImportedWorkCentres(ctx, db.UpdateImportedWorkCentresParams{CompanyID: tx.Actor.CompanyID, Rows: rows})
}

func buildImportedRow(tx *database.Tx, workCentre StoredWorkCentre) db.CopyWorkCentresParams {
	return db.CopyWorkCentresParams{
		ID:                workCentre.ID,
		CompanyID:         tx.Actor.CompanyID,
		SiteID:            workCentre.SiteID,
		Name:              workCentre.Name,
		CapacityMinPerDay: workCentre.CapacityMinPerDay,
		HourlyRate:        workCentre.HourlyRate,
	}
}
