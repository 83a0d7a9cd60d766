package demo

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"slices"

	"github.com/shopspring/decimal"
)

// object is a request body.
type object map[string]any

// record holds the response fields that the demo reads, of any route.
type record struct {
	ID             string              `json:"id"`
	Name           string              `json:"name"`
	Sku            string              `json:"sku"`
	ItemID         string              `json:"item_id"`
	Lot            string              `json:"lot"`
	Version        int                 `json:"version"`
	Qty            decimal.Decimal     `json:"qty"`
	AvailableQty   decimal.Decimal     `json:"available_qty"`
	Amount         decimal.Decimal     `json:"amount"`
	InspectionID   string              `json:"inspection_id"`
	NonConformance struct{ ID string } `json:"non_conformance"`
	SalesOrderID   string              `json:"sales_order_id"`
	AccessToken    string              `json:"access_token"`
	Lines          []record            `json:"lines"`
	Sites          []record            `json:"sites"`
	Data           []record            `json:"data"`
}

// getFirst returns the zero record for an empty list, which is what every call returns after a failure.
func getFirst(records []record) record {
	if len(records) == 0 {
		return record{}
	}
	return records[0]
}

// client calls the API in-process as the user of a role. After the first failure, which err keeps, it sends nothing.
type client struct {
	ctx          context.Context
	handler      http.Handler
	logins       Logins
	tokensByRole map[string]string
	err          error
}

func (c *client) get(role, path string) record { return c.send(role, http.MethodGet, path, "", nil) }

func (c *client) post(role, path string, body object) record {
	return c.sendJSON(role, http.MethodPost, path, body)
}

func (c *client) put(role, path string, body object) { c.sendJSON(role, http.MethodPut, path, body) }

func (c *client) sendJSON(role, method, path string, body object) record {
	var encoded []byte
	if body != nil && c.err == nil {
		encoded, c.err = json.Marshal(body)
	}
	return c.send(role, method, path, "application/json", encoded)
}

func (c *client) upload(role, path, fileName string, content []byte, fields map[string]string) record {
	if c.err != nil {
		return record{}
	}
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	c.err = writeForm(form, fileName, content, fields)
	return c.send(role, http.MethodPost, path, form.FormDataContentType(), body.Bytes())
}

func writeForm(form *multipart.Writer, fileName string, content []byte, fields map[string]string) error {
	for _, name := range slices.Sorted(maps.Keys(fields)) {
		if err := form.WriteField(name, fields[name]); err != nil {
			return err
		}
	}
	file, err := form.CreateFormFile("file", fileName)
	if err != nil {
		return err
	}
	if _, err := file.Write(content); err != nil {
		return err
	}
	return form.Close()
}

// send calls a public route if role is empty. It signs in whenever the clock has passed the token's expiry.
func (c *client) send(role, method, path, contentType string, body []byte) record {
	var result record
	if c.err != nil {
		return result
	}
	response := c.serve(role, method, path, contentType, body)
	if response.Code == http.StatusUnauthorized && role != "" {
		c.signIn(role)
		response = c.serve(role, method, path, contentType, body)
	}
	switch {
	case c.err != nil:
	case response.Code >= http.StatusMultipleChoices:
		c.err = fmt.Errorf("%s %s as %q answered %d: %s", method, path, role, response.Code, response.Body)
	case response.Body.Len() > 0:
		c.err = json.Unmarshal(response.Body.Bytes(), &result)
	}
	return result
}

func (c *client) serve(role, method, path, contentType string, body []byte) *httptest.ResponseRecorder {
	request := httptest.NewRequestWithContext(c.ctx, method, path, bytes.NewReader(body))
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Authorization", "Bearer "+c.tokensByRole[role])
	response := httptest.NewRecorder()
	c.handler.ServeHTTP(response, request)
	return response
}

func (c *client) signIn(role string) {
	for _, user := range c.logins.Users {
		if user.Role == role {
			c.tokensByRole[role] = c.post("", "/auth/login", object{"email": user.Email, "password": c.logins.Password}).AccessToken
		}
	}
}
