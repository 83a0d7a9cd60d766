package contract_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/httpserver"
)

func newEmptyTenant(t *testing.T) *tenant {
	return &tenant{Company: newServer(t).CreateCompany(), t: t}
}

func TestEveryOperation_NoToken_IsUnauthenticated(t *testing.T) {
	company := newEmptyTenant(t)
	anonymous := company.Server.NewAnonymousClient()

	for _, operation := range listPrivateOperations(t) {
		response := anonymous.SendJSON(operation.method, company.buildURLs(operation, uuid.New())[0], nil)

		assert.Equal(t, http.StatusUnauthorized, response.Status, operation.String())
	}
}

func TestEveryOperation_EachDefaultRole_IsForbiddenOnlyWithoutItsPermission(t *testing.T) {
	company := newEmptyTenant(t)
	roles := apptest.Decode[identityapi.RolePage](company.Get("/roles")).Data
	require.Len(t, roles, 9)

	for _, role := range roles {
		user := company.CreateUser(role.Name)
		for _, operation := range listPrivateOperations(t) {
			alternatives, err := httpserver.ParsePermissions(operation.Operation)
			require.NoError(t, err)
			isAllowed := len(alternatives) == 0 || slices.ContainsFunc(alternatives, func(permission commonapi.Permission) bool {
				return slices.Contains(role.Permissions, permission)
			})

			response := user.SendJSON(operation.method, company.buildURLs(operation, uuid.New())[0], nil)

			// An operation may also require the permission of the record type that it touches.
			if isAllowed && response.Status == http.StatusForbidden {
				missing := response.RequireProblem(http.StatusForbidden, "forbidden").Values["permission"]
				isAllowed = slices.Contains(role.Permissions, commonapi.Permission(missing))
			}
			assert.Equal(t, !isAllowed, response.Status == http.StatusForbidden, "%s as %s: %s", operation, role.Name, response.Body)
		}
	}
}

func TestEveryOperation_IDOfAnotherCompany_IsNotFound(t *testing.T) {
	server := newServer(t)
	own, other := seedTenant(t, server), seedTenant(t, server)

	for _, operation := range listPrivateOperations(t) {
		if !operation.hasID() {
			continue
		}
		row := other.findRow(operation.getTable())
		assert.NotEqual(t, uuid.Nil, row.ID, "%s has no sample record", operation)

		response := own.SendJSON(operation.method, own.buildURLs(operation, row.ID)[0], own.buildBody(operation, row.Version))

		assert.Equal(t, http.StatusNotFound, response.Status, "%s: %s", operation, response.Body)
	}
}

func TestEveryOperation_IDOfAnotherSite_IsNotFound(t *testing.T) {
	company := seedTenant(t, newServer(t))
	workshopUser := company.createUserWithout(commonapi.PermissionSettingsManage, company.workshopID)
	checkedCount := 0

	for _, operation := range listPrivateOperations(t) {
		if !operation.hasID() || operation.Extensions["x-permission"] == string(commonapi.PermissionSettingsManage) {
			continue
		}
		row := company.findRow(operation.getTable())
		if row.SiteID == nil {
			continue
		}
		checkedCount++

		response := workshopUser.SendJSON(operation.method, company.buildURLs(operation, row.ID)[0], company.buildBody(operation, row.Version))

		assert.Equal(t, http.StatusNotFound, response.Status, "%s: %s", operation, response.Body)
	}
	assert.Positive(t, checkedCount)
}

func TestEveryWrite_BodyWithIDOfAnotherCompany_NeitherStoresNorReturnsIt(t *testing.T) {
	server := newServer(t)
	own, other := seedTenant(t, server), seedTenant(t, server)

	for _, operation := range listPrivateOperations(t) {
		for _, field := range listFields(operation.getBodySchema(), nil) {
			foreignID := other.findID(resolveTable(field.getName()))
			if field.schema.Format != "uuid" || foreignID == uuid.Nil {
				continue
			}

			response := own.sendWithField(operation, field, foreignID)

			assertNoServerError(t, response, "%s with %s", operation, field)
			if response.Status < http.StatusMultipleChoices {
				assert.NotContains(t, string(response.Body), foreignID.String(), "%s with %s", operation, field)
				assert.False(t, own.hasStored(foreignID), "%s with %s", operation, field)
			}
		}
	}
}

// hasStored reports whether any audited row of the tenant has ever held id.
func (n *tenant) hasStored(id uuid.UUID) bool {
	const sql = "SELECT EXISTS (SELECT FROM audit_entries WHERE company_id = $1 AND strpos(new_values::text, $2) > 0)"
	var hasStored bool
	require.NoError(n.t, n.Server.DB.Pool.QueryRow(n.t.Context(), sql, n.ID, id.String()).Scan(&hasStored))
	return hasStored
}
