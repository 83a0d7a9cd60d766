package sales

import (
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/money"
	"taktline/server/internal/platform/pdf"
	"taktline/server/internal/sales/salesapi"
)

// ListTotalFields returns the totals block that every priced customer document prints.
func ListTotalFields(currency money.Currency, net decimal.Decimal, taxes []salesapi.TaxAmount, gross decimal.Decimal) []pdf.Field {
	return listTotalFields(currency, net, taxes, gross)
}
