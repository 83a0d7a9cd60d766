package finance

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/finance/internal/db"
	"taktline/server/internal/platform/database"
)

// lockCustomerAccount serializes the changes to a customer's payments and to the balances of their invoices.
// With one lock for both, payments and invoices need no lock order.
func lockCustomerAccount(ctx context.Context, tx *database.Tx, customerID uuid.UUID) error {
	return db.New(tx).LockCustomerAccount(ctx, db.LockCustomerAccountParams{CustomerID: customerID})
}

// lockInvoice locks the account of the invoice's customer, and returns the invoice as it is under that lock.
func lockInvoice(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.Invoice, error) {
	row, err := loadInvoice(ctx, tx, id)
	if err != nil {
		return db.Invoice{}, err
	}
	if err := lockCustomerAccount(ctx, tx, row.Invoice.CustomerID); err != nil {
		return db.Invoice{}, err
	}
	row, err = loadInvoice(ctx, tx, id)
	return row.Invoice, err
}

// lockPayment locks the account of the payment's customer, and returns the payment as it is under that lock.
func lockPayment(ctx context.Context, tx *database.Tx, id uuid.UUID) (financeapi.Payment, error) {
	payment, err := getPayment(ctx, tx, id)
	if err != nil {
		return financeapi.Payment{}, err
	}
	if err := lockCustomerAccount(ctx, tx, payment.CustomerID); err != nil {
		return financeapi.Payment{}, err
	}
	return getPayment(ctx, tx, id)
}
