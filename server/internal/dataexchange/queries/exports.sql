-- name: ListActivePartners :many
SELECT name, kind, terms_days, billing_address, shipping_address, tax_id, tax_rate_pct FROM partners
WHERE company_id = @company_id AND NOT archived
ORDER BY lower(name);

-- name: ListActiveItems :many
SELECT items.sku, items.name, items.type, items.unit,
       (CASE WHEN items.has_integer_qty THEN 'yes' ELSE 'no' END)::text AS has_integer_qty,
       items.reorder_point, items.safety_stock, items.lead_time_days, items.cost, items.price,
       suppliers.name AS supplier_name, items.min_order_qty, items.order_multiple, items.barcode
FROM items
LEFT JOIN partners AS suppliers ON suppliers.id = items.supplier_id AND suppliers.kind <> 'customer'
WHERE items.company_id = @company_id AND NOT items.archived
ORDER BY lower(items.sku);

-- name: ListWorkCentres :many
SELECT id, name, capacity_min_per_day, hourly_rate, archived FROM work_centres
WHERE company_id = @company_id AND site_id = @site_id
ORDER BY lower(name);

-- name: ListReleasedBomLines :many
SELECT parents.sku AS parent_sku, components.sku AS component_sku, lines.qty_per, lines.scrap_pct
FROM boms
JOIN items AS parents ON parents.id = boms.item_id
JOIN bom_lines AS lines ON lines.bom_id = boms.id
JOIN items AS components ON components.id = lines.item_id
WHERE boms.company_id = @company_id AND boms.status = 'released' AND NOT parents.archived
ORDER BY lower(parents.sku), lines.position;

-- name: ListReleasedBomOperations :many
-- A routing that uses another site is left out whole, because importing a part of it would drop the rest.
SELECT parents.sku AS parent_sku, operations.seq, operations.name, work_centres.name AS work_centre_name, operations.minutes_per_unit
FROM boms
JOIN items AS parents ON parents.id = boms.item_id
JOIN bom_operations AS operations ON operations.bom_id = boms.id
JOIN work_centres ON work_centres.id = operations.work_centre_id
WHERE boms.company_id = @company_id AND boms.status = 'released' AND NOT parents.archived
  AND NOT EXISTS (
      SELECT FROM bom_operations AS others
      JOIN work_centres AS other_centres ON other_centres.id = others.work_centre_id
      WHERE others.bom_id = boms.id AND other_centres.site_id <> @site_id)
ORDER BY lower(parents.sku), operations.seq;

-- name: ListStock :many
SELECT lots.item_id, lots.location_id, items.sku, locations.code AS location_code, lots.lot, lots.qty
FROM locations
JOIN stock_lots AS lots ON lots.location_id = locations.id
JOIN items ON items.id = lots.item_id
WHERE locations.company_id = @company_id AND locations.site_id = @site_id AND lots.qty > 0
ORDER BY lower(items.sku), lower(locations.code), lots.lot;

-- name: ListOpenOrderLines :many
-- order_ref is the customer's reference if it identifies the order, and otherwise the order's number.
WITH orders AS (
    SELECT id, number, customer_id, status,
           CASE WHEN customer_reference <> '' AND count(*) OVER (PARTITION BY customer_id, lower(customer_reference)) = 1
                THEN customer_reference ELSE number END AS order_ref
    FROM sales_orders
    WHERE sales_orders.company_id = @company_id AND sales_orders.site_id = @site_id AND status <> 'cancelled'
)
SELECT orders.order_ref::text AS order_ref, customers.name AS customer_name, lines.promised_date, items.sku,
       sum(lines.qty)::numeric AS qty, lines.price, lines.discount_pct
FROM orders
JOIN partners AS customers ON customers.id = orders.customer_id
JOIN sales_order_lines AS lines ON lines.sales_order_id = orders.id
JOIN items ON items.id = lines.item_id
WHERE orders.status IN ('confirmed', 'partially_shipped')
GROUP BY orders.number, orders.order_ref, customers.name, lines.promised_date, items.sku, lines.price, lines.discount_pct
ORDER BY orders.number, min(lines.position);
