package inventory_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/inventory"
)

// newPlantWithSplitHold holds 30 of lot L1 at DEFAULT. The returned hold had 20 at SHELF, and 5 of them moved to LAB.
func newPlantWithSplitHold(t *testing.T) (*plant, inventory.HoldRef) {
	t.Helper()
	plant := newPlant(t)
	shelfID := plant.CreateLocation("SHELF").ID
	plant.receive("L1", "50", "1")
	plant.transfer(shelfID, "20")
	plant.holdAt(plant.LocationID, "L1", "30")
	splitHold := plant.holdAt(shelfID, "L1", "20")
	plant.transfer(plant.CreateLocation("LAB").ID, "5", JSON{"from_location_id": shelfID})
	return plant, splitHold
}

func TestReleaseHolds_PartOfItsStockMoved_ReleasesBothParts(t *testing.T) {
	plant, splitHold := newPlantWithSplitHold(t)

	plant.release(splitHold)

	assert.ElementsMatch(t, []string{"DEFAULT L1 quarantine 30", "SHELF L1 available 15", "LAB L1 available 5"}, plant.describeStock())
}

func TestRemoveHeldStock_PartOfItsStockMoved_RemovesBothParts(t *testing.T) {
	plant, splitHold := newPlantWithSplitHold(t)

	plant.scrap(splitHold)

	assert.Equal(t, []string{"DEFAULT L1 quarantine 30"}, plant.describeStock())
}

func TestCreateStockTransfer_QtyOfOneOfTwoHolds_MovesThatHold(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "38", "1")
	plant.hold("L1", "30")
	rejection := plant.hold("L1", "8")

	plant.transfer(plant.CreateLocation("CAGE").ID, "8")

	plant.scrap(rejection)
	assert.Equal(t, []string{"DEFAULT L1 quarantine 30"}, plant.describeStock())
}

func TestCreateStockTransfer_StockOfTwoOverlappingHolds_LeavesTheTargetsStockUsable(t *testing.T) {
	plant, _ := newQuarantinedPlant(t)
	plant.hold("L1", "10")
	shelfID := plant.CreateLocation("SHELF").ID
	plant.receiveInto(shelfID, "L1", "20")

	plant.transfer(shelfID, "10")

	assert.Equal(t, []string{"SHELF L1 available 20", "SHELF L1 quarantine 10"}, plant.describeStock())
}

func TestHoldStock_NoLocationNamed_TakesUnheldStockAtEveryLocationFirst(t *testing.T) {
	plant, _ := newQuarantinedPlant(t)
	plant.receiveInto(plant.CreateLocation("SHELF").ID, "L1", "20")

	plant.hold("L1", "5")

	assert.Equal(t, []string{"DEFAULT L1 quarantine 10", "SHELF L1 available 15", "SHELF L1 quarantine 5"}, plant.describeStock())
}
