package finance

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/finance/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
)

// allocationChange adds a signed amount to what a payment contributes to an invoice.
type allocationChange struct {
	paymentID uuid.UUID
	invoice   db.Invoice
	amount    decimal.Decimal
}

// changeAllocations applies changes, which name each pair of payment and invoice at most once.
func changeAllocations(ctx context.Context, tx *database.Tx, changes []allocationChange) error {
	rows := db.ChangeAllocationsParams{CompanyID: tx.Actor.CompanyID}
	addedAmounts := map[uuid.UUID]decimal.Decimal{}
	for _, change := range changes {
		if change.amount.IsZero() {
			continue
		}
		invoice := change.invoice
		rows.PaymentIds = append(rows.PaymentIds, change.paymentID)
		rows.InvoiceIds = append(rows.InvoiceIds, invoice.ID)
		rows.Amounts = append(rows.Amounts, change.amount)

		addedAmounts[invoice.ID] = addedAmounts[invoice.ID].Add(change.amount)
		verb := event.Updated
		if addedAmounts[invoice.ID].Equal(invoice.OpenAmount) {
			verb = "paid"
		}
		tx.Publish(commonapi.RecordTypeInvoice, verb, invoice.ID, invoice.SiteID)
	}
	return db.New(tx).ChangeAllocations(ctx, rows)
}

func applyCustomerCredit(ctx context.Context, tx *database.Tx, invoiceID uuid.UUID) (financeapi.Invoice, error) {
	invoice, err := lockInvoice(ctx, tx, invoiceID)
	if err != nil {
		return financeapi.Invoice{}, err
	}
	if !invoice.OpenAmount.IsPositive() {
		return financeapi.Invoice{}, apperror.InvalidStatus("apply credit to", invoice.Number, invoice.Status)
	}
	payments, err := db.New(tx).ListUnallocatedPayments(ctx, db.ListUnallocatedPaymentsParams{
		CompanyID: invoice.CompanyID, SiteID: invoice.SiteID, CustomerID: invoice.CustomerID,
	})
	if err != nil {
		return financeapi.Invoice{}, err
	}
	if len(payments) == 0 {
		return financeapi.Invoice{}, apperror.Conflict("no_customer_credit", "%s has no credit at the site of %s", invoice.CustomerName, invoice.Number).
			WithValue("customer_name", invoice.CustomerName)
	}
	if err := changeAllocations(ctx, tx, distributeAmount(tx, invoice, payments, invoice.OpenAmount)); err != nil {
		return financeapi.Invoice{}, err
	}
	return getInvoice(ctx, tx, invoiceID)
}

// releaseAllocations turns amount of what was paid on invoice back into customer credit, newest allocation first.
func releaseAllocations(ctx context.Context, tx *database.Tx, invoice db.Invoice, amount decimal.Decimal) error {
	allocations, err := db.New(tx).ListNewestAllocations(ctx, db.ListNewestAllocationsParams{InvoiceID: invoice.ID, CompanyID: invoice.CompanyID})
	if err != nil {
		return err
	}
	changes := distributeAmount(tx, invoice, allocations, amount)
	for index := range changes {
		changes[index].amount = changes[index].amount.Neg()
	}
	return changeAllocations(ctx, tx, changes)
}

// paymentShare is a query row with a payment and the amount that it can give.
type paymentShare = struct {
	ID     uuid.UUID
	Amount decimal.Decimal
}

// distributeAmount takes up to total from shares, in their order, and publishes the payments that it uses.
func distributeAmount[Share ~paymentShare](tx *database.Tx, invoice db.Invoice, shares []Share, total decimal.Decimal) []allocationChange {
	var changes []allocationChange
	for _, row := range shares {
		share := paymentShare(row)
		if amount := decimal.Min(share.Amount, total); amount.IsPositive() {
			changes, total = append(changes, allocationChange{paymentID: share.ID, invoice: invoice, amount: amount}), total.Sub(amount)
			tx.Publish(commonapi.RecordTypePayment, event.Updated, share.ID, invoice.SiteID)
		}
	}
	return changes
}
