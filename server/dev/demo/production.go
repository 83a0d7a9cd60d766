package demo

import (
	"math"
	"strconv"
	"time"

	"taktline/server/internal/platform/calendar"
)

// timedDayCount is how many days back operations are started before they are completed, which gives them a duration.
const timedDayCount = 10

var scrapReasons = []string{"Out of tolerance", "Material defect", "Setup piece", "Damaged in handling"}

// produceForStock makes a batch of the item with the least cover, and a second one if another is running out.
func (f *Factory) produceForStock() {
	for index, maxCover := range []float64{2.2, 0.9} {
		if item, isFound := f.findLeastCovered(maxCover); isFound {
			f.produceBatch(item, 9+3*index)
		}
	}
}

// findLeastCovered returns the makeable item whose stock, less open orders, is the smallest multiple of its
// reorder point, if that is below maxCover.
func (f *Factory) findLeastCovered(maxCover float64) (leastCovered product, isFound bool) {
	for _, recipe := range recipes {
		item := findProduct(recipe.sku)
		if item.batchQty == 0 {
			continue
		}
		cover := (f.availableQtys[item.sku] - float64(f.sumBacklogQty(item.sku))) / float64(item.reorderPoint)
		if cover < maxCover && f.hasMaterial(recipe, item.batchQty) {
			leastCovered, isFound, maxCover = item, true, cover
		}
	}
	return leastCovered, isFound
}

// computeQty returns an upper bound of the component's quantity for parentQty.
func (c component) computeQty(parentQty int) float64 {
	return math.Ceil(float64(parentQty) * c.qtyPer * (1 + c.scrapPct/100))
}

func (f *Factory) hasMaterial(recipe recipe, qty int) bool {
	for _, line := range recipe.components {
		if f.availableQtys[line.sku] < line.computeQty(qty) {
			return false
		}
	}
	return true
}

func (f *Factory) produceBatch(item product, startHour int) {
	recipe := findRecipe(item.sku)
	f.setTime(startHour, f.random.IntN(15))
	order := f.createWorkOrder(f.plant, item.sku, item.batchQty, f.day, findWorkingDay(f.day.AddDays(1)))
	f.post(planner, "/work-orders/"+order.ID+"/release", object{})
	goodQty := item.batchQty
	for index := range recipe.operations {
		if f.getToday().DaysSince(f.day) <= timedDayCount {
			f.bookOperation(order, index, "start", 0, object{})
		}
		f.clock.Advance(time.Duration(140/len(recipe.operations)+f.random.IntN(10)) * time.Minute)
		booking := object{"location_id": f.plant.locationIDs[item.location], "lot": f.getLotCode()}
		if item.batchQty > 10 && f.random.IntN(4) == 0 {
			goodQty--
			booking["scrap_qty"], booking["scrap_reason"] = "1", scrapReasons[f.random.IntN(len(scrapReasons))]
		}
		f.bookOperation(order, index, "complete", goodQty, booking)
	}
	for _, line := range recipe.components {
		f.availableQtys[line.sku] -= line.computeQty(item.batchQty)
	}
	f.availableQtys[item.sku] += float64(goodQty)
}

func (f *Factory) createWorkOrder(site site, sku string, qty int, startDay, dueDay calendar.Date) record {
	return f.post(planner, "/work-orders", object{
		"site_id": site.id, "item_id": f.ids[sku], "qty": strconv.Itoa(qty), "start_date": startDay, "due_date": dueDay,
	})
}

// bookOperation completes body and posts it.
func (f *Factory) bookOperation(order record, operationIndex int, event string, goodQty int, body object) {
	body["wo_id"], body["seq"], body["event"], body["good_qty"] = order.ID, getSeq(operationIndex), event, strconv.Itoa(goodQty)
	f.post(operator, "/operation-logs", body)
}
