package dataexchange

import (
	"slices"
	"strings"

	"taktline/server/internal/dataexchange/internal/tabular"
	"taktline/server/internal/platform/optional"
)

var totalLabels = []string{"total", "totals", "grandtotal", "sum"}

// parseRecords fills the job's records, one per key, and reports each invalid cell.
func (j *importJob) parseRecords(parsers []columnParser) {
	recordsByKey := make(map[string]*record, len(j.table.rows))
	qtyIndex := slices.IndexFunc(parsers, func(parser columnParser) bool { return parser.isQty })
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
		key := parsed.buildKey()
		if first := recordsByKey[key]; first != nil {
			j.mergeRecords(first, parsed, qtyIndex)
		} else {
			recordsByKey[key] = parsed
			j.records = append(j.records, parsed)
		}
	}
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

// buildKey treats a blank number as 0.
func (r *record) buildKey() string {
	var parts []string
	for index, parser := range r.parsers {
		if parser.isKey && parser.isNumeric() && r.values[index].number.IsZero() {
			parts = append(parts, "")
		} else if parser.isKey {
			parts = append(parts, strings.ToLower(r.values[index].text))
		}
	}
	return strings.Join(parts, "\x00")
}

// mergeRecords adds the quantity of repeat to first. qtyIndex is negative for a type without a quantity.
func (j *importJob) mergeRecords(first, repeat *record, qtyIndex int) {
	if !j.request.MergeRepeatedKeys {
		var keyFieldName string
		for _, parser := range repeat.parsers {
			if parser.isKey && parser.isRequired {
				keyFieldName = parser.name
			}
		}
		j.addError(repeat.row, keyFieldName,
			newRowError("repeated_key", "row %d has the same key; set merge_repeated_keys to merge them", first.row.Number).
				WithValue("first_row", first.row.Number))
		return
	}
	j.report.MergedCount++
	if qtyIndex >= 0 {
		sum := first.values[qtyIndex].number.Add(repeat.values[qtyIndex].number)
		first.values[qtyIndex] = value{text: sum.String(), number: sum}
		if refusal := first.parsers[qtyIndex].checkRange(sum); refusal != nil {
			j.addError(repeat.row, first.parsers[qtyIndex].name, refusal)
		}
	}
}
