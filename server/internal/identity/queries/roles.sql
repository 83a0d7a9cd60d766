-- ListRoles also reads a single role.
-- name: ListRoles :many
SELECT sqlc.embed(roles), lower(roles.name)::text AS sort_name,
       (SELECT count(*) FROM users
        WHERE users.company_id = roles.company_id AND users.role_id = roles.id AND users.active AND NOT users.is_api_key
          AND users.site_ids && @site_ids::uuid[])::integer AS user_count,
       EXISTS (SELECT FROM users WHERE users.company_id = roles.company_id AND users.role_id = roles.id) AS is_assigned
FROM roles
WHERE roles.company_id = @company_id
  AND (sqlc.narg(id)::uuid IS NULL OR roles.id = sqlc.narg(id))
  AND (sqlc.narg(pattern)::text IS NULL OR roles.name ILIKE sqlc.narg(pattern))
  AND (sqlc.narg(after_id)::uuid IS NULL
       OR (lower(roles.name), roles.id) > (sqlc.narg(after_name)::text, sqlc.narg(after_id)::uuid))
ORDER BY lower(roles.name), roles.id
LIMIT @row_limit;

-- name: UpdateRole :exec
UPDATE roles SET name = @name, permissions = @permissions, version = version + 1 WHERE id = @id AND company_id = @company_id;

-- name: DeleteRole :exec
DELETE FROM roles WHERE id = @id AND company_id = @company_id;
