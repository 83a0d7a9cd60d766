package inventory_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestReverseMoves_LotDispatchedSince_NamesTheShipment(t *testing.T) {
	plant := newPlant(t)
	receiptID := plant.receive("L1", "40", "1")
	plant.receive("L2", "70", "1")
	shipmentID := plant.dispatch("L1", "5")

	err := plant.tryReverse(receiptID)

	expected := map[string]string{"blocking_type": "shipment", "blocking_id": shipmentID.String(), "blocking_label": "DN-1", "sku": "A", "lot": "L1"}
	assert.Equal(t, expected, requireConflict(t, err, "reversal_blocked").Values)
}

func TestReverseMoves_BlockingShipmentReversed_Succeeds(t *testing.T) {
	plant := newPlant(t)
	receiptID := plant.receive("L1", "40", "1")
	require.NoError(t, plant.tryReverse(plant.dispatch("L1", "5")))

	require.NoError(t, plant.tryReverse(receiptID))

	assert.Empty(t, plant.describeStock())
}

func TestReverseMoves_EarlierReceiptOfSameLotReversed_Succeeds(t *testing.T) {
	plant := newPlant(t)
	firstID, secondID := plant.receive("L1", "40", "1"), plant.receive("L1", "10", "1")
	require.NoError(t, plant.tryReverse(firstID))

	require.NoError(t, plant.tryReverse(secondID))

	assert.Empty(t, plant.describeStock())
}

func TestReverseMoves_OriginalValueAboveRemaining_StoresVariance(t *testing.T) {
	plant := newPlant(t)
	receiptID := plant.receive("L1", "10", "100")
	plant.receive("L2", "10", "2")
	plant.dispatch("L2", "10")

	require.NoError(t, plant.tryReverse(receiptID))

	assert.Equal(t, "0", plant.GetStockValue(plant.itemID))
	assert.Equal(t, "490", plant.ListStockMoves(plant.itemID)[0].ValuationVariance.String())
}

func TestReverseMoves_Shipment_RestoresOriginalValue(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "4")
	shipmentID := plant.dispatch("", "10")
	plant.receive("L2", "10", "7")

	require.NoError(t, plant.tryReverse(shipmentID))

	assert.Equal(t, "110", plant.GetStockValue(plant.itemID))
}

func TestReverseMoves_Shipment_LinksBothMoves(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "4")

	require.NoError(t, plant.tryReverse(plant.dispatch("", "3")))

	moves := plant.ListStockMoves(plant.itemID)
	assert.Equal(t, &moves[1].ID, moves[0].ReversedMoveID)
	assert.True(t, moves[1].IsReversed)
}

func TestReverseMoves_QuarantinedReceipt_EndsItsHold(t *testing.T) {
	plant := newPlant(t)
	receiptID := plant.receive("L1", "10", "4")
	plant.hold("L1", "10")

	require.NoError(t, plant.tryReverse(receiptID))

	plant.receive("L1", "3", "4")
	assert.Equal(t, []string{"DEFAULT L1 available 3"}, plant.describeStock())
}
