-- name: LockSiteWorkCentres :many
SELECT * FROM work_centres WHERE company_id = @company_id AND site_id = @site_id FOR NO KEY UPDATE;

-- name: CopyWorkCentres :copyfrom
INSERT INTO work_centres (id, company_id, site_id, name, capacity_min_per_day, hourly_rate) VALUES ($1, $2, $3, $4, $5, $6);

-- name: UpdateImportedWorkCentres :exec
UPDATE work_centres
SET name = changed.name, capacity_min_per_day = changed.capacity_min_per_day, hourly_rate = changed.hourly_rate,
    version = work_centres.version + 1
FROM jsonb_populate_recordset(NULL::work_centres, @rows::jsonb) AS changed
WHERE work_centres.id = changed.id AND work_centres.company_id = @company_id;
