SELECT format('%s has credited_amount %s, but its credit notes total %s', invoices.number, invoices.credited_amount, coalesce(credited.amount, 0))
FROM invoices
LEFT JOIN (SELECT invoice_id, sum(amount) AS amount FROM credit_notes GROUP BY invoice_id) AS credited ON credited.invoice_id = invoices.id
WHERE invoices.credited_amount <> coalesce(credited.amount, 0)
