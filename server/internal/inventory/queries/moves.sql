-- name: ListReversibleMoves :many
SELECT moves.* FROM stock_moves AS moves
WHERE moves.company_id = @company_id AND moves.ref_id = @ref_id AND moves.reversed_move_id IS NULL
  AND (sqlc.narg(line_id)::uuid IS NULL OR moves.ref_line_id = sqlc.narg(line_id))
  AND NOT EXISTS (SELECT FROM stock_moves AS reversals WHERE reversals.reversed_move_id = moves.id)
ORDER BY moves.id;

-- FindBlockingMove finds a record that took stock from a lot and location after one of @move_ids filled it,
-- and has not put it back. Reversals of other postings take only what those postings brought, and a count moves no goods.
-- name: FindBlockingMove :many
SELECT later.ref_type, later.ref_id, later.ref_label, moves.item_id, moves.lot
FROM stock_moves AS moves
JOIN stock_moves AS later
  ON later.item_id = moves.item_id AND later.lot = moves.lot AND later.id > moves.id AND later.reason <> 'count'
 AND (later.to_location = moves.to_location OR (later.from_location = moves.to_location AND later.reversed_move_id IS NULL))
WHERE moves.company_id = @company_id AND moves.id = ANY (@move_ids::uuid[]) AND later.id <> ALL (@move_ids::uuid[])
GROUP BY moves.id, moves.item_id, moves.lot, later.ref_type, later.ref_id, later.ref_label
HAVING sum(CASE WHEN later.to_location = moves.to_location THEN -later.qty ELSE later.qty END) > 0
ORDER BY min(later.recorded_at)
LIMIT 1;

-- ListIssuedLots returns what a reference has issued and not returned, last issued lot first.
-- name: ListIssuedLots :many
SELECT moves.item_id, moves.lot, coalesce(moves.from_location, moves.to_location)::uuid AS location_id,
       sum(CASE WHEN moves.to_location IS NULL THEN moves.qty ELSE -moves.qty END)::numeric AS qty,
       sum(CASE WHEN moves.to_location IS NULL THEN moves.value ELSE -moves.value END)::numeric AS value
FROM stock_moves AS moves
WHERE moves.company_id = @company_id AND moves.ref_id = @ref_id AND moves.item_id = ANY (@item_ids::uuid[])
  AND moves.reason IN ('issue', 'return')
GROUP BY 1, 2, 3
ORDER BY max(CASE WHEN moves.to_location IS NULL THEN moves.id::text END) DESC;

-- SumLaterMoves returns the quantity of each lot that moved between each two locations after @at.
-- A correction takes effect at the time of the posting that it corrects, and a reversed count never took place.
-- name: SumLaterMoves :many
SELECT moves.item_id, moves.lot, moves.from_location, moves.to_location, sum(moves.qty)::numeric AS qty
FROM stock_moves AS moves
WHERE moves.company_id = @company_id AND moves.item_id = ANY (@item_ids::uuid[]) AND moves.at > @at
  AND coalesce(moves.corrected_at, moves.at) > @at
  AND NOT EXISTS (SELECT FROM stock_counts AS counts WHERE counts.id = moves.ref_id AND counts.reversed_at IS NOT NULL)
GROUP BY 1, 2, 3, 4;

-- ListMoves reads names through scalar subqueries, because planning as many joins takes longer than running the query.
-- It selects the page's ids first, so that it reads no names for the moves beyond the limit.
-- name: ListMoves :many
WITH listed AS NOT MATERIALIZED (
    SELECT stock_moves.* FROM stock_moves
    WHERE stock_moves.company_id = @company_id
      AND (stock_moves.from_site_id = ANY (@site_ids::uuid[]) OR stock_moves.to_site_id = ANY (@site_ids::uuid[]))
      AND (sqlc.narg(id)::uuid IS NULL OR stock_moves.id = sqlc.narg(id))
      AND (sqlc.narg(item_id)::uuid IS NULL OR stock_moves.item_id = sqlc.narg(item_id))
      AND (sqlc.narg(ref_id)::uuid IS NULL OR stock_moves.ref_id = sqlc.narg(ref_id))
      AND (sqlc.narg(lot)::text IS NULL OR stock_moves.lot = sqlc.narg(lot))
      AND (sqlc.narg(reason)::text IS NULL OR stock_moves.reason = sqlc.narg(reason))
      AND (sqlc.narg(location_id)::uuid IS NULL OR sqlc.narg(location_id) IN (stock_moves.from_location, stock_moves.to_location))
      AND (sqlc.narg(after_id)::uuid IS NULL OR stock_moves.id < sqlc.narg(after_id))
), page AS (
    (SELECT id FROM listed WHERE (sqlc.narg(pattern)::text IS NULL OR
       item_id IN (SELECT items.id FROM items WHERE items.company_id = @company_id AND items.search_text LIKE lower(sqlc.narg(pattern))))
     ORDER BY id DESC LIMIT @row_limit)
    UNION
    (SELECT id FROM listed WHERE sqlc.narg(pattern)::text IS NOT NULL
       AND (item_id, lot) IN (
           SELECT lots.item_id, lots.lot FROM stock_lots AS lots WHERE lots.search_text LIKE lower(narrow_code_pattern(sqlc.narg(pattern))))
     ORDER BY id DESC LIMIT @row_limit)
)
SELECT sqlc.embed(moves), items.sku, items.name AS item_name, items.unit,
       coalesce((SELECT users.name FROM users WHERE users.id = moves.user_id), '')::text AS user_name,
       coalesce((SELECT locations.code FROM locations WHERE locations.id = moves.from_location), '')::text AS from_location_code,
       coalesce((SELECT locations.code FROM locations WHERE locations.id = moves.to_location), '')::text AS to_location_code,
       coalesce((SELECT sites.name FROM sites WHERE sites.id = moves.from_site_id), '')::text AS from_site_name,
       coalesce((SELECT sites.name FROM sites WHERE sites.id = moves.to_site_id), '')::text AS to_site_name,
       EXISTS (SELECT FROM stock_moves AS reversals WHERE reversals.reversed_move_id = moves.id) AS is_reversed
FROM page
JOIN stock_moves AS moves ON moves.id = page.id
JOIN items ON items.id = moves.item_id
ORDER BY moves.id DESC
LIMIT @row_limit;
