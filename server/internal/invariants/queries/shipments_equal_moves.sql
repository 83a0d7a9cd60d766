-- A service line has no moves, so the join leaves it out.
SELECT format('a line of shipment %s has qty %s, but its moves take out %s', shipments.number, lines.qty, moved.qty)
FROM shipment_lines AS lines
JOIN shipments ON shipments.id = lines.shipment_id
JOIN (
    SELECT ref_line_id, sum(CASE WHEN to_location IS NULL THEN qty ELSE -qty END) AS qty
    FROM stock_moves WHERE reason = 'dispatch' GROUP BY ref_line_id
) AS moved ON moved.ref_line_id = lines.id
WHERE moved.qty <> CASE WHEN shipments.reversed_at IS NULL THEN lines.qty ELSE 0 END
