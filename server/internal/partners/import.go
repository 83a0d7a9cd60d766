package partners

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"taktline/server/internal/partners/internal/db"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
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

// SavePartners inserts created, whose ids it assigns, and replaces updated. The caller has validated both and locked updated.
func SavePartners(ctx context.Context, tx *database.Tx, created, updated []StoredPartner) error {
	inserts := make([]db.CopyPartnersParams, len(created))
	for index, partner := range created {
		partner.ID = uuid.Must(uuid.NewV7())
		inserts[index] = buildImportedRow(tx, partner)
		tx.Publish(commonapi.RecordTypePartner, event.Created, partner.ID, uuid.Nil)
	}
	if _, err := db.New(tx).CopyPartners(ctx, inserts); err != nil {
		return err
	}
	updates := make([]db.CopyPartnersParams, len(updated))
	for index, partner := range updated {
		updates[index] = buildImportedRow(tx, partner)
		tx.Publish(commonapi.RecordTypePartner, event.Updated, partner.ID, uuid.Nil)
	}
	rows, err := json.Marshal(updates)
	if err != nil {
		return err
	}
	return db.New(tx).UpdateImportedPartners(ctx, db.UpdateImportedPartnersParams{CompanyID: tx.Actor.CompanyID, Rows: rows})
}

func buildImportedRow(tx *database.Tx, partner StoredPartner) db.CopyPartnersParams {
	return db.CopyPartnersParams{
		ID:              partner.ID,
		CompanyID:       tx.Actor.CompanyID,
		Name:            partner.Name,
		Kind:            partner.Kind,
		TermsDays:       partner.TermsDays,
		BillingAddress:  partner.BillingAddress,
		ShippingAddress: partner.ShippingAddress,
		TaxID:           partner.TaxID,
		TaxRatePct:      partner.TaxRatePct,
	}
}
