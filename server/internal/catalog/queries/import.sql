-- name: LockItemsBySku :many
SELECT * FROM items WHERE company_id = @company_id AND lower(sku) IN (SELECT lower(unnest(@skus::text[])))
FOR NO KEY UPDATE;

-- name: CopyItems :copyfrom
INSERT INTO items (
    id, company_id, sku, name, type, unit, has_integer_qty, reorder_point, safety_stock, lead_time_days, barcode,
    cost, price, supplier_id, min_order_qty, order_multiple)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16);

-- name: UpdateImportedItems :batchexec
UPDATE items
SET sku = $3, name = $4, type = $5, unit = $6, has_integer_qty = $7, reorder_point = $8, safety_stock = $9,
    lead_time_days = $10, barcode = $11, cost = $12, price = $13, supplier_id = $14, min_order_qty = $15,
    order_multiple = $16, version = version + 1
WHERE id = $1 AND company_id = $2;
