SELECT format('item %s at site %s has value %s, but its moves sum to %s', item_id, site_id, totals.value, moves.value)
FROM stock_totals AS totals
FULL JOIN (
    SELECT item_id, sides.site_id, sum(sides.value) AS value
    FROM stock_moves, LATERAL (VALUES (to_site_id, value), (from_site_id, -value)) AS sides (site_id, value)
    WHERE sides.site_id IS NOT NULL
    GROUP BY 1, 2
) AS moves USING (item_id, site_id)
WHERE coalesce(totals.value, 0) <> coalesce(moves.value, 0) OR (totals.qty = 0 AND totals.value <> 0)
