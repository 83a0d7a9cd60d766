package planning_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/dataexchange"
	"taktline/server/internal/dataexchange/dataexchangeapi"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/sales/salesapi"
)

type JSON = apptest.JSON

// testPlant has a PRODUCT that is made of 2 of a bought component, A. Its clock starts on a Wednesday.
type testPlant struct {
	*apptest.Company
	partnerID, productID, componentID uuid.UUID
}

func newPlant(t *testing.T, componentOverrides ...JSON) *testPlant {
	plant := &testPlant{Company: apptest.NewCompany(t)}
	plant.partnerID = plant.CreatePartner("Acme").ID
	plant.productID = plant.CreateItem("PRODUCT", JSON{"type": "finished"}).ID
	plant.componentID = plant.CreateItem("A", JSON{"supplier_id": plant.partnerID}.With(componentOverrides...)).ID
	plant.releaseBom()
	return plant
}

func (p *testPlant) releaseBom(operations ...JSON) {
	p.ReleaseBom(p.productID, []JSON{apptest.BuildBomLine(p.componentID, "2")}, operations...)
}

func (p *testPlant) sellItem(itemID uuid.UUID, qty string, dayOffset int) salesapi.SalesOrder {
	return p.CreateConfirmedSalesOrder(p.partnerID, []JSON{apptest.BuildSalesLine(itemID, qty, "10")}, JSON{"promised_date": p.GetDate(dayOffset)})
}

func (p *testPlant) buyComponent(qty string, dayOffset int) uuid.UUID {
	lines := []JSON{apptest.BuildPurchaseLine(p.componentID, qty, "3")}
	return p.CreateSentPurchaseOrder(p.partnerID, lines, JSON{"expected_date": p.GetDate(dayOffset)}).ID
}

// runMrp runs MRP with a horizon of 30 days.
func (p *testPlant) runMrp() planningapi.MrpSuggestionPage {
	run := apptest.Decode[planningapi.MrpRun](p.Post("/mrp-runs", JSON{"site_id": p.SiteID, "horizon_days": 30}))
	return apptest.Decode[planningapi.MrpSuggestionPage](p.Get("/mrp-suggestions?run_id=" + run.ID.String()))
}

func (p *testPlant) acceptSuggestions(suggestions ...planningapi.MrpSuggestion) *apptest.Response {
	return p.Post("/mrp-suggestions/accept", JSON{"ids": listIDs(suggestions)})
}

func (p *testPlant) explainSuggestion(suggestion planningapi.MrpSuggestion) planningapi.MrpExplanation {
	return apptest.Decode[planningapi.MrpExplanation](p.Get("/mrp-suggestions/" + suggestion.ID.String()))
}

func listIDs(suggestions []planningapi.MrpSuggestion) (ids []uuid.UUID) {
	for _, suggestion := range suggestions {
		ids = append(ids, suggestion.ID)
	}
	return ids
}

func describeSuggestions(page planningapi.MrpSuggestionPage) (descriptions []string) {
	for _, suggestion := range page.Data {
		descriptions = append(descriptions, fmt.Sprintf("%s %s %s", suggestion.Action, suggestion.Qty, suggestion.Sku))
	}
	return descriptions
}

func importFile(t testing.TB, company *apptest.Company, importType dataexchangeapi.ImportType, content []byte) {
	t.Helper()
	require.NoError(t, company.Transact(func(tx *database.Tx) error {
		_, err := dataexchange.ImportFile(t.Context(), tx, dataexchange.Request{Type: importType, Content: content})
		return err
	}))
}
