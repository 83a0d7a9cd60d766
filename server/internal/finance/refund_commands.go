package finance

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/finance/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
)

// refundPayment records that some or all of the customer credit on a payment was paid back.
func refundPayment(ctx context.Context, tx *database.Tx, paymentID uuid.UUID, input financeapi.RefundInput) (financeapi.Payment, error) {
	payment, err := lockPayment(ctx, tx, paymentID)
	if err != nil {
		return financeapi.Payment{}, err
	}
	paidDate, err := resolveTransferDate(tx, payment.SiteID, "paid_date", input.PaidDate)
	if err != nil {
		return financeapi.Payment{}, err
	}
	if paidDate.Before(payment.ReceivedDate) {
		return financeapi.Payment{}, apperror.Invalid("paid_date", "before_payment", "paid_date %s is before received_date %s", paidDate, payment.ReceivedDate)
	}
	if err := checkMinorUnit(tx.Actor.Currency, "amount", input.Amount); err != nil {
		return financeapi.Payment{}, err
	}
	if input.Amount.GreaterThan(payment.UnallocatedAmount) {
		return financeapi.Payment{}, apperror.Conflict("over_refund", "amount %s exceeds unallocated_amount %s", input.Amount, payment.UnallocatedAmount)
	}
	if err := db.New(tx).InsertRefund(ctx, db.InsertRefundParams{
		CompanyID: tx.Actor.CompanyID,
		PaymentID: paymentID,
		PaidDate:  paidDate,
		Reference: optional.TrimText(input.Reference),
		Amount:    input.Amount,
	}); err != nil {
		return financeapi.Payment{}, err
	}
	tx.Publish(commonapi.RecordTypePayment, event.Updated, paymentID, payment.SiteID)
	return getPayment(ctx, tx, paymentID)
}

// reverseRefund returns the amount of a refund to the customer credit of its payment.
func reverseRefund(ctx context.Context, tx *database.Tx, id uuid.UUID, reason string) (financeapi.Payment, error) {
	queries := db.New(tx)
	paymentID, err := queries.GetRefundPaymentID(ctx, db.GetRefundPaymentIDParams{ID: id, CompanyID: tx.Actor.CompanyID})
	if err != nil {
		return financeapi.Payment{}, database.MapNoRows(err, "refund", id)
	}
	payment, err := lockPayment(ctx, tx, paymentID)
	if err != nil {
		return financeapi.Payment{}, err
	}
	rowCount, err := queries.ReverseRefund(ctx, db.ReverseRefundParams{ID: id, CompanyID: tx.Actor.CompanyID, Reason: strings.TrimSpace(reason)})
	if err != nil {
		return financeapi.Payment{}, err
	}
	if rowCount == 0 {
		return financeapi.Payment{}, apperror.Conflict("already_reversed", "refund %s is already reversed", id)
	}
	tx.Publish(commonapi.RecordTypePayment, event.Updated, paymentID, payment.SiteID)
	return getPayment(ctx, tx, paymentID)
}
