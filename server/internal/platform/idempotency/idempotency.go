// Package idempotency stores a command's response with its key, in the command's own transaction.
package idempotency

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"

	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
)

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
func RunOnce(ctx context.Context, tx *database.Tx, key uuid.UUID, request []byte, command func() (Response, error)) (Response, error) {
	requestHash := sha256.Sum256(append(tx.Actor.UserID[:], request...))
	claim, err := tx.Exec(ctx,
		"INSERT INTO idempotency_keys (key, company_id, request_hash) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
		key, tx.Actor.CompanyID, requestHash[:])
	if err != nil {
		return Response{}, fmt.Errorf("claim idempotency key %s: %w", key, err)
	}
	if claim.RowsAffected() == 0 {
		return loadResponse(ctx, tx, key, requestHash[:])
	}

	response, err := command()
	if err != nil {
		return Response{}, err
	}
	_, err = tx.Exec(ctx,
		"UPDATE idempotency_keys SET response_status = $3, response_body = coalesce($4::bytea, '') WHERE key = $1 AND company_id = $2",
		key, tx.Actor.CompanyID, response.Status, response.Body)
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
