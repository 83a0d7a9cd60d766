package tasks

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/tasks/internal/db"
)

// VerbAssigned is the event of a task whose assignee or department changed.
const VerbAssigned = "assigned"

const verbCompleted = "completed"

// NewTask describes a task that the server creates for a record.
type NewTask struct {
	// SiteID is uuid.Nil for a company-wide record.
	SiteID  uuid.UUID            `json:"site_id,omitzero"`
	Title   string               `json:"title"`
	Notes   string               `json:"notes"`
	Due     calendar.Date        `json:"due"`
	RefType commonapi.RecordType `json:"ref_type"`
	RefID   uuid.UUID            `json:"ref_id"`
	// AssigneeID is ignored if that user is deactivated or lacks the site.
	AssigneeID *uuid.UUID `json:"assignee_id"`
	// PoolPermission selects the site's users who see a task without an assignee. The default is user.manage.
	PoolPermission commonapi.Permission `json:"pool_permission"`
}

// systemTask is a row of InsertSystemTasks. Its JSON names are columns of tasks.
type systemTask struct {
	NewTask
	ID           uuid.UUID  `json:"id"`
	DepartmentID *uuid.UUID `json:"department_id"`
	WorkflowID   *uuid.UUID `json:"workflow_id"`
	WorkflowStep *int32     `json:"workflow_step"`
}

// CreateTask creates an open task at one of the actor's sites.
func CreateTask(ctx context.Context, tx *database.Tx, task NewTask) error {
	if _, err := tx.Actor.ResolveSiteFilter(optional.OmitZero(task.SiteID)); err != nil {
		return err
	}
	return insertSystemTasks(ctx, tx, []systemTask{{NewTask: task}})
}

// CompleteTasksOf completes a record's open tasks from CreateTask. Workflow steps and users' own tasks stay open.
func CompleteTasksOf(ctx context.Context, tx *database.Tx, refType commonapi.RecordType, refID uuid.UUID) error {
	rows, err := db.New(tx).CompleteRecordTasks(ctx, db.CompleteRecordTasksParams{
		CompanyID: tx.Actor.CompanyID, UserID: optional.OmitZero(tx.Actor.UserID), RefType: string(refType), RefID: refID,
	})
	for _, row := range rows {
		tx.Publish(commonapi.RecordTypeTask, verbCompleted, row.ID, optional.Get(row.SiteID))
	}
	return err
}

// TakeTasksOf assigns a record's open tasks from CreateTask to the actor.
func TakeTasksOf(ctx context.Context, tx *database.Tx, refType commonapi.RecordType, refID uuid.UUID) error {
	rows, err := db.New(tx).AssignRecordTasks(ctx, db.AssignRecordTasksParams{
		CompanyID: tx.Actor.CompanyID, UserID: tx.Actor.UserID, RefType: string(refType), RefID: refID,
	})
	for _, row := range rows {
		publishRemoval(tx, VerbAssigned, row.ID, row.SiteID)
	}
	return err
}

// UpdateTasksOf sets the title and the due date of a record's open tasks from CreateTask.
func UpdateTasksOf(ctx context.Context, tx *database.Tx, refType commonapi.RecordType, refID uuid.UUID, title string, due calendar.Date) error {
	rows, err := db.New(tx).UpdateRecordTasks(ctx, db.UpdateRecordTasksParams{
		CompanyID: tx.Actor.CompanyID, RefType: string(refType), RefID: refID, Title: title, Due: due,
	})
	for _, row := range rows {
		tx.Publish(commonapi.RecordTypeTask, event.Updated, row.ID, optional.Get(row.SiteID))
	}
	return err
}

func insertSystemTasks(ctx context.Context, tx *database.Tx, tasks []systemTask) error {
	if len(tasks) == 0 {
		return nil
	}
	for index := range tasks {
		task := &tasks[index]
		task.ID = uuid.Must(uuid.NewV7())
		task.PoolPermission = cmp.Or(task.PoolPermission, commonapi.PermissionUserManage)
		tx.Publish(commonapi.RecordTypeTask, event.Created, task.ID, task.SiteID)
	}
	encoded, err := json.Marshal(tasks)
	if err != nil {
		return fmt.Errorf("encode %d tasks: %w", len(tasks), err)
	}
	return db.New(tx).InsertSystemTasks(ctx, db.InsertSystemTasksParams{CompanyID: tx.Actor.CompanyID, Tasks: encoded})
}
