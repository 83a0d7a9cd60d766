package planning

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/planning/internal/schedule"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
)

const defaultDayCount, overloadDayCount = 7, 14

type workCentreDay struct {
	workCentre *schedule.WorkCentre
	date       calendar.Date
}

// scheduledWork is one allocation with its operation and order.
type scheduledWork struct {
	order      *schedule.Order
	operation  *schedule.Operation
	allocation *schedule.Allocation
}

func getSchedule(ctx context.Context, tx *database.Tx, filter planningapi.GetScheduleParams) (planningapi.Schedule, error) {
	loaded, err := loadWorkload(ctx, tx, filter.SiteID)
	if err != nil {
		return planningapi.Schedule{}, err
	}
	firstDate, dayCount := optional.GetOr(filter.From, loaded.today), optional.GetOr(filter.DayCount, defaultDayCount)
	work := loaded.groupWork(firstDate, firstDate.AddDays(dayCount-1))
	result := planningapi.Schedule{Today: loaded.today, CanEdit: tx.Actor.Can(commonapi.PermissionWoWrite)}
	for dayIndex := range dayCount {
		result.Days = append(result.Days, loaded.buildDay(firstDate.AddDays(dayIndex), work))
	}
	for _, order := range loaded.orders {
		if date := order.GetFirstAllocation().Date; len(order.Operations) > 0 && date.Before(loaded.today) {
			result.BacklogOrderCount++
			result.FirstBacklogDate = new(calendar.Earlier(date, optional.GetOr(result.FirstBacklogDate, date)))
		}
	}
	return result, nil
}

// CountOverloads returns the number of overloaded work centre days of a site in the two weeks from today.
func CountOverloads(ctx context.Context, tx *database.Tx, siteID uuid.UUID) (int, error) {
	loaded, err := loadWorkload(ctx, tx, siteID)
	if err != nil {
		return 0, err
	}
	overloadCount := 0
	for _, date := range schedule.ListOverloadDates(loaded.orders, loaded.calendar) {
		if dayOffset := date.DaysSince(loaded.today); dayOffset >= 0 && dayOffset < overloadDayCount {
			overloadCount++
		}
	}
	return overloadCount, nil
}

// groupWork returns the work of each work centre and day from firstDate to lastDate, in its order within the day.
func (w *workload) groupWork(firstDate, lastDate calendar.Date) map[workCentreDay][]scheduledWork {
	groups := map[workCentreDay][]scheduledWork{}
	for _, order := range w.orders {
		for _, operation := range order.Operations {
			for index, allocation := range operation.Allocations {
				if !allocation.Date.Before(firstDate) && !allocation.Date.After(lastDate) {
					key := workCentreDay{operation.WorkCentre, allocation.Date}
					groups[key] = append(groups[key], scheduledWork{order, operation, &operation.Allocations[index]})
				}
			}
		}
	}
	for _, group := range groups {
		slices.SortStableFunc(group, func(first, second scheduledWork) int {
			return cmp.Or(cmp.Compare(first.allocation.Position, second.allocation.Position), first.order.DueDate.Compare(second.order.DueDate))
		})
	}
	return groups
}

func (w *workload) buildDay(date calendar.Date, work map[workCentreDay][]scheduledWork) planningapi.ScheduleDay {
	day := planningapi.ScheduleDay{
		Date:         date,
		IsWorkingDay: w.calendar.IsWorkingDay(date),
		HolidayName:  optional.OmitZero(w.calendar.HolidayNames[date]),
		Loads:        []planningapi.ScheduleLoad{},
	}
	for _, workCentre := range w.workCentres {
		group := work[workCentreDay{workCentre, date}]
		if workCentre.IsArchived && len(group) == 0 {
			continue
		}
		load := planningapi.ScheduleLoad{
			WorkCentreID:   workCentre.ID,
			WorkCentreName: workCentre.Name,
			CapacityMin:    workCentre.GetCapacity(w.calendar, date),
			Entries:        make([]planningapi.ScheduleEntry, len(group)),
		}
		if day.IsWorkingDay {
			load.DowntimeMin = workCentre.CapacityMinPerDay - load.CapacityMin
		}
		for index, entry := range group {
			load.Entries[index] = convertWork(entry, w.today)
			load.LoadMin = load.LoadMin.Add(entry.allocation.Minutes)
		}
		load.IsOverloaded = load.LoadMin.GreaterThan(decimal.NewFromInt(int64(load.CapacityMin)))
		day.Loads = append(day.Loads, load)
	}
	return day
}

func convertWork(work scheduledWork, today calendar.Date) planningapi.ScheduleEntry {
	order, operation := work.order, work.operation
	return planningapi.ScheduleEntry{
		OperationID:    operation.ID,
		WoID:           order.ID,
		Number:         order.Number,
		ItemName:       order.ItemName,
		Seq:            operation.Seq,
		OperationName:  operation.Name,
		RemainingQty:   operation.RemainingQty,
		MinutesPerUnit: operation.MinutesPerUnit,
		Minutes:        work.allocation.Minutes,
		TotalMinutes:   operation.GetMinutes(),
		StartDate:      order.StartDate,
		DueDate:        order.DueDate,
		IsLate:         calendar.Later(order.GetEndDate(), today).After(order.DueDate),
	}
}
