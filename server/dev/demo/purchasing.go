package demo

import (
	"slices"
	"strconv"

	"taktline/server/internal/platform/calendar"
)

// motorShortageDayCount is how long before today the large motors stop being reordered, so that they are short.
const motorShortageDayCount = 65

// delivery is a purchase order that is on its way.
type delivery struct {
	order record
	lines []orderLine
	day   calendar.Date
}

// orderMaterial orders a batch of everything that would otherwise fall below its reorder point.
func (f *Factory) orderMaterial() {
	for _, supplier := range suppliers {
		var lines []orderLine
		leadTimeDays := 0
		for _, item := range products {
			isShortage := item.sku == largeMotor && f.getToday().DaysSince(f.day) < motorShortageDayCount
			projectedQty := f.availableQtys[item.sku] + float64(f.sumIncomingQty(item.sku))
			if item.supplier == supplier.name && !isShortage && projectedQty < 1.45*float64(item.reorderPoint) {
				lines, leadTimeDays = append(lines, orderLine{item.sku, item.batchQty}), max(leadTimeDays, item.leadTimeDays)
			}
		}
		if len(lines) == 0 {
			continue
		}
		expectedDay := findWorkingDay(f.day.AddDays(leadTimeDays))
		arrivalDay := expectedDay
		if f.random.IntN(7) == 0 {
			arrivalDay = expectedDay.AddDays(1 + f.random.IntN(4))
		}
		f.deliveries = append(f.deliveries, delivery{f.createSentPurchaseOrder(supplier.name, expectedDay, lines...), lines, arrivalDay})
	}
}

func (f *Factory) sumIncomingQty(sku string) int {
	qty := 0
	for _, incoming := range f.deliveries {
		qty += sumQty(incoming.lines, sku)
	}
	return qty
}

func (f *Factory) createPurchaseOrder(supplier string, expectedDay calendar.Date, lines ...orderLine) record {
	var bodies []object
	for _, line := range lines {
		bodies = append(bodies, object{"item_id": f.ids[line.sku], "qty": strconv.Itoa(line.qty), "price": findProduct(line.sku).cost})
	}
	return f.post(buyer, "/purchase-orders", object{"site_id": f.plant.id, "supplier_id": f.ids[supplier], "expected_date": expectedDay, "lines": bodies})
}

func (f *Factory) createSentPurchaseOrder(supplier string, expectedDay calendar.Date, lines ...orderLine) record {
	return f.post(buyer, "/purchase-orders/"+f.createPurchaseOrder(supplier, expectedDay, lines...).ID+"/send", object{})
}

func (f *Factory) receiveDeliveries() {
	f.deliveries = slices.DeleteFunc(f.deliveries, func(incoming delivery) bool {
		if incoming.day.After(f.day) {
			return false
		}
		for _, line := range f.receiveOrder(incoming.order, incoming.lines).Lines {
			if line.InspectionID != "" {
				f.inspectDelivery(line.InspectionID)
			}
		}
		return true
	})
}

// receiveOrder receives lines, which follow the order's lines, and has the small castings inspected.
func (f *Factory) receiveOrder(order record, lines []orderLine) record {
	var bodies []object
	for index, line := range order.Lines {
		item := findProduct(lines[index].sku)
		bodies = append(bodies, object{
			"purchase_order_line_id": line.ID, "qty": strconv.Itoa(lines[index].qty), "lot": f.getLotCode(),
			"location_id": f.plant.locationIDs[item.location], "request_inspection": item.sku == smallVolute,
		})
	}
	return f.post(storekeeper, "/receipts", object{"purchase_order_id": order.ID, "lines": bodies})
}

// getLotCode returns the lot code of stock that arrives on the day that is being replayed.
func (f *Factory) getLotCode() string { return f.day.Format("L-060102") }
