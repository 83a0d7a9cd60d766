version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/identity/queries
    gen:
      go: &options
        out: internal/identity/internal/db
        package: db
        sql_package: pgx/v5
        omit_unused_structs: true
        omit_sqlc_version: true
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        query_parameter_limit: 0
        overrides:
          - { db_type: uuid, go_type: { import: github.com/google/uuid, type: UUID } }
          - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
          - { db_type: numeric, go_type: { import: github.com/shopspring/decimal, type: Decimal } }
          - { db_type: numeric, nullable: true, go_type: { import: github.com/shopspring/decimal, type: Decimal, pointer: true } }
          - { db_type: pg_catalog.numeric, go_type: { import: github.com/shopspring/decimal, type: Decimal } }
          - { db_type: pg_catalog.numeric, nullable: true, go_type: { import: github.com/shopspring/decimal, type: Decimal, pointer: true } }
          - { db_type: date, go_type: { import: taktline/server/internal/platform/calendar, type: Date } }
          - { db_type: date, nullable: true, go_type: { import: taktline/server/internal/platform/calendar, type: Date, pointer: true } }
          - { db_type: timestamptz, go_type: { import: time, type: Time } }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: pg_catalog.timestamptz, go_type: { import: time, type: Time } }
          - { db_type: pg_catalog.timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
  # With emit_json_tags, an import can send its changed rows as one JSON array.
  - engine: postgresql
    schema: migrations
    queries: internal/partners/queries
    gen: { go: { <<: *options, out: internal/partners/internal/db, emit_json_tags: true } }
  - engine: postgresql
    schema: migrations
    queries: internal/catalog/queries
    gen: { go: { <<: *options, out: internal/catalog/internal/db, emit_json_tags: true } }
  - engine: postgresql
    schema: migrations
    queries: internal/tasks/queries
    gen: { go: { <<: *options, out: internal/tasks/internal/db } }
  - engine: postgresql
    schema: migrations
    queries: internal/documents/queries
    gen: { go: { <<: *options, out: internal/documents/internal/db } }
  - engine: postgresql
    schema: migrations
    queries: internal/webhooks/queries
    gen: { go: { <<: *options, out: internal/webhooks/internal/db } }
  - engine: postgresql
    schema: migrations
    queries: internal/audit/queries
    gen: { go: { <<: *options, out: internal/audit/internal/db } }
  - engine: postgresql
    schema: migrations
    queries: internal/inventory/queries
    gen: { go: { <<: *options, out: internal/inventory/internal/db } }
  - engine: postgresql
    schema: migrations
    queries: internal/engineering/queries
    gen: { go: { <<: *options, out: internal/engineering/internal/db, emit_json_tags: true } }
  - engine: postgresql
    schema: migrations
    queries: internal/sales/queries
    gen: { go: { <<: *options, out: internal/sales/internal/db } }
  - engine: postgresql
    schema: migrations
    queries: internal/quality/queries
    gen: { go: { <<: *options, out: internal/quality/internal/db } }
  - engine: postgresql
    schema: migrations
    queries: internal/maintenance/queries
    gen: { go: { <<: *options, out: internal/maintenance/internal/db } }
  - engine: postgresql
    schema: migrations
    queries: internal/purchasing/queries
    gen: { go: { <<: *options, out: internal/purchasing/internal/db } }
  - engine: postgresql
    schema: migrations
    queries: internal/production/queries
    gen: { go: { <<: *options, out: internal/production/internal/db } }
  - engine: postgresql
    schema: migrations
    queries: internal/finance/queries
    gen: { go: { <<: *options, out: internal/finance/internal/db } }
  - engine: postgresql
    schema: migrations
    queries: internal/planning/queries
    gen: { go: { <<: *options, out: internal/planning/internal/db } }
  - engine: postgresql
    schema: migrations
    queries: internal/scanning/queries
    gen: { go: { <<: *options, out: internal/scanning/internal/db } }
  - engine: postgresql
    schema: migrations
    queries: internal/reporting/queries
    gen: { go: { <<: *options, out: internal/reporting/internal/db } }
  - engine: postgresql
    schema: migrations
    queries: internal/dataexchange/queries
    gen: { go: { <<: *options, out: internal/dataexchange/internal/db } }
