package planning

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
)

// suggestionRecordType names a suggestion in errors. Events and audit entries are filed under its run.
const suggestionRecordType commonapi.RecordType = "mrp_suggestion"

// The group keys sort buys without a supplier first, then each supplier's buys, then the makes.
const makeGroupKey = "make"

func buildBuyGroupKey(supplierName string) string { return "buy " + strings.ToLower(supplierName) }

// suggestionKey is the position of a suggestion in the list.
type suggestionKey = db.GetSuggestionKeyRow

func listSuggestions(ctx context.Context, tx *database.Tx, filter planningapi.ListMrpSuggestionsParams) (planningapi.MrpSuggestionPage, error) {
	runIDs, err := resolveRunFilter(ctx, tx, filter)
	if err != nil {
		return planningapi.MrpSuggestionPage{}, err
	}
	page, err := paging.ParsePage[suggestionKey](filter.Limit, filter.Cursor)
	if err != nil {
		return planningapi.MrpSuggestionPage{}, err
	}
	after := optional.Get(page.AfterValue)
	rows, err := db.New(tx).ListSuggestions(ctx, db.ListSuggestionsParams{
		CompanyID:     tx.Actor.CompanyID,
		RunIds:        runIDs,
		Action:        (*string)(filter.Action),
		State:         (*string)(filter.Status),
		IsOverdue:     filter.IsOverdue,
		Pattern:       paging.BuildSearchPattern(filter.Q),
		AfterRunID:    after.RunID,
		AfterGroupKey: after.GroupKey,
		AfterPosition: after.Position,
		RowLimit:      page.RowLimit,
	})
	if err != nil {
		return planningapi.MrpSuggestionPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListSuggestionsRow) paging.Key[suggestionKey] {
		last := row.MrpSuggestion
		return paging.Key[suggestionKey]{Value: suggestionKey{RunID: last.RunID, GroupKey: last.GroupKey, Position: last.Position}, ID: last.ID}
	})
	if err != nil {
		return planningapi.MrpSuggestionPage{}, err
	}
	result := planningapi.MrpSuggestionPage{Data: make([]planningapi.MrpSuggestion, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		if result.Data[index], err = convertSuggestion(tx, row); err != nil {
			return planningapi.MrpSuggestionPage{}, err
		}
	}
	if len(runIDs) == 1 && page.AfterID == nil {
		run, err := getRun(ctx, tx, runIDs[0])
		result.Run = &run
		return result, err
	}
	return result, nil
}

func resolveRunFilter(ctx context.Context, tx *database.Tx, filter planningapi.ListMrpSuggestionsParams) ([]uuid.UUID, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return nil, err
	}
	if filter.RunID == nil {
		return db.New(tx).ListCurrentRunIDs(ctx, db.ListCurrentRunIDsParams{CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs})
	}
	_, err = getRunHeader(ctx, tx, *filter.RunID)
	return []uuid.UUID{*filter.RunID}, err
}

func getSuggestionRow(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.ListSuggestionsRow, error) {
	queries := db.New(tx)
	key, err := queries.GetSuggestionKey(ctx, db.GetSuggestionKeyParams{ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	if err != nil {
		return db.ListSuggestionsRow{}, database.MapNoRows(err, suggestionRecordType, id)
	}
	rows, err := queries.ListSuggestions(ctx, db.ListSuggestionsParams{
		CompanyID: tx.Actor.CompanyID, RunIds: []uuid.UUID{key.RunID}, RowLimit: 1,
		AfterRunID: key.RunID, AfterGroupKey: key.GroupKey, AfterPosition: key.Position - 1,
	})
	if err != nil {
		return db.ListSuggestionsRow{}, err
	}
	// The list leaves out a suggestion whose item has been deleted.
	if len(rows) == 0 || rows[0].MrpSuggestion.ID != id {
		return db.ListSuggestionsRow{}, apperror.NotFound(suggestionRecordType, id)
	}
	return rows[0], nil
}

func getState(stored db.MrpSuggestion, isRunCurrent bool) planningapi.MrpSuggestionState {
	state := planningapi.MrpSuggestionState(stored.State)
	if state == planningapi.MrpSuggestionStateOpen && !isRunCurrent {
		return planningapi.MrpSuggestionStateSuperseded
	}
	return state
}

func isBuy(stored db.MrpSuggestion) bool {
	return stored.Action == string(planningapi.MrpSuggestionActionBuy)
}

// computeOrderDates returns when the order of a suggestion starts and is due if it is accepted today.
func computeOrderDates(stored db.MrpSuggestion, today calendar.Date) (startDate, dueDate calendar.Date) {
	startDate = calendar.Later(today, stored.NeedBy)
	return startDate, startDate.AddDays(stored.DemandDate.DaysSince(stored.NeedBy))
}

func getOrderType(stored db.MrpSuggestion) commonapi.RecordType {
	if isBuy(stored) {
		return commonapi.RecordTypePurchaseOrder
	}
	return commonapi.RecordTypeWorkOrder
}

func convertSuggestion(tx *database.Tx, row db.ListSuggestionsRow) (planningapi.MrpSuggestion, error) {
	stored := row.MrpSuggestion
	site, err := tx.Actor.GetSite(stored.SiteID)
	if err != nil {
		return planningapi.MrpSuggestion{}, err
	}
	state := getState(stored, row.IsCurrent)
	canChange := state == planningapi.MrpSuggestionStateOpen && tx.Actor.Can(commonapi.PermissionMrpWrite)
	suggestion := planningapi.MrpSuggestion{
		ID:            stored.ID,
		RunID:         stored.RunID,
		SiteID:        stored.SiteID,
		ItemID:        stored.ItemID,
		Sku:           row.Sku,
		ItemName:      row.ItemName,
		Unit:          row.Unit,
		HasIntegerQty: row.HasIntegerQty,
		Action:        planningapi.MrpSuggestionAction(stored.Action),
		State:         state,
		Qty:           stored.Qty,
		SuggestedQty:  stored.SuggestedQty,
		GrossQty:      stored.GrossQty,
		StockQty:      stored.StockQty,
		SupplyQty:     stored.SupplyQty,
		SafetyStock:   stored.SafetyStock,
		NetQty:        stored.GrossQty.Sub(stored.StockQty).Sub(stored.SupplyQty).Add(stored.SafetyStock),
		MinOrderQty:   row.MinOrderQty,
		OrderMultiple: row.OrderMultiple,
		DemandDate:    stored.DemandDate,
		NeedBy:        stored.NeedBy,
		LeadTimeDays:  stored.DemandDate.DaysSince(stored.NeedBy),
		OverdueDays:   max(site.GetDate(tx.Now).DaysSince(stored.NeedBy), 0),
		SupplierID:    stored.SupplierID,
		SupplierName:  row.SupplierName,
		Version:       stored.Version,
		AllowedActions: access.ListActions(
			access.AllowIf(planningapi.MrpSuggestionCommandAccept, canChange),
			access.AllowIf(planningapi.MrpSuggestionCommandDismiss, canChange),
			access.AllowIf(planningapi.MrpSuggestionCommandEdit, canChange),
		),
	}
	if isBuy(stored) {
		suggestion.UnitCost = tx.Actor.RevealCost(stored.UnitCost)
		suggestion.TotalCost = tx.Actor.RevealCost(tx.Actor.Currency.Round(stored.Qty.Mul(stored.UnitCost)))
	}
	if row.OrderNumber != "" {
		suggestion.Order = &commonapi.RecordLink{Type: getOrderType(stored), ID: *stored.OrderID, Label: row.OrderNumber}
	}
	return suggestion, nil
}
