-- name: ListItemUses :many
SELECT items.id, items.sku,
       EXISTS (SELECT FROM stock_moves WHERE stock_moves.item_id = items.id) AS has_stock_moves,
       EXISTS (SELECT FROM boms WHERE boms.item_id = items.id) AS has_bom
FROM items
WHERE items.company_id = @company_id AND items.id = ANY (@ids::uuid[]);
