package sales

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/sales/internal/db"
	"taktline/server/internal/sales/salesapi"
)

// updateOrder replaces a draft or amends a confirmed order.
func updateOrder(ctx context.Context, tx *database.Tx, id uuid.UUID, input salesapi.SalesOrderInput) (salesapi.SalesOrder, error) {
	order, err := lockOrder(ctx, tx, id, "id")
	if err != nil {
		return salesapi.SalesOrder{}, err
	}
	if err := checkHeaderChange(order, input); err != nil {
		return salesapi.SalesOrder{}, err
	}
	stored := storedContent{customerID: order.CustomerID, itemIDsByLine: map[uuid.UUID]uuid.UUID{}}
	for _, line := range order.lines {
		stored.itemIDsByLine[line.SalesOrderLine.ID] = line.SalesOrderLine.ItemID
	}
	lines, total, err := resolveLines(ctx, tx, input.CustomerID, input.Lines, stored)
	if err != nil {
		return salesapi.SalesOrder{}, err
	}
	if err := replaceOrderLines(ctx, tx, order, buildOrderLineRows(tx, id, input.PromisedDate, lines)); err != nil {
		return salesapi.SalesOrder{}, err
	}
	err = db.New(tx).UpdateOrder(ctx, db.UpdateOrderParams{
		ID:                id,
		CompanyID:         order.CompanyID,
		CustomerID:        input.CustomerID,
		CustomerReference: optional.TrimText(input.CustomerReference),
		Notes:             optional.TrimText(input.Notes),
		PromisedDate:      input.PromisedDate,
		Total:             total,
	})
	if err != nil {
		return salesapi.SalesOrder{}, err
	}
	tx.Publish(commonapi.RecordTypeSalesOrder, event.Updated, id, order.SiteID)
	if !order.isDraft() {
		if err := refreshOrderStatus(ctx, tx, order); err != nil {
			return salesapi.SalesOrder{}, err
		}
	}
	return getOrder(ctx, tx, id)
}

func checkHeaderChange(order lockedOrder, input salesapi.SalesOrderInput) error {
	if !isEditableStatus(order.Status) {
		return apperror.InvalidStatus("amend", order.Number, order.Status)
	}
	if err := apperror.CheckVersion(input.Version, order.Version); err != nil {
		return err
	}
	if !order.isDraft() && input.CustomerID != order.CustomerID {
		return apperror.Invalid("customer_id", "immutable", "the customer of the confirmed order %s cannot change", order.Number)
	}
	return checkSiteUnchanged(input.SiteID, order.SiteID)
}

// replaceOrderLines saves rows, removes the order's other lines, and lowers reservations to what stays open.
func replaceOrderLines(ctx context.Context, tx *database.Tx, order lockedOrder, rows []db.SaveOrderLineParams) error {
	remainingLines := order.indexLines()
	var limits []inventory.Reservation
	for index, row := range rows {
		if !order.isDraft() {
			// Only a new line takes this value; a stored line keeps its own.
			rows[index].FirstPromisedDate = &row.PromisedDate
		}
		stored, isStored := remainingLines[row.ID]
		if !isStored {
			continue
		}
		delete(remainingLines, row.ID)
		if err := checkLineChange(order, index, stored, row); err != nil {
			return err
		}
		if row.Qty.LessThan(stored.SalesOrderLine.Qty) {
			limits = append(limits, buildReservation(stored.SalesOrderLine, row.Qty.Sub(stored.SalesOrderLine.QtyShipped)))
		}
	}
	for _, removed := range remainingLines {
		limits = append(limits, buildReservation(removed.SalesOrderLine, decimal.Zero))
	}
	if order.isOpen() && len(limits) > 0 {
		if err := inventory.LimitReservations(ctx, tx, order.SiteID, limits); err != nil {
			return err
		}
	}
	if err := removeOrderLines(ctx, tx, order, remainingLines); err != nil {
		return err
	}
	return database.RunBatch(db.New(tx).SaveOrderLine(ctx, rows))
}

func checkLineChange(order lockedOrder, index int, stored db.ListStoredOrderLinesRow, row db.SaveOrderLineParams) error {
	line := stored.SalesOrderLine
	hasSameTerms := row.Price.Equal(line.Price) && row.DiscountPct.Equal(line.DiscountPct) && row.TaxRatePct.Equal(line.TaxRatePct)
	switch {
	case row.ItemID != line.ItemID && !order.isDraft():
		return apperror.Invalid(apperror.FormatLineField(index, "item_id"), "immutable", "the item of a confirmed line cannot change; add a line instead")
	case row.Qty.LessThan(line.QtyShipped):
		return apperror.Conflict("below_shipped", "qty is %s, but %s of %s has shipped", row.Qty, line.QtyShipped, stored.Sku).
			WithField(apperror.FormatLineField(index, "qty")).
			WithValue("item_name", stored.ItemName).WithValue("shipped_qty", line.QtyShipped).WithValue("unit", stored.Unit)
	case line.QtyInvoiced.IsPositive() && !hasSameTerms:
		return apperror.Conflict("line_invoiced", "the price, discount and tax rate of %s are invoiced", stored.Sku).
			WithField(apperror.FormatLineField(index, "price")).WithValue("item_name", stored.ItemName)
	}
	return nil
}

func removeOrderLines(ctx context.Context, tx *database.Tx, order lockedOrder, linesByID map[uuid.UUID]db.ListStoredOrderLinesRow) error {
	if len(linesByID) == 0 {
		return nil
	}
	queries, ids := db.New(tx), slices.Collect(maps.Keys(linesByID))
	linkedIDs, err := queries.ListLinkedOrderLineIDs(ctx, db.ListLinkedOrderLineIDsParams{LineIds: ids, OrderID: order.ID, CompanyID: order.CompanyID})
	if err != nil {
		return err
	}
	if len(linkedIDs) > 0 {
		line := linesByID[linkedIDs[0]]
		return apperror.Conflict("line_in_use", "the line of %s has shipments or work orders; close it short instead", line.Sku).
			WithValue("item_name", line.ItemName)
	}
	return queries.DeleteOrderLines(ctx, db.DeleteOrderLinesParams{Ids: ids, CompanyID: order.CompanyID})
}
