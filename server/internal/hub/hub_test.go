package hub_test

import (
	"context"
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/tasks/tasksapi"
)

const (
	readTimeout           = 20 * time.Second
	statusUnauthenticated = websocket.StatusCode(4401)
)

type message map[string]string

type listener struct {
	t          *testing.T
	connection *websocket.Conn
}

func dialHub(t *testing.T, server *apptest.Server, origin string) (*websocket.Conn, error) {
	server.StartBackground()
	httpServer := httptest.NewServer(server.Handler)
	t.Cleanup(httpServer.Close)
	options := &websocket.DialOptions{HTTPHeader: http.Header{"Origin": {origin}}}
	connection, _, err := websocket.Dial(t.Context(), httpServer.URL+"/hub", options) //nolint:bodyclose // Dial closes it.
	if err == nil {
		t.Cleanup(func() { _ = connection.CloseNow() })
	}
	return connection, err
}

func greetHub(t *testing.T, server *apptest.Server, token string) listener {
	connection, err := dialHub(t, server, "")
	require.NoError(t, err)
	require.NoError(t, wsjson.Write(t.Context(), connection, message{"access_token": token}))
	return listener{t, connection}
}

func connectUser(t *testing.T, user *apptest.Client) listener {
	connected := greetHub(t, user.Server, user.GetAccessToken())
	require.Equal(t, message{"type": "ready"}, connected.requireMessage())
	return connected
}

func (l listener) readMessage() (received message, err error) {
	ctx, cancel := context.WithTimeout(l.t.Context(), readTimeout)
	defer cancel()
	err = wsjson.Read(ctx, l.connection, &received)
	return received, err
}

func (l listener) requireMessage() message {
	received, err := l.readMessage()
	require.NoError(l.t, err)
	return received
}

func (l listener) readCloseStatus() websocket.StatusCode {
	_, err := l.readMessage()
	return websocket.CloseStatus(err)
}

func publishChange(t *testing.T, company *apptest.Company, recordType commonapi.RecordType, id, siteID uuid.UUID) {
	require.NoError(t, company.Transact(func(tx *database.Tx) error {
		tx.Publish(recordType, event.Updated, id, siteID)
		return nil
	}))
}

// requireNothingAnnounced relies on delivery in commit order: the next message must be about a new item.
func (l listener) requireNothingAnnounced(company *apptest.Company) {
	marker := company.CreateItem(uuid.NewString())
	require.Equal(l.t, marker.ID.String(), l.requireMessage()["id"])
}

func TestHub_ChangedRecord_IsAnnouncedWithItsDashboard(t *testing.T) {
	company := apptest.NewCompany(t)
	operator, id := connectUser(t, company.CreateUser("Operator")), uuid.New()

	publishChange(t, company, commonapi.RecordTypeWorkOrder, id, company.SiteID)

	siteID := company.SiteID.String()
	assert.Equal(t, message{"type": "record.changed", "record_type": "work_order", "id": id.String(), "site_id": siteID}, operator.requireMessage())
	assert.Equal(t, message{"type": "dashboard.changed", "site_id": siteID}, operator.requireMessage())
}

func TestHub_ChangeInAnotherProcess_IsAnnounced(t *testing.T) {
	company := apptest.NewCompany(t)
	second := apptest.NewServer(t, func(options *apptest.Options) { options.Config.DatabaseURL = company.Server.Config.DatabaseURL })
	admin := connectUser(t, second.NewClient(company.UserID))

	item := company.CreateItem("BOLT")

	assert.Equal(t, item.ID.String(), admin.requireMessage()["id"])
}

func TestHub_TypeThatTheRoleCannotRead_IsNotAnnounced(t *testing.T) {
	company := apptest.NewCompany(t)
	operator := connectUser(t, company.CreateUser("Operator"))

	publishChange(t, company, commonapi.RecordTypeSalesOrder, uuid.New(), company.SiteID)

	operator.requireNothingAnnounced(company)
}

func TestHub_DocumentOfAnUnreadableRecord_IsNotAnnounced(t *testing.T) {
	company := apptest.NewCompany(t)
	link := apptest.JSON{"ref_type": "partner", "ref_id": company.CreatePartner("Acme").ID}
	operator := connectUser(t, company.CreateUser("Operator"))

	company.UploadDocument("contract.txt", []byte("terms"), link).RequireSuccess()

	operator.requireNothingAnnounced(company)
}

