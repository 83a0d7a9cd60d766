package scanning

import (
	"context"

	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/scanning/scanningapi"
)

func (h handlers) PostScanEvent(ctx context.Context, request scanningapi.PostScanEventRequestObject) (scanningapi.PostScanEventResponseObject, error) {
	return database.Transact(ctx, h.DB, func(tx *database.Tx) (scanningapi.PostScanEventResponseObject, error) {
		event, isRepeat, err := postEvent(ctx, tx, *request.Body)
		if isRepeat {
			return scanningapi.PostScanEvent200JSONResponse(event), err
		}
		return scanningapi.PostScanEvent201JSONResponse(event), err
	})
}

func (h handlers) ResolveScan(ctx context.Context, request scanningapi.ResolveScanRequestObject) (scanningapi.ResolveScanResponseObject, error) {
	matches, err := resolveScan(ctx, h.DB.Read(ctx), request.Params)
	return scanningapi.ResolveScan200JSONResponse{Matches: matches}, err
}

func (h handlers) ListScanCodes(ctx context.Context, request scanningapi.ListScanCodesRequestObject) (scanningapi.ListScanCodesResponseObject, error) {
	page, err := listScanCodes(ctx, h.DB.Read(ctx), request.Params)
	return scanningapi.ListScanCodes200JSONResponse(page), err
}

func (h handlers) RenderLabels(ctx context.Context, request scanningapi.RenderLabelsRequestObject) (scanningapi.RenderLabelsResponseObject, error) {
	labels, err := listLabels(ctx, h.DB.Read(ctx), request.Params)
	if err != nil {
		return nil, err
	}
	content, err := encodeCanvas(drawLabels(labels, optional.Get(request.Params.Layout)))
	return scanningapi.RenderLabels200ApplicationPdfResponse{Body: content}, err
}

func (h handlers) RenderTraveller(ctx context.Context, request scanningapi.RenderTravellerRequestObject) (scanningapi.RenderTravellerResponseObject, error) {
	loaded, err := loadTraveller(ctx, h.DB.Read(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	content, err := encodeCanvas(drawTraveller(loaded))
	return scanningapi.RenderTraveller200ApplicationPdfResponse{Body: content}, err
}
