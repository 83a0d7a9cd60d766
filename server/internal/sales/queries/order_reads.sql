-- The two id queries select a page; ListOrderRows or ListOrders then reads it.

-- name: ListOpenOrderIDs :many
SELECT orders.id, orders.promised_date
FROM sales_orders AS orders
WHERE orders.company_id = @company_id AND orders.site_id = ANY (@site_ids::uuid[])
  AND orders.status IN ('confirmed', 'partially_shipped')
  AND (sqlc.narg(status)::text IS NULL
       OR (SELECT statuses.status FROM sales_order_statuses AS statuses WHERE statuses.id = orders.id) = sqlc.narg(status))
  AND (NOT @only_late::boolean OR EXISTS (
       SELECT FROM sales_order_lines AS lines
       WHERE lines.sales_order_id = orders.id AND lines.qty_open > 0
         AND lines.promised_date < (@site_dates::date[])[array_position(@site_ids::uuid[], orders.site_id)]))
  AND (sqlc.narg(customer_id)::uuid IS NULL OR orders.customer_id = sqlc.narg(customer_id))
  AND (sqlc.narg(quote_id)::uuid IS NULL OR orders.quote_id = sqlc.narg(quote_id))
  AND (sqlc.narg(item_id)::uuid IS NULL
       OR orders.id IN (SELECT lines.sales_order_id FROM sales_order_lines AS lines WHERE lines.item_id = sqlc.narg(item_id)))
  AND (sqlc.narg(pattern)::text IS NULL OR orders.search_text LIKE lower(sqlc.narg(pattern))
       OR orders.customer_id IN (SELECT id FROM partners WHERE partners.company_id = @company_id AND name ILIKE sqlc.narg(pattern)))
  AND (sqlc.narg(after_id)::uuid IS NULL
       OR (orders.promised_date, orders.id) > (sqlc.narg(after_date)::date, sqlc.narg(after_id)::uuid))
ORDER BY orders.promised_date, orders.id
LIMIT @row_limit;

-- name: ListNewestOrderIDs :many
WITH listed AS NOT MATERIALIZED (
    SELECT orders.* FROM sales_orders AS orders
    WHERE orders.company_id = @company_id AND orders.site_id = ANY (@site_ids::uuid[])
      AND (sqlc.narg(status)::text IS NULL OR orders.status = sqlc.narg(status))
      AND (sqlc.narg(customer_id)::uuid IS NULL OR orders.customer_id = sqlc.narg(customer_id))
      AND (sqlc.narg(quote_id)::uuid IS NULL OR orders.quote_id = sqlc.narg(quote_id))
      AND (sqlc.narg(item_id)::uuid IS NULL
           OR orders.id IN (SELECT lines.sales_order_id FROM sales_order_lines AS lines WHERE lines.item_id = sqlc.narg(item_id)))
      AND (sqlc.narg(after_id)::uuid IS NULL OR orders.id < sqlc.narg(after_id))
)
(SELECT id, promised_date FROM listed WHERE (sqlc.narg(pattern)::text IS NULL OR search_text LIKE lower(sqlc.narg(pattern)))
 ORDER BY id DESC LIMIT @row_limit)
UNION
(SELECT id, promised_date FROM listed WHERE sqlc.narg(pattern)::text IS NOT NULL
   AND customer_id IN (SELECT partners.id FROM partners WHERE partners.company_id = @company_id AND partners.name ILIKE sqlc.narg(pattern))
 ORDER BY id DESC LIMIT @row_limit)
ORDER BY id DESC
LIMIT @row_limit;

-- name: ListOrderRows :many
SELECT sqlc.embed(orders), customers.name AS customer_name, statuses.status,
       totals.qty, totals.qty_shipped, totals.earliest_open_date,
       (SELECT coalesce(sum(reserved.qty), 0) FROM stock_reservations AS reserved WHERE reserved.sales_order_id = orders.id)::numeric AS qty_reserved,
       (SELECT coalesce(sum((
            SELECT progress.qty_in_production FROM sales_order_line_progress AS progress WHERE progress.id = linked.line_id)), 0)
        FROM (SELECT DISTINCT sales_order_line_id AS line_id FROM work_orders WHERE so_id = orders.id AND is_open) AS linked
       )::numeric AS qty_in_production
FROM unnest(@ids::uuid[]) WITH ORDINALITY AS page (id, position)
JOIN sales_orders AS orders ON orders.id = page.id AND orders.company_id = @company_id
JOIN sales_order_statuses AS statuses ON statuses.id = orders.id AND statuses.company_id = orders.company_id
JOIN partners AS customers ON customers.id = orders.customer_id AND customers.company_id = orders.company_id
CROSS JOIN LATERAL (
    SELECT coalesce(sum(lines.qty_shipped + lines.qty_open) FILTER (WHERE NOT lines.is_service), 0)::numeric AS qty,
           coalesce(sum(lines.qty_shipped) FILTER (WHERE NOT lines.is_service), 0)::numeric AS qty_shipped,
           coalesce(min(lines.promised_date) FILTER (WHERE lines.qty_open > 0), orders.promised_date)::date AS earliest_open_date
    FROM (
        SELECT qty_shipped, qty_open, promised_date,
               item_id IN (SELECT items.id FROM items WHERE items.company_id = @company_id AND items.type = 'service') AS is_service
        FROM sales_order_lines WHERE sales_order_id = orders.id
    ) AS lines
) AS totals
ORDER BY page.position;

