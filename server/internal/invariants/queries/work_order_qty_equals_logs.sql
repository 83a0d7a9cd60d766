SELECT format('work order %s has %s good and %s scrap, but its logs have %s and %s',
              orders.id, orders.good_qty, orders.scrap_qty, logs.good_qty, logs.scrap_qty)
FROM work_orders AS orders
LEFT JOIN (
    SELECT wo_id, sum(good_qty) FILTER (WHERE is_final) AS good_qty, sum(scrap_qty) AS scrap_qty
    FROM operation_logs WHERE reversed_at IS NULL GROUP BY wo_id
) AS logs ON logs.wo_id = orders.id
WHERE orders.good_qty <> coalesce(logs.good_qty, 0) OR orders.scrap_qty <> coalesce(logs.scrap_qty, 0)
