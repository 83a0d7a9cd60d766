-- ListAttention returns the @row_limit most urgent entries of each of @kinds, each with its kind's total.
-- name: ListAttention :many
WITH site_days AS (
    SELECT id AS site_id, timezone, timezone(timezone, @now::timestamptz)::date AS today
    FROM sites WHERE sites.company_id = @company_id AND id = ANY (@site_ids::uuid[])
), entries (kind, record_type, record_id, title, reference, day_count, qty, limit_qty) AS (
    SELECT 'late_work_order', 'work_order', orders.id, items.name, orders.number, today - orders.due_date, 0::numeric, 0::numeric
    FROM work_orders AS orders JOIN site_days USING (site_id) JOIN items ON items.id = orders.item_id
    WHERE 'late_work_order' = ANY (@kinds::text[]) AND orders.is_open AND orders.due_date < today
    UNION ALL
    SELECT 'late_sales_order', 'sales_order', orders.id, partners.name, orders.number, max(today - lines.promised_date), 0, 0
    FROM sales_orders AS orders JOIN site_days USING (site_id) JOIN partners ON partners.id = orders.customer_id
    JOIN sales_order_lines AS lines ON lines.sales_order_id = orders.id
    WHERE 'late_sales_order' = ANY (@kinds::text[]) AND orders.status IN ('confirmed', 'partially_shipped')
      AND lines.company_id = @company_id AND lines.qty_open > 0 AND lines.promised_date < today
    GROUP BY orders.id, orders.number, partners.name
    UNION ALL
    SELECT 'material_shortage', 'work_order', orders.id, items.name, orders.number, 0, count(*), 0
    FROM work_orders AS orders JOIN site_days USING (site_id) JOIN items ON items.id = orders.item_id
    JOIN work_order_components AS components ON components.wo_id = orders.id
    LEFT JOIN stock_totals AS totals ON totals.item_id = components.item_id AND totals.site_id = orders.site_id
    WHERE 'material_shortage' = ANY (@kinds::text[]) AND orders.is_open AND orders.start_date <= today
      AND components.item_id NOT IN (SELECT id FROM items WHERE items.company_id = @company_id AND type = 'service')
      AND components.required_qty - components.issued_qty > coalesce(totals.qty - totals.quarantine_qty - totals.reserved_qty, 0)
    GROUP BY orders.id, orders.number, items.name
    UNION ALL
    SELECT 'low_stock', 'item', low.item_id, low.name, low.sku, 0, low.qty, low.reorder_point
    FROM list_low_stock(@company_id, @site_ids::uuid[]) AS low (item_id, name, sku, qty, reorder_point)
    WHERE 'low_stock' = ANY (@kinds::text[])
    UNION ALL
    SELECT 'late_purchase_order', 'purchase_order', orders.id, partners.name, orders.number, max(today - lines.expected_date), 0, 0
    FROM purchase_orders AS orders JOIN site_days USING (site_id) JOIN partners ON partners.id = orders.supplier_id
    JOIN purchase_order_lines AS lines ON lines.purchase_order_id = orders.id
    WHERE 'late_purchase_order' = ANY (@kinds::text[]) AND orders.status IN ('sent', 'partial')
      AND lines.qty_open > 0 AND lines.expected_date < today
    GROUP BY orders.id, orders.number, partners.name
    UNION ALL
    SELECT 'non_conformance', 'non_conformance', findings.id, coalesce(items.name, findings.description), findings.number,
           today - timezone(site_days.timezone, findings.created_at)::date, findings.qty, 0
    FROM non_conformances AS findings JOIN site_days USING (site_id) LEFT JOIN items ON items.id = findings.item_id
    WHERE 'non_conformance' = ANY (@kinds::text[]) AND findings.closed_at IS NULL
    UNION ALL
    SELECT 'overdue_maintenance', 'maintenance_job', jobs.id, assets.name, jobs.title, today - jobs.due_date, 0, 0
    FROM maintenance_jobs AS jobs JOIN site_days USING (site_id) JOIN assets ON assets.id = jobs.asset_id
    WHERE 'overdue_maintenance' = ANY (@kinds::text[]) AND jobs.is_open AND jobs.due_date < today
), ranked AS (
    SELECT entries.*, count(*) OVER (PARTITION BY kind) AS kind_count,
           row_number() OVER (PARTITION BY kind ORDER BY day_count DESC, (qty / nullif(limit_qty, 0))::real, record_id) AS rank
    FROM entries
)
SELECT kind::text, record_type::text, record_id::uuid, title::text, reference::text, day_count::integer,
       qty::numeric, limit_qty::numeric, kind_count::integer, rank::integer
FROM ranked WHERE rank <= @row_limit::integer
ORDER BY rank, array_position(@kinds::text[], kind::text);

-- name: GetOpenOrders :one
SELECT sum_open_order_value(@company_id, @site_ids::uuid[], @currency_digits::integer)::numeric AS value, count(*)::integer AS order_count
FROM sales_orders
WHERE company_id = @company_id AND site_id = ANY (@site_ids::uuid[]) AND status IN ('confirmed', 'partially_shipped');

-- name: ListDailyOutput :many
SELECT site_date AS date, sum(good_qty)::numeric AS qty
FROM operation_logs
WHERE company_id = @company_id AND site_id = ANY (@site_ids::uuid[]) AND is_final AND good_qty > 0 AND reversed_at IS NULL
  AND site_date BETWEEN @first_date::date AND @last_date::date
GROUP BY site_date;

-- name: GetSetupProgress :one
SELECT EXISTS (SELECT FROM items WHERE items.company_id = @company_id) AS has_item,
       EXISTS (SELECT FROM partners WHERE partners.company_id = @company_id) AS has_partner,
       EXISTS (SELECT FROM boms WHERE boms.company_id = @company_id AND status = 'released') AS has_bom,
       EXISTS (SELECT FROM stock_totals WHERE site_id = ANY (@site_ids::uuid[])) AS has_stock,
       EXISTS (SELECT FROM users WHERE users.company_id = @company_id AND users.id <> @user_id AND NOT is_api_key) AS has_colleague;
