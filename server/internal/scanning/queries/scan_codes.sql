-- name: FindCodesByText :many
SELECT DISTINCT * FROM scan_codes
WHERE company_id = @company_id AND (site_id IS NULL OR site_id = ANY (@site_ids::uuid[])) AND type = ANY (@types::text[])
  AND (match_code IN (lower(@code), upper(@code))
       OR (barcode IS NOT NULL AND lower(barcode) = ANY (array_append(@barcodes::text[], lower(@code)))))
ORDER BY type, code, lot, site_id
LIMIT 50;

-- name: FindCodesByID :many
SELECT * FROM scan_codes
WHERE company_id = @company_id AND (site_id IS NULL OR site_id = ANY (@site_ids::uuid[])) AND type = @type AND id = @id
ORDER BY lot, site_id;

-- name: ListActiveCodes :many
SELECT * FROM scan_codes
WHERE company_id = @company_id AND (site_id IS NULL OR site_id = ANY (@site_ids::uuid[])) AND type = @type AND is_active
  AND id >= @after_id AND (id, lot) > (@after_id::uuid, @after_lot::text)
ORDER BY id, lot
LIMIT @row_limit;
