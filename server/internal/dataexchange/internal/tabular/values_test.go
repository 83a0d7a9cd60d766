package tabular

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNumberFormatParse_CommonNotations_GiveTheValue(t *testing.T) {
	expectedByText := map[string]string{
		"12": "12", "12.0": "12", "0,5": "0.5", "0.125": "0.125", ".5": "0.5", "1,234.5": "1234.5", "1.234,5": "1234.5",
		"1 234,5": "1234.5", "1'234.5": "1234.5", "1.234.567": "1234567", "1,23,456": "123456", "1234,567": "1234.567",
		"$24.99": "24.99", "24,99 €": "24.99", "USD 3": "3", "4.787E+01": "47.87", "１２": "12", "−3": "-3",
	}
	for text, expected := range expectedByText {
		actual, err := NumberFormat{Unit: "USD"}.Parse(Cell{Text: text})

		require.NoError(t, err, text)
		assert.Equal(t, expected, actual.String(), text)
	}
}

func TestNumberFormatParse_OtherText_IsInvalid(t *testing.T) {
	for _, text := range []string{"n/a", "NaN", "about 5", "5 kg", "5%", "1,2,3", "12 34", "1e999999", "$", "(5)"} {
		_, err := NumberFormat{}.Parse(Cell{Text: text})

		assert.ErrorIs(t, err, ErrInvalid, text)
	}
}

func TestNumberFormatParse_ThreeDigitsAfterOneSeparator_NeedsTheSeparator(t *testing.T) {
	cell := Cell{Text: "1,234"}

	_, err := NumberFormat{}.Parse(cell)
	withPoint, _ := NumberFormat{Separator: DecimalPoint}.Parse(cell)
	withComma, _ := NumberFormat{Separator: DecimalComma}.Parse(cell)

	require.ErrorIs(t, err, ErrAmbiguous)
	assert.Equal(t, "1234", withPoint.String())
	assert.Equal(t, "1.234", withComma.String())
}

func TestDateFormatParse_UnambiguousNotations_GiveTheDate(t *testing.T) {
	cells := []Cell{
		{Text: "2027-03-25"}, {Text: "2027/3/25 00:00:00"}, {Text: "25.03.2027"}, {Text: "3/25/27"}, {Text: "25-MAR-27"},
		{Text: "March 25, 2027"}, {Text: "20270325", Number: "20270325"}, {Text: "03-25-27", Number: "46471"},
	}
	for _, cell := range cells {
		actual, err := DateFormat{}.Parse(cell)

		require.NoError(t, err, cell.Text)
		assert.Equal(t, "2027-03-25", actual.String(), cell.Text)
	}
}

func TestDateFormatInferOrder_FollowsTheEvidence(t *testing.T) {
	assert.Equal(t, DayFirst, DateFormat{}.InferOrder([]Cell{{Text: "03/04/2027"}, {Text: "25/04/2027"}}))
	assert.Equal(t, MonthFirst, DateFormat{}.InferOrder([]Cell{{Text: "04/25/2027"}}))
	assert.Empty(t, DateFormat{}.InferOrder([]Cell{{Text: "03/04/2027"}}))
}
