package purchasing

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/purchasing/internal/db"
	"taktline/server/internal/purchasing/purchasingapi"
)

// openStatusesByFilter holds the filters whose orders still expect goods.
var openStatusesByFilter = map[purchasingapi.PurchaseOrderStatusFilter][]string{
	purchasingapi.PurchaseOrderStatusFilterOpen:       {statusDraft, statusSent, statusPartial},
	purchasingapi.PurchaseOrderStatusFilterReceivable: {statusSent, statusPartial},
	purchasingapi.PurchaseOrderStatusFilterLate:       {statusSent, statusPartial},
	purchasingapi.PurchaseOrderStatusFilterDueToday:   {statusSent, statusPartial},
	purchasingapi.PurchaseOrderStatusFilterDraft:      {statusDraft},
	purchasingapi.PurchaseOrderStatusFilterSent:       {statusSent},
	purchasingapi.PurchaseOrderStatusFilterPartial:    {statusPartial},
}

func listOrders(ctx context.Context, tx *database.Tx, filter purchasingapi.ListPurchaseOrdersParams) (purchasingapi.PurchaseOrderPage, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return purchasingapi.PurchaseOrderPage{}, err
	}
	listIDs := listNewestOrderIDs
	if _, isOpenFilter := openStatusesByFilter[optional.Get(filter.Status)]; isOpenFilter {
		listIDs = listOpenOrderIDs
	}
	ids, nextCursor, err := listIDs(ctx, tx, siteIDs, filter)
	if err != nil {
		return purchasingapi.PurchaseOrderPage{}, err
	}
	page := purchasingapi.PurchaseOrderPage{NextCursor: nextCursor}
	if page.Data, err = loadOrders(ctx, tx, ids); err != nil || optional.Get(filter.Cursor) != "" {
		return page, err
	}
	page.Summary, err = summarizeOpenOrders(ctx, tx, siteIDs, filter.SupplierID)
	return page, err
}

func listNewestOrderIDs(ctx context.Context, tx *database.Tx, siteIDs []uuid.UUID, filter purchasingapi.ListPurchaseOrdersParams) ([]uuid.UUID, *string, error) {
	page, err := paging.ParsePage[struct{}](filter.Limit, filter.Cursor)
	if err != nil {
		return nil, nil, err
	}
	ids, err := db.New(tx).ListOrderIDs(ctx, db.ListOrderIDsParams{
		CompanyID:  tx.Actor.CompanyID,
		SiteIds:    siteIDs,
		Status:     (*string)(filter.Status),
		SupplierID: filter.SupplierID,
		ItemID:     filter.ItemID,
		Pattern:    paging.BuildSearchPattern(filter.Q),
		AfterID:    page.AfterID,
		RowLimit:   page.RowLimit,
	})
	if err != nil {
		return nil, nil, err
	}
	return paging.CutPage(page, ids, func(id uuid.UUID) paging.Key[struct{}] { return paging.Key[struct{}]{ID: id} })
}

func listOpenOrderIDs(ctx context.Context, tx *database.Tx, siteIDs []uuid.UUID, filter purchasingapi.ListPurchaseOrdersParams) ([]uuid.UUID, *string, error) {
	page, err := paging.ParsePage[calendar.Date](filter.Limit, filter.Cursor)
	if err != nil {
		return nil, nil, err
	}
	rows, err := db.New(tx).ListOpenOrderKeys(ctx, db.ListOpenOrderKeysParams{
		CompanyID:    tx.Actor.CompanyID,
		SiteIds:      siteIDs,
		Statuses:     openStatusesByFilter[*filter.Status],
		OnlyLate:     *filter.Status == purchasingapi.PurchaseOrderStatusFilterLate,
		OnlyDueToday: *filter.Status == purchasingapi.PurchaseOrderStatusFilterDueToday,
		Now:          tx.Now,
		SupplierID:   filter.SupplierID,
		ItemID:       filter.ItemID,
		Pattern:      paging.BuildSearchPattern(filter.Q),
		AfterDate:    page.AfterValue,
		AfterID:      page.AfterID,
		RowLimit:     page.RowLimit,
	})
	if err != nil {
		return nil, nil, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListOpenOrderKeysRow) paging.Key[calendar.Date] {
		return paging.Key[calendar.Date]{Value: row.NextExpectedDate, ID: row.ID}
	})
	ids := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		ids[index] = row.ID
	}
	return ids, nextCursor, err
}

func summarizeOpenOrders(ctx context.Context, tx *database.Tx, siteIDs []uuid.UUID, supplierID *uuid.UUID) (*purchasingapi.PurchaseOrderSummary, error) {
	row, err := db.New(tx).SummarizeOpenOrders(ctx, db.SummarizeOpenOrdersParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, SupplierID: supplierID, Now: tx.Now, CurrencyDigits: tx.Actor.Currency.Digits,
	})
	return &purchasingapi.PurchaseOrderSummary{
		OpenValue:       tx.Actor.RevealCost(row.OpenValue),
		OpenCount:       int(row.OpenCount),
		DraftCount:      int(row.DraftCount),
		ReceivableCount: int(row.OpenCount - row.DraftCount),
		PartialCount:    int(row.PartialCount),
		DueTodayCount:   int(row.DueTodayCount),
		LateCount:       int(row.LateCount),
	}, err
}
