package csvexport

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
)

func TestText_FormulaPrefix_IsEscaped(t *testing.T) {
	for _, text := range []string{"=1+1", "+1", "-1", "@SUM(A1)", "\tA", "\rA", "  =1", "＝1"} {
		assert.Equal(t, "'"+text, Text(text).value)
	}
}

func TestUnescapeText_ReversesText(t *testing.T) {
	for _, expected := range []string{"", "Acme", "'s-Hertogenbosch", "=1", "'=1", "''-1", "a=b"} {
		assert.Equal(t, expected, UnescapeText(Text(expected).value))
	}
}

func TestAddRow_QuotesTextAndKeepsNegativeNumbers(t *testing.T) {
	file := NewFile([]string{"name", "amount"})

	file.AddRow(Text(`Müller, "M"`), Number(decimal.RequireFromString("-1.5")))

	assert.Equal(t, "\uFEFFname,amount\r\n\"Müller, \"\"M\"\"\",-1.5\r\n", string(file.GetBytes()))
}
