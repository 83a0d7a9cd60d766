package apptest

import (
	"github.com/google/uuid"

	"taktline/server/internal/sales/salesapi"
)

// BuildSalesLine returns a valid line of a quote or sales order.
func BuildSalesLine(itemID uuid.UUID, qty, price string) JSON {
	return JSON{"item_id": itemID, "qty": qty, "price": price}
}

// BuildSalesOrder returns a valid body for POST /sales-orders: at the first site, promised in 10 days.
func (c *Company) BuildSalesOrder(customerID uuid.UUID, lines []JSON) JSON {
	return JSON{"site_id": c.SiteID, "customer_id": customerID, "promised_date": c.GetDate(10), "lines": lines}
}

// CreateSalesOrder creates the draft of BuildSalesOrder.
func (c *Company) CreateSalesOrder(customerID uuid.UUID, lines []JSON, overrides ...JSON) salesapi.SalesOrder {
	c.Server.t.Helper()
	return Decode[salesapi.SalesOrder](c.Post("/sales-orders", c.BuildSalesOrder(customerID, lines).With(overrides...)))
}

// CreateConfirmedSalesOrder creates and confirms the order of BuildSalesOrder.
func (c *Company) CreateConfirmedSalesOrder(customerID uuid.UUID, lines []JSON, overrides ...JSON) salesapi.SalesOrder {
	c.Server.t.Helper()
	return c.RunSalesOrderCommand(c.CreateSalesOrder(customerID, lines, overrides...).ID, "confirm")
}

// RunSalesOrderCommand runs a command without a body, such as "reserve".
func (c *Company) RunSalesOrderCommand(id uuid.UUID, command string) salesapi.SalesOrder {
	c.Server.t.Helper()
	return Decode[salesapi.SalesOrder](c.Post("/sales-orders/"+id.String()+"/"+command, nil))
}

// GetSalesOrder returns a sales order.
func (c *Company) GetSalesOrder(id uuid.UUID) salesapi.SalesOrder {
	c.Server.t.Helper()
	return Decode[salesapi.SalesOrder](c.Get("/sales-orders/" + id.String()))
}

// BuildShipment returns a valid body for POST /shipments with one line.
func BuildShipment(order salesapi.SalesOrder, lineIndex int, qty string, lineOverrides ...JSON) JSON {
	line := JSON{"sales_order_line_id": order.Lines[lineIndex].ID, "qty": qty}.With(lineOverrides...)
	return JSON{"sales_order_id": order.ID, "lines": []JSON{line}}
}

// ShipLine creates the shipment of BuildShipment.
func (c *Company) ShipLine(order salesapi.SalesOrder, lineIndex int, qty string, lineOverrides ...JSON) salesapi.Shipment {
	c.Server.t.Helper()
	return Decode[salesapi.Shipment](c.Post("/shipments", BuildShipment(order, lineIndex, qty, lineOverrides...)))
}

// BuildQuote returns a valid body for POST /quotes: at the first site, valid for 30 days.
func (c *Company) BuildQuote(customerID uuid.UUID, lines []JSON) JSON {
	return JSON{"site_id": c.SiteID, "customer_id": customerID, "valid_until": c.GetDate(30), "lines": lines}
}

// CreateQuote creates the draft of BuildQuote.
func (c *Company) CreateQuote(customerID uuid.UUID, lines []JSON, overrides ...JSON) salesapi.Quote {
	c.Server.t.Helper()
	return Decode[salesapi.Quote](c.Post("/quotes", c.BuildQuote(customerID, lines).With(overrides...)))
}
