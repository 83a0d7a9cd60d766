-- name: ListShipments :many
WITH listed AS NOT MATERIALIZED (
    SELECT shipments.* FROM shipments
    WHERE shipments.company_id = @company_id AND shipments.site_id = ANY (@site_ids::uuid[])
      AND (sqlc.narg(sales_order_id)::uuid IS NULL OR shipments.sales_order_id = sqlc.narg(sales_order_id))
      AND (sqlc.narg(after_id)::uuid IS NULL OR shipments.id < sqlc.narg(after_id))
), page AS (
    (SELECT id FROM listed WHERE (sqlc.narg(pattern)::text IS NULL OR search_text LIKE lower(sqlc.narg(pattern)))
     ORDER BY id DESC LIMIT @row_limit)
    UNION
    (SELECT id FROM listed WHERE sqlc.narg(pattern)::text IS NOT NULL
       AND sales_order_id IN (SELECT sales_orders.id FROM sales_orders WHERE sales_orders.search_text LIKE lower(sqlc.narg(pattern)))
     ORDER BY id DESC LIMIT @row_limit)
    UNION
    (SELECT id FROM listed WHERE sqlc.narg(pattern)::text IS NOT NULL
       AND sales_order_id IN (SELECT sales_orders.id FROM sales_orders JOIN partners ON partners.id = sales_orders.customer_id
                              WHERE partners.company_id = @company_id AND partners.name ILIKE sqlc.narg(pattern))
     ORDER BY id DESC LIMIT @row_limit)
)
SELECT sqlc.embed(shipments), orders.number AS sales_order_number, orders.customer_id, customers.name AS customer_name
FROM page
JOIN shipments ON shipments.id = page.id
JOIN sales_orders AS orders ON orders.id = shipments.sales_order_id AND orders.company_id = shipments.company_id
JOIN partners AS customers ON customers.id = orders.customer_id AND customers.company_id = orders.company_id
ORDER BY shipments.id DESC
LIMIT @row_limit;

-- An invoice stops blocking the reversal of a shipment once credit notes have reopened so much that the order's other
-- invoiced shipments cover what stays invoiced.
-- name: GetShipment :one
SELECT sqlc.embed(shipments), orders.number AS sales_order_number, orders.customer_id, orders.customer_reference,
       customers.name AS customer_name, customers.email AS customer_email, invoices.number AS invoice_number,
       (invoices.id IS NOT NULL AND (
           NOT EXISTS (SELECT FROM credit_notes WHERE credit_notes.invoice_id = invoices.id AND credit_notes.reopens_order)
           OR EXISTS (
               SELECT FROM shipment_lines AS lines
               JOIN sales_order_lines AS order_lines ON order_lines.id = lines.sales_order_line_id
               WHERE lines.shipment_id = shipments.id AND order_lines.qty_invoiced > (
                   SELECT coalesce(sum(other_lines.qty), 0)
                   FROM shipment_lines AS other_lines
                   JOIN shipments AS others ON others.id = other_lines.shipment_id AND others.company_id = other_lines.company_id
                   WHERE other_lines.sales_order_line_id = order_lines.id AND others.id <> shipments.id
                     AND others.invoice_id IS NOT NULL AND others.reversed_at IS NULL))
       ))::boolean AS is_invoiced
FROM shipments
JOIN sales_orders AS orders ON orders.id = shipments.sales_order_id AND orders.company_id = shipments.company_id
JOIN customer_details AS customers ON customers.id = orders.customer_id AND customers.company_id = orders.company_id
LEFT JOIN invoices ON invoices.id = shipments.invoice_id AND invoices.company_id = shipments.company_id
WHERE shipments.id = @id AND shipments.company_id = @company_id AND shipments.site_id = ANY (@site_ids::uuid[]);

-- ListShipmentLots returns one row per line, lot and location. A service line has one row without a lot.
-- name: ListShipmentLots :many
SELECT lines.id, lines.sales_order_line_id, lines.qty, order_lines.item_id, items.sku, items.name AS item_name, items.unit,
       moves.lot, locations.code AS location_code, moves.qty AS lot_qty
