package inventory_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/database"
)

func TestPostStockOut_TwoConcurrentDispatchesOfSevenFromNine_OneSucceeds(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "9", "1")

	results := make([]error, 2)
	var group sync.WaitGroup
	for index := range results {
		group.Go(func() { results[index] = plant.tryDispatch("7") })
	}
	group.Wait()

	assert.NotEqual(t, results[0] == nil, results[1] == nil)
	assert.Equal(t, "2", plant.getOnHandQty())
}

func TestPostStockOut_ThreeTenthsInThreeIssues_LeavesNothing(t *testing.T) {
	plant := newPlant(t, JSON{"unit": "kg"})
	plant.receive("L1", "0.3", "3.33")

	for range 3 {
		plant.dispatch("", "0.1")
	}

	assert.Equal(t, "0", plant.getOnHandQty())
	assert.Equal(t, "0", plant.GetStockValue(plant.itemID))
}

func TestPostStockOut_NoLotNamed_TakesOldestLotsFirst(t *testing.T) {
	plant := newPlant(t)
	plant.receive("OLD", "4", "1")
	plant.receive("NEW", "10", "1")

	plant.dispatch("", "6")

	assert.Equal(t, []string{"DEFAULT NEW available 8"}, plant.describeStock())
}

func TestPostStockOut_ProposalBeforeNamedLot_LeavesThatLotForItsLine(t *testing.T) {
	plant := newPlant(t)
	plant.receive("OLD", "5", "1")
	plant.receive("NEW", "5", "1")

	_, _, err := plant.postOut(inventory.ReasonDispatch, nil,
		inventory.OutLine{Qty: parseDecimal("5")}, inventory.OutLine{Qty: parseDecimal("5"), Lot: "OLD"})

	require.NoError(t, err)
	assert.Empty(t, plant.describeStock())
}

func TestPostStockOut_TwoItemsShort_ListsBothShortages(t *testing.T) {
	plant := newPlant(t)
	otherID := plant.CreateItem("B").ID
	plant.receive("L1", "10", "1")

	err := plant.Transact(func(tx *database.Tx) error {
		_, err := inventory.PostStockOut(t.Context(), tx, plant.buildPosting(inventory.ReasonIssue, "WO-1", tx.Now), []inventory.OutLine{
			{ItemID: plant.itemID, Qty: parseDecimal("7")}, {ItemID: otherID, Qty: parseDecimal("1")}, {ItemID: plant.itemID, Qty: parseDecimal("5")},
		})
		return err
	})

	var actual []string
	for _, shortage := range requireConflict(t, err, "insufficient_stock").Shortages {
		actual = append(actual, shortage.Sku+" "+shortage.AvailableQty.String()+"/"+shortage.RequiredQty.String())
	}
	assert.Equal(t, []string{"A 10/12", "B 0/1"}, actual)
}

func TestPostAvailableStockOut_Short_TakesWhatIsThere(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "4", "1")

	plant.run(func(tx *database.Tx) error {
		lines := []inventory.OutLine{{ItemID: plant.itemID, Qty: parseDecimal("10")}}
		_, err := inventory.PostAvailableStockOut(t.Context(), tx, plant.buildPosting(inventory.ReasonIssue, "WO-1", tx.Now), lines)
		return err
	})

	assert.Equal(t, "4", plant.ListStockMoves(plant.itemID)[0].Qty.String())
}

func TestPostStockOut_ServiceItem_PostsNoMove(t *testing.T) {
	plant := newPlant(t, JSON{"type": "service"})

	plant.dispatch("", "3")

	assert.Empty(t, plant.ListStockMoves(plant.itemID))
}

func TestPostStockOut_TwoReceiptPrices_LeavesAtMovingAverage(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "4")
	plant.receive("L2", "30", "8")

	plant.dispatch("L1", "10")

	assert.Equal(t, "70", plant.ListStockMoves(plant.itemID)[0].Value.String())
}

func TestPostStockIn_HigherPricedReceiptAfterDispatch_KeepsDispatchValue(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "4")
	plant.dispatch("", "10")

	plant.receive("L2", "10", "7")

	assert.Equal(t, "40", plant.ListStockMoves(plant.itemID)[1].Value.String())
}

func TestPostStockIn_NoLot_UsesRecordNumber(t *testing.T) {
	plant := newPlant(t)

	plant.receive("", "5", "1")

	assert.Equal(t, []string{"DEFAULT GR-1 available 5"}, plant.describeStock())
}

func TestPostStockIn_LocationOfAnotherSite_IsNotFound(t *testing.T) {
	plant := newPlant(t)
	line := inventory.InLine{ItemID: plant.itemID, LocationID: plant.CreateSite("Second").DefaultLocationID, Qty: parseDecimal("1")}

	err := plant.Transact(func(tx *database.Tx) error {
		_, err := inventory.PostStockIn(t.Context(), tx, plant.buildPosting(inventory.ReasonReceipt, "GR-1", tx.Now), []inventory.InLine{line})
		return err
	})

	assert.Equal(t, "lines.0.location_id", requireConflict(t, err, "not_found").Errors[0].Field)
}
