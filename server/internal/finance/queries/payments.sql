-- name: LockCustomerAccount :exec
SELECT pg_advisory_xact_lock(hashtextextended('customer account ' || @customer_id::uuid, 0));

-- name: InsertPayment :exec
INSERT INTO payments (id, company_id, site_id, customer_id, received_date, reference, amount)
VALUES (@id, @company_id, @site_id, @customer_id, @received_date, @reference, @amount);

-- name: ListInvoicesByID :many
SELECT * FROM invoices WHERE id = ANY (@ids::uuid[]) AND company_id = @company_id AND site_id = ANY (@site_ids::uuid[]);

-- name: ListUnallocatedPayments :many
SELECT id, unallocated_amount AS amount FROM payments
WHERE company_id = @company_id AND site_id = @site_id AND customer_id = @customer_id AND unallocated_amount > 0
ORDER BY received_date, id;

-- name: ListNewestAllocations :many
SELECT payments.id, allocations.amount
FROM payment_allocations AS allocations
JOIN payments ON payments.id = allocations.payment_id AND payments.company_id = allocations.company_id
WHERE allocations.invoice_id = @invoice_id AND allocations.company_id = @company_id AND payments.reversed_at IS NULL
ORDER BY allocations.id DESC;

-- ChangeAllocations adds signed amounts to allocations, and to the totals of their payments and invoices.
-- name: ChangeAllocations :exec
WITH changes AS (
    SELECT unnest(@payment_ids::uuid[]) AS payment_id, unnest(@invoice_ids::uuid[]) AS invoice_id, unnest(@amounts::numeric[]) AS amount
), changed_allocations AS (
    INSERT INTO payment_allocations (company_id, payment_id, invoice_id, amount)
    SELECT @company_id, changes.payment_id, changes.invoice_id, coalesce(stored.amount, 0) + changes.amount
    FROM changes LEFT JOIN payment_allocations AS stored USING (payment_id, invoice_id)
    ON CONFLICT (payment_id, invoice_id) DO UPDATE SET amount = excluded.amount
), changed_payments AS (
    UPDATE payments SET allocated_amount = allocated_amount + (SELECT sum(changes.amount) FROM changes WHERE changes.payment_id = payments.id)
    WHERE payments.id = ANY (@payment_ids::uuid[]) AND payments.company_id = @company_id
)
UPDATE invoices SET paid_amount = paid_amount + (SELECT sum(changes.amount) FROM changes WHERE changes.invoice_id = invoices.id)
WHERE invoices.id = ANY (@invoice_ids::uuid[]) AND invoices.company_id = @company_id;

-- name: MarkPaymentReversed :execrows
UPDATE payments SET reversed_at = transaction_time(), reversal_reason = @reason
WHERE id = @id AND company_id = @company_id AND reversed_at IS NULL;

-- name: SubtractPaymentFromInvoices :many
UPDATE invoices SET paid_amount = paid_amount - allocations.amount
FROM payment_allocations AS allocations
WHERE allocations.payment_id = @payment_id AND invoices.id = allocations.invoice_id AND invoices.company_id = @company_id
RETURNING invoices.id;

-- name: ListPayments :many
SELECT sqlc.embed(payments), customers.name AS customer_name, derived.status
FROM payments
JOIN partners AS customers ON customers.id = payments.customer_id AND customers.company_id = payments.company_id
CROSS JOIN LATERAL (
    SELECT (CASE WHEN payments.reversed_at IS NOT NULL THEN 'reversed'
                 WHEN payments.unallocated_amount > 0 THEN 'unallocated' ELSE 'allocated' END)::text AS status
) AS derived
WHERE payments.company_id = @company_id AND payments.site_id = ANY (@site_ids::uuid[])
  AND (sqlc.narg(id)::uuid IS NULL OR payments.id = sqlc.narg(id))
  AND (sqlc.narg(status)::text IS NULL OR derived.status = sqlc.narg(status))
  AND (sqlc.narg(customer_id)::uuid IS NULL OR payments.customer_id = sqlc.narg(customer_id))
  AND (sqlc.narg(pattern)::text IS NULL OR payments.search_text LIKE lower(sqlc.narg(pattern))
       OR payments.customer_id IN (SELECT partners.id FROM partners WHERE partners.company_id = @company_id AND partners.name ILIKE sqlc.narg(pattern)))
  AND (sqlc.narg(after_id)::uuid IS NULL OR payments.id < sqlc.narg(after_id))
ORDER BY payments.id DESC
LIMIT @row_limit;

-- name: ListPaymentAllocations :many
SELECT allocations.payment_id, allocations.invoice_id, invoices.number AS invoice_number, allocations.amount
FROM payment_allocations AS allocations
JOIN invoices ON invoices.id = allocations.invoice_id AND invoices.company_id = allocations.company_id
WHERE allocations.payment_id = ANY (@payment_ids::uuid[]) AND allocations.company_id = @company_id AND allocations.amount > 0
ORDER BY invoices.id;
