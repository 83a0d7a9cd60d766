package sales

import (
	"context"

	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/sales/salesapi"
)

func (h handlers) ListQuotes(ctx context.Context, request salesapi.ListQuotesRequestObject) (salesapi.ListQuotesResponseObject, error) {
	page, err := listQuotes(ctx, h.DB.Read(ctx), request.Params)
	return salesapi.ListQuotes200JSONResponse(page), err
}

func (h handlers) GetQuote(ctx context.Context, request salesapi.GetQuoteRequestObject) (salesapi.GetQuoteResponseObject, error) {
	quote, err := getQuote(ctx, h.DB.Read(ctx), request.ID)
	return salesapi.GetQuote200JSONResponse(quote), err
}

func (h handlers) CreateQuote(ctx context.Context, request salesapi.CreateQuoteRequestObject) (salesapi.CreateQuoteResponseObject, error) {
	quote, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.Quote, error) {
		return createQuote(ctx, tx, *request.Body)
	})
	return salesapi.CreateQuote201JSONResponse(quote), err
}

func (h handlers) UpdateQuote(ctx context.Context, request salesapi.UpdateQuoteRequestObject) (salesapi.UpdateQuoteResponseObject, error) {
	quote, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.Quote, error) {
		return updateQuote(ctx, tx, request.ID, *request.Body)
	})
	return salesapi.UpdateQuote200JSONResponse(quote), err
}

func (h handlers) DeleteQuote(ctx context.Context, request salesapi.DeleteQuoteRequestObject) (salesapi.DeleteQuoteResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return deleteQuote(ctx, tx, request.ID) })
	return salesapi.DeleteQuote204Response{}, err
}

func (h handlers) SendQuote(ctx context.Context, request salesapi.SendQuoteRequestObject) (salesapi.SendQuoteResponseObject, error) {
	quote, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.Quote, error) {
		return sendAndMailQuote(ctx, tx, h.Host, request.ID, optional.Get(request.Body).Email)
	})
	return salesapi.SendQuote200JSONResponse(quote), err
}

func (h handlers) AcceptQuote(ctx context.Context, request salesapi.AcceptQuoteRequestObject) (salesapi.AcceptQuoteResponseObject, error) {
	quote, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.Quote, error) {
		return acceptQuote(ctx, tx, request.ID, optional.Get(request.Body))
	})
	return salesapi.AcceptQuote200JSONResponse(quote), err
}

func (h handlers) RejectQuote(ctx context.Context, request salesapi.RejectQuoteRequestObject) (salesapi.RejectQuoteResponseObject, error) {
	quote, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.Quote, error) {
		return rejectQuote(ctx, tx, request.ID)
	})
	return salesapi.RejectQuote200JSONResponse(quote), err
}

func (h handlers) DuplicateQuote(ctx context.Context, request salesapi.DuplicateQuoteRequestObject) (salesapi.DuplicateQuoteResponseObject, error) {
	quote, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.Quote, error) {
		return duplicateQuote(ctx, tx, request.ID)
	})
	return salesapi.DuplicateQuote200JSONResponse(quote), err
}

func (h handlers) GetQuotePdf(ctx context.Context, request salesapi.GetQuotePdfRequestObject) (salesapi.GetQuotePdfResponseObject, error) {
	file, err := renderDocument(ctx, h.DB.Read(ctx), request.ID, buildQuoteDocument)
	return salesapi.GetQuotePdf200ApplicationPdfResponse{
		Body:    file.NewReader(),
		Headers: salesapi.GetQuotePdf200ResponseHeaders{ContentDisposition: file.FormatDisposition()},
	}, err
}
