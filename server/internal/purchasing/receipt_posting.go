package purchasing

import (
	"cmp"
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/catalog"
	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/money"
	"taktline/server/internal/platform/numbering"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/purchasing/internal/db"
	"taktline/server/internal/purchasing/purchasingapi"
	"taktline/server/internal/quality"
)

// overReceiptLimitPct is the share of a line's ordered quantity that can be received without a confirmation.
var overReceiptLimitPct = decimal.NewFromInt(110)

// CreateReceipt receives goods against a sent order, at the order's prices.
func CreateReceipt(ctx context.Context, tx *database.Tx, input purchasingapi.ReceiptInput) (purchasingapi.Receipt, error) {
	order, err := lockOrder(ctx, tx, input.PurchaseOrderID, "receive", statusSent, statusPartial, statusReceived)
	if err != nil {
		return purchasingapi.Receipt{}, err
	}
	site, err := tx.Actor.GetSite(order.SiteID)
	if err != nil {
		return purchasingapi.Receipt{}, err
	}
	orderLines, err := matchOrderLines(ctx, tx, order, input.Lines)
	if err != nil {
		return purchasingapi.Receipt{}, err
	}
	if !optional.Get(input.ConfirmOverReceipt) {
		if err := checkOverReceipt(input.Lines, orderLines); err != nil {
			return purchasingapi.Receipt{}, err
		}
	}
	posting := inventory.Posting{
		SiteID:  site.ID,
		Reason:  inventory.ReasonReceipt,
		RefType: commonapi.RecordTypeReceipt,
		RefID:   uuid.Must(uuid.NewV7()),
		At:      inventory.ResolveOccurredAt(tx, input.OccurredAt),
	}
	if posting.RefLabel, err = numbering.TakeNumber(ctx, tx, numbering.Receipt, site.GetDate(posting.At)); err != nil {
		return purchasingapi.Receipt{}, err
	}
	stockLines, inspections := buildStockLines(site, posting, input.Lines, orderLines)
	if _, err := inventory.PostStockIn(ctx, tx, posting, stockLines); err != nil {
		return purchasingapi.Receipt{}, err
	}
	if err := insertReceipt(ctx, tx, site, order, posting, stockLines, orderLines); err != nil {
		return purchasingapi.Receipt{}, err
	}
	if err := quality.RequestInspections(ctx, tx, inspections); err != nil {
		return purchasingapi.Receipt{}, err
	}
	tx.Publish(commonapi.RecordTypeReceipt, event.Created, posting.RefID, site.ID)
	return getReceipt(ctx, tx, posting.RefID)
}

// matchOrderLines returns the order line of each input. Several inputs may share one, to receive several lots.
func matchOrderLines(ctx context.Context, tx *database.Tx, order db.PurchaseOrder, inputs []purchasingapi.ReceiptLineInput) ([]db.ListReceivableLinesRow, error) {
	rows, err := db.New(tx).ListReceivableLines(ctx, db.ListReceivableLinesParams{OrderID: order.ID, CompanyID: order.CompanyID})
	if err != nil {
		return nil, err
	}
	rowsByID := make(map[uuid.UUID]db.ListReceivableLinesRow, len(rows))
	for _, row := range rows {
		rowsByID[row.ID] = row
	}
	orderLines := make([]db.ListReceivableLinesRow, len(inputs))
	for index, input := range inputs {
		line, exists := rowsByID[input.PurchaseOrderLineID]
		if !exists {
			return nil, apperror.New(http.StatusNotFound, "not_found", "line %s is not on %s", input.PurchaseOrderLineID, order.Number).
				WithField(apperror.FormatLineField(index, "purchase_order_line_id"))
		}
		if line.Closed {
			return nil, apperror.Conflict("purchase_line_closed", "the line of %s on %s is closed", line.Sku, order.Number).
				WithValue("item_name", line.ItemName).WithField(apperror.FormatLineField(index, "qty"))
		}
		if err := catalog.CheckIntegerQty(apperror.FormatLineField(index, "qty"), input.Qty, line.HasIntegerQty, line.Sku); err != nil {
			return nil, err
		}
		orderLines[index] = line
	}
	return orderLines, nil
}

