package engineering_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/engineering/engineeringapi"
)

func TestCreateBom_InvalidContent_NamesTheField(t *testing.T) {
	company := apptest.NewCompany(t)
	wheel, rim := company.CreateItem("WHEEL"), company.CreateItem("RIM")
	operation := apptest.BuildBomOperation(10, company.CreateWorkCentre("Lacing").ID, "5")
	overridesByField := map[string]apptest.JSON{
		"item_id":          {"item_id": company.CreateItem("FREIGHT", apptest.JSON{"type": "service"}).ID},
		"lines":            {"lines": []apptest.JSON{}},
		"lines.0.qty_per":  {"lines": []apptest.JSON{apptest.BuildBomLine(rim.ID, "0")}},
		"operations.1.seq": {"operations": []apptest.JSON{operation, operation}},
	}

	for field, overrides := range overridesByField {
		company.Post("/boms", apptest.JSON{"item_id": wheel.ID, "lines": buildLines(rim.ID)}.With(overrides)).RequireInvalidField(field)
	}
}

func TestCreateBom_UnknownWorkCentre_NamesTheField(t *testing.T) {
	company := apptest.NewCompany(t)
	operations := []apptest.JSON{apptest.BuildBomOperation(10, uuid.New(), "5")}

	response := company.Post("/boms", apptest.JSON{"item_id": company.CreateItem("WHEEL").ID, "lines": buildLines(), "operations": operations})

	assert.Equal(t, "operations.0.work_centre_id", response.RequireProblem(http.StatusNotFound, "not_found").Errors[0].Field)
}

func TestUpdateBom_Draft_ReplacesItsLines(t *testing.T) {
	company := apptest.NewCompany(t)
	wheel, rim, tyre := company.CreateItem("WHEEL"), company.CreateItem("RIM"), company.CreateItem("TYRE")
	draft := company.CreateBom(wheel.ID, buildLines(rim.ID))

	response := company.Put("/boms/"+draft.ID.String(), apptest.JSON{"item_id": wheel.ID, "lines": buildLines(tyre.ID), "version": 1})

	actual := apptest.Decode[engineeringapi.Bom](response)
	require.Len(t, actual.Lines, 1)
	assert.Equal(t, "TYRE", actual.Lines[0].Sku)
}

func TestUpdateBom_Released_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	wheel, rim := company.CreateItem("WHEEL"), company.CreateItem("RIM")
	released := company.ReleaseBom(wheel.ID, buildLines(rim.ID))

	response := company.Put("/boms/"+released.ID.String(), apptest.JSON{"item_id": wheel.ID, "lines": buildLines(rim.ID), "version": released.Version})

	response.RequireProblem(http.StatusConflict, "invalid_status")
}

func TestDeleteBom_Released_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	released := company.ReleaseBom(company.CreateItem("WHEEL").ID, buildLines(company.CreateItem("RIM").ID))

	company.Delete("/boms/"+released.ID.String()).RequireProblem(http.StatusConflict, "invalid_status")
}

func TestGetBom_RollsUpMaterialScrapAndRoutingThroughAllLevels(t *testing.T) {
	company := apptest.NewCompany(t)
	bike, wheel := company.CreateItem("BIKE"), company.CreateItem("WHEEL", apptest.JSON{"cost": "999"})
	spoke := company.CreateItem("SPOKE", apptest.JSON{"cost": "0.5"})
	bench := company.CreateWorkCentre("Bench", apptest.JSON{"hourly_rate": "30"})
	spokeLine := apptest.BuildBomLine(spoke.ID, "20").With(apptest.JSON{"scrap_pct": "10"})
	wheelBom := company.ReleaseBom(wheel.ID, []apptest.JSON{spokeLine}, apptest.BuildBomOperation(10, bench.ID, "8"))

	actual := company.CreateBom(bike.ID, []apptest.JSON{apptest.BuildBomLine(wheel.ID, "2")}, apptest.BuildBomOperation(10, bench.ID, "10"))

	assert.Equal(t, "15", actual.Lines[0].UnitCost.String())
	assert.Equal(t, "35", actual.RolledUpCost.String())
	require.Len(t, actual.Subassemblies, 1)
	assert.Equal(t, wheelBom.ID, actual.Subassemblies[0].BomID)
}

