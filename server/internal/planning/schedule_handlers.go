package planning

import (
	"context"

	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/database"
)

func (h handlers) GetSchedule(ctx context.Context, request planningapi.GetScheduleRequestObject) (planningapi.GetScheduleResponseObject, error) {
	result, err := database.ReadSnapshot(ctx, h.DB, func(tx *database.Tx) (planningapi.Schedule, error) {
		return getSchedule(ctx, tx, request.Params)
	})
	return planningapi.GetSchedule200JSONResponse(result), err
}

func (h handlers) ReorderSchedule(ctx context.Context, request planningapi.ReorderScheduleRequestObject) (planningapi.ReorderScheduleResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return reorderDay(ctx, tx, *request.Body) })
	return planningapi.ReorderSchedule204Response{}, err
}

func (h handlers) MoveScheduledOrder(ctx context.Context, request planningapi.MoveScheduledOrderRequestObject) (planningapi.MoveScheduledOrderResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return moveOrder(ctx, tx, *request.Body) })
	return planningapi.MoveScheduledOrder204Response{}, err
}

func (h handlers) PreviewLevelling(ctx context.Context, request planningapi.PreviewLevellingRequestObject) (planningapi.PreviewLevellingResponseObject, error) {
	plan, err := database.ReadSnapshot(ctx, h.DB, func(tx *database.Tx) (planningapi.LevellingPlan, error) {
		return previewLevelling(ctx, tx, request.Params.SiteID)
	})
	return planningapi.PreviewLevelling200JSONResponse(plan), err
}

func (h handlers) ApplyLevelling(ctx context.Context, request planningapi.ApplyLevellingRequestObject) (planningapi.ApplyLevellingResponseObject, error) {
	plan, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (planningapi.LevellingPlan, error) {
		return applyLevelling(ctx, tx, *request.Body)
	})
	return planningapi.ApplyLevelling200JSONResponse(plan), err
}

func (h handlers) GetSiteCalendar(ctx context.Context, request planningapi.GetSiteCalendarRequestObject) (planningapi.GetSiteCalendarResponseObject, error) {
	siteCalendar, err := getCalendar(ctx, h.DB.Read(ctx), request.ID)
	return planningapi.GetSiteCalendar200JSONResponse(siteCalendar), err
}

func (h handlers) UpdateSiteCalendar(ctx context.Context, request planningapi.UpdateSiteCalendarRequestObject) (planningapi.UpdateSiteCalendarResponseObject, error) {
	siteCalendar, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (planningapi.SiteCalendar, error) {
		return updateCalendar(ctx, tx, request.ID, *request.Body)
	})
	return planningapi.UpdateSiteCalendar200JSONResponse(siteCalendar), err
}

func (h handlers) EstimateDelivery(ctx context.Context, request planningapi.EstimateDeliveryRequestObject) (planningapi.EstimateDeliveryResponseObject, error) {
	estimate, err := database.ReadSnapshot(ctx, h.DB, func(tx *database.Tx) (planningapi.DeliveryEstimate, error) {
		return estimateDelivery(ctx, tx, *request.Body)
	})
	return planningapi.EstimateDelivery200JSONResponse(estimate), err
}
