package finance

import (
	"bytes"
	"context"

	api "taktline/server/internal/finance/financeapi"
	"taktline/server/internal/platform/csvexport"
	"taktline/server/internal/platform/database"
)

func (h handlers) ListInvoices(ctx context.Context, request api.ListInvoicesRequestObject) (api.ListInvoicesResponseObject, error) {
	page, err := listInvoices(ctx, h.DB.Read(ctx), request.Params)
	return api.ListInvoices200JSONResponse(page), err
}

func (h handlers) GetInvoice(ctx context.Context, request api.GetInvoiceRequestObject) (api.GetInvoiceResponseObject, error) {
	invoice, err := getInvoice(ctx, h.DB.Read(ctx), request.ID)
	return api.GetInvoice200JSONResponse(invoice), err
}

func (h handlers) CreateInvoice(ctx context.Context, request api.CreateInvoiceRequestObject) (api.CreateInvoiceResponseObject, error) {
	invoice, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (api.Invoice, error) {
		return CreateInvoice(ctx, tx, request.Body.SoID)
	})
	return api.CreateInvoice201JSONResponse(invoice), err
}

func (h handlers) ApplyCustomerCredit(ctx context.Context, request api.ApplyCustomerCreditRequestObject) (api.ApplyCustomerCreditResponseObject, error) {
	invoice, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (api.Invoice, error) {
		return applyCustomerCredit(ctx, tx, request.ID)
	})
	return api.ApplyCustomerCredit200JSONResponse(invoice), err
}

func (h handlers) SendInvoice(ctx context.Context, request api.SendInvoiceRequestObject) (api.SendInvoiceResponseObject, error) {
	invoice, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (api.Invoice, error) {
		return mailInvoice(ctx, tx, h.Host, request.ID, request.Body.Email)
	})
	return api.SendInvoice200JSONResponse(invoice), err
}

func (h handlers) GetInvoicePdf(ctx context.Context, request api.GetInvoicePdfRequestObject) (api.GetInvoicePdfResponseObject, error) {
	file, err := renderDocument(buildInvoiceDocument(ctx, h.DB.Read(ctx), request.ID))
	headers := api.GetInvoicePdf200ResponseHeaders{ContentDisposition: file.FormatDisposition()}
	return api.GetInvoicePdf200ApplicationPdfResponse{Body: file.NewReader(), Headers: headers}, err
}

func (h handlers) ListUninvoicedOrders(ctx context.Context, request api.ListUninvoicedOrdersRequestObject) (api.ListUninvoicedOrdersResponseObject, error) {
	page, err := listUninvoicedOrders(ctx, h.DB.Read(ctx), request.Params)
	return api.ListUninvoicedOrders200JSONResponse(page), err
}

func (h handlers) ListOrderMargins(ctx context.Context, request api.ListOrderMarginsRequestObject) (api.ListOrderMarginsResponseObject, error) {
	page, err := listOrderMargins(ctx, h.DB.Read(ctx), request.Params)
	return api.ListOrderMargins200JSONResponse(page), err
}

func (h handlers) ListCreditNotes(ctx context.Context, request api.ListCreditNotesRequestObject) (api.ListCreditNotesResponseObject, error) {
	page, err := listCreditNotes(ctx, h.DB.Read(ctx), request.Params)
	return api.ListCreditNotes200JSONResponse(page), err
}

func (h handlers) GetCreditNote(ctx context.Context, request api.GetCreditNoteRequestObject) (api.GetCreditNoteResponseObject, error) {
	note, err := getCreditNote(ctx, h.DB.Read(ctx), request.ID)
	return api.GetCreditNote200JSONResponse(note), err
}

func (h handlers) CreateCreditNote(ctx context.Context, request api.CreateCreditNoteRequestObject) (api.CreateCreditNoteResponseObject, error) {
	note, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (api.CreditNote, error) {
		return CreateCreditNote(ctx, tx, *request.Body)
	})
	return api.CreateCreditNote201JSONResponse(note), err
}

func (h handlers) SendCreditNote(ctx context.Context, request api.SendCreditNoteRequestObject) (api.SendCreditNoteResponseObject, error) {
	note, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (api.CreditNote, error) {
		return mailCreditNote(ctx, tx, h.Host, request.ID, request.Body.Email)
	})
	return api.SendCreditNote200JSONResponse(note), err
}

func (h handlers) GetCreditNotePdf(ctx context.Context, request api.GetCreditNotePdfRequestObject) (api.GetCreditNotePdfResponseObject, error) {
	file, err := renderDocument(buildCreditNoteDocument(ctx, h.DB.Read(ctx), request.ID))
	headers := api.GetCreditNotePdf200ResponseHeaders{ContentDisposition: file.FormatDisposition()}
	return api.GetCreditNotePdf200ApplicationPdfResponse{Body: file.NewReader(), Headers: headers}, err
}

func (h handlers) ListPayments(ctx context.Context, request api.ListPaymentsRequestObject) (api.ListPaymentsResponseObject, error) {
	page, err := listPayments(ctx, h.DB.Read(ctx), request.Params)
	return api.ListPayments200JSONResponse(page), err
}

func (h handlers) GetPayment(ctx context.Context, request api.GetPaymentRequestObject) (api.GetPaymentResponseObject, error) {
	payment, err := getPayment(ctx, h.DB.Read(ctx), request.ID)
	return api.GetPayment200JSONResponse(payment), err
}

func (h handlers) CreatePayment(ctx context.Context, request api.CreatePaymentRequestObject) (api.CreatePaymentResponseObject, error) {
	payment, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (api.Payment, error) {
		return CreatePayment(ctx, tx, *request.Body)
	})
	return api.CreatePayment201JSONResponse(payment), err
}

func (h handlers) ReversePayment(ctx context.Context, request api.ReversePaymentRequestObject) (api.ReversePaymentResponseObject, error) {
	payment, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (api.Payment, error) {
		return reversePayment(ctx, tx, request.ID, request.Body.Reason)
	})
	return api.ReversePayment200JSONResponse(payment), err
}

func (h handlers) RefundPayment(ctx context.Context, request api.RefundPaymentRequestObject) (api.RefundPaymentResponseObject, error) {
	payment, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (api.Payment, error) {
		return refundPayment(ctx, tx, request.ID, *request.Body)
	})
	return api.RefundPayment200JSONResponse(payment), err
}

func (h handlers) ReverseRefund(ctx context.Context, request api.ReverseRefundRequestObject) (api.ReverseRefundResponseObject, error) {
	payment, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (api.Payment, error) {
		return reverseRefund(ctx, tx, request.ID, request.Body.Reason)
	})
	return api.ReverseRefund200JSONResponse(payment), err
}

func (h handlers) ExportFinance(ctx context.Context, request api.ExportFinanceRequestObject) (api.ExportFinanceResponseObject, error) {
	content, err := exportCSV(ctx, h.DB.Read(ctx), request.Params)
	headers := api.ExportFinance200ResponseHeaders{ContentDisposition: csvexport.FormatDisposition(string(request.Params.Type) + ".csv")}
	return api.ExportFinance200TextCsvResponse{Body: bytes.NewReader(content), Headers: headers}, err
}
