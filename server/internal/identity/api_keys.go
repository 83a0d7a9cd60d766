package identity

import (
	"context"
	"crypto/rand"
	"errors"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/paging"
)

const (
	apiKeyPrefix       = "tkl_"
	apiKeySuffixLength = 4
)

func loadAPIKeyActor(ctx context.Context, tx *database.Tx, secret string) (*access.Actor, error) {
	id, err := db.New(tx).GetAPIKeyID(ctx, db.GetAPIKeyIDParams{SecretHash: hashToken(secret)})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, apperror.Unauthenticated("unauthenticated", "the API key is unknown")
	}
	if err != nil {
		return nil, err
	}
	return LoadActor(ctx, tx, id)
}

func listAPIKeys(ctx context.Context, tx *database.Tx, filter identityapi.ListAPIKeysParams) (identityapi.APIKeyPage, error) {
	page, err := paging.ParsePage[struct{}](filter.Limit, filter.Cursor)
	if err != nil {
		return identityapi.APIKeyPage{}, err
	}
	rows, err := db.New(tx).ListAPIKeys(ctx, db.ListAPIKeysParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), AfterID: page.AfterID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return identityapi.APIKeyPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListAPIKeysRow) paging.Key[struct{}] {
		return paging.Key[struct{}]{ID: row.ID}
	})
	keys := make([]identityapi.APIKey, len(rows))
	for index, row := range rows {
		keys[index] = convertAPIKey(tx.Actor, row)
	}
	return identityapi.APIKeyPage{Data: keys, NextCursor: nextCursor}, err
}

func createAPIKey(ctx context.Context, tx *database.Tx, input identityapi.APIKeyInput) (identityapi.APIKey, error) {
	if err := checkGrant(ctx, tx, &input.RoleID, input.SiteIds); err != nil {
		return identityapi.APIKey{}, err
	}
	queries, id, secret := db.New(tx), uuid.Must(uuid.NewV7()), apiKeyPrefix+rand.Text()
	err := queries.InsertUser(ctx, db.InsertUserParams{
		ID:        id,
		CompanyID: tx.Actor.CompanyID,
		Name:      strings.TrimSpace(input.Name),
		RoleID:    &input.RoleID,
		SiteIds:   normalizeIDs(input.SiteIds),
		IsApiKey:  true,
	})
	if err != nil {
		return identityapi.APIKey{}, err
	}
	err = queries.InsertAPIKey(ctx, db.InsertAPIKeyParams{
		ID: id, CompanyID: tx.Actor.CompanyID, SecretHash: hashToken(secret), Suffix: secret[len(secret)-apiKeySuffixLength:],
	})
	if err != nil {
		return identityapi.APIKey{}, err
	}
	tx.Publish(commonapi.RecordTypeAPIKey, event.Created, id, uuid.Nil)
	row, err := getAPIKeyRow(ctx, tx, id)
	key := convertAPIKey(tx.Actor, row)
	key.Secret = &secret
	return key, err
}

func revokeAPIKey(ctx context.Context, tx *database.Tx, id uuid.UUID) (identityapi.APIKey, error) {
	row, err := getAPIKeyRow(ctx, tx, id)
	if err != nil {
		return identityapi.APIKey{}, err
	}
	if err := checkHoldsAccess(tx.Actor, row.Permissions, row.SiteIds); err != nil {
		return identityapi.APIKey{}, err
	}
	if err := db.New(tx).RevokeAPIKey(ctx, db.RevokeAPIKeyParams{ID: id, CompanyID: tx.Actor.CompanyID}); err != nil {
		return identityapi.APIKey{}, err
	}
	tx.Publish(commonapi.RecordTypeAPIKey, event.Updated, id, uuid.Nil)
	// The hub authenticates a connection again when its user changes.
	tx.Publish(commonapi.RecordTypeUser, event.Updated, id, uuid.Nil)
	row, err = getAPIKeyRow(ctx, tx, id)
	return convertAPIKey(tx.Actor, row), err
}

func getAPIKeyRow(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.ListAPIKeysRow, error) {
	rows, err := db.New(tx).ListAPIKeys(ctx, db.ListAPIKeysParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), ID: &id, RowLimit: 1,
	})
	if err := database.RequireRow(rows, err, commonapi.RecordTypeAPIKey, id); err != nil {
		return db.ListAPIKeysRow{}, err
	}
	return rows[0], nil
}

func convertAPIKey(actor *access.Actor, row db.ListAPIKeysRow) identityapi.APIKey {
	canRevoke := row.Active && checkHoldsAccess(actor, row.Permissions, row.SiteIds) == nil
	return identityapi.APIKey{
		ID:             row.ID,
		Name:           row.Name,
		RoleName:       row.RoleName,
		SiteNames:      row.SiteNames,
		Suffix:         row.Suffix,
		Active:         row.Active,
		CreatedAt:      row.CreatedAt,
		AllowedActions: access.ListActions(access.AllowIf(identityapi.APIKeyActionRevoke, canRevoke)),
	}
}
