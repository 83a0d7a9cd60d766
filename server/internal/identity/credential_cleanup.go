package identity

import (
	"context"

	"github.com/riverqueue/river"

	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/database"
)

type credentialCleanupJob struct{}

func (credentialCleanupJob) Kind() string { return "delete_expired_credentials" }

// credentialCleanupWorker deletes expired refresh tokens, link codes and rate limit counters.
type credentialCleanupWorker struct {
	river.WorkerDefaults[credentialCleanupJob]
	pool *database.DB
}

func (w *credentialCleanupWorker) Work(ctx context.Context, _ *river.Job[credentialCleanupJob]) error {
	return w.pool.Transact(ctx, func(tx *database.Tx) error { return db.New(tx).DeleteExpiredCredentials(ctx) })
}
