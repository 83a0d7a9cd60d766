package inventory_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/inventory/inventoryapi"
)

func TestCreateLocation_CodeDiffersOnlyInCase_IsDuplicate(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateLocation("A-01")

	problem := company.Post("/locations", JSON{"site_id": company.SiteID, "code": "a-01"}).RequireProblem(http.StatusConflict, "duplicate")

	assert.Equal(t, "code", problem.Errors[0].Field)
}

func TestUpdateLocation_StaleVersion_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	path := "/locations/" + company.CreateLocation("A-01").ID.String()
	body := JSON{"site_id": company.SiteID, "code": "A-02", "version": 1}
	company.Put(path, body).RequireSuccess()

	company.Put(path, body).RequireProblem(http.StatusConflict, "version_conflict")
}

func TestArchiveLocation_WithStock_IsRefused(t *testing.T) {
	plant := newPlant(t)
	location := plant.CreateLocation("A-01")
	plant.AddStock(plant.itemID, "1", JSON{"location_id": location.ID})

	plant.Post("/locations/"+location.ID.String()+"/archive", nil).RequireProblem(http.StatusConflict, "location_not_empty")
}

func TestArchiveLocation_Empty_RefusesNewStock(t *testing.T) {
	plant := newPlant(t)
	plant.AddStock(plant.itemID, "1")
	location := plant.CreateLocation("A-01")

	plant.Post("/locations/"+location.ID.String()+"/archive", nil).RequireSuccess()

	plant.Post("/stock-transfers", plant.buildTransfer(location.ID, "1")).RequireProblem(http.StatusConflict, "location_archived")
}

func TestDeleteLocation_Default_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)

	company.Delete("/locations/"+company.LocationID.String()).RequireProblem(http.StatusConflict, "default_location")
}

func TestDeleteLocation_WithHistory_IsInUse(t *testing.T) {
	plant := newPlant(t)
	location := plant.CreateLocation("A-01")
	plant.count("L1", "0", JSON{"location_id": location.ID})

	plant.Delete("/locations/"+location.ID.String()).RequireProblem(http.StatusConflict, "in_use")
}

func TestListStockLots_OneRowAPage_ReturnsEveryRowOnce(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "1")
	plant.receive("L2", "5", "1")
	plant.hold("L1", "4")
	plant.AddStock(plant.CreateItem("B").ID, "7")

	var actual []string
	for cursor := new(""); cursor != nil; {
		page := apptest.Decode[inventoryapi.StockLotPage](plant.Get("/stock-lots?limit=1&cursor=" + *cursor))
		actual, cursor = append(actual, page.Data[0].Sku+" "+page.Data[0].Qty.String()), page.NextCursor
	}

	assert.Equal(t, []string{"A 6", "A 4", "A 5", "B 7"}, actual)
}

func TestListStockLots_EmptyLocation_ReturnsNoRows(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "1")

	page := apptest.Decode[inventoryapi.StockLotPage](plant.Get("/stock-lots?location_id=" + plant.CreateLocation("A-01").ID.String()))

	assert.Empty(t, page.Data)
}

func TestListStockLots_Search_MatchesLotOrLocation(t *testing.T) {
	plant := newPlant(t)
	plant.receive("Batch-7", "10", "1")
	plant.AddStock(plant.CreateItem("B").ID, "7", JSON{"location_id": plant.CreateLocation("Yard").ID})

	for query, expectedLot := range map[string]string{"batch": "Batch-7", "yard": "L1"} {
		rows := apptest.Decode[inventoryapi.StockLotPage](plant.Get("/stock-lots?q=" + query)).Data

		require.Len(t, rows, 1, query)
		assert.Equal(t, expectedLot, rows[0].Lot)
	}
}

func TestListStockMoves_SearchForUsedUpLot_FindsItsMoves(t *testing.T) {
	plant := newPlant(t)
	plant.receive("Batch-7", "10", "1")
	plant.receive("L2", "10", "1")
	plant.dispatch("Batch-7", "10")

	assert.Len(t, apptest.Decode[inventoryapi.StockMovePage](plant.Get("/stock-moves?q=batch")).Data, 2)
}
