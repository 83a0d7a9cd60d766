package pdf

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/jobs"
	"taktline/server/internal/platform/mail"
	"taktline/server/internal/platform/module"
	"taktline/server/internal/platform/outbox"
)

// maxMailAttemptCount ends river's retries after about 80 minutes.
const maxMailAttemptCount = 8

// mailJob carries the rendered file, so the recipient gets the document as it was when it was sent.
type mailJob struct {
	outbox.Origin
	Message mail.Message `json:"message"`
}

func (mailJob) Kind() string { return "document_mail" }

func (mailJob) InsertOpts() river.InsertOpts {
	return river.InsertOpts{MaxAttempts: maxMailAttemptCount}
}

// RegisterMailWorker adds the worker that delivers the messages of QueueMail. Call it once.
func RegisterMailWorker(host *module.Host) {
	if host.Mailer == nil {
		return
	}
	jobs.AddWorker(host.Jobs, river.WorkFunc(func(ctx context.Context, job *river.Job[mailJob]) error {
		return outbox.Send(ctx, host, job.JobRow, job.Args.Origin, job.Args.Message)
	}))
}

// QueueMail renders the document of the record recordID, and mails it to recipient if tx commits.
// Without a mailer it returns 409 mail_not_configured on the field email.
func QueueMail(ctx context.Context, tx *database.Tx, host *module.Host, recordID uuid.UUID, recipient string, document Document) error {
	if host.Mailer == nil {
		return apperror.Conflict("mail_not_configured", "SMTP_URL is not set, so %s cannot be mailed", document.Number).WithField("email")
	}
	file, err := Render(document)
	if err != nil {
		return err
	}
	company := document.Company
	signature := joinNonEmpty("\n", company.Name, company.Phone, company.Email)
	origin := outbox.Origin{CompanyID: tx.Actor.CompanyID, RecordID: recordID, SenderID: tx.Actor.UserID}
	return host.Jobs.Insert(ctx, tx, mailJob{Origin: origin, Message: mail.Message{
		To:      strings.TrimSpace(recipient),
		ReplyTo: company.Email,
		Subject: fmt.Sprintf("%s %s from %s", document.Title, document.Number, company.Name),
		Body: fmt.Sprintf("Hello,\n\nPlease find our %s %s attached.\n\nKind regards,\n%s\n",
			strings.ToLower(document.Title), document.Number, signature),
		Attachments: []mail.Attachment{{FileName: file.Name, Content: file.Content}},
	}})
}