func TestGetBom_WithoutCostRead_HasNoCostField(t *testing.T) {
	company := apptest.NewCompany(t)
	operation := apptest.BuildBomOperation(10, company.CreateWorkCentre("Bench").ID, "8")
	bom := company.ReleaseBom(company.CreateItem("WHEEL").ID, buildLines(company.CreateItem("RIM").ID), operation)

	response := company.CreateUser("Operator").Get("/boms/" + bom.ID.String())

	response.RequireSuccess()
	assert.NotContains(t, string(response.Body), "cost")
}

func TestListBoms_ByComponent_ListsWhereItIsUsed(t *testing.T) {
	company := apptest.NewCompany(t)
	spoke, rim := company.CreateItem("SPOKE"), company.CreateItem("RIM")
	company.ReleaseBom(company.CreateItem("WHEEL").ID, []apptest.JSON{apptest.BuildBomLine(spoke.ID, "36")})
	company.ReleaseBom(company.CreateItem("HOOP").ID, buildLines(rim.ID))

	page := apptest.Decode[engineeringapi.BomPage](company.Get("/boms?component_id=" + spoke.ID.String()))

	require.Len(t, page.Data, 1)
	assert.Equal(t, "WHEEL", page.Data[0].Sku)
	assert.Equal(t, "36", page.Data[0].ComponentQtyPer.String())
}

func TestListBoms_PagesThroughRevisionsNewestFirst(t *testing.T) {
	company := apptest.NewCompany(t)
	wheel, rim := company.CreateItem("WHEEL"), company.CreateItem("RIM")
	for range 3 {
		company.ReleaseBom(wheel.ID, buildLines(rim.ID))
	}

	firstPage := apptest.Decode[engineeringapi.BomPage](company.Get("/boms?limit=2"))
	secondPage := apptest.Decode[engineeringapi.BomPage](company.Get("/boms?limit=2&cursor=" + *firstPage.NextCursor))

	require.Len(t, secondPage.Data, 1)
	assert.Equal(t, []int32{3, 2, 1}, []int32{firstPage.Data[0].Revision, firstPage.Data[1].Revision, secondPage.Data[0].Revision})
}

func TestGetBomDifferences_ListsOnlyAddedChangedAndRemovedLines(t *testing.T) {
	company := apptest.NewCompany(t)
	wheel := company.CreateItem("WHEEL")
	hub, spoke, tube, sealant := company.CreateItem("HUB"), company.CreateItem("SPOKE"), company.CreateItem("TUBE"), company.CreateItem("SEALANT")
	company.ReleaseBom(wheel.ID, buildLines(hub.ID, spoke.ID, tube.ID))
	draft := company.CreateBom(wheel.ID, append(buildLines(hub.ID, sealant.ID), apptest.BuildBomLine(spoke.ID, "32")))

	changes := apptest.Decode[engineeringapi.BomDifferences](company.Get("/boms/" + draft.ID.String() + "/differences")).Lines

	require.Len(t, changes, 3)
	assert.Nil(t, changes[0].Before)
	assert.Equal(t, "SEALANT", changes[0].After.Sku)
	assert.Equal(t, []string{"1", "32"}, []string{changes[1].Before.QtyPer.String(), changes[1].After.QtyPer.String()})
	assert.Equal(t, "TUBE", changes[2].Before.Sku)
	assert.Nil(t, changes[2].After)
}

func TestGetBomDifferences_ChangedMinutes_ListsTheOperation(t *testing.T) {
	company := apptest.NewCompany(t)
	wheel, bench := company.CreateItem("WHEEL"), company.CreateWorkCentre("Bench")
	company.ReleaseBom(wheel.ID, nil, apptest.BuildBomOperation(10, bench.ID, "8"), apptest.BuildBomOperation(20, bench.ID, "2"))
	draft := company.CreateBom(wheel.ID, nil, apptest.BuildBomOperation(10, bench.ID, "8"), apptest.BuildBomOperation(20, bench.ID, "3"))

	changes := apptest.Decode[engineeringapi.BomDifferences](company.Get("/boms/" + draft.ID.String() + "/differences")).Operations

	require.Len(t, changes, 1)
	assert.EqualValues(t, 20, changes[0].After.Seq)
}
