package sales_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/platform/money"
	"taktline/server/internal/sales"
)

type totalsResult struct {
	LineNets []string `json:"line_nets"`
	Net      string   `json:"net"`
	Tax      string   `json:"tax"`
	Gross    string   `json:"gross"`
}

type totalsCase struct {
	Name           string `json:"name"`
	Currency       string `json:"currency"`
	CurrencyDigits int32  `json:"currency_digits"`
	Lines          []struct {
		Qty         decimal.Decimal `json:"qty"`
		Price       decimal.Decimal `json:"price"`
		DiscountPct decimal.Decimal `json:"discount_pct"`
		TaxRatePct  decimal.Decimal `json:"tax_rate_pct"`
	} `json:"lines"`
	Expected totalsResult `json:"expected"`
}

// The app's tests read the same file, so its preview cannot differ from the server's total.
func TestComputeTotals_MatchesTheSharedCases(t *testing.T) {
	content, err := os.ReadFile("testdata/totals.json")
	require.NoError(t, err)
	var cases []totalsCase
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)

	for _, testCase := range cases {
		t.Run(testCase.Name, func(t *testing.T) {
			currency, err := money.ParseCurrency(testCase.Currency)
			require.NoError(t, err)
			require.Equal(t, testCase.CurrencyDigits, currency.Digits)
			var lines []sales.PricedLine
			for _, line := range testCase.Lines {
				lines = append(lines, sales.PricedLine(line))
			}

			totals := sales.ComputeTotals(currency, lines)

			actual := totalsResult{Net: totals.Net.String(), Tax: totals.Tax.String(), Gross: totals.Gross.String()}
			for _, net := range totals.LineNets {
				actual.LineNets = append(actual.LineNets, net.String())
			}
			assert.Equal(t, testCase.Expected, actual)
		})
	}
}
