package apptest

import (
	"github.com/google/uuid"

	"taktline/server/internal/production/productionapi"
)

// BuildWorkOrder returns a valid body for POST /work-orders: at the first site, from today, due in 7 days.
func (c *Company) BuildWorkOrder(itemID uuid.UUID, qty string) JSON {
	return JSON{"site_id": c.SiteID, "item_id": itemID, "qty": qty, "start_date": c.GetDate(0), "due_date": c.GetDate(7)}
}

// CreateWorkOrder plans the order of BuildWorkOrder. The item needs a released BOM.
func (c *Company) CreateWorkOrder(itemID uuid.UUID, qty string, overrides ...JSON) productionapi.WorkOrder {
	c.Server.t.Helper()
	return Decode[productionapi.WorkOrder](c.Post("/work-orders", c.BuildWorkOrder(itemID, qty).With(overrides...)))
}

// ReleaseWorkOrder plans and releases an order. Its components must be in stock.
func (c *Company) ReleaseWorkOrder(itemID uuid.UUID, qty string, overrides ...JSON) productionapi.WorkOrder {
	c.Server.t.Helper()
	planned := c.CreateWorkOrder(itemID, qty, overrides...)
	return Decode[productionapi.WorkOrder](c.Post("/work-orders/"+planned.ID.String()+"/release", nil))
}

// GetWorkOrder returns a work order.
func (c *Company) GetWorkOrder(id uuid.UUID) productionapi.WorkOrder {
	c.Server.t.Helper()
	return Decode[productionapi.WorkOrder](c.Get("/work-orders/" + id.String()))
}

// BuildOperationLog returns a body for POST /operation-logs on the order's last operation.
func BuildOperationLog(workOrder productionapi.WorkOrder, event, goodQty string) JSON {
	lastOperation := workOrder.Operations[len(workOrder.Operations)-1]
	return JSON{"wo_id": workOrder.ID, "seq": lastOperation.Seq, "event": event, "good_qty": goodQty}
}

// BookOperation posts the log of BuildOperationLog.
func (c *Company) BookOperation(workOrder productionapi.WorkOrder, event, goodQty string, overrides ...JSON) productionapi.OperationLog {
	c.Server.t.Helper()
	return Decode[productionapi.OperationLog](c.Post("/operation-logs", BuildOperationLog(workOrder, event, goodQty).With(overrides...)))
}
