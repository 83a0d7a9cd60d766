package identity

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/calendar"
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

func getCompany(ctx context.Context, tx *database.Tx) (identityapi.Company, error) {
	company, err := db.New(tx).GetCompany(ctx, db.GetCompanyParams{ID: tx.Actor.CompanyID})
	return identityapi.Company{
		ID:                  company.ID,
		Name:                company.Name,
		Currency:            company.Currency,
		TaxRatePct:          company.TaxRatePct,
		Address:             company.Address,
		TaxID:               company.TaxID,
		Email:               company.Email,
		Phone:               company.Phone,
		PaymentInstructions: company.PaymentInstructions,
		ScrapReasons:        company.ScrapReasons,
		Version:             company.Version,
	}, err
}

// updateCompany replaces the company's details. The currency cannot change.
func updateCompany(ctx context.Context, tx *database.Tx, input identityapi.CompanyInput) (identityapi.Company, error) {
	queries := db.New(tx)
	storedVersion, err := queries.LockCompany(ctx, db.LockCompanyParams{ID: tx.Actor.CompanyID})
	if err != nil {
		return identityapi.Company{}, err
	}
	if err := apperror.CheckVersion(&input.Version, storedVersion); err != nil {
		return identityapi.Company{}, err
	}
	err = queries.UpdateCompany(ctx, db.UpdateCompanyParams{
		ID:                  tx.Actor.CompanyID,
		Name:                strings.TrimSpace(input.Name),
		TaxRatePct:          optional.Get(input.TaxRatePct),
		Address:             optional.TrimText(input.Address),
		TaxID:               optional.TrimText(input.TaxID),
		Email:               optional.TrimText(input.Email),
		Phone:               optional.TrimText(input.Phone),
		PaymentInstructions: optional.TrimText(input.PaymentInstructions),
		ScrapReasons:        normalizeScrapReasons(input.ScrapReasons),
	})
	if err != nil {
		return identityapi.Company{}, err
	}
	tx.Publish(commonapi.RecordTypeCompany, event.Updated, tx.Actor.CompanyID, uuid.Nil)
	return getCompany(ctx, tx)
}

// normalizeScrapReasons trims reasons and drops repeats, in any letter case.
func normalizeScrapReasons(reasons []string) []string {
	var unique []string
	for _, reason := range reasons {
		reason = strings.TrimSpace(reason)
		if !slices.ContainsFunc(unique, func(kept string) bool { return strings.EqualFold(kept, reason) }) {
			unique = append(unique, reason)
		}
	}
	return unique
}

// GetCompanyDate returns today for work that has no site: the date at the actor's first site, or else in UTC.
func GetCompanyDate(tx *database.Tx) calendar.Date {
	if len(tx.Actor.Sites) == 0 {
		return calendar.DateOf(tx.Now)
	}
	return tx.Actor.Sites[0].GetDate(tx.Now)
}
