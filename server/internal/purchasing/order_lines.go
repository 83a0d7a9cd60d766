package purchasing

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/catalog"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/money"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/purchasing/internal/db"
	"taktline/server/internal/purchasing/purchasingapi"
)

// orderLine is a line to store, with every default applied.
type orderLine struct {
	id           uuid.UUID
	itemID       uuid.UUID
	qty          decimal.Decimal
	price        decimal.Decimal
	expectedDate calendar.Date
}

// resolveLines validates the lines of input against the order's stored lines, which are nil for a new order.
func resolveLines(ctx context.Context, tx *database.Tx, input purchasingapi.PurchaseOrderInput, storedRows []db.ListOrderLinesRow) ([]orderLine, error) {
	itemIDs := make([]uuid.UUID, len(input.Lines))
	for index, line := range input.Lines {
		itemIDs[index] = line.ItemID
	}
	items, err := catalog.LoadItems(ctx, tx, itemIDs, "lines.%d.item_id")
	if err != nil {
		return nil, err
	}
	var prices lastPrices
	if slices.ContainsFunc(input.Lines, func(line purchasingapi.PurchaseOrderLineInput) bool { return line.Price == nil }) {
		if prices, err = loadLastPrices(ctx, tx, input.SupplierID); err != nil {
			return nil, err
		}
	}
	unmatchedRows := make(map[uuid.UUID]db.ListOrderLinesRow, len(storedRows))
	for _, row := range storedRows {
		unmatchedRows[row.PurchaseOrderLine.ID] = row
	}

	lines := make([]orderLine, len(input.Lines))
	for index, lineInput := range input.Lines {
		stored, exists := unmatchedRows[optional.Get(lineInput.ID)]
		if lineInput.ID != nil && !exists {
			return nil, apperror.Invalid(apperror.FormatLineField(index, "id"), "invalid", "line %s is repeated or not on this order", lineInput.ID)
		}
		delete(unmatchedRows, stored.PurchaseOrderLine.ID)
		if err := checkLine(index, lineInput, items[index], stored); err != nil {
			return nil, err
		}
		defaultPrice := prices.getDefaultPrice(input.SupplierID, items[index])
		if stored.PurchaseOrderLine.ItemID == lineInput.ItemID {
			defaultPrice = stored.PurchaseOrderLine.Price
		}
		lines[index] = orderLine{
			id:           optional.GetOr(lineInput.ID, uuid.Must(uuid.NewV7())),
			itemID:       lineInput.ItemID,
			qty:          lineInput.Qty,
			price:        optional.GetOr(lineInput.Price, defaultPrice),
			expectedDate: optional.GetOr(lineInput.ExpectedDate, input.ExpectedDate),
		}
	}
	for _, removed := range unmatchedRows {
		if removed.HasReceipts {
			return nil, newReceivedLineError(removed, "lines")
		}
	}
	return lines, nil
}

// checkLine validates one line. stored is the zero value for a new line.
func checkLine(index int, input purchasingapi.PurchaseOrderLineInput, item catalog.Item, stored db.ListOrderLinesRow) error {
	line := stored.PurchaseOrderLine
	hasNewItem, hasNewQty := line.ItemID != item.ID, !line.Qty.Equal(input.Qty)
	switch {
	case hasNewItem && item.Archived:
		return apperror.Invalid(apperror.FormatLineField(index, "item_id"), "archived", "item %s is archived", item.Sku)
	case hasNewItem && stored.HasReceipts:
		return newReceivedLineError(stored, apperror.FormatLineField(index, "item_id"))
	case line.QtyReceived.IsPositive() && input.Price != nil && !input.Price.Equal(line.Price):
		// The received stock is valued at the stored price.
		return newReceivedLineError(stored, apperror.FormatLineField(index, "price"))
	case hasNewQty && input.Qty.LessThan(line.QtyReceived):
		return apperror.Conflict("below_received_qty", "qty %s of %s is below qty_received %s", input.Qty, item.Sku, line.QtyReceived).
			WithValue("item_name", item.Name).WithValue("qty_received", line.QtyReceived).WithField(apperror.FormatLineField(index, "qty"))
	}
	return item.CheckQty(apperror.FormatLineField(index, "qty"), input.Qty)
}

func newReceivedLineError(stored db.ListOrderLinesRow, field string) error {
	return apperror.Conflict("line_has_receipts", "the line of %s has receipts, so it must keep its item and price", stored.Sku).
		WithValue("item_name", stored.ItemName).WithField(field)
}

func computeTotal(currency money.Currency, lines []orderLine) decimal.Decimal {
	total := decimal.Zero
	for _, line := range lines {
		total = total.Add(currency.ComputeLineNet(line.qty, line.price, decimal.Zero))
	}
	return total
}

func appendLineRows(rows *db.UpsertOrderLinesParams, orderID uuid.UUID, lines []orderLine) {
	for position, line := range lines {
		rows.Ids = append(rows.Ids, line.id)
		rows.OrderIds = append(rows.OrderIds, orderID)
		rows.Positions = append(rows.Positions, int32(position))
		rows.ItemIds = append(rows.ItemIds, line.itemID)
		rows.Qtys = append(rows.Qtys, line.qty)
		rows.Prices = append(rows.Prices, line.price)
		rows.ExpectedDates = append(rows.ExpectedDates, line.expectedDate)
	}
}
