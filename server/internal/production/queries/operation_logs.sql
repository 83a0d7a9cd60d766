-- name: ListOperationLogs :many
SELECT sqlc.embed(operation_logs), orders.number AS wo_number, orders.status AS wo_status, users.name AS user_name
FROM operation_logs
JOIN work_orders AS orders ON orders.id = operation_logs.wo_id AND orders.company_id = operation_logs.company_id
JOIN users ON users.id = operation_logs.user_id AND users.company_id = operation_logs.company_id
WHERE operation_logs.company_id = @company_id AND operation_logs.site_id = ANY (@site_ids::uuid[])
  AND (sqlc.narg(wo_id)::uuid IS NULL OR operation_logs.wo_id = sqlc.narg(wo_id))
  AND (sqlc.narg(after_id)::uuid IS NULL OR operation_logs.id < sqlc.narg(after_id))
ORDER BY operation_logs.id DESC
LIMIT @row_limit;

-- name: GetOperationLog :one
SELECT sqlc.embed(operation_logs), orders.number AS wo_number, orders.status AS wo_status, users.name AS user_name
FROM operation_logs
JOIN work_orders AS orders ON orders.id = operation_logs.wo_id AND orders.company_id = operation_logs.company_id
JOIN users ON users.id = operation_logs.user_id AND users.company_id = operation_logs.company_id
WHERE operation_logs.id = @id AND operation_logs.company_id = @company_id AND operation_logs.site_id = ANY (@site_ids::uuid[]);

-- name: ListOrderLogs :many
SELECT * FROM operation_logs WHERE wo_id = @wo_id AND company_id = @company_id ORDER BY id;

-- name: InsertOperationLog :exec
INSERT INTO operation_logs (
    id, company_id, site_id, wo_id, seq, user_id, event, good_qty, scrap_qty, scrap_reason, is_final, work_centre_id, lot,
    material_value, routing_cost, backflushed_qtys, at, site_date)
VALUES (
    @id, @company_id, @site_id, @wo_id, @seq, @user_id, @event, @good_qty, @scrap_qty, @scrap_reason, @is_final,
    @work_centre_id, @lot, @material_value, @routing_cost, @backflushed_qtys, @at, @site_date);

-- name: ReverseOperationLog :exec
UPDATE operation_logs SET reversed_at = transaction_time(), reversal_reason = @reason WHERE id = @id AND company_id = @company_id;
