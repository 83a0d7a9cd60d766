package maintenance

import (
	"context"

	"taktline/server/internal/maintenance/maintenanceapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
)

func (h handlers) ListAssets(ctx context.Context, request maintenanceapi.ListAssetsRequestObject) (maintenanceapi.ListAssetsResponseObject, error) {
	page, err := listAssets(ctx, h.DB.Read(ctx), request.Params)
	return maintenanceapi.ListAssets200JSONResponse(page), err
}

func (h handlers) GetAsset(ctx context.Context, request maintenanceapi.GetAssetRequestObject) (maintenanceapi.GetAssetResponseObject, error) {
	asset, err := getAsset(ctx, h.DB.Read(ctx), request.ID)
	return maintenanceapi.GetAsset200JSONResponse(asset), err
}

func (h handlers) CreateAsset(ctx context.Context, request maintenanceapi.CreateAssetRequestObject) (maintenanceapi.CreateAssetResponseObject, error) {
	asset, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (maintenanceapi.Asset, error) {
		return createAsset(ctx, tx, *request.Body)
	})
	return maintenanceapi.CreateAsset201JSONResponse(asset), err
}

func (h handlers) UpdateAsset(ctx context.Context, request maintenanceapi.UpdateAssetRequestObject) (maintenanceapi.UpdateAssetResponseObject, error) {
	asset, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (maintenanceapi.Asset, error) {
		return updateAsset(ctx, tx, request.ID, *request.Body)
	})
	return maintenanceapi.UpdateAsset200JSONResponse(asset), err
}

func (h handlers) ArchiveAsset(ctx context.Context, request maintenanceapi.ArchiveAssetRequestObject) (maintenanceapi.ArchiveAssetResponseObject, error) {
	asset, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (maintenanceapi.Asset, error) {
		return setAssetArchived(ctx, tx, request.ID, true)
	})
	return maintenanceapi.ArchiveAsset200JSONResponse(asset), err
}

func (h handlers) RestoreAsset(ctx context.Context, request maintenanceapi.RestoreAssetRequestObject) (maintenanceapi.RestoreAssetResponseObject, error) {
	asset, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (maintenanceapi.Asset, error) {
		return setAssetArchived(ctx, tx, request.ID, false)
	})
	return maintenanceapi.RestoreAsset200JSONResponse(asset), err
}

func (h handlers) ReportBreakdown(ctx context.Context, request maintenanceapi.ReportBreakdownRequestObject) (maintenanceapi.ReportBreakdownResponseObject, error) {
	asset, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (maintenanceapi.Asset, error) {
		return reportBreakdown(ctx, tx, request.ID, *request.Body)
	})
	return maintenanceapi.ReportBreakdown200JSONResponse(asset), err
}

func (h handlers) ListMeterReadings(ctx context.Context, request maintenanceapi.ListMeterReadingsRequestObject) (maintenanceapi.ListMeterReadingsResponseObject, error) {
	page, err := listMeterReadings(ctx, h.DB.Read(ctx), request.Params)
	return maintenanceapi.ListMeterReadings200JSONResponse(page), err
}

func (h handlers) CreateMeterReading(ctx context.Context, request maintenanceapi.CreateMeterReadingRequestObject) (maintenanceapi.CreateMeterReadingResponseObject, error) {
	reading, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (maintenanceapi.MeterReading, error) {
		return createMeterReading(ctx, tx, *request.Body)
	})
	return maintenanceapi.CreateMeterReading201JSONResponse(reading), err
}

func (h handlers) ListMaintenancePlans(ctx context.Context, request maintenanceapi.ListMaintenancePlansRequestObject) (maintenanceapi.ListMaintenancePlansResponseObject, error) {
	page, err := listPlans(ctx, h.DB.Read(ctx), request.Params)
	return maintenanceapi.ListMaintenancePlans200JSONResponse(page), err
}

func (h handlers) GetMaintenancePlan(ctx context.Context, request maintenanceapi.GetMaintenancePlanRequestObject) (maintenanceapi.GetMaintenancePlanResponseObject, error) {
	plan, err := getPlan(ctx, h.DB.Read(ctx), request.ID)
	return maintenanceapi.GetMaintenancePlan200JSONResponse(plan), err
}

