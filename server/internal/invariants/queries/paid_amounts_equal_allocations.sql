SELECT format('%s has paid_amount %s, but its allocations total %s', invoices.number, invoices.paid_amount, coalesce(paid.amount, 0))
FROM invoices
LEFT JOIN (
    SELECT invoice_id, sum(allocations.amount) AS amount
    FROM payment_allocations AS allocations JOIN payments ON payments.id = allocations.payment_id
    WHERE payments.reversed_at IS NULL
    GROUP BY invoice_id
) AS paid ON paid.invoice_id = invoices.id
WHERE invoices.paid_amount <> coalesce(paid.amount, 0)
