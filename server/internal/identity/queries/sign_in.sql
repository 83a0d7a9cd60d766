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
  AND (NOT @needs_sign_in::boolean OR EXISTS (SELECT FROM refresh_tokens WHERE sign_in_id = @sign_in_id))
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

-- name: SetPasswordHash :one
UPDATE users SET password_hash = @password_hash WHERE id = @id AND company_id = @company_id RETURNING email;

-- name: GetLinkRecipient :one
SELECT users.id, users.company_id, users.name, users.email, companies.name AS company_name
FROM users JOIN companies ON companies.id = users.company_id
WHERE lower(users.email) = lower(@email) AND users.active AND NOT users.is_api_key;

-- name: InsertLinkCode :exec
INSERT INTO link_codes (code_hash, company_id, user_id, expires_at) VALUES (@code_hash, @company_id, @user_id, @expires_at);

-- name: GetLinkCodeUser :one
SELECT user_id FROM link_codes WHERE code_hash = @code_hash AND expires_at > @now;

-- name: DeleteLinkCode :execrows
DELETE FROM link_codes WHERE code_hash = @code_hash;

-- name: CountAttempt :many
INSERT INTO rate_limit_counters AS counters (key_hash, attempt_count, expires_at)
SELECT unnest(@key_hashes::bytea[]), 1, @expires_at
ON CONFLICT (key_hash) DO UPDATE
SET attempt_count = CASE WHEN counters.expires_at > @now THEN counters.attempt_count + 1 ELSE 1 END,
    expires_at = CASE WHEN counters.expires_at > @now THEN counters.expires_at ELSE excluded.expires_at END
RETURNING *;

-- name: ListRateLimitCounters :many
SELECT * FROM rate_limit_counters WHERE key_hash = ANY (@key_hashes::bytea[]) AND expires_at > @now;

-- name: DeleteRateLimitCounter :exec
DELETE FROM rate_limit_counters WHERE key_hash = @key_hash;

-- name: DeleteExpiredCredentials :exec
WITH deleted_codes AS (DELETE FROM link_codes WHERE link_codes.expires_at <= transaction_time()),
     deleted_counters AS (DELETE FROM rate_limit_counters WHERE rate_limit_counters.expires_at <= transaction_time())
DELETE FROM refresh_tokens WHERE refresh_tokens.expires_at <= transaction_time();

-- Whatever issues or deletes a user's tokens locks the user first. A deletion would otherwise miss a token that is being issued.
-- name: LockUser :one
SELECT password_hash, active FROM users WHERE id = @id AND company_id = @company_id FOR NO KEY UPDATE;

-- name: LockTokenUser :exec
SELECT FROM users WHERE id = (SELECT user_id FROM refresh_tokens WHERE token_hash = @token_hash) FOR NO KEY UPDATE;
