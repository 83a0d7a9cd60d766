-- name: LockSiteWorkCentres :many
SELECT * FROM work_centres WHERE company_id = @company_id AND site_id = @site_id FOR NO KEY UPDATE;

-- name: SaveImportedWorkCentres :exec
INSERT INTO work_centres (company_id, id, site_id, name, capacity_min_per_day, hourly_rate)
SELECT @company_id, id, site_id, name, capacity_min_per_day, hourly_rate
FROM jsonb_populate_recordset(NULL::work_centres, @rows::jsonb)
ON CONFLICT (id, company_id) DO UPDATE
SET name = excluded.name, capacity_min_per_day = excluded.capacity_min_per_day, hourly_rate = excluded.hourly_rate,
    version = work_centres.version + 1;
