// Package pdf renders business documents such as quotes, orders and invoices, and mails them.
package pdf

import (
	"bytes"
	"fmt"
	"io"
	"mime"
	"time"
)

// Document is the content of a business document. All values are formatted text.
type Document struct {
	Company Company
	Title   string
	Number  string
	// Stamp is a short warning under the number, such as "Draft" or "Cancelled".
	Stamp string
	// Parties are up to three address blocks, side by side.
	Parties []Party
	// Facts are dates and references. A fact with an empty value is left out.
	Facts []Field
	// Columns follow the position and item columns, which every document has.
	Columns []Column
	Rows    []Row
	// Totals close the table; the last one is emphasized.
	Totals []Field
	// Notes are paragraphs after the totals. A note with an empty value is left out.
	Notes []Field
	// CreatedAt is stored in the file's metadata.
	CreatedAt time.Time
}

// Party is an address block.
type Party struct {
	Label   string
	Name    string
	Address string
	TaxID   string
}

// Field is a labelled value.
type Field struct {
	Label string
	Value string
}

// Column is a table column. Its width follows its content, and it is left out if all its cells are empty.
type Column struct {
	Title string
	// IsText selects left-aligned text that wraps. The default is a right-aligned figure that never wraps.
	IsText bool
}

// Row is a document line. Cells has one value per Document.Columns.
type Row struct {
	Name string
	// Detail is a second, smaller line, such as the SKU.
	Detail string
	Cells  []string
}

// File is a rendered document.
type File struct {
	Name    string
	Content []byte
}

// NewReader returns the content as a response body.
func (f File) NewReader() io.Reader { return bytes.NewReader(f.Content) }

// FormatDisposition returns the value of the Content-Disposition header.
func (f File) FormatDisposition() string {
	return mime.FormatMediaType("inline", map[string]string{"filename": f.Name})
}

// Render lays document out on as many pages as it needs.
func Render(document Document) (File, error) {
	page := newPage(document)
	page.drawLetterhead()
	page.drawParties()
	page.drawFacts()
	page.drawTable()
	page.drawTotals()
	page.drawNotes()
	page.drawFooters()

	var content bytes.Buffer
	if err := page.Output(&content); err != nil {
		return File{}, fmt.Errorf("render %s: %w", document.Number, err)
	}
	return File{Name: document.Number + ".pdf", Content: content.Bytes()}, nil
}
