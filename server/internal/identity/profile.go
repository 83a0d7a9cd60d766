package identity

import (
	"cmp"
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/config"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
)

var errWrongCurrentPassword = apperror.Invalid("current_password", "wrong_password", "current_password does not match")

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
		ID:             actor.UserID,
		Name:           profile.Name,
		Email:          profile.Email,
		RoleName:       profile.RoleName,
		IsPasswordless: optional.OmitZero(profile.PasswordHash == nil),
		Permissions:    actor.Permissions,
		Sites:          sites,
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

func updateProfile(ctx context.Context, tx *database.Tx, input identityapi.ProfileInput) (identityapi.Me, error) {
	if _, err := getPersonalProfile(ctx, tx); err != nil {
		return identityapi.Me{}, err
	}
	err := db.New(tx).UpdateUserName(ctx, db.UpdateUserNameParams{
		ID: tx.Actor.UserID, CompanyID: tx.Actor.CompanyID, Name: strings.TrimSpace(input.Name),
	})
	if err != nil {
		return identityapi.Me{}, err
	}
	tx.Publish(commonapi.RecordTypeUser, event.Updated, tx.Actor.UserID, uuid.Nil)
	return getMe(ctx, tx)
}

func changePassword(ctx context.Context, pool *database.DB, settings config.Config, input identityapi.PasswordChangeInput) (identityapi.Tokens, error) {
	profile, err := getPersonalProfile(ctx, pool.Read(ctx))
	if err != nil {
		return identityapi.Tokens{}, err
	}
	isCorrect, err := checkPasswordAttempt(ctx, pool, profile.Email, func() bool {
		return profile.PasswordHash == nil ||
			isPasswordCorrect(profile.PasswordHash, optional.Get(input.CurrentPassword), settings.PasswordHashCost)
	})
	if err != nil {
		return identityapi.Tokens{}, err
	}
	if !isCorrect {
		return identityapi.Tokens{}, errWrongCurrentPassword
	}
	passwordHash, err := HashPassword(input.Password, settings.PasswordHashCost)
	if err != nil {
		return identityapi.Tokens{}, err
	}
	return database.Transact(ctx, pool, func(tx *database.Tx) (identityapi.Tokens, error) {
		isCurrent, err := lockCheckedPassword(ctx, tx, tx.Actor.CompanyID, tx.Actor.UserID, profile.PasswordHash)
		if err != nil || !isCurrent {
			return identityapi.Tokens{}, cmp.Or[error](err, errWrongCurrentPassword)
		}
		if err := replacePassword(ctx, tx, tx.Actor.CompanyID, tx.Actor.UserID, passwordHash); err != nil {
			return identityapi.Tokens{}, err
		}
		return StartSignIn(ctx, tx, settings.JWTSecret, tx.Actor.CompanyID, tx.Actor.UserID)
	})
}

// getPersonalProfile returns the actor's profile, or a 403 if the actor is an API key.
func getPersonalProfile(ctx context.Context, tx *database.Tx) (db.GetProfileRow, error) {
	profile, err := db.New(tx).GetProfile(ctx, db.GetProfileParams{ID: tx.Actor.UserID, CompanyID: tx.Actor.CompanyID})
	if err == nil && profile.IsApiKey {
		err = apperror.New(http.StatusForbidden, "forbidden", "an API key has no profile or password")
	}
	return profile, err
}
