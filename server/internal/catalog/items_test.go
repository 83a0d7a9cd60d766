package catalog_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/catalog/catalogapi"
)

func listSkus(page catalogapi.ItemPage) []string {
	skus := make([]string, len(page.Data))
	for index, item := range page.Data {
		skus[index] = item.Sku
	}
	return skus
}

func TestCreateItem_DerivesHasIntegerQtyFromUnit(t *testing.T) {
	company := apptest.NewCompany(t)

	assert.True(t, company.CreateItem("BOLT", apptest.JSON{"unit": "PCS"}).HasIntegerQty)
	assert.False(t, company.CreateItem("RESIN", apptest.JSON{"unit": "kg"}).HasIntegerQty)
}

func TestCreateItem_DuplicateSkuInAnotherCase_NamesTheField(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateItem("BOLT")

	problem := company.Post("/items", apptest.BuildItem("bolt")).RequireProblem(http.StatusConflict, "duplicate")

	assert.Equal(t, "sku", problem.Errors[0].Field)
}

func TestCreateItem_UnknownSupplier_NamesTheField(t *testing.T) {
	company := apptest.NewCompany(t)

	response := company.Post("/items", apptest.BuildItem("BOLT").With(apptest.JSON{"supplier_id": uuid.New()}))

	assert.Equal(t, "supplier_id", response.RequireProblem(http.StatusNotFound, "not_found").Errors[0].Field)
}

func TestCreateItem_InvalidValue_NamesTheFieldAndCreatesNothing(t *testing.T) {
	company := apptest.NewCompany(t)
	invalidValues := apptest.JSON{
		"name": "  ", "unit": "e\x00a", "type": "gadget", "safety_stock": "-1", "price": "1234567890123",
		"cost": "0.1234567", "reorder_point": 5, "lead_time_days": 1.5,
	}

	for field, value := range invalidValues {
		company.Post("/items", apptest.BuildItem("BOLT").With(apptest.JSON{field: value})).RequireInvalidField(field)
	}

	assert.Empty(t, apptest.Decode[catalogapi.ItemPage](company.Get("/items")).Data)
}

func TestUpdateItem_StaleVersion_KeepsTheFirstEdit(t *testing.T) {
	company := apptest.NewCompany(t)
	item := company.CreateItem("BOLT")
	body := apptest.BuildItem("BOLT").With(apptest.JSON{"version": item.Version})
	company.Put("/items/"+item.ID.String(), body.With(apptest.JSON{"name": "First"})).RequireSuccess()

	response := company.Put("/items/"+item.ID.String(), body.With(apptest.JSON{"name": "Second"}))

	response.RequireProblem(http.StatusConflict, "version_conflict")
	assert.Equal(t, "First", company.GetItem(item.ID).Name)
}

func TestUpdateItem_WithoutCostRead_KeepsTheCost(t *testing.T) {
	company := apptest.NewCompany(t)
	item := company.CreateItem("BOLT", apptest.JSON{"cost": "0.25"})
	storekeeper := company.CreateUser("Storekeeper")

	actual := apptest.Decode[catalogapi.Item](
		storekeeper.Put("/items/"+item.ID.String(), apptest.BuildItem("BOLT").With(apptest.JSON{"version": item.Version})))

	assert.Nil(t, actual.Cost)
	assert.Equal(t, "0.25", company.GetItem(item.ID).Cost.String())
}

func convertToService(company *apptest.Company, item catalogapi.Item) *apptest.Response {
	return company.Put("/items/"+item.ID.String(), apptest.BuildItem(item.Sku).With(apptest.JSON{"type": "service", "version": item.Version}))
}

func TestUpdateItem_UnusedItem_CanBecomeAService(t *testing.T) {
	company := apptest.NewCompany(t)

	actual := apptest.Decode[catalogapi.Item](convertToService(company, company.CreateItem("PLATING")))

	assert.Equal(t, catalogapi.ItemTypeService, actual.Type)
}

func TestUpdateItem_ItemWithStockBecomesAService_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	item := company.CreateItem("BOLT")
	company.AddStock(item.ID, "1")

	convertToService(company, item).RequireProblem(http.StatusConflict, "has_stock_history")
}

func TestUpdateItem_ItemWithABomBecomesAService_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	item := company.CreateItem("WHEEL")
	company.ReleaseBom(item.ID, []apptest.JSON{apptest.BuildBomLine(company.CreateItem("RIM").ID, "1")})

	convertToService(company, item).RequireProblem(http.StatusConflict, "has_bom")
}

func TestListItems_FollowsTheCursorInNameOrder(t *testing.T) {
	company := apptest.NewCompany(t)
	for _, sku := range []string{"c", "A", "b"} {
		company.CreateItem(sku)
	}

	first := apptest.Decode[catalogapi.ItemPage](company.Get("/items?limit=2"))
	require.NotNil(t, first.NextCursor)
	second := apptest.Decode[catalogapi.ItemPage](company.Get("/items?limit=2&cursor=" + *first.NextCursor))

	assert.Equal(t, []string{"A", "b"}, listSkus(first))
	assert.Equal(t, []string{"c"}, listSkus(second))
	assert.Nil(t, second.NextCursor)
}

func TestListItems_SearchTreatsWildcardsAsText(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateItem("A_1")
	company.CreateItem("AB1")

	assert.Equal(t, []string{"A_1"}, listSkus(apptest.Decode[catalogapi.ItemPage](company.Get("/items?q=a_1"))))
}

func TestArchiveItem_MovesItToTheArchivedList(t *testing.T) {
	company := apptest.NewCompany(t)
	item := company.CreateItem("BOLT")

	company.Post("/items/"+item.ID.String()+"/archive", nil).RequireSuccess()

	assert.Empty(t, apptest.Decode[catalogapi.ItemPage](company.Get("/items")).Data)
	assert.Equal(t, []string{"BOLT"}, listSkus(apptest.Decode[catalogapi.ItemPage](company.Get("/items?status=archived"))))
}
