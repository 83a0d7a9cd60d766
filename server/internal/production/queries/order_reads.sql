-- name: ListWorkOrders :many
SELECT sqlc.embed(work_orders), items.sku, items.name AS item_name, items.unit, items.has_integer_qty,
       boms.revision AS bom_revision, sales_orders.number AS so_number, companies.scrap_reasons
FROM work_orders
JOIN items ON items.id = work_orders.item_id AND items.company_id = work_orders.company_id
JOIN boms ON boms.id = work_orders.bom_id AND boms.company_id = work_orders.company_id
JOIN companies ON companies.id = work_orders.company_id
LEFT JOIN sales_orders ON sales_orders.id = work_orders.so_id AND sales_orders.company_id = work_orders.company_id
WHERE work_orders.company_id = @company_id AND work_orders.site_id = ANY (@site_ids::uuid[])
  AND work_orders.id = ANY ((SELECT @ids::uuid[])::uuid[])
ORDER BY array_position(@ids::uuid[], work_orders.id);

-- name: SearchWorkOrders :many
WITH listed AS NOT MATERIALIZED (
    SELECT orders.*, (CASE WHEN @only_open::boolean THEN orders.due_date END)::date AS open_due_date,
           (CASE WHEN @only_open::boolean THEN orders.id END)::uuid AS open_id
    FROM work_orders AS orders
    WHERE orders.company_id = @company_id AND orders.site_id = ANY (@site_ids::uuid[])
      AND (NOT @only_open::boolean OR orders.is_open)
      AND (sqlc.narg(statuses)::text[] IS NULL OR orders.status = ANY (sqlc.narg(statuses)::text[]))
      AND (NOT @only_late::boolean OR orders.due_date < (@site_dates::date[])[array_position(@site_ids::uuid[], orders.site_id)])
      AND (sqlc.narg(item_id)::uuid IS NULL OR orders.item_id = sqlc.narg(item_id))
      AND (sqlc.narg(so_id)::uuid IS NULL OR orders.so_id = sqlc.narg(so_id))
      AND (sqlc.narg(after_id)::uuid IS NULL OR CASE
          WHEN @only_open::boolean THEN (orders.due_date, orders.id) > (sqlc.narg(after_due_date)::date, sqlc.narg(after_id)::uuid)
          ELSE orders.id < sqlc.narg(after_id)::uuid END)
), page AS (
    (SELECT id, due_date, open_due_date, open_id FROM listed WHERE (sqlc.narg(pattern)::text IS NULL OR number LIKE upper(narrow_code_pattern(sqlc.narg(pattern))))
     ORDER BY open_due_date, open_id, id DESC LIMIT @row_limit)
    UNION
    (SELECT id, due_date, open_due_date, open_id FROM listed WHERE sqlc.narg(pattern)::text IS NOT NULL
       AND item_id IN (SELECT items.id FROM items WHERE items.company_id = @company_id AND items.search_text LIKE lower(sqlc.narg(pattern)))
     ORDER BY open_due_date, open_id, id DESC LIMIT @row_limit)
)
SELECT id, due_date FROM page ORDER BY open_due_date, open_id, id DESC LIMIT @row_limit;

-- name: CountOpenWorkOrders :one
SELECT count(*)::integer AS open_count,
       (count(*) FILTER (WHERE status = 'planned'))::integer AS planned_count,
       (count(*) FILTER (WHERE due_date < (@site_dates::date[])[array_position(@site_ids::uuid[], site_id)]))::integer AS late_count
FROM work_orders
WHERE company_id = @company_id AND site_id = ANY (@site_ids::uuid[]) AND is_open;

-- name: ListComponents :many
SELECT sqlc.embed(work_order_components), items.sku, items.name AS item_name, items.unit, items.has_integer_qty,
       coalesce((SELECT totals.qty - totals.quarantine_qty - totals.reserved_qty FROM stock_totals AS totals
                 WHERE totals.item_id = work_order_components.item_id AND totals.site_id = orders.site_id), 0)::numeric AS available_qty
FROM work_orders AS orders
JOIN work_order_components ON work_order_components.wo_id = orders.id
CROSS JOIN LATERAL (
    SELECT sku, name, unit, has_integer_qty FROM items WHERE items.id = work_order_components.item_id OFFSET 0
) AS items
WHERE orders.company_id = @company_id AND orders.id = ANY ((SELECT @wo_ids::uuid[])::uuid[])
ORDER BY work_order_components.wo_id, work_order_components.position;

-- name: ListOperations :many
SELECT sqlc.embed(work_order_operations), work_centres.name AS work_centre_name, users.name AS operator_name
FROM work_order_operations
LEFT JOIN work_centres ON work_centres.id = work_order_operations.work_centre_id
    AND work_centres.company_id = work_order_operations.company_id
LEFT JOIN users ON users.id = work_order_operations.operator_id AND users.company_id = work_order_operations.company_id
WHERE work_order_operations.company_id = @company_id AND work_order_operations.wo_id = ANY ((SELECT @wo_ids::uuid[])::uuid[])
ORDER BY work_order_operations.wo_id, work_order_operations.seq;
