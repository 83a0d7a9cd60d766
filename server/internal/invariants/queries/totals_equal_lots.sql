SELECT format('item %s at site %s has total %s, but its lots hold %s', item_id, site_id, totals.qty, lots.qty)
FROM stock_totals AS totals
FULL JOIN (SELECT item_id, site_id, sum(qty) AS qty FROM stock_lots GROUP BY item_id, site_id) AS lots USING (item_id, site_id)
WHERE coalesce(totals.qty, 0) <> coalesce(lots.qty, 0)
