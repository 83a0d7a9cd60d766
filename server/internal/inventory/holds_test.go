package inventory_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
)

func TestHoldStock_PartOfLot_LeavesOnlyTheRestUsable(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "1")
	plant.hold("L1", "4")

	err := plant.tryDispatch("7")

	assert.Equal(t, "6", requireConflict(t, err, "insufficient_stock").Shortages[0].AvailableQty.String())
}

func TestHoldStock_TwoInspectionsOfOneLot_AddUp(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")

	plant.hold("L1", "30")
	plant.hold("L1", "15")

	assert.Equal(t, []string{"DEFAULT L1 available 5", "DEFAULT L1 quarantine 45"}, plant.describeStock())
}

func TestReleaseHolds_LotAlsoRecalled_StaysQuarantined(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")
	inspection := plant.hold("L1", "30")
	plant.recall("L1")

	plant.release(inspection)

	assert.Equal(t, []string{"DEFAULT L1 quarantine 50"}, plant.describeStock())
}

func TestReleaseHolds_RecallOverInspection_KeepsTheInspectedPart(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")
	plant.hold("L1", "30")

	plant.release(plant.recall("L1"))

	assert.Equal(t, []string{"DEFAULT L1 available 20", "DEFAULT L1 quarantine 30"}, plant.describeStock())
}

func TestHoldWholeLots_StockArrivesLater_IsQuarantined(t *testing.T) {
	plant := newPlant(t)
	plant.recall("L1")

	plant.receive("L1", "8", "1")

	assert.Equal(t, []string{"DEFAULT L1 quarantine 8"}, plant.describeStock())
}

func TestReassignHolds_PartRejected_ReleasesTheRest(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "30", "1")
	inspection := plant.hold("L1", "30")
	rejection := inventory.HoldRef{Type: commonapi.RecordTypeNonConformance, ID: uuid.New()}

	plant.run(func(tx *database.Tx) error {
		return inventory.ReassignHolds(t.Context(), tx, inspection.ID, rejection, new(parseDecimal("8")))
	})

	assert.Equal(t, []string{"DEFAULT L1 available 22", "DEFAULT L1 quarantine 8"}, plant.describeStock())
}

func TestRemoveHeldStock_HoldInsideAnotherHold_ShrinksTheOther(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")
	plant.hold("L1", "50")

	plant.scrap(plant.hold("L1", "10"))

	assert.Equal(t, []string{"DEFAULT L1 quarantine 40"}, plant.describeStock())
}

func TestRemoveHeldStock_HeldStockAtTwoSites_RemovesBoth(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "1")
	inspection := plant.hold("L1", "6")
	plant.transfer(plant.CreateSite("Second").DefaultLocationID, "2", JSON{"quarantine_first": true})

	plant.scrap(inspection)

	assert.Equal(t, []string{"DEFAULT L1 available 4"}, plant.describeStock())
}

func TestCreateStockCount_LossInQuarantineLocation_LeavesOtherLocationsUsable(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "15", "1")
	plant.hold("L1", "10")
	plant.transfer(plant.CreateLocation("SHELF").ID, "5")

	plant.count("L1", "7")

	assert.ElementsMatch(t, []string{"DEFAULT L1 quarantine 7", "SHELF L1 available 5"}, plant.describeStock())
}

func TestPostStockOut_OldestLotQuarantined_TakesTheNextLot(t *testing.T) {
	plant := newPlant(t)
	plant.receive("OLD", "5", "1")
	plant.receive("NEW", "5", "1")
	plant.hold("OLD", "5")

	plant.dispatch("", "5")

	assert.Equal(t, []string{"DEFAULT OLD quarantine 5"}, plant.describeStock())
}
