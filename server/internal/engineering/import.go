package engineering

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"taktline/server/internal/engineering/internal/db"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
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

// SaveWorkCentres inserts the rows without an ID and replaces the others. The caller has validated them and locked the stored ones.
func SaveWorkCentres(ctx context.Context, tx *database.Tx, rows []StoredWorkCentre) error {
	for index, row := range rows {
		rows[index].ID = tx.PublishSave(commonapi.RecordTypeWorkCentre, row.ID, row.SiteID)
	}
	encoded, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	return db.New(tx).SaveImportedWorkCentres(ctx, db.SaveImportedWorkCentresParams{CompanyID: tx.Actor.CompanyID, Rows: encoded})
}
