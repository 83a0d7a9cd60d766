SELECT format('lot %s of item %s at location %s has %s quarantined, but its largest hold is %s and its holds sum to %s',
              lot, item_id, location_id, lots.quarantine_qty, holds.largest_qty, holds.qty)
FROM stock_lots AS lots
FULL JOIN (
    SELECT item_id, lot, location_id, max(qty + suspect_qty) AS largest_qty, sum(qty + suspect_qty) AS qty
    FROM stock_holds GROUP BY 1, 2, 3
) AS holds USING (item_id, lot, location_id)
WHERE coalesce(lots.quarantine_qty, 0) NOT BETWEEN coalesce(holds.largest_qty, 0) AND coalesce(holds.qty, 0)
