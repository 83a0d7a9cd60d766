-- ListJobs puts the jobs of stopped assets first, then the other open jobs by due date, then the closed ones, newest first.
-- name: ListJobs :many
SELECT sqlc.embed(jobs), assets.name AS asset_name, assignees.name AS assignee_name, reporters.name AS reported_by_name,
       (jobs.is_open AND jobs.due_date < (sqlc.arg(now)::timestamptz AT TIME ZONE sites.timezone)::date)::boolean AS is_overdue,
       coalesce(is_plan_due(plans, assets.run_hours, @now::timestamptz), false)::boolean AS is_plan_due, ranking.urgency
FROM maintenance_jobs AS jobs
CROSS JOIN LATERAL (
    SELECT (CASE WHEN NOT jobs.is_open THEN 0
                 WHEN jobs.down_since IS NOT NULL THEN 1000000
                 ELSE '3000-01-01'::date - jobs.due_date END)::integer AS urgency
) AS ranking
JOIN assets ON assets.id = jobs.asset_id AND assets.company_id = jobs.company_id
JOIN sites ON sites.id = jobs.site_id AND sites.company_id = jobs.company_id
LEFT JOIN maintenance_plans AS plans ON plans.id = jobs.plan_id AND plans.company_id = jobs.company_id
LEFT JOIN users AS assignees ON assignees.id = jobs.assignee_id AND assignees.company_id = jobs.company_id
LEFT JOIN users AS reporters ON reporters.id = jobs.reported_by AND reporters.company_id = jobs.company_id
WHERE jobs.company_id = @company_id AND jobs.site_id = ANY (@site_ids::uuid[])
  AND (sqlc.narg(id)::uuid IS NULL OR jobs.id = sqlc.narg(id))
  AND (sqlc.narg(status)::text IS NULL OR jobs.status = sqlc.narg(status)
       OR (sqlc.narg(status) = 'active' AND jobs.is_open)
       OR (sqlc.narg(status) = 'overdue' AND jobs.is_open AND jobs.due_date < (sqlc.arg(now)::timestamptz AT TIME ZONE sites.timezone)::date))
  AND (sqlc.narg(asset_id)::uuid IS NULL OR jobs.asset_id = sqlc.narg(asset_id))
  AND (sqlc.narg(plan_id)::uuid IS NULL OR jobs.plan_id = sqlc.narg(plan_id))
  AND (sqlc.narg(pattern)::text IS NULL OR concat_ws(' ', jobs.number, jobs.title, assets.name) ILIKE sqlc.narg(pattern))
  AND (sqlc.narg(after_id)::uuid IS NULL OR (ranking.urgency, jobs.id) < (@after_urgency::integer, sqlc.narg(after_id)::uuid))
ORDER BY ranking.urgency DESC, jobs.id DESC
LIMIT @row_limit;

-- name: CountJobs :one
SELECT count(*) FILTER (WHERE jobs.is_open) AS active_count,
       count(*) FILTER (WHERE jobs.is_open AND jobs.due_date < (sqlc.arg(now)::timestamptz AT TIME ZONE sites.timezone)::date) AS overdue_count,
       count(*) FILTER (WHERE jobs.status = 'done') AS done_count
FROM maintenance_jobs AS jobs
JOIN sites ON sites.id = jobs.site_id AND sites.company_id = jobs.company_id
WHERE jobs.company_id = @company_id AND jobs.site_id = ANY (@site_ids::uuid[]);

-- name: ListJobParts :many
SELECT parts.job_id, parts.item_id, items.sku, items.name AS item_name, items.unit, items.has_integer_qty, parts.qty,
       coalesce(totals.qty - totals.quarantine_qty - totals.reserved_qty, 0)::numeric AS available_qty
FROM maintenance_job_parts AS parts
JOIN maintenance_jobs AS jobs ON jobs.id = parts.job_id AND jobs.company_id = parts.company_id
JOIN items ON items.id = parts.item_id AND items.company_id = parts.company_id
LEFT JOIN stock_totals AS totals ON totals.item_id = parts.item_id AND totals.site_id = jobs.site_id
WHERE parts.company_id = @company_id AND parts.job_id = ANY (@job_ids::uuid[])
ORDER BY parts.position;

-- InsertJob leaves the job unassigned, like its task, if the assignee can no longer work at the site.
-- name: InsertJob :exec
INSERT INTO maintenance_jobs (
    id, company_id, site_id, number, asset_id, plan_id, kind, title, notes, due_date, checklist, down_since, assignee_id, reported_by)
VALUES (
    @id, @company_id, @site_id, @number, @asset_id, @plan_id, @kind, @title, @notes, @due_date, @checklist, @down_since,
    (SELECT users.id FROM users
     WHERE users.id = sqlc.narg(assignee_id)::uuid AND users.active AND NOT users.is_api_key AND @site_id::uuid = ANY (users.site_ids)),
    @reported_by);

-- name: AppendBreakdownReport :many
UPDATE maintenance_jobs
SET notes = right(concat_ws(E'\n\n', nullif(notes, ''), @description::text), 5000),
    down_since = coalesce(down_since, sqlc.narg(down_since)), version = version + 1
WHERE company_id = @company_id AND asset_id = @asset_id AND kind = 'breakdown' AND is_open
RETURNING id;

-- name: StartJob :exec
UPDATE maintenance_jobs
SET status = 'in_progress', assignee_id = @assignee_id, started_at = transaction_time(),
    down_since = coalesce(down_since, sqlc.narg(down_since)), version = version + 1
WHERE id = @id AND company_id = @company_id;

-- CopyTaskAssignees keeps the version, because saving the work does not write the assignee.
-- name: CopyTaskAssignees :many
UPDATE maintenance_jobs AS jobs SET assignee_id = tasks.assignee_id
FROM tasks
WHERE tasks.id = ANY (@task_ids::uuid[]) AND tasks.company_id = @company_id
  AND tasks.created_by IS NULL AND tasks.workflow_step IS NULL
  AND jobs.id = tasks.ref_id AND jobs.company_id = tasks.company_id AND jobs.is_open
  AND jobs.assignee_id IS DISTINCT FROM tasks.assignee_id
RETURNING jobs.id, jobs.site_id;

-- name: SaveJobWork :exec
UPDATE maintenance_jobs
SET title = @title, due_date = @due_date, checklist = @checklist, notes = @notes, downtime_min = @downtime_min,
    expected_up_date = @expected_up_date, version = version + 1
WHERE id = @id AND company_id = @company_id;

-- name: CloseJob :exec
UPDATE maintenance_jobs
SET status = @status, assignee_id = coalesce(sqlc.narg(assignee_id), assignee_id), completed_at = transaction_time(),
    version = version + 1
WHERE id = @id AND company_id = @company_id;

-- name: ReplaceJobParts :exec
WITH deleted AS (
    DELETE FROM maintenance_job_parts
    WHERE job_id = @job_id AND company_id = @company_id AND position > cardinality(@item_ids::uuid[])
)
INSERT INTO maintenance_job_parts (company_id, job_id, position, item_id, qty)
SELECT @company_id, @job_id, generate_subscripts(@item_ids::uuid[], 1), unnest(@item_ids::uuid[]), unnest(@qtys::numeric[])
ON CONFLICT (job_id, position) DO UPDATE SET item_id = excluded.item_id, qty = excluded.qty;
