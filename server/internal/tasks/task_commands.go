package tasks

import (
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/tasks/internal/db"
	"taktline/server/internal/tasks/tasksapi"
)

// createUserTask creates a task in the actor's name.
func createUserTask(ctx context.Context, tx *database.Tx, input tasksapi.TaskInput) (tasksapi.Task, error) {
	siteID, err := resolveTaskSite(ctx, tx, input)
	if err != nil {
		return tasksapi.Task{}, err
	}
	assignment := getAssignment(tx, input)
	if err := checkAssignment(ctx, tx, siteID, assignment); err != nil {
		return tasksapi.Task{}, err
	}
	id, err := db.New(tx).InsertTask(ctx, db.InsertTaskParams{
		CompanyID:    tx.Actor.CompanyID,
		SiteID:       siteID,
		Title:        strings.TrimSpace(input.Title),
		Notes:        optional.TrimText(input.Notes),
		AssigneeID:   assignment.AssigneeID,
		DepartmentID: assignment.DepartmentID,
		Due:          input.Due,
		RefType:      (*string)(input.RefType),
		RefID:        input.RefID,
		CreatedBy:    &tx.Actor.UserID,
	})
	if err != nil {
		return tasksapi.Task{}, err
	}
	tx.Publish(commonapi.RecordTypeTask, event.Created, id, optional.Get(siteID))
	return getTask(ctx, tx, id)
}

func updateTask(ctx context.Context, tx *database.Tx, id uuid.UUID, input tasksapi.TaskInput) (tasksapi.Task, error) {
	task, err := lockOpenTask(ctx, tx, id, "edit", isEditor)
	if err != nil {
		return tasksapi.Task{}, err
	}
	if err := apperror.CheckVersion(input.Version, task.Version); err != nil {
		return tasksapi.Task{}, err
	}
	task.Title, task.Notes, task.Due = strings.TrimSpace(input.Title), optional.TrimText(input.Notes), input.Due
	return saveTask(ctx, tx, task, getAssignment(tx, input))
}

func reassignTask(ctx context.Context, tx *database.Tx, id uuid.UUID, assignment tasksapi.TaskAssignmentInput) (tasksapi.Task, error) {
	task, err := lockOpenTask(ctx, tx, id, "reassign", isParticipant)
	if err != nil {
		return tasksapi.Task{}, err
	}
	return saveTask(ctx, tx, task, assignment)
}

func completeTask(ctx context.Context, tx *database.Tx, id uuid.UUID) (tasksapi.Task, error) {
	task, err := lockOpenTask(ctx, tx, id, "complete", isParticipant)
	if err != nil {
		return tasksapi.Task{}, err
	}
	if isJobTask(task) {
		return tasksapi.Task{}, apperror.Conflict("completed_with_job", "task %s is completed with maintenance job %s", id, task.RefID)
	}
	if err := db.New(tx).CompleteTask(ctx, db.CompleteTaskParams{ID: id, CompanyID: tx.Actor.CompanyID, UserID: &tx.Actor.UserID}); err != nil {
		return tasksapi.Task{}, err
	}
	tx.Publish(commonapi.RecordTypeTask, verbCompleted, id, optional.Get(task.SiteID))
	if err := startNextStep(ctx, tx, task); err != nil {
		return tasksapi.Task{}, err
	}
	return getTask(ctx, tx, id)
}

func reopenTask(ctx context.Context, tx *database.Tx, id uuid.UUID) (tasksapi.Task, error) {
	row, err := getTaskRow(ctx, tx, id, tasksapi.TaskScopeAll)
	if err != nil {
		return tasksapi.Task{}, err
	}
	if !canReopen(row) {
		return tasksapi.Task{}, apperror.New(http.StatusForbidden, "forbidden", "the caller may not reopen task %s", id)
	}
	if err := db.New(tx).ReopenTask(ctx, db.ReopenTaskParams{ID: id, CompanyID: tx.Actor.CompanyID}); err != nil {
		return tasksapi.Task{}, err
	}
	tx.Publish(commonapi.RecordTypeTask, event.Updated, id, optional.Get(row.Task.SiteID))
	return getTask(ctx, tx, id)
}

