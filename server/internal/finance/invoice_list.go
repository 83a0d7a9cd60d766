package finance

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/finance/internal/db"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
)

func listInvoices(ctx context.Context, tx *database.Tx, filter financeapi.ListInvoicesParams) (financeapi.InvoicePage, error) {
	scope, err := parseListScope(tx, filter.SiteID, filter.Limit, filter.Cursor)
	if err != nil {
		return financeapi.InvoicePage{}, err
	}
	rows, err := db.New(tx).ListInvoices(ctx, buildInvoiceFilter(tx, scope, filter))
	if err != nil {
		return financeapi.InvoicePage{}, err
	}
	page := financeapi.InvoicePage{Data: make([]financeapi.InvoiceRow, len(rows))}
	for index, row := range rows {
		page.Data[index] = convertInvoiceRow(row)
	}
	page.Data, page.NextCursor, err = cutPage(scope, page.Data, func(row financeapi.InvoiceRow) uuid.UUID { return row.ID })
	if err != nil || scope.AfterID != nil {
		return page, err
	}
	page.Summary, err = summarizeInvoices(ctx, tx, scope.siteIDs, filter.CustomerID)
	return page, err
}

func buildInvoiceFilter(tx *database.Tx, scope listScope, filter financeapi.ListInvoicesParams) db.ListInvoicesParams {
	parameters := db.ListInvoicesParams{
		CompanyID:  tx.Actor.CompanyID,
		SiteIds:    scope.siteIDs,
		Now:        tx.Now,
		OnlyUnpaid: optional.Get(filter.Status) == financeapi.InvoiceStatusFilterUnpaid,
		CustomerID: filter.CustomerID,
		SoID:       filter.SoID,
		Pattern:    paging.BuildSearchPattern(filter.Q),
		AfterID:    scope.AfterID,
		RowLimit:   scope.RowLimit,
	}
	if !parameters.OnlyUnpaid {
		parameters.Status = (*string)(filter.Status)
	}
	for _, days := range agingRanges {
		if days.bucket == optional.Get(filter.AgingBucket) {
			parameters.OnlyUnpaid, parameters.MinDays, parameters.MaxDays = true, &days.minDays, &days.maxDays
		}
	}
	return parameters
}

func convertInvoiceRow(row db.ListInvoicesRow) financeapi.InvoiceRow {
	invoice := row.Invoice
	return financeapi.InvoiceRow{
		ID:             invoice.ID,
		Number:         invoice.Number,
		SiteID:         invoice.SiteID,
		SoID:           invoice.SoID,
		CustomerID:     invoice.CustomerID,
		CustomerName:   invoice.CustomerName,
		IssueDate:      invoice.IssueDate,
		DueDate:        invoice.DueDate,
		DaysPastDue:    int(row.DaysPastDue),
		Status:         financeapi.InvoiceStatus(invoice.Status),
		Amount:         invoice.Amount,
		PaidAmount:     invoice.PaidAmount,
		CreditedAmount: invoice.CreditedAmount,
		OpenAmount:     invoice.OpenAmount,
	}
}

func summarizeInvoices(ctx context.Context, tx *database.Tx, siteIDs []uuid.UUID, customerID *uuid.UUID) (*financeapi.InvoiceSummary, error) {
	queries := db.New(tx)
	balances, err := queries.SumOpenAmountsByAge(ctx, db.SumOpenAmountsByAgeParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, CustomerID: customerID, Now: tx.Now,
	})
	if err != nil {
		return nil, err
	}
	customers, err := queries.SummarizeCustomers(ctx, db.SummarizeCustomersParams{CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, CustomerID: customerID})
	summary := financeapi.InvoiceSummary{
		Aging:                computeAging(balances),
		CustomerCredit:       customers.CustomerCredit,
		UninvoicedOrderCount: int(customers.UninvoicedOrderCount),
	}
	for _, total := range summary.Aging {
		summary.OpenAmount = summary.OpenAmount.Add(total.Amount)
	}
	return &summary, err
}
