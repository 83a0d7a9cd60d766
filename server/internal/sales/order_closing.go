package sales

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/sales/internal/db"
	"taktline/server/internal/sales/salesapi"
)

// closeOrder closes lines short. An order that then has neither open nor shipped quantities is cancelled.
func closeOrder(ctx context.Context, tx *database.Tx, id uuid.UUID, input salesapi.SalesOrderCloseInput) (salesapi.SalesOrder, error) {
	order, err := lockOpenOrder(ctx, tx, id, "close")
	if err != nil {
		return salesapi.SalesOrder{}, err
	}
	if input.LineIds == nil {
		return closeLines(ctx, tx, order, order.lines)
	}
	linesByID := order.indexLines()
	var lines []db.ListStoredOrderLinesRow
	for _, lineID := range *input.LineIds {
		line, exists := linesByID[lineID]
		if !exists {
			return salesapi.SalesOrder{}, apperror.Invalid("line_ids", "invalid", "%s is not a line of %s", lineID, order.Number)
		}
		lines = append(lines, line)
	}
	return closeLines(ctx, tx, order, lines)
}

func cancelOrder(ctx context.Context, tx *database.Tx, id uuid.UUID) (salesapi.SalesOrder, error) {
	order, err := lockOrder(ctx, tx, id, "id")
	if err != nil {
		return salesapi.SalesOrder{}, err
	}
	if !order.isDraft() && order.Status != string(salesapi.SalesOrderStatusConfirmed) {
		return salesapi.SalesOrder{}, apperror.InvalidStatus("cancel", order.Number, order.Status)
	}
	return closeLines(ctx, tx, order, order.lines)
}

func closeLines(ctx context.Context, tx *database.Tx, order lockedOrder, lines []db.ListStoredOrderLinesRow) (salesapi.SalesOrder, error) {
	ids := make([]uuid.UUID, len(lines))
	for index, line := range lines {
		ids[index] = line.SalesOrderLine.ID
	}
	if err := db.New(tx).CloseOrderLines(ctx, db.CloseOrderLinesParams{Ids: ids, CompanyID: order.CompanyID}); err != nil {
		return salesapi.SalesOrder{}, err
	}
	if err := releaseReservations(ctx, tx, order.SiteID, lines); err != nil {
		return salesapi.SalesOrder{}, err
	}
	if err := refreshOrderStatus(ctx, tx, order); err != nil {
		return salesapi.SalesOrder{}, err
	}
	return getOrder(ctx, tx, order.ID)
}
