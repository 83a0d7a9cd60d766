package sales_test

import (
	"testing"

	"github.com/google/uuid"

	"taktline/server/internal/apptest"
	"taktline/server/internal/sales/salesapi"
)

// fixture is a company with one customer and one item that costs 4 and has no stock.
type fixture struct {
	*apptest.Company
	customerID uuid.UUID
	itemID     uuid.UUID
}

func newFixture(t *testing.T, onboardingOverrides ...apptest.JSON) fixture {
	t.Helper()
	return buildFixture(apptest.NewCompany(t, onboardingOverrides...))
}

func buildFixture(company *apptest.Company) fixture {
	return fixture{
		Company:    company,
		customerID: company.CreatePartner("Acme").ID,
		itemID:     company.CreateItem("BIKE", apptest.JSON{"cost": "4"}).ID,
	}
}

// buildLines returns one line of the item at a price of 9.
func (f fixture) buildLines(qty string, overrides ...apptest.JSON) []apptest.JSON {
	return []apptest.JSON{apptest.BuildSalesLine(f.itemID, qty, "9").With(overrides...)}
}

func (f fixture) confirmOrder(qty string, overrides ...apptest.JSON) salesapi.SalesOrder {
	return f.CreateConfirmedSalesOrder(f.customerID, f.buildLines(qty), overrides...)
}

// reserveOrder adds qty to stock, and returns a confirmed order that has reserved it.
func (f fixture) reserveOrder(qty string) salesapi.SalesOrder {
	f.AddStock(f.itemID, qty)
	return f.RunSalesOrderCommand(f.confirmOrder(qty).ID, "reserve")
}

// amendOrder replaces the order's lines, at its current version.
func (f fixture) amendOrder(id uuid.UUID, lines []apptest.JSON, overrides ...apptest.JSON) *apptest.Response {
	body := f.BuildSalesOrder(f.customerID, lines).With(apptest.JSON{"version": f.GetSalesOrder(id).Version})
	return f.Put(formatOrderPath(id), body.With(overrides...))
}

// amendQty changes the quantity of an order's only line.
func (f fixture) amendQty(order salesapi.SalesOrder, qty string) *apptest.Response {
	return f.amendOrder(order.ID, f.buildLines(qty, apptest.JSON{"id": order.Lines[0].ID}))
}

func (f fixture) listOrders(query string) salesapi.SalesOrderPage {
	return apptest.Decode[salesapi.SalesOrderPage](f.Get("/sales-orders" + query))
}

func (f fixture) reverseShipment(id uuid.UUID) *apptest.Response {
	return f.Post("/shipments/"+id.String()+"/reverse", apptest.JSON{"reason": "Wrong order"})
}

func (f fixture) getOnHandQty() string { return f.GetItem(f.itemID).OnHandQty.String() }

func formatOrderPath(id uuid.UUID) string { return "/sales-orders/" + id.String() }
