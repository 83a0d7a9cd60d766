-- ListUsers also reads a single user. A user without sites is visible from every site.
-- name: ListUsers :many
SELECT sqlc.embed(users), lower(users.name)::text AS sort_name, roles.name AS role_name, roles.permissions,
       ARRAY(SELECT name FROM sites WHERE sites.id = ANY (users.site_ids) ORDER BY lower(name))::text[] AS site_names,
       ARRAY(SELECT name FROM departments WHERE departments.id = ANY (users.department_ids) ORDER BY lower(name))::text[]
           AS department_names
FROM users
LEFT JOIN roles ON roles.id = users.role_id AND roles.company_id = users.company_id
WHERE users.company_id = @company_id AND NOT users.is_api_key
  AND (users.site_ids && @site_ids::uuid[] OR (@includes_siteless::boolean AND users.site_ids = '{}'))
  AND (sqlc.narg(id)::uuid IS NULL OR users.id = sqlc.narg(id))
  AND (sqlc.narg(active)::boolean IS NULL OR users.active = sqlc.narg(active))
  AND (sqlc.narg(pattern)::text IS NULL OR concat_ws(' ', users.name, users.email, roles.name) ILIKE sqlc.narg(pattern))
  AND (sqlc.narg(after_id)::uuid IS NULL
       OR (lower(users.name), users.id) > (sqlc.narg(after_name)::text, sqlc.narg(after_id)::uuid))
ORDER BY lower(users.name), users.id
LIMIT @row_limit;

-- name: UpdateUser :exec
UPDATE users
SET email = @email, name = @name, role_id = sqlc.narg(role_id), site_ids = @site_ids, department_ids = @department_ids,
    password_hash = coalesce(sqlc.narg(password_hash), password_hash), version = version + 1
WHERE id = @id AND company_id = @company_id;

-- name: SetUserActive :exec
UPDATE users SET active = @active, version = version + 1 WHERE id = @id AND company_id = @company_id AND active <> @active;

-- name: CountDepartments :one
SELECT count(*) FROM departments WHERE company_id = @company_id AND id = ANY (@ids::uuid[]) AND site_id = ANY (@site_ids::uuid[]);

-- LockAccessChanges serialises a company's changes to users and roles.
-- name: LockAccessChanges :exec
SELECT pg_advisory_xact_lock(hashtext('taktline.access'), hashtext(CAST(@company_id::uuid AS text)));

-- name: ListAdministeredSites :many
SELECT sites.id, sites.name FROM sites
WHERE sites.company_id = @company_id AND EXISTS (
    SELECT FROM users JOIN roles ON roles.id = users.role_id
    WHERE users.company_id = sites.company_id AND users.active AND NOT users.is_api_key
      AND sites.id = ANY (users.site_ids) AND roles.permissions @> @all_permissions::text[])
ORDER BY sites.id;
