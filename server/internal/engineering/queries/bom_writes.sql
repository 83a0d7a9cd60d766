-- LockCompanyBoms serializes a company's BOM writes. Two releases that each look harmless can
-- close a cycle together, and no row lock covers both.
-- name: LockCompanyBoms :exec
SELECT pg_advisory_xact_lock(hashtextextended('boms ' || sqlc.arg(company_id)::uuid::text, 0));

-- name: GetBom :one
SELECT sqlc.embed(boms), items.sku FROM boms
JOIN items ON items.id = boms.item_id AND items.company_id = boms.company_id
WHERE boms.id = @id AND boms.company_id = @company_id;

-- name: InsertBoms :exec
INSERT INTO boms (id, company_id, item_id, revision, status, released_at)
SELECT revisions.id, @company_id, revisions.item_id,
       (SELECT coalesce(max(revision), 0) + 1 FROM boms WHERE boms.item_id = revisions.item_id),
       @status::text, sqlc.narg(released_at)::timestamptz
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@item_ids::uuid[]) AS item_id) AS revisions;

-- name: InsertBomLines :copyfrom
INSERT INTO bom_lines (id, company_id, bom_id, position, item_id, qty_per, scrap_pct) VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: InsertBomOperations :copyfrom
INSERT INTO bom_operations (company_id, bom_id, seq, name, work_centre_id, minutes_per_unit) VALUES ($1, $2, $3, $4, $5, $6);

-- name: ClearBomDraft :exec
WITH deleted_lines AS (
    DELETE FROM bom_lines WHERE bom_lines.bom_id = @id AND bom_lines.company_id = @company_id
), deleted_operations AS (
    DELETE FROM bom_operations WHERE bom_operations.bom_id = @id AND bom_operations.company_id = @company_id
)
UPDATE boms SET version = version + 1 WHERE boms.id = @id AND boms.company_id = @company_id;

-- name: ObsoleteReleasedBoms :many
UPDATE boms SET status = 'obsolete', version = version + 1
WHERE company_id = @company_id AND item_id = ANY (@item_ids::uuid[]) AND status = 'released'
RETURNING id;

-- name: ReleaseBom :exec
UPDATE boms SET status = 'released', released_at = transaction_time(), version = version + 1
WHERE id = @id AND company_id = @company_id;

-- name: DeleteBom :exec
DELETE FROM boms WHERE id = @id AND company_id = @company_id;
