package inventory_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/inventory"
)

func TestPostStockOut_SyncsAfterCount_KeepsCountedBalance(t *testing.T) {
	for name, testCase := range map[string]struct{ bookQty, countedQty string }{"rest counted": {"50", "40"}, "none left": {"10", "0"}} {
		t.Run(name, func(t *testing.T) {
			plant := newPlant(t)
			plant.receive("L1", testCase.bookQty, "3")
			dispatchedAt := plant.advanceOfflineHour()
			plant.count("L1", testCase.countedQty)

			_, moves, err := plant.postOut(inventory.ReasonDispatch, &dispatchedAt, inventory.OutLine{Qty: parseDecimal("10")})

			require.NoError(t, err)
			assert.Equal(t, "30", moves[0].Value.String())
			assert.Equal(t, testCase.countedQty, plant.getOnHandQty())
			assert.Equal(t, "0 at 0", plant.describeNetVariance())
		})
	}
}

func TestPostStockIn_SyncsAfterCount_KeepsCountedBalanceAtOrderPrice(t *testing.T) {
	plant := newPlant(t, JSON{"cost": "4"})
	receivedAt := plant.advanceOfflineHour()
	plant.count("L1", "10")

	plant.receiveAt(&receivedAt, "L1", "10", "7")

	assert.Equal(t, "10", plant.getOnHandQty())
	assert.Equal(t, "70", plant.GetStockValue(plant.itemID))
	assert.Equal(t, "0 at 0", plant.describeNetVariance())
}

func TestCreateStockTransfer_SyncsAfterCountOfSource_FillsOnlyTheTarget(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")
	movedAt := plant.advanceOfflineHour()
	plant.count("L1", "40")

	plant.transfer(plant.CreateLocation("SHELF").ID, "10", JSON{"occurred_at": movedAt})

	assert.ElementsMatch(t, []string{"DEFAULT L1 available 40", "SHELF L1 available 10"}, plant.describeStock())
}
