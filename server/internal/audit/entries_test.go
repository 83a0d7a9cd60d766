package audit_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/audit/auditapi"
	"taktline/server/internal/catalog/catalogapi"
	"taktline/server/internal/purchasing/purchasingapi"
)

func listEntries(client *apptest.Client, query string) []auditapi.AuditEntry {
	return apptest.Decode[auditapi.AuditEntryPage](client.Get("/audit-entries?" + query)).Data
}

func listHistory(client *apptest.Client, recordID uuid.UUID) []auditapi.AuditEntry {
	return listEntries(client, "record_id="+recordID.String())
}

func updateItem(company *apptest.Company, item catalogapi.Item, overrides apptest.JSON) {
	company.Put("/items/"+item.ID.String(), apptest.BuildItem(item.Sku).With(apptest.JSON{"version": item.Version}, overrides)).RequireSuccess()
}

func createPurchaseOrder(company *apptest.Company) purchasingapi.PurchaseOrder {
	lines := []apptest.JSON{{"item_id": company.CreateItem("BOLT").ID, "qty": "10", "price": "7.31"}}
	return company.CreatePurchaseOrder(company.CreatePartner("Acme").ID, lines)
}

func TestListEntries_Update_ShowsFromAndToOfEachChangedField(t *testing.T) {
	company := apptest.NewCompany(t)
	item := company.CreateItem("BOLT", apptest.JSON{"safety_stock": "10"})

	updateItem(company, item, apptest.JSON{"safety_stock": "999999999999.000001"})

	entry := listHistory(company.Client, item.ID)[0]
	expected := map[string]auditapi.AuditChange{"safety_stock": {Kind: "number", From: new("10"), To: new("999999999999.000001")}}
	assert.Equal(t, expected, entry.Diff)
	assert.Equal(t, "Admin", *entry.UserName)
}

func TestListEntries_Reference_ShowsTheNameOfADeletedRecordToo(t *testing.T) {
	company := apptest.NewCompany(t)
	former := company.CreatePartner("Former")
	item := company.CreateItem("BOLT", apptest.JSON{"supplier_id": former.ID})
	updateItem(company, item, apptest.JSON{"supplier_id": company.CreatePartner("Current").ID})
	company.Delete("/partners/" + former.ID.String()).RequireSuccess()

	actual := listHistory(company.Client, item.ID)[0].Diff["supplier_id"]

	assert.Equal(t, auditapi.AuditChange{Kind: "text", From: new("Former"), To: new("Current")}, actual)
}

func TestListEntries_Line_IsFiledUnderItsDocumentAndNamedAfterItsItem(t *testing.T) {
	company := apptest.NewCompany(t)
	order := createPurchaseOrder(company)

	entries := listHistory(company.Client, order.ID)

	line := entries[slices.IndexFunc(entries, func(entry auditapi.AuditEntry) bool { return entry.IsPart })]
	assert.Equal(t, order.Number, line.RecordLabel)
	assert.Equal(t, "BOLT", *line.PartLabel)
	assert.Equal(t, "7.31", *line.Diff["price"].To)
}

func TestListEntries_WithoutCostRead_OmitsPurchasePricesAndStockValues(t *testing.T) {
	company := apptest.NewCompany(t)
	order := createPurchaseOrder(company)
	company.Post("/purchase-orders/"+order.ID.String()+"/send", nil).RequireSuccess()
	company.ReceiveLine(order, 0, "10")
	auditor := company.CreateUserWithPermissions("audit.read", "po.read", "stock.read", "item.read")

	actual := string(auditor.Get("/audit-entries").Body)

	assert.Contains(t, actual, "stock_moves")
	assert.NotRegexp(t, `"(7\.31|73\.1)"`, actual)
}

func TestListEntries_WithoutCostRead_OmitsAnUpdateOfOnlyTheCost(t *testing.T) {
	company := apptest.NewCompany(t)
	item := company.CreateItem("BOLT", apptest.JSON{"cost": "3"})
	updateItem(company, item, apptest.JSON{"cost": "4"})

	entries := listHistory(company.CreateUser("Operator"), item.ID)

	require.Len(t, entries, 1)
	assert.NotContains(t, entries[0].Diff, "cost")
}

func TestListEntries_PasswordChange_HasNoValues(t *testing.T) {
	company := apptest.NewCompany(t)
	company.Put("/me/password", apptest.JSON{"current_password": apptest.Password, "password": "a new password"}).RequireSuccess()

	actual := listHistory(company.CreateUser("Admin"), company.UserID)[0].Diff

	assert.Equal(t, map[string]auditapi.AuditChange{"password_hash": {Kind: "secret"}}, actual)
}

