package dataexchange

import (
	"strings"
)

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

// mergeRepeats keeps the job's first record of each key, and merges or reports the others.
func mergeRepeats[Key comparable](job *importJob, buildKey func(*record) Key) {
	recordsByKey := make(map[Key]*record, len(job.records))
	firstRecords := make([]*record, 0, len(job.records))
	for _, parsed := range job.records {
		key := buildKey(parsed)
		if first := recordsByKey[key]; first != nil {
			job.mergeRecords(first, parsed)
		} else {
			recordsByKey[key] = parsed
			firstRecords = append(firstRecords, parsed)
		}
	}
	job.records = firstRecords
}

// mergeRecords adds the quantity of repeat to first, or reports repeat unless the request allows merging.
func (j *importJob) mergeRecords(first, repeat *record) {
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
	if qtyIndex := findQtyIndex(first.parsers); qtyIndex >= 0 {
		sum := first.values[qtyIndex].number.Add(repeat.values[qtyIndex].number)
		first.values[qtyIndex] = value{text: sum.String(), number: sum}
		if refusal := first.parsers[qtyIndex].checkRange(sum); refusal != nil {
			j.addError(repeat.row, first.parsers[qtyIndex].name, refusal)
		}
	}
}
