package finance

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/finance/internal/db"
	"taktline/server/internal/partners"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/money"
	"taktline/server/internal/platform/optional"
)

// createPayment records a payment. What its allocations do not use stays as customer credit.
// The customer may be archived, because old invoices are still paid.
func createPayment(ctx context.Context, tx *database.Tx, input financeapi.PaymentInput) (financeapi.Payment, error) {
	receivedDate, err := resolveTransferDate(tx, input.SiteID, "received_date", input.ReceivedDate)
	if err != nil {
		return financeapi.Payment{}, err
	}
	if _, err := partners.LoadPartner(ctx, tx, input.CustomerID, "customer_id"); err != nil {
		return financeapi.Payment{}, err
	}
	if err := checkPaymentAmounts(tx.Actor.Currency, input); err != nil {
		return financeapi.Payment{}, err
	}
	if err := lockCustomerAccount(ctx, tx, input.CustomerID); err != nil {
		return financeapi.Payment{}, err
	}
	id := uuid.Must(uuid.NewV7())
	changes, err := resolveAllocations(ctx, tx, id, input)
	if err != nil {
		return financeapi.Payment{}, err
	}
	if err := db.New(tx).InsertPayment(ctx, db.InsertPaymentParams{
		ID:           id,
		CompanyID:    tx.Actor.CompanyID,
		SiteID:       input.SiteID,
		CustomerID:   input.CustomerID,
		ReceivedDate: receivedDate,
		Reference:    optional.TrimText(input.Reference),
		Amount:       input.Amount,
	}); err != nil {
		return financeapi.Payment{}, err
	}
	if err := changeAllocations(ctx, tx, changes); err != nil {
		return financeapi.Payment{}, err
	}
	tx.Publish(commonapi.RecordTypePayment, event.Created, id, input.SiteID)
	return getPayment(ctx, tx, id)
}

func checkPaymentAmounts(currency money.Currency, input financeapi.PaymentInput) error {
	if err := checkMinorUnit(currency, "amount", input.Amount); err != nil {
		return err
	}
	total := decimal.Zero
	for index, allocation := range input.Allocations {
		if err := checkMinorUnit(currency, fmt.Sprintf("allocations.%d.amount", index), allocation.Amount); err != nil {
			return err
		}
		total = total.Add(allocation.Amount)
	}
	if total.GreaterThan(input.Amount) {
		return apperror.Invalid("allocations", "over_allocated", "allocations total %s, more than amount %s", total, input.Amount)
	}
	return nil
}

// resolveAllocations limits each allocation to its invoice's open amount.
func resolveAllocations(ctx context.Context, tx *database.Tx, paymentID uuid.UUID, input financeapi.PaymentInput) ([]allocationChange, error) {
	invoiceIDs := make([]uuid.UUID, len(input.Allocations))
	for index, allocation := range input.Allocations {
		invoiceIDs[index] = allocation.InvoiceID
	}
	invoices, err := db.New(tx).ListInvoicesByID(ctx, db.ListInvoicesByIDParams{
		Ids: invoiceIDs, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(),
	})
	if err != nil {
		return nil, err
	}
	invoicesByID := make(map[uuid.UUID]db.Invoice, len(invoices))
	for _, invoice := range invoices {
		invoicesByID[invoice.ID] = invoice
	}
	changes := make([]allocationChange, len(input.Allocations))
	for index, allocation := range input.Allocations {
		field := fmt.Sprintf("allocations.%d.invoice_id", index)
		invoice, exists := invoicesByID[allocation.InvoiceID]
		switch {
		case !exists:
			return nil, apperror.NotFound(commonapi.RecordTypeInvoice, allocation.InvoiceID).WithField(field)
		case slices.Contains(invoiceIDs[:index], invoice.ID):
			return nil, apperror.Invalid(field, "duplicate", "%s is allocated twice", invoice.Number)
		case invoice.CustomerID != input.CustomerID || invoice.SiteID != input.SiteID:
			return nil, apperror.Invalid(field, "invalid", "%s belongs to another customer or site than the payment", invoice.Number)
		}
		changes[index] = allocationChange{paymentID: paymentID, invoice: invoice, amount: decimal.Min(allocation.Amount, invoice.OpenAmount)}
	}
	return changes, nil
}

func reversePayment(ctx context.Context, tx *database.Tx, id uuid.UUID, reason string) (financeapi.Payment, error) {
	payment, err := lockPayment(ctx, tx, id)
	if err != nil {
		return financeapi.Payment{}, err
	}
	if payment.RefundedAmount.IsPositive() {
		return financeapi.Payment{}, apperror.Conflict("payment_refunded", "payment %s has refunds of %s; reverse them first", id, payment.RefundedAmount)
	}
	queries := db.New(tx)
	rowCount, err := queries.MarkPaymentReversed(ctx, db.MarkPaymentReversedParams{ID: id, CompanyID: tx.Actor.CompanyID, Reason: strings.TrimSpace(reason)})
	if err != nil {
		return financeapi.Payment{}, err
	}
	if rowCount == 0 {
		return financeapi.Payment{}, apperror.Conflict("already_reversed", "payment %s is already reversed", id)
	}
	invoiceIDs, err := queries.SubtractPaymentFromInvoices(ctx, db.SubtractPaymentFromInvoicesParams{PaymentID: id, CompanyID: tx.Actor.CompanyID})
	if err != nil {
		return financeapi.Payment{}, err
	}
	for _, invoiceID := range invoiceIDs {
		tx.Publish(commonapi.RecordTypeInvoice, event.Updated, invoiceID, payment.SiteID)
	}
	tx.Publish(commonapi.RecordTypePayment, "reversed", id, payment.SiteID)
	return getPayment(ctx, tx, id)
}