func deleteTask(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	task, err := lockOpenTask(ctx, tx, id, "delete", isEditor)
	if err != nil {
		return err
	}
	publishRemoval(tx, event.Deleted, id, task.SiteID)
	return db.New(tx).DeleteTask(ctx, db.DeleteTaskParams{ID: id, CompanyID: tx.Actor.CompanyID})
}

// deleteOrphanedTasks is the subscriber that deletes the open tasks of deleted records.
func deleteOrphanedTasks(ctx context.Context, tx *database.Tx, events []event.Event) error {
	var deletedIDs []uuid.UUID
	for _, published := range events {
		if published.Verb == event.Deleted && published.RecordType != commonapi.RecordTypeTask {
			deletedIDs = append(deletedIDs, published.RecordID)
		}
	}
	if len(deletedIDs) == 0 {
		return nil
	}
	rows, err := db.New(tx).DeleteOpenRecordTasks(ctx, db.DeleteOpenRecordTasksParams{CompanyID: tx.Actor.CompanyID, RefIds: deletedIDs})
	for _, row := range rows {
		publishRemoval(tx, event.Deleted, row.ID, row.SiteID)
	}
	return err
}

func lockOpenTask(ctx context.Context, tx *database.Tx, id uuid.UUID, command string, isAllowed func(db.ListTasksRow) bool) (db.Task, error) {
	if err := db.New(tx).LockTask(ctx, db.LockTaskParams{ID: id, CompanyID: tx.Actor.CompanyID}); err != nil {
		return db.Task{}, err
	}
	row, err := getTaskRow(ctx, tx, id, tasksapi.TaskScopeAll)
	if err != nil {
		return db.Task{}, err
	}
	if !isAllowed(row) {
		return db.Task{}, apperror.New(http.StatusForbidden, "forbidden", "the caller may not %s task %s", command, id)
	}
	if row.Task.Status != string(tasksapi.TaskStatusOpen) {
		return db.Task{}, apperror.InvalidStatus(command, row.Task.Title, row.Task.Status)
	}
	return row.Task, nil
}

func saveTask(ctx context.Context, tx *database.Tx, task db.Task, assignment tasksapi.TaskAssignmentInput) (tasksapi.Task, error) {
	if err := checkAssignment(ctx, tx, task.SiteID, assignment); err != nil {
		return tasksapi.Task{}, err
	}
	err := db.New(tx).UpdateTask(ctx, db.UpdateTaskParams{
		ID:           task.ID,
		CompanyID:    tx.Actor.CompanyID,
		Title:        task.Title,
		Notes:        task.Notes,
		AssigneeID:   assignment.AssigneeID,
		DepartmentID: assignment.DepartmentID,
		Due:          task.Due,
	})
	if err != nil {
		return tasksapi.Task{}, err
	}
	if optional.Get(assignment.AssigneeID) == optional.Get(task.AssigneeID) && optional.Get(assignment.DepartmentID) == optional.Get(task.DepartmentID) {
		tx.Publish(commonapi.RecordTypeTask, event.Updated, task.ID, optional.Get(task.SiteID))
	} else {
		publishRemoval(tx, VerbAssigned, task.ID, task.SiteID)
	}
	return getTaskInScope(ctx, tx, task.ID, scopeAny)
}

// publishRemoval publishes a change that takes a task out of some users' lists.
// They may no longer read the task, so the hub tells them through a second event without its id.
func publishRemoval(tx *database.Tx, verb string, id uuid.UUID, siteID *uuid.UUID) {
	tx.Publish(commonapi.RecordTypeTask, verb, id, optional.Get(siteID))
	tx.Publish(commonapi.RecordTypeTask, event.Updated, uuid.Nil, optional.Get(siteID))
}
