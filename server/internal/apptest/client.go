package apptest

import (
	"bytes"
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/identity"
	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/database"
)

// JSON is a request body.
type JSON map[string]any

// With returns a copy of the body with the fields of overrides.
func (j JSON) With(overrides ...JSON) JSON {
	merged := maps.Clone(j)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	return merged
}

// Client calls the server as one user, or without a token if UserID is uuid.Nil.
type Client struct {
	Server *Server
	UserID uuid.UUID
	header http.Header
}

// NewClient returns a client for userID. It signs in again whenever the test has moved the clock.
func (s *Server) NewClient(userID uuid.UUID) *Client {
	return &Client{Server: s, UserID: userID, header: http.Header{}}
}

// NewAnonymousClient returns a client without a token.
func (s *Server) NewAnonymousClient() *Client { return s.NewClient(uuid.Nil) }

// WithHeader returns a copy of the client that sends one more header.
func (c *Client) WithHeader(name, value string) *Client {
	header := c.header.Clone()
	header.Set(name, value)
	return &Client{Server: c.Server, UserID: c.UserID, header: header}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends a POST request. body is nil for a command without one.
func (c *Client) Post(path string, body any) *Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response { return c.SendJSON(http.MethodPut, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON sends body as JSON.
func (c *Client) SendJSON(method, path string, body any) *Response {
	if body == nil {
		return c.Send(method, path, "application/json", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.Server.t, err)
	return c.Send(method, path, "application/json", encoded)
}

// Send sends a request and validates the response against the OpenAPI document.
func (c *Client) Send(method, path, contentType string, body []byte) *Response {
	t := c.Server.t
	request := httptest.NewRequestWithContext(t.Context(), method, path, bytes.NewReader(body))
	request.Header.Set("Content-Type", contentType)
	if c.UserID != uuid.Nil {
		request.Header.Set("Authorization", "Bearer "+c.GetAccessToken())
	}
	maps.Copy(request.Header, c.header)
	recorder := httptest.NewRecorder()
	c.Server.Handler.ServeHTTP(recorder, request)
	response := &Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes(), t: t, route: method + " " + path}
	validateResponse(t, request, response)
	return response
}

type tokenKey struct {
	userID uuid.UUID
	minute int64
}

// GetAccessToken returns a token that is valid at the test clock's time.
func (c *Client) GetAccessToken() string {
	key := tokenKey{c.UserID, c.Server.Clock.Now().Unix() / 60}
	if token, ok := c.Server.accessTokens.Load(key); ok {
		return token.(string)
	}
	ctx := c.Server.t.Context()
	tokens, err := database.Transact(ctx, c.Server.DB, func(tx *database.Tx) (identityapi.Tokens, error) {
		var companyID uuid.UUID
		if err := tx.QueryRow(ctx, "SELECT company_id FROM users WHERE id = $1", c.UserID).Scan(&companyID); err != nil {
			return identityapi.Tokens{}, err
		}
		return identity.StartSignIn(ctx, tx, c.Server.Config.JWTSecret, companyID, c.UserID)
	})
	require.NoError(c.Server.t, err)
	c.Server.accessTokens.Store(key, tokens.AccessToken)
	return tokens.AccessToken
}

// Transact runs work as the client's user, to test a function that has no route.
func (c *Client) Transact(work func(tx *database.Tx) error) error {
	ctx := c.Server.t.Context()
	actor, err := identity.LoadActor(ctx, c.Server.DB.Read(ctx), c.UserID)
	require.NoError(c.Server.t, err)
	return c.Server.DB.Transact(access.WithActor(ctx, actor), work)
}
