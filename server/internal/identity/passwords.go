package identity

import (
	"context"
	"errors"
	"strings"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/config"
	"taktline/server/internal/platform/database"
)

// maxPasswordBytes is bcrypt's limit; it ignores anything beyond.
const maxPasswordBytes = 72

var errInvalidCredentials = apperror.Unauthenticated("invalid_credentials", "the email or the password is wrong")

// HashPassword returns the bcrypt hash of password, or a 422 if it is too long.
func HashPassword(password string, cost int) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.Invalid("password", "too_long", "the password exceeds %d bytes", maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), cost)
	return string(hash), err
}

func signInWithPassword(ctx context.Context, pool *database.DB, settings config.Config, input identityapi.SignInInput) (identityapi.Tokens, error) {
	user, err := db.New(pool.Read(ctx)).GetCredentials(ctx, db.GetCredentialsParams{Email: strings.TrimSpace(input.Email)})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return identityapi.Tokens{}, err
	}
	if !isPasswordCorrect(user.PasswordHash, input.Password, settings.PasswordHashCost) {
		return identityapi.Tokens{}, errInvalidCredentials
	}
	return database.Transact(ctx, pool, func(tx *database.Tx) (identityapi.Tokens, error) {
		return StartSignIn(ctx, tx, settings.JWTSecret, user.CompanyID, user.ID)
	})
}

// isPasswordCorrect takes as long without a hash as with one, so its duration does not reveal which emails exist.
func isPasswordCorrect(hash *string, password string, cost int) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if hash == nil {
		_, _ = HashPassword(password, cost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(*hash), []byte(password)) == nil
}

// hashOptionalPassword returns nil for a nil password.
func hashOptionalPassword(password *string, cost int) (*string, error) {
	if password == nil {
		return nil, nil
	}
	hash, err := HashPassword(*password, cost)
	return &hash, err
}
