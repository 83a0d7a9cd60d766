package production

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/production/internal/db"
	"taktline/server/internal/production/productionapi"
)

func listOperationLogs(ctx context.Context, tx *database.Tx, filter productionapi.ListOperationLogsParams) (productionapi.OperationLogPage, error) {
	loadRows := func(page paging.SitePage) ([]db.ListOperationLogsRow, error) {
		return db.New(tx).ListOperationLogs(ctx, db.ListOperationLogsParams{
			CompanyID: tx.Actor.CompanyID, SiteIds: page.SiteIDs, WoID: filter.WoID, AfterID: page.AfterID, RowLimit: page.RowLimit,
		})
	}
	rows, nextCursor, err := paging.LoadSitePage(tx.Actor, filter.SiteID, filter.Limit, filter.Cursor, loadRows,
		func(row db.ListOperationLogsRow) uuid.UUID { return row.OperationLog.ID })
	logs := make([]productionapi.OperationLog, len(rows))
	for index, row := range rows {
		logs[index] = convertLog(tx.Actor, row)
	}
	return productionapi.OperationLogPage{Data: logs, NextCursor: nextCursor}, err
}

func getOperationLog(ctx context.Context, tx *database.Tx, id uuid.UUID) (productionapi.OperationLog, error) {
	row, err := db.New(tx).GetOperationLog(ctx, db.GetOperationLogParams{ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	if err != nil {
		return productionapi.OperationLog{}, database.MapNoRows(err, "operation_log", id)
	}
	return convertLog(tx.Actor, db.ListOperationLogsRow(row)), nil
}

func convertLog(actor *access.Actor, row db.ListOperationLogsRow) productionapi.OperationLog {
	log, orderStatus := row.OperationLog, productionapi.WorkOrderStatus(row.WoStatus)
	canReverse := actor.Can(commonapi.PermissionWoWrite) || actor.Can(commonapi.PermissionStockReverse)
	return productionapi.OperationLog{
		ID:             log.ID,
		WoID:           log.WoID,
		WoNumber:       row.WoNumber,
		WoStatus:       orderStatus,
		Seq:            log.Seq,
		UserID:         log.UserID,
		UserName:       row.UserName,
		Event:          productionapi.OperationEvent(log.Event),
		GoodQty:        log.GoodQty,
		ScrapQty:       log.ScrapQty,
		ScrapReason:    log.ScrapReason,
		Lot:            log.Lot,
		At:             log.At,
		ReversedAt:     log.ReversedAt,
		ReversalReason: log.ReversalReason,
		AllowedActions: access.ListActions(
			access.AllowIf(productionapi.OperationLogActionReverse, canReverse && checkReversible(log, row.WoNumber, orderStatus) == nil),
		),
	}
}
