SELECT format('lot %s of item %s at site %s has %s of %s quarantined, but its holds sum to %s',
              lot, item_id, site_id, lots.quarantine_qty, lots.qty, holds.qty)
FROM (SELECT item_id, site_id, lot, sum(qty) AS qty, sum(quarantine_qty) AS quarantine_qty FROM stock_lots GROUP BY 1, 2, 3) AS lots
FULL JOIN (
    SELECT item_id, site_id, lot, sum(qty) AS qty, max(qty) AS largest_qty FROM stock_holds GROUP BY 1, 2, 3
) AS holds USING (item_id, site_id, lot)
WHERE coalesce(lots.quarantine_qty, 0) <> least(coalesce(holds.qty, 0), coalesce(lots.qty, 0))
   OR holds.largest_qty > coalesce(lots.qty, 0)
