SELECT format('sales order line %s has %s reserved, but %s open', lines.id, reservations.qty, lines.qty_open)
FROM stock_reservations AS reservations
JOIN sales_order_lines AS lines ON lines.id = reservations.sales_order_line_id
WHERE reservations.qty > lines.qty_open
