package quality_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"taktline/server/internal/apptest"
	"taktline/server/internal/quality/qualityapi"
)

// lotModel posts commands on one lot, and keeps its own account of those that the server accepts.
type lotModel struct {
	*apptest.Company
	partnerID, northLocationID uuid.UUID
	itemID, productID          uuid.UUID
	expected                   map[string]int64
	// reversals are the postings that have not been reversed.
	reversals []reversal
}

type reversal struct {
	path, term string
	qty        int64
}

func (m *lotModel) post(path, term string, qty int64, body JSON) *apptest.Response {
	response := m.Post(path, body)
	if response.Status < http.StatusMultipleChoices {
		m.expected[term] += qty
	}
	return response
}

func (m *lotModel) postReversible(path, term string, qty int64, body JSON) {
	if response := m.post(path, term, qty, body); response.Status == http.StatusCreated {
		id := apptest.Decode[struct{ ID string }](response).ID
		m.reversals = append(m.reversals, reversal{path: path + "/" + id + "/reverse", term: term, qty: qty})
	}
}

func (m *lotModel) receive(qty int64) {
	order := m.CreateSentPurchaseOrder(m.partnerID, []JSON{apptest.BuildPurchaseLine(m.itemID, fmt.Sprint(qty), "3")})
	m.postReversible("/receipts", "received", qty, apptest.BuildReceipt(order, 0, fmt.Sprint(qty), JSON{"lot": "L1"}))
}

func (m *lotModel) ship(qty int64) {
	order := m.CreateConfirmedSalesOrder(m.partnerID, []JSON{apptest.BuildSalesLine(m.itemID, fmt.Sprint(qty), "5")})
	m.postReversible("/shipments", "shipped", qty, apptest.BuildShipment(order, 0, fmt.Sprint(qty)))
}

func (m *lotModel) consume(qty int64) {
	path := "/work-orders/" + m.CreateWorkOrder(m.productID, fmt.Sprint(qty)).ID.String()
	if m.post(path+"/release", "consumed", qty, JSON{}).Status == http.StatusOK {
		m.reversals = append(m.reversals, reversal{path: path + "/cancel", term: "consumed", qty: qty})
	}
}

func (m *lotModel) count(countedQty int64) {
	lines := []JSON{{"item_id": m.itemID, "lot": "L1", "counted_qty": fmt.Sprint(countedQty)}}
	m.postReversible("/stock-counts", "counted", 0, JSON{"location_id": m.LocationID, "lines": lines})
}

func (m *lotModel) transfer(qty int64) {
	m.postReversible("/stock-transfers", "transferred", 0, JSON{
		"item_id": m.itemID, "qty": fmt.Sprint(qty), "from_location_id": m.LocationID, "to_location_id": m.northLocationID,
	})
}

// reject holds qty under a non-conformance, and returns its id, or false if the site has less.
func (m *lotModel) reject(qty int64) (uuid.UUID, bool) {
	response := m.Post("/non-conformances", JSON{"site_id": m.SiteID, "description": "Dented", "item_id": m.itemID, "lot": "L1", "qty": fmt.Sprint(qty)})
	if response.Status != http.StatusCreated {
		return uuid.Nil, false
	}
	return apptest.Decode[qualityapi.NonConformance](response).ID, true
}

func (m *lotModel) scrap(qty int64) {
	if id, isHeld := m.reject(qty); isHeld {
		m.post("/non-conformances/"+id.String()+"/scrap", "scrapped", qty, JSON{}).RequireSuccess()
	}
}

func (m *lotModel) returnStock(qty int64) {
	if id, isHeld := m.reject(qty); isHeld && m.post("/supplier-returns", "returned", qty, JSON{"non_conformance_id": id}).Status == http.StatusConflict {
		runDisposition(m.Client, id, "use-as-is").RequireSuccess()
	}
}

func (m *lotModel) reverse(selector int64) {
	if len(m.reversals) == 0 {
		return
	}
	index := int(selector) % len(m.reversals)
	chosen := m.reversals[index]
	m.post(chosen.path, chosen.term, -chosen.qty, JSON{"reason": "Mistake"})
	m.reversals = slices.Delete(m.reversals, index, index+1)
}

func TestLotBalance_AnyPostings_InflowEqualsStockPlusOutflows(t *testing.T) {
	company := apptest.NewCompany(t)
	partnerID, northLocationID := company.CreatePartner("Trader").ID, company.CreateSite("North").DefaultLocationID

	rapid.Check(t, func(t *rapid.T) {
		model := &lotModel{Company: company, partnerID: partnerID, northLocationID: northLocationID, expected: map[string]int64{}}
		model.itemID = company.CreateItem(uuid.NewString()).ID
		model.productID = createProduct(company, uuid.NewString(), model.itemID)
		commands := map[string]func(int64){
			"receive": model.receive, "ship": model.ship, "consume": model.consume, "count": model.count,
			"transfer": model.transfer, "scrap": model.scrap, "return": model.returnStock, "reverse": model.reverse,
		}
		model.receive(20)
		for _, name := range rapid.SliceOfN(rapid.SampledFrom(slices.Sorted(maps.Keys(commands))), 3, 10).Draw(t, "commands") {
			commands[name](rapid.Int64Range(1, 12).Draw(t, "qty"))
		}

		balance := getTrace(company.Client, model.itemID, "L1").Balance
		inflow := decimal.Sum(balance.ReceivedQty, balance.ProducedQty, balance.CountedQty)
		accountedFor := decimal.Sum(balance.OnHandQty, balance.ConsumedQty, balance.ShippedQty, balance.ScrappedQty, balance.ReturnedQty)
		require.Equal(t, inflow.String(), accountedFor.String())
		// Reversals change count variances, so CountedQty follows from the equation above and the other terms.
		for _, lot := range company.ListStockLots(model.itemID) {
			model.expected["on hand"] += lot.Qty.IntPart()
		}
		for term, actual := range map[string]decimal.Decimal{
			"received": balance.ReceivedQty, "on hand": balance.OnHandQty, "consumed": balance.ConsumedQty,
			"shipped": balance.ShippedQty, "scrapped": balance.ScrappedQty, "returned": balance.ReturnedQty,
		} {
			require.Equal(t, model.expected[term], actual.IntPart(), term)
		}
	})
}
