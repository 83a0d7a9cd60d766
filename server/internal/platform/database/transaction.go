package database

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/event"
)

const maxRetryCount = 3

// Querier is the part of pgx that generated queries use.
type Querier interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row
	CopyFrom(ctx context.Context, table pgx.Identifier, columns []string, rows pgx.CopyFromSource) (int64, error)
	SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults
}

// Tx is what a use case runs on: a transaction, its actor and its time.
type Tx struct {
	Querier
	Actor *access.Actor
	// Now is the clock's time at the start of the transaction. SQL reads it as transaction_time().
	Now    time.Time
	events []event.Event
}

// Subscriber receives a transaction's events inside that transaction, just before it commits.
type Subscriber func(ctx context.Context, tx *Tx, events []event.Event) error

// Subscribe adds a subscriber. Call it only before the first transaction.
func (db *DB) Subscribe(subscriber Subscriber) { db.subscribers = append(db.subscribers, subscriber) }

// Publish records an event for the subscribers. siteID is uuid.Nil for a company-wide record.
func (tx *Tx) Publish(recordType commonapi.RecordType, verb string, recordID, siteID uuid.UUID) {
	tx.events = append(tx.events, event.Event{RecordType: recordType, Verb: verb, RecordID: recordID, SiteID: siteID})
}

// PublishSave publishes the update of recordID, or the creation of a record if recordID is uuid.Nil. It returns the record's id.
func (tx *Tx) PublishSave(recordType commonapi.RecordType, recordID, siteID uuid.UUID) uuid.UUID {
	verb := event.Updated
	if recordID == uuid.Nil {
		verb, recordID = event.Created, uuid.Must(uuid.NewV7())
	}
	tx.Publish(recordType, verb, recordID, siteID)
	return recordID
}

type transactionKey struct{}

// JoinTransaction returns a context in which Read and Transact use tx.
func JoinTransaction(ctx context.Context, tx *Tx) context.Context {
	return context.WithValue(ctx, transactionKey{}, tx)
}

// Read returns a Tx for queries, each of which runs in its own implicit transaction.
// transaction_time() is the database's time there, so pass Now as a parameter instead.
func (db *DB) Read(ctx context.Context) *Tx {
	if tx, ok := ctx.Value(transactionKey{}).(*Tx); ok {
		return tx
	}
	return db.newTx(ctx, db.Pool)
}

// Transact runs work in a transaction as the context's actor, and commits unless work fails.
// It runs work again after a deadlock, so work must have no effect outside the database.
func (db *DB) Transact(ctx context.Context, work func(tx *Tx) error) error {
	if tx, ok := ctx.Value(transactionKey{}).(*Tx); ok {
		return work(tx)
	}
	err := db.runTransaction(ctx, work)
	for retryCount := 0; retryCount < maxRetryCount && isDeadlock(err); retryCount++ {
		err = db.runTransaction(ctx, work)
	}
	return err
}

// Transact is DB.Transact for work that returns a result.
func Transact[Result any](ctx context.Context, db *DB, work func(tx *Tx) (Result, error)) (Result, error) {
	var result Result
	err := db.Transact(ctx, func(tx *Tx) (err error) {
		result, err = work(tx)
		return err
	})
	return result, err
}

// ReadSnapshot runs read-only work whose queries all see one snapshot of the database.
// It takes its own connection, so do not call it while holding a transaction.
func ReadSnapshot[Result any](ctx context.Context, db *DB, work func(tx *Tx) (Result, error)) (Result, error) {
	var result Result
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err := pgx.BeginTxFunc(ctx, db.Pool, options, func(transaction pgx.Tx) (err error) {
		result, err = work(db.newTx(ctx, transaction))
		return err
	})
	return result, err
}

func (db *DB) newTx(ctx context.Context, querier Querier) *Tx {
	return &Tx{Querier: querier, Actor: access.GetActor(ctx), Now: db.Clock.Now().UTC().Truncate(time.Microsecond)}
}

func (db *DB) runTransaction(ctx context.Context, work func(tx *Tx) error) error {
	tx := db.newTx(ctx, nil)
	// One round trip begins the transaction and sets what the audit trigger reads.
	// Both values are formatted from typed data, so neither can contain a quote.
	begin := fmt.Sprintf("BEGIN; SET LOCAL taktline.now = '%s'", tx.Now.Format(time.RFC3339Nano))
	if tx.Actor.UserID != uuid.Nil {
		begin += fmt.Sprintf("; SET LOCAL taktline.user_id = '%s'", tx.Actor.UserID)
	}
	return pgx.BeginTxFunc(ctx, db.Pool, pgx.TxOptions{BeginQuery: begin}, func(transaction pgx.Tx) error {
		tx.Querier = transaction
		if err := work(tx); err != nil {
			return err
		}
		return db.deliverEvents(ctx, tx)
	})
}

// deliverEvents also delivers the events that subscribers publish.
func (db *DB) deliverEvents(ctx context.Context, tx *Tx) error {
	for len(tx.events) > 0 {
		isSeen := make(map[event.Event]bool, len(tx.events))
		events := slices.DeleteFunc(tx.events, func(published event.Event) bool {
			isRepeat := isSeen[published]
			isSeen[published] = true
			return isRepeat
		})
		tx.events = nil
		for _, subscriber := range db.subscribers {
			if err := subscriber(ctx, tx, events); err != nil {
				return err
			}
		}
	}
	return nil
}

func isDeadlock(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == pgerrcode.DeadlockDetected
}
