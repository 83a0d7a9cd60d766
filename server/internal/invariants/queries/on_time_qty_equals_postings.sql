SELECT format('order line %s has qty_on_time %s, but its shipments or receipts by its first date hold %s', id, sum(stored_qty), sum(posted_qty))
FROM (
    SELECT id, qty_on_time, 0 FROM sales_order_lines
    UNION ALL
    SELECT id, qty_on_time, 0 FROM purchase_order_lines
    UNION ALL
    SELECT order_lines.id, 0, lines.qty
    FROM shipment_lines AS lines
    JOIN shipments ON shipments.id = lines.shipment_id AND shipments.reversed_at IS NULL
    JOIN sales_order_lines AS order_lines ON order_lines.id = lines.sales_order_line_id
    WHERE shipments.site_date <= order_lines.first_promised_date
    UNION ALL
    SELECT order_lines.id, 0, lines.qty - lines.qty_returned
    FROM receipt_lines AS lines
    JOIN receipts ON receipts.id = lines.receipt_id AND receipts.reversed_at IS NULL
    JOIN purchase_order_lines AS order_lines ON order_lines.id = lines.purchase_order_line_id
    WHERE receipts.site_date <= order_lines.first_expected_date
) AS quantities (id, stored_qty, posted_qty)
GROUP BY id HAVING sum(stored_qty) <> sum(posted_qty)
