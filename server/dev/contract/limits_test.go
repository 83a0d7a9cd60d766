package contract_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
)

func TestEveryBody_EachListAndText_HasALimit(t *testing.T) {
	for _, operation := range listOperations(t) {
		for _, field := range listFields(operation.getBodySchema(), nil) {
			schema := field.schema
			isFreeText := schema.Type.Is("string") && len(schema.Enum) == 0 && schema.Pattern == "" && (schema.Format == "" || schema.Format == "non-blank")
			assert.False(t, isFreeText && schema.MaxLength == nil, "%s: %s has no maxLength", operation, field)
			assert.False(t, schema.Type.Is("array") && schema.MaxItems == nil, "%s: %s has no maxItems", operation, field)
		}
	}
}

func TestEveryWrite_ListAboveItsLimit_IsInvalid(t *testing.T) {
	company := seedTenant(t, newServer(t))

	for _, operation := range listOperations(t) {
		for _, field := range listFields(operation.getBodySchema(), nil) {
			if field.schema.MaxItems == nil {
				continue
			}
			elements := slices.Repeat([]any{company.buildSample(field.getName(), field.schema.Items.Value)}, int(*field.schema.MaxItems)+1)
			assert.Equal(t, http.StatusUnprocessableEntity, company.sendWithField(operation, field, elements).Status, "%s with %s", operation, field)
		}
	}
}

func TestEveryWrite_JSONBodyAbove2MB_IsTooLarge(t *testing.T) {
	company := seedTenant(t, newServer(t))
	body := []byte(strings.Repeat(" ", 2<<20+1))

	for _, operation := range listOperations(t) {
		if operation.getBodySchema() != nil {
			url := company.buildURLs(operation, company.findTarget(operation).ID)[0]
			assert.Equal(t, http.StatusRequestEntityTooLarge, company.Send(operation.method, url, "application/json", body).Status, "%s", operation)
		}
	}
}

func TestEveryList_PageAboveItsLimit_IsInvalid(t *testing.T) {
	company := seedTenant(t, newServer(t))

	for _, read := range company.listReads() {
		if parameter := read.operation.parameters.GetByInAndName(openapi3.ParameterInQuery, "limit"); parameter != nil {
			url := setParameter(read.url, parameter, int(*parameter.Schema.Value.Max)+1)
			assert.Equal(t, http.StatusUnprocessableEntity, company.Get(url).Status, "GET %s", url)
		}
	}
}
