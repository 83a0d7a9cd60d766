package sales

import (
	"context"

	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/sales/salesapi"
)

func (h handlers) ListSalesOrders(ctx context.Context, request salesapi.ListSalesOrdersRequestObject) (salesapi.ListSalesOrdersResponseObject, error) {
	page, err := listOrders(ctx, h.DB.Read(ctx), request.Params)
	return salesapi.ListSalesOrders200JSONResponse(page), err
}

func (h handlers) ListOpenSalesOrders(ctx context.Context, request salesapi.ListOpenSalesOrdersRequestObject) (salesapi.ListOpenSalesOrdersResponseObject, error) {
	page, err := listOpenOrders(ctx, h.DB.Read(ctx), request.Params)
	return salesapi.ListOpenSalesOrders200JSONResponse(page), err
}

func (h handlers) GetSalesOrder(ctx context.Context, request salesapi.GetSalesOrderRequestObject) (salesapi.GetSalesOrderResponseObject, error) {
	order, err := getOrder(ctx, h.DB.Read(ctx), request.ID)
	return salesapi.GetSalesOrder200JSONResponse(order), err
}

func (h handlers) CreateSalesOrder(ctx context.Context, request salesapi.CreateSalesOrderRequestObject) (salesapi.CreateSalesOrderResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.SalesOrder, error) {
		return createOrder(ctx, tx, *request.Body)
	})
	return salesapi.CreateSalesOrder201JSONResponse(order), err
}

func (h handlers) UpdateSalesOrder(ctx context.Context, request salesapi.UpdateSalesOrderRequestObject) (salesapi.UpdateSalesOrderResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.SalesOrder, error) {
		return updateOrder(ctx, tx, request.ID, *request.Body)
	})
	return salesapi.UpdateSalesOrder200JSONResponse(order), err
}

func (h handlers) DeleteSalesOrder(ctx context.Context, request salesapi.DeleteSalesOrderRequestObject) (salesapi.DeleteSalesOrderResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return deleteOrder(ctx, tx, request.ID) })
	return salesapi.DeleteSalesOrder204Response{}, err
}

func (h handlers) ConfirmSalesOrder(ctx context.Context, request salesapi.ConfirmSalesOrderRequestObject) (salesapi.ConfirmSalesOrderResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.SalesOrder, error) {
		return confirmOrder(ctx, tx, request.ID)
	})
	return salesapi.ConfirmSalesOrder200JSONResponse(order), err
}

func (h handlers) ReserveSalesOrder(ctx context.Context, request salesapi.ReserveSalesOrderRequestObject) (salesapi.ReserveSalesOrderResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.SalesOrder, error) {
		return reserveOrder(ctx, tx, request.ID)
	})
	return salesapi.ReserveSalesOrder200JSONResponse(order), err
}

func (h handlers) UnreserveSalesOrder(ctx context.Context, request salesapi.UnreserveSalesOrderRequestObject) (salesapi.UnreserveSalesOrderResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.SalesOrder, error) {
		return unreserveOrder(ctx, tx, request.ID)
	})
	return salesapi.UnreserveSalesOrder200JSONResponse(order), err
}

func (h handlers) CloseSalesOrder(ctx context.Context, request salesapi.CloseSalesOrderRequestObject) (salesapi.CloseSalesOrderResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.SalesOrder, error) {
		return closeOrder(ctx, tx, request.ID, optional.Get(request.Body))
	})
	return salesapi.CloseSalesOrder200JSONResponse(order), err
}

func (h handlers) CancelSalesOrder(ctx context.Context, request salesapi.CancelSalesOrderRequestObject) (salesapi.CancelSalesOrderResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.SalesOrder, error) {
		return cancelOrder(ctx, tx, request.ID)
	})
	return salesapi.CancelSalesOrder200JSONResponse(order), err
}

func (h handlers) SendSalesOrder(ctx context.Context, request salesapi.SendSalesOrderRequestObject) (salesapi.SendSalesOrderResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.SalesOrder, error) {
		return mailOrder(ctx, tx, h.Host, request.ID, request.Body.Email)
	})
	return salesapi.SendSalesOrder200JSONResponse(order), err
}

func (h handlers) GetSalesOrderPdf(ctx context.Context, request salesapi.GetSalesOrderPdfRequestObject) (salesapi.GetSalesOrderPdfResponseObject, error) {
	file, err := renderDocument(ctx, h.DB.Read(ctx), request.ID, buildOrderDocument)
	return salesapi.GetSalesOrderPdf200ApplicationPdfResponse{
		Body:    file.NewReader(),
		Headers: salesapi.GetSalesOrderPdf200ResponseHeaders{ContentDisposition: file.FormatDisposition()},
	}, err
}
