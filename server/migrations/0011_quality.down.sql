DROP TABLE recalled_lots, non_conformances, inspections, inspection_templates;
