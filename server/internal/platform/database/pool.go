// Package database connects to PostgreSQL, migrates it and runs transactions.
package database

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"taktline/server/internal/platform/clock"
)

// minPoolSize leaves connections for postings while an import, an MRP run and a few jobs hold theirs.
const minPoolSize = 8

// DB is a connection pool with the clock and the event subscribers of its transactions.
type DB struct {
	Pool        *pgxpool.Pool
	Clock       clock.Clock
	subscribers []Subscriber
}

// Open connects to databaseURL and pings the server.
func Open(ctx context.Context, databaseURL string, source clock.Clock) (*DB, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.MaxConns = max(poolConfig.MaxConns, minPoolSize)
	// JIT compilation takes longer than any of this server's queries.
	poolConfig.ConnConfig.RuntimeParams["jit"] = "off"
	// The default of 4 assumes a spinning disk, and makes the planner scan tables where an index is faster.
	poolConfig.ConnConfig.RuntimeParams["random_page_cost"] = "1.1"
	poolConfig.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		registerCodecs(connection.TypeMap())
		return nil
	}
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("PostgreSQL does not answer at DATABASE_URL: %w", err)
	}
	return &DB{Pool: pool, Clock: source}, nil
}

// Close closes every connection.
func (db *DB) Close() { db.Pool.Close() }
