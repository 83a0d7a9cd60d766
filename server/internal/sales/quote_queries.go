package sales

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/sales/internal/db"
	"taktline/server/internal/sales/salesapi"
)

func listQuotes(ctx context.Context, tx *database.Tx, filter salesapi.ListQuotesParams) (salesapi.QuotePage, error) {
	loadRows := func(page paging.SitePage) ([]db.ListQuotesRow, error) {
		return db.New(tx).ListQuotes(ctx, db.ListQuotesParams{
			CompanyID:  tx.Actor.CompanyID,
			SiteIds:    page.SiteIDs,
			SiteDates:  tx.Actor.ListSiteDates(page.SiteIDs, tx.Now),
			Statuses:   expandQuoteFilter(filter.Status),
			CustomerID: filter.CustomerID,
			Pattern:    paging.BuildSearchPattern(filter.Q),
			AfterID:    page.AfterID,
			RowLimit:   page.RowLimit,
		})
	}
	rows, nextCursor, err := paging.LoadSitePage(tx.Actor, filter.SiteID, filter.Limit, filter.Cursor, loadRows,
		func(row db.ListQuotesRow) uuid.UUID { return row.Quote.ID })
	result := salesapi.QuotePage{Data: make([]salesapi.QuoteRow, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		result.Data[index] = salesapi.QuoteRow{
			ID:           row.Quote.ID,
			Number:       row.Quote.Number,
			SiteID:       row.Quote.SiteID,
			CustomerID:   row.Quote.CustomerID,
			CustomerName: row.CustomerName,
			Status:       salesapi.QuoteStatus(row.Status),
			ValidUntil:   row.Quote.ValidUntil,
			Total:        row.Quote.Total,
		}
	}
	if err == nil && optional.Get(filter.Cursor) == "" {
		result.Summary, err = summarizeQuotes(ctx, tx, filter.SiteID)
	}
	return result, err
}

// expandQuoteFilter returns the statuses that filter selects, and none for all.
func expandQuoteFilter(filter *salesapi.QuoteStatusFilter) []string {
	switch {
	case filter == nil:
		return []string{}
	case *filter == salesapi.QuoteStatusFilterOpen:
		return []string{string(salesapi.QuoteStatusDraft), string(salesapi.QuoteStatusSent)}
	}
	return []string{string(*filter)}
}

func summarizeQuotes(ctx context.Context, tx *database.Tx, siteID *uuid.UUID) (*salesapi.QuoteSummary, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(siteID)
	if err != nil {
		return nil, err
	}
	row, err := db.New(tx).SummarizeQuotes(ctx, db.SummarizeQuotesParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, SiteDates: tx.Actor.ListSiteDates(siteIDs, tx.Now),
	})
	return &salesapi.QuoteSummary{
		OpenValue:     row.OpenValue,
		DraftCount:    row.DraftCount,
		SentCount:     row.SentCount,
		ExpiredCount:  row.ExpiredCount,
		AcceptedCount: row.AcceptedCount,
		RejectedCount: row.RejectedCount,
	}, err
}

func getQuote(ctx context.Context, tx *database.Tx, id uuid.UUID) (salesapi.Quote, error) {
	queries, siteIDs := db.New(tx), tx.Actor.GetSiteIDs()
	row, err := queries.GetQuote(ctx, db.GetQuoteParams{
		ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, SiteDates: tx.Actor.ListSiteDates(siteIDs, tx.Now),
	})
	if err != nil {
		return salesapi.Quote{}, database.MapNoRows(err, commonapi.RecordTypeQuote, id)
	}
	site, err := tx.Actor.GetSite(row.Quote.SiteID)
	if err != nil {
		return salesapi.Quote{}, err
	}
	lineRows, err := queries.ListQuoteLines(ctx, db.ListQuoteLinesParams{QuoteID: id, CompanyID: tx.Actor.CompanyID, SiteID: site.ID})
	return convertQuote(tx.Actor, site, row, lineRows), err
}

