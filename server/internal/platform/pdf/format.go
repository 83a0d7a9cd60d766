package pdf

import (
	"fmt"
	"strings"

	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/money"
)

// FormatDate returns a date that reads the same in every country, such as 10 Mar 2027.
func FormatDate(date calendar.Date) string { return date.Format("2 Jan 2006") }

// FormatTerms returns payment terms of dayCount days.
func FormatTerms(dayCount int32) string {
	if dayCount == 0 {
		return "Due on receipt"
	}
	return fmt.Sprintf("Net %d", dayCount)
}

// FormatAmount returns amount with the currency's decimal places and without its code: 1,234.50.
func FormatAmount(currency money.Currency, amount decimal.Decimal) string {
	return groupThousands(amount.StringFixed(currency.Digits))
}

// FormatMoney returns amount with the currency's code: USD 1,234.50.
func FormatMoney(currency money.Currency, amount decimal.Decimal) string {
	return currency.Code + " " + FormatAmount(currency, amount)
}

// FormatPrice is FormatAmount for a unit price, which keeps any further decimal places: 0.0375.
func FormatPrice(currency money.Currency, price decimal.Decimal) string {
	if currency.Round(price).Equal(price) {
		return FormatAmount(currency, price)
	}
	return groupThousands(price.String())
}

// FormatQty returns qty without trailing zeros, followed by unit: 1,200.5 kg.
func FormatQty(qty decimal.Decimal, unit string) string {
	return strings.TrimSpace(groupThousands(qty.String()) + " " + unit)
}

// FormatPercent returns 12.5% for 12.5, and "" for 0 so that a column of zeros is left out.
func FormatPercent(pct decimal.Decimal) string {
	if pct.IsZero() {
		return ""
	}
	return pct.String() + "%"
}

func groupThousands(number string) string {
	integerEnd := strings.IndexByte(number+".", '.')
	integerStart := len(number) - len(strings.TrimPrefix(number, "-"))
	for index := integerEnd - 3; index > integerStart; index -= 3 {
		number = number[:index] + "," + number[index:]
	}
	return number
}
