// Package tabular reads CSV and xlsx files, and the numbers and dates in them, as people save them.
package tabular

import (
	"bytes"
	"net/http"
	"strings"
	"unicode"

	"golang.org/x/text/encoding"
	"golang.org/x/text/unicode/norm"

	"taktline/server/internal/platform/apperror"
)

// The limits of a file.
const (
	MaxFileSize = 20 << 20
	MaxRowCount = 100_000
	// MaxPreambleRowCount is how many rows may precede the data, the header included.
	MaxPreambleRowCount = 30
	maxColumnCount      = 500
	maxCellCount        = 5_000_000
)

// Cell is one value of a row.
type Cell struct {
	// Text is what a spreadsheet shows, without surrounding white space.
	Text string
	// Number is the stored value of a numeric workbook cell, and otherwise empty.
	Number string
}

// Row is a row with at least one value.
type Row struct {
	// Number is the row's number in a spreadsheet.
	Number int
	Cells  []Cell
}

// GetCell returns the cell at index, or an empty cell beyond the row's end.
func (r Row) GetCell(index int) Cell {
	if index >= len(r.Cells) {
		return Cell{}
	}
	return r.Cells[index]
}

// CountValues returns the number of cells that are not empty.
func (r Row) CountValues() int {
	valueCount := 0
	for _, cell := range r.Cells {
		if cell.Text != "" {
			valueCount++
		}
	}
	return valueCount
}

// Sheet is a CSV file or a worksheet, without its empty rows.
type Sheet struct {
	Rows []Row
	// Delimiter is 0 for a worksheet.
	Delimiter rune
	// Is1904 is true for a workbook whose date serials count from 1904.
	Is1904    bool
	cellCount int
}

var (
	zipSignature            = []byte("PK\x03\x04")
	legacyWorkbookSignature = []byte("\xD0\xCF\x11\xE0")
)

// ReadSheets returns the one sheet of a CSV file or the visible sheets of a workbook.
// textEncoding applies to a CSV file without a byte order mark. A byte that is invalid in it becomes utf8.RuneError.
func ReadSheets(content []byte, textEncoding encoding.Encoding) ([]*Sheet, error) {
	switch {
	case len(content) > MaxFileSize:
		return nil, newTooLargeError()
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content)
	case bytes.HasPrefix(content, legacyWorkbookSignature):
		return nil, newUnreadableError("the file is an xls or an encrypted workbook")
	}
	sheet, err := readDelimited(content, textEncoding)
	return []*Sheet{sheet}, err
}

func newTooLargeError() error {
	return apperror.New(http.StatusRequestEntityTooLarge, "too_large", "the file exceeds %d bytes or %d cells", MaxFileSize, maxCellCount).
		WithValue("limit_bytes", MaxFileSize)
}

// NewTooManyRowsError returns the 413 for a file with more than MaxRowCount rows.
func NewTooManyRowsError() error {
	return apperror.New(http.StatusRequestEntityTooLarge, "too_many_rows", "the file has more than %d rows", MaxRowCount).
		WithValue("max_row_count", MaxRowCount)
}

func newUnreadableError(cause any) error {
	return apperror.Invalid("file", "unreadable_file", "expected CSV or xlsx: %v", cause)
}

func (s *Sheet) addRow(row Row) error {
	if row.CountValues() == 0 {
		return nil
	}
	if len(s.Rows) >= MaxRowCount+MaxPreambleRowCount {
		return NewTooManyRowsError()
	}
	if s.cellCount += len(row.Cells); s.cellCount > maxCellCount {
		return newTooLargeError()
	}
	s.Rows = append(s.Rows, row)
	return nil
}

var spaceReplacer = strings.NewReplacer("\u00A0", " ", "\u202F", " ", "\u2009", " ", "\u200B", "", "\uFEFF", "")

// cleanText composes accents, replaces no-break spaces, and trims white space and NUL padding.
func cleanText(text string) string {
	return strings.TrimFunc(spaceReplacer.Replace(norm.NFC.String(text)), func(character rune) bool {
		return character == 0 || unicode.IsSpace(character)
	})
}
