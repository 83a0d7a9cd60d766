package production_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/production/productionapi"
	"taktline/server/internal/quality/qualityapi"
)

// releaseForSale returns a released order for 10 wheels that is linked to a sales line of 7.
func (p *plant) releaseForSale() productionapi.WorkOrder {
	salesOrder := p.CreateConfirmedSalesOrder(p.CreatePartner("Cycle shop").ID, []apptest.JSON{apptest.BuildSalesLine(p.wheelID, "7", "50")})
	return p.ReleaseWorkOrder(p.wheelID, "10", apptest.JSON{"so_id": salesOrder.ID})
}

func (p *plant) getPendingInspectionID() uuid.UUID {
	return apptest.Decode[qualityapi.InspectionPage](p.Get("/inspections?status=pending")).Data[0].ID
}

func (p *plant) passPendingInspection() {
	results := []apptest.JSON{{"name": "True", "pass": true}}
	p.Post("/inspections/"+p.getPendingInspectionID().String()+"/complete", apptest.JSON{"results": results}).RequireSuccess()
}

// rejectSixForSale makes 10 wheels for a sales line of 7, rejects 6, and returns the path of their non-conformance.
func (p *plant) rejectSixForSale() string {
	p.BookOperation(p.releaseForSale(), "complete", "10", apptest.JSON{"request_inspection": true})
	return "/non-conformances/" + p.FailInspection(p.getPendingInspectionID(), apptest.JSON{"rejected_qty": "6"}).ID.String()
}

func TestCreateOperationLog_LinkedOrder_ReservesOutputUpToTheLinesOpenQty(t *testing.T) {
	plant := newPlant(t, "20")

	plant.BookOperation(plant.releaseForSale(), "complete", "10")

	assert.Equal(t, "7", plant.GetItem(plant.wheelID).ReservedQty.String())
}

func TestCompleteInspection_OutputOfALinkedOrderPasses_ReservesIt(t *testing.T) {
	plant := newPlant(t, "20")
	plant.BookOperation(plant.releaseForSale(), "complete", "10", apptest.JSON{"request_inspection": true})

	plant.passPendingInspection()

	assert.Equal(t, "7", plant.GetItem(plant.wheelID).ReservedQty.String())
}

func TestCompleteInspection_ReworkedOutputOfALinkedOrderPasses_ReservesIt(t *testing.T) {
	plant := newPlant(t, "20")
	path := plant.rejectSixForSale()
	plant.Post(path+"/rework", apptest.JSON{}).RequireSuccess()
	plant.Post(path+"/complete-rework", nil).RequireSuccess()

	plant.passPendingInspection()

	assert.Equal(t, "7", plant.GetItem(plant.wheelID).ReservedQty.String())
}

func TestUseAsIs_RejectedOutputOfALinkedOrder_ReservesIt(t *testing.T) {
	plant := newPlant(t, "20")

	plant.Post(plant.rejectSixForSale()+"/use-as-is", apptest.JSON{}).RequireSuccess()

	assert.Equal(t, "7", plant.GetItem(plant.wheelID).ReservedQty.String())
}

func TestScrap_RejectedOutputOfALinkedOrder_ReservesNoOtherStock(t *testing.T) {
	plant := newPlant(t, "20")
	path := plant.rejectSixForSale()
	plant.AddStock(plant.wheelID, "5")

	plant.Post(path+"/scrap", apptest.JSON{}).RequireSuccess()

	assert.Equal(t, "4", plant.GetItem(plant.wheelID).ReservedQty.String())
}
