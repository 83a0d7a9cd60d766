package maintenance

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/maintenance/internal/db"
	"taktline/server/internal/maintenance/maintenanceapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
)

func createAsset(ctx context.Context, tx *database.Tx, input maintenanceapi.AssetInput) (maintenanceapi.Asset, error) {
	if _, err := tx.Actor.GetSite(input.SiteID); err != nil {
		return maintenanceapi.Asset{}, err
	}
	if err := checkWorkCentre(ctx, tx, input.SiteID, input.WorkCentreID); err != nil {
		return maintenanceapi.Asset{}, err
	}
	id := uuid.Must(uuid.NewV7())
	err := db.New(tx).InsertAsset(ctx, db.InsertAssetParams{
		ID: id, CompanyID: tx.Actor.CompanyID, SiteID: input.SiteID, Name: strings.TrimSpace(input.Name),
		Barcode: optional.OmitZero(optional.TrimText(input.Barcode)), WorkCentreID: input.WorkCentreID,
		RunHours: optional.Get(input.RunHours), CountsOperationTime: shouldCountOperationTime(input),
	})
	if err != nil {
		return maintenanceapi.Asset{}, err
	}
	tx.Publish(commonapi.RecordTypeAsset, event.Created, id, input.SiteID)
	return getAsset(ctx, tx, id)
}

func updateAsset(ctx context.Context, tx *database.Tx, id uuid.UUID, input maintenanceapi.AssetInput) (maintenanceapi.Asset, error) {
	asset, err := lockAsset(ctx, tx, id)
	if err != nil {
		return maintenanceapi.Asset{}, err
	}
	if err := apperror.CheckVersion(input.Version, asset.Version); err != nil {
		return maintenanceapi.Asset{}, err
	}
	if err := checkWorkCentre(ctx, tx, asset.SiteID, input.WorkCentreID); err != nil {
		return maintenanceapi.Asset{}, err
	}
	err = db.New(tx).UpdateAsset(ctx, db.UpdateAssetParams{
		ID: id, CompanyID: tx.Actor.CompanyID, Name: strings.TrimSpace(input.Name), Barcode: optional.OmitZero(optional.TrimText(input.Barcode)),
		WorkCentreID: input.WorkCentreID, CountsOperationTime: shouldCountOperationTime(input),
	})
	if err != nil {
		return maintenanceapi.Asset{}, err
	}
	tx.Publish(commonapi.RecordTypeAsset, event.Updated, id, asset.SiteID)
	return getAsset(ctx, tx, id)
}

func setAssetArchived(ctx context.Context, tx *database.Tx, id uuid.UUID, isArchived bool) (maintenanceapi.Asset, error) {
	if _, err := lockAsset(ctx, tx, id); err != nil {
		return maintenanceapi.Asset{}, err
	}
	asset, err := getAsset(ctx, tx, id)
	if err != nil {
		return maintenanceapi.Asset{}, err
	}
	if isArchived && asset.OpenJobCount > 0 {
		return maintenanceapi.Asset{}, apperror.Conflict("has_open_jobs", "asset %s has %d open jobs", asset.Name, asset.OpenJobCount)
	}
	if err := db.New(tx).SetAssetArchived(ctx, db.SetAssetArchivedParams{ID: id, CompanyID: tx.Actor.CompanyID, Archived: isArchived}); err != nil {
		return maintenanceapi.Asset{}, err
	}
	if err := openDueJobs(ctx, tx, id); err != nil {
		return maintenanceapi.Asset{}, err
	}
	tx.Publish(commonapi.RecordTypeAsset, event.Updated, id, asset.SiteID)
	return getAsset(ctx, tx, id)
}

func shouldCountOperationTime(input maintenanceapi.AssetInput) bool {
	return input.WorkCentreID != nil && optional.GetOr(input.CountsOperationTime, true)
}

func checkWorkCentre(ctx context.Context, tx *database.Tx, siteID uuid.UUID, workCentreID *uuid.UUID) error {
	if workCentreID == nil {
		return nil
	}
	exists, err := db.New(tx).HasWorkCentre(ctx, db.HasWorkCentreParams{ID: *workCentreID, CompanyID: tx.Actor.CompanyID, SiteID: siteID})
	if err == nil && !exists {
		return apperror.NotFound(commonapi.RecordTypeWorkCentre, *workCentreID).WithField("work_centre_id")
	}
	return err
}

func lockAssets(ctx context.Context, tx *database.Tx, ids ...uuid.UUID) ([]db.Asset, error) {
	return db.New(tx).LockAssets(ctx, db.LockAssetsParams{Ids: ids, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
}

func lockAsset(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.Asset, error) {
	assets, err := lockAssets(ctx, tx, id)
	if err := database.RequireRow(assets, err, commonapi.RecordTypeAsset, id); err != nil {
		return db.Asset{}, err
	}
	return assets[0], nil
}

func lockActiveAsset(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.Asset, error) {
	asset, err := lockAsset(ctx, tx, id)
	if err == nil && asset.Archived {
		return asset, apperror.InvalidStatus("maintain", asset.Name, maintenanceapi.AssetStatusArchived)
	}
	return asset, err
}
