package planning

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/planning/internal/schedule"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
)

// downtimeHistoryDays is how far back the schedule shows downtime.
const downtimeHistoryDays = 90

// workload holds the capacity and the open work orders of a site.
type workload struct {
	site     access.Site
	today    calendar.Date
	calendar schedule.Calendar
	// workCentres is sorted by name, and orders by number.
	workCentres     []*schedule.WorkCentre
	workCentresByID map[uuid.UUID]*schedule.WorkCentre
	orders          []*schedule.Order
	ordersByID      map[uuid.UUID]*schedule.Order
}

func loadWorkload(ctx context.Context, tx *database.Tx, siteID uuid.UUID) (*workload, error) {
	site, err := tx.Actor.GetSite(siteID)
	if err != nil {
		return nil, err
	}
	siteCalendar, err := getCalendar(ctx, tx, siteID)
	if err != nil {
		return nil, err
	}
	loaded := &workload{site: site, today: site.GetDate(tx.Now), calendar: convertCalendar(siteCalendar)}
	if err := loaded.loadWorkCentres(ctx, tx); err != nil {
		return nil, err
	}
	return loaded, loaded.loadOrders(ctx, tx)
}

func (w *workload) loadWorkCentres(ctx context.Context, tx *database.Tx) error {
	queries := db.New(tx)
	downtimes, err := queries.ListDowntimes(ctx, db.ListDowntimesParams{
		CompanyID: tx.Actor.CompanyID, SiteID: w.site.ID, Since: tx.Now.AddDate(0, 0, -downtimeHistoryDays),
	})
	if err != nil {
		return err
	}
	intervals := map[uuid.UUID][]schedule.Interval{}
	for _, downtime := range downtimes {
		// An asset that is still down stays down until its expected date begins, and at least until today ends.
		upDate := calendar.Later(w.today.AddDays(1), optional.Get(downtime.ExpectedUpDate))
		upDate = calendar.Earlier(upDate, w.today.AddDays(schedule.HorizonDays+1))
		end := optional.GetOr(downtime.EndsAt, upDate.StartIn(w.site.Timezone))
		intervals[downtime.WorkCentreID] = append(intervals[downtime.WorkCentreID], schedule.Interval{Start: downtime.StartsAt, End: end})
	}
	rows, err := queries.ListWorkCentres(ctx, db.ListWorkCentresParams{CompanyID: tx.Actor.CompanyID, SiteID: w.site.ID})
	w.workCentresByID = make(map[uuid.UUID]*schedule.WorkCentre, len(rows))
	for _, row := range rows {
		workCentre := &schedule.WorkCentre{
			ID:                row.ID,
			Name:              row.Name,
			IsArchived:        row.Archived,
			CapacityMinPerDay: int(row.CapacityMinPerDay),
			DowntimeMinutes:   schedule.SumDowntime(intervals[row.ID], w.site.Timezone),
		}
		w.workCentres = append(w.workCentres, workCentre)
		w.workCentresByID[row.ID] = workCentre
	}
	return err
}

func (w *workload) loadOrders(ctx context.Context, tx *database.Tx) error {
	filter := db.ListScheduledOrdersParams{CompanyID: tx.Actor.CompanyID, SiteID: w.site.ID}
	rows, err := db.New(tx).ListScheduledOrders(ctx, filter)
	if err != nil {
		return err
	}
	w.ordersByID = make(map[uuid.UUID]*schedule.Order, len(rows))
	orderQtys := make(map[uuid.UUID]decimal.Decimal, len(rows))
	for _, row := range rows {
		order := &schedule.Order{
			ID:            row.ID,
			Number:        row.Number,
			ItemID:        row.ItemID,
			ItemName:      row.ItemName,
			StartDate:     row.StartDate,
			DueDate:       row.DueDate,
			IsStarted:     row.IsStarted,
			UnfinishedQty: row.UnfinishedQty,
		}
		w.orders = append(w.orders, order)
		w.ordersByID[row.ID], orderQtys[row.ID] = order, row.Qty
	}
	return w.loadOperations(ctx, db.New(tx), filter, orderQtys)
}

// loadOperations reduces each element of inputQtys, an order's quantity, by the scrap of its operations.
func (w *workload) loadOperations(ctx context.Context, queries *db.Queries, filter db.ListScheduledOrdersParams, inputQtys map[uuid.UUID]decimal.Decimal) error {
	allocationRows, err := queries.ListAllocations(ctx, db.ListAllocationsParams(filter))
	if err != nil {
		return err
	}
	stored := map[uuid.UUID][]schedule.Allocation{}
	for _, row := range allocationRows {
		stored[row.OperationID] = append(stored[row.OperationID], schedule.Allocation{Date: row.Date, Minutes: row.Minutes, Position: row.Position})
	}
	rows, err := queries.ListScheduledOperations(ctx, db.ListScheduledOperationsParams(filter))
	for _, row := range rows {
		inputQtys[row.WoID] = inputQtys[row.WoID].Sub(row.ScrapQty)
		order := w.ordersByID[row.WoID]
		operation := &schedule.Operation{
			ID:             row.ID,
			Seq:            row.Seq,
			Name:           row.Name,
			WorkCentre:     w.workCentresByID[optional.Get(row.WorkCentreID)],
			RemainingQty:   inputQtys[row.WoID].Sub(row.GoodQty),
			MinutesPerUnit: row.MinutesPerUnit,
		}
		if order != nil && operation.WorkCentre != nil && !row.IsDone && operation.GetMinutes().IsPositive() {
			operation.Allocations = schedule.FitAllocations(stored[row.ID], operation.GetMinutes(), order.StartDate)
			order.Operations = append(order.Operations, operation)
		}
	}
	return err
}

// levelOrders returns the finite-capacity plan of the open orders and the capacity that it leaves free.
func (w *workload) levelOrders(ctx context.Context, tx *database.Tx) ([]schedule.Placement, *schedule.Ledger, error) {
	queries := db.New(tx)
	components, err := queries.ListUnissuedComponents(ctx, db.ListUnissuedComponentsParams{CompanyID: tx.Actor.CompanyID, SiteID: w.site.ID})
	if err != nil {
		return nil, nil, err
	}
	for _, row := range components {
		if order := w.ordersByID[row.WoID]; order != nil {
			order.Components = append(order.Components, schedule.Component{ItemID: row.ItemID, Qty: row.Qty})
		}
	}
	madeItemIDs := make([]uuid.UUID, len(w.orders))
	for index, order := range w.orders {
		madeItemIDs[index] = order.ItemID
	}
	rows, err := queries.ListUsableStock(ctx, db.ListUsableStockParams{CompanyID: tx.Actor.CompanyID, SiteID: w.site.ID, ItemIds: madeItemIDs})
	if err != nil {
		return nil, nil, err
	}
	stock := make(map[uuid.UUID]decimal.Decimal, len(rows))
	for _, row := range rows {
		stock[row.ItemID] = row.Qty
	}
	ledger := schedule.NewLedger(w.calendar, w.today)
	return schedule.LevelOrders(w.orders, stock, ledger), ledger, nil
}
