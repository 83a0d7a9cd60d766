package planning

import (
	"cmp"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/planning/internal/schedule"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/production"
)

func previewLevelling(ctx context.Context, tx *database.Tx, siteID uuid.UUID) (planningapi.LevellingPlan, error) {
	loaded, err := loadWorkload(ctx, tx, siteID)
	if err != nil {
		return planningapi.LevellingPlan{}, err
	}
	placements, _, err := loaded.levelOrders(ctx, tx)
	return loaded.describePlan(placements), err
}

// applyLevelling stores the finite-capacity plan of a site. With a fingerprint, it must be the previewed plan.
func applyLevelling(ctx context.Context, tx *database.Tx, input planningapi.LevellingInput) (planningapi.LevellingPlan, error) {
	loaded, err := lockWorkload(ctx, tx, input.SiteID)
	if err != nil {
		return planningapi.LevellingPlan{}, err
	}
	placements, _, err := loaded.levelOrders(ctx, tx)
	if err != nil {
		return planningapi.LevellingPlan{}, err
	}
	plan := loaded.describePlan(placements)
	if input.Fingerprint != nil && *input.Fingerprint != plan.Fingerprint {
		return planningapi.LevellingPlan{}, newScheduleChangedError("the plan has changed since the preview")
	}
	for _, workCentre := range loaded.workCentres {
		tx.Publish(commonapi.RecordTypeWorkCentre, eventRescheduled, workCentre.ID, input.SiteID)
	}
	return plan, storePlacements(ctx, tx, input.SiteID, placements)
}

func storePlacements(ctx context.Context, tx *database.Tx, siteID uuid.UUID, placements []schedule.Placement) error {
	var rows []db.CopyAllocationsParams
	var changes []production.StartDateChange
	for _, placement := range placements {
		order := placement.Levelled
		if order.StartDate != placement.Previous.StartDate {
			changes = append(changes, production.StartDateChange{ID: order.ID, StartDate: order.StartDate})
		}
		for _, operation := range order.Operations {
			rows = append(rows, buildAllocationRows(tx, siteID, order, operation)...)
		}
	}
	if err := production.SetStartDates(ctx, tx, changes); err != nil {
		return err
	}
	queries := db.New(tx)
	if err := queries.DeleteSiteAllocations(ctx, db.DeleteSiteAllocationsParams{CompanyID: tx.Actor.CompanyID, SiteID: siteID}); err != nil {
		return err
	}
	_, err := queries.CopyAllocations(ctx, rows)
	return err
}

func (w *workload) describePlan(placements []schedule.Placement) planningapi.LevellingPlan {
	plan := planningapi.LevellingPlan{
		OrderCount:    len(placements),
		OverloadCount: len(schedule.ListOverloadDates(w.orders, w.calendar)),
		Orders:        []planningapi.LevelledOrder{},
	}
	var summary []byte
	for _, placement := range placements {
		order := convertPlacement(placement)
		summary = fmt.Appendln(summary, order.WoID, order.StartDate, order.EndDate)
		plan.EndDate = new(calendar.Later(order.EndDate, optional.Get(plan.EndDate)))
		isBlocked := placement.BlockingWorkCentre != nil
		if order.IsMoved {
			plan.MovedCount++
		}
		if order.LateDays > 0 {
			plan.LateCount++
		}
		if isBlocked {
			plan.BlockedCount++
		}
		if order.IsMoved || order.LateDays > 0 || isBlocked {
			plan.Orders = append(plan.Orders, order)
		}
	}
	slices.SortFunc(plan.Orders, func(first, second planningapi.LevelledOrder) int {
		return cmp.Or(first.StartDate.Compare(second.StartDate), cmp.Compare(first.Number, second.Number))
	})
	fingerprint := sha256.Sum256(summary)
	plan.Fingerprint = hex.EncodeToString(fingerprint[:])
	return plan
}

func convertPlacement(placement schedule.Placement) planningapi.LevelledOrder {
	order := placement.Levelled
	converted := planningapi.LevelledOrder{
		WoID:              order.ID,
		Number:            order.Number,
		ItemName:          order.ItemName,
		DueDate:           order.DueDate,
		PreviousStartDate: placement.Previous.StartDate,
		StartDate:         order.StartDate,
		EndDate:           order.GetEndDate(),
		LateDays:          max(order.GetEndDate().DaysSince(order.DueDate), 0),
		IsMoved:           placement.IsMoved(),
	}
	if placement.BlockingWorkCentre != nil {
		converted.BlockingWorkCentreName = &placement.BlockingWorkCentre.Name
	}
	return converted
}
