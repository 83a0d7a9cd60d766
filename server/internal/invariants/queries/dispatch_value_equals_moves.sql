SELECT format('shipment %s has dispatch_value %s, but its moves take out %s', shipments.number, shipments.dispatch_value, coalesce(moved.value, 0))
FROM shipments
LEFT JOIN (SELECT ref_id, sum(value) AS value FROM stock_moves WHERE reason = 'dispatch' GROUP BY ref_id) AS moved ON moved.ref_id = shipments.id
WHERE shipments.reversed_at IS NULL AND shipments.dispatch_value <> coalesce(moved.value, 0)
