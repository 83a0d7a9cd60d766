package numbering

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"taktline/server/internal/platform/database"
)

// LoadLastSequences returns the last sequence value of each prefix that has a counter in year.
func LoadLastSequences(ctx context.Context, tx *database.Tx, year int) (map[Prefix]int32, error) {
	rows, _ := tx.Query(ctx, // ForEachRow returns the query's error.
		"SELECT prefix, last_sequence FROM number_counters WHERE company_id = $1 AND year = $2", tx.Actor.CompanyID, year)
	lastSequences := map[Prefix]int32{}
	var prefix Prefix
	var lastSequence int32
	_, err := pgx.ForEachRow(rows, []any{&prefix, &lastSequence}, func() error {
		lastSequences[prefix] = lastSequence
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("load the number counters of %d: %w", year, err)
	}
	return lastSequences, nil
}

// SetNextSequence sets a counter and keeps it locked until tx ends. The caller must then verify that
// no document has nextSequence or a higher value.
func SetNextSequence(ctx context.Context, tx *database.Tx, prefix Prefix, year int, nextSequence int32) error {
	const sql = `
		INSERT INTO number_counters (company_id, prefix, year, last_sequence) VALUES ($1, $2, $3, $4)
		ON CONFLICT (company_id, prefix, year) DO UPDATE SET last_sequence = $4`
	if _, err := tx.Exec(ctx, sql, tx.Actor.CompanyID, prefix, year, nextSequence-1); err != nil {
		return fmt.Errorf("set the counter of %s in %d: %w", prefix, year, err)
	}
	return nil
}
