package sales

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/numbering"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/sales/internal/db"
	"taktline/server/internal/sales/salesapi"
)

const duplicateValidityDays = 30

// createQuote creates a draft.
func createQuote(ctx context.Context, tx *database.Tx, input salesapi.QuoteInput) (salesapi.Quote, error) {
	site, err := tx.Actor.GetSite(input.SiteID)
	if err != nil {
		return salesapi.Quote{}, err
	}
	number, err := numbering.TakeNumber(ctx, tx, numbering.Quote, site.GetDate(tx.Now))
	if err != nil {
		return salesapi.Quote{}, err
	}
	id := uuid.Must(uuid.NewV7())
	tx.Publish(commonapi.RecordTypeQuote, event.Created, id, site.ID)
	return saveQuote(ctx, tx, id, number, input, storedContent{})
}

func updateQuote(ctx context.Context, tx *database.Tx, id uuid.UUID, input salesapi.QuoteInput) (salesapi.Quote, error) {
	quote, err := lockQuote(ctx, tx, id)
	if err != nil {
		return salesapi.Quote{}, err
	}
	if !isUndecidedQuote(quote.Status) {
		return salesapi.Quote{}, apperror.InvalidStatus("edit", quote.Number, quote.Status)
	}
	if err := apperror.CheckVersion(input.Version, quote.Version); err != nil {
		return salesapi.Quote{}, err
	}
	if err := checkSiteUnchanged(input.SiteID, quote.SiteID); err != nil {
		return salesapi.Quote{}, err
	}
	stored := storedContent{customerID: quote.CustomerID, itemIDsByLine: map[uuid.UUID]uuid.UUID{}}
	for _, line := range quote.Lines {
		stored.itemIDsByLine[line.ID] = line.ItemID
	}
	tx.Publish(commonapi.RecordTypeQuote, event.Updated, id, quote.SiteID)
	return saveQuote(ctx, tx, id, quote.Number, input, stored)
}

// saveQuote validates the content of input, and inserts or replaces the quote and its lines.
func saveQuote(
	ctx context.Context, tx *database.Tx, id uuid.UUID, number string, input salesapi.QuoteInput, stored storedContent,
) (salesapi.Quote, error) {
	lines, total, err := resolveLines(ctx, tx, input.CustomerID, convertToOrderLines(input.Lines), stored)
	if err != nil {
		return salesapi.Quote{}, err
	}
	err = db.New(tx).SaveQuote(ctx, db.SaveQuoteParams{
		ID:                id,
		CompanyID:         tx.Actor.CompanyID,
		SiteID:            input.SiteID,
		Number:            number,
		CustomerID:        input.CustomerID,
		CustomerReference: optional.TrimText(input.CustomerReference),
		Notes:             optional.TrimText(input.Notes),
		ValidUntil:        input.ValidUntil,
		Total:             total,
	})
	if err != nil {
		return salesapi.Quote{}, err
	}
	if err := replaceQuoteLines(ctx, tx, id, lines); err != nil {
		return salesapi.Quote{}, err
	}
	return getQuote(ctx, tx, id)
}

// convertToOrderLines lets quotes share the validation of orders, whose lines only add a promised date.
func convertToOrderLines(inputs []salesapi.QuoteLineInput) []salesapi.SalesOrderLineInput {
	lines := make([]salesapi.SalesOrderLineInput, len(inputs))
	for index, input := range inputs {
		lines[index] = salesapi.SalesOrderLineInput{
			ID: input.ID, ItemID: input.ItemID, Qty: input.Qty, Price: input.Price, DiscountPct: input.DiscountPct, TaxRatePct: input.TaxRatePct,
		}
	}
	return lines
}

func replaceQuoteLines(ctx context.Context, tx *database.Tx, quoteID uuid.UUID, lines []resolvedLine) error {
	ids, rows := make([]uuid.UUID, len(lines)), make([]db.SaveQuoteLineParams, len(lines))
	for index, line := range lines {
		ids[index] = line.id
		rows[index] = db.SaveQuoteLineParams{
			ID:          line.id,
			CompanyID:   tx.Actor.CompanyID,
			QuoteID:     quoteID,
			Position:    int32(index + 1),
			ItemID:      line.itemID,
			Qty:         line.Qty,
			Price:       line.Price,
			DiscountPct: line.DiscountPct,
			TaxRatePct:  line.TaxRatePct,
		}
	}
	queries := db.New(tx)
	if err := queries.DeleteOtherQuoteLines(ctx, db.DeleteOtherQuoteLinesParams{QuoteID: quoteID, CompanyID: tx.Actor.CompanyID, KeptIds: ids}); err != nil {
		return err
	}
	return database.RunBatch(queries.SaveQuoteLine(ctx, rows))
}

func deleteQuote(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	quote, err := lockQuote(ctx, tx, id)
	if err != nil {
		return err
	}
	// The action, unlike the status, distinguishes an expired draft from an expired quote that was sent.
	if !slices.Contains(quote.AllowedActions, salesapi.QuoteActionDelete) {
		return apperror.InvalidStatus("delete", quote.Number, quote.Status)
	}
	tx.Publish(commonapi.RecordTypeQuote, event.Deleted, id, quote.SiteID)
	return db.New(tx).DeleteQuote(ctx, db.DeleteQuoteParams{ID: id, CompanyID: tx.Actor.CompanyID})
}

// duplicateQuote keeps the prices and tax rates, but not the customer's reference, which names one enquiry.
func duplicateQuote(ctx context.Context, tx *database.Tx, id uuid.UUID) (salesapi.Quote, error) {
	quote, err := getQuote(ctx, tx, id)
	if err != nil {
		return salesapi.Quote{}, err
	}
	site, err := tx.Actor.GetSite(quote.SiteID)
	if err != nil {
		return salesapi.Quote{}, err
	}
	input := salesapi.QuoteInput{
		SiteID: site.ID, CustomerID: quote.CustomerID, Notes: &quote.Notes, ValidUntil: site.GetDate(tx.Now).AddDays(duplicateValidityDays),
	}
	for _, line := range quote.Lines {
		input.Lines = append(input.Lines, salesapi.QuoteLineInput{
			ItemID: line.ItemID, Qty: line.Qty, Price: line.Price, DiscountPct: &line.DiscountPct, TaxRatePct: &line.TaxRatePct,
		})
	}
	return createQuote(ctx, tx, input)
}

func lockQuote(ctx context.Context, tx *database.Tx, id uuid.UUID) (salesapi.Quote, error) {
	if err := db.New(tx).LockQuote(ctx, db.LockQuoteParams{ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()}); err != nil {
		return salesapi.Quote{}, err
	}
	return getQuote(ctx, tx, id)
}
