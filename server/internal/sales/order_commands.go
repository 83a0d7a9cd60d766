package sales

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/numbering"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/sales/internal/db"
	"taktline/server/internal/sales/salesapi"
)

// createOrder creates a draft.
func createOrder(ctx context.Context, tx *database.Tx, input salesapi.SalesOrderInput) (salesapi.SalesOrder, error) {
	lines, total, err := resolveLines(ctx, tx, input.CustomerID, input.Lines, storedContent{})
	if err != nil {
		return salesapi.SalesOrder{}, err
	}
	id, err := insertOrder(ctx, tx, newOrder{
		siteID:            input.SiteID,
		customerID:        input.CustomerID,
		customerReference: optional.TrimText(input.CustomerReference),
		notes:             optional.TrimText(input.Notes),
		promisedDate:      input.PromisedDate,
		lines:             lines,
		total:             total,
	})
	if err != nil {
		return salesapi.SalesOrder{}, err
	}
	return getOrder(ctx, tx, id)
}

// newOrder is a validated draft.
type newOrder struct {
	siteID            uuid.UUID
	customerID        uuid.UUID
	customerReference string
	notes             string
	promisedDate      calendar.Date
	lines             []resolvedLine
	total             decimal.Decimal
	quoteID           *uuid.UUID
}

func insertOrder(ctx context.Context, tx *database.Tx, order newOrder) (uuid.UUID, error) {
	site, err := tx.Actor.GetSite(order.siteID)
	if err != nil {
		return uuid.Nil, err
	}
	number, err := numbering.TakeNumber(ctx, tx, numbering.SalesOrder, site.GetDate(tx.Now))
	if err != nil {
		return uuid.Nil, err
	}
	id := uuid.Must(uuid.NewV7())
	err = db.New(tx).InsertOrder(ctx, db.InsertOrderParams{
		ID:                id,
		CompanyID:         tx.Actor.CompanyID,
		SiteID:            site.ID,
		Number:            number,
		CustomerID:        order.customerID,
		CustomerReference: order.customerReference,
		Notes:             order.notes,
		QuoteID:           order.quoteID,
		PromisedDate:      order.promisedDate,
		Total:             order.total,
	})
	if err != nil {
		return uuid.Nil, err
	}
	tx.Publish(commonapi.RecordTypeSalesOrder, event.Created, id, site.ID)
	return id, database.RunBatch(db.New(tx).SaveOrderLine(ctx, buildOrderLineRows(tx, id, order.promisedDate, order.lines)))
}

func buildOrderLineRows(tx *database.Tx, orderID uuid.UUID, orderDate calendar.Date, lines []resolvedLine) []db.SaveOrderLineParams {
	rows := make([]db.SaveOrderLineParams, len(lines))
	for index, line := range lines {
		rows[index] = db.SaveOrderLineParams{
			ID:           line.id,
			CompanyID:    tx.Actor.CompanyID,
			SalesOrderID: orderID,
			Position:     int32(index + 1),
			ItemID:       line.itemID,
			Qty:          line.Qty,
			Price:        line.Price,
			DiscountPct:  line.DiscountPct,
			TaxRatePct:   line.TaxRatePct,
			PromisedDate: optional.GetOr(line.promisedDate, orderDate),
		}
	}
	return rows
}

// confirmOrder confirms a draft, and stores the dates that on-time delivery is measured against.
func confirmOrder(ctx context.Context, tx *database.Tx, id uuid.UUID) (salesapi.SalesOrder, error) {
	order, err := lockOrder(ctx, tx, id, "id")
	if err != nil {
		return salesapi.SalesOrder{}, err
	}
	if !order.isDraft() {
		return salesapi.SalesOrder{}, apperror.InvalidStatus("confirm", order.Number, order.Status)
	}
	if err := db.New(tx).SetFirstPromisedDates(ctx, db.SetFirstPromisedDatesParams{OrderID: id, CompanyID: order.CompanyID}); err != nil {
		return salesapi.SalesOrder{}, err
	}
	if err := refreshOrderStatus(ctx, tx, order); err != nil {
		return salesapi.SalesOrder{}, err
	}
	return getOrder(ctx, tx, id)
}

func deleteOrder(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	order, err := lockOrder(ctx, tx, id, "id")
	if err != nil {
		return err
	}
	if !order.isDraft() {
		return apperror.InvalidStatus("delete", order.Number, order.Status)
	}
	queries := db.New(tx)
	if err := queries.DeleteOrder(ctx, db.DeleteOrderParams{ID: id, CompanyID: order.CompanyID}); err != nil {
		return database.MapInUse(err, commonapi.RecordTypeSalesOrder, id)
	}
	tx.Publish(commonapi.RecordTypeSalesOrder, event.Deleted, id, order.SiteID)
	if order.QuoteID == nil {
		return nil
	}
	// An accepted quote always has an order, so without one it can be accepted again.
	tx.Publish(commonapi.RecordTypeQuote, event.Updated, *order.QuoteID, order.SiteID)
	return setQuoteStatus(ctx, tx, *order.QuoteID, salesapi.QuoteStatusSent)
}
