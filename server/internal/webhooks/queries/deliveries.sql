-- name: InsertDeliveries :copyfrom
INSERT INTO webhook_deliveries (id, company_id, webhook_id, event, record_id, site_id)
VALUES (@id, @company_id, @webhook_id, @event, @record_id, @site_id);

-- name: ListDeliveries :many
SELECT * FROM webhook_deliveries
WHERE company_id = @company_id AND (site_id IS NULL OR site_id = ANY (@site_ids::uuid[]))
  AND (sqlc.narg(webhook_id)::uuid IS NULL OR webhook_id = sqlc.narg(webhook_id))
  AND (sqlc.narg(after_id)::uuid IS NULL OR id < sqlc.narg(after_id))
ORDER BY id DESC
LIMIT @row_limit;

-- name: LockDelivery :one
SELECT status FROM webhook_deliveries
WHERE id = @id AND company_id = @company_id AND (site_id IS NULL OR site_id = ANY (@site_ids::uuid[]))
FOR NO KEY UPDATE;

-- name: ResetDelivery :one
UPDATE webhook_deliveries SET status = 'pending', attempt_count = 0, response_status = NULL, failure = NULL
WHERE id = @id AND company_id = @company_id
RETURNING *;

-- name: GetPendingDelivery :one
SELECT sqlc.embed(webhook_deliveries), sqlc.embed(webhooks)
FROM webhook_deliveries JOIN webhooks ON webhooks.id = webhook_deliveries.webhook_id
WHERE webhook_deliveries.id = @id AND webhook_deliveries.company_id = @company_id AND webhook_deliveries.status = 'pending';

-- name: RecordAttempt :exec
UPDATE webhook_deliveries
SET status = @status, attempt_count = attempt_count + 1, response_status = @response_status, failure = @failure
WHERE id = @id AND company_id = @company_id;

-- name: DeleteDeliveriesBefore :exec
DELETE FROM webhook_deliveries WHERE created_at < @created_before;
