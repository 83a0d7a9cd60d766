-- A recall and a work order's posting must not overlap, or neither would see the other's rows.
-- name: LockRecalls :exec
SELECT pg_advisory_xact_lock(hashtextextended('recalls ' || @company_id::uuid, 0));

-- name: LockRecallsShared :exec
SELECT pg_advisory_xact_lock_shared(hashtextextended('recalls ' || @company_id::uuid, 0));

-- name: ListOpenRecallsOfLot :many
SELECT recalls.id, recalls.number FROM recalled_lots
JOIN non_conformances AS recalls ON recalls.id = recalled_lots.non_conformance_id
WHERE recalled_lots.company_id = @company_id AND recalled_lots.item_id = @item_id AND recalled_lots.lot = @lot
  AND recalls.closed_at IS NULL AND recalls.site_id = ANY (@site_ids::uuid[])
ORDER BY recalls.id;

-- name: InsertRecalledLots :exec
INSERT INTO recalled_lots (company_id, non_conformance_id, item_id, lot)
SELECT @company_id, @non_conformance_id, unnest(@item_ids::uuid[]), unnest(@lots::text[])
ON CONFLICT DO NOTHING;

-- name: DeleteRecalledLot :exec
DELETE FROM recalled_lots
WHERE company_id = @company_id AND non_conformance_id = @non_conformance_id AND item_id = @item_id AND lot = @lot;

-- name: ListRecalledLots :many
SELECT item_id, lot FROM recalled_lots WHERE company_id = @company_id AND non_conformance_id = @non_conformance_id;

-- ListUnheldRecalledStock returns the lots that this transaction's moves of a work order put into stock, that a recall
-- affects and that no open recall holds. Material that was issued after its recall closed had passed a new inspection.
-- name: ListUnheldRecalledStock :many
WITH affecting AS (
    SELECT recalls.id, recalls.number, recalls.description, recalls.disposition, moves.item_id, moves.lot
    FROM stock_moves AS moves
    JOIN recalled_lots ON recalled_lots.item_id = moves.item_id AND recalled_lots.lot = moves.lot
    JOIN non_conformances AS recalls ON recalls.id = recalled_lots.non_conformance_id
    WHERE moves.company_id = @company_id AND moves.ref_id = @work_order_id AND moves.reason IN ('issue', 'return')
      AND recalls.disposition <> 'use_as_is' AND moves.recorded_at < coalesce(recalls.closed_at, 'infinity')
    GROUP BY recalls.id, recalls.company_id, moves.item_id, moves.lot
    HAVING sum(CASE WHEN moves.to_location IS NULL THEN moves.qty ELSE -moves.qty END) > 0
)
SELECT DISTINCT ON (arrivals.item_id, arrivals.lot)
       arrivals.item_id, arrivals.lot, arrivals.qty, arrivals.to_site_id::uuid AS site_id,
       affecting.id AS recall_id, affecting.number, affecting.description, affecting.disposition
FROM affecting
JOIN stock_moves AS arrivals ON arrivals.ref_id = @work_order_id AND arrivals.to_site_id IS NOT NULL
    AND arrivals.recorded_at = transaction_time()
    AND (arrivals.reason = 'output' OR (arrivals.item_id = affecting.item_id AND arrivals.lot = affecting.lot))
WHERE NOT EXISTS (
    SELECT FROM recalled_lots
    JOIN non_conformances AS recalls ON recalls.id = recalled_lots.non_conformance_id AND recalls.closed_at IS NULL
    WHERE recalled_lots.item_id = arrivals.item_id AND recalled_lots.lot = arrivals.lot)
ORDER BY arrivals.item_id, arrivals.lot, affecting.disposition <> 'open', affecting.id;
