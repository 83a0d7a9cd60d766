-- name: ListPartners :many
SELECT sqlc.embed(partners), lower(name)::text AS sort_name
FROM partners
WHERE company_id = @company_id AND archived = @archived
  AND (sqlc.narg(kind)::text IS NULL OR kind IN (sqlc.narg(kind), 'both'))
  AND (sqlc.narg(pattern)::text IS NULL OR name ILIKE sqlc.narg(pattern) OR tax_id ILIKE sqlc.narg(pattern)
       OR EXISTS (SELECT FROM jsonb_array_elements(contacts) AS contact
                  WHERE concat_ws(' ', contact ->> 'name', contact ->> 'email', contact ->> 'phone') ILIKE sqlc.narg(pattern)))
  AND (sqlc.narg(after_id)::uuid IS NULL OR (lower(name), id) > (sqlc.narg(after_name)::text, sqlc.narg(after_id)::uuid))
ORDER BY lower(name), id
LIMIT @row_limit;

-- name: GetPartner :one
SELECT * FROM partners WHERE id = @id AND company_id = @company_id;

-- name: LockPartner :one
SELECT * FROM partners WHERE id = @id AND company_id = @company_id FOR NO KEY UPDATE;

-- name: ListOpenOrders :many
SELECT 'sales_order'::text AS record_type, sales.id, sales.site_id, sales.number, sales.promised_date AS due_date, sales.total
FROM sales_orders AS sales
WHERE @include_sales::boolean AND sales.customer_id = @partner_id AND sales.company_id = @company_id
  AND sales.site_id = ANY (@site_ids::uuid[]) AND sales.status IN ('confirmed', 'partially_shipped')
UNION ALL
SELECT 'purchase_order', purchases.id, purchases.site_id, purchases.number, purchases.expected_date, purchases.total
FROM purchase_orders AS purchases
WHERE @include_purchases::boolean AND purchases.supplier_id = @partner_id AND purchases.company_id = @company_id
  AND purchases.site_id = ANY (@site_ids::uuid[]) AND purchases.status IN ('sent', 'partial')
ORDER BY due_date, number
LIMIT 50;

-- site_dates holds today's date at each of site_ids.
-- name: GetCustomerBalance :one
SELECT (coalesce(sum(invoices.open_amount), 0) - (
           SELECT coalesce(sum(payments.unallocated_amount), 0) FROM payments
           WHERE payments.customer_id = @customer_id AND payments.company_id = @company_id
             AND payments.site_id = ANY (@site_ids::uuid[])))::numeric AS balance,
       coalesce(sum(invoices.open_amount) FILTER (
           WHERE invoices.due_date < (@site_dates::date[])[array_position(@site_ids::uuid[], invoices.site_id)]), 0)::numeric AS overdue_balance
FROM invoices
WHERE invoices.customer_id = @customer_id AND invoices.company_id = @company_id AND invoices.site_id = ANY (@site_ids::uuid[]);

-- name: InsertPartner :exec
INSERT INTO partners (id, company_id, kind, name, terms_days, contacts, billing_address, shipping_address, tax_id, tax_rate_pct)
VALUES (@id, @company_id, @kind, @name, @terms_days, @contacts, @billing_address, @shipping_address, @tax_id, @tax_rate_pct);

-- name: UpdatePartner :exec
UPDATE partners
SET kind = $3, name = $4, terms_days = $5, contacts = $6, billing_address = $7, shipping_address = $8, tax_id = $9,
    tax_rate_pct = $10, version = version + 1
WHERE id = $1 AND company_id = $2;

-- name: SetPartnerArchived :exec
UPDATE partners SET archived = @archived, version = version + 1 WHERE id = @id AND company_id = @company_id;

-- name: DeletePartner :one
DELETE FROM partners WHERE id = @id AND company_id = @company_id RETURNING id;
