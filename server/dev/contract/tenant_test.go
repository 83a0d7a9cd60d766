package contract_test

import (
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"taktline/server/dev/demo"
	"taktline/server/internal/apptest"
	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/platform/commonapi"
)

// historyDayCount is long enough for the demo to use both sites and to invoice.
const historyDayCount = 14

// tenant is a company with the demo factory's data. The embedded client is its admin.
type tenant struct {
	*apptest.Company
	t          *testing.T
	factory    *demo.Factory
	workshopID uuid.UUID
	// receiverURL is a local server, so that no webhook can leave the test.
	receiverURL string
}

func newServer(t *testing.T) *apptest.Server {
	t.Parallel()
	return apptest.NewServer(t, func(options *apptest.Options) {
		options.Config.WebhookAllowedNetworks = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	})
}

// seedHistory creates a company with master data and finished work at both sites.
func seedHistory(t *testing.T, server *apptest.Server) *tenant {
	logins, err := demo.ReadLogins("../../../dev/logins.json")
	require.NoError(t, err)
	for index := range logins.Users {
		logins.Users[index].Email = apptest.GenerateEmail()
	}
	factory := demo.NewFactory(t.Context(), server.Handler, server.Clock, logins)
	require.NoError(t, factory.SeedHistory(historyDayCount))

	anonymous := server.NewAnonymousClient()
	tokens := apptest.Decode[identityapi.Tokens](anonymous.Post("/auth/login", apptest.JSON{"email": logins.Users[0].Email, "password": logins.Password}))
	me := apptest.Decode[identityapi.Me](anonymous.WithHeader("Authorization", "Bearer "+tokens.AccessToken).Get("/me"))
	receiver := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(receiver.Close)
	company := &apptest.Company{Client: server.NewClient(me.ID), ID: me.Company.ID, SiteID: me.Sites[0].ID}
	return &tenant{Company: company, t: t, factory: factory, workshopID: me.Sites[1].ID, receiverURL: receiver.URL}
}

// seedTenant creates a company that has a record of every type.
func seedTenant(t *testing.T, server *apptest.Server) *tenant {
	seeded := seedHistory(t, server)
	require.NoError(t, seeded.factory.SeedCurrentWork())
	seeded.addIntegrationRecords()
	return seeded
}

func (n *tenant) addIntegrationRecords() {
	n.Post("/api-keys", apptest.JSON{"name": "Shop", "role_id": n.findID("roles"), "site_ids": []uuid.UUID{n.SiteID}}).RequireSuccess()
	n.Post("/webhooks", apptest.JSON{"url": n.receiverURL, "events": []string{"item.created"}}).RequireSuccess()
	n.CreateItem("ANNOUNCED")
}

// createUserWithout returns a user of siteID with every permission but one.
func (n *tenant) createUserWithout(permission commonapi.Permission, siteID uuid.UUID) *apptest.Client {
	var permissions []commonapi.Permission
	for _, granted := range apptest.Decode[identityapi.Me](n.Get("/me")).Permissions {
		if granted != permission {
			permissions = append(permissions, granted)
		}
	}
	name := "All but " + string(permission)
	n.Post("/roles", apptest.JSON{"name": name, "permissions": permissions}).RequireSuccess()
	return n.CreateUser(name, siteID)
}
