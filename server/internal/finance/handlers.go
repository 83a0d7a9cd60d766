package finance

import (
	"bytes"
	"context"

	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/platform/csvexport"
	"taktline/server/internal/platform/database"
)

func (h handlers) ListInvoices(ctx context.Context, request financeapi.ListInvoicesRequestObject) (financeapi.ListInvoicesResponseObject, error) {
	page, err := listInvoices(ctx, h.DB.Read(ctx), request.Params)
	return financeapi.ListInvoices200JSONResponse(page), err
}

func (h handlers) GetInvoice(ctx context.Context, request financeapi.GetInvoiceRequestObject) (financeapi.GetInvoiceResponseObject, error) {
	invoice, err := getInvoice(ctx, h.DB.Read(ctx), request.ID)
	return financeapi.GetInvoice200JSONResponse(invoice), err
}

func (h handlers) CreateInvoice(ctx context.Context, request financeapi.CreateInvoiceRequestObject) (financeapi.CreateInvoiceResponseObject, error) {
	invoice, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (financeapi.Invoice, error) {
		return createInvoice(ctx, tx, request.Body.SoID)
	})
	return financeapi.CreateInvoice201JSONResponse(invoice), err
}

func (h handlers) ApplyCustomerCredit(ctx context.Context, request financeapi.ApplyCustomerCreditRequestObject) (financeapi.ApplyCustomerCreditResponseObject, error) {
	invoice, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (financeapi.Invoice, error) {
		return applyCustomerCredit(ctx, tx, request.ID)
	})
	return financeapi.ApplyCustomerCredit200JSONResponse(invoice), err
}

func (h handlers) SendInvoice(ctx context.Context, request financeapi.SendInvoiceRequestObject) (financeapi.SendInvoiceResponseObject, error) {
	invoice, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (financeapi.Invoice, error) {
		return mailInvoice(ctx, tx, h.Host, request.ID, request.Body.Email)
	})
	return financeapi.SendInvoice200JSONResponse(invoice), err
}

func (h handlers) GetInvoicePdf(ctx context.Context, request financeapi.GetInvoicePdfRequestObject) (financeapi.GetInvoicePdfResponseObject, error) {
	file, err := renderDocument(buildInvoiceDocument(ctx, h.DB.Read(ctx), request.ID))
	headers := financeapi.GetInvoicePdf200ResponseHeaders{ContentDisposition: file.FormatDisposition()}
	return financeapi.GetInvoicePdf200ApplicationPdfResponse{Body: file.NewReader(), Headers: headers}, err
}

func (h handlers) ListUninvoicedOrders(ctx context.Context, request financeapi.ListUninvoicedOrdersRequestObject) (financeapi.ListUninvoicedOrdersResponseObject, error) {
	page, err := listUninvoicedOrders(ctx, h.DB.Read(ctx), request.Params)
	return financeapi.ListUninvoicedOrders200JSONResponse(page), err
}

func (h handlers) ListOrderMargins(ctx context.Context, request financeapi.ListOrderMarginsRequestObject) (financeapi.ListOrderMarginsResponseObject, error) {
	page, err := listOrderMargins(ctx, h.DB.Read(ctx), request.Params)
	return financeapi.ListOrderMargins200JSONResponse(page), err
}

func (h handlers) ListCreditNotes(ctx context.Context, request financeapi.ListCreditNotesRequestObject) (financeapi.ListCreditNotesResponseObject, error) {
	page, err := listCreditNotes(ctx, h.DB.Read(ctx), request.Params)
	return financeapi.ListCreditNotes200JSONResponse(page), err
}

func (h handlers) GetCreditNote(ctx context.Context, request financeapi.GetCreditNoteRequestObject) (financeapi.GetCreditNoteResponseObject, error) {
	note, err := getCreditNote(ctx, h.DB.Read(ctx), request.ID)
	return financeapi.GetCreditNote200JSONResponse(note), err
}

