-- name: ListSuggestions :many
-- sort_key puts buys without a supplier first, then each supplier's buys, then the makes, each by need_by.
SELECT sqlc.embed(suggestions), runs.is_current, runs.run_date, items.sku, items.name AS item_name, items.unit,
       items.has_integer_qty, items.min_order_qty, items.order_multiple, suppliers.name AS supplier_name,
       coalesce(
           (SELECT number FROM purchase_orders WHERE purchase_orders.id = suggestions.order_id),
           (SELECT number FROM work_orders WHERE work_orders.id = suggestions.order_id), '')::text AS order_number,
       keys.sort_key::text AS sort_key
FROM mrp_suggestions AS suggestions
JOIN mrp_runs AS runs ON runs.id = suggestions.run_id
JOIN items ON items.id = suggestions.item_id
LEFT JOIN partners AS suppliers ON suppliers.id = suggestions.supplier_id
CROSS JOIN LATERAL (
    SELECT concat_ws(chr(1), suggestions.action, coalesce(lower(suppliers.name), ''), suggestions.need_by, lower(items.name))
        COLLATE "C" AS sort_key) AS keys
WHERE suggestions.company_id = @company_id AND suggestions.run_id = ANY (@run_ids::uuid[])
  AND (sqlc.narg(item_id)::uuid IS NULL OR suggestions.item_id = sqlc.narg(item_id)::uuid)
  AND (sqlc.narg(action)::text IS NULL OR suggestions.action = sqlc.narg(action)::text)
  AND (sqlc.narg(state)::text IS NULL OR sqlc.narg(state)::text =
       CASE WHEN suggestions.state = 'open' AND NOT runs.is_current THEN 'superseded' ELSE suggestions.state END)
  AND (sqlc.narg(is_overdue)::boolean IS NULL OR (suggestions.need_by < runs.run_date) = sqlc.narg(is_overdue)::boolean)
  AND (sqlc.narg(pattern)::text IS NULL OR items.search_text ILIKE sqlc.narg(pattern)::text
       OR suppliers.name ILIKE sqlc.narg(pattern)::text)
  AND (sqlc.narg(after_id)::uuid IS NULL
       OR (keys.sort_key, suggestions.id) > (sqlc.narg(after_key)::text, sqlc.narg(after_id)::uuid))
ORDER BY keys.sort_key, suggestions.id
LIMIT @row_limit;

-- name: GetSuggestionKey :one
SELECT run_id, item_id FROM mrp_suggestions WHERE id = @id AND company_id = @company_id AND site_id = ANY (@site_ids::uuid[]);

-- name: ListSuggestionSiteIDs :many
SELECT DISTINCT site_id FROM mrp_suggestions
WHERE company_id = @company_id AND site_id = ANY (@site_ids::uuid[]) AND id = ANY (@ids::uuid[])
ORDER BY site_id;

-- name: ListSuggestionsByID :many
SELECT sqlc.embed(suggestions), runs.is_current, items.sku, items.name AS item_name, items.has_integer_qty
FROM mrp_suggestions AS suggestions
JOIN mrp_runs AS runs ON runs.id = suggestions.run_id
JOIN items ON items.id = suggestions.item_id
WHERE suggestions.company_id = @company_id AND suggestions.site_id = ANY (@site_ids::uuid[])
  AND suggestions.id = ANY (@ids::uuid[])
ORDER BY suggestions.need_by, items.sku;

-- name: ListOpenSuggestionIDs :many
SELECT suggestions.id
FROM mrp_suggestions AS suggestions
JOIN items ON items.id = suggestions.item_id
WHERE suggestions.company_id = @company_id AND suggestions.run_id = @run_id AND suggestions.state = 'open'
  AND (sqlc.narg(action)::text IS NULL OR suggestions.action = sqlc.narg(action)::text);

-- name: UpdateSuggestion :exec
UPDATE mrp_suggestions SET qty = @qty, supplier_id = @supplier_id, unit_cost = @unit_cost, version = version + 1
WHERE id = @id AND company_id = @company_id;

-- name: DismissSuggestions :execrows
UPDATE mrp_suggestions SET state = 'dismissed', version = version + 1
WHERE company_id = @company_id AND id = ANY (@ids::uuid[]) AND state = 'open';

-- name: MarkSuggestionsAccepted :exec
UPDATE mrp_suggestions
SET state = 'accepted', order_id = accepted.order_id, version = version + 1,
    supplier_id = CASE WHEN action = 'buy' THEN coalesce(supplier_id, sqlc.narg(supplier_id)::uuid) END
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@order_ids::uuid[]) AS order_id) AS accepted
WHERE mrp_suggestions.id = accepted.id AND mrp_suggestions.company_id = @company_id;

-- name: ListAcceptedOrders :many
WITH accepted AS (
    SELECT DISTINCT order_id FROM mrp_suggestions
    WHERE mrp_suggestions.company_id = @company_id AND mrp_suggestions.id = ANY (@ids::uuid[])
)
SELECT 'purchase_order'::text AS record_type, orders.id, orders.number
FROM accepted JOIN purchase_orders AS orders ON orders.id = accepted.order_id
UNION ALL
SELECT 'work_order', orders.id, orders.number
FROM accepted JOIN work_orders AS orders ON orders.id = accepted.order_id
ORDER BY number;
