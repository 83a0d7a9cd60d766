package planning

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/planning/internal/mrp"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
)

const maxDraftBomItemCount = 50

func computeRun(ctx context.Context, tx *database.Tx, input planningapi.MrpRunInput) (runResult, error) {
	site, err := tx.Actor.GetSite(input.SiteID)
	if err != nil {
		return runResult{}, err
	}
	version, err := db.New(tx).GetCurrentRunVersion(ctx, db.GetCurrentRunVersionParams{CompanyID: tx.Actor.CompanyID, SiteID: site.ID})
	if err != nil {
		return runResult{}, err
	}
	loaded, err := loadPlant(ctx, tx, site, nil)
	if err != nil {
		return runResult{}, err
	}
	result := runResult{run: db.InsertRunParams{
		ID:                     uuid.Must(uuid.NewV7()),
		CompanyID:              tx.Actor.CompanyID,
		SiteID:                 site.ID,
		HorizonDays:            input.HorizonDays,
		RunDate:                loaded.today,
		BeyondHorizonLineCount: loaded.addSalesDemands(int(input.HorizonDays)),
		Version:                version,
	}}
	items := loaded.listItems()
	suggestions, err := mrp.ComputeSuggestions(items, loaded.today)
	if err != nil {
		return runResult{}, err
	}
	slices.SortFunc(suggestions, func(first, second mrp.Suggestion) int {
		if first.NeedBy != second.NeedBy {
			return first.NeedBy.Compare(second.NeedBy)
		}
		return cmp.Compare(loaded.items[first.Item.ID].name, loaded.items[second.Item.ID].name)
	})
	if result.suggestions, err = buildSuggestionRows(ctx, tx, result.run, suggestions); err != nil {
		return runResult{}, err
	}
	if result.run.DraftBomItemIds, err = listDraftBomItems(ctx, tx, loaded); err != nil {
		return runResult{}, err
	}
	result.requirements, err = buildRequirementRows(result.run, items)
	return result, err
}

// addSalesDemands adds the lines promised within horizonDays, and takes the reservations of the others out of stock.
func (p *plant) addSalesDemands(horizonDays int) (beyondHorizonLineCount int32) {
	horizonDate := p.today.AddDays(horizonDays)
	for _, line := range p.salesLines {
		if !line.PromisedDate.After(horizonDate) {
			p.addDemand(line.ItemID, mrp.Entry{Type: mrp.FromSalesOrder, OrderID: line.SalesOrderID, Date: line.PromisedDate, Qty: line.QtyOpen})
		} else if item := p.items[line.ItemID]; item != nil {
			item.Stock = item.Stock.Sub(line.ReservedQty)
			beyondHorizonLineCount++
		}
	}
	return beyondHorizonLineCount
}

// listDraftBomItems returns the finished or demanded items whose only BOM is a draft.
func listDraftBomItems(ctx context.Context, tx *database.Tx, loaded *plant) ([]uuid.UUID, error) {
	candidateIDs, err := db.New(tx).ListItemsWithDraftBom(ctx, db.ListItemsWithDraftBomParams{CompanyID: tx.Actor.CompanyID})
	itemIDs := []uuid.UUID{}
	for _, itemID := range candidateIDs {
		if item := loaded.items[itemID]; item != nil && !item.HasBom && (item.isFinished || len(item.Demands) > 0) {
			itemIDs = append(itemIDs, itemID)
		}
	}
	return itemIDs[:min(len(itemIDs), maxDraftBomItemCount)], err
}

func buildSuggestionRows(ctx context.Context, tx *database.Tx, run db.InsertRunParams, suggestions []mrp.Suggestion) ([]db.CopySuggestionsParams, error) {
	rows := make([]db.CopySuggestionsParams, len(suggestions))
	buysByItem := map[uuid.UUID]*db.CopySuggestionsParams{}
	var boughtItemIDs []uuid.UUID
	for index, suggestion := range suggestions {
		item := suggestion.Item
		rows[index] = db.CopySuggestionsParams{
			ID:           uuid.Must(uuid.NewV7()),
			CompanyID:    run.CompanyID,
			SiteID:       run.SiteID,
			RunID:        run.ID,
			ItemID:       item.ID,
			Action:       string(planningapi.MrpSuggestionActionMake),
			Qty:          suggestion.Qty,
			SuggestedQty: suggestion.Qty,
			GrossQty:     suggestion.Gross,
			StockQty:     item.Stock,
			SupplyQty:    suggestion.Supply,
			SafetyStock:  item.SafetyStock,
			DemandDate:   suggestion.DemandDate,
			NeedBy:       suggestion.NeedBy,
			GroupKey:     makeGroupKey,
			Position:     int32(index),
		}
		if !item.HasBom {
			rows[index].Action = string(planningapi.MrpSuggestionActionBuy)
			buysByItem[item.ID] = &rows[index]
			boughtItemIDs = append(boughtItemIDs, item.ID)
		}
	}
	sources, err := db.New(tx).ListItemSourcing(ctx, db.ListItemSourcingParams{CompanyID: run.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), ItemIds: boughtItemIDs})
	for _, source := range sources {
		buy := buysByItem[source.ID]
		buy.SupplierID, buy.UnitCost, buy.GroupKey = source.SupplierID, source.UnitCost, buildBuyGroupKey(optional.Get(source.SupplierName))
	}
	return rows, err
}

func buildRequirementRows(run db.InsertRunParams, items []*mrp.Item) ([]db.CopyRequirementsParams, error) {
	var rows []db.CopyRequirementsParams
	for _, item := range items {
		if len(item.Demands) == 0 && item.SafetyStock.LessThanOrEqual(item.Stock) {
			continue
		}
		encoded, err := json.Marshal(&item.Requirement)
		if err != nil {
			return nil, fmt.Errorf("encode the requirement of item %s: %w", item.ID, err)
		}
		rows = append(rows, db.CopyRequirementsParams{
			CompanyID:     run.CompanyID,
			RunID:         run.ID,
			ItemID:        item.ID,
			HasLateSupply: len(item.ListLateSupplies(run.RunDate)) > 0,
			Requirement:   encoded,
		})
	}
	return rows, nil
}
