SELECT format('work order %s has a sales_order_line_id of order %s, but so_id %L', work_orders.number, lines.sales_order_id, work_orders.so_id)
FROM work_orders
JOIN sales_order_lines AS lines ON lines.id = work_orders.sales_order_line_id
WHERE work_orders.so_id IS DISTINCT FROM lines.sales_order_id
