-- name: LockSitePlanning :exec
-- Serializes the planning commands of one site.
SELECT pg_advisory_xact_lock(hashtextextended('planning:' || (@site_id::uuid)::text, 0));

-- name: GetCurrentRunVersion :one
SELECT coalesce(max(version), 0)::integer FROM mrp_runs WHERE company_id = @company_id AND site_id = @site_id AND is_current;

-- name: IncrementRunVersion :exec
UPDATE mrp_runs SET version = version + 1 WHERE company_id = @company_id AND site_id = @site_id AND is_current;

-- name: ListItemsWithDraftBom :many
SELECT DISTINCT item_id FROM boms WHERE company_id = @company_id AND status = 'draft';

-- name: ListItemSourcing :many
-- The cost is the supplier's last price, or else the item's cost. NULL supplier_id selects each item's own supplier.
SELECT items.id, suppliers.id AS supplier_id, suppliers.name AS supplier_name,
       coalesce((SELECT prices.price FROM ordered_prices AS prices
                 WHERE prices.item_id = items.id AND prices.supplier_id = suppliers.id AND prices.site_id = ANY (@site_ids::uuid[])
                 ORDER BY prices.purchase_order_id DESC, prices.position DESC LIMIT 1), items.cost)::numeric AS unit_cost
FROM items
LEFT JOIN partners AS suppliers
    ON suppliers.id = coalesce(sqlc.narg(supplier_id)::uuid, items.supplier_id) AND suppliers.company_id = items.company_id
   AND NOT suppliers.archived AND suppliers.kind <> 'customer'
WHERE items.company_id = @company_id AND items.id = ANY (@item_ids::uuid[]);

-- name: SupersedeRun :exec
WITH superseded AS (
    UPDATE mrp_runs SET is_current = false WHERE mrp_runs.company_id = @company_id AND site_id = @site_id AND is_current
    RETURNING mrp_runs.id
)
UPDATE mrp_run_totals
SET open_buy_count = 0, open_make_count = 0, open_overdue_count = 0, missing_supplier_count = 0, open_buy_cost = 0
WHERE run_id IN (SELECT id FROM superseded);

-- name: DeleteOldRuns :exec
WITH deleted_runs AS (
    DELETE FROM mrp_runs
    WHERE mrp_runs.company_id = @company_id AND mrp_runs.id IN (
        SELECT kept.id FROM mrp_runs AS kept WHERE kept.site_id = @site_id ORDER BY kept.id DESC OFFSET @kept_count)
    RETURNING mrp_runs.id
), deleted_suggestions AS (
    DELETE FROM mrp_suggestions WHERE mrp_suggestions.run_id = ANY (ARRAY(SELECT deleted_runs.id FROM deleted_runs))
)
DELETE FROM mrp_requirements WHERE mrp_requirements.run_id = ANY (ARRAY(SELECT deleted_runs.id FROM deleted_runs));

-- name: InsertRun :exec
INSERT INTO mrp_runs (id, company_id, site_id, horizon_days, run_date, beyond_horizon_line_count, draft_bom_item_ids, version)
VALUES (@id, @company_id, @site_id, @horizon_days, @run_date, @beyond_horizon_line_count, @draft_bom_item_ids, @version);

-- name: CopySuggestions :copyfrom
INSERT INTO mrp_suggestions (
    id, company_id, site_id, run_id, item_id, action, qty, suggested_qty, gross_qty, stock_qty, supply_qty, safety_stock,
    demand_date, need_by, supplier_id, unit_cost, group_key, position)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18);

-- name: CopyRequirements :copyfrom
INSERT INTO mrp_requirements (company_id, run_id, item_id, has_late_supply, requirement) VALUES ($1, $2, $3, $4, $5);

-- name: GetRunHeader :one
SELECT site_id, run_date, is_current FROM mrp_runs
WHERE id = @id AND company_id = @company_id AND site_id = ANY (@site_ids::uuid[]);

-- name: ListCurrentRunIDs :many
SELECT id FROM mrp_runs WHERE company_id = @company_id AND site_id = ANY (@site_ids::uuid[]) AND is_current;

-- name: RefreshRunTotals :exec
INSERT INTO mrp_run_totals (
    run_id, company_id, suggestion_count, open_buy_count, open_make_count, open_overdue_count, missing_supplier_count, open_buy_cost)
