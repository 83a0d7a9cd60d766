package planning

import (
	"context"

	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/database"
)

func (h handlers) ListMrpRuns(ctx context.Context, request planningapi.ListMrpRunsRequestObject) (planningapi.ListMrpRunsResponseObject, error) {
	page, err := listRuns(ctx, h.DB.Read(ctx), request.Params)
	return planningapi.ListMrpRuns200JSONResponse(page), err
}

func (h handlers) CreateMrpRun(ctx context.Context, request planningapi.CreateMrpRunRequestObject) (planningapi.CreateMrpRunResponseObject, error) {
	run, err := createRunFromSnapshot(ctx, h.DB, *request.Body, request.Params.IdempotencyKey)
	return planningapi.CreateMrpRun201JSONResponse(run), err
}

func (h handlers) GetMrpRun(ctx context.Context, request planningapi.GetMrpRunRequestObject) (planningapi.GetMrpRunResponseObject, error) {
	run, err := getRun(ctx, h.DB.Read(ctx), request.ID)
	return planningapi.GetMrpRun200JSONResponse(run), err
}

func (h handlers) AcceptMrpRun(ctx context.Context, request planningapi.AcceptMrpRunRequestObject) (planningapi.AcceptMrpRunResponseObject, error) {
	acceptance, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (planningapi.MrpAcceptance, error) {
		return acceptRun(ctx, tx, request.ID, *request.Body)
	})
	return planningapi.AcceptMrpRun200JSONResponse(acceptance), err
}

func (h handlers) ListExpediteNotices(ctx context.Context, request planningapi.ListExpediteNoticesRequestObject) (planningapi.ListExpediteNoticesResponseObject, error) {
	page, err := listExpediteNotices(ctx, h.DB.Read(ctx), request.ID, request.Params)
	return planningapi.ListExpediteNotices200JSONResponse(page), err
}

func (h handlers) ListMrpSuggestions(ctx context.Context, request planningapi.ListMrpSuggestionsRequestObject) (planningapi.ListMrpSuggestionsResponseObject, error) {
	page, err := listSuggestions(ctx, h.DB.Read(ctx), request.Params)
	return planningapi.ListMrpSuggestions200JSONResponse(page), err
}

func (h handlers) AcceptMrpSuggestions(ctx context.Context, request planningapi.AcceptMrpSuggestionsRequestObject) (planningapi.AcceptMrpSuggestionsResponseObject, error) {
	acceptance, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (planningapi.MrpAcceptance, error) {
		return acceptSuggestions(ctx, tx, *request.Body)
	})
	return planningapi.AcceptMrpSuggestions200JSONResponse(acceptance), err
}

func (h handlers) DismissMrpSuggestions(ctx context.Context, request planningapi.DismissMrpSuggestionsRequestObject) (planningapi.DismissMrpSuggestionsResponseObject, error) {
	dismissal, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (planningapi.MrpDismissal, error) {
		return dismissSuggestions(ctx, tx, request.Body.Ids)
	})
	return planningapi.DismissMrpSuggestions200JSONResponse(dismissal), err
}

func (h handlers) GetMrpSuggestion(ctx context.Context, request planningapi.GetMrpSuggestionRequestObject) (planningapi.GetMrpSuggestionResponseObject, error) {
	explanation, err := explainSuggestion(ctx, h.DB.Read(ctx), request.ID)
	return planningapi.GetMrpSuggestion200JSONResponse(explanation), err
}

func (h handlers) UpdateMrpSuggestion(ctx context.Context, request planningapi.UpdateMrpSuggestionRequestObject) (planningapi.UpdateMrpSuggestionResponseObject, error) {
	explanation, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (planningapi.MrpExplanation, error) {
		return updateSuggestion(ctx, tx, request.ID, *request.Body)
	})
	return planningapi.UpdateMrpSuggestion200JSONResponse(explanation), err
}

func (h handlers) CreateShortageWorkOrders(ctx context.Context, request planningapi.CreateShortageWorkOrdersRequestObject) (planningapi.CreateShortageWorkOrdersResponseObject, error) {
	result, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (planningapi.ShortageWorkOrders, error) {
		return createShortageWorkOrders(ctx, tx, request.ID)
	})
	return planningapi.CreateShortageWorkOrders200JSONResponse(result), err
}
