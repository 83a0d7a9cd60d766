package planning

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/planning/internal/mrp"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/paging"
)

func explainSuggestion(ctx context.Context, tx *database.Tx, id uuid.UUID) (planningapi.MrpExplanation, error) {
	row, err := getSuggestionRow(ctx, tx, id)
	if err != nil {
		return planningapi.MrpExplanation{}, err
	}
	stored := row.MrpSuggestion
	graph, err := loadDemandGraph(ctx, tx, stored.RunID, []uuid.UUID{stored.ItemID})
	if err != nil {
		return planningapi.MrpExplanation{}, err
	}
	requirement := graph.requirements[stored.ItemID]
	explanation := planningapi.MrpExplanation{
		Demands:        graph.convertEntries(requirement.Demands),
		Supplies:       graph.convertEntries(requirement.Supplies),
		CustomerOrders: graph.traceCustomerOrders(requirement.Demands),
	}
	_, dueDate := computeOrderDates(stored, row.RunDate)
	for _, balance := range requirement.ProjectStock(row.RunDate, mrp.Entry{Date: dueDate, Qty: stored.Qty}) {
		explanation.Projection = append(explanation.Projection, planningapi.ProjectedStock(balance))
	}
	explanation.Suggestion, err = convertSuggestion(tx, row)
	return explanation, err
}

func listExpediteNotices(ctx context.Context, tx *database.Tx, runID uuid.UUID, filter planningapi.ListExpediteNoticesParams) (planningapi.ExpediteNoticePage, error) {
	run, err := getRunHeader(ctx, tx, runID)
	if err != nil {
		return planningapi.ExpediteNoticePage{}, err
	}
	page, err := paging.ParsePage[struct{}](filter.Limit, filter.Cursor)
	if err != nil {
		return planningapi.ExpediteNoticePage{}, err
	}
	items, err := db.New(tx).ListItemsWithLateSupply(ctx, db.ListItemsWithLateSupplyParams{
		CompanyID: tx.Actor.CompanyID, RunID: runID, AfterID: page.AfterID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return planningapi.ExpediteNoticePage{}, err
	}
	items, nextCursor, err := paging.CutPage(page, items, func(item db.ListItemsWithLateSupplyRow) paging.Key[struct{}] {
		return paging.Key[struct{}]{ID: item.ID}
	})
	if err != nil {
		return planningapi.ExpediteNoticePage{}, err
	}
	itemIDs := make([]uuid.UUID, len(items))
	for index, item := range items {
		itemIDs[index] = item.ID
	}
	graph, err := loadDemandGraph(ctx, tx, runID, itemIDs)
	if err != nil {
		return planningapi.ExpediteNoticePage{}, err
	}
	notices := []planningapi.ExpediteNotice{}
	for _, item := range items {
		for _, late := range graph.requirements[item.ID].ListLateSupplies(run.RunDate) {
			notices = append(notices, planningapi.ExpediteNotice{
				ItemID:         item.ID,
				Sku:            item.Sku,
				ItemName:       item.Name,
				Unit:           item.Unit,
				Supply:         graph.convertEntry(late.Supply),
				LateQty:        mrp.SumEntries(late.Demands),
				NeedDate:       late.Demands[0].Date,
				CustomerOrders: graph.traceCustomerOrders(late.Demands),
			})
		}
	}
	return planningapi.ExpediteNoticePage{Data: notices, NextCursor: nextCursor}, nil
}
