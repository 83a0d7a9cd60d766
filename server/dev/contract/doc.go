// Package contract tests the rules that hold for every operation of the OpenAPI document, on the demo factory's data.
// A new operation is covered without a change here, unless its records or id fields need an entry in samples_test.go.
package contract
