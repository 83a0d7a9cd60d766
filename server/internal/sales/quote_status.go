package sales

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/sales/internal/db"
	"taktline/server/internal/sales/salesapi"
)

// sendQuote marks a quote as sent. A sent quote can be sent again.
func sendQuote(ctx context.Context, tx *database.Tx, id uuid.UUID) (salesapi.Quote, error) {
	quote, err := lockQuote(ctx, tx, id)
	if err != nil {
		return salesapi.Quote{}, err
	}
	if !isOpenQuote(quote.Status) {
		return salesapi.Quote{}, apperror.InvalidStatus("send", quote.Number, quote.Status)
	}
	return advanceQuote(ctx, tx, quote, salesapi.QuoteStatusSent)
}

// rejectQuote records that the customer declined a quote.
func rejectQuote(ctx context.Context, tx *database.Tx, id uuid.UUID) (salesapi.Quote, error) {
	quote, err := lockQuote(ctx, tx, id)
	if err != nil {
		return salesapi.Quote{}, err
	}
	if !isUndecidedQuote(quote.Status) {
		return salesapi.Quote{}, apperror.InvalidStatus("reject", quote.Number, quote.Status)
	}
	return advanceQuote(ctx, tx, quote, salesapi.QuoteStatusRejected)
}

// acceptQuote converts a quote to an order, which is confirmed if input has a promised date.
// Accepting an accepted quote changes nothing.
func acceptQuote(ctx context.Context, tx *database.Tx, id uuid.UUID, input salesapi.QuoteAcceptanceInput) (salesapi.Quote, error) {
	quote, err := lockQuote(ctx, tx, id)
	if err != nil {
		return salesapi.Quote{}, err
	}
	if err := tx.Actor.Require(commonapi.PermissionSoWrite); err != nil {
		return salesapi.Quote{}, err
	}
	if quote.Status == salesapi.QuoteStatusAccepted {
		return quote, nil
	}
	if !isOpenQuote(quote.Status) {
		return salesapi.Quote{}, apperror.InvalidStatus("accept", quote.Number, quote.Status)
	}
	orderID, err := insertOrderFromQuote(ctx, tx, quote, input)
	if err != nil {
		return salesapi.Quote{}, err
	}
	if input.PromisedDate != nil {
		if _, err := confirmOrder(ctx, tx, orderID); err != nil {
			return salesapi.Quote{}, err
		}
	}
	return advanceQuote(ctx, tx, quote, salesapi.QuoteStatusAccepted)
}

func insertOrderFromQuote(ctx context.Context, tx *database.Tx, quote salesapi.Quote, input salesapi.QuoteAcceptanceInput) (uuid.UUID, error) {
	site, err := tx.Actor.GetSite(quote.SiteID)
	if err != nil {
		return uuid.Nil, err
	}
	order := newOrder{
		siteID:            quote.SiteID,
		customerID:        quote.CustomerID,
		customerReference: quote.CustomerReference,
		notes:             quote.Notes,
		promisedDate:      optional.GetOr(input.PromisedDate, site.GetDate(tx.Now).AddDays(int(quote.LeadTimeDays))),
		total:             quote.Total,
		quoteID:           &quote.ID,
	}
	if input.CustomerReference != nil {
		order.customerReference = optional.TrimText(input.CustomerReference)
	}
	for _, line := range quote.Lines {
		order.lines = append(order.lines, resolvedLine{PricedLine: getQuoteLinePricing(line), id: uuid.Must(uuid.NewV7()), itemID: line.ItemID})
	}
	return insertOrder(ctx, tx, order)
}

// advanceQuote sets status, publishes it as the event's verb, and returns the changed quote.
func advanceQuote(ctx context.Context, tx *database.Tx, quote salesapi.Quote, status salesapi.QuoteStatus) (salesapi.Quote, error) {
	if err := setQuoteStatus(ctx, tx, quote.ID, status); err != nil {
		return salesapi.Quote{}, err
	}
	tx.Publish(commonapi.RecordTypeQuote, string(status), quote.ID, quote.SiteID)
	return getQuote(ctx, tx, quote.ID)
}

func setQuoteStatus(ctx context.Context, tx *database.Tx, id uuid.UUID, status salesapi.QuoteStatus) error {
	return db.New(tx).SetQuoteStatus(ctx, db.SetQuoteStatusParams{ID: id, CompanyID: tx.Actor.CompanyID, Status: string(status)})
}
