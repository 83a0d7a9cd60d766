package inventory_test

import (
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/inventory/inventoryapi"
)

const (
	modelSeedCount = 4
	modelStepCount = 250
	// modelQtyPer is the quantity of the raw item in one finished item.
	modelQtyPer = 2
)

type createdRecord struct {
	ID    uuid.UUID
	Lines []struct{ ID uuid.UUID }
}

type modelWorkOrder struct {
	id, siteID uuid.UUID
	qty, value int
}

type sentRequest struct {
	client *apptest.Client
	path   string
	body   any
	answer []byte
}

// modelRun sends random commands to the server and applies each to the model.
type modelRun struct {
	*apptest.Company
	t                           *testing.T
	random                      *rand.Rand
	model                       *stockModel
	partnerID, rawID, productID uuid.UUID
	locationIDs                 []uuid.UUID
	orders                      []*modelOrder
	workOrders                  []modelWorkOrder
	accepted                    []sentRequest
	refusedCount                int
}

func TestStock_RandomCommands_MatchesModel(t *testing.T) {
	for seed := range uint64(modelSeedCount) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			run := newModelRun(t, seed)
			commands := []func(){
				run.receive, run.receive, run.transfer, run.transfer, run.reserve, run.dispatch, run.dispatch,
				run.issue, run.bookOutput, run.count, run.reverse, run.reverse, run.replay,
			}
			for run.model.step = 1; run.model.step <= modelStepCount; run.model.step++ {
				pickOne(run.random, commands)()
				run.compareWithModel()
			}
			require.Positive(t, run.refusedCount)
		})
	}
}

func newModelRun(t *testing.T, seed uint64) *modelRun {
	company := apptest.NewCompany(t)
	second := company.CreateSite("Second")
	run := &modelRun{
		Company: company, t: t, random: rand.New(rand.NewPCG(seed, 0)), partnerID: company.CreatePartner("Partner").ID,
		rawID:       company.CreateItem("RAW", JSON{"cost": "2.5"}).ID,
		productID:   company.CreateItem("PRODUCT", JSON{"cost": "2.5", "type": "finished"}).ID,
		locationIDs: []uuid.UUID{company.LocationID, company.CreateLocation("SHELF").ID, second.DefaultLocationID},
	}
	company.ReleaseBom(run.productID, []JSON{apptest.BuildBomLine(run.rawID, strconv.Itoa(modelQtyPer))})
	run.model = &stockModel{
		siteIDsByLocation: map[uuid.UUID]uuid.UUID{run.locationIDs[0]: company.SiteID, run.locationIDs[1]: company.SiteID, run.locationIDs[2]: second.ID},
		itemCost:          250, qtys: map[modelLot]int{}, ages: map[modelLot]int{}, values: map[modelTotal]int{},
	}
	return run
}

func pickOne[Element any](random *rand.Rand, elements []Element) Element {
	return elements[random.IntN(len(elements))]
}

func (r *modelRun) pickLot() modelLot {
	return modelLot{pickOne(r.random, []uuid.UUID{r.rawID, r.rawID, r.productID}), pickOne(r.random, r.locationIDs), pickOne(r.random, []string{"L1", "L2"})}
}

func (r *modelRun) pickQty() int { return 1 + r.random.IntN(12) }

// send requires the outcome that the model expects. It returns the record, or nil for a refusal.
func (r *modelRun) send(isExpectedAccepted bool, path string, body any) *createdRecord {
	client := r.WithHeader("Idempotency-Key", uuid.NewString())
	response := client.Post(path, body)
	if !isExpectedAccepted {
		require.Equal(r.t, http.StatusConflict, response.Status, "step %d: %s %v: %s", r.model.step, path, body, response.Body)
		r.refusedCount++
		return nil
	}
	r.accepted = append(r.accepted, sentRequest{client, path, body, response.Body})
	return new(apptest.Decode[createdRecord](response))
}

func formatCents(cents int) string { return decimal.New(int64(cents), -2).String() }

func (r *modelRun) receive() {
	lot, qty, price := r.pickLot(), r.pickQty(), 1+r.random.IntN(999)
	order := r.send(true, "/purchase-orders", JSON{
		"site_id": r.model.getTotal(lot).siteID, "supplier_id": r.partnerID, "expected_date": r.GetDate(1),
		"lines": []JSON{{"item_id": lot.itemID, "qty": strconv.Itoa(qty), "price": formatCents(price)}},
	})
	r.send(true, fmt.Sprintf("/purchase-orders/%s/send", order.ID), JSON{})
	receipt := r.send(true, "/receipts", JSON{"purchase_order_id": order.ID, "lines": []JSON{
		{"purchase_order_line_id": order.Lines[0].ID, "qty": strconv.Itoa(qty), "lot": lot.code, "location_id": lot.locationID},
	}})
	r.model.post(modelLot{}, lot, qty, qty*price).reversalPath = fmt.Sprintf("/receipts/%s/reverse", receipt.ID)
}

