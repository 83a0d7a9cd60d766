-- name: ListSuggestions :many
-- The page is selected before any join. A new run is not in the table's statistics yet, and with the joins the
-- planner would read and sort all of its rows.
WITH page AS (
    SELECT candidates.id
    FROM mrp_suggestions AS candidates
    WHERE candidates.company_id = @company_id AND candidates.run_id = ANY (@run_ids::uuid[])
      AND (sqlc.narg(action)::text IS NULL OR candidates.action = sqlc.narg(action)::text)
      AND (sqlc.narg(state)::text IS NULL OR sqlc.narg(state)::text = CASE
          WHEN candidates.state <> 'open' THEN candidates.state
          WHEN candidates.run_id = ANY (ARRAY(SELECT id FROM mrp_runs WHERE id = ANY (@run_ids::uuid[]) AND is_current)) THEN 'open'
          ELSE 'superseded' END)
      AND (sqlc.narg(is_overdue)::boolean IS NULL OR sqlc.narg(is_overdue)::boolean = (candidates.need_by < (
          ARRAY(SELECT run_date FROM mrp_runs WHERE id = ANY (@run_ids::uuid[]) ORDER BY array_position(@run_ids::uuid[], id))
      )[array_position(@run_ids::uuid[], candidates.run_id)]))
      AND (sqlc.narg(pattern)::text IS NULL
          OR candidates.item_id IN (
              SELECT items.id FROM items WHERE items.company_id = @company_id AND items.search_text LIKE lower(sqlc.narg(pattern)::text))
          OR candidates.supplier_id IN (
              SELECT partners.id FROM partners WHERE partners.company_id = @company_id AND partners.name ILIKE sqlc.narg(pattern)::text))
      AND (SELECT true FROM items WHERE items.id = candidates.item_id)
      AND (candidates.run_id, candidates.group_key, candidates.position)
          > (@after_run_id::uuid, @after_group_key::text, @after_position::integer)
    ORDER BY candidates.run_id, candidates.group_key, candidates.position
    LIMIT @row_limit
)
SELECT sqlc.embed(suggestions), runs.is_current, runs.run_date, items.sku, items.name AS item_name, items.unit,
       items.has_integer_qty, items.min_order_qty, items.order_multiple, suppliers.name AS supplier_name,
       coalesce(
           (SELECT number FROM purchase_orders WHERE purchase_orders.id = suggestions.order_id),
           (SELECT number FROM work_orders WHERE work_orders.id = suggestions.order_id), '')::text AS order_number
FROM page
JOIN mrp_suggestions AS suggestions ON suggestions.id = page.id
JOIN mrp_runs AS runs ON runs.id = suggestions.run_id
JOIN items ON items.id = suggestions.item_id
LEFT JOIN partners AS suppliers ON suppliers.id = suggestions.supplier_id
ORDER BY suggestions.run_id, suggestions.group_key, suggestions.position;

-- name: GetSuggestionKey :one
SELECT run_id, group_key, position FROM mrp_suggestions
WHERE id = @id AND company_id = @company_id AND site_id = ANY (@site_ids::uuid[]);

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
UPDATE mrp_suggestions SET qty = @qty, supplier_id = @supplier_id, unit_cost = @unit_cost, group_key = @group_key,
    version = version + 1
WHERE id = @id AND company_id = @company_id;

-- name: DismissSuggestions :execrows
UPDATE mrp_suggestions SET state = 'dismissed', version = version + 1
WHERE company_id = @company_id AND id = ANY (@ids::uuid[]) AND state = 'open';

-- name: MarkSuggestionsAccepted :exec
UPDATE mrp_suggestions
SET state = 'accepted', order_id = accepted.order_id, version = version + 1,
    supplier_id = CASE WHEN action = 'buy' THEN coalesce(supplier_id, sqlc.narg(supplier_id)::uuid) END,
    group_key = CASE WHEN action = 'buy' AND supplier_id IS NULL THEN @group_key::text ELSE group_key END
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
