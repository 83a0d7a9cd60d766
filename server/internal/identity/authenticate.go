package identity

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/money"
)

// NewAuthenticator returns the function that turns an access token or an API key into an actor.
func NewAuthenticator(pool *database.DB, secret []byte) httpserver.Authenticator {
	return func(ctx context.Context, token string) (*access.Actor, error) {
		tx := pool.Read(ctx)
		if strings.HasPrefix(token, apiKeyPrefix) {
			return loadAPIKeyActor(ctx, tx, token)
		}
		userID, signInID, err := parseAccessToken(token, secret, tx.Now)
		if err != nil {
			return nil, apperror.Unauthenticated("unauthenticated", "the access token is invalid or expired")
		}
		return loadActor(ctx, tx, db.ListActorRowsParams{UserID: userID, NeedsSignIn: true, SignInID: signInID})
	}
}

// LoadActor reads an active user's current role and sites.
func LoadActor(ctx context.Context, tx *database.Tx, userID uuid.UUID) (*access.Actor, error) {
	return loadActor(ctx, tx, db.ListActorRowsParams{UserID: userID})
}

func loadActor(ctx context.Context, tx *database.Tx, parameters db.ListActorRowsParams) (*access.Actor, error) {
	rows, err := db.New(tx).ListActorRows(ctx, parameters)
	if err != nil {
		return nil, fmt.Errorf("load actor %s: %w", parameters.UserID, err)
	}
	if len(rows) == 0 {
		return nil, apperror.Unauthenticated("unauthenticated", "the user is deactivated or does not exist, or the sign-in has ended")
	}
	actor, err := buildActor(rows[0].CompanyID, rows[0].Currency, rows[0].Permissions)
	if err != nil {
		return nil, err
	}
	actor.UserID = parameters.UserID
	for _, row := range rows {
		if row.SiteID == nil {
			continue
		}
		timezone, err := calendar.LoadTimezone(*row.Timezone)
		if err != nil {
			return nil, err
		}
		actor.Sites = append(actor.Sites, access.Site{
			ID: *row.SiteID, Name: *row.SiteName, Timezone: timezone, DefaultLocationID: *row.DefaultLocationID,
		})
	}
	return actor, nil
}

// LoadSystemActor returns the actor of a company's background work: no user, every permission and every site.
func LoadSystemActor(ctx context.Context, tx *database.Tx, companyID uuid.UUID) (*access.Actor, error) {
	rows, err := db.New(tx).ListSystemActorRows(ctx, db.ListSystemActorRowsParams{CompanyID: companyID})
	if err != nil {
		return nil, fmt.Errorf("load system actor of company %s: %w", companyID, err)
	}
	if len(rows) == 0 {
		return nil, apperror.NotFound(commonapi.RecordTypeCompany, companyID)
	}
	actor, err := buildActor(companyID, rows[0].Currency, allPermissions)
	if err != nil {
		return nil, err
	}
	for _, row := range rows {
		timezone, err := calendar.LoadTimezone(row.Timezone)
		if err != nil {
			return nil, err
		}
		actor.Sites = append(actor.Sites, access.Site{
			ID: row.ID, Name: row.Name, Timezone: timezone, DefaultLocationID: row.DefaultLocationID,
		})
	}
	return actor, nil
}

func buildActor(companyID uuid.UUID, currencyCode string, permissions []string) (*access.Actor, error) {
	currency, err := money.ParseCurrency(currencyCode)
	return &access.Actor{CompanyID: companyID, Currency: currency, Permissions: convertPermissions(permissions)}, err
}

func convertPermissions(names []string) []commonapi.Permission {
	permissions := make([]commonapi.Permission, len(names))
	for index, name := range names {
		permissions[index] = commonapi.Permission(name)
	}
	return permissions
}
