package database

import (
	"context"
	"fmt"
	"reflect"
	"regexp"
	"strconv"
	"strings"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// Query lets PostgreSQL reuse the plans of a statement with optional filters, such as ($3::uuid IS NULL OR id = $3).
//
// One generic plan for such a statement cannot use an index for any filter, and planning each call costs as much as
// running it. Each combination of filters therefore becomes a prepared statement of its own.
func (tx *Tx) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	sql, isPlanReusable := specializeStatement(sql, arguments)
	if !isPlanReusable {
		arguments = append([]any{pgx.QueryExecModeCacheDescribe}, arguments...)
	}
	return tx.Querier.Query(ctx, sql, arguments...)
}

// specializeStatement writes which filters are present, the value of each flag and the row limit into sql.
// The parameters stay in place, so their numbers and types do not change.
func specializeStatement(sql string, arguments []any) (specializedSQL string, isPlanReusable bool) {
	var builder strings.Builder
	isPlanReusable = true
	offset := 0
	for _, clause := range listPlanClauses(sql) {
		argument := arguments[clause.argumentIndex]
		isPlanReusable = isPlanReusable && hasConstantSelectivity(argument)
		builder.WriteString(sql[offset:clause.start] + specializeClause(sql[clause.start:clause.end], argument))
		offset = clause.end
	}
	return builder.String() + sql[offset:], isPlanReusable
}

// specializeClause relies on the planner, which reduces a coalesce that starts with a constant to that constant.
func specializeClause(clause string, argument any) string {
	if parameter, _, isFilter := strings.Cut(clause, " IS NULL"); isFilter {
		if isNull(argument) {
			return "true OR " + clause
		}
		// Outside an OR, the planner can turn a filter's subquery into a join.
		return parameter + " IS NOT NULL AND"
	}
	if strings.HasSuffix(clause, "IS NOT NULL") {
		return fmt.Sprintf("coalesce(%t, %s)", !isNull(argument), clause)
	}
	switch argument.(type) {
	case bool:
		return fmt.Sprintf("coalesce(%t, %s)", argument, clause)
	case int32:
		return fmt.Sprintf("LIMIT coalesce(%d, %s)", argument, strings.TrimPrefix(clause, "LIMIT "))
	default:
		return clause
	}
}

// isNull relies on sqlc.yaml, which maps every nullable type to a pointer or a slice.
func isNull(argument any) bool {
	value := reflect.ValueOf(argument)
	return (value.Kind() == reflect.Pointer || value.Kind() == reflect.Slice) && value.IsNil()
}

// hasConstantSelectivity is false for a filter by text, dates or an array, whose best plan depends on its value.
func hasConstantSelectivity(argument any) bool {
	switch argument.(type) {
	case *uuid.UUID, *bool, bool, int32:
		return true
	default:
		return isNull(argument)
	}
}

// planClause is a null test, a flag, a row limit or a LIKE pattern, as a range of a statement's text.
type planClause struct{ start, end, argumentIndex int }

var (
	planClausePattern = regexp.MustCompile(`\$\d+::[\w\[\]]+ IS (NULL\s+OR\b|NOT NULL)|\$\d+::boolean|LIMIT \$\d+|LIKE [a-z_(]*\$\d+`)
	numberPattern     = regexp.MustCompile(`\d+`)
	planClausesBySQL  sync.Map
)

func listPlanClauses(sql string) []planClause {
	if clauses, isKnown := planClausesBySQL.Load(sql); isKnown {
		return clauses.([]planClause)
	}
	var clauses []planClause
	for _, match := range planClausePattern.FindAllStringIndex(sql, -1) {
		number, _ := strconv.Atoi(numberPattern.FindString(sql[match[0]:match[1]]))
		clauses = append(clauses, planClause{start: match[0], end: match[1], argumentIndex: number - 1})
	}
	planClausesBySQL.Store(sql, clauses)
	return clauses
}
