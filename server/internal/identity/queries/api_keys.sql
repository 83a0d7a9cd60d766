-- name: InsertAPIKey :exec
INSERT INTO api_keys (id, company_id, secret_hash, suffix) VALUES (@id, @company_id, @secret_hash, @suffix);

-- name: GetAPIKeyID :one
SELECT id FROM api_keys WHERE secret_hash = @secret_hash;

-- ListAPIKeys also reads a single key.
-- name: ListAPIKeys :many
SELECT users.id, users.name, users.active, users.created_at, users.site_ids, api_keys.suffix,
       roles.name AS role_name, roles.permissions,
       ARRAY(SELECT name FROM sites WHERE sites.id = ANY (users.site_ids) ORDER BY lower(name))::text[] AS site_names
FROM api_keys
JOIN users ON users.id = api_keys.id AND users.company_id = api_keys.company_id
LEFT JOIN roles ON roles.id = users.role_id AND roles.company_id = users.company_id
WHERE api_keys.company_id = @company_id AND users.site_ids && @site_ids::uuid[]
  AND (sqlc.narg(id)::uuid IS NULL OR api_keys.id = sqlc.narg(id))
  AND (sqlc.narg(after_id)::uuid IS NULL OR api_keys.id < sqlc.narg(after_id))
ORDER BY api_keys.id DESC
LIMIT @row_limit;

-- RevokeAPIKey also clears the role, so that a revoked key does not prevent deleting it.
-- name: RevokeAPIKey :exec
UPDATE users SET active = false, role_id = NULL WHERE id = @id AND company_id = @company_id AND is_api_key;
