package dataexchange

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"taktline/server/internal/dataexchange/dataexchangeapi"
	"taktline/server/internal/dataexchange/internal/tabular"
	"taktline/server/internal/platform/apperror"
)

const maxQuotedLength = 80

// table is the part of a sheet that starts at its header row.
type table struct {
	sheet   *tabular.Sheet
	headers []string
	rows    []tabular.Row
	// columnIndexes holds the column of each mapped field, by field name.
	columnIndexes map[string]int
}

// normalizeWord ignores letter case, width, spaces and punctuation, so that "Lead time (days)" equals lead_time_days.
func normalizeWord(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) || character == '#' {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFKC.String(text))
}

// shortenText cuts text that a report quotes.
func shortenText(text string) string {
	if characters := []rune(text); len(characters) > maxQuotedLength {
		return string(characters[:maxQuotedLength]) + "…"
	}
	return text
}

// findTable returns the table whose header row maps the most fields. A row with less than half as many values as
// the widest row near it is a title, not a header.
func findTable(sheets []*tabular.Sheet, fields []field, mapping map[string]string) (*table, error) {
	var best *table
	for _, sheet := range sheets {
		candidates := sheet.Rows[:min(len(sheet.Rows), tabular.MaxPreambleRowCount)]
		maxValueCount := 0
		for _, row := range candidates {
			maxValueCount = max(maxValueCount, row.CountValues())
		}
		for index, row := range candidates {
			if row.CountValues()*2 < maxValueCount {
				continue
			}
			candidate := &table{sheet: sheet, headers: listHeaders(row), rows: sheet.Rows[index+1:]}
			candidate.mapColumns(fields, mapping)
			if best == nil || len(candidate.columnIndexes) > len(best.columnIndexes) {
				best = candidate
			}
		}
	}
	if best == nil || len(best.rows) == 0 {
		return nil, apperror.Invalid("file", "no_rows", "the file has no rows below a header row")
	}
	if len(best.rows) > tabular.MaxRowCount {
		return nil, tabular.NewTooManyRowsError()
	}
	return best, best.checkMapping(fields, mapping)
}

// listHeaders makes each header unique by appending the column number to an empty or repeated one.
func listHeaders(row tabular.Row) []string {
	headers := make([]string, len(row.Cells))
	for index, cell := range row.Cells {
		header := shortenText(cell.Text)
		if header == "" || slices.Contains(headers, header) {
			header = strings.TrimSpace(fmt.Sprintf("%s (%d)", header, index+1))
		}
		headers[index] = header
	}
	return headers
}

// mapColumns applies mapping first, then the fields' own names, then their aliases.
func (t *table) mapColumns(fields []field, mapping map[string]string) {
	t.columnIndexes = map[string]int{}
	words := make([]string, len(t.headers))
	for index, header := range t.headers {
		words[index] = normalizeWord(header)
	}
	for name, header := range mapping {
		index := slices.Index(t.headers, header)
		if index < 0 && normalizeWord(header) != "" {
			index = slices.Index(words, normalizeWord(header))
		}
		if index >= 0 {
			t.columnIndexes[name] = index
		}
	}
	suggestColumn := func(name, header string) {
		_, isChosen := mapping[name]
		_, isMapped := t.columnIndexes[name]
		index := slices.Index(words, normalizeWord(header))
		if header != "" && index >= 0 && !isChosen && !isMapped && !slices.Contains(slices.Collect(maps.Values(t.columnIndexes)), index) {
			t.columnIndexes[name] = index
		}
	}
	for _, candidate := range fields {
		suggestColumn(candidate.name, candidate.name)
	}
	for _, candidate := range fields {
		for alias := range strings.SplitSeq(candidate.aliases, ",") {
			suggestColumn(candidate.name, alias)
		}
	}
}

func (t *table) checkMapping(fields []field, mapping map[string]string) error {
	for _, name := range slices.Sorted(maps.Keys(mapping)) {
		if !slices.ContainsFunc(fields, func(candidate field) bool { return candidate.name == name }) {
			return apperror.Invalid("column_mapping", "unknown_field", "%q is not a field of this import type", name)
		}
		if _, isMapped := t.columnIndexes[name]; !isMapped && mapping[name] != "" {
			return apperror.Invalid("column_mapping", "unknown_column", "the file has no column %q for field %s", mapping[name], name)
		}
	}
	return nil
}

// getHeader returns the header of a field's column, or nil if it has none.
func (t *table) getHeader(fieldName string) *string {
	if index, isMapped := t.columnIndexes[fieldName]; isMapped {
		return &t.headers[index]
	}
	return nil
}

// getCell returns an empty cell for a field without a column.
func (t *table) getCell(row tabular.Row, fieldName string) tabular.Cell {
	if index, isMapped := t.columnIndexes[fieldName]; isMapped {
		return row.GetCell(index)
	}
	return tabular.Cell{}
}

// listCells returns the values of a field's column.
func (t *table) listCells(fieldName string) []tabular.Cell {
	var cells []tabular.Cell
	for _, row := range t.rows {
		if cell := t.getCell(row, fieldName); cell.Text != "" {
			cells = append(cells, cell)
		}
	}
	return cells
}

// describeColumns leaves out the columns that have neither a header nor a value.
func (t *table) describeColumns() []dataexchangeapi.ImportColumn {
	columns := []dataexchangeapi.ImportColumn{}
	for index, header := range t.headers {
		column := dataexchangeapi.ImportColumn{Header: header}
		if rowIndex := slices.IndexFunc(t.rows, func(row tabular.Row) bool { return row.GetCell(index).Text != "" }); rowIndex >= 0 {
			column.Sample = shortenText(t.rows[rowIndex].Cells[index].Text)
		}
		if column.Sample != "" || normalizeWord(header) != fmt.Sprint(index+1) {
			columns = append(columns, column)
		}
	}
	return columns
}
