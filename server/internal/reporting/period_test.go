package reporting

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/platform/calendar"
)

func TestGetPreviousPeriod_KeepsTheLengthOrTheDaysOfTheMonth(t *testing.T) {
	parsePeriod := func(from, to string) period {
		fromDate, err := calendar.ParseDate(from)
		require.NoError(t, err)
		toDate, err := calendar.ParseDate(to)
		require.NoError(t, err)
		return period{fromDate, toDate}
	}
	for name, testCase := range map[string]struct{ current, expected period }{
		"whole month":           {parsePeriod("2027-04-01", "2027-04-30"), parsePeriod("2027-03-01", "2027-03-31")},
		"part of a month":       {parsePeriod("2027-03-01", "2027-03-10"), parsePeriod("2027-02-01", "2027-02-10")},
		"past a short month":    {parsePeriod("2027-03-01", "2027-03-30"), parsePeriod("2027-02-01", "2027-02-28")},
		"twelve months":         {parsePeriod("2026-04-01", "2027-03-10"), parsePeriod("2025-04-01", "2026-03-10")},
		"days within one month": {parsePeriod("2027-03-08", "2027-03-14"), parsePeriod("2027-03-01", "2027-03-07")},
	} {
		assert.Equal(t, testCase.expected, testCase.current.getPreviousPeriod(), name)
	}
}
