package tasks

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/tasks/internal/db"
	"taktline/server/internal/tasks/tasksapi"
)

// startWorkflows is the subscriber that creates the first task of each workflow that an event triggers.
func startWorkflows(ctx context.Context, tx *database.Tx, events []event.Event) error {
	eventNames := tasksapi.ListEventNames(events)
	if len(eventNames) == 0 {
		return nil
	}
	firstSteps, err := db.New(tx).ListFirstSteps(ctx, db.ListFirstStepsParams{CompanyID: tx.Actor.CompanyID, EventNames: eventNames})
	if err != nil {
		return err
	}
	var tasks []systemTask
	for _, first := range firstSteps {
		for _, published := range events {
			if published.Name() == first.TriggerEvent {
				tasks = append(tasks, buildStepTask(tx, first.WorkflowStep, published.SiteID, published.RecordType, published.RecordID))
			}
		}
	}
	return insertSystemTasks(ctx, tx, tasks)
}

// startNextStep creates the task that follows completed in its workflow's current steps, if there is one.
func startNextStep(ctx context.Context, tx *database.Tx, completed db.Task) error {
	if completed.WorkflowID == nil {
		return nil
	}
	step, err := db.New(tx).GetWorkflowStep(ctx, db.GetWorkflowStepParams{
		CompanyID: tx.Actor.CompanyID, WorkflowID: *completed.WorkflowID, Step: *completed.WorkflowStep + 1,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	task := buildStepTask(tx, step, optional.Get(completed.SiteID), commonapi.RecordType(*completed.RefType), *completed.RefID)
	return insertSystemTasks(ctx, tx, []systemTask{task})
}

func buildStepTask(tx *database.Tx, step db.WorkflowStep, siteID uuid.UUID, refType commonapi.RecordType, refID uuid.UUID) systemTask {
	return systemTask{
		NewTask: NewTask{
			SiteID:     siteID,
			Title:      step.Title,
			Due:        getToday(tx, siteID).AddDays(int(step.DaysAllowed)),
			RefType:    refType,
			RefID:      refID,
			AssigneeID: step.AssigneeID,
		},
		DepartmentID: step.DepartmentID,
		WorkflowID:   &step.WorkflowID,
		WorkflowStep: &step.Step,
	}
}
