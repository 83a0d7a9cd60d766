package finance

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/finance/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
)

func listPayments(ctx context.Context, tx *database.Tx, filter financeapi.ListPaymentsParams) (financeapi.PaymentPage, error) {
	loadRows := func(page paging.SitePage) ([]financeapi.Payment, error) {
		return loadPayments(ctx, tx, db.ListPaymentsParams{
			CompanyID:  tx.Actor.CompanyID,
			SiteIds:    page.SiteIDs,
			Status:     (*string)(filter.Status),
			CustomerID: filter.CustomerID,
			Pattern:    paging.BuildSearchPattern(filter.Q),
			AfterID:    page.AfterID,
			RowLimit:   page.RowLimit,
		})
	}
	payments, nextCursor, err := paging.LoadSitePage(tx.Actor, filter.SiteID, filter.Limit, filter.Cursor, loadRows,
		func(payment financeapi.Payment) uuid.UUID { return payment.ID })
	return financeapi.PaymentPage{Data: payments, NextCursor: nextCursor}, err
}

func getPayment(ctx context.Context, tx *database.Tx, id uuid.UUID) (financeapi.Payment, error) {
	payments, err := loadPayments(ctx, tx, db.ListPaymentsParams{CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), ID: &id, RowLimit: 1})
	if err := database.RequireRow(payments, err, commonapi.RecordTypePayment, id); err != nil {
		return financeapi.Payment{}, err
	}
	return payments[0], nil
}

func loadPayments(ctx context.Context, tx *database.Tx, filter db.ListPaymentsParams) ([]financeapi.Payment, error) {
	rows, err := db.New(tx).ListPayments(ctx, filter)
	if err != nil {
		return nil, err
	}
	ids, payments := make([]uuid.UUID, len(rows)), make([]financeapi.Payment, len(rows))
	paymentsByID := make(map[uuid.UUID]*financeapi.Payment, len(rows))
	for index, row := range rows {
		ids[index], payments[index] = row.Payment.ID, convertPayment(tx.Actor, row)
		paymentsByID[row.Payment.ID] = &payments[index]
	}
	allocations, err := db.New(tx).ListPaymentAllocations(ctx, db.ListPaymentAllocationsParams{PaymentIds: ids, CompanyID: filter.CompanyID})
	if err != nil {
		return nil, err
	}
	for _, row := range allocations {
		payment := paymentsByID[row.PaymentID]
		payment.Allocations = append(payment.Allocations, financeapi.PaymentAllocation{InvoiceID: row.InvoiceID, InvoiceNumber: row.InvoiceNumber, Amount: row.Amount})
	}
	refunds, err := db.New(tx).ListRefunds(ctx, db.ListRefundsParams{PaymentIds: ids, CompanyID: filter.CompanyID})
	for _, refund := range refunds {
		payment := paymentsByID[refund.PaymentID]
		payment.Refunds = append(payment.Refunds, convertRefund(tx.Actor, refund))
	}
	return payments, err
}

func convertPayment(actor *access.Actor, row db.ListPaymentsRow) financeapi.Payment {
	payment := row.Payment
	canWrite := actor.Can(commonapi.PermissionInvoiceWrite)
	return financeapi.Payment{
		ID:                payment.ID,
		SiteID:            payment.SiteID,
		CustomerID:        payment.CustomerID,
		CustomerName:      row.CustomerName,
		ReceivedDate:      payment.ReceivedDate,
		Reference:         payment.Reference,
		Status:            financeapi.PaymentStatus(row.Status),
		Amount:            payment.Amount,
		UnallocatedAmount: payment.UnallocatedAmount,
		RefundedAmount:    payment.RefundedAmount,
		ReversedAt:        payment.ReversedAt,
		ReversalReason:    optional.OmitZero(payment.ReversalReason),
		Allocations:       []financeapi.PaymentAllocation{},
		Refunds:           []financeapi.Refund{},
		AllowedActions: access.ListActions(
			access.AllowIf(financeapi.PaymentActionRefund, canWrite && payment.UnallocatedAmount.IsPositive()),
			access.AllowIf(financeapi.PaymentActionReverse, canWrite && payment.ReversedAt == nil),
		),
	}
}

func convertRefund(actor *access.Actor, refund db.Refund) financeapi.Refund {
	canReverse := actor.Can(commonapi.PermissionInvoiceWrite) && refund.ReversedAt == nil
	return financeapi.Refund{
		ID:             refund.ID,
		PaidDate:       refund.PaidDate,
		Reference:      refund.Reference,
		Amount:         refund.Amount,
		ReversedAt:     refund.ReversedAt,
		ReversalReason: optional.OmitZero(refund.ReversalReason),
		AllowedActions: access.ListActions(access.AllowIf(financeapi.RefundActionReverse, canReverse)),
	}
}
