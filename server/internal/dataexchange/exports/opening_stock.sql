SELECT items.sku, locations.code AS location, lots.lot, trim_scale(lots.qty) AS qty
FROM locations
JOIN stock_lots AS lots ON lots.location_id = locations.id
JOIN items ON items.id = lots.item_id
WHERE locations.company_id = @company_id AND locations.site_id = @site_id AND lots.is_stocked
ORDER BY lower(items.sku), lower(locations.code), lots.lot
