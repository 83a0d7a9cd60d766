package production_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"taktline/server/internal/apptest"
	"taktline/server/internal/production/productionapi"
)

func drawQty(t *rapid.T, label string, maxQty int) string {
	return strconv.Itoa(rapid.IntRange(0, maxQty).Draw(t, label))
}

// sendRandomCommand books, reverses, issues or returns. The server may refuse it.
func (p *plant) sendRandomCommand(t *rapid.T, workOrder productionapi.WorkOrder) *apptest.Response {
	switch command := rapid.SampledFrom([]string{"pause", "pause", "complete", "reverse", "issue", "return"}).Draw(t, "command"); command {
	case "issue", "return":
		return p.runCommand(workOrder, command, p.buildRimLines(drawQty(t, "qty", 6)))
	case "reverse":
		response := p.Get("/operation-logs?wo_id=" + workOrder.ID.String())
		logs := apptest.Decode[productionapi.OperationLogPage](response).Data
		if len(logs) == 0 {
			return response
		}
		return p.reverseLog(rapid.SampledFrom(logs).Draw(t, "log"))
	default:
		return p.Post("/operation-logs", apptest.BuildOperationLog(workOrder, command, drawQty(t, "good", 4)).With(apptest.JSON{
			"seq":                    rapid.SampledFrom([]int{10, 20, 20}).Draw(t, "seq"),
			"scrap_qty":              drawQty(t, "scrap", 1),
			"return_unused_material": rapid.Bool().Draw(t, "return"),
		}))
	}
}

// The invariants that run after the test check that quantities equal moves and that value is conserved.
func TestWorkOrder_AnyCommandSequence_KeepsOutputCoveredByIssuedMaterial(t *testing.T) {
	plant := newPlant(t, "100000")

	rapid.Check(t, func(t *rapid.T) {
		workOrder := plant.ReleaseWorkOrder(plant.wheelID, "7")
		for range rapid.IntRange(1, 6).Draw(t, "command count") {
			response := plant.sendRandomCommand(t, workOrder)
			require.Less(t, response.Status, http.StatusInternalServerError, "%s", response.Body)
		}

		actual := plant.GetWorkOrder(workOrder.ID)
		rim := actual.Components[0]
		require.True(t, rim.IssuedQty.GreaterThanOrEqual(actual.GoodQty.Mul(rim.QtyPer)), "%s issued for %s good", rim.IssuedQty, actual.GoodQty)
	})
}
