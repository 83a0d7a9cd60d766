-- name: ListInspections :many
WITH listed AS NOT MATERIALIZED (
    SELECT inspections.* FROM inspections
    WHERE inspections.company_id = @company_id AND inspections.site_id = ANY (@site_ids::uuid[])
      AND (sqlc.narg(id)::uuid IS NULL OR inspections.id = sqlc.narg(id))
      AND (sqlc.narg(statuses)::text[] IS NULL OR inspections.status = ANY (sqlc.narg(statuses)::text[]))
      AND (sqlc.narg(item_id)::uuid IS NULL OR inspections.item_id = sqlc.narg(item_id))
      AND (sqlc.narg(ref_id)::uuid IS NULL OR inspections.ref_id = sqlc.narg(ref_id))
      AND (sqlc.narg(after_id)::uuid IS NULL OR inspections.id < sqlc.narg(after_id))
), page AS (
    (SELECT id FROM listed WHERE (sqlc.narg(pattern)::text IS NULL OR lower(lot) LIKE lower(narrow_code_pattern(sqlc.narg(pattern))))
     ORDER BY id DESC LIMIT @row_limit)
    UNION
    (SELECT id FROM listed WHERE sqlc.narg(pattern)::text IS NOT NULL
       AND item_id IN (SELECT items.id FROM items WHERE items.company_id = @company_id AND items.search_text LIKE lower(sqlc.narg(pattern)))
     ORDER BY id DESC LIMIT @row_limit)
    UNION
    (SELECT id FROM listed WHERE sqlc.narg(pattern)::text IS NOT NULL
       AND ref_id IN (SELECT receipts.id FROM receipts WHERE receipts.number LIKE upper(narrow_code_pattern(sqlc.narg(pattern))))
     ORDER BY id DESC LIMIT @row_limit)
    UNION
    (SELECT id FROM listed WHERE sqlc.narg(pattern)::text IS NOT NULL
       AND ref_id IN (SELECT work_orders.id FROM work_orders WHERE work_orders.number LIKE upper(narrow_code_pattern(sqlc.narg(pattern))))
     ORDER BY id DESC LIMIT @row_limit)
)
SELECT sqlc.embed(inspections), items.sku, items.name AS item_name, items.unit, items.has_integer_qty,
       inspectors.name AS inspector_name, findings.id AS non_conformance_id, findings.number AS non_conformance_number,
       coalesce((SELECT number FROM receipts WHERE receipts.id = inspections.ref_id),
                (SELECT number FROM work_orders WHERE work_orders.id = inspections.ref_id),
                (SELECT number FROM non_conformances WHERE non_conformances.id = inspections.ref_id), '')::text AS ref_label,
       ARRAY(SELECT documents.id FROM documents
             WHERE documents.ref_id = inspections.id AND documents.status = 'current' AND documents.content_type LIKE 'image/%'
             ORDER BY documents.id)::uuid[] AS photo_ids
FROM page
JOIN inspections ON inspections.id = page.id
JOIN items ON items.id = inspections.item_id
LEFT JOIN users AS inspectors ON inspectors.id = inspections.inspector_id
LEFT JOIN non_conformances AS findings ON findings.inspection_id = inspections.id
ORDER BY inspections.id DESC
LIMIT @row_limit;

-- name: CountInspections :one
SELECT count(*) FILTER (WHERE status = 'pending') AS pending_count,
       count(*) FILTER (WHERE status = 'passed') AS passed_count,
       count(*) FILTER (WHERE status = 'failed') AS failed_count
FROM inspections WHERE company_id = @company_id AND site_id = ANY (@site_ids::uuid[]);

-- name: LockInspection :one
SELECT * FROM inspections
WHERE id = @id AND company_id = @company_id AND site_id = ANY (@site_ids::uuid[]) FOR NO KEY UPDATE;

-- name: InsertInspections :exec
INSERT INTO inspections (id, company_id, site_id, item_id, lot, qty, ref_type, ref_id, ref_line_id, results)
SELECT requests.id, @company_id, requests.site_id, requests.item_id, requests.lot, requests.qty, requests.ref_type,
       requests.ref_id, requests.ref_line_id,
       (SELECT coalesce(jsonb_agg(checks.value || '{"is_from_template": true}' ORDER BY checks.ordinality), '[]')
        FROM inspection_templates AS templates, jsonb_array_elements(templates.checks) WITH ORDINALITY AS checks
        WHERE templates.item_id = requests.item_id)
FROM jsonb_populate_recordset(NULL::inspections, @requests::jsonb) AS requests;

-- name: SaveInspectionDraft :exec
UPDATE inspections SET results = @results, notes = @notes, inspector_id = @inspector_id, version = version + 1
WHERE id = @id AND company_id = @company_id;

-- name: FinishInspection :exec
UPDATE inspections
SET status = @status, results = @results, rejected_qty = @rejected_qty, notes = @notes, inspector_id = @inspector_id,
    completed_at = transaction_time(), version = version + 1
WHERE id = @id AND company_id = @company_id;

-- name: CancelPendingInspections :many
UPDATE inspections SET status = 'cancelled', completed_at = transaction_time(), version = version + 1
WHERE company_id = @company_id AND status = 'pending' AND (id = ANY (@ids::uuid[]) OR ref_line_id = ANY (@ids::uuid[]))
RETURNING id, site_id;

-- name: SumLotStock :one
SELECT coalesce(sum(qty), 0)::numeric FROM stock_lots
WHERE company_id = @company_id AND site_id = @site_id AND item_id = @item_id AND lot = @lot;
