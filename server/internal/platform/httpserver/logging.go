package httpserver

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"
)

type logEntryKey struct{}

// logEntry collects the outcome of one request.
type logEntry struct {
	http.ResponseWriter
	status int
	err    error
}

func (e *logEntry) WriteHeader(status int) {
	e.status = status
	e.ResponseWriter.WriteHeader(status)
}

// Unwrap lets http.ResponseController and WebSocket upgrades reach the connection.
func (e *logEntry) Unwrap() http.ResponseWriter { return e.ResponseWriter }

// LogRequests logs each request under an id and turns a panic into a 500.
// It omits the query, the headers and the body, which can hold secrets.
func LogRequests(logger *slog.Logger, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		start, requestID := time.Now(), rand.Text()
		w.Header().Set("X-Request-Id", requestID)
		entry := &logEntry{ResponseWriter: w, status: http.StatusOK}
		r = r.WithContext(context.WithValue(r.Context(), logEntryKey{}, entry))
		defer func() {
			if cause := recover(); cause != nil {
				WriteError(entry, r, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
			}
			level, attributes := slog.LevelInfo, []slog.Attr{
				slog.String("request_id", requestID),
				slog.String("method", r.Method),
				slog.String("path", r.URL.Path),
				slog.Int("status", entry.status),
				slog.Int64("duration_us", time.Since(start).Microseconds()),
			}
			// A request that the client cancelled is not a server fault.
			if entry.err != nil && r.Context().Err() == nil {
				level, attributes = slog.LevelError, append(attributes, slog.Any("error", entry.err))
			}
			logger.LogAttrs(r.Context(), level, "request", attributes...)
		}()
		next.ServeHTTP(entry, r)
	})
}
