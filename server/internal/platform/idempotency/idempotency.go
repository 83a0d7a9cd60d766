// Package idempotency stores a command's response with its key, in the command's own transaction.
package idempotency

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
)

// retention is how long an expiring key is stored.
const retention = 90 * 24 * time.Hour

// Key identifies one command of a client.
type Key struct {
	ID uuid.UUID
	// IsPermanent exempts the key from retention, for a client that may repeat its request after any time.
	IsPermanent bool
}

// Response is what a repeated request receives.
type Response struct {
	Status int
	Body   []byte
	// IsRepeat is true if the command ran in an earlier transaction.
	IsRepeat bool
}

// RunOnce runs command unless key is stored, in which case it returns the stored response.
// A concurrent request with the same key waits for tx to end. The same key with another
// request or user is a 409.
func RunOnce(ctx context.Context, tx *database.Tx, key Key, request []byte, command func() (Response, error)) (Response, error) {
	requestHash := sha256.Sum256(append(tx.Actor.UserID[:], request...))
	claim, err := tx.Exec(ctx,
		"INSERT INTO idempotency_keys (key, company_id, request_hash, is_permanent) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING",
		key.ID, tx.Actor.CompanyID, requestHash[:], key.IsPermanent)
	if err != nil {
		return Response{}, fmt.Errorf("claim idempotency key %s: %w", key.ID, err)
	}
	if claim.RowsAffected() == 0 {
		return loadResponse(ctx, tx, key.ID, requestHash[:])
	}

	response, err := command()
	if err != nil {
		return Response{}, err
	}
	_, err = tx.Exec(ctx,
		"UPDATE idempotency_keys SET response_status = $3, response_body = coalesce($4::bytea, '') WHERE key = $1 AND company_id = $2",
		key.ID, tx.Actor.CompanyID, response.Status, response.Body)
	return response, err
}

func loadResponse(ctx context.Context, tx *database.Tx, key uuid.UUID, requestHash []byte) (Response, error) {
	response := Response{IsRepeat: true}
	var storedHash []byte
	err := tx.QueryRow(ctx,
		"SELECT request_hash, response_status, response_body FROM idempotency_keys WHERE key = $1 AND company_id = $2",
		key, tx.Actor.CompanyID).Scan(&storedHash, &response.Status, &response.Body)
	if err != nil {
		return Response{}, fmt.Errorf("load idempotency key %s: %w", key, err)
	}
	if !bytes.Equal(storedHash, requestHash) {
		return Response{}, apperror.Conflict("idempotency_key_reused", "key %s was used with another request", key)
	}
	return response, nil
}

// DeleteExpiredKeys deletes the keys and responses that are older than the retention and not permanent.
func DeleteExpiredKeys(ctx context.Context, tx *database.Tx) error {
	_, err := tx.Exec(ctx, "DELETE FROM idempotency_keys WHERE NOT is_permanent AND created_at < $1", tx.Now.Add(-retention))
	return err
}
