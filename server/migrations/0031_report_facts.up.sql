CREATE INDEX sales_order_lines_due_index ON sales_order_lines (company_id, first_promised_date);
CREATE INDEX purchase_order_lines_due_index ON purchase_order_lines (company_id, first_expected_date);
CREATE INDEX operation_logs_output_index ON operation_logs (site_id, site_date) WHERE scrap_qty > 0 OR (is_final AND good_qty > 0);
CREATE INDEX work_orders_end_index ON work_orders (site_id, coalesce(ended_at, 'infinity'));
CREATE INDEX stock_moves_dispatch_index ON stock_moves (ref_id) INCLUDE (item_id, value) WHERE reason = 'dispatch';

-- list_report_facts returns a report's dated contributions from first_date to last_date, in each site's timezone.
-- The total, the chart and the rows are all sums of these. Facts with the same row_type, row_id and reason make one row.
-- PostgreSQL inlines the function, so it plans only the branches of report_name and grouping_name.
CREATE FUNCTION list_report_facts(
    report_name text, grouping_name text, report_company_id uuid, site_ids uuid[], first_date date, last_date date, report_time timestamptz)
RETURNS TABLE (date date, row_type text, row_id uuid, reason text, amount numeric, base numeric) LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT issue_date, 'invoice', id, '', net_amount, 0.0
    FROM invoices
    WHERE report_name = 'sales-by-month' AND site_id = ANY (site_ids) AND issue_date BETWEEN first_date AND last_date
    UNION ALL
    SELECT issue_date, 'credit_note', id, '', -net_amount, 0.0
    FROM credit_notes
    WHERE report_name = 'sales-by-month' AND site_id = ANY (site_ids) AND issue_date BETWEEN first_date AND last_date

    -- A line that is still open on its due day is neither on time nor late yet.
    UNION ALL
    SELECT lines.first_promised_date, 'sales_order_line', lines.id, '', CASE WHEN lines.qty_on_time >= lines.qty THEN 1.0 ELSE 0.0 END, 1.0
    FROM sales_order_lines AS lines
    JOIN sales_orders AS orders ON orders.id = lines.sales_order_id
    JOIN sites ON sites.id = orders.site_id AND sites.id = ANY (site_ids)
    WHERE report_name = 'on-time-delivery' AND lines.company_id = report_company_id AND orders.site_id = ANY (site_ids)
      AND orders.status NOT IN ('draft', 'cancelled') AND lines.first_promised_date BETWEEN first_date AND last_date
      AND (lines.qty_on_time >= lines.qty OR lines.first_promised_date < timezone(sites.timezone, report_time)::date)
    UNION ALL
    SELECT lines.first_expected_date, 'purchase_order_line', lines.id, '', CASE WHEN lines.qty_on_time >= lines.qty THEN 1.0 ELSE 0.0 END, 1.0
    FROM purchase_order_lines AS lines
    JOIN purchase_orders AS orders ON orders.id = lines.purchase_order_id
    JOIN sites ON sites.id = orders.site_id AND sites.id = ANY (site_ids)
    WHERE report_name = 'supplier-on-time' AND lines.company_id = report_company_id AND orders.site_id = ANY (site_ids)
      AND orders.status NOT IN ('draft', 'cancelled') AND lines.first_expected_date BETWEEN first_date AND last_date
      AND (lines.qty_on_time >= lines.qty OR lines.first_expected_date < timezone(sites.timezone, report_time)::date)

    UNION ALL
    SELECT logs.site_date, grouping_name,
           CASE grouping_name WHEN 'item' THEN orders.item_id WHEN 'work_centre' THEN logs.work_centre_id END,
           CASE grouping_name WHEN 'reason' THEN logs.scrap_reason ELSE '' END,
           logs.scrap_qty, CASE WHEN logs.is_final THEN logs.scrap_qty + logs.good_qty ELSE logs.scrap_qty END
    FROM operation_logs AS logs
    LEFT JOIN work_orders AS orders ON orders.id = logs.wo_id AND orders.company_id = logs.company_id
    WHERE report_name = 'scrap' AND logs.site_id = ANY (site_ids) AND logs.reversed_at IS NULL
      AND (logs.scrap_qty > 0 OR (logs.is_final AND logs.good_qty > 0)) AND logs.site_date BETWEEN first_date AND last_date

    -- The value of a dispatch counts on the day that its shipment was invoiced. Only grouping by item needs lines and moves.
    UNION ALL
    SELECT entries.date, grouping_name, CASE grouping_name WHEN 'item' THEN item_id ELSE customer_id END, '', margin, net
    FROM (
        SELECT site_id, issue_date, customer_id, NULL::uuid, net_amount, net_amount FROM invoices WHERE grouping_name <> 'item'
        UNION ALL
        SELECT invoices.site_id, invoices.issue_date, invoices.customer_id, NULL, -shipments.dispatch_value, 0.0
        FROM invoices JOIN shipments ON shipments.invoice_id = invoices.id AND shipments.reversed_at IS NULL
        WHERE grouping_name <> 'item'
        UNION ALL
        SELECT invoices.site_id, invoices.issue_date, invoices.customer_id, lines.item_id, lines.net_amount, lines.net_amount
        FROM invoices JOIN invoice_lines AS lines ON lines.invoice_id = invoices.id
        WHERE grouping_name = 'item'
        UNION ALL
        SELECT notes.site_id, notes.issue_date, invoices.customer_id, invoiced.item_id, -lines.net_amount, -lines.net_amount
        FROM credit_notes AS notes
        JOIN invoices ON invoices.id = notes.invoice_id
        JOIN credit_note_lines AS lines ON lines.credit_note_id = notes.id
        JOIN invoice_lines AS invoiced ON invoiced.id = lines.invoice_line_id
        UNION ALL
        SELECT invoices.site_id, invoices.issue_date, invoices.customer_id, moves.item_id, -moves.value, 0.0
        FROM invoices
        JOIN shipments ON shipments.invoice_id = invoices.id AND shipments.reversed_at IS NULL
        JOIN stock_moves AS moves ON moves.ref_id = shipments.id AND moves.reason = 'dispatch'
        WHERE grouping_name = 'item'
    ) AS entries (site_id, date, customer_id, item_id, margin, net)
    WHERE report_name = 'margins' AND site_id = ANY (site_ids) AND entries.date BETWEEN first_date AND last_date
