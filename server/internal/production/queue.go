package production

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/production/internal/db"
	"taktline/server/internal/production/productionapi"
)

// queueSortValue is an operation's position in a queue. The cursor's id is the work order's.
type queueSortValue struct {
	Date     calendar.Date `json:"date"`
	Position int32         `json:"position"`
	DueDate  calendar.Date `json:"due_date"`
	Seq      int32         `json:"seq"`
}

func listQueuedOperations(ctx context.Context, tx *database.Tx, filter productionapi.ListQueuedOperationsParams) (productionapi.QueuedOperationPage, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return productionapi.QueuedOperationPage{}, err
	}
	page, err := paging.ParsePage[queueSortValue](filter.Limit, filter.Cursor)
	if err != nil {
		return productionapi.QueuedOperationPage{}, err
	}
	after := optional.Get(page.AfterValue)
	parameters := db.ListQueuedOperationsParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, WorkCentreID: filter.WorkCentreID, Pattern: paging.BuildSearchPattern(filter.Q),
		AfterWoID: page.AfterID, AfterDate: after.Date, AfterPosition: after.Position, AfterDueDate: after.DueDate, AfterSeq: after.Seq,
		RowLimit: page.RowLimit,
	}
	if optional.Get(filter.Mine) {
		parameters.OperatorID = &tx.Actor.UserID
	}
	rows, err := db.New(tx).ListQueuedOperations(ctx, parameters)
	if err != nil {
		return productionapi.QueuedOperationPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListQueuedOperationsRow) paging.Key[queueSortValue] {
		value := queueSortValue{Date: row.ScheduledDate, Position: row.Position, DueDate: row.DueDate, Seq: row.WorkOrderOperation.Seq}
		return paging.Key[queueSortValue]{Value: value, ID: row.WorkOrderOperation.WoID}
	})
	if err != nil {
		return productionapi.QueuedOperationPage{}, err
	}
	queue := make([]productionapi.QueuedOperation, len(rows))
	for index, row := range rows {
		queue[index] = productionapi.QueuedOperation{
			WoID:          row.WorkOrderOperation.WoID,
			Number:        row.Number,
			ItemName:      row.ItemName,
			Unit:          row.Unit,
			Qty:           row.Qty,
			ScheduledDate: row.ScheduledDate,
			DueDate:       row.DueDate,
			DaysLate:      countDaysLate(tx, row.SiteID, row.DueDate),
			IsReady:       row.IsReady,
			Operation:     convertOperation(operation{row.WorkOrderOperation, row.WorkCentreName, row.OperatorName}, row.Qty),
		}
	}
	workCentres, err := listQueueWorkCentres(ctx, tx, siteIDs)
	return productionapi.QueuedOperationPage{Data: queue, NextCursor: nextCursor, WorkCentres: workCentres}, err
}

func listQueueWorkCentres(ctx context.Context, tx *database.Tx, siteIDs []uuid.UUID) ([]productionapi.QueueWorkCentre, error) {
	rows, err := db.New(tx).ListQueueWorkCentres(ctx, db.ListQueueWorkCentresParams{CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs})
	workCentres := make([]productionapi.QueueWorkCentre, len(rows))
	for index, row := range rows {
		workCentres[index] = productionapi.QueueWorkCentre{ID: row.ID, Name: row.Name}
	}
	return workCentres, err
}
