package apptest

import (
	"github.com/google/uuid"

	"taktline/server/internal/maintenance/maintenanceapi"
)

// CreateAsset creates an asset at the first site.
func (c *Company) CreateAsset(name string, overrides ...JSON) maintenanceapi.Asset {
	c.Server.t.Helper()
	return Decode[maintenanceapi.Asset](c.Post("/assets", JSON{"site_id": c.SiteID, "name": name}.With(overrides...)))
}

// CreateMaintenancePlan creates a plan. fields must set an interval.
func (c *Company) CreateMaintenancePlan(assetID uuid.UUID, fields JSON) maintenanceapi.MaintenancePlan {
	c.Server.t.Helper()
	return Decode[maintenanceapi.MaintenancePlan](c.Post("/maintenance-plans", JSON{"asset_id": assetID}.With(fields)))
}