func checkOverReceipt(inputs []purchasingapi.ReceiptLineInput, orderLines []db.ListReceivableLinesRow) error {
	addedQtys := make(map[uuid.UUID]decimal.Decimal, len(inputs))
	for _, input := range inputs {
		addedQtys[input.PurchaseOrderLineID] = addedQtys[input.PurchaseOrderLineID].Add(input.Qty)
	}
	for index, line := range orderLines {
		totalQty := line.QtyReceived.Add(addedQtys[line.ID])
		if totalQty.GreaterThan(money.TakePercent(line.Qty, overReceiptLimitPct)) {
			return apperror.Conflict("over_receipt", "%s of %s would be received, more than %s%% of the ordered %s; set confirm_over_receipt",
				totalQty, line.Sku, overReceiptLimitPct, line.Qty).
				WithValue("item_name", line.ItemName).WithValue("unit", line.Unit).
				WithValue("ordered_qty", line.Qty).WithValue("total_qty", totalQty).
				WithField(apperror.FormatLineField(index, "qty"))
		}
	}
	return nil
}

// buildStockLines returns one stock line per input; the ledger skips those of service items.
func buildStockLines(
	site access.Site, posting inventory.Posting, inputs []purchasingapi.ReceiptLineInput, orderLines []db.ListReceivableLinesRow,
) ([]inventory.InLine, []quality.InspectionRequest) {
	stockLines := make([]inventory.InLine, len(inputs))
	var inspections []quality.InspectionRequest
	for index, input := range inputs {
		orderLine := orderLines[index]
		line := inventory.InLine{
			LineID:     uuid.Must(uuid.NewV7()),
			ItemID:     orderLine.ItemID,
			LocationID: site.DefaultLocationID,
			Qty:        input.Qty,
			Value:      new(input.Qty.Mul(orderLine.Price)),
		}
		if !orderLine.IsService {
			line.Lot = cmp.Or(optional.TrimText(input.Lot), posting.RefLabel)
			line.LocationID = cmp.Or(optional.Get(input.LocationID), site.DefaultLocationID)
		}
		if !orderLine.IsService && optional.Get(input.RequestInspection) {
			inspections = append(inspections, quality.InspectionRequest{
				SiteID: site.ID, ItemID: line.ItemID, LocationID: line.LocationID, Lot: line.Lot, Qty: line.Qty,
				RefType: posting.RefType, RefID: posting.RefID, RefLineID: line.LineID,
			})
		}
		stockLines[index] = line
	}
	return stockLines, inspections
}

func insertReceipt(
	ctx context.Context, tx *database.Tx, site access.Site, order db.PurchaseOrder, posting inventory.Posting,
	stockLines []inventory.InLine, orderLines []db.ListReceivableLinesRow,
) error {
	rows := db.InsertReceiptParams{
		ID:              posting.RefID,
		CompanyID:       order.CompanyID,
		SiteID:          order.SiteID,
		Number:          posting.RefLabel,
		PurchaseOrderID: order.ID,
		At:              posting.At,
		SiteDate:        site.GetDate(posting.At),
		UserID:          optional.OmitZero(tx.Actor.UserID),
	}
	for index, line := range stockLines {
		rows.LineIds = append(rows.LineIds, line.LineID)
		rows.OrderLineIds = append(rows.OrderLineIds, orderLines[index].ID)
		rows.Qtys = append(rows.Qtys, line.Qty)
		rows.Lots = append(rows.Lots, line.Lot)
		rows.LocationIds = append(rows.LocationIds, line.LocationID)
	}
	if err := db.New(tx).InsertReceipt(ctx, rows); err != nil {
		return err
	}
	return refreshReceivedQty(ctx, tx, order, rows.OrderLineIds)
}
