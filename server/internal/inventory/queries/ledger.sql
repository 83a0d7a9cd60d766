-- LockTotals creates missing rows, and locks all rows in key order.
-- name: LockTotals :many
INSERT INTO stock_totals AS totals (company_id, item_id, site_id)
SELECT @company_id, keys.item_id, keys.site_id
FROM (SELECT unnest(@item_ids::uuid[]) AS item_id, unnest(@site_ids::uuid[]) AS site_id) AS keys
ORDER BY keys.item_id, keys.site_id
ON CONFLICT (item_id, site_id) DO UPDATE SET qty = totals.qty
RETURNING totals.*;

-- name: ListStockedLots :many
SELECT item_id, site_id, location_id, lot, qty, quarantine_qty, received_at
FROM stock_lots
WHERE company_id = @company_id AND item_id = ANY (@item_ids::uuid[]) AND site_id = ANY (@site_ids::uuid[]) AND is_stocked;

-- name: ListReservations :many
SELECT item_id, site_id, sales_order_id, sales_order_line_id, qty
FROM stock_reservations
WHERE company_id = @company_id AND item_id = ANY (@item_ids::uuid[]) AND site_id = ANY (@site_ids::uuid[])
ORDER BY id;

-- ListHolds also returns each whole-lot hold once per site, without a quantity or a location.
-- name: ListHolds :many
SELECT holds.id, holds.item_id, holds.site_id, holds.lot, holds.ref_type, holds.ref_id, holds.qty, holds.missing_qty,
       holds.suspect_qty, holds.location_id, false AS is_whole_lot
FROM stock_holds AS holds
WHERE holds.company_id = @company_id AND holds.item_id = ANY (@item_ids::uuid[]) AND holds.site_id = ANY (@site_ids::uuid[])
UNION ALL
SELECT whole.id, whole.item_id, unnest(@site_ids::uuid[]), whole.lot, whole.ref_type, whole.ref_id, 0, 0, 0,
       '00000000-0000-0000-0000-000000000000', true
FROM whole_lot_holds AS whole
WHERE whole.company_id = @company_id AND whole.item_id = ANY (@item_ids::uuid[])
ORDER BY id;

-- ListLaterCounts returns the first count after @at of each lot and location, with the net moves of it and the
-- counts after it.
-- name: ListLaterCounts :many
SELECT DISTINCT ON (lines.item_id, lines.lot, counts.location_id)
       lines.item_id, lines.lot, counts.location_id, counts.site_id, locations.code AS location_code,
       counts.id AS count_id, lines.id AS line_id, lines.at,
       (sum(net.qty) OVER balance)::numeric AS net_qty, (sum(net.value) OVER balance)::numeric AS net_value,
       coalesce(lots.received_at, transaction_time())::timestamptz AS received_at
FROM stock_count_lines AS lines
JOIN stock_counts AS counts ON counts.id = lines.stock_count_id AND counts.company_id = lines.company_id
JOIN locations ON locations.id = counts.location_id AND locations.company_id = counts.company_id
LEFT JOIN stock_lots AS lots ON lots.item_id = lines.item_id AND lots.lot = lines.lot AND lots.location_id = counts.location_id
CROSS JOIN LATERAL (
    SELECT coalesce(sum(CASE WHEN moves.to_location IS NULL THEN -moves.qty ELSE moves.qty END), 0)::numeric AS qty,
           coalesce(sum(CASE WHEN moves.to_location IS NULL THEN -moves.value ELSE moves.value END), 0)::numeric AS value
    FROM stock_moves AS moves
    WHERE moves.item_id = lines.item_id AND moves.lot = lines.lot AND moves.at >= lines.at AND moves.ref_line_id = lines.id
) AS net
WHERE lines.company_id = @company_id AND lines.item_id = ANY (@item_ids::uuid[]) AND lines.at > @at
  AND counts.site_id = ANY (@site_ids::uuid[]) AND counts.reversed_at IS NULL
WINDOW balance AS (PARTITION BY lines.item_id, lines.lot, counts.location_id)
ORDER BY lines.item_id, lines.lot, counts.location_id, lines.at;

-- name: UpdateTotals :exec
UPDATE stock_totals AS totals
SET qty = changed.qty, quarantine_qty = changed.quarantine_qty, reserved_qty = changed.reserved_qty, value = changed.value,
    last_counted_at = greatest(totals.last_counted_at, sqlc.narg(counted_at)::timestamptz)
