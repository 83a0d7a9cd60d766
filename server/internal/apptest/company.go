package apptest

import (
	"crypto/rand"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/platform/calendar"
)

// Password is every test admin's password.
const Password = "correct horse battery"

// Company is an onboarded company. The embedded client is its admin.
// Each module's fixtures are methods of Company, in a file named after the module.
type Company struct {
	*Client
	ID         uuid.UUID
	AdminEmail string
	// SiteID and LocationID are the first site and its default location.
	SiteID     uuid.UUID
	LocationID uuid.UUID
}

// NewCompany marks the test as parallel, and returns a USD company in UTC on a new server.
func NewCompany(t *testing.T, onboardingOverrides ...JSON) *Company {
	t.Helper()
	t.Parallel()
	return NewServer(t).CreateCompany(onboardingOverrides...)
}

// BuildOnboarding returns a valid body for POST /onboarding.
func BuildOnboarding() JSON {
	return JSON{
		"company_name": "Test Works", "currency": "USD", "site_name": "Main plant", "timezone": "UTC",
		"name": "Admin", "email": GenerateEmail(), "password": Password,
	}
}

// GenerateEmail returns a unique email address.
func GenerateEmail() string { return strings.ToLower(rand.Text()) + "@test.example" }

// CreateCompany onboards a company.
func (s *Server) CreateCompany(overrides ...JSON) *Company {
	s.t.Helper()
	anonymous := s.NewAnonymousClient()
	tokens := Decode[identityapi.Tokens](anonymous.Post("/onboarding", BuildOnboarding().With(overrides...)))
	me := Decode[identityapi.Me](anonymous.WithHeader("Authorization", "Bearer "+tokens.AccessToken).Get("/me"))
	return &Company{
		Client:     s.NewClient(me.ID),
		ID:         me.Company.ID,
		AdminEmail: me.Email,
		SiteID:     me.Sites[0].ID,
		LocationID: me.Sites[0].DefaultLocationID,
	}
}

// CreateSite creates another site in UTC, assigned to the admin.
func (c *Company) CreateSite(name string) identityapi.MeSite {
	c.Post("/sites", JSON{"name": name, "timezone": "UTC"}).RequireSuccess()
	sites := Decode[identityapi.Me](c.Get("/me")).Sites
	return sites[len(sites)-1]
}

// CreateUser returns the client of a new user with a default role, at siteIDs or else the first site.
// An unknown roleName gives a user without a role.
func (c *Company) CreateUser(roleName string, siteIDs ...uuid.UUID) *Client {
	if len(siteIDs) == 0 {
		siteIDs = []uuid.UUID{c.SiteID}
	}
	const sql = `
		INSERT INTO users (company_id, email, name, role_id, site_ids)
		VALUES ($1, $2, $3, (SELECT id FROM roles WHERE company_id = $1 AND name = $3), $4) RETURNING id`
	var userID uuid.UUID
	t := c.Server.t
	require.NoError(t, c.Server.DB.Pool.QueryRow(t.Context(), sql, c.ID, GenerateEmail(), roleName, siteIDs).Scan(&userID))
	return c.Server.NewClient(userID)
}

// GetDate returns the UTC date dayOffset days from the test clock's today.
func (c *Company) GetDate(dayOffset int) calendar.Date {
	return calendar.DateOf(c.Server.Clock.Now().UTC()).AddDays(dayOffset)
}
