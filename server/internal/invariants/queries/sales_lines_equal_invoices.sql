SELECT format('sales order line %s has qty_invoiced %s, but its invoices hold %s', lines.id, lines.qty_invoiced, coalesce(invoiced.qty, 0))
FROM sales_order_lines AS lines
LEFT JOIN (
    SELECT sales_order_line_id, sum(invoice_lines.qty - coalesce(reopened.qty, 0)) AS qty
    FROM invoice_lines
    LEFT JOIN (
        SELECT invoice_line_id, sum(qty) AS qty
        FROM credit_note_lines JOIN credit_notes ON credit_notes.id = credit_note_lines.credit_note_id
        WHERE credit_notes.reopens_order
        GROUP BY invoice_line_id
    ) AS reopened ON reopened.invoice_line_id = invoice_lines.id
    GROUP BY sales_order_line_id
) AS invoiced ON invoiced.sales_order_line_id = lines.id
WHERE lines.qty_invoiced <> coalesce(invoiced.qty, 0)
