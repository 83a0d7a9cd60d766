package partners

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"taktline/server/internal/partners/internal/db"
	"taktline/server/internal/partners/partnersapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
)

// LoadPartner returns a partner's master data in one query. An unknown id is a 404 on field.
func LoadPartner(ctx context.Context, tx *database.Tx, id uuid.UUID, field string) (partnersapi.Partner, error) {
	row, err := db.New(tx).GetPartner(ctx, db.GetPartnerParams{ID: id, CompanyID: tx.Actor.CompanyID})
	if errors.Is(err, pgx.ErrNoRows) {
		return partnersapi.Partner{}, apperror.NotFound(commonapi.RecordTypePartner, id).WithField(field)
	}
	if err != nil {
		return partnersapi.Partner{}, err
	}
	return convertPartner(tx.Actor, row)
}

// LoadActivePartner returns the customer or supplier of a new document.
// An archived partner, or one that is not of kind, is a 422 on customer_id or supplier_id.
func LoadActivePartner(ctx context.Context, tx *database.Tx, id uuid.UUID, kind partnersapi.PartnerKind) (partnersapi.Partner, error) {
	field := string(kind) + "_id"
	partner, err := LoadPartner(ctx, tx, id, field)
	switch {
	case err != nil:
		return partner, err
	case partner.Archived:
		return partner, apperror.Invalid(field, "archived", "partner %s is archived", partner.Name)
	case !hasKind(partner, kind):
		return partner, apperror.Invalid(field, "wrong_kind", "partner %s is not a %s", partner.Name, kind)
	}
	return partner, nil
}

func hasKind(partner partnersapi.Partner, kind partnersapi.PartnerKind) bool {
	return partner.Kind == kind || partner.Kind == partnersapi.PartnerKindBoth
}
