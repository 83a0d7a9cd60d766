-- name: InsertCreditNote :exec
INSERT INTO credit_notes (
    id, company_id, site_id, number, invoice_id, issue_date, reason, reopens_order, net_amount, taxes, tax_amount, amount)
VALUES (
    @id, @company_id, @site_id, @number, @invoice_id, @issue_date, @reason, @reopens_order, @net_amount, @taxes, @tax_amount, @amount);

-- name: InsertCreditNoteLines :exec
WITH credited AS (
    INSERT INTO credit_note_lines (company_id, credit_note_id, invoice_line_id, qty, net_amount)
    SELECT @company_id, @credit_note_id, unnest(@invoice_line_ids::uuid[]), unnest(@qtys::numeric[]), unnest(@net_amounts::numeric[])
    RETURNING invoice_line_id, qty, net_amount
)
UPDATE invoice_lines
SET qty_credited = qty_credited + credited.qty, credited_net_amount = credited_net_amount + credited.net_amount
FROM credited
WHERE invoice_lines.id = credited.invoice_line_id AND invoice_lines.company_id = @company_id;

-- name: AddCreditedAmount :exec
UPDATE invoices SET credited_amount = credited_amount + @amount WHERE id = @id AND company_id = @company_id;

-- name: ListCreditNotes :many
SELECT sqlc.embed(notes), invoices.number AS invoice_number, invoices.customer_id, invoices.customer_name,
       customers.email AS customer_email
FROM credit_notes AS notes
JOIN invoices ON invoices.id = notes.invoice_id AND invoices.company_id = notes.company_id
JOIN customer_details AS customers ON customers.id = invoices.customer_id AND customers.company_id = invoices.company_id
WHERE notes.company_id = @company_id AND notes.site_id = ANY (@site_ids::uuid[])
  AND (sqlc.narg(id)::uuid IS NULL OR notes.id = sqlc.narg(id))
  AND (sqlc.narg(invoice_id)::uuid IS NULL OR notes.invoice_id = sqlc.narg(invoice_id))
  AND (sqlc.narg(pattern)::text IS NULL OR notes.number ILIKE sqlc.narg(pattern)
       OR invoices.number ILIKE sqlc.narg(pattern) OR invoices.customer_name ILIKE sqlc.narg(pattern))
  AND (sqlc.narg(after_id)::uuid IS NULL OR notes.id < sqlc.narg(after_id))
ORDER BY notes.id DESC
LIMIT @row_limit;

-- name: ListCreditNoteLines :many
SELECT sqlc.embed(lines), invoice_lines.item_id, invoice_lines.sku, invoice_lines.item_name, invoice_lines.unit,
       invoice_lines.tax_rate_pct
FROM credit_note_lines AS lines
JOIN invoice_lines ON invoice_lines.id = lines.invoice_line_id AND invoice_lines.company_id = lines.company_id
WHERE lines.credit_note_id = ANY (@credit_note_ids::uuid[]) AND lines.company_id = @company_id
ORDER BY invoice_lines.position;
