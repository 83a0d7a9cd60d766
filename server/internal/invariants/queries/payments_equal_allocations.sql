SELECT format('payment %s has allocated_amount %s, but its allocations total %s', payments.id, payments.allocated_amount, coalesce(allocated.amount, 0))
FROM payments
LEFT JOIN (SELECT payment_id, sum(amount) AS amount FROM payment_allocations GROUP BY payment_id) AS allocated ON allocated.payment_id = payments.id
WHERE payments.allocated_amount <> coalesce(allocated.amount, 0)
