-- ListLots splits each lot into one row per status. The site's reserved quantity falls on its oldest usable lots.
-- name: ListLots :many
SELECT items.id AS item_id, items.sku, items.name AS item_name, lower(items.name)::text AS sort_name, items.unit,
       items.has_integer_qty, stock.id, stock.site_id, stock.location_id, stock.location_code, stock.lot,
       stock.received_at, parts.status::text AS status, parts.qty::numeric AS qty,
       (stock.sort_prefix || parts.status)::text AS sort_key
FROM items
CROSS JOIN LATERAL (
    SELECT lots.id, lots.site_id, lots.location_id, locations.code AS location_code, lots.lot, lots.received_at,
           lots.qty, lots.quarantine_qty, lots.search_text,
           concat_ws(' ', to_char(lots.received_at AT TIME ZONE 'UTC', 'YYYYMMDDHH24MISSUS'), lots.lot, lots.id) AS sort_prefix,
           least(lots.qty - lots.quarantine_qty, greatest(0,
               totals.reserved_qty + lots.qty - lots.quarantine_qty - sum(lots.qty - lots.quarantine_qty) OVER (
                   PARTITION BY lots.site_id ORDER BY lots.received_at, lots.lot, lots.location_id))) AS reserved_qty
    FROM stock_lots AS lots
    JOIN stock_totals AS totals ON totals.item_id = lots.item_id AND totals.site_id = lots.site_id
    JOIN locations ON locations.id = lots.location_id AND locations.company_id = lots.company_id
    WHERE lots.item_id = items.id AND lots.site_id = ANY (@site_ids::uuid[]) AND lots.is_stocked
) AS stock
CROSS JOIN LATERAL (
    SELECT 'available' AS status, stock.qty - stock.quarantine_qty - stock.reserved_qty AS qty
    UNION ALL SELECT 'quarantine', stock.quarantine_qty
    UNION ALL SELECT 'reserved', stock.reserved_qty
) AS parts
WHERE items.company_id = @company_id AND parts.qty > 0
  AND (sqlc.narg(item_ids)::uuid[] IS NULL OR items.id = ANY (sqlc.narg(item_ids)::uuid[]))
  AND (sqlc.narg(location_id)::uuid IS NULL OR stock.location_id = sqlc.narg(location_id))
  AND (sqlc.narg(lot)::text IS NULL OR stock.lot = sqlc.narg(lot))
  AND (sqlc.narg(status)::text IS NULL OR parts.status = sqlc.narg(status))
  -- The next condition implies this one, which skips an item before its lots are read.
  AND (sqlc.narg(pattern)::text IS NULL OR items.search_text LIKE lower(sqlc.narg(pattern)) OR items.id IN (
       SELECT matches.item_id FROM stock_lots AS matches
       WHERE matches.company_id = @company_id AND matches.is_stocked AND matches.search_text LIKE lower(narrow_code_pattern(sqlc.narg(pattern)))
       UNION ALL
       SELECT matches.item_id FROM locations JOIN stock_lots AS matches ON matches.location_id = locations.id AND matches.is_stocked
       WHERE locations.company_id = @company_id AND locations.code ILIKE sqlc.narg(pattern)))
  AND (sqlc.narg(pattern)::text IS NULL OR items.search_text LIKE lower(sqlc.narg(pattern))
       OR stock.search_text LIKE lower(narrow_code_pattern(sqlc.narg(pattern))) OR stock.location_code ILIKE sqlc.narg(pattern))
  AND (sqlc.narg(after_id)::uuid IS NULL OR (
       (lower(items.name), items.id) >= (@after_name::text, sqlc.narg(after_id)::uuid)
       AND (items.id <> sqlc.narg(after_id) OR stock.sort_prefix || parts.status > @after_key::text)))
ORDER BY lower(items.name), items.id, stock.sort_prefix || parts.status
LIMIT @row_limit;

-- name: ListItemIDsAtLocation :many
SELECT DISTINCT item_id FROM stock_lots WHERE company_id = @company_id AND location_id = @location_id AND is_stocked;

-- name: ListStockedItemIDs :many
SELECT item_id FROM stock_totals WHERE company_id = @company_id AND site_id = ANY (@site_ids::uuid[]) AND qty > 0 LIMIT @row_limit;

-- ListMatchingItemIDs returns, with repeats, the items that match by themselves, by a lot or by a location of their stock.
-- name: ListMatchingItemIDs :many
SELECT items.id FROM items WHERE items.company_id = @company_id AND items.search_text LIKE lower(@pattern::text)
UNION ALL
SELECT lots.item_id FROM stock_lots AS lots
WHERE lots.company_id = @company_id AND lots.is_stocked AND lots.search_text LIKE lower(narrow_code_pattern(@pattern::text))
UNION ALL
SELECT lots.item_id FROM locations
JOIN stock_lots AS lots ON lots.location_id = locations.id AND lots.is_stocked
WHERE locations.company_id = @company_id AND locations.code ILIKE @pattern::text
LIMIT @row_limit;

-- name: ListItemIDsWithClaims :many
SELECT reservations.item_id FROM stock_reservations AS reservations
WHERE reservations.company_id = @company_id AND reservations.site_id = ANY (@site_ids::uuid[])
UNION
SELECT holds.item_id FROM stock_holds AS holds
WHERE holds.company_id = @company_id AND holds.site_id = ANY (@site_ids::uuid[]) AND holds.qty + holds.suspect_qty > 0;

-- name: SummarizeStock :one
SELECT count(DISTINCT item_id)::integer AS item_count,
       (count(DISTINCT item_id) FILTER (WHERE reserved_qty > 0))::integer AS reserved_item_count,
       (count(DISTINCT item_id) FILTER (WHERE quarantine_qty > 0))::integer AS quarantine_item_count,
       coalesce(sum(value), 0)::numeric AS value
FROM stock_totals
WHERE company_id = @company_id AND site_id = ANY (@site_ids::uuid[]) AND qty > 0;
