package identity

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/config"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/module"
	"taktline/server/internal/platform/optional"
)

const linkCodeLifetime = 15 * time.Minute

var (
	errInvalidLinkCode   = apperror.Unauthenticated("invalid_link", "the code is unknown, expired or already used")
	errMailNotConfigured = apperror.Conflict("mail_not_configured", "SMTP_URL is not set")
)

// requestLink does the same work for any email. Only the job looks the user up.
func requestLink(ctx context.Context, tx *database.Tx, host *module.Host, input identityapi.LinkRequestInput) error {
	purpose := identityapi.LinkPurposeSignIn
	if optional.Get(input.IsPasswordReset) {
		purpose = identityapi.LinkPurposePasswordReset
	}
	return queueLinkMail(ctx, tx, host, linkMailJob{Email: strings.TrimSpace(input.Email), Purpose: purpose})
}

func inviteUser(ctx context.Context, tx *database.Tx, host *module.Host, id uuid.UUID) (identityapi.User, error) {
	user, err := lockManagedUser(ctx, tx, id)
	if err != nil {
		return identityapi.User{}, err
	}
	if !user.Active {
		return identityapi.User{}, apperror.InvalidStatus("invite", user.Name, identityapi.UserStatusDeactivated)
	}
	job := linkMailJob{Email: user.Email, Purpose: identityapi.LinkPurposeInvitation, SenderID: tx.Actor.UserID}
	if err := queueLinkMail(ctx, tx, host, job); err != nil {
		return identityapi.User{}, err
	}
	return getUser(ctx, tx, id)
}

func queueLinkMail(ctx context.Context, tx *database.Tx, host *module.Host, job linkMailJob) error {
	if host.Mailer == nil {
		return errMailNotConfigured
	}
	if err := linkRequestLimit.countAttempt(ctx, tx, job.Email); err != nil {
		return err
	}
	return host.Jobs.Insert(ctx, tx, job)
}

// verifyLink accepts a password with a code of any purpose: each one proves control of the mailbox.
func verifyLink(ctx context.Context, pool *database.DB, settings config.Config, input identityapi.LinkCodeInput) (identityapi.Tokens, error) {
	reader, codeHash := pool.Read(ctx), hashToken(input.Code)
	userID, err := db.New(reader).GetLinkCodeUser(ctx, db.GetLinkCodeUserParams{CodeHash: codeHash, Now: reader.Now})
	if errors.Is(err, pgx.ErrNoRows) {
		return identityapi.Tokens{}, errInvalidLinkCode
	}
	if err != nil {
		return identityapi.Tokens{}, err
	}
	actor, err := LoadActor(ctx, reader, userID)
	if err != nil {
		return identityapi.Tokens{}, err
	}
	passwordHash, err := hashOptionalPassword(input.Password, settings.PasswordHashCost)
	if err != nil {
		return identityapi.Tokens{}, err
	}
	return database.Transact(access.WithActor(ctx, actor), pool, func(tx *database.Tx) (identityapi.Tokens, error) {
		if _, err := db.New(tx).LockUser(ctx, db.LockUserParams{ID: userID, CompanyID: actor.CompanyID}); err != nil {
			return identityapi.Tokens{}, err
		}
		deletedCount, err := db.New(tx).DeleteLinkCode(ctx, db.DeleteLinkCodeParams{CodeHash: codeHash})
		if err != nil {
			return identityapi.Tokens{}, err
		}
		if deletedCount == 0 {
			return identityapi.Tokens{}, errInvalidLinkCode
		}
		if passwordHash != nil {
			if err := replacePassword(ctx, tx, actor.CompanyID, userID, *passwordHash); err != nil {
				return identityapi.Tokens{}, err
			}
		}
		return StartSignIn(ctx, tx, settings.JWTSecret, actor.CompanyID, userID)
	})
}
