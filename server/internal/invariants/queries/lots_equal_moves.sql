SELECT format('lot %s of item %s at location %s has %s, but its moves sum to %s', lot, item_id, location_id, lots.qty, moves.qty)
FROM stock_lots AS lots
FULL JOIN (
    SELECT item_id, lot, sides.location_id, sum(sides.qty) AS qty
    FROM stock_moves, LATERAL (VALUES (to_location, qty), (from_location, -qty)) AS sides (location_id, qty)
    WHERE sides.location_id IS NOT NULL
    GROUP BY 1, 2, 3
) AS moves USING (item_id, lot, location_id)
WHERE coalesce(lots.qty, 0) <> coalesce(moves.qty, 0)
