package planning

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/planning/internal/schedule"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
)

func getCalendar(ctx context.Context, tx *database.Tx, siteID uuid.UUID) (planningapi.SiteCalendar, error) {
	if _, err := tx.Actor.GetSite(siteID); err != nil {
		return planningapi.SiteCalendar{}, err
	}
	row, err := db.New(tx).GetCalendar(ctx, db.GetCalendarParams{SiteID: siteID, CompanyID: tx.Actor.CompanyID})
	if errors.Is(err, pgx.ErrNoRows) {
		mondayToFriday := []planningapi.Weekday{1, 2, 3, 4, 5}
		return planningapi.SiteCalendar{WorkingWeekdays: mondayToFriday, Holidays: []planningapi.Holiday{}, Version: 1}, nil
	}
	if err != nil {
		return planningapi.SiteCalendar{}, err
	}
	siteCalendar := planningapi.SiteCalendar{WorkingWeekdays: row.WorkingWeekdays, Version: row.Version}
	err = json.Unmarshal(row.Holidays, &siteCalendar.Holidays)
	return siteCalendar, err
}

func updateCalendar(ctx context.Context, tx *database.Tx, siteID uuid.UUID, input planningapi.SiteCalendarInput) (planningapi.SiteCalendar, error) {
	if err := lockSite(ctx, tx, siteID); err != nil {
		return planningapi.SiteCalendar{}, err
	}
	stored, err := getCalendar(ctx, tx, siteID)
	if err != nil {
		return planningapi.SiteCalendar{}, err
	}
	if err := apperror.CheckVersion(input.Version, stored.Version); err != nil {
		return planningapi.SiteCalendar{}, err
	}
	holidays, err := encodeHolidays(input.Holidays)
	if err != nil {
		return planningapi.SiteCalendar{}, err
	}
	err = db.New(tx).SaveCalendar(ctx, db.SaveCalendarParams{
		SiteID:          siteID,
		CompanyID:       tx.Actor.CompanyID,
		WorkingWeekdays: slices.Sorted(slices.Values(input.WorkingWeekdays)),
		Holidays:        holidays,
		Version:         stored.Version + 1,
	})
	if err != nil {
		return planningapi.SiteCalendar{}, err
	}
	tx.Publish(commonapi.RecordTypeSite, event.Updated, siteID, siteID)
	return getCalendar(ctx, tx, siteID)
}

func encodeHolidays(input []planningapi.Holiday) ([]byte, error) {
	holidays := make([]planningapi.Holiday, len(input))
	isListed := map[calendar.Date]bool{}
	for index, holiday := range input {
		if isListed[holiday.Date] {
			return nil, apperror.Invalid(fmt.Sprintf("holidays.%d.date", index), "duplicate", "%s is listed twice", holiday.Date)
		}
		isListed[holiday.Date] = true
		holidays[index] = planningapi.Holiday{Date: holiday.Date, Name: strings.TrimSpace(holiday.Name)}
	}
	slices.SortFunc(holidays, func(first, second planningapi.Holiday) int { return first.Date.Compare(second.Date) })
	return json.Marshal(holidays)
}

func convertCalendar(stored planningapi.SiteCalendar) schedule.Calendar {
	converted := schedule.Calendar{HolidayNames: map[calendar.Date]string{}}
	for _, weekday := range stored.WorkingWeekdays {
		converted.WorkingWeekdays = append(converted.WorkingWeekdays, time.Weekday(weekday))
	}
	for _, holiday := range stored.Holidays {
		converted.HolidayNames[holiday.Date] = holiday.Name
	}
	return converted
}
