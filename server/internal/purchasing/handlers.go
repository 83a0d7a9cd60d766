package purchasing

import (
	"context"

	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	api "taktline/server/internal/purchasing/purchasingapi"
)

func (h handlers) ListPurchaseOrders(ctx context.Context, request api.ListPurchaseOrdersRequestObject) (api.ListPurchaseOrdersResponseObject, error) {
	page, err := listOrders(ctx, h.DB.Read(ctx), request.Params)
	return api.ListPurchaseOrders200JSONResponse(page), err
}

func (h handlers) GetPurchaseOrder(ctx context.Context, request api.GetPurchaseOrderRequestObject) (api.GetPurchaseOrderResponseObject, error) {
	order, err := getOrder(ctx, h.DB.Read(ctx), request.ID)
	return api.GetPurchaseOrder200JSONResponse(order), err
}

func (h handlers) CreatePurchaseOrder(ctx context.Context, request api.CreatePurchaseOrderRequestObject) (api.CreatePurchaseOrderResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (api.PurchaseOrder, error) {
		return CreatePurchaseOrder(ctx, tx, *request.Body)
	})
	return api.CreatePurchaseOrder201JSONResponse(order), err
}

func (h handlers) UpdatePurchaseOrder(ctx context.Context, request api.UpdatePurchaseOrderRequestObject) (api.UpdatePurchaseOrderResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (api.PurchaseOrder, error) {
		return updateOrder(ctx, tx, request.ID, *request.Body)
	})
	return api.UpdatePurchaseOrder200JSONResponse(order), err
}

func (h handlers) DeletePurchaseOrder(ctx context.Context, request api.DeletePurchaseOrderRequestObject) (api.DeletePurchaseOrderResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return deleteOrder(ctx, tx, request.ID) })
	return api.DeletePurchaseOrder204Response{}, err
}

func (h handlers) SendPurchaseOrder(ctx context.Context, request api.SendPurchaseOrderRequestObject) (api.SendPurchaseOrderResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (api.PurchaseOrder, error) {
		if recipient := optional.Get(request.Body).Email; recipient != nil {
			return mailOrder(ctx, tx, h.Host, request.ID, *recipient)
		}
		return SendPurchaseOrder(ctx, tx, request.ID)
	})
	return api.SendPurchaseOrder200JSONResponse(order), err
}

func (h handlers) ClosePurchaseOrderShort(ctx context.Context, request api.ClosePurchaseOrderShortRequestObject) (api.ClosePurchaseOrderShortResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (api.PurchaseOrder, error) {
		return closeOrderShort(ctx, tx, request.ID, optional.Get(optional.Get(request.Body).LineIds))
	})
	return api.ClosePurchaseOrderShort200JSONResponse(order), err
}

func (h handlers) CancelPurchaseOrder(ctx context.Context, request api.CancelPurchaseOrderRequestObject) (api.CancelPurchaseOrderResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (api.PurchaseOrder, error) {
		return cancelOrder(ctx, tx, request.ID)
	})
	return api.CancelPurchaseOrder200JSONResponse(order), err
}

func (h handlers) GetPurchaseOrderPdf(ctx context.Context, request api.GetPurchaseOrderPdfRequestObject) (api.GetPurchaseOrderPdfResponseObject, error) {
	file, err := renderOrder(ctx, h.DB.Read(ctx), request.ID)
	headers := api.GetPurchaseOrderPdf200ResponseHeaders{ContentDisposition: file.FormatDisposition()}
	return api.GetPurchaseOrderPdf200ApplicationPdfResponse{Body: file.NewReader(), Headers: headers}, err
}

func (h handlers) ListSupplierPrices(ctx context.Context, request api.ListSupplierPricesRequestObject) (api.ListSupplierPricesResponseObject, error) {
	page, err := listSupplierPrices(ctx, h.DB.Read(ctx), request.Params.SupplierID)
	return api.ListSupplierPrices200JSONResponse(page), err
}

func (h handlers) ListReceipts(ctx context.Context, request api.ListReceiptsRequestObject) (api.ListReceiptsResponseObject, error) {
	page, err := listReceipts(ctx, h.DB.Read(ctx), request.Params)
	return api.ListReceipts200JSONResponse(page), err
}

func (h handlers) GetReceipt(ctx context.Context, request api.GetReceiptRequestObject) (api.GetReceiptResponseObject, error) {
	receipt, err := getReceipt(ctx, h.DB.Read(ctx), request.ID)
	return api.GetReceipt200JSONResponse(receipt), err
}

func (h handlers) CreateReceipt(ctx context.Context, request api.CreateReceiptRequestObject) (api.CreateReceiptResponseObject, error) {
	receipt, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (api.Receipt, error) {
		return CreateReceipt(ctx, tx, *request.Body)
	})
	return api.CreateReceipt201JSONResponse(receipt), err
}

func (h handlers) ReverseReceipt(ctx context.Context, request api.ReverseReceiptRequestObject) (api.ReverseReceiptResponseObject, error) {
	receipt, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (api.Receipt, error) {
		return reverseReceipt(ctx, tx, request.ID, *request.Body)
	})
	return api.ReverseReceipt200JSONResponse(receipt), err
}

func (h handlers) CreateSupplierReturn(ctx context.Context, request api.CreateSupplierReturnRequestObject) (api.CreateSupplierReturnResponseObject, error) {
	supplierReturn, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (api.SupplierReturn, error) {
		return createSupplierReturn(ctx, tx, *request.Body)
	})
	return api.CreateSupplierReturn201JSONResponse(supplierReturn), err
}