FROM (
    SELECT unnest(@item_ids::uuid[]) AS item_id, unnest(@site_ids::uuid[]) AS site_id, unnest(@qtys::numeric[]) AS qty,
           unnest(@quarantine_qtys::numeric[]) AS quarantine_qty, unnest(@reserved_qtys::numeric[]) AS reserved_qty,
           unnest(@stock_values::numeric[]) AS value
) AS changed
WHERE totals.item_id = changed.item_id AND totals.site_id = changed.site_id AND totals.company_id = @company_id;

-- name: UpsertLots :exec
INSERT INTO stock_lots AS lots (company_id, item_id, site_id, location_id, lot, qty, quarantine_qty, received_at)
SELECT @company_id, unnest(@item_ids::uuid[]), unnest(@site_ids::uuid[]), unnest(@location_ids::uuid[]),
       unnest(@lots::text[]), unnest(@qtys::numeric[]), unnest(@quarantine_qtys::numeric[]),
       unnest(@received_ats::timestamptz[])
ON CONFLICT (item_id, lot, location_id) DO UPDATE
SET qty = excluded.qty, quarantine_qty = excluded.quarantine_qty, received_at = least(lots.received_at, excluded.received_at);

-- name: InsertMoves :copyfrom
INSERT INTO stock_moves (
    id, company_id, item_id, lot, from_site_id, from_location, to_site_id, to_location, qty, value, valuation_variance,
    reason, ref_type, ref_id, ref_line_id, ref_label, reversed_move_id, at, corrected_at, recorded_at, user_id)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21);

-- SaveReservations deletes the reservations whose quantity is 0 and upserts the others.
-- name: SaveReservations :exec
WITH changed AS (
    SELECT unnest(@item_ids::uuid[]) AS item_id, unnest(@site_ids::uuid[]) AS site_id,
           unnest(@order_ids::uuid[]) AS order_id, unnest(@line_ids::uuid[]) AS line_id, unnest(@qtys::numeric[]) AS qty
), deleted AS (
    DELETE FROM stock_reservations AS stored USING changed
    WHERE stored.sales_order_line_id = changed.line_id AND stored.company_id = @company_id AND changed.qty = 0
)
INSERT INTO stock_reservations (company_id, item_id, site_id, sales_order_id, sales_order_line_id, qty)
SELECT @company_id, changed.item_id, changed.site_id, changed.order_id, changed.line_id, changed.qty
FROM changed WHERE changed.qty > 0
ON CONFLICT (sales_order_line_id) DO UPDATE SET qty = excluded.qty;

-- SaveHolds deletes the holds whose quantities are all 0 and upserts the others.
-- name: SaveHolds :exec
WITH changed AS (
    SELECT unnest(@item_ids::uuid[]) AS item_id, unnest(@site_ids::uuid[]) AS site_id, unnest(@lots::text[]) AS lot,
           unnest(@ref_types::text[]) AS ref_type, unnest(@ref_ids::uuid[]) AS ref_id, unnest(@qtys::numeric[]) AS qty,
           unnest(@missing_qtys::numeric[]) AS missing_qty, unnest(@suspect_qtys::numeric[]) AS suspect_qty,
           unnest(@location_ids::uuid[]) AS location_id
), deleted AS (
    DELETE FROM stock_holds AS stored USING changed
    WHERE stored.ref_id = changed.ref_id AND stored.item_id = changed.item_id AND stored.lot = changed.lot
      AND stored.location_id = changed.location_id AND stored.company_id = @company_id
      AND changed.qty + changed.missing_qty + changed.suspect_qty = 0
)
INSERT INTO stock_holds (company_id, item_id, site_id, location_id, lot, ref_type, ref_id, qty, missing_qty, suspect_qty)
SELECT @company_id, changed.item_id, changed.site_id, changed.location_id, changed.lot, changed.ref_type, changed.ref_id,
       changed.qty, changed.missing_qty, changed.suspect_qty
FROM changed WHERE changed.qty + changed.missing_qty + changed.suspect_qty > 0
ON CONFLICT (ref_id, item_id, lot, location_id) DO UPDATE
SET qty = excluded.qty, missing_qty = excluded.missing_qty, suspect_qty = excluded.suspect_qty;
