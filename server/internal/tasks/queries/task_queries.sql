-- Both queries join task_relations by id alone. With its company too, stale statistics make the planner compare every
-- task with every other.

-- ListTasks also reads a single task. The scope "any" skips the read check.
-- name: ListTasks :many
SELECT sqlc.embed(tasks), get_task_sort_key(tasks.due, tasks.completed_at)::bigint AS sort_key,
       relations.is_responsible, relations.is_in_department, relations.is_manager,
       assignees.name AS assignee_name, departments.name AS department_name, workflows.name AS workflow_name,
       creators.name AS created_by_name, completers.name AS completed_by_name,
       (SELECT count(*) FROM workflow_steps WHERE workflow_steps.workflow_id = tasks.workflow_id)::integer AS workflow_step_count
FROM tasks
JOIN task_relations AS relations ON relations.task_id = tasks.id
LEFT JOIN users AS assignees ON assignees.id = tasks.assignee_id
LEFT JOIN users AS creators ON creators.id = tasks.created_by
LEFT JOIN users AS completers ON completers.id = tasks.completed_by
LEFT JOIN departments ON departments.id = tasks.department_id
LEFT JOIN workflows ON workflows.id = tasks.workflow_id
WHERE tasks.company_id = @company_id AND relations.user_id = @user_id
  AND (tasks.site_id IS NULL OR tasks.site_id = ANY (@site_ids::uuid[]))
  AND CASE @scope::text
      WHEN 'mine' THEN relations.is_responsible
      WHEN 'department' THEN relations.is_in_department
      WHEN 'any' THEN true
      ELSE relations.is_responsible OR relations.is_in_department OR relations.is_manager
           OR tasks.ref_type = ANY (@readable_types::text[])
      END
  AND (sqlc.narg(id)::uuid IS NULL OR tasks.id = sqlc.narg(id))
  AND (sqlc.narg(ref_id)::uuid IS NULL OR tasks.ref_id = sqlc.narg(ref_id))
  AND (sqlc.narg(status)::text IS NULL OR tasks.status = sqlc.narg(status))
  AND (sqlc.narg(pattern)::text IS NULL OR concat_ws(' ', tasks.title, assignees.name) ILIKE sqlc.narg(pattern))
  AND (sqlc.narg(after_id)::uuid IS NULL
       OR (get_task_sort_key(tasks.due, tasks.completed_at), tasks.id) > (sqlc.narg(after_key)::bigint, sqlc.narg(after_id)::uuid))
ORDER BY get_task_sort_key(tasks.due, tasks.completed_at), tasks.id
LIMIT @row_limit;

-- name: CountOpenTasks :one
SELECT (count(*) FILTER (WHERE relations.is_responsible))::integer AS mine_count,
       (count(*) FILTER (WHERE relations.is_in_department))::integer AS department_count
FROM tasks
JOIN task_relations AS relations ON relations.task_id = tasks.id
WHERE tasks.company_id = @company_id AND tasks.status = 'open' AND relations.user_id = @user_id
  AND (tasks.site_id IS NULL OR tasks.site_id = ANY (@site_ids::uuid[]));
