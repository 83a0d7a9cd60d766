package inventory_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
)

func TestReverseStockCount_LossOfHeldStock_RestoresTheQuarantine(t *testing.T) {
	plant, _ := newQuarantinedPlant(t)
	count := plant.count("L1", "0")

	require.NoError(t, plant.tryReverse(count.ID))

	assert.Equal(t, []string{"DEFAULT L1 quarantine 10"}, plant.describeStock())
}

func TestCreateStockCount_GainAfterLossOfHeldStock_HoldsOnlyTheMissingQty(t *testing.T) {
	plant, _ := newQuarantinedPlant(t)
	plant.count("L1", "6")

	plant.count("L1", "12")

	assert.Equal(t, []string{"DEFAULT L1 available 2", "DEFAULT L1 quarantine 10"}, plant.describeStock())
}

func TestCreateStockCount_GainAfterTheHoldEnded_IsAvailable(t *testing.T) {
	plant, inspection := newQuarantinedPlant(t)
	plant.count("L1", "0")
	plant.release(inspection)

	plant.count("L1", "10")

	assert.Equal(t, []string{"DEFAULT L1 available 10"}, plant.describeStock())
}

func TestCreateStockCount_GainAfterTheLotWasRejected_IsQuarantined(t *testing.T) {
	plant, inspection := newQuarantinedPlant(t)
	plant.count("L1", "6")
	rejection := inventory.HoldRef{Type: commonapi.RecordTypeNonConformance, ID: uuid.New()}
	plant.run(func(tx *database.Tx) error {
		return inventory.ReassignHolds(t.Context(), tx, inspection.ID, rejection, nil)
	})

	plant.count("L1", "10")

	assert.Equal(t, []string{"DEFAULT L1 quarantine 10"}, plant.describeStock())
}

func TestCreateStockTransfer_LateForHeldStockCountedAsMissing_KeepsTheQuarantine(t *testing.T) {
	plant, _ := newQuarantinedPlant(t)
	shelf := plant.CreateLocation("SHELF")
	occurredAt := plant.advanceOfflineHour()
	plant.count("L1", "0")

	plant.transfer(shelf.ID, "10", JSON{"occurred_at": occurredAt})

	assert.Equal(t, []string{"SHELF L1 quarantine 10"}, plant.describeStock())
}

func TestPostStockOut_LateForHeldStockCountedAsMissing_IsRefused(t *testing.T) {
	plant, _ := newQuarantinedPlant(t)
	occurredAt := plant.advanceOfflineHour()
	plant.count("L1", "6")

	_, _, err := plant.postOut(inventory.ReasonDispatch, &occurredAt, inventory.OutLine{Qty: parseDecimal("4")})

	assert.Equal(t, "0", requireConflict(t, err, "insufficient_stock").Shortages[0].AvailableQty.String())
}

func TestCreateStockCount_HeldLotFoundAtAnotherLocation_IsQuarantined(t *testing.T) {
	plant, _ := newQuarantinedPlant(t)

	plant.count("L1", "12", JSON{"location_id": plant.CreateLocation("SHELF").ID})

	assert.ElementsMatch(t, []string{"DEFAULT L1 quarantine 10", "SHELF L1 available 2", "SHELF L1 quarantine 10"}, plant.describeStock())
}

func TestCreateStockCount_HeldLotFoundBeforeItIsMissed_LeavesNothingMissing(t *testing.T) {
	plant, _ := newQuarantinedPlant(t)
	shelf := JSON{"location_id": plant.CreateLocation("SHELF").ID}
	plant.count("L1", "10", shelf)
	plant.count("L1", "0")

	plant.count("L1", "13", shelf)

	assert.Equal(t, []string{"SHELF L1 available 3", "SHELF L1 quarantine 10"}, plant.describeStock())
}

func TestCreateStockTransfer_LateForUsableStockCountedAtItsTarget_ReleasesTheGain(t *testing.T) {
	plant, _ := newQuarantinedPlant(t)
	plant.receive("L1", "20", "1")
	shelf := plant.CreateLocation("SHELF")
	occurredAt := plant.advanceOfflineHour()
	plant.count("L1", "5", JSON{"location_id": shelf.ID})

	plant.transfer(shelf.ID, "5", JSON{"occurred_at": occurredAt})

	assert.ElementsMatch(t, []string{"DEFAULT L1 available 15", "DEFAULT L1 quarantine 10", "SHELF L1 available 5"}, plant.describeStock())
}

func TestRemoveHeldStock_GainAtAnotherLocation_ReleasesTheGain(t *testing.T) {
	plant, rejection := newQuarantinedPlant(t)
	plant.count("L1", "4", JSON{"location_id": plant.CreateLocation("SHELF").ID})

	plant.scrap(rejection)

	assert.Equal(t, []string{"SHELF L1 available 4"}, plant.describeStock())
}

func TestCreateStockCount_HeldStockAllPresentAfterGainElsewhere_ReleasesTheGain(t *testing.T) {
	plant, _ := newQuarantinedPlant(t)
	plant.count("L1", "4", JSON{"location_id": plant.CreateLocation("SHELF").ID})

	plant.count("L1", "10")

	assert.Equal(t, []string{"DEFAULT L1 quarantine 10", "SHELF L1 available 4"}, plant.describeStock())
}

func TestRemoveHeldStock_PartOfAGainMissedAtItsBookLocation_RemovesOnlyThatPart(t *testing.T) {
	plant, rejection := newQuarantinedPlant(t)
	plant.count("L1", "4", JSON{"location_id": plant.CreateLocation("SHELF").ID})
	plant.count("L1", "7")

	plant.scrap(rejection)

	assert.Equal(t, []string{"SHELF L1 available 1"}, plant.describeStock())
}

func TestReverseStockCount_LossOfStockThatTwoRecordsHold_RestoresBothHolds(t *testing.T) {
	plant, inspection := newQuarantinedPlant(t)
	plant.hold("L1", "10")
	require.NoError(t, plant.tryReverse(plant.count("L1", "0").ID))

	plant.release(inspection)

	assert.Equal(t, []string{"DEFAULT L1 quarantine 10"}, plant.describeStock())
}

func TestCreateStockCount_StockOfTwoHoldsFoundInTwoParts_QuarantinesBothParts(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "1")
	plant.hold("L1", "4")
	plant.hold("L1", "6")
	plant.count("L1", "0")
	plant.count("L1", "5")

	plant.count("L1", "10")

	assert.Equal(t, []string{"DEFAULT L1 quarantine 10"}, plant.describeStock())
}

func TestCreateStockCount_StockThatTwoRecordsHoldFoundElsewhere_KeepsBothHolds(t *testing.T) {
	plant, inspection := newQuarantinedPlant(t)
	plant.hold("L1", "10")
	plant.count("L1", "10", JSON{"location_id": plant.CreateLocation("SHELF").ID})
	plant.count("L1", "0")

	plant.release(inspection)

	assert.Equal(t, []string{"SHELF L1 quarantine 10"}, plant.describeStock())
}
