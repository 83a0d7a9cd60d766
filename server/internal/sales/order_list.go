package sales

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/sales/internal/db"
	"taktline/server/internal/sales/salesapi"
)

func listOrders(ctx context.Context, tx *database.Tx, filter salesapi.ListSalesOrdersParams) (salesapi.SalesOrderPage, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return salesapi.SalesOrderPage{}, err
	}
	ids, nextCursor, err := selectOrderPage(ctx, tx, siteIDs, filter)
	if err != nil {
		return salesapi.SalesOrderPage{}, err
	}
	rows, err := db.New(tx).ListOrderRows(ctx, db.ListOrderRowsParams{Ids: ids, CompanyID: tx.Actor.CompanyID})
	if err != nil {
		return salesapi.SalesOrderPage{}, err
	}
	page := salesapi.SalesOrderPage{Data: make([]salesapi.SalesOrderRow, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		if page.Data[index], err = convertOrderRow(tx, row); err != nil {
			return salesapi.SalesOrderPage{}, err
		}
	}
	if optional.Get(filter.Cursor) == "" {
		page.Summary, err = summarizeOrders(ctx, tx, siteIDs)
	}
	return page, err
}

func listOpenOrders(ctx context.Context, tx *database.Tx, filter salesapi.ListOpenSalesOrdersParams) (salesapi.OpenSalesOrderPage, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return salesapi.OpenSalesOrderPage{}, err
	}
	ids, nextCursor, err := selectOrderPage(ctx, tx, siteIDs, salesapi.ListSalesOrdersParams{
		Limit: filter.Limit, Cursor: filter.Cursor, Status: new(salesapi.SalesOrderStatusFilterOpen),
	})
	if err != nil {
		return salesapi.OpenSalesOrderPage{}, err
	}
	orders, err := loadOrders(ctx, tx, ids)
	return salesapi.OpenSalesOrderPage{Data: orders, NextCursor: nextCursor}, err
}

// selectOrderPage returns the ids of one page of orders, and the next cursor.
func selectOrderPage(ctx context.Context, tx *database.Tx, siteIDs []uuid.UUID, filter salesapi.ListSalesOrdersParams) ([]uuid.UUID, *string, error) {
	page, err := paging.ParsePage[calendar.Date](filter.Limit, filter.Cursor)
	if err != nil {
		return nil, nil, err
	}
	keys, err := selectOrderKeys(ctx, tx, siteIDs, filter, page)
	if err != nil {
		return nil, nil, err
	}
	keys, nextCursor, err := paging.CutPage(page, keys, func(key db.ListOpenOrderIDsRow) paging.Key[calendar.Date] {
		return paging.Key[calendar.Date]{Value: key.PromisedDate, ID: key.ID}
	})
	ids := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		ids[index] = key.ID
	}
	return ids, nextCursor, err
}

func selectOrderKeys(
	ctx context.Context, tx *database.Tx, siteIDs []uuid.UUID, filter salesapi.ListSalesOrdersParams, page paging.Page[calendar.Date],
) ([]db.ListOpenOrderIDsRow, error) {
	parameters := db.ListOpenOrderIDsParams{
		CompanyID:  tx.Actor.CompanyID,
		SiteIds:    siteIDs,
		SiteDates:  tx.Actor.ListSiteDates(siteIDs, tx.Now),
		CustomerID: filter.CustomerID,
		QuoteID:    filter.QuoteID,
		ItemID:     filter.ItemID,
		Pattern:    paging.BuildSearchPattern(filter.Q),
		AfterID:    page.AfterID,
		AfterDate:  page.AfterValue,
		RowLimit:   page.RowLimit,
	}
	switch status := optional.Get(filter.Status); status {
	case salesapi.SalesOrderStatusFilterOpen, salesapi.SalesOrderStatusFilterLate:
		parameters.OnlyLate = status == salesapi.SalesOrderStatusFilterLate
		return db.New(tx).ListOpenOrderIDs(ctx, parameters)
	case salesapi.SalesOrderStatusFilterConfirmed, salesapi.SalesOrderStatusFilterInProduction,
		salesapi.SalesOrderStatusFilterReady, salesapi.SalesOrderStatusFilterPartiallyShipped:
		parameters.Status = (*string)(filter.Status)
		return db.New(tx).ListOpenOrderIDs(ctx, parameters)
	}
	rows, err := db.New(tx).ListNewestOrderIDs(ctx, db.ListNewestOrderIDsParams{
		CompanyID:  parameters.CompanyID,
		SiteIds:    siteIDs,
		Status:     (*string)(filter.Status),
		CustomerID: filter.CustomerID,
		QuoteID:    filter.QuoteID,
		ItemID:     filter.ItemID,
		Pattern:    parameters.Pattern,
		AfterID:    page.AfterID,
		RowLimit:   page.RowLimit,
	})
	keys := make([]db.ListOpenOrderIDsRow, len(rows))
	for index, row := range rows {
		keys[index] = db.ListOpenOrderIDsRow(row)
	}
	return keys, err
}

func convertOrderRow(tx *database.Tx, row db.ListOrderRowsRow) (salesapi.SalesOrderRow, error) {
	order := row.SalesOrder
	site, err := tx.Actor.GetSite(order.SiteID)
	if err != nil {
		return salesapi.SalesOrderRow{}, err
	}
	return salesapi.SalesOrderRow{
		ID:                order.ID,
		Number:            order.Number,
		SiteID:            order.SiteID,
		CustomerID:        order.CustomerID,
		CustomerName:      row.CustomerName,
		CustomerReference: order.CustomerReference,
		QuoteID:           order.QuoteID,
		Status:            salesapi.SalesOrderStatus(row.Status),
		PromisedDate:      order.PromisedDate,
		DaysLate:          countDaysLate(order, row.EarliestOpenDate, site.GetDate(tx.Now)),
		Total:             order.Total,
		Progress: salesapi.SalesOrderProgress{
			Qty: row.Qty, QtyShipped: row.QtyShipped, QtyReserved: row.QtyReserved, QtyInProduction: row.QtyInProduction,
		},
	}, nil
}

func countDaysLate(order db.SalesOrder, promisedDate, today calendar.Date) int32 {
	if !isOpenStatus(order.Status) {
		return 0
	}
	return int32(max(today.DaysSince(promisedDate), 0))
}

func summarizeOrders(ctx context.Context, tx *database.Tx, siteIDs []uuid.UUID) (*salesapi.SalesOrderSummary, error) {
	row, err := db.New(tx).SummarizeOrders(ctx, db.SummarizeOrdersParams{
		CompanyID:      tx.Actor.CompanyID,
		SiteIds:        siteIDs,
		SiteDates:      tx.Actor.ListSiteDates(siteIDs, tx.Now),
		CurrencyDigits: tx.Actor.Currency.Digits,
	})
	return &salesapi.SalesOrderSummary{
		OpenValue:             row.OpenValue,
		OpenCount:             row.OpenCount,
		ConfirmedCount:        row.ConfirmedCount,
		InProductionCount:     row.InProductionCount,
		ReadyCount:            row.ReadyCount,
		PartiallyShippedCount: row.PartiallyShippedCount,
		LateCount:             row.LateCount,
		DraftCount:            row.DraftCount,
		ShippedCount:          row.ShippedCount,
	}, err
}
