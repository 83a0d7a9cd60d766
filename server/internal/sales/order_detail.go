package sales

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/sales/internal/db"
	"taktline/server/internal/sales/salesapi"
)

// getOrder returns an order with its lines and linked records.
func getOrder(ctx context.Context, tx *database.Tx, id uuid.UUID) (salesapi.SalesOrder, error) {
	orders, err := loadOrders(ctx, tx, []uuid.UUID{id})
	if err := database.RequireRow(orders, err, commonapi.RecordTypeSalesOrder, id); err != nil {
		return salesapi.SalesOrder{}, err
	}
	return orders[0], nil
}

// loadOrders returns those of ids that are at the actor's sites, in the order of ids, in three queries.
func loadOrders(ctx context.Context, tx *database.Tx, ids []uuid.UUID) ([]salesapi.SalesOrder, error) {
	queries, companyID := db.New(tx), tx.Actor.CompanyID
	rows, err := queries.ListOrders(ctx, db.ListOrdersParams{Ids: ids, CompanyID: companyID, SiteIds: tx.Actor.GetSiteIDs()})
	if err != nil {
		return nil, err
	}
	lineRows, err := queries.ListOrderLines(ctx, db.ListOrderLinesParams{OrderIds: ids, CompanyID: companyID})
	if err != nil {
		return nil, err
	}
	linesByOrder := map[uuid.UUID][]db.ListOrderLinesRow{}
	for _, line := range lineRows {
		orderID := line.SalesOrderLine.SalesOrderID
		linesByOrder[orderID] = append(linesByOrder[orderID], line)
	}
	linksByOrder, err := loadOrderLinks(ctx, tx, ids)
	if err != nil {
		return nil, err
	}

	orders := make([]salesapi.SalesOrder, len(rows))
	for index, row := range rows {
		if orders[index], err = convertOrder(tx, row, linesByOrder[row.SalesOrder.ID]); err != nil {
			return nil, err
		}
		orders[index].LinkedRecords = append([]salesapi.SalesOrderLink{}, linksByOrder[row.SalesOrder.ID]...)
	}
	return orders, nil
}

func loadOrderLinks(ctx context.Context, tx *database.Tx, orderIDs []uuid.UUID) (map[uuid.UUID][]salesapi.SalesOrderLink, error) {
	rows, err := db.New(tx).ListOrderLinks(ctx, db.ListOrderLinksParams{OrderIds: orderIDs, CompanyID: tx.Actor.CompanyID})
	linksByOrder := map[uuid.UUID][]salesapi.SalesOrderLink{}
	for _, row := range rows {
		link := salesapi.SalesOrderLink{Type: commonapi.RecordType(row.RecordType), ID: row.ID, Number: row.Number, Status: row.Status, Date: row.Date}
		if link.Type == commonapi.RecordTypeWorkOrder {
			link.Qty, link.ItemName = &row.Qty, &row.ItemName
		}
		if tx.Actor.CanRead(link.Type) {
			linksByOrder[row.OrderID] = append(linksByOrder[row.OrderID], link)
		}
	}
	return linksByOrder, err
}

func convertOrder(tx *database.Tx, row db.ListOrdersRow, lineRows []db.ListOrderLinesRow) (salesapi.SalesOrder, error) {
	stored := row.SalesOrder
	site, err := tx.Actor.GetSite(stored.SiteID)
	if err != nil {
		return salesapi.SalesOrder{}, err
	}
	order := salesapi.SalesOrder{
		ID:                stored.ID,
		Number:            stored.Number,
		SiteID:            stored.SiteID,
		CustomerID:        stored.CustomerID,
		CustomerName:      row.CustomerName,
		CustomerEmail:     optional.OmitZero(row.CustomerEmail),
		CustomerReference: stored.CustomerReference,
		ShippingAddress:   row.DeliveryAddress,
		Notes:             stored.Notes,
		QuoteID:           stored.QuoteID,
		Status:            salesapi.SalesOrderStatus(row.Status),
		IssueDate:         site.GetDate(stored.CreatedAt),
		PromisedDate:      stored.PromisedDate,
		Lines:             make([]salesapi.SalesOrderLine, len(lineRows)),
		Version:           stored.Version,
		AllowedActions:    listOrderActions(tx.Actor, stored.Status, lineRows),
	}
	pricedLines := make([]PricedLine, len(lineRows))
	var cost, margin decimal.Decimal
	for index, lineRow := range lineRows {
		line := convertOrderLine(tx.Actor, lineRow)
		order.Lines[index] = line
		pricedLines[index] = getOrderLinePricing(line)
		cost, margin = cost.Add(optional.Get(line.Cost)), margin.Add(optional.Get(line.Margin))
		if line.QtyOpen.IsPositive() {
			order.DaysLate = max(order.DaysLate, countDaysLate(stored, line.PromisedDate, site.GetDate(tx.Now)))
		}
	}
	totals := ComputeTotals(tx.Actor.Currency, pricedLines)
	order.Total, order.Taxes, order.GrossTotal = totals.Net, totals.Taxes, totals.Gross
	order.Cost, order.Margin = tx.Actor.RevealCost(cost), tx.Actor.RevealCost(margin)
	return order, nil
}

