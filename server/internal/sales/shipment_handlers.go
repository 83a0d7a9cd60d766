package sales

import (
	"context"

	"taktline/server/internal/platform/database"
	"taktline/server/internal/sales/salesapi"
)

func (h handlers) ListShipments(ctx context.Context, request salesapi.ListShipmentsRequestObject) (salesapi.ListShipmentsResponseObject, error) {
	page, err := listShipments(ctx, h.DB.Read(ctx), request.Params)
	return salesapi.ListShipments200JSONResponse(page), err
}

func (h handlers) GetShipment(ctx context.Context, request salesapi.GetShipmentRequestObject) (salesapi.GetShipmentResponseObject, error) {
	shipment, err := getShipment(ctx, h.DB.Read(ctx), request.ID)
	return salesapi.GetShipment200JSONResponse(shipment), err
}

func (h handlers) CreateShipment(ctx context.Context, request salesapi.CreateShipmentRequestObject) (salesapi.CreateShipmentResponseObject, error) {
	shipment, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.Shipment, error) {
		return CreateShipment(ctx, tx, *request.Body)
	})
	return salesapi.CreateShipment201JSONResponse(shipment), err
}

func (h handlers) UpdateShipment(ctx context.Context, request salesapi.UpdateShipmentRequestObject) (salesapi.UpdateShipmentResponseObject, error) {
	shipment, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.Shipment, error) {
		return updateShipment(ctx, tx, request.ID, *request.Body)
	})
	return salesapi.UpdateShipment200JSONResponse(shipment), err
}

func (h handlers) ReverseShipment(ctx context.Context, request salesapi.ReverseShipmentRequestObject) (salesapi.ReverseShipmentResponseObject, error) {
	shipment, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.Shipment, error) {
		return reverseShipment(ctx, tx, request.ID, *request.Body)
	})
	return salesapi.ReverseShipment200JSONResponse(shipment), err
}

func (h handlers) SendShipment(ctx context.Context, request salesapi.SendShipmentRequestObject) (salesapi.SendShipmentResponseObject, error) {
	shipment, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (salesapi.Shipment, error) {
		return mailShipment(ctx, tx, h.Host, request.ID, request.Body.Email)
	})
	return salesapi.SendShipment200JSONResponse(shipment), err
}

func (h handlers) GetShipmentPdf(ctx context.Context, request salesapi.GetShipmentPdfRequestObject) (salesapi.GetShipmentPdfResponseObject, error) {
	file, err := renderDocument(ctx, h.DB.Read(ctx), request.ID, buildShipmentDocument)
	return salesapi.GetShipmentPdf200ApplicationPdfResponse{
		Body:    file.NewReader(),
		Headers: salesapi.GetShipmentPdf200ResponseHeaders{ContentDisposition: file.FormatDisposition()},
	}, err
}
