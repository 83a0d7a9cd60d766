-- ListLotFlows returns what each record added to (qty > 0) or took from (qty < 0) the lots, per site and net of
-- reversals. Counts and transfers are summed without their records. It covers all sites of the company, because a
-- lot can descend from another through a site that the caller cannot access.
-- name: ListLotFlows :many
WITH flows AS (
    SELECT moves.item_id, moves.lot, sides.site_id,
           CASE WHEN moves.ref_type = 'work_order' AND moves.reason = 'return' THEN 'issue' ELSE moves.reason END AS reason,
           CASE WHEN moves.reason NOT IN ('count', 'transfer') THEN moves.ref_type END AS ref_type,
           CASE WHEN moves.reason NOT IN ('count', 'transfer') THEN moves.ref_id END AS ref_id,
           sum(sides.qty) AS qty, min(moves.at) AS at
    FROM (SELECT unnest(@item_ids::uuid[]) AS item_id, unnest(@lots::text[]) AS lot) AS keys
    JOIN stock_moves AS moves ON moves.item_id = keys.item_id AND moves.lot = keys.lot AND moves.company_id = @company_id
    CROSS JOIN LATERAL (
        SELECT unnest(ARRAY[moves.to_site_id, moves.from_site_id]) AS site_id, unnest(ARRAY[moves.qty, -moves.qty]) AS qty
    ) AS sides
    WHERE sides.site_id IS NOT NULL
      AND (NOT @only_origins::boolean OR moves.reason IN ('receipt', 'output', 'count', 'transfer'))
    GROUP BY 1, 2, 3, 4, 5, 6
)
SELECT items.id AS item_id, items.sku, items.name AS item_name, items.unit, flows.lot::text AS lot,
       flows.site_id::uuid AS site_id, flows.reason::text AS reason, coalesce(flows.ref_type, '')::text AS ref_type,
       coalesce(flows.ref_id, '00000000-0000-0000-0000-000000000000')::uuid AS ref_id,
       flows.qty::numeric AS qty, flows.at::timestamptz AS at,
       coalesce(receipts.number, shipments.number, work_orders.number, non_conformances.number, jobs.number, '')::text AS ref_label,
       coalesce(purchase_orders.number, sales_orders.number, '')::text AS order_number,
       partners.id AS partner_id, partners.name AS partner_name, coalesce(work_orders.is_open, false)::boolean AS is_open_work_order
FROM flows
JOIN items ON items.id = flows.item_id
LEFT JOIN receipts ON receipts.id = flows.ref_id
LEFT JOIN purchase_orders ON purchase_orders.id = receipts.purchase_order_id
LEFT JOIN shipments ON shipments.id = flows.ref_id
LEFT JOIN sales_orders ON sales_orders.id = shipments.sales_order_id
LEFT JOIN partners ON partners.id = coalesce(purchase_orders.supplier_id, sales_orders.customer_id)
LEFT JOIN work_orders ON work_orders.id = flows.ref_id
LEFT JOIN non_conformances ON non_conformances.id = flows.ref_id
LEFT JOIN maintenance_jobs AS jobs ON jobs.id = flows.ref_id
ORDER BY flows.at, flows.ref_id, flows.site_id;

-- ListWorkOrderLots returns the lots that the work orders made, or else the lots that they consumed.
-- name: ListWorkOrderLots :many
SELECT ref_id AS work_order_id, item_id, lot, min(at)::timestamptz AS at,
       abs(sum(CASE WHEN to_location IS NULL THEN -qty ELSE qty END))::numeric AS qty
FROM stock_moves
WHERE company_id = @company_id AND ref_id = ANY (@work_order_ids::uuid[])
  AND CASE WHEN @is_output::boolean THEN reason = 'output' ELSE reason IN ('issue', 'return') END
GROUP BY ref_id, item_id, lot
HAVING sum(CASE WHEN to_location IS NULL THEN -qty ELSE qty END) <> 0
ORDER BY min(at), min(id::text);

-- name: ListLotStock :many
SELECT stock_lots.item_id, stock_lots.lot, stock_lots.site_id, stock_lots.location_id, locations.code AS location_code,
       stock_lots.qty, stock_lots.quarantine_qty
FROM (SELECT unnest(@item_ids::uuid[]) AS item_id, unnest(@lots::text[]) AS lot) AS keys
JOIN stock_lots ON stock_lots.item_id = keys.item_id AND stock_lots.lot = keys.lot
JOIN locations ON locations.id = stock_lots.location_id AND locations.company_id = stock_lots.company_id
WHERE stock_lots.company_id = @company_id AND stock_lots.site_id = ANY (@site_ids::uuid[]) AND stock_lots.qty > 0
ORDER BY stock_lots.site_id, locations.code;

-- ListTraceableLots lists a lot once per site, as its first stock row there.
-- name: ListTraceableLots :many
WITH listed AS NOT MATERIALIZED (
    SELECT lots.*, stock.on_hand_qty, stock.held_qty
    FROM stock_lots AS lots
    CROSS JOIN LATERAL (
        SELECT sum(siblings.qty)::numeric AS on_hand_qty, sum(siblings.quarantine_qty)::numeric AS held_qty,
               bool_and(siblings.id >= lots.id) AS is_first
        FROM stock_lots AS siblings
        WHERE siblings.item_id = lots.item_id AND siblings.lot = lots.lot AND siblings.site_id = lots.site_id
    ) AS stock
    WHERE lots.company_id = @company_id AND lots.site_id = ANY (@site_ids::uuid[]) AND stock.is_first
      AND (sqlc.narg(in_stock)::boolean IS NULL
           OR ((stock.on_hand_qty > 0) = sqlc.narg(in_stock) AND (sqlc.narg(in_stock) OR NOT lots.is_stocked)))
      AND (sqlc.narg(after_id)::uuid IS NULL OR lots.id < sqlc.narg(after_id))
), page AS (
    (SELECT id, site_id, item_id, lot, on_hand_qty, held_qty FROM listed WHERE (sqlc.narg(pattern)::text IS NULL OR search_text LIKE lower(narrow_code_pattern(sqlc.narg(pattern))))
     ORDER BY id DESC LIMIT @row_limit)
    UNION
    (SELECT id, site_id, item_id, lot, on_hand_qty, held_qty FROM listed WHERE sqlc.narg(pattern)::text IS NOT NULL
       AND item_id IN (SELECT items.id FROM items WHERE items.company_id = @company_id AND items.search_text LIKE lower(sqlc.narg(pattern)))
     ORDER BY id DESC LIMIT @row_limit)
)
SELECT page.id, page.site_id, page.item_id, items.sku, items.name AS item_name, items.unit, page.lot,
       page.on_hand_qty, page.held_qty AS quarantine_qty
FROM page JOIN items ON items.id = page.item_id
ORDER BY page.id DESC
LIMIT @row_limit;
