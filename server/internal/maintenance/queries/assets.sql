-- name: ListAssets :many
SELECT sqlc.embed(assets), lower(assets.name)::text AS sort_name, work_centres.name AS work_centre_name,
       states.status::text AS status, states.open_job_count::bigint AS open_job_count, first_stop.down_since
FROM assets
JOIN asset_states AS states ON states.asset_id = assets.id
LEFT JOIN work_centres ON work_centres.id = assets.work_centre_id AND work_centres.company_id = assets.company_id
LEFT JOIN maintenance_jobs AS first_stop ON first_stop.id = states.first_stop_job_id
WHERE assets.company_id = @company_id AND assets.site_id = ANY (@site_ids::uuid[])
  AND (sqlc.narg(id)::uuid IS NULL OR assets.id = sqlc.narg(id))
  AND (sqlc.narg(status)::text IS NULL OR states.status = sqlc.narg(status) OR (sqlc.narg(status) = 'active' AND NOT assets.archived))
  AND (sqlc.narg(work_centre_id)::uuid IS NULL OR assets.work_centre_id = sqlc.narg(work_centre_id))
  AND (sqlc.narg(pattern)::text IS NULL OR concat_ws(' ', assets.name, assets.barcode, work_centres.name) ILIKE sqlc.narg(pattern))
  AND (sqlc.narg(after_id)::uuid IS NULL
       OR (lower(assets.name), assets.id) > (sqlc.narg(after_name)::text, sqlc.narg(after_id)::uuid))
ORDER BY lower(assets.name), assets.id
LIMIT @row_limit;

-- name: CountAssets :one
SELECT count(*) FILTER (WHERE states.status = 'running') AS running_count,
       count(*) FILTER (WHERE states.status = 'due') AS due_count,
       count(*) FILTER (WHERE states.status = 'down') AS down_count
FROM assets JOIN asset_states AS states ON states.asset_id = assets.id
WHERE assets.company_id = @company_id AND assets.site_id = ANY (@site_ids::uuid[]);

-- Every command locks its asset first, which serializes the asset's readings, plans and jobs.
-- name: LockAssets :many
SELECT * FROM assets
WHERE id = ANY (@ids::uuid[]) AND company_id = @company_id AND site_id = ANY (@site_ids::uuid[])
ORDER BY id FOR NO KEY UPDATE;

-- name: HasWorkCentre :one
SELECT EXISTS (SELECT FROM work_centres WHERE id = @id AND company_id = @company_id AND site_id = @site_id);

-- name: InsertAsset :exec
INSERT INTO assets (id, company_id, site_id, name, barcode, work_centre_id, run_hours, counts_operation_time)
VALUES (@id, @company_id, @site_id, @name, @barcode, @work_centre_id, @run_hours, @counts_operation_time);

-- name: UpdateAsset :exec
UPDATE assets
SET name = @name, barcode = @barcode, work_centre_id = @work_centre_id, counts_operation_time = @counts_operation_time,
    version = version + 1
WHERE id = @id AND company_id = @company_id;

-- name: SetAssetArchived :exec
UPDATE assets SET archived = @archived, version = version + 1 WHERE id = @id AND company_id = @company_id;

-- name: SetRunHours :exec
UPDATE assets SET run_hours = @run_hours WHERE id = @id AND company_id = @company_id;

-- name: AddRunHours :many
UPDATE assets SET run_hours = greatest(run_hours + @hours::numeric, 0)
WHERE company_id = @company_id AND work_centre_id = @work_centre_id::uuid AND site_id = ANY (@site_ids::uuid[])
  AND counts_operation_time AND NOT archived
RETURNING id, site_id;

-- name: InsertMeterReading :exec
INSERT INTO meter_readings (id, company_id, site_id, asset_id, run_hours, user_id)
VALUES (@id, @company_id, @site_id, @asset_id, @run_hours, @user_id);

-- name: ListMeterReadings :many
SELECT readings.id, readings.asset_id, readings.run_hours, readings.at, users.name AS user_name
FROM meter_readings AS readings
LEFT JOIN users ON users.id = readings.user_id AND users.company_id = readings.company_id
WHERE readings.company_id = @company_id AND readings.site_id = ANY (@site_ids::uuid[])
  AND (sqlc.narg(asset_id)::uuid IS NULL OR readings.asset_id = sqlc.narg(asset_id))
  AND (sqlc.narg(after_id)::uuid IS NULL OR readings.id < sqlc.narg(after_id))
ORDER BY readings.id DESC
LIMIT @row_limit;

-- name: HasSiteUser :one
SELECT EXISTS (SELECT FROM users WHERE id = @id AND company_id = @company_id AND @site_id::uuid = ANY (site_ids));
