package maintenance

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/maintenance/internal/db"
	"taktline/server/internal/maintenance/maintenanceapi"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
)

func listAssets(ctx context.Context, tx *database.Tx, filter maintenanceapi.ListAssetsParams) (maintenanceapi.AssetPage, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return maintenanceapi.AssetPage{}, err
	}
	page, err := paging.ParsePage[string](filter.Limit, filter.Cursor)
	if err != nil {
		return maintenanceapi.AssetPage{}, err
	}
	rows, err := db.New(tx).ListAssets(ctx, db.ListAssetsParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, WorkCentreID: filter.WorkCentreID, Pattern: paging.BuildSearchPattern(filter.Q),
		Status:    new(string(optional.GetOr(filter.Status, maintenanceapi.AssetStatusFilterActive))),
		AfterName: page.AfterValue, AfterID: page.AfterID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return maintenanceapi.AssetPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListAssetsRow) paging.Key[string] {
		return paging.Key[string]{Value: row.SortName, ID: row.Asset.ID}
	})
	result := maintenanceapi.AssetPage{Data: make([]maintenanceapi.Asset, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		result.Data[index] = convertAsset(tx.Actor, row)
	}
	if err != nil || page.AfterID != nil {
		return result, err
	}
	counts, err := db.New(tx).CountAssets(ctx, db.CountAssetsParams{CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs})
	result.Summary = &maintenanceapi.AssetSummary{RunningCount: counts.RunningCount, DueCount: counts.DueCount, DownCount: counts.DownCount}
	return result, err
}

func getAsset(ctx context.Context, tx *database.Tx, id uuid.UUID) (maintenanceapi.Asset, error) {
	rows, err := db.New(tx).ListAssets(ctx, db.ListAssetsParams{CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), ID: &id, RowLimit: 1})
	if err := database.RequireRow(rows, err, commonapi.RecordTypeAsset, id); err != nil {
		return maintenanceapi.Asset{}, err
	}
	return convertAsset(tx.Actor, rows[0]), nil
}

func convertAsset(actor *access.Actor, row db.ListAssetsRow) maintenanceapi.Asset {
	asset := row.Asset
	canWrite := actor.Can(commonapi.PermissionMaintenanceWrite)
	canMaintain := canWrite && !asset.Archived
	return maintenanceapi.Asset{
		ID:                  asset.ID,
		SiteID:              asset.SiteID,
		Name:                asset.Name,
		Barcode:             asset.Barcode,
		WorkCentreID:        asset.WorkCentreID,
		WorkCentreName:      row.WorkCentreName,
		RunHours:            asset.RunHours,
		CountsOperationTime: asset.CountsOperationTime,
		Status:              maintenanceapi.AssetStatus(row.Status),
		DownSince:           row.DownSince,
		OpenJobCount:        row.OpenJobCount,
		Archived:            asset.Archived,
		Version:             asset.Version,
		AllowedActions: access.ListActions(
			access.AllowIf(maintenanceapi.AssetActionEdit, canWrite),
			access.AllowIf(maintenanceapi.AssetActionArchive, canMaintain && row.OpenJobCount == 0),
			access.AllowIf(maintenanceapi.AssetActionRestore, canWrite && asset.Archived),
			access.AllowIf(maintenanceapi.AssetActionAddReading, canMaintain),
			access.AllowIf(maintenanceapi.AssetActionAddPlan, canMaintain),
			access.AllowIf(maintenanceapi.AssetActionAddJob, canMaintain),
			access.AllowIf(maintenanceapi.AssetActionReportBreakdown, !asset.Archived),
		),
	}
}
