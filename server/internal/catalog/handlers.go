package catalog

import (
	"context"

	"taktline/server/internal/catalog/catalogapi"
	"taktline/server/internal/platform/database"
)

func (h handlers) ListItems(ctx context.Context, request catalogapi.ListItemsRequestObject) (catalogapi.ListItemsResponseObject, error) {
	page, err := listItems(ctx, h.DB.Read(ctx), request.Params)
	return catalogapi.ListItems200JSONResponse(page), err
}

func (h handlers) GetItem(ctx context.Context, request catalogapi.GetItemRequestObject) (catalogapi.GetItemResponseObject, error) {
	item, err := getItem(ctx, h.DB.Read(ctx), request.ID, request.Params.SiteID)
	return catalogapi.GetItem200JSONResponse(item), err
}

func (h handlers) GetItemSupply(ctx context.Context, request catalogapi.GetItemSupplyRequestObject) (catalogapi.GetItemSupplyResponseObject, error) {
	supply, err := getItemSupply(ctx, h.DB.Read(ctx), request.ID, request.Params.SiteID)
	return catalogapi.GetItemSupply200JSONResponse(supply), err
}

func (h handlers) CreateItem(ctx context.Context, request catalogapi.CreateItemRequestObject) (catalogapi.CreateItemResponseObject, error) {
	item, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (catalogapi.Item, error) {
		return createItem(ctx, tx, *request.Body)
	})
	return catalogapi.CreateItem201JSONResponse(item), err
}

func (h handlers) UpdateItem(ctx context.Context, request catalogapi.UpdateItemRequestObject) (catalogapi.UpdateItemResponseObject, error) {
	item, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (catalogapi.Item, error) {
		return updateItem(ctx, tx, request.ID, *request.Body)
	})
	return catalogapi.UpdateItem200JSONResponse(item), err
}

func (h handlers) ArchiveItem(ctx context.Context, request catalogapi.ArchiveItemRequestObject) (catalogapi.ArchiveItemResponseObject, error) {
	item, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (catalogapi.Item, error) {
		return setItemArchived(ctx, tx, request.ID, true)
	})
	return catalogapi.ArchiveItem200JSONResponse(item), err
}

func (h handlers) RestoreItem(ctx context.Context, request catalogapi.RestoreItemRequestObject) (catalogapi.RestoreItemResponseObject, error) {
	item, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (catalogapi.Item, error) {
		return setItemArchived(ctx, tx, request.ID, false)
	})
	return catalogapi.RestoreItem200JSONResponse(item), err
}

func (h handlers) DeleteItem(ctx context.Context, request catalogapi.DeleteItemRequestObject) (catalogapi.DeleteItemResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return deleteItem(ctx, tx, request.ID) })
	return catalogapi.DeleteItem204Response{}, err
}
