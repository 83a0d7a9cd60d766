package maintenance

import (
	"context"
	"encoding/json"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/maintenance/internal/db"
	"taktline/server/internal/maintenance/maintenanceapi"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
)

func listJobs(ctx context.Context, tx *database.Tx, filter maintenanceapi.ListMaintenanceJobsParams) (maintenanceapi.MaintenanceJobPage, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return maintenanceapi.MaintenanceJobPage{}, err
	}
	page, err := paging.ParsePage[int32](filter.Limit, filter.Cursor)
	if err != nil {
		return maintenanceapi.MaintenanceJobPage{}, err
	}
	rows, err := db.New(tx).ListJobs(ctx, db.ListJobsParams{
		CompanyID: tx.Actor.CompanyID, Now: tx.Now, SiteIds: siteIDs, Status: (*string)(filter.Status), AssetID: filter.AssetID, PlanID: filter.PlanID,
		Pattern: paging.BuildSearchPattern(filter.Q), AfterUrgency: optional.Get(page.AfterValue), AfterID: page.AfterID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return maintenanceapi.MaintenanceJobPage{}, err
	}
	var result maintenanceapi.MaintenanceJobPage
	rows, result.NextCursor, err = paging.CutPage(page, rows, func(row db.ListJobsRow) paging.Key[int32] {
		return paging.Key[int32]{Value: row.Urgency, ID: row.MaintenanceJob.ID}
	})
	if err != nil {
		return result, err
	}
	result.Data, err = convertJobs(ctx, tx, rows)
	if err != nil || page.AfterID != nil {
		return result, err
	}
	counts, err := db.New(tx).CountJobs(ctx, db.CountJobsParams{CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, Now: tx.Now})
	result.Summary = &maintenanceapi.MaintenanceJobSummary{ActiveCount: counts.ActiveCount, OverdueCount: counts.OverdueCount, DoneCount: counts.DoneCount}
	return result, err
}

func getJob(ctx context.Context, tx *database.Tx, id uuid.UUID) (maintenanceapi.MaintenanceJob, error) {
	rows, err := db.New(tx).ListJobs(ctx, db.ListJobsParams{
		CompanyID: tx.Actor.CompanyID, Now: tx.Now, SiteIds: tx.Actor.GetSiteIDs(), ID: &id, RowLimit: 1,
	})
	if err := database.RequireRow(rows, err, commonapi.RecordTypeMaintenanceJob, id); err != nil {
		return maintenanceapi.MaintenanceJob{}, err
	}
	listed, err := convertJobs(ctx, tx, rows)
	if err != nil {
		return maintenanceapi.MaintenanceJob{}, err
	}
	return listed[0], nil
}

// convertJobs also loads the parts of rows.
func convertJobs(ctx context.Context, tx *database.Tx, rows []db.ListJobsRow) ([]maintenanceapi.MaintenanceJob, error) {
	var err error
	listed, ids := make([]maintenanceapi.MaintenanceJob, len(rows)), make([]uuid.UUID, len(rows))
	for index, row := range rows {
		if listed[index], err = convertJob(tx.Actor, row); err != nil {
			return nil, err
		}
		ids[index] = row.MaintenanceJob.ID
	}
	parts, err := db.New(tx).ListJobParts(ctx, db.ListJobPartsParams{CompanyID: tx.Actor.CompanyID, JobIds: ids})
	for _, part := range parts {
		job := &listed[slices.Index(ids, part.JobID)]
		job.Parts = append(job.Parts, maintenanceapi.MaintenancePart{
			ItemID: part.ItemID, Sku: part.Sku, ItemName: part.ItemName, Unit: part.Unit, HasIntegerQty: part.HasIntegerQty,
			Qty: part.Qty, AvailableQty: part.AvailableQty,
		})
	}
	return listed, err
}

func convertJob(actor *access.Actor, row db.ListJobsRow) (maintenanceapi.MaintenanceJob, error) {
	stored := row.MaintenanceJob
	canWork := actor.Can(commonapi.PermissionMaintenanceWrite) && stored.IsOpen
	job := maintenanceapi.MaintenanceJob{
		ID:             stored.ID,
		SiteID:         stored.SiteID,
		Number:         stored.Number,
		AssetID:        stored.AssetID,
		AssetName:      row.AssetName,
		PlanID:         stored.PlanID,
		Kind:           maintenanceapi.MaintenanceJobKind(stored.Kind),
		Title:          stored.Title,
		Notes:          stored.Notes,
		Status:         maintenanceapi.MaintenanceJobStatus(stored.Status),
		DueDate:        stored.DueDate,
		IsOverdue:      row.IsOverdue,
		Parts:          []maintenanceapi.MaintenancePart{},
		DowntimeMin:    stored.DowntimeMin,
		DownSince:      stored.DownSince,
		ExpectedUpDate: stored.ExpectedUpDate,
		AssigneeID:     stored.AssigneeID,
		AssigneeName:   row.AssigneeName,
		ReportedByName: row.ReportedByName,
		CreatedAt:      stored.CreatedAt,
		CompletedAt:    stored.CompletedAt,
		Version:        stored.Version,
		AllowedActions: access.ListActions(
			access.AllowIf(maintenanceapi.MaintenanceJobActionEdit, canWork),
			access.AllowIf(maintenanceapi.MaintenanceJobActionStart, canWork && stored.StartedAt == nil),
			access.AllowIf(maintenanceapi.MaintenanceJobActionComplete, canWork),
			access.AllowIf(maintenanceapi.MaintenanceJobActionCancel, canWork && !row.IsPlanDue),
		),
	}
	err := json.Unmarshal(stored.Checklist, &job.Checklist)
	return job, err
}
