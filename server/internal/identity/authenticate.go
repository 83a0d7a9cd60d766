package identity

import (
	"context"
	"fmt"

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

// NewAuthenticator returns the function that turns a bearer token into an actor.
func NewAuthenticator(pool *database.DB, secret []byte) httpserver.Authenticator {
	return func(ctx context.Context, token string) (*access.Actor, error) {
		tx := pool.Read(ctx)
		userID, err := parseAccessToken(token, secret, tx.Now)
		if err != nil {
			return nil, apperror.Unauthenticated("unauthenticated", "the access token is invalid or expired")
		}
		return LoadActor(ctx, tx, userID)
	}
}

// LoadActor reads an active user's current role and sites.
func LoadActor(ctx context.Context, tx *database.Tx, userID uuid.UUID) (*access.Actor, error) {
	rows, err := db.New(tx).ListActorRows(ctx, db.ListActorRowsParams{UserID: userID})
	if err != nil {
		return nil, fmt.Errorf("load actor %s: %w", userID, err)
	}
	if len(rows) == 0 {
		return nil, apperror.Unauthenticated("unauthenticated", "the user is deactivated or does not exist")
	}
	currency, err := money.ParseCurrency(rows[0].Currency)
	if err != nil {
		return nil, err
	}
	actor := &access.Actor{UserID: userID, CompanyID: rows[0].CompanyID, Currency: currency}
	actor.Permissions = make([]commonapi.Permission, len(rows[0].Permissions))
	for index, name := range rows[0].Permissions {
		actor.Permissions[index] = commonapi.Permission(name)
	}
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
