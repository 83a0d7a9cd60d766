-- One row per payment, refund and reversal. Money that left the company is negative.
-- A reversal is dated on its own day, so an exported period never changes its sum.
WITH transfers AS (
    SELECT id, id AS payment_id, 'payment' AS type, 'reversal' AS reversal_type, received_date AS date, reference,
           amount, reversed_at, reversal_reason
    FROM payments WHERE company_id = @company_id
    UNION ALL
    SELECT id, payment_id, 'refund', 'refund_reversal', paid_date, reference, -amount, reversed_at, reversal_reason
    FROM refunds WHERE company_id = @company_id
)
SELECT entries.type, to_char(entries.date, 'YYYY-MM-DD') AS date, customers.name AS customer, transfers.reference,
       (SELECT string_agg(invoices.number, ' ' ORDER BY invoices.id)
        FROM payment_allocations AS allocations JOIN invoices ON invoices.id = allocations.invoice_id
        WHERE allocations.payment_id = transfers.id AND allocations.amount > 0) AS invoices,
       entries.reversal_reason, sites.name AS site, @currency::text AS currency, round(entries.amount, @currency_digits) AS amount
FROM transfers
JOIN payments ON payments.id = transfers.payment_id
JOIN partners AS customers ON customers.id = payments.customer_id
JOIN sites ON sites.id = payments.site_id AND sites.id = ANY (@site_ids::uuid[])
CROSS JOIN LATERAL (
    SELECT false, transfers.type, transfers.date, '', transfers.amount
    UNION ALL
    SELECT true, transfers.reversal_type, timezone(sites.timezone, transfers.reversed_at)::date, transfers.reversal_reason, -transfers.amount
    WHERE transfers.reversed_at IS NOT NULL
) AS entries (is_reversal, type, date, reversal_reason, amount)
WHERE payments.site_id = ANY (@site_ids::uuid[])
  AND entries.date BETWEEN coalesce(@from_date::date, '-infinity') AND coalesce(@to_date::date, 'infinity')
ORDER BY entries.date, transfers.id, entries.is_reversal
