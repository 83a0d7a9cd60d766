// Package paging implements keyset pagination and search patterns for list routes.
package paging

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/optional"
)

const defaultLimit = 50

// Key is the position of a row in a list: its sort value, with its id to break ties.
// A list that is ordered by id alone uses struct{} as Value.
type Key[Value any] struct {
	Value Value     `json:"v"`
	ID    uuid.UUID `json:"id"`
}

// Page is a parsed limit and cursor.
type Page[Value any] struct {
	// AfterValue and AfterID are the key of the previous page's last row, and nil on the first page.
	AfterValue *Value
	AfterID    *uuid.UUID
	// RowLimit is the query's LIMIT: one more than the page size, to detect a further page.
	RowLimit int32
}

// ParsePage parses the limit and cursor parameters.
func ParsePage[Value any](limit *int, cursor *string) (Page[Value], error) {
	page := Page[Value]{RowLimit: int32(optional.GetOr(limit, defaultLimit)) + 1}
	if optional.Get(cursor) == "" {
		return page, nil
	}
	var key Key[Value]
	decoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(decoded, &key) != nil || bytes.Contains(decoded, []byte(`\u0000`)) {
		return page, apperror.Invalid("cursor", "invalid", "cursor is not a next_cursor of this list")
	}
	page.AfterValue, page.AfterID = &key.Value, &key.ID
	return page, nil
}

// CutPage drops the extra row of a query limited by RowLimit, and returns the next cursor, if any.
func CutPage[Row, Value any](page Page[Value], rows []Row, getKey func(Row) Key[Value]) ([]Row, *string, error) {
	if len(rows) < int(page.RowLimit) {
		return rows, nil, nil
	}
	rows = rows[:page.RowLimit-1]
	encoded, err := json.Marshal(getKey(rows[len(rows)-1]))
	return rows, new(base64.RawURLEncoding.EncodeToString(encoded)), err
}

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildSearchPattern returns a LIKE pattern that matches text containing query, or nil for a blank query.
func BuildSearchPattern(query *string) *string {
	text := optional.TrimText(query)
	if text == "" {
		return nil
	}
	return new("%" + likeEscaper.Replace(text) + "%")
}
