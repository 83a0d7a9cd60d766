package finance

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/finance/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/sales/salesapi"
)

func loadInvoice(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.GetInvoiceRow, error) {
	row, err := db.New(tx).GetInvoice(ctx, db.GetInvoiceParams{ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	return row, database.MapNoRows(err, commonapi.RecordTypeInvoice, id)
}

func getInvoice(ctx context.Context, tx *database.Tx, id uuid.UUID) (financeapi.Invoice, error) {
	row, err := loadInvoice(ctx, tx, id)
	if err != nil {
		return financeapi.Invoice{}, err
	}
	invoice, err := convertInvoice(tx, row)
	if err != nil {
		return financeapi.Invoice{}, err
	}
	if invoice.Lines, err = listInvoiceLines(ctx, tx, id); err != nil {
		return financeapi.Invoice{}, err
	}
	if invoice.Settlements, err = listSettlements(ctx, tx, id); err != nil {
		return financeapi.Invoice{}, err
	}
	invoice.AllowedActions = listInvoiceActions(tx.Actor, invoice)
	if !tx.Actor.Can(commonapi.PermissionCostRead) {
		return invoice, nil
	}
	margins, err := listOrderMargins(ctx, tx, financeapi.ListOrderMarginsParams{SoID: &invoice.SoID})
	if len(margins.Data) > 0 {
		invoice.OrderMargin = &margins.Data[0]
	}
	return invoice, err
}

func convertInvoice(tx *database.Tx, row db.GetInvoiceRow) (financeapi.Invoice, error) {
	invoice := row.Invoice
	site, err := tx.Actor.GetSite(invoice.SiteID)
	if err != nil {
		return financeapi.Invoice{}, err
	}
	taxes, err := parseTaxes(invoice.Taxes)
	return financeapi.Invoice{
		ID:                invoice.ID,
		Number:            invoice.Number,
		SiteID:            invoice.SiteID,
		SoID:              invoice.SoID,
		SoNumber:          row.SoNumber,
		CustomerID:        invoice.CustomerID,
		CustomerName:      invoice.CustomerName,
		CustomerEmail:     optional.OmitZero(row.CustomerEmail),
		CustomerReference: invoice.CustomerReference,
		BillingAddress:    invoice.BillingAddress,
		IssueDate:         invoice.IssueDate,
		DueDate:           invoice.DueDate,
		DaysPastDue:       site.GetDate(tx.Now).DaysSince(invoice.DueDate),
		Status:            financeapi.InvoiceStatus(invoice.Status),
		NetAmount:         invoice.NetAmount,
		Taxes:             taxes,
		TaxAmount:         invoice.TaxAmount,
		Amount:            invoice.Amount,
		PaidAmount:        invoice.PaidAmount,
		CreditedAmount:    invoice.CreditedAmount,
		OpenAmount:        invoice.OpenAmount,
		CustomerCredit:    row.CustomerCredit,
	}, err
}

func parseTaxes(stored []byte) ([]salesapi.TaxAmount, error) {
	var taxes []salesapi.TaxAmount
	if err := json.Unmarshal(stored, &taxes); err != nil {
		return nil, fmt.Errorf("parse stored taxes: %w", err)
	}
	return taxes, nil
}

func listInvoiceLines(ctx context.Context, tx *database.Tx, invoiceID uuid.UUID) ([]financeapi.InvoiceLine, error) {
	rows, err := db.New(tx).ListInvoiceLines(ctx, db.ListInvoiceLinesParams{InvoiceID: invoiceID, CompanyID: tx.Actor.CompanyID})
	lines := make([]financeapi.InvoiceLine, len(rows))
	for index, row := range rows {
		line := row.InvoiceLine
		lines[index] = financeapi.InvoiceLine{
			ID:                line.ID,
			SalesOrderLineID:  line.SalesOrderLineID,
			ItemID:            line.ItemID,
			Sku:               line.Sku,
			ItemName:          line.ItemName,
			Unit:              line.Unit,
			HasIntegerQty:     row.HasIntegerQty,
			Qty:               line.Qty,
			Price:             line.Price,
			DiscountPct:       line.DiscountPct,
			TaxRatePct:        line.TaxRatePct,
			NetAmount:         line.NetAmount,
			QtyCredited:       line.QtyCredited,
			CreditedNetAmount: line.CreditedNetAmount,
		}
	}
	return lines, err
}

func listSettlements(ctx context.Context, tx *database.Tx, invoiceID uuid.UUID) ([]financeapi.InvoiceSettlement, error) {
	rows, err := db.New(tx).ListInvoiceSettlements(ctx, db.ListInvoiceSettlementsParams{InvoiceID: invoiceID, CompanyID: tx.Actor.CompanyID})
	settlements := make([]financeapi.InvoiceSettlement, len(rows))
	for index, row := range rows {
		settlements[index] = financeapi.InvoiceSettlement{
			Type: financeapi.InvoiceSettlementType(row.Type), ID: row.ID, Reference: row.Reference, Date: row.Date, Amount: row.Amount, IsReversed: row.IsReversed,
		}
	}
	return settlements, err
}

func listInvoiceActions(actor *access.Actor, invoice financeapi.Invoice) []financeapi.InvoiceAction {
	canWrite := actor.Can(commonapi.PermissionInvoiceWrite)
	canSettle := canWrite && invoice.OpenAmount.IsPositive()
	return access.ListActions(
		access.AllowIf(financeapi.InvoiceActionRecordPayment, canSettle),
		access.AllowIf(financeapi.InvoiceActionApplyCredit, canSettle && invoice.CustomerCredit.IsPositive()),
		access.AllowIf(financeapi.InvoiceActionCredit, canWrite && slices.ContainsFunc(invoice.Lines, hasUncreditedQty)),
		access.AllowIf(financeapi.InvoiceActionSend, canWrite),
	)
}
