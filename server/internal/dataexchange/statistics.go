package dataexchange

import (
	"context"

	"taktline/server/internal/dataexchange/dataexchangeapi"
	"taktline/server/internal/platform/database"
)

// minAnalyzedRowCount is the size from which an import can make the query planner's statistics wrong.
const minAnalyzedRowCount = 500

// refreshStatistics analyzes the tables of a committed import. Until autovacuum does, PostgreSQL would plan for
// the tables as they were before, and an MRP run could take minutes.
func refreshStatistics(ctx context.Context, pool *database.DB, importType dataexchangeapi.ImportType, report dataexchangeapi.ImportReport) error {
	if report.CreatedCount+report.UpdatedCount < minAnalyzedRowCount {
		return nil
	}
	_, err := pool.Pool.Exec(ctx, "ANALYZE (SKIP_LOCKED) "+formats[importType].tables)
	return err
}