func getOrderLinePricing(line salesapi.SalesOrderLine) PricedLine {
	return PricedLine{Qty: line.Qty, Price: line.Price, DiscountPct: line.DiscountPct, TaxRatePct: line.TaxRatePct}
}

func convertOrderLine(actor *access.Actor, row db.ListOrderLinesRow) salesapi.SalesOrderLine {
	line, currency := row.SalesOrderLine, actor.Currency
	soldQty := line.QtyShipped.Add(line.QtyOpen)
	cost := row.DispatchedValue.Add(currency.Round(line.QtyOpen.Mul(row.UnitCost)))
	if row.IsService {
		cost = currency.Round(soldQty.Mul(row.UnitCost))
	}
	return salesapi.SalesOrderLine{
		ID:              line.ID,
		ItemID:          line.ItemID,
		Sku:             row.Sku,
		ItemName:        row.ItemName,
		Unit:            row.Unit,
		Barcode:         row.Barcode,
		HasIntegerQty:   row.HasIntegerQty,
		IsService:       row.IsService,
		AvailableQty:    row.AvailableQty,
		Qty:             line.Qty,
		Price:           line.Price,
		DiscountPct:     line.DiscountPct,
		TaxRatePct:      line.TaxRatePct,
		Net:             currency.ComputeLineNet(line.Qty, line.Price, line.DiscountPct),
		UnitCost:        actor.RevealCost(row.UnitCost),
		Cost:            actor.RevealCost(cost),
		Margin:          actor.RevealCost(currency.ComputeLineNet(soldQty, line.Price, line.DiscountPct).Sub(cost)),
		PromisedDate:    line.PromisedDate,
		QtyOpen:         line.QtyOpen,
		QtyReserved:     row.QtyReserved,
		QtyInProduction: row.QtyInProduction,
		QtyShipped:      line.QtyShipped,
		QtyInvoiced:     line.QtyInvoiced,
		Closed:          line.Closed,
	}
}

func listOrderActions(actor *access.Actor, storedStatus string, lines []db.ListOrderLinesRow) []salesapi.SalesOrderAction {
	status := salesapi.SalesOrderStatus(storedStatus)
	canWrite := actor.Can(commonapi.PermissionSoWrite)
	isDraft, isOpen := status == salesapi.SalesOrderStatusDraft, isOpenStatus(storedStatus)
	isReservable := slices.ContainsFunc(lines, func(line db.ListOrderLinesRow) bool {
		return line.QtyReserved.LessThan(line.SalesOrderLine.QtyOpen) && line.AvailableQty.IsPositive()
	})
	hasReservation := slices.ContainsFunc(lines, func(line db.ListOrderLinesRow) bool { return line.QtyReserved.IsPositive() })
	hasShortageToMake := slices.ContainsFunc(lines, func(line db.ListOrderLinesRow) bool {
		coveredQty := line.QtyReserved.Add(line.QtyInProduction).Add(line.AvailableQty)
		return line.HasBom && coveredQty.LessThan(line.SalesOrderLine.QtyOpen)
	})
	hasUninvoicedQty := slices.ContainsFunc(lines, func(line db.ListOrderLinesRow) bool {
		return line.SalesOrderLine.QtyInvoiced.LessThan(line.SalesOrderLine.QtyShipped)
	})
	return access.ListActions(
		access.AllowIf(salesapi.SalesOrderActionEdit, canWrite && isEditableStatus(storedStatus)),
		access.AllowIf(salesapi.SalesOrderActionDelete, canWrite && isDraft),
		access.AllowIf(salesapi.SalesOrderActionConfirm, canWrite && isDraft),
		access.AllowIf(salesapi.SalesOrderActionReserve, canWrite && isOpen && isReservable),
		access.AllowIf(salesapi.SalesOrderActionUnreserve, canWrite && hasReservation),
		access.AllowIf(salesapi.SalesOrderActionCreateWorkOrders, (canWrite || actor.Can(commonapi.PermissionWoWrite)) && isOpen && hasShortageToMake),
		access.AllowIf(salesapi.SalesOrderActionDispatch, actor.Can(commonapi.PermissionShipmentWrite) && isOpen),
		access.AllowIf(salesapi.SalesOrderActionClose, canWrite && isOpen),
		access.AllowIf(salesapi.SalesOrderActionCancel, canWrite && status == salesapi.SalesOrderStatusConfirmed),
		access.AllowIf(salesapi.SalesOrderActionSend, canWrite && !isDraft && status != salesapi.SalesOrderStatusCancelled),
		access.AllowIf(salesapi.SalesOrderActionInvoice, actor.Can(commonapi.PermissionInvoiceWrite) && hasUninvoicedQty),
	)
}
