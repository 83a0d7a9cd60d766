-- name: InsertDefaultLocation :exec
INSERT INTO locations (company_id, site_id, code, is_default) VALUES (@company_id, @site_id, 'DEFAULT', true);

-- ListLocations also reads a single location, so that the list and the detail cannot disagree.
-- name: ListLocations :many
SELECT sqlc.embed(locations), lower(locations.code)::text AS sort_code, stock.item_count, stock.lot_count,
       last_count.at AS last_counted_at
FROM locations
CROSS JOIN LATERAL (
    SELECT count(*)::integer AS item_count, coalesce(sum(stocked.lot_count), 0)::integer AS lot_count
    FROM (SELECT count(*)::integer AS lot_count FROM stock_lots AS lots
          WHERE lots.location_id = locations.id AND lots.is_stocked GROUP BY lots.item_id) AS stocked
) AS stock
LEFT JOIN stock_counts AS last_count ON last_count.id = (
    SELECT counts.id FROM stock_counts AS counts
    WHERE counts.location_id = locations.id AND counts.reversed_at IS NULL ORDER BY counts.at DESC LIMIT 1)
WHERE locations.company_id = @company_id AND locations.site_id = ANY (@site_ids::uuid[])
  AND (sqlc.narg(id)::uuid IS NULL OR locations.id = sqlc.narg(id))
  AND (sqlc.narg(archived)::boolean IS NULL OR locations.archived = sqlc.narg(archived))
  AND (sqlc.narg(pattern)::text IS NULL OR locations.code ILIKE sqlc.narg(pattern) OR locations.barcode ILIKE sqlc.narg(pattern))
  AND (sqlc.narg(after_id)::uuid IS NULL
       OR (lower(locations.code), locations.id) > (sqlc.narg(after_code)::text, sqlc.narg(after_id)::uuid))
ORDER BY lower(locations.code), locations.id
LIMIT @row_limit;

-- name: ListLocationsByID :many
SELECT * FROM locations WHERE company_id = @company_id AND site_id = ANY (@site_ids::uuid[]) AND id = ANY (@ids::uuid[]);

-- name: ListSiteLocations :many
SELECT * FROM locations WHERE company_id = @company_id AND site_id = @site_id;

-- name: LockLocation :one
SELECT * FROM locations WHERE id = @id AND company_id = @company_id AND site_id = ANY (@site_ids::uuid[]) FOR UPDATE;

-- name: InsertLocation :exec
INSERT INTO locations (id, company_id, site_id, code, barcode) VALUES (@id, @company_id, @site_id, @code, @barcode);

-- name: InsertMissingLocations :exec
INSERT INTO locations (company_id, site_id, code) SELECT @company_id, @site_id, unnest(@codes::text[]) ON CONFLICT DO NOTHING;

-- name: UpdateLocation :exec
UPDATE locations SET code = @code, barcode = @barcode, archived = @archived, version = version + 1
WHERE id = @id AND company_id = @company_id;

-- name: DeleteLocation :exec
DELETE FROM locations WHERE id = @id AND company_id = @company_id;
