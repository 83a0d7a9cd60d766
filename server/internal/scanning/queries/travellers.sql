-- name: GetTravellerHeader :one
SELECT work_orders.number, work_orders.qty, work_orders.start_date, work_orders.due_date, items.sku, items.name, items.unit
FROM work_orders
JOIN items ON items.id = work_orders.item_id AND items.company_id = work_orders.company_id
WHERE work_orders.id = @id AND work_orders.company_id = @company_id AND work_orders.site_id = ANY (@site_ids::uuid[]);

-- name: ListOperations :many
SELECT operations.seq, operations.name, coalesce(work_centres.name, '')::text AS work_centre_name
FROM work_order_operations AS operations
LEFT JOIN work_centres ON work_centres.id = operations.work_centre_id AND work_centres.company_id = operations.company_id
WHERE operations.wo_id = @wo_id AND operations.company_id = @company_id
ORDER BY operations.seq;

-- name: ListComponents :many
SELECT items.sku, items.name, items.unit, components.required_qty
FROM work_order_components AS components
JOIN items ON items.id = components.item_id AND items.company_id = components.company_id
WHERE components.wo_id = @wo_id AND components.company_id = @company_id
ORDER BY components.position;
