package engineering

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/engineering/engineeringapi"
	"taktline/server/internal/engineering/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
)

func listWorkCentres(ctx context.Context, tx *database.Tx, filter engineeringapi.ListWorkCentresParams) (engineeringapi.WorkCentrePage, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return engineeringapi.WorkCentrePage{}, err
	}
	page, err := paging.ParsePage[string](filter.Limit, filter.Cursor)
	if err != nil {
		return engineeringapi.WorkCentrePage{}, err
	}
	rows, err := db.New(tx).ListWorkCentres(ctx, db.ListWorkCentresParams{
		CompanyID: tx.Actor.CompanyID,
		SiteIds:   siteIDs,
		Archived:  new(optional.Get(filter.Status) == engineeringapi.WorkCentreStatusFilterArchived),
		Pattern:   paging.BuildSearchPattern(filter.Q),
		AfterName: page.AfterValue,
		AfterID:   page.AfterID,
		RowLimit:  page.RowLimit,
	})
	if err != nil {
		return engineeringapi.WorkCentrePage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListWorkCentresRow) paging.Key[string] {
		return paging.Key[string]{Value: row.SortName, ID: row.WorkCentre.ID}
	})
	workCentres := make([]engineeringapi.WorkCentre, len(rows))
	for index, row := range rows {
		workCentres[index] = convertWorkCentre(tx.Actor, row)
	}
	return engineeringapi.WorkCentrePage{Data: workCentres, NextCursor: nextCursor}, err
}

func getWorkCentre(ctx context.Context, tx *database.Tx, id uuid.UUID) (engineeringapi.WorkCentre, error) {
	rows, err := db.New(tx).ListWorkCentres(ctx, db.ListWorkCentresParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), ID: &id, RowLimit: 1,
	})
	if err := database.RequireRow(rows, err, commonapi.RecordTypeWorkCentre, id); err != nil {
		return engineeringapi.WorkCentre{}, err
	}
	return convertWorkCentre(tx.Actor, rows[0]), nil
}

func convertWorkCentre(actor *access.Actor, row db.ListWorkCentresRow) engineeringapi.WorkCentre {
	stored := row.WorkCentre
	canWrite := actor.Can(commonapi.PermissionBomWrite)
	return engineeringapi.WorkCentre{
		ID:                    stored.ID,
		SiteID:                stored.SiteID,
		SiteName:              row.SiteName,
		Name:                  stored.Name,
		CapacityMinPerDay:     stored.CapacityMinPerDay,
		HourlyRate:            actor.RevealCost(stored.HourlyRate),
		Archived:              stored.Archived,
		Version:               stored.Version,
		QueuedOperationCount:  row.OperationCount,
		RunningOperationCount: row.RunningCount,
		QueuedMinutes:         row.Minutes,
		AllowedActions: access.ListActions(
			access.AllowIf(engineeringapi.WorkCentreActionEdit, canWrite),
			access.AllowIf(engineeringapi.WorkCentreActionArchive, canWrite && !stored.Archived),
			access.AllowIf(engineeringapi.WorkCentreActionRestore, canWrite && stored.Archived),
			access.AllowIf(engineeringapi.WorkCentreActionDelete, canWrite && row.OperationCount == 0),
		),
	}
}
