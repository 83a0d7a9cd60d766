-- Each List…Facts query returns the same columns, for the days from @first_date to @last_date at each site.
-- Facts with one key make one row of the report. A record_id of all zeros means no record.

-- name: ListSalesFacts :many
SELECT invoices.id::text AS key, invoices.issue_date::date AS date, invoices.customer_name::text AS label,
       invoices.number::text AS reference, 'invoice'::text AS record_type, invoices.id::uuid AS record_id,
       invoices.net_amount::numeric AS amount, 0::numeric AS base
FROM invoices
WHERE invoices.company_id = @company_id AND invoices.site_id = ANY (@site_ids::uuid[])
  AND invoices.issue_date BETWEEN @first_date::date AND @last_date::date
UNION ALL
SELECT notes.id::text, notes.issue_date, invoices.customer_name, notes.number, 'credit_note', notes.id, -notes.net_amount, 0
FROM credit_notes AS notes JOIN invoices ON invoices.id = notes.invoice_id
WHERE notes.company_id = @company_id AND notes.site_id = ANY (@site_ids::uuid[])
  AND notes.issue_date BETWEEN @first_date::date AND @last_date::date;

-- A line that is still open on its due day is neither on time nor late yet.
-- name: ListDeliveryFacts :many
SELECT lines.id::text AS key, lines.first_promised_date::date AS date, partners.name::text AS label,
       (orders.number || ' · ' || items.name)::text AS reference, 'sales_order'::text AS record_type, orders.id::uuid AS record_id,
       (coalesce(shipped.qty, 0) >= lines.qty)::integer::numeric AS amount, 1::numeric AS base
FROM sales_orders AS orders
JOIN sites ON sites.id = orders.site_id
JOIN partners ON partners.id = orders.customer_id
JOIN sales_order_lines AS lines ON lines.sales_order_id = orders.id
JOIN items ON items.id = lines.item_id
LEFT JOIN (
    SELECT due.id, sum(shipment_lines.qty) AS qty
    FROM shipments JOIN sites ON sites.id = shipments.site_id
    JOIN shipment_lines ON shipment_lines.shipment_id = shipments.id
    JOIN sales_order_lines AS due ON due.id = shipment_lines.sales_order_line_id
    WHERE shipments.company_id = @company_id AND shipments.reversed_at IS NULL
      AND due.first_promised_date BETWEEN @first_date::date AND @last_date::date
      AND timezone(sites.timezone, shipments.at)::date <= due.first_promised_date
    GROUP BY due.id
) AS shipped ON shipped.id = lines.id
WHERE orders.company_id = @company_id AND orders.site_id = ANY (@site_ids::uuid[]) AND orders.status NOT IN ('draft', 'cancelled')
  AND lines.first_promised_date BETWEEN @first_date::date AND @last_date::date
  AND (shipped.qty >= lines.qty OR lines.first_promised_date < timezone(sites.timezone, @now::timestamptz)::date);

-- name: ListSupplierFacts :many
SELECT lines.id::text AS key, lines.first_expected_date::date AS date, partners.name::text AS label,
       (orders.number || ' · ' || items.name)::text AS reference, 'purchase_order'::text AS record_type, orders.id::uuid AS record_id,
       (coalesce(received.qty, 0) >= lines.qty)::integer::numeric AS amount, 1::numeric AS base
FROM purchase_orders AS orders
JOIN sites ON sites.id = orders.site_id
JOIN partners ON partners.id = orders.supplier_id
JOIN purchase_order_lines AS lines ON lines.purchase_order_id = orders.id
JOIN items ON items.id = lines.item_id
LEFT JOIN (
    SELECT due.id, sum(receipt_lines.qty - receipt_lines.qty_returned) AS qty
    FROM receipts JOIN sites ON sites.id = receipts.site_id
    JOIN receipt_lines ON receipt_lines.receipt_id = receipts.id
    JOIN purchase_order_lines AS due ON due.id = receipt_lines.purchase_order_line_id
    WHERE receipts.company_id = @company_id AND receipts.reversed_at IS NULL
      AND due.first_expected_date BETWEEN @first_date::date AND @last_date::date
      AND timezone(sites.timezone, receipts.at)::date <= due.first_expected_date
    GROUP BY due.id
) AS received ON received.id = lines.id
WHERE orders.company_id = @company_id AND orders.site_id = ANY (@site_ids::uuid[]) AND orders.status NOT IN ('draft', 'cancelled')
  AND lines.first_expected_date BETWEEN @first_date::date AND @last_date::date
  AND (received.qty >= lines.qty OR lines.first_expected_date < timezone(sites.timezone, @now::timestamptz)::date);

-- name: ListScrapFacts :many
SELECT (groups.label || groups.record_id)::text AS key, timezone(sites.timezone, logs.at)::date AS date, groups.label::text AS label,
       groups.reference::text AS reference, groups.record_type::text AS record_type, groups.record_id::uuid AS record_id,
       sum(logs.scrap_qty)::numeric AS amount, sum(logs.scrap_qty + logs.good_qty * logs.is_final::integer)::numeric AS base
