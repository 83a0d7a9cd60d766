-- name: GetCalendar :one
SELECT working_weekdays, holidays, version FROM site_calendars WHERE site_id = @site_id AND company_id = @company_id;

-- name: SaveCalendar :exec
INSERT INTO site_calendars (site_id, company_id, working_weekdays, holidays, version)
VALUES (@site_id, @company_id, @working_weekdays, @holidays, @version)
ON CONFLICT (site_id) DO UPDATE
SET working_weekdays = excluded.working_weekdays, holidays = excluded.holidays, version = excluded.version;

-- name: ListWorkCentres :many
SELECT id, name, capacity_min_per_day, archived FROM work_centres
WHERE company_id = @company_id AND site_id = @site_id
ORDER BY lower(name);

-- name: ListDowntimes :many
SELECT work_centre_id::uuid, starts_at::timestamptz, ends_at, expected_up_date FROM asset_downtimes
WHERE company_id = @company_id AND site_id = @site_id AND (ends_at IS NULL OR ends_at > @since::timestamptz);

-- name: ListScheduledOrders :many
SELECT orders.id, orders.number, orders.item_id, items.name AS item_name, orders.qty, orders.start_date,
       (orders.status IN ('in_progress', 'paused'))::boolean AS is_started,
       orders.due_date, greatest(orders.qty - orders.good_qty - orders.scrap_qty, 0)::numeric AS unfinished_qty
FROM work_orders AS orders
JOIN items ON items.id = orders.item_id
WHERE orders.company_id = @company_id AND orders.site_id = @site_id AND orders.is_open
ORDER BY orders.number;

-- name: ListScheduledOperations :many
SELECT operations.id, operations.wo_id, operations.seq, operations.name, operations.work_centre_id,
       operations.minutes_per_unit, (operations.status = 'done')::boolean AS is_done, operations.good_qty, operations.scrap_qty
FROM work_orders AS orders
JOIN work_order_operations AS operations ON operations.wo_id = orders.id
WHERE orders.company_id = @company_id AND orders.site_id = @site_id AND orders.is_open
ORDER BY operations.seq;

-- name: ListAllocations :many
SELECT allocations.operation_id, allocations.date, allocations.minutes, allocations.position
FROM work_orders AS orders
JOIN work_order_operations AS operations ON operations.wo_id = orders.id
JOIN schedule_allocations AS allocations ON allocations.operation_id = operations.id
WHERE orders.company_id = @company_id AND orders.site_id = @site_id AND orders.is_open
  AND allocations.order_start_date = orders.start_date AND allocations.work_centre_id = operations.work_centre_id
ORDER BY allocations.date;

-- name: ListUsableStock :many
SELECT item_id, (qty - quarantine_qty - reserved_qty)::numeric AS qty FROM stock_totals
WHERE company_id = @company_id AND site_id = @site_id AND item_id = ANY (@item_ids::uuid[]);

-- name: GetWorkOrderHeader :one
SELECT site_id, number, status, is_open FROM work_orders
WHERE id = @id AND company_id = @company_id AND site_id = ANY (@site_ids::uuid[]);

-- name: DeleteOperationAllocations :exec
DELETE FROM schedule_allocations WHERE company_id = @company_id AND operation_id = ANY (@operation_ids::uuid[]);

-- name: DeleteOrderAllocations :exec
DELETE FROM schedule_allocations
WHERE schedule_allocations.company_id = @company_id
  AND operation_id IN (SELECT id FROM work_order_operations WHERE wo_id = @wo_id);

-- name: DeleteSiteAllocations :exec
DELETE FROM schedule_allocations WHERE company_id = @company_id AND site_id = @site_id;

-- name: CopyAllocations :copyfrom
INSERT INTO schedule_allocations (company_id, site_id, operation_id, date, minutes, position, order_start_date, work_centre_id)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);
