package tasks

import (
	"context"

	"taktline/server/internal/platform/database"
	"taktline/server/internal/tasks/tasksapi"
)

func (h handlers) ListTasks(ctx context.Context, request tasksapi.ListTasksRequestObject) (tasksapi.ListTasksResponseObject, error) {
	page, err := listTasks(ctx, h.DB.Read(ctx), request.Params)
	return tasksapi.ListTasks200JSONResponse(page), err
}

func (h handlers) GetTask(ctx context.Context, request tasksapi.GetTaskRequestObject) (tasksapi.GetTaskResponseObject, error) {
	task, err := getTask(ctx, h.DB.Read(ctx), request.ID)
	return tasksapi.GetTask200JSONResponse(task), err
}

func (h handlers) CreateTask(ctx context.Context, request tasksapi.CreateTaskRequestObject) (tasksapi.CreateTaskResponseObject, error) {
	task, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (tasksapi.Task, error) {
		return createUserTask(ctx, tx, *request.Body)
	})
	return tasksapi.CreateTask201JSONResponse(task), err
}

func (h handlers) UpdateTask(ctx context.Context, request tasksapi.UpdateTaskRequestObject) (tasksapi.UpdateTaskResponseObject, error) {
	task, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (tasksapi.Task, error) {
		return updateTask(ctx, tx, request.ID, *request.Body)
	})
	return tasksapi.UpdateTask200JSONResponse(task), err
}

func (h handlers) DeleteTask(ctx context.Context, request tasksapi.DeleteTaskRequestObject) (tasksapi.DeleteTaskResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return deleteTask(ctx, tx, request.ID) })
	return tasksapi.DeleteTask204Response{}, err
}

func (h handlers) CompleteTask(ctx context.Context, request tasksapi.CompleteTaskRequestObject) (tasksapi.CompleteTaskResponseObject, error) {
	task, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (tasksapi.Task, error) {
		return completeTask(ctx, tx, request.ID)
	})
	return tasksapi.CompleteTask200JSONResponse(task), err
}

func (h handlers) ReopenTask(ctx context.Context, request tasksapi.ReopenTaskRequestObject) (tasksapi.ReopenTaskResponseObject, error) {
	task, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (tasksapi.Task, error) {
		return reopenTask(ctx, tx, request.ID)
	})
	return tasksapi.ReopenTask200JSONResponse(task), err
}

func (h handlers) ReassignTask(ctx context.Context, request tasksapi.ReassignTaskRequestObject) (tasksapi.ReassignTaskResponseObject, error) {
	task, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (tasksapi.Task, error) {
		return reassignTask(ctx, tx, request.ID, *request.Body)
	})
	return tasksapi.ReassignTask200JSONResponse(task), err
}

func (h handlers) ListWorkflows(ctx context.Context, request tasksapi.ListWorkflowsRequestObject) (tasksapi.ListWorkflowsResponseObject, error) {
	page, err := listWorkflows(ctx, h.DB.Read(ctx), request.Params)
	return tasksapi.ListWorkflows200JSONResponse(page), err
}

func (h handlers) GetWorkflow(ctx context.Context, request tasksapi.GetWorkflowRequestObject) (tasksapi.GetWorkflowResponseObject, error) {
	workflow, err := getWorkflow(ctx, h.DB.Read(ctx), request.ID)
	return tasksapi.GetWorkflow200JSONResponse(workflow), err
}

func (h handlers) CreateWorkflow(ctx context.Context, request tasksapi.CreateWorkflowRequestObject) (tasksapi.CreateWorkflowResponseObject, error) {
	workflow, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (tasksapi.Workflow, error) {
		return createWorkflow(ctx, tx, *request.Body)
	})
	return tasksapi.CreateWorkflow201JSONResponse(workflow), err
}

func (h handlers) UpdateWorkflow(ctx context.Context, request tasksapi.UpdateWorkflowRequestObject) (tasksapi.UpdateWorkflowResponseObject, error) {
	workflow, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (tasksapi.Workflow, error) {
		return updateWorkflow(ctx, tx, request.ID, *request.Body)
	})
	return tasksapi.UpdateWorkflow200JSONResponse(workflow), err
}

func (h handlers) DeleteWorkflow(ctx context.Context, request tasksapi.DeleteWorkflowRequestObject) (tasksapi.DeleteWorkflowResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return deleteWorkflow(ctx, tx, request.ID) })
	return tasksapi.DeleteWorkflow204Response{}, err
}
