package production_test

import (
	"testing"

	"github.com/google/uuid"

	"taktline/server/internal/apptest"
	"taktline/server/internal/engineering/engineeringapi"
	"taktline/server/internal/production/productionapi"
)

// plant makes a WHEEL from 2 RIM at 5 each. Operation 10 takes 2 minutes and operation 20 takes
// 1 minute, both at 60 an hour, so a wheel costs 10 in material and 3 in routing.
type plant struct {
	*apptest.Company
	wheelID, rimID uuid.UUID
	bench          engineeringapi.WorkCentre
}

func newPlant(t *testing.T, rimStock string) *plant {
	t.Helper()
	company := apptest.NewCompany(t)
	created := &plant{
		Company: company,
		wheelID: company.CreateItem("WHEEL", apptest.JSON{"type": "finished"}).ID,
		rimID:   company.CreateItem("RIM", apptest.JSON{"cost": "5"}).ID,
		bench:   company.CreateWorkCentre("Bench", apptest.JSON{"hourly_rate": "60"}),
	}
	company.ReleaseBom(created.wheelID, []apptest.JSON{apptest.BuildBomLine(created.rimID, "2")},
		apptest.BuildBomOperation(10, created.bench.ID, "2"), apptest.BuildBomOperation(20, created.bench.ID, "1"))
	if rimStock != "0" {
		company.AddStock(created.rimID, rimStock)
	}
	return created
}

func (p *plant) getStock(itemID uuid.UUID) string { return p.GetItem(itemID).OnHandQty.String() }

func (p *plant) runCommand(workOrder productionapi.WorkOrder, command string, body any) *apptest.Response {
	return p.Post("/work-orders/"+workOrder.ID.String()+"/"+command, body)
}

func (p *plant) releaseWithShortage(qty string) productionapi.WorkOrder {
	response := p.runCommand(p.CreateWorkOrder(p.wheelID, qty), "release", apptest.JSON{"allow_shortage": true})
	return apptest.Decode[productionapi.WorkOrder](response)
}

func (p *plant) buildRimLines(qty string) apptest.JSON {
	return apptest.JSON{"lines": []apptest.JSON{{"item_id": p.rimID, "qty": qty}}}
}

func (p *plant) reverseLog(log productionapi.OperationLog) *apptest.Response {
	return p.Post("/operation-logs/"+log.ID.String()+"/reverse", apptest.JSON{"reason": "Wrong order"})
}

// listLotQtys returns the item's non-empty lots by lot code.
func (p *plant) listLotQtys(itemID uuid.UUID) map[string]string {
	qtysByLot := map[string]string{}
	for _, lot := range p.ListStockLots(itemID) {
		qtysByLot[lot.Lot] = lot.Qty.String()
	}
	return qtysByLot
}

var firstOperation = apptest.JSON{"seq": 10}
