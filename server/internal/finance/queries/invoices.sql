-- name: InsertInvoice :exec
INSERT INTO invoices (
    id, company_id, site_id, number, so_id, customer_id, issue_date, due_date, seller_name, seller_address, seller_tax_id,
    customer_name, customer_tax_id, customer_reference, billing_address, shipping_address, net_amount, taxes, tax_amount, amount)
SELECT @id, companies.id, @site_id, @number, @so_id, customers.id, @issue_date::date, sqlc.arg(issue_date)::date + customers.terms_days,
       companies.name, companies.address, companies.tax_id, customers.name, customers.tax_id, @customer_reference,
       customers.billing_address, customers.shipping_address, @net_amount, @taxes, @tax_amount, @amount
FROM companies
JOIN partners AS customers ON customers.company_id = companies.id
WHERE companies.id = @company_id AND customers.id = @customer_id;

-- name: InsertInvoiceLines :copyfrom
INSERT INTO invoice_lines (
    company_id, invoice_id, position, sales_order_line_id, item_id, sku, item_name, unit, qty, price, discount_pct,
    tax_rate_pct, net_amount)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13);

-- name: GetInvoice :one
SELECT sqlc.embed(invoices), orders.number AS so_number, customers.email AS customer_email,
       (SELECT coalesce(sum(payments.unallocated_amount), 0) FROM payments
        WHERE payments.site_id = invoices.site_id AND payments.customer_id = invoices.customer_id
          AND payments.unallocated_amount > 0)::numeric AS customer_credit
FROM invoices
JOIN sales_orders AS orders ON orders.id = invoices.so_id AND orders.company_id = invoices.company_id
JOIN customer_details AS customers ON customers.id = invoices.customer_id AND customers.company_id = invoices.company_id
WHERE invoices.id = @id AND invoices.company_id = @company_id AND invoices.site_id = ANY (@site_ids::uuid[]);

-- name: ListInvoiceLines :many
SELECT sqlc.embed(lines), items.has_integer_qty
FROM invoice_lines AS lines
JOIN items ON items.id = lines.item_id AND items.company_id = lines.company_id
WHERE lines.invoice_id = @invoice_id AND lines.company_id = @company_id
ORDER BY lines.position;

-- name: ListInvoiceSettlements :many
SELECT 'payment' AS type, payments.id, payments.reference, payments.received_date AS date, allocations.amount,
       (payments.reversed_at IS NOT NULL)::boolean AS is_reversed
FROM payment_allocations AS allocations
JOIN payments ON payments.id = allocations.payment_id AND payments.company_id = allocations.company_id
WHERE allocations.invoice_id = @invoice_id AND allocations.company_id = @company_id AND allocations.amount > 0
UNION ALL
SELECT 'credit_note', notes.id, notes.number, notes.issue_date, notes.amount, false
FROM credit_notes AS notes
WHERE notes.invoice_id = @invoice_id AND notes.company_id = @company_id
ORDER BY date, id;

-- name: ListInvoices :many
SELECT sqlc.embed(invoices), due.days_past_due
FROM invoices
JOIN sites ON sites.id = invoices.site_id AND sites.company_id = invoices.company_id
CROSS JOIN LATERAL (SELECT (timezone(sites.timezone, @now::timestamptz)::date - invoices.due_date)::integer AS days_past_due) AS due
WHERE invoices.company_id = @company_id AND invoices.site_id = ANY (@site_ids::uuid[])
  AND (NOT @only_unpaid::boolean OR invoices.open_amount > 0)
  AND (sqlc.narg(status)::text IS NULL OR invoices.status = sqlc.narg(status))
  AND (sqlc.narg(min_days)::integer IS NULL OR due.days_past_due BETWEEN sqlc.narg(min_days) AND sqlc.narg(max_days)::integer)
  AND (sqlc.narg(customer_id)::uuid IS NULL OR invoices.customer_id = sqlc.narg(customer_id))
  AND (sqlc.narg(so_id)::uuid IS NULL OR invoices.so_id = sqlc.narg(so_id))
  AND (sqlc.narg(pattern)::text IS NULL OR invoices.search_text LIKE lower(sqlc.narg(pattern)))
  AND (sqlc.narg(after_id)::uuid IS NULL OR invoices.id < sqlc.narg(after_id))
ORDER BY invoices.id DESC
LIMIT @row_limit;

-- name: SumOpenAmountsByAge :many
SELECT (timezone(sites.timezone, @now::timestamptz)::date - invoices.due_date)::integer AS days_past_due,
       sum(invoices.open_amount)::numeric AS open_amount, count(*) AS invoice_count
FROM invoices
JOIN sites ON sites.id = invoices.site_id AND sites.company_id = invoices.company_id
WHERE invoices.company_id = @company_id AND invoices.site_id = ANY (@site_ids::uuid[]) AND invoices.open_amount > 0
  AND (sqlc.narg(customer_id)::uuid IS NULL OR invoices.customer_id = sqlc.narg(customer_id))
GROUP BY days_past_due;

-- name: SummarizeCustomers :one
SELECT (SELECT coalesce(sum(payments.unallocated_amount), 0) FROM payments
        WHERE payments.company_id = @company_id AND payments.site_id = ANY (@site_ids::uuid[]) AND payments.unallocated_amount > 0
          AND (sqlc.narg(customer_id)::uuid IS NULL OR payments.customer_id = sqlc.narg(customer_id)))::numeric AS customer_credit,
       (SELECT count(DISTINCT orders.id)
        FROM sales_order_lines AS lines
        JOIN sales_orders AS orders ON orders.id = lines.sales_order_id AND orders.company_id = lines.company_id
        WHERE lines.company_id = @company_id AND lines.qty_shipped > lines.qty_invoiced AND orders.site_id = ANY (@site_ids::uuid[])
          AND orders.status IN ('partially_shipped', 'shipped')
          AND (sqlc.narg(customer_id)::uuid IS NULL OR orders.customer_id = sqlc.narg(customer_id))) AS uninvoiced_order_count;
