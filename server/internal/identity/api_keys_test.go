package identity_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/audit/auditapi"
	"taktline/server/internal/identity/identityapi"
)

func buildAPIKey(company *apptest.Company, roleName string) apptest.JSON {
	return apptest.JSON{"name": "Web shop", "role_id": company.FindRole(roleName).ID, "site_ids": []uuid.UUID{company.SiteID}}
}

func createAPIKey(company *apptest.Company, roleName string) (identityapi.APIKey, *apptest.Client) {
	key := apptest.Decode[identityapi.APIKey](company.Post("/api-keys", buildAPIKey(company, roleName)))
	return key, withToken(company.Server, *key.Secret)
}

func TestAPIKey_HasExactlyItsRolesPermissions(t *testing.T) {
	_, client := createAPIKey(apptest.NewCompany(t), "Buyer")

	client.Post("/items", apptest.BuildItem("BOLT")).RequireSuccess()
	client.Get("/users").RequireProblem(http.StatusForbidden, "forbidden")
}

func TestRevokeAPIKey_RefusesItsNextRequest(t *testing.T) {
	company := apptest.NewCompany(t)
	key, client := createAPIKey(company, "Buyer")

	company.Post("/api-keys/"+key.ID.String()+"/revoke", nil).RequireSuccess()

	client.Get("/items").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestListAPIKeys_OmitsTheSecret(t *testing.T) {
	company := apptest.NewCompany(t)
	key, _ := createAPIKey(company, "Buyer")

	listed := apptest.Decode[identityapi.APIKeyPage](company.Get("/api-keys")).Data[0]

	assert.Nil(t, listed.Secret)
	assert.True(t, strings.HasSuffix(*key.Secret, listed.Suffix))
}

func TestCreateAPIKey_RoleBeyondTheCallersPermissions_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)

	company.CreateUserWithPermissions("integration.manage").Post("/api-keys", buildAPIKey(company, "Admin")).
		RequireProblem(http.StatusForbidden, "exceeds_own_access")
}

func TestAPIKey_CannotSetAPassword(t *testing.T) {
	_, client := createAPIKey(apptest.NewCompany(t), "Buyer")

	client.Put("/me/password", apptest.JSON{"password": apptest.Password}).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestAPIKey_WithTheAdminRole_DoesNotCountAsAnAdmin(t *testing.T) {
	company := apptest.NewCompany(t)
	createAPIKey(company, "Admin")

	company.Post("/users/"+company.UserID.String()+"/deactivate", nil).RequireProblem(http.StatusConflict, "last_admin")
}

func TestRevokeAPIKey_KeyThatCreatedASite_Succeeds(t *testing.T) {
	company := apptest.NewCompany(t)
	key, client := createAPIKey(company, "Admin")
	client.Post("/sites", apptest.JSON{"name": "North", "timezone": "UTC"}).RequireSuccess()

	company.Post("/api-keys/"+key.ID.String()+"/revoke", nil).RequireSuccess()
}

func TestAPIKey_CreationAndRevocation_AreAuditedAsTheKeys(t *testing.T) {
	company := apptest.NewCompany(t)
	key, _ := createAPIKey(company, "Buyer")
	company.Post("/api-keys/"+key.ID.String()+"/revoke", nil).RequireSuccess()

	var actual []string
	for _, entry := range apptest.Decode[auditapi.AuditEntryPage](company.Get("/audit-entries?record_id=" + key.ID.String())).Data {
		actual = append(actual, string(entry.Action)+" "+string(entry.RecordType))
	}

	assert.Equal(t, []string{"update api_key", "create api_key"}, actual)
}
