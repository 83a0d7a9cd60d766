-- name: LockItemsBySku :many
SELECT * FROM items WHERE company_id = @company_id AND lower(sku) IN (SELECT lower(unnest(@skus::text[])))
FOR NO KEY UPDATE;

-- name: CopyItems :copyfrom
INSERT INTO items (
    id, company_id, sku, name, type, unit, has_integer_qty, reorder_point, safety_stock, lead_time_days, barcode,
    cost, price, supplier_id, min_order_qty, order_multiple)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16);

-- name: UpdateImportedItems :exec
UPDATE items
SET sku = changed.sku, name = changed.name, type = changed.type, unit = changed.unit, has_integer_qty = changed.has_integer_qty,
    reorder_point = changed.reorder_point, safety_stock = changed.safety_stock, lead_time_days = changed.lead_time_days,
    barcode = changed.barcode, cost = changed.cost, price = changed.price, supplier_id = changed.supplier_id,
    min_order_qty = changed.min_order_qty, order_multiple = changed.order_multiple, version = items.version + 1
FROM jsonb_populate_recordset(NULL::items, @rows::jsonb) AS changed
WHERE items.id = changed.id AND items.company_id = @company_id;
