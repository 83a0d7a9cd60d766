-- name: GetCompanyTaxRate :one
SELECT tax_rate_pct FROM companies WHERE id = @company_id;

-- name: LockOrder :one
SELECT * FROM sales_orders
WHERE id = @id AND company_id = @company_id AND site_id = ANY (@site_ids::uuid[])
FOR NO KEY UPDATE;

-- name: ListStoredOrderLines :many
SELECT sqlc.embed(lines), items.sku, items.name AS item_name, items.unit, items.has_integer_qty,
       coalesce(reservations.qty, 0)::numeric AS qty_reserved
FROM sales_order_lines AS lines
JOIN items ON items.id = lines.item_id AND items.company_id = lines.company_id
LEFT JOIN stock_reservations AS reservations ON reservations.sales_order_line_id = lines.id
WHERE lines.sales_order_id = @order_id AND lines.company_id = @company_id
ORDER BY lines.position;

-- name: InsertOrder :exec
INSERT INTO sales_orders (id, company_id, site_id, number, customer_id, customer_reference, notes, quote_id, promised_date, total)
VALUES (@id, @company_id, @site_id, @number, @customer_id, @customer_reference, @notes, @quote_id, @promised_date, @total);

-- name: UpdateOrder :exec
UPDATE sales_orders
SET customer_id = @customer_id, customer_reference = @customer_reference, notes = @notes,
    promised_date = @promised_date, total = @total, version = version + 1
WHERE id = @id AND company_id = @company_id;

-- SaveOrderLine inserts or replaces a line. Raising the quantity of a closed line reopens it.
-- name: SaveOrderLine :batchexec
INSERT INTO sales_order_lines AS lines (
    id, company_id, sales_order_id, position, item_id, qty, price, discount_pct, tax_rate_pct, promised_date, first_promised_date)
VALUES (
    @id, @company_id, @sales_order_id, @position, @item_id, @qty, @price, @discount_pct, @tax_rate_pct, @promised_date,
    @first_promised_date)
ON CONFLICT (id, company_id) DO UPDATE
SET position = excluded.position, item_id = excluded.item_id, qty = excluded.qty, price = excluded.price,
    discount_pct = excluded.discount_pct, tax_rate_pct = excluded.tax_rate_pct, promised_date = excluded.promised_date,
    closed = lines.closed AND excluded.qty <= lines.qty;

-- name: ListLinkedOrderLineIDs :many
SELECT shipment_lines.sales_order_line_id FROM shipment_lines
WHERE shipment_lines.sales_order_line_id = ANY (@line_ids::uuid[]) AND shipment_lines.company_id = @company_id
UNION
SELECT work_orders.sales_order_line_id FROM work_orders
WHERE work_orders.so_id = @order_id::uuid AND work_orders.sales_order_line_id = ANY (@line_ids::uuid[])
  AND work_orders.company_id = @company_id;

-- name: DeleteOrderLines :exec
DELETE FROM sales_order_lines WHERE id = ANY (@ids::uuid[]) AND company_id = @company_id;

-- name: CloseOrderLines :exec
UPDATE sales_order_lines SET closed = true WHERE id = ANY (@ids::uuid[]) AND company_id = @company_id AND qty_open > 0;

-- name: SetFirstPromisedDates :exec
UPDATE sales_order_lines SET first_promised_date = promised_date WHERE sales_order_id = @order_id AND company_id = @company_id;

-- RefreshOrderStatus derives the stored status from the lines. A draft becomes confirmed.
-- name: RefreshOrderStatus :one
UPDATE sales_orders AS orders
SET version = orders.version + 1, status = (
    SELECT CASE
        WHEN sum(lines.qty_open) > 0 AND sum(lines.qty_shipped) > 0 THEN 'partially_shipped'
        WHEN sum(lines.qty_open) > 0 THEN 'confirmed'
        WHEN sum(lines.qty_shipped) = 0 THEN 'cancelled'
        WHEN sum(lines.qty_shipped) = sum(lines.qty_invoiced) THEN 'invoiced'
        ELSE 'shipped'
    END
    FROM sales_order_lines AS lines WHERE lines.sales_order_id = orders.id)
WHERE orders.id = @id AND orders.company_id = @company_id
RETURNING orders.status;

-- name: DeleteOrder :exec
DELETE FROM sales_orders WHERE id = @id AND company_id = @company_id;
