package maintenance

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/maintenance/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/tasks"
)

func checkAssignee(ctx context.Context, tx *database.Tx, siteID uuid.UUID, assigneeID *uuid.UUID) error {
	if assigneeID == nil {
		return nil
	}
	exists, err := db.New(tx).HasSiteUser(ctx, db.HasSiteUserParams{ID: *assigneeID, CompanyID: tx.Actor.CompanyID, SiteID: siteID})
	if err == nil && !exists {
		return apperror.NotFound(commonapi.RecordTypeUser, *assigneeID).WithField("assignee_id")
	}
	return err
}

// copyTaskAssignees is the subscriber that gives an open job the assignee of its reassigned task.
func copyTaskAssignees(ctx context.Context, tx *database.Tx, events []event.Event) error {
	var taskIDs []uuid.UUID
	for _, published := range events {
		if published.RecordType == commonapi.RecordTypeTask && published.Verb == tasks.VerbAssigned {
			taskIDs = append(taskIDs, published.RecordID)
		}
	}
	if len(taskIDs) == 0 {
		return nil
	}
	changedJobs, err := db.New(tx).CopyTaskAssignees(ctx, db.CopyTaskAssigneesParams{CompanyID: tx.Actor.CompanyID, TaskIds: taskIDs})
	for _, job := range changedJobs {
		tx.Publish(commonapi.RecordTypeMaintenanceJob, event.Updated, job.ID, job.SiteID)
	}
	return err
}
