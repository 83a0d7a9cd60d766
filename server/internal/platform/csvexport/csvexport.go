// Package csvexport writes CSV files that spreadsheets open safely.
package csvexport

import (
	"bytes"
	"encoding/csv"
	"mime"
	"strings"
	"unicode"

	"github.com/shopspring/decimal"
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

// File is a UTF-8 file with a header row and CRLF line endings. It holds only the encoded bytes, and is sent once it
// is complete, so a slow download holds no database connection and a failure never leaves a truncated file.
type File struct {
	content *bytes.Buffer
	writer  *csv.Writer
	record  []string
}

// NewFile returns a file without rows.
func NewFile(header []string) *File {
	content := bytes.NewBufferString(byteOrderMark)
	file := &File{content: content, writer: csv.NewWriter(content)}
	file.writer.UseCRLF = true
	titles := make([]Cell, len(header))
	for index, title := range header {
		titles[index] = Text(title)
	}
	file.AddRow(titles...)
	return file
}

// AddRow appends one row.
func (f *File) AddRow(cells ...Cell) {
	f.record = f.record[:0]
	for _, cell := range cells {
		f.record = append(f.record, cell.value)
	}
	_ = f.writer.Write(f.record) // Writing to a bytes.Buffer cannot fail.
}

// GetBytes returns the file's content.
func (f *File) GetBytes() []byte {
	f.writer.Flush()
	return f.content.Bytes()
}

// FormatDisposition returns the Content-Disposition header of a download named fileName.
func FormatDisposition(fileName string) string {
	return mime.FormatMediaType("attachment", map[string]string{"filename": fileName})
}
