SELECT format('work order %s has %s good, but its output moves sum to %s', orders.id, orders.good_qty, moves.qty)
FROM work_orders AS orders
LEFT JOIN (
    SELECT ref_id, sum(CASE WHEN to_location IS NULL THEN -qty ELSE qty END) AS qty
    FROM stock_moves WHERE reason = 'output' GROUP BY ref_id
) AS moves ON moves.ref_id = orders.id
WHERE orders.good_qty <> coalesce(moves.qty, 0)
