// Package apperror defines the one error type that describes a refused request.
package apperror

import (
	"fmt"
	"net/http"

	"taktline/server/internal/platform/commonapi"
)

// Error is a refusal that the HTTP layer sends as a problem. Any other error is a 500.
type Error struct {
	commonapi.Problem
}

func (e *Error) Error() string { return e.Code + ": " + e.Detail }

// New returns an error with an HTTP status, a stable code and a formatted detail.
func New(status int, code, format string, arguments ...any) *Error {
	return &Error{commonapi.Problem{
		Title:  http.StatusText(status),
		Status: status,
		Code:   code,
		Detail: fmt.Sprintf(format, arguments...),
	}}
}

// WithValue adds a value that clients use to word their message.
func (e *Error) WithValue(name string, value any) *Error {
	if e.Values == nil {
		e.Values = map[string]string{}
	}
	e.Values[name] = fmt.Sprint(value)
	return e
}

// WithField attributes the error to a request field, such as lines.0.qty.
func (e *Error) WithField(field string) *Error {
	e.Errors = append(e.Errors, commonapi.FieldError{Field: field, Code: e.Code, Detail: e.Detail})
	return e
}

// Unauthenticated returns a 401.
func Unauthenticated(code, detail string) *Error {
	return New(http.StatusUnauthorized, code, "%s", detail)
}

// Forbidden returns a 403 that names the missing permission.
func Forbidden(permission commonapi.Permission) *Error {
	return New(http.StatusForbidden, "forbidden", "permission %s is required", permission).
		WithValue("permission", permission)
}

// NotFound returns a 404, which also stands for another company's or site's record.
func NotFound(recordType commonapi.RecordType, id any) *Error {
	return New(http.StatusNotFound, "not_found", "%s %v does not exist", recordType, id)
}

// Conflict returns a 409: the request is well formed, but a business rule refuses it.
func Conflict(code, format string, arguments ...any) *Error {
	return New(http.StatusConflict, code, format, arguments...)
}

// InvalidStatus returns the 409 for a command that the record's status does not allow.
func InvalidStatus[Status ~string](command, number string, status Status) *Error {
	return Conflict("invalid_status", "cannot %s %s in status %s", command, number, status).
		WithValue("number", number).WithValue("status", status)
}

// Invalid returns a 422 for one field.
func Invalid(field, code, format string, arguments ...any) *Error {
	return InvalidFields([]commonapi.FieldError{{Field: field, Code: code, Detail: fmt.Sprintf(format, arguments...)}})
}

// InvalidFields returns a 422 for fieldErrors, which must not be empty.
func InvalidFields(fieldErrors []commonapi.FieldError) *Error {
	first := fieldErrors[0]
	invalid := New(http.StatusUnprocessableEntity, "invalid_input", "%s: %s", first.Field, first.Detail)
	invalid.Errors = fieldErrors
	return invalid
}

// CheckVersion refuses a write whose version is absent or differs from the stored one.
func CheckVersion(requested *int32, stored int32) error {
	if requested == nil {
		return Invalid("version", "required", "version is required to replace a record")
	}
	if *requested != stored {
		return Conflict("version_conflict", "version is %d, but the stored version is %d", *requested, stored)
	}
	return nil
}

// FormatLineField returns the path of a field of a request's line, such as lines.0.qty.
func FormatLineField(lineIndex int, name string) string {
	return fmt.Sprintf("lines.%d.%s", lineIndex, name)
}
