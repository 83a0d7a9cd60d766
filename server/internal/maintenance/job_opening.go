package maintenance

import (
	"cmp"
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"taktline/server/internal/maintenance/internal/db"
	"taktline/server/internal/maintenance/maintenanceapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/numbering"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/tasks"
)

type newJob struct {
	kind         maintenanceapi.MaintenanceJobKind
	planID       *uuid.UUID
	title, notes string
	checklist    []string
	// dueDate is nil for today.
	dueDate    *calendar.Date
	downSince  *time.Time
	assigneeID *uuid.UUID
	reportedBy *uuid.UUID
}

// createJob opens a repair job, or a plan's job before it is due.
func createJob(ctx context.Context, tx *database.Tx, input maintenanceapi.MaintenanceJobInput) (maintenanceapi.MaintenanceJob, error) {
	asset, err := lockActiveAsset(ctx, tx, input.AssetID)
	if err != nil {
		return maintenanceapi.MaintenanceJob{}, err
	}
	if err := checkAssignee(ctx, tx, asset.SiteID, input.AssigneeID); err != nil {
		return maintenanceapi.MaintenanceJob{}, err
	}
	job := newJob{
		kind: maintenanceapi.MaintenanceJobKindRepair, title: optional.TrimText(input.Title), notes: optional.TrimText(input.Notes),
		dueDate: input.DueDate, assigneeID: input.AssigneeID, reportedBy: optional.OmitZero(tx.Actor.UserID),
	}
	if input.PlanID != nil {
		plan, err := getPlanWithoutJob(ctx, tx, *input.PlanID, asset.ID)
		if err != nil {
			return maintenanceapi.MaintenanceJob{}, err
		}
		job.kind, job.planID, job.checklist = maintenanceapi.MaintenanceJobKindPlanned, &plan.ID, plan.Checklist
		job.title, job.assigneeID = cmp.Or(job.title, plan.Title), cmp.Or(job.assigneeID, plan.AssigneeID)
	}
	if job.title == "" {
		return maintenanceapi.MaintenanceJob{}, apperror.Invalid("title", "required", "title is required without plan_id")
	}
	id, err := openJob(ctx, tx, asset, job)
	if err != nil {
		return maintenanceapi.MaintenanceJob{}, err
	}
	return getJob(ctx, tx, id)
}

func getPlanWithoutJob(ctx context.Context, tx *database.Tx, planID, assetID uuid.UUID) (maintenanceapi.MaintenancePlan, error) {
	plan, err := getPlan(ctx, tx, planID)
	switch {
	case err != nil:
		return plan, err
	case plan.AssetID != assetID || plan.Archived:
		return plan, apperror.NotFound(commonapi.RecordTypeMaintenancePlan, planID).WithField("plan_id")
	case plan.OpenJobID != nil:
		return plan, apperror.Conflict("has_open_jobs", "plan %s already has an open job", planID)
	}
	return plan, nil
}

// openJob inserts a job and its task.
func openJob(ctx context.Context, tx *database.Tx, asset db.Asset, job newJob) (uuid.UUID, error) {
	site, err := tx.Actor.GetSite(asset.SiteID)
	if err != nil {
		return uuid.Nil, err
	}
	today := site.GetDate(tx.Now)
	number, err := numbering.TakeNumber(ctx, tx, numbering.MaintenanceJob, today)
	if err != nil {
		return uuid.Nil, err
	}
	entries := make([]maintenanceapi.ChecklistEntry, len(job.checklist))
	for index, title := range job.checklist {
		entries[index].Title = title
	}
	checklist, err := json.Marshal(entries)
	if err != nil {
		return uuid.Nil, err
	}
	id, dueDate := uuid.Must(uuid.NewV7()), optional.GetOr(job.dueDate, today)
	err = db.New(tx).InsertJob(ctx, db.InsertJobParams{
		ID: id, CompanyID: asset.CompanyID, SiteID: asset.SiteID, Number: number, AssetID: asset.ID, PlanID: job.planID,
		Kind: string(job.kind), Title: job.title, Notes: job.notes, DueDate: dueDate, Checklist: checklist,
		DownSince: job.downSince, AssigneeID: job.assigneeID, ReportedBy: job.reportedBy,
	})
	if err != nil {
		return uuid.Nil, err
	}
	tx.Publish(commonapi.RecordTypeMaintenanceJob, event.Created, id, asset.SiteID)
	return id, tasks.CreateTask(ctx, tx, tasks.NewTask{
		SiteID: asset.SiteID, Title: formatTaskTitle(asset.Name, job.title), Notes: job.notes, Due: dueDate,
		RefType: commonapi.RecordTypeMaintenanceJob, RefID: id, AssigneeID: job.assigneeID, PoolPermission: commonapi.PermissionMaintenanceWrite,
	})
}

func formatTaskTitle(assetName, jobTitle string) string { return assetName + ": " + jobTitle }
