package planning

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/production"
	"taktline/server/internal/purchasing"
)

// acceptRun accepts every open suggestion of a run that has the input's action, or any action.
func acceptRun(ctx context.Context, tx *database.Tx, runID uuid.UUID, input planningapi.MrpRunAcceptanceInput) (planningapi.MrpAcceptance, error) {
	run, err := getRunHeader(ctx, tx, runID)
	if err != nil {
		return planningapi.MrpAcceptance{}, err
	}
	if !run.IsCurrent {
		return planningapi.MrpAcceptance{}, newSupersededError(runID)
	}
	ids, err := db.New(tx).ListOpenSuggestionIDs(ctx, db.ListOpenSuggestionIDsParams{
		CompanyID: tx.Actor.CompanyID, RunID: runID, Action: (*string)(input.Action),
	})
	if err != nil {
		return planningapi.MrpAcceptance{}, err
	}
	return acceptSuggestions(ctx, tx, planningapi.MrpAcceptanceInput{Ids: ids, SupplierID: input.SupplierID})
}

func acceptSuggestions(ctx context.Context, tx *database.Tx, input planningapi.MrpAcceptanceInput) (planningapi.MrpAcceptance, error) {
	rows, err := lockSuggestions(ctx, tx, input.Ids)
	if err != nil {
		return planningapi.MrpAcceptance{}, err
	}
	supplierName, err := loadSupplierName(ctx, tx, input.SupplierID)
	if err != nil {
		return planningapi.MrpAcceptance{}, err
	}
	openBySite, err := groupOpenSuggestions(rows, input.SupplierID)
	if err != nil {
		return planningapi.MrpAcceptance{}, err
	}
	acceptance := planningapi.MrpAcceptance{PurchaseOrders: []commonapi.RecordLink{}, WorkOrders: []commonapi.RecordLink{}}
	accepted := db.MarkSuggestionsAcceptedParams{CompanyID: tx.Actor.CompanyID, SupplierID: input.SupplierID, GroupKey: buildBuyGroupKey(supplierName)}
	for _, site := range tx.Actor.Sites {
		if suggestions := openBySite[site.ID]; len(suggestions) > 0 {
			if err := createOrders(ctx, tx, suggestions, site.GetDate(tx.Now), accepted); err != nil {
				return planningapi.MrpAcceptance{}, err
			}
			acceptance.AcceptedCount += len(suggestions)
		}
	}
	if err := refreshRunTotals(ctx, tx, listRunIDs(rows)...); err != nil {
		return planningapi.MrpAcceptance{}, err
	}
	orders, err := db.New(tx).ListAcceptedOrders(ctx, db.ListAcceptedOrdersParams{CompanyID: tx.Actor.CompanyID, Ids: input.Ids})
	for _, order := range orders {
		link := commonapi.RecordLink{Type: commonapi.RecordType(order.RecordType), ID: order.ID, Label: order.Number}
		if link.Type == commonapi.RecordTypePurchaseOrder {
			acceptance.PurchaseOrders = append(acceptance.PurchaseOrders, link)
		} else {
			acceptance.WorkOrders = append(acceptance.WorkOrders, link)
		}
	}
	return acceptance, err
}

// groupOpenSuggestions returns the open suggestions by site. A buy without a supplier gets defaultSupplierID.
func groupOpenSuggestions(rows []lockedSuggestion, defaultSupplierID *uuid.UUID) (map[uuid.UUID][]db.MrpSuggestion, error) {
	openBySite := map[uuid.UUID][]db.MrpSuggestion{}
	var withoutSupplier []lockedSuggestion
	for _, row := range rows {
		if err := checkState(row, "accept", planningapi.MrpSuggestionStateAccepted); err != nil {
			return nil, err
		}
		suggestion := row.MrpSuggestion
		if suggestion.State != string(planningapi.MrpSuggestionStateOpen) {
			continue
		}
		if isBuy(suggestion) && suggestion.SupplierID == nil {
			suggestion.SupplierID = defaultSupplierID
			withoutSupplier = append(withoutSupplier, row)
		}
		openBySite[suggestion.SiteID] = append(openBySite[suggestion.SiteID], suggestion)
	}
	if len(withoutSupplier) > 0 && defaultSupplierID == nil {
		first := withoutSupplier[0]
		return nil, apperror.Conflict("supplier_required", "%d buys have no supplier, among them %s", len(withoutSupplier), first.Sku).
			WithField("supplier_id").WithValue("item_count", len(withoutSupplier)).WithValue("item_name", first.ItemName)
	}
	return openBySite, nil
}

