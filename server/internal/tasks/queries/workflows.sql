-- ListWorkflows also reads a single workflow.
-- name: ListWorkflows :many
SELECT sqlc.embed(workflows), lower(name)::text AS sort_name FROM workflows
WHERE company_id = @company_id
  AND (sqlc.narg(id)::uuid IS NULL OR id = sqlc.narg(id))
  AND (sqlc.narg(pattern)::text IS NULL OR name ILIKE sqlc.narg(pattern))
  AND (sqlc.narg(after_id)::uuid IS NULL OR (lower(name), id) > (sqlc.narg(after_name)::text, sqlc.narg(after_id)::uuid))
ORDER BY lower(name), id
LIMIT @row_limit;

-- name: ListWorkflowSteps :many
SELECT steps.*, users.name AS assignee_name, departments.name AS department_name
FROM workflow_steps AS steps
LEFT JOIN users ON users.id = steps.assignee_id AND users.company_id = steps.company_id
LEFT JOIN departments ON departments.id = steps.department_id AND departments.company_id = steps.company_id
WHERE steps.company_id = @company_id AND steps.workflow_id = ANY (@workflow_ids::uuid[])
ORDER BY steps.step;

-- name: InsertWorkflow :one
INSERT INTO workflows (company_id, name, trigger_event, active) VALUES (@company_id, @name, @trigger_event, @active) RETURNING id;

-- name: LockWorkflow :one
SELECT version FROM workflows WHERE id = @id AND company_id = @company_id FOR NO KEY UPDATE;

-- name: UpdateWorkflow :exec
UPDATE workflows SET name = @name, trigger_event = @trigger_event, active = @active, version = version + 1
WHERE id = @id AND company_id = @company_id;

-- ReplaceWorkflowSteps updates rows in place, so that the audit trail shows only what changed.
-- name: ReplaceWorkflowSteps :exec
WITH removed_steps AS (
    DELETE FROM workflow_steps
    WHERE workflow_steps.workflow_id = @workflow_id AND workflow_steps.step > jsonb_array_length(@steps::jsonb))
INSERT INTO workflow_steps (company_id, workflow_id, step, title, assignee_id, department_id, days_allowed)
SELECT @company_id, @workflow_id, input.step, btrim(input.title), input.assignee_id, input.department_id, input.days_allowed
FROM jsonb_populate_recordset(NULL::workflow_steps, @steps::jsonb) AS input
ON CONFLICT (workflow_id, step) DO UPDATE
SET title = excluded.title, assignee_id = excluded.assignee_id, department_id = excluded.department_id,
    days_allowed = excluded.days_allowed;

-- name: DeleteWorkflow :one
DELETE FROM workflows WHERE id = @id AND company_id = @company_id RETURNING id;

-- ListFirstSteps locks the workflows, so that deleting one cannot fail the transaction that starts it.
-- name: ListFirstSteps :many
SELECT sqlc.embed(workflow_steps), workflows.trigger_event
FROM workflows JOIN workflow_steps ON workflow_steps.workflow_id = workflows.id AND workflow_steps.step = 1
WHERE workflows.company_id = @company_id AND workflows.active AND workflows.trigger_event = ANY (@event_names::text[])
FOR KEY SHARE OF workflows;

-- name: GetWorkflowStep :one
SELECT * FROM workflow_steps WHERE company_id = @company_id AND workflow_id = @workflow_id AND step = @step;
