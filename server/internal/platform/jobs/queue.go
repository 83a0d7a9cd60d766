// Package jobs runs background work from a queue in PostgreSQL.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"taktline/server/internal/platform/database"
)

const (
	workerCount     = 8
	shutdownTimeout = 10 * time.Second
)

// Queue inserts and runs jobs.
type Queue struct {
	client   *river.Client[pgx.Tx]
	workers  *river.Workers
	cleanups []Cleanup
}

// NewQueue returns a queue whose only job is the hourly cleanup.
func NewQueue(db *database.DB, logger *slog.Logger) (*Queue, error) {
	workers := river.NewWorkers()
	client, err := river.NewClient(riverpgxv5.New(db.Pool), &river.Config{
		Logger:  logger,
		Queues:  map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: workerCount}},
		Workers: workers,
	})
	if err != nil {
		return nil, fmt.Errorf("create job queue: %w", err)
	}
	queue := &Queue{client: client, workers: workers}
	queue.scheduleCleanups(db)
	return queue, nil
}

// AddWorker registers the worker of one kind of job. Call it before Run.
func AddWorker[Arguments river.JobArgs](queue *Queue, worker river.Worker[Arguments]) {
	river.AddWorker(queue.workers, worker)
}

// Schedule inserts a job at start and then once per interval, from one server process.
func (q *Queue) Schedule(interval time.Duration, arguments river.JobArgs) {
	q.client.PeriodicJobs().Add(river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return arguments, nil },
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}

// Insert queues jobs that run if tx commits. Arguments are stored in clear, so pass ids, not secrets.
func (q *Queue) Insert(ctx context.Context, tx *database.Tx, jobs ...river.JobArgs) error {
	transaction, ok := tx.Querier.(pgx.Tx)
	if !ok {
		return errors.New("insert jobs: tx is not an explicit transaction")
	}
	parameters := make([]river.InsertManyParams, len(jobs))
	for index, arguments := range jobs {
		parameters[index].Args = arguments
	}
	_, err := q.client.InsertManyTx(ctx, transaction, parameters)
	return err
}

// Run works jobs until ctx is cancelled, then waits for the running ones.
func (q *Queue) Run(ctx context.Context) error {
	detached := context.WithoutCancel(ctx)
	if err := q.client.Start(detached); err != nil {
		return fmt.Errorf("start job queue: %w", err)
	}
	<-ctx.Done()
	shutdownContext, cancel := context.WithTimeout(detached, shutdownTimeout)
	defer cancel()
	return q.client.Stop(shutdownContext)
}
