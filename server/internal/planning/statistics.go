package planning

import (
	"context"

	"taktline/server/internal/platform/database"
)

// minAnalyzedSuggestionCount is the size from which a run can make the query planner's statistics wrong.
const minAnalyzedSuggestionCount = 2000

// refreshStatistics analyzes the tables of a large run, because its rows are read before autovacuum runs.
func refreshStatistics(ctx context.Context, tx *database.Tx, suggestionCount int) error {
	if suggestionCount < minAnalyzedSuggestionCount {
		return nil
	}
	_, err := tx.Exec(ctx, "ANALYZE (SKIP_LOCKED) mrp_suggestions (id, company_id, run_id, item_id), mrp_requirements (run_id, item_id)")
	return err
}
