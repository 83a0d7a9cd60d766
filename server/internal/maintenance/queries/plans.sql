-- name: ListPlans :many
SELECT sqlc.embed(plans), assets.name AS asset_name, assets.run_hours, assignees.name AS assignee_name,
       open_jobs.id AS open_job_id, is_plan_due(plans, assets.run_hours, @now::timestamptz)::boolean AS is_due
FROM maintenance_plans AS plans
JOIN assets ON assets.id = plans.asset_id AND assets.company_id = plans.company_id
LEFT JOIN users AS assignees ON assignees.id = plans.assignee_id AND assignees.company_id = plans.company_id
LEFT JOIN maintenance_jobs AS open_jobs ON open_jobs.plan_id = plans.id AND open_jobs.is_open
WHERE plans.company_id = @company_id AND plans.site_id = ANY (@site_ids::uuid[])
  AND (plans.id = sqlc.narg(id)::uuid OR (sqlc.narg(id) IS NULL AND NOT plans.archived))
  AND (sqlc.narg(asset_id)::uuid IS NULL OR plans.asset_id = sqlc.narg(asset_id))
  AND (sqlc.narg(pattern)::text IS NULL OR concat_ws(' ', plans.title, assets.name) ILIKE sqlc.narg(pattern))
  AND (sqlc.narg(after_id)::uuid IS NULL OR plans.id < sqlc.narg(after_id))
ORDER BY plans.id DESC
LIMIT @row_limit;

-- name: ListDuePlans :many
SELECT sqlc.embed(plans), sqlc.embed(assets)
FROM maintenance_plans AS plans
JOIN assets ON assets.id = plans.asset_id AND assets.company_id = plans.company_id
WHERE plans.company_id = @company_id AND plans.asset_id = ANY (@asset_ids::uuid[]) AND NOT assets.archived
  AND is_plan_due(plans, assets.run_hours, transaction_time())
  AND NOT EXISTS (SELECT FROM maintenance_jobs AS jobs WHERE jobs.plan_id = plans.id AND jobs.is_open)
ORDER BY plans.id;

-- ListAssetsWithDuePlans reads all companies, for the periodic evaluation.
-- name: ListAssetsWithDuePlans :many
SELECT plans.company_id, array_agg(DISTINCT plans.asset_id)::uuid[] AS asset_ids
FROM maintenance_plans AS plans
JOIN assets ON assets.id = plans.asset_id AND assets.company_id = plans.company_id
WHERE NOT assets.archived AND is_plan_due(plans, assets.run_hours, @now::timestamptz)
  AND NOT EXISTS (SELECT FROM maintenance_jobs AS jobs WHERE jobs.plan_id = plans.id AND jobs.is_open)
GROUP BY plans.company_id;

-- name: UpsertPlan :exec
INSERT INTO maintenance_plans AS plans (
    id, company_id, site_id, asset_id, title, interval_days, interval_hours, last_done, last_done_run_hours, checklist, assignee_id)
VALUES (
    @id, @company_id, @site_id, @asset_id, @title, @interval_days, @interval_hours, @last_done, @last_done_run_hours,
    @checklist, @assignee_id)
ON CONFLICT (id, company_id) DO UPDATE
SET title = excluded.title, interval_days = excluded.interval_days, interval_hours = excluded.interval_hours,
    last_done = excluded.last_done, last_done_run_hours = excluded.last_done_run_hours, checklist = excluded.checklist,
    assignee_id = excluded.assignee_id, version = plans.version + 1;

-- name: ArchivePlan :exec
UPDATE maintenance_plans SET archived = true, version = version + 1 WHERE id = @id AND company_id = @company_id;

-- name: ResetPlanBaselines :exec
UPDATE maintenance_plans SET last_done = transaction_time(), last_done_run_hours = @run_hours, version = version + 1
WHERE id = @id AND company_id = @company_id;

-- LowerPlanBaselines follows a decrease of run_hours, because a baseline above them would postpone its plan.
-- name: LowerPlanBaselines :exec
UPDATE maintenance_plans AS plans SET last_done_run_hours = assets.run_hours, version = plans.version + 1
FROM assets
WHERE assets.id = plans.asset_id AND plans.asset_id = ANY (@asset_ids::uuid[]) AND plans.company_id = @company_id
  AND plans.last_done_run_hours > assets.run_hours;
