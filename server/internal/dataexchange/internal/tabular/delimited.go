package tabular

import (
	"encoding/csv"
	"errors"
	"io"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/csvexport"
)

// delimiterSampleSize is the number of bytes that the delimiter is detected from.
const delimiterSampleSize = 32 << 10

var lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

func readDelimited(content []byte, textEncoding encoding.Encoding) (*Sheet, error) {
	text, _, err := transform.String(unicode.BOMOverride(textEncoding.NewDecoder()), string(content))
	if err != nil {
		return nil, newUnreadableError(err)
	}
	text = lineEndReplacer.Replace(text)
	delimiter := detectDelimiter(text[:min(len(text), delimiterSampleSize)])
	sheet, err := readRecords(newReader(text, delimiter, false))
	// An inch sign in an unquoted cell is common. Lazy quoting is not the default, because it hides an unclosed quote.
	if errors.Is(err, csv.ErrBareQuote) {
		sheet, err = readRecords(newReader(text, delimiter, true))
	}
	if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
		return nil, apperror.Invalid("file", "unclosed_quote", "%v", err).WithValue("row", parseError.StartLine)
	}
	return sheet, err
}

func newReader(text string, delimiter rune, hasLazyQuotes bool) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.LazyQuotes, reader.FieldsPerRecord, reader.ReuseRecord = delimiter, hasLazyQuotes, -1, true
	// Trimming would also remove the tabs between empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

// detectDelimiter returns the delimiter that splits the most rows into one number of cells, or else into more cells.
func detectDelimiter(sample string) rune {
	delimiter, bestRowCount, bestWidth := ',', 0, 0
	for _, candidate := range "\t;,|" {
		reader := newReader(sample, candidate, true)
		rowCountsByWidth := map[int]int{}
		for record, err := reader.Read(); err == nil; record, err = reader.Read() {
			width := len(record)
			rowCountsByWidth[width]++
			if rowCount := rowCountsByWidth[width]; width > 1 && (rowCount > bestRowCount || rowCount == bestRowCount && width > bestWidth) {
				delimiter, bestRowCount, bestWidth = candidate, rowCount, width
			}
		}
	}
	return delimiter
}

func readRecords(reader *csv.Reader) (*Sheet, error) {
	sheet := &Sheet{Delimiter: reader.Comma}
	// A line break inside a cell starts a new line of the file, but no new row of the spreadsheet.
	embeddedLineCount := 0
	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return sheet, nil
		}
		if err != nil {
			return nil, err
		}
		lineNumber, _ := reader.FieldPos(0)
		row := Row{Number: lineNumber - embeddedLineCount, Cells: make([]Cell, min(len(record), maxColumnCount))}
		for index := range row.Cells {
			embeddedLineCount += strings.Count(record[index], "\n")
			row.Cells[index].Text = cleanText(csvexport.UnescapeText(record[index]))
		}
		if err := sheet.addRow(row); err != nil {
			return nil, err
		}
	}
}
