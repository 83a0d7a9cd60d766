-- name: GetCompany :one
SELECT * FROM companies WHERE id = @id;

-- name: LockCompany :one
SELECT version FROM companies WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateCompany :exec
UPDATE companies
SET name = @name, tax_rate_pct = @tax_rate_pct, address = @address, tax_id = @tax_id, email = @email, phone = @phone,
    payment_instructions = @payment_instructions, scrap_reasons = @scrap_reasons, version = version + 1
WHERE id = @id;

-- name: GetLogo :one
SELECT png FROM company_logos WHERE company_id = @company_id;

-- name: UpsertLogo :exec
WITH stamp AS (UPDATE companies SET logo_changed_at = transaction_time() WHERE id = @company_id)
INSERT INTO company_logos (company_id, png) VALUES (@company_id, @png) ON CONFLICT (company_id) DO UPDATE SET png = excluded.png;

-- name: DeleteLogo :exec
WITH stamp AS (UPDATE companies SET logo_changed_at = transaction_time() WHERE id = @company_id)
DELETE FROM company_logos WHERE company_id = @company_id;

-- name: RecordSetNumber :exec
UPDATE companies SET last_set_number = @number::text WHERE id = @id;

-- name: ListSites :many
SELECT * FROM sites WHERE company_id = @company_id AND id = ANY (@ids::uuid[]) ORDER BY lower(name);

-- name: LockSite :one
SELECT version FROM sites WHERE id = @id AND company_id = @company_id AND id = ANY (@site_ids::uuid[]) FOR NO KEY UPDATE;

-- name: UpdateSite :one
UPDATE sites SET name = @name, timezone = @timezone, address = @address, version = version + 1
WHERE id = @id AND company_id = @company_id
RETURNING *;

-- ListDepartments also reads a single department.
-- name: ListDepartments :many
SELECT sqlc.embed(departments), lower(departments.name)::text AS sort_name, sites.name AS site_name,
       (SELECT count(*) FROM users
        WHERE users.company_id = departments.company_id AND departments.id = ANY (users.department_ids) AND users.active
       )::integer AS user_count
FROM departments
JOIN sites ON sites.id = departments.site_id AND sites.company_id = departments.company_id
WHERE departments.company_id = @company_id AND departments.site_id = ANY (@site_ids::uuid[])
  AND (sqlc.narg(id)::uuid IS NULL OR departments.id = sqlc.narg(id))
  AND (sqlc.narg(pattern)::text IS NULL OR departments.name ILIKE sqlc.narg(pattern))
  AND (sqlc.narg(after_id)::uuid IS NULL
       OR (lower(departments.name), departments.id) > (sqlc.narg(after_name)::text, sqlc.narg(after_id)::uuid))
ORDER BY lower(departments.name), departments.id
LIMIT @row_limit;

-- name: InsertDepartment :one
INSERT INTO departments (company_id, site_id, name) VALUES (@company_id, @site_id, @name) RETURNING id;

-- name: LockDepartment :one
SELECT * FROM departments WHERE id = @id AND company_id = @company_id AND site_id = ANY (@site_ids::uuid[]) FOR NO KEY UPDATE;

-- name: UpdateDepartment :exec
UPDATE departments SET name = @name, version = version + 1 WHERE id = @id AND company_id = @company_id;

-- name: DeleteDepartment :exec
WITH former_members AS (
    UPDATE users SET department_ids = array_remove(department_ids, @id::uuid), version = users.version + 1
    WHERE users.company_id = @company_id AND @id::uuid = ANY (department_ids))
DELETE FROM departments WHERE departments.id = @id AND departments.company_id = @company_id;

-- GetHighestSequence returns 0 if no document's number starts with number_start, such as SO-2027-.
-- name: GetHighestSequence :one
SELECT coalesce(max(substring(label FROM '-(\d{1,9})$')::integer), 0)::integer FROM records
WHERE record_type = @record_type AND company_id = @company_id AND starts_with(label, @number_start::text);
