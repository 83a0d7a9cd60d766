SELECT format('work order %s took in %s, but output, work in progress and scrap cost sum to %s',
              orders.id, totals.input_value, totals.output_value + orders.wip_value + orders.scrap_cost)
FROM work_orders AS orders
CROSS JOIN LATERAL (
    SELECT orders.routing_cost + (SELECT coalesce(sum(issued_value), 0) FROM work_order_components WHERE wo_id = orders.id) AS input_value,
           (SELECT coalesce(sum(material_value + routing_cost), 0) FROM operation_logs
            WHERE wo_id = orders.id AND good_qty > 0 AND reversed_at IS NULL) AS output_value
) AS totals
WHERE totals.input_value <> totals.output_value + orders.wip_value + orders.scrap_cost
