package maintenance

import (
	"cmp"
	"context"
	"encoding/json"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"taktline/server/internal/maintenance/internal/db"
	"taktline/server/internal/maintenance/maintenanceapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/tasks"
)

func startJob(ctx context.Context, tx *database.Tx, id uuid.UUID, isDown bool) (maintenanceapi.MaintenanceJob, error) {
	job, _, err := lockOpenJob(ctx, tx, id, "start")
	if err != nil {
		return job, err
	}
	if job.Status != maintenanceapi.MaintenanceJobStatusOpen {
		return job, apperror.InvalidStatus("start", job.Number, job.Status)
	}
	err = db.New(tx).StartJob(ctx, db.StartJobParams{
		ID: id, CompanyID: tx.Actor.CompanyID, AssigneeID: &tx.Actor.UserID, DownSince: getStopTime(tx, isDown),
	})
	if err != nil {
		return job, err
	}
	if err := tasks.TakeTasksOf(ctx, tx, commonapi.RecordTypeMaintenanceJob, id); err != nil {
		return job, err
	}
	tx.Publish(commonapi.RecordTypeMaintenanceJob, verbStarted, id, job.SiteID)
	tx.Publish(commonapi.RecordTypeAsset, event.Updated, job.AssetID, job.SiteID)
	return getJob(ctx, tx, id)
}

func updateJob(ctx context.Context, tx *database.Tx, id uuid.UUID, input maintenanceapi.MaintenanceWorkInput) (maintenanceapi.MaintenanceJob, error) {
	job, _, err := lockOpenJob(ctx, tx, id, "save")
	if err != nil {
		return job, err
	}
	if err := apperror.CheckVersion(input.Version, job.Version); err != nil {
		return job, err
	}
	tx.Publish(commonapi.RecordTypeMaintenanceJob, event.Updated, id, job.SiteID)
	return saveWork(ctx, tx, job, input)
}

// completeJob saves the work, issues the parts, and resets both baselines of the job's plan. input.Version is optional.
func completeJob(ctx context.Context, tx *database.Tx, id uuid.UUID, input maintenanceapi.MaintenanceWorkInput) (maintenanceapi.MaintenanceJob, error) {
	job, asset, err := lockOpenJob(ctx, tx, id, "complete")
	if err != nil {
		return job, err
	}
	if err := apperror.CheckVersion(cmp.Or(input.Version, &job.Version), job.Version); err != nil {
		return job, err
	}
	input.DowntimeMin = cmp.Or(input.DowntimeMin, new(getDefaultDowntime(job, tx.Now)))
	input.ExpectedUpDate = cmp.Or(input.ExpectedUpDate, job.ExpectedUpDate)
	if job, err = saveWork(ctx, tx, job, input); err != nil {
		return job, err
	}
	if err := issueParts(ctx, tx, job); err != nil {
		return job, err
	}
	if job.PlanID != nil {
		err := db.New(tx).ResetPlanBaselines(ctx, db.ResetPlanBaselinesParams{ID: *job.PlanID, CompanyID: asset.CompanyID, RunHours: asset.RunHours})
		if err != nil {
			return job, err
		}
		tx.Publish(commonapi.RecordTypeMaintenancePlan, event.Updated, *job.PlanID, job.SiteID)
	}
	return closeJob(ctx, tx, job, maintenanceapi.MaintenanceJobStatusDone)
}

// getDefaultDowntime returns the saved downtime_min, or else the minutes since the asset stopped.
func getDefaultDowntime(job maintenanceapi.MaintenanceJob, now time.Time) int32 {
	if job.DowntimeMin > 0 || job.DownSince == nil {
		return job.DowntimeMin
	}
	return int32(now.Sub(*job.DownSince).Round(time.Minute).Minutes())
}

func cancelJob(ctx context.Context, tx *database.Tx, id uuid.UUID) (maintenanceapi.MaintenanceJob, error) {
	job, _, err := lockOpenJob(ctx, tx, id, "cancel")
	if err != nil {
		return job, err
	}
	if !slices.Contains(job.AllowedActions, maintenanceapi.MaintenanceJobActionCancel) {
		return job, apperror.Conflict("plan_is_due", "the plan of %s is due, and would open another job", job.Number)
	}
	return closeJob(ctx, tx, job, maintenanceapi.MaintenanceJobStatusCancelled)
}

// closeJob ends a job and its task. A done job is recorded as the actor's work.
func closeJob(ctx context.Context, tx *database.Tx, job maintenanceapi.MaintenanceJob, status maintenanceapi.MaintenanceJobStatus) (maintenanceapi.MaintenanceJob, error) {
	row, verb := db.CloseJobParams{ID: job.ID, CompanyID: tx.Actor.CompanyID, Status: string(status)}, verbCancelled
	if status == maintenanceapi.MaintenanceJobStatusDone {
		row.AssigneeID, verb = optional.OmitZero(tx.Actor.UserID), verbCompleted
	}
	if err := db.New(tx).CloseJob(ctx, row); err != nil {
		return job, err
	}
	if err := tasks.CompleteTasksOf(ctx, tx, commonapi.RecordTypeMaintenanceJob, job.ID); err != nil {
		return job, err
	}
	tx.Publish(commonapi.RecordTypeMaintenanceJob, verb, job.ID, job.SiteID)
	tx.Publish(commonapi.RecordTypeAsset, event.Updated, job.AssetID, job.SiteID)
	return getJob(ctx, tx, job.ID)
}

func saveWork(ctx context.Context, tx *database.Tx, job maintenanceapi.MaintenanceJob, input maintenanceapi.MaintenanceWorkInput) (maintenanceapi.MaintenanceJob, error) {
	checklist, err := json.Marshal(optional.GetOr(input.Checklist, job.Checklist))
	if err != nil {
		return job, err
	}
	title, dueDate := cmp.Or(optional.TrimText(input.Title), job.Title), optional.GetOr(input.DueDate, job.DueDate)
	err = db.New(tx).SaveJobWork(ctx, db.SaveJobWorkParams{
		ID: job.ID, CompanyID: tx.Actor.CompanyID, Title: title, DueDate: dueDate, Checklist: checklist,
		Notes: strings.TrimSpace(optional.GetOr(input.Notes, job.Notes)), DowntimeMin: optional.Get(input.DowntimeMin), ExpectedUpDate: input.ExpectedUpDate,
	})
	if err != nil {
		return job, err
	}
	if title != job.Title || dueDate != job.DueDate {
		if err := tasks.UpdateTasksOf(ctx, tx, commonapi.RecordTypeMaintenanceJob, job.ID, formatTaskTitle(job.AssetName, title), dueDate); err != nil {
			return job, err
		}
	}
	if input.Parts != nil {
		if err := replaceParts(ctx, tx, job.ID, *input.Parts); err != nil {
			return job, err
		}
	}
	return getJob(ctx, tx, job.ID)
}

// lockOpenJob locks the asset of a job that is open or in progress, and returns the job as it is under that lock.
func lockOpenJob(ctx context.Context, tx *database.Tx, id uuid.UUID, command string) (maintenanceapi.MaintenanceJob, db.Asset, error) {
	job, err := getJob(ctx, tx, id)
	if err != nil {
		return job, db.Asset{}, err
	}
	asset, err := lockAsset(ctx, tx, job.AssetID)
	if err != nil {
		return job, asset, err
	}
	if job, err = getJob(ctx, tx, id); err == nil && job.CompletedAt != nil {
		err = apperror.InvalidStatus(command, job.Number, job.Status)
	}
	return job, asset, err
}
