DROP VIEW task_relations;
DROP TABLE tasks, workflow_steps, workflows;
DROP FUNCTION get_task_sort_key;
