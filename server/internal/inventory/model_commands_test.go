package inventory_test

import (
	"fmt"
	"strconv"

	"github.com/stretchr/testify/require"

	"taktline/server/internal/inventory"
)

func (r *modelRun) receive() {
	lot, qty, price := r.pickLot(), r.pickQty(), 1+r.random.IntN(999)
	order := r.send(true, "/purchase-orders", JSON{
		"site_id": r.model.getTotal(lot).siteID, "supplier_id": r.partnerID, "expected_date": r.GetDate(1),
		"lines": []JSON{{"item_id": lot.itemID, "qty": strconv.Itoa(qty), "price": formatCents(price)}},
	})
	r.send(true, fmt.Sprintf("/purchase-orders/%s/send", order.ID), JSON{})
	command, body := r.startOfflineCommand()
	isAccepted := r.model.transact(func() bool { return command.receive(lot, qty, qty*price) })
	r.post(command.posting, isAccepted, "/receipts", body.With(JSON{"purchase_order_id": order.ID, "lines": []JSON{
		{"purchase_order_line_id": order.Lines[0].ID, "qty": strconv.Itoa(qty), "lot": lot.code, "location_id": lot.locationID},
	}}))
}

func (r *modelRun) transfer() {
	from, qty := r.pickLot(), r.pickQty()
	to := modelLot{from.itemID, pickOne(r.random, r.locationIDs), from.code}
	if to == from {
		return
	}
	command, body := r.startOfflineCommand()
	isAccepted := r.model.transact(func() bool { return command.transfer(from, to, qty) })
	r.post(command.posting, isAccepted, "/stock-transfers", body.With(JSON{
		"item_id": from.itemID, "lot": from.code, "from_location_id": from.locationID, "to_location_id": to.locationID, "qty": strconv.Itoa(qty),
	}))
}

// pickOrder returns an open order for total, and sometimes creates another.
func (r *modelRun) pickOrder(total modelTotal) *modelOrder {
	for _, order := range r.orders {
		if order.total == total && order.openQty > 0 && r.random.IntN(4) > 0 {
			return order
		}
	}
	qty := r.pickQty()
	created := r.send(true, "/sales-orders", JSON{
		"site_id": total.siteID, "customer_id": r.partnerID, "promised_date": r.GetDate(1),
		"lines": []JSON{{"item_id": total.itemID, "qty": strconv.Itoa(qty), "price": "10"}},
	})
	r.send(true, fmt.Sprintf("/sales-orders/%s/confirm", created.ID), nil)
	order := &modelOrder{id: created.ID, lineID: created.Lines[0].ID, total: total, openQty: qty}
	r.orders = append(r.orders, order)
	return order
}

func (r *modelRun) reserve() {
	order := r.pickOrder(r.model.getTotal(r.pickLot()))
	r.send(true, fmt.Sprintf("/sales-orders/%s/reserve", order.id), nil)
	r.model.reserve(order, order.openQty)
}

func (r *modelRun) dispatch() {
	lot := r.pickLot()
	order := r.pickOrder(r.model.getTotal(lot))
	qty := 1 + r.random.IntN(order.openQty)
	command, body := r.startOfflineCommand()
	isAccepted := r.model.transact(func() bool { return command.dispatch(lot, qty, order) })
	r.post(command.posting, isAccepted, "/shipments", body.With(JSON{"sales_order_id": order.id, "lines": []JSON{
		{"sales_order_line_id": order.lineID, "qty": strconv.Itoa(qty), "lot": lot.code, "location_id": lot.locationID},
	}}))
}

func (r *modelRun) issue() {
	total, qty := modelTotal{r.rawID, r.model.getTotal(r.pickLot()).siteID}, 1+r.random.IntN(6)
	order := r.send(true, "/work-orders", JSON{
		"site_id": total.siteID, "item_id": r.productID, "qty": strconv.Itoa(qty), "start_date": r.GetDate(0), "due_date": r.GetDate(1),
	})
	if r.send(qty*modelQtyPer <= r.model.sumAvailableQty(total), fmt.Sprintf("/work-orders/%s/release", order.ID), JSON{}) != nil {
		r.workOrders = append(r.workOrders, modelWorkOrder{order.ID, total.siteID, qty, r.startCommand().issueOldest(total, qty*modelQtyPer)})
	}
}

