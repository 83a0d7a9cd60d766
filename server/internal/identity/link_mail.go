package identity

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/mail"
	"taktline/server/internal/platform/module"
	"taktline/server/internal/platform/outbox"
)

// maxLinkMailAttempts ends river's retries after about six minutes, when the user has stopped waiting.
const maxLinkMailAttempts = 5

type linkMailJob struct {
	Email   string                  `json:"email"`
	Purpose identityapi.LinkPurpose `json:"purpose"`
	// SenderID is the admin who sent an invitation.
	SenderID uuid.UUID `json:"sender_id"`
}

func (linkMailJob) Kind() string { return "send_link_mail" }

func (linkMailJob) InsertOpts() river.InsertOpts {
	return river.InsertOpts{MaxAttempts: maxLinkMailAttempts}
}

// linkMailWorker generates the code itself, so that the code is never stored in clear.
type linkMailWorker struct {
	river.WorkerDefaults[linkMailJob]
	host *module.Host
}

func (w *linkMailWorker) Work(ctx context.Context, job *river.Job[linkMailJob]) error {
	if w.host.Mailer == nil {
		return errMailNotConfigured
	}
	tx := w.host.DB.Read(ctx)
	recipient, err := db.New(tx).GetLinkRecipient(ctx, db.GetLinkRecipientParams{Email: job.Args.Email})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	code := rand.Text()
	err = db.New(tx).InsertLinkCode(ctx, db.InsertLinkCodeParams{
		CodeHash: hashToken(code), CompanyID: recipient.CompanyID, UserID: recipient.ID, ExpiresAt: tx.Now.Add(linkCodeLifetime),
	})
	if err != nil {
		return err
	}
	query := url.Values{"code": {code}, "purpose": {string(job.Args.Purpose)}}
	message := buildLinkMessage(recipient, job.Args.Purpose, w.host.Config.PublicURL+"/auth/link?"+query.Encode())
	origin := outbox.Origin{CompanyID: recipient.CompanyID, RecordID: recipient.ID, SenderID: job.Args.SenderID}
	return outbox.Send(ctx, w.host, job.JobRow, origin, message)
}

func buildLinkMessage(recipient db.GetLinkRecipientRow, purpose identityapi.LinkPurpose, link string) mail.Message {
	subject, instruction := "Sign in to Taktline", "Open this link on your phone to sign in:"
	closing := "If you didn't ask for it, you can ignore this email."
	switch purpose {
	case identityapi.LinkPurposePasswordReset:
		subject, instruction = "Reset your Taktline password", "Open this link on your phone to choose a new password:"
	case identityapi.LinkPurposeInvitation:
		subject = fmt.Sprintf("Join %s on Taktline", recipient.CompanyName)
		instruction = fmt.Sprintf(
			"%s has invited you to Taktline. Install the app, then open this link on your phone to choose a password:", recipient.CompanyName)
		closing = "If it has expired, open it anyway: the app will offer you a new one."
	}
	return mail.Message{
		To:      recipient.Email,
		Subject: subject,
		Body: fmt.Sprintf("Hello %s,\n\n%s\n\n%s\n\nThe link works once, for %.0f minutes. %s\n",
			recipient.Name, instruction, link, linkCodeLifetime.Minutes(), closing),
	}
}
