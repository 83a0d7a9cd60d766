package sales

import (
	"slices"

	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/money"
	"taktline/server/internal/sales/salesapi"
)

// PricedLine is what the amounts of a document line are computed from.
type PricedLine struct {
	Qty         decimal.Decimal
	Price       decimal.Decimal
	DiscountPct decimal.Decimal
	TaxRatePct  decimal.Decimal
}

// Totals are the amounts of a document, each rounded to the currency's minor unit.
type Totals struct {
	// LineNets has one net per line, in the order of the lines.
	LineNets []decimal.Decimal
	Net      decimal.Decimal
	// Taxes has one entry per tax rate, in ascending order of rate.
	Taxes []salesapi.TaxAmount
	Tax   decimal.Decimal
	Gross decimal.Decimal
}

// ComputeTotals rounds each line's net once, and computes the tax per rate on the summed net.
// The app's preview implements the same rule; testdata/totals.json holds the cases that both must pass.
func ComputeTotals(currency money.Currency, lines []PricedLine) Totals {
	totals := Totals{LineNets: make([]decimal.Decimal, len(lines)), Taxes: []salesapi.TaxAmount{}}
	for index, line := range lines {
		net := currency.ComputeLineNet(line.Qty, line.Price, line.DiscountPct)
		totals.LineNets[index] = net
		totals.Net = totals.Net.Add(net)

		rateIndex, hasRate := slices.BinarySearchFunc(totals.Taxes, line.TaxRatePct, func(amount salesapi.TaxAmount, rate decimal.Decimal) int {
			return amount.RatePct.Cmp(rate)
		})
		if !hasRate {
			totals.Taxes = slices.Insert(totals.Taxes, rateIndex, salesapi.TaxAmount{RatePct: line.TaxRatePct})
		}
		totals.Taxes[rateIndex].Net = totals.Taxes[rateIndex].Net.Add(net)
	}
	for index, amount := range totals.Taxes {
		totals.Taxes[index].Tax = currency.Round(money.TakePercent(amount.Net, amount.RatePct))
		totals.Tax = totals.Tax.Add(totals.Taxes[index].Tax)
	}
	totals.Gross = totals.Net.Add(totals.Tax)
	return totals
}
