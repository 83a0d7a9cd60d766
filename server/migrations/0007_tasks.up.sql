CREATE TABLE workflows (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL REFERENCES companies,
    name text NOT NULL,
    trigger_event text NOT NULL,
    active boolean NOT NULL,
    version integer NOT NULL DEFAULT 1,
    PRIMARY KEY (id, company_id)
);
CREATE UNIQUE INDEX workflows_name_key ON workflows (company_id, lower(name));
CALL enable_audit('workflows', 'workflow');

CREATE TABLE workflow_steps (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    workflow_id uuid NOT NULL,
    step integer NOT NULL CHECK (step >= 1),
    title text NOT NULL,
    assignee_id uuid,
    department_id uuid,
    days_allowed integer NOT NULL CHECK (days_allowed >= 0),
    PRIMARY KEY (id, company_id),
    UNIQUE (workflow_id, step),
    FOREIGN KEY (workflow_id, company_id) REFERENCES workflows ON DELETE CASCADE,
    FOREIGN KEY (assignee_id, company_id) REFERENCES users,
    FOREIGN KEY (department_id, company_id) REFERENCES departments
);
CALL enable_audit('workflow_steps', 'workflow', 'workflow_id');

CREATE TABLE tasks (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL REFERENCES companies,
    -- NULL for a task that belongs to no site.
    site_id uuid,
    title text NOT NULL,
    notes text NOT NULL DEFAULT '',
    -- A task is for its assignee; without one, for its department; without either, for all who have pool_permission.
    assignee_id uuid,
    department_id uuid,
    pool_permission text NOT NULL DEFAULT 'user.manage',
    due date NOT NULL,
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'done')),
    workflow_id uuid,
    workflow_step integer,
    ref_type text,
    ref_id uuid,
    -- NULL for a task that a workflow or another module created.
    created_by uuid,
    completed_by uuid,
    completed_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT transaction_time(),
    PRIMARY KEY (id, company_id),
    CHECK ((ref_type IS NULL) = (ref_id IS NULL)),
    CHECK ((status = 'done') = (completed_at IS NOT NULL)),
    FOREIGN KEY (site_id, company_id) REFERENCES sites,
    FOREIGN KEY (assignee_id, company_id) REFERENCES users,
    FOREIGN KEY (department_id, company_id) REFERENCES departments,
    FOREIGN KEY (workflow_id, company_id) REFERENCES workflows ON DELETE SET NULL (workflow_id),
    FOREIGN KEY (created_by, company_id) REFERENCES users,
    FOREIGN KEY (completed_by, company_id) REFERENCES users
);
CALL enable_audit('tasks', 'task');

-- get_task_sort_key orders open tasks by due date, followed by done tasks from the latest completion.
CREATE FUNCTION get_task_sort_key(due date, completed_at timestamptz) RETURNS bigint LANGUAGE sql IMMUTABLE AS $$
    SELECT coalesce(
        extract(epoch FROM timestamp '9999-01-01' - (completed_at AT TIME ZONE 'UTC'))::bigint,
        due - date '1900-01-01')
$$;
CREATE INDEX tasks_list_index ON tasks (company_id, get_task_sort_key(due, completed_at), id);
CREATE INDEX tasks_open_index ON tasks (company_id) WHERE status = 'open';
CREATE INDEX tasks_ref_index ON tasks (ref_id);

-- task_relations has one row for each task and each user who has the task's site.
CREATE VIEW task_relations AS
SELECT tasks.id AS task_id, tasks.company_id, users.id AS user_id,
       (CASE WHEN tasks.assignee_id IS NOT NULL THEN tasks.assignee_id = users.id
             WHEN tasks.department_id IS NOT NULL THEN tasks.department_id = ANY (users.department_ids)
             ELSE coalesce(tasks.pool_permission = ANY (roles.permissions), false)
        END)::boolean AS is_responsible,
       coalesce(tasks.department_id = ANY (users.department_ids) OR assignees.department_ids && users.department_ids,
                false)::boolean AS is_in_department,
       coalesce(tasks.created_by = users.id OR 'user.manage' = ANY (roles.permissions), false)::boolean AS is_manager
FROM tasks
JOIN users ON users.company_id = tasks.company_id AND (tasks.site_id IS NULL OR tasks.site_id = ANY (users.site_ids))
LEFT JOIN roles ON roles.id = users.role_id AND roles.company_id = users.company_id
LEFT JOIN users AS assignees ON assignees.id = tasks.assignee_id AND assignees.company_id = tasks.company_id;
