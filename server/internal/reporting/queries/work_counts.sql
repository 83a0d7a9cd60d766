-- name: GetWorkCounts :one
WITH site_days AS (
    SELECT id AS site_id, timezone(timezone, @now::timestamptz)::date AS today
    FROM sites WHERE sites.company_id = @company_id AND id = ANY (@site_ids::uuid[])
)
SELECT
    (SELECT count(*) FROM quotes JOIN site_days USING (site_id)
     WHERE status IN ('draft', 'sent') AND derive_quote_status(status, valid_until, today) <> 'expired') AS open_quotes,
    (SELECT count(*) FROM sales_orders JOIN site_days USING (site_id)
     WHERE status IN ('confirmed', 'partially_shipped')) AS open_sales_orders,
    (SELECT count(*) FROM sales_orders AS orders JOIN site_days USING (site_id)
     WHERE orders.status = 'confirmed' AND orders.id IN (SELECT sales_order_id FROM stock_reservations)
       AND (SELECT statuses.status FROM sales_order_statuses AS statuses WHERE statuses.id = orders.id) = 'ready') AS ready_sales_orders,
    (SELECT count(*) FROM partners WHERE partners.company_id = @company_id AND NOT archived AND kind <> 'supplier') AS customers,
    (SELECT count(*) FROM partners WHERE partners.company_id = @company_id AND NOT archived AND kind <> 'customer') AS suppliers,
    (SELECT count(*) FROM mrp_runs AS runs JOIN site_days USING (site_id) JOIN mrp_suggestions AS suggestions ON suggestions.run_id = runs.id
     WHERE runs.is_current AND suggestions.state = 'open') AS open_suggestions,
    (SELECT count(*) FROM boms WHERE boms.company_id = @company_id AND status = 'released') AS released_boms,
    (SELECT count(*) FROM purchase_orders JOIN site_days USING (site_id)
     WHERE status IN ('draft', 'sent', 'partial')) AS open_purchase_orders,
    (SELECT count(*) FROM purchase_orders AS orders JOIN site_days USING (site_id)
     WHERE status IN ('sent', 'partial') AND EXISTS (
         SELECT FROM purchase_order_lines AS lines
         WHERE lines.purchase_order_id = orders.id AND lines.qty_open > 0 AND lines.expected_date <= today)) AS due_receipts,
    (SELECT count(*) FROM work_orders JOIN site_days USING (site_id) WHERE is_open AND due_date < today) AS late_work_orders,
    (SELECT count(*) FROM work_orders AS orders JOIN site_days USING (site_id)
     JOIN work_order_operations AS operations ON operations.wo_id = orders.id
     WHERE orders.is_open AND orders.status = 'in_progress' AND operations.status = 'running') AS running_operations,
    (SELECT count(*) FROM maintenance_jobs JOIN site_days USING (site_id) WHERE is_open AND due_date < today) AS overdue_maintenance_jobs,
    (SELECT count(*) FROM list_low_stock(@company_id, @site_ids::uuid[])) AS low_stock_items,
    (SELECT count(*) FROM inspections JOIN site_days USING (site_id) WHERE status = 'pending') AS pending_inspections,
    (SELECT count(*) FROM non_conformances JOIN site_days USING (site_id) WHERE closed_at IS NULL) AS open_non_conformances,
    (SELECT count(*) FROM invoices JOIN site_days USING (site_id) WHERE open_amount > 0 AND due_date < today) AS overdue_invoices;
