-- InsertSystemTasks leaves out an assignee or department that could not see the task, so that it goes to the pool.
-- name: InsertSystemTasks :exec
INSERT INTO tasks (
    id, company_id, site_id, title, notes, assignee_id, department_id, pool_permission, due, workflow_id, workflow_step,
    ref_type, ref_id)
SELECT input.id, @company_id, input.site_id, input.title, input.notes,
       (SELECT users.id FROM users
        WHERE users.id = input.assignee_id AND users.company_id = @company_id AND users.active AND NOT users.is_api_key
          AND (input.site_id IS NULL OR input.site_id = ANY (users.site_ids))),
       (SELECT input.department_id FROM users
        WHERE input.department_id = ANY (users.department_ids) AND users.company_id = @company_id AND users.active
          AND (input.site_id IS NULL OR input.site_id = ANY (users.site_ids))
        LIMIT 1),
       input.pool_permission, input.due, input.workflow_id, input.workflow_step, input.ref_type, input.ref_id
FROM jsonb_populate_recordset(NULL::tasks, @tasks::jsonb) AS input;

-- name: CompleteRecordTasks :many
UPDATE tasks SET status = 'done', completed_by = sqlc.narg(user_id), completed_at = transaction_time(), version = version + 1
WHERE company_id = @company_id AND ref_type = @ref_type::text AND ref_id = @ref_id::uuid AND status = 'open'
  AND created_by IS NULL AND workflow_step IS NULL
RETURNING id, site_id;

-- name: UpdateRecordTasks :many
UPDATE tasks SET title = @title, due = @due, version = version + 1
WHERE company_id = @company_id AND ref_type = @ref_type::text AND ref_id = @ref_id::uuid AND status = 'open'
  AND created_by IS NULL AND workflow_step IS NULL
RETURNING id, site_id;

-- name: AssignRecordTasks :many
UPDATE tasks SET assignee_id = @user_id::uuid, department_id = NULL, version = version + 1
WHERE company_id = @company_id AND ref_type = @ref_type::text AND ref_id = @ref_id::uuid AND status = 'open'
  AND created_by IS NULL AND workflow_step IS NULL AND assignee_id IS DISTINCT FROM @user_id::uuid
RETURNING id, site_id;

-- name: InsertTask :one
INSERT INTO tasks (company_id, site_id, title, notes, assignee_id, department_id, due, ref_type, ref_id, created_by)
VALUES (@company_id, @site_id, @title, @notes, @assignee_id, @department_id, @due, @ref_type, @ref_id, @created_by)
RETURNING id;

-- name: LockTask :exec
SELECT FROM tasks WHERE id = @id AND company_id = @company_id FOR NO KEY UPDATE;

-- name: UpdateTask :exec
UPDATE tasks
SET title = @title, notes = @notes, assignee_id = @assignee_id, department_id = @department_id, due = @due, version = version + 1
WHERE id = @id AND company_id = @company_id;

-- name: CompleteTask :exec
UPDATE tasks SET status = 'done', completed_by = @user_id, completed_at = transaction_time(), version = version + 1
WHERE id = @id AND company_id = @company_id;

-- name: ReopenTask :exec
UPDATE tasks SET status = 'open', completed_by = NULL, completed_at = NULL, version = version + 1
WHERE id = @id AND company_id = @company_id AND status = 'done';

-- name: DeleteTask :exec
DELETE FROM tasks WHERE id = @id AND company_id = @company_id;

-- name: DeleteOpenRecordTasks :many
DELETE FROM tasks WHERE company_id = @company_id AND ref_id = ANY (@ref_ids::uuid[]) AND status = 'open' RETURNING id, site_id;

-- name: GetAssigneeSites :one
SELECT site_ids FROM users WHERE id = @id AND company_id = @company_id AND active AND NOT is_api_key;

-- name: GetDepartmentSite :one
SELECT site_id FROM departments WHERE id = @id AND company_id = @company_id AND site_id = ANY (@site_ids::uuid[]);
