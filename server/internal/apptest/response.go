package apptest

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/api"
	"taktline/server/internal/platform/commonapi"
)

// Response is a server response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	route  string
	t      testing.TB
}

// Decode requires a 2xx status and returns the body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireSuccess requires a 2xx status.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "%s: %s", r.route, r.Body)
}

// RequireProblem requires a problem with the expected status and code, and returns it.
func (r *Response) RequireProblem(expectedStatus int, expectedCode string) commonapi.Problem {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "%s: %s", r.route, r.Body)
	var problem commonapi.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &problem))
	require.Equal(r.t, expectedCode, problem.Code, "%s: %s", r.route, r.Body)
	return problem
}

// RequireInvalidField requires a 422 whose first error names expectedField.
func (r *Response) RequireInvalidField(expectedField string) {
	r.t.Helper()
	problem := r.RequireProblem(http.StatusUnprocessableEntity, "invalid_input")
	require.Equal(r.t, expectedField, problem.Errors[0].Field, "%s: %s", r.route, r.Body)
}

var loadRouteFinder = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

func validateResponse(t testing.TB, request *http.Request, response *Response) {
	finder, err := loadRouteFinder()
	require.NoError(t, err)
	route, _, err := finder.FindRoute(request)
	require.NoError(t, err, response.route)
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{ExcludeResponseBody: !strings.Contains(response.Header.Get("Content-Type"), "json")},
	}
	assert.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(response.Body)), response.route)
}
