package dataexchange

import (
	"cmp"
	"errors"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/shopspring/decimal"

	"taktline/server/internal/dataexchange/internal/tabular"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/money"
)

const maxTextLength, maxLongTextLength = 200, 5000

var (
	maxNumber = decimal.RequireFromString("999999999999.999999")
	// A spreadsheet writes a long numeric code such as a barcode this way, and the digits are lost.
	truncatedCodePattern = regexp.MustCompile(`^\d[.,]\d+E\+\d\d$`)
	cellErrorPattern     = regexp.MustCompile(`^#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!)$`)
	lineBreakPattern     = regexp.MustCompile(`\s*[\t\n]\s*`)
)

// value is a parsed cell. text is empty for a blank cell, and canonical for a number, a date and a choice.
type value struct {
	text   string
	number decimal.Decimal
	date   calendar.Date
}

// columnParser parses the cells of one field.
type columnParser struct {
	field
	numberFormat tabular.NumberFormat
	dateFormat   tabular.DateFormat
}

// buildParsers settles each column's number and date format. The request's option comes first, then the evidence of
// the column, then that of the other columns.
func buildParsers(source *table, fields []field, request Request, currency money.Currency) []columnParser {
	parsers := make([]columnParser, len(fields))
	fileSeparators := map[tabular.DecimalSeparator]bool{}
	for index, definition := range fields {
		parser := columnParser{field: definition}
		if definition.isNumeric() {
			parser.numberFormat.Unit = currency.Code
			if definition.kind == kindPercent {
				parser.numberFormat.Unit = "%"
			}
			separators := parser.numberFormat.ListSeparators(source.listCells(definition.name))
			parser.numberFormat.Separator = cmp.Or(request.DecimalSeparator, getOnlySeparator(separators))
			maps.Copy(fileSeparators, separators)
		} else if definition.kind == kindDate {
			parser.dateFormat.Is1904 = source.sheet.Is1904
			parser.dateFormat.Order = cmp.Or(request.DateOrder, parser.dateFormat.InferOrder(source.listCells(definition.name)))
		}
		parsers[index] = parser
	}
	for index, parser := range parsers {
		if !parser.isNumeric() || parser.numberFormat.Separator != 0 {
			continue
		}
		parsers[index].numberFormat.Separator = getOnlySeparator(fileSeparators)
		// Spreadsheets that use a decimal comma do not separate cells with commas.
		if len(fileSeparators) == 0 && source.sheet.Delimiter == ',' && parser.numberFormat.HasOnlyPlainDecimals(source.listCells(parser.name)) {
			parsers[index].numberFormat.Separator = tabular.DecimalPoint
		}
	}
	return parsers
}

func getOnlySeparator(separators map[tabular.DecimalSeparator]bool) tabular.DecimalSeparator {
	if len(separators) != 1 {
		return 0
	}
	return slices.Collect(maps.Keys(separators))[0]
}

// parseCell parses a cell that is not blank.
func (p columnParser) parseCell(cell tabular.Cell) (value, *apperror.Error) {
	switch {
	case strings.ContainsRune(cell.Text, utf8.RuneError):
		return value{}, newRowError("unknown_encoding", "the cell has bytes that are invalid in the file's encoding; set encoding")
	case cellErrorPattern.MatchString(cell.Text):
		return value{}, newRowError("formula_error", "the cell holds a spreadsheet error")
	case p.isNumeric():
		return p.parseNumber(cell)
	case p.kind == kindDate:
		date, err := p.dateFormat.Parse(cell)
		if errors.Is(err, tabular.ErrAmbiguous) {
			return value{}, newRowError("ambiguous_date", "the date can be read in two ways; set date_order")
		}
		if err != nil {
			return value{}, newRowError("invalid_date", "expected a date")
		}
		return value{text: date.String(), date: date}, nil
	case p.kind == kindChoice:
		if choice, isKnown := p.choices[normalizeWord(cell.Text)]; isKnown {
			return value{text: choice}, nil
		}
		choices := strings.Join(slices.Compact(slices.Sorted(maps.Values(p.choices))), ", ")
		return value{}, newRowError("invalid_choice", "expected one of %s", choices).WithValue("choices", choices)
	default:
		return p.parseText(cell.Text)
	}
}

func (p columnParser) parseText(text string) (value, *apperror.Error) {
	maxLength := maxLongTextLength
	if p.kind == kindText {
		maxLength = maxTextLength
		if strings.ContainsAny(text, "\t\n") {
			text = lineBreakPattern.ReplaceAllString(text, " ")
		}
	}
	isInvalid := func(character rune) bool { return unicode.IsControl(character) && !unicode.IsSpace(character) }
	switch {
	case strings.ContainsFunc(text, isInvalid):
		return value{}, newRowError("invalid_character", "the text contains a control character")
	case utf8.RuneCountInString(text) > maxLength:
		return value{}, newRowError("too_long", "expected at most %d characters", maxLength).WithValue("maximum", maxLength)
	case truncatedCodePattern.MatchString(text):
		return value{}, newRowError("truncated_code", "a spreadsheet has replaced the code with a rounded number")
	}
	return value{text: text}, nil
}

func (p columnParser) parseNumber(cell tabular.Cell) (value, *apperror.Error) {
	number, err := p.numberFormat.Parse(cell)
	if errors.Is(err, tabular.ErrAmbiguous) {
		return value{}, newRowError("ambiguous_number", "the number can be read in two ways; set decimal_separator")
	}
	if err != nil {
		return value{}, newRowError("invalid_number", "expected a number")
	}
	if number.Exponent() < -money.QuantityPlaces {
		number = number.Round(money.QuantityPlaces)
	}
	return value{text: number.String(), number: number}, p.checkRange(number)
}

func (f field) checkRange(number decimal.Decimal) *apperror.Error {
	minimum, maximum := decimal.NewFromInt(f.minimum), maxNumber
	switch f.kind {
	case kindInteger:
		maximum = decimal.NewFromInt(f.maximum)
	case kindPercent:
		maximum = decimal.NewFromInt(100)
	}
	switch {
	case f.kind == kindInteger && !number.IsInteger():
		return newRowError("not_integer", "expected an integer")
	case f.kind == kindPositiveNumber && !number.IsPositive():
		return newRowError("not_positive", "expected more than 0")
	case number.LessThan(minimum):
		return newRowError("too_small", "expected %s or more", minimum).WithValue("minimum", minimum)
	case number.GreaterThan(maximum):
		return newRowError("too_large", "expected %s or less", maximum).WithValue("maximum", maximum)
	}
	return nil
}

// newRowError returns an error for a report. Its code, detail and values are used, and its status is not.
func newRowError(code, format string, arguments ...any) *apperror.Error {
	return apperror.Conflict(code, "%s", fmt.Sprintf(format, arguments...))
}
