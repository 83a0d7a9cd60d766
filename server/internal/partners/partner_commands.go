package partners

import (
	"context"
	"encoding/json"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/partners/internal/db"
	"taktline/server/internal/partners/partnersapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
)

// DefaultTermsDays is the payment term of a partner that has none entered.
const DefaultTermsDays = 30

func createPartner(ctx context.Context, tx *database.Tx, input partnersapi.PartnerInput) (partnersapi.Partner, error) {
	row, err := buildPartnerRow(tx, uuid.Must(uuid.NewV7()), input)
	if err != nil {
		return partnersapi.Partner{}, err
	}
	if err := db.New(tx).InsertPartner(ctx, row); err != nil {
		return partnersapi.Partner{}, err
	}
	tx.Publish(commonapi.RecordTypePartner, event.Created, row.ID, uuid.Nil)
	return getPartner(ctx, tx, row.ID)
}

func updatePartner(ctx context.Context, tx *database.Tx, id uuid.UUID, input partnersapi.PartnerInput) (partnersapi.Partner, error) {
	queries := db.New(tx)
	stored, err := queries.LockPartner(ctx, db.LockPartnerParams{ID: id, CompanyID: tx.Actor.CompanyID})
	if err != nil {
		return partnersapi.Partner{}, database.MapNoRows(err, commonapi.RecordTypePartner, id)
	}
	if err := apperror.CheckVersion(input.Version, stored.Version); err != nil {
		return partnersapi.Partner{}, err
	}
	row, err := buildPartnerRow(tx, id, input)
	if err != nil {
		return partnersapi.Partner{}, err
	}
	if err := queries.UpdatePartner(ctx, db.UpdatePartnerParams(row)); err != nil {
		return partnersapi.Partner{}, err
	}
	tx.Publish(commonapi.RecordTypePartner, event.Updated, id, uuid.Nil)
	return getPartner(ctx, tx, id)
}

func setPartnerArchived(ctx context.Context, tx *database.Tx, id uuid.UUID, isArchived bool) (partnersapi.Partner, error) {
	err := db.New(tx).SetPartnerArchived(ctx, db.SetPartnerArchivedParams{ID: id, CompanyID: tx.Actor.CompanyID, Archived: isArchived})
	if err != nil {
		return partnersapi.Partner{}, err
	}
	tx.Publish(commonapi.RecordTypePartner, event.Updated, id, uuid.Nil)
	return getPartner(ctx, tx, id)
}

func deletePartner(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	if _, err := db.New(tx).DeletePartner(ctx, db.DeletePartnerParams{ID: id, CompanyID: tx.Actor.CompanyID}); err != nil {
		return database.MapInUse(database.MapNoRows(err, commonapi.RecordTypePartner, id), commonapi.RecordTypePartner, id)
	}
	tx.Publish(commonapi.RecordTypePartner, event.Deleted, id, uuid.Nil)
	return nil
}

func buildPartnerRow(tx *database.Tx, id uuid.UUID, input partnersapi.PartnerInput) (db.InsertPartnerParams, error) {
	contacts := []partnersapi.PartnerContact{}
	for _, contact := range optional.Get(input.Contacts) {
		contacts = append(contacts, partnersapi.PartnerContact{
			Name:  strings.TrimSpace(contact.Name),
			Role:  optional.OmitZero(optional.TrimText(contact.Role)),
			Email: optional.OmitZero(optional.TrimText(contact.Email)),
			Phone: optional.OmitZero(optional.TrimText(contact.Phone)),
		})
	}
	encodedContacts, err := json.Marshal(contacts)
	return db.InsertPartnerParams{
		ID:              id,
		CompanyID:       tx.Actor.CompanyID,
		Kind:            string(input.Kind),
		Name:            strings.TrimSpace(input.Name),
		TermsDays:       optional.GetOr(input.TermsDays, DefaultTermsDays),
		Contacts:        encodedContacts,
		BillingAddress:  optional.TrimText(input.BillingAddress),
		ShippingAddress: optional.TrimText(input.ShippingAddress),
		TaxID:           optional.TrimText(input.TaxID),
		TaxRatePct:      input.TaxRatePct,
	}, err
}
