-- name: InsertRefund :exec
WITH inserted AS (
    INSERT INTO refunds (company_id, payment_id, paid_date, reference, amount)
    VALUES (@company_id, @payment_id, @paid_date, @reference, @amount)
)
UPDATE payments SET refunded_amount = refunded_amount + @amount WHERE payments.id = @payment_id AND payments.company_id = @company_id;

-- name: GetRefundPaymentID :one
SELECT payment_id FROM refunds WHERE id = @id AND company_id = @company_id;

-- name: ReverseRefund :execrows
WITH reversed AS (
    UPDATE refunds SET reversed_at = transaction_time(), reversal_reason = @reason
    WHERE refunds.id = @id AND refunds.company_id = @company_id AND refunds.reversed_at IS NULL
    RETURNING payment_id, amount
)
UPDATE payments SET refunded_amount = refunded_amount - reversed.amount
FROM reversed
WHERE payments.id = reversed.payment_id AND payments.company_id = @company_id;

-- name: ListRefunds :many
SELECT * FROM refunds WHERE payment_id = ANY (@payment_ids::uuid[]) AND company_id = @company_id ORDER BY id;