$$;

-- describe_report_row returns the text of a report's row and the record that it links to, or nothing for a row without a record.
CREATE FUNCTION describe_report_row(row_type text, row_id uuid)
RETURNS TABLE (label text, reference text, record_type text, record_id uuid) LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT name, sku, 'item', id FROM items WHERE row_type = 'item' AND id = row_id
    UNION ALL
    SELECT name, '', 'partner', id FROM partners WHERE row_type = 'customer' AND id = row_id
    UNION ALL
    SELECT name, '', 'work_centre', id FROM work_centres WHERE row_type = 'work_centre' AND id = row_id
    UNION ALL
    SELECT customer_name, number, 'invoice', id FROM invoices WHERE row_type = 'invoice' AND id = row_id
    UNION ALL
    SELECT invoices.customer_name, notes.number, 'credit_note', notes.id
    FROM credit_notes AS notes JOIN invoices ON invoices.id = notes.invoice_id
    WHERE row_type = 'credit_note' AND notes.id = row_id
    UNION ALL
    SELECT partners.name, orders.number || ' · ' || items.name, 'sales_order', orders.id
    FROM sales_order_lines AS lines
    JOIN sales_orders AS orders ON orders.id = lines.sales_order_id
    JOIN partners ON partners.id = orders.customer_id
    JOIN items ON items.id = lines.item_id
    WHERE row_type = 'sales_order_line' AND lines.id = row_id
    UNION ALL
    SELECT partners.name, orders.number || ' · ' || items.name, 'purchase_order', orders.id
    FROM purchase_order_lines AS lines
    JOIN purchase_orders AS orders ON orders.id = lines.purchase_order_id
    JOIN partners ON partners.id = orders.supplier_id
    JOIN items ON items.id = lines.item_id
    WHERE row_type = 'purchase_order_line' AND lines.id = row_id
$$;
