SELECT format('payment %s has refunded_amount %s, but its refunds total %s', payments.id, payments.refunded_amount, coalesce(refunded.amount, 0))
FROM payments
LEFT JOIN (
    SELECT payment_id, sum(amount) AS amount FROM refunds WHERE reversed_at IS NULL GROUP BY payment_id
) AS refunded ON refunded.payment_id = payments.id
WHERE payments.refunded_amount <> coalesce(refunded.amount, 0)
