-- name: LockWorkOrder :one
SELECT sqlc.embed(work_orders), items.sku, items.has_integer_qty
FROM work_orders
JOIN items ON items.id = work_orders.item_id AND items.company_id = work_orders.company_id
WHERE work_orders.id = @id AND work_orders.company_id = @company_id AND work_orders.site_id = ANY (@site_ids::uuid[])
FOR NO KEY UPDATE OF work_orders;

-- name: ListReleasedBoms :many
SELECT id, item_id FROM boms WHERE company_id = @company_id AND item_id = ANY (@item_ids::uuid[]) AND status = 'released';

-- ListStockBomLines leaves out services, which are never issued. unit_cost is the site's average, else the item's cost.
-- name: ListStockBomLines :many
SELECT bom_lines.bom_id, bom_lines.item_id, bom_lines.qty_per, bom_lines.scrap_pct, items.has_integer_qty,
       coalesce(totals.value / nullif(totals.qty, 0), items.cost)::numeric AS unit_cost
FROM bom_lines
JOIN items ON items.id = bom_lines.item_id AND items.company_id = bom_lines.company_id AND items.type <> 'service'
LEFT JOIN stock_totals AS totals ON totals.item_id = bom_lines.item_id AND totals.site_id = @site_id
WHERE bom_lines.company_id = @company_id AND bom_lines.bom_id = ANY (@bom_ids::uuid[])
ORDER BY bom_lines.bom_id, bom_lines.position;

-- ListSiteBomOperations replaces a work centre of another site by the one with the same name at site_id, if any.
-- name: ListSiteBomOperations :many
SELECT bom_operations.bom_id, bom_operations.seq, bom_operations.name, bom_operations.minutes_per_unit,
       local_centres.id AS work_centre_id, coalesce(local_centres.hourly_rate, routed_centres.hourly_rate)::numeric AS hourly_rate
FROM bom_operations
JOIN work_centres AS routed_centres ON routed_centres.id = bom_operations.work_centre_id
    AND routed_centres.company_id = bom_operations.company_id
LEFT JOIN work_centres AS local_centres ON local_centres.site_id = @site_id
    AND lower(local_centres.name) = lower(routed_centres.name)
WHERE bom_operations.company_id = @company_id AND bom_operations.bom_id = ANY (@bom_ids::uuid[])
ORDER BY bom_operations.bom_id, bom_operations.seq;

-- name: ListLinkableSalesLines :many
SELECT lines.id, lines.sales_order_id, lines.item_id
FROM sales_order_lines AS lines
JOIN sales_orders AS orders ON orders.id = lines.sales_order_id AND orders.company_id = lines.company_id
WHERE lines.company_id = @company_id AND orders.site_id = @site_id
  AND (lines.id = sqlc.narg(line_id)::uuid OR lines.sales_order_id = sqlc.narg(sales_order_id)::uuid)
ORDER BY lines.qty_open = 0, lines.position;

-- LockReservableSalesLine keeps an amendment from lowering the open quantity before output is reserved.
-- name: LockReservableSalesLine :many
SELECT lines.qty_open FROM sales_order_lines AS lines
JOIN sales_orders AS orders ON orders.id = lines.sales_order_id AND orders.company_id = lines.company_id
WHERE lines.id = @id AND lines.company_id = @company_id AND lines.item_id = @item_id AND orders.status <> 'draft'
FOR SHARE OF orders, lines;

-- name: GetWorkCentreRate :one
SELECT hourly_rate FROM work_centres WHERE id = @id AND company_id = @company_id AND site_id = @site_id;

-- name: InsertWorkOrders :copyfrom
INSERT INTO work_orders (id, company_id, site_id, number, item_id, bom_id, qty, start_date, due_date, so_id, sales_order_line_id, notes)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12);

-- name: InsertComponents :copyfrom
INSERT INTO work_order_components (id, company_id, wo_id, position, item_id, qty_per, scrap_pct, required_qty, planned_cost)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: InsertOperations :copyfrom
INSERT INTO work_order_operations (company_id, wo_id, seq, name, work_centre_id, minutes_per_unit, hourly_rate)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: DeleteWorkOrderContents :exec
WITH deleted_components AS (
    DELETE FROM work_order_components WHERE work_order_components.wo_id = @wo_id AND work_order_components.company_id = @company_id
)
DELETE FROM work_order_operations WHERE work_order_operations.wo_id = @wo_id AND work_order_operations.company_id = @company_id;

