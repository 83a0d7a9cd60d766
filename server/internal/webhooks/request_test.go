package webhooks

import (
	"net/netip"
	"testing"
	"time"

	"code.dny.dev/ssrf"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"
	"github.com/stretchr/testify/assert"
)

// The address check is called as a function here. These tests open no connection.
func TestAddressCheck(t *testing.T) {
	checkAddress := newAddressCheck([]netip.Prefix{netip.MustParsePrefix("10.1.0.0/16"), netip.MustParsePrefix("fd00:1::/32")})
	cases := map[string]struct {
		network, address string
		expected         error
	}{
		"public IPv4":          {"tcp4", "93.184.215.14:8443", nil},
		"public IPv6":          {"tcp6", "[2606:2800::1]:443", nil},
		"allowed IPv4 network": {"tcp4", "10.1.2.3:80", nil},
		"allowed IPv6 network": {"tcp6", "[fd00:1::5]:80", nil},
		"private":              {"tcp4", "10.2.0.1:80", ssrf.ErrProhibitedIP},
		"loopback":             {"tcp4", "127.0.0.1:80", ssrf.ErrProhibitedIP},
		"unspecified":          {"tcp4", "0.0.0.0:80", ssrf.ErrProhibitedIP},
		"link-local":           {"tcp4", "169.254.0.1:80", ssrf.ErrProhibitedIP},
		"carrier-grade NAT":    {"tcp4", "100.64.0.1:80", ssrf.ErrProhibitedIP},
		"IPv6 loopback":        {"tcp6", "[::1]:80", ssrf.ErrProhibitedIP},
		"IPv6 unique local":    {"tcp6", "[fd00:2::1]:80", ssrf.ErrProhibitedIP},
		"IPv4-mapped private":  {"tcp6", "[::ffff:192.168.0.1]:80", ssrf.ErrProhibitedIP},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.ErrorIs(t, checkAddress(testCase.network, testCase.address, nil), testCase.expected)
		})
	}
}

func TestNextRetry_BacksOff(t *testing.T) {
	for index, expectedDelay := range []time.Duration{30 * time.Second, 5 * time.Minute, 30 * time.Minute} {
		actual := new(deliveryWorker).NextRetry(&river.Job[deliveryJob]{JobRow: &rivertype.JobRow{Attempt: index + 1}})

		assert.WithinDuration(t, time.Now().Add(expectedDelay), actual, 10*time.Second)
	}
}
