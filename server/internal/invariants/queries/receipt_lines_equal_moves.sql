SELECT format('a line of %s has qty %s, but its moves hold %s', receipts.number, lines.qty, coalesce(moves.qty, 0))
FROM receipt_lines AS lines
JOIN receipts ON receipts.id = lines.receipt_id
LEFT JOIN (
    SELECT ref_line_id, sum(CASE WHEN to_location IS NULL THEN -qty ELSE qty END) AS qty
    FROM stock_moves WHERE reason = 'receipt'
    GROUP BY ref_line_id
) AS moves ON moves.ref_line_id = lines.id
WHERE lines.lot <> '' AND coalesce(moves.qty, 0) <> CASE WHEN receipts.reversed_at IS NULL THEN lines.qty ELSE 0 END
