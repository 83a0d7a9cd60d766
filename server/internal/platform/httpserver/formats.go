package httpserver

import (
	"errors"
	"regexp"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-playground/validator/v10"
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/money"
)

const minYear, maxYear = 1900, 2999

var decimalPattern = regexp.MustCompile(`^-?\d{1,12}(\.\d{1,6})?$`)

// A refused value's field error has the format's name as its code.
func init() {
	hundred := decimal.NewFromInt(100)
	defineDecimalFormat("signed-decimal", "any sign", func(decimal.Decimal) bool { return true })
	defineDecimalFormat("non-negative-decimal", "0 or more", func(value decimal.Decimal) bool { return !value.IsNegative() })
	defineDecimalFormat("positive-decimal", "more than 0", decimal.Decimal.IsPositive)
	defineDecimalFormat("percent", "0 to 100", func(value decimal.Decimal) bool {
		return !value.IsNegative() && value.LessThanOrEqual(hundred)
	})
	defineTimeFormat("date", time.DateOnly)
	defineTimeFormat("date-time", time.RFC3339)
	defineFormat("uuid", "a UUID", func(text string) bool { return uuid.Validate(text) == nil })
	defineFormat("non-blank", "text that is not blank", func(text string) bool { return strings.TrimSpace(text) != "" })
	values := validator.New()
	defineFormat("email-address", "an email address", func(text string) bool { return values.Var(strings.TrimSpace(text), "email") == nil })
	defineFormat("timezone", "an IANA timezone name", func(text string) bool { return values.Var(text, "timezone") == nil })
	defineFormat("currency", "an ISO 4217 currency code", func(text string) bool {
		// ParseCurrency alone accepts withdrawn currencies.
		_, err := money.ParseCurrency(text)
		return err == nil && values.Var(strings.ToUpper(text), "iso4217") == nil
	})
}

func defineFormat(name, expected string, isValid func(text string) bool) {
	openapi3.DefineStringFormatValidator(name, openapi3.NewCallbackValidator(func(text string) error {
		if !isValid(text) {
			return errors.New("expected " + expected)
		}
		return nil
	}))
}

func defineDecimalFormat(name, expectedRange string, isInRange func(decimal.Decimal) bool) {
	expected := "a decimal of " + expectedRange + ", with at most 12 integer digits and 6 decimal places"
	defineFormat(name, expected, func(text string) bool {
		return decimalPattern.MatchString(text) && isInRange(decimal.RequireFromString(text))
	})
}

func defineTimeFormat(name, layout string) {
	defineFormat(name, "the layout "+layout+" and a year from 1900 to 2999", func(text string) bool {
		parsed, err := time.Parse(layout, text)
		return err == nil && parsed.Year() >= minYear && parsed.Year() <= maxYear
	})
}
