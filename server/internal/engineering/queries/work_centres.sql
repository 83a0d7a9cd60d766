-- ListWorkCentres also reads a single work centre. An operation's remaining quantity leaves out
-- the scrap of earlier operations, which never reaches it.
-- name: ListWorkCentres :many
SELECT sqlc.embed(work_centres), lower(work_centres.name)::text AS sort_name, sites.name AS site_name,
       queue.operation_count, queue.running_count, queue.minutes
FROM work_centres
JOIN sites ON sites.id = work_centres.site_id AND sites.company_id = work_centres.company_id
CROSS JOIN LATERAL (
    SELECT count(*)::integer AS operation_count,
           (count(*) FILTER (WHERE operations.status = 'running'))::integer AS running_count,
           coalesce(sum(operations.minutes_per_unit * greatest(orders.qty - operations.good_qty - (
               SELECT sum(earlier.scrap_qty) FROM work_order_operations AS earlier
               WHERE earlier.wo_id = orders.id AND earlier.seq <= operations.seq), 0)), 0)::numeric AS minutes
    FROM work_order_operations AS operations
    JOIN work_orders AS orders ON orders.id = operations.wo_id AND orders.company_id = operations.company_id
    WHERE operations.work_centre_id = work_centres.id AND operations.status <> 'done'
      AND orders.status IN ('released', 'in_progress', 'paused')
) AS queue
WHERE work_centres.company_id = @company_id AND work_centres.site_id = ANY (@site_ids::uuid[])
  AND (sqlc.narg(id)::uuid IS NULL OR work_centres.id = sqlc.narg(id))
  AND (sqlc.narg(archived)::boolean IS NULL OR work_centres.archived = sqlc.narg(archived))
  AND (sqlc.narg(pattern)::text IS NULL OR work_centres.name ILIKE sqlc.narg(pattern))
  AND (sqlc.narg(after_id)::uuid IS NULL
       OR (lower(work_centres.name), work_centres.id) > (sqlc.narg(after_name)::text, sqlc.narg(after_id)::uuid))
ORDER BY lower(work_centres.name), work_centres.id
LIMIT @row_limit;

-- name: LockWorkCentre :one
SELECT * FROM work_centres
WHERE id = @id AND company_id = @company_id AND site_id = ANY (@site_ids::uuid[])
FOR NO KEY UPDATE;

-- ListRoutableWorkCentreIDs includes other sites' work centres that the item's BOMs already use,
-- so that a user of one site can revise a company-wide BOM.
-- name: ListRoutableWorkCentreIDs :many
SELECT work_centres.id FROM work_centres
WHERE work_centres.company_id = @company_id AND work_centres.id = ANY (@ids::uuid[])
  AND (work_centres.site_id = ANY (@site_ids::uuid[]) OR EXISTS (
      SELECT FROM boms JOIN bom_operations ON bom_operations.bom_id = boms.id
      WHERE boms.item_id = @item_id AND bom_operations.work_centre_id = work_centres.id));

-- name: InsertWorkCentre :exec
INSERT INTO work_centres (id, company_id, site_id, name, capacity_min_per_day, hourly_rate)
VALUES (@id, @company_id, @site_id, @name, @capacity_min_per_day, @hourly_rate);

-- name: UpdateWorkCentre :exec
UPDATE work_centres
SET name = @name, capacity_min_per_day = @capacity_min_per_day, hourly_rate = @hourly_rate, version = version + 1
WHERE id = @id AND company_id = @company_id;

-- name: SetWorkCentreArchived :exec
UPDATE work_centres SET archived = @archived, version = version + 1 WHERE id = @id AND company_id = @company_id;

-- name: DeleteWorkCentre :exec
DELETE FROM work_centres WHERE id = @id AND company_id = @company_id;
