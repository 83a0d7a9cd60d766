package maintenance

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/maintenance/internal/db"
	"taktline/server/internal/maintenance/maintenanceapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/money"
	"taktline/server/internal/platform/optional"
)

var minutesPerHour = decimal.NewFromInt(60)

// AddOperationTime adds minutes to the run_hours of the work centre's assets that count operation time, and evaluates
// their plans. minutes is negative if a late booking shortens the worked time.
func AddOperationTime(ctx context.Context, tx *database.Tx, workCentreID uuid.UUID, minutes decimal.Decimal) error {
	if minutes.IsZero() {
		return nil
	}
	assets, err := db.New(tx).AddRunHours(ctx, db.AddRunHoursParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), WorkCentreID: workCentreID,
		Hours: minutes.DivRound(minutesPerHour, money.QuantityPlaces),
	})
	if err != nil || len(assets) == 0 {
		return err
	}
	assetIDs := make([]uuid.UUID, len(assets))
	for index, asset := range assets {
		assetIDs[index] = asset.ID
		tx.Publish(commonapi.RecordTypeAsset, event.Updated, asset.ID, asset.SiteID)
	}
	if minutes.IsNegative() {
		return db.New(tx).LowerPlanBaselines(ctx, db.LowerPlanBaselinesParams{CompanyID: tx.Actor.CompanyID, AssetIds: assetIDs})
	}
	return openDueJobs(ctx, tx, assetIDs...)
}

// createMeterReading sets an asset's run_hours to the reading, and evaluates its plans.
func createMeterReading(ctx context.Context, tx *database.Tx, input maintenanceapi.MeterReadingInput) (maintenanceapi.MeterReading, error) {
	asset, err := lockActiveAsset(ctx, tx, input.AssetID)
	if err != nil {
		return maintenanceapi.MeterReading{}, err
	}
	if input.RunHours.LessThan(asset.RunHours) && !optional.Get(input.ConfirmLower) {
		return maintenanceapi.MeterReading{}, apperror.Conflict("lower_reading", "run_hours %s is below the asset's %s", input.RunHours, asset.RunHours).
			WithValue("run_hours", asset.RunHours)
	}
	queries := db.New(tx)
	reading := maintenanceapi.MeterReading{ID: uuid.Must(uuid.NewV7()), AssetID: asset.ID, RunHours: input.RunHours, At: tx.Now}
	err = queries.InsertMeterReading(ctx, db.InsertMeterReadingParams{
		ID: reading.ID, CompanyID: asset.CompanyID, SiteID: asset.SiteID, AssetID: asset.ID, RunHours: input.RunHours,
		UserID: optional.OmitZero(tx.Actor.UserID),
	})
	if err != nil {
		return reading, err
	}
	if err := queries.SetRunHours(ctx, db.SetRunHoursParams{ID: asset.ID, CompanyID: asset.CompanyID, RunHours: input.RunHours}); err != nil {
		return reading, err
	}
	if err := queries.LowerPlanBaselines(ctx, db.LowerPlanBaselinesParams{CompanyID: asset.CompanyID, AssetIds: []uuid.UUID{asset.ID}}); err != nil {
		return reading, err
	}
	tx.Publish(commonapi.RecordTypeAsset, event.Updated, asset.ID, asset.SiteID)
	return reading, openDueJobs(ctx, tx, asset.ID)
}