-- name: DeleteWorkOrder :exec
DELETE FROM work_orders WHERE id = @id AND company_id = @company_id;

-- name: UpdateWorkOrderPlan :exec
UPDATE work_orders
SET bom_id = @bom_id, qty = @qty, start_date = @start_date, due_date = @due_date, so_id = @so_id,
    sales_order_line_id = @sales_order_line_id, notes = @notes, version = version + 1
WHERE id = @id AND company_id = @company_id;

-- name: SetStartDates :many
UPDATE work_orders SET start_date = changes.start_date, version = version + 1
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@start_dates::date[]) AS start_date) AS changes
WHERE work_orders.id = changes.id AND work_orders.company_id = @company_id AND work_orders.site_id = ANY (@site_ids::uuid[])
  AND work_orders.is_open AND work_orders.start_date <> changes.start_date
RETURNING work_orders.id, work_orders.site_id;

-- name: UpdateWorkOrderProgress :exec
UPDATE work_orders
SET status = @status, good_qty = @good_qty, scrap_qty = @scrap_qty, wip_value = @wip_value, routing_cost = @routing_cost,
    scrap_cost = @scrap_cost, released_at = @released_at, ended_at = @ended_at
WHERE id = @id AND company_id = @company_id;

-- name: UpdateIssuedMaterial :exec
UPDATE work_order_components SET issued_qty = changes.issued_qty, issued_value = changes.issued_value
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@issued_qtys::numeric[]) AS issued_qty,
             unnest(@issued_values::numeric[]) AS issued_value) AS changes
WHERE work_order_components.id = changes.id AND work_order_components.company_id = @company_id;

-- name: UpdateOperationProgress :exec
UPDATE work_order_operations
SET status = @status, good_qty = @good_qty, scrap_qty = @scrap_qty, worked_seconds = @worked_seconds,
    running_since = @running_since, operator_id = @operator_id
WHERE id = @id AND company_id = @company_id;

-- name: SetOperationWorkCentre :exec
UPDATE work_order_operations SET work_centre_id = @work_centre_id, hourly_rate = @hourly_rate
WHERE id = @id AND company_id = @company_id;

-- ListAcceptedOutput returns a row if the inspection or non-conformance @record_id accepted output of an order that is
-- linked to a sales line.
-- name: ListAcceptedOutput :many
WITH accepted AS (
    SELECT inspections.ref_line_id AS log_id, inspections.qty - inspections.rejected_qty AS qty
    FROM inspections WHERE inspections.id = @record_id AND inspections.company_id = @company_id
    UNION ALL
    SELECT inspections.ref_line_id, non_conformances.qty
    FROM non_conformances JOIN inspections ON inspections.id = non_conformances.inspection_id
    WHERE non_conformances.id = @record_id AND non_conformances.company_id = @company_id
      AND non_conformances.disposition = 'use_as_is'
)
SELECT orders.site_id, orders.item_id, lines.sales_order_id, lines.id AS sales_order_line_id,
       least(lines.qty_open, coalesce(reservations.qty, 0) + accepted.qty)::numeric AS max_reserved_qty
FROM accepted
JOIN operation_logs AS logs ON logs.id = accepted.log_id AND logs.reversed_at IS NULL
JOIN work_orders AS orders ON orders.id = logs.wo_id AND orders.company_id = logs.company_id
JOIN sales_order_lines AS lines ON lines.id = orders.sales_order_line_id AND lines.company_id = orders.company_id
JOIN sales_orders ON sales_orders.id = lines.sales_order_id AND sales_orders.company_id = lines.company_id
LEFT JOIN stock_reservations AS reservations ON reservations.sales_order_line_id = lines.id
WHERE accepted.qty > 0 AND lines.item_id = orders.item_id AND sales_orders.status <> 'draft'
FOR SHARE OF sales_orders, lines;
