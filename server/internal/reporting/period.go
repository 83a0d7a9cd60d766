package reporting

import (
	"time"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/optional"
)

const (
	defaultMonthCount = 12
	maxPeriodDays     = 3660
)

// period is a range of days that includes both ends.
type period struct{ from, to calendar.Date }

func resolvePeriod(from, to *calendar.Date, today calendar.Date) (period, error) {
	lastDate := optional.GetOr(to, today)
	resolved := period{from: optional.GetOr(from, getMonthStart(lastDate, 1-defaultMonthCount)), to: lastDate}
	if dayCount := resolved.to.DaysSince(resolved.from); dayCount < 0 || dayCount > maxPeriodDays {
		return period{}, apperror.Invalid("from", "invalid_period", "from must be 0 to %d days before to", maxPeriodDays)
	}
	return resolved, nil
}

// getPreviousPeriod returns the period to compare with. One that starts on the first of a month moves back by its
// number of months, so that 1–10 March is compared with 1–10 February. Any other moves back by its length.
func (p period) getPreviousPeriod() period {
	if p.from != getMonthStart(p.from, 0) {
		dayCount := p.to.DaysSince(p.from) + 1
		return period{from: p.from.AddDays(-dayCount), to: p.from.AddDays(-1)}
	}
	monthCount := len(p.listMonthStarts())
	previous := period{from: getMonthStart(p.from, -monthCount), to: p.from.AddDays(-1)}
	if isMonthEnd := p.to.AddDays(1) == getMonthStart(p.to, 1); !isMonthEnd {
		sameDay := getMonthStart(p.to, -monthCount).AddDays(p.to.DaysSince(getMonthStart(p.to, 0)))
		previous.to = calendar.Earlier(previous.to, sameDay)
	}
	return previous
}

func (p period) containsDate(date calendar.Date) bool {
	return !date.Before(p.from) && !date.After(p.to)
}

func (p period) listMonthStarts() []calendar.Date {
	var starts []calendar.Date
	for start := getMonthStart(p.from, 0); !start.After(p.to); start = getMonthStart(start, 1) {
		starts = append(starts, start)
	}
	return starts
}

// getMonthStart returns the first day of the month that is monthOffset months after date's.
func getMonthStart(date calendar.Date, monthOffset int) calendar.Date {
	year, month, _ := date.StartIn(time.UTC).Date()
	return calendar.DateOf(time.Date(year, month+time.Month(monthOffset), 1, 0, 0, 0, 0, time.UTC))
}
