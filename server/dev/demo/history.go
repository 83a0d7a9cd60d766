package demo

import (
	"strconv"
	"time"

	"taktline/server/internal/platform/calendar"
)

// replayDay runs one working day: goods in, production, goods out, then the office.
func (f *Factory) replayDay() {
	f.setTime(8, f.random.IntN(40))
	f.receiveDeliveries()
	f.readStock()
	f.produceForStock()
	f.setTime(15, 40+f.random.IntN(10))
	f.shipDueOrders()
	f.takeOrder()
	if weekday := f.day.Weekday(); weekday == time.Monday || weekday == time.Thursday {
		f.orderMaterial()
	}
	for _, work := range f.agenda[f.day] {
		work()
	}
	if f.day.Weekday() == time.Friday && f.day.DaysSince(f.startDay)/7%3 == 0 {
		f.runWorkshop()
		f.countCycle()
	}
}

// schedule runs work on the first working day from day on, if that is before today.
func (f *Factory) schedule(day calendar.Date, work func()) {
	day = findWorkingDay(day)
	f.agenda[day] = append(f.agenda[day], work)
}

func isWorkingDay(day calendar.Date) bool {
	return day.Weekday() != time.Saturday && day.Weekday() != time.Sunday
}

// findWorkingDay returns day, or the Monday after it.
func findWorkingDay(day calendar.Date) calendar.Date {
	for !isWorkingDay(day) {
		day = day.AddDays(1)
	}
	return day
}

func (f *Factory) readStock() {
	for _, item := range f.get(storekeeper, "/items?limit=200&site_id="+f.plant.id).Data {
		f.availableQtys[item.Sku] = item.AvailableQty.InexactFloat64()
	}
}

// countCycle counts the bolts, and finds a few missing.
func (f *Factory) countCycle() {
	locationID := f.plant.locationIDs[findProduct(bolt).location]
	lot := getFirst(f.get(storekeeper, "/stock-lots?status=available&location_id="+locationID).Data)
	f.post(storekeeper, "/stock-counts", object{
		"location_id": locationID,
		"lines": []object{{
			"item_id": lot.ItemID, "lot": lot.Lot, "counted_qty": strconv.Itoa(max(0, int(lot.Qty.IntPart())-f.random.IntN(12))),
		}},
	})
}

// runWorkshop sends parts to the second site, which packs service kits from them and sells most.
func (f *Factory) runWorkshop() {
	const kitCount = 12
	f.readStock()
	kit := findRecipe(serviceKit)
	if !f.hasMaterial(kit, kitCount) {
		return
	}
	for _, line := range kit.components {
		f.transferStock(line.sku, f.workshop.locationIDs[workshopLocation], int(line.computeQty(kitCount)))
	}
	order := f.createWorkOrder(f.workshop, serviceKit, kitCount, f.day, f.day)
	f.post(planner, "/work-orders/"+order.ID+"/release", object{})
	f.post(planner, "/operation-logs", object{
		"wo_id": order.ID, "seq": getSeq(0), "event": "complete", "good_qty": strconv.Itoa(kitCount),
		"location_id": f.workshop.locationIDs[workshopLocation],
	})
	customer := f.pickCustomer()
	sale := f.createConfirmedOrder(f.workshop, customer, f.day, orderLine{serviceKit, 8 + f.random.IntN(5)})
	f.shipOrder(sale)
	f.scheduleInvoice(f.workshop, customer, sale)
}

func (f *Factory) transferStock(sku, targetID string, qty int) {
	f.post(storekeeper, "/stock-transfers", object{
		"item_id": f.ids[sku], "from_location_id": f.plant.locationIDs[findProduct(sku).location], "to_location_id": targetID,
		"qty": strconv.Itoa(qty),
	})
}
