package identity

import (
	"context"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/database"
)

func getMe(ctx context.Context, tx *database.Tx) (identityapi.Me, error) {
	actor := tx.Actor
	profile, err := db.New(tx).GetProfile(ctx, db.GetProfileParams{ID: actor.UserID, CompanyID: actor.CompanyID})
	if err != nil {
		return identityapi.Me{}, err
	}
	sites := make([]identityapi.MeSite, len(actor.Sites))
	for index, site := range actor.Sites {
		sites[index] = identityapi.MeSite{
			ID: site.ID, Name: site.Name, Timezone: site.Timezone.String(), DefaultLocationID: site.DefaultLocationID,
		}
	}
	return identityapi.Me{
		ID:          actor.UserID,
		Name:        profile.Name,
		Email:       profile.Email,
		RoleName:    profile.RoleName,
		Permissions: actor.Permissions,
		Sites:       sites,
		Company: identityapi.MeCompany{
			ID:             actor.CompanyID,
			Name:           profile.Company.Name,
			Currency:       actor.Currency.Code,
			CurrencyDigits: actor.Currency.Digits,
			TaxRatePct:     profile.Company.TaxRatePct,
			ScrapReasons:   profile.Company.ScrapReasons,
		},
	}, nil
}
