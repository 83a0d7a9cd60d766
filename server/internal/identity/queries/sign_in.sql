-- name: GetCredentials :one
SELECT id, company_id, password_hash FROM users WHERE lower(email) = lower(@email) AND active AND NOT is_api_key;

-- ListActorRows returns one row per assigned site, or one row without a site.
-- name: ListActorRows :many
SELECT users.company_id, companies.currency, roles.permissions,
       sites.id AS site_id, sites.name AS site_name, sites.timezone, locations.id AS default_location_id
FROM users
JOIN companies ON companies.id = users.company_id
LEFT JOIN roles ON roles.id = users.role_id
LEFT JOIN sites ON sites.company_id = users.company_id AND sites.id = ANY (users.site_ids)
LEFT JOIN locations ON locations.site_id = sites.id AND locations.is_default
WHERE users.id = @user_id AND users.active
ORDER BY sites.id;

-- name: InsertRefreshToken :exec
INSERT INTO refresh_tokens (token_hash, company_id, user_id, sign_in_id, expires_at)
VALUES (@token_hash, @company_id, @user_id, @sign_in_id, @expires_at);

-- name: RotateRefreshToken :one
UPDATE refresh_tokens SET rotated_at = coalesce(rotated_at, transaction_time())
FROM users
WHERE token_hash = @token_hash AND expires_at > transaction_time() AND users.id = user_id AND users.active
RETURNING refresh_tokens.*;

-- name: DeleteSignIn :exec
DELETE FROM refresh_tokens
WHERE sign_in_id = (SELECT presented.sign_in_id FROM refresh_tokens AS presented WHERE presented.token_hash = @token_hash);

-- name: DeleteUserSignIns :exec
WITH deleted_codes AS (DELETE FROM link_codes WHERE link_codes.user_id = @user_id)
DELETE FROM refresh_tokens WHERE refresh_tokens.user_id = @user_id;

-- name: ListSystemActorRows :many
SELECT companies.currency, sites.id, sites.name, sites.timezone, locations.id AS default_location_id
FROM companies
JOIN sites ON sites.company_id = companies.id
JOIN locations ON locations.site_id = sites.id AND locations.is_default
WHERE companies.id = @company_id
ORDER BY sites.id;
