package dataexchange

import (
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"taktline/server/internal/dataexchange/internal/tabular"
)

// record is a row whose cells are all valid.
type record struct {
	row     tabular.Row
	parsers []columnParser
	// values has one element per parser.
	values []value
}

// getValue returns a blank value for a field that the actor cannot see.
func (r *record) getValue(fieldName string) value {
	for index := range r.parsers {
		if r.parsers[index].name == fieldName {
			return r.values[index]
		}
	}
	return value{}
}

func (r *record) hasValue(fieldName string) bool { return r.getText(fieldName) != "" }

func (r *record) getText(fieldName string) string { return r.getValue(fieldName).text }

// getKey returns the text in the form that records are matched by.
func (r *record) getKey(fieldName string) string { return strings.ToLower(r.getText(fieldName)) }

func (r *record) getNumber(fieldName string) decimal.Decimal { return r.getValue(fieldName).number }

// copyText overwrites target unless the cell is blank or the same, and reports whether it did.
func (r *record) copyText(fieldName string, target *string) bool {
	text := r.getText(fieldName)
	if text == "" || text == *target {
		return false
	}
	*target = text
	return true
}

// copyNumber is copyText for a decimal.
func (r *record) copyNumber(fieldName string, target *decimal.Decimal) bool {
	if !r.hasValue(fieldName) || r.getNumber(fieldName).Equal(*target) {
		return false
	}
	*target = r.getNumber(fieldName)
	return true
}

// copyInteger is copyText for an integer.
func (r *record) copyInteger(fieldName string, target *int32) bool {
	number := decimal.NewFromInt32(*target)
	isChanged := r.copyNumber(fieldName, &number)
	*target = int32(number.IntPart())
	return isChanged
}

func hasAnyChange(changes ...bool) bool { return slices.Contains(changes, true) }

// listTexts returns the distinct values of some fields.
func (j *importJob) listTexts(fieldNames ...string) []string {
	var texts []string
	isListed := map[string]bool{"": true}
	for _, parsed := range j.records {
		for _, fieldName := range fieldNames {
			if key := parsed.getKey(fieldName); !isListed[key] {
				isListed[key] = true
				texts = append(texts, parsed.getText(fieldName))
			}
		}
	}
	return texts
}

// groupRecords groups the records by some fields, in the order of the file.
func (j *importJob) groupRecords(fieldNames ...string) [][]*record {
	var groups [][]*record
	groupIndexes := map[string]int{}
	for _, parsed := range j.records {
		var key strings.Builder
		for _, fieldName := range fieldNames {
			key.WriteString(parsed.getKey(fieldName) + "\x00")
		}
		index, exists := groupIndexes[key.String()]
		if !exists {
			index, groupIndexes[key.String()] = len(groups), len(groups)
			groups = append(groups, nil)
		}
		groups[index] = append(groups[index], parsed)
	}
	return groups
}
