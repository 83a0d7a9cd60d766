-- name: SumStockByType :many
SELECT items.type, sum(changes.value)::numeric AS amount, sum(changes.qty)::numeric AS base
FROM list_stock_changes(@company_id, @site_ids::uuid[], @cutoffs::timestamptz[], @earliest_cutoff::timestamptz) AS changes (item_id, qty, value)
JOIN items ON items.id = changes.item_id AND items.company_id = @company_id
GROUP BY items.type;

-- name: SumStock :one
SELECT coalesce(sum(value), 0)::numeric AS amount, coalesce(sum(qty), 0)::numeric AS base
FROM list_stock_changes(@company_id, @site_ids::uuid[], @cutoffs::timestamptz[], @earliest_cutoff::timestamptz) AS changes (item_id, qty, value);

-- ListStockRows returns the columns of ListReportRows.
-- name: ListStockRows :many
WITH page AS (
    SELECT item_id, sum(value) AS amount, sum(qty) AS base, count(*) OVER () AS row_count
    FROM list_stock_changes(@company_id, @site_ids::uuid[], @cutoffs::timestamptz[], @earliest_cutoff::timestamptz) AS changes (item_id, qty, value)
    GROUP BY item_id
    HAVING sum(qty) <> 0 OR sum(value) <> 0
    ORDER BY amount DESC, item_id DESC
    OFFSET @row_offset::integer LIMIT @row_limit::integer
)
SELECT items.id::text AS key, @last_date::date AS date, items.name AS label, items.sku AS reference, 'item'::text AS record_type,
       items.id AS record_id, page.amount::numeric AS amount, page.base::numeric AS base, page.row_count::integer AS row_count
FROM page JOIN items ON items.id = page.item_id
ORDER BY page.amount DESC, items.id DESC;

-- Work in progress is the material issued to orders that had not ended, less what their output had taken.
-- name: GetWorkInProgressValue :one
WITH cutoffs AS (
    SELECT unnest(@site_ids::uuid[]) AS site_id, unnest(@cutoffs::timestamptz[]) AS cutoff
)
SELECT coalesce(sum(greatest(0,
    (SELECT coalesce(sum(CASE WHEN moves.from_location IS NULL THEN -moves.value ELSE moves.value END), 0)
     FROM stock_moves AS moves WHERE moves.ref_id = orders.id AND moves.reason <> 'output' AND moves.at < cutoff)
    - (SELECT coalesce(sum(logs.material_value), 0) FROM operation_logs AS logs
       WHERE logs.wo_id = orders.id AND logs.at < cutoff AND (logs.reversed_at IS NULL OR logs.reversed_at >= cutoff)))), 0)::numeric
FROM work_orders AS orders JOIN cutoffs USING (site_id)
WHERE orders.company_id = @company_id AND orders.status <> 'planned' AND coalesce(orders.ended_at, 'infinity') >= cutoff;
