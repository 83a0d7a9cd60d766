-- name: LockSiteWorkCentres :many
SELECT * FROM work_centres WHERE company_id = @company_id AND site_id = @site_id FOR NO KEY UPDATE;

-- name: CopyWorkCentres :copyfrom
INSERT INTO work_centres (id, company_id, site_id, name, capacity_min_per_day, hourly_rate) VALUES ($1, $2, $3, $4, $5, $6);

-- name: UpdateImportedWorkCentres :batchexec
UPDATE work_centres SET name = $4, capacity_min_per_day = $5, hourly_rate = $6, version = version + 1
WHERE id = $1 AND company_id = $2 AND site_id = $3;
