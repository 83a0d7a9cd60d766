package invariants_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/invariants"
)

// newBusyCompany has received 30 rims, made 10 wheels, shipped 4, and holds the remaining rims for an inspection.
func newBusyCompany(t *testing.T) *apptest.Company {
	t.Helper()
	company := apptest.NewCompany(t)
	partnerID, rimID, wheelID := company.CreatePartner("Trader").ID, company.CreateItem("RIM").ID, company.CreateItem("WHEEL").ID
	purchaseOrder := company.CreateSentPurchaseOrder(partnerID, []apptest.JSON{apptest.BuildPurchaseLine(rimID, "50", "4")})
	company.ReceiveLine(purchaseOrder, 0, "30", apptest.JSON{"lot": "L1"})
	company.ReleaseBom(wheelID, []apptest.JSON{apptest.BuildBomLine(rimID, "1")})
	company.BookOperation(company.ReleaseWorkOrder(wheelID, "10"), "complete", "10")
	company.ShipLine(company.CreateConfirmedSalesOrder(partnerID, []apptest.JSON{apptest.BuildSalesLine(wheelID, "9", "50")}), 0, "4")
	company.StartInspection(rimID, "L1")
	return company
}

func TestListViolations_StoredFigureIsOffByOne_NamesItsInvariant(t *testing.T) {
	company := newBusyCompany(t)

	for _, testCase := range []struct{ table, column, expectedInvariant string }{
		{"stock_lots", "qty", "lots_equal_moves"},
		{"stock_totals", "qty", "totals_equal_lots"},
		{"stock_totals", "value", "stock_value_equals_moves"},
		{"stock_holds", "qty", "quarantine_matches_holds"},
		{"purchase_order_lines", "qty_received", "purchase_lines_equal_receipts"},
		{"receipt_lines", "qty", "receipt_lines_equal_moves"},
		{"sales_order_lines", "qty_shipped", "shipped_equals_shipments"},
		{"sales_order_lines", "qty_invoiced", "sales_lines_equal_invoices"},
		{"shipment_lines", "qty", "shipments_equal_moves"},
		{"shipments", "dispatch_value", "dispatch_value_equals_moves"},
		{"work_orders", "good_qty", "work_order_output_equals_moves"},
		{"work_orders", "scrap_qty", "work_order_qty_equals_logs"},
		{"work_orders", "scrap_cost", "work_order_value_is_conserved"},
		{"work_order_components", "issued_qty", "issued_material_equals_moves"},
	} {
		t.Run(testCase.expectedInvariant, func(t *testing.T) {
			addToColumn := func(amount int) {
				sql := fmt.Sprintf("UPDATE %s SET %s = %[2]s + $1", testCase.table, testCase.column)
				_, err := company.Server.DB.Pool.Exec(t.Context(), sql, amount)
				require.NoError(t, err)
			}
			addToColumn(1)
			defer addToColumn(-1)

			violations, err := invariants.ListViolations(t.Context(), company.Server.DB)

			require.NoError(t, err)
			assert.Contains(t, strings.Join(violations, "\n"), testCase.expectedInvariant+":")
		})
	}
}
