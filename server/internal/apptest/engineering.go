package apptest

import (
	"github.com/google/uuid"

	"taktline/server/internal/engineering/engineeringapi"
)

// CreateWorkCentre creates a work centre with 480 minutes a day at the first site.
func (c *Company) CreateWorkCentre(name string, overrides ...JSON) engineeringapi.WorkCentre {
	c.Server.t.Helper()
	body := JSON{"site_id": c.SiteID, "name": name, "capacity_min_per_day": 480}
	return Decode[engineeringapi.WorkCentre](c.Post("/work-centres", body.With(overrides...)))
}

// BuildBomLine returns a line for POST /boms.
func BuildBomLine(componentID uuid.UUID, qtyPer string) JSON {
	return JSON{"item_id": componentID, "qty_per": qtyPer}
}

// BuildBomOperation returns an operation for POST /boms.
func BuildBomOperation(seq int, workCentreID uuid.UUID, minutesPerUnit string) JSON {
	return JSON{"seq": seq, "work_centre_id": workCentreID, "minutes_per_unit": minutesPerUnit}
}

// CreateBom creates a draft revision of the item's BOM.
func (c *Company) CreateBom(itemID uuid.UUID, lines []JSON, operations ...JSON) engineeringapi.Bom {
	c.Server.t.Helper()
	body := JSON{"item_id": itemID, "lines": append([]JSON{}, lines...), "operations": append([]JSON{}, operations...)}
	return Decode[engineeringapi.Bom](c.Post("/boms", body))
}

// ReleaseBom creates and releases a revision of the item's BOM.
func (c *Company) ReleaseBom(itemID uuid.UUID, lines []JSON, operations ...JSON) engineeringapi.Bom {
	c.Server.t.Helper()
	draft := c.CreateBom(itemID, lines, operations...)
	return Decode[engineeringapi.Bom](c.Post("/boms/"+draft.ID.String()+"/release", nil))
}
