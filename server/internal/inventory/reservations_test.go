package inventory_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/inventory"
)

// reserveOrder confirms an order for qty of the plant's item, reserves stock for it, and returns its id.
func (p *plant) reserveOrder(qty string) uuid.UUID {
	p.t.Helper()
	order := p.CreateConfirmedSalesOrder(p.CreatePartner(uuid.NewString()).ID, []JSON{apptest.BuildSalesLine(p.itemID, qty, "9")})
	p.Post("/sales-orders/"+order.ID.String()+"/reserve", nil).RequireSuccess()
	return order.ID
}

func TestCreateStockCount_LossOfReservedStock_ReducesTheReservation(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "12", "1")
	plant.reserveOrder("12")

	plant.count("L1", "9")

	assert.Equal(t, []string{"DEFAULT L1 reserved 9"}, plant.describeStock())
}

func TestCancelSalesOrder_ReservationReducedByACount_ReleasesWhatRemains(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "12", "1")
	orderID := plant.reserveOrder("12")
	plant.count("L1", "9")

	plant.Post("/sales-orders/"+orderID.String()+"/cancel", nil).RequireSuccess()

	assert.Equal(t, []string{"DEFAULT L1 available 9"}, plant.describeStock())
}

func TestHoldStock_ReservedStock_ReducesTheReservation(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "12", "1")
	plant.reserveOrder("10")

	plant.hold("L1", "5")

	assert.Equal(t, []string{"DEFAULT L1 quarantine 5", "DEFAULT L1 reserved 7"}, plant.describeStock())
}

func TestReserveStock_SpansTwoLots_ShowsOnTheOldestFirst(t *testing.T) {
	plant := newPlant(t)
	plant.receive("OLD", "4", "1")
	plant.receive("NEW", "10", "1")

	plant.reserveOrder("6")

	assert.Equal(t, []string{"DEFAULT OLD reserved 4", "DEFAULT NEW available 8", "DEFAULT NEW reserved 2"}, plant.describeStock())
}

func TestPostStockOut_IssueOfReservedStock_IsRefused(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "1")
	plant.reserveOrder("8")

	_, _, err := plant.postOut(inventory.ReasonIssue, nil, inventory.OutLine{Qty: parseDecimal("3")})

	assert.Equal(t, "2", requireConflict(t, err, "insufficient_stock").Shortages[0].AvailableQty.String())
}

func TestCreateStockTransfer_ReservedStockToAnotherSite_IsRefused(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "1")
	plant.reserveOrder("8")

	response := plant.Post("/stock-transfers", plant.buildTransfer(plant.CreateSite("Second").DefaultLocationID, "3"))

	response.RequireProblem(http.StatusConflict, "insufficient_stock")
}

func TestCreateStockTransfer_ReservedStockWithinSite_StaysReserved(t *testing.T) {
	plant := newPlant(t)
	plant.receive("L1", "10", "1")
	plant.reserveOrder("10")

	plant.transfer(plant.CreateLocation("SHELF").ID, "10")

	assert.Equal(t, []string{"SHELF L1 reserved 10"}, plant.describeStock())
}