func convertQuote(actor *access.Actor, site access.Site, row db.GetQuoteRow, lineRows []db.ListQuoteLinesRow) salesapi.Quote {
	stored := row.Quote
	quote := salesapi.Quote{
		ID:                stored.ID,
		Number:            stored.Number,
		SiteID:            stored.SiteID,
		CustomerID:        stored.CustomerID,
		CustomerName:      row.CustomerName,
		CustomerEmail:     optional.OmitZero(row.CustomerEmail),
		CustomerReference: stored.CustomerReference,
		Notes:             stored.Notes,
		Status:            salesapi.QuoteStatus(row.Status),
		IssueDate:         site.GetDate(stored.CreatedAt),
		ValidUntil:        stored.ValidUntil,
		Lines:             make([]salesapi.QuoteLine, len(lineRows)),
		SalesOrderID:      row.SalesOrderID,
		SalesOrderNumber:  row.SalesOrderNumber,
		Version:           stored.Version,
		AllowedActions:    listQuoteActions(actor, row),
	}
	pricedLines := make([]PricedLine, len(lineRows))
	cost := decimal.Zero
	for index, lineRow := range lineRows {
		quote.Lines[index] = convertQuoteLine(actor, lineRow)
		pricedLines[index] = getQuoteLinePricing(quote.Lines[index])
		quote.LeadTimeDays = max(quote.LeadTimeDays, lineRow.LeadTimeDays)
		cost = cost.Add(optional.Get(quote.Lines[index].Cost))
	}
	totals := ComputeTotals(actor.Currency, pricedLines)
	quote.Total, quote.Taxes, quote.GrossTotal = totals.Net, totals.Taxes, totals.Gross
	quote.Cost, quote.Margin = actor.RevealCost(cost), actor.RevealCost(totals.Net.Sub(cost))
	return quote
}

func getQuoteLinePricing(line salesapi.QuoteLine) PricedLine {
	return PricedLine{Qty: line.Qty, Price: line.Price, DiscountPct: line.DiscountPct, TaxRatePct: line.TaxRatePct}
}

func convertQuoteLine(actor *access.Actor, row db.ListQuoteLinesRow) salesapi.QuoteLine {
	line := row.QuoteLine
	net := actor.Currency.ComputeLineNet(line.Qty, line.Price, line.DiscountPct)
	cost := actor.Currency.Round(line.Qty.Mul(row.UnitCost))
	return salesapi.QuoteLine{
		ID:            line.ID,
		ItemID:        line.ItemID,
		Sku:           row.Sku,
		ItemName:      row.ItemName,
		Unit:          row.Unit,
		HasIntegerQty: row.HasIntegerQty,
		IsService:     row.IsService,
		AvailableQty:  row.AvailableQty,
		Qty:           line.Qty,
		Price:         line.Price,
		DiscountPct:   line.DiscountPct,
		TaxRatePct:    line.TaxRatePct,
		Net:           net,
		UnitCost:      actor.RevealCost(row.UnitCost),
		Cost:          actor.RevealCost(cost),
		Margin:        actor.RevealCost(net.Sub(cost)),
	}
}

func isOpenQuote(status salesapi.QuoteStatus) bool {
	return status == salesapi.QuoteStatusDraft || status == salesapi.QuoteStatusSent
}

// isUndecidedQuote reports whether the quote is neither accepted nor rejected.
func isUndecidedQuote(status salesapi.QuoteStatus) bool {
	return isOpenQuote(status) || status == salesapi.QuoteStatusExpired
}

func listQuoteActions(actor *access.Actor, row db.GetQuoteRow) []salesapi.QuoteAction {
	status := salesapi.QuoteStatus(row.Status)
	canWrite := actor.Can(commonapi.PermissionQuoteWrite)
	return access.ListActions(
		access.AllowIf(salesapi.QuoteActionEdit, canWrite && isUndecidedQuote(status)),
		access.AllowIf(salesapi.QuoteActionDelete, canWrite && row.Quote.Status == string(salesapi.QuoteStatusDraft)),
		access.AllowIf(salesapi.QuoteActionSend, canWrite && isOpenQuote(status)),
		access.AllowIf(salesapi.QuoteActionAccept, canWrite && isOpenQuote(status) && actor.Can(commonapi.PermissionSoWrite)),
		access.AllowIf(salesapi.QuoteActionReject, canWrite && isUndecidedQuote(status)),
		access.AllowIf(salesapi.QuoteActionDuplicate, canWrite),
	)
}
