// Package schedule allocates the minutes of operations to days. It reads no database and no clock.
package schedule

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/calendar"
)

// HorizonDays is how far ahead work is allocated.
const HorizonDays = 3650

// Calendar holds the working days of a site.
type Calendar struct {
	WorkingWeekdays []time.Weekday
	HolidayNames    map[calendar.Date]string
}

// IsWorkingDay reports whether the site works on date.
func (c Calendar) IsWorkingDay(date calendar.Date) bool {
	_, isHoliday := c.HolidayNames[date]
	return !isHoliday && slices.Contains(c.WorkingWeekdays, date.Weekday())
}

// WorkCentre is a work centre with its downtime.
type WorkCentre struct {
	ID                uuid.UUID
	Name              string
	IsArchived        bool
	CapacityMinPerDay int
	DowntimeMinutes   map[calendar.Date]int
}

// GetCapacity returns the minutes that the work centre can work on date.
func (w *WorkCentre) GetCapacity(siteCalendar Calendar, date calendar.Date) int {
	if !siteCalendar.IsWorkingDay(date) {
		return 0
	}
	return max(w.CapacityMinPerDay-w.DowntimeMinutes[date], 0)
}

// Interval is a time in which an asset is down.
type Interval struct{ Start, End time.Time }

// SumDowntime returns the minutes of each day in timezone that at least one of intervals covers.
func SumDowntime(intervals []Interval, timezone *time.Location) map[calendar.Date]int {
	slices.SortFunc(intervals, func(first, second Interval) int { return first.Start.Compare(second.Start) })
	minutes := map[calendar.Date]int{}
	var cursor time.Time
	for _, interval := range intervals {
		if interval.Start.After(cursor) {
			cursor = interval.Start
		}
		for date := calendar.DateOf(cursor.In(timezone)); cursor.Before(interval.End); date = date.AddDays(1) {
			end := slices.MinFunc([]time.Time{date.AddDays(1).StartIn(timezone), interval.End}, time.Time.Compare)
			minutes[date] += int(end.Sub(cursor).Round(time.Minute).Minutes())
			cursor = end
		}
	}
	return minutes
}

// Allocation is the part of an operation that falls on one day.
type Allocation struct {
	Date    calendar.Date
	Minutes decimal.Decimal
	// Position orders the operations of a work centre within the day.
	Position int32
}

type dayCapacity struct {
	freeMinutes     decimal.Decimal
	allocationCount int32
}

// Ledger tracks the free minutes of work centres from today to the horizon.
type Ledger struct {
	calendar Calendar
	today    calendar.Date
	days     map[*WorkCentre][]dayCapacity
}

// NewLedger returns a ledger in which nothing is booked.
func NewLedger(siteCalendar Calendar, today calendar.Date) *Ledger {
	return &Ledger{calendar: siteCalendar, today: today, days: map[*WorkCentre][]dayCapacity{}}
}

func (l *Ledger) getDay(workCentre *WorkCentre, dayIndex int) *dayCapacity {
	days := l.days[workCentre]
	for len(days) <= dayIndex {
		capacity := workCentre.GetCapacity(l.calendar, l.today.AddDays(len(days)))
		days = append(days, dayCapacity{freeMinutes: decimal.NewFromInt(int64(capacity))})
		l.days[workCentre] = days
	}
	return &days[dayIndex]
}

// Book takes the first free minutes of workCentre from earliestDate on. minutes must be positive.
// It books nothing and returns nil if they do not fit before the horizon.
func (l *Ledger) Book(workCentre *WorkCentre, minutes decimal.Decimal, earliestDate calendar.Date) []Allocation {
	var allocations []Allocation
	for dayIndex := max(earliestDate.DaysSince(l.today), 0); dayIndex <= HorizonDays; dayIndex++ {
		day := l.getDay(workCentre, dayIndex)
		if !day.freeMinutes.IsPositive() {
			continue
		}
		booked := decimal.Min(minutes, day.freeMinutes)
		allocations = append(allocations, Allocation{Date: l.today.AddDays(dayIndex), Minutes: booked, Position: day.allocationCount})
		day.freeMinutes = day.freeMinutes.Sub(booked)
		day.allocationCount++
		if minutes = minutes.Sub(booked); minutes.IsZero() {
			return allocations
		}
	}
	l.release(workCentre, allocations)
	return nil
}

func (l *Ledger) release(workCentre *WorkCentre, allocations []Allocation) {
	for _, allocation := range allocations {
		day := l.getDay(workCentre, allocation.Date.DaysSince(l.today))
		day.freeMinutes = day.freeMinutes.Add(allocation.Minutes)
	}
}
