package dataexchange

import (
	"slices"

	"taktline/server/internal/dataexchange/internal/tabular"
	"taktline/server/internal/platform/optional"
)

var totalLabels = []string{"total", "totals", "grandtotal", "sum"}

// parseRecords fills the job's records, one per key, and reports each invalid cell.
func (j *importJob) parseRecords(parsers []columnParser) {
	qtyIndex := findQtyIndex(parsers)
	for index, row := range j.table.rows {
		if index == len(j.table.rows)-1 && j.isTotalsRow(row, parsers) || j.request.SkipRowsWithoutKey && j.lacksKey(row, parsers) {
			j.report.SkippedCount++
			continue
		}
		parsed := j.parseRow(row, parsers)
		if parsed == nil {
			continue
		}
		if qtyIndex >= 0 {
			j.report.QtyTotal = new(optional.Get(j.report.QtyTotal).Add(parsed.values[qtyIndex].number))
		}
		j.records = append(j.records, parsed)
	}
	mergeRepeats(j, (*record).buildKey)
}

// findQtyIndex returns -1 for a type without a quantity.
func findQtyIndex(parsers []columnParser) int {
	return slices.IndexFunc(parsers, func(parser columnParser) bool { return parser.isQty })
}

func (j *importJob) getCell(row tabular.Row, fieldName string) tabular.Cell {
	cell := j.table.getCell(row, fieldName)
	if cell.Text == "" && fieldName == parentSkuField.name {
		cell.Text = j.request.ParentSku
	}
	return cell
}

func (j *importJob) lacksKey(row tabular.Row, parsers []columnParser) bool {
	return slices.ContainsFunc(parsers, func(parser columnParser) bool {
		return parser.isKey && parser.isRequired && j.getCell(row, parser.name).Text == ""
	})
}

// isTotalsRow reports whether a row starts with a word such as "Total" and has no other text.
func (j *importJob) isTotalsRow(row tabular.Row, parsers []columnParser) bool {
	label := row.Cells[slices.IndexFunc(row.Cells, func(cell tabular.Cell) bool { return cell.Text != "" })].Text
	return slices.Contains(totalLabels, normalizeWord(label)) && !slices.ContainsFunc(parsers, func(parser columnParser) bool {
		text := j.table.getCell(row, parser.name).Text
		return !parser.isNumeric() && text != "" && text != label
	})
}

// parseRow returns nil if the row has errors.
func (j *importJob) parseRow(row tabular.Row, parsers []columnParser) *record {
	surplus := tabular.Row{Cells: row.Cells[min(len(row.Cells), len(j.table.headers)):]}
	if j.table.sheet.Delimiter != 0 && surplus.CountValues() > 0 {
		j.addError(row, "", newRowError("too_many_cells", "the row has more cells than the header; a value may hold an unquoted delimiter"))
		return nil
	}
	parsed := &record{row: row, parsers: parsers, values: make([]value, len(parsers))}
	previousErrorCount := j.report.ErrorCount
	for index, parser := range parsers {
		switch cell := j.getCell(row, parser.name); {
		case cell.Text != "":
			parsedValue, refusal := parser.parseCell(cell)
			if parsed.values[index] = parsedValue; refusal != nil {
				j.addError(row, parser.name, refusal)
			}
		case parser.isRequired && parser.isKey:
			j.addError(row, parser.name, newRowError("missing_key", "the row has no key; set skip_rows_without_key to leave it out"))
		case parser.isRequired:
			j.addError(row, parser.name, errRequired)
		}
	}
	if j.report.ErrorCount > previousErrorCount {
		return nil
	}
	return parsed
}
