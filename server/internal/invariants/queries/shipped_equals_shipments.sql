SELECT format('sales order line %s has qty_shipped %s, but its shipments hold %s', lines.id, lines.qty_shipped, coalesce(shipped.qty, 0))
FROM sales_order_lines AS lines
LEFT JOIN (
    SELECT shipment_lines.sales_order_line_id, sum(shipment_lines.qty) AS qty
    FROM shipment_lines
    JOIN shipments ON shipments.id = shipment_lines.shipment_id AND shipments.reversed_at IS NULL
    GROUP BY shipment_lines.sales_order_line_id
) AS shipped ON shipped.sales_order_line_id = lines.id
WHERE lines.qty_shipped <> coalesce(shipped.qty, 0)
