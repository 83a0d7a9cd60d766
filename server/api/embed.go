// Package api embeds the OpenAPI description, which is joined from one source file per module.
package api

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go run ./join

//go:embed openapi.yaml
var source []byte

// LoadDocument parses openapi.yaml once. Callers must not modify the result.
var LoadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	document, err := openapi3.NewLoader().LoadFromData(source)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return document, nil
})
