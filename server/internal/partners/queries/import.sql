-- name: LockPartnersByName :many
SELECT * FROM partners WHERE company_id = @company_id AND lower(name) IN (SELECT lower(unnest(@names::text[])))
FOR NO KEY UPDATE;

-- name: SaveImportedPartners :exec
INSERT INTO partners (company_id, id, name, kind, terms_days, billing_address, shipping_address, tax_id, tax_rate_pct)
SELECT @company_id, id, name, kind, terms_days, billing_address, shipping_address, tax_id, tax_rate_pct
FROM jsonb_populate_recordset(NULL::partners, @rows::jsonb)
ON CONFLICT (id, company_id) DO UPDATE
SET name = excluded.name, kind = excluded.kind, terms_days = excluded.terms_days, billing_address = excluded.billing_address,
    shipping_address = excluded.shipping_address, tax_id = excluded.tax_id, tax_rate_pct = excluded.tax_rate_pct,
    version = partners.version + 1;