func (h handlers) CreateCreditNote(ctx context.Context, request financeapi.CreateCreditNoteRequestObject) (financeapi.CreateCreditNoteResponseObject, error) {
	note, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (financeapi.CreditNote, error) {
		return createCreditNote(ctx, tx, *request.Body)
	})
	return financeapi.CreateCreditNote201JSONResponse(note), err
}

func (h handlers) SendCreditNote(ctx context.Context, request financeapi.SendCreditNoteRequestObject) (financeapi.SendCreditNoteResponseObject, error) {
	note, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (financeapi.CreditNote, error) {
		return mailCreditNote(ctx, tx, h.Host, request.ID, request.Body.Email)
	})
	return financeapi.SendCreditNote200JSONResponse(note), err
}

func (h handlers) GetCreditNotePdf(ctx context.Context, request financeapi.GetCreditNotePdfRequestObject) (financeapi.GetCreditNotePdfResponseObject, error) {
	file, err := renderDocument(buildCreditNoteDocument(ctx, h.DB.Read(ctx), request.ID))
	headers := financeapi.GetCreditNotePdf200ResponseHeaders{ContentDisposition: file.FormatDisposition()}
	return financeapi.GetCreditNotePdf200ApplicationPdfResponse{Body: file.NewReader(), Headers: headers}, err
}

func (h handlers) ListPayments(ctx context.Context, request financeapi.ListPaymentsRequestObject) (financeapi.ListPaymentsResponseObject, error) {
	page, err := listPayments(ctx, h.DB.Read(ctx), request.Params)
	return financeapi.ListPayments200JSONResponse(page), err
}

func (h handlers) GetPayment(ctx context.Context, request financeapi.GetPaymentRequestObject) (financeapi.GetPaymentResponseObject, error) {
	payment, err := getPayment(ctx, h.DB.Read(ctx), request.ID)
	return financeapi.GetPayment200JSONResponse(payment), err
}

func (h handlers) CreatePayment(ctx context.Context, request financeapi.CreatePaymentRequestObject) (financeapi.CreatePaymentResponseObject, error) {
	payment, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (financeapi.Payment, error) {
		return createPayment(ctx, tx, *request.Body)
	})
	return financeapi.CreatePayment201JSONResponse(payment), err
}

func (h handlers) ReversePayment(ctx context.Context, request financeapi.ReversePaymentRequestObject) (financeapi.ReversePaymentResponseObject, error) {
	payment, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (financeapi.Payment, error) {
		return reversePayment(ctx, tx, request.ID, request.Body.Reason)
	})
	return financeapi.ReversePayment200JSONResponse(payment), err
}

func (h handlers) RefundPayment(ctx context.Context, request financeapi.RefundPaymentRequestObject) (financeapi.RefundPaymentResponseObject, error) {
	payment, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (financeapi.Payment, error) {
		return refundPayment(ctx, tx, request.ID, *request.Body)
	})
	return financeapi.RefundPayment200JSONResponse(payment), err
}

func (h handlers) ReverseRefund(ctx context.Context, request financeapi.ReverseRefundRequestObject) (financeapi.ReverseRefundResponseObject, error) {
	payment, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (financeapi.Payment, error) {
		return reverseRefund(ctx, tx, request.ID, request.Body.Reason)
	})
	return financeapi.ReverseRefund200JSONResponse(payment), err
}

func (h handlers) ExportFinance(ctx context.Context, request financeapi.ExportFinanceRequestObject) (financeapi.ExportFinanceResponseObject, error) {
	content, err := exportCSV(ctx, h.DB.Read(ctx), request.Params)
	headers := financeapi.ExportFinance200ResponseHeaders{ContentDisposition: csvexport.FormatDisposition(string(request.Params.Type) + ".csv")}
	return financeapi.ExportFinance200TextCsvResponse{Body: bytes.NewReader(content), Headers: headers}, err
}
