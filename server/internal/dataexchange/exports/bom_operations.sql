-- A routing that uses another site is left out whole, because importing a part of it would drop the rest.
SELECT parents.sku AS parent_sku, seq, operations.name, work_centres.name AS work_centre, trim_scale(minutes_per_unit) AS minutes_per_unit
FROM boms
JOIN items AS parents ON parents.id = boms.item_id
JOIN bom_operations AS operations ON operations.bom_id = boms.id
JOIN work_centres ON work_centres.id = operations.work_centre_id
WHERE boms.company_id = @company_id AND boms.status = 'released' AND NOT parents.archived
  AND NOT EXISTS (
      SELECT FROM bom_operations AS others
      JOIN work_centres AS other_centres ON other_centres.id = others.work_centre_id
      WHERE others.bom_id = boms.id AND other_centres.site_id <> @site_id)
ORDER BY lower(parents.sku), seq
