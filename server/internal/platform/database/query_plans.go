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

// specializeStatement writes the outcome of each null test, the value of each flag and the row limit into sql, as
// constants that the planner folds. The parameters stay in place, so their numbers and types do not change.
//
// A plan is not reusable for a filter by text, dates or an array, whose selectivity depends on its value.
func specializeStatement(sql string, arguments []any) (specializedSQL string, isPlanReusable bool) {
	var builder strings.Builder
	isPlanReusable = true
	offset := 0
	for _, clause := range listPlanClauses(sql) {
		text, argument := sql[clause.start:clause.end], arguments[clause.argumentIndex]
		if strings.HasSuffix(text, "IS NULL") {
			text = foldCondition(text, isNullArgument(argument))
			isPlanReusable = isPlanReusable && hasConstantSelectivity(argument)
		} else if flag, isFlag := argument.(bool); isFlag {
			text = foldCondition(text, flag)
		} else if limit, isLimit := argument.(int32); isLimit {
			text = fmt.Sprintf("LIMIT coalesce(%d, $%d)", limit, clause.argumentIndex+1)
		}
		builder.WriteString(sql[offset:clause.start] + text)
		offset = clause.end
	}
	return builder.String() + sql[offset:], isPlanReusable
}

// isNullArgument relies on sqlc.yaml, which maps every nullable type to a pointer or a slice.
func isNullArgument(argument any) bool {
	value := reflect.ValueOf(argument)
	return (value.Kind() == reflect.Pointer || value.Kind() == reflect.Slice) && value.IsNil()
}

func hasConstantSelectivity(filter any) bool {
	switch filter.(type) {
	case *uuid.UUID, *bool:
		return true
	default:
		return isNullArgument(filter)
	}
}

func foldCondition(condition string, outcome bool) string {
	if outcome {
		return "(true OR " + condition + ")"
	}
	return "(false AND " + condition + ")"
}

// planClause is a null test, a flag or a row limit, as a range of a statement's text.
type planClause struct{ start, end, argumentIndex int }

var (
	planClausePattern = regexp.MustCompile(`\$\d+::[\w\[\]]+ IS NULL|\$\d+::boolean|LIMIT \$\d+`)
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
