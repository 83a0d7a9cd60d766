package apptest

import (
	"bytes"
	"fmt"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"
)

// UploadDocument sends POST /documents with a file, followed by fields.
func (c *Client) UploadDocument(fileName string, content []byte, fields JSON) *Response {
	t := c.Server.t
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = file.Write(content)
	require.NoError(t, err)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, fmt.Sprint(value)))
	}
	require.NoError(t, form.Close())
	return c.Send(http.MethodPost, "/documents", form.FormDataContentType(), body.Bytes())
}
