-- ListItems also reads a single item, so that the list and the detail cannot disagree.
-- name: ListItems :many
SELECT sqlc.embed(items), lower(items.name)::text AS sort_name, suppliers.name AS supplier_name, boms.id AS bom_id,
       stock.on_hand_qty, stock.reserved_qty, stock.quarantine_qty, stock.is_below_reorder_point
FROM items
CROSS JOIN LATERAL (
    SELECT coalesce(sum(totals.qty), 0)::numeric AS on_hand_qty,
           coalesce(sum(totals.reserved_qty), 0)::numeric AS reserved_qty,
           coalesce(sum(totals.quarantine_qty), 0)::numeric AS quarantine_qty,
           (items.reorder_point > 0 AND items.type <> 'service' AND NOT items.archived
               AND count(*) FILTER (WHERE totals.qty - totals.quarantine_qty >= items.reorder_point)
                   < cardinality(@site_ids::uuid[]))::boolean AS is_below_reorder_point
    FROM stock_totals AS totals
    WHERE totals.item_id = items.id AND totals.site_id = ANY (@site_ids::uuid[])
) AS stock
LEFT JOIN partners AS suppliers ON suppliers.id = items.supplier_id AND suppliers.company_id = items.company_id
LEFT JOIN boms ON boms.item_id = items.id AND boms.status = 'released'
WHERE items.company_id = @company_id
  AND (sqlc.narg(id)::uuid IS NULL OR items.id = sqlc.narg(id))
  AND (sqlc.narg(id)::uuid IS NOT NULL OR items.archived = @archived::boolean)
  AND (sqlc.narg(type)::text IS NULL OR items.type = sqlc.narg(type))
  AND (sqlc.narg(has_bom)::boolean IS NULL OR sqlc.narg(has_bom) = EXISTS (
       SELECT FROM boms AS released WHERE released.item_id = items.id AND released.status = 'released'))
  AND (sqlc.narg(pattern)::text IS NULL OR items.search_text LIKE lower(sqlc.narg(pattern)))
  AND (NOT @only_below_reorder_point::boolean OR stock.is_below_reorder_point)
  AND (sqlc.narg(after_id)::uuid IS NULL
       OR (lower(items.name), items.id) > (sqlc.narg(after_name)::text, sqlc.narg(after_id)::uuid))
ORDER BY lower(items.name), items.id
LIMIT @row_limit;

-- name: ListItemsByID :many
SELECT * FROM items WHERE company_id = @company_id AND id = ANY (@ids::uuid[]);

-- name: LockItem :one
SELECT * FROM items WHERE id = @id AND company_id = @company_id FOR NO KEY UPDATE;

-- name: InsertItem :exec
INSERT INTO items (
    id, company_id, sku, name, type, unit, has_integer_qty, reorder_point, safety_stock, lead_time_days, barcode,
    cost, price, supplier_id, min_order_qty, order_multiple)
VALUES (
    @id, @company_id, @sku, @name, @type, @unit, @has_integer_qty, @reorder_point, @safety_stock, @lead_time_days,
    @barcode, @cost, @price, @supplier_id, @min_order_qty, @order_multiple);

-- name: UpdateItem :exec
UPDATE items
SET sku = $3, name = $4, type = $5, unit = $6, has_integer_qty = $7, reorder_point = $8, safety_stock = $9,
    lead_time_days = $10, barcode = $11, cost = $12, price = $13, supplier_id = $14, min_order_qty = $15,
    order_multiple = $16, version = version + 1
WHERE id = $1 AND company_id = $2;

-- name: SetItemArchived :exec
UPDATE items SET archived = @archived, version = version + 1 WHERE id = @id AND company_id = @company_id;

-- name: DeleteItem :one
DELETE FROM items WHERE id = @id AND company_id = @company_id RETURNING id;
