package identity_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/sales/salesapi"
)

func buildOrderLines(company *apptest.Company) []apptest.JSON {
	return []apptest.JSON{{"item_id": company.CreateItem(uuid.NewString(), apptest.JSON{"type": "service"}).ID, "qty": "1", "price": "5"}}
}

func createSalesOrder(company *apptest.Company) salesapi.SalesOrder {
	return company.CreateConfirmedSalesOrder(company.CreatePartner(uuid.NewString()).ID, buildOrderLines(company))
}

func setNextSequence(company *apptest.Company, prefix string, nextSequence int) *apptest.Response {
	return company.Put("/number-sequences/"+prefix, apptest.JSON{"next_sequence": nextSequence})
}

func TestUpdateNumberSequence_NumbersTheNextDocument(t *testing.T) {
	company := apptest.NewCompany(t)

	setNextSequence(company, "SO", 420).RequireSuccess()

	assert.Equal(t, "SO-2027-0420", createSalesOrder(company).Number)
}

func TestUpdateNumberSequence_LowerValueThatIsStillFree_Succeeds(t *testing.T) {
	company := apptest.NewCompany(t)
	createSalesOrder(company)
	setNextSequence(company, "SO", 9000).RequireSuccess()

	setNextSequence(company, "SO", 2).RequireSuccess()

	assert.Equal(t, "SO-2027-0002", createSalesOrder(company).Number)
}

func TestUpdateNumberSequence_TakenNumber_NamesIt(t *testing.T) {
	company := apptest.NewCompany(t)
	createSalesOrder(company)

	problem := setNextSequence(company, "SO", 1).RequireProblem(http.StatusConflict, "number_taken")

	assert.Equal(t, "SO-2027-0001", problem.Values["number"])
}

func TestUpdateNumberSequence_InvoicesAfterTheFirst_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	order := createSalesOrder(company)
	company.ShipLine(order, 0, "1")
	company.Post("/invoices", apptest.JSON{"so_id": order.ID}).RequireSuccess()

	setNextSequence(company, "INV", 500).RequireProblem(http.StatusConflict, "sequence_started")
}
