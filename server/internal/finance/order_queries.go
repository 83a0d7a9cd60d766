package finance

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/finance/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/paging"
)

const marginPctPlaces = 1

func listUninvoicedOrders(ctx context.Context, tx *database.Tx, filter financeapi.ListUninvoicedOrdersParams) (financeapi.UninvoicedOrderPage, error) {
	loadRows := func(page paging.SitePage) ([]db.ListUninvoicedOrdersRow, error) {
		return db.New(tx).ListUninvoicedOrders(ctx, db.ListUninvoicedOrdersParams{
			CompanyID:      tx.Actor.CompanyID,
			SiteIds:        page.SiteIDs,
			CurrencyDigits: tx.Actor.Currency.Digits,
			Pattern:        paging.BuildSearchPattern(filter.Q),
			AfterID:        page.AfterID,
			RowLimit:       page.RowLimit,
		})
	}
	rows, nextCursor, err := paging.LoadSitePage(tx.Actor, filter.SiteID, filter.Limit, filter.Cursor, loadRows,
		func(row db.ListUninvoicedOrdersRow) uuid.UUID { return row.ID })
	orders := make([]financeapi.UninvoicedOrder, len(rows))
	for index, row := range rows {
		orders[index] = financeapi.UninvoicedOrder{
			SoID:           row.ID,
			SoNumber:       row.Number,
			SiteID:         row.SiteID,
			CustomerID:     row.CustomerID,
			CustomerName:   row.CustomerName,
			IsFullyShipped: row.IsFullyShipped,
			LineCount:      int(row.LineCount),
			NetAmount:      row.NetAmount,
		}
	}
	return financeapi.UninvoicedOrderPage{Data: orders, NextCursor: nextCursor}, err
}

func listOrderMargins(ctx context.Context, tx *database.Tx, filter financeapi.ListOrderMarginsParams) (financeapi.OrderMarginPage, error) {
	loadRows := func(page paging.SitePage) ([]db.ListOrderMarginsRow, error) {
		return db.New(tx).ListOrderMargins(ctx, db.ListOrderMarginsParams{
			CompanyID: tx.Actor.CompanyID,
			SiteIds:   page.SiteIDs,
			SoID:      filter.SoID,
			Pattern:   paging.BuildSearchPattern(filter.Q),
			AfterID:   page.AfterID,
			RowLimit:  page.RowLimit,
		})
	}
	rows, nextCursor, err := paging.LoadSitePage(tx.Actor, filter.SiteID, filter.Limit, filter.Cursor, loadRows,
		func(row db.ListOrderMarginsRow) uuid.UUID { return row.ID })
	margins := make([]financeapi.OrderMargin, len(rows))
	for index, row := range rows {
		margins[index] = convertOrderMargin(tx.Actor, row)
	}
	return financeapi.OrderMarginPage{Data: margins, NextCursor: nextCursor}, err
}

func convertOrderMargin(actor *access.Actor, row db.ListOrderMarginsRow) financeapi.OrderMargin {
	margin := row.NetAmount.Sub(row.Cost)
	converted := financeapi.OrderMargin{
		SoID:         row.ID,
		SoNumber:     row.Number,
		CustomerName: row.CustomerName,
		NetAmount:    row.NetAmount,
		Cost:         actor.RevealCost(row.Cost),
		Margin:       actor.RevealCost(margin),
	}
	if !row.NetAmount.IsZero() {
		converted.MarginPct = actor.RevealCost(margin.Shift(2).DivRound(row.NetAmount, marginPctPlaces))
	}
	return converted
}
