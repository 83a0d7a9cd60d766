package identity

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseClientAddress(t *testing.T) {
	cases := map[string]struct {
		remoteAddress string
		forwardedFor  []string
		expected      string
	}{
		"public peer's header is ignored":    {"203.0.113.5:4000", []string{"198.51.100.1"}, "203.0.113.5"},
		"proxy's last hop is used":           {"10.0.0.2:4000", []string{"198.51.100.1, 203.0.113.5"}, "203.0.113.5"},
		"private peer without a header":      {"10.0.0.2:4000", nil, "10.0.0.2"},
		"IPv6 peer is reduced to its subnet": {"[2001:db8::1]:4000", nil, "2001:db8::/64"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, parseClientAddress(testCase.remoteAddress, testCase.forwardedFor))
		})
	}
}
