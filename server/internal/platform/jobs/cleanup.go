package jobs

import (
	"context"
	"errors"
	"time"

	"github.com/riverqueue/river"

	"taktline/server/internal/platform/database"
)

const cleanupInterval = time.Hour

// Cleanup deletes the expired rows of all companies.
type Cleanup func(ctx context.Context, tx *database.Tx) error

type cleanupJob struct{}

func (cleanupJob) Kind() string { return "delete_expired_rows" }

// AddCleanup runs cleanup every hour, in its own transaction. Call it before Run.
func (q *Queue) AddCleanup(cleanup Cleanup) { q.cleanups = append(q.cleanups, cleanup) }

func (q *Queue) scheduleCleanups(db *database.DB) {
	AddWorker(q, river.WorkFunc(func(ctx context.Context, _ *river.Job[cleanupJob]) error {
		var failures []error
		for _, cleanup := range q.cleanups {
			failures = append(failures, db.Transact(ctx, func(tx *database.Tx) error { return cleanup(ctx, tx) }))
		}
		return errors.Join(failures...)
	}))
	q.Schedule(cleanupInterval, cleanupJob{})
}