func (r *modelRun) bookOutput() {
	lot := r.pickLot()
	lot.itemID = r.productID
	if len(r.workOrders) == 0 || r.workOrders[0].siteID != r.model.getTotal(lot).siteID {
		return
	}
	order := r.workOrders[0]
	r.workOrders = r.workOrders[1:]
	command, body := r.startOfflineCommand()
	isAccepted := r.model.transact(func() bool { return command.receive(lot, order.qty, order.value) })
	r.post(command.posting, isAccepted, "/operation-logs", body.With(JSON{
		"wo_id": order.id, "seq": 10, "event": "complete", "good_qty": strconv.Itoa(order.qty), "lot": lot.code, "location_id": lot.locationID,
	}))
}

func (r *modelRun) count() {
	lot, countedQty := r.pickLot(), r.random.IntN(15)
	command, body := r.startOfflineCommand()
	isAccepted := r.model.transact(func() bool { return command.count(lot, countedQty) })
	r.post(command.posting, isAccepted, "/stock-counts", body.With(JSON{
		"location_id": lot.locationID, "lines": []JSON{{"item_id": lot.itemID, "lot": lot.code, "counted_qty": strconv.Itoa(countedQty)}},
	}))
}

// changeHold quarantines part of a lot, or ends its hold by releasing or scrapping the stock.
func (r *modelRun) changeHold() {
	siteLot, qty := r.model.getSiteLot(r.pickLot()), r.pickQty()
	key := inventory.LotKey{ItemID: siteLot.itemID, Lot: siteLot.code}
	id, isHeld := r.holdIDs[key]
	if !isHeld {
		body := JSON{"site_id": siteLot.siteID, "item_id": key.ItemID, "lot": key.Lot, "qty": strconv.Itoa(qty), "description": "Cracked"}
		if finding := r.send(r.model.transact(func() bool { return r.model.hold(siteLot, qty) }), "/non-conformances", body); finding != nil {
			r.holdIDs[key] = finding.ID
		}
		return
	}
	command, disposition := r.startCommand(), pickOne(r.random, []string{"scrap", "use-as-is"})
	for _, locationID := range r.locationIDs {
		command.endHold(r.model.getSiteLot(modelLot{key.ItemID, locationID, key.Lot}), disposition == "scrap")
	}
	r.send(true, fmt.Sprintf("/non-conformances/%s/%s", id, disposition), JSON{})
	delete(r.holdIDs, key)
}

func (r *modelRun) reverse() {
	if len(r.model.postings) == 0 {
		return
	}
	posting := pickOne(r.random, r.model.postings[max(0, len(r.model.postings)-15):])
	command, body := &modelCommand{stockModel: r.model, posting: posting}, JSON{"reason": "Mistake"}
	keepCountedQty := pickOne(r.random, []*bool{nil, new(true), new(false)})
	if posting.countedLot == outside && keepCountedQty != nil {
		body["keep_counted_qty"] = *keepCountedQty
		if !*keepCountedQty {
			command.repostAt = r.Server.Clock.Now()
		}
	}
	isAccepted := r.model.transact(func() bool { return command.reverse() && (keepCountedQty != nil || !command.isConfirmed) })
	if r.send(isAccepted, posting.reversalPath, body) == nil {
		return
	}
	posting.isReversed = true
	if order := posting.order; order != nil {
		order.openQty += posting.shippedQty
		r.model.reserve(order, order.reservedQty+posting.reservedQty)
	}
}

func (r *modelRun) replay() {
	if len(r.accepted) == 0 {
		return
	}
	request := pickOne(r.random, r.accepted)
	r.requireNoWrite(func() {
		require.JSONEq(r.t, string(request.responseBody), string(request.client.Post(request.path, request.body).Body))
	})
}
