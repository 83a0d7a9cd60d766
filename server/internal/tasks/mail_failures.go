package tasks

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"taktline/server/internal/identity"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/outbox"
	"taktline/server/internal/platform/records"
)

// mailFailureWorker gives the sender of an undelivered message a task. Without a sender, the task is for the admins.
type mailFailureWorker struct {
	river.WorkerDefaults[outbox.FailureJob]
	pool *database.DB
}

func (w *mailFailureWorker) Work(ctx context.Context, job *river.Job[outbox.FailureJob]) error {
	actor, err := identity.LoadSystemActor(ctx, w.pool.Read(ctx), job.Args.CompanyID)
	if err != nil {
		return err
	}
	return w.pool.Transact(access.WithActor(ctx, actor), func(tx *database.Tx) error { return createMailFailureTask(ctx, tx, job.Args) })
}

func createMailFailureTask(ctx context.Context, tx *database.Tx, failure outbox.FailureJob) error {
	recordsByID, err := records.FindByID(ctx, tx, []uuid.UUID{failure.RecordID})
	record, exists := recordsByID[failure.RecordID]
	if err != nil || !exists {
		return err
	}
	site, err := tx.Actor.GetSite(optional.GetOr(record.SiteID, tx.Actor.Sites[0].ID))
	if err != nil {
		return err
	}
	advice := "The mail server didn’t take it after several tries. Ask an admin to check the mail server, then send it again."
	if failure.IsRefused {
		advice = "The mail server refused it. Check the address, then send it again."
	}
	return CreateTask(ctx, tx, NewTask{
		SiteID:     optional.Get(record.SiteID),
		Title:      fmt.Sprintf("Email to %s was not sent", failure.Recipient),
		Notes:      fmt.Sprintf("%s\n\nSubject: %s\nCause: %s", advice, failure.Subject, failure.Cause),
		Due:        site.GetDate(tx.Now),
		RefType:    record.Type,
		RefID:      record.ID,
		AssigneeID: optional.OmitZero(failure.SenderID),
	})
}