FROM operation_logs AS logs
JOIN sites ON sites.id = logs.site_id
JOIN work_orders AS orders ON orders.id = logs.wo_id
JOIN items ON items.id = orders.item_id
LEFT JOIN work_centres AS centres ON centres.id = logs.work_centre_id
CROSS JOIN LATERAL (
    SELECT CASE @grouping::text WHEN 'item' THEN items.name WHEN 'work_centre' THEN coalesce(centres.name, '') ELSE logs.scrap_reason END AS label,
           CASE @grouping::text WHEN 'item' THEN items.sku ELSE '' END AS reference,
           @grouping::text AS record_type,
           coalesce(CASE @grouping::text WHEN 'item' THEN items.id WHEN 'work_centre' THEN centres.id END,
                    '00000000-0000-0000-0000-000000000000') AS record_id
) AS groups
WHERE logs.company_id = @company_id AND logs.site_id = ANY (@site_ids::uuid[]) AND logs.reversed_at IS NULL
  AND (logs.scrap_qty > 0 OR (logs.is_final AND logs.good_qty > 0))
  AND timezone(sites.timezone, logs.at)::date BETWEEN @first_date::date AND @last_date::date
GROUP BY 1, 2, 3, 4, 5, 6;

-- The value of a dispatch counts on the day that its shipment was invoiced.
-- name: ListMarginFacts :many
WITH site_invoices AS NOT MATERIALIZED (
    SELECT id, customer_id, issue_date FROM invoices WHERE invoices.company_id = @company_id AND site_id = ANY (@site_ids::uuid[])
), entries (date, customer_id, item_id, net, cost) AS (
    SELECT invoices.issue_date, invoices.customer_id, lines.item_id, lines.net_amount, 0::numeric
    FROM site_invoices AS invoices JOIN invoice_lines AS lines ON lines.invoice_id = invoices.id
    UNION ALL
    SELECT notes.issue_date, invoices.customer_id, invoiced.item_id, -lines.net_amount, 0
    FROM site_invoices AS invoices JOIN credit_notes AS notes ON notes.invoice_id = invoices.id
    JOIN credit_note_lines AS lines ON lines.credit_note_id = notes.id
    JOIN invoice_lines AS invoiced ON invoiced.id = lines.invoice_line_id
    UNION ALL
    SELECT invoices.issue_date, invoices.customer_id, moves.item_id, 0, moves.value
    FROM site_invoices AS invoices JOIN shipments ON shipments.invoice_id = invoices.id AND shipments.reversed_at IS NULL
    JOIN stock_moves AS moves ON moves.ref_id = shipments.id AND moves.reason = 'dispatch'
), days AS (
    SELECT date, CASE @grouping::text WHEN 'item' THEN item_id ELSE customer_id END AS record_id, sum(net - cost) AS amount, sum(net) AS base
    FROM entries WHERE date BETWEEN @first_date::date AND @last_date::date GROUP BY 1, 2
)
SELECT days.record_id::text AS key, days.date::date AS date, coalesce(items.name, partners.name)::text AS label,
       coalesce(items.sku, '')::text AS reference, (CASE @grouping::text WHEN 'item' THEN 'item' ELSE 'partner' END)::text AS record_type,
       days.record_id::uuid AS record_id, days.amount::numeric AS amount, days.base::numeric AS base
FROM days LEFT JOIN items ON items.id = days.record_id LEFT JOIN partners ON partners.id = days.record_id;

-- ListStockValues returns each item's stock before each site's cutoff.
-- name: ListStockValues :many
WITH cutoffs AS (
    SELECT unnest(@site_ids::uuid[]) AS site_id, unnest(@cutoffs::timestamptz[]) AS cutoff
), later_moves AS (
    SELECT * FROM stock_moves WHERE stock_moves.company_id = @company_id AND at >= @earliest_cutoff
), changes (item_id, qty, value) AS (
    SELECT item_id, qty, value FROM stock_totals WHERE site_id = ANY (@site_ids::uuid[])
    UNION ALL
    SELECT item_id, -qty, -value FROM later_moves JOIN cutoffs ON site_id = to_site_id AND at >= cutoff
    UNION ALL
    SELECT item_id, qty, value FROM later_moves JOIN cutoffs ON site_id = from_site_id AND at >= cutoff
), totals AS (
    SELECT item_id, sum(qty) AS qty, sum(value) AS value FROM changes GROUP BY item_id
)
SELECT items.id, items.name, items.sku, items.type, totals.qty::numeric AS qty, totals.value::numeric AS value
FROM totals JOIN items ON items.id = totals.item_id AND items.company_id = @company_id
WHERE totals.qty <> 0 OR totals.value <> 0;

-- Work in progress is the material issued to orders that had not ended, less what their output had taken.
-- name: GetWorkInProgressValue :one
WITH cutoffs AS (
    SELECT unnest(@site_ids::uuid[]) AS site_id, unnest(@cutoffs::timestamptz[]) AS cutoff
)
SELECT coalesce(sum(greatest(0,
    (SELECT coalesce(sum(CASE WHEN moves.from_location IS NULL THEN -moves.value ELSE moves.value END), 0)
     FROM stock_moves AS moves WHERE moves.ref_id = orders.id AND moves.reason <> 'output' AND moves.at < cutoff)
    - (SELECT coalesce(sum(logs.material_value), 0) FROM operation_logs AS logs
       WHERE logs.wo_id = orders.id AND logs.at < cutoff AND (logs.reversed_at IS NULL OR logs.reversed_at >= cutoff)))), 0)::numeric
FROM work_orders AS orders JOIN cutoffs USING (site_id)
WHERE orders.company_id = @company_id AND orders.status <> 'planned' AND (orders.ended_at IS NULL OR orders.ended_at >= cutoff);
