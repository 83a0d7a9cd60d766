-- name: ListOrderIDs :many
WITH listed AS NOT MATERIALIZED (
    SELECT orders.* FROM purchase_orders AS orders
    WHERE orders.company_id = @company_id AND orders.site_id = ANY (@site_ids::uuid[])
      AND (sqlc.narg(status)::text IS NULL OR orders.status = sqlc.narg(status))
      AND (sqlc.narg(supplier_id)::uuid IS NULL OR orders.supplier_id = sqlc.narg(supplier_id))
      AND (sqlc.narg(item_id)::uuid IS NULL
           OR orders.id IN (SELECT purchase_order_id FROM purchase_order_lines WHERE item_id = sqlc.narg(item_id)))
      AND (sqlc.narg(after_id)::uuid IS NULL OR orders.id < sqlc.narg(after_id))
)
(SELECT id FROM listed WHERE (sqlc.narg(pattern)::text IS NULL OR number LIKE upper(narrow_code_pattern(sqlc.narg(pattern))))
 ORDER BY id DESC LIMIT @row_limit)
UNION
(SELECT id FROM listed WHERE sqlc.narg(pattern)::text IS NOT NULL
   AND supplier_id IN (SELECT partners.id FROM partners WHERE partners.company_id = @company_id AND partners.name ILIKE sqlc.narg(pattern))
 ORDER BY id DESC LIMIT @row_limit)
ORDER BY id DESC
LIMIT @row_limit;

-- name: ListOpenOrderKeys :many
SELECT orders.id, due.next_expected_date
FROM purchase_orders AS orders
JOIN sites ON sites.id = orders.site_id AND sites.company_id = orders.company_id
JOIN partners AS suppliers ON suppliers.id = orders.supplier_id AND suppliers.company_id = orders.company_id
CROSS JOIN LATERAL (
    SELECT min(lines.expected_date)::date AS next_expected_date,
           bool_or(lines.item_id = sqlc.narg(item_id)::uuid) AS has_item
    FROM purchase_order_lines AS lines
    WHERE lines.purchase_order_id = orders.id AND lines.qty_open > 0
) AS due
WHERE orders.company_id = @company_id AND orders.site_id = ANY (@site_ids::uuid[])
  AND orders.status = ANY (@statuses::text[]) AND due.next_expected_date IS NOT NULL
  AND (sqlc.narg(supplier_id)::uuid IS NULL OR orders.supplier_id = sqlc.narg(supplier_id))
  AND (sqlc.narg(item_id)::uuid IS NULL OR due.has_item)
  AND (sqlc.narg(pattern)::text IS NULL OR orders.number ILIKE sqlc.narg(pattern) OR suppliers.name ILIKE sqlc.narg(pattern))
  AND (NOT @only_late::boolean OR due.next_expected_date < timezone(sites.timezone, @now::timestamptz)::date)
  AND (NOT @only_due_today::boolean OR due.next_expected_date = timezone(sites.timezone, @now::timestamptz)::date)
  AND (sqlc.narg(after_id)::uuid IS NULL
       OR (due.next_expected_date, orders.id) > (sqlc.narg(after_date)::date, sqlc.narg(after_id)::uuid))
ORDER BY due.next_expected_date, orders.id
LIMIT @row_limit;

-- name: SummarizeOpenOrders :one
SELECT count(*) AS open_count,
       count(*) FILTER (WHERE orders.status = 'draft') AS draft_count,
       count(*) FILTER (WHERE orders.status = 'partial') AS partial_count,
       count(*) FILTER (WHERE orders.status <> 'draft' AND due.late_days = 0) AS due_today_count,
       count(*) FILTER (WHERE orders.status <> 'draft' AND due.late_days > 0) AS late_count,
       coalesce(sum(due.open_value) FILTER (WHERE orders.status <> 'draft'), 0)::numeric AS open_value
FROM purchase_orders AS orders
JOIN sites ON sites.id = orders.site_id AND sites.company_id = orders.company_id
CROSS JOIN LATERAL (
    SELECT timezone(sites.timezone, @now::timestamptz)::date - min(lines.expected_date) AS late_days,
           sum(round(lines.qty_open * lines.price, @currency_digits::integer)) AS open_value
    FROM purchase_order_lines AS lines
    WHERE lines.purchase_order_id = orders.id AND lines.qty_open > 0
) AS due
WHERE orders.company_id = @company_id AND orders.site_id = ANY (@site_ids::uuid[])
  AND orders.status IN ('draft', 'sent', 'partial')
  AND (sqlc.narg(supplier_id)::uuid IS NULL OR orders.supplier_id = sqlc.narg(supplier_id));

-- name: ListOrdersByID :many
SELECT sqlc.embed(orders), suppliers.name AS supplier_name,
       coalesce(jsonb_path_query_first(suppliers.contacts, '$[*].email') #>> '{}', '')::text AS supplier_email
FROM purchase_orders AS orders
JOIN partners AS suppliers ON suppliers.id = orders.supplier_id AND suppliers.company_id = orders.company_id
WHERE orders.id = ANY ((SELECT @ids::uuid[])::uuid[]) AND orders.company_id = @company_id AND orders.site_id = ANY (@site_ids::uuid[])
ORDER BY array_position(@ids::uuid[], orders.id);

-- name: ListOrderLines :many
SELECT sqlc.embed(lines), items.sku, items.name AS item_name, items.barcode, items.unit, items.has_integer_qty,
       (items.type = 'service')::boolean AS is_service,
       (SELECT count(*) > 0 FROM receipt_lines WHERE purchase_order_line_id = lines.id)::boolean AS has_receipts,
       locations.id AS suggested_location_id, locations.code AS suggested_location_code
FROM purchase_orders AS orders
JOIN purchase_order_lines AS lines ON lines.purchase_order_id = orders.id
JOIN items ON items.id = lines.item_id AND items.company_id = lines.company_id
LEFT JOIN locations ON locations.company_id = orders.company_id AND NOT locations.archived AND locations.id = (
    SELECT lots.location_id FROM stock_lots AS lots
    WHERE lines.qty_open > 0 AND lots.item_id = lines.item_id AND lots.site_id = orders.site_id
      AND lots.is_stocked AND lots.qty > lots.quarantine_qty
    ORDER BY lots.received_at DESC, lots.id DESC LIMIT 1)
WHERE orders.id = ANY ((SELECT @order_ids::uuid[])::uuid[]) AND orders.company_id = @company_id
ORDER BY lines.position;

-- name: ListLastPrices :many
SELECT DISTINCT ON (supplier_id, item_id) supplier_id, item_id, price
FROM ordered_prices
WHERE company_id = @company_id AND site_id = ANY (@site_ids::uuid[]) AND supplier_id = ANY (@supplier_ids::uuid[])
ORDER BY supplier_id, item_id, purchase_order_id DESC, position DESC;

-- name: GetSiteAddress :one
SELECT address FROM sites WHERE id = @id AND company_id = @company_id;
