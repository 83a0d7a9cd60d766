package identity

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
)

var defaultScrapReasons = []string{"Out of tolerance", "Damaged", "Material fault"}

// NewCompany describes a company and its first admin.
type NewCompany struct {
	Name              string
	AdminName         string
	AdminEmail        string
	AdminPasswordHash string
}

// HasCompany reports whether any company exists.
func HasCompany(ctx context.Context, tx *database.Tx) (bool, error) {
	return db.New(tx).HasCompany(ctx)
}

// LockSignup makes concurrent onboardings wait for tx to end.
func LockSignup(ctx context.Context, tx *database.Tx) error { return db.New(tx).LockSignup(ctx) }

// CreateCompany creates the company and the user that tx.Actor names, with the default roles.
func CreateCompany(ctx context.Context, tx *database.Tx, company NewCompany) error {
	queries := db.New(tx)
	err := queries.InsertCompany(ctx, db.InsertCompanyParams{
		ID:           tx.Actor.CompanyID,
		Name:         strings.TrimSpace(company.Name),
		Currency:     tx.Actor.Currency.Code,
		ScrapReasons: defaultScrapReasons,
	})
	if err != nil {
		return err
	}
	roleIDs := map[string]uuid.UUID{}
	for _, role := range defaultRoles {
		roleIDs[role.name], err = queries.InsertRole(ctx, db.InsertRoleParams{
			CompanyID: tx.Actor.CompanyID, Name: role.name, Permissions: role.permissions,
		})
		if err != nil {
			return err
		}
	}
	return queries.InsertUser(ctx, db.InsertUserParams{
		ID:           tx.Actor.UserID,
		CompanyID:    tx.Actor.CompanyID,
		Email:        strings.TrimSpace(company.AdminEmail),
		Name:         strings.TrimSpace(company.AdminName),
		PasswordHash: &company.AdminPasswordHash,
		RoleID:       new(roleIDs[adminRoleName]),
		SiteIds:      []uuid.UUID{},
	})
}

// CreateSite creates a site and assigns it to the actor. The caller must create its default location.
func CreateSite(ctx context.Context, tx *database.Tx, input identityapi.SiteInput) (identityapi.Site, error) {
	queries := db.New(tx)
	site, err := queries.InsertSite(ctx, db.InsertSiteParams{
		CompanyID: tx.Actor.CompanyID,
		Name:      strings.TrimSpace(input.Name),
		Timezone:  input.Timezone,
		Address:   optional.TrimText(input.Address),
	})
	if err != nil {
		return identityapi.Site{}, err
	}
	tx.Publish(commonapi.RecordTypeSite, event.Created, site.ID, uuid.Nil)
	err = queries.AssignSite(ctx, db.AssignSiteParams{ID: tx.Actor.UserID, CompanyID: tx.Actor.CompanyID, SiteID: site.ID})
	return identityapi.Site{ID: site.ID, Name: site.Name, Timezone: site.Timezone, Address: site.Address, Version: site.Version}, err
}
