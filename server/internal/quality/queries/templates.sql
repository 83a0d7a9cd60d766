-- name: ListTemplates :many
SELECT items.id AS item_id, items.sku, items.name AS item_name, items.unit, lower(items.name)::text AS sort_name,
       templates.checks, templates.version
FROM inspection_templates AS templates
JOIN items ON items.id = templates.item_id AND items.company_id = templates.company_id
WHERE templates.company_id = @company_id AND templates.checks <> '[]' AND NOT items.archived
  AND (sqlc.narg(pattern)::text IS NULL OR items.search_text LIKE lower(sqlc.narg(pattern)))
  AND (sqlc.narg(after_id)::uuid IS NULL
       OR (lower(items.name), items.id) > (sqlc.narg(after_name)::text, sqlc.narg(after_id)::uuid))
ORDER BY lower(items.name), items.id
LIMIT @row_limit;

-- An item without a template reads as version 1, so its first template is stored as version 2.
-- name: GetTemplate :one
SELECT items.id AS item_id, items.sku, items.name AS item_name, items.unit, lower(items.name)::text AS sort_name,
       coalesce(templates.checks, '[]')::jsonb AS checks, coalesce(templates.version, 1)::integer AS version
FROM items
LEFT JOIN inspection_templates AS templates ON templates.item_id = items.id
WHERE items.id = @item_id AND items.company_id = @company_id;

-- name: UpsertTemplate :execrows
INSERT INTO inspection_templates AS templates (company_id, item_id, checks, version)
VALUES (@company_id, @item_id, @checks, sqlc.arg(read_version)::integer + 1)
ON CONFLICT (item_id) DO UPDATE SET checks = excluded.checks, version = excluded.version
WHERE templates.version = @read_version;
