package httpserver

import (
	"encoding/json"
	"errors"
	"net/http"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
)

// WriteError sends err as an RFC 9457 problem. The text of an unexpected error goes only to the log.
func WriteError(w http.ResponseWriter, r *http.Request, err error) {
	if buffer, isBuffered := w.(*responseBuffer); isBuffered {
		buffer.err = err
		return
	}
	refusal := convertError(err)
	if entry, ok := r.Context().Value(logEntryKey{}).(*logEntry); ok && refusal.Status >= http.StatusInternalServerError {
		entry.err = err
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(refusal.Status)
	_ = json.NewEncoder(w).Encode(refusal.Problem) // Fails only if the client has disconnected.
}

// WriteDecodingError reports a request that a generated handler could not decode.
func WriteDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	field := "request"
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		field = typeError.Field
	}
	WriteError(w, r, apperror.Invalid(field, "invalid", "%v", err))
}

func convertError(err error) *apperror.Error {
	if refusal, ok := errors.AsType[*apperror.Error](database.MapViolation(err)); ok {
		return refusal
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(http.StatusRequestEntityTooLarge, "too_large", "the body exceeds %d bytes", tooLarge.Limit).
			WithValue("limit_bytes", tooLarge.Limit)
	}
	return apperror.New(http.StatusInternalServerError, "internal_error", "the server log has the cause, under this response's X-Request-Id")
}

// StrictOptions is assignable to every generated StrictHTTPServerOptions, and makes its errors problems.
var StrictOptions = struct {
	RequestErrorHandlerFunc  func(w http.ResponseWriter, r *http.Request, err error)
	ResponseErrorHandlerFunc func(w http.ResponseWriter, r *http.Request, err error)
}{WriteDecodingError, WriteError}