SELECT runs.id, runs.company_id, count(suggestions.id),
       count(*) FILTER (WHERE state = 'open' AND action = 'buy'),
       count(*) FILTER (WHERE state = 'open' AND action = 'make'),
       count(*) FILTER (WHERE state = 'open' AND need_by < runs.run_date),
       count(*) FILTER (WHERE state = 'open' AND action = 'buy' AND supplier_id IS NULL),
       coalesce(sum(round(qty * unit_cost, @currency_digits::integer)) FILTER (WHERE state = 'open' AND action = 'buy'), 0)
FROM mrp_runs AS runs
LEFT JOIN mrp_suggestions AS suggestions ON suggestions.run_id = runs.id
WHERE runs.company_id = @company_id AND runs.id = ANY (@run_ids::uuid[]) AND runs.is_current
GROUP BY runs.id, runs.company_id
ON CONFLICT (run_id) DO UPDATE
SET open_buy_count = excluded.open_buy_count, open_make_count = excluded.open_make_count,
    open_overdue_count = excluded.open_overdue_count, missing_supplier_count = excluded.missing_supplier_count,
    open_buy_cost = excluded.open_buy_cost;

-- name: ListRuns :many
SELECT sqlc.embed(runs), totals.suggestion_count, totals.open_buy_count, totals.open_make_count,
       totals.open_overdue_count, totals.missing_supplier_count, totals.open_buy_cost,
       (SELECT count(*) FROM mrp_requirements WHERE mrp_requirements.run_id = runs.id AND has_late_supply) AS expedite_item_count,
       (SELECT coalesce(jsonb_agg(jsonb_build_object('type', 'item', 'id', items.id, 'label', items.name) ORDER BY items.name), '[]')
        FROM items WHERE items.id = ANY (runs.draft_bom_item_ids))::jsonb AS draft_bom_items
FROM mrp_runs AS runs
JOIN mrp_run_totals AS totals ON totals.run_id = runs.id
WHERE runs.company_id = @company_id AND runs.site_id = ANY (@site_ids::uuid[])
  AND (sqlc.narg(id)::uuid IS NULL OR runs.id = sqlc.narg(id)::uuid)
  AND (sqlc.narg(after_id)::uuid IS NULL OR runs.id < sqlc.narg(after_id)::uuid)
ORDER BY runs.id DESC
LIMIT @row_limit;

-- name: ListRequirements :many
SELECT item_id, requirement FROM mrp_requirements
WHERE company_id = @company_id AND run_id = @run_id AND item_id = ANY (@item_ids::uuid[]);

-- name: ListItemsWithLateSupply :many
SELECT items.id, items.sku, items.name, items.unit
FROM mrp_requirements AS requirements
JOIN items ON items.id = requirements.item_id
WHERE requirements.company_id = @company_id AND requirements.run_id = @run_id AND requirements.has_late_supply
  AND (sqlc.narg(after_id)::uuid IS NULL OR requirements.item_id > sqlc.narg(after_id)::uuid)
ORDER BY requirements.item_id
LIMIT @row_limit;

-- name: ListOrderLabels :many
SELECT orders.id, orders.number, partners.name AS description, orders.promised_date AS date
FROM sales_orders AS orders JOIN partners ON partners.id = orders.customer_id
WHERE orders.company_id = @company_id AND orders.id = ANY (@ids::uuid[])
UNION ALL
SELECT orders.id, orders.number, partners.name, orders.expected_date
FROM purchase_orders AS orders JOIN partners ON partners.id = orders.supplier_id
WHERE orders.company_id = @company_id AND orders.id = ANY (@ids::uuid[])
UNION ALL
SELECT orders.id, orders.number, items.name, orders.due_date
FROM work_orders AS orders JOIN items ON items.id = orders.item_id
WHERE orders.company_id = @company_id AND orders.id = ANY (@ids::uuid[]);

-- name: ListItemLabels :many
SELECT items.id, items.sku, items.name, suggestions.id AS suggestion_id
FROM items
LEFT JOIN mrp_suggestions AS suggestions ON suggestions.run_id = @run_id AND suggestions.item_id = items.id
WHERE items.company_id = @company_id AND items.id = ANY (@ids::uuid[]);
