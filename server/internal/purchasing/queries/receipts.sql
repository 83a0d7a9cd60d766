-- name: ListReceivableLines :many
SELECT lines.id, lines.item_id, lines.qty, lines.qty_received, lines.price, lines.closed,
       items.sku, items.name AS item_name, items.unit, items.has_integer_qty, (items.type = 'service')::boolean AS is_service
FROM purchase_order_lines AS lines
JOIN items ON items.id = lines.item_id AND items.company_id = lines.company_id
WHERE lines.purchase_order_id = @order_id AND lines.company_id = @company_id;

-- name: InsertReceipt :exec
WITH receipt AS (
    INSERT INTO receipts (id, company_id, site_id, number, purchase_order_id, at, site_date, user_id)
    VALUES (@id, @company_id, @site_id, @number, @purchase_order_id, @at, @site_date, @user_id)
)
INSERT INTO receipt_lines (company_id, receipt_id, id, purchase_order_line_id, qty, lot, location_id)
SELECT @company_id, @id, unnest(@line_ids::uuid[]), unnest(@order_line_ids::uuid[]), unnest(@qtys::numeric[]),
       unnest(@lots::text[]), unnest(@location_ids::uuid[]);

-- RefreshReceivedQty recomputes the order lines of some receipt lines. On a cancelled order they
-- stay closed; on any other, a reversal or return reopens a line that was closed short.
-- name: RefreshReceivedQty :exec
UPDATE purchase_order_lines AS lines
SET (qty_received, qty_on_time) = (
        SELECT coalesce(sum(receipt_lines.qty - receipt_lines.qty_returned), 0),
               coalesce(sum(receipt_lines.qty - receipt_lines.qty_returned) FILTER (WHERE receipts.site_date <= lines.first_expected_date), 0)
        FROM receipt_lines
        JOIN receipts ON receipts.id = receipt_lines.receipt_id AND receipts.company_id = receipt_lines.company_id
        WHERE receipt_lines.purchase_order_line_id = lines.id AND receipts.reversed_at IS NULL),
    closed = @is_order_cancelled
WHERE lines.id = ANY ((SELECT @order_line_ids::uuid[])::uuid[]) AND lines.company_id = @company_id;

-- name: LockReceiptOrder :one
SELECT orders.*
FROM receipts
JOIN purchase_orders AS orders ON orders.id = receipts.purchase_order_id AND orders.company_id = receipts.company_id
WHERE receipts.id = @receipt_id AND receipts.company_id = @company_id AND receipts.site_id = ANY (@site_ids::uuid[])
FOR NO KEY UPDATE OF orders;

-- name: MarkReceiptReversed :exec
UPDATE receipts SET reversed_at = transaction_time(), reversal_reason = @reason WHERE id = @id AND company_id = @company_id;

-- name: ListReceipts :many
SELECT sqlc.embed(receipts), orders.number AS purchase_order_number, orders.supplier_id, suppliers.name AS supplier_name,
       users.name AS user_name
FROM receipts
JOIN purchase_orders AS orders ON orders.id = receipts.purchase_order_id AND orders.company_id = receipts.company_id
JOIN partners AS suppliers ON suppliers.id = orders.supplier_id AND suppliers.company_id = orders.company_id
LEFT JOIN users ON users.id = receipts.user_id AND users.company_id = receipts.company_id
WHERE receipts.id = ANY ((SELECT @ids::uuid[])::uuid[]) AND receipts.company_id = @company_id AND receipts.site_id = ANY (@site_ids::uuid[])
ORDER BY receipts.id DESC;

-- name: ListOrderReceiptIDs :many
SELECT id FROM receipts WHERE purchase_order_id = @order_id AND company_id = @company_id;

-- name: ListReceiptIDs :many
WITH listed AS NOT MATERIALIZED (
    SELECT receipts.* FROM receipts
    WHERE receipts.company_id = @company_id AND receipts.site_id = ANY (@site_ids::uuid[])
      AND (sqlc.narg(order_id)::uuid IS NULL OR receipts.purchase_order_id = sqlc.narg(order_id))
      AND (sqlc.narg(after_id)::uuid IS NULL OR receipts.id < sqlc.narg(after_id))
)
(SELECT id FROM listed WHERE (sqlc.narg(pattern)::text IS NULL OR number LIKE upper(narrow_code_pattern(sqlc.narg(pattern))))
 ORDER BY id DESC LIMIT @row_limit)
UNION
(SELECT id FROM listed WHERE sqlc.narg(pattern)::text IS NOT NULL
   AND purchase_order_id IN (SELECT orders.id FROM purchase_orders AS orders WHERE orders.number LIKE upper(narrow_code_pattern(sqlc.narg(pattern))))
 ORDER BY id DESC LIMIT @row_limit)
UNION
(SELECT id FROM listed WHERE sqlc.narg(pattern)::text IS NOT NULL
   AND purchase_order_id IN (SELECT orders.id FROM purchase_orders AS orders JOIN partners ON partners.id = orders.supplier_id
                             WHERE partners.company_id = @company_id AND partners.name ILIKE sqlc.narg(pattern))
 ORDER BY id DESC LIMIT @row_limit)
ORDER BY id DESC
LIMIT @row_limit;

-- name: ListReceiptLines :many
SELECT sqlc.embed(receipt_lines), lines.item_id, items.sku, items.name AS item_name, items.unit,
       locations.code AS location_code, inspections.id AS inspection_id, inspections.status AS inspection_status
FROM receipt_lines
CROSS JOIN LATERAL (SELECT item_id FROM purchase_order_lines WHERE id = receipt_lines.purchase_order_line_id OFFSET 0) AS lines
CROSS JOIN LATERAL (SELECT sku, name, unit FROM items WHERE items.id = lines.item_id OFFSET 0) AS items
JOIN locations ON locations.id = receipt_lines.location_id AND locations.company_id = receipt_lines.company_id
LEFT JOIN inspections ON inspections.company_id = receipt_lines.company_id AND inspections.id = (
    SELECT latest.id FROM inspections AS latest WHERE latest.ref_line_id = receipt_lines.id ORDER BY latest.id DESC LIMIT 1)
WHERE receipt_lines.receipt_id = ANY ((SELECT @receipt_ids::uuid[])::uuid[]) AND receipt_lines.company_id = @company_id
ORDER BY receipt_lines.id;

-- LockOrdersOfNonConformance locks every order that received the non-conformance's lot.
-- name: LockOrdersOfNonConformance :many
SELECT * FROM purchase_orders
WHERE purchase_orders.company_id = @company_id AND purchase_orders.id IN (
    SELECT lines.purchase_order_id
    FROM non_conformances
    JOIN purchase_order_lines AS lines ON lines.item_id = non_conformances.item_id
    JOIN receipt_lines ON receipt_lines.purchase_order_line_id = lines.id AND receipt_lines.lot = non_conformances.lot
    WHERE non_conformances.id = @non_conformance_id AND non_conformances.company_id = @company_id)
ORDER BY purchase_orders.id
FOR NO KEY UPDATE;

-- name: AddReturnedQty :many
UPDATE receipt_lines SET qty_returned = qty_returned + returned.qty
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@qtys::numeric[]) AS qty) AS returned, receipts
WHERE receipt_lines.id = returned.id AND receipt_lines.company_id = @company_id
  AND receipts.id = receipt_lines.receipt_id AND receipts.company_id = receipt_lines.company_id
RETURNING receipt_lines.receipt_id, receipts.purchase_order_id, receipt_lines.purchase_order_line_id;
