SELECT format('item %s at site %s has %s reserved and %s quarantined, but its reservations sum to %s and its lots to %s',
              item_id, site_id, totals.reserved_qty, totals.quarantine_qty, reservations.qty, lots.quarantine_qty)
FROM stock_totals AS totals
FULL JOIN (SELECT item_id, site_id, sum(qty) AS qty FROM stock_reservations GROUP BY 1, 2) AS reservations USING (item_id, site_id)
FULL JOIN (
    SELECT item_id, site_id, sum(quarantine_qty) AS quarantine_qty FROM stock_lots GROUP BY 1, 2
) AS lots USING (item_id, site_id)
WHERE coalesce(totals.reserved_qty, 0) <> coalesce(reservations.qty, 0)
   OR coalesce(totals.quarantine_qty, 0) <> coalesce(lots.quarantine_qty, 0)
