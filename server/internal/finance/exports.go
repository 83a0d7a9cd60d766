package finance

import (
	"context"
	"embed"

	"github.com/jackc/pgx/v5"

	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/csvexport"
	"taktline/server/internal/platform/database"
)

// Each file is the query of one export type.
//
//go:embed exports/*.sql
var exportQueries embed.FS

var exportHeaders = map[financeapi.FinanceExportType][]string{
	financeapi.FinanceExportTypeInvoices: {
		"type", "number", "date", "due_date", "credited_invoice", "customer", "customer_tax_id", "customer_reference",
		"sales_order", "site", "currency", "tax_rate_pct", "net", "tax", "gross",
	},
	financeapi.FinanceExportTypePayments: {"type", "date", "customer", "reference", "invoices", "reversal_reason", "site", "currency", "amount"},
}

func exportCSV(ctx context.Context, tx *database.Tx, filter financeapi.ExportFinanceParams) ([]byte, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return nil, err
	}
	if filter.From != nil && filter.To != nil && filter.To.Before(*filter.From) {
		return nil, apperror.Invalid("to", "too_small", "to is %s, which is before from, %s", filter.To, filter.From)
	}
	sql, err := exportQueries.ReadFile("exports/" + string(filter.Type) + ".sql")
	if err != nil {
		return nil, err
	}
	return csvexport.EncodeQuery(ctx, tx, exportHeaders[filter.Type], string(sql), pgx.NamedArgs{
		"company_id": tx.Actor.CompanyID, "site_ids": siteIDs, "from_date": filter.From, "to_date": filter.To,
		"currency": tx.Actor.Currency.Code, "currency_digits": tx.Actor.Currency.Digits,
	})
}
