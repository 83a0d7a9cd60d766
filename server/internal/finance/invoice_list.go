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
	loadRows := func(page paging.SitePage) ([]db.ListInvoicesRow, error) {
		return db.New(tx).ListInvoices(ctx, buildInvoiceFilter(tx, page, filter))
	}
	rows, nextCursor, err := paging.LoadSitePage(tx.Actor, filter.SiteID, filter.Limit, filter.Cursor, loadRows,
		func(row db.ListInvoicesRow) uuid.UUID { return row.Invoice.ID })
	result := financeapi.InvoicePage{Data: make([]financeapi.InvoiceRow, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		result.Data[index] = convertInvoiceRow(row)
	}
	if err == nil && optional.Get(filter.Cursor) == "" {
		result.Summary, err = summarizeInvoices(ctx, tx, filter.SiteID, filter.CustomerID)
	}
	return result, err
}

func buildInvoiceFilter(tx *database.Tx, page paging.SitePage, filter financeapi.ListInvoicesParams) db.ListInvoicesParams {
	parameters := db.ListInvoicesParams{
		CompanyID:  tx.Actor.CompanyID,
		SiteIds:    page.SiteIDs,
		Now:        tx.Now,
		OnlyUnpaid: filter.Status != nil && *filter.Status != financeapi.InvoiceStatusFilterPaid,
		CustomerID: filter.CustomerID,
		SoID:       filter.SoID,
		Pattern:    paging.BuildSearchPattern(filter.Q),
		AfterID:    page.AfterID,
		RowLimit:   page.RowLimit,
	}
	if optional.Get(filter.Status) != financeapi.InvoiceStatusFilterUnpaid {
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

func summarizeInvoices(ctx context.Context, tx *database.Tx, siteID, customerID *uuid.UUID) (*financeapi.InvoiceSummary, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(siteID)
	if err != nil {
		return nil, err
	}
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
