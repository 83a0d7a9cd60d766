package partners

import (
	"context"

	"taktline/server/internal/partners/partnersapi"
	"taktline/server/internal/platform/database"
)

func (h handlers) ListPartners(ctx context.Context, request partnersapi.ListPartnersRequestObject) (partnersapi.ListPartnersResponseObject, error) {
	page, err := listPartners(ctx, h.DB.Read(ctx), request.Params)
	return partnersapi.ListPartners200JSONResponse(page), err
}

func (h handlers) GetPartner(ctx context.Context, request partnersapi.GetPartnerRequestObject) (partnersapi.GetPartnerResponseObject, error) {
	partner, err := getPartner(ctx, h.DB.Read(ctx), request.ID)
	return partnersapi.GetPartner200JSONResponse(partner), err
}

func (h handlers) CreatePartner(ctx context.Context, request partnersapi.CreatePartnerRequestObject) (partnersapi.CreatePartnerResponseObject, error) {
	partner, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (partnersapi.Partner, error) {
		return createPartner(ctx, tx, *request.Body)
	})
	return partnersapi.CreatePartner201JSONResponse(partner), err
}

func (h handlers) UpdatePartner(ctx context.Context, request partnersapi.UpdatePartnerRequestObject) (partnersapi.UpdatePartnerResponseObject, error) {
	partner, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (partnersapi.Partner, error) {
		return updatePartner(ctx, tx, request.ID, *request.Body)
	})
	return partnersapi.UpdatePartner200JSONResponse(partner), err
}

func (h handlers) ArchivePartner(ctx context.Context, request partnersapi.ArchivePartnerRequestObject) (partnersapi.ArchivePartnerResponseObject, error) {
	partner, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (partnersapi.Partner, error) {
		return setPartnerArchived(ctx, tx, request.ID, true)
	})
	return partnersapi.ArchivePartner200JSONResponse(partner), err
}

func (h handlers) RestorePartner(ctx context.Context, request partnersapi.RestorePartnerRequestObject) (partnersapi.RestorePartnerResponseObject, error) {
	partner, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (partnersapi.Partner, error) {
		return setPartnerArchived(ctx, tx, request.ID, false)
	})
	return partnersapi.RestorePartner200JSONResponse(partner), err
}

func (h handlers) DeletePartner(ctx context.Context, request partnersapi.DeletePartnerRequestObject) (partnersapi.DeletePartnerResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return deletePartner(ctx, tx, request.ID) })
	return partnersapi.DeletePartner204Response{}, err
}

func (h handlers) ListPartnerNotes(ctx context.Context, request partnersapi.ListPartnerNotesRequestObject) (partnersapi.ListPartnerNotesResponseObject, error) {
	page, err := listNotes(ctx, h.DB.Read(ctx), request.ID, request.Params)
	return partnersapi.ListPartnerNotes200JSONResponse(page), err
}

func (h handlers) CreatePartnerNote(ctx context.Context, request partnersapi.CreatePartnerNoteRequestObject) (partnersapi.CreatePartnerNoteResponseObject, error) {
	note, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (partnersapi.PartnerNote, error) {
		return createNote(ctx, tx, request.ID, *request.Body)
	})
	return partnersapi.CreatePartnerNote201JSONResponse(note), err
}
