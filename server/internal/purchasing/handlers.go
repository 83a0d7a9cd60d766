package purchasing

import (
	"context"

	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/purchasing/purchasingapi"
)

func (h handlers) ListPurchaseOrders(ctx context.Context, request purchasingapi.ListPurchaseOrdersRequestObject) (purchasingapi.ListPurchaseOrdersResponseObject, error) {
	page, err := listOrders(ctx, h.DB.Read(ctx), request.Params)
	return purchasingapi.ListPurchaseOrders200JSONResponse(page), err
}

func (h handlers) GetPurchaseOrder(ctx context.Context, request purchasingapi.GetPurchaseOrderRequestObject) (purchasingapi.GetPurchaseOrderResponseObject, error) {
	order, err := getOrder(ctx, h.DB.Read(ctx), request.ID)
	return purchasingapi.GetPurchaseOrder200JSONResponse(order), err
}

func (h handlers) CreatePurchaseOrder(ctx context.Context, request purchasingapi.CreatePurchaseOrderRequestObject) (purchasingapi.CreatePurchaseOrderResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (purchasingapi.PurchaseOrder, error) {
		return createOrder(ctx, tx, *request.Body)
	})
	return purchasingapi.CreatePurchaseOrder201JSONResponse(order), err
}

func (h handlers) UpdatePurchaseOrder(ctx context.Context, request purchasingapi.UpdatePurchaseOrderRequestObject) (purchasingapi.UpdatePurchaseOrderResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (purchasingapi.PurchaseOrder, error) {
		return updateOrder(ctx, tx, request.ID, *request.Body)
	})
	return purchasingapi.UpdatePurchaseOrder200JSONResponse(order), err
}

func (h handlers) DeletePurchaseOrder(ctx context.Context, request purchasingapi.DeletePurchaseOrderRequestObject) (purchasingapi.DeletePurchaseOrderResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return deleteOrder(ctx, tx, request.ID) })
	return purchasingapi.DeletePurchaseOrder204Response{}, err
}

func (h handlers) SendPurchaseOrder(ctx context.Context, request purchasingapi.SendPurchaseOrderRequestObject) (purchasingapi.SendPurchaseOrderResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (purchasingapi.PurchaseOrder, error) {
		if recipient := optional.Get(request.Body).Email; recipient != nil {
			return mailOrder(ctx, tx, h.Host, request.ID, *recipient)
		}
		return sendOrder(ctx, tx, request.ID)
	})
	return purchasingapi.SendPurchaseOrder200JSONResponse(order), err
}

func (h handlers) ClosePurchaseOrderShort(ctx context.Context, request purchasingapi.ClosePurchaseOrderShortRequestObject) (purchasingapi.ClosePurchaseOrderShortResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (purchasingapi.PurchaseOrder, error) {
		return closeOrderShort(ctx, tx, request.ID, optional.Get(optional.Get(request.Body).LineIds))
	})
	return purchasingapi.ClosePurchaseOrderShort200JSONResponse(order), err
}

func (h handlers) CancelPurchaseOrder(ctx context.Context, request purchasingapi.CancelPurchaseOrderRequestObject) (purchasingapi.CancelPurchaseOrderResponseObject, error) {
	order, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (purchasingapi.PurchaseOrder, error) {
		return cancelOrder(ctx, tx, request.ID)
	})
	return purchasingapi.CancelPurchaseOrder200JSONResponse(order), err
}

func (h handlers) GetPurchaseOrderPdf(ctx context.Context, request purchasingapi.GetPurchaseOrderPdfRequestObject) (purchasingapi.GetPurchaseOrderPdfResponseObject, error) {
	file, err := renderOrder(ctx, h.DB.Read(ctx), request.ID)
	headers := purchasingapi.GetPurchaseOrderPdf200ResponseHeaders{ContentDisposition: file.FormatDisposition()}
	return purchasingapi.GetPurchaseOrderPdf200ApplicationPdfResponse{Body: file.NewReader(), Headers: headers}, err
}

func (h handlers) ListSupplierPrices(ctx context.Context, request purchasingapi.ListSupplierPricesRequestObject) (purchasingapi.ListSupplierPricesResponseObject, error) {
	page, err := listSupplierPrices(ctx, h.DB.Read(ctx), request.Params.SupplierID)
	return purchasingapi.ListSupplierPrices200JSONResponse(page), err
}

func (h handlers) ListReceipts(ctx context.Context, request purchasingapi.ListReceiptsRequestObject) (purchasingapi.ListReceiptsResponseObject, error) {
	page, err := listReceipts(ctx, h.DB.Read(ctx), request.Params)
	return purchasingapi.ListReceipts200JSONResponse(page), err
}

func (h handlers) GetReceipt(ctx context.Context, request purchasingapi.GetReceiptRequestObject) (purchasingapi.GetReceiptResponseObject, error) {
	receipt, err := getReceipt(ctx, h.DB.Read(ctx), request.ID)
	return purchasingapi.GetReceipt200JSONResponse(receipt), err
}

func (h handlers) CreateReceipt(ctx context.Context, request purchasingapi.CreateReceiptRequestObject) (purchasingapi.CreateReceiptResponseObject, error) {
	receipt, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (purchasingapi.Receipt, error) {
		return CreateReceipt(ctx, tx, *request.Body)
	})
	return purchasingapi.CreateReceipt201JSONResponse(receipt), err
}

func (h handlers) ReverseReceipt(ctx context.Context, request purchasingapi.ReverseReceiptRequestObject) (purchasingapi.ReverseReceiptResponseObject, error) {
	receipt, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (purchasingapi.Receipt, error) {
		return reverseReceipt(ctx, tx, request.ID, *request.Body)
	})
	return purchasingapi.ReverseReceipt200JSONResponse(receipt), err
}

func (h handlers) CreateSupplierReturn(ctx context.Context, request purchasingapi.CreateSupplierReturnRequestObject) (purchasingapi.CreateSupplierReturnResponseObject, error) {
	supplierReturn, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (purchasingapi.SupplierReturn, error) {
		return createSupplierReturn(ctx, tx, *request.Body)
	})
	return purchasingapi.CreateSupplierReturn201JSONResponse(supplierReturn), err
}
