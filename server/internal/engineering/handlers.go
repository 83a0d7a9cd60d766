package engineering

import (
	"context"

	"taktline/server/internal/engineering/engineeringapi"
	"taktline/server/internal/platform/database"
)

func (h handlers) ListWorkCentres(ctx context.Context, request engineeringapi.ListWorkCentresRequestObject) (engineeringapi.ListWorkCentresResponseObject, error) {
	page, err := listWorkCentres(ctx, h.DB.Read(ctx), request.Params)
	return engineeringapi.ListWorkCentres200JSONResponse(page), err
}

func (h handlers) GetWorkCentre(ctx context.Context, request engineeringapi.GetWorkCentreRequestObject) (engineeringapi.GetWorkCentreResponseObject, error) {
	workCentre, err := getWorkCentre(ctx, h.DB.Read(ctx), request.ID)
	return engineeringapi.GetWorkCentre200JSONResponse(workCentre), err
}

func (h handlers) CreateWorkCentre(ctx context.Context, request engineeringapi.CreateWorkCentreRequestObject) (engineeringapi.CreateWorkCentreResponseObject, error) {
	workCentre, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (engineeringapi.WorkCentre, error) {
		return createWorkCentre(ctx, tx, *request.Body)
	})
	return engineeringapi.CreateWorkCentre201JSONResponse(workCentre), err
}

func (h handlers) UpdateWorkCentre(ctx context.Context, request engineeringapi.UpdateWorkCentreRequestObject) (engineeringapi.UpdateWorkCentreResponseObject, error) {
	workCentre, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (engineeringapi.WorkCentre, error) {
		return updateWorkCentre(ctx, tx, request.ID, *request.Body)
	})
	return engineeringapi.UpdateWorkCentre200JSONResponse(workCentre), err
}

func (h handlers) ArchiveWorkCentre(ctx context.Context, request engineeringapi.ArchiveWorkCentreRequestObject) (engineeringapi.ArchiveWorkCentreResponseObject, error) {
	workCentre, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (engineeringapi.WorkCentre, error) {
		return setWorkCentreArchived(ctx, tx, request.ID, true)
	})
	return engineeringapi.ArchiveWorkCentre200JSONResponse(workCentre), err
}

func (h handlers) RestoreWorkCentre(ctx context.Context, request engineeringapi.RestoreWorkCentreRequestObject) (engineeringapi.RestoreWorkCentreResponseObject, error) {
	workCentre, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (engineeringapi.WorkCentre, error) {
		return setWorkCentreArchived(ctx, tx, request.ID, false)
	})
	return engineeringapi.RestoreWorkCentre200JSONResponse(workCentre), err
}

func (h handlers) DeleteWorkCentre(ctx context.Context, request engineeringapi.DeleteWorkCentreRequestObject) (engineeringapi.DeleteWorkCentreResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return deleteWorkCentre(ctx, tx, request.ID) })
	return engineeringapi.DeleteWorkCentre204Response{}, err
}

func (h handlers) ListBoms(ctx context.Context, request engineeringapi.ListBomsRequestObject) (engineeringapi.ListBomsResponseObject, error) {
	page, err := listBoms(ctx, h.DB.Read(ctx), request.Params)
	return engineeringapi.ListBoms200JSONResponse(page), err
}

func (h handlers) GetBom(ctx context.Context, request engineeringapi.GetBomRequestObject) (engineeringapi.GetBomResponseObject, error) {
	bom, err := getBom(ctx, h.DB.Read(ctx), request.ID)
	return engineeringapi.GetBom200JSONResponse(bom), err
}

func (h handlers) GetBomDifferences(ctx context.Context, request engineeringapi.GetBomDifferencesRequestObject) (engineeringapi.GetBomDifferencesResponseObject, error) {
	differences, err := getBomDifferences(ctx, h.DB.Read(ctx), request.ID, request.Params.BaseID)
	return engineeringapi.GetBomDifferences200JSONResponse(differences), err
}

func (h handlers) CreateBom(ctx context.Context, request engineeringapi.CreateBomRequestObject) (engineeringapi.CreateBomResponseObject, error) {
	bom, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (engineeringapi.Bom, error) {
		return createBom(ctx, tx, *request.Body)
	})
	return engineeringapi.CreateBom201JSONResponse(bom), err
}

func (h handlers) UpdateBom(ctx context.Context, request engineeringapi.UpdateBomRequestObject) (engineeringapi.UpdateBomResponseObject, error) {
	bom, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (engineeringapi.Bom, error) {
		return updateBom(ctx, tx, request.ID, *request.Body)
	})
	return engineeringapi.UpdateBom200JSONResponse(bom), err
}

func (h handlers) ReleaseBom(ctx context.Context, request engineeringapi.ReleaseBomRequestObject) (engineeringapi.ReleaseBomResponseObject, error) {
	bom, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (engineeringapi.Bom, error) {
		return releaseBom(ctx, tx, request.ID)
	})
	return engineeringapi.ReleaseBom200JSONResponse(bom), err
}

func (h handlers) DeleteBom(ctx context.Context, request engineeringapi.DeleteBomRequestObject) (engineeringapi.DeleteBomResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return deleteBom(ctx, tx, request.ID) })
	return engineeringapi.DeleteBom204Response{}, err
}
