-- name: InsertCounts :exec
INSERT INTO stock_counts (company_id, site_id, at, user_id, id, location_id, line_count, variance_line_count)
SELECT @company_id, @site_id, @at, sqlc.narg(user_id), unnest(@ids::uuid[]), unnest(@location_ids::uuid[]),
       unnest(@line_counts::integer[]), unnest(@variance_line_counts::integer[]);

-- name: InsertCountLines :copyfrom
INSERT INTO stock_count_lines (id, company_id, stock_count_id, item_id, lot, book_qty, counted_qty, at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: ListCounts :many
SELECT sqlc.embed(counts), locations.code AS location_code, users.name AS user_name
FROM stock_counts AS counts
JOIN locations ON locations.id = counts.location_id
LEFT JOIN users ON users.id = counts.user_id
WHERE counts.company_id = @company_id AND counts.site_id = ANY (@site_ids::uuid[])
  AND (sqlc.narg(id)::uuid IS NULL OR counts.id = sqlc.narg(id))
  AND (sqlc.narg(location_id)::uuid IS NULL OR counts.location_id = sqlc.narg(location_id))
  AND (sqlc.narg(after_id)::uuid IS NULL OR counts.id < sqlc.narg(after_id))
ORDER BY counts.id DESC
LIMIT @row_limit;

-- name: ListCountLines :many
SELECT lines.id, lines.item_id, items.sku, items.name AS item_name, items.unit, lines.lot, lines.book_qty, lines.counted_qty
FROM stock_count_lines AS lines
JOIN items ON items.id = lines.item_id AND items.company_id = lines.company_id
WHERE lines.company_id = @company_id AND lines.stock_count_id = @id
ORDER BY lines.id;

-- name: MarkCountReversed :execrows
UPDATE stock_counts SET reversed_at = transaction_time(), reversal_reason = @reason
WHERE id = @id AND company_id = @company_id AND reversed_at IS NULL;

-- FindSupersedingCount finds a later count of a lot that the count @id lists.
-- name: FindSupersedingCount :many
SELECT later_counts.id, later_counts.at, items.sku, lines.lot
FROM stock_counts AS counts
JOIN stock_count_lines AS lines ON lines.stock_count_id = counts.id
JOIN stock_count_lines AS later ON later.item_id = lines.item_id AND later.lot = lines.lot AND later.at > lines.at
JOIN stock_counts AS later_counts ON later_counts.id = later.stock_count_id AND later_counts.location_id = counts.location_id
JOIN items ON items.id = lines.item_id
WHERE counts.id = @id AND counts.company_id = @company_id AND later_counts.reversed_at IS NULL
ORDER BY later_counts.at
LIMIT 1;
