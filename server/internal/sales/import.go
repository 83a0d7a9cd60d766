package sales

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/numbering"
	"taktline/server/internal/sales/internal/db"
	"taktline/server/internal/sales/salesapi"
)

// ImportedOrder is a validated order with at least one line.
type ImportedOrder struct {
	CustomerID        uuid.UUID
	CustomerReference string
	TaxRatePct        decimal.Decimal
	Lines             []ImportedLine
}

// ImportedLine is a line of an ImportedOrder.
type ImportedLine struct {
	ItemID       uuid.UUID
	Qty          decimal.Decimal
	Price        decimal.Decimal
	DiscountPct  decimal.Decimal
	PromisedDate calendar.Date
}

// CreateConfirmedOrders stores orders as confirmed, each promised on the date of its earliest line. They were
// confirmed in another system, so it publishes no confirmation and starts no workflow for one.
func CreateConfirmedOrders(ctx context.Context, tx *database.Tx, siteID uuid.UUID, orders []ImportedOrder) error {
	site, err := tx.Actor.GetSite(siteID)
	if err != nil {
		return err
	}
	numbers, err := numbering.TakeNumbers(ctx, tx, numbering.SalesOrder, site.GetDate(tx.Now), len(orders))
	if err != nil {
		return err
	}
	headers := make([]db.CopyOrdersParams, len(orders))
	var lines []db.CopyOrderLinesParams
	for index, order := range orders {
		header := db.CopyOrdersParams{
			ID:                uuid.Must(uuid.NewV7()),
			CompanyID:         tx.Actor.CompanyID,
			SiteID:            site.ID,
			Number:            numbers[index],
			CustomerID:        order.CustomerID,
			CustomerReference: order.CustomerReference,
			Status:            string(salesapi.SalesOrderStatusConfirmed),
			PromisedDate:      order.Lines[0].PromisedDate,
		}
		for lineIndex, line := range order.Lines {
			header.PromisedDate = calendar.Earlier(header.PromisedDate, line.PromisedDate)
			header.Total = header.Total.Add(tx.Actor.Currency.ComputeLineNet(line.Qty, line.Price, line.DiscountPct))
			lines = append(lines, db.CopyOrderLinesParams{
				ID:                uuid.Must(uuid.NewV7()),
				CompanyID:         header.CompanyID,
				SalesOrderID:      header.ID,
				Position:          int32(lineIndex + 1),
				ItemID:            line.ItemID,
				Qty:               line.Qty,
				Price:             line.Price,
				DiscountPct:       line.DiscountPct,
				TaxRatePct:        order.TaxRatePct,
				PromisedDate:      line.PromisedDate,
				FirstPromisedDate: &line.PromisedDate,
			})
		}
		headers[index] = header
		tx.Publish(commonapi.RecordTypeSalesOrder, event.Created, header.ID, site.ID)
	}
	if _, err := db.New(tx).CopyOrders(ctx, headers); err != nil {
		return err
	}
	_, err = db.New(tx).CopyOrderLines(ctx, lines)
	return err
}
