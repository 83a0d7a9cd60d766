-- name: LockPartnersByName :many
SELECT * FROM partners WHERE company_id = @company_id AND lower(name) IN (SELECT lower(unnest(@names::text[])))
FOR NO KEY UPDATE;

-- name: CopyPartners :copyfrom
INSERT INTO partners (id, company_id, name, kind, terms_days, billing_address, shipping_address, tax_id, tax_rate_pct)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: UpdateImportedPartners :batchexec
UPDATE partners
SET name = $3, kind = $4, terms_days = $5, billing_address = $6, shipping_address = $7, tax_id = $8, tax_rate_pct = $9,
    version = version + 1
WHERE id = $1 AND company_id = $2;
