package tasks

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/records"
	"taktline/server/internal/tasks/internal/db"
	"taktline/server/internal/tasks/tasksapi"
)

// getAssignment assigns a task that names no one to the actor.
func getAssignment(tx *database.Tx, input tasksapi.TaskInput) tasksapi.TaskAssignmentInput {
	if input.AssigneeID == nil && input.DepartmentID == nil {
		return tasksapi.TaskAssignmentInput{AssigneeID: &tx.Actor.UserID}
	}
	return tasksapi.TaskAssignmentInput{AssigneeID: input.AssigneeID, DepartmentID: input.DepartmentID}
}

// resolveTaskSite verifies the linked record, and returns its site or else the site of input.
func resolveTaskSite(ctx context.Context, tx *database.Tx, input tasksapi.TaskInput) (*uuid.UUID, error) {
	if _, err := tx.Actor.ResolveSiteFilter(input.SiteID); err != nil {
		return nil, err
	}
	switch {
	case input.RefType == nil && input.RefID == nil:
		return input.SiteID, nil
	case input.RefID == nil:
		return nil, apperror.Invalid("ref_id", "required", "ref_id is required with ref_type")
	case input.RefType == nil:
		return nil, apperror.Invalid("ref_type", "required", "ref_type is required with ref_id")
	case *input.RefType == commonapi.RecordTypeTask:
		return nil, apperror.Invalid("ref_type", "invalid", "a task cannot be linked to a task")
	}
	linked, err := records.Resolve(ctx, tx, *input.RefType, *input.RefID)
	return cmp.Or(linked.SiteID, input.SiteID), err
}

// checkAssignment refuses an assignee or department that could not see a task at siteID.
func checkAssignment(ctx context.Context, tx *database.Tx, siteID *uuid.UUID, assignment tasksapi.TaskAssignmentInput) error {
	if assignment.AssigneeID == nil && assignment.DepartmentID == nil {
		return apperror.Invalid("assignee_id", "required", "assignee_id or department_id is required")
	}
	queries := db.New(tx)
	if id := assignment.AssigneeID; id != nil {
		assigneeSiteIDs, err := queries.GetAssigneeSites(ctx, db.GetAssigneeSitesParams{ID: *id, CompanyID: tx.Actor.CompanyID})
		if err != nil {
			return database.MapNoRows(err, commonapi.RecordTypeUser, *id)
		}
		if siteID != nil && !slices.Contains(assigneeSiteIDs, *siteID) {
			return apperror.Invalid("assignee_id", "outside_site", "user %s lacks site %s", *id, *siteID)
		}
	}
	if id := assignment.DepartmentID; id != nil {
		departmentSiteID, err := queries.GetDepartmentSite(ctx, db.GetDepartmentSiteParams{
			ID: *id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(),
		})
		if err != nil {
			return database.MapNoRows(err, commonapi.RecordTypeDepartment, *id)
		}
		if siteID != nil && departmentSiteID != *siteID {
			return apperror.Invalid("department_id", "outside_site", "department %s is not at site %s", *id, *siteID)
		}
	}
	return nil
}
