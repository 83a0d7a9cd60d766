package identity

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
)

const (
	accessTokenLifetime  = 15 * time.Minute
	refreshTokenLifetime = 60 * 24 * time.Hour
	// rotationGracePeriod lets a client repeat a refresh whose response was lost.
	rotationGracePeriod = time.Minute
)

// accessClaims name the sign-in, so that an access token ends with it.
type accessClaims struct {
	jwt.RegisteredClaims
	SignInID uuid.UUID `json:"sid"`
}

var errInvalidRefreshToken = apperror.Unauthenticated("invalid_refresh_token", "the refresh token is unknown, expired or already used")

// StartSignIn issues the first tokens of a new sign-in.
func StartSignIn(ctx context.Context, tx *database.Tx, secret []byte, companyID, userID uuid.UUID) (identityapi.Tokens, error) {
	return issueTokens(ctx, tx, secret, db.RefreshToken{CompanyID: companyID, UserID: userID, SignInID: uuid.New()})
}

// refreshTokens rotates refreshToken. Reuse after the grace period means that the token was copied,
// so it ends the whole sign-in.
func refreshTokens(ctx context.Context, pool *database.DB, secret []byte, refreshToken string) (identityapi.Tokens, error) {
	isReused := false
	tokens, err := database.Transact(ctx, pool, func(tx *database.Tx) (identityapi.Tokens, error) {
		queries, tokenHash := db.New(tx), hashToken(refreshToken)
		if err := queries.LockTokenUser(ctx, db.LockTokenUserParams{TokenHash: tokenHash}); err != nil {
			return identityapi.Tokens{}, err
		}
		stored, err := queries.RotateRefreshToken(ctx, db.RotateRefreshTokenParams{TokenHash: tokenHash})
		if errors.Is(err, pgx.ErrNoRows) {
			return identityapi.Tokens{}, errInvalidRefreshToken
		}
		if err != nil {
			return identityapi.Tokens{}, err
		}
		if isReused = tx.Now.Sub(*stored.RotatedAt) > rotationGracePeriod; isReused {
			return identityapi.Tokens{}, endSignIn(ctx, tx, refreshToken)
		}
		return issueTokens(ctx, tx, secret, stored)
	})
	if err == nil && isReused {
		err = errInvalidRefreshToken
	}
	return tokens, err
}

func endSignIn(ctx context.Context, tx *database.Tx, refreshToken string) error {
	queries, tokenHash := db.New(tx), hashToken(refreshToken)
	if err := queries.LockTokenUser(ctx, db.LockTokenUserParams{TokenHash: tokenHash}); err != nil {
		return err
	}
	return queries.DeleteSignIn(ctx, db.DeleteSignInParams{TokenHash: tokenHash})
}

func issueTokens(ctx context.Context, tx *database.Tx, secret []byte, signIn db.RefreshToken) (identityapi.Tokens, error) {
	claims := accessClaims{
		RegisteredClaims: jwt.RegisteredClaims{Subject: signIn.UserID.String(), ExpiresAt: jwt.NewNumericDate(tx.Now.Add(accessTokenLifetime))},
		SignInID:         signIn.SignInID,
	}
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(secret)
	if err != nil {
		return identityapi.Tokens{}, err
	}
	tokens := identityapi.Tokens{AccessToken: accessToken, RefreshToken: rand.Text()}
	return tokens, db.New(tx).InsertRefreshToken(ctx, db.InsertRefreshTokenParams{
		TokenHash: hashToken(tokens.RefreshToken),
		CompanyID: signIn.CompanyID,
		UserID:    signIn.UserID,
		SignInID:  signIn.SignInID,
		ExpiresAt: tx.Now.Add(refreshTokenLifetime),
	})
}

func parseAccessToken(token string, secret []byte, now time.Time) (userID, signInID uuid.UUID, err error) {
	var claims accessClaims
	_, err = jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(func() time.Time { return now }))
	if err != nil {
		return uuid.Nil, uuid.Nil, err
	}
	userID, err = uuid.Parse(claims.Subject)
	return userID, claims.SignInID, err
}

// deleteExpiredCredentials deletes expired refresh tokens, link codes and rate limit counters.
func deleteExpiredCredentials(ctx context.Context, tx *database.Tx) error {
	return db.New(tx).DeleteExpiredCredentials(ctx)
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
