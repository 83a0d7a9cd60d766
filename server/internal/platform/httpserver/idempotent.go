package httpserver

import (
	"bytes"
	"crypto/hmac"
	"crypto/sha256"
	"net/http"

	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/idempotency"
)

const idempotencyHeader = "Idempotency-Key"

// responseBuffer holds a handler's response or error until its transaction has ended.
type responseBuffer struct {
	bytes.Buffer
	header http.Header
	status int
	err    error
}

func (b *responseBuffer) Header() http.Header    { return b.header }
func (b *responseBuffer) WriteHeader(status int) { b.status = status }

// serveOnce runs handler in a transaction that also stores its response. The handler's own
// call of Transact joins that transaction.
func (router *Router) serveOnce(w http.ResponseWriter, r *http.Request, keyText string, body []byte, handler http.HandlerFunc) error {
	key, err := parseIdempotencyKey(keyText)
	if err != nil {
		return err
	}
	ctx := r.Context()
	// A body can hold a password, which an unkeyed hash would expose to guessing.
	digest := hmac.New(sha256.New, router.secret)
	digest.Write(append([]byte(r.URL.RequestURI()+"\n"), body...))
	response, err := database.Transact(ctx, router.db, func(tx *database.Tx) (idempotency.Response, error) {
		return idempotency.RunOnce(ctx, tx, idempotency.Key{ID: key}, digest.Sum(nil), func() (idempotency.Response, error) {
			buffer := &responseBuffer{header: http.Header{}, status: http.StatusOK}
			handler(buffer, withBody(database.JoinTransaction(ctx, tx), r, body))
			return idempotency.Response{Status: buffer.status, Body: buffer.Bytes()}, buffer.err
		})
	})
	if err != nil {
		return err
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(response.Status)
	_, _ = w.Write(response.Body) // A client that has disconnected repeats the request.
	return nil
}
