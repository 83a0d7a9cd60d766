-- records lists every record with the text that identifies it. site_id is NULL for a company-wide record.
-- Query it by id: each branch is then one index lookup.
CREATE VIEW records AS
SELECT 'location'::text AS record_type, id, company_id, site_id, code AS label FROM locations
UNION ALL SELECT 'company', id, id, NULL, name FROM companies
UNION ALL SELECT 'site', id, company_id, id, name FROM sites
UNION ALL SELECT 'department', id, company_id, site_id, name FROM departments
UNION ALL SELECT 'role', id, company_id, NULL, name FROM roles
UNION ALL SELECT 'user', id, company_id, NULL, name FROM users WHERE NOT is_api_key
UNION ALL SELECT 'api_key', id, company_id, NULL, name FROM users WHERE is_api_key
UNION ALL SELECT 'partner', id, company_id, NULL, name FROM partners
UNION ALL SELECT 'item', id, company_id, NULL, name FROM items
UNION ALL SELECT 'task', id, company_id, site_id, title FROM tasks
UNION ALL SELECT 'workflow', id, company_id, NULL, name FROM workflows
UNION ALL SELECT 'work_centre', id, company_id, site_id, name FROM work_centres
UNION ALL SELECT 'bom', id, company_id, NULL,
    (SELECT name FROM items WHERE items.id = boms.item_id) || ' · ' || revision FROM boms
UNION ALL SELECT 'stock_move', id, company_id, coalesce(from_site_id, to_site_id),
    (SELECT name FROM items WHERE items.id = stock_moves.item_id) FROM stock_moves
UNION ALL SELECT 'sales_order', id, company_id, site_id, number FROM sales_orders
UNION ALL SELECT 'shipment', id, company_id, site_id, number FROM shipments
UNION ALL SELECT 'purchase_order', id, company_id, site_id, number FROM purchase_orders
UNION ALL SELECT 'receipt', id, company_id, site_id, number FROM receipts
UNION ALL SELECT 'work_order', id, company_id, site_id, number FROM work_orders;
