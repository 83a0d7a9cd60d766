// Package outbox sends the mail of background jobs, and reports a message that cannot be delivered.
package outbox

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"

	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/mail"
	"taktline/server/internal/platform/module"
)

// Origin identifies the record and the user that a failure is reported to.
type Origin struct {
	CompanyID uuid.UUID `json:"company_id"`
	// RecordID is the document or user that the message is about.
	RecordID uuid.UUID `json:"record_id"`
	// SenderID is uuid.Nil if the sender was not signed in.
	SenderID uuid.UUID `json:"sender_id"`
}

// FailureJob reports a message that will not be attempted again. The tasks module works it.
type FailureJob struct {
	Origin
	Recipient string `json:"recipient"`
	Subject   string `json:"subject"`
	// IsRefused is false if the SMTP server could not be used at all.
	IsRefused bool   `json:"is_refused"`
	Cause     string `json:"cause"`
}

// Kind implements river.JobArgs.
func (FailureJob) Kind() string { return "report_mail_failure" }

// Send makes one attempt for job, and returns the job's result. After a refusal or the last attempt it queues a FailureJob.
func Send(ctx context.Context, host *module.Host, job *rivertype.JobRow, origin Origin, message mail.Message) error {
	sendError := host.Mailer.Send(ctx, message)
	isRefused := errors.Is(sendError, mail.ErrRefused)
	if sendError == nil || (!isRefused && job.Attempt < job.MaxAttempts) {
		return sendError
	}
	// The attempt may have used up the job's timeout.
	ctx = context.WithoutCancel(ctx)
	failure := FailureJob{Origin: origin, Recipient: message.To, Subject: message.Subject, IsRefused: isRefused, Cause: sendError.Error()}
	if err := host.DB.Transact(ctx, func(tx *database.Tx) error { return host.Jobs.Insert(ctx, tx, failure) }); err != nil {
		return errors.Join(sendError, err)
	}
	return river.JobCancel(sendError)
}
