package tabular

import (
	"errors"
	"regexp"
	"strings"
	"unicode"

	"github.com/shopspring/decimal"
	"golang.org/x/text/unicode/norm"
)

// DecimalSeparator is '.' or ',', or 0 while it is unknown.
type DecimalSeparator rune

// The decimal separators.
const (
	DecimalPoint DecimalSeparator = '.'
	DecimalComma DecimalSeparator = ','
)

// The errors of parsing a cell.
var (
	ErrInvalid   = errors.New("the value cannot be read")
	ErrAmbiguous = errors.New("the value can be read in two ways")
)

const maxNumberLength = 40

var (
	// The second alternative is Indian grouping, such as 1,23,456.
	pointPattern = regexp.MustCompile(`^[-+]?(([1-9]\d{0,2}([, ']\d{3})+|[1-9]\d?(,\d{2})+,\d{3})(\.\d*)?|(\d+\.?\d*|\.\d+)([eE][-+]?\d{1,2})?)$`)
	commaPattern = regexp.MustCompile(`^[-+]?([1-9]\d{0,2}([. ']\d{3})+(,\d*)?|(\d+,?\d*|,\d+)([eE][-+]?\d{1,2})?)$`)

	signReplacer  = strings.NewReplacer("−", "-", "’", "'")
	pointReplacer = strings.NewReplacer(",", "", " ", "", "'", "")
	commaReplacer = strings.NewReplacer(".", "", " ", "", "'", "", ",", ".")
)

// numberReadings holds a text in plain notation, as read with each separator. An invalid reading is empty.
type numberReadings struct{ withPoint, withComma string }

func (r numberReadings) isAmbiguous() bool {
	return r.withPoint != "" && r.withComma != "" && r.withPoint != r.withComma
}

func readNumber(text string) numberReadings {
	var readings numberReadings
	if len(text) > maxNumberLength {
		return readings
	}
	if pointPattern.MatchString(text) {
		readings.withPoint = pointReplacer.Replace(text)
	}
	if commaPattern.MatchString(text) {
		readings.withComma = commaReplacer.Replace(text)
	}
	return readings
}

// NumberFormat says how to read the numbers of a column.
type NumberFormat struct {
	// Separator decides only the values that can be read with both separators.
	Separator DecimalSeparator
	// Unit may stand before or after a number, like a currency sign: a currency code, or % for a percentage.
	Unit string
}

func (f NumberFormat) readCell(cell Cell) numberReadings {
	if cell.Number != "" {
		return numberReadings{cell.Number, cell.Number}
	}
	text := strings.TrimSuffix(strings.TrimPrefix(signReplacer.Replace(norm.NFKC.String(cell.Text)), f.Unit), f.Unit)
	return readNumber(strings.TrimFunc(text, func(character rune) bool { return character == ' ' || unicode.Is(unicode.Sc, character) }))
}

// ListSeparators returns the separators that cells give evidence for, such as a comma for 0,5 or 1.234.567.
func (f NumberFormat) ListSeparators(cells []Cell) map[DecimalSeparator]bool {
	separators := map[DecimalSeparator]bool{}
	for _, cell := range cells {
		if readings := f.readCell(cell); readings.withComma == "" && readings.withPoint != "" {
			separators[DecimalPoint] = true
		} else if readings.withPoint == "" && readings.withComma != "" {
			separators[DecimalComma] = true
		}
	}
	return separators
}

// HasOnlyPlainDecimals reports whether each ambiguous cell looks as a program writes a decimal:
// with a point and no trailing zero, such as 1.125 but not 1.500.
func (f NumberFormat) HasOnlyPlainDecimals(cells []Cell) bool {
	for _, cell := range cells {
		if readings := f.readCell(cell); readings.isAmbiguous() && (!strings.Contains(readings.withPoint, ".") || strings.HasSuffix(readings.withPoint, "0")) {
			return false
		}
	}
	return true
}

// Parse returns the exact value of a cell, ErrInvalid or ErrAmbiguous.
func (f NumberFormat) Parse(cell Cell) (decimal.Decimal, error) {
	readings := f.readCell(cell)
	if readings.isAmbiguous() && f.Separator == 0 {
		return decimal.Zero, ErrAmbiguous
	}
	text := readings.withPoint
	if text == "" || readings.isAmbiguous() && f.Separator == DecimalComma {
		text = readings.withComma
	}
	number, err := decimal.NewFromString(text)
	if err != nil {
		return decimal.Zero, ErrInvalid
	}
	// A workbook stores 5% as 0.05.
	if f.Unit == "%" && cell.Number != "" && strings.HasSuffix(cell.Text, "%") {
		return number.Shift(2), nil
	}
	return number, nil
}
