-- name: ListWebhooks :many
SELECT * FROM webhooks
WHERE company_id = @company_id AND (sqlc.narg(after_id)::uuid IS NULL OR id < sqlc.narg(after_id))
ORDER BY id DESC
LIMIT @row_limit;

-- name: GetWebhook :one
SELECT * FROM webhooks WHERE id = @id AND company_id = @company_id;

-- name: LockWebhook :one
SELECT version FROM webhooks WHERE id = @id AND company_id = @company_id FOR NO KEY UPDATE;

-- name: InsertWebhook :one
INSERT INTO webhooks (company_id, url, events, active, secret) VALUES (@company_id, @url, @events, @active, @secret) RETURNING *;

-- name: UpdateWebhook :one
UPDATE webhooks SET url = @url, events = @events, active = @active, version = version + 1
WHERE id = @id AND company_id = @company_id
RETURNING *;

-- name: DeleteWebhook :one
DELETE FROM webhooks WHERE id = @id AND company_id = @company_id RETURNING id;

-- ListSubscriptions locks the webhooks, so that deleting one cannot fail the transaction that queues its deliveries.
-- name: ListSubscriptions :many
SELECT id, events FROM webhooks WHERE company_id = @company_id AND active AND events && @event_names::text[] FOR KEY SHARE;

-- name: SetLastStatus :exec
UPDATE webhooks SET last_status = @last_status
WHERE id = @id AND company_id = @company_id AND last_status IS DISTINCT FROM @last_status;
