package quality

import (
	"bytes"
	"context"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/csvexport"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/quality/qualityapi"
)

func (h handlers) ListInspectionTemplates(ctx context.Context, request qualityapi.ListInspectionTemplatesRequestObject) (qualityapi.ListInspectionTemplatesResponseObject, error) {
	page, err := listTemplates(ctx, h.DB.Read(ctx), request.Params)
	return qualityapi.ListInspectionTemplates200JSONResponse(page), err
}

func (h handlers) GetInspectionTemplate(ctx context.Context, request qualityapi.GetInspectionTemplateRequestObject) (qualityapi.GetInspectionTemplateResponseObject, error) {
	template, err := getTemplate(ctx, h.DB.Read(ctx), request.ID)
	return qualityapi.GetInspectionTemplate200JSONResponse(template), err
}

func (h handlers) UpdateInspectionTemplate(ctx context.Context, request qualityapi.UpdateInspectionTemplateRequestObject) (qualityapi.UpdateInspectionTemplateResponseObject, error) {
	template, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (qualityapi.InspectionTemplate, error) {
		return updateTemplate(ctx, tx, request.ID, *request.Body)
	})
	return qualityapi.UpdateInspectionTemplate200JSONResponse(template), err
}

func (h handlers) ListInspections(ctx context.Context, request qualityapi.ListInspectionsRequestObject) (qualityapi.ListInspectionsResponseObject, error) {
	page, err := listInspections(ctx, h.DB.Read(ctx), request.Params)
	return qualityapi.ListInspections200JSONResponse(page), err
}

func (h handlers) GetInspection(ctx context.Context, request qualityapi.GetInspectionRequestObject) (qualityapi.GetInspectionResponseObject, error) {
	inspection, err := getInspection(ctx, h.DB.Read(ctx), request.ID)
	return qualityapi.GetInspection200JSONResponse(inspection), err
}

func (h handlers) CreateInspection(ctx context.Context, request qualityapi.CreateInspectionRequestObject) (qualityapi.CreateInspectionResponseObject, error) {
	inspection, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (qualityapi.Inspection, error) {
		return createInspection(ctx, tx, *request.Body)
	})
	return qualityapi.CreateInspection201JSONResponse(inspection), err
}

func (h handlers) UpdateInspection(ctx context.Context, request qualityapi.UpdateInspectionRequestObject) (qualityapi.UpdateInspectionResponseObject, error) {
	inspection, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (qualityapi.Inspection, error) {
		return saveInspectionDraft(ctx, tx, request.ID, *request.Body)
	})
	return qualityapi.UpdateInspection200JSONResponse(inspection), err
}

func (h handlers) CompleteInspection(ctx context.Context, request qualityapi.CompleteInspectionRequestObject) (qualityapi.CompleteInspectionResponseObject, error) {
	inspection, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (qualityapi.Inspection, error) {
		return completeInspection(ctx, tx, request.ID, *request.Body)
	})
	return qualityapi.CompleteInspection200JSONResponse(inspection), err
}

func (h handlers) CancelInspection(ctx context.Context, request qualityapi.CancelInspectionRequestObject) (qualityapi.CancelInspectionResponseObject, error) {
	inspection, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (qualityapi.Inspection, error) {
		return cancelInspection(ctx, tx, request.ID)
	})
	return qualityapi.CancelInspection200JSONResponse(inspection), err
}

func (h handlers) ListNonConformances(ctx context.Context, request qualityapi.ListNonConformancesRequestObject) (qualityapi.ListNonConformancesResponseObject, error) {
	page, err := listNonConformances(ctx, h.DB.Read(ctx), request.Params)
	return qualityapi.ListNonConformances200JSONResponse(page), err
}

func (h handlers) GetNonConformance(ctx context.Context, request qualityapi.GetNonConformanceRequestObject) (qualityapi.GetNonConformanceResponseObject, error) {
	finding, err := getNonConformance(ctx, h.DB.Read(ctx), request.ID)
	return qualityapi.GetNonConformance200JSONResponse(finding), err
}

func (h handlers) CreateNonConformance(ctx context.Context, request qualityapi.CreateNonConformanceRequestObject) (qualityapi.CreateNonConformanceResponseObject, error) {
	finding, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (qualityapi.NonConformance, error) {
		return createNonConformance(ctx, tx, *request.Body)
	})
	return qualityapi.CreateNonConformance201JSONResponse(finding), err
}

