package database

import (
	"context"
	"regexp"
	"sync"

	"github.com/jackc/pgx/v5"
)

// optionalFilterPattern matches the start of a condition such as ($3::uuid IS NULL OR id = $3).
var optionalFilterPattern = regexp.MustCompile(`\$\d+::[\w\[\]]+ IS NULL`)

var hasOptionalFilterBySQL sync.Map

// Query plans a statement with optional filters for its actual arguments. As a prepared statement it could get
// PostgreSQL's generic plan, which cannot use an index for any of those filters.
func (tx *Tx) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	hasOptionalFilter, isKnown := hasOptionalFilterBySQL.Load(sql)
	if !isKnown {
		hasOptionalFilter = optionalFilterPattern.MatchString(sql)
		hasOptionalFilterBySQL.Store(sql, hasOptionalFilter)
	}
	if hasOptionalFilter.(bool) {
		arguments = append([]any{pgx.QueryExecModeCacheDescribe}, arguments...)
	}
	return tx.Querier.Query(ctx, sql, arguments...)
}
