package planning

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/paging"
)

func listRuns(ctx context.Context, tx *database.Tx, filter planningapi.ListMrpRunsParams) (planningapi.MrpRunPage, error) {
	loadRows := func(page paging.SitePage) ([]planningapi.MrpRun, error) {
		return loadRuns(ctx, tx, db.ListRunsParams{SiteIds: page.SiteIDs, AfterID: page.AfterID, RowLimit: page.RowLimit})
	}
	runs, nextCursor, err := paging.LoadSitePage(tx.Actor, filter.SiteID, filter.Limit, filter.Cursor, loadRows,
		func(run planningapi.MrpRun) uuid.UUID { return run.ID })
	return planningapi.MrpRunPage{Data: runs, NextCursor: nextCursor}, err
}

func getRun(ctx context.Context, tx *database.Tx, id uuid.UUID) (planningapi.MrpRun, error) {
	runs, err := loadRuns(ctx, tx, db.ListRunsParams{SiteIds: tx.Actor.GetSiteIDs(), ID: &id, RowLimit: 1})
	if err := database.RequireRow(runs, err, commonapi.RecordTypeMrpRun, id); err != nil {
		return planningapi.MrpRun{}, err
	}
	return runs[0], nil
}

func getRunHeader(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.GetRunHeaderRow, error) {
	header, err := db.New(tx).GetRunHeader(ctx, db.GetRunHeaderParams{ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	return header, database.MapNoRows(err, commonapi.RecordTypeMrpRun, id)
}

func loadRuns(ctx context.Context, tx *database.Tx, filter db.ListRunsParams) ([]planningapi.MrpRun, error) {
	filter.CompanyID = tx.Actor.CompanyID
	rows, err := db.New(tx).ListRuns(ctx, filter)
	if err != nil {
		return nil, err
	}
	runs := make([]planningapi.MrpRun, len(rows))
	for index, row := range rows {
		runs[index] = planningapi.MrpRun{
			ID:                     row.MrpRun.ID,
			SiteID:                 row.MrpRun.SiteID,
			HorizonDays:            row.MrpRun.HorizonDays,
			RunDate:                row.MrpRun.RunDate,
			CreatedAt:              row.MrpRun.CreatedAt,
			IsCurrent:              row.MrpRun.IsCurrent,
			BeyondHorizonLineCount: int(row.MrpRun.BeyondHorizonLineCount),
			SuggestionCount:        int(row.SuggestionCount),
			OpenBuyCount:           int(row.OpenBuyCount),
			OpenMakeCount:          int(row.OpenMakeCount),
			OpenOverdueCount:       int(row.OpenOverdueCount),
			OpenBuyCost:            tx.Actor.RevealCost(row.OpenBuyCost),
			MissingSupplierCount:   int(row.MissingSupplierCount),
			ExpediteItemCount:      int(row.ExpediteItemCount),
		}
		if err := json.Unmarshal(row.DraftBomItems, &runs[index].DraftBomItems); err != nil {
			return nil, err
		}
	}
	return runs, nil
}
