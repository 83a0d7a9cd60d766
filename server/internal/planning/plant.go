package planning

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/planning/internal/mrp"
	"taktline/server/internal/planning/internal/schedule"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
)

// plantItem is a stocked item with what planning needs beyond netting.
type plantItem struct {
	mrp.Item
	name       string
	isFinished bool
}

// plant is the position of a site's stocked items. Their Demands hold only work order components:
// each use case decides which part of salesLines counts.
type plant struct {
	today      calendar.Date
	items      map[uuid.UUID]*plantItem
	salesLines []db.ListOpenSalesLinesRow
	workOrders []db.ListUnfinishedWorkOrdersRow
}

// loadPlant loads itemIDs, or every item if itemIDs is nil. Service items are left out.
func loadPlant(ctx context.Context, tx *database.Tx, site access.Site, itemIDs []uuid.UUID) (*plant, error) {
	queries := db.New(tx)
	filter := db.ListOpenSalesLinesParams{CompanyID: tx.Actor.CompanyID, SiteID: site.ID, ItemIds: itemIDs}
	loaded := &plant{today: site.GetDate(tx.Now)}
	if err := loaded.loadItems(ctx, queries, filter); err != nil {
		return nil, err
	}
	if err := loaded.loadDemands(ctx, queries, filter); err != nil {
		return nil, err
	}
	return loaded, loaded.loadSupplies(ctx, queries, filter)
}

type plantFilter = db.ListOpenSalesLinesParams

func (p *plant) loadItems(ctx context.Context, queries *db.Queries, filter plantFilter) error {
	rows, err := queries.ListPlantItems(ctx, db.ListPlantItemsParams{CompanyID: filter.CompanyID, SiteID: filter.SiteID, ItemIds: filter.ItemIds})
	if err != nil {
		return err
	}
	p.items = make(map[uuid.UUID]*plantItem, len(rows))
	for _, row := range rows {
		p.items[row.ID] = &plantItem{name: row.Name, isFinished: row.IsFinished, Item: mrp.Item{
			Requirement:   mrp.Requirement{Stock: row.StockQty, SafetyStock: row.SafetyStock},
			ID:            row.ID,
			HasIntegerQty: row.HasIntegerQty,
			LeadTimeDays:  int(row.LeadTimeDays),
			MinOrderQty:   row.MinOrderQty,
			OrderMultiple: row.OrderMultiple,
			HasBom:        row.BomID != nil,
		}}
	}
	lines, err := queries.ListPlantBomLines(ctx, db.ListPlantBomLinesParams{CompanyID: filter.CompanyID, ItemIds: filter.ItemIds})
	for _, line := range lines {
		if parent, component := p.items[line.ParentItemID], p.items[line.ItemID]; parent != nil && component != nil {
			parent.Components = append(parent.Components, mrp.Component{Item: &component.Item, QtyPer: line.QtyPer, ScrapPct: line.ScrapPct})
		}
	}
	return err
}

func (p *plant) loadDemands(ctx context.Context, queries *db.Queries, filter plantFilter) (err error) {
	if p.salesLines, err = queries.ListOpenSalesLines(ctx, filter); err != nil {
		return err
	}
	components, err := queries.ListUnissuedComponents(ctx, db.ListUnissuedComponentsParams(filter))
	for _, row := range components {
		p.addDemand(row.ItemID, mrp.Entry{
			Type:         mrp.FromWorkOrder,
			OrderID:      row.WoID,
			ParentItemID: row.ParentItemID,
			SalesOrderID: optional.Get(row.SoID),
			Date:         row.StartDate,
			Qty:          row.Qty,
		})
	}
	return err
}

func (p *plant) loadSupplies(ctx context.Context, queries *db.Queries, filter plantFilter) error {
	purchaseLines, err := queries.ListOpenPurchaseLines(ctx, db.ListOpenPurchaseLinesParams(filter))
	if err != nil {
		return err
	}
	for _, row := range purchaseLines {
		p.addSupply(row.ItemID, mrp.Entry{Type: mrp.FromPurchaseOrder, OrderID: row.PurchaseOrderID, Date: row.ExpectedDate, Qty: row.QtyOpen})
	}
	if p.workOrders, err = queries.ListUnfinishedWorkOrders(ctx, db.ListUnfinishedWorkOrdersParams(filter)); err != nil {
		return err
	}
	for _, row := range p.workOrders {
		p.addSupply(row.ItemID, mrp.Entry{Type: mrp.FromWorkOrder, OrderID: row.ID, Date: row.ExpectedDate, Qty: row.Qty})
	}
	holds, err := queries.ListStockAwaitingInspection(ctx, db.ListStockAwaitingInspectionParams(filter))
	for _, row := range holds {
		p.addSupply(row.ItemID, mrp.Entry{Type: mrp.FromInspection, Date: p.today, Qty: row.Qty})
	}
	return err
}

// listItems returns the items in no order.
func (p *plant) listItems() []*mrp.Item {
	items := make([]*mrp.Item, 0, len(p.items))
	for _, item := range p.items {
		items = append(items, &item.Item)
	}
	return items
}

func (p *plant) addDemand(itemID uuid.UUID, demand mrp.Entry) {
	if item := p.items[itemID]; item != nil {
		item.Demands = append(item.Demands, demand)
	}
}

func (p *plant) addSupply(itemID uuid.UUID, supply mrp.Entry) {
	if item := p.items[itemID]; item != nil {
		item.Supplies = append(item.Supplies, supply)
	}
}

func (p *plant) getHorizonDate() calendar.Date { return p.today.AddDays(schedule.HorizonDays) }
