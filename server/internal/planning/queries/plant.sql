-- In these queries, NULL item_ids selects every item.

-- name: ListPlantItems :many
SELECT items.id, items.name, items.has_integer_qty, items.lead_time_days, items.min_order_qty, items.order_multiple,
       (CASE WHEN items.archived THEN 0 ELSE items.safety_stock END)::numeric AS safety_stock,
       coalesce(totals.qty - totals.quarantine_qty, 0)::numeric AS stock_qty,
       (items.type = 'finished' AND NOT items.archived)::boolean AS is_finished,
       boms.id AS bom_id
FROM items
LEFT JOIN stock_totals AS totals ON totals.item_id = items.id AND totals.site_id = @site_id
LEFT JOIN boms ON boms.item_id = items.id AND boms.status = 'released'
WHERE items.company_id = @company_id AND items.type <> 'service'
  AND (sqlc.narg(item_ids)::uuid[] IS NULL OR items.id = ANY (sqlc.narg(item_ids)::uuid[]));

-- name: ListPlantBomLines :many
SELECT boms.item_id AS parent_item_id, lines.item_id, lines.qty_per, lines.scrap_pct
FROM boms
JOIN bom_lines AS lines ON lines.bom_id = boms.id
WHERE boms.company_id = @company_id AND boms.status = 'released'
  AND (sqlc.narg(item_ids)::uuid[] IS NULL OR boms.item_id = ANY (sqlc.narg(item_ids)::uuid[]));

-- name: ListOpenSalesLines :many
SELECT lines.id, lines.sales_order_id, lines.item_id, lines.promised_date, lines.qty_open,
       coalesce(reservations.qty, 0)::numeric AS reserved_qty
FROM sales_orders AS orders
JOIN sales_order_lines AS lines ON lines.sales_order_id = orders.id
LEFT JOIN stock_reservations AS reservations ON reservations.sales_order_line_id = lines.id
WHERE orders.company_id = @company_id AND orders.site_id = @site_id
  AND orders.status IN ('confirmed', 'partially_shipped') AND lines.qty_open > 0
  AND (sqlc.narg(item_ids)::uuid[] IS NULL OR lines.item_id = ANY (sqlc.narg(item_ids)::uuid[]))
ORDER BY lines.promised_date, lines.position;

-- name: ListUnissuedComponents :many
SELECT orders.id AS wo_id, orders.item_id AS parent_item_id, orders.so_id, orders.start_date, components.item_id,
       (components.required_qty - components.issued_qty)::numeric AS qty
FROM work_orders AS orders
JOIN work_order_components AS components ON components.wo_id = orders.id
WHERE orders.company_id = @company_id AND orders.site_id = @site_id AND orders.is_open
  AND components.required_qty > components.issued_qty
  AND (sqlc.narg(item_ids)::uuid[] IS NULL OR components.item_id = ANY (sqlc.narg(item_ids)::uuid[]))
ORDER BY components.position;

-- name: ListOpenPurchaseLines :many
SELECT lines.purchase_order_id, lines.item_id, lines.expected_date, lines.qty_open
FROM purchase_orders AS orders
JOIN purchase_order_lines AS lines ON lines.purchase_order_id = orders.id
WHERE orders.company_id = @company_id AND orders.site_id = @site_id
  AND orders.status IN ('draft', 'sent', 'partial') AND lines.qty_open > 0
  AND (sqlc.narg(item_ids)::uuid[] IS NULL OR lines.item_id = ANY (sqlc.narg(item_ids)::uuid[]));

-- name: ListUnfinishedWorkOrders :many
-- An order is expected on its due date, or on its last scheduled day if that is later.
SELECT orders.id, orders.item_id, orders.sales_order_line_id,
       greatest(orders.due_date, orders.start_date, (
           SELECT max(allocations.date)
           FROM work_order_operations AS operations
           JOIN schedule_allocations AS allocations ON allocations.operation_id = operations.id
           WHERE operations.wo_id = orders.id AND allocations.order_start_date = orders.start_date))::date AS expected_date,
       (orders.qty - orders.good_qty - orders.scrap_qty)::numeric AS qty
FROM work_orders AS orders
WHERE orders.company_id = @company_id AND orders.site_id = @site_id AND orders.is_open
  AND orders.qty > orders.good_qty + orders.scrap_qty
  AND (sqlc.narg(item_ids)::uuid[] IS NULL OR orders.item_id = ANY (sqlc.narg(item_ids)::uuid[]))
ORDER BY expected_date;

-- name: ListStockAwaitingInspection :many
SELECT item_id, sum(qty)::numeric AS qty
FROM stock_holds
WHERE company_id = @company_id AND site_id = @site_id AND ref_type = 'inspection'
  AND (sqlc.narg(item_ids)::uuid[] IS NULL OR item_id = ANY (sqlc.narg(item_ids)::uuid[]))
GROUP BY item_id;

-- name: ListItemsWithDescendants :many
WITH RECURSIVE tree (item_id) AS (
    SELECT items.id FROM items WHERE items.company_id = @company_id AND items.id = ANY (@item_ids::uuid[])
    UNION
    SELECT lines.item_id
    FROM tree
    JOIN boms ON boms.item_id = tree.item_id AND boms.status = 'released'
    JOIN bom_lines AS lines ON lines.bom_id = boms.id
)
SELECT item_id::uuid FROM tree;

-- name: ListRoutings :many
SELECT boms.item_id, operations.work_centre_id, operations.minutes_per_unit
FROM boms
JOIN bom_operations AS operations ON operations.bom_id = boms.id
WHERE boms.company_id = @company_id AND boms.item_id = ANY (@item_ids::uuid[]) AND boms.status = 'released'
  AND operations.minutes_per_unit > 0
ORDER BY operations.seq;

-- name: LockSalesOrder :one
SELECT site_id, number, status, promised_date, (status IN ('confirmed', 'partially_shipped'))::boolean AS is_open
FROM sales_orders
WHERE id = @id AND company_id = @company_id AND site_id = ANY (@site_ids::uuid[])
FOR NO KEY UPDATE;

-- name: GetSalesOrderDate :one
SELECT promised_date FROM sales_orders WHERE id = @id AND company_id = @company_id AND site_id = @site_id;

-- name: ListSalesOrderItemIDs :many
SELECT DISTINCT item_id FROM sales_order_lines WHERE sales_order_id = @sales_order_id AND company_id = @company_id;
