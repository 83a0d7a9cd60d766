-- name: LockPartnersByName :many
SELECT * FROM partners WHERE company_id = @company_id AND lower(name) IN (SELECT lower(unnest(@names::text[])))
FOR NO KEY UPDATE;

-- name: CopyPartners :copyfrom
INSERT INTO partners (id, company_id, name, kind, terms_days, billing_address, shipping_address, tax_id, tax_rate_pct)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: UpdateImportedPartners :exec
UPDATE partners
SET name = changed.name, kind = changed.kind, terms_days = changed.terms_days, billing_address = changed.billing_address,
    shipping_address = changed.shipping_address, tax_id = changed.tax_id, tax_rate_pct = changed.tax_rate_pct,
    version = partners.version + 1
FROM jsonb_populate_recordset(NULL::partners, @rows::jsonb) AS changed
WHERE partners.id = changed.id AND partners.company_id = @company_id;
