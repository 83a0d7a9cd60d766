-- The stock value at a date is today's value less the moves since.
CREATE INDEX stock_moves_time_index ON stock_moves (company_id, at);
-- The dashboard reads the open lines without the closed history.
CREATE INDEX sales_order_lines_open_index ON sales_order_lines (company_id, promised_date) WHERE qty_open > 0;

-- list_low_stock returns the items whose stock outside quarantine is below the reorder point at any of the sites.
CREATE FUNCTION list_low_stock(item_company_id uuid, site_ids uuid[])
RETURNS TABLE (item_id uuid, name text, sku text, qty numeric, reorder_point numeric) LANGUAGE sql STABLE AS $$
    SELECT items.id, items.name, items.sku, min(coalesce(totals.qty - totals.quarantine_qty, 0)), items.reorder_point
    FROM items
    JOIN sites ON sites.id = ANY (site_ids)
    LEFT JOIN stock_totals AS totals ON totals.item_id = items.id AND totals.site_id = sites.id
    WHERE items.company_id = item_company_id AND NOT items.archived AND items.type <> 'service' AND items.reorder_point > 0
      AND coalesce(totals.qty - totals.quarantine_qty, 0) < items.reorder_point
    GROUP BY items.id, items.company_id
$$;
