package maintenance

import (
	"context"

	"taktline/server/internal/maintenance/internal/db"
	"taktline/server/internal/maintenance/maintenanceapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/paging"
)

func listMeterReadings(ctx context.Context, tx *database.Tx, filter maintenanceapi.ListMeterReadingsParams) (maintenanceapi.MeterReadingPage, error) {
	page, err := paging.ParsePage[struct{}](filter.Limit, filter.Cursor)
	if err != nil {
		return maintenanceapi.MeterReadingPage{}, err
	}
	rows, err := db.New(tx).ListMeterReadings(ctx, db.ListMeterReadingsParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), AssetID: filter.AssetID, AfterID: page.AfterID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return maintenanceapi.MeterReadingPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListMeterReadingsRow) paging.Key[struct{}] { return paging.Key[struct{}]{ID: row.ID} })
	readings := make([]maintenanceapi.MeterReading, len(rows))
	for index, row := range rows {
		readings[index] = maintenanceapi.MeterReading{ID: row.ID, AssetID: row.AssetID, RunHours: row.RunHours, UserName: row.UserName, At: row.At}
	}
	return maintenanceapi.MeterReadingPage{Data: readings, NextCursor: nextCursor}, err
}
