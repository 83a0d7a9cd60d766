package reporting_test

import (
	"time"

	"github.com/google/uuid"

	"taktline/server/internal/apptest"
	"taktline/server/internal/catalog/catalogapi"
	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/reporting/reportingapi"
	"taktline/server/internal/sales/salesapi"
)

const day = 24 * time.Hour

type JSON = apptest.JSON

func getReport(client *apptest.Client, nameAndQuery string) reportingapi.Report {
	return apptest.Decode[reportingapi.Report](client.Get("/reports/" + nameAndQuery))
}

func getDashboard(client *apptest.Client) reportingapi.Dashboard {
	return apptest.Decode[reportingapi.Dashboard](client.Get("/dashboard"))
}

// createStockedItem returns an item that costs 4, with 100 in stock.
func createStockedItem(company *apptest.Company, sku string) catalogapi.Item {
	item := company.CreateItem(sku, JSON{"cost": "4"})
	company.AddStock(item.ID, "100")
	return item
}

// createOrder returns a new customer's confirmed order for qty at a price of 9.
func createOrder(company *apptest.Company, itemID uuid.UUID, qty string, overrides ...JSON) salesapi.SalesOrder {
	customer := company.CreatePartner(uuid.NewString())
	return company.CreateConfirmedSalesOrder(customer.ID, []JSON{apptest.BuildSalesLine(itemID, qty, "9")}, overrides...)
}

func sellItem(company *apptest.Company, itemID uuid.UUID, qty string) financeapi.Invoice {
	order := createOrder(company, itemID, qty)
	company.ShipLine(order, 0, qty)
	return apptest.Decode[financeapi.Invoice](company.Post("/invoices", JSON{"so_id": order.ID}))
}

func creditInvoice(company *apptest.Company, invoice financeapi.Invoice, qty string) {
	lines := []JSON{{"invoice_line_id": invoice.Lines[0].ID, "qty": qty}}
	company.Post("/credit-notes", JSON{"invoice_id": invoice.ID, "reason": "Damaged", "lines": lines}).RequireSuccess()
}

// createProduct returns an item made of one stocked component, in the given operations.
func createProduct(company *apptest.Company, operations ...JSON) catalogapi.Item {
	product := company.CreateItem("PRODUCT", JSON{"type": "finished"})
	company.ReleaseBom(product.ID, []JSON{apptest.BuildBomLine(createStockedItem(company, "PART").ID, "1")}, operations...)
	return product
}

func listValuesByLabel(report reportingapi.Report) map[string]string {
	values := map[string]string{}
	for _, row := range report.Data {
		values[row.Label] = row.Figure.Value.String()
	}
	return values
}