func (h handlers) CreateMaintenancePlan(ctx context.Context, request maintenanceapi.CreateMaintenancePlanRequestObject) (maintenanceapi.CreateMaintenancePlanResponseObject, error) {
	plan, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (maintenanceapi.MaintenancePlan, error) {
		return createPlan(ctx, tx, *request.Body)
	})
	return maintenanceapi.CreateMaintenancePlan201JSONResponse(plan), err
}

func (h handlers) UpdateMaintenancePlan(ctx context.Context, request maintenanceapi.UpdateMaintenancePlanRequestObject) (maintenanceapi.UpdateMaintenancePlanResponseObject, error) {
	plan, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (maintenanceapi.MaintenancePlan, error) {
		return updatePlan(ctx, tx, request.ID, *request.Body)
	})
	return maintenanceapi.UpdateMaintenancePlan200JSONResponse(plan), err
}

func (h handlers) ArchiveMaintenancePlan(ctx context.Context, request maintenanceapi.ArchiveMaintenancePlanRequestObject) (maintenanceapi.ArchiveMaintenancePlanResponseObject, error) {
	plan, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (maintenanceapi.MaintenancePlan, error) {
		return archivePlan(ctx, tx, request.ID)
	})
	return maintenanceapi.ArchiveMaintenancePlan200JSONResponse(plan), err
}

func (h handlers) ListMaintenanceJobs(ctx context.Context, request maintenanceapi.ListMaintenanceJobsRequestObject) (maintenanceapi.ListMaintenanceJobsResponseObject, error) {
	page, err := listJobs(ctx, h.DB.Read(ctx), request.Params)
	return maintenanceapi.ListMaintenanceJobs200JSONResponse(page), err
}

func (h handlers) GetMaintenanceJob(ctx context.Context, request maintenanceapi.GetMaintenanceJobRequestObject) (maintenanceapi.GetMaintenanceJobResponseObject, error) {
	job, err := getJob(ctx, h.DB.Read(ctx), request.ID)
	return maintenanceapi.GetMaintenanceJob200JSONResponse(job), err
}

func (h handlers) CreateMaintenanceJob(ctx context.Context, request maintenanceapi.CreateMaintenanceJobRequestObject) (maintenanceapi.CreateMaintenanceJobResponseObject, error) {
	job, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (maintenanceapi.MaintenanceJob, error) {
		return createJob(ctx, tx, *request.Body)
	})
	return maintenanceapi.CreateMaintenanceJob201JSONResponse(job), err
}

func (h handlers) UpdateMaintenanceJob(ctx context.Context, request maintenanceapi.UpdateMaintenanceJobRequestObject) (maintenanceapi.UpdateMaintenanceJobResponseObject, error) {
	job, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (maintenanceapi.MaintenanceJob, error) {
		return updateJob(ctx, tx, request.ID, *request.Body)
	})
	return maintenanceapi.UpdateMaintenanceJob200JSONResponse(job), err
}

func (h handlers) StartMaintenanceJob(ctx context.Context, request maintenanceapi.StartMaintenanceJobRequestObject) (maintenanceapi.StartMaintenanceJobResponseObject, error) {
	job, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (maintenanceapi.MaintenanceJob, error) {
		return startJob(ctx, tx, request.ID, optional.Get(request.Body.IsDown))
	})
	return maintenanceapi.StartMaintenanceJob200JSONResponse(job), err
}

func (h handlers) CompleteMaintenanceJob(ctx context.Context, request maintenanceapi.CompleteMaintenanceJobRequestObject) (maintenanceapi.CompleteMaintenanceJobResponseObject, error) {
	job, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (maintenanceapi.MaintenanceJob, error) {
		return completeJob(ctx, tx, request.ID, *request.Body)
	})
	return maintenanceapi.CompleteMaintenanceJob200JSONResponse(job), err
}

func (h handlers) CancelMaintenanceJob(ctx context.Context, request maintenanceapi.CancelMaintenanceJobRequestObject) (maintenanceapi.CancelMaintenanceJobResponseObject, error) {
	job, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (maintenanceapi.MaintenanceJob, error) {
		return cancelJob(ctx, tx, request.ID)
	})
	return maintenanceapi.CancelMaintenanceJob200JSONResponse(job), err
}
