-- ListItemSupply returns an item's open purchase lines and work orders by date, then its open MRP suggestions.
-- name: ListItemSupply :many
SELECT 1 AS rank, 'purchase_order'::text AS type, orders.id, orders.number AS label, lines.expected_date AS date, lines.qty_open AS qty
FROM purchase_order_lines AS lines
JOIN purchase_orders AS orders ON orders.id = lines.purchase_order_id AND orders.company_id = lines.company_id
WHERE lines.company_id = @company_id AND lines.item_id = @item_id AND lines.qty_open > 0
  AND orders.site_id = ANY (@site_ids::uuid[]) AND orders.status IN ('sent', 'partial')
UNION ALL
SELECT 1, 'work_order', work_orders.id, work_orders.number, work_orders.due_date,
       work_orders.qty - work_orders.good_qty - work_orders.scrap_qty
FROM work_orders
WHERE work_orders.company_id = @company_id AND work_orders.item_id = @item_id AND work_orders.is_open
  AND work_orders.site_id = ANY (@site_ids::uuid[]) AND work_orders.qty > work_orders.good_qty + work_orders.scrap_qty
UNION ALL
SELECT 2, suggestions.action || '_suggestion', suggestions.id, '', suggestions.need_by, suggestions.qty
FROM mrp_runs AS runs
JOIN mrp_suggestions AS suggestions ON suggestions.run_id = runs.id AND suggestions.item_id = @item_id
WHERE runs.company_id = @company_id AND runs.site_id = ANY (@site_ids::uuid[]) AND runs.is_current AND suggestions.state = 'open'
ORDER BY rank, date, label;
