package apptest

import (
	"github.com/google/uuid"

	"taktline/server/internal/purchasing/purchasingapi"
)

// BuildPurchaseLine returns a line for POST /purchase-orders.
func BuildPurchaseLine(itemID uuid.UUID, qty, price string) JSON {
	return JSON{"item_id": itemID, "qty": qty, "price": price}
}

// BuildPurchaseOrder returns a valid body for POST /purchase-orders: at the first site, expected in 7 days.
func (c *Company) BuildPurchaseOrder(supplierID uuid.UUID, lines []JSON) JSON {
	return JSON{"site_id": c.SiteID, "supplier_id": supplierID, "expected_date": c.GetDate(7), "lines": lines}
}

// CreatePurchaseOrder creates the draft of BuildPurchaseOrder.
func (c *Company) CreatePurchaseOrder(supplierID uuid.UUID, lines []JSON, overrides ...JSON) purchasingapi.PurchaseOrder {
	c.Server.t.Helper()
	return Decode[purchasingapi.PurchaseOrder](c.Post("/purchase-orders", c.BuildPurchaseOrder(supplierID, lines).With(overrides...)))
}

// CreateSentPurchaseOrder creates an order and sends it.
func (c *Company) CreateSentPurchaseOrder(supplierID uuid.UUID, lines []JSON, overrides ...JSON) purchasingapi.PurchaseOrder {
	c.Server.t.Helper()
	draft := c.CreatePurchaseOrder(supplierID, lines, overrides...)
	return Decode[purchasingapi.PurchaseOrder](c.Post("/purchase-orders/"+draft.ID.String()+"/send", nil))
}

// GetPurchaseOrder returns an order with its receipts.
func (c *Company) GetPurchaseOrder(id uuid.UUID) purchasingapi.PurchaseOrder {
	c.Server.t.Helper()
	return Decode[purchasingapi.PurchaseOrder](c.Get("/purchase-orders/" + id.String()))
}

// BuildReceipt returns a valid body for POST /receipts with one line, to which lineOverrides apply.
func BuildReceipt(order purchasingapi.PurchaseOrder, lineIndex int, qty string, lineOverrides ...JSON) JSON {
	line := JSON{"purchase_order_line_id": order.Lines[lineIndex].ID, "qty": qty}.With(lineOverrides...)
	return JSON{"purchase_order_id": order.ID, "lines": []JSON{line}}
}

// ReceiveLine posts the receipt of BuildReceipt.
func (c *Company) ReceiveLine(order purchasingapi.PurchaseOrder, lineIndex int, qty string, lineOverrides ...JSON) purchasingapi.Receipt {
	c.Server.t.Helper()
	return Decode[purchasingapi.Receipt](c.Post("/receipts", BuildReceipt(order, lineIndex, qty, lineOverrides...)))
}
