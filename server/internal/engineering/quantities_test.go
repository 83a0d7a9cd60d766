package engineering_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"taktline/server/internal/engineering"
)

func TestComputeRequiredQty_RoundsUpOnce(t *testing.T) {
	cases := []struct {
		name                        string
		parentQty, qtyPer, scrapPct string
		hasIntegerQty               bool
		expected                    string
	}{
		{"50 pieces with 10% scrap", "50", "1", "10", true, "55"},
		{"7 pieces with 5% scrap", "7", "1", "5", true, "8"},
		{"7 kg with 5% scrap", "7", "1", "5", false, "7.35"},
		{"half a piece for each of 4", "4", "0.5", "0", true, "2"},
		{"less than the sixth place", "0.001", "0.0001", "0", false, "0.000001"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := engineering.ComputeRequiredQty(
				decimal.RequireFromString(testCase.parentQty),
				decimal.RequireFromString(testCase.qtyPer),
				decimal.RequireFromString(testCase.scrapPct),
				testCase.hasIntegerQty,
			)
			assert.Equal(t, testCase.expected, actual.String())
		})
	}
}
