SELECT sku, items.name, type, unit, CASE WHEN has_integer_qty THEN 'yes' ELSE 'no' END AS has_integer_qty,
       trim_scale(reorder_point) AS reorder_point, trim_scale(safety_stock) AS safety_stock, lead_time_days,
       trim_scale(cost) AS cost, trim_scale(price) AS price, suppliers.name AS supplier,
       trim_scale(min_order_qty) AS min_order_qty, trim_scale(order_multiple) AS order_multiple, barcode
FROM items
LEFT JOIN partners AS suppliers ON suppliers.id = items.supplier_id AND suppliers.kind <> 'customer'
WHERE items.company_id = @company_id AND NOT items.archived
ORDER BY lower(sku)
