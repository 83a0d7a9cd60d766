-- name: ListUninvoicedOrders :many
SELECT orders.id, orders.number, orders.site_id, orders.customer_id, customers.name AS customer_name,
       (orders.status <> 'partially_shipped')::boolean AS is_fully_shipped, count(*) AS line_count,
       sum(round((lines.qty_shipped - lines.qty_invoiced) * lines.price * (100 - lines.discount_pct) * 0.01,
                 @currency_digits::integer))::numeric AS net_amount
FROM sales_order_lines AS lines
JOIN sales_orders AS orders ON orders.id = lines.sales_order_id AND orders.company_id = lines.company_id
JOIN partners AS customers ON customers.id = orders.customer_id AND customers.company_id = orders.company_id
WHERE lines.company_id = @company_id AND lines.qty_shipped > lines.qty_invoiced AND orders.site_id = ANY (@site_ids::uuid[])
  AND orders.status IN ('partially_shipped', 'shipped')
  AND (sqlc.narg(pattern)::text IS NULL OR orders.search_text LIKE lower(sqlc.narg(pattern))
       OR orders.customer_id IN (SELECT partners.id FROM partners WHERE partners.company_id = @company_id AND partners.name ILIKE sqlc.narg(pattern)))
  AND (sqlc.narg(after_id)::uuid IS NULL OR orders.id > sqlc.narg(after_id))
GROUP BY orders.id, orders.company_id, customers.name
ORDER BY orders.id
LIMIT @row_limit;

-- name: ListOrderMargins :many
SELECT orders.id, orders.number, customers.name AS customer_name,
       (SELECT sum(lines.net_amount - lines.credited_net_amount)
        FROM invoices JOIN invoice_lines AS lines ON lines.invoice_id = invoices.id
        WHERE invoices.so_id = orders.id)::numeric AS net_amount,
       (SELECT coalesce(sum(shipments.dispatch_value), 0) FROM shipments
        WHERE shipments.sales_order_id = orders.id AND shipments.invoice_id IS NOT NULL
          AND shipments.reversed_at IS NULL)::numeric AS cost
FROM sales_orders AS orders
JOIN partners AS customers ON customers.id = orders.customer_id AND customers.company_id = orders.company_id
WHERE orders.company_id = @company_id AND orders.site_id = ANY (@site_ids::uuid[])
  AND EXISTS (SELECT FROM invoices WHERE invoices.so_id = orders.id)
  AND (sqlc.narg(so_id)::uuid IS NULL OR orders.id = sqlc.narg(so_id))
  AND (sqlc.narg(pattern)::text IS NULL OR orders.search_text LIKE lower(sqlc.narg(pattern))
       OR orders.customer_id IN (SELECT partners.id FROM partners WHERE partners.company_id = @company_id AND partners.name ILIKE sqlc.narg(pattern)))
  AND (sqlc.narg(after_id)::uuid IS NULL OR orders.id < sqlc.narg(after_id))
ORDER BY orders.id DESC
LIMIT @row_limit;
