-- name: HasCompany :one
SELECT EXISTS (SELECT FROM companies);

-- name: LockSignup :exec
SELECT pg_advisory_xact_lock(hashtext('taktline.signup'));

-- name: InsertCompany :exec
INSERT INTO companies (id, name, currency, scrap_reasons) VALUES (@id, @name, @currency, @scrap_reasons);

-- name: InsertRole :one
INSERT INTO roles (company_id, name, permissions) VALUES (@company_id, @name, @permissions) RETURNING id;

-- name: InsertUser :exec
INSERT INTO users (id, company_id, email, name, password_hash, role_id, site_ids, department_ids, is_api_key)
VALUES (@id, @company_id, @email, @name, @password_hash, @role_id, @site_ids,
        coalesce(@department_ids::uuid[], '{}'), @is_api_key);

-- name: InsertSite :one
INSERT INTO sites (company_id, name, timezone, address) VALUES (@company_id, @name, @timezone, @address) RETURNING *;

-- name: AssignSite :exec
UPDATE users SET site_ids = array_append(site_ids, @site_id::uuid), version = version + 1
WHERE id = @id AND company_id = @company_id;

-- AssignSiteToAdmins does nothing if an admin has the site already.
-- name: AssignSiteToAdmins :exec
WITH admins AS (
    SELECT users.id, users.site_ids FROM users JOIN roles ON roles.id = users.role_id
    WHERE users.company_id = @company_id AND users.active AND NOT users.is_api_key AND roles.permissions @> @all_permissions::text[])
UPDATE users SET site_ids = array_append(users.site_ids, @site_id::uuid), version = users.version + 1
WHERE users.id IN (SELECT admins.id FROM admins) AND NOT EXISTS (SELECT FROM admins WHERE @site_id::uuid = ANY (admins.site_ids));

-- name: GetProfile :one
SELECT users.name, users.email, users.password_hash, users.is_api_key, roles.name AS role_name, sqlc.embed(companies)
FROM users
JOIN companies ON companies.id = users.company_id
LEFT JOIN roles ON roles.id = users.role_id
WHERE users.id = @id AND users.company_id = @company_id;

-- name: UpdateUserName :exec
UPDATE users SET name = @name, version = version + 1 WHERE id = @id AND company_id = @company_id;
