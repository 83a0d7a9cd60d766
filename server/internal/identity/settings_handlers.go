package identity

import (
	"context"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/platform/database"
)

func (h handlers) GetCompany(ctx context.Context, _ identityapi.GetCompanyRequestObject) (identityapi.GetCompanyResponseObject, error) {
	company, err := getCompany(ctx, h.DB.Read(ctx))
	return identityapi.GetCompany200JSONResponse(company), err
}

func (h handlers) UpdateCompany(ctx context.Context, request identityapi.UpdateCompanyRequestObject) (identityapi.UpdateCompanyResponseObject, error) {
	company, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (identityapi.Company, error) {
		return updateCompany(ctx, tx, *request.Body)
	})
	return identityapi.UpdateCompany200JSONResponse(company), err
}

func (h handlers) GetCompanyLogo(ctx context.Context, _ identityapi.GetCompanyLogoRequestObject) (identityapi.GetCompanyLogoResponseObject, error) {
	logo, err := getLogo(ctx, h.DB.Read(ctx))
	return identityapi.GetCompanyLogo200JSONResponse(logo), err
}

func (h handlers) UpdateCompanyLogo(ctx context.Context, request identityapi.UpdateCompanyLogoRequestObject) (identityapi.UpdateCompanyLogoResponseObject, error) {
	logo, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (identityapi.CompanyLogo, error) {
		return updateLogo(ctx, tx, request.Body.Png)
	})
	return identityapi.UpdateCompanyLogo200JSONResponse(logo), err
}

func (h handlers) DeleteCompanyLogo(ctx context.Context, _ identityapi.DeleteCompanyLogoRequestObject) (identityapi.DeleteCompanyLogoResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return deleteLogo(ctx, tx) })
	return identityapi.DeleteCompanyLogo204Response{}, err
}

func (h handlers) ListSites(ctx context.Context, _ identityapi.ListSitesRequestObject) (identityapi.ListSitesResponseObject, error) {
	page, err := listSites(ctx, h.DB.Read(ctx))
	return identityapi.ListSites200JSONResponse(page), err
}

func (h handlers) GetSite(ctx context.Context, request identityapi.GetSiteRequestObject) (identityapi.GetSiteResponseObject, error) {
	site, err := getSite(ctx, h.DB.Read(ctx), request.ID)
	return identityapi.GetSite200JSONResponse(site), err
}

func (h handlers) UpdateSite(ctx context.Context, request identityapi.UpdateSiteRequestObject) (identityapi.UpdateSiteResponseObject, error) {
	site, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (identityapi.Site, error) {
		return updateSite(ctx, tx, request.ID, *request.Body)
	})
	return identityapi.UpdateSite200JSONResponse(site), err
}

func (h handlers) ListDepartments(ctx context.Context, request identityapi.ListDepartmentsRequestObject) (identityapi.ListDepartmentsResponseObject, error) {
	page, err := listDepartments(ctx, h.DB.Read(ctx), request.Params)
	return identityapi.ListDepartments200JSONResponse(page), err
}

func (h handlers) GetDepartment(ctx context.Context, request identityapi.GetDepartmentRequestObject) (identityapi.GetDepartmentResponseObject, error) {
	department, err := getDepartment(ctx, h.DB.Read(ctx), request.ID)
	return identityapi.GetDepartment200JSONResponse(department), err
}

func (h handlers) CreateDepartment(ctx context.Context, request identityapi.CreateDepartmentRequestObject) (identityapi.CreateDepartmentResponseObject, error) {
	department, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (identityapi.Department, error) {
		return createDepartment(ctx, tx, *request.Body)
	})
	return identityapi.CreateDepartment201JSONResponse(department), err
}

func (h handlers) UpdateDepartment(ctx context.Context, request identityapi.UpdateDepartmentRequestObject) (identityapi.UpdateDepartmentResponseObject, error) {
	department, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (identityapi.Department, error) {
		return updateDepartment(ctx, tx, request.ID, *request.Body)
	})
	return identityapi.UpdateDepartment200JSONResponse(department), err
}

func (h handlers) DeleteDepartment(ctx context.Context, request identityapi.DeleteDepartmentRequestObject) (identityapi.DeleteDepartmentResponseObject, error) {
	err := h.DB.Transact(ctx, func(tx *database.Tx) error { return deleteDepartment(ctx, tx, request.ID) })
	return identityapi.DeleteDepartment204Response{}, err
}

func (h handlers) ListNumberSequences(ctx context.Context, _ identityapi.ListNumberSequencesRequestObject) (identityapi.ListNumberSequencesResponseObject, error) {
	page, err := listNumberSequences(ctx, h.DB.Read(ctx))
	return identityapi.ListNumberSequences200JSONResponse(page), err
}

func (h handlers) UpdateNumberSequence(ctx context.Context, request identityapi.UpdateNumberSequenceRequestObject) (identityapi.UpdateNumberSequenceResponseObject, error) {
	sequence, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (identityapi.NumberSequence, error) {
		return updateNumberSequence(ctx, tx, request.Prefix, request.Body.NextSequence)
	})
	return identityapi.UpdateNumberSequence200JSONResponse(sequence), err
}
