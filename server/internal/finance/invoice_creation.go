package finance

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/finance/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/numbering"
	"taktline/server/internal/sales"
)

// createInvoice invoices all the shipped, uninvoiced quantities of a sales order, dated today.
func createInvoice(ctx context.Context, tx *database.Tx, orderID uuid.UUID) (financeapi.Invoice, error) {
	order, err := sales.LockUninvoicedOrder(ctx, tx, orderID)
	if err != nil {
		return financeapi.Invoice{}, err
	}
	if len(order.Lines) == 0 {
		return financeapi.Invoice{}, apperror.Conflict("nothing_to_invoice", "%s has no shipped, uninvoiced quantity", order.Number).
			WithValue("number", order.Number)
	}
	id := uuid.Must(uuid.NewV7())
	if err := insertInvoice(ctx, tx, id, order); err != nil {
		return financeapi.Invoice{}, err
	}
	if err := sales.MarkShipmentsInvoiced(ctx, tx, orderID, id); err != nil {
		return financeapi.Invoice{}, err
	}
	tx.Publish(commonapi.RecordTypeInvoice, event.Created, id, order.SiteID)
	return getInvoice(ctx, tx, id)
}

func insertInvoice(ctx context.Context, tx *database.Tx, id uuid.UUID, order sales.UninvoicedOrder) error {
	pricedLines := make([]sales.PricedLine, len(order.Lines))
	for index, line := range order.Lines {
		pricedLines[index] = line.PricedLine
	}
	totals := sales.ComputeTotals(tx.Actor.Currency, pricedLines)
	taxes, err := json.Marshal(totals.Taxes)
	if err != nil {
		return err
	}
	number, today, err := takeDatedNumber(ctx, tx, numbering.Invoice, order.SiteID)
	if err != nil {
		return err
	}
	if err := db.New(tx).InsertInvoice(ctx, db.InsertInvoiceParams{
		ID:                id,
		CompanyID:         tx.Actor.CompanyID,
		SiteID:            order.SiteID,
		Number:            number,
		SoID:              order.ID,
		CustomerID:        order.CustomerID,
		CustomerReference: order.CustomerReference,
		IssueDate:         today,
		NetAmount:         totals.Net,
		Taxes:             taxes,
		TaxAmount:         totals.Tax,
		Amount:            totals.Gross,
	}); err != nil {
		return err
	}
	rows := make([]db.InsertInvoiceLinesParams, len(order.Lines))
	for index, line := range order.Lines {
		rows[index] = db.InsertInvoiceLinesParams{
			CompanyID:        tx.Actor.CompanyID,
			InvoiceID:        id,
			Position:         int32(index),
			SalesOrderLineID: line.ID,
			ItemID:           line.ItemID,
			Sku:              line.Sku,
			ItemName:         line.ItemName,
			Unit:             line.Unit,
			Qty:              line.Qty,
			Price:            line.Price,
			DiscountPct:      line.DiscountPct,
			TaxRatePct:       line.TaxRatePct,
			NetAmount:        totals.LineNets[index],
		}
	}
	_, err = db.New(tx).InsertInvoiceLines(ctx, rows)
	return err
}
