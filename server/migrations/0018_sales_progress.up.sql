-- These views derive what depends on reservations and work orders, which change without the sales module.

CREATE VIEW sales_order_line_progress AS
SELECT lines.id, lines.company_id, lines.sales_order_id,
       coalesce(reservations.qty, 0)::numeric AS qty_reserved,
       least(lines.qty_open - coalesce(reservations.qty, 0), (
           SELECT coalesce(sum(greatest(work_orders.qty - work_orders.good_qty - work_orders.scrap_qty, 0)), 0)
           FROM work_orders
           WHERE work_orders.so_id = lines.sales_order_id AND work_orders.sales_order_line_id = lines.id
             AND work_orders.is_open
       ))::numeric AS qty_in_production
FROM sales_order_lines AS lines
LEFT JOIN stock_reservations AS reservations ON reservations.sales_order_line_id = lines.id;

-- A service has no stock, so it never keeps an order from being ready.
CREATE VIEW sales_order_statuses AS
SELECT orders.id, orders.company_id, orders.site_id, orders.status AS stored_status,
       (CASE
           WHEN orders.status <> 'confirmed' THEN orders.status
           WHEN NOT EXISTS (
               SELECT FROM sales_order_lines AS lines
               WHERE lines.sales_order_id = orders.id
                 AND lines.qty_open > coalesce((SELECT qty FROM stock_reservations WHERE sales_order_line_id = lines.id), 0)
                 AND (SELECT type FROM items WHERE items.id = lines.item_id) <> 'service'
           ) THEN 'ready'
           WHEN EXISTS (SELECT FROM work_orders WHERE work_orders.so_id = orders.id AND work_orders.is_open) THEN 'in_production'
           ELSE 'confirmed'
       END)::text AS status
FROM sales_orders AS orders;

-- customer_details resolves the defaults that sales documents take from a customer.
CREATE VIEW customer_details AS
SELECT partners.id, partners.company_id, partners.name,
       coalesce(jsonb_path_query_first(partners.contacts, '$[*].email') #>> '{}', '')::text AS email,
       coalesce(nullif(partners.shipping_address, ''), partners.billing_address)::text AS delivery_address
FROM partners;

-- The order list leaves services out of its progress bars.
CREATE INDEX items_service_index ON items (company_id) INCLUDE (id) WHERE type = 'service';
