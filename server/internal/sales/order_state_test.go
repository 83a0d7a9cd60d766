package sales

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGetStatusVerb_NamesOnlyAStepForward(t *testing.T) {
	cases := []struct{ oldStatus, newStatus, expected string }{
		{"draft", "confirmed", "confirmed"},
		{"partially_shipped", "shipped", "shipped"},
		{"shipped", "invoiced", "invoiced"},
		{"confirmed", "cancelled", "cancelled"},
		{"shipped", "confirmed", "updated"},
		{"invoiced", "shipped", "updated"},
		{"shipped", "shipped", "updated"},
		{"invoiced", "invoiced", "updated"},
	}
	for _, testCase := range cases {
		assert.Equal(t, testCase.expected, getStatusVerb(testCase.oldStatus, testCase.newStatus), "%s to %s", testCase.oldStatus, testCase.newStatus)
	}
}
