package apptest

import (
	"github.com/google/uuid"

	"taktline/server/internal/quality/qualityapi"
)

// StartInspection starts an inspection of all of a lot's stock at the first site.
func (c *Company) StartInspection(itemID uuid.UUID, lot string, overrides ...JSON) qualityapi.Inspection {
	c.Server.t.Helper()
	return Decode[qualityapi.Inspection](c.Post("/inspections", JSON{"site_id": c.SiteID, "item_id": itemID, "lot": lot}.With(overrides...)))
}

// FailInspection completes an inspection without template checks as failed, and returns its non-conformance.
func (c *Company) FailInspection(id uuid.UUID, overrides ...JSON) qualityapi.NonConformance {
	c.Server.t.Helper()
	body := JSON{"results": []JSON{{"name": "Surface", "pass": false}}}.With(overrides...)
	return c.GetNonConformance(Decode[qualityapi.Inspection](c.Post("/inspections/"+id.String()+"/complete", body)).NonConformance.ID)
}

// GetNonConformance returns a non-conformance with its held lots.
func (c *Company) GetNonConformance(id uuid.UUID) qualityapi.NonConformance {
	c.Server.t.Helper()
	return Decode[qualityapi.NonConformance](c.Get("/non-conformances/" + id.String()))
}
