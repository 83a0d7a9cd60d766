-- An operation that the schedule has not placed comes last on its order's start date.
-- name: ListQueuedOperations :many
SELECT sqlc.embed(work_order_operations), orders.site_id, orders.number, orders.qty, orders.due_date,
       items.name AS item_name, items.unit, work_centres.name AS work_centre_name, users.name AS operator_name,
       slot.scheduled_date, slot.position,
       coalesce((SELECT previous.good_qty > 0 FROM work_order_operations AS previous
                 WHERE previous.wo_id = orders.id AND previous.seq < work_order_operations.seq
                 ORDER BY previous.seq DESC LIMIT 1), true)::boolean AS is_ready
FROM work_orders AS orders
JOIN work_order_operations ON work_order_operations.wo_id = orders.id AND work_order_operations.status <> 'done'
JOIN items ON items.id = orders.item_id AND items.company_id = orders.company_id
LEFT JOIN LATERAL (
    SELECT allocations.date, allocations.position FROM schedule_allocations AS allocations
    WHERE allocations.operation_id = work_order_operations.id AND allocations.order_start_date = orders.start_date
      AND allocations.work_centre_id = work_order_operations.work_centre_id
    ORDER BY allocations.date LIMIT 1
) AS first_day ON true
CROSS JOIN LATERAL (
    SELECT coalesce(first_day.date, orders.start_date)::date AS scheduled_date,
           coalesce(first_day.position, 2147483647)::integer AS position
) AS slot
LEFT JOIN work_centres ON work_centres.id = work_order_operations.work_centre_id AND work_centres.company_id = orders.company_id
LEFT JOIN users ON users.id = work_order_operations.operator_id AND users.company_id = orders.company_id
WHERE orders.company_id = @company_id AND orders.site_id = ANY (@site_ids::uuid[])
  AND orders.is_open AND orders.status <> 'planned'
  AND (sqlc.narg(work_centre_id)::uuid IS NULL OR work_order_operations.work_centre_id = sqlc.narg(work_centre_id))
  AND (sqlc.narg(operator_id)::uuid IS NULL OR work_order_operations.operator_id = sqlc.narg(operator_id))
  AND (sqlc.narg(pattern)::text IS NULL OR orders.number ILIKE sqlc.narg(pattern)
       OR work_order_operations.name ILIKE sqlc.narg(pattern) OR items.search_text LIKE lower(sqlc.narg(pattern)))
  AND (sqlc.narg(after_wo_id)::uuid IS NULL
       OR (slot.scheduled_date, slot.position, orders.due_date, orders.id, work_order_operations.seq)
          > (@after_date::date, @after_position::integer, @after_due_date::date, sqlc.narg(after_wo_id)::uuid, @after_seq::integer))
ORDER BY slot.scheduled_date, slot.position, orders.due_date, orders.id, work_order_operations.seq
LIMIT @row_limit;

-- name: ListQueueWorkCentres :many
SELECT id, name FROM work_centres
WHERE company_id = @company_id AND site_id = ANY (@site_ids::uuid[]) AND NOT archived
ORDER BY lower(name), id;
