package contract_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
)

// anyElement is the path step into an array.
const anyElement = "[]"

// omitted stands for a missing property.
type omitted struct{}

// field is a position in a request body.
type field struct {
	path   []string
	schema *openapi3.Schema
}

func (f field) String() string { return strings.Join(f.path, ".") }

// getName returns the last property of the path.
func (f field) getName() string {
	names := slices.DeleteFunc(slices.Clone(f.path), func(step string) bool { return step == anyElement })
	return names[len(names)-1]
}

// listFields returns every property and array element below schema, which may be nil.
func listFields(schema *openapi3.Schema, path []string) []field {
	if schema == nil {
		return nil
	}
	children := maps.Clone(schema.Properties)
	if schema.Items != nil {
		children = openapi3.Schemas{anyElement: schema.Items}
	}
	var fields []field
	for _, step := range slices.Sorted(maps.Keys(children)) {
		child := field{slices.Concat(path, []string{step}), children[step].Value}
		fields = append(append(fields, child), listFields(child.schema, child.path)...)
	}
	return fields
}

// replaceValue returns sample with value at path, and builds the optional parents that sample lacks.
func (n *tenant) replaceValue(sample any, schema *openapi3.Schema, path []string, value any) any {
	if len(path) == 0 {
		return value
	}
	step := path[0]
	if step == anyElement {
		return []any{n.replaceValue(sample.([]any)[0], schema.Items.Value, path[1:], value)}
	}
	object, childSchema := sample.(map[string]any), schema.Properties[step].Value
	if object[step] == nil {
		object[step] = n.buildSample(step, childSchema)
	}
	object[step] = n.replaceValue(object[step], childSchema, path[1:], value)
	if object[step] == (omitted{}) {
		delete(object, step)
	}
	return object
}

// findTarget returns the record that an operation's path names, or a random id if there is none.
func (n *tenant) findTarget(operation operation) storedRow {
	if operation.hasID() {
		return n.findRow(operation.getTable())
	}
	return storedRow{ID: uuid.New()}
}

// sendWithField sends a body that is valid apart from one field.
func (n *tenant) sendWithField(operation operation, field field, value any) *apptest.Response {
	row := n.findTarget(operation)
	body := n.replaceValue(n.buildBody(operation, row.Version), operation.getBodySchema(), field.path, value)
	return n.SendJSON(operation.method, n.buildURLs(operation, row.ID)[0], body)
}

// listBadValues returns wrongly typed values, values beyond the schema's limits, and the extremes within them.
func (n *tenant) listBadValues(name string, schema *openapi3.Schema) []any {
	values := []any{nil, 1.5, map[string]any{"unknown": true}}
	switch {
	case schema.Type.Is("array"):
		element := n.buildSample(name, schema.Items.Value)
		return append(values, []any{}, []any{element, element}, slices.Repeat([]any{element}, 2001))
	case schema.Type.Is("integer") && schema.Max != nil:
		return append(values, 0, -1, *schema.Max, 1<<40)
	case schema.Type.Is("integer"):
		return append(values, 0, -1, 1<<31-1, 1<<40)
	case strings.HasSuffix(schema.Format, "-decimal") || schema.Format == "percent":
		return append(values, "0", "-1", "100", "0.000001", "999999999999", "999999999999.999999", "1e400", "NaN")
	case schema.Format == "date":
		return append(values, "0000-01-01", "0001-01-01", "9999-12-31", "2027-02-30")
	case schema.Format == "date-time":
		return append(values, "0000-01-01T00:00:00+14:00", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59-12:00")
	case schema.Format == "uuid":
		return append(values, uuid.Nil, uuid.New(), "7")
	}
	longestLength := 6000
	if schema.MaxLength != nil {
		longestLength = int(*schema.MaxLength)
	}
	return slices.Concat(values, schema.Enum, []any{"", " ", "a\x00b", "\xff", `'%_\`, strings.Repeat("𝔸", longestLength)})
}

func assertNoServerError(t *testing.T, response *apptest.Response, format string, arguments ...any) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusInternalServerError, append([]any{format}, arguments...)...)
}

func TestEveryWrite_OneBadField_IsNoServerError(t *testing.T) {
	company := seedTenant(t, newServer(t))

	for _, operation := range listOperations(t) {
		for _, field := range listFields(operation.getBodySchema(), nil) {
			for _, value := range append(company.listBadValues(field.getName(), field.schema), omitted{}) {
				assertNoServerError(t, company.sendWithField(operation, field, value), "%s with %s = %.60v", operation, field, value)
			}
		}
	}
	// Had a request taken away the admin's access, the later ones would have reached no handler.
	company.Get("/users").RequireSuccess()
}

func TestEveryWrite_MalformedBody_IsNoServerError(t *testing.T) {
	company := seedTenant(t, newServer(t))
	bodies := []string{"", "null", "[]", "{", "{}", strings.Repeat("[", 20_000), "--boundary\r\n\r\nx\r\n--boundary--"}

	for _, operation := range listOperations(t) {
		if operation.RequestBody == nil {
			continue
		}
		url := company.buildURLs(operation, company.findTarget(operation).ID)[0]
		for _, contentType := range []string{"application/json", "multipart/form-data; boundary=boundary"} {
			for _, body := range bodies {
				assertNoServerError(t, company.Send(operation.method, url, contentType, []byte(body)), "%s with %.20q", operation, body)
			}
		}
	}
}

func TestEveryCommand_RunTwice_IsNoServerError(t *testing.T) {
	company := seedTenant(t, newServer(t))

	for _, operation := range listPrivateOperations(t) {
		if operation.method == http.MethodGet || !operation.hasID() {
			continue
		}
		row := company.findTarget(operation)
		for range 2 {
			response := company.SendJSON(operation.method, company.buildURLs(operation, row.ID)[0], company.buildBody(operation, row.Version))
			assertNoServerError(t, response, "%s", operation)
		}
	}
}

func TestEveryRead_OneBadParameter_IsNoServerError(t *testing.T) {
	company := seedTenant(t, newServer(t))

	for _, read := range company.listReads() {
		for _, reference := range read.operation.parameters {
			parameter := reference.Value
			if parameter.In != openapi3.ParameterInQuery {
				continue
			}
			schema := parameter.Schema.Value
			if schema.Items != nil {
				schema = schema.Items.Value
			}
			for _, value := range append(company.listBadValues(parameter.Name, schema), company.buildSample(parameter.Name, schema)) {
				url := setParameter(read.url, parameter, value)
				assertNoServerError(t, company.Get(url), "GET %.200s", url)
			}
		}
	}
}
