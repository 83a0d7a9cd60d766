package inventory_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/inventory/inventoryapi"
)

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