func TestListEntries_AnotherSite_HidesItsDocumentsLinesAndMoves(t *testing.T) {
	company := apptest.NewCompany(t)
	auditor := company.CreateUser("Admin")
	lines := []apptest.JSON{{"item_id": company.CreateItem("BOLT").ID, "qty": "10", "price": "1"}}
	supplierID := company.CreatePartner("Acme").ID
	otherSite := company.CreateSite("North")
	expected := listEntries(auditor, "")

	company.ReceiveLine(company.CreateSentPurchaseOrder(supplierID, lines, apptest.JSON{"site_id": otherSite.ID}), 0, "10")

	assert.Equal(t, expected, listEntries(auditor, ""))
}

func TestListEntries_WholeLogWithoutAuditRead_IsForbidden(t *testing.T) {
	apptest.NewCompany(t).CreateUser("Operator").Get("/audit-entries").RequireProblem(http.StatusForbidden, "forbidden")
}

func TestListEntries_HistoryOfARecordThatTheRoleCannotRead_IsForbidden(t *testing.T) {
	company := apptest.NewCompany(t)

	company.CreateUser("Operator").Get("/audit-entries?record_id="+createPurchaseOrder(company).ID.String()).
		RequireProblem(http.StatusForbidden, "forbidden")
}

func TestListEntries_RecordOfAnotherCompany_HasNone(t *testing.T) {
	company := apptest.NewCompany(t)

	assert.Empty(t, listHistory(company.Client, company.Server.CreateCompany().CreateItem("BOLT").ID))
}

func TestListEntries_Search_MatchesTheDocumentNumber(t *testing.T) {
	company := apptest.NewCompany(t)
	order := createPurchaseOrder(company)

	assert.Equal(t, listHistory(company.Client, order.ID), listEntries(company.Client, "q="+strings.ToLower(order.Number)))
}

func TestListEntries_Search_FindsADeletedRecord(t *testing.T) {
	company := apptest.NewCompany(t)
	former := company.CreatePartner("Former")
	company.Delete("/partners/" + former.ID.String()).RequireSuccess()

	actual := listEntries(company.Client, "q=former")

	require.Len(t, actual, 2)
	assert.Equal(t, auditapi.AuditActionDelete, actual[0].Action)
}

func TestListEntries_Search_FindsARenamedItemByItsOldSku(t *testing.T) {
	company := apptest.NewCompany(t)
	item := company.CreateItem("BOLT", apptest.JSON{"name": "Fastener"})
	updateItem(company, item, apptest.JSON{"sku": "SCREW"})

	assert.Equal(t, listHistory(company.Client, item.ID), listEntries(company.Client, "q=bolt"))
}

func TestListEntries_UserFilter_KeepsThatUsersChanges(t *testing.T) {
	company := apptest.NewCompany(t)
	buyer := company.CreateUser("Buyer")
	buyer.Post("/items", apptest.BuildItem("NUT")).RequireSuccess()
	company.CreateItem("BOLT")

	entries := listEntries(company.Client, "user_id="+buyer.UserID.String())

	require.Len(t, entries, 1)
	assert.Equal(t, "NUT", entries[0].RecordLabel)
}

func TestListEntries_DateFilter_UsesTheSitesTimezone(t *testing.T) {
	company := apptest.NewCompany(t, apptest.JSON{"timezone": "Pacific/Auckland"})
	company.CreateItem("BOLT")

	assert.Len(t, listEntries(company.Client, "record_type=item&from_date=2027-03-11&to_date=2027-03-11"), 1)
	assert.Empty(t, listEntries(company.Client, "record_type=item&to_date=2027-03-10"))
}

func TestListEntries_Cursor_ContinuesWithOlderEntries(t *testing.T) {
	company := apptest.NewCompany(t)
	firstPage := apptest.Decode[auditapi.AuditEntryPage](company.Get("/audit-entries?limit=3"))

	assert.Equal(t, listEntries(company.Client, "")[3:], listEntries(company.Client, "cursor="+*firstPage.NextCursor))
}

func TestListEntries_NextDocumentNumberIsSet_ShowsInTheCompanysHistory(t *testing.T) {
	company := apptest.NewCompany(t)

	company.Put("/number-sequences/INV", apptest.JSON{"next_sequence": 500}).RequireSuccess()

	assert.Equal(t, "INV-2027-0500", *listHistory(company.Client, company.ID)[0].Diff["last_set_number"].To)
}

func TestListEntries_DeletedWebhook_IsNamedByItsHostAlone(t *testing.T) {
	company := apptest.NewCompany(t)
	body := apptest.JSON{"url": "https://receiver.example/token", "events": []string{"item.created"}}
	webhookID := apptest.Decode[struct{ ID uuid.UUID }](company.Post("/webhooks", body)).ID

	company.Delete("/webhooks/" + webhookID.String()).RequireSuccess()

	assert.Equal(t, "receiver.example", listHistory(company.Client, webhookID)[0].RecordLabel)
}
