SELECT name, kind, terms_days, billing_address, shipping_address, tax_id, trim_scale(tax_rate_pct) AS tax_rate_pct
FROM partners
WHERE company_id = @company_id AND NOT archived
ORDER BY lower(name)
