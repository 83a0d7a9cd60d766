CREATE INDEX stock_lots_code_index ON stock_lots (company_id, lower(lot));

-- scan_codes lists everything that a scan can open. A lot has its item's id, and one row per location.
-- match_code is the code as its table indexes it: lower case, or upper case for a document number.
-- is_active marks the rows that the app fetches ahead for offline work.
CREATE VIEW scan_codes AS
SELECT 'item'::text AS type, id, company_id, NULL::uuid AS site_id, sku AS code, name, barcode, ''::text AS lot, unit,
       has_integer_qty, lower(sku)::text AS match_code, (NOT archived)::boolean AS is_active
FROM items
UNION ALL
SELECT 'location', id, company_id, site_id, code, '', barcode, '', '', false, lower(code), NOT archived
FROM locations
UNION ALL
SELECT 'lot', lots.item_id, lots.company_id, lots.site_id, items.sku, items.name, NULL, lots.lot, items.unit,
       items.has_integer_qty, lower(lots.lot), lots.is_stocked
FROM stock_lots AS lots
JOIN items ON items.id = lots.item_id AND items.company_id = lots.company_id
UNION ALL
SELECT 'work_order', id, company_id, site_id, number, (SELECT name FROM items WHERE items.id = work_orders.item_id),
       NULL, '', '', false, number, is_open
FROM work_orders
UNION ALL
SELECT 'purchase_order', id, company_id, site_id, number,
       (SELECT name FROM partners WHERE partners.id = purchase_orders.supplier_id),
       NULL, '', '', false, number, status IN ('sent', 'partial')
FROM purchase_orders
UNION ALL
SELECT 'sales_order', id, company_id, site_id, number,
       (SELECT name FROM partners WHERE partners.id = sales_orders.customer_id),
       NULL, '', '', false, number, status IN ('confirmed', 'partially_shipped')
FROM sales_orders
UNION ALL
SELECT 'asset', id, company_id, site_id, coalesce(barcode, ''), name, barcode, '', '', false, '', NOT archived
FROM assets;
