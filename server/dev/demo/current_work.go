package demo

import (
	"time"

	"github.com/shopspring/decimal"
)

// currentWorkAge is how long before the end of seeding today's work takes place.
const currentWorkAge = 40 * time.Minute

// SeedCurrentWork adds what is open today, all of it at the plant: something late, short and overdue for every role.
// Call it after SeedHistory.
func (f *Factory) SeedCurrentWork() error {
	defer f.clock.Set(f.endTime)
	f.day = f.getToday()
	f.clock.Set(f.endTime.Add(-currentWorkAge))
	f.createOpenPurchases()
	f.createOpenSales()
	f.createOpenProduction()
	f.createMaintenanceWork()
	f.transferStock(bearing, f.plant.locationIDs[lineLocation], 24)
	f.createFinanceWork()
	f.createTasks()
	f.post(planner, "/mrp-runs", object{"site_id": f.plant.id, "horizon_days": 30})
	return f.err
}

func (f *Factory) createOpenPurchases() {
	f.createSentPurchaseOrder(motorMaker, f.day.AddDays(-4), orderLine{largeMotor, 24})
	f.createPurchaseOrder(steelworks, findWorkingDay(f.day.AddDays(7)), orderLine{"ST-020", 48}, orderLine{"ST-300", 60})
	f.createSentPurchaseOrder(wholesaler, f.day, orderLine{bolt, 1000}, orderLine{"PK-400", 100}, orderLine{"PT-510", 12})

	partial := f.createSentPurchaseOrder(sealMaker, findWorkingDay(f.day.AddDays(2)), orderLine{seal, 120}, orderLine{bearing, 200})
	f.receiveOrder(partial, []orderLine{{seal, 40}, {bearing, 200}})

	// The first delivery of castings fails its inspection in part, and the second waits for the inspector.
	castings := f.createSentPurchaseOrder(foundry, f.day, orderLine{smallVolute, 60})
	rejected := f.receiveOrder(castings, []orderLine{{smallVolute, 30}})
	f.completeInspection(getFirst(rejected.Lines).InspectionID, 8)
	f.receiveOrder(castings, []orderLine{{smallVolute, 30}})
}

func (f *Factory) createOpenSales() {
	f.createQuote(customers[5], f.day.AddDays(30), orderLine{largePump, 6}, orderLine{commissioning, 8})
	f.createSentQuote(customers[7], f.day.AddDays(21), orderLine{boosterSet, 12}, orderLine{serviceKit, 12}, orderLine{commissioning, 24})
	f.createSentQuote(customers[2], f.day.AddDays(2), orderLine{smallPump, 20})
	f.post(salesperson, "/quotes/"+f.createSentQuote(customers[6], f.day.AddDays(14), orderLine{smallPump, 3}).ID+"/reject", nil)

	f.createConfirmedOrder(f.plant, customers[3], f.day.AddDays(-3), orderLine{largePump, 24})
	f.createConfirmedOrder(f.plant, customers[7], findWorkingDay(f.day.AddDays(24)), orderLine{boosterSet, 10}, orderLine{smallPump, 40})
	f.createConfirmedOrder(f.plant, customers[1], findWorkingDay(f.day.AddDays(16)), orderLine{smallPump, 90}, orderLine{boosterSet, 18})
	f.createOrder(f.plant, customers[4], findWorkingDay(f.day.AddDays(18)), orderLine{smallPump, 6}, orderLine{"IM-110", 4})

	partial := f.createConfirmedOrder(f.plant, customers[1], findWorkingDay(f.day.AddDays(5)), orderLine{seal, 10}, orderLine{largePump, 4})
	f.shipLines(partial, []record{{ID: getFirst(partial.Lines).ID, Qty: decimal.NewFromInt(10)}})

	ready := f.createConfirmedOrder(f.plant, customers[0], f.day, orderLine{smallPump, 4}, orderLine{seal, 12}, orderLine{bearing, 24})
	f.post(salesperson, "/sales-orders/"+ready.ID+"/reserve", nil)

	toMake := f.createConfirmedOrder(f.plant, customers[5], findWorkingDay(f.day.AddDays(9)), orderLine{boosterSet, 6})
	f.post(planner, "/work-orders", object{
		"site_id": f.plant.id, "item_id": f.ids[boosterSet], "qty": "6", "so_id": toMake.ID, "sales_order_line_id": getFirst(toMake.Lines).ID,
		"start_date": findWorkingDay(f.day.AddDays(3)), "due_date": findWorkingDay(f.day.AddDays(8)),
	})
}

func (f *Factory) createOpenProduction() {
	releaseOrder := func(sku string, qty, startOffset, dueOffset int) record {
		order := f.createWorkOrder(f.plant, sku, qty, f.day.AddDays(startOffset), f.day.AddDays(dueOffset))
		f.post(planner, "/work-orders/"+order.ID+"/release", object{"allow_shortage": true})
		return order
	}
	f.readStock()
	releaseOrder(largePump, max(16, int(f.availableQtys[largeMotor])+8), -6, -3)

	paused := releaseOrder("HS-040", 20, -4, -1)
	f.bookOperation(paused, 0, "complete", 19, object{"scrap_qty": "1", "scrap_reason": scrapReasons[1]})
	f.bookOperation(paused, 1, "pause", 8, object{"location_id": f.plant.locationIDs[findProduct("HS-040").location]})

	inspected := releaseOrder(shaft, 20, 0, 1)
	f.bookOperation(inspected, 0, "complete", 20, object{"request_inspection": true, "location_id": f.plant.locationIDs[findProduct(shaft).location]})

	running := releaseOrder(shaft, 36, 0, 2)
	f.bookOperation(running, 0, "start", 0, object{"occurred_at": f.endTime.Add(-3 * time.Hour)})
	f.bookOperation(running, 0, "pause", 17, object{
		"scrap_qty": "1", "scrap_reason": scrapReasons[2], "location_id": f.plant.locationIDs[findProduct(shaft).location],
	})
	f.bookOperation(running, 0, "start", 0, object{})
	releaseOrder("IM-110", 30, 0, 2)
	releaseOrder("RA-110", 12, 0, 2)

	nextDay := findWorkingDay(f.day.AddDays(1))
	f.createWorkOrder(f.plant, smallPump, 36, nextDay, findWorkingDay(nextDay.AddDays(4)))
	f.createWorkOrder(f.plant, largePump, 8, nextDay, findWorkingDay(nextDay.AddDays(4)))
	f.createWorkOrder(f.plant, "HS-065", 16, nextDay, findWorkingDay(nextDay.AddDays(3)))
	f.createWorkOrder(f.plant, "FR-200", 8, findWorkingDay(nextDay.AddDays(1)), findWorkingDay(nextDay.AddDays(4)))
}