// createOrders creates the orders of open suggestions of one site, and marks them accepted.
// accepted holds the default supplier and no ids yet.
func createOrders(ctx context.Context, tx *database.Tx, suggestions []db.MrpSuggestion, today calendar.Date, accepted db.MarkSuggestionsAcceptedParams) error {
	siteID := suggestions[0].SiteID
	var buys, makes []db.MrpSuggestion
	for _, suggestion := range suggestions {
		if isBuy(suggestion) {
			buys = append(buys, suggestion)
		} else {
			makes = append(makes, suggestion)
		}
	}
	if err := createPurchaseOrders(ctx, tx, buys, today, &accepted); err != nil {
		return err
	}
	if err := createWorkOrders(ctx, tx, makes, today, &accepted); err != nil {
		return err
	}
	queries := db.New(tx)
	if err := queries.MarkSuggestionsAccepted(ctx, accepted); err != nil {
		return err
	}
	return queries.IncrementRunVersion(ctx, db.IncrementRunVersionParams{CompanyID: tx.Actor.CompanyID, SiteID: siteID})
}

// createPurchaseOrders creates one draft per supplier, or more where one cannot hold the lines.
// It appends each buy and its order to accepted.
func createPurchaseOrders(ctx context.Context, tx *database.Tx, buys []db.MrpSuggestion, today calendar.Date, accepted *db.MarkSuggestionsAcceptedParams) error {
	if len(buys) == 0 {
		return nil
	}
	var drafts []purchasing.DraftOrder
	draftIndexesBySupplier, draftIndexesByBuy := map[uuid.UUID]int{}, make([]int, len(buys))
	for buyIndex, buy := range buys {
		draftIndex, exists := draftIndexesBySupplier[*buy.SupplierID]
		if !exists || len(drafts[draftIndex].Lines) == purchasing.MaxLineCount {
			draftIndex = len(drafts)
			drafts = append(drafts, purchasing.DraftOrder{SupplierID: *buy.SupplierID})
		}
		draftIndexesBySupplier[*buy.SupplierID], draftIndexesByBuy[buyIndex] = draftIndex, draftIndex
		_, dueDate := computeOrderDates(buy, today)
		drafts[draftIndex].Lines = append(drafts[draftIndex].Lines, purchasing.DraftLine{ItemID: buy.ItemID, Qty: buy.Qty, ExpectedDate: dueDate})
	}
	created, err := purchasing.CreateDraftOrders(ctx, tx, buys[0].SiteID, drafts)
	if err != nil {
		return err
	}
	for buyIndex, buy := range buys {
		accepted.Ids, accepted.OrderIds = append(accepted.Ids, buy.ID), append(accepted.OrderIds, created[draftIndexesByBuy[buyIndex]].ID)
	}
	return nil
}

// createWorkOrders creates one planned order per suggestion, and appends both to accepted.
func createWorkOrders(ctx context.Context, tx *database.Tx, makes []db.MrpSuggestion, today calendar.Date, accepted *db.MarkSuggestionsAcceptedParams) error {
	if len(makes) == 0 {
		return nil
	}
	orders := make([]production.NewWorkOrder, len(makes))
	for index, suggestion := range makes {
		startDate, dueDate := computeOrderDates(suggestion, today)
		orders[index] = production.NewWorkOrder{ItemID: suggestion.ItemID, Qty: suggestion.Qty, StartDate: startDate, DueDate: dueDate}
	}
	created, err := production.CreateWorkOrders(ctx, tx, makes[0].SiteID, orders)
	for index, order := range created {
		accepted.Ids, accepted.OrderIds = append(accepted.Ids, makes[index].ID), append(accepted.OrderIds, order.ID)
	}
	return err
}
