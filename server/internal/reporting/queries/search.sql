-- name: Search :many
WITH matches (record_type, record_id, title, reference, lot) AS (
    -- A short pattern matches most items, so this branch applies the order and limit of ranked itself.
    (SELECT 'item', id, name, sku, '' FROM items
     WHERE items.company_id = @company_id AND 'item' = ANY (@types::text[]) AND search_text LIKE lower(@pattern::text)
     ORDER BY lower(@text::text) IN (lower(sku), lower(name)) DESC, id DESC
     LIMIT @row_limit::integer)
    UNION ALL
    SELECT 'partner', id, name, '', '' FROM partners
    WHERE partners.company_id = @company_id AND 'partner' = ANY (@types::text[]) AND name ILIKE @pattern::text
    UNION ALL
    SELECT 'quote', quotes.id, partners.name, number, '' FROM quotes JOIN partners ON partners.id = customer_id
    WHERE site_id = ANY (@site_ids::uuid[]) AND 'quote' = ANY (@types::text[]) AND number LIKE upper(@pattern::text)
    UNION ALL
    SELECT 'sales_order', sales_orders.id, partners.name, number, '' FROM sales_orders JOIN partners ON partners.id = customer_id
    WHERE site_id = ANY (@site_ids::uuid[]) AND 'sales_order' = ANY (@types::text[])
      AND (number LIKE upper(@pattern::text) OR customer_reference ILIKE @pattern::text)
    UNION ALL
    SELECT 'purchase_order', purchase_orders.id, partners.name, number, '' FROM purchase_orders JOIN partners ON partners.id = supplier_id
    WHERE site_id = ANY (@site_ids::uuid[]) AND 'purchase_order' = ANY (@types::text[]) AND number LIKE upper(@pattern::text)
    UNION ALL
    SELECT 'work_order', work_orders.id, items.name, number, '' FROM work_orders JOIN items ON items.id = item_id
    WHERE site_id = ANY (@site_ids::uuid[]) AND 'work_order' = ANY (@types::text[]) AND number LIKE upper(@pattern::text)
    UNION ALL
    SELECT 'invoice', id, customer_name, number, '' FROM invoices
    WHERE site_id = ANY (@site_ids::uuid[]) AND 'invoice' = ANY (@types::text[]) AND number LIKE upper(@pattern::text)
    UNION ALL
    SELECT 'asset', id, name, coalesce(barcode, ''), '' FROM assets
    WHERE site_id = ANY (@site_ids::uuid[]) AND 'asset' = ANY (@types::text[])
      AND (name ILIKE @pattern::text OR barcode ILIKE @pattern::text)
    UNION ALL
    SELECT DISTINCT 'item', items.id, items.name, lot, lot FROM stock_lots JOIN items ON items.id = item_id
    WHERE site_id = ANY (@site_ids::uuid[]) AND 'location' = ANY (@types::text[])
      AND stock_lots.search_text LIKE lower(@pattern::text)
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
