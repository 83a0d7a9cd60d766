package audit

import (
	"encoding/json"
	"maps"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/audit/auditapi"
)

var (
	referenceColumns = regexp.MustCompile(`(_ids?|_by|_location)$`)
	dateColumns      = regexp.MustCompile(`^(due|valid_until)$|_date$`)
	timestampColumns = regexp.MustCompile(`^(at|last_done)$|_(at|since)$`)
	// captionKeys name an element of a JSON list, and come first in its text.
	captionKeys = []string{"name", "title", "text"}
)

func getKind(column string, oldValue, newValue any) auditapi.AuditValueKind {
	if newValue == nil {
		newValue = oldValue
	}
	switch newValue.(type) {
	case json.Number:
		return auditapi.AuditValueKindNumber
	case bool:
		return auditapi.AuditValueKindBoolean
	case []any:
		return auditapi.AuditValueKindList
	}
	switch {
	case dateColumns.MatchString(column):
		return auditapi.AuditValueKindDate
	case timestampColumns.MatchString(column):
		return auditapi.AuditValueKindTimestamp
	}
	return auditapi.AuditValueKindText
}

// formatValue returns "" for null and for the id of a row without a label.
func formatValue(column string, value any, labels map[uuid.UUID]string) string {
	switch typed := value.(type) {
	case string:
		if id, err := uuid.Parse(typed); err == nil && referenceColumns.MatchString(column) {
			return labels[id]
		}
		return typed
	case json.Number:
		return decimal.RequireFromString(typed.String()).String()
	case bool:
		return strconv.FormatBool(typed)
	case []any:
		lines := make([]string, len(typed))
		for index, element := range typed {
			lines[index] = formatValue(column, element, labels)
		}
		return joinNonEmpty(lines, "\n")
	case map[string]any:
		return formatObject(typed, labels)
	}
	return ""
}

// formatObject returns the values of a contact, check or result on one line, such as "Bore · 10.2 · 9.8 · ✓".
func formatObject(object map[string]any, labels map[uuid.UUID]string) string {
	var captions, details []string
	for _, key := range slices.Sorted(maps.Keys(object)) {
		switch value := object[key]; {
		case slices.Contains(captionKeys, key):
			captions = append(captions, formatValue(key, value, labels))
		case value == true:
			details = append(details, "✓")
		case value == false:
			details = append(details, "✗")
		case key != "kind":
			details = append(details, formatValue(key, value, labels))
		}
	}
	return joinNonEmpty(append(captions, details...), " · ")
}

func joinNonEmpty(texts []string, separator string) string {
	return strings.Join(slices.DeleteFunc(texts, func(text string) bool { return text == "" }), separator)
}
