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
UNION ALL SELECT 'work_order', id, company_id, site_id, number FROM work_orders
UNION ALL SELECT 'quote', id, company_id, site_id, number FROM quotes
UNION ALL SELECT 'invoice', id, company_id, site_id, number FROM invoices
UNION ALL SELECT 'credit_note', id, company_id, site_id, number FROM credit_notes
UNION ALL SELECT 'payment', id, company_id, site_id,
    (SELECT name FROM partners WHERE partners.id = payments.customer_id) FROM payments
UNION ALL SELECT 'stock_transfer', id, company_id, site_id,
    (SELECT name FROM items WHERE items.id = stock_transfers.item_id) FROM stock_transfers
UNION ALL SELECT 'stock_count', id, company_id, site_id,
    (SELECT code FROM locations WHERE locations.id = stock_counts.location_id) FROM stock_counts
UNION ALL SELECT 'inspection', id, company_id, site_id,
    (SELECT name FROM items WHERE items.id = inspections.item_id) || ' · ' || lot FROM inspections
UNION ALL SELECT 'non_conformance', id, company_id, site_id, number FROM non_conformances
UNION ALL SELECT 'asset', id, company_id, site_id, name FROM assets
UNION ALL SELECT 'maintenance_plan', id, company_id, site_id, title FROM maintenance_plans
UNION ALL SELECT 'maintenance_job', id, company_id, site_id, number FROM maintenance_jobs
UNION ALL SELECT 'mrp_run', id, company_id, site_id, to_char(run_date, 'YYYY-MM-DD') FROM mrp_runs
UNION ALL SELECT 'document', id, company_id, site_id, title FROM documents
-- A webhook is named by its host, because the rest of its URL can hold a token.
UNION ALL SELECT 'webhook', id, company_id, NULL, substring(url FROM '://([^/?#]+)') FROM webhooks;
