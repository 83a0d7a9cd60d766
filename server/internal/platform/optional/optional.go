// Package optional converts between values and the pointers that represent optional fields.
package optional

import "strings"

// GetOr returns the value, or fallback if it is absent.
func GetOr[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}

// Get returns the value, or the zero value if it is absent.
func Get[T any](value *T) T {
	var zero T
	return GetOr(value, zero)
}

// OmitZero returns nil for the zero value and a pointer to any other.
func OmitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// TrimText returns the text without surrounding white space, or "" if it is absent.
func TrimText(text *string) string { return strings.TrimSpace(Get(text)) }
