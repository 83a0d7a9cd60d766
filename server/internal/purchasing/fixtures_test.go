package purchasing_test

import (
	"testing"

	"github.com/google/uuid"

	"taktline/server/internal/apptest"
	"taktline/server/internal/purchasing/purchasingapi"
)

// fixture is a company with one supplier and one item, BOLT, whose cost is 3.
type fixture struct {
	*apptest.Company
	supplierID uuid.UUID
	itemID     uuid.UUID
}

func newFixture(t *testing.T, onboardingOverrides ...apptest.JSON) fixture {
	t.Helper()
	return buildFixture(apptest.NewCompany(t, onboardingOverrides...))
}

func buildFixture(company *apptest.Company) fixture {
	return fixture{company, company.CreatePartner("Acme").ID, company.CreateItem("BOLT", apptest.JSON{"cost": "3"}).ID}
}

// buildLines returns one line of BOLT at a price of 4.
func (f fixture) buildLines(qty string, overrides ...apptest.JSON) []apptest.JSON {
	return []apptest.JSON{apptest.BuildPurchaseLine(f.itemID, qty, "4").With(overrides...)}
}

func (f fixture) sendOrder(qty string, lineOverrides ...apptest.JSON) purchasingapi.PurchaseOrder {
	return f.CreateSentPurchaseOrder(f.supplierID, f.buildLines(qty, lineOverrides...))
}

// sendTwoLineOrder orders 10 BOLT and 20 NUT.
func (f fixture) sendTwoLineOrder() purchasingapi.PurchaseOrder {
	return f.CreateSentPurchaseOrder(f.supplierID, append(f.buildLines("10"), apptest.BuildPurchaseLine(f.CreateItem("NUT").ID, "20", "1")))
}

func formatOrderPath(order purchasingapi.PurchaseOrder) string {
	return "/purchase-orders/" + order.ID.String()
}

func (f fixture) runCommand(order purchasingapi.PurchaseOrder, command string, body any) purchasingapi.PurchaseOrder {
	return apptest.Decode[purchasingapi.PurchaseOrder](f.Post(formatOrderPath(order)+"/"+command, body))
}

// amendFirstLine replaces the order's lines with its first one, changed by lineOverrides.
func (f fixture) amendFirstLine(order purchasingapi.PurchaseOrder, lineOverrides apptest.JSON) *apptest.Response {
	lines := f.buildLines(order.Lines[0].Qty.String(), apptest.JSON{"id": order.Lines[0].ID}, lineOverrides)
	return f.Put(formatOrderPath(order), f.BuildPurchaseOrder(f.supplierID, lines).With(apptest.JSON{"version": order.Version}))
}

func (f fixture) reverseReceipt(receipt purchasingapi.Receipt) *apptest.Response {
	return f.Post("/receipts/"+receipt.ID.String()+"/reverse", apptest.JSON{"reason": "Wrong order"})
}

func (f fixture) dispatchLot(lot, qty string) {
	order := f.CreateConfirmedSalesOrder(f.supplierID, []apptest.JSON{apptest.BuildSalesLine(f.itemID, qty, "9")})
	f.ShipLine(order, 0, qty, apptest.JSON{"lot": lot})
}

func (f fixture) getOnHandQty() string { return f.GetItem(f.itemID).OnHandQty.String() }

// orderState is the status of an order and the quantities of its first line.
type orderState struct{ status, qtyReceived, qtyOpen string }

func (f fixture) getState(order purchasingapi.PurchaseOrder) orderState {
	stored := f.GetPurchaseOrder(order.ID)
	return orderState{string(stored.Status), stored.Lines[0].QtyReceived.String(), stored.Lines[0].QtyOpen.String()}
}
