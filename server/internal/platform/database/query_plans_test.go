package database

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestSpecializeStatement(t *testing.T) {
	cases := map[string]struct {
		sql         string
		argument    any
		expectedSQL string
	}{
		"absent filter":  {"($1::uuid IS NULL OR id = $1)", (*uuid.UUID)(nil), "(true OR $1::uuid IS NULL OR id = $1)"},
		"present filter": {"($1::uuid IS NULL\n OR id = $1)", new(uuid.Nil), "($1::uuid IS NOT NULL AND id = $1)"},
		"absent array":   {"($1::text[] IS NULL OR x)", []string(nil), "(true OR $1::text[] IS NULL OR x)"},
		"empty array":    {"($1::text[] IS NULL OR x)", []string{}, "($1::text[] IS NOT NULL AND x)"},
		"false filter":   {"($1::boolean IS NULL OR x)", new(false), "($1::boolean IS NOT NULL AND x)"},
		"presence test":  {"$1::text IS NOT NULL", (*string)(nil), "coalesce(false, $1::text IS NOT NULL)"},
		"flag":           {"NOT $1::boolean", true, "NOT coalesce(true, $1::boolean)"},
		"nullable flag":  {"archived = $1::boolean", (*bool)(nil), "archived = $1::boolean"},
		"row limit":      {"LIMIT $1", int32(51), "LIMIT coalesce(51, $1)"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			sql, _ := specializeStatement(testCase.sql, []any{testCase.argument})

			assert.Equal(t, testCase.expectedSQL, sql)
		})
	}
}

func TestSpecializeStatement_FilterByID_ReusesThePlan(t *testing.T) {
	_, isPlanReusable := specializeStatement("($1::uuid IS NULL OR x) AND ($2::text IS NULL OR y)", []any{new(uuid.New()), (*string)(nil)})

	assert.True(t, isPlanReusable)
}

func TestSpecializeStatement_RequiredPattern_PlansEachCall(t *testing.T) {
	_, isPlanReusable := specializeStatement("search_text LIKE lower($1::text)", []any{"%bolt%"})

	assert.False(t, isPlanReusable)
}

func TestSpecializeStatement_FilterByText_PlansEachCall(t *testing.T) {
	_, isPlanReusable := specializeStatement("($1::text IS NULL OR x)", []any{new("%bolt%")})

	assert.False(t, isPlanReusable)
}
