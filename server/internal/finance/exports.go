package finance

import (
	"context"

	api "taktline/server/internal/finance/financeapi"
	"taktline/server/internal/finance/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/csvexport"
	"taktline/server/internal/platform/database"
)

func exportCSV(ctx context.Context, tx *database.Tx, filter api.ExportFinanceParams) ([]byte, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return nil, err
	}
	if filter.From != nil && filter.To != nil && filter.To.Before(*filter.From) {
		return nil, apperror.Invalid("to", "too_small", "to is %s, which is before from, %s", filter.To, filter.From)
	}
	period := db.ExportInvoicesParams{CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, FromDate: filter.From, ToDate: filter.To}
	if filter.Type == api.FinanceExportTypePayments {
		return exportPayments(ctx, tx, db.ExportPaymentsParams(period))
	}
	return exportInvoices(ctx, tx, period)
}

// exportInvoices writes one row per document and tax rate. The amounts of a credit note are negative.
func exportInvoices(ctx context.Context, tx *database.Tx, period db.ExportInvoicesParams) ([]byte, error) {
	documents, err := db.New(tx).ExportInvoices(ctx, period)
	if err != nil {
		return nil, err
	}
	header := []string{
		"type", "number", "date", "due_date", "credited_invoice", "customer", "customer_tax_id", "customer_reference",
		"sales_order", "site", "currency", "tax_rate_pct", "net", "tax", "gross",
	}
	currency := tx.Actor.Currency
	var rows [][]csvexport.Cell
	for _, document := range documents {
		taxes, err := parseTaxes(document.Taxes)
		if err != nil {
			return nil, err
		}
		for _, amount := range taxes {
			dueDate, creditedInvoice, net, tax := document.DueDate.String(), "", amount.Net, amount.Tax
			if document.Type == string(commonapi.RecordTypeCreditNote) {
				dueDate, creditedInvoice, net, tax = "", document.InvoiceNumber, net.Neg(), tax.Neg()
			}
			row := buildTextCells(
				document.Type, document.Number, document.IssueDate.String(), dueDate, creditedInvoice, document.CustomerName,
				document.CustomerTaxID, document.CustomerReference, document.SoNumber, document.SiteName, currency.Code)
			rows = append(rows, append(row,
				csvexport.Number(amount.RatePct), csvexport.Amount(currency, net), csvexport.Amount(currency, tax),
				csvexport.Amount(currency, net.Add(tax))))
		}
	}
	return csvexport.Encode(header, rows)
}

// exportPayments writes one row per payment, refund and reversal. Money that left the company is negative.
func exportPayments(ctx context.Context, tx *database.Tx, period db.ExportPaymentsParams) ([]byte, error) {
	entries, err := db.New(tx).ExportPayments(ctx, period)
	if err != nil {
		return nil, err
	}
	header := []string{"type", "date", "customer", "reference", "invoices", "reversal_reason", "site", "currency", "amount"}
	currency := tx.Actor.Currency
	rows := make([][]csvexport.Cell, len(entries))
	for index, entry := range entries {
		entryType, reason, amount := entry.Type, "", entry.Amount
		if entry.IsReversal {
			entryType, reason, amount = entry.ReversalType, entry.ReversalReason, amount.Neg()
		}
		row := buildTextCells(entryType, entry.Date.String(), entry.CustomerName, entry.Reference, entry.InvoiceNumbers, reason, entry.SiteName, currency.Code)
		rows[index] = append(row, csvexport.Amount(currency, amount))
	}
	return csvexport.Encode(header, rows)
}

func buildTextCells(texts ...string) []csvexport.Cell {
	cells := make([]csvexport.Cell, len(texts))
	for index, text := range texts {
		cells[index] = csvexport.Text(text)
	}
	return cells
}
