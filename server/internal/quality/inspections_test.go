package quality_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/quality/qualityapi"
)

func TestCreateInspection_QuarantinesTheLot(t *testing.T) {
	company := apptest.NewCompany(t)

	inspection := startDiameterInspection(company)

	assert.Equal(t, "30", getQuarantineQty(company, inspection.ItemID))
}

func TestCreateInspection_MoreThanTheLotHolds_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	body := JSON{"site_id": company.SiteID, "item_id": createStockedItem(company), "lot": "L1", "qty": "31"}

	problem := company.Post("/inspections", body).RequireProblem(http.StatusConflict, "exceeds_lot_stock")

	assert.Equal(t, "30", problem.Values["on_hand_qty"])
}

func TestCompleteInspection_AboveMax_KeepsTheQuarantineAndOpensANonConformance(t *testing.T) {
	company := apptest.NewCompany(t)
	inspection := startDiameterInspection(company)

	actual := apptest.Decode[qualityapi.Inspection](completeInspection(company, inspection.ID, buildDiameterResult("10.4")))

	assert.Equal(t, qualityapi.InspectionStatusFailed, actual.Status)
	assert.Equal(t, "30", getQuarantineQty(company, inspection.ItemID))
	findings := listNonConformances(company, "status=open")
	require.Len(t, findings, 1)
	assert.Equal(t, "Diameter: 10.4 mm, above the maximum of 10.2", findings[0].Description)
}

func TestCompleteInspection_OnALimit_PassesAndReleasesTheLot(t *testing.T) {
	for _, value := range []string{"9.8", "10.2"} {
		t.Run(value, func(t *testing.T) {
			company := apptest.NewCompany(t)
			inspection := startDiameterInspection(company)

			actual := apptest.Decode[qualityapi.Inspection](completeInspection(company, inspection.ID, buildDiameterResult(value)))

			assert.Equal(t, qualityapi.InspectionStatusPassed, actual.Status)
			assert.Equal(t, "0", getQuarantineQty(company, inspection.ItemID))
		})
	}
}

func TestCompleteInspection_RequestLimitsAndVerdict_DoNotOverrideTheTemplate(t *testing.T) {
	company := apptest.NewCompany(t)
	inspection := startDiameterInspection(company)
	body := JSON{"results": []JSON{{"name": "Diameter", "min": "0", "max": "99", "value": "10.4", "pass": true}}}

	actual := apptest.Decode[qualityapi.Inspection](completeInspection(company, inspection.ID, body))

	assert.Equal(t, qualityapi.InspectionStatusFailed, actual.Status)
}

func TestCompleteInspection_WithoutTemplate_AppliesTheRequestLimits(t *testing.T) {
	company := apptest.NewCompany(t)
	inspection := company.StartInspection(createStockedItem(company), "L1")

	finding := company.FailInspection(inspection.ID, JSON{"results": []JSON{{"name": "Offset", "min": "-0.5", "value": "-0.6"}}})

	assert.Equal(t, "Offset: -0.6, below the minimum of -0.5", finding.Description)
}

func TestCompleteInspection_InvalidInput_NamesTheField(t *testing.T) {
	company := apptest.NewCompany(t)
	inspection := startDiameterInspection(company)
	cases := []struct {
		field string
		body  JSON
	}{
		{"results.0.value", JSON{"results": []JSON{{"name": "Diameter", "pass": true}}}},
		{"results", JSON{"results": []JSON{{"name": "Surface", "pass": true}}}},
		{"results.1.pass", JSON{"results": []JSON{{"name": "Diameter", "value": "10"}, {"name": "Surface"}}}},
		{"results.1.name", JSON{"results": []JSON{{"name": "Diameter", "value": "11"}, {"name": "Diameter", "value": "10"}}}},
		{"rejected_qty", buildDiameterResult("11").With(JSON{"rejected_qty": "31"})},
		{"rejected_qty", buildDiameterResult("11").With(JSON{"rejected_qty": "0"})},
		{"rejected_qty", buildDiameterResult("11").With(JSON{"rejected_qty": "1.5"})},
		{"rejected_qty", buildDiameterResult("10").With(JSON{"rejected_qty": "1"})},
	}

	for _, invalid := range cases {
		completeInspection(company, inspection.ID, invalid.body).RequireInvalidField(invalid.field)
	}

	assert.Len(t, listInspections(company, "status=pending"), 1)
}

func TestCompleteInspection_PartialRejection_ReleasesTheRest(t *testing.T) {
	company := apptest.NewCompany(t)
	itemID := createStockedItem(company)

	finding := company.FailInspection(company.StartInspection(itemID, "L1").ID, JSON{"rejected_qty": "8"})

	assert.Equal(t, "8", finding.Qty.String())
	assert.Equal(t, "22", company.GetItem(itemID).AvailableQty.String())
}

func TestCompleteInspection_Concurrently_OpensOneNonConformance(t *testing.T) {
	company := apptest.NewCompany(t)
	inspection := startDiameterInspection(company)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { completeInspection(company, inspection.ID, buildDiameterResult("11")) })
	}
	group.Wait()

	assert.Len(t, listNonConformances(company, ""), 1)
}

func TestUpdateInspection_SavesReadingsAndStaysPending(t *testing.T) {
	company := apptest.NewCompany(t)
	inspection := startDiameterInspection(company)

	company.Put("/inspections/"+inspection.ID.String(), buildDiameterResult("10.4").With(JSON{"version": inspection.Version})).RequireSuccess()

	assert.Equal(t, "10.4", listInspections(company, "status=pending")[0].Results[0].Value.String())
}

func TestCancelInspection_StartedByHand_ReleasesTheLot(t *testing.T) {
	company := apptest.NewCompany(t)
	inspection := startDiameterInspection(company)

	company.Post("/inspections/"+inspection.ID.String()+"/cancel", nil).RequireSuccess()

	assert.Equal(t, "0", getQuarantineQty(company, inspection.ItemID))
}

func TestListInspections_Done_ListsPassedAndFailedWithCounts(t *testing.T) {
	company := apptest.NewCompany(t)
	passed := startDiameterInspection(company)
	completeInspection(company, passed.ID, buildDiameterResult("10")).RequireSuccess()
	completeInspection(company, company.StartInspection(passed.ItemID, "L1").ID, buildDiameterResult("11")).RequireSuccess()
	company.StartInspection(passed.ItemID, "L1")

	page := apptest.Decode[qualityapi.InspectionPage](company.Get("/inspections?status=done"))

	assert.Len(t, page.Data, 2)
	assert.Equal(t, &qualityapi.InspectionSummary{PendingCount: 1, PassedCount: 1, FailedCount: 1}, page.Summary)
}
