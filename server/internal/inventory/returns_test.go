package inventory_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/database"
)

func (p *plant) issue(qty string) inventory.Posting {
	p.t.Helper()
	posting, _, err := p.postOut(inventory.ReasonIssue, nil, inventory.OutLine{Qty: parseDecimal(qty)})
	require.NoError(p.t, err)
	return posting
}

func (p *plant) tryReturn(issue inventory.Posting, qty string) error {
	issue.Reason = inventory.ReasonReturn
	return p.Transact(func(tx *database.Tx) error {
		lines := []inventory.ReturnLine{{LineID: uuid.New(), ItemID: p.itemID, Qty: parseDecimal(qty)}}
		_, err := inventory.ReturnIssuedStock(p.t.Context(), tx, issue, lines)
		return err
	})
}

func TestReturnIssuedStock_TwoLotsIssued_RefillsLastIssuedLotFirst(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "6", "1")
	plant.receive("L2", "4", "1")
	issue := plant.issue("10")

	require.NoError(t, plant.tryReturn(issue, "5"))

	assert.Equal(t, []string{"DEFAULT L1 available 1", "DEFAULT L2 available 4"}, plant.describeStock())
}

func TestReturnIssuedStock_AverageChangedSince_ReturnsAtIssueValue(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "2")
	issue := plant.issue("10")
	plant.receive("L2", "1", "100")

	require.NoError(t, plant.tryReturn(issue, "5"))

	assert.Equal(t, "110", plant.GetStockValue(plant.itemID))
}

func TestReturnIssuedStock_MoreThanStillIssued_IsRefused(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "2")
	issue := plant.issue("6")
	require.NoError(t, plant.tryReturn(issue, "4"))

	err := plant.tryReturn(issue, "3")

	assert.Equal(t, "2", requireConflict(t, err, "over_return").Values["issued_qty"])
}
