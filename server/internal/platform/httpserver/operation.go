package httpserver

import (
	"errors"
	"fmt"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"

	"taktline/server/internal/platform/commonapi"
)

const defaultBodyLimit = 1 << 20

// operation is what the router enforces for one method and path.
type operation struct {
	isPublic bool
	// permissions lists alternatives. It is empty if any signed-in user may call the operation.
	permissions []commonapi.Permission
	parameters  openapi3.Parameters
	bodyLimit   int64
	// bodySchema is nil without a JSON body.
	bodySchema   *openapi3.Schema
	isMultipart  bool
	isIdempotent bool
}

// parseOperation reads the extensions x-permission, x-body-limit (bytes) and x-idempotency.
// "x-idempotency: handler" marks an operation that does not take the router's Idempotency-Key transaction.
func parseOperation(pathItem *openapi3.PathItem, definition *openapi3.Operation) (*operation, error) {
	parsed := &operation{
		isPublic:   IsPublic(definition),
		parameters: slices.Concat(pathItem.Parameters, definition.Parameters),
		bodyLimit:  defaultBodyLimit,
	}
	parsed.isIdempotent = !parsed.isPublic && definition.Extensions["x-idempotency"] != "handler"
	if limit, ok := definition.Extensions["x-body-limit"].(float64); ok {
		parsed.bodyLimit = int64(limit)
	}
	if definition.RequestBody != nil {
		content := definition.RequestBody.Value.Content
		parsed.isMultipart = content["multipart/form-data"] != nil
		if media := content["application/json"]; media != nil {
			parsed.bodySchema = media.Schema.Value
		}
	}
	if parsed.isPublic {
		return parsed, nil
	}
	var err error
	parsed.permissions, err = ParsePermissions(definition)
	return parsed, err
}

// IsPublic reports whether an operation needs no token.
func IsPublic(definition *openapi3.Operation) bool {
	return definition.Security != nil && len(*definition.Security) == 0
}

// ParsePermissions returns the alternatives of x-permission, or none for "authenticated".
func ParsePermissions(definition *openapi3.Operation) ([]commonapi.Permission, error) {
	declared := definition.Extensions["x-permission"]
	if declared == nil {
		return nil, errors.New("x-permission is required unless security is empty")
	}
	if declared == "authenticated" {
		return []commonapi.Permission{}, nil
	}
	names, isList := declared.([]any)
	if !isList {
		names = []any{declared}
	}
	permissions := make([]commonapi.Permission, len(names))
	for index, name := range names {
		permissions[index] = commonapi.Permission(fmt.Sprint(name))
		if !permissions[index].Valid() {
			return nil, fmt.Errorf("x-permission %q is not a Permission", name)
		}
	}
	return permissions, nil
}
