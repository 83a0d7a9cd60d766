package inventory

import (
	"context"

	"taktline/server/internal/inventory/inventoryapi"
	"taktline/server/internal/platform/database"
)

func (h handlers) ListLocations(ctx context.Context, request inventoryapi.ListLocationsRequestObject) (inventoryapi.ListLocationsResponseObject, error) {
	page, err := listLocations(ctx, h.DB.Read(ctx), request.Params)
	return inventoryapi.ListLocations200JSONResponse(page), err
}

func (h handlers) GetLocation(ctx context.Context, request inventoryapi.GetLocationRequestObject) (inventoryapi.GetLocationResponseObject, error) {
	location, err := getLocation(ctx, h.DB.Read(ctx), request.ID)
	return inventoryapi.GetLocation200JSONResponse(location), err
}

func (h handlers) CreateLocation(ctx context.Context, request inventoryapi.CreateLocationRequestObject) (inventoryapi.CreateLocationResponseObject, error) {
	location, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (inventoryapi.Location, error) {
		return createLocation(ctx, tx, *request.Body)
	})
	return inventoryapi.CreateLocation201JSONResponse(location), err
}

func (h handlers) UpdateLocation(ctx context.Context, request inventoryapi.UpdateLocationRequestObject) (inventoryapi.UpdateLocationResponseObject, error) {
	location, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (inventoryapi.Location, error) {
		return updateLocation(ctx, tx, request.ID, *request.Body)
	})
	return inventoryapi.UpdateLocation200JSONResponse(location), err
}

func (h handlers) ArchiveLocation(ctx context.Context, request inventoryapi.ArchiveLocationRequestObject) (inventoryapi.ArchiveLocationResponseObject, error) {
	location, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (inventoryapi.Location, error) {
		return setLocationArchived(ctx, tx, request.ID, true)
	})
	return inventoryapi.ArchiveLocation200JSONResponse(location), err
}

func (h handlers) RestoreLocation(ctx context.Context, request inventoryapi.RestoreLocationRequestObject) (inventoryapi.RestoreLocationResponseObject, error) {
	location, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (inventoryapi.Location, error) {
		return setLocationArchived(ctx, tx, request.ID, false)
	})
	return inventoryapi.RestoreLocation200JSONResponse(location), err
}

func (h handlers) DeleteLocation(ctx context.Context, request inventoryapi.DeleteLocationRequestObject) (inventoryapi.DeleteLocationResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return deleteLocation(ctx, tx, request.ID) })
	return inventoryapi.DeleteLocation204Response{}, err
}

func (h handlers) ListStockLots(ctx context.Context, request inventoryapi.ListStockLotsRequestObject) (inventoryapi.ListStockLotsResponseObject, error) {
	page, err := listStockLots(ctx, h.DB.Read(ctx), request.Params)
	return inventoryapi.ListStockLots200JSONResponse(page), err
}

func (h handlers) ListStockMoves(ctx context.Context, request inventoryapi.ListStockMovesRequestObject) (inventoryapi.ListStockMovesResponseObject, error) {
	page, err := listStockMoves(ctx, h.DB.Read(ctx), request.Params)
	return inventoryapi.ListStockMoves200JSONResponse(page), err
}

func (h handlers) GetStockMove(ctx context.Context, request inventoryapi.GetStockMoveRequestObject) (inventoryapi.GetStockMoveResponseObject, error) {
	move, err := getStockMove(ctx, h.DB.Read(ctx), request.ID)
	return inventoryapi.GetStockMove200JSONResponse(move), err
}

func (h handlers) CreateStockTransfer(ctx context.Context, request inventoryapi.CreateStockTransferRequestObject) (inventoryapi.CreateStockTransferResponseObject, error) {
	transfer, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (inventoryapi.StockTransfer, error) {
		return CreateStockTransfer(ctx, tx, *request.Body)
	})
	return inventoryapi.CreateStockTransfer201JSONResponse(transfer), err
}

func (h handlers) GetStockTransfer(ctx context.Context, request inventoryapi.GetStockTransferRequestObject) (inventoryapi.GetStockTransferResponseObject, error) {
	transfer, err := getStockTransfer(ctx, h.DB.Read(ctx), request.ID)
	return inventoryapi.GetStockTransfer200JSONResponse(transfer), err
}

func (h handlers) ReverseStockTransfer(ctx context.Context, request inventoryapi.ReverseStockTransferRequestObject) (inventoryapi.ReverseStockTransferResponseObject, error) {
	transfer, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (inventoryapi.StockTransfer, error) {
		return reverseStockTransfer(ctx, tx, request.ID, *request.Body)
	})
	return inventoryapi.ReverseStockTransfer200JSONResponse(transfer), err
}

func (h handlers) CreateStockCount(ctx context.Context, request inventoryapi.CreateStockCountRequestObject) (inventoryapi.CreateStockCountResponseObject, error) {
	count, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (inventoryapi.StockCount, error) {
		return CreateStockCount(ctx, tx, *request.Body)
	})
	return inventoryapi.CreateStockCount201JSONResponse(count), err
}

func (h handlers) GetStockCount(ctx context.Context, request inventoryapi.GetStockCountRequestObject) (inventoryapi.GetStockCountResponseObject, error) {
	count, err := getStockCount(ctx, h.DB.Read(ctx), request.ID)
	return inventoryapi.GetStockCount200JSONResponse(count), err
}

func (h handlers) ReverseStockCount(ctx context.Context, request inventoryapi.ReverseStockCountRequestObject) (inventoryapi.ReverseStockCountResponseObject, error) {
	count, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (inventoryapi.StockCount, error) {
		return reverseStockCount(ctx, tx, request.ID, request.Body.Reason)
	})
	return inventoryapi.ReverseStockCount200JSONResponse(count), err
}

func (h handlers) ListStockCounts(ctx context.Context, request inventoryapi.ListStockCountsRequestObject) (inventoryapi.ListStockCountsResponseObject, error) {
	page, err := listStockCounts(ctx, h.DB.Read(ctx), request.Params)
	return inventoryapi.ListStockCounts200JSONResponse(page), err
}
