package planning

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/planning/internal/schedule"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/production"
)

// eventRescheduled is published for a work centre whose allocations have changed.
const eventRescheduled = "rescheduled"

func lockWorkload(ctx context.Context, tx *database.Tx, siteID uuid.UUID) (*workload, error) {
	if err := lockSite(ctx, tx, siteID); err != nil {
		return nil, err
	}
	return loadWorkload(ctx, tx, siteID)
}

// reorderDay refuses a list that is not exactly the operations of the work centre and day.
func reorderDay(ctx context.Context, tx *database.Tx, input planningapi.ScheduleOrderInput) error {
	loaded, err := lockWorkload(ctx, tx, input.SiteID)
	if err != nil {
		return err
	}
	workCentre := loaded.workCentresByID[input.WorkCentreID]
	if workCentre == nil {
		return apperror.NotFound(commonapi.RecordTypeWorkCentre, input.WorkCentreID).WithField("work_centre_id")
	}
	group := loaded.groupWork(input.Date, input.Date)[workCentreDay{workCentre, input.Date}]
	var rows []db.CopyAllocationsParams
	for _, work := range group {
		position := slices.Index(input.OperationIds, work.operation.ID)
		if position < 0 {
			return newScheduleChangedError("operation_ids lacks an operation of that day")
		}
		work.allocation.Position = int32(position)
		rows = append(rows, buildAllocationRows(tx, input.SiteID, work.order, work.operation)...)
	}
	if len(group) != len(input.OperationIds) {
		return newScheduleChangedError("operation_ids holds an operation that is not on that day")
	}
	queries := db.New(tx)
	err = queries.DeleteOperationAllocations(ctx, db.DeleteOperationAllocationsParams{CompanyID: tx.Actor.CompanyID, OperationIds: input.OperationIds})
	if err != nil {
		return err
	}
	tx.Publish(commonapi.RecordTypeWorkCentre, eventRescheduled, workCentre.ID, input.SiteID)
	_, err = queries.CopyAllocations(ctx, rows)
	return err
}

func newScheduleChangedError(detail string) error {
	return apperror.Conflict("schedule_changed", "%s", detail)
}

func buildAllocationRows(tx *database.Tx, siteID uuid.UUID, order *schedule.Order, operation *schedule.Operation) []db.CopyAllocationsParams {
	rows := make([]db.CopyAllocationsParams, len(operation.Allocations))
	for index, allocation := range operation.Allocations {
		rows[index] = db.CopyAllocationsParams{
			CompanyID:      tx.Actor.CompanyID,
			SiteID:         siteID,
			OperationID:    operation.ID,
			Date:           allocation.Date,
			Minutes:        allocation.Minutes,
			Position:       allocation.Position,
			OrderStartDate: order.StartDate,
			WorkCentreID:   operation.WorkCentre.ID,
		}
	}
	return rows
}

func moveOrder(ctx context.Context, tx *database.Tx, input planningapi.ScheduleMoveInput) error {
	queries := db.New(tx)
	order, err := queries.GetWorkOrderHeader(ctx, db.GetWorkOrderHeaderParams{ID: input.WoID, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	if err != nil {
		return database.MapNoRows(err, commonapi.RecordTypeWorkOrder, input.WoID)
	}
	if !order.IsOpen {
		return apperror.InvalidStatus("move", order.Number, order.Status)
	}
	if err := lockSite(ctx, tx, order.SiteID); err != nil {
		return err
	}
	if err := queries.DeleteOrderAllocations(ctx, db.DeleteOrderAllocationsParams{CompanyID: tx.Actor.CompanyID, WoID: input.WoID}); err != nil {
		return err
	}
	return production.SetStartDates(ctx, tx, []production.StartDateChange{{ID: input.WoID, StartDate: input.StartDate}})
}