func TestHub_DocumentOfAReadableRecord_IsAnnounced(t *testing.T) {
	company := apptest.NewCompany(t)
	link := apptest.JSON{"ref_type": "item", "ref_id": company.CreateItem("WHEEL").ID}
	operator := connectUser(t, company.CreateUser("Operator"))

	company.UploadDocument("drawing.txt", []byte("lines"), link).RequireSuccess()

	assert.Equal(t, "document", operator.requireMessage()["record_type"])
}

// createTaskOf returns the path of a task that only assignee and the admin may read.
func createTaskOf(company *apptest.Company, assignee *apptest.Client) string {
	body := apptest.JSON{"title": "Sweep", "due": company.GetDate(0), "assignee_id": assignee.UserID}
	return "/tasks/" + apptest.Decode[tasksapi.Task](company.Post("/tasks", body)).ID.String()
}

func TestHub_DeletedTask_IsAnnouncedWithoutItsID(t *testing.T) {
	company := apptest.NewCompany(t)
	assignee := company.CreateUser("Operator")
	path := createTaskOf(company, assignee)
	operator := connectUser(t, assignee)

	company.Delete(path).RequireSuccess()

	assert.Equal(t, message{"type": "record.changed", "record_type": "task"}, operator.requireMessage())
}

func TestHub_ReassignedTask_IsAnnouncedToItsFormerAssignee(t *testing.T) {
	company := apptest.NewCompany(t)
	assignee := company.CreateUser("Operator")
	path := createTaskOf(company, assignee)
	operator := connectUser(t, assignee)

	company.Post(path+"/reassign", apptest.JSON{"assignee_id": company.UserID}).RequireSuccess()

	assert.Equal(t, message{"type": "record.changed", "record_type": "task"}, operator.requireMessage())
}

func TestHub_RecordOfAnotherSite_IsNotAnnounced(t *testing.T) {
	company := apptest.NewCompany(t)
	otherSite := company.CreateSite("Second plant")
	operator := connectUser(t, company.CreateUser("Operator"))

	publishChange(t, company, commonapi.RecordTypeWorkOrder, uuid.New(), otherSite.ID)

	operator.requireNothingAnnounced(company)
}

func TestHub_RecordOfAnotherCompany_IsNotAnnounced(t *testing.T) {
	company := apptest.NewCompany(t)
	admin := connectUser(t, company.Client)

	company.Server.CreateCompany().CreateItem("BOLT")

	admin.requireNothingAnnounced(company)
}

func TestHub_RolledBackTransaction_IsNotAnnounced(t *testing.T) {
	company := apptest.NewCompany(t)
	admin := connectUser(t, company.Client)

	require.Error(t, company.Transact(func(tx *database.Tx) error {
		tx.Publish(commonapi.RecordTypeItem, event.Updated, uuid.New(), uuid.Nil)
		return errors.New("refused")
	}))

	admin.requireNothingAnnounced(company)
}

func TestHub_DeactivatedUser_IsDisconnected(t *testing.T) {
	company := apptest.NewCompany(t)
	user := company.CreateUser("Operator")
	operator := connectUser(t, user)

	company.Post("/users/"+user.UserID.String()+"/deactivate", nil).RequireSuccess()

	assert.Equal(t, statusUnauthenticated, operator.readCloseStatus())
}

func TestHub_ExpiredToken_IsDisconnected(t *testing.T) {
	company := apptest.NewCompany(t)
	admin := connectUser(t, company.Client)

	company.Server.Clock.Advance(24 * time.Hour)
	company.CreateItem("BOLT")

	assert.Equal(t, statusUnauthenticated, admin.readCloseStatus())
}

func TestHub_InvalidToken_IsDisconnected(t *testing.T) {
	t.Parallel()

	assert.Equal(t, statusUnauthenticated, greetHub(t, apptest.NewServer(t), "invalid").readCloseStatus())
}

func allowOfficeOrigin(options *apptest.Options) {
	options.Config.BrowserOrigins = []string{"https://office.example"}
}

func TestHub_ListedOrigin_IsAccepted(t *testing.T) {
	t.Parallel()

	_, err := dialHub(t, apptest.NewServer(t, allowOfficeOrigin), "https://office.example")

	assert.NoError(t, err)
}

func TestHub_UnlistedOrigin_IsRefused(t *testing.T) {
	t.Parallel()

	_, err := dialHub(t, apptest.NewServer(t, allowOfficeOrigin), "https://other.example")

	assert.ErrorContains(t, err, "403")
}
