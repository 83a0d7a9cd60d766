// Package commonapi holds the API types that all modules share.
package commonapi

//go:generate go tool -modfile=../../../tools/oapi-codegen/go.mod oapi-codegen -config ../../../tools/oapi-codegen/common.yaml -package commonapi -o api.gen.go ../../../api/common.yaml
