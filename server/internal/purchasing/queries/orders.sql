-- name: LockOrder :one
SELECT * FROM purchase_orders
WHERE id = @id AND company_id = @company_id AND site_id = ANY (@site_ids::uuid[])
FOR NO KEY UPDATE;

-- name: ListUnusableSuppliers :many
SELECT name, archived FROM partners
WHERE company_id = @company_id AND id = ANY (@ids::uuid[]) AND (archived OR kind = 'customer')
ORDER BY name;

-- name: InsertOrders :exec
INSERT INTO purchase_orders (company_id, site_id, id, number, supplier_id, expected_date, notes, total)
SELECT @company_id, @site_id, unnest(@ids::uuid[]), unnest(@numbers::text[]), unnest(@supplier_ids::uuid[]),
       unnest(@expected_dates::date[]), unnest(@notes::text[]), unnest(@totals::numeric[]);

-- name: UpdateOrder :exec
UPDATE purchase_orders
SET supplier_id = @supplier_id, expected_date = @expected_date, notes = @notes, total = @total, version = version + 1
WHERE id = @id AND company_id = @company_id;

-- A new quantity reopens a line that was closed short.
-- name: UpsertOrderLines :exec
INSERT INTO purchase_order_lines AS lines (company_id, id, purchase_order_id, position, item_id, qty, price, expected_date)
SELECT @company_id, unnest(@ids::uuid[]), unnest(@order_ids::uuid[]), unnest(@positions::integer[]),
       unnest(@item_ids::uuid[]), unnest(@qtys::numeric[]), unnest(@prices::numeric[]), unnest(@expected_dates::date[])
ON CONFLICT (id, company_id) DO UPDATE
SET position = excluded.position, item_id = excluded.item_id, qty = excluded.qty, price = excluded.price,
    expected_date = excluded.expected_date, closed = lines.closed AND lines.qty = excluded.qty;

-- name: DeleteOtherOrderLines :exec
DELETE FROM purchase_order_lines
WHERE purchase_order_id = @order_id AND company_id = @company_id AND id <> ALL (@kept_ids::uuid[]);

-- name: SetFirstExpectedDates :exec
UPDATE purchase_order_lines SET first_expected_date = expected_date
WHERE purchase_order_id = @order_id AND company_id = @company_id AND first_expected_date IS NULL;

-- name: MarkOrderSent :exec
UPDATE purchase_orders SET status = 'sent', sent_at = transaction_time(), version = version + 1
WHERE id = @id AND company_id = @company_id;

-- name: CloseOrderLines :exec
UPDATE purchase_order_lines SET closed = true
WHERE purchase_order_id = @order_id AND company_id = @company_id AND qty_open > 0
  AND (sqlc.narg(line_ids)::uuid[] IS NULL OR id = ANY (sqlc.narg(line_ids)::uuid[]));

-- name: SetOrderStatus :exec
UPDATE purchase_orders SET status = @status, version = version + 1 WHERE id = @id AND company_id = @company_id;

-- RefreshOrderStatus derives the status of a sent order from its lines. It returns no row if the status is unchanged.
-- name: RefreshOrderStatus :many
UPDATE purchase_orders AS orders SET status = derived.status
FROM (
    SELECT CASE WHEN bool_or(qty_open > 0) AND bool_or(qty_received > 0) THEN 'partial'
                WHEN bool_or(qty_open > 0) THEN 'sent'
                WHEN bool_or(qty_received > 0) THEN 'received'
                ELSE 'cancelled' END AS status
    FROM purchase_order_lines WHERE purchase_order_id = @id
) AS derived
WHERE orders.id = @id AND orders.company_id = @company_id AND orders.status NOT IN ('draft', 'cancelled', derived.status)
RETURNING orders.status;

-- name: DeleteOrder :exec
DELETE FROM purchase_orders WHERE id = @id AND company_id = @company_id;
