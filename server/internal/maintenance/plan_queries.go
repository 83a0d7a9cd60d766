package maintenance

import (
	"context"
	"time"

	"github.com/google/uuid"

	"taktline/server/internal/maintenance/internal/db"
	"taktline/server/internal/maintenance/maintenanceapi"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/paging"
)

func listPlans(ctx context.Context, tx *database.Tx, filter maintenanceapi.ListMaintenancePlansParams) (maintenanceapi.MaintenancePlanPage, error) {
	loadRows := func(page paging.SitePage) ([]maintenanceapi.MaintenancePlan, error) {
		return loadPlans(ctx, tx, db.ListPlansParams{
			SiteIds: page.SiteIDs, AssetID: filter.AssetID, Pattern: paging.BuildSearchPattern(filter.Q), AfterID: page.AfterID, RowLimit: page.RowLimit,
		})
	}
	plans, nextCursor, err := paging.LoadSitePage(tx.Actor, filter.SiteID, filter.Limit, filter.Cursor, loadRows,
		func(plan maintenanceapi.MaintenancePlan) uuid.UUID { return plan.ID })
	return maintenanceapi.MaintenancePlanPage{Data: plans, NextCursor: nextCursor}, err
}

func getPlan(ctx context.Context, tx *database.Tx, id uuid.UUID) (maintenanceapi.MaintenancePlan, error) {
	plans, err := loadPlans(ctx, tx, db.ListPlansParams{SiteIds: tx.Actor.GetSiteIDs(), ID: &id, RowLimit: 1})
	if err := database.RequireRow(plans, err, commonapi.RecordTypeMaintenancePlan, id); err != nil {
		return maintenanceapi.MaintenancePlan{}, err
	}
	return plans[0], nil
}

func loadPlans(ctx context.Context, tx *database.Tx, filter db.ListPlansParams) ([]maintenanceapi.MaintenancePlan, error) {
	filter.CompanyID, filter.Now = tx.Actor.CompanyID, tx.Now
	rows, err := db.New(tx).ListPlans(ctx, filter)
	if err != nil {
		return nil, err
	}
	plans := make([]maintenanceapi.MaintenancePlan, len(rows))
	for index, row := range rows {
		if plans[index], err = convertPlan(tx.Actor, row); err != nil {
			return nil, err
		}
	}
	return plans, nil
}

func convertPlan(actor *access.Actor, row db.ListPlansRow) (maintenanceapi.MaintenancePlan, error) {
	stored := row.MaintenancePlan
	site, err := actor.GetSite(stored.SiteID)
	if err != nil {
		return maintenanceapi.MaintenancePlan{}, err
	}
	canWrite := actor.Can(commonapi.PermissionMaintenanceWrite) && !stored.Archived
	plan := maintenanceapi.MaintenancePlan{
		ID:               stored.ID,
		SiteID:           stored.SiteID,
		AssetID:          stored.AssetID,
		AssetName:        row.AssetName,
		Title:            stored.Title,
		IntervalDays:     stored.IntervalDays,
		IntervalHours:    stored.IntervalHours,
		LastDone:         stored.LastDone,
		LastDoneRunHours: stored.LastDoneRunHours,
		Checklist:        stored.Checklist,
		AssigneeID:       stored.AssigneeID,
		AssigneeName:     row.AssigneeName,
		NextDueDate:      computeNextDueDate(stored, site),
		IsDue:            row.IsDue,
		OpenJobID:        row.OpenJobID,
		Archived:         stored.Archived,
		Version:          stored.Version,
		AllowedActions: access.ListActions(
			access.AllowIf(maintenanceapi.MaintenancePlanActionEdit, canWrite),
			access.AllowIf(maintenanceapi.MaintenancePlanActionArchive, canWrite),
			access.AllowIf(maintenanceapi.MaintenancePlanActionOpenJob, canWrite && row.OpenJobID == nil),
		),
	}
	if stored.IntervalHours != nil {
		plan.RemainingHours = new(stored.LastDoneRunHours.Add(*stored.IntervalHours).Sub(row.RunHours))
	}
	return plan, nil
}

// computeNextDueDate returns nil for a plan that counts only run-hours.
func computeNextDueDate(plan db.MaintenancePlan, site access.Site) *calendar.Date {
	if plan.IntervalDays == nil {
		return nil
	}
	return new(site.GetDate(plan.LastDone.Add(time.Duration(*plan.IntervalDays) * 24 * time.Hour)))
}
