version: '2'
run:
  allow-parallel-runners: true
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [taktline/server]
issues:
  max-same-issues: 0
  max-issues-per-linter: 0
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, gocognit, nilerr, nolintlint, revive, testifylint, unconvert, unparam, usetesting]
  settings:
    gocognit:
      min-complexity: 25
    nolintlint:
      require-explanation: true
      require-specific: true
    depguard:
      # A module imports only lower levels; docs/architecture.md lists them.
      rules:
        platform:
          files: ['**/internal/platform/**']
          list-mode: lax
          allow: [taktline/server/internal/platform]
          deny: [{ pkg: taktline/server/internal, desc: the platform imports no module }]
        level-0:
          files: ['**/internal/identity/**', '!$test']
          list-mode: lax
          allow:
            - taktline/server/internal/platform
            - taktline/server/internal/identity/
          deny: [{ pkg: taktline/server/internal, desc: a module imports only lower levels }]
        level-1:
          files: ['**/internal/catalog/**', '**/internal/partners/**', '**/internal/tasks/**', '**/internal/documents/**', '**/internal/webhooks/**', '**/internal/audit/**', '**/internal/hub/**', '!$test']
          list-mode: lax
          allow:
            - taktline/server/internal/platform
            - taktline/server/internal/identity
            - taktline/server/internal/catalog/
            - taktline/server/internal/partners/
            - taktline/server/internal/tasks/
            - taktline/server/internal/documents/
            - taktline/server/internal/webhooks/
            - taktline/server/internal/audit/
            - taktline/server/internal/hub/
          deny: [{ pkg: taktline/server/internal, desc: a module imports only lower levels }]
        level-2:
          files: ['**/internal/inventory/**', '**/internal/engineering/**', '!$test']
          list-mode: lax
          allow:
            - taktline/server/internal/platform
            - taktline/server/internal/identity
            - taktline/server/internal/catalog
            - taktline/server/internal/partners
            - taktline/server/internal/tasks
            - taktline/server/internal/documents
            - taktline/server/internal/webhooks
            - taktline/server/internal/audit
            - taktline/server/internal/hub
            - taktline/server/internal/inventory/
            - taktline/server/internal/engineering/
          deny: [{ pkg: taktline/server/internal, desc: a module imports only lower levels }]
        level-3:
          files: ['**/internal/sales/**', '**/internal/quality/**', '**/internal/maintenance/**', '!$test']
          list-mode: lax
          allow:
            - taktline/server/internal/platform
            - taktline/server/internal/identity
            - taktline/server/internal/catalog
            - taktline/server/internal/partners
            - taktline/server/internal/tasks
            - taktline/server/internal/documents
            - taktline/server/internal/webhooks
            - taktline/server/internal/audit
            - taktline/server/internal/hub
            - taktline/server/internal/inventory
            - taktline/server/internal/engineering
            - taktline/server/internal/sales/
            - taktline/server/internal/quality/
            - taktline/server/internal/maintenance/
          deny: [{ pkg: taktline/server/internal, desc: a module imports only lower levels }]
        level-4:
          files: ['**/internal/purchasing/**', '**/internal/production/**', '**/internal/finance/**', '!$test']
          list-mode: lax
          allow:
            - taktline/server/internal/platform
            - taktline/server/internal/identity
            - taktline/server/internal/catalog
            - taktline/server/internal/partners
            - taktline/server/internal/tasks
            - taktline/server/internal/documents
            - taktline/server/internal/webhooks
            - taktline/server/internal/audit
            - taktline/server/internal/hub
            - taktline/server/internal/inventory
            - taktline/server/internal/engineering
            - taktline/server/internal/sales
            - taktline/server/internal/quality
            - taktline/server/internal/maintenance
            - taktline/server/internal/purchasing/
            - taktline/server/internal/production/
            - taktline/server/internal/finance/
          deny: [{ pkg: taktline/server/internal, desc: a module imports only lower levels }]
        level-5:
          files: ['**/internal/planning/**', '!$test']
          list-mode: lax
          allow:
            - taktline/server/internal/platform
            - taktline/server/internal/identity
            - taktline/server/internal/catalog
            - taktline/server/internal/partners
            - taktline/server/internal/tasks
            - taktline/server/internal/documents
            - taktline/server/internal/webhooks
            - taktline/server/internal/audit
            - taktline/server/internal/hub
            - taktline/server/internal/inventory
            - taktline/server/internal/engineering
            - taktline/server/internal/sales
            - taktline/server/internal/quality
            - taktline/server/internal/maintenance
            - taktline/server/internal/purchasing
            - taktline/server/internal/production
            - taktline/server/internal/finance
            - taktline/server/internal/planning/
          deny: [{ pkg: taktline/server/internal, desc: a module imports only lower levels }]
        level-6:
          files: ['**/internal/provisioning/**', '**/internal/scanning/**', '**/internal/reporting/**', '**/internal/dataexchange/**', '!$test']
          list-mode: lax
          allow:
            - taktline/server/internal/platform
            - taktline/server/internal/identity
            - taktline/server/internal/catalog
            - taktline/server/internal/partners
            - taktline/server/internal/tasks
            - taktline/server/internal/documents
            - taktline/server/internal/webhooks
            - taktline/server/internal/audit
            - taktline/server/internal/hub
            - taktline/server/internal/inventory
            - taktline/server/internal/engineering
            - taktline/server/internal/sales
            - taktline/server/internal/quality
            - taktline/server/internal/maintenance
            - taktline/server/internal/purchasing
            - taktline/server/internal/production
            - taktline/server/internal/finance
            - taktline/server/internal/planning
            - taktline/server/internal/provisioning/
            - taktline/server/internal/scanning/
            - taktline/server/internal/reporting/
            - taktline/server/internal/dataexchange/
          deny: [{ pkg: taktline/server/internal, desc: a module imports only lower levels }]
