-- site_dates holds today's date at each of site_ids.

-- name: ListQuotes :many
SELECT sqlc.embed(quotes), customers.name AS customer_name,
       derive_quote_status(
           quotes.status, quotes.valid_until, (@site_dates::date[])[array_position(@site_ids::uuid[], quotes.site_id)])::text AS status
FROM quotes
JOIN partners AS customers ON customers.id = quotes.customer_id AND customers.company_id = quotes.company_id
WHERE quotes.company_id = @company_id AND quotes.site_id = ANY (@site_ids::uuid[])
  AND (cardinality(@statuses::text[]) = 0 OR derive_quote_status(
       quotes.status, quotes.valid_until, (@site_dates::date[])[array_position(@site_ids::uuid[], quotes.site_id)]) = ANY (@statuses::text[]))
  AND (sqlc.narg(customer_id)::uuid IS NULL OR quotes.customer_id = sqlc.narg(customer_id))
  AND (sqlc.narg(pattern)::text IS NULL OR quotes.search_text LIKE lower(sqlc.narg(pattern))
       OR quotes.customer_id IN (SELECT partners.id FROM partners WHERE partners.company_id = @company_id AND partners.name ILIKE sqlc.narg(pattern)))
  AND (sqlc.narg(after_id)::uuid IS NULL OR quotes.id < sqlc.narg(after_id))
ORDER BY quotes.id DESC
LIMIT @row_limit;

-- name: SummarizeQuotes :one
SELECT coalesce(sum(total) FILTER (WHERE status IN ('draft', 'sent')), 0)::numeric AS open_value,
       count(*) FILTER (WHERE status = 'draft')::integer AS draft_count,
       count(*) FILTER (WHERE status = 'sent')::integer AS sent_count,
       count(*) FILTER (WHERE status = 'expired')::integer AS expired_count,
       count(*) FILTER (WHERE status = 'accepted')::integer AS accepted_count,
       count(*) FILTER (WHERE status = 'rejected')::integer AS rejected_count
FROM (
    SELECT total, derive_quote_status(status, valid_until, (@site_dates::date[])[array_position(@site_ids::uuid[], site_id)]) AS status
    FROM quotes WHERE company_id = @company_id AND site_id = ANY (@site_ids::uuid[])
) AS site_quotes;

-- name: GetQuote :one
SELECT sqlc.embed(quotes), customers.name AS customer_name, customers.email AS customer_email,
       derive_quote_status(
           quotes.status, quotes.valid_until, (@site_dates::date[])[array_position(@site_ids::uuid[], quotes.site_id)])::text AS status,
       orders.id AS sales_order_id, orders.number AS sales_order_number
FROM quotes
JOIN customer_details AS customers ON customers.id = quotes.customer_id AND customers.company_id = quotes.company_id
LEFT JOIN sales_orders AS orders ON orders.quote_id = quotes.id
WHERE quotes.id = @id AND quotes.company_id = @company_id AND quotes.site_id = ANY (@site_ids::uuid[]);

-- name: ListQuoteLines :many
SELECT sqlc.embed(lines), items.sku, items.name AS item_name, items.unit, items.has_integer_qty, items.lead_time_days,
       (items.type = 'service')::boolean AS is_service,
       coalesce(stock.qty - stock.reserved_qty - stock.quarantine_qty, 0)::numeric AS available_qty,
       coalesce(round(stock.value / nullif(stock.qty, 0), 6), items.cost)::numeric AS unit_cost
FROM quote_lines AS lines
JOIN items ON items.id = lines.item_id AND items.company_id = lines.company_id
LEFT JOIN stock_totals AS stock ON stock.item_id = lines.item_id AND stock.site_id = @site_id
WHERE lines.quote_id = @quote_id AND lines.company_id = @company_id
ORDER BY lines.position;

-- name: LockQuote :exec
SELECT FROM quotes WHERE id = @id AND company_id = @company_id AND site_id = ANY (@site_ids::uuid[]) FOR NO KEY UPDATE;

-- An edit returns a sent quote to draft.
-- name: SaveQuote :exec
INSERT INTO quotes (id, company_id, site_id, number, customer_id, customer_reference, notes, valid_until, total)
VALUES (@id, @company_id, @site_id, @number, @customer_id, @customer_reference, @notes, @valid_until, @total)
ON CONFLICT (id, company_id) DO UPDATE
SET customer_id = excluded.customer_id, customer_reference = excluded.customer_reference, notes = excluded.notes,
    valid_until = excluded.valid_until, total = excluded.total, status = 'draft', version = quotes.version + 1;

-- name: SaveQuoteLine :batchexec
INSERT INTO quote_lines (id, company_id, quote_id, position, item_id, qty, price, discount_pct, tax_rate_pct)
VALUES (@id, @company_id, @quote_id, @position, @item_id, @qty, @price, @discount_pct, @tax_rate_pct)
ON CONFLICT (id, company_id) DO UPDATE
SET position = excluded.position, item_id = excluded.item_id, qty = excluded.qty, price = excluded.price,
    discount_pct = excluded.discount_pct, tax_rate_pct = excluded.tax_rate_pct;

-- name: DeleteOtherQuoteLines :exec
DELETE FROM quote_lines WHERE quote_id = @quote_id AND company_id = @company_id AND id <> ALL (@kept_ids::uuid[]);

-- name: SetQuoteStatus :exec
UPDATE quotes SET status = @status, version = version + 1 WHERE id = @id AND company_id = @company_id;

-- name: DeleteQuote :exec
DELETE FROM quotes WHERE id = @id AND company_id = @company_id;
