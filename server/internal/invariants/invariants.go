// Package invariants verifies the rules that every committed state of the database must satisfy.
package invariants

import (
	"context"
	"embed"
	"fmt"
	"path"
	"strings"

	"github.com/jackc/pgx/v5"

	"taktline/server/internal/platform/database"
)

// Each file is one invariant: a query that returns one line of text per violation.
//
//go:embed queries/*.sql
var queryFiles embed.FS

// ListViolations checks every invariant on one snapshot, for all companies.
func ListViolations(ctx context.Context, db *database.DB) ([]string, error) {
	entries, err := queryFiles.ReadDir("queries")
	if err != nil {
		return nil, err
	}
	return database.ReadSnapshot(ctx, db, func(tx *database.Tx) ([]string, error) {
		var violations []string
		for _, entry := range entries {
			name := strings.TrimSuffix(entry.Name(), ".sql")
			details, err := runQuery(ctx, tx, entry.Name())
			if err != nil {
				return nil, fmt.Errorf("check %s: %w", name, err)
			}
			for _, detail := range details {
				violations = append(violations, name+": "+detail)
			}
		}
		return violations, nil
	})
}

func runQuery(ctx context.Context, tx *database.Tx, fileName string) ([]string, error) {
	sql, err := queryFiles.ReadFile(path.Join("queries", fileName))
	if err != nil {
		return nil, err
	}
	rows, err := tx.Query(ctx, string(sql))
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowTo[string])
}
