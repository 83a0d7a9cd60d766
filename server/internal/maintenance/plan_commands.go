package maintenance

import (
	"cmp"
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/inventory"
	"taktline/server/internal/maintenance/internal/db"
	"taktline/server/internal/maintenance/maintenanceapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
)

const defaultPlanTitle = "Routine maintenance"

// createPlan creates a plan, and opens its job if it is due.
func createPlan(ctx context.Context, tx *database.Tx, input maintenanceapi.MaintenancePlanInput) (maintenanceapi.MaintenancePlan, error) {
	asset, err := lockActiveAsset(ctx, tx, input.AssetID)
	if err != nil {
		return maintenanceapi.MaintenancePlan{}, err
	}
	input.LastDone = cmp.Or(input.LastDone, &tx.Now)
	input.LastDoneRunHours = cmp.Or(input.LastDoneRunHours, &asset.RunHours)
	id := uuid.Must(uuid.NewV7())
	tx.Publish(commonapi.RecordTypeMaintenancePlan, event.Created, id, asset.SiteID)
	return savePlan(ctx, tx, id, asset, input)
}

func updatePlan(ctx context.Context, tx *database.Tx, id uuid.UUID, input maintenanceapi.MaintenancePlanInput) (maintenanceapi.MaintenancePlan, error) {
	plan, asset, err := lockPlan(ctx, tx, id)
	if err != nil {
		return maintenanceapi.MaintenancePlan{}, err
	}
	if err := apperror.CheckVersion(input.Version, plan.Version); err != nil {
		return maintenanceapi.MaintenancePlan{}, err
	}
	input.LastDone = cmp.Or(input.LastDone, &plan.LastDone)
	input.LastDoneRunHours = cmp.Or(input.LastDoneRunHours, &plan.LastDoneRunHours)
	tx.Publish(commonapi.RecordTypeMaintenancePlan, event.Updated, id, asset.SiteID)
	return savePlan(ctx, tx, id, asset, input)
}

// savePlan needs both baselines of input. It limits them to the current time and the asset's run_hours.
func savePlan(ctx context.Context, tx *database.Tx, id uuid.UUID, asset db.Asset, input maintenanceapi.MaintenancePlanInput) (maintenanceapi.MaintenancePlan, error) {
	if input.IntervalDays == nil && input.IntervalHours == nil {
		return maintenanceapi.MaintenancePlan{}, apperror.Invalid("interval_days", "required", "interval_days or interval_hours is required")
	}
	if input.LastDoneDate != nil {
		site, err := tx.Actor.GetSite(asset.SiteID)
		if err != nil {
			return maintenanceapi.MaintenancePlan{}, err
		}
		input.LastDone = new(input.LastDoneDate.StartIn(site.Timezone))
	}
	if input.LastDone.Before(time.Unix(0, 0)) {
		return maintenanceapi.MaintenancePlan{}, apperror.Invalid("last_done", "out_of_range", "last_done is before 1970")
	}
	if err := checkAssignee(ctx, tx, asset.SiteID, input.AssigneeID); err != nil {
		return maintenanceapi.MaintenancePlan{}, err
	}
	checklist := []string{}
	for _, title := range optional.Get(input.Checklist) {
		checklist = append(checklist, strings.TrimSpace(title))
	}
	err := db.New(tx).UpsertPlan(ctx, db.UpsertPlanParams{
		ID: id, CompanyID: asset.CompanyID, SiteID: asset.SiteID, AssetID: asset.ID,
		Title: cmp.Or(optional.TrimText(input.Title), defaultPlanTitle), Checklist: checklist, AssigneeID: input.AssigneeID,
		IntervalDays: input.IntervalDays, IntervalHours: input.IntervalHours,
		LastDone: inventory.ResolveOccurredAt(tx, input.LastDone), LastDoneRunHours: decimal.Min(*input.LastDoneRunHours, asset.RunHours),
	})
	if err != nil {
		return maintenanceapi.MaintenancePlan{}, err
	}
	if err := openDueJobs(ctx, tx, asset.ID); err != nil {
		return maintenanceapi.MaintenancePlan{}, err
	}
	return getPlan(ctx, tx, id)
}

func archivePlan(ctx context.Context, tx *database.Tx, id uuid.UUID) (maintenanceapi.MaintenancePlan, error) {
	plan, _, err := lockPlan(ctx, tx, id)
	if err != nil {
		return maintenanceapi.MaintenancePlan{}, err
	}
	if err := db.New(tx).ArchivePlan(ctx, db.ArchivePlanParams{ID: id, CompanyID: tx.Actor.CompanyID}); err != nil {
		return maintenanceapi.MaintenancePlan{}, err
	}
	if plan.OpenJobID != nil {
		job, err := getJob(ctx, tx, *plan.OpenJobID)
		if err == nil && job.Status == maintenanceapi.MaintenanceJobStatusOpen {
			_, err = closeJob(ctx, tx, job, maintenanceapi.MaintenanceJobStatusCancelled)
		}
		if err != nil {
			return maintenanceapi.MaintenancePlan{}, err
		}
	}
	tx.Publish(commonapi.RecordTypeMaintenancePlan, event.Updated, id, plan.SiteID)
	return getPlan(ctx, tx, id)
}

// lockPlan locks the asset of an active plan, and returns the plan as it is under that lock.
func lockPlan(ctx context.Context, tx *database.Tx, id uuid.UUID) (maintenanceapi.MaintenancePlan, db.Asset, error) {
	plan, err := getPlan(ctx, tx, id)
	if err != nil {
		return plan, db.Asset{}, err
	}
	asset, err := lockAsset(ctx, tx, plan.AssetID)
	if err != nil {
		return plan, asset, err
	}
	if plan, err = getPlan(ctx, tx, id); err == nil && plan.Archived {
		err = apperror.InvalidStatus("change", plan.Title, "archived")
	}
	return plan, asset, err
}
