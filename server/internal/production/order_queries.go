package production

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/production/internal/db"
	"taktline/server/internal/production/productionapi"
)

func listWorkOrders(ctx context.Context, tx *database.Tx, filter productionapi.ListWorkOrdersParams) (productionapi.WorkOrderPage, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return productionapi.WorkOrderPage{}, err
	}
	page, err := paging.ParsePage[calendar.Date](filter.Limit, filter.Cursor)
	if err != nil {
		return productionapi.WorkOrderPage{}, err
	}
	search := db.SearchWorkOrdersParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, SiteDates: tx.Actor.ListSiteDates(siteIDs, tx.Now),
		ItemID: filter.ItemID, SoID: filter.SoID, Pattern: paging.BuildSearchPattern(filter.Q),
		AfterDueDate: page.AfterValue, AfterID: page.AfterID, RowLimit: page.RowLimit,
	}
	applyStatusFilter(&search, optional.Get(filter.Status))
	matches, err := db.New(tx).SearchWorkOrders(ctx, search)
	if err != nil {
		return productionapi.WorkOrderPage{}, err
	}

	var result productionapi.WorkOrderPage
	matches, result.NextCursor, err = paging.CutPage(page, matches, func(row db.SearchWorkOrdersRow) paging.Key[calendar.Date] {
		return paging.Key[calendar.Date]{Value: row.DueDate, ID: row.ID}
	})
	if err != nil {
		return result, err
	}
	ids := make([]uuid.UUID, len(matches))
	for index, match := range matches {
		ids[index] = match.ID
	}
	if result.Data, err = loadWorkOrders(ctx, tx, ids); err != nil || page.AfterID != nil {
		return result, err
	}
	counts, err := db.New(tx).CountOpenWorkOrders(ctx, db.CountOpenWorkOrdersParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, SiteDates: search.SiteDates,
	})
	result.Summary = &productionapi.WorkOrderListSummary{
		OpenCount: counts.OpenCount, PlannedCount: counts.PlannedCount, ActiveCount: counts.OpenCount - counts.PlannedCount, LateCount: counts.LateCount,
	}
	return result, err
}

func applyStatusFilter(search *db.SearchWorkOrdersParams, filter productionapi.WorkOrderStatusFilter) {
	var statuses []productionapi.WorkOrderStatus
	switch filter {
	case "":
	case productionapi.WorkOrderStatusFilterOpen, productionapi.WorkOrderStatusFilterLate:
		statuses = openStatuses
	case productionapi.WorkOrderStatusFilterActive:
		statuses = activeStatuses
	case productionapi.WorkOrderStatusFilterFinished:
		statuses = []productionapi.WorkOrderStatus{productionapi.WorkOrderStatusCompleted, productionapi.WorkOrderStatusClosed}
	default:
		statuses = []productionapi.WorkOrderStatus{productionapi.WorkOrderStatus(filter)}
	}
	search.OnlyLate = filter == productionapi.WorkOrderStatusFilterLate
	search.OnlyOpen = len(statuses) > 0 && slices.Contains(openStatuses, statuses[0])
	for _, status := range statuses {
		search.Statuses = append(search.Statuses, string(status))
	}
}

func getWorkOrder(ctx context.Context, tx *database.Tx, id uuid.UUID) (productionapi.WorkOrder, error) {
	workOrders, err := loadWorkOrders(ctx, tx, []uuid.UUID{id})
	if err := database.RequireRow(workOrders, err, commonapi.RecordTypeWorkOrder, id); err != nil {
		return productionapi.WorkOrder{}, err
	}
	return workOrders[0], nil
}

// loadWorkOrders returns the orders that the actor may reach, in the order of ids.
func loadWorkOrders(ctx context.Context, tx *database.Tx, ids []uuid.UUID) ([]productionapi.WorkOrder, error) {
	rows, err := db.New(tx).ListWorkOrders(ctx, db.ListWorkOrdersParams{CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), Ids: ids})
	if err != nil {
		return nil, err
	}
	orders := make([]*order, len(rows))
	for index, row := range rows {
		orders[index] = &order{WorkOrder: row.WorkOrder}
	}
	if err := loadContents(ctx, tx, orders...); err != nil {
		return nil, err
	}
	workOrders := make([]productionapi.WorkOrder, 0, len(rows))
	for index, row := range rows {
		// An order without operations was deleted between the queries.
		if len(orders[index].operations) > 0 {
			workOrders = append(workOrders, convertOrder(tx, orders[index], row))
		}
	}
	return workOrders, nil
}

func countDaysLate(tx *database.Tx, siteID uuid.UUID, dueDate calendar.Date) int32 {
	today := tx.Actor.ListSiteDates([]uuid.UUID{siteID}, tx.Now)[0]
	return int32(max(today.DaysSince(dueDate), 0))
}
