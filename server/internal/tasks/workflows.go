package tasks

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/tasks/internal/db"
	"taktline/server/internal/tasks/tasksapi"
)

func listWorkflows(ctx context.Context, tx *database.Tx, filter tasksapi.ListWorkflowsParams) (tasksapi.WorkflowPage, error) {
	page, err := paging.ParsePage[string](filter.Limit, filter.Cursor)
	if err != nil {
		return tasksapi.WorkflowPage{}, err
	}
	rows, err := db.New(tx).ListWorkflows(ctx, db.ListWorkflowsParams{
		CompanyID: tx.Actor.CompanyID,
		Pattern:   paging.BuildSearchPattern(filter.Q),
		AfterName: page.AfterValue,
		AfterID:   page.AfterID,
		RowLimit:  page.RowLimit,
	})
	if err != nil {
		return tasksapi.WorkflowPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListWorkflowsRow) paging.Key[string] {
		return paging.Key[string]{Value: row.SortName, ID: row.Workflow.ID}
	})
	if err != nil {
		return tasksapi.WorkflowPage{}, err
	}
	workflows, err := convertWorkflows(ctx, tx, rows)
	return tasksapi.WorkflowPage{Data: workflows, NextCursor: nextCursor}, err
}

func getWorkflow(ctx context.Context, tx *database.Tx, id uuid.UUID) (tasksapi.Workflow, error) {
	rows, err := db.New(tx).ListWorkflows(ctx, db.ListWorkflowsParams{CompanyID: tx.Actor.CompanyID, ID: &id, RowLimit: 1})
	if err := database.RequireRow(rows, err, commonapi.RecordTypeWorkflow, id); err != nil {
		return tasksapi.Workflow{}, err
	}
	workflows, err := convertWorkflows(ctx, tx, rows)
	return workflows[0], err
}

func createWorkflow(ctx context.Context, tx *database.Tx, input tasksapi.WorkflowInput) (tasksapi.Workflow, error) {
	id, err := db.New(tx).InsertWorkflow(ctx, db.InsertWorkflowParams{
		CompanyID:    tx.Actor.CompanyID,
		Name:         strings.TrimSpace(input.Name),
		TriggerEvent: string(input.TriggerEvent),
		Active:       optional.GetOr(input.Active, true),
	})
	if err != nil {
		return tasksapi.Workflow{}, err
	}
	if err := replaceSteps(ctx, tx, id, input.Steps); err != nil {
		return tasksapi.Workflow{}, err
	}
	tx.Publish(commonapi.RecordTypeWorkflow, event.Created, id, uuid.Nil)
	return getWorkflow(ctx, tx, id)
}

func updateWorkflow(ctx context.Context, tx *database.Tx, id uuid.UUID, input tasksapi.WorkflowInput) (tasksapi.Workflow, error) {
	queries := db.New(tx)
	storedVersion, err := queries.LockWorkflow(ctx, db.LockWorkflowParams{ID: id, CompanyID: tx.Actor.CompanyID})
	if err != nil {
		return tasksapi.Workflow{}, database.MapNoRows(err, commonapi.RecordTypeWorkflow, id)
	}
	if err := apperror.CheckVersion(input.Version, storedVersion); err != nil {
		return tasksapi.Workflow{}, err
	}
	err = queries.UpdateWorkflow(ctx, db.UpdateWorkflowParams{
		ID:           id,
		CompanyID:    tx.Actor.CompanyID,
		Name:         strings.TrimSpace(input.Name),
		TriggerEvent: string(input.TriggerEvent),
		Active:       optional.GetOr(input.Active, true),
	})
	if err != nil {
		return tasksapi.Workflow{}, err
	}
	if err := replaceSteps(ctx, tx, id, input.Steps); err != nil {
		return tasksapi.Workflow{}, err
	}
	tx.Publish(commonapi.RecordTypeWorkflow, event.Updated, id, uuid.Nil)
	return getWorkflow(ctx, tx, id)
}

func deleteWorkflow(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	if _, err := db.New(tx).DeleteWorkflow(ctx, db.DeleteWorkflowParams{ID: id, CompanyID: tx.Actor.CompanyID}); err != nil {
		return database.MapNoRows(err, commonapi.RecordTypeWorkflow, id)
	}
	tx.Publish(commonapi.RecordTypeWorkflow, event.Deleted, id, uuid.Nil)
	return nil
}

func replaceSteps(ctx context.Context, tx *database.Tx, workflowID uuid.UUID, steps []tasksapi.WorkflowStepInput) error {
	type numberedStep struct {
		tasksapi.WorkflowStepInput
		Step int `json:"step"`
	}
	numberedSteps := make([]numberedStep, len(steps))
	for index, step := range steps {
		if step.AssigneeID == nil && step.DepartmentID == nil {
			return apperror.Invalid(fmt.Sprintf("steps.%d.assignee_id", index), "required", "assignee_id or department_id is required")
		}
		numberedSteps[index] = numberedStep{WorkflowStepInput: step, Step: index + 1}
	}
	encoded, err := json.Marshal(numberedSteps)
	if err != nil {
		return fmt.Errorf("encode the steps of workflow %s: %w", workflowID, err)
	}
	return db.New(tx).ReplaceWorkflowSteps(ctx, db.ReplaceWorkflowStepsParams{CompanyID: tx.Actor.CompanyID, WorkflowID: workflowID, Steps: encoded})
}

// convertWorkflows returns one workflow per row, also with an error.
func convertWorkflows(ctx context.Context, tx *database.Tx, rows []db.ListWorkflowsRow) ([]tasksapi.Workflow, error) {
	workflows, ids := make([]tasksapi.Workflow, len(rows)), make([]uuid.UUID, len(rows))
	for index, row := range rows {
		ids[index] = row.Workflow.ID
		workflows[index] = tasksapi.Workflow{
			ID:           row.Workflow.ID,
			Name:         row.Workflow.Name,
			TriggerEvent: tasksapi.EventName(row.Workflow.TriggerEvent),
			Active:       row.Workflow.Active,
			Steps:        []tasksapi.WorkflowStep{},
			Version:      row.Workflow.Version,
		}
	}
	steps, err := db.New(tx).ListWorkflowSteps(ctx, db.ListWorkflowStepsParams{CompanyID: tx.Actor.CompanyID, WorkflowIds: ids})
	for _, step := range steps {
		workflow := &workflows[slices.Index(ids, step.WorkflowID)]
		workflow.Steps = append(workflow.Steps, tasksapi.WorkflowStep{
			Title:          step.Title,
			AssigneeID:     step.AssigneeID,
			AssigneeName:   step.AssigneeName,
			DepartmentID:   step.DepartmentID,
			DepartmentName: step.DepartmentName,
			DaysAllowed:    step.DaysAllowed,
		})
	}
	return workflows, err
}
