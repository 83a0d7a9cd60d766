package tabular

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"

	"taktline/server/internal/platform/calendar"
)

// DateOrder is the order of day and month in a numeric date, or empty while it is unknown.
type DateOrder string

// The date orders.
const (
	DayFirst   DateOrder = "day_first"
	MonthFirst DateOrder = "month_first"
)

const minYear, maxYear = 1970, 2999

var (
	timeOfDayPattern     = regexp.MustCompile(`[ T]\d{1,2}:\d{2}.*$`)
	dateSeparatorPattern = regexp.MustCompile(`[-/., ]+`)

	unambiguousLayouts = []string{"2006 1 2", "20060102", "2 Jan 2006", "2 January 2006", "2 Jan 06", "Jan 2 2006", "January 2 2006"}
	dayFirstLayouts    = append([]string{"2 1 2006", "2 1 06"}, unambiguousLayouts...)
	monthFirstLayouts  = append([]string{"1 2 2006", "1 2 06"}, unambiguousLayouts...)
)

// DateFormat says how to read the dates of a column.
type DateFormat struct {
	// Order decides only the values that can be read in both orders.
	Order  DateOrder
	Is1904 bool
}

func convertTime(instant time.Time, err error) *calendar.Date {
	if err != nil || instant.Year() < minYear || instant.Year() > maxYear {
		return nil
	}
	return new(calendar.DateOf(instant))
}

func parseLayouts(text string, layouts []string) *calendar.Date {
	for _, layout := range layouts {
		if date := convertTime(time.Parse(layout, text)); date != nil {
			return date
		}
	}
	return nil
}

// readCell returns the date as read in each order, or nil for an invalid reading.
func (f DateFormat) readCell(cell Cell) (dayFirst, monthFirst *calendar.Date) {
	if serial, err := strconv.ParseFloat(cell.Number, 64); err == nil {
		if date := convertTime(excelize.ExcelDateToTime(serial, f.Is1904)); date != nil {
			return date, date
		}
	}
	text := strings.TrimSpace(dateSeparatorPattern.ReplaceAllString(timeOfDayPattern.ReplaceAllString(cell.Text, ""), " "))
	return parseLayouts(text, dayFirstLayouts), parseLayouts(text, monthFirstLayouts)
}

// InferOrder returns the one order that cells give evidence for, such as day first for 25/03/2027, or else "".
func (f DateFormat) InferOrder(cells []Cell) DateOrder {
	var hasDayFirst, hasMonthFirst bool
	for _, cell := range cells {
		dayFirst, monthFirst := f.readCell(cell)
		hasDayFirst = hasDayFirst || dayFirst != nil && monthFirst == nil
		hasMonthFirst = hasMonthFirst || monthFirst != nil && dayFirst == nil
	}
	switch {
	case hasDayFirst == hasMonthFirst:
		return ""
	case hasDayFirst:
		return DayFirst
	default:
		return MonthFirst
	}
}

// Parse returns the date of a cell, ErrInvalid or ErrAmbiguous.
func (f DateFormat) Parse(cell Cell) (calendar.Date, error) {
	dayFirst, monthFirst := f.readCell(cell)
	switch {
	case dayFirst == nil && monthFirst == nil:
		return calendar.Date{}, ErrInvalid
	case dayFirst == nil:
		return *monthFirst, nil
	case monthFirst == nil || *dayFirst == *monthFirst || f.Order == DayFirst:
		return *dayFirst, nil
	case f.Order == MonthFirst:
		return *monthFirst, nil
	default:
		return calendar.Date{}, ErrAmbiguous
	}
}
