-- name: ListNonConformances :many
SELECT sqlc.embed(non_conformances), items.sku, items.name AS item_name, items.unit, creators.name AS created_by_name
FROM non_conformances
LEFT JOIN items ON items.id = non_conformances.item_id AND items.company_id = non_conformances.company_id
LEFT JOIN users AS creators ON creators.id = non_conformances.created_by AND creators.company_id = non_conformances.company_id
WHERE non_conformances.company_id = @company_id AND non_conformances.site_id = ANY (@site_ids::uuid[])
  AND (sqlc.narg(id)::uuid IS NULL OR non_conformances.id = sqlc.narg(id))
  AND (sqlc.narg(status)::text IS NULL OR (non_conformances.closed_at IS NULL) = (sqlc.narg(status) = 'open'))
  AND (sqlc.narg(item_id)::uuid IS NULL OR non_conformances.item_id = sqlc.narg(item_id))
  AND (sqlc.narg(inspection_id)::uuid IS NULL OR non_conformances.inspection_id = sqlc.narg(inspection_id))
  AND (sqlc.narg(pattern)::text IS NULL
       OR concat_ws(' ', non_conformances.number, items.search_text, non_conformances.lot, non_conformances.description)
           ILIKE sqlc.narg(pattern))
  AND (sqlc.narg(after_id)::uuid IS NULL OR non_conformances.id < sqlc.narg(after_id))
ORDER BY non_conformances.id DESC
LIMIT @row_limit;

-- name: CountNonConformances :one
SELECT count(*) FILTER (WHERE closed_at IS NULL) AS open_count, count(closed_at) AS closed_count
FROM non_conformances WHERE company_id = @company_id AND site_id = ANY (@site_ids::uuid[]);

-- name: GetReworkLinks :one
SELECT tasks.id AS task_id, inspections.id AS inspection_id
FROM non_conformances
LEFT JOIN tasks ON tasks.ref_id = non_conformances.id AND tasks.created_by IS NULL AND tasks.workflow_step IS NULL
LEFT JOIN inspections ON inspections.ref_id = non_conformances.id
WHERE non_conformances.id = @id AND non_conformances.company_id = @company_id;

-- name: LockNonConformance :one
SELECT * FROM non_conformances
WHERE id = @id AND company_id = @company_id AND site_id = ANY (@site_ids::uuid[]) FOR NO KEY UPDATE;

-- name: LockReworksOfTasks :many
SELECT non_conformances.* FROM non_conformances
JOIN tasks ON tasks.ref_id = non_conformances.id AND tasks.created_by IS NULL AND tasks.workflow_step IS NULL
WHERE non_conformances.company_id = @company_id AND tasks.id = ANY (@task_ids::uuid[])
  AND non_conformances.disposition = 'rework' AND non_conformances.closed_at IS NULL
FOR NO KEY UPDATE OF non_conformances;

-- name: ListOpenNonConformancesOfLines :many
SELECT non_conformances.id, non_conformances.site_id FROM non_conformances
JOIN inspections ON inspections.id = non_conformances.inspection_id
WHERE non_conformances.company_id = @company_id AND non_conformances.closed_at IS NULL
  AND inspections.ref_line_id = ANY (@ref_line_ids::uuid[]);

-- name: InsertNonConformance :exec
INSERT INTO non_conformances (
    id, company_id, site_id, number, inspection_id, item_id, lot, qty, description, is_recall, created_by)
VALUES (@id, @company_id, @site_id, @number, @inspection_id, @item_id, @lot, @qty, @description, @is_recall, @created_by);

-- name: SetDisposition :exec
UPDATE non_conformances
SET disposition = @disposition, disposition_note = @disposition_note, closed_at = @closed_at, version = version + 1
WHERE id = @id AND company_id = @company_id;

-- ListHeldLots covers all sites of the company, because a disposition acts on all of them.
-- name: ListHeldLots :many
SELECT holds.item_id, items.sku, items.name AS item_name, items.unit, holds.lot, holds.site_id, sites.name AS site_name,
       sum(holds.qty)::numeric AS qty
FROM stock_holds AS holds
JOIN items ON items.id = holds.item_id AND items.company_id = holds.company_id
JOIN sites ON sites.id = holds.site_id AND sites.company_id = holds.company_id
WHERE holds.company_id = @company_id AND holds.ref_id = @ref_id AND holds.qty > 0
GROUP BY holds.item_id, items.sku, items.name, items.unit, holds.lot, holds.site_id, sites.name
ORDER BY lower(items.name), holds.item_id, holds.lot, sites.name;

-- name: GetInspectionLineID :one
SELECT ref_line_id FROM inspections WHERE id = @id AND company_id = @company_id;

-- The inspected receipt line comes first, then the newest.
-- name: ListReturnableReceiptLines :many
SELECT lines.id, (lines.qty - lines.qty_returned)::numeric AS returnable_qty, order_lines.price, orders.supplier_id,
       suppliers.name AS supplier_name
FROM purchase_order_lines AS order_lines
JOIN receipt_lines AS lines ON lines.purchase_order_line_id = order_lines.id
JOIN receipts ON receipts.id = lines.receipt_id AND receipts.company_id = lines.company_id
JOIN purchase_orders AS orders ON orders.id = order_lines.purchase_order_id AND orders.company_id = order_lines.company_id
JOIN partners AS suppliers ON suppliers.id = orders.supplier_id AND suppliers.company_id = orders.company_id
LEFT JOIN inspections ON inspections.id = sqlc.narg(inspection_id) AND inspections.ref_line_id = lines.id
WHERE order_lines.company_id = @company_id AND order_lines.item_id = @item_id AND lines.lot = @lot
  AND receipts.site_id = ANY (@site_ids::uuid[]) AND receipts.reversed_at IS NULL AND lines.qty > lines.qty_returned
ORDER BY inspections.id IS NULL, receipts.at DESC, lines.id DESC;
