package contract_test

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"taktline/server/api"
	"taktline/server/internal/platform/httpserver"
)

// operation is one method and path of the OpenAPI document.
type operation struct {
	*openapi3.Operation
	method, path string
	parameters   openapi3.Parameters
}

func (o operation) String() string { return o.method + " " + o.path }

func (o operation) hasID() bool { return strings.Contains(o.path, "{id}") }

// getBodySchema returns nil without a JSON body.
func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return o.RequestBody.Value.Content["application/json"].Schema.Value
}

// listOperations returns every operation in a fixed order.
func listOperations(t *testing.T) []operation {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	var operations []operation
	paths := document.Paths.Map()
	for _, path := range slices.Sorted(maps.Keys(paths)) {
		definitions := paths[path].Operations()
		for _, method := range slices.Sorted(maps.Keys(definitions)) {
			definition := definitions[method]
			operations = append(operations, operation{definition, method, path, slices.Concat(paths[path].Parameters, definition.Parameters)})
		}
	}
	return operations
}

func listPrivateOperations(t *testing.T) []operation {
	return slices.DeleteFunc(listOperations(t), func(candidate operation) bool { return httpserver.IsPublic(candidate.Operation) })
}
