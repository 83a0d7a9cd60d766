package inventory_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/inventory"
	"taktline/server/internal/inventory/inventoryapi"
	"taktline/server/internal/platform/database"
)

func (p *plant) reverseWithDecision(refID uuid.UUID, keepCountedQty bool) {
	p.t.Helper()
	p.run(func(tx *database.Tx) error {
		return inventory.ReverseMoves(p.t.Context(), tx, refID, uuid.Nil, inventory.Correction{KeepCountedQty: &keepCountedQty})
	})
}

func TestReverseMoves_ShipmentWhoseGoodsWereCounted_CancelsTheGain(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "3")
	shipmentID := plant.dispatch("L1", "10")
	plant.count("L1", "50")

	require.NoError(t, plant.tryReverse(shipmentID))

	assert.Equal(t, "50", plant.getOnHandQty())
	assert.Equal(t, "0 at 0", plant.describeNetVariance())
}

func TestReverseMoves_ReceiptWhoseGoodsWereMissed_CancelsTheLoss(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")
	receiptID := plant.receive("L1", "10", "7")
	plant.count("L1", "50")

	require.NoError(t, plant.tryReverse(receiptID))

	assert.Equal(t, "50", plant.getOnHandQty())
	assert.Equal(t, "50", plant.GetStockValue(plant.itemID))
}

func TestReverseMoves_TransferCountedAtItsSourceOnly_EmptiesTheTarget(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")
	transfer := plant.transfer(plant.CreateLocation("SHELF").ID, "10")
	plant.count("L1", "50")

	require.NoError(t, plant.tryReverse(transfer.ID))

	assert.Equal(t, []string{"DEFAULT L1 available 50"}, plant.describeStock())
}

func TestReverseMoves_TransferOfHeldStockMissedAtItsTarget_KeepsTheQuarantine(t *testing.T) {
	plant, _ := newQuarantinedPlant(t)
	shelf := plant.CreateLocation("SHELF")
	transfer := plant.transfer(shelf.ID, "10")
	plant.count("L1", "0", JSON{"location_id": shelf.ID})

	require.NoError(t, plant.tryReverse(transfer.ID))

	assert.Equal(t, []string{"DEFAULT L1 quarantine 10"}, plant.describeStock())
}

func TestReverseMoves_CountConfirmsPartOfThePosting_AsksForADecision(t *testing.T) {
	plant := newPlant(t)
	receiptID := plant.receive("L1", "100", "1")
	plant.count("L1", "10")

	err := plant.tryReverse(receiptID)

	assert.Equal(t, "10", requireConflict(t, err, "counted_since").Values["qty"])
}

func TestReverseMoves_KeepCountedQty_KeepsTheCountedBalance(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")
	shipmentID := plant.dispatch("L1", "10")
	plant.count("L1", "48")

	plant.reverseWithDecision(shipmentID, true)

	assert.Equal(t, "48", plant.getOnHandQty())
}

func TestReverseMoves_PostedAgainCorrectly_EndsAtTheCountedBalance(t *testing.T) {
	plant := newPlant(t)
	receiptID := plant.receive("L1", "100", "1")
	plant.count("L1", "10")

	plant.reverseWithDecision(receiptID, false)
	plant.receive("L1", "10", "1")

	assert.Equal(t, "10", plant.getOnHandQty())
	assert.Equal(t, "0 at 0", plant.describeNetVariance())
}

func TestReverseMoves_ReceiptThatSyncedAfterACount_RestoresTheCountGain(t *testing.T) {
	plant := newPlant(t, JSON{"cost": "4"})
	receivedAt := plant.advanceOfflineHour()
	plant.count("L1", "10")
	receiptID := plant.receiveAt(&receivedAt, "L1", "10", "4")

	plant.reverseWithDecision(receiptID, true)

	assert.Equal(t, "10", plant.getOnHandQty())
	assert.Equal(t, "10 at 40", plant.describeNetVariance())
}

func TestReverseMoves_LateReceiptThatNoCountFound_NeedsNoDecision(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")
	receivedAt := plant.advanceOfflineHour()
	plant.count("L1", "50")

	require.NoError(t, plant.tryReverse(plant.receiveAt(&receivedAt, "L1", "10", "1")))

	assert.Equal(t, "50", plant.getOnHandQty())
}

func TestReverseMoves_AfterACount_DatesTheOffsetAtTheReversal(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "50", "1")
	shipmentID := plant.dispatch("L1", "10")
	plant.count("L1", "50")

	require.NoError(t, plant.tryReverse(shipmentID))

	moves := plant.ListStockMoves(plant.itemID)
	assert.Equal(t, inventoryapi.StockMoveReasonCount, moves[0].Reason)
	assert.Equal(t, moves[1].At, moves[0].At)
	assert.True(t, moves[0].At.After(moves[2].At))
}
