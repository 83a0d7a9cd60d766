package planning

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/production"
)

// createShortageWorkOrders creates a linked work order for the part of each line of a confirmed sales order
// that neither its own reservation and work orders nor uncommitted stock and supply cover.
func createShortageWorkOrders(ctx context.Context, tx *database.Tx, salesOrderID uuid.UUID) (planningapi.ShortageWorkOrders, error) {
	queries := db.New(tx)
	order, err := queries.LockSalesOrder(ctx, db.LockSalesOrderParams{ID: salesOrderID, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	if err != nil {
		return planningapi.ShortageWorkOrders{}, database.MapNoRows(err, commonapi.RecordTypeSalesOrder, salesOrderID)
	}
	if !order.IsOpen {
		return planningapi.ShortageWorkOrders{}, apperror.InvalidStatus("create work orders for", order.Number, order.Status)
	}
	site, err := tx.Actor.GetSite(order.SiteID)
	if err != nil {
		return planningapi.ShortageWorkOrders{}, err
	}
	itemIDs, err := queries.ListSalesOrderItemIDs(ctx, db.ListSalesOrderItemIDsParams{SalesOrderID: salesOrderID, CompanyID: tx.Actor.CompanyID})
	if err != nil {
		return planningapi.ShortageWorkOrders{}, err
	}
	loaded, err := loadPlant(ctx, tx, site, itemIDs)
	if err != nil {
		return planningapi.ShortageWorkOrders{}, err
	}
	workOrders, itemsWithoutBom := loaded.findShortages(loaded.addCommitments(salesOrderID, order.PromisedDate))
	result := planningapi.ShortageWorkOrders{WorkOrders: []commonapi.RecordLink{}, ItemsWithoutBom: itemsWithoutBom}
	if len(workOrders) == 0 {
		return result, nil
	}
	created, err := production.CreateWorkOrders(ctx, tx, site.ID, workOrders)
	for _, workOrder := range created {
		result.WorkOrders = append(result.WorkOrders, commonapi.RecordLink{Type: commonapi.RecordTypeWorkOrder, ID: workOrder.ID, Label: workOrder.Number})
	}
	return result, err
}

func (p *plant) findShortages(lines []lineCoverage) (workOrders []production.NewWorkOrder, itemsWithoutBom []commonapi.RecordLink) {
	itemsWithoutBom = []commonapi.RecordLink{}
	for _, coverage := range lines {
		line, item := coverage.line, p.items[coverage.line.ItemID]
		if item == nil {
			continue
		}
		shortQty, _ := item.TakeUncommitted(line.QtyOpen.Sub(coverage.coveredQty), p.getHorizonDate())
		if !shortQty.IsPositive() {
			continue
		}
		if link := (commonapi.RecordLink{Type: commonapi.RecordTypeItem, ID: item.ID, Label: item.name}); !item.HasBom {
			if !slices.Contains(itemsWithoutBom, link) {
				itemsWithoutBom = append(itemsWithoutBom, link)
			}
			continue
		}
		startDate := calendar.Later(p.today, line.PromisedDate.AddDays(-item.LeadTimeDays))
		workOrders = append(workOrders, production.NewWorkOrder{
			ItemID:           item.ID,
			Qty:              item.RoundOrderQty(shortQty),
			StartDate:        startDate,
			DueDate:          startDate.AddDays(item.LeadTimeDays),
			SalesOrderID:     &line.SalesOrderID,
			SalesOrderLineID: &line.ID,
		})
	}
	return workOrders, itemsWithoutBom
}
