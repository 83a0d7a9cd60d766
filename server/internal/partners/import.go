package partners

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"taktline/server/internal/partners/internal/db"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
)

// StoredPartner is a partner's stored master data.
type StoredPartner db.Partner

// LockPartnersByName locks and returns the partners that have one of names, in any letter case.
func LockPartnersByName(ctx context.Context, tx *database.Tx, names []string) ([]StoredPartner, error) {
	rows, err := db.New(tx).LockPartnersByName(ctx, db.LockPartnersByNameParams{CompanyID: tx.Actor.CompanyID, Names: names})
	locked := make([]StoredPartner, len(rows))
	for index, row := range rows {
		locked[index] = StoredPartner(row)
	}
	return locked, err
}

// SavePartners inserts the rows without an ID and replaces the others. The caller has validated them and locked the stored ones.
func SavePartners(ctx context.Context, tx *database.Tx, rows []StoredPartner) error {
	for index, row := range rows {
		rows[index].ID = tx.PublishSave(commonapi.RecordTypePartner, row.ID, uuid.Nil)
	}
	encoded, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	return db.New(tx).SaveImportedPartners(ctx, db.SaveImportedPartnersParams{CompanyID: tx.Actor.CompanyID, Rows: encoded})
}