-- name: SummarizeOrders :one
WITH unfinished AS MATERIALIZED (
    SELECT id, site_id, stored_status IN ('confirmed', 'partially_shipped') AS is_open, status
    FROM sales_order_statuses
    WHERE company_id = @company_id AND site_id = ANY (@site_ids::uuid[])
      AND stored_status IN ('draft', 'confirmed', 'partially_shipped', 'shipped')
)
SELECT sum_open_order_value(@company_id, @site_ids::uuid[], @currency_digits::integer)::numeric AS open_value,
       count(*) FILTER (WHERE is_open)::integer AS open_count,
       count(*) FILTER (WHERE status = 'confirmed')::integer AS confirmed_count,
       count(*) FILTER (WHERE status = 'in_production')::integer AS in_production_count,
       count(*) FILTER (WHERE status = 'ready')::integer AS ready_count,
       count(*) FILTER (WHERE status = 'partially_shipped')::integer AS partially_shipped_count,
       count(*) FILTER (WHERE status = 'draft')::integer AS draft_count,
       count(*) FILTER (WHERE status = 'shipped')::integer AS shipped_count,
       count(*) FILTER (WHERE is_open AND (id, site_id) IN (
           SELECT lines.sales_order_id, site_days.site_id
           FROM (SELECT unnest(@site_ids::uuid[]) AS site_id, unnest(@site_dates::date[]) AS today) AS site_days
           JOIN sales_order_lines AS lines ON lines.company_id = @company_id AND lines.qty_open > 0 AND lines.promised_date < site_days.today
       ))::integer AS late_count
FROM unfinished;

-- name: ListOrders :many
SELECT sqlc.embed(orders), statuses.status, customers.name AS customer_name,
       customers.email AS customer_email, customers.delivery_address
FROM unnest((SELECT @ids::uuid[])) WITH ORDINALITY AS page (id, position)
JOIN sales_orders AS orders ON orders.id = page.id AND orders.company_id = @company_id
JOIN sales_order_statuses AS statuses ON statuses.id = orders.id AND statuses.company_id = orders.company_id
JOIN customer_details AS customers ON customers.id = orders.customer_id AND customers.company_id = orders.company_id
WHERE orders.site_id = ANY (@site_ids::uuid[])
ORDER BY page.position;

-- name: ListOrderLines :many
SELECT sqlc.embed(lines), progress.qty_reserved, progress.qty_in_production,
       items.sku, items.name AS item_name, items.unit, items.has_integer_qty, items.barcode,
       (items.type = 'service')::boolean AS is_service,
       coalesce(stock.qty - stock.reserved_qty - stock.quarantine_qty, 0)::numeric AS available_qty,
       coalesce(round(stock.value / nullif(stock.qty, 0), 6), items.cost)::numeric AS unit_cost,
       EXISTS (SELECT FROM boms WHERE boms.item_id = lines.item_id AND boms.status = 'released') AS has_bom,
       (SELECT coalesce(sum(moves.value), 0)
        FROM shipment_lines
        JOIN shipments ON shipments.id = shipment_lines.shipment_id AND shipments.reversed_at IS NULL
        JOIN stock_moves AS moves ON moves.ref_id = shipments.id AND moves.ref_line_id = shipment_lines.id AND moves.reason = 'dispatch'
        WHERE lines.qty_shipped > 0 AND shipment_lines.sales_order_line_id = lines.id)::numeric AS dispatched_value
FROM sales_orders AS orders
JOIN sales_order_lines AS lines ON lines.sales_order_id = orders.id
JOIN sales_order_line_progress AS progress ON progress.id = lines.id AND progress.company_id = lines.company_id
JOIN items ON items.id = lines.item_id AND items.company_id = lines.company_id
LEFT JOIN stock_totals AS stock ON stock.item_id = lines.item_id AND stock.site_id = orders.site_id
WHERE orders.id = ANY ((SELECT @order_ids::uuid[])::uuid[]) AND orders.company_id = @company_id
ORDER BY lines.position;

-- name: ListOrderLinks :many
SELECT work_orders.so_id::uuid AS order_id, 'work_order'::text AS record_type, work_orders.id, work_orders.number,
       work_orders.status, work_orders.due_date AS date, work_orders.qty, items.name AS item_name
FROM work_orders
JOIN items ON items.id = work_orders.item_id AND items.company_id = work_orders.company_id
WHERE work_orders.so_id = ANY ((SELECT @order_ids::uuid[])::uuid[]) AND work_orders.company_id = @company_id
UNION ALL
SELECT shipments.sales_order_id, 'shipment', shipments.id, shipments.number,
       CASE WHEN shipments.reversed_at IS NULL THEN 'shipped' ELSE 'reversed' END,
       (shipments.at AT TIME ZONE sites.timezone)::date, 0, ''
FROM shipments
JOIN sites ON sites.id = shipments.site_id AND sites.company_id = shipments.company_id
WHERE shipments.sales_order_id = ANY ((SELECT @order_ids::uuid[])::uuid[]) AND shipments.company_id = @company_id
UNION ALL
SELECT invoices.so_id, 'invoice', invoices.id, invoices.number, invoices.status, invoices.issue_date, 0, ''
FROM invoices
WHERE invoices.so_id = ANY ((SELECT @order_ids::uuid[])::uuid[]) AND invoices.company_id = @company_id
UNION ALL
SELECT orders.id, 'quote', quotes.id, quotes.number, quotes.status, (quotes.created_at AT TIME ZONE sites.timezone)::date, 0, ''
FROM sales_orders AS orders
JOIN quotes ON quotes.id = orders.quote_id AND quotes.company_id = orders.company_id
JOIN sites ON sites.id = quotes.site_id AND sites.company_id = quotes.company_id
WHERE orders.id = ANY ((SELECT @order_ids::uuid[])::uuid[]) AND orders.company_id = @company_id
ORDER BY record_type DESC, id;
