// Package money rounds amounts and quantities.
package money

import (
	"fmt"

	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"
)

// QuantityPlaces is the number of decimal places of quantities and unit prices.
const QuantityPlaces = 6

// Currency is an ISO 4217 currency.
type Currency struct {
	Code string
	// Digits is the number of decimal places of the minor unit.
	Digits int32
}

// ParseCurrency returns the currency with an ISO 4217 code.
func ParseCurrency(code string) (Currency, error) {
	unit, err := currency.ParseISO(code)
	if err != nil {
		return Currency{}, fmt.Errorf("%q is not an ISO 4217 currency code", code)
	}
	digits, _ := currency.Standard.Rounding(unit)
	return Currency{Code: unit.String(), Digits: int32(digits)}, nil
}

// Round rounds amount half away from zero to the minor unit.
func (c Currency) Round(amount decimal.Decimal) decimal.Decimal { return amount.Round(c.Digits) }

// ComputeLineNet returns qty × price × (1 − discountPct/100), rounded once.
func (c Currency) ComputeLineNet(qty, price, discountPct decimal.Decimal) decimal.Decimal {
	gross := qty.Mul(price)
	return c.Round(gross.Sub(TakePercent(gross, discountPct)))
}

// TakePercent returns pct percent of value, exactly.
func TakePercent(value, pct decimal.Decimal) decimal.Decimal { return value.Mul(pct).Shift(-2) }
