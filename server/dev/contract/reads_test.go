package contract_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/platform/commonapi"
)

// read is one GET request.
type read struct {
	operation operation
	url       string
}

// listReads returns a request for every GET operation, on the tenant's records.
func (n *tenant) listReads() []read {
	var reads []read
	for _, operation := range listPrivateOperations(n.t) {
		var id uuid.UUID
		if operation.hasID() {
			id = n.findID(operation.getTable())
		}
		if operation.method == http.MethodGet {
			for _, url := range n.buildURLs(operation, id) {
				reads = append(reads, read{operation, url})
			}
		}
	}
	return reads
}

// takeSnapshot returns each read's status and body by URL. A PDF holds its creation time, so only its status counts.
func takeSnapshot(client *apptest.Client, reads []read) map[string]string {
	snapshot := map[string]string{}
	for _, read := range reads {
		client.Server.Clock.Set(apptest.StartTime)
		response := client.Get(read.url)
		snapshot[read.url] = fmt.Sprint(response.Status)
		if response.Header.Get("Content-Type") != "application/pdf" {
			snapshot[read.url] += " " + string(response.Body)
		}
	}
	return snapshot
}

func assertSameSnapshot(t *testing.T, expected, actual map[string]string) {
	for url := range expected {
		assert.Equal(t, strings.Split(expected[url], ","), strings.Split(actual[url], ","), url)
	}
}

func TestEveryRead_AnotherCompanyGainsData_IsUnchanged(t *testing.T) {
	server := newServer(t)
	company := seedTenant(t, server)
	reads := company.listReads()
	expected := takeSnapshot(company.Client, reads)

	seedTenant(t, server)

	assertSameSnapshot(t, expected, takeSnapshot(company.Client, reads))
}

func TestEveryRead_AnotherSiteGainsData_IsUnchanged(t *testing.T) {
	company := seedHistory(t, newServer(t))
	// The settings show the company's number sequences, which every site advances.
	workshopUser := company.createUserWithout(commonapi.PermissionSettingsManage, company.workshopID)
	reads := company.listReads()
	expected := takeSnapshot(workshopUser, reads)

	require.NoError(t, company.factory.SeedCurrentWork())

	assertSameSnapshot(t, expected, takeSnapshot(workshopUser, reads))
}

func TestEveryRead_WithoutCostRead_HasNoCostField(t *testing.T) {
	company := seedTenant(t, newServer(t))
	reads := company.listReads()
	require.NotEmpty(t, listCostFields(t, company.Client, reads))

	actual := listCostFields(t, company.createUserWithout(commonapi.PermissionCostRead, company.SiteID), reads)

	assert.Empty(t, actual)
}

func listCostFields(t *testing.T, client *apptest.Client, reads []read) []string {
	var fields []string
	for _, read := range reads {
		response := client.Get(read.url)
		if response.Status != http.StatusOK || response.Header.Get("Content-Type") != "application/json" {
			continue
		}
		var body any
		require.NoError(t, json.Unmarshal(response.Body, &body))
		schema := read.operation.Responses.Status(http.StatusOK).Value.Content["application/json"].Schema.Value
		fields = append(fields, findCostValues(read.url, schema, body)...)
	}
	return fields
}

// findCostValues returns the path of each value whose schema is marked x-cost.
func findCostValues(path string, schema *openapi3.Schema, value any) []string {
	if schema.Extensions["x-cost"] == true {
		return []string{path}
	}
	var paths []string
	switch typed := value.(type) {
	case []any:
		for _, element := range typed {
			paths = append(paths, findCostValues(path, schema.Items.Value, element)...)
		}
	case map[string]any:
		for name, element := range typed {
			if property := schema.Properties[name]; property != nil {
				paths = append(paths, findCostValues(path+" "+name, property.Value, element)...)
			}
		}
	}
	return paths
}
