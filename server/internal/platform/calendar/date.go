// Package calendar provides a date without a time or a timezone.
package calendar

import (
	"cmp"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

const secondsPerDay = 24 * 60 * 60

// Date is a calendar day. It is comparable, so it can be a map key.
type Date struct {
	epochDay int32
}

// DateOf returns the day of instant in instant's own location.
func DateOf(instant time.Time) Date {
	year, month, day := instant.Date()
	return Date{epochDay: int32(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)}
}

// ParseDate parses YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	instant, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return Date{}, fmt.Errorf("parse date: %w", err)
	}
	return DateOf(instant), nil
}

// StartIn returns the first instant of the day in location.
func (d Date) StartIn(location *time.Location) time.Time {
	year, month, day := time.Unix(int64(d.epochDay)*secondsPerDay, 0).UTC().Date()
	return time.Date(year, month, day, 0, 0, 0, 0, location)
}

// AddDays returns the date dayCount days later, or earlier for a negative dayCount.
func (d Date) AddDays(dayCount int) Date { return Date{epochDay: d.epochDay + int32(dayCount)} }

// DaysSince returns the number of days from other to d.
func (d Date) DaysSince(other Date) int { return int(d.epochDay - other.epochDay) }

// Compare returns -1, 0 or 1 as d is before, equal to or after other.
func (d Date) Compare(other Date) int { return cmp.Compare(d.epochDay, other.epochDay) }

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d.epochDay < other.epochDay }

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return d.epochDay > other.epochDay }

// Year returns the calendar year.
func (d Date) Year() int { return d.StartIn(time.UTC).Year() }

// Weekday returns the day of the week.
func (d Date) Weekday() time.Weekday { return d.StartIn(time.UTC).Weekday() }

// Format formats the date with a layout of package time.
func (d Date) Format(layout string) string { return d.StartIn(time.UTC).Format(layout) }

func (d Date) String() string { return d.Format(time.DateOnly) }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error { return d.Bind(string(text)) }

// Bind reads a query parameter for the generated handlers.
func (d *Date) Bind(text string) (err error) {
	*d, err = ParseDate(text)
	return err
}

// ScanDate implements pgtype.DateScanner.
func (d *Date) ScanDate(value pgtype.Date) error {
	if !value.Valid || value.InfinityModifier != pgtype.Finite {
		return fmt.Errorf("cannot scan %v into calendar.Date", value)
	}
	*d = DateOf(value.Time)
	return nil
}

// DateValue implements pgtype.DateValuer.
func (d Date) DateValue() (pgtype.Date, error) {
	return pgtype.Date{Time: d.StartIn(time.UTC), Valid: true}, nil
}

// Earlier returns the earlier of two dates.
func Earlier(first, second Date) Date { return Date{epochDay: min(first.epochDay, second.epochDay)} }

// Later returns the later of two dates.
func Later(first, second Date) Date { return Date{epochDay: max(first.epochDay, second.epochDay)} }
