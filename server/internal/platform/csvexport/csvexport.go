// Package csvexport writes CSV files that spreadsheets open safely.
package csvexport

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"mime"
	"strings"
	"unicode"

	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/money"
)

// Excel reads a file as UTF-8 only if it starts with a byte order mark.
const byteOrderMark = "\uFEFF"

// Cell is one value of a row. The zero value is an empty cell.
type Cell struct{ value string }

// Text returns a cell that a spreadsheet never evaluates: text that could start a formula gets a
// leading apostrophe. UnescapeText reverses that.
func Text(text string) Cell {
	if needsEscape(text) {
		return Cell{"'" + text}
	}
	return Cell{text}
}

// UnescapeText returns the text that was passed to Text, given the cell's value in the file.
func UnescapeText(value string) string {
	if text, hasApostrophe := strings.CutPrefix(value, "'"); hasApostrophe && needsEscape(text) {
		return text
	}
	return value
}

// needsEscape looks past apostrophes, so that text which resembles an escaped value survives a round trip.
func needsEscape(text string) bool {
	text = strings.TrimLeft(text, "'")
	return strings.IndexAny(text, "\t\r") == 0 || strings.IndexAny(strings.TrimLeftFunc(text, unicode.IsSpace), "=+-@＝＋－＠") == 0
}

// Number returns a numeric cell with a decimal point and no grouping.
func Number(number decimal.Decimal) Cell { return Cell{number.String()} }

// Amount returns a numeric cell with the currency's decimal places.
func Amount(currency money.Currency, amount decimal.Decimal) Cell {
	return Cell{amount.StringFixed(currency.Digits)}
}

// Encode returns a UTF-8 file with a header row and CRLF line endings.
func Encode(header []string, rows [][]Cell) ([]byte, error) {
	records := make([][]string, 1, len(rows)+1)
	for _, title := range header {
		records[0] = append(records[0], Text(title).value)
	}
	for _, row := range rows {
		record := make([]string, len(row))
		for index, cell := range row {
			record[index] = cell.value
		}
		records = append(records, record)
	}
	content := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(content)
	writer.UseCRLF = true
	if err := writer.WriteAll(records); err != nil {
		return nil, fmt.Errorf("encode CSV: %w", err)
	}
	return content.Bytes(), nil
}

// FormatDisposition returns the Content-Disposition header of a download named fileName.
func FormatDisposition(fileName string) string {
	return mime.FormatMediaType("attachment", map[string]string{"filename": fileName})
}
