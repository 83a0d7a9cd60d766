package maintenance

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"taktline/server/internal/maintenance/internal/db"
	"taktline/server/internal/maintenance/maintenanceapi"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
)

const maxBreakdownTitleLength = 80

// reportBreakdown opens a breakdown job. While one is open, a further report is added to its notes.
func reportBreakdown(ctx context.Context, tx *database.Tx, assetID uuid.UUID, input maintenanceapi.BreakdownInput) (maintenanceapi.Asset, error) {
	asset, err := lockActiveAsset(ctx, tx, assetID)
	if err != nil {
		return maintenanceapi.Asset{}, err
	}
	description := strings.TrimSpace(input.Description)
	downSince := getStopTime(tx, optional.GetOr(input.IsDown, true))
	openJobIDs, err := db.New(tx).AppendBreakdownReport(ctx, db.AppendBreakdownReportParams{
		CompanyID: asset.CompanyID, AssetID: assetID, Description: description, DownSince: downSince,
	})
	if err != nil {
		return maintenanceapi.Asset{}, err
	}
	if len(openJobIDs) > 0 {
		tx.Publish(commonapi.RecordTypeMaintenanceJob, event.Updated, openJobIDs[0], asset.SiteID)
		tx.Publish(commonapi.RecordTypeAsset, event.Updated, assetID, asset.SiteID)
		return getAsset(ctx, tx, assetID)
	}
	job := newJob{kind: maintenanceapi.MaintenanceJobKindBreakdown, downSince: downSince, reportedBy: optional.OmitZero(tx.Actor.UserID)}
	job.title, job.notes = splitReport(description)
	if _, err := openJob(ctx, tx, asset, job); err != nil {
		return maintenanceapi.Asset{}, err
	}
	tx.Publish(commonapi.RecordTypeAsset, verbBrokeDown, assetID, asset.SiteID)
	return getAsset(ctx, tx, assetID)
}

// splitReport returns the start of the first line as the title, and the whole description as notes if it is longer.
func splitReport(description string) (title, notes string) {
	title, _, _ = strings.Cut(description, "\n")
	if characters := []rune(title); len(characters) > maxBreakdownTitleLength {
		title = string(characters[:maxBreakdownTitleLength]) + "…"
	}
	if title == description {
		return title, ""
	}
	return title, description
}

func getStopTime(tx *database.Tx, isDown bool) *time.Time {
	if !isDown {
		return nil
	}
	return &tx.Now
}
