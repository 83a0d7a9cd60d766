-- name: ListBoms :many
SELECT page.id, page.item_id, page.sku, page.item_name, page.sort_name, page.revision, page.status, page.created_at,
       page.released_at,
       (SELECT count(*) FROM bom_lines WHERE bom_id = page.id)::integer AS line_count,
       (SELECT count(*) FROM bom_operations WHERE bom_id = page.id)::integer AS operation_count,
       (SELECT coalesce(sum(qty_per), 0) FROM bom_lines
        WHERE bom_id = page.id AND bom_lines.item_id = sqlc.narg(component_id)::uuid)::numeric AS component_qty_per
FROM (
    SELECT boms.id, boms.item_id, boms.revision, boms.status, boms.created_at, boms.released_at,
           items.sku, items.name AS item_name, lower(items.name)::text AS sort_name
    FROM items
    JOIN boms ON boms.item_id = items.id AND boms.company_id = items.company_id
    WHERE items.company_id = @company_id AND boms.status = ANY (@statuses::text[])
      AND (sqlc.narg(item_id)::uuid IS NULL OR items.id = sqlc.narg(item_id))
      AND (sqlc.narg(pattern)::text IS NULL OR items.search_text LIKE lower(sqlc.narg(pattern)))
      AND (sqlc.narg(component_id)::uuid IS NULL
           OR boms.id IN (SELECT bom_id FROM bom_lines WHERE bom_lines.item_id = sqlc.narg(component_id)))
      AND (sqlc.narg(work_centre_id)::uuid IS NULL
           OR boms.id IN (SELECT bom_id FROM bom_operations WHERE work_centre_id = sqlc.narg(work_centre_id)))
      AND (sqlc.narg(after_item_id)::uuid IS NULL
           OR (lower(items.name), items.id, -boms.revision)
              > (@after_name::text, sqlc.narg(after_item_id)::uuid, -sqlc.arg(after_revision)::integer))
    ORDER BY lower(items.name), items.id, boms.revision DESC
    LIMIT @row_limit
) AS page
ORDER BY page.sort_name, page.item_id, page.revision DESC;

-- name: CountBoms :one
SELECT (count(*) FILTER (WHERE status = 'draft'))::integer AS draft_count,
       (count(*) FILTER (WHERE status = 'released'))::integer AS released_count,
       (count(*) FILTER (WHERE status = 'obsolete'))::integer AS obsolete_count
FROM boms WHERE company_id = @company_id;

-- ListSiblingRevisions returns every revision of the BOM's item, newest first.
-- name: ListSiblingRevisions :many
SELECT sqlc.embed(siblings), items.sku, items.name AS item_name, items.unit,
       (SELECT count(DISTINCT parents.id) FROM bom_lines
        JOIN boms AS parents ON parents.id = bom_lines.bom_id AND parents.status = 'released'
        WHERE bom_lines.item_id = boms.item_id)::integer AS used_in_count
FROM boms
JOIN items ON items.id = boms.item_id AND items.company_id = boms.company_id
JOIN boms AS siblings ON siblings.item_id = boms.item_id
WHERE boms.id = @id AND boms.company_id = @company_id
ORDER BY siblings.revision DESC;

-- ListStructureLines returns the lines of the given BOMs and of every released BOM below them.
-- OFFSET 0 keeps each step an index lookup: the planner cannot estimate a recursion, and would scan whole tables.
-- name: ListStructureLines :many
WITH RECURSIVE structure AS (
    SELECT boms.id FROM boms WHERE boms.id = ANY (@bom_ids::uuid[]) AND boms.company_id = @company_id
    UNION
    SELECT children.id FROM structure
    CROSS JOIN LATERAL (SELECT item_id FROM bom_lines WHERE bom_id = structure.id OFFSET 0) AS lines
    CROSS JOIN LATERAL (SELECT id FROM boms WHERE item_id = lines.item_id AND status = 'released' OFFSET 0) AS children
)
SELECT sqlc.embed(bom_lines), items.sku, items.name AS item_name, items.unit, items.cost AS item_cost,
       children.id AS child_bom_id
FROM bom_lines
JOIN items ON items.id = bom_lines.item_id AND items.company_id = bom_lines.company_id
LEFT JOIN boms AS children ON children.item_id = bom_lines.item_id AND children.status = 'released'
WHERE bom_lines.bom_id = ANY (ARRAY(SELECT id FROM structure))
ORDER BY bom_lines.bom_id, bom_lines.position;

-- name: ListBomOperations :many
SELECT sqlc.embed(bom_operations), work_centres.name AS work_centre_name, work_centres.hourly_rate
FROM bom_operations
JOIN work_centres ON work_centres.id = bom_operations.work_centre_id AND work_centres.company_id = bom_operations.company_id
WHERE bom_operations.company_id = @company_id AND bom_operations.bom_id = ANY (@bom_ids::uuid[])
ORDER BY bom_operations.bom_id, bom_operations.seq;

-- name: ListReleasedLines :many
SELECT boms.item_id AS parent_id, bom_lines.item_id, bom_lines.qty_per, bom_lines.scrap_pct
FROM boms JOIN bom_lines ON bom_lines.bom_id = boms.id
WHERE boms.company_id = @company_id AND boms.item_id = ANY (@item_ids::uuid[]) AND boms.status = 'released'
ORDER BY bom_lines.bom_id, bom_lines.position;

-- name: ListReleasedOperations :many
SELECT boms.item_id AS parent_id, bom_operations.seq, bom_operations.name, bom_operations.work_centre_id,
       bom_operations.minutes_per_unit
FROM boms JOIN bom_operations ON bom_operations.bom_id = boms.id
WHERE boms.company_id = @company_id AND boms.item_id = ANY (@item_ids::uuid[]) AND boms.status = 'released'
ORDER BY bom_operations.bom_id, bom_operations.seq;

-- ListConnectedEdges returns the released parent-component pairs above and below the given items.
-- It uses OFFSET 0 as ListStructureLines does.
-- name: ListConnectedEdges :many
WITH RECURSIVE descendants AS (
    SELECT unnest(@item_ids::uuid[]) AS item_id
    UNION
    SELECT lines.item_id FROM descendants
    CROSS JOIN LATERAL (SELECT id FROM boms WHERE item_id = descendants.item_id AND status = 'released' OFFSET 0) AS released
    CROSS JOIN LATERAL (SELECT item_id FROM bom_lines WHERE bom_id = released.id OFFSET 0) AS lines
), ancestors AS (
    SELECT unnest(@item_ids::uuid[]) AS item_id
    UNION
    SELECT released.item_id FROM ancestors
    CROSS JOIN LATERAL (SELECT bom_id FROM bom_lines WHERE item_id = ancestors.item_id OFFSET 0) AS lines
    CROSS JOIN LATERAL (SELECT item_id FROM boms WHERE id = lines.bom_id AND status = 'released' OFFSET 0) AS released
)
SELECT boms.item_id AS parent_id, bom_lines.item_id AS component_id
FROM boms JOIN bom_lines ON bom_lines.bom_id = boms.id
WHERE boms.company_id = @company_id AND boms.status = 'released'
  AND boms.item_id = ANY (ARRAY(SELECT item_id FROM descendants UNION SELECT item_id FROM ancestors))
ORDER BY boms.item_id, bom_lines.position;
