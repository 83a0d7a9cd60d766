SELECT format('purchase order line %s has qty_received %s, but its receipts hold %s', lines.id, lines.qty_received, coalesce(received.qty, 0))
FROM purchase_order_lines AS lines
LEFT JOIN (
    SELECT purchase_order_line_id, sum(qty - qty_returned) AS qty
    FROM receipt_lines JOIN receipts ON receipts.id = receipt_lines.receipt_id
    WHERE receipts.reversed_at IS NULL
    GROUP BY purchase_order_line_id
) AS received ON received.purchase_order_line_id = lines.id
WHERE lines.qty_received <> coalesce(received.qty, 0)
