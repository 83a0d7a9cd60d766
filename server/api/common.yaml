openapi: 3.0.3
info:
  title: Taktline API
  version: 0.1.0
  description: >-
    Decimals are JSON strings, dates are YYYY-MM-DD and timestamps are RFC 3339. A field without a value is absent.
    An operation's x-permission names the permission that it needs; any one of a list is enough.
    A field marked x-cost is absent for callers without cost.read.
    A JSON POST outside /auth and /onboarding accepts an Idempotency-Key header with a UUID.
security:
  - bearer: []
paths: {}
components:
  securitySchemes:
    bearer: { type: http, scheme: bearer }
  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200, default: 50 } }
    Cursor:
      { name: cursor, in: query, description: The previous page's next_cursor., schema: { type: string, maxLength: 2000 } }
    Search: { name: q, in: query, description: Text to search for., schema: { type: string, maxLength: 200 } }
    SiteFilter:
      name: site_id
      in: query
      description: One site. The default is all of the caller's sites.
      schema: { type: string, format: uuid }
  responses:
    Problem:
      description: The request was refused and changed nothing.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Decimal:
      description: An exact decimal in a response.
      type: string
      pattern: '^-?\d+(\.\d+)?$'
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    Cost:
      description: A decimal that is absent for callers without cost.read.
      type: string
      pattern: '^-?\d+(\.\d+)?$'
      x-cost: true
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    NonNegativeDecimal:
      description: 0 or more, with at most 12 integer digits and 6 decimal places.
      type: string
      format: non-negative-decimal
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    PositiveDecimal:
      description: More than 0, with at most 12 integer digits and 6 decimal places.
      type: string
      format: positive-decimal
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    SignedDecimal:
      description: At most 12 integer digits and 6 decimal places.
      type: string
      format: signed-decimal
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    Percent:
      description: 0 to 100, with at most 6 decimal places.
      type: string
      format: percent
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    Date:
      type: string
      format: date
      x-go-type: calendar.Date
      x-go-type-import: { path: taktline/server/internal/platform/calendar }
    Name: { description: One line of text that is not blank., type: string, format: non-blank, maxLength: 200 }
    ShortText: { type: string, maxLength: 200 }
    LongText: { type: string, maxLength: 5000 }
    Email: { type: string, format: email-address, maxLength: 254 }
    Timezone: { description: An IANA timezone name., type: string, format: timezone, maxLength: 100 }
    Days: { type: integer, format: int32, minimum: 0, maximum: 3650 }
    Version:
      description: The version that the client read. PUT requires it, and a stale one gets 409 version_conflict.
      type: integer
      format: int32
      minimum: 1
      maximum: 2147483647
    NextCursor: { description: Null on the last page., type: string, nullable: true }
    ReversalInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/Name' }
    StockReversalInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/Name' }
        keep_counted_qty:
          description: >-
            Answers 409 `counted_since`, which means that a later count found the posting's stock to have really moved.
            `true` keeps the counted balance. `false` moves that stock back, so that it can be posted again correctly.
          type: boolean
    RecordLink:
      description: A reference to a record, with the text that identifies it.
      type: object
      required: [type, id, label]
      properties:
        type: { $ref: '#/components/schemas/RecordType' }
        id: { type: string, format: uuid }
        label: { type: string }
    RecordType:
      type: string
      enum:
        [asset, bom, company, credit_note, department, document, inspection, invoice, item, location, maintenance_job,
         maintenance_plan, mrp_run, non_conformance, partner, payment, purchase_order, quote, receipt, role,
         sales_order, shipment, site, stock_count, stock_move, stock_transfer, task, user, webhook, api_key,
         work_centre, work_order, workflow]
    Permission:
      type: string
      enum:
        [item.read, item.write, partner.read, partner.write, cost.read, quote.read, quote.write, so.read, so.write,
         shipment.write, po.read, po.write, receipt.write, stock.read, stock.write, stock.reverse, location.write,
         bom.read, bom.write, wo.read, wo.write, wo.complete, mrp.read, mrp.write, quality.read, quality.write,
         maintenance.read, maintenance.write, invoice.read, invoice.write, document.write, report.read, audit.read,
         user.manage, settings.manage, integration.manage]
    Problem:
      description: An RFC 9457 problem. Clients word their message from code and the values.
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { description: A stable snake_case identifier., type: string }
        detail: { description: A technical description., type: string }
        errors:
          type: array
          x-go-type-skip-optional-pointer: true
          items: { $ref: '#/components/schemas/FieldError' }
        shortages:
          type: array
          x-go-type-skip-optional-pointer: true
          items: { $ref: '#/components/schemas/Shortage' }
        values:
          description: The names and numbers that a message about this code needs.
          type: object
          x-go-type-skip-optional-pointer: true
          additionalProperties: { type: string }
    FieldError:
      type: object
      required: [field, code, detail]
      properties:
        field: { description: 'A dotted path, such as lines.0.qty.', type: string }
        code: { type: string }
        detail: { type: string }
    Shortage:
      type: object
      required: [item_id, sku, item_name, unit, required_qty, available_qty]
      properties:
        item_id: { type: string, format: uuid }
        sku: { type: string }
        item_name: { type: string }
        unit: { type: string }
        required_qty: { $ref: '#/components/schemas/Decimal' }
        available_qty: { $ref: '#/components/schemas/Decimal' }
        lot: { type: string }
        location_code: { type: string }
