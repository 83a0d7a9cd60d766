package tasks

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/identity"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/platform/records"
	"taktline/server/internal/tasks/internal/db"
	"taktline/server/internal/tasks/tasksapi"
)

// scopeAny reads a task that the actor has just changed, and may have given away.
const scopeAny = "any"

func listTasks(ctx context.Context, tx *database.Tx, filter tasksapi.ListTasksParams) (tasksapi.TaskPage, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return tasksapi.TaskPage{}, err
	}
	page, err := paging.ParsePage[int64](filter.Limit, filter.Cursor)
	if err != nil {
		return tasksapi.TaskPage{}, err
	}
	queries := db.New(tx)
	rows, err := queries.ListTasks(ctx, db.ListTasksParams{
		CompanyID:     tx.Actor.CompanyID,
		UserID:        tx.Actor.UserID,
		SiteIds:       siteIDs,
		Scope:         string(optional.Get(filter.Scope)),
		ReadableTypes: records.ListReadableTypes(tx.Actor),
		RefID:         filter.RefID,
		Status:        (*string)(filter.Status),
		Pattern:       paging.BuildSearchPattern(filter.Q),
		AfterKey:      page.AfterValue,
		AfterID:       page.AfterID,
		RowLimit:      page.RowLimit,
	})
	if err != nil {
		return tasksapi.TaskPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListTasksRow) paging.Key[int64] {
		return paging.Key[int64]{Value: row.SortKey, ID: row.Task.ID}
	})
	if err != nil {
		return tasksapi.TaskPage{}, err
	}
	tasks, err := convertTasks(ctx, tx, rows)
	if err != nil || page.AfterID != nil || filter.RefID != nil {
		return tasksapi.TaskPage{Data: tasks, NextCursor: nextCursor}, err
	}
	counts, err := queries.CountOpenTasks(ctx, db.CountOpenTasksParams{CompanyID: tx.Actor.CompanyID, UserID: tx.Actor.UserID, SiteIds: siteIDs})
	summary := tasksapi.TaskSummary{MineCount: counts.MineCount, DepartmentCount: counts.DepartmentCount}
	return tasksapi.TaskPage{Data: tasks, NextCursor: nextCursor, Summary: &summary}, err
}

func getTask(ctx context.Context, tx *database.Tx, id uuid.UUID) (tasksapi.Task, error) {
	return getTaskInScope(ctx, tx, id, tasksapi.TaskScopeAll)
}

func getTaskInScope(ctx context.Context, tx *database.Tx, id uuid.UUID, scope tasksapi.TaskScope) (tasksapi.Task, error) {
	row, err := getTaskRow(ctx, tx, id, scope)
	if err != nil {
		return tasksapi.Task{}, err
	}
	tasks, err := convertTasks(ctx, tx, []db.ListTasksRow{row})
	if err != nil {
		return tasksapi.Task{}, err
	}
	return tasks[0], nil
}

func getTaskRow(ctx context.Context, tx *database.Tx, id uuid.UUID, scope tasksapi.TaskScope) (db.ListTasksRow, error) {
	rows, err := db.New(tx).ListTasks(ctx, db.ListTasksParams{
		CompanyID:     tx.Actor.CompanyID,
		UserID:        tx.Actor.UserID,
		SiteIds:       tx.Actor.GetSiteIDs(),
		Scope:         string(scope),
		ReadableTypes: records.ListReadableTypes(tx.Actor),
		ID:            &id,
		RowLimit:      1,
	})
	if err := database.RequireRow(rows, err, commonapi.RecordTypeTask, id); err != nil {
		return db.ListTasksRow{}, err
	}
	return rows[0], nil
}

func convertTasks(ctx context.Context, tx *database.Tx, rows []db.ListTasksRow) ([]tasksapi.Task, error) {
	var refIDs []uuid.UUID
	for _, row := range rows {
		if row.Task.RefID != nil {
			refIDs = append(refIDs, *row.Task.RefID)
		}
	}
	recordsByID, err := records.FindByID(ctx, tx, refIDs)
	tasks := make([]tasksapi.Task, len(rows))
	for index, row := range rows {
		tasks[index] = convertTask(tx, row, recordsByID[optional.Get(row.Task.RefID)])
	}
	return tasks, err
}

// convertTask takes the zero Record as linked for a task whose record is absent or deleted.
func convertTask(tx *database.Tx, row db.ListTasksRow, linked records.Record) tasksapi.Task {
	task := row.Task
	isOpen := task.Status == string(tasksapi.TaskStatusOpen)
	return tasksapi.Task{
		ID:                task.ID,
		Title:             task.Title,
		Notes:             task.Notes,
		Due:               task.Due,
		DueInDays:         int32(task.Due.DaysSince(getToday(tx, optional.Get(task.SiteID)))),
		Status:            tasksapi.TaskStatus(task.Status),
		SiteID:            task.SiteID,
		AssigneeID:        task.AssigneeID,
		AssigneeName:      row.AssigneeName,
		DepartmentID:      task.DepartmentID,
		DepartmentName:    row.DepartmentName,
		WorkflowName:      row.WorkflowName,
		WorkflowStep:      task.WorkflowStep,
		WorkflowStepCount: optional.OmitZero(row.WorkflowStepCount),
		RefType:           (*commonapi.RecordType)(task.RefType),
		RefID:             task.RefID,
		RefLabel:          optional.OmitZero(linked.Label),
		CreatedBy:         task.CreatedBy,
		CreatedByName:     row.CreatedByName,
		CompletedByName:   row.CompletedByName,
		CompletedAt:       task.CompletedAt,
		Version:           task.Version,
		AllowedActions: access.ListActions(
			access.AllowIf(tasksapi.TaskActionComplete, isOpen && isParticipant(row) && !isJobTask(task)),
			access.AllowIf(tasksapi.TaskActionReopen, !isOpen && canReopen(row)),
			access.AllowIf(tasksapi.TaskActionReassign, isOpen && isParticipant(row)),
			access.AllowIf(tasksapi.TaskActionEdit, isOpen && isEditor(row)),
			access.AllowIf(tasksapi.TaskActionDelete, isOpen && isEditor(row)),
			access.AllowIf(tasksapi.TaskActionOpenRecord, linked.ID != uuid.Nil && tx.Actor.CanRead(linked.Type)),
		),
	}
}

// isParticipant reports whether the actor may complete or reassign the task.
func isParticipant(row db.ListTasksRow) bool {
	return row.IsResponsible || row.IsInDepartment || row.IsManager
}

// isEditor reports whether the actor may edit or delete the task.
func isEditor(row db.ListTasksRow) bool { return row.IsManager && row.Task.CreatedBy != nil }

// isJobTask reports whether the server created the task for a maintenance job, which alone completes it.
func isJobTask(task db.Task) bool {
	return optional.Get(task.RefType) == string(commonapi.RecordTypeMaintenanceJob) && task.CreatedBy == nil && task.WorkflowStep == nil
}

// canReopen excludes the server's own tasks, whose completion may have started a next step.
func canReopen(row db.ListTasksRow) bool { return isParticipant(row) && row.Task.CreatedBy != nil }

// getToday returns the date at siteID, which is uuid.Nil for a task without a site.
func getToday(tx *database.Tx, siteID uuid.UUID) calendar.Date {
	if site, err := tx.Actor.GetSite(siteID); err == nil {
		return site.GetDate(tx.Now)
	}
	return identity.GetCompanyDate(tx)
}
