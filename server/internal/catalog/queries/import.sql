-- name: LockItemsBySku :many
SELECT * FROM items WHERE company_id = @company_id AND lower(sku) IN (SELECT lower(unnest(@skus::text[])))
FOR NO KEY UPDATE;

-- name: SaveImportedItems :exec
INSERT INTO items (company_id, id, sku, name, type, unit, has_integer_qty, reorder_point, safety_stock, lead_time_days, barcode,
    cost, price, supplier_id, min_order_qty, order_multiple)
SELECT @company_id, id, sku, name, type, unit, has_integer_qty, reorder_point, safety_stock, lead_time_days, barcode, cost, price,
       supplier_id, min_order_qty, order_multiple
FROM jsonb_populate_recordset(NULL::items, @rows::jsonb)
ON CONFLICT (id, company_id) DO UPDATE
SET sku = excluded.sku, name = excluded.name, type = excluded.type, unit = excluded.unit,
    has_integer_qty = excluded.has_integer_qty, reorder_point = excluded.reorder_point, safety_stock = excluded.safety_stock,
    lead_time_days = excluded.lead_time_days, barcode = excluded.barcode, cost = excluded.cost, price = excluded.price,
    supplier_id = excluded.supplier_id, min_order_qty = excluded.min_order_qty, order_multiple = excluded.order_multiple,
    version = items.version + 1;