func (r *modelRun) transfer() {
	from, qty := r.pickLot(), r.pickQty()
	to := modelLot{from.itemID, pickOne(r.random, r.locationIDs), from.code}
	if to == from {
		return
	}
	transfer := r.send(r.model.canLeave(from, to, qty, 0), "/stock-transfers", JSON{
		"item_id": from.itemID, "lot": from.code, "from_location_id": from.locationID, "to_location_id": to.locationID, "qty": strconv.Itoa(qty),
	})
	if transfer != nil {
		r.model.post(from, to, qty, r.model.computeAverageValue(from, qty)).reversalPath = fmt.Sprintf("/stock-transfers/%s/reverse", transfer.ID)
	}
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
	shipment := r.send(r.model.canLeave(lot, modelLot{}, qty, order.reservedQty), "/shipments", JSON{"sales_order_id": order.id, "lines": []JSON{
		{"sales_order_line_id": order.lineID, "qty": strconv.Itoa(qty), "lot": lot.code, "location_id": lot.locationID},
	}})
	if shipment != nil {
		reservedQty := min(qty, order.reservedQty)
		order.openQty, order.reservedQty = order.openQty-qty, order.reservedQty-reservedQty
		posting := r.model.post(lot, modelLot{}, qty, r.model.computeAverageValue(lot, qty))
		posting.order, posting.reservedQty, posting.reversalPath = order, reservedQty, fmt.Sprintf("/shipments/%s/reverse", shipment.ID)
	}
}

func (r *modelRun) issue() {
	total, qty := modelTotal{r.rawID, r.model.getTotal(r.pickLot()).siteID}, 1+r.random.IntN(6)
	order := r.send(true, "/work-orders", JSON{
		"site_id": total.siteID, "item_id": r.productID, "qty": strconv.Itoa(qty), "start_date": r.GetDate(0), "due_date": r.GetDate(1),
	})
	if r.send(qty*modelQtyPer <= r.model.sumAvailableQty(total), fmt.Sprintf("/work-orders/%s/release", order.ID), JSON{}) != nil {
		r.workOrders = append(r.workOrders, modelWorkOrder{order.ID, total.siteID, qty, r.model.issueOldest(total, qty*modelQtyPer)})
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
	r.send(true, "/operation-logs", JSON{
		"wo_id": order.id, "seq": 10, "event": "complete", "good_qty": strconv.Itoa(order.qty), "lot": lot.code, "location_id": lot.locationID,
	})
	r.model.post(modelLot{}, lot, order.qty, order.value)
}

func (r *modelRun) count() {
	lot, countedQty := r.pickLot(), r.random.IntN(15)
	count := r.send(true, "/stock-counts", JSON{
		"location_id": lot.locationID, "lines": []JSON{{"item_id": lot.itemID, "lot": lot.code, "counted_qty": strconv.Itoa(countedQty)}},
	})
	var from, to modelLot
	qty := countedQty - r.model.qtys[lot]
	if qty > 0 {
		to = lot
	} else if qty < 0 {
		from, qty = lot, -qty
	}
	posting := r.model.post(from, to, qty, r.model.computeAverageValue(lot, qty))
	posting.countedLot, posting.reversalPath = lot, fmt.Sprintf("/stock-counts/%s/reverse", count.ID)
}

func (r *modelRun) reverse() {
	if len(r.model.postings) == 0 {
		return
	}
	posting := pickOne(r.random, r.model.postings[max(0, len(r.model.postings)-10):])
	if posting.reversalPath != "" && r.send(r.model.canReverse(posting), posting.reversalPath, JSON{"reason": "Mistake"}) != nil {
		r.model.reverse(posting)
	}
}

func (r *modelRun) replay() {
	if len(r.accepted) > 0 {
		request := pickOne(r.random, r.accepted)
		require.JSONEq(r.t, string(request.answer), string(request.client.Post(request.path, request.body).Body))
	}
}

func (r *modelRun) compareWithModel() {
	actualQtys, actualReservedQtys := map[modelLot]int{}, map[modelTotal]int{}
	for _, row := range apptest.Decode[inventoryapi.StockLotPage](r.Get("/stock-lots?limit=200")).Data {
		actualQtys[modelLot{row.ItemID, row.LocationID, row.Lot}] += int(row.Qty.IntPart())
		if row.Status == inventoryapi.StockLotStatusReserved {
			actualReservedQtys[modelTotal{row.ItemID, row.SiteID}] += int(row.Qty.IntPart())
		}
	}
	expectedQtys := maps.Clone(r.model.qtys)
	maps.DeleteFunc(expectedQtys, func(_ modelLot, qty int) bool { return qty == 0 })
	require.Equal(r.t, expectedQtys, actualQtys, "quantities after step %d", r.model.step)
	for total, value := range r.model.values {
		require.Equal(r.t, formatCents(value), r.GetStockValue(total.itemID, total.siteID), "value after step %d", r.model.step)
		require.Equal(r.t, r.model.sumReservedQty(total), actualReservedQtys[total], "reserved quantity after step %d", r.model.step)
	}
}
