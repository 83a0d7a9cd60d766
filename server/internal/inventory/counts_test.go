package inventory_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/inventory/inventoryapi"
)

func TestCreateStockCount_SyncsAfterDispatch_PostsVarianceOfItsOwnTime(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")
	countedAt := plant.advanceOfflineHour()
	plant.dispatch("", "10")

	count := plant.count("L1", "48", JSON{"occurred_at": countedAt})

	assert.Equal(t, "-2", count.Lines[0].VarianceQty.String())
	assert.Equal(t, "38", plant.getOnHandQty())
}

func TestCreateStockCount_SameQuantityTwice_PostsOneVariance(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")

	plant.count("L1", "48")
	plant.count("L1", "48")

	assert.Equal(t, "48", plant.getOnHandQty())
}

func TestCreateStockCount_OlderThanPostedCount_IsSuperseded(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")
	countedAt := plant.advanceOfflineHour()
	plant.count("L1", "50")

	response := plant.Post("/stock-counts", plant.buildCount("L1", "48").With(JSON{"occurred_at": countedAt}))

	response.RequireProblem(http.StatusConflict, "superseded_by_count")
}

func TestCreateStockCount_MoreDispatchedSinceThanCounted_IsRefused(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")
	countedAt := plant.advanceOfflineHour()
	plant.dispatch("", "10")

	response := plant.Post("/stock-counts", plant.buildCount("L1", "5").With(JSON{"occurred_at": countedAt}))

	response.RequireProblem(http.StatusConflict, "insufficient_stock")
}

func TestCreateStockCount_WrongReceiptReversedSince_IgnoresBoth(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "5", "1")
	wrongReceiptID := plant.receive("L1", "40", "1")
	countedAt := plant.advanceOfflineHour()
	require.NoError(t, plant.tryReverse(wrongReceiptID))

	plant.count("L1", "5", JSON{"occurred_at": countedAt})

	assert.Equal(t, "5", plant.getOnHandQty())
}

func TestCreateStockCount_MissingQuantity_IsInvalid(t *testing.T) {
	plant := newPlant(t)

	response := plant.Post("/stock-counts", JSON{"location_id": plant.LocationID, "lines": []JSON{{"item_id": plant.itemID, "lot": "L1"}}})

	response.RequireInvalidField("lines.0.counted_qty")
}

func TestCreateStockCount_LotOnTwoLines_IsInvalid(t *testing.T) {
	plant := newPlant(t)
	line := JSON{"item_id": plant.itemID, "lot": "L1", "counted_qty": "1"}

	plant.Post("/stock-counts", JSON{"location_id": plant.LocationID, "lines": []JSON{line, line}}).RequireInvalidField("lines.1.lot")
}

func TestCreateStockCount_OpeningStock_EntersAtItemCost(t *testing.T) {
	plant := newPlant(t, JSON{"cost": "2.5"})

	plant.count("", "10")

	assert.Equal(t, []string{"DEFAULT OPENING available 10"}, plant.describeStock())
	assert.Equal(t, "25", plant.GetStockValue(plant.itemID))
}

func TestCreateStockCount_Gain_EntersAtMovingAverage(t *testing.T) {
	plant := newPlant(t, JSON{"cost": "99"})
	plant.receive("L1", "10", "4")

	plant.count("L1", "12")

	assert.Equal(t, "48", plant.GetStockValue(plant.itemID))
}

func TestReverseStockCount_Loss_RestoresTheBookQuantity(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")
	count := plant.count("L1", "5")

	reversed := apptest.Decode[inventoryapi.StockCount](plant.Post("/stock-counts/"+count.ID.String()+"/reverse", JSON{"reason": "Typo"}))

	assert.Equal(t, "Typo", *reversed.ReversalReason)
	assert.Equal(t, "50", plant.getOnHandQty())
}

func TestReverseStockCount_LotCountedAgain_IsSuperseded(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")
	wrongCount := plant.count("L1", "5")
	plant.count("L1", "50")

	response := plant.Post("/stock-counts/"+wrongCount.ID.String()+"/reverse", JSON{"reason": "Typo"})

	response.RequireProblem(http.StatusConflict, "superseded_by_count")
}

func TestListStockCounts_OneOfTwoLinesDiffers_ReportsBothNumbers(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")
	plant.count("L1", "50", JSON{"lines": []JSON{
		{"item_id": plant.itemID, "lot": "L1", "counted_qty": "50"}, {"item_id": plant.itemID, "lot": "L2", "counted_qty": "3"},
	}})

	count := apptest.Decode[inventoryapi.StockCountPage](plant.Get("/stock-counts")).Data[0]

	assert.Equal(t, []int32{2, 1}, []int32{count.LineCount, count.VarianceLineCount})
}

func TestCreateStockCount_PhoneClockInTheFuture_DoesNotAbsorbLaterPostings(t *testing.T) {
	plant := newPlant(t)
	plant.count("L1", "50", JSON{"occurred_at": plant.Server.Clock.Now().AddDate(0, 0, 1)})
	receivedAt := plant.advanceOfflineHour()

	plant.receiveAt(&receivedAt, "L1", "10", "1")

	assert.Equal(t, "60", plant.getOnHandQty())
}
