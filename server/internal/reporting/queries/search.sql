-- A short pattern matches most rows of a table, so each branch takes only its newest matches, and the exact ones.
-- Without a code_pattern, documents and lots match only exactly.
-- name: Search :many
WITH documents (record_type, id, company_id, site_id, number, title) AS NOT MATERIALIZED (
    SELECT 'quote', id, company_id, site_id, number, (SELECT name FROM partners WHERE partners.id = customer_id) FROM quotes
    UNION ALL
    SELECT 'sales_order', id, company_id, site_id, number, (SELECT name FROM partners WHERE partners.id = customer_id) FROM sales_orders
    UNION ALL
    SELECT 'purchase_order', id, company_id, site_id, number, (SELECT name FROM partners WHERE partners.id = supplier_id) FROM purchase_orders
    UNION ALL
    SELECT 'work_order', id, company_id, site_id, number, (SELECT name FROM items WHERE items.id = item_id) FROM work_orders
    UNION ALL
    SELECT 'invoice', id, company_id, site_id, number, customer_name FROM invoices
), document_ids AS (
    SELECT id FROM documents WHERE documents.company_id = @company_id::uuid AND site_id = ANY (@site_ids::uuid[]) AND number = upper(@text::text)
    UNION
    (SELECT id FROM quotes WHERE site_id = ANY (@site_ids::uuid[]) AND search_text LIKE lower(sqlc.narg(code_pattern)::text)
     ORDER BY id DESC LIMIT @row_limit::integer)
    UNION
    (SELECT id FROM sales_orders WHERE site_id = ANY (@site_ids::uuid[]) AND search_text LIKE lower(sqlc.narg(code_pattern)::text)
     ORDER BY id DESC LIMIT @row_limit::integer)
    UNION
    (SELECT id FROM purchase_orders WHERE site_id = ANY (@site_ids::uuid[]) AND number LIKE upper(sqlc.narg(code_pattern)::text)
     ORDER BY id DESC LIMIT @row_limit::integer)
    UNION
    (SELECT id FROM work_orders WHERE site_id = ANY (@site_ids::uuid[]) AND number LIKE upper(sqlc.narg(code_pattern)::text)
     ORDER BY id DESC LIMIT @row_limit::integer)
    UNION
    (SELECT id FROM invoices
     WHERE site_id = ANY (@site_ids::uuid[]) AND search_text LIKE lower(sqlc.narg(code_pattern)::text) AND number LIKE upper(sqlc.narg(code_pattern)::text)
     ORDER BY id DESC LIMIT @row_limit::integer)
), lots AS (
    (SELECT item_id, lot FROM stock_lots
     WHERE stock_lots.company_id = @company_id::uuid AND site_id = ANY (@site_ids::uuid[]) AND lower(lot) = lower(@text::text)
     LIMIT @row_limit::integer)
    UNION
    (SELECT item_id, lot FROM stock_lots WHERE site_id = ANY (@site_ids::uuid[]) AND search_text LIKE lower(sqlc.narg(code_pattern)::text)
     ORDER BY id DESC LIMIT @row_limit::integer)
), matches (record_type, record_id, title, reference, lot) AS (
    (SELECT 'item', id, name, sku, '' FROM items
     WHERE items.company_id = @company_id::uuid AND 'item' = ANY (@types::text[]) AND search_text LIKE lower(@pattern::text)
     ORDER BY lower(@text::text) IN (lower(sku), lower(name)) DESC, id DESC
     LIMIT @row_limit::integer)
    UNION ALL
    SELECT 'partner', id, name, '', '' FROM partners
    WHERE partners.company_id = @company_id::uuid AND 'partner' = ANY (@types::text[]) AND name ILIKE @pattern::text
    UNION ALL
    SELECT record_type, id, title, number, '' FROM documents
    WHERE id = ANY (ARRAY(SELECT id FROM document_ids)) AND record_type = ANY (@types::text[])
    UNION ALL
    SELECT 'asset', id, name, coalesce(barcode, ''), '' FROM assets
    WHERE site_id = ANY (@site_ids::uuid[]) AND 'asset' = ANY (@types::text[])
      AND (name ILIKE @pattern::text OR barcode ILIKE @pattern::text)
    UNION ALL
    SELECT 'item', items.id, items.name, lot, lot FROM lots JOIN items ON items.id = item_id WHERE 'location' = ANY (@types::text[])
), ranked AS (
    SELECT matches.*, lower(@text::text) IN (lower(reference), lower(title)) AS is_exact,
           row_number() OVER (
               PARTITION BY record_type, lot = ''
               ORDER BY lower(@text::text) IN (lower(reference), lower(title)) DESC, record_id DESC, lot) AS rank
    FROM matches
)
SELECT record_type::text, record_id::uuid, title::text, reference::text, lot::text
FROM ranked WHERE rank <= @row_limit::integer
ORDER BY is_exact DESC, lot <> '', array_position(@types::text[], record_type::text), rank;
