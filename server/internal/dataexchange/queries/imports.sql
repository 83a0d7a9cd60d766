-- name: LockCompanyImports :exec
-- Serializes a company's imports, so that one file sent twice at once creates its records once.
SELECT pg_advisory_xact_lock(hashtextextended('imports:' || (@company_id::uuid)::text, 0));

-- name: ListItemsBySku :many
SELECT items.id, items.sku, items.has_integer_qty, items.price, items.archived, (items.type = 'service')::boolean AS is_service,
       EXISTS (SELECT FROM boms WHERE boms.item_id = items.id AND boms.status = 'released') AS has_bom
FROM items
WHERE items.company_id = @company_id AND lower(items.sku) IN (SELECT lower(unnest(@skus::text[])));

-- name: ListPartnersByName :many
SELECT partners.id, partners.name, partners.archived, coalesce(partners.tax_rate_pct, companies.tax_rate_pct)::numeric AS tax_rate_pct
FROM partners
JOIN companies ON companies.id = partners.company_id
WHERE partners.company_id = @company_id AND partners.kind IN (@kind::text, 'both')
  AND lower(partners.name) IN (SELECT lower(unnest(@names::text[])));

-- name: ListReferencedOrderLines :many
WITH order_refs AS (SELECT lower(unnest(@order_refs::text[])) AS order_ref)
SELECT orders.customer_id, orders.number, orders.customer_reference, lines.item_id, lines.qty, lines.price,
       lines.discount_pct, lines.promised_date
FROM sales_orders AS orders
JOIN sales_order_lines AS lines ON lines.sales_order_id = orders.id
WHERE orders.company_id = @company_id AND orders.site_id = @site_id AND orders.status <> 'cancelled'
  AND (lower(orders.customer_reference) IN (SELECT order_ref FROM order_refs) OR lower(orders.number) IN (SELECT order_ref FROM order_refs));

-- name: ListWorkCentres :many
SELECT id, name FROM work_centres WHERE company_id = @company_id AND site_id = @site_id;

-- name: ListStock :many
SELECT lots.item_id, lots.location_id, lots.lot, lots.qty
FROM locations JOIN stock_lots AS lots ON lots.location_id = locations.id
WHERE locations.company_id = @company_id AND locations.site_id = @site_id AND lots.is_stocked;