func (h handlers) ScrapNonConformance(ctx context.Context, request qualityapi.ScrapNonConformanceRequestObject) (qualityapi.ScrapNonConformanceResponseObject, error) {
	finding, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (qualityapi.NonConformance, error) {
		return scrapNonConformance(ctx, tx, request.ID, optional.Get(request.Body.Note))
	})
	return qualityapi.ScrapNonConformance200JSONResponse(finding), err
}

func (h handlers) AcceptNonConformance(ctx context.Context, request qualityapi.AcceptNonConformanceRequestObject) (qualityapi.AcceptNonConformanceResponseObject, error) {
	finding, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (qualityapi.NonConformance, error) {
		return acceptNonConformance(ctx, tx, request.ID, optional.Get(request.Body.Note))
	})
	return qualityapi.AcceptNonConformance200JSONResponse(finding), err
}

func (h handlers) ReworkNonConformance(ctx context.Context, request qualityapi.ReworkNonConformanceRequestObject) (qualityapi.ReworkNonConformanceResponseObject, error) {
	finding, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (qualityapi.NonConformance, error) {
		return startRework(ctx, tx, request.ID, *request.Body)
	})
	return qualityapi.ReworkNonConformance200JSONResponse(finding), err
}

func (h handlers) CompleteRework(ctx context.Context, request qualityapi.CompleteReworkRequestObject) (qualityapi.CompleteReworkResponseObject, error) {
	finding, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (qualityapi.NonConformance, error) {
		return completeRework(ctx, tx, request.ID)
	})
	return qualityapi.CompleteRework200JSONResponse(finding), err
}

func (h handlers) SeparateRecalledLot(ctx context.Context, request qualityapi.SeparateRecalledLotRequestObject) (qualityapi.SeparateRecalledLotResponseObject, error) {
	finding, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (qualityapi.NonConformance, error) {
		return separateRecalledLot(ctx, tx, request.ID, *request.Body)
	})
	return qualityapi.SeparateRecalledLot200JSONResponse(finding), err
}

func (h handlers) CreateRecall(ctx context.Context, request qualityapi.CreateRecallRequestObject) (qualityapi.CreateRecallResponseObject, error) {
	recall, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (qualityapi.Recall, error) {
		return createRecall(ctx, tx, *request.Body)
	})
	return qualityapi.CreateRecall201JSONResponse(recall), err
}

func (h handlers) GetLotTrace(ctx context.Context, request qualityapi.GetLotTraceRequestObject) (qualityapi.GetLotTraceResponseObject, error) {
	trace, err := h.readLotTrace(ctx, request.Params.ItemID, request.Params.Lot)
	return qualityapi.GetLotTrace200JSONResponse(trace), err
}

func (h handlers) ExportLotTrace(ctx context.Context, request qualityapi.ExportLotTraceRequestObject) (qualityapi.ExportLotTraceResponseObject, error) {
	trace, err := h.readLotTrace(ctx, request.Params.ItemID, request.Params.Lot)
	if err != nil {
		return nil, err
	}
	return qualityapi.ExportLotTrace200TextCsvResponse{
		Body:    bytes.NewReader(encodeTraceCSV(trace, access.GetActor(ctx))),
		Headers: qualityapi.ExportLotTrace200ResponseHeaders{ContentDisposition: csvexport.FormatDisposition("lot-trace.csv")},
	}, nil
}

func (h handlers) readLotTrace(ctx context.Context, itemID uuid.UUID, lot string) (qualityapi.LotTrace, error) {
	return database.ReadSnapshot(ctx, h.DB, func(tx *database.Tx) (qualityapi.LotTrace, error) {
		return getLotTrace(ctx, tx, inventory.LotKey{ItemID: itemID, Lot: strings.TrimSpace(lot)})
	})
}

func (h handlers) ListTraceableLots(ctx context.Context, request qualityapi.ListTraceableLotsRequestObject) (qualityapi.ListTraceableLotsResponseObject, error) {
	page, err := listTraceableLots(ctx, h.DB.Read(ctx), request.Params)
	return qualityapi.ListTraceableLots200JSONResponse(page), err
}
