package identity

import (
	"cmp"
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/config"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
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
	email := strings.TrimSpace(input.Email)
	user, err := db.New(pool.Read(ctx)).GetCredentials(ctx, db.GetCredentialsParams{Email: email})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return identityapi.Tokens{}, err
	}
	isCorrect, err := checkPasswordAttempt(ctx, pool, email, func() bool {
		return isPasswordCorrect(user.PasswordHash, input.Password, settings.PasswordHashCost)
	})
	if err != nil {
		return identityapi.Tokens{}, err
	}
	if !isCorrect {
		return identityapi.Tokens{}, errInvalidCredentials
	}
	return database.Transact(ctx, pool, func(tx *database.Tx) (identityapi.Tokens, error) {
		isCurrent, err := lockCheckedPassword(ctx, tx, user.CompanyID, user.ID, user.PasswordHash)
		if err != nil || !isCurrent {
			return identityapi.Tokens{}, cmp.Or[error](err, errInvalidCredentials)
		}
		return StartSignIn(ctx, tx, settings.JWTSecret, user.CompanyID, user.ID)
	})
}

// lockCheckedPassword locks a user, and reports whether they are still active with checkedHash.
// The comparison is slow and runs outside the transaction, so the password can have changed since.
func lockCheckedPassword(ctx context.Context, tx *database.Tx, companyID, userID uuid.UUID, checkedHash *string) (isCurrent bool, err error) {
	user, err := db.New(tx).LockUser(ctx, db.LockUserParams{ID: userID, CompanyID: companyID})
	return user.Active && optional.Get(user.PasswordHash) == optional.Get(checkedHash), err
}

// ResetPassword sets the password of the active user with email, and ends their sign-ins.
func ResetPassword(ctx context.Context, tx *database.Tx, email, passwordHash string) error {
	user, err := db.New(tx).GetCredentials(ctx, db.GetCredentialsParams{Email: email})
	if err != nil {
		return database.MapNoRows(err, commonapi.RecordTypeUser, email)
	}
	return replacePassword(ctx, tx, user.CompanyID, user.ID, passwordHash)
}

// replacePassword also ends the user's sign-ins, voids their links and lifts their email's rate limit.
func replacePassword(ctx context.Context, tx *database.Tx, companyID, userID uuid.UUID, passwordHash string) error {
	queries := db.New(tx)
	email, err := queries.SetPasswordHash(ctx, db.SetPasswordHashParams{ID: userID, CompanyID: companyID, PasswordHash: &passwordHash})
	if err != nil {
		return err
	}
	if err := passwordFailureLimit.resetEmail(ctx, tx, email); err != nil {
		return err
	}
	return queries.DeleteUserSignIns(ctx, db.DeleteUserSignInsParams{UserID: userID})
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
