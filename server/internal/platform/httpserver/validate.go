package httpserver

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
)

const maxFieldErrorCount = 100

var fieldCodesByKeyword = map[string]string{
	"required":  "required",
	"nullable":  "required",
	"minItems":  "too_few",
	"maxItems":  "too_many",
	"minLength": "too_short",
	"maxLength": "too_long",
	"minimum":   "too_small",
	"maximum":   "too_large",
}

func validateParameters(r *http.Request, parameters openapi3.Parameters) error {
	input := &openapi3filter.RequestValidationInput{
		Request: r,
		Options: &openapi3filter.Options{SkipSettingDefaults: true},
	}
	for _, reference := range parameters {
		parameter := reference.Value
		if parameter.In == openapi3.ParameterInPath {
			value := r.PathValue(parameter.Name)
			if parameter.Schema.Value.VisitJSON(value) != nil {
				return apperror.New(http.StatusNotFound, "not_found", "no record has the %s %q", parameter.Name, value)
			}
			continue
		}
		if value := input.GetQueryParams().Get(parameter.Name); !IsStorableText(value) {
			return apperror.Invalid(parameter.Name, "invalid_character", "the value contains NUL or invalid UTF-8")
		}
		if err := openapi3filter.ValidateParameter(r.Context(), input, parameter); err != nil {
			return apperror.InvalidFields(listFieldErrors(err, parameter.Name))
		}
	}
	return nil
}

// IsStorableText reports whether PostgreSQL can store text. Handlers of multipart bodies check their fields with it.
func IsStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.Contains(text, "\x00")
}

// readValidBody treats an empty body as {}, so that a command with only optional fields needs none.
func readValidBody(r *http.Request, schema *openapi3.Schema) ([]byte, error) {
	body, err := io.ReadAll(r.Body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, err
	}
	if err != nil {
		return nil, apperror.Invalid("body", "invalid", "the body could not be read: %v", err)
	}
	if schema == nil {
		return nil, nil
	}
	if len(body) == 0 {
		body = []byte("{}")
	}
	return body, ValidateJSON(schema, body)
}

// ValidateJSON returns a 422 that names each field of body that schema refuses.
func ValidateJSON(schema *openapi3.Schema, body []byte) error {
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return apperror.Invalid("body", "invalid_json", "the body is not JSON: %v", err)
	}
	if path, hasNUL := findNUL(value); hasNUL {
		return apperror.Invalid(strings.TrimSuffix(path, "."), "invalid_character", "the value contains NUL")
	}
	if err := schema.VisitJSON(value, openapi3.MultiErrors(), openapi3.VisitAsRequest()); err != nil {
		fieldErrors := listFieldErrors(err, "body")
		return apperror.InvalidFields(fieldErrors[:min(len(fieldErrors), maxFieldErrorCount)])
	}
	return nil
}

func findNUL(value any) (path string, isFound bool) {
	switch typed := value.(type) {
	case string:
		return "", !IsStorableText(typed)
	case []any:
		for index, element := range typed {
			if path, isFound := findNUL(element); isFound {
				return strconv.Itoa(index) + "." + path, true
			}
		}
	case map[string]any:
		for name, element := range typed {
			if path, isFound := findNUL(element); isFound || !IsStorableText(name) {
				return name + "." + path, true
			}
		}
	}
	return "", false
}

// listFieldErrors attributes an error without a JSON path to defaultField.
func listFieldErrors(err error, defaultField string) []commonapi.FieldError {
	if nested, isMultiple := err.(openapi3.MultiError); isMultiple { //nolint:errorlint // errors.As would skip nesting levels.
		var fieldErrors []commonapi.FieldError
		for _, element := range nested {
			fieldErrors = append(fieldErrors, listFieldErrors(element, defaultField)...)
		}
		return fieldErrors
	}
	fieldError := commonapi.FieldError{Field: defaultField, Code: "invalid", Detail: err.Error()}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		fieldError.Detail = schemaError.Reason
		if path := schemaError.JSONPointer(); len(path) > 0 {
			fieldError.Field = strings.Join(path, ".")
		}
		if code, isKnown := fieldCodesByKeyword[schemaError.SchemaField]; isKnown {
			fieldError.Code = code
		} else if schemaError.SchemaField == "format" {
			fieldError.Code = strings.ReplaceAll(schemaError.Schema.Format, "-", "_")
		}
	}
	return []commonapi.FieldError{fieldError}
}

func withBody(ctx context.Context, r *http.Request, body []byte) *http.Request {
	r = r.WithContext(ctx)
	r.Body = io.NopCloser(bytes.NewReader(body))
	return r
}

func parseIdempotencyKey(text string) (uuid.UUID, error) {
	key, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil, apperror.Invalid(idempotencyHeader, "uuid", "the header is not a UUID")
	}
	return key, nil
}
