package quality_test

import (
	"fmt"
	"net/url"

	"github.com/google/uuid"

	"taktline/server/internal/apptest"
	"taktline/server/internal/quality/qualityapi"
)

type JSON = apptest.JSON

// createStockedItem returns an item with 30 ea of lot L1, valued at 2 each.
func createStockedItem(company *apptest.Company) uuid.UUID {
	item := company.CreateItem("HUB", JSON{"cost": "2"})
	company.AddStock(item.ID, "30")
	return item.ID
}

func buildTemplatePath(itemID uuid.UUID) string {
	return "/items/" + itemID.String() + "/inspection-template"
}

func buildDiameterCheck() JSON {
	return JSON{"name": "Diameter", "kind": "measurement", "unit": "mm", "min": "9.8", "max": "10.2"}
}

// startDiameterInspection returns the pending inspection of a stocked item whose template allows 9.8 to 10.2.
func startDiameterInspection(company *apptest.Company) qualityapi.Inspection {
	itemID := createStockedItem(company)
	company.Put(buildTemplatePath(itemID), JSON{"version": 1, "checks": []JSON{buildDiameterCheck()}}).RequireSuccess()
	return company.StartInspection(itemID, "L1")
}

func buildDiameterResult(value string) JSON {
	return JSON{"results": []JSON{{"name": "Diameter", "value": value}}}
}

func completeInspection(company *apptest.Company, id uuid.UUID, body JSON) *apptest.Response {
	return company.Post("/inspections/"+id.String()+"/complete", body)
}

func listInspections(company *apptest.Company, query string) []qualityapi.Inspection {
	return apptest.Decode[qualityapi.InspectionPage](company.Get("/inspections?" + query)).Data
}

func listNonConformances(company *apptest.Company, query string) []qualityapi.NonConformance {
	return apptest.Decode[qualityapi.NonConformancePage](company.Get("/non-conformances?" + query)).Data
}

func runDisposition(client *apptest.Client, id uuid.UUID, command string) *apptest.Response {
	return client.Post("/non-conformances/"+id.String()+"/"+command, JSON{})
}

func getQuarantineQty(company *apptest.Company, itemID uuid.UUID) string {
	return company.GetItem(itemID).QuarantineQty.String()
}

func formatLotQuery(itemID uuid.UUID, lot string) string {
	return "?" + url.Values{"item_id": {itemID.String()}, "lot": {lot}}.Encode()
}

func getTrace(client *apptest.Client, itemID uuid.UUID, lot string) qualityapi.LotTrace {
	return apptest.Decode[qualityapi.LotTrace](client.Get("/lot-traces" + formatLotQuery(itemID, lot)))
}

// recallFirstLot recalls lot L1.
func recallFirstLot(client *apptest.Client, itemID uuid.UUID) qualityapi.Recall {
	return apptest.Decode[qualityapi.Recall](client.Post("/recalls", JSON{"item_id": itemID, "lot": "L1", "reason": "Cracks"}))
}

// createProduct returns an item that takes one of componentID.
func createProduct(company *apptest.Company, sku string, componentID uuid.UUID) uuid.UUID {
	item := company.CreateItem(sku, JSON{"type": "finished"})
	company.ReleaseBom(item.ID, []JSON{apptest.BuildBomLine(componentID, "1")})
	return item.ID
}

// produceLot runs a whole work order, whose output is lot.
func produceLot(company *apptest.Company, itemID uuid.UUID, qty, lot string, overrides ...JSON) {
	company.BookOperation(company.ReleaseWorkOrder(itemID, qty, overrides...), "complete", qty, JSON{"lot": lot})
}

func shipLot(company *apptest.Company, customerID, itemID uuid.UUID, qty, lot string, overrides ...JSON) {
	order := company.CreateConfirmedSalesOrder(customerID, []JSON{apptest.BuildSalesLine(itemID, qty, "5")}, overrides...)
	company.ShipLine(order, 0, qty, JSON{"lot": lot})
}

func transferLot(company *apptest.Company, itemID uuid.UUID, qty, lot string, fromLocationID, toLocationID uuid.UUID) {
	company.Post("/stock-transfers", JSON{
		"item_id": itemID, "qty": qty, "lot": lot, "from_location_id": fromLocationID, "to_location_id": toLocationID,
	}).RequireSuccess()
}

// formatSteps returns each step as "<depth> <kind> <lot> <qty>".
func formatSteps(steps []qualityapi.TraceStep) []string {
	lines := make([]string, len(steps))
	for index, step := range steps {
		lines[index] = fmt.Sprint(step.Depth, " ", step.Kind, " ", step.Lot, " ", step.Qty)
	}
	return lines
}
