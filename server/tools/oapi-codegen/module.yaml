generate:
  models: true
  std-http-server: true
  strict-server: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
import-mapping:
  ./common.yaml: taktline/server/internal/platform/commonapi
  ./identity.yaml: taktline/server/internal/identity/identityapi
  ./partners.yaml: taktline/server/internal/partners/partnersapi
  ./catalog.yaml: taktline/server/internal/catalog/catalogapi
  ./tasks.yaml: taktline/server/internal/tasks/tasksapi
  ./documents.yaml: taktline/server/internal/documents/documentsapi
  ./webhooks.yaml: taktline/server/internal/webhooks/webhooksapi
  ./audit.yaml: taktline/server/internal/audit/auditapi
  ./inventory.yaml: taktline/server/internal/inventory/inventoryapi
  ./engineering.yaml: taktline/server/internal/engineering/engineeringapi
  ./sales.yaml: taktline/server/internal/sales/salesapi
  ./quality.yaml: taktline/server/internal/quality/qualityapi
  ./maintenance.yaml: taktline/server/internal/maintenance/maintenanceapi
  ./purchasing.yaml: taktline/server/internal/purchasing/purchasingapi
  ./production.yaml: taktline/server/internal/production/productionapi
  ./finance.yaml: taktline/server/internal/finance/financeapi
  ./planning.yaml: taktline/server/internal/planning/planningapi
  ./provisioning.yaml: taktline/server/internal/provisioning/provisioningapi
  ./scanning.yaml: taktline/server/internal/scanning/scanningapi
  ./reporting.yaml: taktline/server/internal/reporting/reportingapi
  ./dataexchange.yaml: taktline/server/internal/dataexchange/dataexchangeapi
