package planning

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/planning/internal/mrp"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/idempotency"
	"taktline/server/internal/platform/optional"
)

const (
	keptRunCount         = 10
	maxDraftBomItemCount = 50
	maxRunAttemptCount   = 3
)

var errStaleSnapshot = apperror.Conflict("planning_busy", "suggestions of the site were accepted during the run")

// runResult holds the rows of a computed run.
type runResult struct {
	run          db.InsertRunParams
	suggestions  []db.CopySuggestionsParams
	requirements []db.CopyRequirementsParams
}

// CreateRun runs MRP inside tx. Unlike the route, it does not read from one snapshot.
func CreateRun(ctx context.Context, tx *database.Tx, input planningapi.MrpRunInput) (planningapi.MrpRun, error) {
	result, err := computeRun(ctx, tx, input)
	if err != nil {
		return planningapi.MrpRun{}, err
	}
	return storeRun(ctx, tx, result)
}

// createRunFromSnapshot computes a run on one snapshot and stores it in a second transaction.
// It starts again if an acceptance in between has created orders that the snapshot lacks.
func createRunFromSnapshot(ctx context.Context, pool *database.DB, input planningapi.MrpRunInput, key *uuid.UUID) (planningapi.MrpRun, error) {
	for attemptCount := 1; ; attemptCount++ {
		result, err := database.ReadSnapshot(ctx, pool, func(tx *database.Tx) (runResult, error) { return computeRun(ctx, tx, input) })
		if err != nil {
			return planningapi.MrpRun{}, err
		}
		run, err := database.Transact(ctx, pool, func(tx *database.Tx) (planningapi.MrpRun, error) {
			if key == nil {
				return storeRun(ctx, tx, result)
			}
			return storeRunOnce(ctx, tx, result, *key)
		})
		if !errors.Is(err, errStaleSnapshot) || attemptCount == maxRunAttemptCount {
			return run, err
		}
	}
}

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

func storeRunOnce(ctx context.Context, tx *database.Tx, result runResult, key uuid.UUID) (run planningapi.MrpRun, err error) {
	request := fmt.Appendf(nil, "/mrp-runs %s %d", result.run.SiteID, result.run.HorizonDays)
	response, err := idempotency.RunOnce(ctx, tx, idempotency.Key{ID: key}, request, func() (idempotency.Response, error) {
		stored, err := storeRun(ctx, tx, result)
		if err != nil {
			return idempotency.Response{}, err
		}
		body, err := json.Marshal(stored)
		return idempotency.Response{Status: http.StatusCreated, Body: body}, err
	})
	if err == nil {
		err = json.Unmarshal(response.Body, &run)
	}
	return run, err
}

func storeRun(ctx context.Context, tx *database.Tx, result runResult) (planningapi.MrpRun, error) {
	if err := replaceCurrentRun(ctx, tx, result.run); err != nil {
		return planningapi.MrpRun{}, err
	}
	queries := db.New(tx)
	if _, err := queries.CopySuggestions(ctx, result.suggestions); err != nil {
		return planningapi.MrpRun{}, err
	}
	if _, err := queries.CopyRequirements(ctx, result.requirements); err != nil {
		return planningapi.MrpRun{}, err
	}
	if err := refreshStatistics(ctx, tx, len(result.suggestions)); err != nil {
		return planningapi.MrpRun{}, err
	}
	if err := refreshRunTotals(ctx, tx, result.run.ID); err != nil {
		return planningapi.MrpRun{}, err
	}
	tx.Publish(commonapi.RecordTypeMrpRun, event.Created, result.run.ID, result.run.SiteID)
	return getRun(ctx, tx, result.run.ID)
}

// refreshRunTotals must follow every change of the suggestions of runIDs, under the lock of their sites.
func refreshRunTotals(ctx context.Context, tx *database.Tx, runIDs ...uuid.UUID) error {
	return db.New(tx).RefreshRunTotals(ctx, db.RefreshRunTotalsParams{
		CompanyID: tx.Actor.CompanyID, RunIds: runIDs, CurrencyDigits: tx.Actor.Currency.Digits,
	})
}

func replaceCurrentRun(ctx context.Context, tx *database.Tx, run db.InsertRunParams) error {
	if err := lockSite(ctx, tx, run.SiteID); err != nil {
		return err
	}
	queries := db.New(tx)
	version, err := queries.GetCurrentRunVersion(ctx, db.GetCurrentRunVersionParams{CompanyID: run.CompanyID, SiteID: run.SiteID})
	if err != nil {
		return err
	}
	if version != run.Version {
		return errStaleSnapshot
	}
	if err := queries.SupersedeRun(ctx, db.SupersedeRunParams{CompanyID: run.CompanyID, SiteID: run.SiteID}); err != nil {
		return err
	}
	if err := queries.DeleteOldRuns(ctx, db.DeleteOldRunsParams{CompanyID: run.CompanyID, SiteID: run.SiteID, KeptCount: keptRunCount - 1}); err != nil {
		return err
	}
	return queries.InsertRun(ctx, run)
}
