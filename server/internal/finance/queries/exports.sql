-- name: ExportInvoices :many
SELECT documents.type, documents.number, documents.issue_date, documents.taxes, invoices.number AS invoice_number,
       invoices.due_date, invoices.customer_name, invoices.customer_tax_id, invoices.customer_reference,
       orders.number AS so_number, sites.name AS site_name
FROM (
    SELECT 'invoice'::text AS type, id, company_id, site_id, id AS invoice_id, number, issue_date, taxes FROM invoices
    UNION ALL
    SELECT 'credit_note', id, company_id, site_id, invoice_id, number, issue_date, taxes FROM credit_notes
) AS documents
JOIN invoices ON invoices.id = documents.invoice_id AND invoices.company_id = documents.company_id
JOIN sales_orders AS orders ON orders.id = invoices.so_id AND orders.company_id = invoices.company_id
JOIN sites ON sites.id = invoices.site_id AND sites.company_id = invoices.company_id
WHERE invoices.company_id = @company_id AND documents.site_id = ANY (@site_ids::uuid[])
  AND (sqlc.narg(from_date)::date IS NULL OR documents.issue_date >= sqlc.narg(from_date))
  AND (sqlc.narg(to_date)::date IS NULL OR documents.issue_date <= sqlc.narg(to_date))
ORDER BY documents.issue_date, documents.id;

-- A reversal is a row of its own, on the day of the reversal, so an exported period never changes its sum.
-- name: ExportPayments :many
WITH transfers AS (
    SELECT id, id AS payment_id, 'payment'::text AS type, 'reversal'::text AS reversal_type, received_date AS date, reference,
           amount, reversed_at, reversal_reason
    FROM payments WHERE payments.company_id = @company_id
    UNION ALL
    SELECT id, payment_id, 'refund', 'refund_reversal', paid_date, reference, -amount, reversed_at, reversal_reason
    FROM refunds WHERE refunds.company_id = @company_id
)
SELECT entries.is_reversal, entries.date, transfers.type, transfers.reversal_type, transfers.reference, transfers.amount,
       transfers.reversal_reason, customers.name AS customer_name, sites.name AS site_name,
       (SELECT coalesce(string_agg(invoices.number, ' ' ORDER BY invoices.id), '')
        FROM payment_allocations AS allocations JOIN invoices ON invoices.id = allocations.invoice_id
        WHERE allocations.payment_id = transfers.id AND allocations.amount > 0)::text AS invoice_numbers
FROM transfers
JOIN payments ON payments.id = transfers.payment_id
JOIN partners AS customers ON customers.id = payments.customer_id AND customers.company_id = payments.company_id
JOIN sites ON sites.id = payments.site_id AND sites.company_id = payments.company_id
CROSS JOIN LATERAL (
    SELECT false AS is_reversal, transfers.date::date AS date
    UNION ALL
    SELECT true, timezone(sites.timezone, transfers.reversed_at)::date WHERE transfers.reversed_at IS NOT NULL
) AS entries
WHERE payments.company_id = @company_id AND payments.site_id = ANY (@site_ids::uuid[])
  AND (sqlc.narg(from_date)::date IS NULL OR entries.date >= sqlc.narg(from_date))
  AND (sqlc.narg(to_date)::date IS NULL OR entries.date <= sqlc.narg(to_date))
ORDER BY entries.date, transfers.id, entries.is_reversal;
