package finance

import (
	"context"

	"github.com/google/uuid"

	api "taktline/server/internal/finance/financeapi"
	"taktline/server/internal/finance/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
)

func listPayments(ctx context.Context, tx *database.Tx, filter api.ListPaymentsParams) (api.PaymentPage, error) {
	scope, err := parseListScope(tx, filter.SiteID, filter.Limit, filter.Cursor)
	if err != nil {
		return api.PaymentPage{}, err
	}
	payments, err := loadPayments(ctx, tx, db.ListPaymentsParams{
		CompanyID:  tx.Actor.CompanyID,
		SiteIds:    scope.siteIDs,
		Status:     (*string)(filter.Status),
		CustomerID: filter.CustomerID,
		Pattern:    paging.BuildSearchPattern(filter.Q),
		AfterID:    scope.AfterID,
		RowLimit:   scope.RowLimit,
	})
	if err != nil {
		return api.PaymentPage{}, err
	}
	payments, nextCursor, err := cutPage(scope, payments, func(payment api.Payment) uuid.UUID { return payment.ID })
	return api.PaymentPage{Data: payments, NextCursor: nextCursor}, err
}

func getPayment(ctx context.Context, tx *database.Tx, id uuid.UUID) (api.Payment, error) {
	payments, err := loadPayments(ctx, tx, db.ListPaymentsParams{CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), ID: &id, RowLimit: 1})
	if err != nil {
		return api.Payment{}, err
	}
	if len(payments) == 0 {
		return api.Payment{}, apperror.NotFound(commonapi.RecordTypePayment, id)
	}
	return payments[0], nil
}

func loadPayments(ctx context.Context, tx *database.Tx, filter db.ListPaymentsParams) ([]api.Payment, error) {
	rows, err := db.New(tx).ListPayments(ctx, filter)
	if err != nil {
		return nil, err
	}
	ids, payments := make([]uuid.UUID, len(rows)), make([]api.Payment, len(rows))
	paymentsByID := make(map[uuid.UUID]*api.Payment, len(rows))
	for index, row := range rows {
		ids[index], payments[index] = row.Payment.ID, convertPayment(tx.Actor, row)
		paymentsByID[row.Payment.ID] = &payments[index]
	}
	allocations, err := db.New(tx).ListPaymentAllocations(ctx, db.ListPaymentAllocationsParams{PaymentIds: ids, CompanyID: filter.CompanyID})
	for _, row := range allocations {
		payment := paymentsByID[row.PaymentID]
		payment.Allocations = append(payment.Allocations, api.PaymentAllocation{InvoiceID: row.InvoiceID, InvoiceNumber: row.InvoiceNumber, Amount: row.Amount})
	}
	return payments, err
}

func convertPayment(actor *access.Actor, row db.ListPaymentsRow) api.Payment {
	payment := row.Payment
	canReverse := actor.Can(commonapi.PermissionInvoiceWrite) && payment.ReversedAt == nil
	return api.Payment{
		ID:                payment.ID,
		SiteID:            payment.SiteID,
		CustomerID:        payment.CustomerID,
		CustomerName:      row.CustomerName,
		ReceivedDate:      payment.ReceivedDate,
		Reference:         payment.Reference,
		Status:            api.PaymentStatus(row.Status),
		Amount:            payment.Amount,
		UnallocatedAmount: payment.UnallocatedAmount,
		ReversedAt:        payment.ReversedAt,
		ReversalReason:    optional.OmitZero(payment.ReversalReason),
		Allocations:       []api.PaymentAllocation{},
		AllowedActions:    access.ListActions(access.AllowIf(api.PaymentActionReverse, canReverse)),
	}
}
