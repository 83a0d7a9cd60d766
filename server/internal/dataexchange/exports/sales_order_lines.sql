-- order_ref is the customer's reference if it identifies the order, and otherwise the order's number.
WITH orders AS (
    SELECT id, number, customer_id, status,
           CASE WHEN customer_reference <> '' AND count(*) OVER (PARTITION BY customer_id, lower(customer_reference)) = 1
                THEN customer_reference ELSE number END AS order_ref
    FROM sales_orders
    WHERE company_id = @company_id AND site_id = @site_id AND status <> 'cancelled'
)
SELECT orders.order_ref, customers.name AS customer, to_char(lines.promised_date, 'YYYY-MM-DD') AS promised_date, NULL AS promised_in_days,
       items.sku, trim_scale(sum(lines.qty)) AS qty, trim_scale(lines.price) AS price, trim_scale(lines.discount_pct) AS discount_pct
FROM orders
JOIN partners AS customers ON customers.id = orders.customer_id
JOIN sales_order_lines AS lines ON lines.sales_order_id = orders.id
JOIN items ON items.id = lines.item_id
WHERE orders.status IN ('confirmed', 'partially_shipped')
GROUP BY orders.number, orders.order_ref, customers.name, lines.promised_date, items.sku, lines.price, lines.discount_pct
ORDER BY orders.number, min(lines.position)