FROM shipment_lines AS lines
JOIN sales_order_lines AS order_lines ON order_lines.id = lines.sales_order_line_id AND order_lines.company_id = lines.company_id
JOIN items ON items.id = order_lines.item_id AND items.company_id = lines.company_id
LEFT JOIN stock_moves AS moves
    ON moves.ref_id = lines.shipment_id AND moves.ref_line_id = lines.id AND moves.reason = 'dispatch' AND moves.reversed_move_id IS NULL
LEFT JOIN locations ON locations.id = moves.from_location AND locations.company_id = lines.company_id
WHERE lines.shipment_id = @shipment_id AND lines.company_id = @company_id
ORDER BY order_lines.position, moves.id;

-- name: ListShipmentLines :many
SELECT * FROM shipment_lines WHERE shipment_id = @shipment_id AND company_id = @company_id;

-- InsertShipment also adds the quantities to the order's lines, each of which appears once in order_line_ids.
-- name: InsertShipment :exec
WITH shipment AS (
    INSERT INTO shipments (
        id, company_id, site_id, number, sales_order_id, carrier, tracking_reference, shipping_address, at, site_date, dispatch_value)
    SELECT @id, @company_id, @site_id, @number, @sales_order_id, @carrier, @tracking_reference, customers.delivery_address, @at,
           @site_date::date, @dispatch_value
    FROM customer_details AS customers WHERE customers.id = @customer_id AND customers.company_id = @company_id
), inserted_lines AS (
    INSERT INTO shipment_lines (id, company_id, shipment_id, sales_order_line_id, qty, qty_reserved)
    SELECT unnest(@line_ids::uuid[]), @company_id, @id, unnest(@order_line_ids::uuid[]), unnest(@quantities::numeric[]),
           unnest(@reserved_quantities::numeric[])
    RETURNING sales_order_line_id, qty
)
UPDATE sales_order_lines AS order_lines
SET qty_shipped = order_lines.qty_shipped + inserted_lines.qty,
    qty_on_time = order_lines.qty_on_time + CASE WHEN @site_date::date <= order_lines.first_promised_date THEN inserted_lines.qty ELSE 0 END
FROM inserted_lines
WHERE order_lines.id = inserted_lines.sales_order_line_id AND order_lines.company_id = @company_id;

-- name: UpdateShipmentTracking :exec
UPDATE shipments SET carrier = @carrier, tracking_reference = @tracking_reference, version = version + 1
WHERE id = @id AND company_id = @company_id;

-- ReverseShipment also takes the quantities off the order's lines, and reopens lines that were closed short.
-- name: ReverseShipment :exec
WITH shipment AS (
    UPDATE shipments SET reversed_at = transaction_time(), reversal_reason = @reason, version = shipments.version + 1
    WHERE shipments.id = @id AND shipments.company_id = @company_id
    RETURNING site_date
)
UPDATE sales_order_lines AS order_lines
SET qty_shipped = order_lines.qty_shipped - lines.qty, closed = false,
    qty_on_time = order_lines.qty_on_time - CASE WHEN shipment.site_date <= order_lines.first_promised_date THEN lines.qty ELSE 0 END
FROM shipment, shipment_lines AS lines
WHERE lines.shipment_id = @id AND order_lines.id = lines.sales_order_line_id AND order_lines.company_id = @company_id;

-- name: LinkShipmentsToInvoice :many
UPDATE shipments SET invoice_id = @invoice_id::uuid
WHERE sales_order_id = @order_id AND company_id = @company_id AND invoice_id IS NULL AND reversed_at IS NULL
RETURNING id;

-- name: InvoiceShippedQuantities :exec
UPDATE sales_order_lines SET qty_invoiced = qty_shipped
WHERE sales_order_id = @order_id AND company_id = @company_id AND qty_invoiced < qty_shipped;

-- name: ReduceInvoicedQuantities :exec
UPDATE sales_order_lines AS lines SET qty_invoiced = lines.qty_invoiced - credited.qty
FROM (SELECT unnest(@line_ids::uuid[]) AS line_id, unnest(@quantities::numeric[]) AS qty) AS credited
WHERE lines.id = credited.line_id AND lines.sales_order_id = @order_id AND lines.company_id = @company_id;
