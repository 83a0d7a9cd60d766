package finance

import (
	"context"
	"encoding/json"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/finance/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/numbering"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/sales"
)

// createCreditNote credits all or part of an invoice. It moves no stock.
func createCreditNote(ctx context.Context, tx *database.Tx, input financeapi.CreditNoteInput) (financeapi.CreditNote, error) {
	invoice, err := lockInvoice(ctx, tx, input.InvoiceID)
	if err != nil {
		return financeapi.CreditNote{}, err
	}
	invoiceLines, err := listInvoiceLines(ctx, tx, invoice.ID)
	if err != nil {
		return financeapi.CreditNote{}, err
	}
	lineInputs := optional.GetOr(input.Lines, buildFullCredit(invoiceLines))
	if len(lineInputs) == 0 {
		return financeapi.CreditNote{}, apperror.Conflict("nothing_to_credit", "%s is fully credited", invoice.Number).WithValue("number", invoice.Number)
	}
	content, err := computeCredit(tx.Actor.Currency, invoiceLines, lineInputs)
	if err != nil {
		return financeapi.CreditNote{}, err
	}
	if optional.Get(input.ReopensOrder) {
		if err := reopenOrder(ctx, tx, invoice.SoID, content); err != nil {
			return financeapi.CreditNote{}, err
		}
	}
	id := uuid.Must(uuid.NewV7())
	if err := insertCreditNote(ctx, tx, id, invoice, input, content); err != nil {
		return financeapi.CreditNote{}, err
	}
	if err := creditInvoice(ctx, tx, invoice, content.net.Add(content.tax)); err != nil {
		return financeapi.CreditNote{}, err
	}
	tx.Publish(commonapi.RecordTypeCreditNote, event.Created, id, invoice.SiteID)
	return getCreditNote(ctx, tx, id)
}

func reopenOrder(ctx context.Context, tx *database.Tx, orderID uuid.UUID, content credit) error {
	qtyByLineID := make(map[uuid.UUID]decimal.Decimal, len(content.lines))
	for _, line := range content.lines {
		qtyByLineID[line.invoiceLine.SalesOrderLineID] = line.qty
	}
	return sales.ReopenInvoicedQuantities(ctx, tx, orderID, qtyByLineID)
}

func insertCreditNote(ctx context.Context, tx *database.Tx, id uuid.UUID, invoice db.Invoice, input financeapi.CreditNoteInput, content credit) error {
	taxes, err := json.Marshal(content.taxes)
	if err != nil {
		return err
	}
	number, today, err := takeDatedNumber(ctx, tx, numbering.CreditNote, invoice.SiteID)
	if err != nil {
		return err
	}
	if err := db.New(tx).InsertCreditNote(ctx, db.InsertCreditNoteParams{
		ID:           id,
		CompanyID:    invoice.CompanyID,
		SiteID:       invoice.SiteID,
		Number:       number,
		InvoiceID:    invoice.ID,
		IssueDate:    today,
		Reason:       strings.TrimSpace(input.Reason),
		ReopensOrder: optional.Get(input.ReopensOrder),
		NetAmount:    content.net,
		Taxes:        taxes,
		TaxAmount:    content.tax,
		Amount:       content.net.Add(content.tax),
	}); err != nil {
		return err
	}
	rows := db.InsertCreditNoteLinesParams{CompanyID: invoice.CompanyID, CreditNoteID: id}
	for _, line := range content.lines {
		rows.InvoiceLineIds = append(rows.InvoiceLineIds, line.invoiceLine.ID)
		rows.Qtys = append(rows.Qtys, line.qty)
		rows.NetAmounts = append(rows.NetAmounts, line.net)
	}
	return db.New(tx).InsertCreditNoteLines(ctx, rows)
}

// creditInvoice reduces what is owed on invoice. What was paid beyond the rest becomes customer credit.
func creditInvoice(ctx context.Context, tx *database.Tx, invoice db.Invoice, amount decimal.Decimal) error {
	if excess := amount.Sub(invoice.OpenAmount); excess.IsPositive() {
		if err := releaseAllocations(ctx, tx, invoice, excess); err != nil {
			return err
		}
	}
	tx.Publish(commonapi.RecordTypeInvoice, event.Updated, invoice.ID, invoice.SiteID)
	return db.New(tx).AddCreditedAmount(ctx, db.AddCreditedAmountParams{ID: invoice.ID, CompanyID: invoice.CompanyID, Amount: amount})
}
