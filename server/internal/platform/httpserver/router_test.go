package httpserver

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildDocument(extensions map[string]any) *openapi3.T {
	pathItem := &openapi3.PathItem{Get: &openapi3.Operation{Extensions: extensions}}
	return &openapi3.T{Paths: openapi3.NewPaths(openapi3.WithPath("/things", pathItem))}
}

func TestNewRouter_OperationWithoutPermission_Fails(t *testing.T) {
	_, err := NewRouter(buildDocument(nil), nil, nil, nil)

	assert.ErrorContains(t, err, "GET /things: x-permission is required")
}

func TestNewRouter_UnknownPermission_Fails(t *testing.T) {
	_, err := NewRouter(buildDocument(map[string]any{"x-permission": "thing.read"}), nil, nil, nil)

	assert.ErrorContains(t, err, `"thing.read" is not a Permission`)
}

func TestCheckRoutes_OperationWithoutHandler_Fails(t *testing.T) {
	router, err := NewRouter(buildDocument(map[string]any{"x-permission": "item.read"}), nil, nil, nil)
	require.NoError(t, err)

	assert.ErrorContains(t, router.CheckRoutes(), "GET /things")
}

func serveLogged(t *testing.T, handler http.HandlerFunc) (response *httptest.ResponseRecorder, log string) {
	var output bytes.Buffer
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/auth/link?code=SECRET", nil)
	request.Header.Set("Authorization", "Bearer SECRET")
	response = httptest.NewRecorder()
	LogRequests(slog.New(slog.NewJSONHandler(&output, nil)), handler).ServeHTTP(response, request)
	return response, output.String()
}

func TestLogRequests_LogsTheRequestIDAndNoSecret(t *testing.T) {
	response, log := serveLogged(t, func(http.ResponseWriter, *http.Request) {})

	assert.Contains(t, log, `"request_id":"`+response.Header().Get("X-Request-Id")+`"`)
	assert.NotContains(t, log, "SECRET")
}

func TestLogRequests_Panic_IsA500WhoseCauseIsOnlyInTheLog(t *testing.T) {
	response, log := serveLogged(t, func(http.ResponseWriter, *http.Request) { panic("index out of range") })

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.NotContains(t, response.Body.String(), "index out of range")
	assert.Contains(t, log, "index out of range")
}
