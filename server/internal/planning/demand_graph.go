package planning

import (
	"context"
	"encoding/json"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/planning/internal/mrp"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/database"
)

// demandGraph holds the stored requirements of some items and of their ancestors, and the names that they refer to.
type demandGraph struct {
	requirements map[uuid.UUID]*mrp.Requirement
	items        map[uuid.UUID]db.ListItemLabelsRow
	orders       map[uuid.UUID]db.ListOrderLabelsRow
}

// loadDemandGraph runs one query per BOM level.
func loadDemandGraph(ctx context.Context, tx *database.Tx, runID uuid.UUID, itemIDs []uuid.UUID) (*demandGraph, error) {
	graph := &demandGraph{requirements: map[uuid.UUID]*mrp.Requirement{}}
	for _, itemID := range itemIDs {
		graph.requirements[itemID] = &mrp.Requirement{}
	}
	for len(itemIDs) > 0 {
		rows, err := db.New(tx).ListRequirements(ctx, db.ListRequirementsParams{CompanyID: tx.Actor.CompanyID, RunID: runID, ItemIds: itemIDs})
		if err != nil {
			return nil, err
		}
		itemIDs = nil
		for _, row := range rows {
			requirement := graph.requirements[row.ItemID]
			if err := json.Unmarshal(row.Requirement, requirement); err != nil {
				return nil, err
			}
			for _, demand := range requirement.Demands {
				if demand.ParentItemID != uuid.Nil && graph.requirements[demand.ParentItemID] == nil {
					graph.requirements[demand.ParentItemID] = &mrp.Requirement{}
					itemIDs = append(itemIDs, demand.ParentItemID)
				}
			}
		}
	}
	return graph, graph.loadLabels(ctx, tx, runID)
}

func (g *demandGraph) loadLabels(ctx context.Context, tx *database.Tx, runID uuid.UUID) error {
	g.items, g.orders = map[uuid.UUID]db.ListItemLabelsRow{}, map[uuid.UUID]db.ListOrderLabelsRow{}
	var itemIDs, orderIDs []uuid.UUID
	isListed := map[uuid.UUID]bool{uuid.Nil: true}
	for itemID, requirement := range g.requirements {
		itemIDs = append(itemIDs, itemID)
		for _, entry := range slices.Concat(requirement.Demands, requirement.Supplies) {
			for _, orderID := range []uuid.UUID{entry.OrderID, entry.SalesOrderID} {
				if !isListed[orderID] {
					isListed[orderID] = true
					orderIDs = append(orderIDs, orderID)
				}
			}
		}
	}
	queries := db.New(tx)
	items, err := queries.ListItemLabels(ctx, db.ListItemLabelsParams{CompanyID: tx.Actor.CompanyID, RunID: runID, Ids: itemIDs})
	if err != nil {
		return err
	}
	for _, item := range items {
		g.items[item.ID] = item
	}
	orders, err := queries.ListOrderLabels(ctx, db.ListOrderLabelsParams{CompanyID: tx.Actor.CompanyID, Ids: orderIDs})
	for _, order := range orders {
		g.orders[order.ID] = order
	}
	return err
}

func (g *demandGraph) convertEntries(entries []mrp.Entry) []planningapi.MrpSource {
	sources := make([]planningapi.MrpSource, len(entries))
	for index, entry := range entries {
		sources[index] = g.convertEntry(entry)
	}
	return sources
}

// convertEntry gives no id and no label for an order that has been deleted since the run.
func (g *demandGraph) convertEntry(entry mrp.Entry) planningapi.MrpSource {
	source := planningapi.MrpSource{Type: planningapi.MrpSourceType(entry.Type), Date: entry.Date, Qty: entry.Qty}
	if order, exists := g.orders[entry.OrderID]; exists {
		source.ID, source.Label, source.Description = &order.ID, order.Number, order.Description
	} else if entry.Type == mrp.FromSuggestion {
		parent := g.items[entry.ParentItemID]
		source.ID, source.Label, source.Description = parent.SuggestionID, parent.Sku, parent.Name
	}
	return source
}

// traceCustomerOrders returns the sales orders that demands lead to, by promised date.
func (g *demandGraph) traceCustomerOrders(demands []mrp.Entry) []planningapi.MrpCustomerOrder {
	orders := []planningapi.MrpCustomerOrder{}
	for _, traced := range mrp.TraceDemands(demands, g.requirements) {
		label := g.orders[traced.SalesOrderID]
		path := make([]string, len(traced.Path))
		for index, itemID := range traced.Path {
			path[index] = g.items[itemID].Name
		}
		orders = append(orders, planningapi.MrpCustomerOrder{
			ID: label.ID, Number: label.Number, CustomerName: label.Description, PromisedDate: label.Date, Path: path,
		})
	}
	slices.SortStableFunc(orders, func(first, second planningapi.MrpCustomerOrder) int {
		return first.PromisedDate.Compare(second.PromisedDate)
	})
	return orders
}
