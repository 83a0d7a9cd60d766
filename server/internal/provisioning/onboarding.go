package provisioning

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"taktline/server/internal/identity"
	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/config"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/money"
	"taktline/server/internal/provisioning/provisioningapi"
)

// createCompany creates a company with its first site and admin, and signs the admin in.
func createCompany(ctx context.Context, pool *database.DB, settings config.Config, input provisioningapi.OnboardingInput) (identityapi.Tokens, error) {
	// This first check spares a closed server the slow hash. claimOnboarding decides.
	if err := checkOnboardingOpen(ctx, pool.Read(ctx), settings); err != nil {
		return identityapi.Tokens{}, err
	}
	currency, err := money.ParseCurrency(input.Currency)
	if err != nil {
		return identityapi.Tokens{}, err
	}
	passwordHash, err := identity.HashPassword(input.Password, settings.PasswordHashCost)
	if err != nil {
		return identityapi.Tokens{}, err
	}
	admin := &access.Actor{UserID: uuid.Must(uuid.NewV7()), CompanyID: uuid.Must(uuid.NewV7()), Currency: currency}
	return database.Transact(access.WithActor(ctx, admin), pool, func(tx *database.Tx) (identityapi.Tokens, error) {
		if err := claimOnboarding(ctx, tx, settings); err != nil {
			return identityapi.Tokens{}, err
		}
		err := identity.CreateCompany(ctx, tx, identity.NewCompany{
			Name: input.CompanyName, AdminName: input.Name, AdminEmail: input.Email, AdminPasswordHash: passwordHash,
		})
		if err != nil {
			return identityapi.Tokens{}, err
		}
		if _, err := createSite(ctx, tx, identityapi.SiteInput{Name: input.SiteName, Timezone: input.Timezone}); err != nil {
			return identityapi.Tokens{}, err
		}
		return identity.StartSignIn(ctx, tx, settings.JWTSecret, admin.CompanyID, admin.UserID)
	})
}

// createSite creates a site with its default location, assigned to the actor.
func createSite(ctx context.Context, tx *database.Tx, input identityapi.SiteInput) (identityapi.Site, error) {
	site, err := identity.CreateSite(ctx, tx, input)
	if err != nil {
		return identityapi.Site{}, err
	}
	return site, inventory.CreateDefaultLocation(ctx, tx, site.ID)
}

func claimOnboarding(ctx context.Context, tx *database.Tx, settings config.Config) error {
	if err := identity.LockSignup(ctx, tx); err != nil {
		return err
	}
	return checkOnboardingOpen(ctx, tx, settings)
}

func checkOnboardingOpen(ctx context.Context, tx *database.Tx, settings config.Config) error {
	isOpen, err := isOnboardingOpen(ctx, tx, settings)
	if err == nil && !isOpen {
		return apperror.New(http.StatusForbidden, "onboarding_closed", "a company exists and SIGNUP_MODE is first")
	}
	return err
}

func isOnboardingOpen(ctx context.Context, tx *database.Tx, settings config.Config) (bool, error) {
	hasCompany, err := identity.HasCompany(ctx, tx)
	return settings.IsSignupOpen || !hasCompany, err
}
