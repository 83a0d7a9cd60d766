package production

import (
	"context"

	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/production/productionapi"
)

func (h handlers) ListWorkOrders(ctx context.Context, request productionapi.ListWorkOrdersRequestObject) (productionapi.ListWorkOrdersResponseObject, error) {
	page, err := listWorkOrders(ctx, h.DB.Read(ctx), request.Params)
	return productionapi.ListWorkOrders200JSONResponse(page), err
}

func (h handlers) GetWorkOrder(ctx context.Context, request productionapi.GetWorkOrderRequestObject) (productionapi.GetWorkOrderResponseObject, error) {
	workOrder, err := getWorkOrder(ctx, h.DB.Read(ctx), request.ID)
	return productionapi.GetWorkOrder200JSONResponse(workOrder), err
}

func (h handlers) CreateWorkOrder(ctx context.Context, request productionapi.CreateWorkOrderRequestObject) (productionapi.CreateWorkOrderResponseObject, error) {
	workOrder, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (productionapi.WorkOrder, error) {
		return createWorkOrder(ctx, tx, *request.Body)
	})
	return productionapi.CreateWorkOrder201JSONResponse(workOrder), err
}

func (h handlers) UpdateWorkOrder(ctx context.Context, request productionapi.UpdateWorkOrderRequestObject) (productionapi.UpdateWorkOrderResponseObject, error) {
	workOrder, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (productionapi.WorkOrder, error) {
		return updateWorkOrder(ctx, tx, request.ID, *request.Body)
	})
	return productionapi.UpdateWorkOrder200JSONResponse(workOrder), err
}

func (h handlers) DeleteWorkOrder(ctx context.Context, request productionapi.DeleteWorkOrderRequestObject) (productionapi.DeleteWorkOrderResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return deleteWorkOrder(ctx, tx, request.ID) })
	return productionapi.DeleteWorkOrder204Response{}, err
}

func (h handlers) ReleaseWorkOrder(ctx context.Context, request productionapi.ReleaseWorkOrderRequestObject) (productionapi.ReleaseWorkOrderResponseObject, error) {
	workOrder, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (productionapi.WorkOrder, error) {
		return releaseWorkOrder(ctx, tx, request.ID, optional.Get(request.Body))
	})
	return productionapi.ReleaseWorkOrder200JSONResponse(workOrder), err
}

func (h handlers) IssueWorkOrderMaterial(ctx context.Context, request productionapi.IssueWorkOrderMaterialRequestObject) (productionapi.IssueWorkOrderMaterialResponseObject, error) {
	workOrder, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (productionapi.WorkOrder, error) {
		return issueMaterial(ctx, tx, request.ID, *request.Body)
	})
	return productionapi.IssueWorkOrderMaterial200JSONResponse(workOrder), err
}

func (h handlers) ReturnWorkOrderMaterial(ctx context.Context, request productionapi.ReturnWorkOrderMaterialRequestObject) (productionapi.ReturnWorkOrderMaterialResponseObject, error) {
	workOrder, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (productionapi.WorkOrder, error) {
		return returnMaterial(ctx, tx, request.ID, *request.Body)
	})
	return productionapi.ReturnWorkOrderMaterial200JSONResponse(workOrder), err
}

func (h handlers) RerouteWorkOrder(ctx context.Context, request productionapi.RerouteWorkOrderRequestObject) (productionapi.RerouteWorkOrderResponseObject, error) {
	workOrder, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (productionapi.WorkOrder, error) {
		return rerouteWorkOrder(ctx, tx, request.ID, *request.Body)
	})
	return productionapi.RerouteWorkOrder200JSONResponse(workOrder), err
}

func (h handlers) CloseWorkOrder(ctx context.Context, request productionapi.CloseWorkOrderRequestObject) (productionapi.CloseWorkOrderResponseObject, error) {
	workOrder, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (productionapi.WorkOrder, error) {
		return closeWorkOrder(ctx, tx, request.ID)
	})
	return productionapi.CloseWorkOrder200JSONResponse(workOrder), err
}

func (h handlers) CancelWorkOrder(ctx context.Context, request productionapi.CancelWorkOrderRequestObject) (productionapi.CancelWorkOrderResponseObject, error) {
	workOrder, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (productionapi.WorkOrder, error) {
		return cancelWorkOrder(ctx, tx, request.ID)
	})
	return productionapi.CancelWorkOrder200JSONResponse(workOrder), err
}

func (h handlers) ListQueuedOperations(ctx context.Context, request productionapi.ListQueuedOperationsRequestObject) (productionapi.ListQueuedOperationsResponseObject, error) {
	page, err := listQueuedOperations(ctx, h.DB.Read(ctx), request.Params)
	return productionapi.ListQueuedOperations200JSONResponse(page), err
}

func (h handlers) ListOperationLogs(ctx context.Context, request productionapi.ListOperationLogsRequestObject) (productionapi.ListOperationLogsResponseObject, error) {
	page, err := listOperationLogs(ctx, h.DB.Read(ctx), request.Params)
	return productionapi.ListOperationLogs200JSONResponse(page), err
}

func (h handlers) CreateOperationLog(ctx context.Context, request productionapi.CreateOperationLogRequestObject) (productionapi.CreateOperationLogResponseObject, error) {
	log, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (productionapi.OperationLog, error) {
		return CreateOperationLog(ctx, tx, *request.Body)
	})
	return productionapi.CreateOperationLog201JSONResponse(log), err
}

func (h handlers) ReverseOperationLog(ctx context.Context, request productionapi.ReverseOperationLogRequestObject) (productionapi.ReverseOperationLogResponseObject, error) {
	log, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (productionapi.OperationLog, error) {
		return reverseOperationLog(ctx, tx, request.ID, *request.Body)
	})
	return productionapi.ReverseOperationLog200JSONResponse(log), err
}
