package blackbox

import (
	"bytes"
	"encoding/json"
	"mime/multipart"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/require"
	"github.com/tidwall/gjson"

	"taktline/server/internal/apptest"
)

const requestTimeout = 5 * time.Minute

// The clients share the server's cores, so they read with few system calls and allocations.
var (
	httpClient  = &http.Client{Timeout: requestTimeout, Transport: &http.Transport{MaxIdleConnsPerHost: 256, ReadBufferSize: 64 << 10}}
	readBuffers = sync.Pool{New: func() any { return &bytes.Buffer{} }}
)

// Client calls a process over HTTP as a company's admin.
type Client struct {
	Address     string
	AccessToken string
	// Me is the response of GET /me.
	Me gjson.Result
	// Observe, if set, receives the duration of every completed request.
	Observe func(request *http.Request, duration time.Duration)
	t       testing.TB
}

// Response is a status with its body.
type Response struct {
	Status int
	Body   []byte
}

// Onboard creates a company and returns its admin's client.
func Onboard(t testing.TB, process *Process) *Client {
	client := &Client{Address: process.Address, t: t}
	client.AccessToken = client.Post("/onboarding", apptest.BuildOnboarding()).Get("access_token").Str
	client.Me = client.Get("/me")
	return client
}

// ConnectTo returns a client of the same user for another process.
func (c *Client) ConnectTo(process *Process) *Client {
	other := *c
	other.Address = process.Address
	return &other
}

// GetSiteID returns the company's first site.
func (c *Client) GetSiteID() string { return c.Me.Get("sites.0.id").Str }

// GetLocationID returns the first site's default location.
func (c *Client) GetLocationID() string { return c.Me.Get("sites.0.default_location_id").Str }

// TrySend sends body as JSON, and returns an error if no response arrives. It is safe in any goroutine.
func (c *Client) TrySend(method, path string, body apptest.JSON) (Response, error) {
	if body == nil {
		return c.trySendBytes(method, path, "", nil)
	}
	content, err := json.Marshal(body)
	if err != nil {
		return Response{}, err
	}
	return c.trySendBytes(method, path, "application/json", content)
}

func (c *Client) trySendBytes(method, path, contentType string, content []byte) (Response, error) {
	request, err := http.NewRequestWithContext(c.t.Context(), method, "http://"+c.Address+path, bytes.NewReader(content))
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	start := time.Now()
	response, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer func() { _ = response.Body.Close() }()
	buffer := readBuffers.Get().(*bytes.Buffer)
	defer readBuffers.Put(buffer)
	buffer.Reset()
	_, err = buffer.ReadFrom(response.Body)
	if c.Observe != nil {
		c.Observe(request, time.Since(start))
	}
	return Response{Status: response.StatusCode, Body: bytes.Clone(buffer.Bytes())}, err
}

func (c *Client) requireSuccess(route string, response Response, err error) gjson.Result {
	c.t.Helper()
	require.NoError(c.t, err, route)
	require.Less(c.t, response.Status, http.StatusMultipleChoices, "%s: %.600s", route, response.Body)
	return gjson.ParseBytes(response.Body)
}

// Send requires a 2xx status and returns the body.
func (c *Client) Send(method, path string, body apptest.JSON) gjson.Result {
	c.t.Helper()
	response, err := c.TrySend(method, path, body)
	return c.requireSuccess(method+" "+path, response, err)
}

// Get is Send for GET.
func (c *Client) Get(path string) gjson.Result { return c.Send(http.MethodGet, path, nil) }

// Post is Send for POST.
func (c *Client) Post(path string, body apptest.JSON) gjson.Result {
	return c.Send(http.MethodPost, path, body)
}

// Create posts body and returns the new record's id.
func (c *Client) Create(path string, body apptest.JSON) string {
	return c.Post(path, body).Get("id").Str
}

// Upload posts a multipart form with one file.
func (c *Client) Upload(path, fileName string, content []byte, fields map[string]string) gjson.Result {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(c.t, form.WriteField(name, value))
	}
	file, err := form.CreateFormFile("file", fileName)
	require.NoError(c.t, err)
	_, err = file.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, form.Close())
	response, err := c.trySendBytes(http.MethodPost, path, form.FormDataContentType(), body.Bytes())
	return c.requireSuccess("POST "+path, response, err)
}

// OpenHub returns a hub connection that has received its ready message.
func (c *Client) OpenHub() *websocket.Conn {
	c.t.Helper()
	ctx := c.t.Context()
	connection, _, err := websocket.Dial(ctx, "ws://"+c.Address+"/hub", nil) //nolint:bodyclose // Dial closes the body.
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = connection.CloseNow() })
	require.NoError(c.t, wsjson.Write(ctx, connection, apptest.JSON{"access_token": c.AccessToken}))
	var message struct{ Type string }
	require.NoError(c.t, wsjson.Read(ctx, connection, &message))
	require.Equal(c.t, "ready", message.Type)
	return connection
}
