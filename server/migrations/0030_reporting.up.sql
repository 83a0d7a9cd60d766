-- The stock value at a date is today's value less the moves since.
CREATE INDEX stock_moves_time_index ON stock_moves (company_id, at);

-- list_low_stock returns the items whose stock outside quarantine is below the reorder point at any of the sites.
CREATE FUNCTION list_low_stock(item_company_id uuid, site_ids uuid[])
RETURNS TABLE (item_id uuid, name text, sku text, qty numeric, reorder_point numeric) LANGUAGE sql STABLE AS $$
    SELECT items.id, items.name, items.sku, coalesce(lowest.qty, 0), items.reorder_point
    FROM items
    LEFT JOIN (
        SELECT item_id, CASE WHEN count(*) = cardinality(site_ids) THEN min(qty - quarantine_qty) END AS qty
        FROM stock_totals WHERE site_id = ANY (site_ids) GROUP BY item_id
    ) AS lowest ON lowest.item_id = items.id
    WHERE items.company_id = item_company_id AND NOT items.archived AND items.type <> 'service'
      AND cardinality(site_ids) > 0 AND coalesce(lowest.qty, 0) < items.reorder_point
$$;
