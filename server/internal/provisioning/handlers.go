package provisioning

import (
	"context"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/provisioning/provisioningapi"
)

func (h handlers) GetHealth(ctx context.Context, _ provisioningapi.GetHealthRequestObject) (provisioningapi.GetHealthResponseObject, error) {
	isOpen, err := isOnboardingOpen(ctx, h.DB.Read(ctx), h.Config)
	return provisioningapi.GetHealth200JSONResponse{IsOnboardingOpen: isOpen, IsMailConfigured: h.Mailer != nil}, err
}

func (h handlers) CreateCompany(ctx context.Context, request provisioningapi.CreateCompanyRequestObject) (provisioningapi.CreateCompanyResponseObject, error) {
	tokens, err := createCompany(ctx, h.DB, h.Config, *request.Body)
	return provisioningapi.CreateCompany201JSONResponse(tokens), err
}

func (h handlers) CreateSite(ctx context.Context, request provisioningapi.CreateSiteRequestObject) (provisioningapi.CreateSiteResponseObject, error) {
	site, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (identityapi.Site, error) {
		return createSite(ctx, tx, *request.Body)
	})
	return provisioningapi.CreateSite201JSONResponse(site), err
}
