package finance

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/finance/internal/db"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/module"
	"taktline/server/internal/platform/pdf"
	"taktline/server/internal/sales"
	"taktline/server/internal/sales/salesapi"
)

func mailInvoice(ctx context.Context, tx *database.Tx, host *module.Host, id uuid.UUID, recipient string) (financeapi.Invoice, error) {
	document, err := buildInvoiceDocument(ctx, tx, id)
	if err != nil {
		return financeapi.Invoice{}, err
	}
	if err := pdf.QueueMail(ctx, tx, host, id, recipient, document); err != nil {
		return financeapi.Invoice{}, err
	}
	return getInvoice(ctx, tx, id)
}

func mailCreditNote(ctx context.Context, tx *database.Tx, host *module.Host, id uuid.UUID, recipient string) (financeapi.CreditNote, error) {
	document, err := buildCreditNoteDocument(ctx, tx, id)
	if err != nil {
		return financeapi.CreditNote{}, err
	}
	if err := pdf.QueueMail(ctx, tx, host, id, recipient, document); err != nil {
		return financeapi.CreditNote{}, err
	}
	return getCreditNote(ctx, tx, id)
}

func renderDocument(document pdf.Document, err error) (pdf.File, error) {
	if err != nil {
		return pdf.File{}, err
	}
	return pdf.Render(document)
}

// startDocument returns an invoice, and a document with the seller and customer that the invoice copied.
func startDocument(ctx context.Context, tx *database.Tx, invoiceID uuid.UUID) (pdf.Document, db.GetInvoiceRow, error) {
	row, err := loadInvoice(ctx, tx, invoiceID)
	if err != nil {
		return pdf.Document{}, row, err
	}
	invoice := row.Invoice
	company, err := pdf.LoadCompany(ctx, tx)
	company.Name, company.Address, company.TaxID = invoice.SellerName, invoice.SellerAddress, invoice.SellerTaxID
	customer := pdf.Party{Label: "Bill to", Name: invoice.CustomerName, Address: invoice.BillingAddress, TaxID: invoice.CustomerTaxID}
	return pdf.Document{Company: company, Parties: []pdf.Party{customer}, CreatedAt: invoice.CreatedAt}, row, err
}

// buildInvoiceDocument leaves payments out, so a reprint shows the amounts of the original.
func buildInvoiceDocument(ctx context.Context, tx *database.Tx, id uuid.UUID) (pdf.Document, error) {
	document, row, err := startDocument(ctx, tx, id)
	if err != nil {
		return document, err
	}
	lines, err := listInvoiceLines(ctx, tx, id)
	if err != nil {
		return document, err
	}
	invoice, currency := row.Invoice, tx.Actor.Currency
	taxes, err := parseTaxes(invoice.Taxes)

	document.Title, document.Number = "Invoice", invoice.Number
	if invoice.ShippingAddress != "" && invoice.ShippingAddress != invoice.BillingAddress {
		document.Parties = append(document.Parties, pdf.Party{Label: "Shipped to", Name: invoice.CustomerName, Address: invoice.ShippingAddress})
	}
	document.Facts = []pdf.Field{
		{Label: "Invoice date", Value: pdf.FormatDate(invoice.IssueDate)},
		{Label: "Due date", Value: pdf.FormatDate(invoice.DueDate)},
		{Label: "Our order", Value: row.SoNumber},
		{Label: "Your order", Value: invoice.CustomerReference},
	}
	document.Columns = []pdf.Column{{Title: "Quantity"}, {Title: "Unit price"}, {Title: "Discount"}, {Title: "Tax"}, {Title: "Amount"}}
	for _, line := range lines {
		document.Rows = append(document.Rows, pdf.Row{Name: line.ItemName, Detail: line.Sku, Cells: []string{
			pdf.FormatQty(line.Qty, line.Unit),
			pdf.FormatPrice(currency, line.Price),
			pdf.FormatPercent(line.DiscountPct),
			formatLineRate(line.TaxRatePct, taxes),
			pdf.FormatAmount(currency, line.NetAmount),
		}})
	}
	document.Totals = sales.ListTotalFields(currency, invoice.NetAmount, taxes, invoice.Amount)
	request := fmt.Sprintf("Please pay by %s and quote %s.", pdf.FormatDate(invoice.DueDate), invoice.Number)
	document.Notes = []pdf.Field{{Label: "Payment", Value: strings.TrimSpace(request + "\n" + document.Company.PaymentInstructions)}}
	return document, err
}

func buildCreditNoteDocument(ctx context.Context, tx *database.Tx, id uuid.UUID) (pdf.Document, error) {
	note, err := getCreditNote(ctx, tx, id)
	if err != nil {
		return pdf.Document{}, err
	}
	document, row, err := startDocument(ctx, tx, note.InvoiceID)
	if err != nil {
		return document, err
	}
	currency := tx.Actor.Currency
	document.Title, document.Number, document.CreatedAt = "Credit note", note.Number, tx.Now
	document.Facts = []pdf.Field{
		{Label: "Credit date", Value: pdf.FormatDate(note.IssueDate)},
		{Label: "Corrects invoice", Value: note.InvoiceNumber},
		{Label: "Invoice date", Value: pdf.FormatDate(row.Invoice.IssueDate)},
		{Label: "Your order", Value: row.Invoice.CustomerReference},
	}
	document.Columns = []pdf.Column{{Title: "Quantity"}, {Title: "Tax"}, {Title: "Amount"}}
	for _, line := range note.Lines {
		detail, qty := line.Sku+" · price reduction", ""
		if line.Qty.IsPositive() {
			detail, qty = line.Sku, pdf.FormatQty(line.Qty, line.Unit)
		}
		document.Rows = append(document.Rows, pdf.Row{Name: line.ItemName, Detail: detail, Cells: []string{
			qty, formatLineRate(line.TaxRatePct, note.Taxes), pdf.FormatAmount(currency, line.NetAmount),
		}})
	}
	document.Totals = sales.ListTotalFields(currency, note.NetAmount, note.Taxes, note.Amount)
	document.Totals[len(document.Totals)-1].Label = "Total credit"
	document.Notes = []pdf.Field{{Label: "Reason", Value: note.Reason}}
	return document, nil
}

// formatLineRate returns "" if the document has one rate, which its totals then name.
func formatLineRate(ratePct decimal.Decimal, taxes []salesapi.TaxAmount) string {
	if len(taxes) == 1 {
		return ""
	}
	return ratePct.String() + "%"
}
