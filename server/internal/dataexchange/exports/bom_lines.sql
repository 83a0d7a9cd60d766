SELECT parents.sku AS parent_sku, components.sku AS component_sku, trim_scale(qty_per) AS qty_per, trim_scale(scrap_pct) AS scrap_pct
FROM boms
JOIN items AS parents ON parents.id = boms.item_id
JOIN bom_lines AS lines ON lines.bom_id = boms.id
JOIN items AS components ON components.id = lines.item_id
WHERE boms.company_id = @company_id AND boms.status = 'released' AND NOT parents.archived
ORDER BY lower(parents.sku), lines.position
