package app

import (
	"taktline/server/internal/audit"
	"taktline/server/internal/catalog"
	"taktline/server/internal/dataexchange"
	"taktline/server/internal/documents"
	"taktline/server/internal/engineering"
	"taktline/server/internal/finance"
	"taktline/server/internal/hub"
	"taktline/server/internal/identity"
	"taktline/server/internal/inventory"
	"taktline/server/internal/maintenance"
	"taktline/server/internal/partners"
	"taktline/server/internal/planning"
	"taktline/server/internal/platform/idempotency"
	"taktline/server/internal/platform/module"
	"taktline/server/internal/platform/pdf"
	"taktline/server/internal/production"
	"taktline/server/internal/provisioning"
	"taktline/server/internal/purchasing"
	"taktline/server/internal/quality"
	"taktline/server/internal/reporting"
	"taktline/server/internal/sales"
	"taktline/server/internal/scanning"
	"taktline/server/internal/tasks"
	"taktline/server/internal/webhooks"
)

// registerModules registers from the lowest level up. Event subscribers run in this order.
func registerModules(host *module.Host) {
	host.Jobs.AddCleanup(idempotency.DeleteExpiredKeys)
	pdf.RegisterMailWorker(host)

	identity.Register(host)
	partners.Register(host)
	catalog.Register(host)
	tasks.Register(host)
	documents.Register(host)
	webhooks.Register(host)
	audit.Register(host)
	inventory.Register(host)
	engineering.Register(host)
	sales.Register(host)
	quality.Register(host)
	maintenance.Register(host)
	purchasing.Register(host)
	production.Register(host)
	finance.Register(host)
	planning.Register(host)
	provisioning.Register(host)
	scanning.Register(host)
	reporting.Register(host)
	dataexchange.Register(host)
	hub.Register(host)
}
