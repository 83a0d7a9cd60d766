package contract_test

import (
	"cmp"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
)

// tablesByName holds the path segments and id fields whose table is not their name in the plural.
var tablesByName = map[string]string{
	"api_keys": "users", "assignee": "users", "user": "users", "customer": "partners", "supplier": "partners",
	"so": "sales_orders", "wo": "work_orders", "from_location": "locations", "to_location": "locations", "component": "items",
	"run": "mrp_runs", "plan": "maintenance_plans", "operation": "work_order_operations", "ref": "items", "record": "items",
}

var samplesByFormat = map[string]any{
	"positive-decimal": "1", "non-negative-decimal": "1", "signed-decimal": "1", "percent": "1", "currency": "USD", "timezone": "UTC",
	"email-address": "someone@test.example", "date": apptest.StartTime.Format(time.DateOnly), "date-time": apptest.StartTime.Format(time.RFC3339),
	"byte": "AAAA",
}

// resolveTable returns the table that a path segment or an id field, such as customer_id, refers to.
func resolveTable(name string) string {
	name = strings.ReplaceAll(name, "-", "_")
	singular, isField := strings.CutSuffix(strings.TrimSuffix(name, "s"), "_id")
	if isField {
		return cmp.Or(tablesByName[singular], singular+"s")
	}
	return cmp.Or(tablesByName[name], name)
}

func (o operation) getTable() string { return resolveTable(strings.Split(o.path, "/")[1]) }

// storedRow is what the tests need of any record.
type storedRow struct {
	ID      uuid.UUID  `json:"id"`
	SiteID  *uuid.UUID `json:"site_id"`
	Version int        `json:"version"`
}

// findRow returns the newest row of table that is not the second site's, and the zero row if there is none.
func (n *tenant) findRow(table string) storedRow {
	var row storedRow
	var exists bool
	pool := n.Server.DB.Pool
	require.NoError(n.t, pool.QueryRow(n.t.Context(), "SELECT to_regclass($1) IS NOT NULL", table).Scan(&exists))
	if !exists {
		return row
	}
	const sql = `
		SELECT coalesce((
			SELECT to_jsonb(rows) FROM %s AS rows
			WHERE company_id = $1 AND $2 NOT IN (id::text, coalesce(to_jsonb(rows) ->> 'site_id', ''))
			ORDER BY id DESC LIMIT 1), '{}')`
	err := pool.QueryRow(n.t.Context(), fmt.Sprintf(sql, pgx.Identifier{table}.Sanitize()), n.ID, n.workshopID.String()).Scan(&row)
	require.NoError(n.t, err)
	return row
}

func (n *tenant) findID(table string) uuid.UUID { return n.findRow(table).ID }

// buildSample returns a value that satisfies schema, with only its required properties and with the tenant's ids.
func (n *tenant) buildSample(name string, schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("object"):
		sample := map[string]any{}
		for _, property := range schema.Required {
			sample[property] = n.buildSample(property, schema.Properties[property].Value)
		}
		return sample
	case schema.Type.Is("array"):
		return []any{n.buildSample(name, schema.Items.Value)}
	case schema.Type.Is("integer") && schema.Min != nil:
		return max(1, int(*schema.Min))
	case schema.Type.Is("integer"):
		return 1
	case schema.Type.Is("boolean"):
		return true
	case schema.Format == "uuid":
		return cmp.Or(n.findID(resolveTable(name)), uuid.New())
	case name == "url":
		return n.receiverURL
	}
	return cmp.Or[any](samplesByFormat[schema.Format], "A sample text")
}

// buildBody returns a body that satisfies the operation's schema, or nil if it takes none.
func (n *tenant) buildBody(operation operation, version int) any {
	schema := operation.getBodySchema()
	if schema == nil {
		return nil
	}
	body := n.buildSample("", schema).(map[string]any)
	if schema.Properties["version"] != nil {
		body["version"] = max(1, version)
	}
	return body
}

// buildURLs returns the operation's URL for a record, once per value of its required enum parameters.
func (n *tenant) buildURLs(operation operation, id uuid.UUID) []string {
	urls := []string{strings.Replace(operation.path, "{id}", id.String(), 1) + "?"}
	for _, reference := range operation.parameters {
		parameter := reference.Value
		if !parameter.Required || (parameter.In == openapi3.ParameterInPath && parameter.Name == "id") {
			continue
		}
		values := parameter.Schema.Value.Enum
		if len(values) == 0 {
			values = []any{n.buildSample(parameter.Name, parameter.Schema.Value)}
		}
		var expanded []string
		for _, base := range urls {
			for _, value := range values {
				expanded = append(expanded, setParameter(base, parameter, value))
			}
		}
		urls = expanded
	}
	return urls
}

// setParameter fills a path parameter, or replaces a query parameter, of a URL that has a question mark.
func setParameter(base string, parameter *openapi3.Parameter, value any) string {
	if list, isList := value.([]any); isList {
		value = list[0]
	}
	if parameter.In == openapi3.ParameterInPath {
		return strings.Replace(base, "{"+parameter.Name+"}", url.PathEscape(fmt.Sprint(value)), 1)
	}
	path, rawQuery, _ := strings.Cut(base, "?")
	query, _ := url.ParseQuery(rawQuery)
	query.Set(parameter.Name, fmt.Sprint(value))
	return path + "?" + query.Encode()
}
