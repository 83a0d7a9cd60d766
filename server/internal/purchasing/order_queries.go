package purchasing

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/purchasing/internal/db"
	"taktline/server/internal/purchasing/purchasingapi"
)

func getOrder(ctx context.Context, tx *database.Tx, id uuid.UUID) (purchasingapi.PurchaseOrder, error) {
	orders, err := loadOrders(ctx, tx, []uuid.UUID{id})
	if err := database.RequireRow(orders, err, commonapi.RecordTypePurchaseOrder, id); err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	order, receipts := orders[0], []purchasingapi.Receipt{}
	if slices.ContainsFunc(order.Lines, func(line purchasingapi.PurchaseOrderLine) bool { return line.HasReceipts }) {
		receipts, err = loadOrderReceipts(ctx, tx, id)
	}
	order.Receipts = &receipts
	return order, err
}

// loadOrders returns the orders that the actor may read, in the order of ids and without their receipts.
func loadOrders(ctx context.Context, tx *database.Tx, ids []uuid.UUID) ([]purchasingapi.PurchaseOrder, error) {
	queries := db.New(tx)
	rows, err := queries.ListOrdersByID(ctx, db.ListOrdersByIDParams{Ids: ids, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	if err != nil {
		return nil, err
	}
	lineRows, err := queries.ListOrderLines(ctx, db.ListOrderLinesParams{OrderIds: ids, CompanyID: tx.Actor.CompanyID})
	if err != nil {
		return nil, err
	}
	linesByOrderID := make(map[uuid.UUID][]purchasingapi.PurchaseOrderLine, len(rows))
	for _, row := range lineRows {
		orderID := row.PurchaseOrderLine.PurchaseOrderID
		linesByOrderID[orderID] = append(linesByOrderID[orderID], convertOrderLine(tx.Actor, row))
	}
	orders := make([]purchasingapi.PurchaseOrder, 0, len(rows))
	for _, row := range rows {
		site, err := tx.Actor.GetSite(row.PurchaseOrder.SiteID)
		if err != nil {
			return nil, err
		}
		// An order has no lines only if it was deleted between the two queries.
		if lines, exists := linesByOrderID[row.PurchaseOrder.ID]; exists {
			orders = append(orders, convertOrder(tx.Actor, row, lines, site.GetDate(tx.Now)))
		}
	}
	return orders, nil
}

func convertOrder(actor *access.Actor, row db.ListOrdersByIDRow, lines []purchasingapi.PurchaseOrderLine, today calendar.Date) purchasingapi.PurchaseOrder {
	order := row.PurchaseOrder
	nextExpectedDate, lateDays := optional.GetOr(findNextExpectedDate(lines), order.ExpectedDate), 0
	if isAwaitingGoods(order.Status) {
		lateDays = max(today.DaysSince(nextExpectedDate), 0)
	}
	return purchasingapi.PurchaseOrder{
		ID:               order.ID,
		Number:           order.Number,
		SiteID:           order.SiteID,
		SupplierID:       order.SupplierID,
		SupplierName:     row.SupplierName,
		SupplierEmail:    optional.OmitZero(row.SupplierEmail),
		Status:           purchasingapi.PurchaseOrderStatus(order.Status),
		ExpectedDate:     order.ExpectedDate,
		NextExpectedDate: nextExpectedDate,
		LateDays:         lateDays,
		Notes:            order.Notes,
		Total:            actor.RevealCost(order.Total),
		Version:          order.Version,
		CreatedAt:        order.CreatedAt,
		SentAt:           order.SentAt,
		Lines:            lines,
		AllowedActions:   listOrderActions(actor, order.Status),
	}
}

// findNextExpectedDate returns the earliest date of the open lines, or nil if none is open.
func findNextExpectedDate(lines []purchasingapi.PurchaseOrderLine) *calendar.Date {
	var earliest *calendar.Date
	for _, line := range lines {
		if line.QtyOpen.IsPositive() && (earliest == nil || line.ExpectedDate.Before(*earliest)) {
			earliest = &line.ExpectedDate
		}
	}
	return earliest
}

func convertOrderLine(actor *access.Actor, row db.ListOrderLinesRow) purchasingapi.PurchaseOrderLine {
	line := row.PurchaseOrderLine
	return purchasingapi.PurchaseOrderLine{
		ID:                    line.ID,
		ItemID:                line.ItemID,
		Sku:                   row.Sku,
		ItemName:              row.ItemName,
		Barcode:               row.Barcode,
		Unit:                  row.Unit,
		HasIntegerQty:         row.HasIntegerQty,
		IsService:             row.IsService,
		Qty:                   line.Qty,
		QtyReceived:           line.QtyReceived,
		QtyOpen:               line.QtyOpen,
		Price:                 actor.RevealCost(line.Price),
		NetAmount:             actor.RevealCost(actor.Currency.ComputeLineNet(line.Qty, line.Price, decimal.Zero)),
		ExpectedDate:          line.ExpectedDate,
		Closed:                line.Closed,
		HasReceipts:           row.HasReceipts,
		SuggestedLocationID:   row.SuggestedLocationID,
		SuggestedLocationCode: row.SuggestedLocationCode,
	}
}

func listOrderActions(actor *access.Actor, status string) []purchasingapi.PurchaseOrderAction {
	canWrite := actor.Can(commonapi.PermissionPoWrite)
	return access.ListActions(
		access.AllowIf(purchasingapi.PurchaseOrderActionEdit, canWrite && status == statusDraft),
		access.AllowIf(purchasingapi.PurchaseOrderActionAmend, canWrite && isPlaced(status)),
		access.AllowIf(purchasingapi.PurchaseOrderActionSend, canWrite && status == statusDraft),
		access.AllowIf(purchasingapi.PurchaseOrderActionResend, canWrite && isAwaitingGoods(status)),
		access.AllowIf(purchasingapi.PurchaseOrderActionReceive, actor.Can(commonapi.PermissionReceiptWrite) && isAwaitingGoods(status)),
		access.AllowIf(purchasingapi.PurchaseOrderActionCloseShort, canWrite && isAwaitingGoods(status)),
		access.AllowIf(purchasingapi.PurchaseOrderActionCancel, canWrite && isAwaitingGoods(status)),
		access.AllowIf(purchasingapi.PurchaseOrderActionDelete, canWrite && status == statusDraft),
	)
}
