package finance

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/platform/money"
	"taktline/server/internal/sales"
)

var pricedLineGenerator = rapid.Custom(func(t *rapid.T) sales.PricedLine {
	return sales.PricedLine{
		Qty:        decimal.NewFromInt(rapid.Int64Range(1, 5).Draw(t, "qty")),
		Price:      decimal.New(rapid.Int64Range(0, 99999).Draw(t, "price"), -3),
		TaxRatePct: decimal.RequireFromString(rapid.SampledFrom([]string{"0", "5.5", "20"}).Draw(t, "rate")),
	}
})

func TestComputeCredit_OneUnitAtATime_SumsToTheInvoice(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		currency := money.Currency{Digits: rapid.Int32Range(0, 3).Draw(t, "digits")}
		pricedLines := rapid.SliceOfN(pricedLineGenerator, 1, 4).Draw(t, "lines")
		expected := sales.ComputeTotals(currency, pricedLines)
		lines := make([]financeapi.InvoiceLine, len(pricedLines))
		for index, line := range pricedLines {
			lines[index] = financeapi.InvoiceLine{ID: uuid.New(), Qty: line.Qty, TaxRatePct: line.TaxRatePct, NetAmount: expected.LineNets[index]}
		}

		var net, tax decimal.Decimal
		for slices.ContainsFunc(lines, hasUncreditedQty) {
			line, qty := &lines[slices.IndexFunc(lines, hasUncreditedQty)], decimal.NewFromInt(1)
			actual, err := computeCredit(currency, lines, []financeapi.CreditNoteLineInput{{InvoiceLineID: line.ID, Qty: &qty}})
			require.NoError(t, err)
			line.QtyCredited, line.CreditedNetAmount = line.QtyCredited.Add(qty), line.CreditedNetAmount.Add(actual.net)
			net, tax = net.Add(actual.net), tax.Add(actual.tax)
		}

		require.Equal(t, expected.Net.String(), net.String())
		require.Equal(t, expected.Tax.String(), tax.String())
	})
}
