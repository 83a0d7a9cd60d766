package inventory_test

import (
	"flag"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/inventory"
	"taktline/server/internal/inventory/inventoryapi"
)

const (
	modelStepCount = 300
	// modelMaxDelay is the most steps by which an offline posting is late.
	modelMaxDelay = 25
	// modelQtyPer is the quantity of the raw item in one finished item.
	modelQtyPer = 2
)

var modelSeedCount = flag.Uint64("model-seed-count", 4, "the number of seeds that the model-based test runs")

type createdRecord struct {
	ID    uuid.UUID
	Lines []struct{ ID uuid.UUID }
}

type modelWorkOrder struct {
	id, siteID uuid.UUID
	qty, value int
}

type sentRequest struct {
	client       *apptest.Client
	path         string
	body         any
	responseBody []byte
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
	// holdIDs has the open non-conformance of each item and lot code.
	holdIDs map[inventory.LotKey]uuid.UUID
	// stepTimes has a time before the postings of each step so far.
	stepTimes []time.Time
	accepted  []sentRequest
}

func TestStock_RandomCommands_MatchesModel(t *testing.T) {
	for seed := range *modelSeedCount {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			run := newModelRun(t, seed)
			commands := []func(){
				run.receive, run.receive, run.transfer, run.transfer, run.reserve, run.dispatch, run.dispatch, run.issue,
				run.bookOutput, run.count, run.count, run.count, run.changeHold, run.reverse, run.reverse, run.reverse, run.replay,
			}
			for range modelStepCount {
				run.stepTimes = append(run.stepTimes, run.Server.Clock.Now())
				run.Server.Clock.Advance(time.Second)
				pickOne(run.random, commands)()
				run.compareWithModel()
			}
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
		holdIDs:     map[inventory.LotKey]uuid.UUID{},
	}
	company.ReleaseBom(run.productID, []JSON{apptest.BuildBomLine(run.rawID, strconv.Itoa(modelQtyPer))})
	run.model = newStockModel(map[uuid.UUID]uuid.UUID{run.locationIDs[0]: company.SiteID, run.locationIDs[1]: company.SiteID, run.locationIDs[2]: second.ID}, 250)
	return run
}

func pickOne[Element any](random *rand.Rand, elements []Element) Element {
	return elements[random.IntN(len(elements))]
}

func (r *modelRun) pickLot() modelLot {
	return modelLot{pickOne(r.random, []uuid.UUID{r.rawID, r.rawID, r.productID}), pickOne(r.random, r.locationIDs), pickOne(r.random, []string{"L1", "L2"})}
}

func (r *modelRun) pickQty() int { return 1 + r.random.IntN(12) }

// startCommand returns a command that happens now.
func (r *modelRun) startCommand() *modelCommand {
	return &modelCommand{stockModel: r.model, posting: &modelPosting{at: r.Server.Clock.Now()}}
}

// startOfflineCommand returns a command and the body's occurred_at. One command in three happened some steps ago.
func (r *modelRun) startOfflineCommand() (*modelCommand, JSON) {
	command := r.startCommand()
	if r.random.IntN(3) > 0 {
		return command, JSON{}
	}
	// Adding the step's number keeps the times of any two postings apart.
	step := len(r.stepTimes)
	command.posting.at = pickOne(r.random, r.stepTimes[max(0, step-modelMaxDelay):]).Add(time.Duration(step) * time.Millisecond)
	return command, JSON{"occurred_at": command.posting.at}
}

// post sends a posting that the model has accepted or refused, and keeps an accepted one for reversal.
func (r *modelRun) post(posting *modelPosting, isExpectedAccepted bool, path string, body JSON) {
	if record := r.send(isExpectedAccepted, path, body); record != nil {
		posting.reversalPath = fmt.Sprintf("%s/%s/reverse", path, record.ID)
		r.model.postings = append(r.model.postings, posting)
	}
}

// send requires the outcome that the model expects. It returns the record, or nil for a refusal.
func (r *modelRun) send(isExpectedAccepted bool, path string, body any) *createdRecord {
	client := r.WithHeader("Idempotency-Key", uuid.NewString())
	if isExpectedAccepted {
		response := client.Post(path, body)
		require.Less(r.t, response.Status, http.StatusMultipleChoices, "step %d: %s %v: %s", len(r.stepTimes), path, body, response.Body)
		r.accepted = append(r.accepted, sentRequest{client, path, body, response.Body})
		return new(apptest.Decode[createdRecord](response))
	}
	r.requireNoWrite(func() {
		response := client.Post(path, body)
		require.Equal(r.t, http.StatusConflict, response.Status, "step %d: %s %v: %s", len(r.stepTimes), path, body, response.Body)
	})
	return nil
}

// requireNoWrite relies on the audit trail, which records every change to a business row, and on the number counters.
func (r *modelRun) requireNoWrite(sendRequest func()) {
	const sql = "SELECT (SELECT count(*) FROM audit_entries) + (SELECT coalesce(sum(last_sequence), 0) FROM number_counters)"
	var countBefore, countAfter int
	require.NoError(r.t, r.Server.DB.Pool.QueryRow(r.t.Context(), sql).Scan(&countBefore))
	sendRequest()
	require.NoError(r.t, r.Server.DB.Pool.QueryRow(r.t.Context(), sql).Scan(&countAfter))
	require.Equal(r.t, countBefore, countAfter, "writes in step %d", len(r.stepTimes))
}

func formatCents(cents int) string { return decimal.New(int64(cents), -2).String() }

func (r *modelRun) compareWithModel() {
	step := len(r.stepTimes)
	actualQtys, actualHeldQtys, actualReservedQtys := map[modelLot]int{}, map[modelLot]int{}, map[modelTotal]int{}
	for _, row := range apptest.Decode[inventoryapi.StockLotPage](r.Get("/stock-lots?limit=200")).Data {
		lot, qty := modelLot{row.ItemID, row.LocationID, row.Lot}, int(row.Qty.IntPart())
		actualQtys[lot] += qty
		switch row.Status {
		case inventoryapi.StockLotStatusQuarantine:
			actualHeldQtys[lot] += qty
		case inventoryapi.StockLotStatusReserved:
			actualReservedQtys[r.model.getTotal(lot)] += qty
		case inventoryapi.StockLotStatusAvailable:
		}
	}
	require.Equal(r.t, removeZeros(r.model.qtys), actualQtys, "quantities after step %d", step)
	require.Equal(r.t, removeZeros(r.model.heldQtys), actualHeldQtys, "quarantine after step %d", step)
	for lot := range r.model.qtys {
		require.Equal(r.t, r.model.replayQty(lot, r.Server.Clock.Now()), actualQtys[lot], "last count plus later moves after step %d", step)
	}
	for total, value := range r.model.values {
		require.Equal(r.t, formatCents(value), r.GetStockValue(total.itemID, total.siteID), "value after step %d", step)
		require.Equal(r.t, r.model.sumReservedQty(total), actualReservedQtys[total], "reserved quantity after step %d", step)
	}
}

func removeZeros(qtys map[modelLot]int) map[modelLot]int {
	nonZero := maps.Clone(qtys)
	maps.DeleteFunc(nonZero, func(_ modelLot, qty int) bool { return qty == 0 })
	return nonZero
}
