-- @cutoffs and @starts are parallel to @site_ids. @earliest_time and @latest_time bound them, for the index.

-- ListStockValues returns each item's stock before the cutoffs: today's stock, less the moves since.
-- name: ListStockValues :many
WITH cutoffs AS (
    SELECT unnest(@site_ids::uuid[]) AS site_id, unnest(@cutoffs::timestamptz[]) AS cutoff
), changes (item_id, qty, value) AS (
    SELECT item_id, qty, value FROM stock_totals WHERE site_id = ANY (@site_ids::uuid[])
    UNION ALL
    SELECT item_id, CASE WHEN site_id = from_site_id THEN qty ELSE -qty END, CASE WHEN site_id = from_site_id THEN value ELSE -value END
    FROM stock_moves JOIN cutoffs ON site_id IN (from_site_id, to_site_id) AND at >= cutoff
    WHERE stock_moves.company_id = @company_id AND at >= @earliest_time AND from_site_id IS DISTINCT FROM to_site_id
), totals AS (
    SELECT item_id, sum(qty) AS qty, sum(value) AS value FROM changes GROUP BY item_id
)
SELECT items.id, items.name, items.sku, items.type, totals.qty::numeric AS qty, totals.value::numeric AS value
FROM totals JOIN items ON items.id = totals.item_id AND items.company_id = @company_id
WHERE totals.qty <> 0 OR totals.value <> 0
ORDER BY totals.value DESC, items.id DESC;

-- SumNetInflow returns what entered the sites, less what left them, from the starts to the cutoffs.
-- name: SumNetInflow :one
WITH periods AS (
    SELECT unnest(@site_ids::uuid[]) AS site_id, unnest(@starts::timestamptz[]) AS start, unnest(@cutoffs::timestamptz[]) AS cutoff
)
SELECT coalesce(sum(CASE WHEN site_id = to_site_id THEN qty ELSE -qty END), 0)::numeric AS qty,
       coalesce(sum(CASE WHEN site_id = to_site_id THEN value ELSE -value END), 0)::numeric AS value
FROM stock_moves JOIN periods ON site_id IN (from_site_id, to_site_id) AND at >= start AND at < cutoff
WHERE stock_moves.company_id = @company_id AND at >= @earliest_time AND at < @latest_time AND from_site_id IS DISTINCT FROM to_site_id;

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
