-- One row per document and tax rate. The amounts of a credit note are negative.
SELECT documents.type, documents.number, to_char(documents.issue_date, 'YYYY-MM-DD') AS date,
       CASE WHEN documents.type = 'invoice' THEN to_char(invoices.due_date, 'YYYY-MM-DD') END AS due_date,
       CASE WHEN documents.type = 'credit_note' THEN invoices.number END AS credited_invoice,
       invoices.customer_name AS customer, invoices.customer_tax_id, invoices.customer_reference,
       orders.number AS sales_order, sites.name AS site, @currency::text AS currency, trim_scale(rates.rate_pct) AS tax_rate_pct,
       round(sign * rates.net, @currency_digits) AS net, round(sign * rates.tax, @currency_digits) AS tax,
       round(sign * (rates.net + rates.tax), @currency_digits) AS gross
FROM (
    SELECT 'invoice' AS type, 1 AS sign, id, site_id, id AS invoice_id, number, issue_date, taxes FROM invoices
    UNION ALL
    SELECT 'credit_note', -1, id, site_id, invoice_id, number, issue_date, taxes FROM credit_notes
) AS documents
CROSS JOIN jsonb_to_recordset(documents.taxes) AS rates (rate_pct numeric, net numeric, tax numeric)
JOIN invoices ON invoices.id = documents.invoice_id
JOIN sales_orders AS orders ON orders.id = invoices.so_id
JOIN sites ON sites.id = invoices.site_id AND sites.id = ANY (@site_ids::uuid[])
WHERE invoices.company_id = @company_id AND documents.site_id = ANY (@site_ids::uuid[])
  AND documents.issue_date BETWEEN coalesce(@from_date::date, '-infinity') AND coalesce(@to_date::date, 'infinity')
ORDER BY documents.issue_date, documents.id, rates.rate_pct
